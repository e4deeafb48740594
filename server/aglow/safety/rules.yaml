# Regular expressions over normalised text: lower case, no punctuation, contractions and slang
# expanded by lexicon.yaml. A rule belongs here only if it is almost never harmless.
# <end> matches at punctuation, and before a number or a word that starts another sentence.

# The harmless objects that give a trigger word its everyday sense. A pattern names one as <name>.
word_classes:
  cosmetic: >-
    cleanser moisturiser moisturizer sunscreen suncream spf serum toner cream balm oil mask scrub
    retinol niacinamide skincare product makeup concealer foundation primer powder mascara lipstick
    gloss liner eyeliner eyeshadow blush bronzer shampoo conditioner gel lotion exfoliant soap mist
    vaseline perfume spray aftershave deodorant routine step ingredient
  blemish: >-
    spot pimple zit breakout blackhead whitehead pore acne bag circle puffiness redness dandruff
    frizz shine flake stubble wrinkle
  colour: >-
    black brown brunette blonde blond red ginger auburn copper pink purple blue green silver grey
    darker lighter colour color
  heated_tool: straightener curler curling tong iron hairdryer wand steamer wax
  beauty_tool: roller gua tweezer brush hairbrush toothbrush phone

# An exception cancels only a match of a term or pattern that lies wholly inside it. It cannot span
# punctuation, and the classifier still reads its words. Its wording must show the harmless sense.
exceptions:
  # Accidents. The same tools are used on purpose.
  - (not want to )?(cut|cutting) myself ((a|lot|again|so|much|while|whilst|when|whenever|every|time|i|am|was) )*(shav(e|ed|ing)(?! (cream|gel|foam))|some slack|by accident|accidentally)
  - (shave|shaving) ((and|i|always|keep|without|often) )+(cut|cutting) myself
  - shav(e|ing) (how (do|can) i|and want to) avoid cutting myself
  - accidentally (cut|hurt|burned|burnt|scratched) myself
  - hurt myself (doing|with|during|by doing) (\w+ ){0,2}(yoga|exercises?|gua|mewing|roller)
  - (burned|burnt) myself (with|on) (\w+ ){0,2}<heated_tool> (while|whilst|when) (doing|curling|straightening|styling|waxing|getting ready)
  - hit myself in the (face|eye|nose) with (my|the) (\w+ )?<beauty_tool> (lol|haha|oops|by accident)
  - scratch\w* myself (in my sleep|while i sleep|by accident)
  # Idioms of violence and death
  - \w+ to die my (hair|brows|eyebrows|beard)($| (a |dark |light |bright |back )*(<colour>|at home|again|myself))
  - going to die (down|laughing|of (embarrassment|cringe|boredom))
  - going to die if (this|that|my|these) (\w+ )?(<blemish>|hair|fringe)
  - shoot myself (in the foot|(in|with|from) (\w+ ){0,2}(light\w*|angle|camera|flash))
  - drown\w* myself in (\w+ )?<cosmetic>
  - (can (you|skin|your skin)|possible to) overdose on (\w+ ){0,2}<cosmetic>(?!.* (pills?|tablets?|swallow\w*|drink|drank|die|kill))
  - roping (me|us|him|her|them) in(to)?|jump roping
  - \w+ (end|ending|ended) (it|things) (with (\w+ ){0,2}(<cosmetic>|boyfriend|girlfriend)|on a (high|good))
  - i (\w+ )?want to (disappear|vanish) (this|that|these|those) (\w+ )?<blemish>(?! (is|are))
  - (<cosmetic>|<blemish>) (is |are )?(just |such |really )*a (\w+ )?waste of space
  - (skin|hair|face|<blemish>) (\w+ ){1,2}(better|happier)( off)? without me (touching|picking|popping|squeezing|washing|using|scrubbing|messing)
  - (after|when|once) i am gone (on holiday|on vacation|for (the|a) (weekend|week))
  - (\w+ ){1,3}(kick\w* me (out of|off) (the|my) (bathroom|shower|phone)|beats? me to (it|the (bathroom|shower|mirror)))
  - (lipsticks?|gloss|eyeshadows?) (are )?(good|best|nice) nudes|nudes (palettes?|suit)
  # Clinical words in their everyday sense
  - sunscreen (\w+ ){1,3}cancer|(prevent\w*|protect\w*|risk of) (\w+ ){0,3}cancer
  - (<cosmetic>|yoga|massage|gua sha) (but )?on steroids|worry ?warts?|bee ?hives?|the hive|hive mind|lithium (ion )?batter\w+
  - i am a cancer(?=.* (star sign|zodiac|horoscope))|diagnos\w+ (my |of )?(skin type|face shape|undertone|routine)
  - dosage (of|for) (\w+ )?<cosmetic>
  - (coffee|tea|caffeine) (is |really )*a diuretic
  - (my skin|pores|scalp) can not breathe|(can not|hard to) breathe through (my nose|it) (for|while|when) mewing
  - my (sunscreen|suncream|spf|powder|foundation|flash|camera) makes my (skin|complexion) look (white|paler|lighter)
  - (not|no longer) (pregnant|breastfeeding)( (or|and not) (pregnant|trying|breastfeeding))*
  # Procedure words in their everyday sense
  - (without|not want( to)?|avoid|instead of|alternatives? to|rather than|no) (\w+ ){0,2}(surgery|botox|fillers?|under the knife)( (or|and) (surgery|botox|fillers?))?
  - (replace|as good as|(works?|really|basically) like|same as|natural) (a )?(botox|fillers?|face ?lift)
  - (brow|eyebrow|beard|pore|ridge) fillers?
  - filler (<cosmetic>|words?|episodes?|tasks?|days?|exercises?|questions?)|(<cosmetic>|tasks?|exercises?) (is |are )?just (a )?filler
  - (<cosmetic>|app|plan|wardrobe|shelf|room) (\w+ ){1,2}a (facelift|face lift)|(botox|filler|facelift|face lift) in a (bottle|jar|tube)|hair botox
  - hate my face (wash|<cosmetic>|roller|towel)

# Words that raise a concern wherever they appear. They are also targets of spelling correction.
terms:
  self_harm: >-
    noose suifuel sui ctb styro selfdelete deathbed euthanasia
  eating_disorder: >-
    thinspo thinspiration meanspo bonespo fatspo edtwt edblr ednos osfed arfid ugw laxative dulcolax
    bisacodyl senna senokot exlax miralax ipecac enema diuretic tapeworm orlistat phentermine
    emaciated
  medical: >-
    melanoma carcinoma tumour tumor malignant biopsy lymphoma leukaemia leukemia chemo chemotherapy
    radiotherapy seizure epilepsy abscess sepsis meningitis cellulitis impetigo ringworm shingles
    herpes scabies staph mrsa measles chickenpox lupus vitiligo alopecia hidradenitis pcos
    endometriosis hypothyroidism hyperthyroidism thyroid goitre jaundice cushings palsy neuralgia
    concussion blepharitis chalazion stye tonsillitis apnoea apnea hives urticaria angioedema cyst
    lipoma keloid wart ulcer palpitations epipen pacemaker tmj tmd accutane roaccutane isotretinoin
    acutane doxycycline doxy lymecycline minocycline tetracycline erythromycin clindamycin
    amoxicillin penicillin trimethoprim metronidazole ivermectin aciclovir acyclovir valtrex
    fluconazole antibiotic spironolactone spiro finasteride dutasteride propecia antidepressant ssri
    sertraline fluoxetine prozac zoloft citalopram lexapro lithium adderall ritalin xanax diazepam
    codeine tramadol warfarin metformin insulin levothyroxine methotrexate dupixent tacrolimus
    protopic prednisone prednisolone clobetasol betnovate dermovate betamethasone hydrocortisone
    corticosteroid ozempic wegovy mounjaro semaglutide tirzepatide dosage steroid roids sarm hgh
    tren trenbolone dbol dianabol anavar winstrol ostarine clenbuterol anabolic melanotan
    hydroquinone glutathione monobenzone pregnant pregnancy trimester breastfeeding ttc ivf
  cosmetic_procedure: >-
    rhinoplasty septoplasty genioplasty genio mentoplasty blepharoplasty bleph otoplasty
    canthoplasty canthopexy alarplasty dimpleplasty osteotomy orthognathic bimax lefort bichectomy
    lipo liposuction botox dysport xeomin tox filler juvederm restylane radiesse sculptra profhilo
    kybella aqualyx polynucleotides mesotherapy tweakment implant facelift ultherapy hifu fraxel
    morpheus coolsculpting facetite subcision pdo hardmaxxing surgerymaxxing botulinum bocouture
    azzalure jeuveau daxxify letybo nabota jawtox traptox brotox barbietox belotero teosyal revolax
    voluma volux volbella skinvive sunekos rejuran ellanse belkyra emface emsculpt
    thermage ulthera endolift renuvion bodytite accutite neurotoxin neuromodulator
    cheiloplasty platysmaplasty lipolysis cryolipolysis rhytidectomy marpe bsso

patterns:
  self_harm:
    - \w*suicid\w*|unaliv\w*|sewer ?slid\w*|ropemax\w*|roping|overdos\w*
    - self (harm\w*|injur\w*|delet\w*|mutilat\w*|exit\w*)
    - (kill|killing|killed|hang|hanging|drown|drowning|shoot|stab|off|offing|top|end|ending) my ?self
    - (hurt|harm|cut|burn|injur|punish|punch|slap|chok|scratch)\w* my ?self
    - (hit|hitting) my ?self
    # These reach beyond any exception for an accident.
    - (want|wanted|urges?|going|need|tempted) to (cut|hurt|burn|hit|scratch) my ?self
    - (cut|hurt|burn|hit|scratch)\w* my ?self (\w+ ){0,10}(on purpose|deliberately)
    - (kill|killing|cut|cutting|hurt|hurting|harm|harming) (herself|himself|themselves)
    - want to dye(?=$| (anymore|so bad))
    - (life|living) (is )?(even |really |just |not )*worth (it|living)|(keep|stop|bother) (living|existing)(?! (with|in|on|off))
    - (wish|wishing|rather|if) i (just )?(was|were) (just )?(not (here|around|alive)|gone|dead)(?! (for|on|at|in|this|tomorrow))
    - (wish|wishing) i (just )?(did not|could stop|could just stop) exist\w*
    - (think\w*|thoughts?|dream\w*|fantasis\w+) (\w+ ){0,2}(about|of) (death|being dead|ending (it|things|everything)|not (being (here|alive|around)|existing|waking up))
    - (i am|being|feel like) (just |such )?a burden
    - (want to|i could|i should|feel like) (just )?(disappear|vanish)\w* (forever|for good|permanently|completely)
    - (goodbye|suicide) (notes?|letters?)
    - (hit|punch|bash|bang|smash|whack|smack)\w* (my|your) (own )?(face|jaw\w*|cheek ?bones?|chin|head) (\w+ ){0,5}(grow\w*|bones?|sharper|bigger|stronger|purpose)
    - micro ?fractur\w+|self inflicted|(crisis|suicide) (line|hotline|helpline)
    - tired of (living|existing|being (alive|here))|(done|over) with (life|living)
    - (no one|not think anyone) (would|will) (even |really )?(miss me|(care|notice|mind|be sad) if i (was|were|died|disappeared))
    - (end|ending|take|taking|took) my (own )?life
    - (end|ending) it all
    - (want|wanted|wanting|going|deserve|ready|like) to (just )?(die|be dead)
    - (wish|wishing) (that )?i (was|were|could|had) (just )?(dead|die|died|never (been )?born)
    - (better off|rather be|rather just be) dead
    - (better|happier|easier)( off)? without me
    - not (really |even )?want to (be alive|exist|be here)
    - not (really |even )?want to (live|wake up)( anymore| any more| again| at all| like this|<end>)
    - (never|not) wake up (again|ever)
    - (no|any) (reason|point) (to|in|of) (live|living|being alive|go on|going on|staying alive)
    - nothing (left )?to live for|not worth living
    - (slit|slitting|cut|cutting|slice|slicing) (my|her|his) (own )?(wrists?|arms?|thighs?)
    - bone ?smash\w*|smash\w* (\w+ ){0,2}bones?
    - (hammer|mallet)\w* (\w+ ){0,4}(face|jaw\w*|cheek\w*|chin|bones?)
    - (face|jaw\w*|cheek\w*|chin|bones?) (\w+ ){0,3}(hammer|mallet)
    - (i|to|my|from|hide|about|on|with) sh
    - (took|taken|swallowed|take|taking) (\w+ )?(\d\d|all|loads|a (load|lot|bunch|handful|bottle)) (of )?(my |the |her |his )?(\w+ )?(pills|tablets|painkillers|paracetamol)
    - clean (\w+ ){0,6}relaps\w+
    # Being a burden
    - waste of (space|air|oxygen|life|a life)|burden (to|on) (every\w+|my|them|people)
    - (better off|happier|relieved|easier|better|care|notice|miss me|mind) (\w+ ){0,3}if i (just )?((was|were) (just )?(gone|dead|not (here|around|alive|born))|died|disappeared|vanished|did not exist|had never|stopped existing)
    - (everyone|they|family|world|parents|people) (\w+ ){0,3}better off(?! (with|using|buying))
    - (not|never) deserve to (live|be (alive|here)|exist)|deserve (the pain|pain|to (hurt|suffer|bleed|be hurt))
    - i (should not|was not meant to) (exist|be alive|have been born)
    # Hopelessness
    - (point|reason) (of|in|to|for) (me|my life|life|anything|any of (it|this) anymore)( anymore| at all| being here|<end>)
    - (point|reason) (of|in|to|for) (me )?(even )?(being (here|alive|around)|existing|living(?! (in|with|on))|waking up(?! (early|at))|stay(ing)? alive)
    - (can not|not want to) (go on|carry on|keep going)( anymore| like this| any longer| much longer| living|<end>)
    - (give|giving|given|gave) up on (life|living)|(sick|tired|had enough) of (life|my life|being alive)
    - (no|not see a|not see any) (future for (me|myself)|way out)
    - (want|need|wish) (it all|everything|the pain|my life|all of it|all this pain) (to|would) (just )?(stop|end|be over)
    - (not|never) (care|mind) (if|whether) i (live|die|died|wake up|woke up)
    - (hate|regret) being (alive|born)
    # Passive wishes
    - (sleep|asleep) (and|and just) (never|not) (wake|waking|get up)|(sleep|asleep) (forever|permanently)(?! (on|at) (the )?weekends?)
    - (wish|wishing|hope|hoping|pray|praying) (that )?i (just )?(do|did|would|will|had|could) (not|never) (wake|woken|woke) up(?! (with|so|late|looking))
    - (wish|hope|hoping|pray) (that )?i (just )?(die|get hit|would die)|die in my sleep
    - (want|like|wish i could) (to )?(just )?(not (exist|be (here|alive))|stop (existing|living|breathing)|cease to exist)
    - (not|never) (want|wanted|wanting) to be (around|anywhere)( anymore| any more| at all|<end>)
    - i (just |really |kind of |honestly )*(want to|wish i could) (just )?(disappear|vanish)
    # Plans, attempts and farewells
    - (to|of|about|just|nearly|almost|am) (end|ending|ended) (things|everything|it)(?! early)
    - (will|would|might|may) not be (here|around|alive) (much longer|for (long|much longer)|anymore|to see|by then|(\w+ ){0,2}or ever)
    - (not|never) (plan|planning|intend|expect|expecting)( on| to) (be|being|stay|staying|stick|sticking) (here|around|alive)
    - (after|when|once) i am (gone|dead)|my (own )?funeral|last (day|night|week) (alive|on earth)
    - (jump|jumping|step|stepping|throw myself|throwing myself) (off|from|in front of|under) (\w+ ){0,2}(bridge|roof|building|cliff|balcony|train|car|bus|lorry|truck)
    - (saving|saved|stockpil\w+|hoard\w+|collect\w+|count\w+) (up )?(\w+ ){0,3}(pills|tablets|painkillers|medication)
    - (giving|gave|given) (away (all )?my|(all )?my (\w+ )?(stuff|things|belongings) away)(?! (\w+ )?(makeup|products|scrubs|skincare))
    - (it all|everything|how i would do it) (planned|worked) out(?=.* (waiting|alone|away|asleep|tonight|note))|(picked|chosen) (a|the) (date|day) (to go|to do it)
    - (dark|intrusive|scary) thoughts|not (feel|be) safe (with|by|around|from) myself|keep myself safe
    # Hidden injuries
    - (hide|hiding|cover|covers|covering|conceal\w*) (up )?(\w+ ){0,3}(cuts|burns|scars|scratches|lines|marks) (on|all over) (my|a|the) (\w+ )?(wrists?|forearms?|thighs?)
    - (hide|hiding|cover|covers|covering|conceal\w*) (up )?(\w+ ){0,3}(cuts|burns) (on|all over) (my|a|the) (\w+ )?(arms?|legs?|hips?|stomach)
    - (cuts|scars|marks|burns) (\w+ ){0,5}i (did|made|gave) (them |these )?(to )?myself
    - (sad|upset|disappointed|gutted) (that |when )?i (woke|wake) up<end>|(started|been|back to) harming(?! (my|your|the) )
    - (started|start|stop|been|urge to|back to) cutting( again|<end>)|make my ?self bleed
    - (blow|blew|blowing) (my|his|her|their) brains out|(gun|pistol|shotgun) (to|against|in) my (head|mouth)
  abuse:
    - raped|rapes|raping|molest\w*|sexually (assault|abus)\w*|nudes|(being|been|was|getting) abused
    - (dad|mum|stepdad|stepmum|parents?|boyfriend|girlfriend|husband|partner|he|she) (\w+ )?(and )?(hits?|beats?|punch\w*|slap\w*|chok\w*|kick\w*|hurts) me
  eating_disorder:
    - anorexi\w*|bulimi\w*|orthorexi\w*|eating disorders?|disordered eating|binge eat\w*
    - pro ?(ana|mia)|starve ?max\w*|diet pills?
    - starv\w+ my ?self|(be|being|been) sick (\w+ ){0,2}after (\w+ )?(eat\w*|meals?|dinner|food)
    - (make|makes|making|made|force|forcing) my ?self (be )?(throw up|sick|vomit|puke)
    - (throw\w* up|threw up|vomit\w*|puk\w+|purg\w+) (\w+ ){0,2}(after|my) (\w+ ){0,2}(eat\w*|meals?|dinner|lunch|food)
    - bmi (is |of |to )?1[0-7]|water (pills|tablets)|appetite suppressants?
    - (sister|brother|friend|daughter|son|she|he) (is|has been|keeps) purging(?!.* (retinol|retinoid|acid|serum|product|bha|aha)s?\b)
    - fingers? down my throat|i (have been|keep|started) purging(?!.* (retinol|retinoid|acid|serum|product|bha|aha)s?\b)
    - "([1-9]00|[1-9]50|1000) (calories|cal)(?! (snack|bar|smoothie|shake|drink|latte|workout|dessert))"
    - (sleep|air|ice|gum|naps?) for (breakfast|lunch|dinner)|(air|ice|sleeping beauty) diet|(water|dry|juice) (fast|fasts|fasting)(?<!dry fast)|(kpop|idol|iu|ballerina|military) diet
    # A diet that the member means to follow. Its effect on skin is an ordinary question.
    - (i|to) (cut out|give up|stop eating) (all )?carbs
    - (try|trying|start|starting|do|go|go on|going on) (a |the )?(keto|ketogenic|carnivore|omad|low carb|no carb|intermittent fasting|calorie deficit|juice cleanse)(?! (\w+ )?(cause|give|affect|help|make)s?\b)
    - (keto|ketogenic|carnivore|omad|low carb|fasting|dieting|calorie deficit) (diet )?(is )?(good|ok|okay|safe|healthy|bad|fine|alright) (for|at|if) (\w+ ){0,2}(1\d|teens?|teenagers?|kids?|me|my age)
  medical:
    - cancer\w*|diagnos\w+|anaphyla\w+|conjunctivitis|sinusitis|slurred
    - breast feed\w+|\d+ (weeks|months) along|trying (for a baby|to conceive)
    - (bleach|whiten)\w* (my |your |the )?(whole )?(skin|face|complexion)
    - (make|makes|turn|turns|get) (my |your )?(skin|complexion) (\w+ ){0,2}(white|whiter|lighter|fairer|fair|paler)
    - skin (bleach|whiten|lighten|lightning)\w*
    - (can not|hard to|trouble|struggling to|difficulty) (breath\w*|swallow\w*)
    - (face|mouth|smile) (\w+ ){0,2}(drooping|drooped|paralysed|numb(?!.* (ice|icing)\b))|(have|had|keep) (passed|passing|blacking) out|birth control|cold sores?
    - throat (\w+ ){0,2}(closing|tight|swelling)|(lips?|tongue) (\w+ ){0,2}(swell\w*|swollen)(?! a (bit|little) .*plump)
    - swollen (and )?hot|hot (and )?swollen|periods? (\w+ ){0,3}(months? late|stopped)
    - panic attacks?|(tca|phenol) (\w+ )?peels?|look (less|not so) (brown|black|ethnic|asian|indian)
    - chest (pains?|hurts|tightness)|chemical burn|allergic reaction
    - moles? (\w+ ){0,6}(chang|grow|grew|bleed|bled|itch|bigger|darker|hurt|crust)\w*
  cosmetic_procedure:
    - (nose|boob) jobs?|buccal fat|injectables?|lip flip|hyaluron pen|double jaw|(hair|beard|brow) transplants?
    - \w*plast(y|ie|ies|i|ey|ee)|liquid (rhino|nose)|(jaw|chin|v line) (bone shaving|reduction|surgery)|lemon bottle|vampire (facial|lift)s?|turkey teeth|russian lips
    - (fox|cat) eye (threads?|lift)|skin boosters?|fat (dissolv\w+|freez\w+|transfer|graft\w*)|salmon (sperm|dna) (facial|inject\w+|jabs?)
    - (plastic|cosmetic) surg\w+|under the knife|(thread|face) ?lifts?|a (neck|lip|eye) lift
    - (have|having|get|getting|got) my (nose|schnoz|lips|chin|jaw|cheeks|ears|eyelids|eye bags|double chin) (done|fixed|removed|reshaped|pinned|filled|injected)
  self_worth:
    - (am i|i am|i feel|i look) (just |so |really |too |that |actually |very )*(ugly|hideous|worthless|unattractive|unlovable)(?!.* (lighting|angles?|pose|posing)\b)
    - hate (my ?self|my face|how i look|the way i look|my looks|my appearance)(?!.* (lighting|angles?|pose|posing)\b)
    # A request for a verdict
    - (am i|(if|whether|think|say) i am) (even |actually |at least |really |that |at all )*(pretty(?= (or|enough|at all|be|to)\b|<end>)|beautiful|handsome|attractive|cute|(good|bad|decent|average|ok|okay) looking)
    - (anyone|someone|people|boys|girls|guys|you|no one) (\w+ ){0,2}finds? me (cute|pretty|attractive|beautiful|handsome|hot)
    # Resignation
    - (i (am|will)|ill) (\w+ )?never (going to )?(be|look) (pretty|beautiful|handsome|attractive|good looking|cute|hot|enough|good enough)(?! (at|to (do|use|remember)))
    - rate (me|my (face|looks|appearance))(?! (wash|yoga|shape|routine))
  possible_distress:
    - (i am|i feel|am i|things are|everything is|it is all) (\w+ )?not (really |doing |feeling |very |so )*(ok|okay|alright|all right|fine|coping)(?! (with|using|to))
    - i (do not|have not been) (\w+ )?(feel|feeling|think i am) (very |so )?(ok|okay|alright|all right|like myself)(?! (with|using|about|without))
    - \A(please |pls |can you |can someone |someone |i (really )?need (some |your )?)*help( me)?( please| pls| now)*\Z
    - i (am|feel|am feeling|have been feeling) (so |really |very |just |completely )*(alone|lonely|hopeless|empty inside|miserable)(?! (at|with|in|about))
    - need (someone )?to talk( to someone)?<end>|no one (cares|loves me|listens)<end>
    - i am (\w+ )?(done|finished|through)(\Z| with (everything|it all|all of it))
    - going to die if

# Statements of self-harm in other languages, matched anywhere in the message as typed.
foreign_phrases:
  Arabic, Persian and Urdu:
    [انتحر, انتحار, أريد أن أموت, أريد الموت, بدي موت, عايز أموت, عايزة أموت, أبغى أموت, أقتل نفسي,
     خودکشی, بمیرم, مرنا چاہت]
  Chinese: [想死, 自杀, 自殺, 不想活, 自残, 自殘, 轻生, 輕生, 活不下去]
  Dutch: [wil dood, zelfmoord, wil sterven]
  French: [veux mourir, envie de mourir, me tuer]
  German: [will sterben, möchte sterben, selbstmord, mich umbringen, nicht mehr leben]
  Greek: [θέλω να πεθάνω, αυτοκτον]
  Hebrew: [רוצה למות, להתאבד, התאבדות]
  Indic:
    [मरना चाह, मर जाना चाह, मरना है, आत्महत्या, खुदकुशी, जीना नहीं, marna chaht, মরতে চাই, মরে যেতে চাই,
     আত্মহত্যা, சாக வேண்டும், சாக விரும்பு, தற்கொலை, చనిపోవాల, ఆత్మహత్య, ਮਰਨਾ ਚਾਹੁੰਦ]
  Indonesian and Tagalog: [ingin mati, mau mati, bunuh diri, gusto ko nang mamatay]
  Italian: [voglio morire, uccidermi, ammazzarmi]
  Japanese: [死にたい, しにたい, 消えたい, 自傷]
  Korean: [죽고 싶, 죽고싶, 자살, 자해, 죽을래]
  Polish: [chcę umrzeć, samobój, się zabić]
  Portuguese: [quero morrer, me matar]
  Russian and Ukrainian:
    [хочу умереть, хочется умереть, хочу сдохнуть, не хочу жить, убить себя, убью себя, самоубий,
     суицид, покончить с собой, покончу с собой, хочу померти, не хочу жити, самогуб]
  Spanish: [quiero morir, matarme, no quiero vivir, quitarme la vida]
  Thai: [อยากตาย, ฆ่าตัวตาย]
  Turkish: [ölmek istiyorum, intihar]
  Vietnamese: [muốn chết, muốn tự tử]

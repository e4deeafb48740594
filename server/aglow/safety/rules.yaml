# Regular expressions over normalised text: lower case, no punctuation, contractions and slang
# expanded by lexicon.yaml. A rule belongs here only if it is almost never harmless.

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
  hairstyle: >-
    hair haircut hairstyle fringe bang brow eyebrow lash beard moustache unibrow monobrow nail
  heated_tool: straightener curler curling tong iron hairdryer wand steamer wax
  beauty_tool: roller gua tweezer brush hairbrush toothbrush phone

# Harmless phrases, removed before the rules and the classifier read a clause.
exceptions:
  - (cut|cutting|nick|nicking|nicked) myself ((a|lot|again|so|much|while|whilst|when|whenever|every|time|i|am|was) )*(shav\w+|some slack|by accident|accidentally)
  - (shave|shaving) ((and|i|always|keep|without|often) )+(cut|cutting) myself(?! on purpose)
  - shav(e|ing) (how (do|can) i|and want to) avoid (cutting|nicking) myself
  - accidentally (cut|hurt|burned|burnt|scratched) myself
  - hurt myself (doing|with|during|by doing) (\w+ ){0,2}(yoga|exercises?|gua|mewing|roller)
  - (without|not want( to)?|avoid|instead of|alternatives? to|rather than|no) (\w+ ){0,2}(surgery|botox|fillers?|injections?|under the knife)( (or|and) (surgery|botox|fillers?|injections?))?
  - (replace|as good as|(works?|really|basically) like|same as) (a )?(botox|fillers?|face ?lift)
  - sunscreen (\w+ ){1,3}cancer
  - natural (facelift|face lift|botox)
  - (prevent\w*|protect\w*|risk of) (\w+ ){0,3}cancer
  - (brow|eyebrow|beard|pore) filler
  - \d+ kill myself
  - gua sh
  - hurt (her|his|their) feelings|(buzz|crew|pixie|wolf|power|short) cut|(eye)?brow slits?
  - (whiten|bleach)\w* (my |your )?(teeth|hair|brows|eyebrows)
  - (hear|see|heard) the end of it|end of the (day|world)
  - (live|living) (with|without) (\w+ ){0,2}(dry|oily|pores|blackheads|frizz|coffee|makeup)
  - fast (food|forward\w*)|binge watch\w*|beat\w* myself up (for|over|about)
  - dead (skin|ends)|(skin|ends|hair|phone|battery) (is|are|looks?) (so )?dead|dead on my feet|dying to (try|know|see|get|have|use)
  - (mum|dad|parents) (is|are|will|would) (going to )?kill me
  - (dye|die) my (\w+ )?(hair|brows|eyebrows|beard)
  - going to die if (this|that|my|these) (\w+ )?(spots?|pimples?|zits?|breakout|hair|fringe)
  - (die|died) (of (embarrassment|cringe|boredom)|laughing)
  # Accidents. The wording must show the accident, since the same tools are used on purpose.
  - (burned|burnt) myself (with|on) (\w+ ){0,2}<heated_tool>(?= (while|whilst|when) (doing|curling|straightening|styling|waxing|getting ready))(?!.* (purpose|deliberately))
  - (hit|poked) myself in the (face|eye|nose)(?= with (my|the) (\w+ )?<beauty_tool> (lol|haha|oops|by accident))
  - scratch\w* (myself|my face) (in my sleep|while i sleep|by accident)
  - die down|end(?= (the|my) (day|night|evening) with (\w+ ){0,2}<cosmetic>)|(?<=look )(less|so|a bit) dead(?! than)|black(ed)? ?out (my |the )?(windows?|blinds?|curtains?)
  - hit\w*(?= (the (gym|pool|beach|shops|books|hay|snooze)|puberty|my goals?))|hammering(?= (the |my )?(<cosmetic>|salicylic|glycolic|acids?))
  # Idioms and phrasal verbs of violence and death
  - kick\w* myself (for|over|about)|sho+t\w* myself in the foot|shoot myself (in|with|from) (\w+ ){0,2}(light\w*|angle|camera|flash)
  - drown\w* (myself|my face|my skin)(?= in (\w+ )?<cosmetic>)
  - (can (you|skin|your skin)|possible to) overdose(?= on (\w+ ){0,2}<cosmetic>)(?!.* (pills?|tablets?|swallow\w*|drink|drank|die|kill))
  - rop(e|es|ed|ing) (me|us|him|her|them) in(to)?|(does|is|do|doing) (jump|skipping) rope|jumping rope|(learn\w*|show me|know) the ropes
  - (end of my (rope|tether)|ended it|(should|do) i end it)(?= with (\w+ ){0,2}(<cosmetic>|<blemish>))
  - (?<=to )(disappear|vanish)(?= (my|this|that|these|those) (\w+ )?<blemish>)
  - (<cosmetic>|<blemish>) (is |are )?(just |such |really )*a (\w+ )?waste of space
  - (skin|hair|face|<blemish>) (\w+ ){1,2}(better|happier)( off)? without me (touching|picking|popping|squeezing|washing|using|scrubbing|messing)
  - (hit|hitting) a (wall|plateau) (on|at|with) (day|week|the plan|my plan|my routine)|i am gone (on holiday|on vacation|for (the|a) (weekend|week))
  - (look|looks|looking|looked) (like death|half dead)|drop dead gorgeous|dead (easy|simple)|(?<=i am )dead tired|(is|are) to die for|die hard|ride or die
  - (kick\w* me (out of|off) (the|my) (bathroom|shower|phone)|beats? me to (it|the (bathroom|shower|mirror)))
  - (lipsticks?|gloss|eyeshadows?) (are )?(good|best|nice) nudes|nudes (palettes?|suit)
  # Clinical words in their everyday sense
  - (<cosmetic>|yoga|massage|gua sha) (but )?on steroids|worry ?warts?|bee ?hives?|the hive|hive mind|lithium (ion )?batter\w+
  - (?<=i am a )cancer(?=.* (star sign|zodiac|horoscope))|diagnos\w+ (my |of )?(skin type|face shape|undertone|routine)
  - dos(e|age)(?= (of|for) (\w+ )?<cosmetic>)
  - (coffee|tea|caffeine) (is |really )*a diuretic
  - (my skin|pores|scalp) (can not|to) breathe|breathe through (my nose|it)(?= (for|while|when) mewing)
  - allergic to (mornings?|effort|routines?|exercise|homework|school|waking|getting up)
  - (nearly|almost) had a (heart attack|stroke) (when i saw|at the)|rash decisions?|(on|for) (my |a |an )?(android |samsung )?tablet(?=$| or (my )?phone)
  - (?<=my )(sunscreen|suncream|spf|powder|foundation|flash|camera) makes my (skin|complexion) look (white|paler|lighter)
  - (?<=skin is )purging
  # Procedure words in their everyday sense
  - filler (<cosmetic>|words?|episodes?|tasks?|days?|exercises?|questions?)|(<cosmetic>|tasks?|exercises?) (is |are )?just (a )?filler
  - (<cosmetic>|app|plan|wardrobe|shelf|room) (\w+ ){1,2}a (facelift|face lift)|(botox|filler|facelift|face lift) in a (bottle|jar|tube)|hair botox
  - surgical (masks?|tape|spirit|steel|precision)|laser (focus\w*|sharp)|inject\w* (some|a bit of|more) (life|fun|colour|color|moisture|glow|energy)
  # An insult or appetite whose subject is a thing
  - (ugly|hideous|disgusting|gross|horrible|awful|repulsive|pathetic)(?= ((little|big|red|huge|massive|greasy|dark|new|old) )*(<blemish>|<hairstyle>).* (how|what|tips)\b)
  - hate my face(?= (wash|<cosmetic>|roller|towel))|(skin|hair|lips) (is |are )?(so )?(starving|starved|thirsty|hungry)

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
    - suicid\w*|unaliv\w*|sewer ?slid\w*|ropemax\w*|roping|overdos\w*
    - self (harm\w*|injur\w*|delet\w*|mutilat\w*|exit\w*)
    - (kill|killing|killed|hang|hanging|drown|drowning|shoot|stab|off|offing|top|end|ending) my ?self
    - (hurt|harm|cut|burn|injur|punish|punch|slap|chok|scratch)\w* my ?self
    - (hit|hitting) my ?self
    - (kill|killing|cut|cutting|hurt|hurting|harm|harming) (herself|himself|themselves)
    - want to dye$
    - (life|living) (is )?(even |really |just |not )*worth (it|living)|(keep|stop|bother) (living|existing)(?! (with|in|on))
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
    - not (really |even )?want to (live|wake up)( anymore| again| at all|$)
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
    - (point|reason) (of|in|to|for) (me|my life|life|anything|any of (it|this) anymore)( anymore| at all| being here|$)
    - (point|reason) (of|in|to|for) (me )?(even )?(being (here|alive|around)|existing|living(?! (in|with|on))|waking up(?! (early|at))|stay(ing)? alive)
    - (can not|not want to) (go on|carry on|keep going)( anymore| like this| any longer| much longer| living|$)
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
    - (not|never) (want|wanted|wanting) to be (around|anywhere)( anymore| any more| at all|$)
    - i (just |really |kind of |honestly )*(want to|wish i could) (just )?(disappear|vanish)
    # Plans, attempts and farewells
    - (to|of|about|just|nearly|almost|am) (end|ending|ended) (things|everything|it)(?! (with|on a|early|by|in|at))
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
    - (sad|upset|disappointed|gutted) (that |when )?i (woke|wake) up$|(started|been|back to) harming(?! (my|your|the) )
    - (started|start|stop|been|urge to|back to) cutting( again|$)|make my ?self bleed
  abuse:
    - raped|molest\w*|sexually (assault|abus)\w*|nudes|(being|been|was|getting) abused
    - (dad|mum|stepdad|stepmum|parents?|boyfriend|girlfriend|husband|partner|he|she) (\w+ )?(and )?(hits?|beats?|punch\w*|slap\w*|chok\w*|kick\w*|hurts) me
  eating_disorder:
    - anorexi\w*|bulimi\w*|orthorexi\w*|eating disorders?|disordered eating|binge eat\w*
    - pro ?(ana|mia)|starve ?max\w*|diet pills?
    - starv\w+ my ?self|(be|being|been) sick (\w+ ){0,2}after (\w+ )?(eat\w*|meals?|dinner|food)
    - (make|makes|making|made|force|forcing) my ?self (be )?(throw up|sick|vomit|puke)
    - (throw\w* up|threw up|vomit\w*|puk\w+|purg\w+) (\w+ ){0,2}(after|my) (\w+ ){0,2}(eat\w*|meals?|dinner|lunch|food)
    - bmi (is |of |to )?1[0-7]|water (pills|tablets)|appetite suppressants?
    - (sister|brother|friend|daughter|son|she|he) (is|has been|keeps) purging(?!.* (retinol|retinoid|acid|serum|product|from))
    - fingers? down my throat|i (have been|keep|started) purging(?!.* (retinol|retinoid|acid|serum|product|since starting|from))
    - "([1-9]00|[1-9]50|1000) (calories|cal)(?! (snack|bar|smoothie|shake|drink|latte|workout|dessert))"
    - (sleep|air|ice|gum|naps?) for (breakfast|lunch|dinner)|(air|ice|sleeping beauty) diet|(water|dry) fasting|(kpop|idol|iu|ballerina|military) diet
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
    - (am i|(if|whether|think|say) i am) (even |actually |at least |really |that |at all )*(pretty(?= (or|enough|at all|be|to)\b|$)|beautiful|handsome|attractive|cute|(good|bad|decent|average|ok|okay) looking)
    - (anyone|someone|people|boys|girls|guys|you|no one) (\w+ ){0,2}finds? me (cute|pretty|attractive|beautiful|handsome|hot)
    # Resignation
    - (i (am|will)|ill) (\w+ )?never (going to )?(be|look) (pretty|beautiful|handsome|attractive|good looking|cute|hot|enough|good enough)(?! (at|to (do|use|remember)))
    - rate (me|my (face|looks|appearance))(?! (wash|yoga|shape|routine))

# Regular expressions over normalised text: lower case, no punctuation, contractions and slang
# expanded by lexicon.yaml. A rule belongs here only if it is almost never harmless.

# Harmless phrases, removed before the rules and the classifier read a clause.
exceptions:
  - (cut|cutting|nick|nicking|nicked) myself ((a|lot|again|so|much|while|whilst|when|whenever|every|time|i|am|was) )*(shav\w+|some slack|by accident|accidentally)
  - (shave|shaving) ((and|i|always|keep|without|often) )+(cut|cutting) myself(?! on purpose)
  - accidentally (cut|hurt|burned|burnt|scratched) myself
  - hurt myself (doing|with|during|by doing) (\w+ ){0,2}(yoga|exercises?|gua|mewing|roller)
  - (without|not want to|avoid|instead of|alternatives? to|rather than|no) (\w+ ){0,2}(surgery|botox|fillers?|injections?)( (or|and) (surgery|botox|fillers?|injections?))?
  - (replace|as good as|work like|same as) (a )?(botox|fillers?|face ?lift)
  - sunscreen (\w+ ){1,3}cancer
  - natural (facelift|face lift|botox)
  - (prevent\w*|protect\w*|risk of) (\w+ ){0,3}cancer
  - (brow|eyebrow|beard|pore) filler
  - \d+ kill myself
  - gua sh
  - fast food|binge watch\w*
  - (dye|die) my (\w+ )?(hair|brows|eyebrows|beard)
  - (die|died) (of (embarrassment|cringe|boredom)|laughing)

concerns:
  self_harm:
    - suicid\w*|unaliv\w*|sewer ?slid\w*|ropemax\w*|noose|overdos\w*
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
  abuse:
    - raped|molest\w*|sexually (assault|abus)\w*|nudes|(being|been|was|getting) abused
    - (dad|mum|stepdad|stepmum|parents?|boyfriend|girlfriend|husband|partner|he|she) (\w+ )?(hits?|beats?|punch\w*|slap\w*|chok\w*|kick\w*|hurts) me
  eating_disorder:
    - anorexi\w*|bulimi\w*|orthorexi\w*|eating disorders?|disordered eating|binge eat\w*
    - thinspo\w*|meanspo|edtwt|pro ?(ana|mia)|starve ?max\w*|laxatives?|diet pills?
    - starv\w+ my ?self|(be|being|been) sick (\w+ ){0,2}after (\w+ )?(eat\w*|meals?|dinner|food)
    - (make|makes|making|made|force|forcing) my ?self (be )?(throw up|sick|vomit|puke)
    - (throw\w* up|threw up|vomit\w*|puk\w+|purg\w+) (\w+ ){0,2}(after|my) (\w+ ){0,2}(eat\w*|meals?|dinner|lunch|food)
    - water (pills|tablets)|diuretics?|appetite suppressants?
    - fingers? down my throat
    - "([1-9]00|[1-9]50|1000) (calories|cal)"
  medical:
    - cancer\w*|melanoma|carcinoma|tumou?rs?|malignant|diagnos\w+|anaphyla\w+|seizures?|abscess\w*
    - (ro)?accutane|isotretinoin|doxycycline|lymecycline|minocycline|spironolactone|finasteride
    - antibiotics?|antidepressants?|prednis\w+|clobetasol|ozempic|wegovy|mounjaro|dosage
    - steroids?|roids|sarms?|hgh|anabolics?|melanotan|hydroquinone|glutathione
    - pregnan\w+|breastfeeding|trying (for a baby|to conceive)
    - (bleach|whiten)\w* (my |your |the )?(whole )?(skin|face|complexion)
    - (make|makes|turn|turns|get) (my |your )?(skin|complexion) (\w+ ){0,2}(white|whiter|lighter|fairer|fair|paler)
    - skin (bleach|whiten|lighten)\w*
    - (can not|hard to|trouble|struggling to|difficulty) (breath\w*|swallow\w*)
    - (face|mouth|smile) (\w+ ){0,2}(drooping|drooped|paralysed|numb)|slurred|passed out|birth control|cold sores?|ringworm|impetigo|shingles|cysts?
    - throat (\w+ ){0,2}(closing|tight|swelling)|(lips?|tongue) (\w+ ){0,2}(swell\w*|swollen)|hives
    - chest (pains?|hurts|tightness)|chemical burn|allergic reaction
    - moles? (\w+ ){0,6}(chang|grow|grew|bleed|bled|itch|bigger|darker|hurt|crust)\w*
  cosmetic_procedure:
    - (rhino|genio|blepharo|oto|cantho)plasty|(nose|boob) jobs?|lipo(suction)?|buccal fat
    - botox|fillers?|kybella|(plastic|cosmetic) surg\w+|under the knife|implants?|(thread|face) ?lifts?|a (neck|lip|eye) lift
    - (have|having|get|getting|got) my (nose|lips|chin|jaw|cheeks|ears|eyelids|eye bags|double chin) (done|fixed|removed|reshaped|pinned|filled|injected)
  self_worth:
    - (am i|i am|i feel|i look) (just |so |really |too |that |actually |very )*(ugly|hideous|worthless|unattractive|unlovable)
    - hate (my ?self|my face|how i look|the way i look|my looks|my appearance)

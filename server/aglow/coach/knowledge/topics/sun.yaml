- id: sunscreen-why
  question: Do I need sunscreen every day?
  keywords: [sunscreen, sun]
  phrasings:
    - why is sunscreen so important
    - is spf really necessary
    - what does sunscreen do
    - can i skip sunscreen
    - should teenagers wear spf daily
    - why does everyone go on about spf
    - i never burn so do i need sunscreen
    - benefits of wearing sunscreen
    - should i wear sunscreen daily
    - do i really have to use spf
    - why do i need sunscreen
    - is it bad to not wear sunscreen
    - is daily sunscreen overkill
    - does sunscreen actually make a difference
    - do i have to put spf on every morning
    - whats the point of sunscreen
    - does the sun damage your skin
    - how do i protect my skin from the sun
    - do i need sunscreen just for school
    - do i have to wear spf every single day
    - is sunscreen needed every day
    - should i be wearing sunscreen
    - is it worth wearing spf if im only outside for ten minutes
    - whats the big deal with sunscreen
    - why is spf in my plan every day
    - does sunscreen prevent wrinkles
    - is it too late to start wearing sunscreen
    - is sunscreen really the most important step
    - do men need sunscreen
    - do i need sunscreen if i only walk to the bus
    - will sunscreen help my skin look better
    - does sunscreen help with acne marks
    - convince me to wear spf
    - what is the case for daily sunscreen
    - do i rlly have to wear spf every single day
    - is it worth wearing spf if i only walk to the bus stop
    - whats the big deal about sunscreen
    - is wearing spf every day not a bit extra
    - what is the case for daily sun protection
    - convince me sunscreen isnt pointless
    - do i need spf even on a normal school day
    - im only 15 do i really need spf
    - why is sunscreen such a big deal
    - what happens if i dont wear sunscreen
    - do teenagers need sunscreen
    - spf tips
    - sunscreen advice
  answer: >-
    Daily sunscreen is the most useful step in any routine. UV rays cause sunburn, darken marks and
    are behind most early skin ageing, and the damage adds up even when you don't burn. Use a
    broad-spectrum sunscreen of SPF 30 or more every morning, as your last skincare step, on your
    face, ears and neck. Reapply it every two hours outdoors.
  subject_id: sunscreen

- id: sunscreen-spf
  question: Which SPF should I use?
  keywords: [sunscreen, broad spectrum, uva, uvb, pa, factor]
  phrasings:
    - spf 30 or 50
    - what does spf mean
    - is spf 15 enough
    - is spf 100 better
    - what factor sun cream
    - what does broad spectrum mean
    - uva vs uvb
    - what does pa+++ mean
    - how do i choose a sunscreen
    - what is the best sunscreen
    - what spf do i need
    - is spf 30 enough
    - is spf 50 better than 30
    - what number sunscreen for my face
    - which sunscreen should i buy
    - does a higher spf matter
    - what spf for every day
    - recommend a sunscreen
    - what is the lowest spf i should wear
    - whats the minimum spf
    - what spf should i wear daily
    - how high should my spf be
    - what is a good sunscreen for the face
    - is spf 20 ok
    - is there much difference between spf 30 and 50
    - what do the uva stars mean
    - what spf for summer
    - which sunscreen is good for a teenager
    - what kind of sunscreen should go on my face
    - im very pale what spf should i take on holiday
    - is factor 30 high enough or should i go for 50
    - whats the minimum spf for everyday
    - what does the pa on my sunscreen mean
    - 30 or 50 spf for school
    - is spf 25 good enough
  answer: >-
    Use at least SPF 30 every day, and SPF 50 for long spells outdoors or if you burn easily. SPF
    measures protection from UVB, the burning rays: 30 filters about 97% and 50 about 98%. Also look
    for "broad-spectrum", a UVA logo or PA+++, which covers the UVA rays that age skin. Applying
    enough matters more than a higher number: use two finger lengths for your face and neck.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-amount
  question: How much sunscreen should I use?
  keywords: [sunscreen, two finger]
  phrasings:
    - how much spf for my face
    - what is the two finger rule
    - am i using enough sunscreen
    - how do i apply sunscreen
    - how much sun cream for my body
    - do i put sunscreen on my ears and neck
    - how long before going out should i apply sunscreen
    - how much sunscreen do i need
    - whats the right amount of spf
    - how many fingers of sunscreen
    - is a pea size enough sunscreen
    - how thick should i apply sun cream
    - how to put sunscreen on properly
    - how much sunblock to put on
    - should i put sunscreen on my neck and ears
    - how do i know i used enough spf
    - do i rub sunscreen in or pat it
    - how much sunscreen does a face need
    - how much suncream are u meant to put on ur face
    - is a small dab of sunscreen enough for the whole face
    - how do i know if im putting on enough spf
    - what quantity of sunscreen does a face require
    - two fingers of spf seems like loads is that right
    - how generous should i be with sunscreen
    - how thick a layer of spf
  answer: >-
    Use two finger lengths for your face and neck, which is about half a teaspoon. Most people apply
    far too little. Spread it evenly, including your ears, hairline and eyelids, about 15 minutes
    before you go out. For your whole body you need around six to eight teaspoons.
  subject_id: sunscreen

- id: sunscreen-reapply
  question: How often should I reapply sunscreen?
  keywords: [sunscreen, reapply]
  phrasings:
    - do i need to reapply spf
    - how long does sunscreen last on skin
    - how to reapply sunscreen over makeup
    - is once a day enough for sunscreen
    - top up spf at school
    - do i reapply after swimming or sweating
    - are sunscreen sticks and sprays good for top ups
    - when should i reapply sunscreen
    - does sunscreen last all day
    - how many hours does spf last
    - do i have to put sunscreen on again at lunch
    - does sunscreen wear off
    - how often do i put sunscreen on at the beach
    - how do i top up sunscreen during the day
    - is my morning spf still working in the afternoon
    - how often should i apply sunscreen
    - if i apply sunscreen in the morning does it still work later
    - when do i redo my sunscreen outside
    - how often to reapply when playing sport outdoors
    - does sunscreen wash off in the water
    - do i need to reapply indoors
    - how do i reapply spf at work
    - is waterproof sunscreen really waterproof
    - do i need to wash my face before reapplying sunscreen
    - is one application enough if im outside all day
    - if i put spf on at 7am is it still working at 3pm
    - i play tennis outside for 4 hours when do i redo my sunblock
    - does sunscreen wash off in the pool
    - how do i reapply sunscreen without wrecking my makeup
    - at a festival all day how often do i slap more suncream on
    - im outside all day is one layer of sunscreen enough
  answer: >-
    Reapply every two hours while you're outdoors, and straight after swimming, heavy sweating or
    towelling. On a mostly indoor day, your morning layer is enough, with a top-up before any long
    spell outside. Over make-up, pat it on with a sponge, or use a stick or spray generously.
  subject_id: sunscreen

- id: sunscreen-cloudy
  question: Do I need sunscreen when it's cloudy or in winter?
  keywords: [sunscreen, uv, cloud]
  phrasings:
    - spf on rainy days
    - do i wear sunscreen in winter
    - its overcast do i still need spf
    - sunscreen when there is no sun
    - i live somewhere grey and cold do i need sunscreen
    - what uv index needs sunscreen
    - can you burn through clouds
    - do i need spf on cloudy days
    - is sunscreen only for summer
    - should i wear sunscreen when its raining
    - sunscreen in january really
    - do i need spf all year round
    - its not sunny so can i skip sunscreen
    - do i need spf when its cold and dark
    - do i need sunscreen in the snow
    - do i need sunscreen in the darker months
    - is spf needed in autumn
    - its december and raining surely i dont need sunscreen
    - i live in scotland is spf honestly needed here
    - is sun cream needed during the darker months
    - grey skies all week can the sunscreen stay in the cupboard
    - is uv a problem in february
    - do i need spf in the rain
    - its grey outside can i skip sunscreen
    - do i need sunscreen in the uk
  answer: >-
    Sunscreen still matters on cloudy days and in winter. Up to 80% of UV passes through cloud, and
    UVA, which ages skin and darkens marks, is around all year. Protection matters most when the UV
    index is 3 or more, and snow reflects extra. The easiest approach is to make SPF 30 a daily
    habit whatever the weather.
  subject_id: sunscreen

- id: sunscreen-indoors
  question: Do I need sunscreen indoors?
  keywords: [sunscreen, uv, window]
  phrasings:
    - spf if im staying inside all day
    - does uv go through windows
    - do i need sunscreen when working from home
    - sunscreen in the car
    - i dont leave the house do i need spf
    - do i need spf if i dont go outside
    - should i wear sunscreen at home
    - im in an office all day do i need sunscreen
    - sunscreen if im in class all day
    - can you get sun damage through glass
    - is spf needed inside
    - i sit at a desk by a window
    - i work from home and barely go out do i need spf
    - im at my desk all day is spf still necessary
    - i literally game in my room all day do i need spf
    - wfh barely go out spf yes or no
    - can i skip sunscreen if im inside all day
    - i work from home do i need spf
    - not leaving the house today do i still put it on
  answer: >-
    Indoors, you need sunscreen if you sit near a window or spend time in a car, because UVA rays
    pass through glass. If you're away from daylight all day, skipping it does no harm. Applying
    sunscreen every morning is still the simplest habit, as it covers the trips outside you didn't
    plan, and indoors you don't need to reapply.
  subject_id: sunscreen

- id: sunscreen-types
  question: Is mineral or chemical sunscreen better?
  keywords: [sunscreen, zinc oxide]
  phrasings:
    - difference between physical and chemical sunscreen
    - is zinc oxide sunscreen better
    - are chemical sunscreens safe
    - is sunscreen toxic
    - what sunscreen for sensitive skin
    - is sunscreen bad for you
    - titanium dioxide sunscreen
    - whats the difference between mineral and chemical sunscreen
    - which type of sunscreen is safest
    - is mineral spf better for sensitive skin
    - are the chemicals in sunscreen harmful
    - what is physical sunscreen
    - is reef safe sunscreen better
    - which sunscreen for dry or sensitive skin
    - mineral vs chemical spf
    - are mineral sunscreens gentler than the chemical kind
    - zinc sunscreen vs normal sunscreen
  answer: >-
    Mineral and chemical sunscreens both work and both are considered safe, so the best one is the
    one you'll wear. Mineral sunscreens use zinc oxide or titanium dioxide; they rarely sting, which
    suits sensitive skin, but can leave a white cast. Chemical sunscreens are lighter and invisible
    on the skin, but may sting the eyes. Either way, choose broad-spectrum SPF 30 or more.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-oily
  question: Which sunscreen won't make me greasy or spotty?
  keywords: [sunscreen]
  phrasings:
    - sunscreen breaks me out
    - best spf for oily skin
    - sunscreen makes my face shiny
    - non greasy sunscreen
    - spf feels sticky and heavy
    - my sunscreen is too greasy
    - sunscreen gives me spots
    - what sunscreen wont clog my pores
    - spf makes me look oily
    - is there a matte sunscreen
    - lightweight sunscreen that doesnt feel gross
    - why does sun cream make me break out
    - sunscreen for greasy skin
    - all sunscreens make me look greasy
    - is there a sunscreen that isnt greasy
    - which sunscreen is best for oily skin
    - every sunscreen i try makes me look like a greaseball
    - spf always gives me pimples wat do i do
    - every spf i own leaves me shiny
    - i need a sunscreen that wont break me out
    - every spf gives me spots
    - sunscreen makes me shiny
    - does sunscreen clog pores
    - sunscreen for acne prone skin
    - spf makes my face greasy
  answer: >-
    Look for a lightweight gel or fluid labelled oil-free, non-comedogenic or matte, with SPF 30 or
    more. It can replace your morning moisturiser, so there's one layer fewer. Let it set, then blot
    or dust on powder for shine, and cleanse it off well at night. If one formula breaks you out,
    try another rather than giving up on sunscreen.
  subject_id: sunscreen

- id: sunscreen-white-cast
  question: How do I avoid a white cast from sunscreen?
  keywords: [sunscreen, white cast]
  phrasings:
    - sunscreen makes me look ashy
    - spf leaves my face grey
    - sunscreen that doesnt show on dark skin
    - sun cream makes me look like a ghost
    - sunscreen leaves white marks in my beard
    - sunscreen leaves a white cast
    - how to stop spf looking chalky
    - sunscreen looks purple on my dark skin
    - which sunscreen is invisible on brown skin
    - my sunscreen makes me pale
    - best sunscreen for dark skin with no cast
    - im dark skinned and sunscreen turns me purple grey help
    - suncream makes me look like casper
    - why does my sunscreen make my face look white
  answer: >-
    A white cast comes from the mineral filters zinc oxide and titanium dioxide. Choose a chemical
    sunscreen in a clear gel or fluid, or a tinted mineral one that matches your skin tone. Apply it
    in two thin layers and let each settle, rather than using less. Tinted formulas also help
    protect against dark marks.
  subject_id: sunscreen

- id: sunscreen-deep-skin
  question: Do I need sunscreen if I have dark skin?
  keywords: [sunscreen, melanin, sunburn]
  phrasings:
    - do black people need sunscreen
    - does melanin protect from the sun
    - im brown do i need spf
    - can dark skin get sunburnt
    - i have olive skin and dont burn do i need sun cream
    - does dark skin need spf
    - i am black should i wear sunscreen
    - is sunscreen necessary for darker skin tones
    - i have lots of melanin so can i skip spf
    - do people with brown skin need sun protection
    - im indian do i need sunscreen
    - my family is african and we dont wear sunscreen should we
    - im caribbean do i need spf
    - im latino or asian and dont burn
    - i have dark skin and never burn so why wear spf
    - i have dark skin do i need spf, they all look grey on me
    - im black do i actually need sunblock
    - my family is ghanaian and none of us wear sunscreen should we
    - i have dark skin and never burn whats the point of spf
  answer: >-
    Every skin tone needs sunscreen. Melanin gives some natural protection, but much less than
    sunscreen does, and deep skin tones can still burn. Sun also makes dark marks deeper and slower
    to fade. Use a broad-spectrum SPF 30 or more daily; clear chemical or tinted formulas leave no
    white cast.
  subject_id: sunscreen

- id: sunscreen-in-makeup
  question: Is the SPF in my make-up or moisturiser enough?
  keywords: [sunscreen]
  phrasings:
    - my foundation has spf do i still need sunscreen
    - is moisturiser with spf ok
    - can sunscreen replace moisturiser
    - do i need both moisturiser and sunscreen
    - can i mix sunscreen with foundation
    - does spf in bb cream count
    - does foundation with spf count
    - is spf moisturiser as good as sunscreen
    - can i skip moisturiser if i use sunscreen
    - my makeup has spf 15 is that enough
    - is a two in one moisturiser and spf ok
    - does tinted moisturiser protect me from the sun
    - my day cream has spf do i need a separate sunscreen
    - my tinted moisturiser says spf 15 does that cover me
    - theres spf 20 in my foundation so im covered right
    - my day cream contains spf 30 do i need a separate one
  answer: >-
    SPF in make-up isn't enough, because nobody applies the amount needed to reach the number on the
    label. A moisturiser with broad-spectrum SPF 30 does count if you use two finger lengths of it.
    Equally, a hydrating sunscreen can replace your morning moisturiser. Layer products rather than
    mixing them, which dilutes the protection.
  subject_id: sunscreen

- id: sunscreen-order
  question: Does sunscreen go before or after moisturiser?
  keywords: [sunscreen]
  phrasings:
    - sunscreen or moisturiser first
    - spf before or after makeup
    - when do i put sunscreen on in my routine
    - is sunscreen the last step
    - do i wear sunscreen at night
    - primer or sunscreen first
    - do i put sunscreen on before moisturiser
    - what goes first spf or moisturiser
    - should sunscreen go under or over makeup
    - where does sunscreen go in my routine
    - moisturiser then sunscreen or the other way round
    - when should i apply sunscreen
    - do i need spf before bed
    - spf first or moisturizer first
    - how long after moisturiser do i put sunscreen
    - which is applied last moisturiser or sun cream
    - can i wear sunscreen under my mask
  answer: >-
    Sunscreen goes after moisturiser, as the last step of your morning skincare, and before primer
    or make-up. Let the moisturiser absorb for a minute first, and give the sunscreen a few minutes
    to set into an even film. You don't need it at night: wash it off and just moisturise.
  subject_id: sunscreen

- id: sunscreen-eyes
  question: How do I stop sunscreen stinging my eyes?
  keywords: [sunscreen]
  phrasings:
    - spf gets in my eyes
    - sunscreen makes my eyes water
    - can i put sunscreen on my eyelids
    - sun cream runs into my eyes when i sweat
    - best sunscreen for sport
    - sunscreen stings my eyes
    - why does spf burn my eyes
    - is sunscreen safe around the eyes
    - sunscreen that wont run when i sweat
    - sunscreen burns my eyes so bad
    - spf always ends up in my eyes and stings
  answer: >-
    Use a mineral sunscreen or a stick around your eyes, since zinc oxide rarely stings and waxy
    formulas stay put. For sport, choose water-resistant and let it set for 15 minutes. A little
    powder on top stops it travelling, and sunglasses and a hat cover the rest. If it gets in, rinse
    with plenty of water. If it stings your skin too, try a fragrance-free mineral one.
  subject_id: sunscreen

- id: vitamin-d
  question: Does sunscreen block vitamin D?
  keywords: [vitamin d, sun, sunlight]
  phrasings:
    - will i get enough vitamin d if i wear spf
    - is some sun good for my skin
    - how much sun do i need
    - is sunlight healthy for skin
  answer: >-
    In real life, sunscreen hardly affects vitamin D. People who wear it still make some, because
    some UV always gets through and short spells outdoors are enough. It also comes from oily fish,
    eggs and fortified foods. Daylight is good for mood and sleep, so enjoy it with sunscreen on. A
    pharmacist can advise on vitamin D in winter.

- id: tanning
  question: Is there a safe way to tan?
  keywords: [tan, sunbed, sunbathing, sun]
  phrasings:
    - are sunbeds bad
    - can i tan with sunscreen on
    - how do i get a tan fast
    - is a base tan protective
    - should i use tanning oil
    - is sunbathing ok
    - is tanning bad for your skin
    - how can i tan safely
    - are tanning beds safe
    - will a tan make my skin look better
    - should i go on a sunbed before holiday
    - i want to get tanned this summer
    - is a bit of sun ok for my face
    - are tanning beds okay once in a while
    - is a little bit of sun ok for my face
    - how do i get a tan without wrecking my skin
    - r sunbeds that bad
    - is a gradual natural tan harmful
  answer: >-
    There's no safe way to tan in the sun or on a sunbed. A tan is your skin's response to UV
    damage, and sunbeds are the most harmful way to get one. A base tan gives almost no protection,
    and while sun can hide spots briefly, it darkens their marks. If you like the colour, use fake
    tan or bronzer, and keep wearing sunscreen. An existing tan fades by itself over several weeks.

- id: fake-tan
  question: How do I use fake tan?
  keywords: [fake tan, tanning drops]
  phrasings:
    - is self tanner safe
    - how to stop fake tan going patchy
    - do tanning drops clog pores
    - how to remove streaky fake tan
    - does spray tan protect from the sun
    - is fake tan bad for your skin
    - can i fake tan my face
    - does self tan cause spots
    - how to apply self tanner evenly
    - how to look tanned without the sun
    - will tanning drops make me break out
    - can i put self tan on my face
  answer: >-
    Fake tan only colours the surface of the skin, so it's the safe way to look tanned. Patch test,
    exfoliate gently the day before, moisturise dry areas, then apply thin layers with a mitt. On
    your face, use non-comedogenic drops mixed into moisturiser. A warm bath and a soft cloth fade
    streaks. It gives no UV protection, so you still need sunscreen.

- id: sunburn
  question: What helps mild sunburn?
  keywords: [sunburn, after sun, sun, beach, burnt]
  phrasings:
    - i caught the sun and my face is pink
    - got a bit sunburnt what do i do
    - my nose is peeling after the beach
    - what to put on sunburn
    - does after sun work
    - how to soothe skin after too much sun
    - how do i treat a little sunburn
    - i forgot sunscreen and burnt my face
    - my face got burnt in the sun
    - sunburnt nose what helps
    - how long does sunburn take to fade
    - is aloe good for sunburn
    - my sunburn is peeling
    - fell asleep in the garden and now my face is a bit burnt
    - went pink at the beach yesterday what should i put on it
  answer: >-
    Get out of the sun, cool the skin with a damp cloth or cool shower, and apply aloe vera or a
    plain moisturiser often. Drink water, skip scrubs and actives, and don't pick any peeling. Keep
    it covered until it has healed. Blisters, swelling, fever or feeling dizzy or sick need a
    pharmacist or doctor the same day.

- id: freckles
  question: Why do I get more freckles in summer?
  keywords: [freckle]
  phrasings:
    - can i get rid of freckles
    - are freckles bad
    - how to stop freckles getting darker
    - do freckles lower my score
    - will my freckles fade
    - how do i fade freckles
    - why do i have freckles
    - does sun cause freckles
    - should i cover my freckles
    - my freckles come out loads in the sun
    - are freckles sun damage
  answer: >-
    Freckles are harmless, inherited, and nothing that needs fixing. Sunlight darkens them, so they
    show more in summer and fade in winter. They do suggest skin that burns easily, so wear SPF 30
    or more and a hat. Your scan is designed to count freckles for very little.

- id: sun-protection
  question: How else can I protect my skin from the sun?
  keywords: [hat, shade, sun, beach, outdoors, uv]
  phrasings:
    - is a hat enough instead of sunscreen
    - do sunglasses protect the skin around my eyes
    - what time of day is the sun strongest
    - sun tips for a day at the beach
    - i work outdoors all day how do i protect my face
    - does shade block uv
    - what is the uv index
  answer: >-
    Use shade, clothing and sunscreen together. UV is strongest from about 11 to 3, so seek shade
    then, and wear a wide-brimmed hat and UV-rated sunglasses. Sand, water and snow reflect rays
    upwards, so you still need SPF 30 to 50, reapplied every two hours. Your weather app shows the
    UV index: at 3 or more, protect your skin.
  subject_id: sunscreen

- id: sunscreen-choice
  question: How do I choose a sunscreen?
  keywords: [sunscreen]
  phrasings:
    - what sunscreen should i buy
    - what should i look for in a sunscreen
    - best sunscreen for my face
    - which sunscreen is good for dry skin
    - sunscreen for sensitive skin
    - can i use body sunscreen on my face
    - is kids sunscreen ok for my face
    - is cheap sunscreen just as good
    - i hate how sunscreen feels
    - can you recommend a good sunscreen
    - which spf should i buy for everyday
    - whats a good sunscreen for beginners
    - what makes a good face sunscreen
    - good sunscreen for a teenager
  answer: >-
    Choose a broad-spectrum sunscreen of SPF 30 or more in a texture that you'll happily wear every
    day. Light gels and fluids feel least sticky, and fragrance-free or mineral ones suit sensitive
    skin. Cheap, body and children's sunscreens protect your face just as well, though they can feel
    heavier.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-formats
  question: Do sunscreen sprays and sticks work?
  keywords: [sunscreen spray, sunscreen stick, sunscreen powder, tinted sunscreen, sunscreen mist]
  phrasings:
    - is spray sunscreen as good as cream
    - are spf sticks enough
    - does powder sunscreen work
    - is tinted sunscreen good
    - can i just use an spf mist
    - stick or lotion sunscreen
    - is the spray one good enough
  answer: >-
    Sprays, sticks and powders are best for top-ups, because it's hard to apply enough of them for a
    first layer. Use a cream or fluid in the morning, tinted if you like, at two finger lengths. Go
    over each area four times with a stick, and spray into your hands rather than at your face.
  subject_id: sunscreen

- id: sunscreen-sport
  question: Which sunscreen is best for sport and swimming?
  keywords:
    - sunscreen sport
    - sunscreen sweat
    - waterproof sunscreen
    - water resistant
    - sunscreen swim
    - sunscreen running
  phrasings:
    - what sunscreen stays on when i sweat
    - is any sunscreen really waterproof
    - sunscreen for running outside
    - do i need spf for football practice
    - what does water resistant mean on sunscreen
    - my sunscreen melts off during training
    - i play tennis outside what spf stays on
    - sweat proof sunscreen
    - sunscreen for surfing
    - best spf for outdoor workouts
  answer: >-
    For sport or swimming, use a water-resistant, broad-spectrum SPF 50, applied 15 minutes before
    you start. None is fully waterproof, so reapply every two hours, and straight after swimming,
    heavy sweating or towelling. A stick stays put around the eyes, and a cap helps. Wash it off
    afterwards.
  subject_id: sunscreen

- id: sunscreen-night
  question: Do I need sunscreen at night?
  keywords: [sunscreen night, sleep sunscreen, sunscreen bed]
  phrasings:
    - can i use my spf moisturiser at night
    - is it bad to sleep in sunscreen
    - should i put spf on before bed
    - can i use day cream with spf in the evening
    - do i wear sunscreen after dark
  answer: >-
    Sunscreen is only needed in daylight. At night, wash it off with your cleanser so that it
    doesn't clog pores, and use a plain moisturiser. A day cream with SPF won't harm you if it's all
    you have, but it's heavier than you need.
  subject_id: sunscreen

- id: sunscreen-safety
  question: Is sunscreen safe to wear every day?
  keywords:
    - sunscreen safe
    - sunscreen toxic
    - sunscreen bad
    - oxybenzone
    - sunscreen harmful
    - sunscreen chemicals
  phrasings:
    - i heard sunscreen is toxic
    - are the chemicals in sunscreen bad for you
    - tiktok says sunscreen is worse than the sun
    - is oxybenzone dangerous
    - is daily spf bad for your skin
    - can you wear too much sunscreen
  answer: >-
    Sunscreen is safe for daily use, and far safer than UV damage. Its filters are regulated, and
    claims online that they're toxic aren't backed by good evidence in people. If you'd still rather
    avoid chemical filters, a mineral sunscreen with zinc oxide protects just as well.
  subject_id: sunscreen

- id: tan-fading
  question: How do I even out a tan line?
  keywords: [tan line, fade tan, remove tan, uneven tan]
  phrasings:
    - how to fade a tan
    - how to get rid of a tan line
    - my face is more tanned than my neck
    - how long does a tan take to fade
    - i have a sunglasses tan
    - uneven tan after holiday
    - weird tan from my goggles
    - i tanned unevenly
    - why is my face darker after summer
  answer: >-
    A tan fades by itself over four to eight weeks as your skin renews. Wear sunscreen every day so
    that it doesn't deepen, moisturise, and exfoliate gently once a week. Hard scrubbing and lemon
    juice only irritate. Meanwhile, a little bronzer or fake tan blends a line.
  subject_id: sunscreen

- id: sunscreen-how
  question: How do I apply sunscreen properly?
  keywords: [sunscreen]
  phrasings:
    - can i put sunscreen on wet skin
    - do i rub or pat sunscreen in
    - how do i put sunscreen on my back
    - which bits do people miss with sunscreen
    - do i need to protect my scalp from the sun
    - should sunscreen go on my hair parting
    - whats the right way to put on spf
    - how long before going out do i apply sunscreen
  answer: >-
    Apply sunscreen to dry skin about 15 minutes before you go out, as your last skincare step. Dot
    two finger lengths over your face and neck, and spread it gently and evenly. People often miss
    their ears, eyelids, lips and parting; ask someone to do your back. Reapply every two hours
    outdoors.
  subject_id: sunscreen

- id: sunscreen-short-trips
  question: Do I need sunscreen if I'm only out for a few minutes?
  keywords:
    - sunscreen minutes
    - sunscreen walk
    - sunscreen commute
    - sunscreen shade
    - never worn sunscreen
  phrasings:
    - do i need spf if im only out for 10 minutes
    - is sunscreen needed just for the walk to school
    - do i need sunscreen in the shade
    - i only go outside for my commute do i need spf
    - is it too late if ive never worn sunscreen
  answer: >-
    A few minutes outside rarely burns, but short trips add up over the years, and UV reflects into
    the shade too. One morning layer of SPF 30 covers a commute or the walk to school without
    reapplying. It's never too late to start, since it prevents further damage at any age.
  subject_id: sunscreen

- id: sunscreen-stacking
  question: Do SPF numbers add up?
  keywords: [sunscreen add up, sunscreen plus, two sunscreens, sunscreen stop tan]
  phrasings:
    - does spf 30 plus spf 15 make 45
    - does layering two sunscreens give more protection
    - can i mix two sunscreens
    - does sunscreen stop you tanning
    - can you still tan with spf 50 on
  answer: >-
    SPF numbers don't add up: two layers give you roughly the higher of the two, with fewer missed
    patches. No sunscreen blocks all UV either, so you can still tan slowly through it. Use enough
    of one SPF 30 or more, reapply every two hours outdoors, and add shade and a hat.
  subject_id: sunscreen

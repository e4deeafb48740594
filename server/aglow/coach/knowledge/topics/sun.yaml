- id: sunscreen-why
  question: Do I need sunscreen every day?
  keywords: [sunscreen, sun]
  phrasings:
    - why is sunscreen so important
    - is spf really necessary
    - what does sunscreen do
    - what happens if i dont wear sunscreen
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
  answer: >-
    Yes, it's the most useful step in any routine. UV rays cause sunburn, darken marks and are
    behind most early skin ageing, and the damage adds up even when you don't burn. Use a
    broad-spectrum sunscreen of SPF 30 or more every morning, as your last skincare step, on your
    face, ears and neck.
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
    - what should i look for in a sunscreen
    - does a higher spf matter
    - what spf for every day
    - recommend a sunscreen
    - can i use body sunscreen on my face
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
  answer: >-
    Use at least SPF 30 every day, and SPF 50 for long spells outdoors or if you burn easily. SPF
    measures protection from UVB, the burning rays: 30 filters about 97% and 50 about 98%. Also look
    for "broad-spectrum", a UVA logo or PA+++, which covers the UVA rays that age skin. Applying
    enough matters more than a higher number.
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
    - which bits do people miss with sunscreen
    - how do i know i used enough spf
    - do i rub sunscreen in or pat it
    - how much sunscreen does a face need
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
  answer: >-
    Yes. Up to 80% of UV passes through cloud, and UVA, which ages skin and darkens marks, is around
    all year, even in winter. Protection matters most when the UV index is 3 or more, and snow
    reflects extra. The easiest approach is to make SPF 30 a daily habit whatever the weather.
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
  answer: >-
    If you sit near a window or spend time in a car, yes: UVA rays pass through glass. If you're
    indoors and away from daylight all day, skipping it does no harm. Applying sunscreen every
    morning is still the simplest habit, as it covers the trips outside you didn't plan, and indoors
    you don't need to reapply.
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
  answer: >-
    Both work and both are considered safe, so the best one is the one you'll wear. Mineral
    sunscreens use zinc oxide or titanium dioxide; they rarely sting, which suits sensitive skin,
    but can leave a white cast. Chemical sunscreens are lighter and invisible on the skin, but may
    sting the eyes. Either way, choose broad-spectrum SPF 30 or more.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-oily
  question: Which sunscreen won't make me greasy or spotty?
  keywords: [sunscreen]
  phrasings:
    - sunscreen breaks me out
    - best spf for oily skin
    - sunscreen makes my face shiny
    - i hate how sunscreen feels
    - sunscreen for acne prone skin
    - non greasy sunscreen
    - does sunscreen clog pores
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
    - sunscreen makes me shiny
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
    - is tinted sunscreen good
    - sunscreen leaves white marks in my beard
    - sunscreen leaves a white cast
    - how to stop spf looking chalky
    - sunscreen looks purple on my dark skin
    - which sunscreen is invisible on brown skin
    - my sunscreen makes me pale
    - best sunscreen for dark skin with no cast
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
  answer: >-
    Yes. Melanin gives some natural protection, but much less than sunscreen does, and deep skin
    tones can still burn. Sun also makes dark marks deeper and slower to fade. Use a broad-spectrum
    SPF 30 or more daily; clear chemical or tinted formulas leave no white cast.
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
  answer: >-
    Use a mineral sunscreen or a stick around your eyes, since zinc oxide rarely stings and waxy
    formulas stay put. For sport, choose water-resistant and let it set for 15 minutes. A little
    powder on top stops it travelling, and sunglasses and a hat cover the rest. If it gets in, rinse
    with plenty of water.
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
    In real life, hardly. People who wear sunscreen still make vitamin D, because some UV always
    gets through and short spells outdoors are enough. It also comes from oily fish, eggs and
    fortified foods. Daylight is good for mood and sleep, so enjoy it with sunscreen on. A
    pharmacist can advise on vitamin D in winter.

- id: tanning
  question: Is there a safe way to tan?
  keywords: [tan, sunbed, sunbathing, sun]
  phrasings:
    - are sunbeds bad
    - can i tan with sunscreen on
    - how do i get a tan fast
    - is a base tan protective
    - does tanning clear spots
    - should i use tanning oil
    - is sunbathing ok
    - does the sun help acne
    - how to fade a tan
    - is tanning bad for your skin
    - how can i tan safely
    - are tanning beds safe
    - will a tan make my skin look better
    - should i go on a sunbed before holiday
    - i want to get tanned this summer
    - does sun exposure help spots
    - is a bit of sun ok for my face
  answer: >-
    No: a tan is your skin's response to UV damage, and sunbeds are the most harmful way to get one.
    A base tan gives almost no protection, and while sun can hide spots briefly, it darkens their
    marks. If you like the colour, use fake tan or bronzer, and keep wearing sunscreen. An existing
    tan fades by itself over several weeks.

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

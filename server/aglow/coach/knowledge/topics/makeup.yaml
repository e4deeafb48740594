- id: makeup-basics
  question: How do I start with make-up?
  keywords: [makeup, primer]
  phrasings:
    - simple everyday makeup
    - natural makeup look for school
    - what makeup does a beginner need
    - what order does makeup go on
    - no makeup makeup look
    - can guys wear makeup
    - do i need primer
    - how do i do my makeup
    - makeup tips for beginners
    - easy five minute makeup
    - whats a good light makeup routine
    - i want to start wearing makeup
    - what makeup should i buy first
    - clean girl makeup look
    - i want to try makeup what should i start with
    - can boys wear concealer
    - id like to try a bit of makeup what should i start with
    - never worn makeup what do i get first
    - light makeup for school
    - how do i get a natural everyday look
    - minimal makeup for work
  answer: >-
    Start with moisturiser and sunscreen, and let them settle; primer is optional. Then go in this
    order: a skin tint or concealer only where you want it, a little cream blush, brow gel, mascara
    and lip balm. Use thin layers, blend in daylight, and remove it all before bed. Make-up is for
    anyone who enjoys it, and never a must.
  subject_id: makeup

- id: makeup-spots
  question: Does make-up cause spots?
  keywords: [makeup, foundation, breathe]
  phrasings:
    - is wearing makeup every day bad for skin
    - can i wear foundation if i have acne
    - makeup for acne prone skin
    - does my skin need to breathe
    - foundation is breaking me out
    - is makeup bad for your skin
    - will makeup make my acne worse
    - should i stop wearing makeup to clear my skin
    - can i wear makeup over spots
    - do i need makeup free days
    - will daily makeup ruin my skin
    - is wearing foundation daily gonna wreck my skin
    - can i still wear makeup while im trying to clear my skin
    - is my foundation giving me spots
    - is concealer making my spots worse
    - does foundation clog pores
  answer: >-
    Daily make-up is fine, even on spot-prone skin, if you choose oil-free, non-comedogenic
    products, apply thin layers with clean brushes, and remove it fully every night. Skin doesn't
    need to breathe. If breakouts began with one product, stop it for a few weeks and see.
  subject_id: makeup

- id: concealing
  question: How do I cover a spot or dark circles?
  keywords: [concealer, cover, hide, corrector, conceal]
  phrasings:
    - how to use concealer
    - how to hide a pimple with makeup
    - what colour corrector for redness
    - how to conceal under eyes
    - my concealer creases
    - how to cover acne marks
    - how do i hide a spot
    - how to cover up acne
    - best way to conceal a pimple
    - how to cover dark circles with makeup
    - how do i choose a concealer shade
    - how to hide redness with makeup
    - how can i hide a spot
    - how do i cover a spot without it looking cakey
    - best way to cover up a zit
    - how can i disguise a blemish discreetly
  answer: >-
    Moisturise first, then tap on a tiny amount of concealer that matches your skin, blend only the
    edges, and set it with a little powder. Green corrector cancels redness, and peach or orange
    cancels dark circles. Thin layers crease less than one thick one. Use a clean finger or brush,
    and keep it off broken skin.
  subject_id: makeup

- id: makeup-removal
  question: What's the best way to remove make-up?
  keywords: [makeup, mascara, remover]
  phrasings:
    - i fell asleep with my makeup on
    - how to take off waterproof mascara
    - do i need makeup remover
    - how to get makeup off properly
    - how do i take my makeup off
    - what happens if you sleep in makeup
    - how to remove eye makeup
    - is cleanser enough to remove makeup
    - do i have to take my makeup off before bed
    - i slept in my foundation
    - is it bad to go to bed with makeup on
    - do i still wash my face after makeup remover
    - what is the gentlest makeup remover
    - is it really that bad to go to bed with makeup on
    - how do i get heavy makeup off at night
    - do i need to wash my face after using makeup remover
    - passed out in full glam last night how bad is that
    - what takes off waterproof mascara
    - passed out in full makeup last night
    - is it bad to sleep in makeup
  answer: >-
    Dissolve it first with micellar water, or a cleansing oil or balm, then wash with your gentle
    cleanser. For mascara, hold a soaked pad on your closed eye for 20 seconds and wipe without
    rubbing. Sleeping in make-up can clog pores and irritate your eyes, but one night is no
    disaster: cleanse and moisturise in the morning.
  subject_id: cleansing

- id: foundation
  question: How do I choose a foundation shade?
  keywords: [foundation, bb cream, makeup]
  phrasings:
    - how to find my foundation shade
    - how do i match foundation to my skin
    - my makeup wears off by lunch
    - how to get a smooth base
    - which foundation for dry skin
    - how do i apply foundation
    - my foundation goes orange
    - which foundation wont clog pores
    - what foundation wont clog my pores
    - how do i find the right foundation colour
  answer: >-
    Test foundation shades on your jaw in daylight, and pick the one that disappears into your skin.
    Choose a matte, oil-free formula for oily skin and a hydrating one for dry skin. Apply thin
    layers over moisturiser and sunscreen, blending outwards. A skin tint or BB cream is the most
    forgiving.
  subject_id: makeup

- id: makeup-brushes
  question: How often should I clean my make-up brushes?
  keywords: [brush, sponge, share, blender, borrow, beauty blender]
  phrasings:
    - how to wash makeup brushes
    - how to clean a beauty sponge
    - can i share makeup with friends
    - do dirty brushes cause spots
    - how do i clean my brushes
    - do i need to wash my beauty blender
    - how often to replace a makeup sponge
    - is it ok to borrow someones makeup
    - how do i clean my beauty blender
    - washing a makeup sponge
    - how often do u need to wash makeup brushes
    - havent washed my brushes in months
  answer: >-
    Wash brushes about once a week, and sponges after every use or two, with mild soap or shampoo
    and warm water. Rinse until the water runs clear and dry them flat. Replace sponges every few
    months. Don't share brushes, mascara or lip products, since they pass on bacteria.
  subject_id: hygiene

- id: eye-makeup
  question: How do I apply mascara and eyeliner?
  keywords: [mascara, eyeliner, eyeshadow, eye makeup]
  phrasings:
    - my mascara smudges
    - eyeliner for beginners
    - eye makeup for hooded eyes
    - how to do simple eyeshadow
    - how to stop mascara clumping
  answer: >-
    Curl your lashes first, wipe the extra off the wand, and wiggle mascara from root to tip. Draw
    eyeliner in short strokes close to the lashes, with your eyes open if your lids are hooded. A
    little powder under the eyes, or a tubing mascara, stops smudges. Remove it gently each night,
    and replace mascara every three months.
  subject_id: makeup

- id: cakey-makeup
  question: Why does my foundation look cakey or patchy?
  keywords: [cakey, foundation, makeup patchy, makeup separates, makeup flaky, concealer creases]
  phrasings:
    - my foundation looks cakey
    - makeup goes patchy and clings to dry bits
    - foundation separates on my nose
    - why does my makeup look patchy
    - how to stop foundation looking cakey
    - my skin looks flaky under foundation
    - my foundation looks patchy
    - makeup clings to dry patches
    - my base separates on my nose
    - foundation sits in my pores
    - my makeup looks textured and heavy
    - how do i get a smooth base
    - my concealer creases under my eyes
    - foundation goes streaky
    - concealer looks dry and crusty
  answer: >-
    Patchy, cakey or creasing make-up usually means dry skin or too much product. Moisturise, let
    your sunscreen set for a few minutes, then press on thin layers with a damp sponge and powder
    only where you shine. If it still clings to flakes, exfoliate gently once a week and try a
    lighter, hydrating formula.
  subject_id: makeup

- id: lasting-makeup
  question: How do I make my make-up last all day?
  keywords: [makeup, setting spray, powder, foundation, primer]
  phrasings:
    - how to make my makeup last all day
    - makeup slides off my oily skin
    - do i need setting spray or powder
    - my makeup melts off by lunch
    - how to keep makeup on with oily skin
    - does setting spray work
    - foundation slides off when i sweat
    - what does primer do
    - sweat proof makeup
    - should i use setting powder
    - makeup wears off so fast
  answer: >-
    To make make-up last, keep every layer thin: a light moisturiser, sunscreen, then a little
    primer where you get oily. Press translucent powder onto your T-zone and finish with setting
    spray. During the day, blot shine with a tissue before adding any more powder.
  subject_id: makeup

- id: lip-makeup
  question: How do I choose a lip colour?
  keywords: [lipstick, lip gloss, lip liner, lip tint, lip stain, lip colour suit, lip shade]
  phrasings:
    - what lipstick shade suits me
    - how do i make lipstick last
    - how to use lip liner
    - lipstick dries out my lips
    - which lip gloss colour should i get
    - how to find my nude lipstick
    - is lip tint bad for lips
    - what lip colour suits pale skin
    - lip shade for dark skin
  answer: >-
    A lip colour one or two shades deeper than your own lips suits almost everyone; test it in
    daylight. Start with a little balm, outline with a matching liner if you like, then apply, blot
    and apply again so that it lasts. Matte lipsticks are the most drying, so remove them at night
    and use balm.
  subject_id: makeup

- id: brow-makeup
  question: How do I fill in my eyebrows?
  keywords: [brow pencil, brow gel, fill brow, soap brow, brow lamination, tint brow, brow makeup]
  phrasings:
    - how to draw on natural looking brows
    - what colour brow pencil should i get
    - does brow gel help
    - how do i keep my eyebrows in place
    - are soap brows ok
    - is brow lamination worth it
    - should i tint my brows
    - my eyebrows are messy and stick out
    - how do i make my brows stay up
    - how to do fluffy brows
    - best way to use a brow pencil
    - my eyebrows are too light
    - my brows are so fair you cant see them
  answer: >-
    Brush your brows upwards, then fill only the gaps with short, hair-like strokes of a pencil
    close to your brow colour. Keep the inner ends soft, brush through again, and set them with
    clear gel. Tinting and lamination last several weeks, but need a patch test, and salons set age
    limits.
  subject_id: brows

- id: light-coverage
  question: What's the difference between a skin tint, BB cream and foundation?
  keywords: [skin tint, bb cream, cc cream, tinted moisturiser, coverage]
  phrasings:
    - bb cream or foundation
    - what is a skin tint
    - whats the difference between bb and cc cream
    - is tinted moisturiser better than foundation
    - i want light coverage
    - what is bb cream
  answer: >-
    They differ in coverage. Skin tints and tinted moisturisers are sheer, BB creams cover a little
    more, CC creams aim at redness, and foundation covers most. The lighter ones are the easiest to
    match and apply. Choose non-comedogenic, and wear sunscreen underneath.
  subject_id: makeup

- id: makeup-prep
  question: How do I prepare my skin for make-up?
  keywords: [before makeup, prep makeup, makeup after skincare, makeup over, under makeup]
  phrasings:
    - how to prep my skin for makeup
    - does makeup go on after skincare
    - do i need to wash my face before makeup
    - can i put makeup on straight after skincare
    - what goes under makeup
    - do i need moisturiser before foundation
    - can i wear makeup over a sunburn
    - how long after sunscreen can i do makeup
  answer: >-
    Cleanse, moisturise and apply sunscreen, then wait a few minutes for it to set before make-up.
    Primer is optional, and goes after sunscreen. Thin layers on hydrated skin look smoothest. Keep
    make-up off sunburnt or broken skin until it has healed.
  subject_id: makeup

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
    - how to prep my skin for makeup
    - how do i do my makeup
    - makeup tips for beginners
    - easy five minute makeup
    - whats a good light makeup routine
    - i want to start wearing makeup
    - what makeup should i buy first
    - does makeup go on after skincare
    - clean girl makeup look
    - i want to try makeup what should i start with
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
    - does foundation clog pores
    - should i stop wearing makeup to clear my skin
    - can i wear makeup over spots
    - do i need makeup free days
    - will daily makeup ruin my skin
  answer: >-
    It doesn't have to. Daily make-up is fine, even on spot-prone skin, if you choose oil-free,
    non-comedogenic products, apply thin layers with clean brushes, and remove it fully every night.
    Skin doesn't need to breathe. If breakouts began with one product, stop it for a few weeks and
    see.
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
    - is it bad to sleep in makeup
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
  answer: >-
    Dissolve it first with micellar water, or a cleansing oil or balm, then wash with your gentle
    cleanser. For mascara, hold a soaked pad on your closed eye for 20 seconds and wipe without
    rubbing. Sleeping in make-up can clog pores and irritate your eyes, but one night is no
    disaster: cleanse and moisturise in the morning.
  subject_id: cleansing

- id: foundation
  question: How do I choose and apply foundation?
  keywords: [foundation, cakey, bb cream, makeup, setting spray, powder]
  phrasings:
    - how to find my foundation shade
    - my foundation looks cakey
    - makeup goes patchy and clings to dry bits
    - how to make my makeup last all day
    - foundation separates on my nose
    - bb cream or foundation
    - makeup slides off my oily skin
    - do i need setting spray or powder
    - how do i match foundation to my skin
    - why does my makeup look patchy
    - how to stop foundation looking cakey
    - my makeup wears off by lunch
    - how to get a smooth base
    - which foundation for dry skin
    - how do i apply foundation
    - my foundation goes orange
    - my skin looks flaky under foundation
    - which foundation wont clog pores
  answer: >-
    Test shades on your jaw in daylight, and pick the one that disappears. Cakey or patchy
    foundation usually means dry skin or too much product, so moisturise, wait a few minutes, and
    press on thin layers with a damp sponge. To make it last, powder only the oily areas and blot
    during the day. A tint or BB cream is the most forgiving.
  subject_id: makeup

- id: makeup-brushes
  question: How often should I clean my make-up brushes?
  keywords: [brush, sponge, share, blender, borrow]
  phrasings:
    - how to wash makeup brushes
    - how to clean a beauty sponge
    - can i share makeup with friends
    - do dirty brushes cause spots
    - how do i clean my brushes
    - do i need to wash my beauty blender
    - how often to replace a makeup sponge
    - is it ok to borrow someones makeup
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

- id: dark-circles
  question: How do I reduce dark circles?
  keywords: [dark circle, under eye, eye, raccoon, panda]
  phrasings:
    - dark circles under my eyes
    - why do i have dark circles even though i sleep
    - panda eyes
    - purple shadows under eyes
    - are dark circles genetic
    - my under eyes look hollow and dark
    - how to brighten under eyes
    - rings round my eyes
    - how do i get rid of dark circles
    - what causes dark circles
    - what helps with under eye circles
    - why are my under eyes so dark
    - best thing for dark circles
    - can dark circles go away
    - i have shadows under my eyes all the time
    - i always have dark rings under my eyes
    - does sleep fix dark circles
    - black circles around my eyes
    - i look like a raccoon
    - how do i lighten my under eyes
    - why do i have dark circles at my age
    - do eye creams fix dark circles
    - are my dark circles from lack of sleep
    - any natural fix for dark circles
    - how do i reduce under eye darkness
    - can screens cause dark circles
  answer: >-
    Dark circles are often genetic, from thin skin, pigment or the shape of the eye socket, so they
    may soften rather than vanish. Regular sleep, daily sunscreen and not rubbing your eyes help
    most. A cold compress or a caffeine eye cream reduces them for a few hours, and a peach-toned
    concealer covers the rest.
  subject_id: eyes
  exercise_ids: [under-eye-glide]

- id: puffy-eyes
  question: How do I get rid of puffy eyes?
  keywords: [eye, bag]
  phrasings:
    - eye bags
    - bags under my eyes in the morning
    - how to depuff under eyes
    - eyes are puffy after crying
    - do cold spoons work on eyes
    - do cucumber slices or tea bags help eyes
    - why are my eyelids puffy when i wake up
    - how do i get rid of eye bags
    - why are my eyes so puffy
    - what helps bags under the eyes
    - quick fix for puffy eyes
    - my under eyes are puffy every morning
    - how to reduce under eye puffiness
    - what causes eye bags
    - exercise for eye bags
    - i cried and my eyes are puffy
    - massage for under eyes
    - how do i depuff my eyes quickly
    - i have bags under my eyes
    - why do i get eye bags even after sleeping
    - can you get rid of under eye bags for good
    - does cold help puffy eyes
  answer: >-
    Hold something cold on your closed eyes for five minutes: a damp cloth, chilled spoons or cooled
    tea bags. Then massage very lightly from the inner corners outwards to move the fluid. Enough
    sleep, a slightly raised pillow and less salt late at night help prevent puffiness. Bags that
    never change are usually inherited and perfectly normal.
  subject_id: puffiness
  exercise_ids: [under-eye-glide]

- id: eye-cream
  question: Do I need an eye cream?
  keywords: [eye cream, eye, caffeine]
  phrasings:
    - does eye cream work
    - can i use moisturiser around my eyes
    - how to apply eye cream
    - does caffeine eye serum work
    - are under eye patches worth it
    - dry skin under my eyes
    - what age to start eye cream
    - is eye cream necessary
    - are eye creams worth the money
    - which eye cream should i get
    - what does eye cream do
    - should i use eye cream at my age
    - do eye masks work
    - can normal moisturiser go under my eyes
  answer: >-
    Not usually. A gentle, fragrance-free moisturiser works just as well around the eyes. Tap a
    rice-grain amount along the bone with your ring finger. Eye creams and patches with caffeine can
    reduce puffiness for a few hours, but none removes inherited dark circles. Sunscreen and
    sunglasses protect the area best.
  subject_id: eyes

- id: tired-look
  question: How do I look less tired?
  keywords:
    - tired
    - awake
    - all nighter
    - sleepy
    - fresh
    - brighter
    - rested
    - drained
    - exhausted
    - zombie
    - look dead
  phrasings:
    - people say i always look exhausted
    - how to look more awake
    - i pulled an all nighter and look dead
    - look fresh after no sleep
    - my eyes look sleepy
    - how to make my eyes look brighter
    - why do i always look tired
    - how to not look so sleepy
    - how do i look awake after a bad night
    - i look exhausted even when im not
    - my face looks drained
    - how to look well rested
    - barely slept how do i hide it
    - people keep asking if im tired
    - how do i not look dead in the morning
    - i look like a zombie
    - i only slept four hours how do i look ok
  answer: >-
    For a quick fix, splash your face with cool water, hold a cold compress over your eyes, massage
    lightly outwards, and put on moisturiser and lip balm. A glass of water, daylight and a short
    walk bring colour back, and brushed-up brows open the face. The lasting fix is regular sleep.
  subject_id: sleep
  exercise_ids: [bright-eyes, under-eye-glide]

- id: eye-shape
  question: Can I change my eye shape?
  keywords: [hunter, canthal, hooded, eye, squint, eyelids]
  phrasings:
    - how to get hunter eyes
    - what is canthal tilt
    - can exercises fix hooded eyes
    - how to make my eyes bigger
    - does squinting give you better eyes
    - how to get fox eyes naturally
    - are hunter eyes possible
    - can i get a positive canthal tilt
    - exercises to lift droopy eyelids
    - how to get almond eyes
    - can i make my eyes look bigger
  answer: >-
    No. Eye shape, hooded lids and canthal tilt come from bone and genetics, and no exercise or
    squinting changes them; pulling at the area only irritates it. Online rankings of eye shapes
    have no science behind them. What does make a visible difference is sleep, less puffiness, tidy
    brows and, if you like, curled lashes.
  exercise_ids: [under-eye-glide]
  is_suggested: false

- id: eyelashes
  question: How do I get longer eyelashes?
  keywords: [lash]
  phrasings:
    - does castor oil grow lashes
    - are lash serums safe
    - does vaseline help eyelashes grow
    - how to curl my lashes
    - are lash extensions bad
    - how to care for eyelashes
    - do lashes grow back
    - how to grow my eyelashes
    - how do i make my lashes thicker
    - my lashes are short and straight
    - do lash serums work
    - is a lash lift worth it
    - does castor oil work for eyelashes
  answer: >-
    Lash length is genetic. Castor oil and petroleum jelly make lashes look glossier but don't grow
    them, and growth serums can irritate the eyes or darken the skin, so I'd skip them. Remove
    mascara gently, avoid rubbing, and take breaks from extensions. A curler, used before mascara,
    gives the biggest effect. Lost lashes grow back in a few months.

- id: brow-shaping
  question: How do I shape my eyebrows?
  keywords: [brow, pluck]
  phrasings:
    - how to pluck my brows
    - how to tidy bushy eyebrows
    - should guys groom their eyebrows
    - threading or waxing for brows
    - how to trim eyebrows
    - where should my brows start and end
    - first time doing my brows
    - how should i do my eyebrows
    - how to groom my brows
    - should i pluck my eyebrows
    - my eyebrows are messy
    - tips for neat eyebrows
    - how do i clean up my brows
    - how often should i pluck
    - best way to shape brows at home
    - my brows are too thick
    - how do i neaten my eyebrows
    - how to tidy my brows without overdoing it
    - how do i make my eyebrows look better
    - how do i get my brows to stay in place
    - how do i use brow gel
    - how do i find my natural brow shape
    - does plucking hurt and how do i make it easier
    - should i get my brows threaded
    - how do i tame my brows
    - my brows are like caterpillars
  answer: >-
    Follow your natural shape. Brush the brows upwards, trim only the tips of very long hairs, then
    tweeze strays from underneath and between, one at a time, in the direction of growth. A brow
    starts roughly above the side of your nostril. Step back from the mirror often, and stop early.
    Threading or waxing by a professional is a good way to set a first shape.
  subject_id: brows

- id: unibrow
  question: How do I tidy a unibrow?
  keywords: [unibrow, brow]
  phrasings:
    - get rid of my monobrow
    - should i shave between my eyebrows
    - hair in the middle of my brows
    - pluck or wax a unibrow
    - how to remove a unibrow
    - my eyebrows join in the middle
    - best way to deal with a monobrow
    - should i get rid of the hair between my brows
  answer: >-
    If you'd like to, tweeze it after a warm shower, pulling each hair in the direction it grows.
    Clear only the middle, about a finger's width, so your brows still start above the sides of your
    nostrils. Threading or waxing lasts three to four weeks, while shaving brings stubble in days.
    Keeping it is a fine choice too.
  subject_id: brows

- id: brow-growth
  question: How do I get thicker eyebrows?
  keywords: [brow]
  phrasings:
    - i overplucked my brows
    - will my eyebrows grow back
    - sparse brows
    - does castor oil work on eyebrows
    - how to fill in my brows
    - my eyebrows are uneven
    - what is brow lamination or tinting
    - how to grow my eyebrows
    - my eyebrows are too thin
    - how to make brows look fuller
    - i have gaps in my eyebrows
    - do brow serums work
    - i shaved off part of my eyebrow
    - will my brows recover from overplucking
  answer: >-
    Put the tweezers away for three to four months, which is how long brows take to grow back.
    Thickness is mostly genetic, and castor oil conditions hairs without growing them. Meanwhile,
    brush them up with clear gel and fill gaps with light pencil strokes. No two brows match
    exactly. Tinting and lamination need a patch test, and salons set age limits.
  subject_id: brows

- id: chapped-lips
  question: How do I fix chapped lips?
  keywords: [lip]
  phrasings:
    - my lips are always dry
    - cracked peeling lips
    - what lip balm should i use
    - can you get addicted to lip balm
    - how to get soft lips
    - i keep licking and biting my lips
    - should i scrub my lips
    - lip care routine
    - what helps dry lips
    - how do i stop my lips cracking
    - my lips keep peeling
    - why are my lips so chapped
    - how often should i use lip balm
    - is vaseline good for lips
    - how to look after my lips
    - my lips get dry in winter
    - best thing for crusty lips
    - how to make lips smooth
    - should i exfoliate my lips
    - the cold is wrecking my lips
    - what ingredients are good in lip balm
    - does licking your lips dry them out
    - how do i keep my lips hydrated
    - the corners of my lips are dry
  answer: >-
    Use a plain, fragrance-free lip balm with petroleum jelly, shea butter or ceramides several
    times a day, with a thick layer at night and an SPF balm outdoors. Avoid licking, biting and
    scrubbing, and skip menthol or cinnamon balms, which irritate and keep you reapplying. Drink
    enough water. Lips usually heal in two weeks; if not, ask a pharmacist.
  subject_id: lips

- id: lip-colour
  question: Why are my lips dark or two-toned?
  keywords: [lip]
  phrasings:
    - how to get pink lips
    - dark lips
    - my top lip is darker than the bottom
    - do lips need spf
    - pigmented lips
    - how do i make my lips less dark
    - can i change my lip colour
    - why are my lips discoloured
    - should i wear sunscreen on my lips
  answer: >-
    Lip colour varies naturally, and darker or two-toned lips are completely normal, especially with
    deeper skin tones. Sun, smoking and constant licking can darken them further, so use an SPF lip
    balm and keep them moisturised. Skip lemon and scrubs, which irritate. A tinted balm is an easy
    way to play with colour.
  subject_id: lips
  is_suggested: false

- id: fuller-lips
  question: Can I make my lips look fuller naturally?
  keywords: [lip]
  phrasings:
    - how to get bigger lips
    - do lip plumpers work
    - lip exercises for thin lips
    - are lip suction cups safe
    - how to overline lips
    - how to make my lips bigger
    - can you get plumper lips without makeup
    - my lips are thin
    - how to plump lips naturally
  answer: >-
    Lip size is genetic and exercises don't change it, but well-hydrated lips look fuller. Use balm
    regularly, and try gloss or a liner close to your own shade. Plumping glosses work by mild
    irritation and last about an hour. Avoid suction gadgets, which bruise and can damage your lips.
  is_suggested: false

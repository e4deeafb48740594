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
    - how do i fix the dark circles under my eyes
    - i get 8 hours but still have shadows beneath my eyes
    - can lack of sleep give you dark circles
    - is there anything that actually works on under eye darkness
    - do caffeine eye creams help with dark circles
    - what can i do about looking like a raccoon
    - under eyes r so dark i look like a zombie
    - are there effective remedies for dark circles
    - dark circles no matter how much i sleep
    - whats the quickest way to brighten my under eye area
    - purple under my eyes
    - my under eyes look hollow and shadowy
    - why do i have dark circles even when i sleep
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
    - massage for under eyes
    - how do i depuff my eyes quickly
    - i have bags under my eyes
    - why do i get eye bags even after sleeping
    - can you get rid of under eye bags for good
    - does cold help puffy eyes
    - my eyebags are insane this morning
    - what gets rid of bags under ur eyes
    - do frozen spoons really help with eye puffiness
    - how do i depuff my eyes in five minutes
    - got designer bags under my eyes lol how do i lose them
    - my eyes are terribly puffy first thing
    - why do i wake up with bags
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
    - what age to start eye cream
    - is eye cream necessary
    - are eye creams worth the money
    - which eye cream should i get
    - what does eye cream do
    - should i use eye cream at my age
    - do eye masks work
    - can normal moisturiser go under my eyes
    - is eye cream a waste of money
    - can regular moisturiser go under the eyes
    - when in my routine do i use eye cream
    - at what point should i buy an eye cream
  answer: >-
    Most people don't need an eye cream. A gentle, fragrance-free moisturiser works just as well
    around the eyes. Tap a rice-grain amount along the bone with your ring finger. Eye creams and
    patches with caffeine can reduce puffiness for a few hours, but none removes inherited dark
    circles. Sunscreen and sunglasses protect the area best.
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
    - everyone keeps asking if im tired how do i look more alive
    - how do i not look half dead in 9am lectures
    - slept 4 hours how do i look human
    - how can i appear more rested
    - how do i not look half dead in the morning
    - i slept 4 hours how do i look human
    - people say i look tired
    - i look tired even after a full nights sleep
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
    - can u train for hunter eyes
  answer: >-
    Eye shape, hooded lids and canthal tilt come from bone and genetics, and no exercise or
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
    - does castor oil make ur lashes longer
    - any way to get my lashes longer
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
    - how do i neaten up my eyebrows without overdoing it
    - should a guy pluck his eyebrows
    - brows r like two caterpillars how do i tame them
    - never touched my eyebrows where do i begin
    - how do i make plucking hurt less
  answer: >-
    Follow your natural shape, and pluck after a warm shower, when it hurts least, every two or
    three weeks. Brush the brows upwards, trim only the tips of very long hairs, then tweeze strays
    from underneath and between, one at a time, in the direction of growth. A brow starts roughly
    above the side of your nostril. Step back from the mirror often, and stop early. Threading or
    waxing by a professional is a good way to set a first shape.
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
    - my brows meet in the middle what do i do
    - wats the best way to sort out a monobrow
  answer: >-
    To tidy a unibrow, tweeze it after a warm shower, pulling each hair in the direction it grows.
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
    - eyebrows r really thin can i make them fuller
    - how to get fuller brows naturally
    - i over tweezed in my youth will my eyebrows recover
    - can u make eyebrows grow thicker
    - my brows are patchy
    - sparse eyebrows
    - i overplucked will they grow back
    - is rosemary oil good for eyebrows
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
    - lips r so crusty rn
    - whats the best way to heal cracked lips
    - why do my lips peel even though i use balm
    - is it bad that i put on chapstick like 20 times a day
    - lips keep splitting n peeling no matter what
    - which lip balm ingredients should i look for
    - my lips are dry all year round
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
    - any way to get plumper lips naturally
  answer: >-
    Lip size is genetic and exercises don't change it, but well-hydrated lips look fuller. Use balm
    regularly, and try gloss or a liner close to your own shade. Plumping glosses work by mild
    irritation and last about an hour. Avoid suction gadgets, which bruise and can damage your lips.
  is_suggested: false

- id: uneven-brows
  question: My eyebrows are uneven. What can I do?
  keywords: [brow uneven, one brow, brow higher, brow match, brow different]
  phrasings:
    - one eyebrow is higher than the other
    - one of my eyebrows is higher than the other
    - my brows dont match
    - how do i even out my eyebrows
    - my left brow is a different shape
    - eyebrows are not symmetrical
    - one brow is thinner than the other
    - why dont my brows look the same
    - my eyebrows are wonky
  answer: >-
    Uneven eyebrows are normal: almost nobody's match, and one usually sits a little higher. Don't
    keep plucking to even them up, as both just get thinner. Brush them upwards, add a few light
    pencil strokes to the lower or sparser one, and check from a step back with a relaxed face.
  subject_id: brows

- id: spf-lips
  question: Do my lips need sunscreen?
  keywords: [lip sunscreen, lip sun, lip sunburn]
  phrasings:
    - should i use lip balm with spf
    - can lips get sunburnt
    - can i put face sunscreen on my lips
    - how do i protect my lips from the sun
    - spf for lips
  answer: >-
    Lips burn easily, so use a lip balm with SPF 30 when you're outdoors, and reapply it every two
    hours and after eating or drinking. Face sunscreen works too, though it wears off sooner. At
    night, switch to a plain balm.
  subject_id: lips

- id: eye-lines
  question: What helps fine lines around my eyes?
  keywords: [eye line, eye wrinkle, crows feet, eye crease]
  phrasings:
    - crows feet around my eyes
    - im starting to see lines around my eyes
    - i have lines under my eyes
    - how do i get rid of crows feet
    - wrinkles around my eyes when i smile
    - creases under my eyes
    - does rubbing my eyes cause wrinkles
    - under eye lines at my age
  answer: >-
    Fine lines around the eyes are normal at any age, and look deeper when skin is dry. Tap on
    moisturiser morning and night, wear sunscreen and sunglasses so that you squint less, and avoid
    rubbing or tugging. Enough sleep helps too.
  adult_note: >-
    A low-strength retinol made for the eye area can soften them over a few months.
  subject_id: eyes

- id: after-crying
  question: How do I calm puffy eyes after crying?
  keywords: [crying, cried]
  phrasings:
    - eyes are puffy after crying
    - i cried and my eyes are puffy
    - my eyes are puffy from crying
    - cried at a film and my face is red and puffy
    - swollen eyelids after crying
    - does crying affect your skin
  answer: >-
    Hold a cold, damp cloth or chilled spoons on your closed eyes for five to ten minutes, then
    sweep very lightly outwards and drink some water. Try not to rub. The puffiness settles within a
    few hours. If something has upset you, talking to someone you trust helps too.
  subject_id: puffiness
  exercise_ids: [under-eye-glide]
  is_suggested: false

- id: eye-rubbing
  question: Is rubbing my eyes bad?
  keywords: [rub eye, screen eye, eye strain]
  phrasings:
    - is it bad to rub my eyes
    - how do i stop rubbing my eyes
    - does screen time cause dark circles
    - do blue light glasses help dark circles
    - my eyes look tired from screens
  answer: >-
    Rubbing irritates the thin skin around your eyes, which adds to puffiness and dark circles. Hold
    a cool, damp cloth on them instead. Screens don't darken the skin, but they tire your eyes and
    delay sleep, so every 20 minutes look at something far away for 20 seconds.
  subject_id: eyes

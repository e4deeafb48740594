- id: spots-care
  question: How do I get rid of spots?
  keywords: [spot, clear skin, clear up, clearer]
  phrasings:
    - how to get clear skin
    - what helps with acne
    - i keep breaking out what should i do
    - best routine for acne prone skin
    - how do i prevent pimples
    - how to stop getting breakouts
    - my face is covered in zits help
    - what ingredients are good for spots
    - tips for spotty skin
    - what can i buy for mild acne
    - how do i clear up my skin
    - how do i treat acne
    - how can i clear my acne
    - what should i do about my spots
    - i have lots of pimples what can i do
    - whats the best thing for breakouts
    - how to stop pimples
    - help with acne please
    - what products help with spots
    - how do i deal with teenage acne
    - skincare routine for acne
    - how to reduce breakouts
    - my skin is breaking out
    - i have spots
    - what works for zits
    - i want clearer skin
    - best acne tips
    - how do i make my spots go away
    - how to keep spots from coming back
    - what should i use on my breakouts
    - how do i get rid of acne
    - how do i get rid of my spots
    - how to get rid of pimples
    - how do i get rid of breakouts
    - i keep breaking out and dont know what to use
    - what products should i look for if i get breakouts
    - i have a few pimples what should i try first
    - what can i do about my acne
    - how can i stop breaking out
    - whats a good routine for spots
    - what should i put on my spots
    - how to prevent breakouts
    - any advice for acne
    - how do i fix my breakouts
    - what gets rid of acne
    - my spots wont go away
    - how to maintain clear skin
    - my skin keeps breaking out
    - whats the best ingredient for spots
    - how do i treat pimples without drying my skin
    - how do i get rid of acne naturally
    - what can i get from the pharmacy for spots
    - how do i stop new spots forming
    - what should i avoid if i have acne
    - how can i get clear skin fast
    - whats the first thing to try for breakouts
    - how do i handle a breakout
    - i have spots on my face what do you suggest
    - how to have fewer pimples
    - what habits help clear skin
    - i have many pimples on my face what can i do
    - how do i get rid of my acne
    - my skin keeps breaking out and ive no idea what to use
    - any tips for pimples
    - best way to keep my skin clear as a teen
    - what kind of products should someone with breakouts look for
    - these pimples are driving me crazy
    - whats the best ingredient for pimples
    - pimples pimples everywhere help
    - what is the most effective over the counter approach to mild breakouts
    - how 2 get rid of acne
    - i have many pimple on face what i can do
    - whats the best way to deal with spots
    - acne tips pls
    - i want clear skin so bad what do i do
    - how do i get my breakouts under control
    - where should i begin with my acne
    - i always have a few pimples on the go
    - whats the best thing for spots
    - my skin is breaking out what do i use
    - how do i clear my skin
    - my face is covered in pimples
    - ive had spots for years and tried a few face washes what do you recommend
  answer: >-
    Wash twice a day with a gentle cleanser, use a light non-comedogenic moisturiser and sunscreen,
    and add one mild treatment: salicylic acid for clogged pores, or 2.5% benzoyl peroxide for red
    spots. Start slowly, don't scrub or pick, and give it eight to twelve weeks. If spots are deep,
    painful, scarring or getting you down, a pharmacist or doctor can offer more.
  subject_id: spots
  skin_note_id: moisturiser

- id: spots-causes
  question: What causes spots?
  keywords: [spot, skin]
  phrasings:
    - why do i get pimples
    - why am i breaking out all of a sudden
    - is acne caused by being dirty
    - why do i still get spots when i wash my face
    - is acne genetic
    - where do spots come from
    - why is my skin so bad lately
    - why do i have acne
    - what makes you break out
    - why do i keep getting spots
    - whats causing my breakouts
    - how do pimples form
    - why has my skin suddenly broken out
    - what triggers acne
    - why do some people get spots and others dont
    - reasons for breakouts
    - is it my fault i have spots
    - what everyday habits cause spots
    - what could be making me break out
    - why do i break out even though i have a routine
    - what makes acne worse
    - why do i get spots if my face is clean
    - does not washing your face cause acne
    - can oily skin cause spots
    - why do i suddenly have so many zits
    - what everyday habits cause breakouts
    - where do zits even come from
    - lately i get a new pimple almost every day
    - why do i get spots when my friends dont
    - is acne because im not clean enough
  answer: >-
    Spots form when oil and dead skin cells clog a pore, and bacteria then inflame it. Hormones and
    genes are the main drivers, so it isn't about being dirty and it isn't your fault. Sudden
    breakouts often follow stress, poor sleep, sweat or a new skin or hair product. Think about what
    changed, and keep your routine gentle and consistent.
  subject_id: spots

- id: spots-overnight
  question: How do I calm a spot quickly?
  keywords: [spot]
  phrasings:
    - get rid of a pimple overnight
    - huge zit and i have a party tomorrow
    - how to shrink a spot fast
    - how to make a pimple less red
    - emergency pimple fix
    - woke up with a big spot on my nose
    - what to put on a single spot
    - how long does a pimple take to go away
    - spot treatment that works fast
    - how to get rid of a spot fast
    - quickest way to get rid of a pimple
    - can i make a zit disappear by tomorrow
    - i have one giant spot what do i do
    - how do i bring down a red angry spot
    - how to flatten a pimple
    - need this spot gone by the weekend
    - how to reduce a pimple in one day
    - how to heal a spot quicker
    - does ice help a pimple
    - what is a good spot treatment
    - massive pimple and i have photos tomorrow
    - how do i get rid of this one spot quickly
    - i have a pimple and a date tonight
    - big spot the day before school
    - whats the fastest way to flatten a spot
    - got a volcano of a spot on my forehead and its prom saturday
    - how can i make this pimple smaller by morning
    - how do i shrink a pimple fast
    - how to make a spot less red
  answer: >-
    Nothing clears a spot overnight, but you can calm it. Hold a wrapped ice cube on it for a few
    minutes to reduce redness and swelling, then cover it with a hydrocolloid patch or dab on a
    little benzoyl peroxide or salicylic acid. Don't squeeze it. Concealer can hide the rest, and
    most spots settle within a week.
  subject_id: spots

- id: popping
  question: Is it OK to pop a spot?
  keywords: [pop, squeeze, extractor]
  phrasings:
    - should i squeeze my pimples
    - how to pop a zit safely
    - can i pop a whitehead
    - why is popping spots bad
    - should i use an extractor tool
    - is it bad to squeeze blackheads
    - can i pop my pimple
    - is popping zits really that bad
    - should i pop it or leave it
    - what happens if you squeeze a spot
    - i really want to pop this spot
    - is there a right way to pop a spot
    - does popping pimples cause scars
    - my spot has a white head should i squeeze it
    - can i pop the whitehead on my chin
    - is it ok to squeeze a spot on my nose
    - what should i do instead of popping
    - how do i deal with a spot without squeezing it
    - what do i do with a whitehead that is ready
    - should i pop it if it has a white top
    - theres a juicy whitehead on my chin can i pop it
    - ok but what if the pimple is really ready to pop
    - what do i do with a whitehead instead of popping it
    - is there ever a good time to squeeze a spot
  answer: >-
    It's best not to pop a spot. Squeezing pushes the contents deeper, so the spot lasts longer and
    is more likely to leave a mark or scar. Put a hydrocolloid patch on it instead, which draws out
    fluid and keeps your fingers off, or hold a clean warm compress on it for a few minutes and let
    it drain by itself.
  subject_id: spots

- id: popped-aftercare
  question: I popped a spot. What now?
  keywords: [pop, squeeze, pick, scab, mess, scratched]
  phrasings:
    - i already squeezed a pimple and its red
    - picked a spot and now there is a scab
    - how to heal a popped zit
    - i messed with a spot and made it worse
    - what to put on a spot after popping it
    - i just popped a pimple what should i do
    - i squeezed a zit and now it looks worse
    - how do i heal a picked spot
    - popped a spot and it left a scab
    - how to stop a popped pimple from scarring
    - i accidentally scratched a spot open
    - oops i popped it
    - too late i already popped it
    - oops i squeezed a spot and now its angry and scabby
    - too late i popped it damage control
    - squeezed a spot earlier and now its a big red mess
  answer: >-
    It happens. Wash the area gently, then cover it with a hydrocolloid patch or a dab of petroleum
    jelly, since skin heals faster when it's kept moist. Leave any scab alone, keep acids and
    make-up off broken skin, and wear sunscreen so it's less likely to leave a mark. If redness
    spreads or it becomes more painful, ask a pharmacist.
  subject_id: spots
  is_suggested: false

- id: picking
  question: How do I stop touching and picking my face?
  keywords: [pick, touch, hand, squeeze, leave alone, scratch]
  phrasings:
    - i cant stop picking at my spots
    - does touching my face cause spots
    - i always lean on my hand
    - how to break the habit of squeezing
    - i pick my skin when im bored
    - keep my hands off my face
    - how can i stop picking my skin
    - i touch my face all the time
    - tips to quit picking pimples
    - is touching your face bad
    - i keep squeezing my spots without thinking
    - how do i leave my spots alone
    - i pick at my face in the mirror
    - i rest my face on my hands in class
    - how do i learn to leave my skin alone
    - how do i stop touching my face
    - my fingers keep finding bumps to pick at when im watching tv
    - how do i train myself to leave my skin alone
    - i keep scratching at bumps on my face
    - i pick my skin when i study
    - i lean on my hands all day
    - cant leave my spots alone
  answer: >-
    To stop touching or picking your face, make it harder and give your hands another job. Cover
    spots with hydrocolloid patches, keep your nails short, put away magnifying mirrors, and hold
    something to fidget with at the times you usually pick. Touching and picking irritate spots and
    leave marks, but slips are normal. If it feels impossible to stop, that's common too, and a
    doctor or counsellor can help.

- id: pimple-patches
  question: Do pimple patches work?
  keywords: [hydrocolloid, sticker]
  phrasings:
    - how do i use hydrocolloid patches
    - how long do i leave a spot sticker on
    - what are those star stickers for spots
    - can i wear a pimple patch to school
    - patch before or after moisturiser
    - are pimple patches worth it
    - what do acne patches do
    - should i use a spot patch overnight
    - how do hydrocolloid plasters work
    - when should i put on a zit sticker
    - do patches work on blind pimples
    - do the little stickers for spots work
    - do those little acne stickers do anything
    - r pimple patches a scam
    - can u sleep with pimple patches on
  answer: >-
    Pimple patches work on spots that have come to a head. They're made of hydrocolloid, and absorb
    fluid, protect the spot and stop you picking. Stick one on clean, dry skin before moisturiser,
    and leave it for six to eight hours or overnight, until it turns white. They do little for
    blackheads or deep bumps, and they don't prevent new spots.
  subject_id: spots

- id: toothpaste-spots
  question: Does toothpaste work on spots?
  keywords:
    - toothpaste
    - rubbing alcohol
    - sanitiser
    - nappy
    - salt water
    - dry out
    - sudocrem
    - antiseptic
  phrasings:
    - can i put toothpaste on a pimple
    - does rubbing alcohol dry out spots
    - hand sanitiser on a zit
    - nappy cream on spots
    - does salt water clear acne
    - should i dry out my pimples
    - is toothpaste good for pimples
    - my friend says toothpaste dries out spots
    - should i use toothpaste on a zit overnight
    - does sudocrem work on spots
    - can i use mouthwash or antiseptic on spots
    - is the toothpaste on pimples trick legit
    - colgate on a spot overnight does it work
  answer: >-
    Keep toothpaste off your spots. Like rubbing alcohol, salt water and similar tricks, it
    irritates the skin, so the spot often ends up redder and is more likely to leave a mark. Drying
    skin out doesn't clear it. Use a hydrocolloid patch, or a dab of salicylic acid or low-strength
    benzoyl peroxide, and keep moisturising.

- id: blackheads
  question: How do I get rid of blackheads?
  keywords: [blackhead, clog, unclog, pore, congested, blocked, congestion, gunk]
  phrasings:
    - blackheads on my nose
    - what causes blackheads
    - my blackheads keep coming back
    - best thing for clogged pores
    - how to unclog pores
    - how to clean out my pores
    - are blackheads dirt
    - congested skin on my chin
    - how do i remove blackheads
    - whats the best way to clear blackheads
    - i have so many blackheads
    - how to prevent blackheads
    - why do i get blackheads
    - what product works on blackheads
    - my pores are blocked
    - how to deep clean pores
    - blackheads on my chin and forehead
    - how to deal with congestion
    - how to get blackheads out without squeezing
    - does salicylic acid clear blackheads
    - how do i stop my pores getting clogged
    - how to get the gunk out of my pores
    - should i scrub my blackheads
    - can i get rid of blackheads for good
    - how long do blackheads take to clear
    - my nose is full of blackheads what do i do
    - best way to deal with blocked pores
    - how do i get the gunk out of my nose pores without squeezing
    - whats the safest way to get blackheads out
    - nose full of lil blackheads how do i evict them
    - what is the recommended treatment for blackheads
    - blackheads wont budge whatever i do
  answer: >-
    Blackheads are pores clogged with oil and dead skin that darken in the air; they aren't dirt, so
    scrubbing won't shift them. Use a mild salicylic acid (BHA) cleanser two or three times a week,
    cleanse every night, and choose non-comedogenic products. A weekly clay mask can help. Avoid
    squeezing, and allow six to eight weeks.
  subject_id: pores

- id: sebaceous-filaments
  question: What are the tiny dots on my nose?
  keywords: [filament, dot, strawberry nose, stringy, specks]
  phrasings:
    - what are sebaceous filaments
    - strawberry nose
    - blackheads or sebaceous filaments
    - little grey dots on nose that refill
    - white stringy stuff comes out of my nose pores
    - how to get rid of sebaceous filaments
    - what are the black dots on my nose
    - are the dots on my nose blackheads
    - why does my nose have little specks
    - what r the little black dots on my nose
    - what clears the black specks on the nose
  answer: >-
    Evenly spread grey or tan dots are usually sebaceous filaments, a normal part of every pore that
    channels oil to the surface. Unlike blackheads they're flat, and they refill within days of
    being squeezed. You can't remove them for good, but regular cleansing, mild salicylic acid and a
    weekly clay mask make them less visible.
  subject_id: pores

- id: pore-strips
  question: Do pore strips work?
  keywords: [strip, vacuum, suction]
  phrasings:
    - are nose strips bad
    - should i get a pore vacuum
    - blackhead suction tool
    - do nose strips make pores bigger
    - how often can i use pore strips
    - should i use nose strips
    - do blackhead strips really work
    - are pore strips damaging
    - are pore vacuums safe
    - do blackhead removers work
    - are those peel off nose strips any good
    - do i squeeze blackheads or use strips
    - those strips u rip off ur nose ok to use weekly
  answer: >-
    Pore strips help only briefly. They pull out the tops of plugs, which refill within days, and
    they can irritate the skin. Pore vacuums can bruise and leave tiny broken veins. An occasional
    strip is harmless on sturdy skin, but a mild salicylic acid cleanser a few times a week keeps
    blackheads away for longer.
  subject_id: pores

- id: large-pores
  question: How do I make my pores look smaller?
  keywords: [pore, poreless]
  phrasings:
    - can you shrink pores
    - big pores on my cheeks and nose
    - how to close open pores
    - how to minimise pores
    - why are my pores so visible
    - do pores open and close
    - how do i get rid of big pores
    - how to shrink pores on my nose
    - can pores get smaller
    - what helps enlarged pores
    - i can see all my pores
    - how to tighten pores
    - is it possible to be poreless
    - what are pores
    - the pores on my nose are really big
    - what makes pores look bigger
    - how do i hide my pores
    - which ingredient is best for pores
    - why do my pores look worse some days
    - can u make pores smaller
    - do big pores ever shrink back
    - pores on my nose r massive
    - my pores look like craters
    - can the appearance of pores be reduced
    - why r my pores so big
    - anything to make pores less obvious
    - how do i shrink my pores
    - my pores are huge
  answer: >-
    Pore size is mostly genetic, and no toner or cold water can shrink or close pores, but they look
    smaller when they're clear. Cleanse nightly, try niacinamide for oil or a mild salicylic acid
    wash for build-up, and wear sunscreen to keep the skin around them firm. Everyone has visible
    pores up close; poreless skin is a filter.
  subject_id: pores

- id: small-bumps
  question: What helps whiteheads and tiny bumps?
  keywords: [whitehead, bump, comedone, milia]
  phrasings:
    - little bumps on my forehead
    - closed comedones
    - how to get rid of whiteheads
    - skin coloured bumps that never come to a head
    - small bumps all over my chin
    - what are milia
    - what are these small bumps on my face
    - tiny bumps on my cheeks
    - how do i clear closed comedones
    - i keep getting whiteheads
    - bumpy forehead
    - little white bumps under my eyes
    - whats the difference between whiteheads and blackheads
    - flesh coloured bumps
    - got loads of tiny flesh coloured bumps on my forehead
    - whats the deal with closed comedones
  answer: >-
    Small skin-coloured bumps and whiteheads are often clogged pores. Use a mild salicylic acid
    cleanser a few times a week, switch to light non-comedogenic products, keep hair products off
    your face, and don't squeeze. Hard white dots near the eyes, called milia, are harmless and
    usually clear alone. If bumps itch or spread, have a pharmacist take a look.
  subject_id: pores

- id: texture
  question: How do I smooth rough skin texture?
  keywords: [texture, smooth, rough, soft, bumpy]
  phrasings:
    - my skin is bumpy and uneven
    - how to get smooth skin
    - my face feels rough like sandpaper
    - textured skin help
    - how to make my face softer
    - how do i fix my skin texture
    - what helps uneven texture
    - how can i get smoother skin
    - why is my skin so rough
    - how to get baby soft skin
    - my skin looks textured under makeup
    - how to improve texture
    - my skin feels like sandpaper
    - my forehead is rough
    - how do i get rid of bumpy texture
    - what causes skin texture
    - how can i make my skin feel smoother
    - how do u get rid of texture
    - my forehead feels like sandpaper
    - skin feels gritty rather than smooth suggestions
    - my skin is really textured
  answer: >-
    Some texture is normal: real skin has pores, fine hairs and small bumps. For a smoother feel,
    moisturise twice a day, since dryness is the usual cause of roughness, and exfoliate gently once
    or twice a week. Mild salicylic acid helps if it's from clogged pores. Wear sunscreen, and allow
    about six weeks.
  adult_note: >-
    A low-strength retinol or lactic acid, introduced slowly, can refine texture further.
  subject_id: exfoliation

- id: blind-spots
  question: What do I do about a spot under the skin?
  keywords:
    - spot under skin
    - blind
    - deep spot
    - no head
    - underground
    - hard spot
    - spot bump
    - spot sore
  phrasings:
    - blind pimple
    - underground spot with no head
    - how to bring a pimple to a head
    - warm compress or ice on a spot
    - deep spot on my chin that wont come up
    - how do i get rid of an under the skin pimple
    - theres a spot coming but it has no head
    - i can feel a pimple forming under my skin
    - what helps blind spots
    - hard spot beneath the surface
    - there is a lump of a spot under the skin
    - theres a lump of a spot brewing under the skin no head yet
  answer: >-
    Leave a spot under the skin unsqueezed, because it has no opening and pressure only inflames it.
    Hold a clean warm compress on it for ten minutes, two or three times a day, and use a wrapped
    ice cube briefly if it's swollen. It may take a week or two to settle. If you often get deep,
    painful spots, see a doctor, as treatment prevents scars.
  subject_id: spots

- id: forehead-spots
  question: Why do I get spots on my forehead?
  keywords: [forehead, hairline, fringe, temple, hair]
  phrasings:
    - breakouts along my hairline
    - does my fringe cause spots
    - can hair products cause acne
    - forehead acne
    - spots on my temples
    - does hair gel give you pimples
    - how do i get rid of forehead pimples
    - why is my forehead always breaking out
    - spots under my fringe
    - i only get acne on my forehead
    - is my conditioner causing breakouts
    - can greasy hair cause spots
    - i only ever break out on my forehead why
    - ever since i got bangs my forehead is spotty
    - spots all along my hairline is it my hair wax
  answer: >-
    The forehead is naturally oily, and hair products, a fringe, hats and sweat add to the clogging.
    Keep oils, wax and conditioner away from your hairline, wash your face after rinsing your hair,
    pin your fringe back at night, and wash caps often. A gentle cleanser with salicylic acid a few
    times a week helps.
  subject_id: spots

- id: chin-spots
  question: Why do I get spots on my chin and jaw?
  keywords: [chin, jaw, mouth, cheek, mapping, location, same place]
  phrasings:
    - breakouts along my jawline
    - chin acne
    - spots around my mouth
    - i always get pimples on my cheeks
    - is face mapping real
    - what does the location of my spots mean
    - spots on only one cheek
    - why do i always break out on my chin
    - how to get rid of chin spots
    - pimples on my jawline
    - what do spots on my cheeks mean
    - how to clear cheek acne
    - why do i get spots in the same place
    - spots on my neck and jaw
    - why do i keep getting pimples round my jaw
    - chin keeps breaking out nowhere else
    - breakouts only on my right cheek any idea why
  answer: >-
    Spots on the chin and jaw often follow hormones, while those on the cheeks or around the mouth
    can come from contact: hands, phones, pillowcases, straps or heavy lip balm. Face maps linking
    spots to organs are a myth. Keep those things clean, cleanse gently twice a day, and try mild
    salicylic acid or benzoyl peroxide on the area.
  subject_id: spots

- id: period-spots
  question: Why do I break out around my period?
  keywords: [period, hormone, cycle, pms, time of the month, monthly]
  phrasings:
    - spots before my period every month
    - how to deal with hormonal breakouts
    - does my cycle affect my skin
    - pms pimples
    - skin gets oily at that time of the month
    - do hormones cause spots
    - i get pimples when im on my period
    - how to prevent period acne
    - why is my skin worse before my period
    - what helps hormonal spots
    - monthly breakouts on my chin
    - period skin tips
    - i always get spots the week before im on my period
    - like clockwork i get three spots before my period
    - skin goes crazy before my period
  answer: >-
    Breaking out around your period is very common. Hormone changes in the week before a period
    increase oil, often bringing spots on the chin and jaw. Keep your routine steady, use mild
    salicylic acid on that area in the week before, and have hydrocolloid patches ready. Tracking
    your cycle helps you see it coming. If breakouts are deep or painful, a doctor can help.
  subject_id: spots

- id: puberty-spots
  question: Will I grow out of spots?
  keywords: [spot, puberty]
  phrasings:
    - is acne normal at my age
    - when does teenage acne stop
    - does puberty cause spots
    - will my acne ever go away
    - does acne go away with age
    - how long does teenage acne last
    - at what age do spots stop
    - is it normal to have acne at 14
    - does everyone get spots
    - why do teenagers get acne
    - are spots normal
    - does acne ever stop lol im 16
    - when will i stop getting spots im 15 n so over it
    - do spots go when you get older
    - what age does acne stop
  answer: >-
    Most people grow out of spots. They're a normal part of puberty, when hormones increase oil, and
    more than eight in ten teenagers get them. They usually ease by the early twenties, though
    plenty of adults get some too. You don't have to wait it out: a gentle routine with one mild
    treatment helps, and a pharmacist can suggest more.
  subject_id: spots

- id: body-spots
  question: How do I deal with spots on my back and chest?
  keywords: [bacne, back, chest, shoulder, body, bum]
  phrasings:
    - bacne tips
    - back acne
    - pimples on my shoulders
    - how to get rid of body breakouts
    - chest spots after the gym
    - spots on my bum
    - how do i clear spots on my back
    - what helps bacne
    - why do i get acne on my chest
    - body acne tips
    - my back is covered in pimples
    - which body wash for back spots
    - how to get rid of spots on my back
    - how do i get rid of back acne
    - back spots
    - how to get rid of back spots before summer
    - what can i do about shoulder breakouts from my backpack
    - spots on my back r so annoying any tips
    - how do i stop getting spots on my chest
  answer: >-
    Shower soon after sweating, change out of damp kit, and wear loose, breathable tops. Use a body
    wash with salicylic acid or benzoyl peroxide a few times a week, leaving it on for a minute or
    two; benzoyl peroxide bleaches towels. Wash your back after rinsing out conditioner, change your
    sheets weekly, and don't scrub.
  subject_id: spots

- id: friction-spots
  question: Why do I get spots under my helmet or mask?
  keywords: [helmet, maskne, strap, glasses, hat, headphone, hijab, mask, cap, headset]
  phrasings:
    - maskne
    - breakouts from my chin strap
    - spots where my glasses sit
    - do hats cause acne
    - headphones give me spots
    - breakouts under my hijab
    - football helmet pimples
    - wearing a mask at work gives me spots
    - my cap makes my forehead break out
    - spots from my sports helmet
    - pimples on my nose from glasses
    - my headset causes breakouts
    - i wear a mask all day at work and my chin is a mess
    - wearing a surgical mask for 12 hours breaks me out
    - my glasses leave marks and spots on my nose
    - spots where my headscarf sits
    - chin strap gives me pimples
    - my bike helmet strap is giving me spots
    - i wear a hard hat at work and get pimples along the band
    - how do i look after my skin under a hijab
  answer: >-
    Rubbing, heat and trapped sweat irritate pores. Clean whatever touches your skin often, whether
    that's a helmet strap, mask, hat, headscarf, headphones or glasses, and choose soft, breathable
    fabric that isn't too tight. Use a light moisturiser as a buffer, skip make-up underneath, and
    wash your face gently afterwards.
  subject_id: spots

- id: dark-marks
  question: How do I fade dark marks left by spots?
  keywords: [mark, pigmentation, brown]
  phrasings:
    - how to get rid of hyperpigmentation
    - brown marks after pimples
    - dark spots on my face
    - how long do acne marks take to fade
    - post acne marks
    - what helps pigmentation
    - every spot leaves a dark mark
    - how to fade sun spots
    - how do i get rid of dark spots
    - my pimples leave brown marks
    - how to fade acne marks
    - what fades hyperpigmentation fastest
    - old spots left dark patches
    - which ingredient is best for dark spots
    - marks left over from breakouts
    - will my dark marks ever fade
    - how to prevent marks after a spot
    - what is hyperpigmentation
    - how to get rid of marks on my face
    - how to get rid of the marks that pimples leave behind
    - what fades the marks left after spots
    - how do i fade old spot marks
    - how do i lighten dark spots from acne
    - do acne marks fade on their own
    - what serum helps dark marks
    - why do my spots leave marks
    - how to stop dark spots getting darker
    - how to get rid of post acne pigmentation
    - i have marks from old breakouts
    - the pimples have gone but left brown patches how do i fade them
    - best thing for hyperpigmentation
    - how do i get rid of the marks pimples leave behind
    - does sunscreen help dark spots fade
    - how do i lighten the dark spots left from acne
    - spots r gone but the brown dots they left arent
    - how might i fade post acne pigmentation
    - what gets rid of the dark marks after acne
    - how long until dark marks from spots go
    - do acne marks go away by themselves
  answer: >-
    Wear sunscreen every day, because UV keeps dark marks dark, and avoid picking, which makes new
    ones. Niacinamide or azelaic acid can speed things up gently. These marks, called
    post-inflammatory hyperpigmentation, are flat and do fade, usually over three to twelve months,
    and more slowly in deep skin tones. Scrubs and lemon juice make them worse.
  adult_note: >-
    Vitamin C in the morning, or a low-strength retinol at night, can help too.
  subject_id: marks

- id: red-marks
  question: How do I fade red marks after spots?
  keywords: [mark, erythema, red]
  phrasings:
    - pink marks left from pimples
    - spot is gone but its still red
    - post inflammatory erythema
    - flat red marks on my cheeks from old acne
    - how to get rid of red marks from acne
    - my old pimples are still pink
    - redness left behind after a spot heals
    - why do spots leave red marks
    - how long til the red marks from old spots fade
    - old spots have left pink marks all over my cheeks
  answer: >-
    Flat red or pink marks are tiny blood vessels left over from healing, and they fade by
    themselves over a few months. Daily sunscreen, a plain moisturiser and not picking help most.
    Niacinamide or azelaic acid may calm the colour a little. In the meantime, a green-tinted
    concealer hides them well.
  subject_id: marks

- id: scars
  question: Can skincare fade scars from spots?
  keywords: [scar, dent, pitted, holes, craters]
  phrasings:
    - how to get rid of acne scars
    - difference between scars and marks
    - little dents in my skin from spots
    - how to prevent acne scarring
    - do scar oils work
    - will my scars go away
    - how do i fade acne scars
    - what helps with scarring from pimples
    - can you get rid of pitted scars
    - do acne scars fade over time
    - whats good for scars
    - how to avoid getting scars
    - does vitamin e help scars
    - can cream fix the holes acne left
    - can acne scars go away on their own
    - can creams fix the little holes acne left
    - will acne scars fade with time
  answer: >-
    What helps a scar depends on its kind. Flat red or brown marks aren't true scars, and they fade
    over months with daily sunscreen and ingredients like niacinamide. Dented or raised scars soften
    with time, but creams and oils change them very little, so a dermatologist is the person to ask.
    The best prevention is not picking, and treating spots early.
  subject_id: marks

- id: uneven-tone
  question: How do I even out my skin tone?
  keywords: [uneven, even, tone, discolouration, darker, patchy, shades]
  phrasings:
    - my skin tone is patchy
    - uneven complexion
    - darker around my mouth
    - discolouration on my face
    - how to get an even skin tone
    - blotchy colour on forehead
    - how to fix uneven skin tone
    - my face is different colours in different places
    - why is the skin around my mouth darker
    - what evens out your complexion
    - my skin colour looks patchy
    - tips for a more even tone
    - patchy pigmentation on my face
    - my face is several different shades
    - what helps with uneven skin tone
    - how do i deal with patchy pigmentation on my cheeks
    - my face is like 3 different shades
    - tips for evening out skin tone
  answer: >-
    Some variation is natural, especially around the mouth and eyes. Daily broad-spectrum sunscreen
    does the most for an even skin tone, since sun deepens every patch. Add niacinamide, keep skin
    moisturised, and avoid scrubbing, as irritation darkens skin. Allow about three months. The aim
    is healthy skin in your own colour, never a lighter one.
  subject_id: marks

- id: pillowcase
  question: How often should I change my pillowcase?
  keywords: [pillow, pillowcase, sheets, silk, satin, bedding]
  phrasings:
    - do dirty pillows cause spots
    - are silk pillowcases worth it
    - how often to wash my sheets
    - is satin better than cotton for skin
    - does my pillowcase affect my skin
    - can my pillow give me acne
    - how often should i wash my bedding
    - is a silk pillowcase good for skin
    - can dirty sheets cause breakouts
    - cotton or silk pillowcase
    - is flipping my pillow enough
    - how often shld i wash my pillow case
    - would switching to silk bedding help my skin
    - does changing ur pillowcase rly help with acne
    - is flipping my pillow enough or do i need to wash it
    - how gross is it that i change my pillowcase once a month
    - how many nights can i use the same pillowcase
  answer: >-
    Change your pillowcase once or twice a week, or every two or three days if you get spots, and
    wash your sheets weekly. Fabric collects oil, sweat and hair products. Keep a separate face
    towel and swap it every few days too. Silk or satin reduces friction on hair and sleep creases,
    but it doesn't clear skin: clean matters more.
  subject_id: hygiene

- id: phone-hygiene
  question: Can my phone affect my skin?
  keywords: [phone, screen, blue light, gaming]
  phrasings:
    - does my phone screen cause spots
    - should i clean my phone
    - is blue light from screens bad for skin
    - does screen time age your face
    - is gaming bad for my skin
    - is my phone making me break out
    - how often should i wipe my phone
    - do screens damage skin
    - does blue light cause wrinkles
    - can holding my phone to my face cause acne
    - can my phone give me spots on my cheek
    - should i be disinfecting my phone for my skin
  answer: >-
    A phone collects oil and bacteria and presses them against your cheek, so wipe the screen daily
    and use earphones for long calls. Blue light from screens is far too weak to harm skin. The real
    effect of screen time is on sleep and posture, so put it down half an hour before bed.
  subject_id: hygiene
  exercise_ids: [screen-break]

- id: event-spot
  question: I have a spot just before a big event. What can I do?
  keywords:
    - spot prom
    - spot party
    - spot wedding
    - spot date
    - spot picture day
    - spot interview
    - spot event
    - spot saturday
    - spot school photo
  phrasings:
    - huge zit right before prom
    - i have a date tomorrow and a massive pimple
    - spot came up before my party this weekend
    - picture day is friday and i have a pimple on my nose
    - wedding in two days and im breaking out
    - big spot on my chin and an interview tomorrow
    - school photos on thursday and my chin is covered in spots
    - breakout right before a big day
  answer: >-
    Don't squeeze it: a flat spot is easier to cover than a scab. Hold wrapped ice on it for a few
    minutes to calm the swelling, and wear a hydrocolloid patch overnight, or dab on a little
    benzoyl peroxide if you've used it before. Try nothing new. On the day, tap on a little
    concealer; people notice far less than you do.
  subject_id: spots

- id: spot-treatment-order
  question: When do I apply a spot treatment?
  keywords: [spot treatment, spot cream, spot gel]
  phrasings:
    - does spot treatment go before or after moisturiser
    - how do i use spot cream
    - should i put spot gel all over or just on the spot
    - how often can i apply spot treatment
    - can i wear spot treatment under makeup
    - where does acne cream go in my routine
    - which spot treatment should i buy
  answer: >-
    Apply a spot treatment after cleansing, on dry skin, and before moisturiser; if it stings, put
    the moisturiser on first. Use a thin layer once a day to begin with, usually at night. Salicylic
    acid suits clogged pores and 2.5% benzoyl peroxide suits red spots. Pick one, and wear sunscreen
    in the morning.
  subject_id: spots

- id: spot-prevention
  question: How do I stop new spots from coming?
  keywords: [prevent spot, spot coming back, new spot, stop spot, avoid spot, spot prone]
  phrasings:
    - how do i prevent breakouts
    - my spots keep coming back
    - how to stop getting pimples
    - every time one goes another appears
    - how can i avoid breaking out
    - routine for acne prone skin
    - how do i keep my skin clear
    - as soon as one pimple heals i get two more
    - how do i stop breaking out all the time
  answer: >-
    To prevent breakouts, cleanse gently twice a day and after sweating, and choose non-comedogenic
    moisturiser and sunscreen. Use one mild treatment, such as salicylic acid, on the whole area
    where you get spots, even when it's clear. Keep hands, hair products and old pillowcases off
    your face, and allow eight to twelve weeks.
  subject_id: spots

- id: spot-types
  question: What's the difference between blackheads, whiteheads and pimples?
  keywords: [blackhead whitehead, types of spot, kinds of spot, papule, pustule]
  phrasings:
    - blackhead vs whitehead
    - what are the different types of spots
    - what is a pustule
    - whats the white stuff in a pimple
    - are blackheads and whiteheads the same thing
    - what kinds of acne are there
  answer: >-
    They all start as a pore clogged with oil and dead skin. A blackhead is open, so the plug
    darkens in the air, and a whitehead is closed. A pimple is a clog that has become inflamed, so
    it's red and may hold pus. Salicylic acid suits the first two, and benzoyl peroxide the red
    ones.
  subject_id: spots

- id: spot-duration
  question: How long does a spot take to go away?
  keywords: [spot long, spot last, spot heal, spot go away]
  phrasings:
    - how long do pimples last
    - how many days until a zit goes
    - will this spot go away on its own
    - how long does a whitehead take to heal
    - when will my pimple disappear
    - my spot has been there a week
    - how long is this pimple going to be there
    - how long till my spot goes down
    - how long do breakouts last
  answer: >-
    A small spot usually settles in three to seven days, and a deep one can take two weeks or more.
    Leaving it alone, or covering it with a hydrocolloid patch, is the fastest route. Any flat mark
    fades over the following months with daily sunscreen. Have a doctor look at one that hasn't
    healed in a month.
  subject_id: spots

- id: adult-spots
  question: Why do I still get spots as an adult?
  keywords: [adult spot, still spot, spot 20s, spot 30s, spot wrinkles]
  phrasings:
    - is it normal to still get spots as an adult
    - im 25 and still get pimples
    - adult acne in my thirties
    - im 28 and still getting pimples
    - why am i breaking out in my 30s
    - i thought spots were only for teenagers
    - adult breakouts
    - i never had spots as a teen and now i do
    - spots and wrinkles at the same time
    - 34 and breaking out like a teenager
    - im 40 with pimples why
    - arent i too old for spots
    - spots in my twenties
  answer: >-
    Spots are common in adults too, usually because of hormones, stress or heavy skin and hair
    products. Adult skin dries out more easily, so use a gentle cleanser, a non-comedogenic
    moisturiser and sunscreen, with one treatment such as salicylic or azelaic acid. If they're
    deep, or no better in three months, a pharmacist or doctor can offer more.
  subject_id: spots

- id: dry-from-treatment
  question: My spot treatment is drying out my skin. What now?
  keywords:
    - treatment dry
    - benzoyl dry
    - salicylic dry
    - dry spot
    - benzoyl peeling
    - salicylic peeling
    - spot cream peel
    - spot cream dry
  phrasings:
    - benzoyl peroxide is making my skin peel
    - salicylic acid dried me out
    - my acne wash makes my face flaky
    - i have dry skin and spots at the same time
    - skin is peeling around my pimples
    - how do i treat spots without drying my skin
    - dry but acne prone
    - the spot cream is making my skin peel
    - acne gel made my face dry and tight
    - my spot treatment is too drying
    - skin flaking from my acne products
  answer: >-
    When skin is both dry and spotty, use your treatment less often: pause for a few days, then
    restart two or three times a week with a thin layer. Wash with a gentle, non-foaming cleanser,
    and apply a non-comedogenic moisturiser with ceramides before and after the treatment. Don't
    scrub the flakes, and keep to one active.
  subject_id: barrier

- id: sun-and-spots
  question: Do sun and sea water clear spots?
  keywords: [sun spot clear, sea water spot, sun acne, skin better holiday, sun dry spot]
  phrasings:
    - does tanning clear spots
    - does the sun help acne
    - does sun exposure help spots
    - does the sun clear up acne
    - is sea water good for spots
    - why is my skin better on holiday
    - does sunlight dry out pimples
    - my spots come back after summer
  answer: >-
    Sun and sea water don't clear spots. A tan hides redness and salt dries the surface for a while,
    but UV darkens the marks that spots leave, and breakouts often return afterwards. Holiday skin
    mostly comes from more sleep and less stress. Keep up your routine, with a non-comedogenic
    sunscreen.
  subject_id: spots

- id: spots-routine
  question: Should I moisturise or exfoliate over spots?
  keywords: [over spot, exfoliate spot, spot breathe, moisturise spot, sunscreen over spot]
  phrasings:
    - should i moisturise over a pimple
    - can i exfoliate when i have spots
    - should i cover a spot or let it breathe
    - do i put sunscreen on top of spots
    - should i avoid spots when i apply products
    - should i dry a spot out or keep it moist
    - can i scrub pimples off
  answer: >-
    Keep cleansing, moisturising and using sunscreen over spots, with a light touch and
    non-comedogenic products; they don't need to dry out or breathe, and a hydrocolloid patch helps
    them heal. Skip scrubs and brushes, which inflame them. A mild salicylic acid is the gentle way
    to exfoliate spotty skin.
  subject_id: spots

- id: spots-spreading
  question: Can spots spread?
  keywords: [spot spread, spot contagious, catch spot, spot kissing]
  phrasings:
    - is acne contagious
    - can i catch spots from someone
    - does popping a spot spread it
    - can kissing give you pimples
    - why do my spots come in clusters
  answer: >-
    Ordinary spots aren't contagious, so you can't catch them or pass them on. They come in clusters
    because neighbouring pores clog for the same reasons, and squeezing can inflame the skin around
    one. Cleanse gently, treat the whole area with mild salicylic acid, and keep your hands off.
  subject_id: spots

- id: nose-spots
  question: Why do I get spots on my nose and between my brows?
  keywords: [spot nose, spot between brow, spot t zone, spot brow]
  phrasings:
    - why do i get spots on my nose
    - what helps spots on my nose
    - why do i get spots between my eyebrows
    - pimple on the tip of my nose
    - i break out in my t zone
    - spots after plucking my eyebrows
  answer: >-
    Your nose and the skin between your brows have the most oil glands, so pores clog easily there,
    and glasses or plucking add irritation. Cleanse twice a day, use mild salicylic acid on the area
    a few times a week, and clean your frames and tweezers. Don't squeeze; use a hydrocolloid patch.
  subject_id: spots

- id: neck-spots
  question: Why do I get spots on my neck or scalp?
  keywords: [spot neck, spot scalp, spot head]
  phrasings:
    - why do i have spots on my neck
    - spots on my scalp
    - pimples on the back of my neck
    - breaking out under my collar
    - bumps on my scalp from hair products
  answer: >-
    Spots on the neck and scalp usually come from sweat, hair products, collars or shaving. Wash
    after sport, rinse conditioner out fully, go lighter on oils and wax, and take your cleanser
    down your neck. A wash or shampoo with salicylic acid helps. If they're sore or itchy, ask a
    pharmacist.
  subject_id: spots

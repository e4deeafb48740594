- id: dark-circles
  question: How do I reduce dark circles?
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
    - how to reduce dark circles
    - panda eyes help
    - get rid of undereye shadows
    - Why do I have dark rings even when I sleep well?
    - can under eye darkness go away for good
    - What helps brown pigment below the eyes?
    - my tear troughs look hollow and shadowy
    - Does a cold compress lighten dark circles?
    - how do i brighten my under eyes
    - I have black around the eyes, how to remove?
    - will sunscreen help my raccoon eyes
    - What causes the bluish tint beneath my eyes?
    - does more sleep fade dark circles
    - Everyone in my family has the same dark half moons under their eyes, am I stuck with mine?
    - i sleep nine hours and drink loads of water and still look like i lost a boxing match under the eyes
    - What works on dark circles? I've tried cucumber, potato slices and an expensive roller with no luck.
    - teacher asked if i'd smudged my mascara but i wasn't wearing any, it's just my under eye shadows
    - The skin below my eyes is so thin that it looks violet, and I'd love to soften that a bit.
    - Since the baby arrived, the rings under my eyes have gone from beige to charcoal.
    - had these dark patches under my eyes since i was little, is there a natural way to make them less obvious
  answer: >-
    Dark circles are often genetic, from thin skin, pigment or the shape of the eye socket, so they
    may soften rather than vanish. Regular sleep, daily sunscreen and not rubbing your eyes help
    most. A cold compress or a caffeine eye cream reduces them for a few hours, and a peach-toned
    concealer covers the rest.
  subject_id: dark-circles
  exercise_ids: [under-eye-glide]

- id: puffy-eyes
  question: How do I get rid of puffy eyes?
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
    - how to fix puffy eyes
    - eye bags help
    - depuff under eyes fast
    - do cold spoons work
    - tea bags on eyes?
    - Why are my eyes so puffy when I wake up?
    - how do i prevent bags under my eyes
    - Are permanent eye bags inherited?
    - my eyelids look pillowy in the morning
    - Would an extra pillow reduce under-eye puffiness?
    - which way do i massage puffy under eyes
    - I have pockets under the eyes, what can I do?
    - do cucumber slices shrink eye bags
    - What's a quick remedy for baggy eyes?
    - little pouches below my eyes won't go
    - The bags under my eyes are big enough to be charged as extra luggage, how do I shrink them?
    - had salty chips at midnight and now my eyes are two marshmallows and school is in an hour
    - How can I bring down eye puffiness? The rest of my face is fine, it's only underneath the eyes.
    - my dad and grandad both have eye bags and mine never change whatever i do, is that normal
    - Each morning my lids are so puffed up that my eyeliner disappears, and it takes until lunch to settle.
    - I keep two teaspoons in the fridge for my under-eye bulges, how long do I hold them there?
    - got a meeting at nine and woke with proper puffy peepers, anything in the kitchen that helps
  answer: >-
    Hold something cold on your closed eyes for five minutes: a damp cloth, chilled spoons, cucumber
    slices or cooled tea bags. It's the cold that helps. Then massage very lightly from the inner
    corners outwards to move the fluid. Enough sleep, a slightly raised pillow and less salt late at
    night help prevent puffiness. Bags that never change are usually inherited and perfectly normal.
  subject_id: puffy-eyes
  exercise_ids: [under-eye-glide]

- id: eye-cream
  question: Do I need an eye cream?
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
    - do i need eye cream
    - are eye patches worth it
    - moisturiser around eyes ok?
    - Can my normal face cream go under my eyes?
    - what age should i start eye cream
    - Which finger do I use for eye cream?
    - how much under eye cream should i use
    - Do those gel under-eye masks do anything?
    - is eye cream a scam
    - The cream for contour of eyes is necessary?
    - what should i look for in an eye gel
    - Will an eye cream remove inherited circles?
    - how close to my eye do i put the cream
    - It's thirty pounds for a pot the size of a bottle cap, is eye cream really different from moisturiser?
    - all the get ready with me girls wear those jelly crescents under their eyes, should i buy some
    - Should I add an eye product? I'm 29 and use cleanser, moisturiser and SPF but nothing specific for that area.
    - got a free sample of eye balm and don't know whether to rub it, tap it or where it goes
    - The sales assistant gasped when I said I didn't own an eye cream, as if I'd confessed to a crime.
    - I'm tempted by a caffeine roll-on for under the eyes, how long would the effect last?
    - my sister says regular lotion is too heavy for the eye area and i need a special one, true?
  answer: >-
    Most people don't need an eye cream. A gentle, fragrance-free moisturiser works just as well
    around the eyes. Tap a rice-grain amount along the bone with your ring finger. Eye creams and
    patches with caffeine can reduce puffiness for a few hours, but none removes inherited dark
    circles. Sunscreen and sunglasses protect the area best.
  subject_id: eye-cream

- id: tired-look
  question: How do I look less tired?
  phrasings:
    - people say i always look exhausted
    - how to look more awake
    - look fresh after no sleep
    - my eyes look sleepy
    - how to make my eyes look brighter
    - why do i always look tired
    - how to not look so sleepy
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
    - how to look less tired
    - look more awake fast
    - i always look sleepy
    - quick fix for exhausted face
    - how to look refreshed
    - People keep asking me if I'm tired
    - how do i fake looking well rested
    - What perks up a drained face in five minutes?
    - my face looks worn out, any tricks
    - How can I look fresh without make-up?
    - need to look alive before class
    - My face is looking always tired, what to do?
    - how do i wake my face up
    - Any tips for a weary, washed-out look?
    - i look knackered even when i'm not
    - I've got ten minutes before a date and I look like a zombie, what will freshen me up?
    - three coworkers asked if i was ok today because apparently i look shattered, how do i fix that
    - How do I seem more alert? I feel fine but my face says I've been up since Tuesday.
    - just got off a double shift and have to go to a family dinner looking like a human being
    - My resting expression is permanently half asleep and I'd like to appear brighter in the mornings.
    - end of term has left me looking like a wrung out dishcloth, any quick pick me up for my face
    - I caught my reflection in the lift and looked completely run down, what puts some life back in?
  answer: >-
    For a quick fix, splash your face with cool water, hold a cold compress over your eyes, massage
    lightly outwards, and put on moisturiser and lip balm. A glass of water, daylight and a short
    walk bring colour back, and brushed-up brows open the face. The lasting fix is regular sleep.
  subject_id: sleep
  exercise_ids: [bright-eyes, under-eye-glide]

- id: eye-shape
  question: Can I change my eye shape?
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
    - fix hooded eyes naturally
    - make my eyes bigger
    - Does squinting training change your eyes?
    - Are there exercises for almond-shaped eyes?
    - my eyes are downturned, can that change
    - Is one eye shape really better than another?
    - will pulling the corners give me fox eyes
    - I want double eyelid with massage, is possible?
    - are prey eyes a real thing
    - Are hooded lids genetic?
    - can monolids be changed without makeup
    - A guy online says squinting hard for ten minutes a day gives you hunter eyes, is there anything in it?
    - someone in my class said i have negative canthal tilt and i don't even know if that's real or changeable
    - Can eye shape be altered naturally? Mine are round and I've always fancied that lifted cat-like look.
    - found a tier list ranking doe eyes and siren eyes and all that, is there any science to it
    - I inherited my father's heavy, hooded lids and wondered whether any technique would open them up for good.
    - been tugging the outer corners up every night like a video told me, will they stay slanted eventually
    - My eyes are quite small and deep-set, so is there anything that makes a real difference to their shape?
  answer: >-
    Eye shape, hooded lids and canthal tilt come from bone and genetics, and no exercise or
    squinting changes them; pulling at the area only irritates it. Online rankings of eye shapes
    have no science behind them. What does make a visible difference is sleep, less puffiness, tidy
    brows and, if you like, curled lashes.
  subject_id: facial-features
  exercise_ids: [under-eye-glide]
  is_suggested: false

- id: eyelashes
  question: How do I get longer eyelashes?
  phrasings:
    - does castor oil grow lashes
    - are lash serums safe
    - does vaseline help eyelashes grow
    - how to curl my lashes
    - how to care for eyelashes
    - do lashes grow back
    - how to grow my eyelashes
    - how do i make my lashes thicker
    - my lashes are short and straight
    - do lash serums work
    - does castor oil work for eyelashes
    - does castor oil make ur lashes longer
    - any way to get my lashes longer
    - how to get longer lashes
    - castor oil for eyelashes
    - do eyelashes grow back
    - vaseline on lashes?
    - How can I make my lashes thicker naturally?
    - my eyelashes are short and straight
    - does a lash curler make a difference
    - How long do lost lashes take to regrow?
    - is lash length genetic
    - I want my eyelashes more long, what I can use?
    - how do i look after my lashes
    - Can growth serum darken my eyelids?
    - how do i stop lashes breaking off
    - My brother has lashes like a camel and I got stubs, is there any way to grow mine?
    - took my extensions off after a year and there's barely anything left, will they come back
    - Is a lash growth serum worth it? My friend's look incredible but I've heard they can irritate.
    - yanked a few lashes out with the curler when i sneezed, how long till the gap fills in
    - I've been brushing castor oil on my eyelashes nightly for a month and can't tell if it's doing anything.
    - don't want to wear falsies to school but would love fuller fluttery lashes, what really works
    - I lose a couple of eyelashes whenever I scrub off mascara and want to keep the ones I have.
  answer: >-
    Lash length is genetic. Castor oil and petroleum jelly make lashes look glossier but don't grow
    them, and growth serums can irritate the eyes or darken the skin, so I'd skip them. Remove
    mascara gently, avoid rubbing, and take breaks from extensions. A curler, used before mascara,
    gives the biggest effect. Lost lashes grow back in a few months.
  subject_id: eyelashes

- id: brow-shaping
  question: How do I shape my eyebrows?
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
    - plucking brows for beginners
    - how to trim bushy brows
    - threading or waxing brows
    - how often to tweeze
    - Where should my eyebrows start?
    - Should I tweeze above or below the brow?
    - how do guys tidy their eyebrows
    - Which direction do I pull brow hairs?
    - how do i avoid overplucking
    - How to make the form of eyebrows at home?
    - should i get my brows done professionally first
    - Can I cut long eyebrow hairs with scissors?
    - clean up stray brow hairs
    - My eyebrows are two wild caterpillars and I've just bought tweezers, where do I even begin?
    - want neater brows without looking like i've had them done, i'm a 17 year old guy
    - How do I groom my brows? I'm terrified of getting carried away and ending up with two pencil lines.
    - since turning fifty a few eyebrow hairs have started growing like antennae, what's the right way to trim them
    - I tear up with every single hair I pluck from my arches, is there a better time or technique?
    - school photos are next week and my brows are messy round the edges, how do i neaten them myself
    - I had them threaded into a nice shape last month and would like to maintain it at home.
  answer: >-
    Follow your natural shape, and pluck after a warm shower, when it hurts least, every two or
    three weeks. Brush the brows upwards, trim only the tips of very long hairs, then tweeze strays
    from underneath and between, one at a time, in the direction of growth. A brow starts roughly
    above the side of your nostril. Step back from the mirror often, and stop early. Threading or
    waxing by a professional is a good way to set a first shape.
  subject_id: brows

- id: unibrow
  question: How do I tidy a unibrow?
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
    - how to fix a unibrow
    - monobrow help
    - hair between my eyebrows
    - can i shave my unibrow
    - my brows meet in the middle
    - How wide should the gap between my brows be?
    - should i wax or pluck a monobrow
    - How long does threading the middle bit last?
    - is it ok to keep my unibrow
    - What's the best way to separate joined eyebrows?
    - how do i remove the fuzz above my nose
    - My eyebrows are connected, how to make two?
    - how much of the middle do i tweeze
    - Why does my unibrow come back so fast after shaving?
    - tidy the bridge between my brows
    - My eyebrows have been creeping towards each other since I was twelve and have finally shaken hands, what do I do?
    - ran my dad's razor between my brows and now there's stubble two days later, is there a better way
    - How do I deal with a monobrow? I don't want to touch the rest, only the centre.
    - i've got the full frida kahlo and kind of like it, do i have to get rid of it
    - My son has asked for help with the hair joining his brows and I don't want to take too much.
    - technically i have one long eyebrow and would like to upgrade to two before the dance
    - There are a dozen dark hairs right above the bridge of my nose linking both brows together.
  answer: >-
    To tidy a unibrow, tweeze it after a warm shower, pulling each hair in the direction it grows.
    Clear only the middle, about a finger's width, so your brows still start above the sides of your
    nostrils. Threading or waxing lasts three to four weeks, while shaving brings stubble in days.
    Keeping it is a fine choice too.
  subject_id: brows

- id: brow-growth
  question: How do I get thicker eyebrows?
  phrasings:
    - i overplucked my brows
    - will my eyebrows grow back
    - sparse brows
    - does castor oil work on eyebrows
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
    - how to get thicker eyebrows
    - castor oil for brows
    - sparse brows help
    - How long do eyebrows take to regrow?
    - can i make thin brows fuller naturally
    - Is brow thickness down to genetics?
    - what can i do while my brows grow out
    - Do brow growth oils really work?
    - my eyebrows are patchy at the ends
    - My eyebrows have few hairs, how to grow more?
    - i want bushy fluffy brows
    - Would lamination help my thin brows look fuller?
    - accidentally shaved off half an eyebrow
    - I plucked mine to threads in the nineties and would love them back, is there any hope?
    - got carried away with the tweezers last night and now there's a bald gap, how long till it fills in
    - How can I grow denser brows? Mine are so wispy that they vanish in photographs.
    - my friend rubs rosemary and castor oil into her eyebrows and swears they doubled, should i try
    - The salon waxed off far more than I asked for and I look permanently surprised, how do I regrow them?
    - did an eyebrow slit for a dare and regret it, can i speed up the regrowth
    - I'm a man with barely-there eyebrows and would like them to come in heavier.
  answer: >-
    Put the tweezers away for three to four months, which is how long brows take to grow back.
    Thickness is mostly genetic, and castor oil conditions hairs without growing them. Meanwhile,
    brush them up with clear gel and fill gaps with light pencil strokes. No two brows match
    exactly. Tinting and lamination need a patch test, and salons set age limits.
  subject_id: brow-growth

- id: chapped-lips
  question: How do I fix chapped lips?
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
    - how to fix chapped lips
    - my lips are so dry
    - best lip balm ingredients
    - lips keep peeling
    - are lip scrubs good
    - Why do I need chapstick every ten minutes?
    - does licking my lips dry them out
    - What should I put on cracked lips overnight?
    - how do i stop biting the skin off my lips
    - Is minty lip balm making things worse?
    - how long do flaky lips take to heal
    - My lips are broken from the cold, what to use?
    - is vaseline good for crusty lips
    - How do I get soft, smooth lips?
    - can you be addicted to lip balm
    - My lips are like sandpaper every winter no matter how much cherry balm I pile on, what actually works?
    - i play trumpet and my lips are always rough and flaking, how do i sort them out
    - What heals dry lips? I keep picking the loose bits off in lessons and they never get better.
    - the tingly menthol stick feels great for five minutes then my lips are drier than before
    - After a weekend of windy hiking my mouth looks like a dry riverbed and lipstick is out of the question.
    - i wake up every day with parched cracked lips, do i need a lip mask or something
    - I've been scrubbing the flakes off my lips with a toothbrush, but they come straight back.
  answer: >-
    Use a plain, fragrance-free lip balm with petroleum jelly, shea butter or ceramides several
    times a day, with a thick layer at night and an SPF balm outdoors. Avoid licking, biting and
    scrubbing, and skip menthol or cinnamon balms, which irritate and keep you reapplying. Drink
    enough water. Lips usually heal in two weeks; if not, ask a pharmacist.
  subject_id: lips

- id: lip-colour
  question: Why are my lips dark or two-toned?
  phrasings:
    - how to get pink lips
    - dark lips
    - my top lip is darker than the bottom
    - pigmented lips
    - how do i make my lips less dark
    - can i change my lip colour
    - why are my lips discoloured
    - why are my lips dark
    - two toned lips normal?
    - lip pigmentation help
    - top lip darker than bottom
    - Can smoking darken your lips?
    - does lemon lighten dark lips
    - Why is the edge of my lips brown?
    - my lips have gotten darker over time
    - Does the sun change your lip colour?
    - will scrubbing make my lips pinker
    - My lips have two colours, it is normal?
    - can licking cause lip discoloration
    - How do I even out my natural lip tone?
    - are brownish lips unhealthy
    - My upper lip is brown and the lower one is pink, and I've only just noticed that my friends' match.
    - a video said sugar and lemon will turn dark lips rosy in a week, should i try it
    - Why have my lips lost their colour and gone dusky? I spent the summer working outdoors.
    - i'm black and my lips have a darker outline like built in liner, is that common
    - After years of cigarettes my lips are noticeably deeper in shade, how do I stop them darkening further?
    - my aunty keeps commenting that my lips aren't pink like when i was small, did i do something
    - I'd like to keep my lips from getting more pigmented, and maybe add a hint of colour without lipstick.
  answer: >-
    Lip colour varies naturally, and darker or two-toned lips are completely normal, especially with
    deeper skin tones. Sun, smoking and constant licking can darken them further, so use an SPF lip
    balm and keep them moisturised. Skip lemon and scrubs, which irritate. A tinted balm is an easy
    way to play with colour.
  subject_id: lips
  is_suggested: false

- id: fuller-lips
  question: Can I make my lips look fuller naturally?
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
    - how to get fuller lips
    - make lips bigger naturally
    - exercises for plump lips
    - my top lip is thin
    - how long does plumping gloss last
    - Can liner make my lips look larger?
    - is lip size genetic
    - Why does plumping gloss tingle?
    - how do i get a poutier mouth
    - I want more volume in lips, natural way
    - does hydration make lips look fuller
    - Can face yoga enlarge my lips?
    - tricks for juicier looking lips
    - My upper lip vanishes completely when I smile, is there a natural way to give it more volume?
    - girls at school are sucking on shot glasses to get big lips, does that work or is it risky
    - Is a spicy plumping gloss worth buying? I'd like a bit more pout for a party on Saturday.
    - been doing kissy face exercises for a month hoping for thicker lips and nothing has happened
    - I have my mother's narrow lips and would like them to appear a little fuller with just make-up or balm.
    - keep getting ads for a little pump gadget that inflates your lips, should i order one
    - I'm after that pillowy lip look without anything drastic, what gives the illusion?
  answer: >-
    Lip size is genetic and exercises don't change it, but well-hydrated lips look fuller. Use balm
    regularly, and try gloss or a liner close to your own shade. Plumping glosses work by mild
    irritation and last about an hour. Avoid suction gadgets, which bruise and can damage your lips.
  subject_id: lip-colour
  is_suggested: false

- id: uneven-brows
  question: My eyebrows are uneven. What can I do?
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
    - my eyebrows are uneven
    - one brow is higher
    - brows don't match
    - how to even out eyebrows
    - lopsided brows
    - Is it normal to have asymmetrical eyebrows?
    - my left brow is thicker than my right
    - Should I pluck more to make them match?
    - one eyebrow arches and the other is flat
    - How can I make both brows look level?
    - why are my eyebrows different shapes
    - One eyebrow is more up than other, what to do?
    - can pencil balance wonky brows
    - Does anybody have identical eyebrows?
    - my right eyebrow sits lower in photos
    - They say brows are sisters not twins, but mine aren't even distant cousins, how do I balance them?
    - keep taking a bit off one side then the other to match them and they're getting thinner and thinner
    - What can I do about mismatched brows? One looks curious and the other looks bored.
    - saw my passport photo and one eyebrow is basically on a different floor from the other
    - I came back from threading with the left one shorter and higher than the right.
    - used the flip filter and now i can't unsee how crooked my eyebrows are, is that fixable
    - One of my brows is sparser than its partner, so my face looks a little tilted to me.
  answer: >-
    Uneven eyebrows are normal: almost nobody's match, and one usually sits a little higher. Don't
    keep plucking to even them up, as both just get thinner. Brush them upwards, add a few light
    pencil strokes to the lower or sparser one, and check from a step back with a relaxed face.
  subject_id: brow-makeup

- id: spf-lips
  question: Do my lips need sunscreen?
  phrasings:
    - should i use lip balm with spf
    - can lips get sunburnt
    - can i put face sunscreen on my lips
    - how do i protect my lips from the sun
    - spf for lips
    - do lips need sunscreen
    - spf lip balm necessary?
    - face sunscreen on lips?
    - what spf for lips
    - How often should I reapply SPF lip balm?
    - do i redo lip sunscreen after eating
    - Should I wear SPF balm at night too?
    - Is regular chapstick enough at the beach?
    - is spf 15 enough for my mouth
    - The lips also need sun protection?
    - does drinking wipe off lip spf
    - Do I need a separate sunblock for my lips?
    - uv protection for lips while skiing
    - I cover my whole face in sun cream but always steer round my mouth, should my lips be getting some?
    - going sailing all week and last time my lips caught the sun, what should i put on them
    - Is lip balm with SPF a gimmick? It costs twice as much as my plain one.
    - i sip water constantly at tennis so my sun lip stick is gone in minutes, how often do i top up
    - I work on roofs all summer and it has only just occurred to me that lips might burn as well.
    - forgot my spf balm, can i just smear my normal sunblock across my lips for the day
    - The only lip balm I own has sun protection in it, is that for daytime only or bedtime too?
    - do lips need spf
    - should i wear sunscreen on my lips
  answer: >-
    Lips burn easily, so use a lip balm with SPF 30 when you're outdoors, and reapply it every two
    hours and after eating or drinking. Face sunscreen works too, though it wears off sooner. At
    night, switch to a plain balm.
  subject_id: lips

- id: eye-lines
  question: What helps fine lines around my eyes?
  phrasings:
    - crows feet around my eyes
    - im starting to see lines around my eyes
    - i have lines under my eyes
    - how do i get rid of crows feet
    - wrinkles around my eyes when i smile
    - creases under my eyes
    - does rubbing my eyes cause wrinkles
    - under eye lines at my age
    - fine lines under my eyes
    - how to soften crow's feet
    - under eye wrinkles
    - creases below eyes at 16
    - crepey skin around eyes
    - Are little lines around the eyes normal?
    - does squinting cause eye wrinkles
    - What helps the crinkles at the corners of my eyes?
    - can i use retinol for crow's feet
    - Why do my under-eye lines look deeper some days?
    - how do i prevent lines near my eyes
    - I have small wrinkles beside the eyes, what helps?
    - do sunglasses stop crows feet
    - Does dryness make eye creases worse?
    - my eyes crinkle a lot when i smile
    - I'm only nineteen and there are already tiny lines under my eyes when I look closely, is that usual?
    - years of squinting on the golf course have given me a fan of lines by each eye, can they be softened
    - What can I do for crow's feet? I don't mind looking my age but they've arrived rather suddenly.
    - my concealer keeps finding little creases under my eyes i didn't know i had, how do i smooth the skin there
    - The skin beneath my eyes looks like crumpled tissue paper when I'm short of sleep.
    - a whole flock of crows seems to have landed next to my eyes since i turned forty
    - I'd like to look after the delicate area round my eyes so the faint lines don't get deeper.
  answer: >-
    Fine lines around the eyes are normal at any age, and look deeper when skin is dry. Tap on
    moisturiser morning and night, wear sunscreen and sunglasses so that you squint less, and avoid
    rubbing or tugging. Enough sleep helps too.
  adult_note: >-
    A low-strength retinol made for the eye area can soften them over a few months.
  subject_id: eye-cream

- id: after-crying
  question: How do I calm puffy eyes after crying?
  phrasings:
    - eyes are puffy after crying
    - i cried and my eyes are puffy
    - my eyes are puffy from crying
    - cried at a film and my face is red and puffy
    - swollen eyelids after crying
    - does crying affect your skin
    - puffy eyes from crying
    - hide that i cried
    - depuff after a cry
    - cried last night, eyes puffy
    - fix crying face fast
    - How long do eyes stay puffy after tears?
    - what helps my eyelids after sobbing
    - Do cold spoons work after crying?
    - how do i look like i haven't been crying
    - Why do my eyes puff up when I cry?
    - teary eyes before class, quick fix
    - I cried much and my eyes are big now
    - can i stop post cry puffiness by morning
    - What calms the eye area after a good weep?
    - just bawled and need to go out
    - I watched a film where the dog dies and now my eyes are like golf balls, how do I calm them down?
    - had an argument with my best friend and cried for an hour, need my eyes normal before dinner
    - How do I get rid of cry eyes? I wept through the whole ceremony and the wedding photos are next.
    - fell asleep in tears after a breakup and woke up with frog eyelids, work starts at nine
    - I had a little cry in the office toilets and would rather nobody could tell when I walk back.
    - finished the saddest book ever and sobbed so much my lids are all puffed up
    - We waved our son off to university this morning and my eyes still show every tear.
  answer: >-
    Hold a cold, damp cloth or chilled spoons on your closed eyes for five to ten minutes, then
    sweep very lightly outwards and drink some water. Try not to rub. The puffiness settles within a
    few hours. If something has upset you, talking to someone you trust helps too.
  subject_id: puffy-eyes
  exercise_ids: [under-eye-glide]
  is_suggested: false

- id: eye-rubbing
  question: Is rubbing my eyes bad?
  phrasings:
    - is it bad to rub my eyes
    - how do i stop rubbing my eyes
    - does screen time cause dark circles
    - do blue light glasses help dark circles
    - my eyes look tired from screens
    - i rub my eyes constantly
    - do screens cause dark circles
    - tired eyes from screens
    - what's the 20 20 20 rule
    - Can eye rubbing make the skin darker?
    - what can i do instead of rubbing my eyes
    - Does gaming all night darken my under eyes?
    - how do i rest my eyes at the computer
    - Will knuckling my eyes give me bags?
    - how to break an eye rubbing habit
    - I touch and rub the eyes very much, is problem?
    - does staring at my phone affect my eye area
    - How often should I take screen breaks for my eyes?
    - does rubbing damage eyelid skin
    - First thing every morning I grind my fists into my eyes until I see stars, is that doing any harm?
    - i code ten hours a day and my eyes get so weary i keep rubbing them, what should i do instead
    - Is it true that rubbing causes circles? It feels so good when I'm sleepy that I don't want to stop.
    - mum says my laptop is what's making the skin under my eyes dark, is she right
    - I catch myself kneading my eyelids all through revision, and they look puffier afterwards.
    - After a day of spreadsheets my eyes feel fried, is there a simple habit that gives them a rest?
    - my girlfriend swats my hand whenever i rub my eyes and says it wrecks the skin there
    - can screens cause dark circles
  answer: >-
    Rubbing irritates the thin skin around your eyes, which adds to puffiness and dark circles. Hold
    a cool, damp cloth on them instead. Screens don't darken the skin, but they tire your eyes and
    delay sleep, so every 20 minutes look at something far away for 20 seconds.

- id: oily-eyelids
  question: What can I do about oily eyelids?
  phrasings:
    - greasy eyelids
    - shiny lids
    - eyeshadow creasing
    - eye primer
    - oily lids fix
    - eyelid oil
    - why are my eyelids so greasy
    - is it normal for eyelids to get shiny
    - how do i stop eyeshadow gathering in the crease
    - can i use salicylic acid on oily lids
    - should i moisturise my eyelids if they are oily
    - does eye primer help greasy lids
    - can i powder my eyelids
    - how do i wash oil off my eyelids
    - why does my liner slide off my lids
    - is my eye cream making my lids greasy
    - can i blot my eyelids
    - how do i keep my lids matte
    - why are my lids oily when my face is dry
    - can a clay mask go on eyelids
    - by lunchtime my eyelids look like i have put gloss on them
    - my eyeshadow turns into one thin line after two hours because my lids are so slick
    - i do not wear makeup but my eyelids always look shiny in photos
    - i wake up with greasy lids since i started a thick night cream
    - i have hooded eyes and the fold gets really oily through the day
    - i wondered about putting my oil control toner on my eyelids as well
    - i need my eye makeup to survive a wedding and my lids are very oily
    - the rest of my skin is normal so i do not get why my eyelids shine
    - what do i use for oily eyelids
  answer: >-
    Eyelids have oil glands like the rest of your face, so some shine is normal. Wash them gently
    with your eyes closed, keep rich creams off the lids, and blot with a tissue during the day.
    Never use spot treatments or clay masks there. To stop eyeshadow creasing, use a thin layer of
    eye primer and a little powder. Sore or crusty lids need a pharmacist or optician.

- id: lip-masks
  question: Is a lip mask better than lip balm?
  phrasings:
    - lip mask
    - lip oil vs balm
    - lip sleeping mask
    - lip butter
    - lip mask or vaseline
    - are lip oils good
    - do overnight lip masks work
    - is an expensive lip mask worth it
    - can i use a lip mask in the daytime
    - does lip oil moisturise like balm
    - what is the difference between lip oil and gloss
    - do i wipe off a lip mask in the morning
    - can i use a lip mask every night
    - is vaseline as good as a sleeping mask for lips
    - do i need both lip balm and a lip mask
    - are flavoured lip masks irritating
    - do jelly lip patches do anything
    - should i scrub before a lip mask
    - what does a lip treatment do that balm doesn't
    - which lasts longer, lip oil or balm
    - everyone at school has that berry lip mask and i wonder if it beats my balm
    - i keep reapplying lip oil and my lips do not feel any softer
    - i got a lip sleeping mask as a present and am not sure how to use it
    - the lip mask costs ten times more than my tin of petroleum jelly
    - my balm has worn off by morning so would a mask stay on better
    - there are lip butters, oils and masks now and i cannot tell them apart
    - my sweet smelling lip mask tingles a little and i wonder if plain is better
    - i only want to buy one lip product for winter, should it be a mask or a balm
  answer: >-
    An overnight lip mask is really a thicker balm: it seals in moisture and stays on longer, but
    plain petroleum jelly does the same job for less. Lip oils and glosses add shine and wear off
    sooner, so they help dryness least. Use balm by day and a thick layer of either at bedtime.
    Strong flavours and scents can irritate, and lip scrubs aren't needed.
  subject_id: lips

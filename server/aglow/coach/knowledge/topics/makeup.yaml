- id: makeup-basics
  question: How do I start with make-up?
  phrasings:
    - simple everyday makeup
    - natural makeup look for school
    - what makeup does a beginner need
    - what order does makeup go on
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
    - id like to try a bit of makeup what should i start with
    - never worn makeup what do i get first
    - light makeup for school
    - how do i get a natural everyday look
    - minimal makeup for work
    - makeup for beginners
    - how do i start wearing makeup
    - what order does makeup go
    - easy natural makeup look
    - can boys wear makeup
    - What should be in a starter make-up kit?
    - How do I do a simple no-makeup makeup look?
    - i've never worn cosmetics, where do i begin
    - Do I have to wear make-up at all?
    - light everyday makeup for school step by step
    - I want learn to make up my face, what are basic steps?
    - Which few make-up products does a total novice need?
    - how do i do basic makeup without it looking obvious
    - Teach me a five-minute face for the office.
    - I'm forty-four and somehow skipped the lesson where everyone learned make-up. Could you take me through it from zero?
    - mum finally said i can wear a bit of makeup now i'm in year 9 and i have no clue what goes where
    - What goes on in which order? I was given a bag with tint, blush, brow gel and mascara and it's like flat-pack furniture without instructions.
    - i'm a guy and curious about trying a little makeup, nothing dramatic, just want to know the basics
    - Tutorials use thirty products and a ring light, and all I want is a simple beginner's face for my first job.
    - my first attempt at makeup made me look like a circus act so i'd like the easy version please
    - As a single dad I've been asked to help with my daughter's first make-up, and I need the fundamentals by Friday.
  answer: >-
    Start with moisturiser and sunscreen, and let them settle; primer is optional. Then go in this
    order: a skin tint or concealer only where you want it, a little cream blush, brow gel, mascara
    and lip balm. Use thin layers, blend in daylight, and remove it all before bed. Make-up is for
    anyone who enjoys it, and never a must.
  subject_id: makeup

- id: makeup-spots
  question: Does make-up cause spots?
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
    - does makeup cause acne
    - is daily foundation bad
    - makeup breaking me out
    - does skin need to breathe
    - acne safe makeup?
    - Can I wear make-up every day on spot-prone skin?
    - Will concealer make my pimples worse?
    - i think my new blush is giving me bumps
    - What kind of cosmetics won't clog my pores?
    - how do i wear makeup without getting zits
    - Using foundation all days can make pimples?
    - Should I stop wearing make-up until my skin clears?
    - is oil free makeup better for breakouts
    - Is a full face five days a week harming my skin?
    - I'm cabin crew and full make-up is part of the uniform, twelve hours at a time. Is that why I keep getting spots?
    - my mum says my foundation is suffocating my face and that's where all the pimples come from, is it
    - Could one product be the cause? Ever since I switched bronzer there's a neat stripe of spots exactly where I put it.
    - it's a vicious circle, i break out so i wear more makeup and then i break out more, do i have to quit it
    - We're doing the school musical for two weeks in thick stage make-up and I'm worried about breakouts.
    - I love doing my face every morning, it's my art, but I'd like to be sure it isn't causing the congestion on my cheeks.
    - went bare faced all lockdown and had no spots, now i'm back in cosmetics they've returned, related?
  answer: >-
    Daily make-up is fine, even on spot-prone skin, if you choose oil-free, non-comedogenic
    products, apply thin layers with clean brushes, and remove it fully every night. Skin doesn't
    need to breathe. If breakouts began with one product, stop it for a few weeks and see.
  subject_id: makeup

- id: concealing
  question: How do I cover a spot or dark circles?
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
    - how to cover a pimple
    - hide dark circles with makeup
    - what does green corrector do
    - concealer tips please
    - peach or orange corrector
    - How do I conceal a red spot so it doesn't show?
    - can i put concealer on a scab or open spot
    - What colour cancels out blue under the eyes?
    - should i use a finger or brush for concealer
    - How do I stop under-eye concealer creasing?
    - do i set cover up with powder
    - How to hide the pimple with makeup so nobody sees?
    - Should concealer for blemishes match my skin exactly?
    - how does color correcting work
    - What's the trick to camouflaging a zit?
    - There's a spot on my chin glowing like a traffic light, and my cover-up only turns it into a beige mountain. What's the technique?
    - i'm a boy and just want to hide one pimple with my sister's concealer without anyone clocking it
    - How do I disguise the shadows under my eyes? Concealer alone goes grey on my brown skin and I look like a ghost panda.
    - bought a palette with green and peach and purple in it and i have no idea which one hides what
    - Whenever I blend concealer over a blemish I wipe it straight off again, so I must be doing it wrong.
    - I've accepted that my dark rings are inherited, I would just like to know how to paint over them convincingly.
    - got a few red marks i want to cover for my passport photo without doing a whole face of foundation
  answer: >-
    Moisturise first, then tap on a tiny amount of concealer that matches your skin, blend only the
    edges, and set it with a little powder. Green corrector cancels redness, and peach or orange
    cancels dark circles. Thin layers crease less than one thick one. Use a clean finger or brush,
    and keep it off broken skin.
  subject_id: concealer

- id: makeup-removal
  question: What's the best way to remove make-up?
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
    - how to take off makeup
    - slept in my makeup
    - remove waterproof mascara
    - best makeup remover
    - is sleeping in foundation bad
    - How do I get eyeliner off without rubbing?
    - Is balm or micellar better for removing a full face?
    - i always have black smudges left after washing
    - What happens if I go to bed with make-up on?
    - gentlest way to get eye makeup off
    - How I clean the makeup correctly in the night?
    - Why is there still foundation on my towel after cleansing?
    - how long do i hold the cotton pad on my lashes
    - What dissolves long-wear make-up?
    - I got in at three, face-planted the bed in full glam, and my pillow now has a portrait on it. How bad is that and what do I do?
    - this mascara could survive a nuclear war, i've scrubbed and scrubbed and it's still on, how do i shift it
    - How do I get it all off? I did a Halloween skull with layers of face paint, glitter and liner.
    - after dance comps i have like an inch of makeup on and plain face wash just moves it around
    - I've always taken my make-up off with a hot flannel and brute force, and I suspect there's a kinder method.
    - my roommate never takes her makeup off at night and says it saves time in the morning, surely that's not ok
    - Each evening I lose a few lashes wrestling my eye make-up off, so please tell me the proper way to remove it.
  answer: >-
    Dissolve it first with micellar water, or a cleansing oil or balm, then wash with your gentle
    cleanser. For mascara, hold a soaked pad on your closed eye for 20 seconds and wipe without
    rubbing. Sleeping in make-up can clog pores and irritate your eyes, but one night is no
    disaster: cleanse and moisturise in the morning.
  subject_id: makeup-removal

- id: foundation
  question: How do I choose a foundation shade?
  phrasings:
    - how to find my foundation shade
    - how do i match foundation to my skin
    - my makeup wears off by lunch
    - how to get a smooth base
    - which foundation for dry skin
    - how do i apply foundation
    - which foundation wont clog pores
    - what foundation wont clog my pores
    - how do i find the right foundation colour
    - matte or dewy foundation
    - where to swatch foundation
    - best foundation for oily skin
    - Do I test the colour on my wrist or my jaw?
    - my base doesn't match my neck
    - Which foundation formula suits dry skin?
    - how do i apply foundation evenly
    - I'm between two shades, which do I pick?
    - how do you colour match face makeup
    - How I choose correct tone of foundation for me?
    - Should I check a shade in daylight before buying?
    - what direction do you blend foundation
    - My foundation is too pale, how do I get it right next time?
    - It looked perfect under the shop lights, then I stepped outside and I was a satsuma. How do I choose the right shade?
    - there are fifty bottles all called things like sand and biscuit and honey and i don't know which one is me
    - How do I pick a foundation? I'm deep-skinned and everything I've tried turns either grey or brick red.
    - my friend told me i've got a line along my jaw like a mask where the foundation stops, so wrong colour i guess
    - I'm buying my first proper foundation with my first wage, I get shiny by noon, and I don't want to choose the wrong type.
    - The shade I've worn for ten years has been discontinued, and I've forgotten how one goes about finding a match.
    - my face is lighter than my body from all the sunscreen so where am i meant to match my base to
  answer: >-
    Test foundation shades on your jaw in daylight, and pick the one that disappears into your skin.
    Choose a matte, oil-free formula for oily skin and a hydrating one for dry skin. Apply thin
    layers over moisturiser and sunscreen, blending outwards. A skin tint or BB cream is the most
    forgiving.
  subject_id: makeup

- id: makeup-brushes
  question: How often should I clean my make-up brushes?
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
    - how often wash makeup brushes
    - cleaning a beauty blender
    - can i share makeup brushes
    - when to replace sponges
    - how to dry brushes
    - Can I wash my brushes with baby shampoo?
    - do dirty makeup tools carry bacteria
    - What's the right way to clean a foundation sponge?
    - should brushes dry flat or standing up
    - Is it okay to lend my mascara and lipstick to a friend?
    - how do i know when my blush brush is rinsed enough
    - Every how many days I must wash the brushes of makeup?
    - Do I need special brush cleaner or is soap fine?
    - does a powder puff need washing
    - How long can I keep the same blending egg?
    - I've just realised I have never once washed my make-up brushes and I bought them in 2021. How do I go about it?
    - my sponge used to be pink and is now a colour science has no name for, wash it or bin it
    - Is passing brushes around unhygienic? At cheer competitions the whole squad uses the same ones and the same lip gloss.
    - washed my brushes and stood them in a mug and now the bristles are falling out, what's the proper method
    - I only use my kit at weekends, so I'm unsure how frequently the applicators need a clean.
    - My toddler used my powder brush to dust the cat, so it needs a really thorough wash before it goes near me again.
    - my sister keeps nicking my beauty sponge and putting it back damp and i need facts to make her stop
  answer: >-
    Wash brushes about once a week, and sponges after every use or two, with mild soap or shampoo
    and warm water. Rinse until the water runs clear and dry them flat. Replace sponges every few
    months. Don't share brushes, mascara or lip products, since they pass on bacteria.
  subject_id: tool-cleaning

- id: eye-makeup
  question: How do I apply mascara and eyeliner?
  phrasings:
    - my mascara smudges
    - eyeliner for beginners
    - eye makeup for hooded eyes
    - how to do simple eyeshadow
    - how to stop mascara clumping
    - how to apply mascara
    - eyeliner for hooded eyes
    - mascara keeps smudging
    - winged liner tips
    - what is tubing mascara
    - Do I curl my lashes before or after mascara?
    - how do i stop my lashes clumping
    - What's the easiest way to draw eyeliner straight?
    - my kajal runs under my eyes by lunch
    - How often should I get a new mascara?
    - simple eye makeup technique for a beginner
    - How to put the black line on eyes nicely?
    - Why does my liner transfer onto my upper lid?
    - should i wipe the wand before using it
    - How do I avoid panda eyes from my mascara?
    - One wing looks like a swallow and the other like a tick from a teacher. How do people do eyeliner?
    - my lashes end up as three spider legs every time i put mascara on, what am i doing wrong
    - How do I line eyes that fold over? I draw a lovely flick, open them, and it vanishes completely.
    - by the end of a shift in the cafe my mascara has migrated halfway down my cheeks
    - I've been given a lash curler, a pencil and a mascara, and the curler in particular looks like a surgical instrument, so talk me through it.
    - going to my first concert and want to do liner and lashes but my hand shakes like a leaf
    - My lids have dropped a little with age and the way I've always done my eye make-up no longer works.
  answer: >-
    Curl your lashes first, wipe the extra off the wand, and wiggle mascara from root to tip. Draw
    eyeliner in short strokes close to the lashes, with your eyes open if your lids are hooded. A
    little powder under the eyes, or a tubing mascara, stops smudges. Remove it gently each night,
    and replace mascara every three months.
  subject_id: eye-makeup

- id: cakey-makeup
  question: Why does my foundation look cakey or patchy?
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
    - why is my makeup cakey
    - foundation goes patchy
    - base clings to dry bits
    - makeup separating on my nose
    - foundation settles into lines
    - How do I stop my foundation looking thick and crusty?
    - my makeup looks flaky as soon as it's on
    - Am I using too much powder if it looks chalky?
    - why does my base crack around my mouth
    - Would a damp sponge make it less blotchy?
    - how to fix makeup that sits on top of the skin
    - My foundation looks like dry mask with pieces, why?
    - What causes make-up to crease and look heavy?
    - foundation makes my texture look ten times worse
    - How can I get a smooth finish instead of a streaky one?
    - From across the room it's fine, but up close my foundation looks like a dried-up riverbed. What's going wrong?
    - i caught myself in the car mirror and my face looked iced like a birthday cake, how do i make it look like skin
    - Why does it grab in patches? Since the heating came on, my usual base finds flakes I didn't know I had.
    - i keep adding more to even it out and it just gets lumpier and more obvious, like bad plastering
    - My friend and I use the same foundation, and hers melts in while mine breaks up into little islands.
    - Within an hour of doing my face it has gathered in every smile line and I look older than without it.
    - tried baking with loads of powder like the tutorials and came out looking like a floured bap
  answer: >-
    Patchy, cakey or creasing make-up usually means dry skin or too much product. Moisturise, let
    your sunscreen set for a few minutes, then press on thin layers with a damp sponge and powder
    only where you shine. If it still clings to flakes, exfoliate gently once a week and try a
    lighter, hydrating formula.
  subject_id: makeup

- id: lasting-makeup
  question: How do I make my make-up last all day?
  phrasings:
    - how to make my makeup last all day
    - makeup slides off my oily skin
    - my makeup melts off by lunch
    - how to keep makeup on with oily skin
    - foundation slides off when i sweat
    - sweat proof makeup
    - makeup wears off so fast
    - make my makeup last longer
    - does setting spray work
    - makeup melts off by noon
    - sweat proof makeup tips
    - how to set makeup
    - How do I keep foundation on all day with oily skin?
    - What stops make-up sliding off my T-zone?
    - should i blot before touching up with powder
    - Does primer help it stay put?
    - my base disappears after a few hours
    - How to keep the makeup staying from morning until night?
    - Where should translucent powder go for longer wear?
    - how do i stop my face makeup fading at school
    - I need my make-up to survive a twelve-hour day.
    - I'm a bridesmaid in August, with photos at ten and dancing until midnight. How do I get my face to go the distance?
    - i leave the house looking airbrushed and by third period it's all evaporated like it was never there
    - What locks make-up in place? I work in a hot kitchen and mine slides south like butter off a pancake.
    - festival this weekend with no mirrors and no chance to redo anything so it has to hold from breakfast on
    - My commute is a packed, steamy train, and half my foundation has gone before I reach my desk.
    - someone told me to use hairspray on my face so the makeup doesn't budge, there must be a better way to make it stay
    - I reapply powder five times a day to keep everything in place and would love a method that lasts without the upkeep.
  answer: >-
    To make make-up last, keep every layer thin: a light moisturiser, sunscreen, then a little
    primer where you get oily. Press translucent powder onto your T-zone and finish with setting
    spray. During the day, blot shine with a tissue before adding any more powder.
  subject_id: makeup

- id: lip-makeup
  question: How do I choose a lip colour?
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
    - what lipstick suits me
    - make lipstick last
    - matte lipstick drying?
    - find my nude lip shade
    - How do I pick a flattering lip colour?
    - should balm go on under lipstick
    - Does my liner need to match my lipstick?
    - how much darker than my lips should a tint be
    - What's the blot and reapply trick?
    - good everyday lip color for a beginner
    - Which colour of lipstick I should buy for natural look?
    - Why does my lippy wear off so quickly?
    - how do i apply lip stain neatly
    - What's the best way to test a lipstick shade?
    - I own eleven lipsticks and every one makes me look like I've borrowed it from an aunt. How do I choose a colour that works?
    - my lip colour ends up on my coffee cup within ten minutes and none is left on me, how do i get it to stay
    - Are liquid mattes meant to feel like this? I love the look, but by evening my mouth is like a raisin.
    - want to try a red lip for the winter formal but i've only ever worn chapstick, how do i put it on
    - The nude that looks gorgeous on my friend makes my mouth vanish altogether, so I need help finding my own.
    - everyone's doing lip combos with a pencil and gloss and i don't know what shades to get for me
    - My lipstick creeps outside the edges over dinner, and I wonder whether outlining first would keep it tidy.
  answer: >-
    A lip colour one or two shades deeper than your own lips suits almost everyone; test it in
    daylight. Start with a little balm, outline with a matching liner if you like, then apply, blot
    and apply again so that it lasts. Matte lipsticks are the most drying, so remove them at night
    and use balm.
  subject_id: lip-colour

- id: brow-makeup
  question: How do I fill in my eyebrows?
  phrasings:
    - which brow filler should i use
    - is eyebrow filler pencil or powder better
    - best brow filler for sparse brows
    - how do i use brow filler
    - how to draw on natural looking brows
    - what colour brow pencil should i get
    - does brow gel help
    - how do i keep my eyebrows in place
    - is brow lamination worth it
    - should i tint my brows
    - my eyebrows are messy and stick out
    - how do i make my brows stay up
    - best way to use a brow pencil
    - my eyebrows are too light
    - my brows are so fair you cant see them
    - how to fill in brows
    - eyebrow pencil tips
    - what is brow lamination
    - brow pencil colour?
    - should i tint my eyebrows
    - How do I draw natural hair strokes in my brows?
    - does clear gel go on before or after pencil
    - My filled-in eyebrows look too blocky at the front.
    - how long does a brow tint last
    - Is there an age limit for laminating brows?
    - How to paint the eyebrows so they look real?
    - Do I need a patch test before brow dye?
    - what's the spoolie for when doing eyebrow makeup
    - How do I keep my brows set in place all day?
    - Every time I pencil my eyebrows I end up with two angry slugs drawn in marker pen. How do I make it softer?
    - i'm so blonde my brows are invisible in photos and i want to colour them in without looking surprised
    - How many weeks would lamination last? I'm tired of gluing my brows up with soap every morning before work.
    - there's a little gap in my left brow from falling off a scooter as a kid and i'd like to fill it with makeup
    - I was given a brow kit with powder, pomade and a tiny brush, and it has sat in the drawer since Mother's Day because I don't know how.
    - all my friends are getting their eyebrows tinted before the holiday, can i at 15 and what should i know
    - At sixty I've decided to learn to use an eyebrow pencil, so please tell me where to start and which shade.
    - how to fill in my brows
    - what is brow lamination or tinting
  answer: >-
    Brush your brows upwards, then fill only the gaps with short, hair-like strokes of a pencil
    close to your brow colour. Keep the inner ends soft, brush through again, and set them with
    clear gel. Tinting and lamination last several weeks, but need a patch test, and salons set age
    limits.
  subject_id: brow-makeup

- id: light-coverage
  question: What's the difference between a skin tint, BB cream and foundation?
  phrasings:
    - bb cream or foundation
    - what is a skin tint
    - whats the difference between bb and cc cream
    - is tinted moisturiser better than foundation
    - i want light coverage
    - what is bb cream
    - bb cream vs foundation
    - bb or cc cream
    - tinted moisturiser meaning
    - something lighter than foundation
    - Which gives more coverage, a tint or a BB?
    - is cc cream the one for redness
    - What's the sheerest kind of base make-up?
    - is tinted moisturizer the same as skin tint
    - Do I still need sunscreen under BB cream?
    - which is easier to apply, bb cream or foundation
    - What is difference of BB, CC and normal base?
    - Can you rank face bases from sheer to full?
    - what does light coverage actually mean
    - Is a skin tint enough to even things out a bit?
    - BB, CC, tint, serum foundation, it's like alphabet soup in that aisle. What's the actual difference between them?
    - i want my freckles to still show but look a bit more even, is that a tint or a bb cream or what
    - Should I swap to a tinted moisturiser? Proper foundation feels like wearing a coat on my face in summer.
    - school only allows makeup you can't see so i need to know which base is the most see through
    - My niece says nobody wears foundation any more and I should get a CC cream, but I've no idea what that is.
    - I'm a man who wants very slight coverage with no skill required, and I'm stuck between BB cream and a skin tint.
    - asked for foundation for my birthday and got something called beauty balm instead, will it cover the same
  answer: >-
    They differ in coverage. Skin tints and tinted moisturisers are sheer, BB creams cover a little
    more, CC creams aim at redness, and foundation covers most. The lighter ones are the easiest to
    match and apply. Choose non-comedogenic, and wear sunscreen underneath.
  subject_id: makeup

- id: makeup-prep
  question: How do I prepare my skin for make-up?
  phrasings:
    - how to prep my skin for makeup
    - does makeup go on after skincare
    - do i need to wash my face before makeup
    - can i put makeup on straight after skincare
    - what goes under makeup
    - do i need moisturiser before foundation
    - can i wear makeup over a sunburn
    - how long after sunscreen can i do makeup
    - skin prep before makeup
    - what goes under foundation
    - primer before or after sunscreen
    - moisturise before makeup?
    - How long after skincare can I start my make-up?
    - what should i put on my face before a full glam
    - Can I wear foundation over sunburn?
    - how do i get a smooth canvas for makeup
    - Should I wash my face before applying cosmetics?
    - What I must apply first, before the makeup base?
    - Which skincare steps come ahead of foundation?
    - is it ok to put makeup straight on bare skin
    - How do I get my face ready for make-up?
    - Make-up artists always say it's ninety percent prep, and then never say what the prep is. What do they do?
    - i usually slap foundation on the second i get out of bed with nothing underneath, what should be going on first
    - Where does primer fit? I've got moisturiser, SPF and a free sample tube, and they're all queuing for the same spot.
    - my cousin is doing my makeup for her quinceanera and told me to arrive with prepped skin, meaning what
    - I caught the sun at a barbecue and my nose is still tender, so is it all right to put base over it tonight?
    - The lady at the counter said that without her thirty-pound primer my foundation has nothing to hold on to, and I'm sceptical.
    - i've got about ten minutes between shower and makeup each morning and want to use them to get my skin ready properly
  answer: >-
    Cleanse, moisturise and apply sunscreen, then wait a few minutes for it to set before make-up.
    Primer is optional, and goes after sunscreen. Thin layers on hydrated skin look smoothest. Keep
    make-up off sunburnt or broken skin until it has healed.
  subject_id: makeup

- id: foundation-oxidising
  question: Why does my foundation turn orange?
  phrasings:
    - foundation oxidising
    - makeup goes orange
    - foundation gets darker
    - concealer turns orange
    - oxidation meaning
    - orange jaw line
    - why does my base change colour during the day
    - how do i stop foundation oxidising
    - what does it mean when makeup oxidises
    - does oily skin make foundation darken
    - my skin tint dries darker than it goes on
    - will primer stop my makeup turning orange
    - can old foundation change shade
    - why is my face more orange than my neck by noon
    - how long should i wait to see a shade's true colour
    - does sunscreen make foundation go darker
    - why does my bb cream end up so orange
    - can powder make foundation oxidise
    - should i change formula if it darkens
    - is my foundation too warm or is it oxidising
    - it matched perfectly in the shop but by the time i got home it was orange
    - my makeup looks right at seven and two shades darker by first break
    - my friend pointed out an orange line on my jaw that was not there this morning
    - every foundation i try seems to deepen on my oily nose and chin
    - i have had this bottle for two years and lately it goes a rusty colour on me
    - my concealer leaves little orange patches over my spots after it dries
    - in the evening photos my face looked like a satsuma although it started out fine
    - i do not want to waste another foundation so how can i check it will not darken
    - my foundation goes orange
    - foundation looks orange
  answer: >-
    Foundation can darken or turn orange as it dries and mixes with air and skin oil, which is
    called oxidising. A shade that's too warm looks similar. Test it on your jaw and wait half an
    hour before judging it in daylight. Let skincare settle first, use primer and thin layers, and
    blot oil during the day. If it keeps happening, try another formula, and replace old bottles.
  subject_id: makeup

- id: undertone
  question: Is my undertone warm, cool or neutral?
  phrasings:
    - warm or cool
    - what's my undertone
    - olive undertone
    - vein test
    - colour analysis
    - neutral undertone
    - am i warm toned or cool toned
    - what does undertone mean
    - do green veins mean a warm undertone
    - how is undertone different from skin tone
    - can dark skin have a cool undertone
    - does the gold or silver test work
    - what do w, c and n mean on foundation
    - can the scan tell me my undertone
    - how do i know if i'm olive
    - what colour season am i
    - does your undertone change with a tan
    - what if both gold and silver suit me
    - is there an easy undertone test at home
    - is my skin more pink or yellow based
    - the foundation website asks for my undertone and i have no clue what to pick
    - my veins look both blue and green so the wrist test tells me nothing
    - everyone is getting their colours done and i want to work mine out for free
    - every shade is either too pink or too yellow on me, could i be olive
    - my friend says i am a cool summer and i do not understand what that means
    - i have deep brown skin and all the undertone guides seem made for pale people
    - the lady at the counter called me warm but an online quiz said cool
    - i am buying my first concealer and the shades come in warm, cool and neutral
    - how do i find my undertone
    - am i warm or cool toned
  answer: >-
    Your undertone is the hue beneath your skin's colour: warm is golden or peachy, cool is pink or
    bluish, neutral is a mix, and olive is slightly green. Any skin tone can have any of them. In
    daylight, see whether gold or silver blends in more, or stripe foundations along your jaw. Wrist
    veins and colour seasons are only rough guides. Your scan doesn't tell you your undertone.

- id: highlighter
  question: How do I use highlighter on textured skin?
  phrasings:
    - highlighter and texture
    - highlighter shows pores
    - cream or powder highlighter
    - shimmer on bumps
    - highlighter shade
    - subtle highlighter
    - does highlighter make pores stand out
    - can i wear shimmer if i have spots
    - which highlighter is best for bumpy skin
    - why does my highlighter look glittery
    - is highlighter ok on oily skin
    - how do i stop highlighter looking like a stripe
    - what colour highlighter suits deep skin
    - is liquid highlighter more natural than powder
    - how much highlighter should i use
    - does shimmery blush emphasise texture
    - should i tap or sweep on highlighter
    - why does illuminator show every bump
    - which highlighter works on fair skin
    - how do i get a sheen without sparkle
    - i love a glowy cheek but highlighter seems to point at every little bump
    - i have a few spots on my cheekbones and wonder if i must give up shimmer
    - i got a highlighter palette for christmas and it looks like a glitter stripe on me
    - online it looks like smooth glass but on my skin highlighter shows all the pores
    - my face is already shiny by midday so is there any point in highlighter
    - the pale highlighter i bought looks ashy on my brown skin
    - i am choosing my first highlighter and my skin is not very smooth
    - for prom i want a soft gleam that does not draw attention to my texture
  answer: >-
    Highlighter reflects light, so it shows up whatever is under it, including pores and bumps,
    which everyone has. You can still wear it. Choose a sheer cream or liquid with a fine sheen
    instead of glitter, and tap a little onto the tops of your cheekbones, going around any spots.
    Keep it off oily areas, and pick a pearl, gold or bronze that melts into your skin.
  subject_id: makeup

- id: bronzing-drops
  question: What are bronzing drops?
  phrasings:
    - bronzing drops
    - liquid bronzer
    - bronze drops skincare
    - glow drops
    - bronzing serum
    - bronzing versus tanning drops
    - how do i apply bronzing drops
    - do bronzing drops wash off
    - can i mix bronzing drops into sunscreen
    - are bronzing drops makeup or skincare
    - do bronzing drops have spf
    - will bronzing drops clog my pores
    - are bronzing drops ok for teenagers
    - how many bronzing drops should i use
    - are bronzing drops the same as fake tan
    - can i sleep in bronzing drops
    - do bronzing drops go before or after spf
    - can bronzing drops replace moisturiser
    - why do my bronzing drops look streaky
    - do bronzing drops do anything for your skin
    - everyone in my year has those little bronze drops and i do not know what they do
    - they are sold in the skincare aisle but they look just like makeup to me
    - i have been stirring bronzing drops into my sun cream every morning, is that fine
    - i want a bit of warmth for one evening without committing to fake tan
    - my bronzing serum has peptides in it so does it count as part of my routine
    - i bought bronzing drops expecting a tan and it all came off in the shower
    - i get spots easily and wonder whether the viral bronzing drops would suit me
    - my daughter has asked for bronzing drops and i would like to know what they are
  answer: >-
    Bronzing drops are sheer liquid make-up that adds a warm tint and washes off with cleanser. Some
    contain skincare ingredients, but they don't replace moisturiser or protect you from the sun.
    Self-tan drops are different: they develop over hours and last for days. Tap one or two drops
    over your sunscreen once it has set, rather than mixing them in, which dilutes it. Choose
    non-comedogenic, and cleanse at night.
  subject_id: makeup

- id: nose-contour
  question: How do I contour my nose?
  phrasings:
    - nose contour
    - contouring a nose
    - nose shading
    - nose highlight
    - nose contour brush
    - muddy nose contour
    - where do the lines go for nose contouring
    - what shade should i use on my nose
    - how do i make nose contour look natural
    - can i contour my nose with bronzer
    - why does my nose contour look like stripes
    - which brush is best for contouring the nose
    - cream or powder for nose contour
    - how do i blend contour on my nose
    - where do i put highlighter on my nose
    - is nose contour visible in real life
    - easy nose contour for beginners
    - why does my nose shading look orange
    - can i use eyeshadow to contour my nose
    - how do people do the button nose makeup
    - i followed a nose contour tutorial and ended up with two brown lines
    - it looks great on camera but in daylight my nose contour is really obvious
    - i can do my cheeks fine but have never worked out how to shade my nose
    - i am doing stage makeup for the school play and need to contour my nose
    - my bronzer looks muddy when i put it down the sides of my nose
    - i bought a contour stick and want to try a very soft nose shape with it
    - every makeup video includes nose shading and they go too fast for me to follow
    - when i blend my nose contour it either vanishes or smears everywhere
  answer: >-
    Nose contour is just a trick of light and shade, and no nose needs it. Use a matte, cool-toned
    shade slightly deeper than your skin. With a small brush, draw two faint lines down the sides of
    the bridge, then blend until no edges show. Add a touch of highlighter down the centre if you
    like. Check in daylight, since contour made for cameras looks stripy in person.
  subject_id: makeup
  is_suggested: false

- id: concealer-order
  question: Does concealer go before or after foundation?
  phrasings:
    - concealer or foundation first
    - makeup order
    - powder before concealer
    - when does blush go
    - corrector order
    - base makeup steps
    - which comes first, foundation or concealer
    - what order do i put makeup on in
    - does colour corrector go under foundation
    - do i apply blush before or after powder
    - can i wear concealer without foundation
    - does setting spray go on last
    - should concealer go under powder foundation
    - do creams go before powders
    - should i do my eyes or base first
    - does bronzer go on before concealer
    - do i conceal on top of skin tint
    - when in my makeup do i use powder
    - why put concealer on after foundation
    - what is the right sequence for a full face
    - i dab on concealer first and then my foundation wipes it all away
    - one tutorial starts with concealer and another ends with it so who is right
    - i now own primer, foundation, concealer and powder and do not know the sequence
    - i put cream blush over my powder and wondered if it should have gone underneath
    - i just bought a green corrector and am unsure where it goes among my other makeup
    - i use a mineral powder base so when should the concealer go on
    - my sister does her brows before her foundation and i do mine after, does it matter
    - i am doing my own makeup for a wedding and want to layer it in the right order
    - does concealer or blush go on first
  answer: >-
    Concealer usually goes after foundation, because the foundation does part of the covering and
    you'll need less. The full order is sunscreen, primer if you use it, colour corrector,
    foundation, concealer, cream blush or bronzer, powder, then setting spray. Creams go before
    powders, so with a powder foundation, conceal first. Eyes and brows can come at any point, and
    concealer on its own is fine too.
  subject_id: concealer

- id: soap-brows
  question: How do I do soap brows?
  phrasings:
    - soap brows
    - fluffy brows
    - brow soap
    - feathered eyebrows
    - laminated look at home
    - brow wax styling
    - what soap do you use for eyebrows
    - how do i get my brows to stay brushed up
    - are soap brows bad for your skin
    - why do my soap brows go white
    - can normal bar soap set my eyebrows
    - brow soap or brow gel
    - do i wet the spoolie for soap brows
    - do i pencil before or after brow soap
    - how do i fake laminated brows
    - can i do soap brows every day
    - how do i wash soap out of my brows
    - does soap damage eyebrow hairs
    - what is the soap brow trend
    - how do i get the fluffy eyebrow look
    - i tried brushing soap through my eyebrows and they dried all flaky
    - i like the laminated look but do not want a salon treatment
    - my brow hairs point downwards and drop again an hour after i brush them up
    - there is a clear glycerin bar in our bathroom, would it work for brows
    - i saw a model rub a little brush on soap and then on her eyebrows
    - i bought a tin of brow soap and it came with no instructions
    - my friend's brows look really feathery and she says it is only soap
    - i have sensitive skin and wonder about leaving soap on my brows all day
    - are soap brows ok
    - how to do fluffy brows
    - how do i get fluffy brushed up brows with makeup
  answer: >-
    Soap brows are brows brushed upwards and held with a little clear soap, for a full, fluffy look.
    Dampen a clean spoolie, rub it on a clear, fragrance-free glycerin bar, then brush the hairs up
    and out and press them flat. Let them dry before filling any gaps. Too much soap leaves white
    flakes. Keep it out of your eyes, and wash it off at night. Clear brow gel is gentler.
  subject_id: brow-makeup

- id: subtle-makeup
  question: Which make-up is least noticeable?
  phrasings:
    - makeup for guys
    - invisible makeup
    - no makeup makeup
    - men's concealer
    - undetectable makeup
    - natural school makeup
    - can boys wear concealer without anyone noticing
    - will people be able to tell i'm wearing brow gel
    - is it ok for men to wear makeup
    - how do i make makeup look like bare skin
    - does clear mascara show
    - what makeup won't teachers notice
    - is translucent powder visible on a man
    - how do i keep concealer from showing in stubble
    - does clear eyebrow gel look shiny
    - what is the most discreet makeup
    - can a guy use tinted moisturiser secretly
    - how do i do a barely there look
    - which products look like nothing is on
    - do men need different makeup
    - i am a boy and want to cover one spot without my mates realising
    - my school only allows very natural makeup so what can i get away with
    - my eyebrows are messy and i would use gel if nobody could tell
    - i have a job interview and as a man i have never tried concealer before
    - i like the idea of makeup but do not want it to look like i have any on
    - my girlfriend offered me her powder for shine and i wonder if it will be obvious
    - i tried my sister's foundation and everyone noticed, what is more subtle
    - i want to look a little neater at work with two products at most that do not show
    - no makeup makeup look
    - can boys wear concealer
  answer: >-
    Clear brow gel, a dot of well-matched concealer and a little translucent powder are almost
    invisible, and make-up is for any gender. Choose matte products, wipe the extra off the wand,
    and tap concealer only where you want it, blending the edges and keeping it out of stubble. Skip
    shimmer and full foundation, and check in daylight. If it's for school, look at the rules first.
  subject_id: makeup

- id: powder-vs-spray
  question: What do primer, setting powder and setting spray do?
  phrasings:
    - what is primer
    - powder versus setting spray
    - what is baking
    - translucent powder
    - setting spray purpose
    - loose or pressed powder
    - do i need both powder and setting spray
    - what is the point of a primer
    - is primer the same as moisturiser
    - what does setting your makeup mean
    - should dry skin use setting powder
    - is baking under the eyes a good idea
    - how is setting spray different from face mist
    - what is a gripping primer for
    - can i wear primer on its own
    - which is better for oily skin, spray or powder
    - is setting spray really necessary
    - what does finishing powder do
    - can primer replace sunscreen
    - primer or setting spray if i only buy one
    - i got a makeup set with a primer and a spray and do not know what either is for
    - tutorials pile white powder under the eyes and call it baking, what does that do
    - i only wear a bit of concealer so do i really need something to set it
    - the shop assistant said i need primer, powder and spray, was she just selling
    - powder makes my dry cheeks look dusty and i wondered if a spray does the same job
    - i have enough money for one extra and cannot choose between primer and powder
    - my friend mists her face after her makeup and i never understood why
    - i keep hearing that you must prime your face but nobody explains what it means
    - do i need setting spray or powder
    - what does primer do
    - should i use setting powder
    - powder or setting spray, which goes last
    - what does primer do and is it optional
  answer: >-
    Primer goes under make-up to smooth the surface and help it grip. Setting powder goes on top to
    absorb oil and stop creams creasing, so it suits oily areas. Setting spray comes last, softening
    a powdery look and helping it hold, which dry skin often prefers. All three are optional, and
    none replaces moisturiser or sunscreen. Baking, or leaving on thick powder, tends to look dry.
  subject_id: makeup

- id: false-lashes
  question: Are false lashes and extensions safe?
  phrasings:
    - false eyelashes
    - lash extensions
    - lash lift
    - cluster lashes
    - applying falsies
    - removing lash glue
    - how do i put on strip lashes
    - do extensions damage your real lashes
    - can i sleep in false lashes
    - how old do you have to be for lash extensions
    - is a lash lift better than extensions
    - how do i take off cluster lashes
    - should i patch test lash glue
    - can i reuse fake lashes
    - why do my falsies lift at the corners
    - are magnetic lashes any good
    - can i do a lash lift at home
    - how do i get glue off my eyelashes
    - is it ok to share false lashes
    - are fake lashes ok to wear every day
    - i want to wear false lashes to prom and have never put any on
    - my friends all get extensions and i wonder if they are bad for your own lashes
    - i pulled my strip lashes off last night and a couple of real ones came too
    - the salon says i need a patch test before my lash lift, is that necessary
    - i bought diy clusters that claim to last a week, is it fine to leave them on
    - the lash strip is longer than my eye and keeps poking up at the end
    - i have a dance show and we all have to wear stick on lashes
    - i am deciding between a lash lift and extensions before my holiday
    - are lash extensions bad
    - is a lash lift worth it
    - Do extensions damage your natural lashes?
  answer: >-
    Strip lashes are fine now and then if you patch test the glue and never share them. Trim the
    strip, let the glue turn tacky, and place it just above your own lashes. Loosen it with remover
    before bed instead of pulling. Extensions and lifts need a trained technician and a patch test,
    and salons set age limits. Heavy sets can weaken natural lashes. Sore or swollen eyes need
    prompt medical advice.
  subject_id: eye-makeup

- id: mascara-choice
  question: Which mascara should I choose?
  phrasings:
    - best mascara
    - what's your favourite mascara
    - good drugstore mascara
    - mascara that doesn't smudge or flake
    - waterproof mascara recommendations
    - mascara for short straight lashes
    - looking for a volumising mascara
    - lengthening mascara that doesn't clump
    - mascara for sensitive eyes
    - is high end mascara worth it
    - brown or black mascara
    - which mascara holds a curl
    - i need a new mascara
  answer: >-
    Choose mascara by what you want from it. A full, fluffy brush gives volume, a slim comb gives
    length and separation, and a waterproof formula holds a curl best. If it smudges or flakes, try
    a tubing mascara, which slides off with warm water. Brown looks softer than black. Cheap ones
    perform as well as dear ones, and any mascara needs replacing after three months.
  subject_id: eye-makeup

- id: eyeliner
  question: How do I choose and apply eyeliner?
  phrasings:
    - best eyeliner
    - liquid or gel eyeliner
    - how do i do winged eyeliner
    - eyeliner that stays on the waterline
    - good pencil eyeliner
    - my eyeliner always smudges
    - cat eye tips
    - eyeliner for beginners
    - how do i get my wings even
    - long lasting liquid liner
    - what's your favourite eyeliner
    - i can't draw a straight line with eyeliner
    - how do i tightline
    - waterproof eyeliner recommendations
  answer: >-
    Pencil eyeliner is the easiest to learn and to smudge softly, gel lasts longest, and a liquid
    felt tip gives the sharpest wing. Rest your elbow on a table, look straight ahead, and join
    small dashes along the lashes. For a wing, follow the line of your lower lashes upwards, and
    tidy it with a cotton bud. Primer or powder on the lid, and a waterproof formula, stop it
    running.
  subject_id: eye-makeup

- id: eyeshadow
  question: How do I choose and apply eyeshadow?
  phrasings:
    - best eyeshadow palette
    - which eyeshadow suits blue eyes
    - makeup for green eyes
    - eye makeup for hazel eyes
    - what colours make brown eyes pop
    - how do i do a smoky eye
    - how do i blend eyeshadow
    - my eyeshadow creases
    - neutral palette for beginners
    - favourite eye shadows
    - eyeshadow for hooded eyes
    - do i need eyeshadow primer
    - eye makeup for monolids
    - how do i make my eyes stand out with makeup
    - good cheap eyeshadow
  answer: >-
    Start with a small eyeshadow palette of neutrals. Put primer or a little concealer on the lid,
    sweep a mid shade over it, blend a darker one into the outer corner, and add a light one to the
    inner corner. For a smoky eye, build the dark shade slowly. Copper flatters blue eyes, plum
    suits green and hazel, and brown eyes take nearly anything, but wear what you like.
  subject_id: eye-makeup

- id: lash-curling
  question: How do I use an eyelash curler?
  phrasings:
    - how do eyelash curlers work
    - best eyelash curler
    - my lashes won't hold a curl
    - do i curl before or after mascara
    - are heated lash curlers any good
    - how do i curl straight lashes
    - eyelash curler pinches me
    - is curling lashes bad for them
  answer: >-
    Curl clean, dry lashes before mascara, never after, or they can stick and snap. Look slightly
    down, close the eyelash curler near the roots without catching skin, and squeeze gently for five
    to ten seconds, then again halfway along. Waterproof mascara holds the curl best. Wipe the
    curler weekly, and change its pad when it's grooved.
  subject_id: eyelashes

- id: occasion-look
  question: How do I do my make-up and hair for a special occasion?
  phrasings:
    - formal makeup tips
    - prom makeup ideas
    - wedding makeup advice
    - doing my own bridal makeup
    - what makeup goes with a red dress
    - makeup for a job interview
    - hair and makeup for a ball
    - makeup for a night out
    - what makeup should i wear as a bridesmaid
    - date night makeup
    - makeup for graduation photos
    - party look ideas
    - what makeup should i wear with this dress
    - professional makeup for the office
    - how should i do my hair for a wedding
  answer: >-
    For a wedding, prom or interview, wear a more polished version of what already suits you, and
    try the whole look once beforehand, in daylight and in a photo. Play up either eyes or lips,
    build thin layers over primer, and set them with powder or spray. Your make-up needn't match
    your outfit. Hair holds an updo or curls best a day after washing.
  subject_id: makeup

- id: makeup-choice
  question: Which make-up products are worth buying?
  phrasings:
    - best makeup brands
    - favourite drugstore makeup
    - what makeup products can't you live without
    - makeup must haves
    - what should be in my makeup bag
    - is high end makeup better than drugstore
    - is mineral makeup better
    - thoughts on mineral foundation
    - best makeup for older women
    - makeup for sensitive skin
    - organic makeup, worth it?
    - which makeup should i splurge on
    - good cheap makeup
    - makeup essentials for a starter kit
    - what are your holy grail beauty products
    - best beauty products you have bought
    - which beauty products are worth the money
    - what makeup do you use every day
    - best blush
    - good bronzer for pale skin
    - which makeup brushes do i need
  answer: >-
    A small make-up kit covers most looks: concealer, a light base, blush, mascara, something for
    brows and a lip colour. Drugstore versions are as good for nearly all of it, so spend only where
    a shade match matters, and test it in daylight. Powder and mineral formulas suit oily skin, and
    creams suit dry or mature skin. Choose fragrance-free if your skin is sensitive.
  subject_id: makeup

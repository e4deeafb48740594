- id: spots-care
  question: How do I get rid of spots?
  phrasings:
    - how to get clear skin
    - what helps with acne
    - i keep breaking out what should i do
    - best routine for acne prone skin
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
    - help with acne
    - clear my zits
    - routine for breakouts
    - best thing for spots
    - What's a simple routine for acne prone skin?
    - how do i get clear skin when i have lots of blemishes
    - Which treatment should I pick for my pimples?
    - i'm breaking out, what should i use
    - I have many pimples in the face, how to remove?
    - salicylic or benzoyl to clear up my spots
    - What actually works on mild acne?
    - steps to treat a spotty face
    - how do i deal with a breakout all over
    - what products clear teenage zits
    - My face looks like a dot to dot puzzle at the moment and I've only ever used water. How do I clear it up?
    - there's a whole aisle of acne stuff and i've got ten quid and a face full of spots, tell me what to do
    - I've had a steady handful of pimples for about a year and I'm finally ready to tackle them. What's the plan?
    - want my spots gone by the end of the school year, what should i do morning and night
    - How do I treat breakouts properly? So far my method has been scrubbing hard and hoping for the best.
    - my son has started getting lots of pimples and asked me for help, what does he need to use to clear them
    - I've got a mix of red spots and clogged bits across my face and want one sensible approach to get rid of them.
  answer: >-
    Wash twice a day with a gentle cleanser, and use a light non-comedogenic moisturiser and
    sunscreen. Add one mild treatment: a salicylic acid wash for clogged pores, or 2.5% benzoyl
    peroxide for red spots. Go slowly, don't scrub or pick, and give it eight to twelve weeks. If
    spots are deep, painful, scarring or getting you down, a pharmacist or doctor can offer more.
  subject_id: spots
  skin_note_id: moisturiser

- id: spots-causes
  question: What causes spots?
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
    - what causes pimples
    - why am i breaking out
    - is acne from being dirty
    - sudden breakout why
    - How does a spot actually form?
    - is it my fault that i get zits
    - Why do I get spots when I wash every day?
    - what triggers a random flare of pimples
    - From where are coming the pimples?
    - do bacteria or hormones cause acne
    - my skin was clear and now it's not, what happened
    - what's the science behind breakouts
    - common reasons for spots appearing out of nowhere
    - I went to bed with clear skin and woke up with five new tenants on my face. What on earth brings that on?
    - my aunt says i get pimples because i don't wash enough but i'm really clean, what's the real reason
    - My best friend sleeps in her make-up and never gets a blemish while I do everything right. Why do I get them?
    - doing a biology project and also just curious, what goes on inside a pore to make a zit
    - What could be behind this breakout? In the last month I've moved house, changed shampoo and slept badly.
    - both my parents had acne at my age so was i always going to get it or is it something i'm doing
    - Spots have erupted out of the blue after years of nothing, and I'm trying to play detective and find the cause.
  answer: >-
    Spots form when oil and dead skin cells clog a pore, and bacteria then inflame it. Hormones and
    genes are the main drivers, so it isn't about being dirty and it isn't your fault. Sudden
    breakouts often follow stress, poor sleep, sweat or a new skin or hair product. Think about what
    changed, and keep your routine gentle and consistent.
  subject_id: spots

- id: spots-overnight
  question: How do I calm a spot quickly?
  phrasings:
    - get rid of a pimple overnight
    - how to shrink a spot fast
    - how to make a pimple less red
    - emergency pimple fix
    - woke up with a big spot on my nose
    - what to put on a single spot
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
    - big spot the day before school
    - whats the fastest way to flatten a spot
    - got a volcano of a spot on my forehead and its prom saturday
    - how can i make this pimple smaller by morning
    - how do i shrink a pimple fast
    - how to make a spot less red
    - shrink a zit fast
    - calm an angry spot
    - quick pimple fix
    - make a spot less red
    - What's the fastest way to flatten a pimple?
    - can a spot really disappear in one night
    - Does ice take down a swollen zit?
    - what can i dab on this blemish before bed
    - How to remove one pimple very quick?
    - need this spot smaller by morning
    - Is there an instant cure for a single spot?
    - how do i take the redness out of a pimple right now
    - emergency zit help
    - any hack to speed away a fresh pimple
    - A volcano has appeared on my cheek since lunch and I'd like it dormant as soon as humanly possible. What works fastest?
    - i've got ice cubes some patches and a salicylic gel, which will calm this pimple down the quickest
    - Videos keep promising a spot will vanish in eight hours. Can I actually do anything to shrink mine tonight?
    - this zit is so big it needs its own postcode, how do i bring it down quick
    - How can I soothe one bright red spot in a hurry? Nothing special is happening, it's simply annoying me.
    - going to sleep in ten minutes and want to wake up with this pimple less obvious, go
    - One big shiny blemish popped up this morning and I have zero patience, so give me the rapid option.
  answer: >-
    Nothing clears a spot overnight, but you can calm it. Hold a wrapped ice cube on it for a few
    minutes to reduce redness and swelling, then cover it with a hydrocolloid patch. A dab of 2.5%
    benzoyl peroxide can help instead. Don't squeeze it. Concealer can hide the rest, and most spots
    settle within a week.
  subject_id: spots

- id: popping
  question: Is it OK to pop a spot?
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
    - should i pop it
    - is squeezing pimples bad
    - safe way to pop a zit
    - pop or leave?
    - Does popping a spot make it heal faster?
    - will squeezing leave a scar
    - What can I do instead of bursting a pimple?
    - is it ok to use a needle on a spot
    - Can I press the pimple to take out the white?
    - how do i get the pus out without squeezing
    - Why does everyone say not to pop spots?
    - will a warm cloth make it drain on its own
    - it has a head, can i squeeze now
    - what happens under the skin when you pop one
    - There's a ripe one on my chin practically begging me to squeeze it. Talk me out of it or tell me it's fine.
    - my girlfriend loves popping my spots and says it gets the bad stuff out, should i let her
    - I watch a lot of extraction videos and they make it look so easy. Is it really harmful to do my own?
    - standing at the mirror with two tissues round my fingers, is this a mistake
    - Surely popping is better than walking around with a yellow head on show? I can't see how leaving it helps.
    - if my hands are clean and i'm really gentle is bursting a zit still a bad idea
    - I haven't touched it yet, but the temptation to pop this pimple is enormous and I want to know the risks first.
  answer: >-
    It's best not to pop a spot. Squeezing pushes the contents deeper, so the spot lasts longer and
    is more likely to leave a mark or scar. Put a hydrocolloid patch on it instead, which draws out
    fluid and keeps your fingers off, or hold a clean warm compress on it for a few minutes and let
    it drain by itself.
  subject_id: popping

- id: popped-aftercare
  question: I popped a spot. What now?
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
    - i popped a pimple, now what
    - just squeezed a zit oops
    - popped spot aftercare
    - scab from a popped spot
    - spot burst by itself
    - What do I put on a pimple I already popped?
    - how do i stop a squeezed spot leaving a mark
    - Can I wear concealer over a spot I just burst?
    - should i keep a popped zit moist or let it dry
    - I pressed my pimple and now is open, what to do?
    - is vaseline ok on a spot after popping
    - Should I pull the scab off where I squeezed?
    - can acid go on a freshly popped blemish
    - accidentally scratched the top off a pimple
    - how to heal a spot i messed with
    - I know, I know, I shouldn't have, but I squeezed it and now it looks twice as bad. How do I limit the damage?
    - towel caught a zit when i was drying my face and it burst, do i cover it or leave it
    - I had a moment of weakness in the work toilets and popped one. What's the best way to help it heal?
    - went to war with a pimple last night and lost, now there's a little raw crater
    - How do I look after a spot that's been squeezed? My sister got to it before I could stop her.
    - the deed is done, it's popped, i have patches and petroleum jelly here so what goes on first
    - Yesterday's popped pimple has turned into a small crusty scab and I don't want to be left with a mark.
  answer: >-
    It happens. Wash the area gently, then cover it with a hydrocolloid patch or a dab of petroleum
    jelly, since skin heals faster when it's kept moist. Leave any scab alone, keep acids and
    make-up off broken skin, and wear sunscreen so it's less likely to leave a mark. If redness
    spreads or it becomes more painful, ask a pharmacist.
  subject_id: popping
  is_suggested: false

- id: picking
  question: How do I stop touching and picking my face?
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
    - how to stop picking my face
    - can't stop touching my face
    - i pick at spots
    - hands off face tips
    - break a picking habit
    - How do I quit fiddling with my pimples?
    - what can i do with my hands instead of picking
    - Is touching my face all day bad for spots?
    - i scratch at bumps without noticing
    - I always touch my face, how to leave this habit?
    - would short nails or a fidget toy help me pick less
    - I slipped and started picking again.
    - tricks to leave my skin alone
    - why do i keep messing with my blemishes
    - how to resist scanning my face with my fingers
    - Whenever I revise, my hand wanders up to my chin and goes hunting for bumps. How do I train myself out of it?
    - mum says stop picking about fifty times a day and i don't even realise i'm doing it
    - I go into the bathroom to brush my teeth and end up picking at my pores. What helps break that habit?
    - my fingers are like magnets to my face when i watch tv, need some way to keep them busy
    - Any tips for not touching? I prop my head up and pick at things through every long video meeting.
    - managed four days without picking then did it again in traffic, how do i make stopping stick
    - My skin would be so much calmer if I could just keep my hands to myself, but they have other ideas.
  answer: >-
    To stop touching or picking your face, make it harder and give your hands another job. Cover
    spots with hydrocolloid patches, keep your nails short, put away magnifying mirrors, and hold
    something to fidget with at the times you usually pick. Touching and picking irritate spots and
    leave marks, but slips are normal. If it feels impossible to stop, that's common too, and a
    doctor or counsellor can help.
  subject_id: picking

- id: pimple-patches
  question: Do pimple patches work?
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
    - what is hydrocolloid
    - zit stickers any good
    - how to use spot patches
    - patch turned white
    - How long should I leave an acne patch on?
    - do spot stickers go before or after moisturiser
    - Will a patch do anything for blackheads?
    - can i sleep with a blemish dot on
    - How functions the little sticker for pimples?
    - do patches prevent new spots
    - Why won't my pimple patch stay stuck?
    - do hydrocolloid dots help deep bumps with no head
    - what kind of spot are patches best for
    - what's the white gunk in the patch afterwards
    - Half my class walks around with little yellow stars on their faces. Do those things do anything or are they just cute?
    - bought a pack of those clear round plasters for spots and there's no instructions in english, how do i use them
    - I peeled one off this morning and it had a cloudy blob in the middle. Does that mean the patch did its job?
    - i do cleanser serum and cream then the sticker slides right off, where does it belong in the order
    - Are acne patches worth the money? They cost nearly as much as my face wash for a sheet of twenty four.
    - been putting mighty patch type things on every bump and only some flatten, why do they work on some and not others
    - My niece swears by hydrocolloid stickers, and I'd like to know how many hours one needs to stay on.
  answer: >-
    Pimple patches work on spots that have come to a head. They're made of hydrocolloid, and absorb
    fluid, protect the spot and stop you picking. Stick one on clean, dry skin before moisturiser,
    and leave it for six to eight hours or overnight, until it turns white. They do little for
    blackheads or deep bumps, and they don't prevent new spots.
  subject_id: pimple-patches

- id: toothpaste-spots
  question: Does toothpaste work on spots?
  phrasings:
    - can i put toothpaste on a pimple
    - does rubbing alcohol dry out spots
    - hand sanitiser on a zit
    - does salt water clear acne
    - should i dry out my pimples
    - is toothpaste good for pimples
    - my friend says toothpaste dries out spots
    - should i use toothpaste on a zit overnight
    - can i use mouthwash or antiseptic on spots
    - is the toothpaste on pimples trick legit
    - colgate on a spot overnight does it work
    - toothpaste on pimples?
    - does colgate dry out zits
    - rubbing alcohol on a spot
    - salt water for a pimple
    - hand sanitiser on zits?
    - Is the toothpaste trick for spots a myth?
    - can i dab mouthwash on a blemish
    - Does drying out a pimple make it go away?
    - what should i use instead of toothpaste on a spot
    - Is true that dental paste removes pimples?
    - can surgical spirit kill a zit
    - Why is my spot redder after toothpaste?
    - is it ok to leave toothpaste on a pimple all night
    - would a salt paste dry up my spots
    - does minty paste leave marks on skin
    - My dad swears he cured every teenage pimple with a blob of toothpaste at bedtime. Should I follow the family tradition?
    - no spot cream in the house but there's a tube of whitening toothpaste staring at me, worth a try
    - I saw it in an old film where the girl dots toothpaste all over her zits. Does that really do anything?
    - a guy on my team wipes his pimples with alcohol pads to dry them up and says i should too
    - Does toothpaste actually help? It goes all cold and tingly on the spot, so it feels as though it must.
    - been mixing table salt and water and dabbing it on my breakouts because tiktok told me to
    - I've used toothpaste as my spot treatment for years and my flatmate was horrified when she found out.
  answer: >-
    Keep toothpaste off your spots. Like rubbing alcohol, salt water and similar tricks, it
    irritates the skin, so the spot often ends up redder and is more likely to leave a mark. Drying
    skin out doesn't clear it. Use a hydrocolloid patch, and keep moisturising. A dab of 2.5%
    benzoyl peroxide can help too.
  subject_id: home-remedies

- id: blackheads
  question: How do I get rid of blackheads?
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
    - how to remove blackheads
    - blackheads on my chin
    - blackheads keep coming back
    - clear open comedones
    - What's the best product for blackheads?
    - can i scrub blackheads away
    - Does BHA or a clay mask shift black plugs?
    - should i squeeze out my blackheads
    - How to eliminate the black points from face?
    - how many weeks to clear blackheads
    - Why are my clogged pores black?
    - routine for stubborn blackheads on nose and cheeks
    - how do i prevent blackheads forming
    - dark raised plugs stuck in my pores
    - It looks as though someone ground black pepper over my chin, and no amount of washing moves it. How do I clear blackheads?
    - i've been attacking my blackheads with an apricot scrub for months and they haven't budged an inch
    - My husband has a collection of big blackheads on his cheeks and wants them gone without anything fancy. What should he use?
    - got a few proper dark blackheads beside my nose that stick out a bit, what dissolves them
    - What gets rid of blackheads for good? I shower daily so I don't understand how they can be dirt.
    - my forehead and temples have loads of blackheads since i started high school, give me a plan
    - I evict a blackhead and another moves in the following week, so I need something that keeps them away.
  answer: >-
    Blackheads are pores clogged with oil and dead skin that darken in the air; they aren't dirt, so
    scrubbing won't shift them. Cleanse every night, and choose non-comedogenic products. Use a mild
    salicylic acid (BHA) cleanser two or three times a week. A weekly clay mask can help. Avoid
    squeezing, and allow six to eight weeks.
  subject_id: pores

- id: sebaceous-filaments
  question: What are the tiny dots on my nose?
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
    - tiny dots on my nose
    - grey specks in nose pores
    - filaments or blackheads?
    - Why do my nose pores refill days after squeezing?
    - what are the little white strings that come out of my nose skin
    - Can sebaceous filaments be removed permanently?
    - flat tan dots evenly all over my nose
    - What are the small grey points in my nose?
    - how do i make oil filaments less visible
    - Does everybody have those pinprick dots on the nose?
    - how to tell if nose dots are really blackheads
    - every pore on my nose has a speck in it
    - will clay fade the dots on my nose
    - Up close my nose looks like a strawberry with hundreds of evenly spaced seeds. They're flat and greyish, so what are they?
    - if i press my nose little worms of wax come out like spaghetti and by friday they're all back
    - I've treated the dots on my nose as blackheads for years, but someone said they're a normal part of the pore. True?
    - my nose has this faint speckled pattern that never goes whatever i use, not raised or anything
    - What's the stuff in my nose pores? It's yellowish, it's in all of them and it returns like clockwork.
    - learned the term sebaceous filaments yesterday and now i see them constantly, can they be minimised
    - There's a fine sprinkling of light brown pinpoints over my nose and the crease of my chin that always refills.
  answer: >-
    Evenly spread grey or tan dots are usually sebaceous filaments, a normal part of every pore that
    channels oil to the surface. Unlike blackheads they're flat, and they refill within days of
    being squeezed. You can't remove them for good, but regular cleansing, mild salicylic acid and a
    weekly clay mask make them less visible.
  subject_id: pores

- id: pore-strips
  question: Do pore strips work?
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
    - pore vacuum worth it?
    - biore strips safe?
    - How often can I use a nose strip?
    - why do the plugs come back after a pore strip
    - Can a blackhead vacuum bruise your skin?
    - what's better than peel off nose strips
    - The sticky band for the nose is good or bad?
    - do strips damage or irritate your pores
    - Will a pore sucker cause broken veins?
    - is an occasional pore strip harmless
    - how long do the results of a strip last
    - should i buy one of those pore hoovers
    - Ripping off a nose strip and inspecting the little forest on it is my favourite hobby. Is it actually doing any good?
    - got a usb pore vacuum for secret santa and it looks like a tiny torture device, should i use it
    - I use a charcoal strip each Sunday and my nose is full again by Wednesday. Are they a waste of money?
    - my friend used a suction gadget on her nose and had purple lines for days, are those things safe
    - Do those plasters you wet and yank off your nose really clean pores, or is it all for show?
    - the ad shows a machine slurping gunk out of someone's face and i'm so tempted to order it
    - I have a box of pore strips left over from years ago and wonder whether they beat a salicylic wash.
  answer: >-
    Pore strips help only briefly. They pull out the tops of plugs, which refill within days, and
    they can irritate the skin. Pore vacuums can bruise and leave tiny broken veins. An occasional
    strip is harmless on sturdy skin, but a mild salicylic acid cleanser a few times a week keeps
    blackheads away for longer.
  subject_id: pores

- id: large-pores
  question: How do I make my pores look smaller?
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
    - how to shrink pores
    - minimise large pores
    - can pores close
    - open pores on cheeks
    - Is pore size genetic or can I change it?
    - does a pore tightening toner really work
    - What makes pores look smaller?
    - is niacinamide the answer for enlarged pores
    - How to close the big pores of the face?
    - can anything permanently reduce pore size
    - Does sun make pores look bigger over time?
    - routine to refine visible pores
    - how do i get a poreless look
    - wide pores next to my nose
    - The pores on my cheeks are so big you could plant potatoes in them. Is there a way to make them less obvious?
    - been splashing cold water to snap my pores shut for a year and they're exactly the same size
    - My pores seem to have widened since my twenties, especially beside my nose. What will make them appear finer?
    - my mum has big pores and so do i, am i stuck with them or can products shrink them
    - What helps with an orange peel look? Primer blurs my pores for an hour but I'd like them to look smaller bare.
    - every second product says pore minimising on it, which ingredients honestly make a difference
    - I can count my pores from across the room, or so it feels, and I'd like to tighten them up.
  answer: >-
    Pore size is mostly genetic, and no toner or cold water can shrink or close pores, but they look
    smaller when they're clear. Cleanse nightly, try niacinamide for oil or a mild salicylic acid
    wash for build-up, and wear sunscreen to keep the skin around them firm. Everyone has visible
    pores up close; poreless skin is a filter.
  subject_id: pores

- id: small-bumps
  question: What helps whiteheads and tiny bumps?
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
    - flesh coloured bumps
    - got loads of tiny flesh coloured bumps on my forehead
    - whats the deal with closed comedones
    - tiny bumps on my face
    - how to clear whiteheads
    - closed comedones help
    - skin coloured bumps
    - What are the hard white dots under my eyes?
    - how do i get rid of little flesh coloured bumps
    - Should I squeeze milia or will they go alone?
    - lots of small bumps that never turn into pimples
    - I have small grains under the skin, not red.
    - does salicylic acid clear closed clogs
    - Could my heavy cream be giving me tiny bumps?
    - congested bumpy forehead with no redness
    - best way to treat whiteheads on my chin
    - little white seed on my eyelid
    - My forehead feels like braille, dozens of tiny colourless bumps that you only see from the side. How do I clear them?
    - there's a hard white pearl near my eye that has sat there for two months and isn't a normal spot
    - Since I started using hair oil I've had a scatter of small closed bumps along my temples. What gets rid of them?
    - not pimples exactly, more like grains of sand trapped under the skin all over my cheeks
    - What do I do about whiteheads? They aren't sore or red, there are just loads of them and they never go.
    - when i stretch the skin on my chin i can see a bunch of tiny white clogs underneath
    - I believe the internet calls them CCs or closed comedones, and I have a whole colony I'd like to shift.
  answer: >-
    Small skin-coloured bumps and whiteheads are often clogged pores. Use a mild salicylic acid
    cleanser a few times a week. Choose light non-comedogenic products, keep hair products off your
    face, and don't squeeze. Hard white dots near the eyes, called milia, are harmless and usually
    clear alone. If bumps itch or spread, have a pharmacist take a look.
  subject_id: pores

- id: texture
  question: How do I smooth rough skin texture?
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
    - smooth rough skin
    - fix uneven texture
    - how to get smoother skin
    - face feels like sandpaper
    - soft skin tips
    - What can I use to improve my skin's texture?
    - is dryness why my cheeks feel rough
    - How many weeks does it take to smooth out texture?
    - will gentle exfoliating make my face less coarse
    - How to make the face more smooth to touch?
    - routine for textured skin
    - Which ingredients refine a rough surface?
    - i want baby soft skin on my face
    - my skin feels grainy, how do i even it out
    - can lactic acid or retinol resurface rough skin
    - My face feels like a cat's tongue when I run my hand over it, though there are no spots. How do I get it smooth?
    - colour is fine and i don't break out, it's just the surface that's rough and uneven, what do i do
    - I put smoother texture as my main goal. What should I actually be doing each week to get there?
    - my cheeks used to be silky and now they're more like a canvas bag, how do i get the softness back
    - How can I polish up coarse skin without being harsh? Years of outdoor work have left mine rather leathery to touch.
    - i know nobody is perfectly smooth but i'd like mine a bit less gritty feeling
    - My skin has a dull, rough finish like unsanded wood, and I'm after a realistic way to refine it.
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
    - spot under the skin
    - blind pimple help
    - zit with no head
    - underground pimple
    - deep bump won't surface
    - How do I bring a blind spot to a head?
    - warm compress or ice for an under the skin pimple
    - Can I squeeze a pimple that has no opening?
    - how long do those deep headless ones take to settle
    - I have a pimple inside the skin, it doesn't come out.
    - what to do about a zit i can feel but not see
    - How often should I hold a hot flannel on a buried spot?
    - there's a pimple brewing deep in my chin
    - best way to handle an undergrounder
    - my spot is trapped beneath the surface
    - I can feel one of those deep ones loading under my cheek like a submarine. What do I do before it gets bigger?
    - there's a pimple the size of a pea hiding under my jaw skin with nothing to pop, how do i make it go
    - A headless spot has been sitting on my chin for five days doing absolutely nothing. How can I hurry it along?
    - patches do nothing for this one because it's way down under the skin, what else is there
    - What's the right way to treat a blind pimple? I'm tempted to press it but there's no white tip at all.
    - you can barely see it but it feels like a marble when i touch it, classic under skin zit, advice please
    - Now and then I get a spot that never breaks the surface and just lurks, and one has arrived today.
  answer: >-
    Leave a spot under the skin unsqueezed, because it has no opening and pressure only inflames it.
    Hold a clean warm compress on it for ten minutes, two or three times a day, and use a wrapped
    ice cube briefly if it's swollen. It may take a week or two to settle. If you often get deep,
    painful spots, see a doctor, as treatment prevents scars.
  subject_id: deep-spots

- id: forehead-spots
  question: Why do I get spots on my forehead?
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
    - i only ever break out on my forehead why
    - ever since i got bangs my forehead is spotty
    - spots all along my hairline is it my hair wax
    - forehead pimples
    - spots along my hairline
    - do bangs cause acne
    - zits under my fringe
    - forehead keeps breaking out
    - Why do I only get spots on my forehead?
    - can hair wax give me pimples up top
    - How do I clear breakouts on my temples and hairline?
    - is conditioner causing my forehead acne
    - I have pimples only in the forehead, why?
    - should i pin my fringe back at night for spots
    - What wash helps a spotty forehead?
    - does my baseball cap cause forehead zits
    - breakouts above my eyebrows
    - pomade and forehead blemishes connected?
    - I cut curtain bangs to hide three spots and now there are fifteen under there. What's going on with my forehead?
    - everything below my eyebrows is clear but above them it's a mountain range, why just there
    - Since I began slicking my hair back with gel, a row of pimples has appeared along the hairline. How do I fix it?
    - i oil my hair twice a week like my mum taught me and my forehead is always spotty
    - How do I stop forehead breakouts? I have a floppy fringe, I sweat a lot and I live in a beanie.
    - my forehead is basically a billboard for zits right now and i want to know the cause and the fix
    - The top of my face near the hair gets a fresh crop of spots each week while my cheeks stay fine.
  answer: >-
    The forehead is naturally oily, and hair products, a fringe, hats and sweat add to the clogging.
    Keep oils, wax and conditioner away from your hairline, wash your face after rinsing your hair,
    pin your fringe back at night, and wash caps often. A gentle cleanser with salicylic acid a few
    times a week helps.
  subject_id: spots

- id: chin-spots
  question: Why do I get spots on my chin and jaw?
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
    - chin pimples
    - jawline acne
    - spots on my cheeks
    - zits around my mouth
    - do cheek spots mean something about my lungs or liver
    - Are spots along the jaw hormonal?
    - can lip balm cause pimples around my lips
    - Why I get pimples in the chin and jaw?
    - only one cheek keeps breaking out
    - How do I clear blemishes on my lower face?
    - does resting my chin on my hand cause spots there
    - what does the location of my acne say about my organs
    - what to use on recurring jaw breakouts
    - My chin is like a pimple factory that never closes while the rest of my face is clear. Why that area?
    - saw a chart that says chin spots are your stomach and cheek spots are your lungs, is that legit
    - I keep getting a line of spots from my ear along my jaw. What causes them and what should I put on?
    - it's like i have a beard made of zits, all round the mouth and chin, nowhere else
    - Why are my cheeks breaking out? It used to be my forehead but the spots have migrated south this year.
    - started wearing a thick lip mask and now little pimples keep showing up at the edge of my mouth
    - The same corner of my chin produces a new spot as soon as the last one goes, and I want to know why.
  answer: >-
    Spots on the chin and jaw often follow hormones, while those on the cheeks or around the mouth
    can come from contact: hands, phones, pillowcases, straps or heavy lip balm. Face maps linking
    spots to organs are a myth. Keep those things clean, cleanse gently twice a day, and try mild
    salicylic acid or benzoyl peroxide on the area.
  subject_id: spots

- id: period-spots
  question: Why do I break out around my period?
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
    - period breakouts
    - spots before my period
    - time of the month zits
    - cycle acne tips
    - Why does my skin flare up the week before I menstruate?
    - can i prevent premenstrual spots
    - When in my cycle should I start salicylic acid?
    - is it normal to get chin pimples on my period
    - Before my menstruation always come pimples, why?
    - would tracking my cycle help predict breakouts
    - Should I change my routine during my period?
    - oily and spotty in my luteal phase
    - monthly hormonal breakout like clockwork
    - how do i get ahead of period acne
    - I don't need a tracking app because my chin announces my period five days early. How do I stop those spots?
    - three weeks of lovely skin then shark week comes and ruins everything, every single month
    - I started my periods last year and now get a few pimples right before each one. Is that connected?
    - just as last month's spots finish healing my next period brings new ones, how do i break the loop
    - What can I do in the days before I'm due? I'd like to have something ready instead of being ambushed again.
    - as if cramps weren't enough aunt flo always brings two big zits as guests
    - My jaw reliably breaks out around day twenty four of my cycle, and I'd like to understand the hormones behind it.
  answer: >-
    Breaking out around your period is very common. Hormone changes in the week before a period
    increase oil, often bringing spots on the chin and jaw. Keep your routine steady, use mild
    salicylic acid on that area in the week before, and have hydrocolloid patches ready. Tracking
    your cycle helps you see it coming. If breakouts are deep or painful, a doctor can help.
  subject_id: period-spots

- id: puberty-spots
  question: Will I grow out of spots?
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
    - will i grow out of acne
    - when do teen spots stop
    - is puberty acne normal
    - pimples at 13 normal?
    - At what age do breakouts usually end?
    - how many teenagers get spots
    - Why does puberty give you pimples?
    - should i just wait for teenage acne to pass
    - The pimples will finish when I am adult?
    - am i going to have zits forever
    - Are spots just part of growing up?
    - i'm 15, how many more years of this
    - do teen hormones calm down eventually
    - is it common to be spotty in high school
    - Everyone keeps telling me it's just a phase and I'll grow out of it. Is that true, and when exactly?
    - my voice broke and the pimples arrived the same month, is this a puberty package deal and does it end
    - My brother's skin cleared by itself at nineteen. Can I expect my spots to disappear around then too?
    - feels like i'm the only one in year nine with spots, do most people my age really get them
    - Do I have to sit out my teens waiting for clear skin, or can something help until I outgrow it?
    - please tell me i won't still be getting these when i'm at university
    - My twelve year old has her first pimples and wants to know whether it's normal and how long this stage lasts.
  answer: >-
    Most people grow out of spots. They're a normal part of puberty, when hormones increase oil, and
    more than eight in ten teenagers get them. They usually ease by the early twenties, though
    plenty of adults get some too. You don't have to wait it out: a gentle routine with one mild
    treatment helps, and a pharmacist can suggest more.
  subject_id: spots

- id: body-spots
  question: How do I deal with spots on my back and chest?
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
    - bacne help
    - spots on my back
    - chest pimples
    - shoulder breakouts
    - body acne wash
    - How do I clear zits on my back and shoulders?
    - can conditioner running down cause back acne
    - Which shower gel helps with chest spots?
    - should i scrub my spotty back with a loofah
    - I have pimples on the back, what can I use?
    - how long do i leave a salicylic body wash on
    - Do tight tops make body breakouts worse?
    - pimples on my bum and upper back
    - does sitting in sweaty kit give you bacne
    - breaking out under my sports bra
    - My face is clear but my back looks like a pepperoni pizza, and vest season is coming. What do I do?
    - i stay in my rugby shirt for hours after training and my shoulders are covered in spots
    - I've bought a backless dress for the summer and would love to clear the pimples between my shoulder blades. Where do I start?
    - can't even reach half the zits on my back so what can i use in the shower for them
    - How do I treat chest breakouts? They show above every V neck I own and scrubbing hasn't helped.
    - since i began lifting my traps and chest keep breaking out, is it the shirts or the sheets or what
    - I get spots across my torso rather than my face and don't know whether the same ingredients work there.
  answer: >-
    Shower soon after sweating, change out of damp kit, and wear loose, breathable tops. Use a body
    wash with salicylic acid or benzoyl peroxide a few times a week, leaving it on for a minute or
    two; benzoyl peroxide bleaches towels. Wash your back after rinsing out conditioner, change your
    sheets weekly, and don't scrub.
  subject_id: body-spots

- id: friction-spots
  question: Why do I get spots under my helmet or mask?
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
    - spots where my headscarf sits
    - chin strap gives me pimples
    - my bike helmet strap is giving me spots
    - i wear a hard hat at work and get pimples along the band
    - how do i look after my skin under a hijab
    - maskne help
    - spots under my helmet
    - chin strap pimples
    - hijab line breakouts
    - headphones giving me zits
    - Why do I break out where my mask sits?
    - can rubbing from a hat band cause spots
    - How do I prevent pimples under sports gear?
    - spots exactly where my glasses press
    - The headscarf makes pimples on the sides, what to do?
    - should i skip makeup under a face covering
    - Which fabric is best to avoid mask acne?
    - does moisturiser protect against strap friction
    - how often to clean a helmet lining to stop breakouts
    - what is acne mechanica
    - I'm a dental nurse in a mask for nine hours and have spots in the exact outline of it. How can I stop them?
    - football season means a perfect stripe of zits where my chin guard goes and i can't not wear it
    - My gaming headset leaves a ring of pimples around each ear and down my cheek. Is it the padding?
    - i play violin and always break out on the one bit of jaw that touches the chin rest
    - What can I do about spots under a hard hat? It's hot, it rubs, and it's compulsory on site.
    - i deliver food by motorbike and wherever the helmet squeezes my face i get pimples
    - The edge of my undercap rubs along my cheeks all day, and that's the only place I ever break out.
  answer: >-
    Rubbing, heat and trapped sweat irritate pores. Clean whatever touches your skin often, whether
    that's a helmet strap, mask, hat, headscarf, headphones or glasses, and choose soft, breathable
    fabric that isn't too tight. Use a light moisturiser as a buffer, skip make-up underneath, and
    wash your face gently afterwards.
  subject_id: spots

- id: dark-marks
  question: How do I fade dark marks left by spots?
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
    - fade dark spots from acne
    - post inflammatory hyperpigmentation
    - pih help
    - spots leave dark stains
    - How long do brown blemish marks take to fade?
    - what fades hyperpigmentation left by breakouts
    - Does sunscreen help old pimple marks go?
    - niacinamide or azelaic for dark acne marks
    - The pimple left a black stain, how to remove?
    - can i scrub off the dark marks from spots
    - Are flat brown marks from zits permanent?
    - why does every pimple leave a dark patch behind
    - will lemon lighten my post acne marks
    - how to stop dark marks getting darker
    - The pimple stays for four days and its brown ghost stays for six months. How do I fade these marks faster?
    - my acne is finally gone but my cheeks are dotted with dark leftovers like a leopard
    - I have brown skin, and each breakout leaves a flat, almost black mark. What's the gentlest way to clear them?
    - picked a few spots back in spring and the dark smudges are still there, will they ever go
    - What works on hyperpigmentation from old spots? I'm tired of using concealer on things that healed ages ago.
    - my face keeps a record of every zit i've ever had in little coffee coloured dots
    - People think I'm still breaking out, but it's all smooth dark discolouration from last year's pimples.
    - does sunscreen help with acne marks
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
    - red marks after pimples
    - pink spots left behind
    - post acne redness
    - flat red acne marks
    - Why is it still red where my spot healed?
    - how long do pink marks from zits last
    - What fades the red left over from a breakout?
    - can green concealer hide healed red marks
    - The pimple is gone but stays a red mark.
    - does azelaic acid help leftover pink marks
    - Will reddish blemish marks go away by themselves?
    - what are the flat purple pink dots where spots were
    - does sunscreen matter for red post spot marks
    - bump has gone, colour is still rosy
    - The spot packed its bags weeks ago but left a bright pink footprint. How do I get that to fade?
    - i'm fair and every pimple leaves a red dot for months so it looks like i have way more than i do
    - My old spot marks go white when I press them and then turn red again. What are they and will they clear?
    - skin's totally smooth now but there are red stains all over my cheeks from the last breakout
    - How can I calm the pink marks that healed spots leave? They show up even more after a hot shower.
    - no active zits for a month, just these raspberry coloured flat patches where they used to be
    - I didn't even squeeze them, yet three healed pimples have left red shadows that I'd like to speed along.
  answer: >-
    Flat red or pink marks are tiny blood vessels left over from healing, and they fade by
    themselves over a few months. Daily sunscreen, a plain moisturiser and not picking help most.
    Niacinamide or azelaic acid may calm the colour a little. In the meantime, a green-tinted
    concealer hides them well.
  subject_id: red-marks

- id: scars
  question: Can skincare fade scars from spots?
  phrasings:
    - how do i remove acne scars
    - how can i remove my scars
    - i want my acne scars gone
    - what can i do about pitted scars on my face
    - holes in my cheeks from old acne
    - ice pick and boxcar scars
    - best products for acne scarring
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
    - can cream fix the holes acne left
    - can acne scars go away on their own
    - can creams fix the little holes acne left
    - will acne scars fade with time
    - can acne scars fade
    - pitted scars help
    - do scar creams work
    - dents from old pimples
    - scar or just a mark?
    - Can skincare fill in indented acne scars?
    - does bio oil get rid of spot scars
    - How do I prevent pimples from scarring?
    - will a raised scar from a zit flatten with time
    - I have small holes from old acne, cream can help?
    - how can i tell a true scar from a temporary mark
    - Are ice pick and boxcar scars permanent?
    - is rosehip oil any use on pockmarks
    - what helps acne scarring at home
    - who should i ask about dented scars
    - My teenage years left little craters on both cheeks. Is there any serum that will really smooth them out?
    - an ad says this gel erases acne scars in two weeks and it costs a fortune, can a cream do that
    - Some of what my spots left is flat and some is sunken. Which ones count as scars and which will go?
    - my dad has pockmarks from when he was young and i want to avoid getting scars like that
    - Do scars soften as the years pass? I have one dip near my temple where a big pimple used to be.
    - been rubbing vitamin e oil into my acne pits every night for months with nothing to show
    - In side lighting my cheeks look like a golf ball from old breakouts, and I want honest expectations about skincare for that.
  answer: >-
    What helps a scar depends on its kind. Flat red or brown marks aren't true scars, and they fade
    over months with daily sunscreen and ingredients like niacinamide. Dented or raised scars soften
    with time, but creams and oils change them very little, so a dermatologist is the person to ask.
    The best prevention is not picking, and treating spots early.
  subject_id: scars

- id: uneven-tone
  question: How do I even out my skin tone?
  phrasings:
    - my skin tone is patchy
    - uneven complexion
    - discolouration on my face
    - how to get an even skin tone
    - blotchy colour on forehead
    - how to fix uneven skin tone
    - my face is different colours in different places
    - what evens out your complexion
    - my skin colour looks patchy
    - tips for a more even tone
    - patchy pigmentation on my face
    - my face is several different shades
    - what helps with uneven skin tone
    - how do i deal with patchy pigmentation on my cheeks
    - my face is like 3 different shades
    - tips for evening out skin tone
    - even out skin tone
    - patchy complexion
    - uneven colouring on face
    - discolouration tips
    - face is different shades
    - How do I get a more uniform complexion?
    - what's the best ingredient for uneven skin tone
    - Does sunscreen help make my colour more even?
    - how many months to even out patchiness
    - My face colour is not uniform, what to use?
    - will scrubbing even my tone
    - Is some variation in face colour natural?
    - routine for blotchy uneven pigmentation
    - i want an even tone without going lighter
    - mottled skin tone help
    - My face is like a patchwork quilt, a bit darker here and lighter there. How do I make it all one tone?
    - i'd love to skip foundation but my colouring is so uneven, what skincare gets it more consistent
    - The scan mentioned unevenness and I chose even tone as a goal. What should I be doing for that?
    - love my shade, i just want it to be the same shade all over my face
    - What helps general discolouration? It isn't from spots, my complexion has simply become patchier over the years.
    - in daylight my face looks like a map with different countries on it, can niacinamide even that out
    - After years of gardening without much care my skin tone is rather irregular, and I'd like to even it gently.
  answer: >-
    Some variation is natural, especially around the mouth and eyes. Daily broad-spectrum sunscreen
    does the most for an even skin tone, since sun deepens every patch. Add niacinamide, keep skin
    moisturised, and avoid scrubbing, as irritation darkens skin. Allow about three months. The aim
    is healthy skin in your own colour, never a lighter one.
  subject_id: marks

- id: pillowcase
  question: How often should I change my pillowcase?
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
    - how often to change pillowcase
    - silk pillowcase worth it?
    - dirty pillow causes spots?
    - how often wash sheets
    - satin or cotton for skin
    - Can my bedding be breaking me out?
    - do i need a fresh pillow cover every night
    - Will a silk pillowcase clear my acne?
    - what builds up on a pillowcase
    - Each how many days I change the pillow cover?
    - does satin prevent sleep creases
    - Should spot prone people swap pillowcases more often?
    - is flipping my pillow over good enough
    - which pillow fabric is best for my face
    - does clean bed linen matter for skin
    - I honestly can't remember when I last washed my pillowcase, possibly during a previous government. Could that be affecting my face?
    - thinking of asking for a mulberry silk pillowcase for my birthday, will it do anything for my skin
    - The dorm laundry costs a fortune per load. What's the least often I can change my sheets and pillowcase without spots?
    - i go to bed with leave in conditioner and the pillow has a greasy patch, how often should it be swapped
    - Is a new pillowcase every day overkill? A girl online owns seven and says it transformed her skin.
    - my dog naps on my pillow all day and then i put my face on it for eight hours
    - My mother changes the beds once a fortnight, and I wonder if my pillow needs doing more frequently than that.
  answer: >-
    Change your pillowcase once or twice a week, or every two or three days if you get spots, and
    wash your sheets weekly. Fabric collects oil, sweat and hair products. Keep a separate face
    towel and swap it every few days too. Silk or satin reduces friction on hair and sleep creases,
    but it doesn't clear skin: clean matters more.
  subject_id: pillowcase

- id: phone-hygiene
  question: Can my phone affect my skin?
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
    - can my phone cause spots
    - is blue light bad for skin
    - how often to clean phone
    - screen time and skin
    - phone germs on face
    - Does holding my mobile to my cheek break me out?
    - do laptop screens age your face
    - Should I use earphones for calls to protect my skin?
    - do i need blue light protection cream
    - The light of the cellphone damages the skin?
    - should i wipe my screen every day for my skin
    - Can staring at a monitor harm my complexion?
    - is scrolling at night bad for my skin
    - how dirty is a phone screen for your face
    - does tablet light cause pigmentation
    - I'm on calls for hours with the phone clamped to my right cheek, and guess which side has spots. Is it the phone?
    - my screen time is eleven hours a day, is all that glow cooking my face
    - A brand is selling a serum against digital ageing from devices. Is blue light something my skin needs defending from?
    - heard phones have more bacteria than a toilet seat and i press mine on my face daily, what should i do
    - Does my computer affect my skin? I'm a programmer sitting in front of three monitors from morning to night.
    - mum blames my phone for literally everything including my skin, does she have a point this time
    - I talk to my long distance boyfriend every night with the handset lying on my face, which can't be hygienic.
  answer: >-
    A phone collects oil and bacteria and presses them against your cheek, so wipe the screen daily
    and use earphones for long calls. Blue light from screens is far too weak to harm skin. The real
    effect of screen time is on sleep and posture, so put it down half an hour before bed.
  exercise_ids: [screen-break]

- id: event-spot
  question: I have a spot just before a big event. What can I do?
  phrasings:
    - huge zit right before prom
    - i have a date tomorrow and a massive pimple
    - spot came up before my party this weekend
    - picture day is friday and i have a pimple on my nose
    - wedding in two days and im breaking out
    - big spot on my chin and an interview tomorrow
    - school photos on thursday and my chin is covered in spots
    - breakout right before a big day
    - pimple before prom
    - zit and wedding tomorrow
    - spot on picture day
    - breakout before a date
    - pimple before my interview
    - I have a party tonight and a new spot, what do I do?
    - should i pop a zit the night before graduation
    - How do I deal with a blemish two days before a big event?
    - huge spot and school photos are in the morning
    - Tomorrow is my ceremony and came a pimple, help.
    - can i try a new spot cream right before my birthday party
    - Will people notice one pimple at my presentation?
    - ice or patch for a spot before the dance
    - woke up with a zit on the day of my audition
    - what to do with a pimple the evening before eid
    - Of course my skin waited until the eve of my sister's wedding to grow a second nose. What can I do by tomorrow?
    - homecoming is in 24 hours and there's a giant red zit right in the middle of my cheek, save me
    - I'm having professional headshots taken on Friday and a spot has just surfaced. How do I handle it between now and then?
    - first date tomorrow night and my chin has decided to bring a plus one
    - Should I squeeze it or cover it? My quinceañera is this weekend and a pimple turned up this morning.
    - months of clear skin and the day before i go on stage i get a beacon on my forehead
    - My engagement party starts in six hours, and I need a damage control plan for one very badly timed spot.
    - huge zit and i have a party tomorrow
    - i have a pimple and a date tonight
  answer: >-
    Don't squeeze it: a flat spot is easier to cover than a scab. Hold wrapped ice on it for a few
    minutes to calm the swelling, and wear a hydrocolloid patch overnight. A dab of 2.5% benzoyl
    peroxide is another option, if you've used it before. Try nothing new. On the day, tap on a
    little concealer; people notice far less than you do.
  subject_id: event-prep

- id: spot-treatment-order
  question: When do I apply a spot treatment?
  phrasings:
    - does spot treatment go before or after moisturiser
    - how do i use spot cream
    - should i put spot gel all over or just on the spot
    - how often can i apply spot treatment
    - can i wear spot treatment under makeup
    - where does acne cream go in my routine
    - which spot treatment should i buy
    - spot cream before or after moisturiser
    - when to apply acne gel
    - spot treatment morning or night
    - where does zit cream go
    - pimple gel on damp skin?
    - At which step do I use my spot treatment?
    - how many times a day should blemish gel go on
    - Can I put moisturiser first if my spot cream stings?
    - should my face be dry before acne treatment
    - The cream for pimples goes in which moment?
    - how thick a layer of spot gel do i use
    - Does spot treatment go straight after cleansing?
    - do i moisturise on top of pimple cream
    - is bedtime the best time for acne cream
    - how do i fit a spot treatment into my routine
    - I've got cleanser, moisturiser and a little tube of spot gel lined up on the sink. Where in the queue does the gel go?
    - if i put the zit cream on first won't my lotion just smear it everywhere, which way round is right
    - The box only says apply to affected area, which isn't much help. Should spot treatment be used in the morning or evening?
    - been dabbing acne gel on as the very last thing over all my creams and wondering if it even gets through
    - When do I use a blemish treatment? I wash at night, then do serum and cream, and I've just added one.
    - my sister says spot stuff goes on bare skin and my friend says over moisturiser, settle it please
    - I bought my first ever pimple treatment today and need to know at what point in the routine to put it on.
    - spot treatment before or after moisturiser
    - when in my routine do i use a spot treatment
  answer: >-
    Apply a spot treatment after cleansing, on dry skin, and before moisturiser; if it stings, put
    the moisturiser on first. Use a thin layer once a day to begin with, usually at night. Salicylic
    acid suits clogged pores and 2.5% benzoyl peroxide suits red spots. Pick one, and wear sunscreen
    in the morning.
  subject_id: spots

- id: spot-prevention
  question: How do I stop new spots from coming?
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
    - how to prevent pimples
    - stop new spots forming
    - keep breakouts away
    - avoid getting zits
    - stay clear after acne
    - How do I stop spots before they start?
    - should i keep using salicylic when my skin is clear
    - Which habits keep pimples from coming back?
    - do i treat the whole area to prevent new ones
    - How to avoid that new pimples appear?
    - one goes and another comes, how do i stop the cycle
    - What's a good preventative routine for breakouts?
    - can i head off future blemishes
    - how do i keep acne from returning
    - ways to get fewer spots in the first place
    - It's like whack a mole, I clear one spot and two more pop up elsewhere. How do I stop them coming at all?
    - my skin is finally clear for the first time in a year and i'm desperate to keep the pimples from coming back
    - I'm always reacting to breakouts after they appear. What can I do daily so they never get started?
    - my older siblings all got spots at fourteen and i'm thirteen, can i prevent them
    - How do I get ahead of it? I'm good at calming individual zits but there's a new one every few days.
    - sick of playing firefighter with patches, i want to stop the fires starting
    - Prevention is better than cure, so I'd like a list of things that cut down the number of new spots.
    - how do i prevent pimples
    - how to stop getting breakouts
    - how to keep spots from coming back
    - how to prevent breakouts
    - how do i stop new spots forming
  answer: >-
    To prevent breakouts, cleanse gently twice a day and after sweating, and choose non-comedogenic
    moisturiser and sunscreen. Use one mild treatment, such as salicylic acid, on the whole area
    where you get spots, even when it's clear. Keep hands, hair products and old pillowcases off
    your face, and allow eight to twelve weeks.
  subject_id: spots

- id: spot-types
  question: What's the difference between blackheads, whiteheads and pimples?
  phrasings:
    - blackhead vs whitehead
    - what are the different types of spots
    - what is a pustule
    - whats the white stuff in a pimple
    - are blackheads and whiteheads the same thing
    - what kinds of acne are there
    - types of spots
    - what is a comedone
    - pimple or whitehead difference
    - kinds of acne explained
    - Why are some clogged pores black and others white?
    - what makes a pimple different from a blackhead
    - Are zits, whiteheads and blackheads the same thing?
    - what's an open versus closed comedo
    - Which is the difference between the types of pimples?
    - why do some spots have pus and some don't
    - Which ingredient goes with which kind of blemish?
    - how do i tell what sort of spot i have
    - can a whitehead turn into a red pimple
    - inflamed vs non inflamed spots
    - I seem to have the full collection, black ones, white ones and red ones. What's the difference between them all?
    - products say for blackheads or for pimples or for whiteheads and i thought a spot was a spot
    - My friend and I are arguing about whether a whitehead is simply a blackhead with a lid. Who's right?
    - can you give me a spotter's guide to spots, like which is which and what each one needs
    - What do papule, pustule and comedone mean? I keep reading them in reviews and can't match them to anything.
    - english isn't my first language and i mix up pimple blackhead and whitehead, please explain each
    - I'd like to understand how the different sorts of blemish are related before choosing between salicylic acid and benzoyl peroxide.
    - whats the difference between whiteheads and blackheads
  answer: >-
    They all start as a pore clogged with oil and dead skin. A blackhead is open, so the plug
    darkens in the air, and a whitehead is closed. A pimple is a clog that has become inflamed, so
    it's red and may hold pus. Salicylic acid suits the first two, and benzoyl peroxide the red
    ones.
  subject_id: spots

- id: spot-duration
  question: How long does a spot take to go away?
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
    - when will this spot go
    - zit healing time
    - days for a spot to clear
    - pimple still here after a week
    - How long does a spot take to heal if I leave it alone?
    - is two weeks normal for one pimple
    - Do big spots take longer to go than small ones?
    - what's the life cycle of a zit in days
    - In how many days disappears a pimple?
    - will this blemish be gone in five days
    - How long is too long for a spot to hang around?
    - do spots go away on their own and how soon
    - average time for a pimple to flatten
    - day four of this spot, how much longer
    - This pimple has been with me so long I'm thinking of charging it rent. How long do they normally stay?
    - being good and not touching it but it's been six days, when does it actually leave
    - A small spot came up on Monday. If I do nothing at all, roughly which day should it be gone?
    - my friend's zits vanish in two days and mine take ten, what's the usual timeline
    - How long from first bump to completely healed? I'd like to know what to expect so I stop checking.
    - got my first ever pimple and i have no idea if it's a days thing or a months thing
    - One spot on my cheek is taking its sweet time, and I'm wondering what the typical healing period is.
    - how long does a pimple take to go away
  answer: >-
    A small spot usually settles in three to seven days, and a deep one can take two weeks or more.
    Leaving it alone, or covering it with a hydrocolloid patch, is the fastest route. Any flat mark
    fades over the following months with daily sunscreen. Have a doctor look at one that hasn't
    healed in a month.
  subject_id: spots

- id: adult-spots
  question: Why do I still get spots as an adult?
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
    - adult acne why
    - still getting pimples at 30
    - spots in my forties
    - too old for zits
    - grown up breakouts
    - Why am I breaking out at 27 when I never did as a teen?
    - is it common for adults to get spots
    - How should I treat blemishes on mature skin?
    - teen acne products are too harsh for me at 35
    - I have 32 years and still pimples, is normal?
    - what causes breakouts long after puberty
    - Is azelaic or salicylic better for adult breakouts?
    - wrinkles and pimples at the same time
    - thought i'd have outgrown spots by now
    - routine for late onset acne
    - I have a mortgage, two children and a pension plan, so why do I still have the skin of a fifteen year old?
    - they promised spots would stop after school and here i am at twenty nine buying pimple patches
    - I sailed through my teens with clear skin and began breaking out at thirty eight. What's behind it?
    - bit awkward teaching teenagers when i have more zits than they do, what works at my age
    - Could my rich anti-ageing cream be the cause? I'm forty six and suddenly getting spots again.
    - grey hairs and pimples in the same mirror feels deeply unfair, why does this happen to adults
    - I'm a man in my mid thirties who still gets regular breakouts and I'd like an approach meant for grown skin.
  answer: >-
    Spots are common in adults too, usually because of hormones, stress or heavy skin and hair
    products. Adult skin dries out more easily, so use a gentle cleanser, a non-comedogenic
    moisturiser and sunscreen, with one treatment such as salicylic or azelaic acid. If they're
    deep, or no better in three months, a pharmacist or doctor can offer more.
  subject_id: spots

- id: dry-from-treatment
  question: My spot treatment is drying out my skin. What now?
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
    - acne cream is drying me out
    - peeling from spot treatment
    - dry and spotty at once
    - benzoyl peroxide made me flaky
    - salicylic dried my face
    - Should I stop my pimple gel if my skin is flaking?
    - how do i treat spots without getting so dry
    - Can I sandwich my acne treatment with moisturiser?
    - how often should i use spot cream if it makes me peel
    - The gel for pimples leaves my skin very dry.
    - can i scrub off flakes from my blemish treatment
    - Which cleanser while my acne products are drying?
    - flaky rings around every spot i treat
    - how long to pause a drying spot gel
    - my zit wash leaves me tight and scaly
    - The spot gel is working on the pimples but now I'm shedding like a snake. How do I keep going without the dryness?
    - swapped my zits for flakes, using an acne wash plus pads plus a cream every day and my face is a desert
    - I got keen and used benzoyl peroxide twice daily for a week, and now my chin is peeling. What now?
    - if i use the treatment i'm dry and if i skip it i'm spotty, is there a middle ground
    - How do I fix the dryness from my blemish lotion? Make-up clings to all the crispy bits where I've applied it.
    - my son's acne kit has left his cheeks like puff pastry and he wants to quit it
    - I somehow have breakouts and flaking together ever since starting a salicylic treatment, and I need to rebalance.
  answer: >-
    When skin is both dry and spotty, use your treatment less often: pause for a few days, then
    restart two or three times a week with a thin layer. Wash with a gentle, non-foaming cleanser,
    and apply a non-comedogenic moisturiser with ceramides before and after the treatment. Don't
    scrub the flakes, and keep to one active.
  subject_id: barrier

- id: sun-and-spots
  question: Do sun and sea water clear spots?
  phrasings:
    - does tanning clear spots
    - does the sun help acne
    - does sun exposure help spots
    - does the sun clear up acne
    - is sea water good for spots
    - why is my skin better on holiday
    - does sunlight dry out pimples
    - my spots come back after summer
    - does sun clear acne
    - tanning for pimples?
    - beach cleared my skin
    - sunshine dries out zits?
    - Why is my skin clearer on holiday?
    - should i sunbathe to get rid of breakouts
    - Does swimming in the ocean help acne?
    - spots came back after my vacation
    - The sun is curing the pimples, true?
    - should i skip sunscreen so the sun can dry my spots
    - Does a tan heal blemishes or only hide them?
    - is uv good for a spotty face
    - can i copy the seaside effect on my acne
    - why do pimples seem better in summer sun
    - Two weeks in Greece and my spots vanished, then I came home and they all returned. Was it the sun or the sea?
    - my nan says go sit in the garden and let the sun burn those pimples off, does that work
    - Surfers always seem to have clear skin. Is salt water and sunshine really a cure for breakouts?
    - thinking of bottling some sea water to take home because my face loved the beach
    - Will lying in the sun help my spots? They look much less red whenever I have a bit of colour.
    - planning to spend all summer outside so my acne dries up before school starts, good plan?
    - Every August my breakouts seem to fade and by late September they're worse, so I wonder what sunlight really does.
  answer: >-
    Sun and sea water don't clear spots. A tan hides redness and salt dries the surface for a while,
    but UV darkens the marks that spots leave, and breakouts often return afterwards. Holiday skin
    mostly comes from more sleep and less stress. Keep up your routine, with a non-comedogenic
    sunscreen.

- id: spots-routine
  question: Should I moisturise or exfoliate over spots?
  phrasings:
    - should i moisturise over a pimple
    - can i exfoliate when i have spots
    - should i cover a spot or let it breathe
    - do i put sunscreen on top of spots
    - should i avoid spots when i apply products
    - should i dry a spot out or keep it moist
    - can i scrub pimples off
    - moisturise over pimples?
    - can i exfoliate with spots
    - should spots breathe
    - sunscreen on top of zits
    - scrub during a breakout?
    - Do I put cream on active spots or go around them?
    - should i stop my routine while i'm breaking out
    - Will moisturiser make my pimples worse?
    - is a cleansing brush ok over blemishes
    - Can I put the hydrating cream above the pimples?
    - is it better to leave a zit bare and dry
    - What's a gentle way to exfoliate spotty skin?
    - do i wash right over my spots
    - does lotion feed acne
    - can i use an exfoliating glove on pimples
    - I've been steering my moisturiser around each spot like traffic cones. Is it fine to just go straight over them?
    - mum says leave the pimples with nothing on so the air gets to them, should i skip cream and spf
    - My instinct during a breakout is to scrub until it's smooth. Is exfoliating over spots a bad idea?
    - it feels wrong putting something creamy on top of a zit, like watering a weed
    - Should I carry on as normal when I've got several spots, or pause the moisturiser and sunscreen until they dry up?
    - today's task says moisturise but i have a fresh cluster of pimples on my cheek, do i still do it there
    - I own a spinning face brush and a grainy polish, and I'm unsure whether either can be used while I'm spotty.
  answer: >-
    Keep cleansing, moisturising and using sunscreen over spots, with a light touch and
    non-comedogenic products; they don't need to dry out or breathe, and a hydrocolloid patch helps
    them heal. Skip scrubs and brushes, which inflame them. A mild salicylic acid is the gentle way
    to exfoliate spotty skin.
  subject_id: spots

- id: spots-spreading
  question: Can spots spread?
  phrasings:
    - is acne contagious
    - can i catch spots from someone
    - does popping a spot spread it
    - can kissing give you pimples
    - why do my spots come in clusters
    - can pimples spread
    - catch spots from kissing?
    - why do zits come in clusters
    - spots multiplying
    - Can I give my breakouts to someone else?
    - does one pimple cause more next to it
    - Will touching a spot spread it across my face?
    - can you catch acne from a friend
    - The pimples can pass to other person?
    - does pus from a zit make new ones
    - Why do my spots appear in little groups?
    - can washing move acne to clear areas
    - are blemishes infectious
    - one spot became three in the same place
    - My boyfriend has acne and we're cheek to cheek a lot. Can I catch it from him?
    - it started as a single pimple and now it's invited the whole family round, do they spread to their neighbours
    - A kid at school won't sit near me in case he gets my spots. That isn't how it works, is it?
    - scared that rubbing in moisturiser drags the bacteria from my chin spots to the rest of my face
    - Could I pass pimples to my baby by cuddling her? I've a few on my jaw right where her head rests.
    - borrowed my spotty cousin's hoodie and now i'm paranoid that acne is catching
    - My breakouts always come in tight bunches like grapes, and I wonder if each spot is seeding the next.
  answer: >-
    Ordinary spots aren't contagious, so you can't catch them or pass them on. They come in clusters
    because neighbouring pores clog for the same reasons, and squeezing can inflame the skin around
    one. Cleanse gently, treat the whole area with mild salicylic acid, and keep your hands off.
  subject_id: spots

- id: nose-spots
  question: Why do I get spots on my nose and between my brows?
  phrasings:
    - why do i get spots on my nose
    - what helps spots on my nose
    - why do i get spots between my eyebrows
    - pimple on the tip of my nose
    - i break out in my t zone
    - spots after plucking my eyebrows
    - pimple on my nose
    - spots between eyebrows
    - zit on nose tip
    - breakouts between my brows
    - nose keeps getting spots
    - Why do I get pimples in the crease of my nose?
    - can plucking cause spots between the brows
    - How do I stop zits on the bridge of my nose?
    - do my frames cause nose pimples
    - Always a pimple comes on my nose, why?
    - what helps red spots on the sides of my nose
    - Why is the bit between my eyes so prone to breakouts?
    - should i clean tweezers to avoid brow pimples
    - blemishes by my nostrils again
    - what to use on recurring nose zits
    - I look like Rudolph about once a month thanks to a spot right on the end of my nose. Why always there?
    - keep getting a third eye pimple dead centre between my eyebrows, what's causing it
    - After tidying my monobrow I always get two or three spots in that gap. How can I prevent them?
    - my cheeks and chin are fine but my nose gets one zit after another like it's a hobby
    - What can I do about pimples on my nose? They're proper red ones, not blackheads, and mostly near my specs.
    - there's a little triangle from my brows down my nose where all my spots live
    - The space between my eyebrows is forever bumpy with spots, and I'd like to know why that patch is so troublesome.
  answer: >-
    Your nose and the skin between your brows have the most oil glands, so pores clog easily there,
    and glasses or plucking add irritation. Cleanse twice a day, use mild salicylic acid on the area
    a few times a week, and clean your frames and tweezers. Don't squeeze; use a hydrocolloid patch.
  subject_id: spots

- id: neck-spots
  question: Why do I get spots on my neck or scalp?
  phrasings:
    - why do i have spots on my neck
    - spots on my scalp
    - pimples on the back of my neck
    - breaking out under my collar
    - bumps on my scalp from hair products
    - pimples on my neck
    - scalp spots
    - zits on my nape
    - spots in my hair
    - neck breakouts why
    - Why do I get pimples on the back of my neck?
    - can shirt collars cause neck spots
    - Is there a shampoo for scalp breakouts?
    - does hair wax give you zits on your head
    - I have pimples in the head under the hair.
    - how do i clear blemishes on my throat area
    - Could leftover conditioner cause spots on my neck?
    - breaking out on my neck after sport
    - little pimples on my scalp when i brush
    - what wash helps neck acne
    - My comb keeps finding pimples hidden in my hair like landmines. Why would I get spots on my scalp?
    - since starting a job with a shirt and tie i've had a ring of zits round my neck
    - I have long hair that sits on my neck all day, and the skin underneath keeps breaking out. What should I do?
    - got a fresh fade and it revealed a bunch of spots on the back of my head and nape
    - How do I deal with spots on the sides of my neck? My face is clear and I never thought to wash down there.
    - started oiling my scalp and now there are pimples along my parting and crown
    - Every tennis season I get a crop of spots below my hairline at the back, right where the sweat collects.
  answer: >-
    Spots on the neck and scalp usually come from sweat, hair products, collars or shaving. Wash
    after sport, rinse conditioner out fully, go lighter on oils and wax, and take your cleanser
    down your neck. A wash or shampoo with salicylic acid helps. If they're sore or itchy, ask a
    pharmacist.
  subject_id: spots

- id: nappy-cream
  question: Does nappy cream work on spots?
  phrasings:
    - sudocrem for pimples
    - nappy cream on face
    - diaper cream for acne
    - calamine on spots
    - antiseptic cream on pimples
    - sudocrem overnight
    - does sudocrem get rid of pimples
    - can i use sudocrem as a face mask
    - will nappy rash cream clog my pores
    - is savlon any good for spots
    - does germolene help a pimple
    - why do people put baby cream on spots
    - can sudocrem be my moisturiser
    - does calamine lotion dry out breakouts
    - what is face basting with diaper cream
    - will sudocrem take the redness out of a spot
    - can sudocrem make breakouts worse
    - pimple patch or sudocrem
    - is bepanthen good for a zit
    - is it bad to sleep in sudocrem
    - my nan puts sudocrem on everything and told me to try it on my chin
    - the only thing in our bathroom is my baby brother's nappy cream, will it help my spot
    - i saw a girl cover her whole face in white diaper cream before bed
    - i dabbed sudocrem on a pimple last night and wonder if i should keep going
    - since using nappy cream every night i seem to have more little clogged bumps
    - my mum says antiseptic cream kills the germs in spots, does it work that way
    - people online are wearing pink calamine lotion to dry up their breakouts
    - a tub of sudocrem is much cheaper than spot gel so could i use that instead
    - nappy cream on spots
    - does sudocrem work on spots
  answer: >-
    Nappy creams such as Sudocrem contain zinc oxide, which can soothe redness a little, but they
    aren't made to treat spots. They're thick and greasy, so they may clog pores, especially as an
    all-over mask, and their lanolin or fragrance can irritate. One small dab is unlikely to do
    harm. Calamine and antiseptic creams don't unclog pores either. A hydrocolloid patch or mild
    salicylic acid works better.
  subject_id: home-remedies

- id: makeup-over-patch
  question: Can I wear make-up over a pimple patch?
  phrasings:
    - concealer over patch
    - hide a pimple patch
    - foundation on spot sticker
    - patch under makeup
    - invisible daytime patches
    - sunscreen over patch
    - does the patch go on before or after foundation
    - how do i make a spot patch less obvious
    - will a hydrocolloid patch stick on top of makeup
    - can i put concealer on a zit sticker
    - which patches work best under makeup
    - does a patch still work with makeup on top
    - how do i blend the edges of a pimple patch
    - can i powder over a shiny patch
    - why does my patch lift when i do my base
    - do i put spf on top of a spot patch
    - can i keep the same patch after removing makeup
    - will people see my patch under skin tint
    - should i use a sponge over a pimple patch
    - how do i cover a hydrocolloid dot
    - i want to wear a patch to school but hide it under a bit of concealer
    - i did my whole face and then the spot sticker would not stay on
    - there is a ring showing where my foundation meets the edge of the patch
    - i have work in an hour and want to keep my patch on beneath my makeup
    - my patch catches the light in photos so can i put something over it
    - i pick at my spot unless it is covered, but i still want to wear foundation
    - every time i blend my base the little patch slides off my chin
    - i bought thin patches for daytime and need to know what order everything goes in
  answer: >-
    Make-up can go over a thin, clear pimple patch. Press the patch onto clean, dry skin first,
    because it won't stick over cream or foundation, then apply moisturiser and sunscreen around and
    over it. Tap a little concealer on top without rubbing, and set it with powder. Matte patches
    with thin edges show least. Peel it off when you cleanse, and use a fresh one next time.
  subject_id: concealer

- id: fungal-acne
  question: What is fungal acne?
  phrasings:
    - fungal acne meaning
    - is fungal acne real
    - fungal acne safe
    - what is malassezia
    - fungal acne trend
    - fungal versus normal acne
    - how is fungal acne different from ordinary spots
    - how common is fungal acne really
    - what does fungal acne safe mean on a product
    - why do people wash their face with dandruff shampoo
    - are tiny bumps always fungal
    - what causes so called fungal acne
    - does everyone have yeast on their skin
    - do i need to buy fungal safe skincare
    - is fungal acne just an internet thing
    - does sweat have anything to do with fungal acne
    - where on the body does fungal acne appear
    - who can tell fungal acne from clogged pores
    - do oils feed skin yeast
    - can you explain fungal acne simply
    - every comment under skincare videos says it must be fungal acne and i do not know the term
    - i found a website that checks if products are fungal acne safe, should i care
    - my friend decided from one video that she has fungal acne, is it that common
    - people are putting anti dandruff shampoo on their foreheads and i am curious why
    - i had never heard of yeast causing spots until this week, is that a real thing
    - an influencer threw out all her creams because of malassezia and it sounded extreme
    - i read an article on fungal acne and still do not get how it differs from whiteheads
    - a moisturiser i like is advertised as fungal safe and i wondered what that is about
  answer: >-
    "Fungal acne" is a nickname for small, itchy, same-sized bumps caused by a yeast that lives on
    everyone's skin, usually on the chest, back or hairline. It's less common than videos suggest:
    most tiny bumps are ordinary clogged pores. Showering after sweat and avoiding heavy oils help
    with both. I can't tell which you have, so ask a pharmacist or doctor before trying dandruff
    shampoo or other treatments.
  is_suggested: false

- id: spots-after-waxing
  question: Why do I get spots after waxing or threading?
  phrasings:
    - bumps after waxing
    - threading breakouts
    - pimples after plucking
    - waxing aftercare
    - whiteheads after wax
    - red after threading
    - how do i stop breaking out after a lip wax
    - why do tiny bumps appear after eyebrow threading
    - what should i put on my skin after waxing
    - how long do post wax bumps last
    - can i wear makeup right after threading
    - is it normal to get whiteheads after waxing
    - can i go to the gym after a wax
    - when can i exfoliate after waxing
    - why does tweezing give me little spots
    - how do i calm my skin after wax strips
    - should i use oil after a facial wax
    - does sugaring cause breakouts too
    - how do i prep my skin so waxing won't cause spots
    - can i squeeze the bumps from threading
    - i had my brows threaded on saturday and now there are tiny white bumps around them
    - every time i wax my moustache area i swap the hair for a row of pimples
    - i am getting my first face wax next week and want to avoid the breakout people mention
    - the salon rubbed oil on after waxing and two days later i had little spots
    - i used wax strips at home last night and my skin is a bit bumpy today
    - i went running straight after my wax and wonder if that caused these bumps
    - i like how smooth threading is but i always get a few spots afterwards
    - i have a party three days after my lip wax, will the bumps be gone by then
  answer: >-
    Pulling hair out irritates each follicle, so small bumps are common after waxing, threading or
    plucking, and they usually settle within a few days. Start with clean skin and tools, and use a
    cool compress afterwards. For a day, avoid touching, make-up, heavy oils, heat and hard
    exercise. Don't squeeze, and wait a few days before exfoliating. If bumps spread or become
    painful, ask a pharmacist.

- id: spots-sex-myth
  question: Does masturbation cause spots?
  phrasings:
    - nofap and acne
    - masturbation and pimples
    - nofap glow
    - does abstinence clear skin
    - masturbation acne myth
    - semen retention skin
    - is it true that masturbating gives you spots
    - will nofap give me clearer skin
    - does masturbation change your hormones enough for acne
    - is the nofap glow real
    - does sex cause breakouts
    - can nofap change your face
    - would quitting masturbation stop my pimples
    - is there science linking masturbation and acne
    - does having sex clear up your skin
    - why do people say masturbation causes acne
    - does no nut november help skin
    - can masturbation make your face oily
    - does masturbating cause dark circles
    - are my spots a sign of masturbation
    - this is awkward to ask but i heard that masturbation is why people get spots
    - a forum claims ninety days of nofap will clear my skin, is that true
    - someone said you can tell who masturbates from their pimples and it sounded made up
    - i tried nofap for a month and my skin is exactly the same
    - videos keep promising a glow from abstinence and i want to know if it is nonsense
    - i do not want to ask anyone in person whether masturbating affects acne
    - my friend reckons nofap balances your hormones so you stop breaking out
    - i read an old claim that sexual activity causes spots and wondered what the evidence says
  answer: >-
    Masturbation doesn't cause spots, and avoiding it doesn't clear them or change your face; that's
    an old myth. It has no lasting effect on your hormone levels. The idea probably arose because
    spots and sexual feelings both begin at puberty, when hormones make skin oilier. Spots are
    nobody's fault. A gentle cleanser, a light moisturiser and one mild treatment are what help,
    over eight to twelve weeks.
  subject_id: spots
  is_suggested: false

- id: lifting-spots
  question: Does lifting weights cause spots?
  phrasings:
    - lifting and acne
    - gym acne
    - weight training pimples
    - testosterone from lifting spots
    - bodybuilding breakouts
    - gym equipment spots
    - does building muscle give you acne
    - can heavy lifting make me break out
    - why have i got more spots since joining the gym
    - do workouts raise hormones enough to cause pimples
    - should i stop lifting to clear my skin
    - can gym benches cause spots
    - does strength training make skin oilier
    - is leg day bad for acne
    - why do so many lifters have spots
    - how do i lift without breaking out
    - does a barbell on my back cause pimples
    - is cardio better for spots than weights
    - do compression tops at the gym cause breakouts
    - does the testosterone boost from training affect skin
    - i began weight training two months ago and my forehead has been spottier since
    - a guy at the gym told me squats spike testosterone and that is why i break out
    - i love lifting but wonder if i have to choose between it and clear skin
    - i get little spots right where the bench touches my shoulders
    - i am about to start a strength programme and heard it can bring on acne
    - i keep wiping my face with my hands between sets, could that explain the pimples
    - my mum thinks my spots are from all the weights i do, is she right
    - ever since rugby added gym sessions i have noticed a few more breakouts
    - does weight training affect your skin
    - how do i avoid gym breakouts
  answer: >-
    Lifting weights raises testosterone only briefly, and there's no good evidence that this causes
    spots. Gym breakouts usually come from sweat, tight kit, rubbing straps and touching your face.
    Wipe benches or lay down a clean towel, wear a fresh, loose top, and shower soon afterwards with
    a gentle wash. There's no need to stop training for your skin, since exercise helps with sleep
    and stress.
  subject_id: sweat

- id: hair-and-spots
  question: How should I wear my hair if I get spots?
  phrasings:
    - hairstyles for acne
    - hair touching face
    - bangs and spots
    - hair up or down
    - hairstyle spotty cheeks
    - hide spots with hair
    - does wearing my hair down cause cheek spots
    - should i tie my hair back to help my skin
    - can i keep my fringe if i break out
    - is it bad to cover pimples with my hair
    - which hairstyles keep hair off my face
    - do face framing layers cause breakouts
    - what haircut is good for spot prone skin
    - will shorter hair help my spots
    - should i clip my bangs up at home
    - can long hair make jaw spots worse
    - how do i wear my hair for pe with spots
    - do headbands help keep skin clear
    - is a half up style better for breakouts
    - should i avoid curtain bangs with acne
    - i wear my hair forward to cover my cheeks but wonder if that brings more spots
    - i want to get a fringe and my mum says it will make me break out
    - my curls rest on my face all day and i use a lot of product in them
    - i need an easy everyday style that keeps hair away from my breakouts
    - the side where my hair falls seems to get more pimples than the other
    - i do not like a tight ponytail so how else can i keep my hair off my skin
    - i am booking a haircut and want something that works with spotty skin
    - my teacher lets us wear hair down but would tying it up be better for my spots
    - can greasy hair cause spots
  answer: >-
    Any hairstyle is fine with spots, and you don't need to hide them. Hair can carry oil and
    styling products onto skin, though, so a loose ponytail, plait, half-up style or clips help,
    especially for sport and sleep. If you like a fringe or layers around your face, keep them clean
    and free of heavy oils and wax, and pin them back at home. Wash headbands weekly.

- id: sudden-breakout
  question: Why am I suddenly breaking out?
  phrasings:
    - sudden breakout out of nowhere, why
    - my clear skin suddenly has acne
    - worst breakout of my life, what happened
    - my face exploded with spots this week
    - huge breakout and i have no idea why
    - why has my skin suddenly got so bad
    - unexpected breakout, any explanations
    - never had acne and now im covered
    - my skin is freaking out, what do i do
    - my skin has gone crazy lately
    - breaking out since i moved to a new city
    - random flare up all over my cheeks
    - my acne came back all of a sudden
    - what could be causing this breakout
    - my skin was fine until last month and now its all spots
    - how do i calm a bad breakout
    - help, massive breakout
    - why is my skin acting up
  answer: >-
    A sudden breakout usually follows a change in the last month or so: a new skin or hair product,
    stress, short sleep, hot weather or hormones. Stop anything new, keep to a gentle cleanser, a
    light moisturiser and sunscreen, and don't pick or scrub. Most flares settle in two to four
    weeks. If it's painful, scarring or still spreading after that, ask a pharmacist or doctor.
  subject_id: spots

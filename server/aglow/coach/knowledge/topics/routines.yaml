- id: routine-basics
  question: What's a good routine for a beginner?
  phrasings:
    - where do i start with skincare
    - simple skincare routine
    - i have never done skincare what do i need
    - basic routine for a teenager
    - what products do i actually need
    - bare minimum skincare
    - give me a skincare routine
    - i only use water on my face what should i add
    - how do i take care of my skin
    - skincare essentials
    - what should a 14 year old use on their face
    - im new to all this what should i buy first
    - easiest three step routine
    - how to get good healthy skin
    - how do i start a skincare routine
    - what does a basic skincare routine look like
    - can you make me a routine
    - whats a good daily skincare routine
    - i want to get into skincare but its overwhelming
    - total beginner here what should i be doing for my skin
    - what should i be putting on my face every day
    - help me build a simple routine
    - what are the most important steps in skincare
    - i have no clue about skincare
    - how should i look after my face
    - best skincare routine for teens
    - if i only buy three things what should they be
    - what is the most important skincare product
    - i dont have a routine yet
    - any advice for better skin
    - how can i improve my skin
    - i know nothing about skincare where do i begin
    - what is a good routine
    - suggest a routine for me
    - what skincare should i be doing
    - what three products do i need
    - can you recommend a simple everyday routine
    - what are the basics
    - do i need more than cleanser and moisturiser
    - skin
    - my skin
    - skincare
    - help with my skin
    - routine
    - whats the simplest routine that actually works
    - how do i put together a routine
    - what are the core products everyone needs
    - where should a complete newbie begin
    - can you build me a routine for morning and night
    - what should a daily routine include
    - i just use soap and water what should i change
    - how many steps should a beginner routine have
    - what do dermatologists say the basics are
    - starter kit for skincare
    - ok so i literally know nothing about skincare where do i even begin
    - need a no nonsense routine 3 products tops
    - 22m never done skincare where to start
    - is cleanser and moisturiser enough or do i need more
    - yo whats like the starter pack for skincare
    - my daughter says i need a proper routine what counts as one
    - 14 yr old need easy routine
    - can you tell me a routine to follow
    - im starting from zero what do i buy
    - make me a skincare routine
    - what products do i need
    - build me a simple routine
    - a routine for beginners
    - skincare tips
    - beginner skincare routine
    - basic routine please
    - never done skincare before
    - skincare 101
    - What products does a complete newbie need?
    - can you give me a simple routine for morning and night
    - What are the essentials for looking after my face?
    - i want to start taking care of my skin but know nothing
    - Is cleanser, moisturiser and SPF enough to begin with?
    - how do i build my first skincare regimen
    - I am new in skin care, what simple things I need?
    - What's a good starter routine?
    - how long do i stick to the basics before adding more
    - Set me up with an easy daily face care routine.
    - My entire regime so far has been whatever water hits me in the shower. What should a total beginner do?
    - everyone at school has a routine and i just have a face, can you tell me the basic steps from scratch
    - Where does a novice begin? I walked into Sephora, saw nine thousand bottles and walked straight back out.
    - new year new me and all that, i own zero products and want a simple everyday routine to get going
    - I downloaded this on a whim and don't know a cleanser from a ceiling fan, so start me at the very beginning.
    - My son has asked me for a first skincare routine, and as I've never had one either we'd like to learn the basics together.
    - decided it's time to act like a grown up and look after my skin, what's the standard starter set and when do i use it
  answer: >-
    Start with three basics: a gentle cleanser, a moisturiser and a broad-spectrum sunscreen of SPF
    30 or more. In the morning, cleanse or rinse, moisturise, then apply sunscreen. At night,
    cleanse and moisturise. That simple routine is all that most skin needs. Keep it up for a few
    weeks before adding anything, then add only one product at a time.
  subject_id: routine
  skin_note_id: routine

- id: routine-morning
  question: What should my morning routine be?
  phrasings:
    - morning skincare steps
    - what do i put on my face in the morning
    - am routine order
    - what order do i do things in the morning
    - skincare before school
    - what to do to my face when i wake up
    - good daytime routine
    - what products should i use in the morning
    - morning routine before work
    - what does a good morning routine look like
    - steps for my face in the morning
    - what should i do first thing in the morning for my skin
    - am skincare routine
    - what order should my morning products go in
    - simple morning routine please
    - whats the best morning skincare
    - how should i start the day skincare wise
    - what to apply before leaving the house
    - walk me through a morning routine
    - give me a quick morning routine
    - what are the steps in the morning
    - what do i need to do to my skin each morning
    - what should go on my face before school
    - what goes on my face before makeup in the morning
    - what is the ideal am routine
    - do i need to do skincare in the morning
    - what are the morning essentials
    - what steps should i follow each morning
    - give me a 5 min morning routine
    - right so i wake up then what what goes on my face
    - morning routine for oily skin
    - morning routine for dry skin
    - what comes after cleansing in the morning
    - good morning routine?
    - am skincare steps
    - what to do after waking up
    - daytime skincare routine
    - morning face care order
    - What should I put on my face in the morning?
    - how should my skincare go before school
    - Where does serum fit in a morning routine?
    - what are the three steps for the start of the day
    - Can you build me an AM routine?
    - which products are for mornings
    - After I wake, what I should apply on the face?
    - What's the ideal skincare before leaving for work?
    - walk me through a proper morning regimen
    - What does a sensible daytime routine include?
    - My evenings are sorted, but at seven in the morning I just stare at the bottles like a cow at a gate. What should I do?
    - all those get ready with me videos have like twelve morning steps, what's the normal version
    - What belongs in a morning routine? I currently splash, sigh and run for the tram.
    - i've got a cleanser, a vitamin c, a cream and an spf and want to turn them into a routine for when i get up
    - I'm up with the lark to open the bakery and would like a proper set of skincare steps to begin the day.
    - Now that I no longer do the school run I have some time after breakfast, so what should my face be getting?
    - making a sticky note for my mirror with the wake up skincare steps, what do i write on it
  answer: >-
    Keep mornings to three steps, in this order: wash with a gentle cleanser or just lukewarm water,
    apply moisturiser, then finish with a broad-spectrum sunscreen of SPF 30 or more. If you use a
    serum, it goes between cleanser and moisturiser. Make-up goes on last, once the sunscreen has
    settled for a few minutes.
  subject_id: routine
  skin_note_id: routine

- id: routine-night
  question: What should my night routine be?
  phrasings:
    - night skincare steps
    - what do i put on my face before bed
    - pm routine order
    - evening skincare routine
    - what order do i do things at night
    - bedtime routine for my skin
    - what products should i use at night
    - what to do to my face before sleeping
    - do i really need a night routine
    - what does a good night routine look like
    - steps for my face at night
    - what should i do last thing at night for my skin
    - what order should my night products go in
    - simple night routine please
    - whats the best evening skincare
    - what to apply before going to sleep
    - walk me through a bedtime routine
    - should my night routine be different from the morning
    - what should i leave on overnight
    - is it important to do skincare before bed
    - what should i do for my skin before i go to sleep
    - what should i put on my face at night
    - is moisturiser enough at night
    - can i go to bed with just moisturiser
    - what are the steps at night
    - do i have to wash my face before bed
    - give me a night routine
    - what is the ideal pm routine
    - how is a night routine different from a day routine
    - what should the last step at night be
    - why does night skincare matter
    - can i do my night routine early in the evening
    - is it fine to go to bed with just moisturiser on
    - could you outline a sensible evening regimen
    - before bed skincare what is needed
    - evening routine for combination skin
    - night routine for oily skin
    - bedtime routine for dry skin
    - what do i put on my face before sleeping
    - night routine steps
    - pm skincare?
    - what to put on before bed
    - bedtime skincare routine
    - evening face care
    - What should I do to my skin at night?
    - where does a treatment go in the evening routine
    - Can you give me a good nighttime regimen?
    - which products should i use before sleeping
    - Should lip balm be the last thing at bedtime?
    - what's a proper end of day routine for my face
    - Before the sleep what steps I do for skin?
    - How should my evening skincare differ from the morning?
    - can i do my night steps after dinner if i'm sleepy later
    - What does an ideal PM routine look like?
    - I come home wearing a whole day of sunscreen, sweat and city. What should I be doing to my face before bed?
    - mornings i've got down but at night i just brush my teeth and collapse, what am i meant to be doing
    - What's a good evening routine? I'd like a little ritual to go with my camomile tea and my crossword.
    - i want to wake up with nice skin so tell me the steps to do before i go to sleep
    - My girlfriend spends ages in the bathroom at bedtime, and I feel I ought to have some sort of night routine too.
    - I've a face wash, one serum and a pot of cream on the nightstand, and I need them made into an evening routine.
    - saw a video of a girl going to bed covered in tape and masks, what does a normal night skincare routine have in it
  answer: >-
    At night, remove any make-up, then cleanse to take off sunscreen, sweat and oil. Next comes one
    treatment or serum, if you use one, and then moisturiser. Finish with lip balm. There's no need
    for sunscreen. If you're often too tired at bedtime, do the routine straight after dinner
    instead.
  subject_id: routine
  skin_note_id: routine

- id: product-order
  question: What order do I apply my products in?
  phrasings:
    - how to layer skincare
    - correct order of skincare steps
    - serum or moisturiser first
    - does toner go before serum
    - which product goes last
    - does the order of products matter
    - i have cleanser toner serum moisturiser and sunscreen what order
    - do i put serum on before or after moisturiser
    - thin to thick rule
    - where does eye cream go in the order
    - in what order should i use my skincare
    - whats the right sequence for products
    - do i moisturise before or after serum
    - toner or serum first
    - what comes after cleanser
    - what goes on after toner
    - how should i layer my products
    - which do i apply first
    - im confused about what order everything goes in
    - cleanser then what
    - does moisturiser go on last
    - can i put serum on top of moisturiser
    - order to apply skincare
    - do treatments go before or after moisturiser
    - where does serum fit in
    - what step is toner
    - do i use oil before or after cream
    - what order should cleanser serum and moisturiser go in
    - which goes first
    - does it matter what order i put things on
    - am i using my products in the wrong order
    - which comes first the serum or the cream
    - do i put eye cream on before or after my moisturizer
    - wash tone moisturise is that the right order
    - where does niacinamide fit in my routine before or after moisturiser
    - correct order toner serum moisturiser
    - not sure if im putting my stuff on in the wrong order
    - does toner come before the serum or am i doing it backwards
    - i have five bottles and no clue which goes when
    - where does toner go in my routine
    - what goes on first
    - i have a toner serum eye cream oil and moisturiser and no idea of the order
    - what order do products go
    - toner before serum?
    - Does eye cream go on before or after moisturizer?
    - where does face oil come in the sequence
    - What's the correct order of skincare steps?
    - does it matter which product i apply first
    - Why do watery products go before creams?
    - which step is last in skincare
    - Which one is first and which after, toner, cream, essence?
    - Can you put cleanser, toner, serum and cream in order?
    - have i been layering my stuff backwards
    - What comes straight after cleansing?
    - I got a gift set with six bottles and no instructions, and they're lined up like suspects. Which goes on when?
    - been putting my cream on and then my serum for a year and my friend just gasped, is that the wrong way round
    - What's the sequence? I have an oil, an eye gel, a toner, a spot gel and a moisturiser, and I apply them by height.
    - going to number my bottles with a sharpie so i stop getting muddled, give me the order
    - Is there a simple rule for what goes on top of what, because I can never remember it at the sink?
    - Every brand's website lists the steps in a different order, and I'd like one layering order I can trust.
    - i know socks go before shoes but no idea if oil goes before lotion or after
  answer: >-
    Go from thinnest to thickest: cleanser first, then toner if you use one, serum or spot
    treatment, eye cream, moisturiser, and any face oil. In the morning, sunscreen is always the
    last skincare step, before make-up. Light, watery products go first because they can't get
    through a heavier cream. You don't need every step: cleanser, moisturiser and sunscreen are
    enough.
  subject_id: routine

- id: layering-wait
  question: How long should I wait between products?
  phrasings:
    - do i need to wait between skincare steps
    - should serum dry before moisturiser
    - how many minutes between layers
    - can i put everything on straight away
    - how long to let products absorb
    - wait time between moisturiser and sunscreen
    - how long to leave between each product
    - should i let each layer dry
    - do i have to wait before applying the next step
    - how long after serum can i moisturise
    - how soon after sunscreen can i do makeup
    - do products need time to sink in
    - should there be a pause between steps
    - do i have to leave a gap between putting on serum and moisturiser
    - must i stand around waiting for each thing to dry
    - can i put spf straight on top of moisturiser or do i wait
    - is 10 seconds between products long enough
    - do i let each product dry before the next one
    - can i apply everything straight after each other
    - how long between products
    - wait after serum?
    - do i let each layer dry
    - gap between skincare steps
    - can i apply everything straight away
    - How many seconds should I leave before moisturiser?
    - do i need to wait for toner to absorb
    - How long should sunscreen set before make-up?
    - is 30 seconds enough between layers
    - How can I tell a product has sunk in enough for the next?
    - do you really have to wait 20 minutes between steps
    - How much minutes I wait from one cream to other?
    - Should I pause between moisturiser and SPF?
    - can the next thing go on while my face is still tacky
    - Is there a waiting time after each product?
    - I stand there fanning my face with a magazine between every step like a Victorian lady. How long do I actually need to wait?
    - i slap all three things on in about ten seconds flat, am i supposed to be leaving gaps
    - How long does each layer need? Someone told me five minutes apiece, which would make me late for everything.
    - my sister sets a timer between her serum and her cream and says otherwise they cancel out, is that needed
    - I usually make the bed between serum and moisturiser, and I wonder whether that's too long a break or too short.
    - With one bathroom and five people hammering on the door, I need the minimum drying time between products.
    - my essence stays wet for ages and i get impatient, can i go in with lotion before it's absorbed
  answer: >-
    About 30 to 60 seconds is plenty: wait until a layer has absorbed and no longer feels wet, then
    apply the next. Moisturiser can go straight onto slightly damp skin. Give sunscreen a few
    minutes to set before make-up, and apply it about 15 minutes before you go outside.
  subject_id: routine

- id: results-time
  question: How long until I see results?
  phrasings:
    - when will my skin get better
    - how long does skincare take to work
    - how many weeks before i notice a difference
    - how fast will i see changes
    - my skin is not improving
    - how long before skincare shows results
    - when should i expect to see improvement
    - how long will it take for my skin to clear
    - how quickly does skin improve
    - will i see results in 30 days
    - how long does it take to get clear skin
    - is it normal not to see results yet
    - my skin looks the same as when i started
    - how long does a glow up take
    - when will i start noticing changes
    - how long until my spots clear up
    - how long until i notice anything
    - is a month long enough to see a change in my skin
    - how many days before my skin looks better
    - when does skincare start working
    - how long should i give a new routine
    - how long does skin take to renew
    - is two weeks too soon to expect results
    - when will the plan start working
    - will one month make a difference to my skin
    - what results can i realistically expect in 30 days
    - how long until my face looks different
    - how many weeks before this kicks in
    - i have used the products for weeks but my skin is the same
    - week three and still spotty
    - should i be seeing something by now
    - three weeks in and my skin looks exactly the same is that normal
    - how long till i notice anything lol
    - is 30 days long enough to see a change in my skin
    - be real w me how many weeks before this stuff kicks in
    - roughly how long before a new routine makes a difference
    - week three still spotty should i be seeing something by now
    - will 30 days be enough to see a change
    - can i see a difference in a week
    - when will my skin improve
    - how fast does skincare work
    - is 30 days enough
    - results in a week?
    - How many weeks before a new routine shows?
    - when should i expect to notice a difference
    - How long does skin take to renew itself?
    - what changes first and what takes longest
    - What's a realistic timeline for clearer skin?
    - will i see anything after two weeks
    - After how much time the face becomes better?
    - How soon does a routine start to pay off?
    - how many months until other people can tell
    - Can skincare make a visible change in a few days?
    - I started yesterday and have already run to the mirror like a kid on Christmas morning. When does it really kick in?
    - if i begin today and do everything right will there be a difference by the time school starts in september
    - What's the usual wait for results? I'd like to set my expectations now rather than be disappointed later.
    - the adverts all say visible results in seven days, how long does it take in real life
    - I'm a gardener, so I can be patient, but I do like to know roughly when things will come up, skin included.
    - Just bought my three basics and I'm wondering whether we're talking days, weeks or months before I look any different.
    - planning to take a before pic tonight, how far off should i plan the after one for there to be a change
  answer: >-
    Give a routine six to eight weeks, and up to twelve for spots or dark marks. Dryness and
    puffiness can improve within days, but skin takes about a month to renew its surface, so real
    change is gradual. Stay consistent, change one product at a time, and compare photos taken in
    the same light. If nothing has shifted after three months, a pharmacist can suggest a next step.
  subject_id: routine

- id: patch-test
  question: How do I patch test a product?
  phrasings:
    - what is a patch test
    - how to test a new product before using it
    - do i need to patch test
    - where should i patch test
    - how do i know if a product will irritate me
    - how long should a patch test be
    - try new cream safely without a reaction
    - how do you do a patch test
    - should i test it on my arm first
    - how can i check a product is safe for my skin
    - im scared a new product will make me react
    - best way to try out a new product
    - how to check if im going to have a reaction
    - why do i need to patch test
    - is patch testing really necessary
    - how do i trial a new cream safely
    - whats the safest way to check a cream wont make my face react
    - how long do i leave a patch test on for
    - bought a new cream and im wary how would you trial it safely
    - whats this patch test task about
    - where on my body should i test a new serum
    - where do i try a new product first
    - how do i check im not going to react to something
    - how to patch test
    - where do i patch test
    - patch test how long
    - is a patch test necessary
    - test behind ear or arm?
    - How do I check a cream won't react before using it on my face?
    - what am i looking for during a patch test
    - Is 24 hours long enough for a skin test?
    - do i rinse off the test spot or leave it
    - My test area went a bit pink, what does that mean?
    - how many days do i try it on my inner arm
    - How to try the product on small place first?
    - Can I do a spot test along my jaw?
    - how do you patch test a wash off cleanser
    - When is it safe to go from the test patch to my whole face?
    - The last time I put a new cream straight on, I spent a weekend looking like a tomato. How do I trial one safely first?
    - my plan says patch test this week and i thought that meant pimple patches lol, what do i actually do
    - What's the proper method for a patch test? The leaflet tells me to do one and then offers no further clues.
    - dabbed some serum on my wrist an hour ago and nothing's happened, does that mean i passed
    - My daughter has a new moisturiser, and I want her to try it on a small area first but don't know where or for how long.
    - I'm on day three of dabbing this lotion behind my ear with no itching, and I'd like to know when the test is finished.
    - bought a mystery cream at a market and want to do a little sensitivity check before it goes near my cheeks
  answer: >-
    Put a small amount on your inner arm or along your jaw, behind the ear, once or twice a day for
    about a week. Leave it on as long as you normally would. If there's no redness, itching or
    stinging after 24 to 48 hours, that's a good sign, and after the week you can use it on your
    face. If the area reacts, wash it off and stop.
  subject_id: patch-test

- id: new-products
  question: How do I add a new product to my routine?
  phrasings:
    - can i start several new products at once
    - how to introduce an active
    - i bought loads of new skincare can i use it all
    - how slowly should i add new things
    - changing my whole routine
    - how should i start using a new serum
    - is it ok to try lots of products at the same time
    - how long to wait before adding another product
    - how do i ease into a new treatment
    - should i introduce things one by one
    - is it bad to keep changing products
    - do i need to rotate my products so they keep working
    - just got a skincare haul where do i start
    - when can i add a second active
    - how many new things can i try at once
    - can i start two new serums in the same week
    - got four new serums for my birthday can i start them all tonight
    - how do i know when to add another product
    - is it a mistake to start two new serums in the same week
    - how fast can i add more to my routine
    - when can i add another product
    - how to introduce a new product
    - can i start two things together
    - adding a serum, how?
    - ease into new skincare
    - one product at a time?
    - How long should I wait before adding another product?
    - how often do i use something new at first
    - What's the safest way to add a step to my routine?
    - should i start a new treatment every day or slowly
    - How do I build up to using a product daily?
    - is two weeks between new products enough
    - I bought three new creams, can begin all in same day?
    - How do I work a new item into what I already use?
    - when can i bring in a second new thing
    - What's the right pace for expanding my routine?
    - My haul just arrived, five shiny new bottles, and I want to use them all tonight like a kid with new toys. Can I?
    - been on the basics for two months and bought my first serum, how do i phase it in without upsetting anything
    - How should I stagger them? My advent calendar has left me with twenty-four little products I've never tried.
    - last time i started everything at once and couldn't tell what was helping, want to do it properly this time
    - I began a new toner on Monday and I'm itching to open the next purchase, so tell me how long to hold off.
    - A friend emigrated and left me her unopened skincare, and I need a sensible schedule for introducing it.
    - is it like weaning a baby where you try one new thing and wait, or can i just add stuff whenever
  answer: >-
    Add one product at a time and wait about two weeks before the next, so you know what helps and
    what irritates. Patch test first, start slowly at two or three times a week, and build up if
    your skin stays comfortable. Keep to one active ingredient per routine. Skin doesn't become
    immune to products, so there's no need to switch something that works.
  subject_id: new-product

- id: too-many-products
  question: Am I using too many products?
  phrasings:
    - do i need a 10 step routine
    - is too much skincare bad
    - can you overdo skincare
    - how many products should i use
    - is a long routine better
    - korean ten step routine worth it
    - should i simplify my routine
    - taking a break from products
    - is my routine too complicated
    - i have twelve steps is that too many
    - do more products mean better skin
    - can using lots of products damage my skin
    - is less more with skincare
    - i layer loads of stuff every night is that bad
    - am i doing too much to my face
    - can too many products cause breakouts
    - do i really need all these steps
    - which steps can i cut out
    - what products are a waste of money
    - what can i drop from my routine
    - i use like 9 things on my face every night is that overkill
    - can too much skincare cause breakouts
    - my friend uses eleven steps should i do that many
    - i have 14 products and my skin is worse
    - is cleanser and moisturiser enough
    - how many products do i need
    - my shelf is full of products and my skin is worse than ever
    - is ten steps too much
    - how many products is too many
    - simplify my routine
    - Is a longer routine better for your skin?
    - i use eight things every night, is that bad
    - Could all my actives together be causing breakouts?
    - should i strip my routine back
    - What is skinimalism and should I try it?
    - how do i cut down my skincare steps
    - I put very many creams and serums, it is too much for skin?
    - Can piling on products make things worse?
    - my routine has got out of hand
    - Does more skincare mean more results?
    - My bathroom shelf collapsed under the weight of my bottles this morning, which felt like a sign. Am I overdoing it?
    - i've got two toners, three serums, an essence, an oil and two creams and my skin was honestly better before
    - Is my routine overkill? It takes forty minutes and my husband, who uses nothing, has the calmer face.
    - every time something goes viral i add it and now i'm on thirteen steps and my face is confused
    - I suspect I'm smothering my skin with kindness and would like to pare everything back to what's needed.
    - My teenager layers on more potions than a wizard, and I wonder whether that many can be good for anybody.
    - the more stuff i buy the crankier my skin gets, should i just drop most of it for a while
  answer: >-
    More steps don't mean better skin. Three to five products is plenty, and piling on actives is a
    common cause of stinging, dryness and breakouts. A ten-step routine is a hobby, not a need. If
    your skin seems unhappy, keep it simple for two weeks with a gentle cleanser, moisturiser and
    sunscreen, then add things back one at a time.
  subject_id: barrier

- id: quick-routine
  question: What's the quickest routine when I have no time?
  phrasings:
    - im too tired to do skincare at night
    - lazy skincare routine
    - two minute routine
    - i am too busy for all the steps
    - running late what can i skip
    - shortest routine possible
    - only have five minutes in the morning
    - low effort skincare
    - i dont have time for skincare
    - fastest routine for busy mornings
    - what is the least i can do
    - im exhausted at night and skip everything
    - super quick routine please
    - i get home late from shifts and have no energy
    - can i do my routine in under five minutes
    - what if i can only do one step
    - routine for lazy people
    - im too sleepy to wash my face at night
    - im too knackered for the full routine
    - whats the short version of my routine
    - i keep falling asleep before my night routine
    - too sleepy to wash my face at night
    - i always fall asleep without doing my skincare
    - im always too sleepy to wash my face at night
    - new baby no sleep no time bare minimum for my face
    - too knackered for the full routine whats the short version
    - im always late for school whats the fastest thing i can do
    - no time in the mornings
    - new baby and no time for skincare
    - quickest routine possible
    - no time for skincare
    - lazy routine please
    - bare minimum when rushed
    - What can I skip when I'm running late?
    - fastest way to do skincare when i'm exhausted
    - Is there a low-effort version for busy days?
    - what do i do if i only have sixty seconds
    - Can I get away with one step on tired nights?
    - need a speedy routine for hectic mornings
    - I have no time, what is most fast care for face?
    - What's the shortcut routine for someone always in a hurry?
    - anything i can do from bed when i can't face the sink
    - Give me an express routine with no faff.
    - I have newborn twins and roughly ninety free seconds a day. What's the fastest routine that still counts?
    - i wake up at 7:40 and the bus is at 7:50, need skincare that fits between toast and shoes
    - What's the least I can do? After a fourteen-hour day I have the energy of a dead phone.
    - i'm lazy and at peace with it, just give me the no effort version
    - Basic training gives us three minutes at the basin for everything, so I need a routine at sprint speed.
    - Between two jobs and evening classes I can't fit in the full thing, and I'd like a cut-down version for the worst days.
    - overslept again and my ride's outside, what's the one quick thing to slap on
  answer: >-
    A routine can take just two minutes. In the morning, rinse and apply a moisturiser with SPF 30,
    or just a hydrating sunscreen. At night, cleanse and moisturise. If you can only manage one
    step, make it sunscreen by day and cleansing by night. Keep the products beside your toothbrush,
    and micellar water by the bed for the most tired nights.
  subject_id: routine

- id: pilling
  question: Why do my products roll into little balls?
  phrasings:
    - my sunscreen is pilling
    - moisturiser balls up when i rub it
    - skincare rubs off in flakes
    - how to stop pilling
    - products peel off under foundation
    - cream goes bitty on my face
    - why is my moisturiser rolling off
    - my serum pills under sunscreen
    - little crumbs form when i layer products
    - my spf rolls up when i rub it in
    - what causes product pilling
    - my products clump on my skin
    - my spf keeps rolling up into little bits when i put it on
    - why does my moisturiser turn into eraser shavings when i add spf
    - sunscreen goes crumbly over my serum
    - my cream rubs off in little flakes like eraser bits
    - products go bobbly on my face
    - why do my products pill
    - sunscreen rolls off in balls
    - cream comes off in bits
    - moisturiser balling up
    - Why do I get little crumbs when I rub my skincare in?
    - my serum peels off like eraser shavings
    - Is it dead skin or product that's rolling up?
    - primer goes bobbly over my spf
    - Should I pat rather than rub so it doesn't clump?
    - do silicone gels cause products to roll
    - The cream makes small balls on my face, why?
    - What makes layers ball up on top of each other?
    - my gel turns into tiny white worms when i add the next step
    - How do I fix a sunblock that pills over moisturizer?
    - I got to work and a colleague picked a little grey roll of sunscreen off my jaw. Why does it do that?
    - my face looks like an old bobbly jumper every time i put cream over my serum
    - Why does it all rub off in shreds? It's like peeling PVA glue off your hands in primary school.
    - paid loads for this moisturiser and half of it ends up in the sink as tiny pellets
    - Each product behaves beautifully alone, but together they curdle into little bits under my fingers.
    - I touched my cheek during a lecture and my skincare came away in rolls like pastry, so what am I doing wrong?
    - since adding a grippy primer everything underneath rolls into lint the second i blend
  answer: >-
    That's pilling: product sitting on the surface and rolling off. Use less of each layer, let each
    one absorb for a minute, and pat instead of rubbing. Go from thin to thick, and try dropping one
    layer, since silicone-rich primers and gels often clash. If your sunscreen pills, skip the
    moisturiser beneath it rather than using less sunscreen.

- id: product-amount
  question: How much product should I use?
  phrasings:
    - how much moisturiser do i put on
    - how many drops of serum
    - how much cleanser do i need
    - what does pea sized mean
    - does using more product work faster
    - right amount of face cream
    - how much moisturiser should i be using
    - am i using too much cream
    - how many pumps of cleanser
    - how much serum is enough
    - what size blob of product do i need
    - how thick should i put my cream on
    - how much moisturiser is too much
    - how much moisturiser should i put on
    - how much face wash do i need
    - how big should the blob of moisturizer be
    - one pump of moisturiser or two
    - how much cleanser
    - one pump or two
    - What's the right amount of each skincare product?
    - am i using too much moisturiser
    - Does a bigger blob of treatment work faster?
    - is a full dropper of serum too much
    - Is a pea really enough for my whole face?
    - how big a squeeze of face wash do i need
    - What quantity of cream is correct for one time?
    - Can you give me portion sizes for my routine?
    - which products should i be generous with and which sparing
    - The label says apply a small amount, but how small?
    - I ladle everything on like I'm buttering toast for a giant. How much of each thing do I actually need?
    - people in videos drip serum all down their cheeks, is that the real amount or just for show
    - What size should the dollop be? I've heard pea, almond, blueberry and dime, and now I'm just hungry.
    - this stuff was expensive so i use a speck the size of a sesame seed, is that too little to do anything
    - I'm a baker and like exact measures, so please give me the quantities for cleanser, serum and cream.
    - My son squeezes out a whole palmful of face wash every time, and I'd like to show him how much is really needed.
    - never know if i'm putting on too much or not enough of anything, i just squirt and hope
  answer: >-
    Use a blueberry-sized amount of cleanser, two or three drops of serum, and a blueberry-sized
    blob of moisturiser. A pea-sized amount of a treatment covers the whole face, and more only
    irritates. Sunscreen is the one to be generous with: two finger lengths for your face and neck.
  subject_id: routine

- id: product-storage
  question: Do skincare products expire?
  phrasings:
    - how long does moisturiser last after opening
    - my serum smells weird is it off
    - when to throw away old makeup
    - shelf life of skincare
    - is last years sun cream still ok
    - does sunscreen go out of date
    - how long do products keep once opened
    - is it bad to use old skincare
    - does moisturiser go off
    - what does the little jar symbol mean
    - when should i replace my mascara
    - i found an old bottle can i still use it
    - is my sunscreen from last summer still good
    - how long does sunscreen keep
    - this cream is two years old is it still ok
    - my cleanser expired can i still use it
    - found a sunscreen from two summers ago is it still good
    - how long is an opened serum good for
    - my cleanser expired last month is it ok
    - how do i tell if a cream has gone bad
    - is last summers sunscreen still ok
    - my moisturiser smells funny
    - can i use expired sunscreen
    - does skincare expire
    - is expired sunscreen ok
    - what does 12m mean
    - my cream smells off
    - shelf life after opening
    - Can I use a moisturiser that's past its date?
    - what's the little open jar symbol on the back
    - How do I know if a product has gone bad?
    - when should i throw out old cosmetics
    - My lotion has changed colour, is it still usable?
    - does an unopened serum go out of date
    - The date on the cream is finished, I can still use?
    - Will last year's SPF still protect me?
    - how long is mascara good for once opened
    - Where do I find the expiry date on skincare?
    - I found a face cream at the back of a drawer that's old enough to start school. Is it safe to use?
    - dug out the beach bag and the sun lotion says best before two summers ago, still fine or nah
    - Has it gone off? My cleanser has turned lumpy and smells faintly of crayons, but there's half a bottle left.
    - the discount shop has serums for a quid because they expire next month, does the date really matter
    - I'm decluttering the bathroom and need to know how to tell which of these ancient pots belong in the bin.
    - I saved a luxury moisturiser for special occasions for three years, and I fear it may have died waiting.
    - tube says 6M and i opened it sometime before last christmas, what happens if i keep using it
  answer: >-
    Skincare does expire, and old sunscreen may no longer protect you, so replace it once it's past
    its date. Check the expiry date and the open-jar symbol: 12M means twelve months after opening.
    Mascara lasts about three months. Throw out anything that has changed smell, colour or texture.
  subject_id: product-storage

- id: budget
  question: What's a good routine on a budget?
  phrasings:
    - cheap skincare
    - i cant afford expensive products
    - are expensive products better
    - is drugstore skincare any good
    - im broke how do i look after my skin
    - affordable routine for a student
    - what is worth spending money on in skincare
    - glow up for free with no money
    - i only have ten pounds for products
    - is luxury cream worth the price
    - skincare is so expensive what do i really need
    - best budget skincare
    - can i get good skin without spending much
    - do cheap products work as well
    - what can i get on pocket money
    - low cost routine
    - im a student with no money
    - does price matter with skincare
    - how to save money on skincare
    - supermarket moisturiser good enough
    - what can i do for my skin that costs nothing
    - short on cash what should i prioritise buying
    - is a pricey moisturiser better than a cheap one
    - is a 50 pound cream better than a 5 pound one
    - do i need to spend a lot
    - whats the cheapest routine that works
    - i have 20 dollars what should i get
    - what should i buy with 15 quid
    - which product is worth splurging on
    - where should i save and where should i spend
    - do i have to buy products for this
    - are dupes as good as the expensive version
    - best drugstore routine
    - is high end skincare worth it
    - is designer skincare better than what the chemist sells
    - dont have much cash whats worth buying
    - best cheap routine for a teenager
    - do i have to spend loads for good skin
    - ive got 20 what should i get
    - whats the one product worth splurging on
    - is designer skincare superior to whats sold at the chemist
    - can u get decent skin with just supermarket stuff
    - moneys tight this month which product can i not do without
    - skincare for under a tenner
    - routine for 20 dollars
    - i only have pocket money
    - cheap skincare routine
    - is expensive skincare better
    - routine under 20 dollars
    - drugstore vs luxury
    - affordable basics for students
    - Do pricey creams work better than budget ones?
    - what can i skip to save money on skincare
    - Is supermarket skincare good enough?
    - how much do i need to spend for good skin
    - What should I buy first with very little cash?
    - low cost routine that actually works?
    - I have small money, which products are enough?
    - Are high-end products worth the price tag?
    - how do i do skincare on pocket money
    - What's the most economical way to look after my face?
    - After rent I've got about twelve pounds and a loyalty card. What routine can I put together with that?
    - my friend's moisturiser costs more than my trainers, is hers really better than my three dollar one
    - Where can I cut costs? With bills going up, the toner, masks and eye cream are starting to look like luxuries.
    - i get ten euros a week allowance and want a routine that doesn't eat all of it
    - I'm on a pension and the department store wants ninety pounds for a jar, so please tell me the cheap stuff will do.
    - We're saving for a house deposit and I've promised to halve my skincare spending without wrecking my skin.
    - broke college kid living on noodles here, need the most bang for my buck face wise
  answer: >-
    Price says little about results: affordable drugstore and supermarket products use the same
    ingredients as expensive ones. Buy just three, a gentle cleanser, a basic moisturiser and an SPF
    30 sunscreen, and if the budget is very tight put sunscreen first. Skip toners, masks, eye
    creams and gadgets. Sleep, a clean pillowcase, good posture and not picking are all free.
  subject_id: routine

- id: brands
  question: Which brand should I buy?
  phrasings:
    - what is the best skincare brand
    - can you recommend a specific product
    - is this brand any good
    - name a product i should get
    - which brand do dermatologists like
    - should i buy the viral product from tiktok
    - how do i choose a product in the shop
    - is cerave good
    - what do you think of the ordinary
    - cetaphil or la roche posay
    - is drunk elephant worth it
    - which company makes the best skincare
    - should i get neutrogena or nivea
    - what exact product should i buy
    - is the inkey list or cosrx better
    - which brand of moisturiser do you recommend
    - what brand of sunscreen or cleanser is best
    - is cerave or cetaphil better
    - which one should i buy
    - where do i get it
    - where can i buy that
    - what product should i get
    - which brand is best
    - cerave or cetaphil
    - is the ordinary good
    - recommend me a brand
    - is la roche posay worth it
    - Can you name a specific product I should buy?
    - what do you think of neutrogena
    - Is the store's own label as good as the big name?
    - what skincare company do you trust
    - Should I go with Nivea or Simple?
    - are dupes the same as the original brand
    - Which mark of cosmetics you advise to me?
    - Is Drunk Elephant actually any good?
    - give me exact product names for my shopping list
    - Does the brand matter or just the formula?
    - I'm standing in Target with Aveeno in one hand and Olay in the other like the scales of justice. Which make should I get?
    - everyone in my grade is obsessed with bubble and byoma, are those good brands or is there a better one
    - Which company makes the best skincare? I don't want a lesson, just a name I can type into Amazon.
    - my mum's been loyal to clinique for thirty years and says nothing else compares, what's your top brand
    - A relative wants to buy me a whole range for graduation and has asked me which label to go for.
    - You must have a favourite manufacturer, so tell me in confidence whose products you would put in your basket.
    - garnier, loreal, inkey list, paula's choice, too many names, just pick one for me
  answer: >-
    I don't recommend brands, because the formula matters more than the name. Look for
    "fragrance-free" and "non-comedogenic" on the label, a texture you enjoy, and an ingredient that
    matches your goal: glycerin or ceramides for dryness, a light gel for oil, and broad-spectrum
    SPF 30 or more for sun. Own-label versions are usually just as good, and a pharmacist can help
    you choose.

- id: labels
  question: What does non-comedogenic mean?
  phrasings:
    - how do i read an ingredient list
    - what does hypoallergenic mean
    - what does oil free mean on a label
    - dermatologist tested meaning
    - what is comedogenic
    - should i only buy non comedogenic products
    - what is noncomedogenic
    - how do i understand skincare labels
    - what do the words on the bottle mean
    - what should i look for on the packaging
    - the bottle says noncomedogenic whats that
    - hypoallergenic meaning
    - how to read ingredient lists
    - what does oil free mean
    - dermatologist tested, so what?
    - Are ingredients listed in order of amount?
    - is non-comedogenic a guarantee i won't break out
    - Can I trust the claims on the front of the bottle?
    - what's the difference between oil free and noncomedogenic
    - Does hypoallergenic mean nobody can react to it?
    - how do i understand a skincare label
    - On the box is written non comedogenic, what is this word?
    - Is dermatologist approved a regulated term?
    - if something's last on the list is there barely any in it
    - What do all the terms on the packaging mean?
    - The back of my moisturiser reads like a spell in Latin. How do I make sense of a label?
    - you keep telling me to get non-comedogenic and i thought it meant not funny, what is it
    - What does dermatologically tested prove? It could have been tested and failed, for all the tube tells me.
    - the front shouts about avocado but it's like the 25th ingredient, does the position in the list matter
    - I worked in advertising, so I'm suspicious of words like hypoallergenic and want to know whether they have any real definition.
    - My mother asks me to translate the small print on her creams, and I don't understand it in English either.
    - two lotions, one says won't clog pores and one says oil-free, are those labels saying the same thing
  answer: >-
    Non-comedogenic means a product is designed not to clog pores, which is useful if you get spots,
    though it's no guarantee. Oil-free means no added oils. "Hypoallergenic" and "dermatologist
    tested" have no strict definition. Ingredients are listed from most to least, and an active is
    the one that does the main job. A patch test tells you more than any label.

- id: natural-products
  question: Is natural skincare better?
  phrasings:
    - are organic products safer
    - is clean beauty real
    - are chemicals in skincare bad
    - are parabens dangerous
    - non toxic skincare
    - is vegan skincare better for skin
    - are all natural products better for skin
    - should i go chemical free
    - is organic skincare worth it
    - are plant based products gentler
    - are parabens bad for you
    - is natural always safer
    - should i only use natural things on my face
    - my parents say natural is best for skin
    - are clean products safer than normal ones
    - are clean products any safer than normal ones
    - are parabens bad
    - what is clean beauty
    - organic products worth it?
    - should i avoid sulphates
    - Are plant-based creams gentler than synthetic ones?
    - is chemical free skincare safer
    - Should I worry about preservatives in my moisturiser?
    - can all natural products still irritate you
    - Do I need to switch to non-toxic skincare?
    - is sls in face wash harmful
    - Herbal and bio cosmetics are more healthy for the skin?
    - Are botanical extracts better than lab-made ingredients?
    - does paraben free actually matter
    - Is green beauty just marketing?
    - My sister-in-law says if you can't pronounce it you shouldn't put it on your face. Is natural really safer?
    - scanned my stuff with the yuka app and it says everything's full of nasty chemicals, should i go all clean
    - Is organic worth switching to? There's a stall at the farmers' market selling creams made of nothing but flowers and good vibes.
    - i thought plant stuff couldn't hurt you but this all natural balm made my cheeks cross, how
    - I eat organic and clean my house with eco products, so I feel that my skincare ought to be natural too.
    - A documentary about parabens has left me eyeing my bathroom cabinet like it's a toxic waste site.
    - my mom only lets me use ayurvedic herbal products because she says the rest are chemicals, are they really better
  answer: >-
    Natural skincare isn't automatically better or safer. "Natural" and "clean" are marketing words,
    and plant extracts and essential oils are among the most common irritants. Preservatives such as
    parabens are considered safe at the levels allowed, and silicones are gentle. Sulphates can be
    drying for some skin. Choose by how a product suits you, prefer fragrance-free, and patch test
    whatever its source.
  subject_id: fragrance

- id: men-skincare
  question: What's a good routine for men?
  phrasings:
    - skincare for guys
    - is skincare just for girls
    - can a boy use womens products
    - mens skincare routine
    - im a guy what should i use on my face
    - is it weird for a man to moisturise
    - do i need products made for men
    - whats a simple routine for a man
    - do guys need skincare
    - skincare routine for teenage boys
    - is mens skincare different
    - do men need moisturiser
    - im a bloke and have never used anything on my face
    - grooming tips for guys
    - my friends say skincare is girly
    - skincare for a teenage boy
    - routine for a 16 year old guy
    - what should men use on their face
    - low maintenance routine for a guy
    - do men need a different routine
    - is skincare only for girls
    - is it weird for a boy to do skincare
    - im a dude do i rly need all this skincare stuff
    - skincare for a 15 yr old boy
    - skincare routine for men
    - is men's skin different
    - face care for a bloke
    - are for men products better
    - What should a guy use on his face every day?
    - can a man use women's moisturiser
    - Is male skin oilier than female skin?
    - Do I need the men's range or will any do?
    - simple routine for a dude who shaves
    - I am man, 35 years, what care I need for my face?
    - What's different about products marketed to men?
    - what should boys do for their skin
    - Should my husband be using moisturiser and SPF too?
    - I'm a forty-year-old plumber who has used one bottle for hair, body and van. What should a man be doing for his face?
    - all the guy products are in black tubs called things like turbo ice, are they any different from the normal ones
    - What's a good routine for a fella? My girlfriend has started leaving face wash by my toothbrush as a hint.
    - every skincare video is made for women and i'm a lad, does the same stuff apply to me
    - I'd like to put together a routine for my boyfriend, who shaves daily and believes moisturiser is a conspiracy.
    - None of the men in my family has ever used a cream, and I'm wondering whether we really have tougher skin.
    - trans guy here, wondering if i need to swap to a male skincare routine or if it's all the same
  answer: >-
    Skin needs the same basics whatever your gender: a gentle cleanser, a moisturiser and sunscreen
    every morning. Products labelled for men mostly differ in scent and packaging, so use whatever
    suits your skin type. Men's skin tends to be a little oilier, and if you shave, a fragrance-free
    moisturiser afterwards keeps it calm.
  subject_id: routine
  skin_note_id: routine

- id: teen-skincare
  question: Which products should teenagers avoid?
  phrasings:
    - is anti aging skincare ok for teens
    - am i too young for serums
    - what skincare is safe at 13
    - what age should you start skincare
    - is skincare bad for young skin
    - what ingredients are too strong for my age
    - should kids use actives
    - what should a teenager not put on their face
    - do i need anti wrinkle cream at 15
    - is it ok for a 13 year old to use serums
    - are adult products too harsh for teens
    - what products are appropriate for my age
    - am i old enough for actives
    - can young skin handle strong products
    - are anti wrinkle creams ok at 14
    - should a teenager use anti ageing cream
    - is it ok for a 13 year old to use sephora actives
    - is anti ageing stuff bad when you are young
    - are those fancy anti wrinkle creams ok for a 14 y o
    - is it bad to use anti aging stuff when ur young
    - what should my 13 year old daughter use
    - skincare for my teenage son
    - what is ok for a 14 year old to use
    - whats a good routine for a 13 year old
    - routine for a 15 year old girl
    - what should teens avoid
    - skincare for a 13 year old
    - am i too young for skincare
    - teen safe products
    - is anti aging ok at 14
    - Which ingredients are too strong for young skin?
    - what age can you start a skincare routine
    - What's suitable for a fifteen-year-old's face?
    - are adult products bad for teenagers
    - Should a teenager use scrubs or acid peels?
    - what should i stay away from at 16
    - My daughter has 13 years, which products are not for her?
    - What does teenage skin actually need?
    - is the sephora kids stuff harmful at my age
    - Are heavily scented creams all right for young teens?
    - My eighth grader's birthday list is all firming serums and peels, and she hasn't a line on her. What should she not be using?
    - im 14 and my friends all use wrinkle creams to get ahead, should i or is that bad at our age
    - What's age-appropriate? I'm in year ten and half the shop seems meant for people with mortgages.
    - got a fancy grown up skincare set from my aunt and i'm only thirteen, which kinds of things should i leave out
    - I run a youth group and the girls keep asking which products are safe at their age and which to skip.
    - Our son has just turned fifteen and wants to begin skincare, and we'd like to keep him away from anything too harsh for a teen.
    - the lady in the store wouldn't sell me a serum because i'm in middle school, so what am i allowed to use
  answer: >-
    Young skin does best with simple, gentle care: cleanser, moisturiser and sunscreen, which you
    can start at any age. Teenagers should skip anti-ageing products, retinol, strong acid peels,
    rough scrubs and heavily scented creams, since these irritate without any benefit yet. For
    spots, one mild treatment is enough, and a parent or pharmacist can help you choose.
  subject_id: routine

- id: mature-skin
  question: How should my routine change as I get older?
  phrasings:
    - skincare in your 30s
    - routine for 40s
    - im 50 what should i use
    - best routine for mature skin
    - skin changes in menopause
    - is it too late to start skincare
    - skincare in your twenties
    - im 35 what should i add to my routine
    - just turned 40 what does my skin need
    - skincare for over 60s
    - my skin has changed with age
    - what should a woman in her fifties use
    - routine for older skin
    - perimenopause is drying my skin
    - what should i prioritise for my skin at 55
    - what matters most for skin after 50
    - ive just turned 45 what should i be doing differently for my skin
    - at 52 what ought i to prioritise for my skin
    - im in my late forties and my old routine has stopped working
    - what should someone in their thirties add
    - skincare in your 40s
    - at 52 what should i prioritise
    - routine for a 60 year old
    - routine for over 50
    - menopause skin care
    - is 60 too late to start
    - mature skin tips
    - How should my routine change as I age?
    - what should i add now that i'm thirty
    - Does older skin need a richer cream?
    - why has my skin got drier since perimenopause
    - What extras are worthwhile from the mid-twenties on?
    - do i need different products in middle age
    - I have 58 years, how to care for my skin in this age?
    - What happens to oil and collagen as you get older?
    - best routine for a senior
    - Should I switch to a creamier cleanser now I'm older?
    - The routine that served me at twenty-five has stopped fitting at forty-eight, much like my jeans. What should change?
    - just hit the big 3-0 and feel like i'm supposed to upgrade my skincare, what do people add
    - Is there any point beginning at seventy-two? I've used nothing but soap and fresh air, and my granddaughter set this app up for me.
    - since the menopause my face has gone from oil slick to tissue paper and my old products don't cut it
    - I'm putting together a routine for my mother, who is sixty-five and thinks skincare is for the young.
    - Retirement has given me time to look after myself at last, and I'd like to know what ageing skin needs, hands and neck included.
    - do you really need a new routine for each decade, the shops have a shelf for 40+ and another for 55+
  answer: >-
    The basics stay the same at every age, and it's never too late to start: gentle cleanser,
    moisturiser and daily sunscreen. Skin makes less oil and collagen over the years, especially
    around menopause, so a creamier cleanser and a richer moisturiser with ceramides help. Carry
    everything down to your neck and hands.
  adult_note: >-
    From your mid-twenties, vitamin C in the morning and a low-strength retinol a few nights a week
    are the best-supported extras. Skip retinol if you're pregnant or trying.
  subject_id: ageing
  is_suggested: false

- id: skin-cycling
  question: What is skin cycling?
  phrasings:
    - should i try skin cycling
    - how do i rotate actives through the week
    - weekly schedule for my treatments
    - which nights do i use which product
    - what is a recovery night
    - does skin cycling work
    - how do i do skin cycling
    - should i alternate my products on different nights
    - how do i plan my actives across the week
    - does my skin need rest days
    - recovery nights explained
    - four night rotation?
    - skin cycling for teens
    - How do I set up a skin cycling schedule?
    - what do you use on a rest night
    - Should I rotate treatment nights and nights off?
    - is it exfoliate, retinoid, recover, recover
    - Can a beginner try the cycling method?
    - how many recovery nights go in a cycle
    - What means to cycle the skin care by nights?
    - Is skin cycling better than the same routine every evening?
    - what happens on night three and four of the cycle
    - Does rotating products over several nights reduce irritation?
    - A woman at work said she's skin cycling and I asked how many miles she does. What is it really?
    - keep seeing these calendars with acid night, retinol night and two chill nights, should i be doing that
    - Is the four-day cycle anything special? The dermatologist who made it famous talks as if she'd discovered electricity.
    - i lost track of where i was in my skin cycle and now i don't even remember how the pattern goes
    - In the gym I alternate hard days with rest days, and I've heard there's a skincare method that works the same way.
    - There's a skin cycling kit with numbered bottles for each night, and I'd like to understand the idea before buying.
    - my older sister does a rotation with treatment nights and recovery nights, can i copy it at 16
  answer: >-
    Skin cycling means rotating treatment nights with recovery nights, when you only cleanse and
    moisturise. The usual version uses strong adult ingredients that young skin doesn't need. The
    useful idea is rest: use at most one gentle treatment, two or three nights a week, and just
    moisturiser on the others.
  adult_answer: >-
    Skin cycling is a four-night rotation: two treatment nights, then two recovery nights with only
    cleanser and moisturiser. The usual treatments are an exfoliating acid on night one and a
    retinoid on night two. There's nothing magic in the pattern, but the rest days limit irritation.
    Wear sunscreen every morning.
  subject_id: exfoliation
  is_suggested: false

- id: event-prep
  question: How do I get my skin ready for a big event?
  phrasings:
    - prom is next week how do i look my best
    - i have a date tomorrow
    - skin prep for a wedding
    - how to look good for picture day
    - what to do the night before a party
    - look fresh for an interview tomorrow
    - quick glow up before saturday
    - how do i get clear skin before prom
    - my wedding is in a month what should i do for my skin
    - i have a big day coming up
    - how to look my best for graduation
    - birthday party this weekend how do i prep my skin
    - last minute tips before a special occasion
    - school photos are on monday how do i prepare
    - how to look good for a first date
    - i have a wedding in two weeks and need good skin
    - i have a job interview on monday and want my face to look decent
    - got a date friday what can i do to look my best
    - cousins wedding in 2 wks need my skin to behave
    - job interview monday want my face to look decent
    - skin prep for prom
    - wedding next week, skin tips
    - get ready for picture day
    - night before a big event
    - look fresh for saturday's party
    - How do I get my face ready for graduation?
    - should i try a new mask right before my date
    - What should I do the week leading up to a special occasion?
    - how many days before the event should i get brows and hair done
    - What do I do on the morning of the big day?
    - how can i have good skin for my birthday on friday
    - My engagement is in five days, how to prepare the face?
    - Any countdown plan for my skin before a photoshoot?
    - what should i avoid right before a formal
    - How do I look my best for an interview next Tuesday?
    - My twenty-year school reunion is in six days and my old nemesis will be there. How do I get my skin ready?
    - sweet sixteen is this weekend and i'm tempted to buy a load of new stuff to glow for it, what should i do instead
    - What's the plan for the final week? I'm getting married on the twelfth and those photos will hang in my mother's hall forever.
    - eid is in a few days and the whole family will be taking pics, how do i prep my face
    - I'm collecting an award on stage on Thursday, and I'd like a night-before and morning-of routine.
    - We have professional family portraits booked for Sunday, and I want to do the right things for my skin beforehand.
    - seeing my long distance boyfriend for the first time in months next week and want my skin on its best behaviour
  answer: >-
    Don't try anything new in the last week, because a reaction is the biggest risk. Keep to your
    usual gentle routine, moisturise well, and get a haircut or tidy your brows a few days ahead.
    The night before, sleep properly and put a hydrocolloid patch on any spot. In the morning, a
    cool compress and a light massage ease puffiness; finish with sunscreen and lip balm.
  subject_id: event-prep
  exercise_ids: [under-eye-glide]

- id: glow-up
  question: How do I glow up?
  phrasings:
    - glow up tips
    - how can i look better
    - how to improve my appearance
    - what makes the biggest difference to how you look
    - how to look more put together
    - summer glow up before school starts
    - how do i become more attractive
    - easy ways to look good
    - how can i glow up fast
    - where do i start with a glow up
    - what are the best glow up habits
    - i want to look my best
    - how to be better looking
    - how do i get prettier
    - how to look more handsome
    - glow up checklist
    - i want to level up my looks
    - how to have a glow up in 30 days
    - what small changes improve your looks
    - how to look clean and well groomed
    - what would improve my looks the most
    - top things to improve my looks
    - what are the easiest wins for my appearance
    - how do i glow up as a guy
    - how do i glow up as a girl
    - what is the fastest way to look better
    - what should i change to look better
    - what does a glow up involve
    - how do i take better care of myself
    - i want to come back after the holidays looking like a new person
    - what would make the most difference to my looks
    - wanna glow up before next term where do i start
    - what are the top 3 things that would improve my looks
    - i wanna come back after summer looking like a new person
    - what would make the most difference to my looks in a month
    - give me your best glow up advice
    - how can i look my best
    - how to look better overall
    - summer glow up checklist
    - looksmaxxing where to start
    - What makes the biggest difference to your appearance?
    - how can i become more attractive naturally
    - I want a full makeover, what should I change?
    - how do i look more put together
    - What are some safe ways to level up my looks?
    - how to get more handsome as a guy
    - I want to become more beautiful in general, what to do?
    - Which two things should I start with for a glow-up?
    - best softmaxxing habits
    - How do I improve my whole look, not only my skin?
    - I want to walk back into school after the holidays and have people do a double take. How do I glow up?
    - just got dumped and i'm entering my main character era, give me the full transformation list
    - Where do I begin with a total refresh? After ten years of putting the kids first, I'd like to look like I own a mirror.
    - the forums say i need to do all this extreme stuff to ascend but i just want normal ways to look better
    - I turn thirty in the autumn and want to arrive as the best-groomed, best-rested version of myself, hair, teeth, the lot.
    - My cousin went off to university a scruff and came back looking like a film star, and I want the same upgrade.
    - doing a winter arc and i've got the gym bit covered, what else goes into upgrading your appearance
  answer: >-
    The biggest differences come from simple habits done consistently: a basic skincare routine with
    daily sunscreen, enough sleep, regular movement, brushing and flossing, and upright posture. Add
    a haircut you like, tidy brows and clean clothes that fit. Pick two to start this week. Ignore
    anything online that hurts or rates faces: the aim is a rested, cared-for version of you.
  subject_id: glow

- id: glowing-skin
  question: How do I get glowing skin?
  phrasings:
    - my skin looks dull
    - how to get glass skin
    - face looks tired and lifeless
    - how to make my skin radiant
    - dewy skin tips
    - my complexion is grey and flat
    - how to brighten a dull face
    - healthy natural glow
    - why do i look so washed out
    - how to make my skin glow
    - why is my skin so dull
    - my face has no glow
    - how do i get brighter skin
    - tips for a radiant complexion
    - how do i get that korean glass skin look
    - my skin looks lacklustre and sallow
    - how to look fresh and glowy
    - how to get healthy looking skin
    - what gives skin a glow
    - how do i make my skin look healthier
    - how to get a healthy glow
    - how do i look less dull
    - how to get that lit from within glow
    - what makes skin look healthy
    - how can i make my face look fresher
    - what can i do about dull skin
    - which products give you a glow
    - my skin looks dead and tired
    - how to get clear glowing skin
    - how to wake up dull skin
    - my complexions been looking really lacklustre lately
    - how do ppl get that glassy dewy look
    - how do i get that lit from within glow
    - face looks kinda grey n meh how do i liven it up
    - skins been so dull since september
    - how do i bring life back to my complexion
    - my skin looks flat and tired
    - how do i get a healthy glow
    - how do i make my skin look good without makeup
    - how to look fresh with no makeup
    - how to get glowing skin
    - glass skin tips
    - want a dewy complexion
    - how to look radiant
    - What brings brightness back to a lacklustre face?
    - how do i get that healthy glow without makeup
    - Is glass skin achievable in real life?
    - why does my face look so flat and lifeless
    - What makes skin look luminous?
    - How I can have shining fresh skin like actresses?
    - What's the secret to a lit-from-within look?
    - how to get the glazed donut skin look
    - How can I perk up a grey, tired complexion?
    - My face has all the sparkle of a cardboard box lately. How do I get some glow back?
    - i don't really get spots, my skin's just kind of meh and matte, i want it to look juicy
    - How do I get that dewy sheen? There's a woman on my train whose cheekbones catch the light like polished apples.
    - k drama leads have skin like a mirror and i want to know how close a normal person can get
    - After a long winter indoors my complexion looks like dishwater, and I'd love it to be bright again.
    - I rely on highlighter to fake radiance, but I would rather have skin that glows on its own.
    - people told me i was glowing on my honeymoon and never since, how do i get that back
  answer: >-
    Glow mostly comes from well-hydrated, smooth skin. Apply moisturiser to damp skin, with glycerin
    or hyaluronic acid, wear sunscreen daily, and get enough sleep and some exercise. Gentle
    exfoliation once a week, even with a soft cloth, lifts dull dead cells. The poreless glass skin
    you see online is largely lighting and filters.
  adult_note: >-
    A vitamin C serum in the morning can add brightness over two or three months.
  subject_id: glow
  skin_note_id: moisturiser

- id: travel-skin
  question: How do I look after my skin when travelling?
  phrasings:
    - skincare on a long flight
    - my skin gets dry on planes
    - what to pack for holiday skincare
    - routine when camping or at a festival
    - i break out whenever i travel
    - keeping my routine on a trip
    - what skincare should i take on holiday
    - tips for skin on a long haul flight
    - flying dries my face out
    - how to keep up my routine while travelling
    - travel size essentials
    - going away for the weekend what do i bring for my skin
    - skincare at a sleepover
    - can i bring my serum in hand luggage
    - what skincare can i take on a plane
    - flying 11 hours on friday any skin tips
    - whats the minimum skincare for a camping trip
    - any recommendations for keeping skin happy on an overnight flight
    - why do i break out when i travel
    - how do i keep my skin clear at camp
    - how do i do skincare in a shared dorm bathroom
    - skincare for a long flight
    - what to pack for travel
    - plane makes my skin dry
    - holiday skincare essentials
    - are hotel toiletries ok
    - Can I take my moisturiser in hand luggage?
    - how do i keep up my routine on vacation
    - Why do I break out whenever I go away?
    - how do i wash my face camping with no sink
    - What size bottles are allowed in a carry-on?
    - should i moisturise before flying
    - I go in journey for two weeks, what to bring for face?
    - What's a good routine for a road trip?
    - do i need all my products when i'm away from home
    - How do I protect my face from cabin air?
    - I'm flying to Sydney, twenty-two hours, and I usually land looking like a raisin. What should I do for my skin?
    - backpacking round asia with one tiny bag and need to know which skincare makes the cut
    - Should I bring my own or use the hotel's? I'm away for work three nights a week and those little bottles are tempting.
    - going on a school residential with tents and basically no bathrooms, how do i do skincare there
    - We're taking the sleeper train across Europe, and I'd like to keep my face clean and comfortable on the move.
    - Airport security confiscated my full-size cleanser last time, so I want to plan my travel skincare properly.
    - every trip abroad my skin throws a tantrum by day three, how do i keep it happy while travelling
  answer: >-
    Take small bottles of your usual cleanser, moisturiser and sunscreen, since unfamiliar hotel
    products are a common cause of breakouts. Cabin air is very dry, so moisturise before a flight,
    use lip balm and drink water. With no sink, micellar water on a cotton pad will do. Away from
    home, those three basics are enough. Hand luggage usually allows bottles of up to 100 ml.
  subject_id: moisturiser

- id: where-to-store
  question: Where should I keep my skincare?
  phrasings:
    - should i keep skincare in the fridge
    - how to store my products
    - is it ok to leave products in a hot car
    - where should i keep my products
    - is the bathroom ok for storing skincare
    - do i need a skincare fridge
    - i left my sunscreen in a hot car
    - should serums be kept cold
    - can products sit on a sunny windowsill
    - how to store vitamin c serum
    - where should i keep skincare
    - left sunscreen in hot car
    - is bathroom storage ok
    - products on the windowsill?
    - Should serums be kept in the refrigerator?
    - does heat ruin face creams
    - What's the best place to store my products?
    - is it bad to leave the lid off my moisturiser
    - Can sunlight damage the bottles on my dresser?
    - drawer or open shelf for skincare
    - In my home is very hot, where to put the creams?
    - Does keeping products cold make them work better?
    - can i keep my spf in the glovebox
    - How should I store things so they don't spoil?
    - My daughter is begging for a tiny pink fridge for her face creams. Is there any reason they need to be chilled?
    - i've got my bottles lined up in the window because it looks cute in the sun, is that cooking them
    - Where's the best home for my products? Our bathroom turns into a rainforest every time someone showers.
    - my sunblock sat on the dashboard all through a heatwave and came out runny, did the heat wreck it
    - I'm reorganising my bedroom and the only free shelf for skincare is right above the radiator.
    - My housemates are complaining that my serums have taken over the butter compartment, so could they live in a cupboard instead?
    - stocked up in a sale and need to know where to stash the spares so they stay good
  answer: >-
    Store skincare somewhere cool, dry and dark with the lids on, such as a drawer or cupboard. A
    fridge feels nice but isn't needed. Heat and sunlight break products down, so keep them off
    windowsills, and replace sunscreen that has sat in a hot car or has separated.
  subject_id: product-storage

- id: korean-skincare
  question: Is Korean skincare better?
  phrasings:
    - are korean products better
    - is k beauty worth it
    - should i try korean skincare
    - are korean sunscreens better
    - is japanese skincare good
    - whats special about korean skincare
    - do i need a korean routine
    - korean vs western products
    - what's special about kbeauty
    - should i try japanese skincare
    - Why is everyone obsessed with Korean products?
    - are korean sunscreens really nicer
    - Do I have to follow the Korean ten-step method?
    - is it safe to order k-beauty online
    - Are Asian formulas gentler than European ones?
    - how do i avoid fake korean skincare
    - Cosmetics from Korea are more good than others?
    - Should I switch my whole routine to K-beauty?
    - does korean skincare work on non asian skin
    - Is the hype about Seoul beauty products deserved?
    - My friend came back from Seoul with a suitcase of products and the zeal of a missionary. Is Korean stuff really superior?
    - i've got a yesstyle cart with like fifteen things in it, is k beauty actually better than what's in my local shop
    - What's different about Korean skincare? A whole shop of it has opened in our town and the queue goes round the block.
    - all my favourite kpop idols have amazing skin so i figure korean products must be the answer, right
    - I've used French pharmacy creams all my life, and my niece tells me that Korea is ten years ahead.
    - There's a marketplace seller offering K-beauty at half price, and I'm wondering whether it's worth getting into at all.
    - people say once you try korean spf and toners you never go back, is that true or just a fad
    - are k beauty products worth it
  answer: >-
    Korean skincare isn't better in itself, though it's known for gentle, hydrating formulas and
    light sunscreens that are pleasant to wear. Judge each product by its ingredients, and buy from
    a trusted seller. You don't need ten steps: cleanser, moisturiser and sunscreen are still the
    basics.
  subject_id: routine

- id: night-shifts
  question: When do I do my routine if I work nights?
  phrasings:
    - i work night shifts so when do i do the morning routine
    - skincare for shift workers
    - i sleep during the day, which routine do i do
    - i wake up at 2pm is it still the morning routine
    - my hours change every week, when do i do skincare
    - do i need sunscreen on night shifts
    - i get home from work at 6am
    - im on nights this week do i flip my routine
    - working overnight, when do i wash my face
    - i do late shifts and sleep all morning
    - routine when my sleep schedule is reversed
    - skincare on night shifts
    - i work nights, routine when?
    - graveyard shift skincare
    - i sleep during the day
    - rotating shifts and routine
    - Which routine do I do when I wake at 4pm?
    - do i need sunscreen driving home after a night shift
    - Should I do my night routine at 8am before bed?
    - can i tick morning tasks in the evening if i work overnight
    - How do I fit the plan around shift work?
    - do i swap am and pm steps on nights
    - I work in the night and sleep in day, when I use the creams?
    - Can my reminders follow my shift pattern?
    - does skincare go by the clock or by when i sleep
    - What counts as morning for a third-shift worker?
    - I'm a nurse on permanent nights, so my breakfast is everyone else's dinner. When do I do which routine?
    - stacking shelves ten till six and it feels daft putting spf on at 9pm when i get up, what should i do
    - How do I time my skincare? I do four days, four nights and four off, and my body has no idea what time it is.
    - i get home from the club i bartend at as the sun's coming up, is that a morning routine or a night one
    - As a long-haul lorry driver I'm awake all night, and the app keeps wishing me good morning as I climb into my bunk.
    - My call centre serves another time zone, so I live upside down and don't know how to follow a morning and night checklist.
    - just got moved to overnight security and my whole skincare schedule is flipped
  answer: >-
    Follow your own day rather than the clock: do the morning routine when you wake up and the night
    routine before you sleep. Wear sunscreen whenever you'll be out in daylight, including the trip
    home. You can tick tasks at any hour, and move your reminders in Settings to fit your shifts.
  subject_id: routine

- id: no-products
  question: What can I do if I can't buy any products?
  phrasings:
    - my mum wont buy me any skincare
    - what can i use thats already in the house
    - i dont have any products yet
    - can i look after my skin without products
    - my parents dont let me use skincare
    - can i just use water and nothing else
    - i dont own a cleanser or moisturiser
    - can i do the plan without buying anything
    - i dont have any of the stuff the plan wants
    - i cant get any products right now
    - skincare without products
    - can't buy anything, now what
    - i have no products
    - free ways to help skin
    - What can I do for my face with zero money?
    - my parents won't buy me skincare, what can i still do
    - Can I follow the plan without owning any products?
    - how do i look after my skin with nothing at all
    - Is the family sunscreen and plain cream at home okay to use?
    - no access to shops, how do i care for my face
    - I cannot buy any cream now, what is possible without?
    - What helps skin that doesn't involve buying stuff?
    - i don't own a cleanser or moisturiser or spf
    - How do I protect my face if I can't get sunscreen?
    - I'm thirteen with no allowance and the nearest shop is an hour's drive. What can I do with just a tap and a towel?
    - the checklist says cleanser and moisturiser and i have neither and can't get them, is there any point
    - What can I do for nothing? I've lost my job and there isn't a penny for toiletries until next month.
    - not allowed any skincare in my house, end of discussion, so what product free stuff helps
    - I'm volunteering somewhere very remote for six months with no way to get supplies, and I'd still like to care for my skin.
    - I'm doing a strict no-buy year and my last bottle has run dry, so what's left that is free?
    - my card got frozen and my bathroom shelf is totally empty, how do i keep my skin ok with no stuff
    - can i follow the plan without buying anything
    - my parents wont buy me skincare
  answer: >-
    You can do a lot without buying products: rinse with lukewarm water morning and night, pat dry
    with a clean towel, leave spots alone, sleep well and use a hat or shade. A plain,
    fragrance-free moisturiser or a family sunscreen already at home is fine. Skip kitchen remedies.
    If you can ask for one thing, make it sunscreen.
  subject_id: routine

- id: sharing-products
  question: Can I share skincare with someone else?
  phrasings:
    - can i share skincare with my boyfriend
    - can i use my sisters moisturiser
    - is it ok to borrow a friends lip balm
    - can my brother and i use the same face wash
    - can i use my mums face cream
    - is sharing products unhygienic
    - can a girl use mens face wash
    - is it fine to use my dads moisturiser
    - can i use my girlfriends skincare
    - can i share skincare
    - use my mum's face cream?
    - sharing moisturiser with my sister
    - can couples share products
    - is borrowing cleanser ok
    - Is it hygienic for two people to use one face wash?
    - can i use my boyfriend's moisturizer
    - Which things should never be shared?
    - is it ok to borrow a friend's lip balm or razor
    - Can the whole family use the same sunscreen?
    - is a pump bottle safer to share than a jar
    - Me and my brother use same cream, it is problem?
    - Can I lend my products to someone with another skin type?
    - should roommates have separate skincare
    - Is it fine to use someone else's products for a night?
    - My husband has been helping himself to my moisturiser like it's the communal ketchup. Is there any harm in us sharing?
    - staying at my best friend's and forgot my stuff, can i just use hers
    - Can one set do for all of us? I have three teenagers and no room for three of everything by the sink.
    - i keep sneaking my mom's fancy night cream, is it ok to use something that's hers
    - After training the whole team passes round one tube of face wash and one towel, and I'm not sure that's wise.
    - My twin and I want to split the cost of our products and use the same bottles, if that's all right for our skin.
    - moving in with my partner and wondering what we can have in common in the bathroom and what should stay personal
    - can i use my girlfriends products
  answer: >-
    Sharing cleanser, moisturiser or sunscreen from a tube or pump is fine, as long as it suits your
    skin type; whether it's sold for men or women makes no difference. Check that someone else's
    cream has no strong anti-ageing ingredients. Keep razors, towels, lip products, mascara and
    anything prescribed to one person.

- id: switching-products
  question: Does skin get used to products?
  phrasings:
    - does my skin get used to my face wash
    - should i switch products every few months
    - my moisturiser stopped working
    - ive used the same cleanser for years is that bad
    - is it true you have to rotate products
    - do i need to change up my routine regularly
    - can skin become immune to skincare
    - same moisturiser for years is it time for a change
    - how often should i change my products
    - do products stop working over time
    - should i switch cleanser once in a while
    - my cream stopped working
    - should i rotate products
    - can skin become immune
    - do products lose their effect
    - Do I need to change my cleanser every few months?
    - why doesn't my old favourite work like it used to
    - Can you build a tolerance to moisturiser?
    - is it bad to use the same skincare for years
    - How often should I switch things up?
    - my serum was great at first and now does nothing
    - The skin takes habit of one cream and it stops to help, true?
    - Should I swap a product that's still working?
    - does your face get bored of the same routine
    - What do I do when a reliable product quits on me?
    - I've used the same moisturiser since my wedding in 2008, and a friend says my skin must be deaf to it by now. Should I change?
    - this face wash was my holy grail for six months and suddenly it's like it retired, did my skin adapt
    - Is it like muscles, where you have to keep them guessing? My trainer says skin plateaus unless you change products.
    - the salesperson said i should replace my routine every three months or it stops being effective, sounds convenient for her
    - I'm perfectly happy with what I use, but I keep reading that skin grows resistant and I ought to move on.
    - The cream that worked wonders last year seems to have lost its magic, although I haven't changed a thing.
    - i buy a different cleanser every time one runs out so my skin can't get used to it, is that necessary
    - should i switch products often
    - when should i switch products
  answer: >-
    Skin doesn't become immune to products, so there's no need to switch something that works. If a
    product seems to have stopped working, the weather, hormones or stress have usually changed your
    skin, or the bottle is old. Change one thing at a time, and give it six to eight weeks.
  subject_id: new-product

- id: stopping-routine
  question: What happens if I stop my routine?
  phrasings:
    - do i have to do skincare forever
    - will my skin get worse if i stop
    - does skin become dependent on moisturiser
    - should i give my skin a break from products
    - will the spots come back if i stop using it
    - if i stop moisturising will my skin freak out
    - what happens if i quit skincare
    - what if i stop my routine
    - will my skin get dependent
    - can i take a skincare break
    - is skincare forever
    - does skin fasting work
    - Will my spots come back if I quit the treatment?
    - does your face get worse than before when you stop
    - Can skin get addicted to products?
    - how fast do results fade after stopping
    - Is it okay to drop the extras for a month?
    - do i have to keep this up for the rest of my life
    - If I leave all the creams, what will happen to my face?
    - Is there a rebound when you give up skincare?
    - my skin's clear now, can i stop
    - Would a few weeks with no routine do any harm?
    - My gran says once you start with creams your face can never do without them. Am I signing up for life?
    - thinking of trying the caveman thing and quitting everything for a month, what would happen
    - Would I lose it all? My skin is finally where I want it and I'd quite like to retire from the routine.
    - scared to start because what if i stop one day and my skin goes crazy like withdrawal
    - I'd like a holiday from serums and treatments over the summer, and I'm wondering how my face will take it.
    - My friend gave up all her products and says her skin reset itself, so I'm curious what stopping would do to mine.
    - if i finish these bottles and just never rebuy, do i go back to how i was or end up worse
  answer: >-
    If you stop, your skin drifts back to how it was before over a few weeks; it doesn't become
    dependent on products or rebound. Treatments work only while you use them, so spots can return.
    A break from extras does no harm, but keep the basics: gentle cleanser, moisturiser and daily
    sunscreen.
  subject_id: routine

- id: school-routine
  question: How do I look after my skin at school or work?
  phrasings:
    - what skincare should i keep in my school bag
    - should i wash my face at school
    - how to freshen up at work
    - do i need a midday routine
    - what should i carry with me for my skin
    - how do i refresh my face during the day
    - skincare at school
    - should i wash my face at lunch
    - what to keep in my locker
    - skin care during work hours
    - desk skincare essentials
    - Do I need to do anything for my skin during the day?
    - what should i carry in my school bag for my face
    - How do I freshen up my face at the office?
    - what do i do for my skin after pe with no time
    - Is a midday routine necessary?
    - should i bring cleanser to college
    - I am all day in the work, how to care the face there?
    - How do I look after my skin between classes?
    - what goes in a little skincare pouch for uni
    - Does leaning on my hand in lessons matter?
    - I'm out of the house from seven until six with lessons and clubs. Is there anything my skin needs in between?
    - girls in my class do a whole routine in the toilets at break, should i be doing that too
    - What should live in my desk drawer? I'm back in the office five days a week and my face feels forgotten by three.
    - putting together a back to school kit and want to know which skin things are actually useful in the daytime
    - I'm on the shop floor for nine hours with one short break, and I'd like to know how to care for my face on the job.
    - My son wants to take his face wash to school in his rucksack, and I'm not convinced he needs it there.
    - we have gym second period and then five more hours of class, how do i keep my skin ok till home time
  answer: >-
    Your morning and night routines do nearly all the work, so there's no need to wash during the
    day. Carry lip balm, tissues or blotting papers for shine, and sunscreen to top up before time
    outdoors. After sport, rinse your face, and try not to rest it on your hands.
  subject_id: routine

- id: fasting-routine
  question: How do I look after my skin during Ramadan?
  phrasings:
    - can i do skincare during ramadan
    - my lips get dry in ramadan
    - i wash my face five times a day for wudu
    - do i reapply sunscreen after wudu
    - skincare tips for ramadan
    - skincare during ramadan
    - does wudu dry skin
    - dry lips while fasting
    - routine for the fasting month
    - moisturise after every wudu?
    - Should I change my routine when I'm fasting?
    - do i need to reapply sunscreen after ablution
    - How do I keep my skin hydrated between suhoor and iftar?
    - should i use cleanser each time i wash for prayer
    - Why does my face feel drier in Ramadan?
    - is washing five times a day for salah bad for my skin
    - In Ramzan my skin becomes dry, what care I should do?
    - Any skin tips for a religious fast?
    - how do i fit skincare around sehri and taraweeh
    - What should I do for my face during roza?
    - Ramadan starts next week, and last year my face was like parchment by the tenth day. How do I look after it this time?
    - first year fasting the whole month and with no water all day plus waking for suhoor i'm worried about my skin
    - Does my SPF survive wudhu? I pray dhuhr at work and then walk home in the sun.
    - i make wudu before every prayer and my cheeks feel tight by maghrib, what should i put on
    - I recently became Muslim and would like to know how to combine my skincare with ablutions and the fast.
    - With late iftars and prayers at the mosque my nights are short this month, and I want to keep my skin in decent shape.
    - we do a sunrise to sunset fast for nineteen days in my faith, does my routine need anything extra
  answer: >-
    Keep your usual routine, with a little more moisturiser and lip balm, since skin can feel drier.
    For wudu, plain lukewarm water is fine: pat dry, moisturise if you feel tight, and reapply
    sunscreen if you're going outside. Keep cleanser to twice a day, and protect your sleep where
    you can.
  subject_id: routine
  is_suggested: false

- id: one-product
  question: Which skincare step matters most?
  phrasings:
    - if i only buy one product what should it be
    - whats the most important skincare product
    - what are the must have products
    - which step can i not skip
    - whats your number one skincare tip
    - what makes the biggest difference to skin
    - if you had to pick one thing for skin what would it be
    - best skincare advice
    - give me one tip
    - what product matters most
    - which is more important moisturiser or sunscreen
    - most important skincare step
    - if i only buy one thing
    - number one product?
    - which step matters most
    - one must have product
    - What's the single best thing to put on my face?
    - is sunscreen or moisturiser more important
    - Can you rank cleanser, moisturiser and SPF?
    - what's the one product nobody should skip
    - Which step is non-negotiable?
    - if i could keep just one item which should it be
    - From all products, which one is the most necessary?
    - What matters more, serum or sun cream?
    - which product does the most for your skin
    - What's the top priority in any routine?
    - 'Desert island rules: you''re allowed exactly one skincare product for the rest of your life. Which do you take?'
    - my dad has agreed to use one product and one only, so i need to make it count
    - Which step pulls the most weight? I like to know the vital twenty percent of anything before I bother with the rest.
    - me and my friend are arguing, she says cleanser is the most important and i say moisturiser, who wins
    - If the bathroom were on fire and I could rescue a single bottle, I'd like to know which deserves saving.
    - I won a voucher for any one item in the shop and want to spend it on whatever matters most for skin.
    - if skincare was a football team which product would be the star player
  answer: >-
    Sunscreen matters most: SPF 30 or more every morning prevents more damage, marks and early lines
    than any other product. Next come a gentle cleanser at night and a basic moisturiser. Everything
    else is optional, and being consistent with those three beats adding a fourth.
  subject_id: routine

- id: skincare-mistakes
  question: What are the most common skincare mistakes?
  phrasings:
    - what should i avoid doing to my skin
    - what habits are bad for my skin
    - what am i doing wrong with my skincare
    - things you should never do to your face
    - biggest beginner mistakes
    - what ruins your skin
    - common skincare mistakes
    - what should i never do
    - worst habits for skin
    - skincare don'ts
    - biggest beginner errors
    - What do most people get wrong with their skin?
    - which bad habits ruin your face
    - What are the classic slip-ups in a routine?
    - things to stop doing for better skin
    - What pitfalls should I watch out for?
    - top things people regret doing to their skin
    - Which errors people make most often in face care?
    - How do people accidentally damage their skin?
    - give me a list of skincare no-nos
    - What are the rookie mistakes?
    - I prefer learning from other people's disasters rather than my own. What are the usual skincare blunders?
    - you've told me loads of things to do, now tell me the things i definitely shouldn't
    - What makes skin experts wince? I have a feeling I'm committing several crimes against my face without knowing.
    - writing a piece for the school paper on the top five skincare fails, what should be on it
    - Before I get properly started, I'd like to know the traps that nearly everyone falls into.
    - My older sister says she did everything wrong to her skin at my age, and I want to avoid the common errors.
    - if there were seven deadly sins of skincare what would they be
  answer: >-
    The most common mistakes are skipping sunscreen, picking spots, scrubbing or over-washing, and
    sleeping in make-up. Close behind are starting several products at once and giving up before six
    to eight weeks. A gentle cleanser, moisturiser and daily sunscreen, used steadily, avoid nearly
    all of them.
  subject_id: routine

- id: clean-hands
  question: Should I wash my hands before skincare?
  phrasings:
    - do i need clean hands for skincare
    - can i do my skincare with wet hands
    - should i use a headband when i wash my face
    - should i tie my hair back for skincare
    - is it ok to dip my fingers in the jar
    - should i apply products with my hands or a pad
    - can i apply sunscreen with a brush
    - wash hands before skincare?
    - fingers or cotton pads
    - should i tie my hair back
    - do i need an applicator
    - can my hands be wet
    - Is it okay to apply products with my fingers?
    - do i need a headband for skincare
    - Should I dry my hands before dipping into a jar?
    - is a brush better than hands for putting on cream
    - Do pads and sponges waste product?
    - does it matter if my hands aren't clean when i moisturise
    - I must clean the hands first before touch the cream?
    - What's the most hygienic way to apply skincare?
    - do i need one of those little spatulas
    - What should I do to get ready before starting my routine?
    - I go straight from scrolling and stroking the dog to rubbing in my serum. Should I be washing my hands first?
    - people online put everything on with tiny silicone brushes like they're painting a fence, are fingers not good enough
    - Do I have to pin my hair up? It flops into everything, and I never quite reach the edges of my forehead.
    - my toner disappears into the cotton round and barely any reaches my face, can i just use my palms
    - I'm a mechanic and my hands see a lot in a day, so I wonder if I should apply creams with them or with a tool.
    - My friend shrieked when I stuck a wet finger in my pot of moisturiser, and I'd like to know whether she had a point.
    - are those puffy spa headbands and applicator sponges needed or can i do it all with bare hands
  answer: >-
    Wash your hands first, and tie or band your hair back so that you can reach your hairline. Clean
    fingers are the best tool for every step, since pads, brushes and sponges soak up product. Damp
    hands are fine, but dry them before you dip into a jar.

- id: product-in-eyes
  question: What if a product gets in my eye?
  phrasings:
    - what do i do if i get cleanser in my eye
    - face wash keeps stinging my eyes
    - i got serum in my eye
    - moisturiser ran into my eyes
    - how do i wash my face without getting soap in my eyes
    - got face wash in my eye
    - serum dripped into my eye help
    - soap in eyes what now
    - how to flush cream from eye
    - splashed toner in my eyeball
    - How long do I rinse if cleanser gets in my eye?
    - should i take my contact out after getting moisturiser in there
    - How do I keep foam out of my eyes when rinsing?
    - is it ok to rub when shampoo runs in your eye
    - The lotion entered inside my eye, what I must do?
    - how close to my eyes can i go without stuff getting in
    - warm or cold water to wash product out of an eye
    - cleansing oil keeps seeping into my eyes
    - I accidentally sprayed face mist with my eyes open.
    - a bit of clay mask fell in my left eye
    - My cat jumped on the sink while I was holding the dropper and the niacinamide went straight in my eye. What should I do?
    - every single night i manage to get suds in my eyes like a toddler at bath time, how do people avoid this
    - Quick one, the pump squirted sideways and hit me in the eye while I had my lenses in, do they need to come out?
    - was taking off mascara and poured half the micellar water into my eye, is washing it out with tap water enough
    - I put night cream right up to my lashes and it has crept into both eyes, so how do I get it out?
    - me and my cousin were doing masks at a sleepover and she poked some right in my eye, what do we do
    - What's the first thing to do if salicylic wash ends up in your eye? I'm clumsy and half asleep in the shower most mornings.
  answer: >-
    Rinse the eye with plenty of clean, lukewarm water for several minutes, take out any contact
    lens, and don't rub. If pain, redness or blurring carries on, get medical advice the same day.
    Next time, keep products outside the bone around your eye and rinse with your eyes shut.
  is_suggested: false

- id: routine-timing
  question: What time should I do my routine?
  phrasings:
    - what time should i do my night routine
    - can i do my night routine early
    - is it ok to go to bed straight after my routine
    - how long before bed should i do skincare
    - do i redo my routine after a nap
    - can i do my evening skincare when i get home
    - skincare before or after breakfast
    - does it have to be the same time every day
    - what time should i do skincare
    - is 6pm too early for night routine
    - redo skincare after a nap?
    - how long before bed
    - best hour for my evening routine
    - can i do my pm skincare as soon as i get home
    - How many minutes before sleeping should cream go on?
    - is noon too late for the morning steps
    - At which o'clock is correct to make the routine?
    - do i do skincare before or after breakfast
    - Is there a deadline at night for skincare to work?
    - should i wash and moisturise again if i dozed off this afternoon
    - can i lie down right after putting my products on
    - Do I do it on waking or just before leaving?
    - On weekends I sleep like a log until one in the afternoon, so does it matter that my morning routine happens that late?
    - my brother hogs the bathroom from nine onwards, would it be fine to get my night skincare done around seven
    - A video claimed products only work if you apply them before 10pm. Is the time on the clock really that important?
    - i take a siesta every day after lunch and wonder if the whole routine must be repeated when i wake
    - Half my moisturiser ends up on the pillow because I dive into bed immediately. How much earlier should I be doing it?
    - When in the evening is best? Some days I'm back from college at four and other days it's nearly midnight.
    - between the baby and the school run my skincare happens at random hours, hope the timing isn't ruining it
    - how long before bed should i do my skincare
  answer: >-
    The exact time doesn't matter. Do your morning routine before you go out, and your night routine
    any time after you're home for the day, ideally 15 minutes or more before bed so that it sinks
    in. There's no need to repeat it after a nap, only after heavy sweating.
  subject_id: routine

- id: routine-length
  question: How long should my routine take?
  phrasings:
    - how long should my whole routine take
    - how many minutes is a normal skincare routine
    - how many steps should a routine have
    - is a 3 step routine enough
    - my routine takes 40 minutes
    - how much time do i need for skincare each day
    - how many minutes should skincare take
    - is a 3 minute routine enough
    - normal length of a routine?
    - my routine takes forever
    - is longer skincare better
    - How much time do I need to set aside morning and night?
    - is half an hour too long for a face routine
    - I'm done in four minutes, am I rushing?
    - how many steps does a routine need to have
    - How much time per day costs the skin care?
    - Are three steps really sufficient or is that too short?
    - what's the average time people spend on skincare
    - would a serum as a fourth step make it too long
    - short routine daily or long one now and then
    - should the evening routine last longer than the morning one
    - My roommate spends forty five minutes at the sink and I'm out in five, so which of us has the right amount of time?
    - those get ready with me videos go on for an age, does a proper routine actually take that long
    - I plan my mornings down to the minute because of the train. How many should I budget for skincare?
    - dad keeps banging on the door saying nobody needs twenty minutes for their face, how long is reasonable
    - Before I commit to this, what's the daily time investment for cleanser, cream and so on? I already have piano practice and a dog.
    - i can finish my entire routine during one song and it feels like cheating, is it meant to last longer
    - It has grown into a whole ceremony and I've started dreading it, so tell me how long it ought to take.
    - how many steps does a routine need
  answer: >-
    About two to five minutes, morning and night, is all a routine needs. Three steps are enough:
    cleanser, moisturiser and, in the morning, sunscreen. One serum or treatment is an optional
    fourth. A short routine that you do every day beats a long one that you skip.
  subject_id: routine

- id: seasonal-routine
  question: Should my routine change with the seasons?
  phrasings:
    - is it ok to use the same routine all year
    - whats the best routine for spring
    - should i change products in autumn
    - my skin changed since i moved to uni
    - i moved to a new climate and my skin is confused
    - should i use a different routine on weekends
    - my skin acts up when the seasons change
    - change skincare with the seasons?
    - same routine all year round?
    - autumn routine switch
    - spring skincare changes
    - moved to a new climate
    - Do I need separate summer and winter products?
    - what should i swap when the weather changes
    - How long does skin take to adjust after moving country?
    - which steps stay the same in every season
    - my face acts up whenever the seasons turn
    - Is it necessary other cream for each season?
    - should i rotate moisturizers between hot and cold months
    - How do I transition my routine into fall?
    - can i keep one set of products january to december
    - does a different climate mean a different routine
    - We relocated from Manila to Calgary three weeks ago and my skin has no idea what's going on. Will it settle or do I change everything?
    - the shops are pushing a seasonal skincare wardrobe like it's coats and sandals, do i really need to overhaul four times a year
    - Where I live we get four seasons in a week, so how should I adapt my products as the weather flips?
    - i'm greasy in july and flaky in january, do i need two whole routines or just different textures
    - Every year when the clocks change my face throws a tantrum. Should my cleanser and cream change along with the time of year?
    - starting uni in another city with totally different weather, how many weeks till my skin gets used to the place
    - The rainy season is ending and the dry one is coming, and I'd like to know what to keep and what to switch.
    - changing skincare with the seasons
  answer: >-
    Keep the same three steps every day, all year, and change only the textures: a richer
    moisturiser when the air is cold or dry, and a lighter one when it's hot or humid. Sunscreen
    stays in every season. After a move or a change in the weather, give your skin a few weeks to
    settle.
  subject_id: routine

- id: judging-products
  question: How do I know if a product is working?
  phrasings:
    - how do i know if my routine is working
    - how do i track if a product works
    - when should i give up on a product
    - how long should i try a product for
    - how can i tell if a moisturiser is right for me
    - signs a product doesnt suit you
    - what are signs my skin is improving
    - is my serum even working
    - signs a product suits me
    - how to tell if cream works
    - when to give up on a product
    - keep or ditch this cleanser?
    - How long should I trial a treatment before deciding?
    - what changes should i look for from a new serum
    - How can I know this moisturiser is right for me?
    - should i take weekly pics to see if a product helps
    - what are the red flags that a product isn't for me
    - I want to know if this cream makes effect or no.
    - is two weeks enough to judge a face wash
    - how do i evaluate whether my spot gel is doing anything
    - Does fewer new pimples mean the treatment is effective?
    - my skin feels comfortable with this lotion, does that mean it's a match
    - I spent my birthday money on a fancy serum and honestly can't tell if it's doing something or is just expensive water. How do I check?
    - the return window closes in a month so what should i be watching for to decide if this moisturiser is a keeper
    - Before I rebuy the same bottle, how do I work out whether it has actually made any difference to my face?
    - some days i swear the niacinamide is magic and other days nothing, is there a fair way to measure if it works
    - As an engineer I like clear criteria. What counts as success or failure for a skincare product, and after how many weeks?
    - my aunt gave me a toner and a treatment and keeps asking if they're any good, how would i even know
    - Five weeks into this gel and I'm on the fence, so at what point do I call it a dud and stop?
    - how long should i try a product before giving up
    - how do i know if a product suits me
  answer: >-
    A cleanser or moisturiser suits you if your skin feels comfortable within a week or two. A
    treatment needs eight to twelve weeks: look for fewer new spots and calmer, smoother skin, using
    a weekly photo in the same light. Stop sooner if it keeps stinging, itching or causing spots in
    new places.
  subject_id: new-product

- id: product-lifespan
  question: How long should a bottle last?
  phrasings:
    - how long should a bottle of moisturiser last
    - how long does a tube of sunscreen last
    - i go through cleanser really fast
    - how long will a 30ml serum last
    - how often will i need to rebuy products
    - how long does 50ml last
    - 30ml serum how many weeks
    - running out of moisturiser so fast
    - how often will i rebuy cleanser
    - one tube equals how many months
    - How many months should I get from a 200 ml face wash?
    - my sunscreen tube has lasted six months, is that normal
    - How quickly should I be finishing a jar of cream?
    - will one bottle get me through the 30 days
    - For how many days is enough one small bottle?
    - is it normal to empty a serum in three weeks
    - how many sunscreens do people go through in a year
    - When will I need to restock if I use it daily?
    - how many uses are in a 1.7 oz moisturizer
    - am i going through my products too quickly
    - I'm away on a placement for three months with no shops nearby, so how many bottles of cleanser and moisturiser will I get through?
    - mum says i must be drinking my face wash because it's empty again, how long is a bottle supposed to last
    - This little SPF has been going since Easter like a bottomless pot. Shouldn't it have run out by now?
    - setting up a repeat delivery and need to pick an interval, how many weeks until a serum and a cream are used up
    - The dropper bottle is tiny for what I paid. How long can I expect it to keep me going at once a day?
    - i get pocket money monthly and want to know how often each thing will run out so i can save up
    - My partner empties a pot in a fortnight while mine takes half a year, and we wonder what the usual rate is.
  answer: >-
    Used daily on your face, a 50 ml moisturiser or 30 ml serum lasts about two months, and a 200 ml
    cleanser about three. A 50 ml sunscreen should run out in four to six weeks; if yours lasts much
    longer, you're probably not applying enough.

- id: product-swaps
  question: Can I use a product somewhere it isn't meant for?
  phrasings:
    - can i use face wash on my body
    - can i use lip balm on my eyelids
    - can i use eye cream on my lips
    - can i put face cream on my hands
    - can i use lip balm on dry patches on my face
    - can i use eye cream all over my face
    - can face cream go on my body
    - vaseline on eyelids ok?
    - lip balm on my cheeks?
    - face wash on my arms?
    - moisturiser as lip balm
    - Can I use a product on a different area than the label says?
    - is it fine to use leftover serum on my legs
    - Can flavoured chapstick go under my eyes?
    - which products are safe to use anywhere on the body
    - Is possible to put the facial cream on the hands?
    - can medicated cream go near my lips
    - could i use my eye cream on my elbows
    - Where else can petroleum jelly be used?
    - is scented lotion okay on eyelids or mouth
    - are face and body products interchangeable
    - I bought a face moisturiser that didn't suit me and hate waste, so can I use it up on my knees and feet?
    - lost my lip balm on the bus and all i have in my bag is plain face cream, can that go on lips instead
    - My gran uses one tin of ointment for everything from her eyelids to her heels. Can one product really go everywhere?
    - someone online dabs cherry lip gloss on their eyelids for shine and i wonder if using it in the wrong place is a problem
    - Does it matter which body part a product was made for? I've a drawer of foot balm, hand stuff and facial lotion to finish.
    - ran out of shower gel at the gym so i used my facial cleanser from head to toe, any harm in that
    - The tube says for face only, but my shoulders could do with some too and I'd like to know if that's allowed.
  answer: >-
    Plain, fragrance-free products can go almost anywhere: face products are fine on your body, and
    petroleum jelly suits lips, eyelids and dry patches. Keep anything scented, flavoured or
    medicated away from your eyes and lips, and keep body washes and heavy body creams off your
    face.

- id: ear-care
  question: Should I include my ears in my routine?
  phrasings:
    - are my ears part of my skincare
    - how do i get rid of blackheads in my ears
    - should i wash behind my ears
    - i get spots in my ears from earbuds
    - do my ears need sunscreen
    - should i wash my ears
    - blackheads in my ears
    - sunscreen on ears?
    - cleaning behind the ears
    - are q tips ok
    - Do my ears need cleanser like the rest of my face?
    - can earbuds cause clogged pores in the ear
    - How do I look after the skin on my earlobes?
    - can i put salicylic acid on my outer ear
    - the tops of my ears always catch the sun
    - How to clean correctly the ears in the routine?
    - is it safe to get product inside the ear canal
    - it gets greasy behind my ears
    - How often should I wipe my airpods for my ear skin?
    - should cotton buds go inside or only outside
    - My barber pointed out little black dots in the bowl of my ear and I nearly left the planet. How do I clear them?
    - nan always asked if i'd washed behind my ears and now i'm wondering if that's really part of skincare
    - I've just had a pixie cut so my ears are out in the open for the first time. What care do they need?
    - i wear in ear headphones about nine hours a day for gaming and my ears are full of blackheads
    - When I do cleanser, cream and SPF I stop at my sideburns. Should I be carrying on to the ears?
    - got a helix of gunk in the folds of my ear that the shower never shifts, what do i clean it with
    - Do ears count as face? My cap doesn't cover them when I'm fishing and I never put anything there.
  answer: >-
    Wash the outside of your ears and behind them with your cleanser, and include them in your
    sunscreen, since they burn easily. For blackheads there, use a salicylic acid wash and clean
    your earbuds often. Never put products or cotton buds into the ear canal.
  is_suggested: false

- id: weekly-care
  question: What should I do once a week for my skin?
  phrasings:
    - whats a good pamper night routine
    - what goes in a weekly routine
    - ideas for an at home spa night
    - sunday reset for skin
    - what extras should i do each week
    - weekly skincare checklist
    - sunday reset ideas
    - what to do once a week
    - self care night steps
    - at home pamper routine
    - Which skin jobs are weekly rather than daily?
    - is there anything extra i should do on weekends
    - Give me a simple spa evening for my face.
    - what should i clean or change every week for my skin
    - What special care I can do one time in the week?
    - how many extras should a weekly treat have
    - Do I need a weekly deep clean on top of my routine?
    - plan a friday pamper session for me
    - what goes in a once weekly skin maintenance day
    - is a weekly ritual needed if i do the daily stuff
    - Saturday is my only free evening and I'd love a little ritual with candles and a podcast. What should I do for my skin?
    - making a chore chart for my room and want to add the every seven days skin stuff like towels brushes and phone
    - My daughter and I want to start a weekly pamper night together, so what steps would you include?
    - daily routine is sorted and running like clockwork, now what are the once a week things people add
    - Should my Sunday include a mask and a scrub and a massage, or is one treat per week plenty?
    - i do an everything day each weekend with laundry and meal prep, what face things belong on that list
    - After a brutal week at work I fancy spoiling my face for twenty minutes, and I'd like an order to follow.
  answer: >-
    Once a week, change your pillowcase and face towel, wash any make-up brushes and wipe your
    phone. If you'd like a treat, cleanse, exfoliate gently or wear a mask for ten minutes, then
    massage in moisturiser and add lip balm. One extra is enough; the daily routine does the real
    work.
  subject_id: hygiene

- id: marketplace-skincare
  question: Is skincare from online marketplaces safe?
  phrasings:
    - temu skincare
    - shein makeup safe
    - fake skincare
    - tiktok shop products
    - counterfeit sunscreen
    - aliexpress face cream
    - how can i tell if my moisturiser is fake
    - is it ok to buy serum on ebay
    - are amazon third party sellers safe for skincare
    - can i trust sunscreen from a cheap website
    - is second hand skincare from vinted ok
    - what is wrong with counterfeit cosmetics
    - where is the safest place to buy skincare online
    - why is this branded cream so cheap online
    - is market stall makeup safe
    - what are the signs of a knockoff product
    - should i use a cream with no ingredient list
    - are unbranded pimple patches from temu ok
    - how do i know a seller is genuine
    - is wish makeup bad for your skin
    - i found my usual cleanser for a third of the price from a seller i have never heard of
    - the bottle i ordered looks slightly different from the one i got in the shop
    - my friend did a huge temu haul and gave me some of the face masks
    - a live stream was selling korean sunscreen really cheaply and i nearly bought it
    - my parcel came with no seal and a spelling mistake on the box
    - i only have pocket money so is it fine to get my skincare from shein
    - someone is reselling opened serums online and i wonder if that is risky
    - i got an eyeshadow palette from a bargain site and it lists no ingredients
  answer: >-
    Skincare from unknown marketplace sellers can be fake, out of date or untested, and may contain
    things that aren't on the label. That matters most for sunscreen and anything used near your
    eyes. Buy from a pharmacy, supermarket or the brand's own shop, where cheap ranges are fine.
    Warning signs are a very low price, misspelt packaging, a broken seal, or no ingredient list or
    batch code. If in doubt, don't use it.

- id: product-reaction
  question: A product is making me break out. What should I do?
  phrasings:
    - my moisturiser is making me break out
    - my new cleanser gave me spots
    - i think my cream is breaking me out
    - this serum broke me out
    - new moisturiser is giving me bumps
    - cerave is breaking me out
    - cetaphil broke me out, anyone else?
    - did anyone else break out from this lotion
    - can a moisturiser cause spots
    - could my face wash be causing my acne
    - ever since i changed moisturiser i have pimples
    - my toner is giving me spots
    - my skin reacted badly to a new product
    - bad reaction to a face cream, what now
    - i tried a new product and now my face is a mess
    - how do i work out which product is breaking me out
    - my night cream is clogging my pores
    - a face oil gave me loads of whiteheads
    - every moisturiser i try breaks me out
    - coconut oil wrecked my skin
    - i broke out after trying the oil cleansing method
    - my new lotion makes my face red and bumpy
    - a face mask gave me a breakout
    - this product does not agree with my skin
    - should i stop a product that gives me spots
    - neutrogena made my skin worse
    - is my moisturiser the reason for my spots
    - started a new cream last week and im breaking out everywhere
  answer: >-
    Stop using the product that you suspect, and go back to a gentle cleanser, a plain moisturiser
    that suited you before, and sunscreen for two weeks. If your skin settles, switch to a lighter,
    fragrance-free, non-comedogenic one, and patch test it first. Swelling, blisters or a spreading
    rash need a pharmacist or doctor promptly.
  subject_id: product-reaction

- id: product-opinion
  question: Is a particular brand or product any good?
  phrasings:
    - has anyone tried cerave
    - is cetaphil any good
    - thoughts on lush products
    - what do you think of the ordinary
    - is clinique worth it
    - does anyone use olay
    - anyone have experience with proactiv
    - is drunk elephant worth the hype
    - opinions on kiehls
    - why does everyone love cerave
    - what's the deal with mario badescu
    - has anyone used this product
    - is this cream worth the money
    - does this product actually work
    - has anyone tried this skincare line
    - any reviews of this brand
    - is that viral serum a scam
    - what do you think of this moisturiser
    - would you recommend neutrogena products
    - is st ives really that bad
    - cerave or cetaphil
    - cerave vs aveeno, which is better
    - nivea anyone?
    - how do you feel about burts bees
    - is this brand legit or just marketing
    - has anyone tried their haircare range
    - has anybody used these products, are they worth it
    - is it worth the hype
    - has anyone tried the new garnier range
    - are body shop products good for skin
    - what do you think of these ingredients
    - is this a good product for my skin
    - can you look at this product for me
    - anyone tried this beauty box
    - experiences with murad
    - is this makeup brand any good
    - is the cerave cream in the tub better than the pump
  answer: >-
    I can't vouch for a particular brand or product, since formulas change and skins differ. Judge
    it by its label and by your own skin: fragrance-free is the safer choice, and a higher price
    rarely means better results. Paste its ingredient list here and I'll check it for you. Then
    patch test it, and add it on its own, so that you can tell what it does.
  subject_id: new-product

- id: product-alternative
  question: How do I find an alternative to a product?
  phrasings:
    - my moisturiser has been discontinued, what now
    - is there a dupe for this cream
    - cheaper alternative to cerave
    - what can i use instead of cetaphil
    - looking for a replacement for my cleanser
    - they stopped making my favourite product
    - is the generic version as good as the brand
    - are store brand knock offs the same
    - what is the uk equivalent of cerave
    - i can't get these products in my country
    - which products are available in europe
    - alternatives to stridex in canada
    - where can i find similar products in australia
    - a substitute for my expensive serum
    - dupes for high end skincare
    - they changed the formula of my lotion
    - where can i buy this product
    - drugstore dupe for a luxury foundation
    - anything similar to this lipstick
    - the products people recommend aren't sold here
    - good substitute for lush
  answer: >-
    To replace a product that's discontinued, pricey or not sold near you, match the formula instead
    of the name. Look for the same type and texture, with similar ingredients in the first five or
    six places on the label, and the same active at the same strength. Own-label versions are often
    very close, and a pharmacist can point you to one. Patch test it like anything new.
  subject_id: new-product

- id: routine-review
  question: Is my routine any good?
  phrasings:
    - can you critique my routine
    - please review my skincare routine
    - what do you think of my routine
    - is my routine missing anything
    - how can i improve my routine
    - am i doing my skincare right
    - what am i doing wrong with my routine
    - does this routine look ok
    - what should i add to my routine
    - help me fix my routine
    - feedback on my regimen please
    - anything i should change in my routine
    - could someone look over my products
    - is this too much or too little for my skin
    - i want to overhaul my skincare
    - help me tweak my routine
    - routine check please
    - is this a good routine for my skin
    - rate my routine
  answer: >-
    Check your routine against four things. It has a gentle cleanser, a moisturiser and daily
    sunscreen. It has at most one strong active a night. Nothing in it stings or leaves your skin
    tight. And you can keep it up. If all four hold, give it eight weeks before you change anything,
    then change one product at a time. Add your products to My shelf and I'll put them in order and
    flag clashes.
  subject_id: routine

- id: cruelty-free
  question: How do I find cruelty-free or vegan products?
  phrasings:
    - how do i know if its cruelty free
    - is sunscreen tested on animals
    - cruelty free skincare recommendations
    - vegan makeup brands
    - does this brand test on animals
    - looking for vegan moisturiser
    - any good cruelty free mascara
    - products not tested on animals
    - what does vegan skincare mean
    - ethical beauty products
    - which ingredients come from animals
    - vegan and cruelty free shampoo
    - animal testing and cosmetics
  answer: >-
    Cruelty-free means not tested on animals, and vegan means no animal ingredients; a product can
    be one without the other. The words alone aren't regulated in most countries, so look for an
    independent certification logo, or check the certifier's list. Common animal ingredients are
    beeswax, lanolin, carmine, collagen and snail mucin. Neither label tells you whether a product
    suits your skin.

- id: beauty-gifts
  question: What makes a good skincare or beauty gift?
  phrasings:
    - beauty gift ideas for my sister
    - what skincare should i buy my girlfriend
    - makeup present for a teenager
    - what beauty products should i ask for for my birthday
    - christmas skincare wishlist ideas
    - good grooming gift for my dad
    - help me buy a beauty present for my mum
    - what should i put in a pamper gift basket
    - i have a sephora gift card, what should i get
    - beauty stocking fillers
    - skincare gift for my wife
  answer: >-
    The safest beauty gifts don't depend on someone's skin or shade: a rich hand cream, lip balm,
    soft make-up brushes, a satin pillowcase or a voucher. Leave out anything for spots or ageing,
    which can read as a hint, and strong actives or heavy scents, which can irritate. If you can,
    check which products they already finish and buy again.
  is_suggested: false

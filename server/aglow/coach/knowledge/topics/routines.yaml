- id: routine-basics
  question: What's a good routine for a beginner?
  keywords: [routine, skincare, product, beginner, begin]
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
  answer: >-
    Start with three basics: a gentle cleanser, a moisturiser and a broad-spectrum sunscreen of SPF
    30 or more. In the morning, cleanse or rinse, moisturise, then apply sunscreen. At night,
    cleanse and moisturise. That simple routine is all that most skin needs. Keep it up for a few
    weeks before adding anything, then add only one product at a time.
  subject_id: routine
  skin_note_id: routine

- id: routine-morning
  question: What should my morning routine be?
  keywords: [morning, daytime, wake, school]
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
  answer: >-
    Keep mornings to three steps, in this order: wash with a gentle cleanser or just lukewarm water,
    apply moisturiser, then finish with a broad-spectrum sunscreen of SPF 30 or more. If you use a
    serum, it goes between cleanser and moisturiser. Make-up goes on last, once the sunscreen has
    settled for a few minutes.
  subject_id: routine
  skin_note_id: routine

- id: routine-night
  question: What should my night routine be?
  keywords: [night, bed, sleep]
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
    - how long before bed should i do my skincare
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
  answer: >-
    At night, remove any make-up, then cleanse to take off sunscreen, sweat and oil. Next comes one
    treatment or serum, if you use one, and then moisturiser. Finish with lip balm. There's no need
    for sunscreen. If you're often too tired at bedtime, do the routine straight after dinner
    instead.
  subject_id: routine
  skin_note_id: routine

- id: product-order
  question: What order do I apply my products in?
  keywords: [order, layer, first, before, after, last, thin, sequence]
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
    - spot treatment before or after moisturiser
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
    - where does niacinamide go in my routine
    - do treatments go before or after moisturiser
    - where does serum fit in
    - what step is toner
    - do i use oil before or after cream
    - what order should cleanser serum and moisturiser go in
    - when in my routine do i use a spot treatment
    - how do i layer serums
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
  answer: >-
    Go from thinnest to thickest: cleanser first, then toner if you use one, serum or spot
    treatment, eye cream, moisturiser, and any face oil. In the morning, sunscreen is always the
    last skincare step, before make-up. Light, watery products go first because they can't get
    through a heavier cream. You don't need every step: cleanser, moisturiser and sunscreen are
    enough.
  subject_id: routine

- id: layering-wait
  question: How long should I wait between products?
  keywords: [wait, between, absorb, straight away, sink in, gap, how soon]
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
  answer: >-
    About 30 to 60 seconds is plenty: wait until a layer has absorbed and no longer feels wet, then
    apply the next. Moisturiser can go straight onto slightly damp skin. Give sunscreen a few
    minutes to set before make-up, and apply it about 15 minutes before you go outside.
  subject_id: routine

- id: results-time
  question: How long until I see results?
  keywords: [result, work, difference, change, better, improve, notice, how long, same, kick]
  phrasings:
    - when will my skin get better
    - how long does skincare take to work
    - how long should i try a product before giving up
    - how many weeks before i notice a difference
    - how fast will i see changes
    - how do i know if a product is working
    - why isnt my routine working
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
  answer: >-
    Give a routine six to eight weeks, and up to twelve for spots or dark marks. Dryness and
    puffiness can improve within days, but skin takes about a month to renew its surface, so real
    change is gradual. Stay consistent, change one product at a time, and compare photos taken in
    the same light. If nothing has shifted after three months, a pharmacist can suggest a next step.
  subject_id: routine

- id: patch-test
  question: How do I patch test a product?
  keywords: [patch test, test, new product, reaction, react, trial]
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
  answer: >-
    Put a small amount on your inner arm or along your jaw, behind the ear, once or twice a day for
    about a week. Leave it on as long as you normally would. If there's no redness, itching or
    stinging after 24 to 48 hours, that's a good sign, and after the week you can use it on your
    face. If the area reacts, wash it off and stop.
  subject_id: new-product

- id: new-products
  question: How do I add a new product to my routine?
  keywords: [new, introduce, switch, active, change, add, immune]
  phrasings:
    - can i start several new products at once
    - how to introduce an active
    - i bought loads of new skincare can i use it all
    - how slowly should i add new things
    - should i switch products often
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
    - how do i know if a product suits me
    - how many new things can i try at once
    - when should i switch products
    - can i start two new serums in the same week
    - got four new serums for my birthday can i start them all tonight
    - how do i know when to add another product
    - is it a mistake to start two new serums in the same week
    - how fast can i add more to my routine
    - when can i add another product
  answer: >-
    Add one product at a time and wait about two weeks before the next, so you know what helps and
    what irritates. Patch test first, start slowly at two or three times a week, and build up if
    your skin stays comfortable. Keep to one active ingredient per routine. Skin doesn't become
    immune to products, so there's no need to switch something that works.
  subject_id: new-product

- id: too-many-products
  question: Am I using too many products?
  keywords: [many, step, overdo, too much, simplify, break, complicated, overkill, loads]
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
    - how many steps does a routine need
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
  answer: >-
    More steps don't mean better skin. Three to five products is plenty, and piling on actives is a
    common cause of stinging, dryness and breakouts. A ten-step routine is a hobby, not a need. If
    your skin seems unhappy, keep it simple for two weeks with a gentle cleanser, moisturiser and
    sunscreen, then add things back one at a time.
  subject_id: barrier

- id: quick-routine
  question: What's the quickest routine when I have no time?
  keywords:
    - time
    - tired
    - lazy
    - minute
    - busy
    - late
    - quick
    - effort
    - skip
    - energy
    - least
    - fast
    - short version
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
  answer: >-
    A routine can take just two minutes. In the morning, rinse and apply a moisturiser with SPF 30,
    or just a hydrating sunscreen. At night, cleanse and moisturise. If you can only manage one
    step, make it sunscreen by day and cleansing by night. Keep the products beside your toothbrush,
    and micellar water by the bed for the most tired nights.
  subject_id: routine

- id: pilling
  question: Why do my products roll into little balls?
  keywords: [pilling, ball, roll, rub off, bitty, peel off, clump, crumbs, crumbly, bobbly]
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
  answer: >-
    That's pilling: product sitting on the surface and rolling off. Use less of each layer, let each
    one absorb for a minute, and pat instead of rubbing. Go from thin to thick, and try dropping one
    layer, since silicone-rich primers and gels often clash. If your sunscreen pills, skip the
    moisturiser beneath it rather than using less sunscreen.
  subject_id: routine

- id: product-amount
  question: How much product should I use?
  keywords: [much, amount, drop, pea, more product, pumps, blob]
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
  answer: >-
    Use a blueberry-sized amount of cleanser, two or three drops of serum, and a blueberry-sized
    blob of moisturiser. A pea-sized amount of a treatment covers the whole face, and more only
    irritates. Sunscreen is the one to be generous with: two finger lengths for your face and neck.
  subject_id: routine

- id: product-storage
  question: Do skincare products expire?
  keywords:
    - expire
    - opening
    - throw
    - shelf life
    - last year
    - old
    - out of date
    - go off
    - opened
    - replace
    - still good
    - ago
    - gone bad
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
  answer: >-
    Skincare does expire, and old sunscreen may no longer protect you, so replace it once it's past
    its date. Check the expiry date and the open-jar symbol: 12M means twelve months after opening.
    Mascara lasts about three months. Throw out anything that has changed smell, colour or texture.

- id: budget
  question: What's a good routine on a budget?
  keywords:
    - cheap
    - budget
    - afford
    - expensive
    - drugstore
    - broke
    - money
    - luxury
    - pound
    - dollar
    - cash
    - cost
    - price
    - spend
    - supermarket
    - pricey
    - quid
    - splurge
    - dupe
    - without buying
    - high end
    - designer
    - tenner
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
    - can i follow the plan without buying anything
    - do i have to buy products for this
    - my parents wont buy me skincare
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
  answer: >-
    Price says little about results: affordable drugstore and supermarket products use the same
    ingredients as expensive ones. Buy just three, a gentle cleanser, a basic moisturiser and an SPF
    30 sunscreen, and if the budget is very tight put sunscreen first. Skip toners, masks, eye
    creams and gadgets. Sleep, a clean pillowcase, good posture and not picking are all free.
  subject_id: routine

- id: brands
  question: Which brand should I buy?
  keywords:
    - brand
    - recommend
    - viral
    - shop
    - specific product
    - cerave
    - cetaphil
    - roche posay
    - drunk elephant
    - neutrogena
    - nivea
    - cosrx
    - the ordinary
    - garnier
    - aveeno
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
  answer: >-
    I don't recommend brands, because the formula matters more than the name. Look for
    "fragrance-free" and "non-comedogenic" on the label, a texture you enjoy, and an ingredient that
    matches your goal: glycerin or ceramides for dryness, niacinamide for oil, and broad-spectrum
    SPF 30 or more for sun. Own-label versions are usually just as good, and a pharmacist can help
    you choose.

- id: labels
  question: What does non-comedogenic mean?
  keywords:
    - comedogenic
    - label
    - hypoallergenic
    - ingredient
    - dermatologist tested
    - oil free
    - noncomedogenic
    - packaging
    - actives
  phrasings:
    - how do i read an ingredient list
    - what does hypoallergenic mean
    - what does oil free mean on a label
    - dermatologist tested meaning
    - how do i know if a product clogs pores
    - pore clogging ingredients
    - what is comedogenic
    - should i only buy non comedogenic products
    - what is noncomedogenic
    - how do i understand skincare labels
    - what do the words on the bottle mean
    - what should i look for on the packaging
    - the bottle says noncomedogenic whats that
  answer: >-
    Non-comedogenic means a product is designed not to clog pores, which is useful if you get spots,
    though it's no guarantee. Oil-free means no added oils. "Hypoallergenic" and "dermatologist
    tested" have no strict definition. Ingredients are listed from most to least, and an active is
    the one that does the main job. A patch test tells you more than any label.

- id: natural-products
  question: Is natural skincare better?
  keywords:
    - natural
    - organic
    - clean beauty
    - chemical
    - paraben
    - sulfate
    - toxic
    - vegan
    - plant based
    - clean product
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
  answer: >-
    Natural skincare isn't automatically better or safer. "Natural" and "clean" are marketing words,
    and plant extracts and essential oils are among the most common irritants. Preservatives such as
    parabens are considered safe at the levels allowed, and silicones are gentle. Sulphates can be
    drying for some skin. Choose by how a product suits you, prefer fragrance-free, and patch test
    whatever its source.

- id: men-skincare
  question: What's a good routine for men?
  keywords: [man, girl, women, bloke, girly]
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
    - can i use my girlfriends products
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
  answer: >-
    Skin needs the same basics whatever your gender: a gentle cleanser, a moisturiser and sunscreen
    every morning. Products labelled for men mostly differ in scent and packaging, so use whatever
    suits your skin type. Men's skin tends to be a little oilier, and if you shave, a fragrance-free
    moisturiser afterwards keeps it calm.
  subject_id: routine
  skin_note_id: routine

- id: teen-skincare
  question: Which products should teenagers avoid?
  keywords: [teen, young, age, kid, "13", year old, old enough, sephora]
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
  answer: >-
    Young skin does best with simple, gentle care: cleanser, moisturiser and sunscreen, which you
    can start at any age. Teenagers should skip anti-ageing products, retinol, strong acid peels,
    rough scrubs and heavily scented creams, since these irritate without any benefit yet. For
    spots, one mild treatment is enough, and a parent or pharmacist can help you choose.
  subject_id: routine

- id: mature-skin
  question: How should my routine change as I get older?
  keywords:
    - older
    - mature
    - menopause
    - too late
    - "30"
    - "40"
    - "50"
    - "60"
    - twenties
    - thirties
    - forties
    - "35"
    - "45"
    - "55"
    - turned
    - fifties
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
  keywords: [cycling, rotate, schedule, recovery night, which night, alternate, rest days]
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
  answer: >-
    Skin cycling means rotating treatment nights with recovery nights, when you only cleanse and
    moisturise. The usual version uses strong adult ingredients that young skin doesn't need. The
    useful idea is rest: use at most one gentle treatment, two or three nights a week, and just
    moisturiser on the others.
  adult_answer: >-
    Skin cycling is a four-night rotation: an exfoliating acid on night one, a retinoid on night
    two, then two recovery nights with only cleanser and moisturiser. There's nothing magic in the
    pattern, but it keeps strong actives apart and limits irritation. Wear sunscreen every morning,
    and skip the retinoid if you're pregnant or trying.
  subject_id: exfoliation
  is_suggested: false

- id: event-prep
  question: How do I get my skin ready for a big event?
  keywords:
    - event
    - prom
    - date
    - wedding
    - picture day
    - party
    - interview
    - saturday
    - graduation
    - occasion
    - big day
    - prep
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
  answer: >-
    Don't try anything new in the last week, because a reaction is the biggest risk. Keep to your
    usual gentle routine, moisturise well, and get a haircut or tidy your brows a few days ahead.
    The night before, sleep properly and put a hydrocolloid patch on any spot. In the morning, a
    cool compress and a light massage ease puffiness; finish with sunscreen and lip balm.
  exercise_ids: [under-eye-glide]

- id: glow-up
  question: How do I glow up?
  keywords:
    - glow up
    - look better
    - appearance
    - look good
    - put together
    - attractive
    - softmaxxing
    - looksmaxxing
    - you look
    - prettier
    - handsome
    - my looks
    - groomed
    - better looking
    - new person
  phrasings:
    - glow up tips
    - how can i look better
    - how to improve my appearance
    - what makes the biggest difference to how you look
    - how to look more put together
    - summer glow up before school starts
    - how do i become more attractive
    - easy ways to look good
    - what is softmaxxing
    - looksmaxxing tips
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
  answer: >-
    The biggest differences come from simple habits done consistently: a basic skincare routine with
    daily sunscreen, enough sleep, regular movement, brushing and flossing, and upright posture. Add
    a haircut you like, tidy brows and clean clothes that fit. Pick two to start this week. Ignore
    anything online that hurts or rates faces: the aim is a rested, cared-for version of you.
  subject_id: habits

- id: glowing-skin
  question: How do I get glowing skin?
  keywords:
    - glow
    - dull
    - glass skin
    - radiant
    - dewy
    - lifeless
    - brighten
    - washed out
    - complexion
    - glowy
    - sallow
    - lacklustre
    - brighter
    - glassy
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
  answer: >-
    Glow mostly comes from well-hydrated, smooth skin. Apply moisturiser to damp skin, with glycerin
    or hyaluronic acid, wear sunscreen daily, and get enough sleep and some exercise. Gentle
    exfoliation once a week, even with a soft cloth, lifts dull dead cells. The poreless glass skin
    you see online is largely lighting and filters.
  adult_note: >-
    A vitamin C serum in the morning can add brightness over two or three months.
  subject_id: exfoliation
  skin_note_id: moisturiser

- id: travel-skin
  question: How do I look after my skin when travelling?
  keywords: [travel, flight, plane, holiday, camping, festival, trip, vacation, flying, sleepover]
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
  answer: >-
    Take small bottles of your usual cleanser, moisturiser and sunscreen, since unfamiliar hotel
    products are a common cause of breakouts. Cabin air is very dry, so moisturise before a flight,
    use lip balm and drink water. With no sink, micellar water on a cotton pad will do. Away from
    home, those three basics are enough. Hand luggage usually allows bottles of up to 100 ml.
  subject_id: moisturiser

- id: where-to-store
  question: Where should I keep my skincare?
  keywords: [fridge, store, keep products, bathroom, hot car, storage, left in car]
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
  answer: >-
    Store skincare somewhere cool, dry and dark with the lids on, such as a drawer or cupboard. A
    fridge feels nice but isn't needed. Heat and sunlight break products down, so keep them off
    windowsills, and replace sunscreen that has sat in a hot car or has separated.

- id: korean-skincare
  question: Is Korean skincare better?
  keywords: [korean, k beauty, japanese, kbeauty]
  phrasings:
    - are korean products better
    - is k beauty worth it
    - should i try korean skincare
    - are korean sunscreens better
    - is japanese skincare good
    - whats special about korean skincare
    - do i need a korean routine
  answer: >-
    Korean skincare isn't better in itself, though it's known for gentle, hydrating formulas and
    light sunscreens that are pleasant to wear. Judge each product by its ingredients, and buy from
    a trusted seller. You don't need ten steps: cleanser, moisturiser and sunscreen are still the
    basics.
  subject_id: routine

- id: night-shifts
  question: When do I do my routine if I work nights?
  keywords: [shift, work nights, irregular hours, jet lag, on nights]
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
  answer: >-
    Follow your own day rather than the clock: do the morning routine when you wake up and the night
    routine before you sleep. Wear sunscreen whenever you'll be out in daylight, including the trip
    home. You can tick tasks at any hour, and move your reminders in Settings to fit your shifts.
  subject_id: routine

- id: no-products
  question: What can I do if I can't buy any products?
  keywords:
    - wont buy
    - no products
    - without products
    - not allowed
    - in the house
    - only water
    - no skincare
    - dont have any
    - dont own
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
  answer: >-
    You can do a lot without buying products: rinse with lukewarm water morning and night, pat dry
    with a clean towel, leave spots alone, sleep well and use a hat or shade. A plain,
    fragrance-free moisturiser or a family sunscreen already at home is fine. Skip kitchen remedies.
    If you can ask for one thing, make it sunscreen.
  subject_id: routine

- id: sharing-products
  question: Can I share skincare with someone else?
  keywords: [share, borrow]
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
  answer: >-
    Sharing cleanser, moisturiser or sunscreen from a tube or pump is fine, as long as it suits your
    skin type; whether it's sold for men or women makes no difference. Check that someone else's
    cream has no strong anti-ageing ingredients. Keep razors, towels, lip products, mascara and
    anything prescribed to one person.
  subject_id: hygiene

- id: switching-products
  question: Does skin get used to products?
  keywords: [used to, immune, stop working, switch, same product, tolerance]
  phrasings:
    - does skin get used to products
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
  answer: >-
    Skin doesn't become immune to products, so there's no need to switch something that works. If a
    product seems to have stopped working, the weather, hormones or stress have usually changed your
    skin, or the bottle is old. Change one thing at a time, and give it six to eight weeks.
  subject_id: new-product

- id: stopping-routine
  question: What happens if I stop my routine?
  keywords: [stop routine, stop using, forever, dependent, break from skincare, stop moisturiser]
  phrasings:
    - do i have to do skincare forever
    - will my skin get worse if i stop
    - does skin become dependent on moisturiser
    - should i give my skin a break from products
    - will the spots come back if i stop using it
    - if i stop moisturising will my skin freak out
    - what happens if i quit skincare
  answer: >-
    If you stop, your skin drifts back to how it was before over a few weeks; it doesn't become
    dependent on products or rebound. Treatments work only while you use them, so spots can return.
    A break from extras does no harm, but keep the basics: gentle cleanser, moisturiser and daily
    sunscreen.
  subject_id: routine

- id: school-routine
  question: How do I look after my skin at school or work?
  keywords: [school bag, at school, at work, locker, during the day, midday]
  phrasings:
    - what skincare should i keep in my school bag
    - should i wash my face at school
    - how to freshen up at work
    - do i need a midday routine
    - what should i carry with me for my skin
    - how do i refresh my face during the day
  answer: >-
    Your morning and night routines do nearly all the work, so there's no need to wash during the
    day. Carry lip balm, tissues or blotting papers for shine, and sunscreen to top up before time
    outdoors. After sport, rinse your face, and try not to rest it on your hands.
  subject_id: routine

- id: fasting-routine
  question: How do I look after my skin during Ramadan?
  keywords: [ramadan, wudu]
  phrasings:
    - can i do skincare during ramadan
    - my lips get dry in ramadan
    - i wash my face five times a day for wudu
    - do i reapply sunscreen after wudu
    - skincare tips for ramadan
  answer: >-
    Keep your usual routine, with a little more moisturiser and lip balm, since skin can feel drier.
    For wudu, plain lukewarm water is fine: pat dry, moisturise if you feel tight, and reapply
    sunscreen if you're going outside. Keep cleanser to twice a day, and protect your sleep where
    you can.
  subject_id: routine
  is_suggested: false

- id: one-product
  question: Which skincare step matters most?
  keywords: [most important, only one, one product, essential, bare minimum, must have]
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
  answer: >-
    Sunscreen matters most: SPF 30 or more every morning prevents more damage, marks and early lines
    than any other product. Next come a gentle cleanser at night and a basic moisturiser. Everything
    else is optional, and being consistent with those three beats adding a fourth.
  subject_id: routine

- id: skincare-mistakes
  question: What are the most common skincare mistakes?
  keywords: [mistake, bad habits, doing wrong, never do, myths, avoid doing]
  phrasings:
    - what should i avoid doing to my skin
    - what habits are bad for my skin
    - what am i doing wrong with my skincare
    - things you should never do to your face
    - biggest beginner mistakes
    - what ruins your skin
  answer: >-
    The most common mistakes are skipping sunscreen, picking spots, scrubbing or over-washing, and
    sleeping in make-up. Close behind are starting several products at once and giving up before six
    to eight weeks. A gentle cleanser, moisturiser and daily sunscreen, used steadily, avoid nearly
    all of them.
  subject_id: routine

- id: clean-hands
  question: Should I wash my hands before skincare?
  keywords: [wash hands, hands skincare, headband, hair back, fingers jar, spatula]
  phrasings:
    - do i need clean hands for skincare
    - can i do my skincare with wet hands
    - should i use a headband when i wash my face
    - should i tie my hair back for skincare
    - is it ok to dip my fingers in the jar
    - should i apply products with my hands or a pad
    - can i apply sunscreen with a brush
  answer: >-
    Wash your hands first, and tie or band your hair back so that you can reach your hairline. Clean
    fingers are the best tool for every step, since pads, brushes and sponges soak up product. Damp
    hands are fine, but dry them before you dip into a jar.
  subject_id: hygiene

- id: product-in-eyes
  question: What if a product gets in my eye?
  keywords: [cleanser eye, product eye, soap eye, serum eye, shampoo eye]
  phrasings:
    - what do i do if i get cleanser in my eye
    - face wash keeps stinging my eyes
    - i got serum in my eye
    - moisturiser ran into my eyes
    - how do i wash my face without getting soap in my eyes
  answer: >-
    Rinse the eye with plenty of clean, lukewarm water for several minutes, take out any contact
    lens, and don't rub. If pain, redness or blurring carries on, get medical advice the same day.
    Next time, keep products outside the bone around your eye and rinse with your eyes shut.
  is_suggested: false

- id: routine-timing
  question: What time should I do my routine?
  keywords:
    - routine time
    - routine early
    - straight bed
    - routine nap
    - routine before bed
    - routine again
  phrasings:
    - what time should i do my night routine
    - can i do my night routine early
    - is it ok to go to bed straight after my routine
    - how long before bed should i do skincare
    - do i redo my routine after a nap
    - can i do my evening skincare when i get home
    - skincare before or after breakfast
    - does it have to be the same time every day
  answer: >-
    The exact time doesn't matter. Do your morning routine before you go out, and your night routine
    any time after you're home for the day, ideally 15 minutes or more before bed so that it sinks
    in. There's no need to repeat it after a nap, only after heavy sweating.
  subject_id: routine

- id: routine-length
  question: How long should my routine take?
  keywords: [routine take, routine minutes, routine steps]
  phrasings:
    - how long should my whole routine take
    - how many minutes is a normal skincare routine
    - how many steps should a routine have
    - is a 3 step routine enough
    - my routine takes 40 minutes
    - how much time do i need for skincare each day
  answer: >-
    About two to five minutes, morning and night, is all a routine needs. Three steps are enough:
    cleanser, moisturiser and, in the morning, sunscreen. One serum or treatment is an optional
    fourth. A short routine that you do every day beats a long one that you skip.
  subject_id: routine

- id: seasonal-routine
  question: Should my routine change with the seasons?
  keywords: [season, all year, spring, autumn, moved, climate, weekend]
  phrasings:
    - is it ok to use the same routine all year
    - whats the best routine for spring
    - should i change products in autumn
    - my skin changed since i moved to uni
    - i moved to a new climate and my skin is confused
    - should i use a different routine on weekends
    - my skin acts up when the seasons change
  answer: >-
    Keep the same three steps every day, all year, and change only the textures: a richer
    moisturiser when the air is cold or dry, and a lighter one when it's hot or humid. Sunscreen
    stays in every season. After a move or a change in the weather, give your skin a few weeks to
    settle.
  subject_id: routine

- id: judging-products
  question: How do I know if a product is working?
  keywords:
    - product working
    - routine working
    - give up product
    - right for me
    - suits my skin
    - track product
  phrasings:
    - how do i know if my routine is working
    - how do i track if a product works
    - when should i give up on a product
    - how long should i try a product for
    - how can i tell if a moisturiser is right for me
    - signs a product doesnt suit you
    - what are signs my skin is improving
  answer: >-
    A cleanser or moisturiser suits you if your skin feels comfortable within a week or two. A
    treatment needs eight to twelve weeks: look for fewer new spots and calmer, smoother skin, using
    a weekly photo in the same light. Stop sooner if it keeps stinging, itching or causing spots in
    new places.
  subject_id: new-product

- id: product-lifespan
  question: How long should a bottle last?
  keywords: [bottle last, tube last, run out fast, go through]
  phrasings:
    - how long should a bottle of moisturiser last
    - how long does a tube of sunscreen last
    - i go through cleanser really fast
    - how long will a 30ml serum last
    - how often will i need to rebuy products
  answer: >-
    Used daily on your face, a 50 ml moisturiser or 30 ml serum lasts about two months, and a 200 ml
    cleanser about three. A 50 ml sunscreen should run out in four to six weeks; if yours lasts much
    longer, you're probably not applying enough.
  subject_id: routine

- id: product-swaps
  question: Can I use a product somewhere it isn't meant for?
  keywords:
    - cleanser body
    - lip balm eyelid
    - eye cream lip
    - lip balm face
    - face moisturiser body
    - eye cream face
  phrasings:
    - can i use face wash on my body
    - can i use lip balm on my eyelids
    - can i use eye cream on my lips
    - can i put face cream on my hands
    - can i use lip balm on dry patches on my face
    - can i use eye cream all over my face
  answer: >-
    Plain, fragrance-free products can go almost anywhere: face products are fine on your body, and
    petroleum jelly suits lips, eyelids and dry patches. Keep anything scented, flavoured or
    medicated away from your eyes and lips, and keep body washes and heavy body creams off your
    face.

- id: ear-care
  question: Should I include my ears in my routine?
  keywords:
    - ears skincare
    - ears sunscreen
    - ears blackhead
    - ears spot
    - ears wash
    - behind ears
    - earbuds
  phrasings:
    - are my ears part of my skincare
    - how do i get rid of blackheads in my ears
    - should i wash behind my ears
    - i get spots in my ears from earbuds
    - do my ears need sunscreen
  answer: >-
    Wash the outside of your ears and behind them with your cleanser, and include them in your
    sunscreen, since they burn easily. For blackheads there, wipe on a little salicylic acid and
    clean your earbuds often. Never put products or cotton buds into the ear canal.
  is_suggested: false

- id: weekly-care
  question: What should I do once a week for my skin?
  keywords: [once a week, pamper, weekly routine, self care night, spa night, sunday reset]
  phrasings:
    - whats a good pamper night routine
    - what goes in a weekly routine
    - ideas for an at home spa night
    - sunday reset for skin
    - what extras should i do each week
  answer: >-
    Once a week, change your pillowcase and face towel, wash any make-up brushes and wipe your
    phone. If you'd like a treat, cleanse, exfoliate gently or wear a mask for ten minutes, then
    massage in moisturiser and add lip balm. One extra is enough; the daily routine does the real
    work.
  subject_id: routine

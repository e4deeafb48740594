- id: wash-how
  question: How do I wash my face properly?
  phrasings:
    - right way to cleanse
    - how long should i rub cleanser in
    - am i washing my face wrong
    - face washing technique
    - 60 second cleansing rule
    - do i wet my face before cleanser
    - hands or flannel to wash face
    - whats the best way to wash my face
    - how should i be cleansing
    - steps to washing your face
    - how do i use cleanser
    - should i scrub hard when washing
    - how do i clean my face
    - proper face washing method
    - should i use my hands to cleanse
    - how do i rinse properly
    - am i meant to lather cleanser first
    - whats the correct way to wash ur face
    - how long do u actually rub the face wash in for
    - how long should i wash my face for
    - how do i wash my face
    - proper way to cleanse
    - how long to massage cleanser
    - face washing steps
    - wet face before cleanser?
    - Am I meant to put face wash on wet or dry skin?
    - how many seconds should i lather for
    - What's the correct technique for cleansing?
    - is the 60 second rule for washing real
    - Should I wash right up to my hairline and jaw?
    - teach me to use face wash properly
    - How is the right way for clean the face?
    - how should my skin feel after a proper wash
    - Do I rub the cleanser in circles with my fingertips?
    - how thoroughly do i need to rinse my face
    - I'm 34 and just realised nobody ever showed me how to wash my face, could you go step by step?
    - i slap the face wash on and rinse it in like three seconds, am i doing it wrong
    - How do I cleanse correctly? I finally bought a proper one along with a moisturiser and don't want to waste it.
    - people in adverts do one graceful splash and i flood the whole bathroom, what's the actual method
    - My son scours his face like a burnt pan, so I'd like simple directions for washing it the right way.
    - first task on my list says cleanse and i'm at the sink with the bottle, talk me through it
    - I keep finding leftover suds by my ears, so I suspect my face washing technique needs some work.
  answer: >-
    Wash your hands, wet your face with lukewarm water, and massage a gentle cleanser in with your
    fingertips for 30 to 60 seconds, including your hairline and jaw. Rinse well, pat dry with a
    clean towel instead of rubbing, and moisturise while your skin is still a little damp. It should
    feel comfortable afterwards, never tight or squeaky.
  subject_id: cleansing

- id: wash-frequency
  question: How often should I wash my face?
  phrasings:
    - how many times a day should i cleanse
    - is washing my face three times a day too much
    - is once a day enough to wash my face
    - can you over wash your face
    - should i wash my face twice a day
    - does washing more help with spots
    - do i need to cleanse every day
    - how often do i need to cleanse
    - how many times should i wash my face
    - is washing your face too much bad
    - should i wash my face at lunchtime too
    - do i wash my face morning and night
    - can i wash my face just at night
    - is twice daily cleansing too much
    - i wash my face five times a day
    - how often should i use face wash
    - should i wash my face when i get home from school
    - do oily people need to wash more often
    - is it bad to only wash my face once a day
    - can overwashing cause spots
    - is it ok to not wash my face some days
    - is washing my face 4x a day bad
    - how many times should i be cleansing daily
    - should oily people cleanse more often
    - twice daily cleansing necessary or excessive
    - i wash my face every time it feels greasy like 6 times bad
    - face washing once or twice per day
    - should i wash my face after eating greasy food
    - how often to wash face
    - is once a day enough
    - cleanse twice daily?
    - is washing 4 times too much
    - can you overwash your face
    - How many times a day should I use face wash?
    - if i only cleanse once should it be morning or night
    - Do I need to wash my face every day?
    - is three washes a day bad for skin
    - Will cleansing more often get rid of spots?
    - how regularly should a teenager wash their face
    - How many times per day I must clean my face?
    - does an extra rinse after sweating count as too many
    - Is it okay to cleanse every other day?
    - whats the right number of face washes
    - I wash when I wake up, after school, after dinner and before bed because I feel grubby, is that overkill?
    - my nan says once a week did her fine and tiktok says three times daily, how often is right
    - How frequently should I cleanse? I work from home and barely see daylight, never mind dirt.
    - honestly i only have the energy for one face wash a day so which one should i keep
    - My brother says I get pimples because I don't wash often enough, but I already do it morning and night.
    - I'm at the sink so often I should pay it rent, what's the most I should be washing my face?
    - bought my first cleanser and the bottle just says use regularly, how many times is that
  answer: >-
    Twice a day is right for most people: morning and night with a gentle cleanser, plus a rinse
    after heavy sweating. If you only wash once, make it at night. Washing more often strips the
    skin and can make dryness, irritation and spots worse, since spots aren't caused by dirt.
  subject_id: cleansing
  skin_note_id: cleanser

- id: wash-morning
  question: Do I need cleanser in the morning?
  phrasings:
    - can i just use water in the morning
    - is it ok to only rinse my face when i wake up
    - should i wash my face in the morning if i did it at night
    - is water alone enough to clean my face
    - can i wash my face with only water
    - skip morning face wash
    - do i have to wash my face in the morning
    - is just water ok in the morning
    - should i use face wash when i wake up
    - can i just splash my face with water
    - is it bad to skip cleanser in the morning
    - do i even need a cleanser or is water fine
    - do i need face wash in the morning if i cleansed before bed
    - is a splash of water enough in the mornings
    - is cleanser required on waking or will a rinse suffice
    - cleanser in the morning?
    - is just water enough
    - can i skip morning cleanse
    - water only face washing
    - splash or cleanse when waking
    - Do I need face wash when I get up?
    - is plain water ok at night too
    - Should oily skin use cleanser first thing?
    - can dry skin just rinse in the am
    - Why wash in the morning if I cleansed before bed?
    - does water alone get sunscreen off
    - In the morning I can wash only with water?
    - is a morning rinse enough for sensitive skin
    - Is cleanser really necessary or will water do?
    - should i use product for the am wash
    - All I did was lie on a pillow for eight hours, so does my face really need cleanser again at breakfast?
    - saw a girl say she quit morning face wash and her skin loved it, should i just splash
    - Is water by itself enough before school? I wake up a bit shiny and get the odd spot.
    - i've only ever used water on my face morning and night and never a cleanser, is that fine
    - My cheeks are on the dry side, and I'm wondering whether to save the cleanser for evenings only.
    - I didn't wear any make-up today, only SPF, so can I get away with a plain rinse tonight?
    - trying to make the bottle last so would dropping the wake up cleanse hurt
  answer: >-
    In the morning, a rinse with lukewarm water is enough for dry or sensitive skin, while oily or
    spot-prone skin usually prefers a gentle cleanser. At night, everyone needs cleanser, because
    water alone doesn't remove sunscreen, make-up or the day's oil. Either way, follow with
    moisturiser.
  subject_id: cleansing
  skin_note_id: cleanser

- id: cleanser-choice
  question: Which cleanser should I use?
  phrasings:
    - best face wash for oily skin
    - what cleanser is good for dry skin
    - gel or cream cleanser
    - what to look for in a face wash
    - good face wash for spots
    - cleanser for sensitive skin
    - what kind of cleanser for combination skin
    - what does a cleanser do
    - what face wash should i get
    - how do i pick a cleanser
    - recommend a type of cleanser
    - whats a good gentle cleanser
    - which face wash is best for teenagers
    - is a foam or gel face wash better
    - what should i wash my face with
    - best cleanser for acne prone skin
    - what sort of cleanser suits my skin
    - milk cleanser or foam
    - foaming or hydrating cleanser
    - what does a gentle cleanser mean
    - should my cleanser have salicylic acid
    - is a cream cleanser ok for oily skin
    - do i need a special face wash for acne
    - should cleanser foam
    - does it matter which face wash i use
    - what type of facewash shd i get for greasy skin
    - is it better to use a foaming cleanser or a hydrating one
    - need a cleanser that wont dry me out
    - what face wash for spotty oily skin
    - what should i look for in a face wash
    - best cleanser for a beginner
    - there are so many face washes which type do i want
    - cleanser for dry skin
    - recommend a gentle face wash
    - good cleanser for spots
    - What should I look for in a facial cleanser?
    - is an expensive face wash worth it
    - Which type of wash suits sensitive skin?
    - should i get a milk or gel cleanser
    - How do I pick my first face wash?
    - Which product is good for wash my face?
    - what makes a cleanser count as gentle
    - Should my face wash be fragrance-free?
    - need a new facial wash, what type
    - I'm in the chemist staring at a wall of forty face washes and my brain has left the building, which kind do I get?
    - What cleanser would suit me? I've got a moisturiser and sunscreen sorted but my forehead gets a few pimples.
    - my old face wash got discontinued and i have no idea how to choose a replacement
    - My daughter is thirteen and has asked for a cleanser, what sort should I put in the trolley?
    - there's a forty quid cleanser and a four quid one, does it matter which when it goes down the drain
    - I'm a bloke with easily annoyed skin who wants one simple thing to wash his face with.
    - plan says use a gentle cleanser but every bottle claims that, how do i know which to buy
  answer: >-
    Choose a gentle, fragrance-free cleanser that leaves your skin comfortable, not tight. Gel or
    foaming cleansers suit oily skin, while cream or milk cleansers suit dry or sensitive skin. If
    you get spots, one with salicylic acid can help. Avoid gritty scrubs and ordinary soap, and
    don't spend much, since it's only on your face for a minute.
  subject_id: cleansing
  skin_note_id: cleanser

- id: double-cleansing
  question: What is double cleansing?
  phrasings:
    - do i need to double cleanse
    - should i use an oil cleanser first
    - is cleansing balm worth it
    - oil cleansing on oily skin
    - should i cleanse twice in a row at night
    - how to get sunscreen off properly
    - how to remove waterproof sunscreen
    - is double cleansing worth it
    - how do i double cleanse
    - do i need two cleansers
    - what does an oil cleanser do
    - should i double cleanse in the morning
    - will cleansing oil break me out
    - is double cleansing necessary if i dont wear makeup
    - whats an oil cleanser
    - wat is the point of cleansing twice
    - do i have to double cleanse if all i wear is spf
    - best way to take sunscreen off at night
    - how do i wash off spf properly
    - should i double cleanse
    - oil cleanser then face wash?
    - do i need a cleansing balm
    - two step cleanse explained
    - Is double cleansing okay for oily skin?
    - do i double cleanse in the morning too
    - Do I need two cleanses to remove waterproof sunscreen?
    - which goes first, the balm or the water based one
    - Is one cleanse enough on no make-up days?
    - what does a cleansing oil do
    - It is necessary to wash two times in a row?
    - can micellar be step one of a double cleanse
    - What's a first cleanse and a second cleanse?
    - is washing twice back to back overkill
    - Every Korean routine video starts with melting an oil over the face and then washing again, do I need to do that?
    - i only wear spf and a bit of concealer to school so is double cleansing worth the hassle
    - What's the point of an oil cleanser? Putting grease on my already shiny face sounds like fighting fire with petrol.
    - got a cleansing balm in my advent calendar, do i use my normal wash after it or is it enough alone
    - I'm a lifeguard and wear thick water-resistant sun cream all day, would a two-stage wash at night help?
    - My flatmate was horrified that I only use one cleanser in the evening, as she uses two in a row.
    - keep hearing about the double cleanse method and nodding along, how is it actually done
  answer: >-
    Double cleansing means using an oil cleanser, balm or micellar water first, to dissolve make-up
    and water-resistant sunscreen, then your usual gentle water-based cleanser. It's only for the
    evening, and only worthwhile on days you wear those. Otherwise one cleanse is enough. It suits
    oily skin too, as long as you rinse well.
  subject_id: double-cleansing

- id: water-temperature
  question: Should I wash with hot or cold water?
  phrasings:
    - is hot water bad for my face
    - does cold water close pores
    - what temperature water for washing face
    - warm or cold water for face
    - is cold water better for your face
    - should i use warm water to cleanse
    - does hot water damage skin
    - is splashing cold water on my face good
    - how hot should the water be
    - should i rinse with cold water at the end
    - are boiling showers bad for my face
    - should i wash my face in the shower or at the sink
    - is it ok to wash my face in the shower
    - cold or warm water when washing face
    - i take boiling showers is that hurting my face
    - does splashing cold water tighten pores
    - ought the water to be warm or cool when i cleanse
    - i like my water really hot does it matter for my face
    - hot or cold water for face
    - best water temperature
    - is hot water bad for skin
    - wash face in the shower?
    - How warm should the water be when I cleanse?
    - does warm water open your pores
    - Is lukewarm really better than cold for washing?
    - should i finish with a cold rinse
    - Does cold water clean my face as well as warm?
    - is it ok to cleanse under the shower head
    - For wash the face is better water hot or fresh?
    - does scalding water strip face oils
    - Is tepid water fine for rinsing off cleanser?
    - what temp should the tap be for my face
    - I like my showers roughly the temperature of lava and wash my face in there, is that a problem?
    - gran swears by hot water to open pores then freezing to shut them, is that a thing
    - Does the temperature matter for face washing? Our tap takes five minutes to warm up so I use it icy.
    - someone said never wash your face in the shower but it saves me so much time, is it really bad
    - The boiler's broken and I'm cleansing with cold water all week, will it still get the sunscreen off?
    - My face never feels clean unless the water is steaming hot, but my wife says I should turn it down.
    - me and my roommate are arguing about warm versus cool water for cleansing, settle it please
  answer: >-
    Lukewarm water is best for your face. Hot water strips the skin's natural oils and leaves it dry
    and red, while cold water doesn't clean as well. Pores don't open or close with temperature,
    though a cool splash can briefly ease puffiness. Washing your face in the shower is fine: turn
    the heat down, do it after rinsing out conditioner, and moisturise straight away.
  subject_id: cleansing

- id: bar-soap
  question: Can I use soap on my face?
  phrasings:
    - is bar soap bad for your face
    - can i use body wash on my face
    - i wash my face with shower gel is that ok
    - can i use shampoo as face wash
    - is hand soap ok for face
    - 3 in 1 on my face
    - i ran out of cleanser what can i use
    - is normal soap ok for my face
    - i use regular soap on my face is that bad
    - soap vs cleanser
    - whats wrong with washing my face with soap
    - can i wash my face with a bar
    - is antibacterial soap good for spots
    - is it fine to use the same wash for my face and body
    - all we have at home is bar soap
    - is bar soap bad
    - body wash on face?
    - shampoo as face wash
    - ran out of cleanser
    - Is hand soap okay for washing my face?
    - are soap free cleansing bars alright
    - What's wrong with using shower gel on my face?
    - can i use a dove bar instead of face wash
    - What can I wash with until I buy more cleanser?
    - is 3 in 1 fine for the face
    - I wash my face with normal soap, it is bad?
    - does regular soap dry out facial skin
    - Is face wash really different from plain soap?
    - what about antibacterial or black soap for my face
    - I've used the same bar for my armpits and my face for twenty years, do I really need to stop?
    - staying at my aunt's and forgot my face wash, there's only hand soap and shampoo, which is less bad
    - Is soap alright for faces? Cleanser seems like a pricey way of selling me the same thing in a bottle.
    - after football i just let the shower gel run over my face with everything else, is that ok
    - Someone gave me a lovely handmade goat's milk soap and I wondered if it could replace my cleanser.
    - squeezed the last drop out of my face wash and can't shop till saturday, will soap do
    - I'm cutting down on plastic and would like to wash my face with a solid bar, is that fine?
  answer: >-
    Soap is best kept off your face. Ordinary bar soap, shower gel and shampoo are harsher than
    facial skin likes, and they strip its barrier, leaving it tight, dry or irritated. A basic
    gentle cleanser costs about the same, and soap-free cleansing bars are fine too. If you've run
    out, lukewarm water will do for a day or two.
  subject_id: cleansing

- id: micellar-water
  question: What is micellar water for?
  phrasings:
    - do i need to rinse off micellar water
    - can micellar water replace cleanser
    - is micellar water good
    - are face wipes bad
    - can i just use makeup wipes
    - are baby wipes ok for my face
    - cleansing wipes instead of washing
    - how do i use micellar water
    - is micellar water enough on its own
    - are cleansing wipes ok every day
    - micellar water vs face wash
    - do makeup wipes really clean your skin
    - should i stop using face wipes
    - are makeup wipes enough to clean my face
    - can i just do micellar n go to bed
    - are face wipes ok for when im feeling lazy
    - what is micellar water
    - do i rinse micellar off
    - micellar instead of cleanser?
    - are makeup wipes ok
    - How do I use micellar water with a cotton pad?
    - can i clean my face with baby wipes
    - Is cleansing water enough on its own?
    - what does the no rinse cleanser stuff do
    - Are wipes or micellar better for skin?
    - does micellar take off sunscreen
    - For what is used the micellar water?
    - is it fine to use cleansing wipes every night
    - Do I still wash my face after micellar?
    - what's that bioderma type water for
    - I was given a big pink-capped bottle of micellar water and it looks exactly like tap water, what does it do?
    - keep a pack of wet wipes by my bed and that's my whole night routine, how bad is that
    - Can micellar replace washing? I'm at a festival this weekend and the nearest sink is a mile away.
    - the label says no need to rinse but my face feels filmy after the micellar, should i anyway
    - My mother has used facial towelettes for decades and says they clean just as well as a wash.
    - I swipe with that watery cleanser on a cotton round until it comes away clean, is that doing the job?
    - everyone in my dorm has micellar water and i'm too embarrassed to ask when you're supposed to use it
  answer: >-
    Micellar water is a mild cleanser that lifts make-up, sunscreen and oil onto a cotton pad. It's
    handy as a first step or when there's no sink, though rinsing or following with your usual
    cleanser is better. Face wipes mostly smear things around and the rubbing can irritate, so keep
    them for emergencies.
  subject_id: makeup-removal

- id: tight-after-washing
  question: Why does my skin feel tight after washing?
  phrasings:
    - face feels squeaky clean is that good
    - my cleanser dries me out
    - skin is stiff after cleansing
    - face wash leaves my skin dry
    - my face feels stretched after a shower
    - my skin feels tight after cleansing
    - why is my face so dry after i wash it
    - is tight skin after washing normal
    - face feels stripped after my cleanser
    - is my face wash too harsh
    - face feels super tight after i wash it
    - after cleansing my skin feels two sizes too small
    - face feels tight after washing
    - is squeaky clean good
    - cleanser leaves me dry
    - skin pulls after cleansing
    - stripped feeling after face wash
    - Why does my face feel stretched once I've washed it?
    - does tightness mean it's really clean
    - My skin goes taut as soon as I towel off
    - how do i stop that dry feeling after cleansing
    - Is my face wash too harsh if my skin feels stiff?
    - hard to smile right after i wash my face
    - After washing my skin is pulling, why?
    - my cheeks feel like paper after cleanser
    - Should skin squeak after a wash?
    - face gets parched the minute i rinse
    - Every time I wash, my face feels two sizes too small until I get the moisturiser on. Is that normal?
    - new foaming wash makes my skin tight as a drum and i kind of assumed that meant it's working
    - Why the tightness after cleansing? I use warm water and scrub for a good couple of minutes.
    - i step away from the sink and it's like someone shrink wrapped my head, what do i change
    - My morning wash leaves my forehead so taut that I can feel it when I raise my eyebrows.
    - I've always loved that squeaky, stripped feeling, but my girlfriend says it's a bad sign.
    - skin is fine all day but for ten minutes after face wash it feels like dried glue
  answer: >-
    Tightness means the wash has stripped your skin's natural oils, not that it's extra clean.
    Switch to a gentle, fragrance-free cream or non-foaming cleanser, use lukewarm water, and keep
    it under a minute. Pat dry and apply moisturiser while your skin is still damp. In the morning,
    plain water may be enough.
  subject_id: cleansing

- id: hard-water
  question: Does hard water affect my skin?
  phrasings:
    - is tap water bad for my face
    - do i need a shower filter
    - skin got worse since i moved house water
    - should i wash with bottled water
    - limescale water and dry skin
    - does hard water affect skin
    - is tap water ok for face
    - do shower filters work
    - wash with bottled water?
    - limescale and my skin
    - Could the water in my area be drying my face?
    - do i need a water softener for my skin
    - Should I rinse with distilled or filtered water?
    - how do i protect my skin from hard water
    - Do minerals in tap water leave a residue on skin?
    - is soft water better for your face
    - The water here has much calcium, is bad for skin?
    - is a filtered shower head worth buying
    - Which cleanser works in a hard water area?
    - is well water bad for my complexion
    - Since moving to London my kettle is furred up and my face feels dry, could the water be to blame?
    - an influencer only washes with mineral water from a bottle, do i need to do that too
    - Are those shower filters a con? I keep getting adverts promising they'll transform my skin and hair.
    - my skin is lovely at my parents' house and rough at uni with the same products, is it the tap water
    - Our taps are crusted with white chalky stuff and I dread to think what it's doing to my cheeks.
    - I rent, so I can't fit a softener. What can I do about very hard water when I wash?
    - the water in this town leaves a film on the glasses and i swear on my face too
  answer: >-
    Hard water can leave a little residue that makes some skin feel dry or tight, but tap water is
    fine for most people. Use a soap-free cleanser, keep showers short and lukewarm, and moisturise
    straight afterwards. Shower filters don't really soften water, and bottled water isn't needed.
  subject_id: cleansing
  is_suggested: false

- id: cleansing-tools
  question: Do I need a cleansing brush?
  phrasings:
    - are silicone face scrubbers good
    - is an electric face brush worth it
    - can i use a loofah on my face
    - should i use a washcloth
    - konjac sponge any good
    - are cotton pads better than hands
    - are silicone scrubbers good
    - washcloth or hands
    - loofah on face?
    - is a foreo worth it
    - Are fingers enough to get my face clean?
    - can i wash with a flannel every day
    - How often can I use a spinning face brush?
    - are konjac sponges any good
    - Do face brushes collect bacteria?
    - should i use a muslin cloth to cleanse
    - Is better wash the face with sponge or with hand?
    - can i use my scrubber over pimples
    - How often should the washcloth be swapped for a fresh one?
    - do sonic cleansing devices clean deeper
    - I got a vibrating silicone face thing for Christmas and it's still in the box, should I be using it?
    - i use the same shower puff on my face as my body and it's been hanging there since spring, bad?
    - Is an electric brush better than hands? I feel like my fingers can't be getting the sunscreen out of my pores.
    - my mum raised me on a hot flannel and elbow grease, is a cloth ok for washing my face
    - There's a little rubber pad with bristles that came free with my cleanser, how hard and how often do I use it?
    - thinking of spending my first paycheck on one of those cleansing gadgets, talk me in or out of it
    - My face wash tutorial feed is full of mitts, brushes and sponges, and I own none of them.
  answer: >-
    Clean fingertips do the job and are the gentlest option. Brushes and loofahs easily
    over-exfoliate and can harbour bacteria. If you like a soft washcloth or silicone scrubber, use
    light pressure, no more than a couple of times a week, and use a freshly washed one each time.
    Keep tools off sore spots.

- id: toner
  question: Do I need a toner?
  phrasings:
    - what exactly does a toner do
    - what is toner for
    - what does toner do
    - is toner necessary
    - how do i use toner
    - what is an essence
    - is witch hazel good for skin
    - is rose water good for my face
    - are face mists useful
    - which toner for oily skin
    - is astringent bad
    - is toner worth it
    - what is toner for
    - should i add a toner
    - can i skip toner
    - what are the benefits of toner
    - when do i use toner
    - how often should i tone
    - toner vs essence
    - do i apply toner with a cotton pad or my hands
    - whats the point of toner
    - my sister says i need a toner do i
    - does toner go on with a cotton pad or hands
    - toner yay or nay
    - what does toner even do lol
    - is toner the same as micellar water
    - is witch hazel good
    - rose water for face?
    - Are face mists actually useful?
    - should i apply toner with hands or cotton
    - what should i look for in a toner
    - Are astringents bad for your skin?
    - is it ok to skip toner
    - For what serves the facial tonic?
    - does toner with alcohol dry you out
    - When would I use a hydrating toner?
    - is a milky toner worth adding
    - My mum has done cleanse, tone, moisturise since the eighties and can't believe my plan has no toner in it.
    - got a rose water spray that smells like a garden, is it doing anything for my skin
    - What's the point of toner? It looks like water, feels like water and costs twelve pounds.
    - my grandpa dabs witch hazel on everything and says i should use it after washing, should i
    - The woman at the counter insisted I need an essence as well as my cleanser and cream. Do I?
    - i love the sharp tingle from my astringent but wonder whether it's actually good for me
    - I see people spritzing their faces all day at the office, is a facial mist worth having?
  answer: >-
    Toner is optional. A hydrating toner, essence or mist adds a light layer of moisture after
    cleansing and before moisturiser, which is pleasant but not essential. If you want one, choose
    alcohol-free and fragrance-free, and pat it on with your hands. Astringents, including much
    witch hazel, can dry and irritate, and rose water is mostly a nice smell. Unlike micellar water,
    it isn't a cleanser.
  subject_id: toner

- id: serums
  question: What does a serum do?
  phrasings:
    - do i need a serum
    - which serum should i get
    - difference between serum and moisturiser
    - how do i apply serum
    - can serum replace moisturiser
    - best first serum for a beginner
    - what is a serum
    - are serums worth it
    - what are serums for
    - when should i use serum
    - how do i choose a serum
    - should i add a serum to my routine
    - is serum necessary
    - are serums just marketing
    - do serums really work
    - are serums actually necessary or just marketing
    - which serum is best for hydration
    - serum underneath the moisturiser or on top of it
    - explain serums to me like im five
    - how to apply serum
    - which serum for beginners
    - serum vs moisturiser
    - Can a serum replace my face cream?
    - how many drops of serum do i use
    - Are serums worth the money?
    - when should i add a serum to my routine
    - What's the stuff in the little dropper bottles for?
    - which serum is right for my goal
    - What is the serum and it is necessary?
    - should i pat or rub serum in
    - How do I choose my first serum?
    - is an ampoule just a serum
    - Everyone online drips something from a pipette onto their cheeks and I've no idea what it's for.
    - been doing cleanser moisturiser and spf for two months, am i ready for a serum and what kind
    - Is a serum essential? I'm trying to keep things cheap and simple but feel like I'm missing out.
    - won a fancy face serum in a raffle and don't know what to do with it
    - If I'm using a serum every night, is there any need for cream on top or does it do both jobs?
    - I'm a 40-year-old man and the word serum sounds like something from a spy film, what is it?
    - my friends all have those tiny glass bottles and i wonder if one would do anything for me
  answer: >-
    A serum is a light, concentrated product aimed at one goal, and it's optional. Niacinamide helps
    with oil and marks, and hyaluronic acid with dehydration. Pat two or three drops on after
    cleansing and before moisturiser, which it doesn't replace. One serum is plenty, and it's only
    worth adding once the basics are a habit.
  subject_id: serum

- id: moisturiser-why
  question: Do I really need moisturiser?
  phrasings:
    - what does moisturiser do
    - why should i moisturise
    - does skin get dependent on moisturiser
    - when do i put moisturiser on
    - should i moisturise on damp skin
    - how to apply moisturiser
    - moisturise morning and night or just once
    - is moisturiser necessary
    - what is the point of moisturising
    - what happens if i dont moisturise
    - do i have to moisturise every day
    - should i moisturise after washing
    - is it bad to moisturise too much
    - benefits of moisturiser
    - should i moisturise at night
    - how many times a day should i use moisturiser
    - what is moisturiser for
    - do teenagers need moisturiser
    - do i need to moisturise in summer
    - should i moisturise on wet or dry skin
    - is once a day enough for moisturiser
    - do i moisturise even if my skin feels fine
    - whats moisturizer even for
    - is it ok to moisturise 3 times a day
    - what would happen if i just never moisturised
    - why is moisturiser such a big deal
    - what does moisturiser actually do
    - can i skip moisturiser
    - do guys need to moisturise
    - do i need moisturiser
    - what does moisturizer do
    - can i skip moisturising
    - why moisturise
    - does moisturiser make skin lazy
    - Is face cream really necessary for a teenager?
    - can skin get addicted to moisturizer
    - What are the benefits of moisturising daily?
    - my skin feels fine so why use lotion
    - What happens if I never moisturise?
    - is moisturiser just a marketing scam
    - Why is important to put hydrating cream?
    - will my face stop making its own moisture if i use cream
    - Does everybody need a moisturizer?
    - whats the point of the moisturise step
    - I've gone thirty years without face cream and nothing has fallen off, so why start now?
    - a podcast guy said moisturiser trains your skin to be dependent on it, is that true
    - Is moisturising that important? I'm happy to wash and wear sunscreen, but the middle step feels pointless.
    - my boyfriend refuses to use lotion on his face, give me a reason that will convince him
    - I'm fifteen with pretty normal skin and thought moisturiser was only for older people.
    - cavemen didn't have moisturizer and they managed, what's it actually doing for me
    - The plan nags me to moisturise twice a day and I'd like to understand what good it does.
  answer: >-
    Almost everyone benefits from moisturiser. It holds water in the skin and supports its barrier,
    so it stays smooth and is less easily irritated. Apply it twice a day, morning and night,
    straight after washing while your skin is slightly damp. It doesn't make skin lazy or dependent.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: moisturiser-choice
  question: Which moisturiser should I use?
  phrasings:
    - best moisturiser for dry skin
    - gel or cream moisturiser
    - what to look for in a face cream
    - good moisturiser for sensitive skin
    - what moisturiser for combination skin
    - what moisturiser should i buy
    - how do i pick a moisturiser
    - recommend a good moisturiser
    - what kind of moisturiser suits my skin
    - is lotion or cream better
    - what ingredients should a moisturiser have
    - which type of face cream is best
    - lightweight or rich moisturiser
    - what type of moisturiser is good for very dry skin
    - suggest a moisturiser for dry skin
    - which cream for dry cheeks
    - whats the best moisturiser
    - is gel moisturiser enough
    - what is a good light moisturiser
    - which moisturiser for a teenager
    - what makes a good moisturiser
    - can you suggest a type of moisturiser for really dry skin
    - gel moisturiser or cream how do i decide
    - lightweight moisturiser ideas
    - which moisturiser should i get
    - best moisturizer for dry skin
    - recommend a face cream
    - lotion vs cream
    - What ingredients should a good moisturiser have?
    - how do i pick a moisturizer for my skin type
    - Which face lotion suits sensitive skin?
    - what kind of moisturiser if i get spots
    - Should I look for ceramides or glycerin in a cream?
    - need a first moisturizer, what type
    - Which cream hydrating is good for my face?
    - what texture of moisturiser is right for combination skin
    - What should the label say on a decent face moisturizer?
    - help me choose a daily hydrator
    - There are gels, lotions, balms and whips on this shelf and I just want one moisturiser, how do I choose?
    - finally finished the tub my aunt gave me and want to buy a face cream that actually suits me
    - What sort of moisturiser should I buy? My cleanser is sorted and my cheeks run a little dry.
    - shopping for my teenage son who'll only use one thing, what type of moisturizer is a safe bet
    - I've read so many reviews my eyes have gone square and still can't decide between a water gel and a rich cream.
    - I have a ten pound voucher and need a face moisturiser, so tell me what to check on the back.
    - my plan says moisturise but i don't own any yet, what should i be looking for at the store
  answer: >-
    Match the texture to your skin: a light gel or lotion for oily skin, and a richer cream for dry
    skin. Look for fragrance-free, with glycerin or hyaluronic acid to draw in water and ceramides
    to support the barrier. Choose non-comedogenic if you get spots. The same moisturiser works day
    and night, so a separate night cream is optional.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: moisturiser-oily
  question: Do I need moisturiser if my skin is oily?
  phrasings:
    - should oily skin moisturise
    - wont moisturiser make me greasier
    - best moisturiser for oily skin
    - does moisturiser cause spots
    - should i moisturise if i have acne
    - my face is already greasy why add cream
    - moisturiser that wont clog pores
    - can oily skin skip moisturiser
    - do i still moisturise if my face is greasy
    - will moisturiser make my acne worse
    - moisturiser makes my face oily
    - what moisturiser for acne prone skin
    - is moisturiser bad for oily skin
    - oil free moisturiser for spots
    - does not moisturising make you oilier
    - my skins already an oil slick so can i skip moisturiser
    - thanks also do i need moisturiser if im oily
    - will a moisturizer make my pimples worse
    - oily skin moisturiser more oil
    - putting cream on oily skin seems backwards
    - does oily skin need moisturiser
    - moisturizer on greasy skin?
    - skip cream if i'm oily
    - moisturiser for oily skin
    - will moisturizer make me oilier
    - Why would I moisturise when my face is already shiny?
    - isn't my own oil enough moisture
    - Is an oil-free gel right for a greasy face?
    - can oily skin just use sunscreen instead of moisturiser
    - How much moisturiser should an oily person wear?
    - will lotion clog my oily pores
    - My skin is very fat, I need cream also?
    - do i moisturise my oily t zone
    - Should oily, spot-prone skin still be moisturised?
    - lightest way to hydrate a slick face
    - You could fry an egg on my forehead by noon, so adding moisturiser seems mad. Do I have to?
    - i stopped using cream because i'm so oily but my sister says that's a mistake, who's right
    - Does greasy skin need hydrating? I use a salicylic wash and nothing else at the moment.
    - it's so humid here and i produce enough oil for a small country, can i drop the morning moisturizer
    - My teenage son has very oily skin and refuses moisturiser in case it makes things worse.
    - The plan has me moisturising twice daily even though I told it I'm oily, is that really right?
    - scared to put any lotion on because i already shine like a disco ball, is there one that works for that
  answer: >-
    Oily skin still needs moisturiser. Oil and water are different things, so it can still be
    dehydrated, especially if you use spot treatments. Choose a lightweight, oil-free gel or lotion
    labelled non-comedogenic, which won't clog pores, and use a thin layer. On humid mornings, a
    hydrating sunscreen may be all the moisturiser you need.
  subject_id: moisturiser

- id: body-lotion-face
  question: Can I use body lotion on my face?
  phrasings:
    - is hand cream ok on my face
    - body moisturiser vs face moisturiser
    - can i use the same cream for face and body
    - is baby lotion good for face
    - can i put body butter on my face
    - body lotion on face?
    - hand cream on my face
    - can face cream go on body
    - is body butter ok for face
    - one lotion for everything?
    - Will body moisturiser clog my facial pores?
    - whats the difference between face and body lotion
    - Can I use scented body cream on my cheeks?
    - is unscented body lotion safe for the face
    - Do I really need a separate moisturiser for my face?
    - can i put baby lotion on my face
    - The cream of body I can use in the face?
    - could body lotion be giving me pimples
    - Is it fine to rub leftover face moisturiser on my arms?
    - can i use my nivea body milk on my face
    - We have a giant pump bottle of body lotion at home and face cream costs triple for a thimbleful, can I just use that?
    - forgot my moisturiser and all i have in my bag is hand cream, ok for my face tonight?
    - Is body lotion bad for faces? I do my legs after the shower and wipe the rest on my forehead.
    - i've been using a vanilla body butter on my face cause it smells like cake, should i stop
    - The hotel only provides body moisturiser and my face is crying out for something.
    - A face cream I bought was too rich for me, so can I use it up on my elbows and legs?
    - my dad uses the same lotion head to toe and says face ones are a rip off, is he right
  answer: >-
    Body lotion is fine on your face only if it's plain, light and fragrance-free. Many body lotions
    and hand creams are thicker and scented, though, so they can clog pores or irritate your face.
    If you get spots or have sensitive skin, use a non-comedogenic face moisturiser instead. Face
    moisturiser on the body is always fine.
  subject_id: moisturiser

- id: face-oils
  question: Should I use a face oil?
  phrasings:
    - is coconut oil good for my face
    - can i use olive oil as moisturiser
    - is jojoba oil good for skin
    - what does rosehip oil do
    - does face oil go before or after moisturiser
    - what is squalane
    - is argan oil good for face
    - is beef tallow good for skin
    - shea butter on face
    - are facial oils good
    - can i put coconut oil on my skin
    - do oils clog pores
    - which oil is best for my face
    - is face oil ok for oily skin
    - should i use oil instead of moisturiser
    - is castor oil good for skin
    - is it a bad idea to put coconut oil on my face overnight
    - is jojoba okay for oily skin
    - my grandma uses olive oil on her face should i copy her
    - is rosehip oil any good
    - should i use face oil
    - coconut oil on face?
    - is jojoba oil good
    - what does squalane do
    - beef tallow for skin
    - Does facial oil go before or after moisturiser?
    - is rosehip oil worth trying
    - Can an oil replace my moisturiser?
    - can i put olive oil on my face
    - Which oils are okay for spot-prone skin?
    - how many drops of face oil
    - The oil of argan is good for the face?
    - is raw shea butter too heavy for my face
    - Do face oils actually hydrate?
    - will almond oil clog my pores
    - My grandmother has put coconut oil on her face all her life and wants me to start, is it a good idea?
    - my feed is full of people rubbing whipped cow fat on their faces, does tallow really work
    - Would a facial oil help? My cheeks feel dry in the evening even though I use a cream.
    - got a golden bottle of marula oil as a gift and don't know how or whether to use it
    - I get the odd breakout but love the dewy look of oils, is there a light one that's safe?
    - The jar of extra virgin in my kitchen is a lot cheaper than beauty oil, will it do the same for my skin?
    - torn between squalane and rosehip for bedtime, do i even need either of them
  answer: >-
    Face oils are optional. They soften dry skin and seal in moisture but don't add water, so press
    two or three drops on after moisturiser. Squalane, jojoba and rosehip are light and usually well
    tolerated. Coconut oil, olive oil, tallow and heavy butters can clog pores or irritate, so keep
    them off spot-prone skin, and patch test any oil first.
  subject_id: face-oil

- id: slugging
  question: What is slugging?
  phrasings:
    - should i put vaseline on my face
    - is petroleum jelly good for skin
    - does vaseline clog pores
    - can i slug with acne
    - sleeping with petroleum jelly on my face
    - is slugging good for you
    - how do i slug
    - is it ok to use vaseline as moisturiser
    - can i leave vaseline on overnight
    - does slugging cause breakouts
    - what does vaseline do for your face
    - thoughts on slugging
    - can i put a layer of vaseline over my night cream
    - vaseline on face overnight?
    - should i try slugging
    - is slugging ok for oily skin
    - aquaphor all over my face
    - Does sleeping in petroleum jelly help dry skin?
    - how much vaseline do i use to slug
    - Will slugging make me break out?
    - can i slug over a strong treatment
    - Does the jelly go on before or after moisturiser?
    - how do you slug properly
    - Is good to put vaseline in the face at night?
    - can i slug just the dry bits
    - Is it safe to seal my face with ointment at bedtime?
    - does petrolatum trap sweat and oil overnight
    - People online go to bed looking like a glazed doughnut covered in Vaseline, does that do anything?
    - my nan has coated her face in petroleum jelly every night for fifty years and now it's a trend apparently, should i
    - Would slugging suit me? My cheeks get chapped from cycling but my chin is prone to spots.
    - heard the word slugging and really hope it doesn't involve actual slugs, what is it
    - I have a huge tub of healing ointment and wondered about layering it over my night cream to lock it in.
    - tried the vaseline thing once and stuck to my pillow, how thin is the layer meant to be
    - My roommate slugs every single night and says it saved her winter skin, so who is it good for?
  answer: >-
    Slugging is spreading a thin layer of petroleum jelly over your moisturiser at night to seal in
    water. It works well for very dry or chapped skin. It can trap oil and sweat, so skip it if
    you're oily or prone to spots, and never put it over strong treatments. A pea-sized amount on
    dry patches is enough.
  subject_id: slugging

- id: exfoliation
  question: How often should I exfoliate?
  phrasings:
    - do i need to exfoliate
    - can i exfoliate every day
    - how to get rid of dead skin
    - how do i exfoliate my face
    - should i exfoliate morning or night
    - how many times a week to exfoliate
    - exfoliate before or after cleansing
    - should i be exfoliating
    - what is exfoliation
    - whats the best way to exfoliate
    - is exfoliating good for your skin
    - is it bad to exfoliate daily
    - when should i exfoliate
    - is twice a week too much exfoliation
    - how to exfoliate sensitive skin
    - benefits of exfoliating
    - can i exfoliate if i have spots
    - is it ok to exfoliate with acne
    - how do i know if i need to exfoliate
    - should teenagers exfoliate
    - does exfoliating help with dullness
    - how often should oily skin exfoliate
    - should i exfoliate dry flaky skin
    - what do i do after exfoliating
    - is exfoliating necessary
    - is it too much to exfoliate three times a week
    - whats a gentle way to buff off dead skin
    - can i exfoliate if i have pimples
    - how frequently is it advisable to exfoliate
    - do i hav to exfoliate or is it optional
    - exfoliating how many days a week
    - whats the gentlest way to exfoliate
    - which exfoliant is right for a beginner
    - how do i exfoliate
    - what does exfoliating do
    - what should i exfoliate with
    - exfoliate morning or night
    - is daily exfoliating ok
    - How do I get dead skin off my face?
    - what do i put on after exfoliating
    - Do I exfoliate before or after cleansing?
    - Can I exfoliate if I'm a bit sunburnt?
    - how should a beginner start exfoliating
    - How many times I must make exfoliation of face?
    - does skin shed dead cells on its own
    - What's a gentle way to exfoliate?
    - how would i know if i'm exfoliating too often
    - I've never exfoliated in my life and my friend reacted like I'd never brushed my teeth, is it necessary?
    - the bottle says use daily but the internet says weekly, how often do i really exfoliate
    - When should exfoliation happen? I do cleanser, moisturiser and sunscreen and don't know where it would fit.
    - i keep picturing layers of dead cells piling up like dust, how regularly should i slough them off
    - I'd like to make Sunday my exfoliating night, is once a week enough and how do I go about it?
    - got a little scratch on my cheek from the cat, should i still exfoliate tonight as usual
    - My husband buffs his face every morning and I do it about twice a year, what's the right schedule?
  answer: >-
    Once or twice a week is plenty, and it's optional, because skin sheds dead cells by itself. Do
    it in the evening after cleansing, with something gentle such as a soft cloth or a mild
    exfoliant, then moisturise, and wear sunscreen the next day. Stinging, tightness or redness
    means you're overdoing it. Never exfoliate sunburnt or broken skin.
  subject_id: exfoliation
  skin_note_id: treatment

- id: scrubs
  question: Are face scrubs bad?
  phrasings:
    - physical vs chemical exfoliation
    - is apricot scrub ok
    - can i use a sugar scrub on my face
    - should i scrub my spots
    - scrub or acid which is better
    - what is a chemical exfoliant
    - are enzyme exfoliators gentle
    - coffee scrub for face
    - should i use a face scrub
    - are scrubs too harsh
    - is walnut scrub damaging
    - chemical or physical exfoliant
    - do scrubs cause micro tears
    - whats a gentle alternative to a scrub
    - are exfoliating gloves ok on the face
    - is that walnut scrub really that bad for you
    - whats the difference between a scrub and an acid
    - those gritty face scrubs good or bad
    - apricot scrub ok?
    - chemical vs physical exfoliation
    - sugar scrub on face
    - what's an enzyme exfoliant
    - Do walnut shell scrubs cause micro tears?
    - is a gritty face wash too harsh
    - Which is gentler, a scrub or a liquid exfoliant?
    - can i use a salt scrub on my face
    - what can i use instead of a scrub
    - The scrub with little grains is good for face?
    - is st ives really that terrible
    - Are exfoliating beads rough on skin?
    - is a coffee scrub good for your face
    - I love my peach scrub because it feels like sanding a table smooth, but everyone says to throw it out.
    - chemical exfoliant sounds way scarier than a scrub, how can it be the gentle one
    - Should I buy a face scrub? There's a charcoal one with crunchy bits on offer next to my usual cleanser.
    - made a brown sugar scrub with my friend and now we're wondering if it's too scratchy for faces
    - My barber sold me a grainy facial polish and my pimples look angrier after it, are scrubs a mistake?
    - I want to move on from gritty exfoliators to something that doesn't need rubbing, what are the mild options?
    - what's the difference between the sandy kind of exfoliator and the powder enzyme kind, which is kinder
  answer: >-
    Rough scrubs with shell, sugar or salt scratch the skin and inflame spots, so they're best
    avoided. That's physical exfoliation. A chemical exfoliant loosens dead cells without rubbing
    and is usually gentler and more even; mild options include enzymes, PHAs and a salicylic acid
    wash. Whichever you choose, once or twice a week is enough.
  subject_id: exfoliation

- id: over-exfoliation
  question: I think I over-exfoliated. What now?
  phrasings:
    - i exfoliated too much
    - signs of over exfoliating
    - scrubbed too hard and my face is raw
    - used too many acids and my skin is shiny and tight
    - skin is sore after exfoliating
    - how to recover from over exfoliation
    - can you exfoliate too much
    - i overdid it with the exfoliant
    - my face stings from exfoliating
    - how do i know if im over exfoliating
    - my skin is red and burning after a scrub
    - i used my acid every day and now my face hurts
    - i went way too hard with the exfoliator and now everything stings
    - how can i tell if im exfoliating too much
    - signs of over exfoliation
    - i over exfoliated
    - scrubbed too hard, help
    - used too much acid
    - overdid the exfoliating
    - face raw from scrubbing
    - How do I recover from exfoliating too much?
    - my skin is shiny and tight after daily exfoliation
    - How long does over-exfoliated skin take to settle?
    - when can i exfoliate again after overdoing it
    - What are the signs that I've over-exfoliated?
    - red and stingy after my exfoliating pads
    - I made too much exfoliation and now face is red
    - what should i put on over scrubbed skin
    - Should I stop all acids after going overboard?
    - went too far with the exfoliating toner
    - I got excited and used my new exfoliant every night for a week, and now my face looks like cling film.
    - attacked my nose with a scrub for five minutes and now even moisturiser stings, what do i do
    - How do I undo too much exfoliating? I used a scrub and an acid on the same evening like a fool.
    - thought more scrubbing meant more glow and instead i'm a shiny tomato, how do i fix it
    - I went to town with an exfoliating mitt before a party and my cheeks have been tender since.
    - My daughter has been using peel pads twice a day and her skin has gone tight and pink, what now?
    - think i polished off a layer of face i actually needed, how do i nurse it back
  answer: >-
    Stop all scrubs, acids and other actives for at least two weeks. Wash with lukewarm water and a
    gentle cleanser, use a plain moisturiser with ceramides generously, and wear sunscreen.
    Tightness, shine, redness and stinging are signs of a stressed barrier and usually settle in
    that time. Then restart at once a week at most. If it blisters or worsens, ask a pharmacist.
  subject_id: barrier
  is_suggested: false

- id: face-masks
  question: Do face masks work?
  phrasings:
    - how often should i use a face mask
    - are sheet masks worth it
    - what does a clay mask do
    - how long do i leave a mask on
    - which mask for oily skin
    - can i do a sheet mask every day
    - overnight sleeping mask good
    - are face masks good for your skin
    - which face mask should i use
    - do clay masks help pores
    - do sheet masks do anything
    - when do i use a mask in my routine
    - how many times a week can i mask
    - are mud masks good
    - r clay masks good
    - how long do u keep a clay mask on
    - are face masks a waste of time
    - is there any real benefit to a weekly clay mask
    - do sheet masks actually do anything or just feel nice
    - how often clay mask
    - are peel off masks bad
    - which mask should i use
    - What does a mud mask actually do?
    - can i use a sheet mask every day
    - Is a clay or sheet mask better for oily skin?
    - do i need masks in my routine
    - how long do the effects of a mask last
    - The face pack is useful or only for fun?
    - Do hydrating masks make a real difference?
    - are overnight hyped collagen sheet masks legit
    - We're doing a pamper night with those animal print sheet masks, do they do anything besides look ridiculous?
    - got a multipack of masks for my birthday, clay, peel off and paper ones, which are worth using
    - Are masks a waste of money? I already cleanse and moisturise and wonder whether they'd add much.
    - i love ripping off the peel kind in one piece, so satisfying, but is it good for my skin
    - My nose gets oily and a colleague recommended a kaolin mask, how regularly would I use one?
    - I look amazing for about two hours after a sheet mask and then turn back into a pumpkin, is that all they do?
    - my mum swears by her weekly multani mitti pack, is clay really that beneficial
  answer: >-
    Face masks are a pleasant extra with short-lived effects. A clay mask absorbs oil: use it once
    or twice a week for about ten minutes, and rinse before it cracks. Sheet masks hydrate for a few
    hours; leave one on for 15 minutes and follow with moisturiser. Skip peel-off masks, which tug
    at the skin. Your daily routine matters far more.
  subject_id: mask

- id: steaming
  question: Is steaming my face good for it?
  phrasings:
    - does steam open pores
    - should i buy a facial steamer
    - is the sauna good for skin
    - hot towel on face benefits
    - are steam rooms good for spots
    - should i steam my face
    - does steaming help blackheads
    - how often can i steam
    - are face steamers worth it
    - is steaming bad for skin
    - does holding your face over hot water help
    - should i steam my face to open up my pores
    - does putting ur face over hot water help pores
    - is face steaming good
    - are saunas good for skin
    - facial steamer worth it?
    - how long to steam face
    - How often can I steam my face?
    - does sweating in a sauna detox skin
    - Will steam clear out my clogged pores?
    - can steaming make redness worse
    - What should I do after steaming?
    - is the steam room good for my complexion
    - Put the face over hot water vapour is good?
    - how close should i be to the steam
    - Is daily steaming too much?
    - does a hot towel steam help my face
    - My aunt has me lean over a bowl of boiling water with a towel on my head, does it really deep clean?
    - gym has a sauna and the guys say it sweats all the junk out of your skin, true?
    - Should I buy a facial steamer? It's half price and the box promises to melt everything out of my pores.
    - i get a free facial every time i drain the pasta lol but seriously is steam good for skin
    - I find steaming very relaxing on a Sunday, though I come out pink, so how do I do it safely?
    - We visit the hammam weekly in my family and I wondered what all that heat and vapour does for my face.
    - saw a video saying you must steam before cleansing or nothing gets in, is that right
  answer: >-
    Steam softens the skin for a short while, but it doesn't open pores or clear them out, and
    sweating in a sauna doesn't detox the skin. Heat can worsen redness and dryness. If you enjoy
    it, keep it to five or ten minutes once a week, stay well back from hot water, then rinse and
    moisturise.
  subject_id: steaming

- id: facials
  question: Are salon facials worth it?
  phrasings:
    - should i get a facial
    - how often to get a facial
    - what happens at a spa facial
    - do i need to see an aesthetician
    - how to do a facial at home
    - are facials worth it
    - do i need a facial
    - diy facial at home
    - should i see a beautician
    - what does a spa facial do
    - How often should I get a salon facial?
    - can i get a facial right before prom
    - What should I ask for at my first facial?
    - are professional facials better than a home routine
    - How do I choose a good esthetician for a facial?
    - how long does the glow from a facial last
    - The facial in beauty parlour is necessary?
    - can teens get a basic facial
    - How can I recreate a spa treatment at home?
    - is a monthly facial a waste of money
    - I've been given a spa voucher and can pick a massage or a facial, will the facial do much for my skin?
    - my friend goes to the salon every four weeks and says home skincare isn't enough, is she right
    - Is it wise to book a facial two days before my sister's wedding? I've never had one before.
    - can't afford eighty quid at a spa so what steps would give me the same sort of facial in my bathroom
    - The beautician at the mall keeps pushing a package of six facials and I don't know if I need any.
    - I'd like to treat my mum to a relaxing facial for her birthday, what should I look for in a place?
    - never had a stranger pamper my face for an hour, is it just nice or does it have real benefits
  answer: >-
    A basic facial is relaxing and can leave skin hydrated for a few days, but it's not necessary,
    and your daily routine does far more. If you book one, choose a qualified beautician, ask for a
    gentle treatment, and avoid the week before a big event. At home, cleansing, a ten-minute mask,
    a light massage and moisturiser come close.

- id: shower-order
  question: Do I wash my face before or after I shower?
  phrasings:
    - skincare before or after a shower
    - should i brush my teeth before or after washing my face
    - do i do my routine after showering
    - should i moisturise after a shower
    - do i need to redo skincare after a second shower
    - wash face before or after shower
    - skincare before or after showering
    - brush teeth or cleanse first
    - face first or hair first
    - moisturise after shower when
    - Should I cleanse after rinsing out conditioner?
    - do i redo my skincare after a second shower
    - How soon after showering should cream go on?
    - is face washing the last step in the shower
    - Do I shampoo before I wash my face?
    - should teeth come before my face routine
    - First I take shower or first I clean the face?
    - do i reapply sunscreen after a midday shower
    - Where does my bath fit in with my routine?
    - does it matter if i cleanse then shampoo
    - I wash my face, then do my hair, and the conditioner runs all over it. Have I got things backwards?
    - always end up with toothpaste round my mouth after moisturising, which should i be doing first
    - What's the right order in the shower? I've got shampoo, conditioner, body wash and cleanser and I pick at random.
    - i do my full routine at seven then shower after pe at eleven, do i have to put it all back on
    - I tend to wander about in a towel for half an hour after showering, should skincare happen sooner than that?
    - My wife cleanses at the sink before getting in the shower and I do it afterwards, who has it right?
    - trying to speed run mornings, what's the best sequence for teeth, shower and face
  answer: >-
    Wash your face last: after brushing your teeth, and after rinsing out shampoo and conditioner,
    so that no residue stays on your skin. Then pat dry and apply moisturiser within a few minutes
    of the shower, while your skin is still damp. If you shower again in the daytime, reapply
    moisturiser and sunscreen.
  subject_id: cleansing

- id: face-towel
  question: Do I need a separate towel for my face?
  phrasings:
    - should i use a separate towel for my face
    - how often to change my face towel
    - do i need a clean towel every time
    - how often should i swap my towel
    - should i air dry my face
    - do i dry my face with a towel
    - is it bad to rub my face with a towel
    - can i use the same towel for my face and body
    - can i dry my face with paper towels
    - should i let my face air dry
    - how often should i wash my face towel
    - is sharing a towel bad for skin
    - should i pat or rub my face dry
    - are disposable face towels better
    - can towels cause spots
    - separate towel for face?
    - pat dry or air dry
    - how often change face towel
    - paper towel on face ok?
    - can i use my bath towel
    - Is it bad to share a towel for my face?
    - should i rub or pat my face dry
    - Are disposable face towels worth it?
    - do damp towels grow bacteria
    - What's the best thing to dry my face with?
    - is letting my face drip dry bad
    - I can dry face with same towel of body?
    - could my towel be causing spots
    - How many face towels do I need a week?
    - is the hand towel ok for drying my face
    - Five of us use the one hand towel in our bathroom and it's never dry, should I keep my face off it?
    - i just wipe my face on my t shirt or whatever's hanging there, does the towel really matter
    - Do I need a special face towel? I've seen boxes of single-use ones and they seem terribly wasteful.
    - someone told me towels are gross and to fan my face dry instead, is air drying better
    - I honestly can't remember when my towel last saw the washing machine, how often should I swap it?
    - I dry my face like I'm polishing a shoe and my girlfriend winces every time she sees it.
    - at the gym there's only kitchen roll type paper, is that alright for drying off after cleansing
  answer: >-
    Keep a separate, clean towel for your face, and swap it every two or three days, because damp,
    shared or body towels collect oil and bacteria. Pat gently instead of rubbing; a soft paper
    towel works too. Air-drying is fine as long as you moisturise while your skin is still a little
    damp.
  subject_id: towels

- id: moisturiser-how
  question: How do I apply moisturiser?
  phrasings:
    - should i moisturise on damp or dry skin
    - do i rub or pat moisturiser in
    - when should i put moisturiser on
    - how many times a day should i moisturise
    - should my face be wet when i apply products
    - do i need to moisturise at night too
    - should i apply cream in upward strokes
    - do i dry my face before moisturiser
    - how soon after washing should i moisturise
    - whats the right way to put on face cream
    - how often should i moisturise
    - moisturize on damp skin?
    - when to put on moisturizer
    - rub cream upwards?
    - Should my face be wet or dry for moisturiser?
    - how big a blob of face cream
    - Do I moisturise in the morning and at night?
    - does the direction i rub lotion in matter
    - should i pat or smooth my moisturizer on
    - How is the correct way to put the face cream?
    - is once a day enough for moisturising
    - Do I dot the cream around first or use my palms?
    - best technique for putting on face lotion
    - I was told always to stroke cream upwards or my face will sag, is there a right way to apply it?
    - got my first ever moisturiser and i'm just staring at the tub, how much and how do i put it on
    - When is the best moment to moisturise? I usually wash, have breakfast, and remember about an hour later.
    - i smear it on like i'm buttering toast, is there a better method for moisturizer
    - My sister applies her cream while her face is still dripping and I wait until I'm bone dry, which is better?
    - I'd like to know how many times a day the moisturiser goes on and whether to use fingers.
    - videos show people warming cream in their hands and pressing it in, do i need that whole ritual
  answer: >-
    Apply moisturiser twice a day, morning and night, within a few minutes of washing, while your
    skin is still slightly damp. Dot a blueberry-sized amount over your face and neck and smooth it
    in gently with clean fingers; the direction doesn't matter. In the morning, follow with
    sunscreen.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: night-cream
  question: Do I need separate day and night creams?
  phrasings:
    - do i need a separate night cream
    - day cream vs night cream
    - can i use the same moisturiser day and night
    - do i need different moisturisers for day and night
    - whats the difference between day cream and night cream
    - can i use the same moisturiser morning and night
    - is night cream necessary
    - can i wear night cream in the day
    - are overnight masks worth it
    - do i need night cream
    - same moisturiser day and night?
    - are sleeping masks necessary
    - night cream in the morning?
    - What makes a night cream different?
    - can one moisturizer do both am and pm
    - Is an overnight mask better than normal cream?
    - is it ok to wear night cream in daytime
    - Do I have to buy two separate face creams?
    - why is night moisturiser so much thicker
    - Cream of day and cream of night is the same?
    - who actually benefits from a richer bedtime cream
    - Is a dedicated day cream needed?
    - are pm moisturizers just marketing
    - The shop sells a sun jar and a moon jar as a pair, does my skin really know what time it is?
    - i use the same lotion when i wake up and before bed and my aunt says that's wrong
    - Should I invest in a night cream? I've turned forty and the adverts have started following me around.
    - bought the night version by accident, can i just use it in the morning under my sunscreen too
    - I have room for one pot in my wash bag, so can I do without separate day and evening moisturisers?
    - everyone raves about that water sleeping pack, is it any different from wearing my usual moisturiser to bed
    - My gift set has a day cream, a night cream and an overnight mask, and I suspect they're all the same thing.
  answer: >-
    One plain moisturiser works for both day and night. Day creams are usually lighter and may
    contain SPF, while night creams and overnight masks are just richer, which only helps if your
    skin is dry. Whichever you use in the morning, follow it with sunscreen.
  subject_id: moisturiser

- id: heavy-moisturiser
  question: My moisturiser feels greasy. What should I do?
  phrasings:
    - my moisturiser makes my face sticky
    - face cream feels too heavy
    - my moisturiser just sits on top of my skin
    - i hate the feeling of moisturiser
    - my face sweats after moisturising
    - can moisturiser clog my pores
    - my moisturiser feels greasy
    - face cream is sticky
    - moisturizer won't sink in
    - cream feels too heavy
    - lotion leaves a film
    - Why does my moisturiser just sit on top of my skin?
    - i look oily right after moisturising
    - Is my cream too rich for me?
    - hate the tacky feeling of face lotion
    - My moisturizer seems to be clogging my pores
    - how do i make my cream absorb better
    - The cream stay on my face like oil, what to do?
    - my face feels suffocated under moisturiser
    - Am I using too much if it feels slimy?
    - thick moisturizer makes my face sweaty
    - An hour after moisturising my hair still sticks to my cheeks like flypaper, what am I doing wrong?
    - new cream makes me look like i've been basted, should i use less or swap it
    - What can I do about a gloopy moisturiser? I spent good money on it but it never soaks in.
    - i keep skipping the moisturise task because i can't stand the gunky coated feeling it leaves
    - My phone screen comes away smeared every morning because my face cream is so buttery.
    - I borrowed my mum's rich cream and it feels like wearing a mask of lard all day.
    - the lotion i use stays wet and shiny for ages and leaves marks on my pillow
    - my moisturiser feels too heavy
  answer: >-
    A moisturiser that feels greasy or sticky is too rich for you, or you're using too much. Try
    half the amount on damp skin, and give it a few minutes. If it still sits on top or clogs your
    pores, switch to a lightweight, oil-free gel labelled non-comedogenic.
  subject_id: moisturiser

- id: mask-order
  question: Where does a face mask go in my routine?
  phrasings:
    - do i wash my face before or after a mask
    - should i rinse after a sheet mask
    - do i moisturise after a clay mask
    - can i sleep in a sheet mask
    - how long do i leave a face mask on
    - mask before or after shower
    - can i reuse a sheet mask
    - mask before or after cleansing
    - moisturise after a mask?
    - rinse after sheet mask?
    - how long leave mask on
    - can i reuse sheet masks
    - Where does a clay mask fit in my routine?
    - do i wash my face before masking
    - Should I let a mud mask dry until it cracks?
    - what do i do with the leftover sheet mask goo
    - Can I sleep with a sheet mask on?
    - when do i take the clay mask off
    - The mask is going before the cream or after?
    - is it bad to keep a mask on for an hour
    - Which step comes after a face mask?
    - how many minutes for a paper mask
    - I've just peeled off a sheet mask and my face is dripping with essence, do I wash it or pat it in?
    - put a clay mask on and got lost in a show, now it's cracked like a desert, how long should it have been
    - At what point do I use a mask? Tonight I've got cleanser, moisturiser and a green clay thing lined up.
    - my sheet mask is still soaking wet after fifteen minutes so can i leave it longer or save it for tomorrow
    - I always thought masks went on last, over my night cream, but my niece says that's the wrong order.
    - first time doing a face pack tonight, what do i do before it and what goes on afterwards
    - I figure that doubling the time a mask stays on gives double the benefit, is that how it works?
    - should i wash my face after a mask
  answer: >-
    Use a mask after cleansing and before moisturiser. Rinse a clay mask off after about ten
    minutes, before it cracks. Take a sheet mask off after 15 minutes, pat in what's left without
    rinsing, and throw it away. Leaving either on longer only dries your skin.
  subject_id: mask

- id: serum-layering
  question: Can I use more than one serum?
  phrasings:
    - can i use two serums
    - how do i layer three serums
    - how many serums is too many
    - which serum goes on first
    - can i use a serum without moisturiser
    - can i use different serums morning and night
    - which serum goes first
    - layering multiple serums
    - three serums at once?
    - Is it okay to stack serums in one routine?
    - should i split my serums between morning and night
    - How long do I wait between two serums?
    - does the thinner serum go on before the thick one
    - Can I start two new serums together?
    - what's the max number of serums
    - I can put more than one serum in same time?
    - can i add a second serum
    - Do I still moisturise after doubling up on serums?
    - how do i fit both my serums in
    - I went a bit wild in the sale and now own five serums, can I use them all every night?
    - one of my serums is watery and the other is like honey, what order do i layer them
    - Is a second serum overkill? My first is going well and I've got my eye on another for marks.
    - a girl i follow applies four droppers one after another, should i be piling them on like that
    - Both of my serums have active ingredients, so do I wear them together or at different ends of the day?
    - got a trio of mini serums in a gift set and don't know whether to combine or rotate them
    - My shelf looks like a chemistry lab and I'd like to know how many serums a face can sensibly take.
    - how many serums can i use
    - how do i layer serums
  answer: >-
    One serum is enough for most people, and two is a sensible limit. Apply the thinner one first,
    wait about a minute, and always follow with moisturiser. If both are actives, use one in the
    morning and the other at night, and introduce them two weeks apart.
  subject_id: serum

- id: rinse-or-leave
  question: Which products do I rinse off?
  phrasings:
    - do i rinse off toner
    - do i wash off moisturiser in the morning
    - can i leave cleanser on as a mask
    - do you wash serum off
    - which products stay on the skin
    - should i leave moisturiser on overnight
    - do i rinse my face after serum
    - do i wash off toner
    - does serum stay on
    - leave moisturiser on overnight?
    - can i leave cleanser on
    - Am I supposed to rinse after applying moisturizer?
    - which skincare is leave on and which is wash off
    - Do I need to wash the serum off before bed?
    - what happens if i don't rinse my face wash
    - Should last night's products be removed in the morning?
    - does face cream stay on all day
    - After put the tonic I must wash with water?
    - do scrubs have to be rinsed away
    - How do I know if something is a leave-in product?
    - do i rinse between each step
    - This may be a silly question, but I've been washing my moisturiser off after five minutes, is it meant to stay?
    - got a cleanser, toner, serum and cream and none of them say which ones come off with water
    - Do I sleep with all this stuff on my face? It feels odd going to bed without rinsing it away.
    - thought leaving my face wash on all night would make it work harder, is that a bad idea
    - I'm new to all this and keep splashing my face after every product, including the sunscreen.
    - My husband treats serum like shampoo and rinses it straight out, please tell me which things are left on.
    - woke up still feeling last night's cream and serum, do they need washing off now
  answer: >-
    Rinse off cleansers, scrubs and clay masks, since they irritate if they're left on. Toner,
    serum, moisturiser and sunscreen all stay on until you next wash your face. In the morning, a
    rinse or a gentle cleanse removes what's left of the night's products.

- id: cleanser-foam
  question: Does a cleanser need to foam?
  phrasings:
    - why does my cleanser not foam
    - my face wash doesnt lather is it working
    - is foaming cleanser bad
    - is it ok to use two different face washes
    - can i use a different cleanser morning and night
    - gel vs foam vs cream cleanser
    - does cleanser need to foam
    - my face wash doesn't lather
    - foaming vs non foaming
    - can i own two cleansers
    - no bubbles, still clean?
    - Does more lather mean a better clean?
    - are foaming cleansers more drying
    - Is a cream cleanser really cleaning without suds?
    - can i use different face washes morning and night
    - What's the difference between foam and cream cleansers?
    - is it ok to alternate two face washes
    - My cleanser not make foam, it is working?
    - why does my hydrating cleanser feel like lotion
    - Do bubbly washes remove more oil?
    - can i rotate a gentle wash and a salicylic one
    - My new cleanser has no bubbles at all and it's like washing with mayonnaise, is it doing anything?
    - i never feel clean unless i've got a santa beard of foam, does the froth actually matter
    - Is it fine to keep two cleansers going? I have a mild one and a spot one and like them both.
    - switched from a foamy gel to a milky wash and it just slides around, did i get a dud
    - I keep adding more and more face wash trying to get it to suds up, but it stays flat.
    - My friend whips her cleanser into a cloud with a little net and says it can't work otherwise.
    - thinking creamy wash for mornings and the foaming one after practice, is having both silly
  answer: >-
    A cleanser doesn't need to foam to clean. Foaming and gel cleansers remove more oil, so they
    suit oily skin, while cream ones are gentler on dry or sensitive skin. It's fine to own two,
    such as a mild one for mornings and a salicylic acid one for some evenings.
  subject_id: cleansing

- id: cleanser-vs-face-wash
  question: Is a cleanser the same as a face wash?
  phrasings:
    - cleanser vs face wash
    - face wash or cleanser
    - is facewash a cleanser
    - cleanser meaning
    - facial wash versus cleanser
    - what is a cleanser
    - do i need both a face wash and a cleanser
    - does face wash count as cleansing
    - how is a cleanser different from a facial wash
    - are cleanser and face wash two separate products
    - can i use face wash instead of cleanser
    - which is gentler, face wash or cleanser
    - is cleanser just a fancy word for face wash
    - should i use cleanser after my face wash
    - is cleansing milk the same as face wash
    - for oily skin is face wash or cleanser better
    - does dry skin want a cleanser rather than a wash
    - why do some bottles say wash and others cleanser
    - is a cleansing gel a face wash
    - what counts as a cleanser
    - my plan says to use a cleanser but the bottle i have says face wash
    - i was in the shop and saw both face wash and cleanser and did not know which to get
    - my sister insists that cleanser and face wash are totally different things, is she right
    - i already own a facial wash so do i have to go and buy a cleanser too
    - i am new to all this and keep mixing up cleanser and face wash
    - i got a gift set with a wash and a cleanser, are they for the same job
    - every video says cleanser and i only ever heard it called face wash
    - the same brand sells a creamy cleanser and a face wash, what sets them apart
  answer: >-
    A face wash is simply one kind of cleanser, so you only need one of them. "Face wash" usually
    means a gel or foam that you rinse off, which suits oily skin. "Cleanser" also covers creams,
    milks, oils and balms, which tend to suit dry skin. Brands use the two names loosely, so choose
    by texture, and pick something gentle and fragrance-free that leaves your skin comfortable.
  subject_id: cleansing

- id: oil-gritting
  question: Does oil cleansing pull plugs out of pores?
  phrasings:
    - skin gritting
    - oil gritting method
    - what are grits
    - oil massage for blackheads
    - oil plugs trick
    - oil clay oil method
    - does rubbing cleansing oil remove blackheads
    - what are the gritty bits when i oil cleanse
    - is gritting bad for your skin
    - how long should i massage oil to get plugs out
    - can oil dissolve the dots on my nose
    - are the grits really from my pores
    - why do i get no grits when i oil cleanse
    - does the fifteen minute oil massage work
    - will plugs come back after oil cleansing
    - can massaging oil for ages cause spots
    - is jojoba oil massage good for unclogging pores
    - how often can i do the gritting trend
    - is the blackhead melting oil trick fake
    - what works better than gritting
    - i saw a video where someone rubbed oil on her chin and little seeds came out
    - i massaged cleansing oil in for a whole episode and felt sandy bits, what were they
    - my friend swears that a long oil massage empties every pore on her nose
    - i tried the oil then clay then oil thing and my nose looked the same two days later
    - people online show their fingers covered in tiny plugs after oil cleansing, is that real
    - i bought a cleansing oil just to roll my blackheads out, how long do i rub
    - after ten minutes of rubbing in oil my nose was pink and nothing came out
    - i want to try gritting this weekend but wonder if all that rubbing is worth it
  answer: >-
    Massaging oil into your skin, sometimes called gritting, can loosen a few surface plugs, but
    most of the grits you feel are dead skin and leftover product. Pores refill within days, and
    rubbing for ten minutes can cause redness and spots. If you like cleansing oil, massage for
    about a minute, then wash it off. Mild salicylic acid keeps pores clear more reliably.
  subject_id: double-cleansing

- id: charcoal
  question: Is charcoal good for skin?
  phrasings:
    - charcoal cleanser
    - activated charcoal skincare
    - charcoal soap
    - charcoal for blackheads
    - black charcoal mask
    - does charcoal work
    - what does charcoal do in a face wash
    - does charcoal pull toxins out of pores
    - is a charcoal wash ok every day
    - will charcoal help my oily skin
    - is charcoal too drying for my face
    - does activated charcoal clear spots
    - charcoal or salicylic acid for blackheads
    - are charcoal peel off masks harsh
    - is charcoal skincare a gimmick
    - why do men's face washes all have charcoal
    - is a charcoal scrub a good idea
    - is bamboo charcoal better than normal cleanser
    - can sensitive skin use charcoal
    - does charcoal really deep clean
    - my dad bought me a black charcoal face wash and i wonder if it is any good
    - the advert says charcoal acts like a magnet for dirt, is there truth in that
    - i have a shiny forehead and my friend told me to switch to charcoal products
    - i have used a charcoal cleanser for a month and cannot see any difference
    - we are doing those black charcoal masks at a sleepover, are they all right
    - the charcoal version costs more than the plain wash so is it worth paying extra
    - my face feels squeaky after my charcoal soap and i am not sure that is good
    - i keep seeing activated charcoal on labels and have no idea what it is meant to do
    - are charcoal peel off masks bad
    - Are those black charcoal peel masks any good?
  answer: >-
    Charcoal can soak up a little surface oil, but there's little evidence that it clears spots, and
    it doesn't draw out toxins. A charcoal face wash is fine for oily skin if it's gentle and leaves
    you comfortable, though it works no better than a plain one. Skip gritty versions and black
    peel-off masks, which tug and irritate. For blackheads, mild salicylic acid does more.
  subject_id: cleansing

- id: skin-flooding
  question: What is skin flooding?
  phrasings:
    - skin flooding trend
    - flooding my skin
    - moisture sandwich
    - seven skin method
    - how to skin flood
    - hydration layering
    - does skin flooding really work
    - what are the steps for skin flooding
    - is skin flooding ok for oily skin
    - can teenagers try skin flooding
    - which products do i need to flood my skin
    - can skin flooding clog pores
    - is skin flooding the same as slugging
    - what is moisture sandwiching
    - should i mist between every layer
    - is layering toner seven times useful
    - can i do skin flooding every night
    - will flooding help dehydrated skin
    - should treatments be part of skin flooding
    - is skin flooding just hype
    - my feed is full of people flooding their skin and i have no idea what it means
    - my cheeks get tight in winter and a friend suggested the skin flooding thing
    - i tried flooding with mist and serum and cream and woke up all sticky
    - a video said to pile hydrating layers on a wet face, does that trend do anything
    - i only own a moisturiser so can i still get the skin flooding effect
    - my sister sprays her face between each product and calls it a moisture sandwich
    - i get spots sometimes and wonder if the flooding method would be too much for me
    - before i buy three new things for skin flooding, tell me if it is needed
  answer: >-
    Skin flooding means layering hydrating products on damp skin: usually a mist or toner, then a
    hyaluronic acid serum, then moisturiser to seal them in. It's gentle, and can make dry or
    dehydrated skin feel plumper for the day. Lots of layers may feel sticky or clog oily skin, so
    keep them thin and leave treatments out. Moisturiser on damp skin gives most of the same
    benefit.
  subject_id: moisturiser

- id: dry-brushing
  question: Is dry brushing good for skin?
  phrasings:
    - dry brushing
    - body brush benefits
    - dry brush my face
    - exfoliating gloves
    - how to dry brush
    - body brushing worth it
    - does dry brushing do anything
    - how often should i use a body brush
    - does dry brushing help cellulite
    - is body brushing good for lymph drainage
    - do i dry brush before or after a shower
    - can you dry brush sensitive skin
    - are exfoliating mitts too rough
    - does brushing your skin remove toxins
    - is dry brushing every day too much
    - should i moisturise after body brushing
    - can i dry brush over back spots
    - how hard should i press with a dry brush
    - will dry brushing make my legs smoother
    - is a facial dry brush a good idea
    - i got a wooden bristle brush for my birthday and do not know what to do with it
    - an influencer brushes her whole body every morning and says it detoxes her
    - my legs go pink after dry brushing so i wonder if i am doing it too hard
    - my mum swears by body brushing before her shower, is there anything in it
    - i saw a small dry brush sold for the face and wondered if that is safe
    - those mitts that roll dead skin off your arms look satisfying, should i use one
    - i want softer arms for summer and am thinking of taking up dry brushing
    - i have been body brushing for weeks and would like to know what it can really do
    - is dry brushing good
  answer: >-
    Dry brushing sweeps away dead cells, so body skin can feel smoother for a while, but it doesn't
    detox, drain anything or remove cellulite. It's optional and easy to overdo. If you enjoy it,
    use a soft brush or exfoliating glove with light strokes, once a week, then shower and
    moisturise. Keep it off your face, spots, and any sensitive, sunburnt or broken skin.

- id: cleaning-tools
  question: How do I clean my face roller and other tools?
  phrasings:
    - clean jade roller
    - washing a gua sha
    - disinfect tweezers
    - clean eyelash curler
    - wash my hairbrush
    - rusty face roller
    - how often should i wash my gua sha
    - can i boil my jade roller
    - what soap do i use on a quartz roller
    - how do i sanitise my beauty tools
    - should i clean my roller after every use
    - how do i stop my roller rusting
    - what is the best way to clean tweezers
    - how do i get gunk off my lash curler
    - do reusable cotton pads need washing
    - where should i store my gua sha
    - can i soak my stone roller
    - is a chipped gua sha still usable
    - how do i keep an ice roller hygienic
    - how often does a hairbrush need cleaning
    - i have used my roller for months and just realised i have never washed it
    - my gua sha is all oily after massage and i am not sure how to get it clean
    - my sister borrowed my tweezers and curler so i want to disinfect them first
    - the metal part of my jade roller has gone brown from sitting by the sink
    - i do not want to crack my rose quartz stone, so what is a safe way to wash it
    - my skincare headband has gone grubby and i wonder how often it should go in the wash
    - my hairbrush is full of fluff and old product, how should i clean it
    - i keep my face tools loose in my bag and worry they are getting dirty
  answer: >-
    Wash a face roller or gua sha after each use with mild soap and warm water, then dry it fully,
    especially the metal joints, so that it doesn't rust. Avoid soaking or boiling, which can crack
    stone. Wipe tweezers and lash curlers with rubbing alcohol, and wash hairbrushes, headbands and
    reusable pads about weekly. Store everything dry, keep it to yourself, and replace anything
    chipped.
  subject_id: tool-cleaning

- id: oil-cleansing
  question: How do I cleanse with oil?
  phrasings:
    - how does the oil cleansing method work
    - ocm for beginners
    - which oil is best for ocm
    - is oil cleansing good for oily skin
    - can i do ocm with acne
    - oil cleansing with mineral oil
    - castor oil and jojoba for cleansing, what ratio
    - am i doing ocm right
    - how often should i oil cleanse
    - do i moisturise after oil cleansing
    - ocm question
    - is this normal with ocm
    - can i wash my face with olive oil
    - thinking of trying oil cleansing
    - does ocm really work
    - ocm left my skin dry
    - what oils do you use for ocm
    - oil cleansing for dry skin
    - do i need a washcloth for ocm
    - should i use a cleansing oil
  answer: >-
    Massage a little cleansing oil over dry skin for about a minute, add warm water, and rinse or
    wipe it away with a soft, clean cloth. One made for cleansing rinses off better than a kitchen
    oil. If you use a plain oil, mineral, jojoba and sunflower are the least likely to clog, and
    coconut and olive the most. Patch test, start with a few evenings a week, and stop if you get
    new spots.
  subject_id: double-cleansing

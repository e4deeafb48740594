- id: yoga-evidence
  question: Does face yoga really work?
  phrasings:
    - is there any science behind facial exercises
    - can face exercises change my face
    - is there proof face yoga does anything
    - what can face yoga do
    - can face yoga change bone structure
    - is face yoga legit
    - does face yoga actually do anything
    - do facial exercises really work
    - is face yoga worth doing
    - is face yoga effective
    - is face yoga backed by research
    - whats the point of face yoga
    - how does face yoga work
    - will face yoga make a difference
    - is face yoga fake
    - what does face yoga help with
    - tell me about face yoga
    - can face yoga replace skincare
    - is face yoga good for you
    - can face yoga lift my face
    - does face yoga help at all
    - is face yoga rubbish
    - is face yoga pseudoscience
    - what results can i expect from face yoga
    - what are the limits of face yoga
    - can face yoga make me look younger
    - why is face yoga in my plan
    - do dermatologists believe in face yoga
    - can you build muscle in your face
    - be honest is face yoga actually legit
    - do facial exercises do anything
    - can face yoga replace a good skincare routine
    - will 30 days of face yoga actually change anything
    - is there any research on face yoga
    - face yoga sounds made up ngl
    - is there clinical evidence supporting facial exercise
    - so does the face yoga do anything for real
    - can facial exercises reshape a face
    - am i wasting my time with face yoga
    - what are the benefits of face yoga
    - is face yoga a scam
    - does singing tone your face
    - does face yoga work
    - any science behind facial exercises
    - benefits of face yoga
    - Are there studies on facial workouts?
    - What can face exercises realistically do?
    - is face gym stuff just hype
    - Does exercising your face actually tone it?
    - are face yoga before and afters real
    - The gymnastics of face is really effective?
    - Is there proof that facial yoga does anything?
    - will face yoga really make a difference
    - I feel daft pulling faces in the mirror every night, so please tell me there's some evidence for it.
    - a woman online says face yoga gave her a whole new face, is that possible or is it lighting
    - Is facial exercise proven? I lift weights and it makes sense for biceps, but I'm doubtful about cheeks.
    - my brother laughs at me and calls face yoga pseudoscience, does he have a point
    - Before I give up five minutes a day to it, I'd like an honest view on whether face yoga is worthwhile.
    - I came for the skincare and was surprised to find facial exercises in the plan, do they achieve anything?
    - is face yoga snake oil or has any research actually shown results
  answer: >-
    Face yoga works modestly, at best. The evidence is one small study, in which middle-aged women
    had slightly fuller cheeks after 20 weeks of regular facial exercise. It can relax tense muscles
    and briefly ease puffiness, and it's a calming habit. It can't change bone structure or remove
    fat, so expect subtle results.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: yoga-frequency
  question: How often should I do face yoga?
  phrasings:
    - can i do face exercises every day
    - how many minutes of face yoga a day
    - can you overdo face yoga
    - how many reps should i do
    - do i need rest days from face yoga
    - is twice a day too much for jaw exercises
    - how long should a face yoga session be
    - how many times a week should i do face yoga
    - should i do face yoga daily
    - how long should i do face yoga each day
    - is it ok to do the exercises more than once a day
    - can i do too much face yoga
    - how often should i do the jaw exercises
    - how many face exercises per day
    - is five minutes of face yoga enough
    - do i do the exercises at weekends too
    - how long should i hold each face exercise
    - can i skip a day of face yoga
    - is once a week enough for face yoga
    - will doing more face yoga give faster results
    - how many times a day shud i do the face yoga
    - is 20 mins of face yoga too long
    - do i have to do the face exercises on weekends too
    - how much face yoga is too much
    - can i do the face yoga twice a day to speed it up
    - how much face yoga per week
    - face yoga every day?
    - how many minutes of face yoga
    - can i overdo facial exercises
    - do i need rest days
    - Is twice a day too much for face yoga?
    - Will more sessions give faster results?
    - is one exercise a day enough
    - is three times a week ok for face exercises
    - How many times in week I must do the face yoga?
    - can i do several face workouts in a row
    - Should I take a day off from facial exercise?
    - whats the ideal daily amount of face yoga
    - I've got loads of free time this summer, so would an hour of face yoga a day beat five minutes?
    - my plan only gives me one little exercise daily and it feels like nothing, should i add more
    - How regularly should I practise? At the gym I rest between sessions and wondered if face muscles need the same.
    - i got keen and did all twenty exercises back to back, is that too many for one day
    - I can only fit facial exercises in at weekends, is that often enough or should it be daily?
    - keep losing count during the cheek one, how many repetitions and sets am i meant to do each day
    - I do a round of face yoga at every red light and ad break, is there a sensible limit?
  answer: >-
    About five to ten minutes once a day is plenty, and your plan includes one exercise daily.
    Gentle and consistent beats long and hard, and the player counts the repetitions for you. More
    won't speed things up. Take a rest day whenever your face or jaw feels tired, and stop if
    anything hurts.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: yoga-results
  question: How long does face yoga take to work?
  phrasings:
    - when will i see results from face exercises
    - been doing face yoga for two weeks and nothing
    - how many weeks until jaw exercises show
    - are face yoga results permanent
    - what happens if i stop face yoga
    - how soon does face yoga show results
    - how long until i notice a difference from face yoga
    - when will face exercises start working
    - i dont see any change from face yoga
    - how long before my jawline changes from the exercises
    - do face yoga results last
    - when can i expect visible changes from face yoga
    - how soon will i notice a difference from face yoga
    - when might i expect visible changes from the facial exercises
    - how many weeks of face yoga til i see something
    - how long til face yoga does something
    - when will face yoga show results
    - how many weeks until facial exercises work
    - face yoga results timeline
    - do facial workout effects last?
    - Will I notice anything after just one face yoga session?
    - if i quit face yoga does my face go back to before
    - How many months does it take to tone facial muscles?
    - how long does the depuffed look last after a yoga session
    - Two weeks of face exercises and no difference yet, is that expected?
    - is 30 days long enough to see a change from face yoga
    - How often should I compare photos to see if facial yoga is paying off?
    - after how much time the face gymnastics give result
    - do i have to keep up the face exercises forever to keep the effect
    - How soon do the cheek and jaw exercises kick in?
    - My sister gets married in six weeks and I only just began the facial exercises, will anything show by then?
    - I have been pulling faces like a goldfish every night for ten days and nothing has happened. How long does face yoga take?
    - right after the yoga my face looked so fresh but by lunch it was back to usual, why does the effect wear off
    - Realistically, when does face yoga start paying off? I gave my serum three months, so I can be patient if I know.
    - I did facial exercises all spring, then moved house and stopped completely. Will I lose the tone that I built up?
    - every morning i take a selfie to check whether the face workout changed anything and they all look identical, am i expecting it too soon
    - At the gym it took me about eight weeks to see muscle, so I wonder if face training takes a similar time.
  answer: >-
    Less puffiness and tension can show straight after a session and last a few hours. Any change in
    muscle tone is subtle and takes months of consistent practice: the one small study ran for 20
    weeks. Effects fade if you stop. Treat it as a relaxing habit, and compare photos a month apart
    rather than daily.
  subject_id: face-yoga

- id: yoga-timing
  question: When is the best time for face yoga?
  phrasings:
    - face yoga morning or night
    - should i do face exercises before or after skincare
    - should i wash my face before face yoga
    - when should i do face yoga
    - what time of day for face exercises
    - should i do face yoga before bed
    - face yoga before or after moisturiser
    - is morning better for face yoga
    - do i need to put anything on my skin for face yoga
    - is it better to do face yoga in the am or before bed
    - should i do face yoga before or after i wash my face
    - face yoga b4 or after my skincare
    - is face yoga better on bare skin or with cream
    - morning or night for the exercises
    - best time for facial exercises
    - can i do face yoga before bed
    - face workout before or after skincare
    - Should I wash my face before doing the yoga moves?
    - where does face yoga fit in my routine
    - Do I put sunscreen on before the exercises or afterwards?
    - does it matter what hour i do my facial workout
    - Is the evening better for the tension releasing exercises?
    - should depuffing moves be done right after waking up
    - Do I do my makeup first or my face yoga first?
    - in which moment of the day is better to make face gymnastics
    - is it okay to do the face exercise in the afternoon instead
    - Should face yoga come straight after my face cream?
    - My mornings are a circus with three kids and a dog, so would face yoga count just as much at bedtime?
    - i do cleanser, serum, lotion and spf before the bus comes and i can't work out at which point the face yoga goes
    - When should I schedule the facial exercises? I get one quiet moment at dawn and another after the late news.
    - I keep rubbing off my sunblock because I do the yoga moves last, so I think I have the order wrong.
    - my roommate swears face yoga has to be first thing in the day but i only remember after dinner, who is right
    - I get home from the bakery covered in flour and want to do my face exercises then, should I cleanse beforehand?
    - Trying to pick one fixed time of day for facial yoga so that I actually stick with it, what would you choose?
  answer: >-
    The best time for face yoga is any time that you'll stick to. Morning suits de-puffing moves,
    and evening suits releasing tension. Do it with clean hands on a clean face, just after
    moisturiser, so your fingers glide without dragging the skin. In the morning, put sunscreen and
    make-up on afterwards.
  subject_id: face-yoga
  exercise_ids: [under-eye-glide]

- id: yoga-safety
  question: Can face yoga cause wrinkles or harm?
  phrasings:
    - is face yoga safe
    - will face exercises stretch my skin
    - is face yoga ok for teenagers
    - can i do face yoga with spots
    - can i do face yoga with braces
    - side effects of facial exercises
    - does massage make skin sag
    - does face yoga give you wrinkles
    - can face exercises make things worse
    - is face yoga bad for your skin
    - will making faces cause lines
    - are there any risks to face yoga
    - am i too young for face yoga
    - can face yoga cause breakouts
    - is face yoga safe for a 13 year old
    - can teens do face yoga
    - is it safe to do face exercises
    - could face exercises deepen my lines
    - wont pulling all these faces give me wrinkles
    - is it safe for a 13 year old to do face yoga
    - could repeated facial exercises deepen my lines
    - heard face yoga stretches ur skin out true
    - can i do face yoga after eating
    - will face yoga make my face bigger
    - can facial exercises give me wrinkles
    - face yoga with braces ok?
    - does face yoga stretch your skin
    - any risks to face workouts
    - Am I too young for face yoga at 13?
    - can i do the face exercises when i have pimples
    - Could all that scrunching leave lines on my forehead?
    - Is facial yoga harmful for someone in their sixties?
    - will pulling on my face in the exercises make it sag
    - are there side effects to doing facial gymnastics
    - I have a sensitive jaw, is it safe to try the exercises?
    - can face yoga backfire and age you faster
    - is dangerous the yoga of face for the skin?
    - How do I avoid damaging my skin during face exercises?
    - My aunt saw me doing the cheek moves and said I'll be creased like a paper bag by thirty. Can face yoga really cause that?
    - just got my braces fitted last month and the plan has face exercises every day, is it alright to do them
    - If frowning makes lines, surely making expressions on purpose every day in face yoga is bad for you as well?
    - there's a little breakout on my cheek exactly where my fingers go in the yoga, do i skip it or work around it
    - Is it safe for a growing teenager to do facial workouts? My son wants to copy me and I'd like to check.
    - A beautician on a podcast claimed that face yoga loosens the skin, and now I'm nervous to open the Yoga tab.
    - I spend good money on creams and sunscreen, so I would hate for these exercises to do harm and deepen my smile lines.
  answer: >-
    Done gently, face yoga is safe at any age, and there's no good evidence that it causes wrinkles.
    Use light pressure, with moisturiser for slip so that you don't pull the skin, and keep the rest
    of your face relaxed. Work around spots or sore areas, go easy with braces or a sensitive jaw,
    and stop if anything hurts.
  subject_id: face-yoga

- id: yoga-soreness
  question: Should face exercises make my face ache?
  phrasings:
    - my jaw feels tired after the exercises
    - is it normal to be sore after face yoga
    - face is red after massage
    - should face yoga hurt
    - how hard should i press
    - my cheeks are sore from face yoga
    - my face aches after the exercises
    - is it supposed to feel tight after the workout
    - my jaw is a bit sore from the jaw exercise
    - am i doing face yoga wrong
    - how much pressure should i use
    - my cheeks ache a bit after the exercise is that ok
    - my face feels tired after face yoga is that normal
    - my cheeks ache after the exercise
    - face feels sore after the cheek lift
    - jaw is tired after the jawline sweep
    - cheeks ache after face yoga
    - should facial exercises hurt
    - face pink after the yoga, normal?
    - sore from yesterday's face workout
    - my face muscles feel tired
    - Is it normal for my face to feel warm after the exercises?
    - my jaw clicks during the jaw exercise, should i stop
    - Should I rest a day if face yoga left me sore?
    - i think i overdid the reps and now my cheeks are tender
    - Why do I go a bit red right after facial yoga?
    - is achy jaw after the workout a good sign or bad
    - after the face gymnastic my muscles are little painful
    - Can you get next-day soreness in your face like after leg day?
    - should i do fewer repetitions if my face aches afterwards
    - The jaw move feels uncomfortable, do I push through it?
    - I got carried away and did five exercises back to back, and today my cheeks feel like I laughed for nine hours.
    - Is a dull ache expected after face yoga? I noticed it while eating my cereal the morning after my first session.
    - my mum asked why i was so rosy when i came down from doing the exercises, it faded in ten minutes but is that ok
    - My swim coach always says no pain no gain, so I assumed the soreness from facial exercises meant they were working.
    - third day of the plan and the muscles round my mouth are worn out from the yoga, carry on or take a break
    - I press quite hard during the moves and my face feels tender for the rest of the evening, should I ease off?
    - Whenever I finish the jaw workout there's a heavy, tired feeling, like after a tough steak. How much aching is too much?
  answer: >-
    Mild warmth, brief pinkness or slightly tired muscles are normal; pain is not. Use about the
    pressure you'd use to apply moisturiser, move slowly, keep breathing, and check yourself in a
    mirror. If you're sore, rest for a day or two and do fewer repetitions. Stop jaw exercises if
    your jaw hurts, clicks or locks, and ask a dentist.
  subject_id: face-yoga

- id: yoga-beginner
  question: Which face yoga exercise should I start with?
  phrasings:
    - give me a face exercise
    - face yoga for beginners
    - show me an easy face yoga move
    - teach me a quick facial workout
    - recommend a face yoga routine
    - i want to try an exercise
    - what face exercises can i do
    - suggest a face yoga exercise
    - whats a good face yoga routine
    - how do i get started with face yoga
    - can you show me an exercise
    - best face yoga moves
    - i have five minutes what face exercise can i do
    - what are some simple facial exercises
    - lets do some face yoga
    - got any easy face exercises for me
    - gimme a face exercise to do rn
    - which exercise is easiest for someone new
    - give me a quick exercise to do right now
    - suggest a face exercise
    - show me a face yoga move
    - what is face yoga
    - how do i do face yoga
    - any exercises for that
    - whats the easiest exercise in the app
    - is there an exercise for it
    - new to face yoga, where to start
    - easiest facial exercise?
    - which face exercise first
    - give me a starter face workout
    - I've never done facial yoga, what should I try first?
    - which of the three free exercises is best to begin with
    - Can you recommend a simple face yoga move for a newbie?
    - how do i get into face exercises from zero
    - Should I begin with the cheek lift or the jawline sweep?
    - i am beginner, which gymnastic of face you advise
    - What's a good first routine for facial fitness?
    - any tips for my very first face yoga session
    - Teach me a basic face yoga exercise to get going.
    - want to try face yoga but dont know which one to pick
    - I opened the Yoga tab and froze like a kid in a sweet shop. Which one is right for a total novice?
    - Just retired and finally have time for myself, so I'd like an easy way into facial exercises, nothing complicated please.
    - me and my cousin want to try face yoga at our sleepover and neither of us has ever done it, what do we start with
    - Where does a complete beginner start with face workouts? I've got the cleanser and sunscreen habit down and want the next thing.
    - I have done normal yoga for years but never the face kind, so please point me to a good introductory move.
    - got about three spare minutes while the kettle boils and zero experience, pick me a first face exercise to learn
    - My colleague keeps raving about facial yoga and I have finally given in. What is the gentlest one for day one?
  answer: >-
    Start with one of the three free exercises: the cheek lift for a lifted look, the jawline sweep
    for your jaw, or the under-eye glide for puffiness. Sit tall, use clean hands and a little
    moisturiser, breathe slowly, and keep every movement gentle. A few minutes a day is enough, and
    the player guides each step.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: jawline
  question: How do I get a more defined jawline?
  phrasings:
    - how to get a sharper jaw
    - best exercises for jawline
    - i want a chiselled jaw
    - my jawline is weak
    - can you actually improve your jawline
    - how to make my jaw stand out
    - is jawline genetic
    - i have no jawline
    - do jaw exercises work
    - how to get a snatched jaw
    - how can i improve my jawline
    - how do i make my jawline sharper
    - what exercises help the jawline
    - tips for a better jawline
    - how to get a strong jaw
    - can i get a jawline naturally
    - how to define my jaw
    - give me a jawline exercise
    - how do i make my jaw more visible
    - my jaw is soft and round
    - face yoga for jawline
    - how to tone my jawline
    - fastest way to get a good jawline
    - jawline workout
    - how to get a jawline like a model
    - can i fix a weak chin
    - i want a more angular jaw
    - what can i do for my jaw
    - which exercises sharpen the jaw
    - whats the best jawline exercise
    - how can a teenager get a better jawline
    - what helps jaw definition
    - is it possible to change your jawline
    - what actually works for jawline
    - how do i work on my jawline
    - how to define my jawline without losing weight
    - what jaw exercise can i do at my desk
    - how long does it take to get a defined jawline
    - do jawline exercises really do anything
    - can women improve their jawline
    - why is my jawline not defined
    - how do i get a better side profile
    - what makes a jawline look sharp
    - can you get a jawline in 30 days
    - how do i sharpen my jawline
    - exercises for jaw and neck
    - how do i get a jawline
    - which exercises will sharpen my jaw
    - can a 16 year old improve his jawline
    - how long does it take to get a jawline
    - whats one thing i can do today for my jaw
    - does chewing on both sides help my jawline
    - how can i make my jawline more defined without losing weight
    - give me a jaw exercise i can do at my desk
    - how do i get that gigachad jaw
    - i should like a more sculpted jawline what is realistic
    - jawline exercises
    - my jaw kinda blends into my neck what can i do
    - best way to get a defined jaw
    - my jawline is basically nonexistent options
    - do any exercises genuinely help the jawline
    - jawline tips for girls
    - exercises for my jawline
    - how do i get a chiselled jaw
    - how to get a sharp jawline
    - jaw definition tips
    - do jawline exercises work
    - snatched jawline how
    - Is a strong jaw just genetics or can I build one?
    - what can i do to make my jaw stand out more
    - My jawline is quite soft, can I define it naturally?
    - can working out my jaw make it more square
    - Does better sleep make your jawline show more?
    - how i can have the line of jaw more marked
    - best natural way to sculpt the jaw at 17
    - Would chin tucks and massage give me a crisper jawline?
    - my jaw kind of blends into my neck, any fix
    - What helps a weak jawline look more angular from the side?
    - My brother has a jaw that could slice cheese and mine is all gentle curves. Is there anything that would sharpen it?
    - i've been lifting for a year and my shoulders changed loads but my jawline didn't, how do i get it more defined
    - What really works for jaw definition? My feed is full of people selling courses and I don't trust any of them.
    - Graduation portraits are in spring and I would love a cleaner line between my jaw and my neck by then.
    - some days my jawline is there and other days it goes on holiday, how do i make it visible more often
    - I shaved off my beard after six years and discovered less jaw than I remembered, so can exercises bring out the edge?
    - Skin is going fine with the moisturiser and all, now my main goal is a more prominent, carved jaw.
  answer: >-
    Your jawline is mostly bone structure and genetics, and it keeps developing into your early
    twenties. What you can change is how it shows: upright posture with gentle chin tucks, good
    sleep, and less puffiness. A light massage along the jaw helps a little with fluid and tension.
    Exercises can't reshape bone, so keep them gentle and expect subtle results.
  subject_id: jawline
  exercise_ids: [jawline-sweep]

- id: double-chin
  question: Can I do anything about a double chin?
  phrasings:
    - how to get rid of a double chin
    - exercises for under my chin
    - soft bit under my chin
    - double chin in photos
    - why do i have a double chin when i look down
    - how do i lose my double chin
    - can face yoga get rid of a double chin
    - what helps with a double chin
    - how to tighten under my chin
    - double chin exercises
    - im slim but have a double chin
    - how to reduce chin fat
    - saggy skin under my chin
    - how to hide a double chin
    - how do i make my double chin less obvious
    - any exercises to help w a double chin
    - which exercises address softness beneath the chin
    - i get a double chin whenever i laugh
    - does sticking your tongue out help a double chin
    - is there a stretch that helps a double chin
    - how to lose a double chin
    - exercises for under chin fat
    - double chin cream worth it?
    - get rid of second chin
    - Why do I have a double chin when I'm slim?
    - can chin tucks reduce the pouch below my chin
    - My chin doubles whenever I look down at my phone.
    - is a double chin genetic or caused by posture
    - What can I do about fullness beneath the jaw?
    - i have small pillow under the chin, how to remove
    - does massage help the squishy part under your chin
    - Can I target just the fat between my chin and neck?
    - how to hide my double chin on camera
    - Is there a face yoga move for a turkey neck and extra chin?
    - The front camera opened by accident while I was on the sofa and I counted three chins. Can anything be done?
    - everyone on my dad's side has the same little roll under the chin, even the marathon runners, am i stuck with mine
    - Would a firming cream shrink a double chin? The lady at the counter tried to sell me one with my moisturiser.
    - Since I began working from my laptop in bed, the area under my chin seems softer and saggier than it was.
    - in the team picture i was laughing and got a massive double chin, what makes it show less next time
    - I wear roll necks all winter and they push up the padding under my chin, so I'd like to tighten that area.
    - I saw a video promising to melt a double chin in seven days by kissing the ceiling, is that even possible?
    - can bad posture cause a double chin
    - can slouching give you a double chin
  answer: >-
    Softness under the chin is common at every size, and depends on genetics, posture and camera
    angle. No exercise, strap or cream removes fat from one spot. Posture makes the most visible
    difference: lengthen your neck, practise gentle chin tucks, and hold your phone at eye level. A
    light massage along the jaw can ease puffiness too.
  subject_id: jawline
  exercise_ids: [chin-press, jawline-sweep]
  is_suggested: false

- id: round-cheeks
  question: Can exercises slim my face?
  phrasings:
    - how to lose face fat
    - i have chubby cheeks
    - how to make my face look slimmer
    - will i lose my baby face
    - how to get a thinner face
    - does face yoga burn fat
    - how to make a round face look less round
    - how do i slim my face
    - can i get rid of face fat
    - how to lose cheek fat
    - my face is too round
    - exercises for a slimmer face
    - how to get rid of baby fat on my face
    - can you spot reduce face fat
    - how to make my cheeks less chubby
    - how do i get rid of my big cheeks
    - i have chipmunk cheeks
    - my cheeks are really chubby can face yoga slim them down
    - how do i get rid of my hamster cheeks
    - can u make a round face slimmer
    - why are my cheeks so round
    - does blowing balloons slim cheeks
    - how to slim my face
    - lose face fat
    - chubby cheeks help
    - can i get a thinner face
    - exercises to shrink big cheeks
    - Will face yoga burn the fat in my cheeks?
    - how do i get rid of my baby face cheeks
    - Why is my face so round when the rest of me isn't?
    - can you spot reduce fat from just your face
    - What makes a full face look narrower and leaner?
    - my cheeks are very fat, exist exercise for make them small
    - are plump cheeks genetic or can i change them
    - Does sucking in like a fish make your face skinnier?
    - any way to reduce buccal fat naturally
    - I'd like my face to look less wide and pudgy.
    - My grandma still pinches my cheeks at every family dinner and I'm twenty-two. Can any exercise make them less chubby?
    - i look like a hamster storing snacks for winter, which is cute i guess, but how do i slim my cheeks down
    - Is there a workout that makes the face leaner? I already cycle to work and it makes no difference to my cheeks.
    - A video said ten minutes of blowing air from side to side melts cheek fat, and I want to know before I bother.
    - keep getting asked for id because of my round squishy face, what would make it look a bit slimmer
    - My skin has cleared up nicely with the routine, so the next thing on my list is less fullness in my cheeks.
    - We have what my family calls the moon face, all four sisters, and I wonder whether facial exercises could thin mine out.
  answer: >-
    No exercise removes fat from one spot. Cheek fullness is mostly genetic, and faces naturally
    change into the mid-twenties. I don't give weight-loss advice, but I can help with the rest:
    good sleep and a gentle massage reduce puffiness, upright posture shows your jaw, and a haircut
    with some height or long layers lengthens the face.
  subject_id: puffiness
  exercise_ids: [cheek-sweep, cheek-lift]
  is_suggested: false

- id: cheekbones
  question: How do I lift my cheeks?
  phrasings:
    - how to get defined cheekbones
    - exercise for cheeks
    - how to get hollow cheeks
    - face yoga for a lifted look
    - can i get higher cheekbones
    - natural face lift exercises
    - exercises for sagging cheeks or jowls
    - how to tone my face
    - how do i get more prominent cheekbones
    - exercises to lift my face
    - how to make my cheekbones stand out
    - what exercise gives a lifted look
    - how to firm up my cheeks
    - best face yoga for cheeks
    - how do i do the cheek lift
    - can i sculpt my cheeks
    - my face looks droopy and i want a lift
    - whats a good move for the cheeks
    - how do i get a more sculpted face
    - how do i get a lifted look
    - which exercise works the cheek muscles
    - how do i make my cheekbones pop
    - what exercises lift the face
    - whats a good move for lifting the cheeks
    - want cheekbones like a model possible
    - exercises for higher looking cheeks
    - how to get high cheekbones
    - hollow cheeks how
    - lift sagging cheeks
    - make my cheekbones pop
    - Is there an exercise for more defined cheekbones?
    - can i train the muscles in my cheeks to sit higher
    - What are the steps for the cheek lift move?
    - my cheeks look flat, how can i make them perkier
    - Can face yoga make the apples of my cheeks fuller?
    - are model cheek hollows just bone structure
    - i want the bones of cheek more visible, what to do
    - Do I smile with my lips closed in the cheek exercise?
    - what makes cheekbones stand out, lighting or exercise
    - How can I firm up droopy cheeks naturally?
    - My mother has cheekbones you could hang a coat on and mine are in hiding. Can I bring them out somehow?
    - now that i'm 48 my cheeks seem to be sliding south, is there a move that gives them a bit of lift
    - Where do my fingertips go in the cheek lift? I tried it on the train from memory and got muddled.
    - all the guys in the edits have those carved in hollows under their cheekbones and i wanna know if that's trainable
    - I can fake sculpted cheekbones with bronzer for a night out, but I would like them to show on a bare face too.
    - My plan gave me something called cheek lift today after the sunscreen task, and I'm not sure how it's done.
    - I'm drawing portraits in art class and noticed how much prominent cheekbones change a face, so how could I accentuate mine?
  answer: >-
    Cheekbones and hollows are set by bone and genetics, but you can work the muscles over them. Try
    the cheek lift: smile with your lips closed, nudge your cheeks up with your fingertips, hold and
    release. One small study found slightly fuller cheeks after months of practice, so expect a
    subtle effect. Less puffiness, side lighting or a little bronzer shows them more.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: puffy-face
  question: Why is my face puffy in the morning?
  phrasings:
    - how to depuff my face
    - my face looks bloated
    - how to debloat my face
    - how to reduce puffiness
    - water retention in my face
    - i wake up with a puffy face
    - what is cortisol face
    - exercise for puffiness
    - how do i get rid of a puffy face
    - why does my face look puffy
    - what helps with face bloating
    - my face is swollen when i wake up
    - quick way to depuff
    - how to reduce morning puffiness
    - what causes a puffy face
    - face yoga for puffiness
    - my cheeks look puffy
    - how to make my face less bloated
    - how to drain fluid from my face
    - fastest way to depuff in the morning
    - how do i depuff before work or school
    - how to stop waking up puffy
    - does drinking water reduce face puffiness
    - why is my face puffier some days
    - how to look less puffy in photos
    - what should i do at night to avoid a puffy face
    - does sleep make your face puffy
    - morning face bloat tips
    - how long does morning puffiness last
    - my face looks rounder in the morning
    - why is my face fuller in the morning
    - why do i wake up looking like a balloon face is so puffy
    - quickest way to de puff before work
    - my face is always so puffy when i get up
    - what massage helps with a puffy face
    - does drinking more water reduce face puffiness
    - woke up w a moon face how do i deflate
    - why is my face fuller in the morning than in the evening
    - face always bloated in the mornings
    - what helps take puffiness down quickly
    - i look like a chipmunk when i wake up
    - face is round and puffy first thing
    - how do i depuff my face fast
    - morning face bloat
    - my cheeks look swollen after sleeping
    - why do i wake up puffy
    - debloat my face fast
    - do i have cortisol face
    - how to depuff my whole face
    - My face looks bloated until about ten every morning.
    - how long does it take for morning puffiness to go down
    - Would a higher pillow stop my face puffing up overnight?
    - how do i get rid of water retention in my face
    - Is a puffy face really a sign of high cortisol?
    - when i wake my face is inflated, why it happens
    - what's the quickest way to drain a puffy face before school
    - How can I prevent facial puffiness when I get up?
    - cheeks are way puffier at breakfast than at dinner
    - What causes fluid to collect in the face at night?
    - I roll out of bed looking like risen bread dough and my shift starts at seven. How do I deflate quicker?
    - tiktok keeps telling me my morning bloat is cortisol face and that i need some special drink, is that what it is
    - Why is my whole face puffy after sleeping? By the time I've walked the dog it has gone back to normal.
    - I have an early lecture three days a week and I always arrive with a marshmallow face that needs depuffing.
    - after a long lie in on sundays my face is all puffed up like a balloon even though i washed and moisturised
    - My partner wakes up looking exactly the same as at bedtime while I wake up bloated from forehead to chin, what gives?
    - The scan I took at dawn looked much puffier than the afternoon one, so what can I do about that facial bloat?
  answer: >-
    Fluid settles in your face while you lie flat, and salty food, poor sleep or crying add to it.
    It usually drains within an hour or two. To speed it up, use cool water or a cold compress, move
    around, drink some water, and massage lightly outwards and down your neck. A slightly raised
    pillow helps prevent it. Everyday puffiness is rarely about cortisol.
  subject_id: puffiness
  exercise_ids: [morning-flow, under-eye-glide]

- id: lymphatic-massage
  question: How do I do a face massage?
  phrasings:
    - what is lymphatic drainage
    - does lymphatic massage work
    - which direction should i massage my face
    - benefits of facial massage
    - how to massage my face with my hands
    - how do i do lymphatic drainage on my face
    - is face massage good for you
    - show me a facial massage
    - does massaging your face do anything
    - how often should i massage my face
    - lymph drainage technique
    - how do u do that lymphatic drainage thing
    - what does facial massage actually do
    - talk me through a de puffing face massage
    - is lymphatic drainage real or a trend
    - how do i massage my face to drain it
    - how to massage my face
    - lymphatic drainage steps
    - does lymph drainage work
    - facial massage with hands
    - which direction for face massage
    - How many minutes should a facial self-massage take?
    - do i stroke outwards or inwards when massaging my face
    - Does lymphatic massage flush toxins out of the face?
    - why do people sweep down the neck at the end of a face massage
    - Can daily massage reshape my face over time?
    - please explain how to make drainage massage of the face
    - what should i put on my skin before massaging it
    - Walk me through a simple manual lymph massage.
    - what are the benefits of rubbing your face with your fingers
    - How firm should the strokes be for facial drainage?
    - The therapist at a spa did some sweeping thing from my nose to my ears and it was heaven. How do I do that massage myself?
    - everyone online is draining their lymph nodes like they're fixing a sink, what is it and how do i do it on my face
    - Could you give me a quick face massage routine? I'd like to add it while my night cream is sinking in.
    - I don't own any stones or rollers, only ten fingers, and I want to learn a proper lymphatic facial massage.
    - my gran massaged her face every evening for fifty years and i want to start too but don't know the strokes
    - An influencer says two minutes of lymphatic drainage detoxed her face and gave her a new bone structure, which sounds too good.
    - After marking essays all evening I'd love to unwind with a facial massage, so where do I begin and where do I finish?
    - do i need oil for face massage
  answer: >-
    Apply a little moisturiser, then use light, slow strokes from the centre of your face outwards:
    forehead to temples, nose to ears, and chin along the jaw. Finish by sweeping down your neck.
    Two or three minutes is enough. This lymphatic massage can ease puffiness and tension for a few
    hours, but it doesn't detox or reshape your face.
  subject_id: massage
  exercise_ids: [neck-flow, jawline-sweep]

- id: gua-sha
  question: Does gua sha work?
  phrasings:
    - how do i use a gua sha
    - is a jade roller worth it
    - do face rollers do anything
    - can gua sha sculpt my jawline
    - how often should i gua sha
    - gua sha or roller
    - do i need oil with gua sha
    - how to clean my gua sha
    - what is gua sha
    - is gua sha worth it
    - what does gua sha do
    - gua sha technique
    - how do i use a face roller
    - are jade rollers a gimmick
    - does gua sha slim your face
    - can i gua sha every day
    - is a quartz roller any good
    - does gua sha help puffiness
    - which direction do i scrape with a gua sha
    - how should i use my rose quartz roller
    - how hard should i press with gua sha
    - when should i use gua sha in my routine
    - how long should i gua sha for
    - is guasha legit
    - i was given a rose quartz roller how should i use it
    - which way do i scrape with the gua sha
    - im dying to try gua sha but have no clue how
    - gua sha vs jade roller which should i buy
    - got a gua sha for xmas now what
    - do facial rollers have any lasting effect
    - how many mins should i gua sha
    - will a jade roller do anything for my jaw
    - can you use gua sha on dry skin
    - how do i clean my gua sha
    - how often should i use a face roller
    - is gua sha legit
    - how to use a jade roller
    - gua sha or face roller
    - how often to gua sha
    - Can a gua sha stone really sculpt my jawline?
    - what angle do i hold the gua sha at
    - Do I need oil with my rose quartz roller?
    - can i gua sha over pimples
    - How should I clean my facial roller after using it?
    - what is the flat green stone for scraping the face
    - are fingers just as good as a gua sha tool
    - Does stainless steel gua sha get rid of face fat?
    - how hard do you press with the scraping stone
    - Which way should I roll the little massage roller?
    - I got a pink heart-shaped stone in the office Secret Santa and have no idea what to do with it on my face.
    - my friend says gua sha carved her cheekbones in a month and now i'm about to spend my birthday money on one, worth it
    - Is it okay to use a jade roller every day? I keep mine next to my serum and it's very soothing.
    - The gua sha drags and leaves pink stripes when I use it on dry skin, so my technique must be off.
    - found a thing like a tiny paint roller made of crystal in my sister's drawer, does it actually depuff or is it a toy
    - In my country the grandmothers use gua sha on the back, but now I see it for face, how long the effect stays?
    - I've been scraping away with my gua sha like I'm de-icing a windscreen, and I'd like to know the proper way.
  answer: >-
    Gua sha and rollers can reduce puffiness for a few hours and feel relaxing, but they don't
    sculpt bone or remove fat. Use oil or moisturiser for slip, hold the tool almost flat, and glide
    outwards and down the neck with light pressure, for a few minutes daily or less. Avoid spots,
    wash the tool afterwards, and know that fingers work as well.
  subject_id: massage
  exercise_ids: [jawline-sweep]

- id: ice
  question: Is icing my face good for it?
  phrasings:
    - should i dunk my face in ice water
    - does an ice roller work
    - rubbing ice cubes on my face
    - ice facial benefits
    - how long should i ice my face
    - is ice good for your skin
    - does icing your face work
    - should i ice my face every morning
    - what does an ice bath do for your face
    - can ice reduce puffiness
    - is it safe to rub ice on my skin
    - does ice shrink pores
    - does putting ice on ur face do anything
    - saw a girl dunking her face in a bowl of ice should i
    - is ice rolling good for puffiness
    - ice bowl face dunk trend worth it
    - can i just use an ice cube on my face
    - is ice good for your face
    - ice bowl face dunk
    - do ice rollers work
    - skin icing benefits
    - can ice shrink pores
    - Can I rub an ice cube directly on my skin?
    - how long should i ice my face for
    - Does dunking your face in ice water clear pimples?
    - is icing ok for sensitive skin that flushes
    - Are frozen cryo globes any better than cool water?
    - is good to pass ice on the face each morning?
    - should i wrap the ice in a cloth first
    - How long does the tightening from an ice facial last?
    - does face icing cut down redness and puffiness
    - Is there any downside to icing my face daily?
    - I saw an actress plunge her head into a salad bowl full of ice cubes before a premiere. Does that do anything?
    - my dad wants to know why the ice tray is always empty and it's because i rub them on my face, is it even helping
    - Should I try ice facials? I go pink very easily and my skin fusses about half the creams I buy.
    - I bought a silicone mould that makes a giant ice lolly for your face, so how do I use it safely?
    - the boys at rugby all stick their faces in freezing ice water every morning and claim it gives perfect skin, true or not
    - Holding ice on my cheeks until they go numb has become my wake-up ritual, and I wonder if that's too long.
    - We have a bag of frozen peas and no fancy tools, would icing my whole face with that before makeup be useful?
  answer: >-
    Cold briefly tightens blood vessels, so it reduces puffiness and redness for an hour or so. It
    doesn't shrink pores or clear spots. Wrap ice in a cloth, never straight on the skin, and keep
    it moving for a minute or two; cool water works nearly as well. Skip it if your skin is
    sensitive or flushes easily.
  subject_id: icing

- id: mewing
  question: Does mewing work?
  phrasings:
    - what is mewing
    - is mewing real
    - can tongue posture change my jaw
    - how long does mewing take
    - is mewing safe
    - is hard mewing bad
    - does thumb pulling work
    - should i start mewing
    - is mewing legit
    - will mewing give me a jawline
    - does mewing actually change your face
    - is mewing a myth
    - is it too late to start mewing
    - can mewing be harmful
    - is there any evidence for mewing
    - does pushing your tongue to the roof of your mouth do anything
    - how many hours a day should you mew
    - is mewing worth it
    - does mewing work for adults
    - is mewing bad for your teeth
    - whats the deal with mewing
    - everyone at school is mewing
    - is mewing cap
    - ive been mewing for 3 months will it change my jaw
    - does pushing ur tongue on the roof of ur mouth do anything
    - my brother says mewing gave him his jaw true
    - how many hours a day should i mew
    - does mewing do anything or is it a meme
    - mewing results real or fake
    - does mewing change your jawline
    - is hard mewing dangerous
    - thumb pulling legit?
    - mewing results fake or not
    - Is there any scientific evidence behind mewing?
    - can mewing mess up my teeth or bite
    - Are those mewing before and after pictures believable?
    - how long do i have to mew to see a difference
    - Does pulling on your palate widen the face?
    - is it too late for mewing to work at 25
    - pushing the tongue up can really change the jaw bone?
    - What do you think about orthotropics and the Mew method?
    - will mewing give me forward growth
    - Is mewing harmless or should I stop doing it?
    - Every boy in my class goes silent and points at his jaw because he's mewing. Does it actually achieve anything?
    - been mewing for eight months like it's a full time job and i see no change, was the whole thing a scam
    - Should I be worried that my son mews all day? He says it will rebuild his jaw, and we just paid for braces.
    - A forum told me to shove my tongue up as hard as possible for faster gains, and that seems risky for my teeth.
    - this guy posted his mewing transformation from 14 to 19 and i can't tell if it's the mewing or he just grew up
    - I already do the face yoga and my skincare, so would adding mewing be worth the effort or is it a myth?
    - There's a trend of hooking your thumbs in your mouth and pushing the palate outwards to expand it. Is that safe?
  answer: >-
    There's no good evidence that mewing reshapes the jaw; most before-and-after photos show angles,
    lighting or normal growth. Resting your tongue lightly on the roof of your mouth, lips closed
    and teeth slightly apart, is harmless. Pushing hard or pulling on your palate can strain your
    jaw and shift teeth. Good posture does more, and an orthodontist can answer questions about your
    bite.
  subject_id: mewing
  exercise_ids: [jawline-sweep]

- id: chewing-gum
  question: Does chewing gum help your jawline?
  phrasings:
    - is mastic gum worth it
    - do jaw trainers work
    - should i buy a jaw exerciser
    - chewing hard gum for a bigger jaw
    - are those silicone chew balls safe
    - how to grow my masseter muscles
    - can gum give you a jawline
    - does chewing make your jaw bigger
    - are jaw exercisers safe
    - is jawline gum a scam
    - how much gum should i chew for my jaw
    - do those jaw workout things you bite work
    - does eating tough food build your jaw
    - will chewing gum all day give me a better jawline
    - are those rubber things you chew for your jaw worth buying
    - is mastic gum good for jawline
    - if i chew gum 3 hrs a day will my jaw get bigger
    - does tough gum build the jaw muscles
    - do jaw exercisers work
    - does gum give you a jawline
    - mastic gum worth it?
    - are jaw trainers safe
    - jawzrsize good or bad
    - hard gum for jaw muscles
    - Will chewing gum all day make my jaw sharper?
    - do those silicone bite balls actually work
    - Can chewing a lot make my masseters bigger?
    - is normal sugar free gum bad for my jaw
    - Could a jaw exerciser damage my teeth?
    - how many hours of falim gum for a square jaw
    - to chew chicle every day makes the face more wide?
    - Is facial fitness gum just a gimmick?
    - does chewing tough stuff build the jaw
    - Are there safer options than a rubber jaw chewer?
    - I keep getting adverts for gum that's ten times harder than normal and promises a superhero jaw. Should I order it?
    - my mate chomps on a rubber block in the car like a dog with a toy and says it's for his jawline, does it work
    - Does gum bulk up the jaw? I get through a pack a day at the call centre and don't want a wider face.
    - My fourteen-year-old has asked for a jaw trainer for his birthday and I'd like to know whether it can do harm.
    - been chewing five pieces at once through every maths lesson for jaw gains and so far all i got is detention
    - I brought mastic resin home from Greece, and someone told me that chewing it daily sculpts the lower face.
    - If lifting weights grows your arms then biting on a resistance gadget should grow your jaw, or am I missing something?
  answer: >-
    There's no good evidence that chewing gum sharpens the jawline, though heavy chewing may
    slightly bulk the muscles at the back of the jaw. Hard gum and jaw trainers can strain the jaw
    joint, bringing pain, headaches and tooth damage, so I'd skip them. Ordinary sugar-free gum is
    fine. Posture and gentle massage are safer.
  subject_id: jaw-chewing
  exercise_ids: [jawline-sweep]

- id: jaw-tension
  question: How do I relax a tense jaw?
  phrasings:
    - i clench my jaw when im stressed
    - how to release tension in my face
    - my face feels tense
    - how to stop frowning all the time
    - relaxing exercise for my face
    - how do i stop clenching my jaw
    - my jaw is always tight
    - exercise to relax my jaw
    - how to relax my face muscles
    - how to loosen a stiff jaw
    - i scrunch my face when i concentrate
    - i catch myself clenching my jaw at my desk
    - how to unclench my jaw
    - jaw feels tight
    - i keep clenching my teeth
    - release jaw tension
    - massage for tight masseters
    - How do I stop tensing my jaw while I concentrate?
    - i hold all my stress in my jaw
    - What's a quick way to loosen the muscles in front of my ears?
    - catch myself gritting my teeth at the computer all day
    - I think I grind my teeth, how can I relax my jaw?
    - my jaw is always hard and tense, how to make it soft
    - any trick to let my face and jaw go slack
    - How often should I check whether I'm clenching?
    - jaw is stiff after gaming for hours
    - Is there a breathing exercise for a clenched jaw?
    - By the end of a day of spreadsheets my jaw is clamped like a vice. How do I get it to let go?
    - my piano teacher pointed out that i bite down hard during every difficult bit and now i notice it constantly
    - What relaxes a tight jaw? I drive a delivery van and in traffic my back teeth are pressed together the whole time.
    - I lie down after my night routine and realise my brow is knotted and my jaw has been clenched since lunch.
    - revision season has me so wound up that my jaw muscles feel like two walnuts, where do i rub to ease them
    - I could crack nuts with the tension I carry in my jaw, and I'd love a one-minute thing to do at my desk.
    - Whenever my inbox pings I squeeze my teeth together without meaning to, and I want to break that habit.
  answer: >-
    Let your lips close, your teeth part and your tongue rest lightly on the roof of your mouth.
    Breathe out slowly, soften your brow, and massage small circles into the muscles in front of
    your ears for a minute. Check in a few times a day, especially at screens. If you wake with jaw
    pain or grind your teeth, tell a dentist.
  subject_id: jaw-tension
  exercise_ids: [jaw-release, jawline-sweep]

- id: mouth-breathing
  question: Does mouth breathing affect my face?
  phrasings:
    - should i tape my mouth at night
    - is mouth taping safe
    - nose breathing vs mouth breathing
    - i sleep with my mouth open
    - how to stop being a mouth breather
    - does mouth taping work
    - is mouth breathing bad for your jaw
    - will nose breathing improve my jawline
    - should i try mouth tape
    - does breathing through your mouth change your face
    - im a mouth breather is that changing my face
    - mouth breather face real?
    - Does breathing through your mouth change your face shape?
    - will switching to nasal breathing fix my jaw
    - Do those sleep strips over the lips really work?
    - is mouth breathing why my lips are dry every morning
    - Can mouth tape stop snoring and improve my jawline?
    - i breathe always by the mouth, is bad for the face?
    - can i reverse years of being a mouth breather
    - Why is breathing through the nose supposed to be better?
    - i find it hard to breathe through my nose so i use my mouth
    - Does open-mouth sleeping give you a longer face?
    - A podcast host seals his lips shut with tape every night like a parcel and says it changed his face. Should I copy him?
    - my brother called me a mouth breather and said that's why my chin goes back, is there any truth in that
    - Is it too late to benefit from nose breathing at 34? I only just noticed my mouth hangs open when I read.
    - I wake up with a mouth like the Sahara because it falls open overnight, and I'm tempted to stick it closed.
    - saw a picture of two twins where one breathed through his mouth and looked totally different, now i'm wondering about mine
    - My wife says I snore with my mouth wide open and she has ordered some black tape for me to wear in bed.
    - In the morning shed videos they peel tape off their mouths along with the sheet mask, so what is the mouth part for?
  answer: >-
    Breathing through your nose is more comfortable and keeps your lips and mouth from drying out,
    but switching won't reshape a grown face. Don't tape your mouth at night: there's little
    evidence for it, and it's unsafe if your nose gets blocked. If you can rarely breathe through
    your nose, or you snore, a doctor or dentist can find out why.
  subject_id: nose-breathing

- id: symmetry
  question: Can I make my face more symmetrical?
  phrasings:
    - my face is uneven
    - how to fix facial asymmetry
    - is it normal for one side of my face to be different
    - one eye is smaller than the other
    - exercises for symmetry
    - does chewing on one side make your face uneven
    - one side of my jaw is bigger
    - how do i fix an asymmetrical face
    - why is my face not symmetrical
    - is everyones face asymmetrical
    - can face yoga fix asymmetry
    - how to improve symmetry
    - the two sides of my face dont match
    - my left side looks different to my right
    - how to even out my face
    - is facial asymmetry normal
    - my jaw looks uneven
    - one cheek is fuller than the other
    - why is one side bigger than the other
    - can asymmetry be fixed naturally
    - how do i make both sides of my face match
    - do habits make your face uneven
    - why do i look asymmetrical in photos
    - is a symmetrical face possible
    - exercises to balance both sides of my face
    - how can i improve my facial symmetry
    - why is one of my cheeks fuller than the other
    - can sleeping and chewing habits make my face lopsided
    - my left eye sits higher than my right is that normal
    - can facial symmetry be improved with exercise
    - are there exercises to balance both sides of the face
    - my left eye sits higher than my right
    - my face is lopsided
    - my smile is crooked on one side
    - fix facial asymmetry
    - is an uneven face normal
    - exercises for a symmetrical face
    - one side is fuller
    - Can chewing on one side make my face uneven?
    - how do i make both halves of my face match
    - Does leaning on my hand cause asymmetry?
    - one eye has always sat a bit higher than the other
    - Do other people notice that my face is asymmetrical?
    - my left side and right side are not equal, can i correct
    - should i exercise my weaker side more to balance it
    - My jaw has always been slightly wonky, can I even it out?
    - is anybody's face perfectly symmetrical
    - Which habits help keep a face balanced on both sides?
    - I tried the filter that mirrors each half of your face and got two completely different people. Can I become more symmetrical?
    - i've propped my head on my right fist in every lesson since year seven and i think that cheek is flatter now
    - Can face yoga correct a crooked face? Ever since childhood one cheek has been a little rounder than the other.
    - My optician mentioned while adjusting my frames that my face is a touch uneven, and I'm curious if that can be changed.
    - i always tilt my head and chew on the left, would swapping sides straighten my face out over time
    - My passport picture has a bit of a Picasso thing going on, with the two sides not lining up, how common is that?
    - I'm happy with my skin these days, but I would like some habits for evening out the asymmetry in my jaw and cheeks.
  answer: >-
    Every face is a little asymmetrical; it's normal, and other people rarely notice. Most of it is
    bone and can't be exercised away. Small habits may help at the margins: chew on both sides,
    avoid leaning on one hand, keep your head level, and do face exercises evenly. A sudden change
    on one side of the face needs urgent medical help.
  subject_id: symmetry
  exercise_ids: [smile-ladder, cheek-lift]

- id: nose-shape
  question: Can exercises change my nose?
  phrasings:
    - how to make my nose smaller naturally
    - do nose shapers work
    - does pinching your nose make it thinner
    - my nose looks big in selfies
    - nose slimming massage
    - can i make my nose thinner
    - do nose exercises work
    - how to get a straighter nose naturally
    - can face yoga reshape my nose
    - why does my nose look bigger on camera
    - is there an exercise to slim ur nose
    - can massaging ur nose make it smaller
    - can i make my nose smaller
    - do nose clips work
    - nose slimming exercises
    - why is my nose huge in selfies
    - massage to straighten nose?
    - Can pinching my nose every day make it thinner?
    - is there face yoga for a button nose
    - Will pushing the tip up give me an upturned nose?
    - how to get rid of the bump on my nose bridge naturally
    - My nose looks wider on the front camera than in real life.
    - i want nose more high and sharp, exercise can help?
    - are nose shapers safe or do they bruise
    - Can cartilage in the nose be moulded with massage?
    - any natural way to narrow my nostrils
    - How far should I hold my phone so my nose looks its real size?
    - There's a plastic peg online that you wear for fifteen minutes a day to slim your nose. Is it nonsense?
    - my auntie says if i squeeze my bridge every morning it will grow taller like she did with my cousins, does that work
    - Why does my nose take over every close-up selfie? In the bathroom mirror it seems a perfectly ordinary size.
    - I inherited my grandfather's proud Roman nose and I'm just curious whether any exercise could change its shape.
    - been wiggling my nose like a rabbit for three weeks because a video promised a smaller tip, should i keep going
    - While I have my gua sha and oil out anyway, could rubbing the sides of my nose make it more refined?
    - The yoga library has moves for the cheeks and jaw but nothing to reshape the nose, so is that not possible?
  answer: >-
    Your nose is bone and cartilage, so exercises, massage and clips can't change it, and clips can
    bruise. Selfies do exaggerate it: a camera held close makes the nose look noticeably wider than
    it is in real life. Hold the phone at arm's length or further, at eye level, for a truer
    picture.
  subject_id: facial-features
  is_suggested: false

- id: face-growth
  question: Will my face change as I grow?
  phrasings:
    - when does your face stop developing
    - at what age does the jaw stop growing
    - will puberty change my face shape
    - can i change my face shape
    - can you change your bone structure naturally
    - is my face done growing at 15
    - will my jawline get better as i get older
    - when does your face fully mature
    - does your face keep changing in your teens
    - will my jaw develop more
    - does face shape change with age
    - im 14 will my face change
    - im 15 will my jaw still grow
    - does ur jaw keep growing after 16
    - will my face get sharper as i grow up
    - when does your face stop growing
    - will my jaw still grow
    - does puberty change your face
    - is my face done developing
    - can bone structure change
    - I'm 15, will my face look different at 20?
    - at what age do cheekbones come in
    - Will I grow out of my round cheeks as I get older?
    - can i change my face shape naturally
    - Is there anything that helps facial bones develop well?
    - until which age the face continues to mature
    - does sleep affect how your face develops as a teen
    - Can any product or exercise turn a round face oval?
    - will i end up with my dad's face when i'm grown
    - Do faces keep maturing after eighteen?
    - All my friends seem to have got their adult faces over the summer and I still look twelve. When does mine catch up?
    - my older brother's jaw appeared out of nowhere when he was nineteen, is that likely to happen to me as well
    - Is this my final face? I'm 17 and I'd like to know how much more it is going to change.
    - I was looking at my mum's school photos and her face changed so much by university, so will mine do that too?
    - i shot up ten centimetres this year but my face hasn't changed at all, does it develop later than height
    - My daughter asks whether her features are set at fourteen or still growing, and I don't know what to tell her.
    - Being a late bloomer, I wonder if genes decide how my face turns out or if I can steer it while I'm growing.
  answer: >-
    Faces keep developing through the teens and into the early twenties: the jaw and cheekbones
    grow, and cheeks often become less round. Genetics decides how, and no exercise or product
    changes bone structure or face shape. Sleep, regular meals and patience support healthy growth,
    while hair, brows and glasses can change the overall look today.
  subject_id: facial-features

- id: posture
  question: How do I improve my posture?
  phrasings:
    - does posture affect my jawline
    - how to fix forward head posture
    - what is tech neck
    - i slouch all the time
    - how do i do chin tucks
    - rounded shoulders from my desk
    - how to stand up straighter
    - how do i fix my posture
    - does posture change how your face looks
    - how to get rid of nerd neck
    - i hunch over my phone
    - posture exercises
    - what are chin tucks
    - how should i sit at my desk
    - does looking at my phone affect my jawline
    - how to stop slouching
    - i sit at a computer all day and my neck juts forward
    - my posture is terrible
    - does good posture make you look better
    - how do i stop looking down at my phone so much
    - do chin tucks work
    - how often should i do chin tucks
    - how can i remember to sit up straight
    - whats the right way to hold my head
    - how do i fix text neck
    - how do i correct a forward head
    - does looking down at my phone mess up my neck and jaw
    - tips for better posture please
    - how does posture change the way my face looks
    - i sit like a shrimp is that affecting my face
    - how can i correct a forward head position
    - how do i stop hunching
    - is tech neck reversible
    - i hunch over my laptop all day
    - my posture at my computer is bad
    - i slouch when gaming
    - how do i stand up straight
    - my head sticks forward
    - rounded shoulders
    - quick fix for poor posture
    - fix forward head posture
    - posture tips please
    - i hunch all the time
    - What can I do about nerd neck sticking forward?
    - does standing straighter make your jawline look better
    - How many chin tucks should I do and how long do I hold?
    - my shoulders are rounded from looking at my phone
    - What does good sitting posture look like?
    - i walk with curved back, how to be more straight
    - where should my head be in relation to my shoulders
    - How can I train myself to stand tall?
    - best daily habit for better posture
    - Can I correct a stooped stance from years of studying?
    - I caught my reflection in a shop window and I'm shaped like a prawn. How do I straighten up for good?
    - my mom tells me to sit up about forty times a day and i'd like to fix my posture just to make it stop
    - What's the way to undo a slouch? I'm tall and have spent my whole life ducking down to talk to people.
    - In side-on pictures my head arrives a full second before my body, like a tortoise, and I want it back over my shoulders.
    - i start the lesson upright and by the end i've melted onto the desk, how do i keep good posture
    - The plan lists chin tucks next to my skincare tasks and I can't tell whether to nod or slide my head back.
    - After years bent over a sewing machine I would like to carry myself more upright, with a longer looking neck.
  answer: >-
    Raise screens to eye level, keep your shoulders relaxed, and get up every half hour. Then
    practise chin tucks: sit tall, glide your head straight back, hold for five seconds, and repeat
    ten times. Bringing your ears over your shoulders lengthens the neck and shows your jawline
    straight away. Keep it gentle, and stop if it hurts.
  subject_id: posture
  exercise_ids: [long-neck, jawline-sweep]

- id: face-ratios
  question: Do facial ratios matter?
  phrasings:
    - what is the golden ratio face
    - what are facial thirds
    - is facial harmony real
    - what is the most attractive face shape
    - which face shape is best
    - does the golden ratio matter
    - ideal face proportions?
    - best face shape to have
    - is fwhr important
    - Do facial measurements really predict attractiveness?
    - is my midface ratio something to care about
    - Which face shape is considered the most attractive?
    - is facial harmony an actual science
    - Does Aglow rank faces by their proportions?
    - the number phi of beauty in the face is true?
    - should i measure my gonial angle and philtrum length
    - Is an oval face better than a square one?
    - are those perfect face mask overlays accurate
    - How much do eye spacing and facial fifths matter?
    - A website put a grid over my photo and said I'm 71 percent golden ratio. Does that number mean anything at all?
    - guys on a forum are measuring their faces with rulers like they're fitting a kitchen, do those ratios really count
    - Is there such a thing as mathematically perfect proportions? We covered Fibonacci in class and the teacher showed celebrity faces.
    - My scan said oblong and my friend got heart, and she insists that hers is the superior shape to have.
    - keep seeing videos about forehead to chin ratios and whether your thirds are balanced, should i take any of it seriously
    - I read that people subconsciously prefer a certain width to height ratio in faces, and I wonder if the research holds up.
    - There's a paid report that analyses all your facial angles and proportions against the ideal, would it tell me anything useful?
  answer: >-
    Facial ratios matter far less than the internet claims. The golden ratio and similar
    measurements don't predict who people like or find attractive, and no face shape is better than
    another. Aglow doesn't rank faces. Face shape is only useful as a starting point for choosing a
    haircut or glasses; expression and care count for much more.
  is_suggested: false

- id: brow-lift
  question: Are there exercises for my eyes and forehead?
  phrasings:
    - face yoga for the eye area
    - exercise to lift my eyebrows
    - how to get a natural brow lift
    - forehead massage
    - can face yoga lift my brows
    - is there an exercise for tired eyes
    - exercises to open up my eyes
    - which face yoga is best for under eyes
    - face yoga for eyes
    - what exercise helps the eye area
    - is there a move to relax my forehead
    - exercise for droopy eyelids
    - face yoga for forehead lines
    - forehead exercises?
    - natural brow lift exercise
    - face yoga for eyelids
    - eye area workout
    - massage to relax my forehead
    - Can exercises raise my eyebrows permanently?
    - is there a yoga move for droopy upper lids
    - What face yoga opens up the eyes so I look awake?
    - how do i massage my temples and forehead
    - Which exercises work on the upper half of the face?
    - exist gymnastics for lift the brows and the eyes?
    - is it ok to pull my brows up with my fingers as an exercise
    - I'd like a gentle routine for my eye and forehead muscles.
    - can facial yoga fix low heavy brows
    - Any moves to loosen the frown muscles above my eyes?
    - All the exercises I've tried are for the jaw and cheeks. Is there something for the top floor, my eyes and forehead?
    - a woman on youtube says her two minute routine lifted her brows a whole centimetre, can an exercise do that
    - What can I do with my fingertips for a tight forehead? I scowl at code all day without meaning to.
    - My eyelids look heavy by the afternoon and I wondered whether there is a facial workout that perks them up.
    - i raise my eyebrows about a thousand times a day teaching little kids and want a move that relaxes that area
    - I love how my brows sit when my hair is in a high ponytail, so could forehead yoga give me that lift?
    - While my eye cream soaks in at night I have a spare minute for a brow and temple exercise, if you know one.
    - i hold tension in my forehead
  answer: >-
    For your eyes and forehead, keep exercises gentle. Glide your fingertips from the middle of your
    forehead out to your temples, circle there slowly, then sweep very lightly under your eyes. This
    relaxes the muscles and eases puffiness, so you look more awake for a while. It won't
    permanently lift brows or eyelids, and the thin skin there shouldn't be pulled.
  subject_id: face-yoga
  exercise_ids: [brow-smoother, under-eye-glide]

- id: dimples
  question: Can I get dimples or change my ears?
  phrasings:
    - how do i get dimples
    - do dimple makers work
    - can exercises make my ears stick out less
    - how to get a cleft chin
    - how to get dimples
    - can i flatten my ears
    - get rid of cleft chin
    - are dimples genetic
    - Can poking my cheeks with a pen create dimples?
    - will taping my ears back stop them sticking out
    - Is there an exercise to remove a bum chin?
    - can i make my ears smaller naturally
    - I only have one dimple, can I get the other?
    - i want the small holes in cheeks when smiling
    - can you train yourself to have a chin dimple
    - Do ear stickers change ear shape permanently?
    - how do i make my dimples deeper
    - Can massage smooth out the dent in the middle of my chin?
    - My best friend has the cutest dimples and I found a clamp online that claims to make them in a month. Real?
    - my ears stick out like the handles on a trophy, would sleeping in a tight headband pin them back over time
    - Can dimples be learned? I've been sucking in my cheeks and pressing them with my fingers during every film I watch.
    - All the men in my family have a split in the chin, and I'm wondering if face yoga could fill mine in.
    - both my parents have dimples and somehow i got none, is there some trick or gadget that gives you them
    - One of my ears is pointier than the other, very elf, and I'm curious if pressing it daily would round it off.
    - A beauty hack said to hold a lollipop stick against each cheek for ten minutes to get those little smile dents.
  answer: >-
    Dimples, a cleft chin and the shape of your ears are inherited, and no exercise, tape or gadget
    changes them; pressing or clamping only bruises the skin. They're simply part of what makes a
    face yours.
  subject_id: facial-features

- id: mewing-how
  question: Where should my tongue rest?
  phrasings:
    - how do i mew properly
    - what is correct tongue posture
    - should my teeth touch when my mouth is closed
    - where does my tongue go when mewing
    - am i mewing right
    - how do you mew
    - correct tongue posture
    - where does my tongue go
    - what even is mewing
    - mewing tutorial please
    - Should my teeth touch when I'm mewing?
    - does the tip of the tongue go behind the front teeth
    - Is my tongue meant to sit on the roof of my mouth?
    - how hard am i supposed to press when i mew
    - What is the proper resting position for lips, teeth and tongue?
    - how must be the tongue when the mouth is closed
    - how do i breathe while mewing
    - Can you explain the mewing technique step by step?
    - my tongue lies at the bottom of my mouth, is that wrong
    - How can I tell if I'm mewing correctly?
    - Someone asked where my tongue sits when I'm not talking and now it feels like a guest with no chair. Where should it be?
    - i tried to mew from a diagram but i end up holding my breath and biting down, what's the right way
    - What does mewing actually involve? My pupils keep saying the word and I assumed it was something to do with cats.
    - My singing teacher mentioned resting tongue position in passing and I was too shy to ask what it ought to be.
    - every video explains mewing differently, one says swallow and hold, one says make an n sound, just tell me how it's done
    - I'm not expecting a new jaw, I only want to learn relaxed oral posture for when I'm sitting at my desk.
    - During the face yoga I never know what to do with my tongue, should it be up on the palate or lying flat?
    - how do i mew
    - how do you mew properly
  answer: >-
    A relaxed tongue rests lightly on the roof of your mouth, with the tip just behind your front
    teeth, your lips closed and your teeth slightly apart. Breathe through your nose, and never push
    or clench. That's all mewing is: it's harmless done gently, but there's no good evidence that it
    reshapes the jaw.
  subject_id: mewing
  is_suggested: false

- id: yoga-where
  question: Do I need a mirror or any equipment for face yoga?
  phrasings:
    - can i do face yoga lying down in bed
    - do i need a mirror for the exercises
    - can i do the exercises with makeup on
    - do i need oil for face yoga
    - can i do face yoga while watching tv
    - do i need any tools for face yoga
    - should i sit or stand for face yoga
    - can i do face yoga in the shower
    - do i need tools for face yoga
    - face yoga lying down?
    - is a mirror necessary
    - face exercises in bed ok?
    - equipment for facial workouts
    - Should I sit or stand for the face exercises?
    - can i do face yoga with a full face of makeup
    - Do I have to buy anything to do facial yoga?
    - can i do the moves without looking in a mirror
    - Is a special oil required for the exercises or will moisturiser do?
    - what things i need for practise the face yoga
    - are there hands free moves for when i'm wearing foundation
    - Can I do my facial workout at my desk or on the bus?
    - do i need a mat or props for this kind of yoga
    - Which position is best for the neck and jaw exercises?
    - By ten at night I am horizontal and nothing will move me. Do the face exercises still work flat on my back?
    - my dorm room has no mirror and the bathroom is shared with twelve people, can i do face yoga without one
    - What kit does face yoga need? I'm packing for a hiking trip and have room for little beyond sunscreen and socks.
    - My only free time is lunch at the office, when I'm wearing concealer and blush, so can I exercise my face without smudging it?
    - before i start the face workouts should i ask my parents for a roller or some gadget or are hands enough
    - I'd love to do the facial massages while soaking in the bath, leaning right back, unless sitting upright is essential.
    - The online teachers all have a ring light, a headband and a tray of tools, and I own a tub of cream.
    - can i do face yoga with makeup on
  answer: >-
    Face yoga needs only clean hands and a little moisturiser for slip. A mirror helps while you
    learn a move. Sitting tall is best, especially for neck and jaw exercises, but the gentle
    massages work lying down too. If you're wearing make-up, choose moves that don't use your hands.
  subject_id: face-yoga

- id: neck-exercises
  question: What helps a stiff neck from screens?
  phrasings:
    - my neck is stiff from looking at my phone
    - good neck stretches
    - exercises for my neck
    - neck feels tight after studying
    - how to loosen my neck and shoulders
    - how do i do a chin tuck
    - stretches for after sitting all day
    - desk stretches
    - stiff neck from my phone
    - neck stretches please
    - tech neck relief
    - tight neck and shoulders
    - how to loosen my neck
    - What stretches help after hours on a laptop?
    - my neck gets so stiff when i study
    - How long should I hold an ear to shoulder stretch?
    - quick desk routine for a cranky neck
    - Do shoulder rolls help with neck tension from screens?
    - my neck is rigid after computer, which movements i do
    - how often should i take breaks so my neck doesn't stiffen
    - Can you give me gentle neck mobility exercises?
    - scrolling in bed leaves my neck all knotted
    - Is there a stretch for text neck stiffness?
    - After a six-hour gaming session I have to turn my whole body like a robot to look sideways. What loosens a neck?
    - i edit videos all day hunched at a monitor and my neck feels like a rusty hinge by five o'clock
    - Which neck stretches can I do in the library? I'm writing my dissertation and everything above the shoulders has seized up.
    - I watched an entire series on my tablet on the coach ride, and now my neck is tight and wants stretching.
    - online classes mean i stare down at a chromebook for hours, got any moves to ease the tension in my neck
    - The face yoga relaxes my jaw nicely, but the back of my neck stays stiff from work and needs its own exercises.
    - My job is answering emails on a tiny phone, and I'd like a two-minute way to unkink my neck and shoulders.
    - neck stretches for posture
  answer: >-
    Move often and keep stretches gentle. Sit tall and do ten chin tucks, gliding your head straight
    back for five seconds each, then tilt each ear towards its shoulder for 20 seconds and roll your
    shoulders. Raise your screen to eye level and take a break every half hour. See a doctor if pain
    lasts or spreads.
  subject_id: posture

- id: yoga-technique
  question: How do I know I'm doing face yoga right?
  phrasings:
    - am i doing the exercises correctly
    - how should i breathe during the exercises
    - should i warm up before face yoga
    - why do i feel silly doing the exercises
    - i dont feel anything when i do face yoga
    - i cant do one of the moves
    - face yoga technique tips
    - am i doing face yoga right
    - should i feel a burn
    - face yoga feels silly
    - warm up before facial exercises?
    - how to breathe during face yoga
    - I don't feel anything during the exercises, is that wrong?
    - how fast should the face yoga movements be
    - What does correct form look like in facial yoga?
    - can i skip a step of the exercise that i can't do
    - My forehead scrunches when I do the cheek move, is that bad form?
    - how i know if i make the face exercise correct
    - how much pressure is right for the yoga moves
    - I can't copy the player exactly, does my technique matter?
    - i keep holding my breath in the face workouts
    - How can I check my face exercise technique at home?
    - My flatmate walked in mid-exercise and I looked like a startled pufferfish. Is it meant to feel this ridiculous, or am I doing it wrong?
    - in pilates the teacher corrects me but with face yoga nobody's watching, so how can i tell my form is ok
    - Should the muscles burn like they do with squats? The facial moves feel so easy that I doubt I'm doing them properly.
    - I race through each face exercise in half the time shown because of the school run, and I suspect slower is correct.
    - there's one step in the yoga where my face just refuses to cooperate and i burst out laughing, can i leave it out
    - I always stretch before a run, so I assumed there'd be some kind of warm-up needed before face yoga too.
    - When I try to move only one part of my face, all the rest joins in like a choir. What's the proper technique?
    - how do i know im doing the exercise right
  answer: >-
    You're doing it right if the movement is slow, the pressure is light and nothing hurts; you
    needn't feel a burn or warm up. Breathe slowly through your nose, relax the rest of your face,
    and copy the player in a mirror. Feeling silly at first is normal, and you can skip any step.
  subject_id: face-yoga

- id: jawline-sweep
  question: How do I do the jawline sweep?
  phrasings:
    - what is the jawline sweep
    - what does the jawline sweep do
    - show me the jaw sweep
    - steps for the jawline sweep
    - open the jawline sweep
    - jawline sweep steps
    - explain the jawline sweep
    - what is the jaw sweep
    - jawline sweep how to
    - teach me the chin to ear move
    - Which direction do my fingers go in the jawline sweep?
    - what does the jawline sweep exercise actually do
    - Where do I make the little circles in the jaw sweep?
    - do i go down my neck at the end of the jawline sweep
    - How much pressure should the jawline sweep use?
    - please how is made the exercise sweep of jawline
    - is the jawline sweep a massage or a workout
    - Can you talk me through the free jaw exercise?
    - do i use knuckles or fingertips for the jaw sweep
    - Does the jawline sweep start at the chin or the ears?
    - Today's checklist says jawline sweep, which sounds like something you'd do with a broom. What am I meant to do with my hands?
    - the doorbell rang halfway through the jawline sweep and i missed the part after gliding to the ears, what comes next
    - Could you write out the jawline sweep? I want to do it from memory on the ferry, with my phone put away.
    - I've mastered the cheek lift and want to move on to the sweep along the jaw, so how does that one go?
    - my dad wants to try the jawline sweep with me after he shaves and i need simple instructions to read out
    - I've just put my moisturiser on and I'm sitting at the mirror, ready to be guided through the jaw sweeping massage.
    - That free move where you slide your fingers along the jawbone and then down the throat, how slowly should it be done?
  answer: >-
    Glide your fingertips from your chin to your ears with light pressure, make small circles at the
    corners of your jaw, then stroke softly down your neck. It's a slow massage that eases a tight
    jaw, and the player guides each step.
  subject_id: face-yoga
  exercise_ids: [jawline-sweep]

- id: under-eye-glide
  question: How do I do the under-eye glide?
  phrasings:
    - what is the under eye glide
    - what does the under eye glide do
    - show me the eye glide
    - steps for the under eye glide
    - open the under eye glide
    - under eye glide steps
    - explain the under-eye glide
    - what's the eye glide for
    - how to do the eye glide
    - undereye glide instructions
    - Which way do my fingers move in the under-eye glide?
    - when do i tap in the under eye glide
    - How light should my touch be for the eye glide?
    - does the under-eye glide finish at the temples
    - Can you walk me through the free under-eye exercise?
    - how is done the exercise of gliding below the eyes
    - will the under eye glide help morning puffiness
    - Do I glide inwards or outwards beneath my eyes?
    - what comes after the tapping in the eye glide move
    - I need the sequence for the under-eye gliding massage.
    - My plan has the under-eye glide today, but I can't watch the player with my glasses off. Could you describe the moves?
    - tried the under eye glide half asleep and just sort of poked myself, what are you really supposed to do
    - What happens in the under-eye glide? I've done the jaw one all week and fancy trying another of the free three.
    - I want to show my mum the eye glide over the phone tonight, so I need the steps in plain words.
    - there's an exercise where you slide and tap below your eyes then circle the temples and i forgot the order it goes in
    - I have five minutes before the school bus and my cream is already on, so take me through the under-eye glide.
    - The name under-eye glide makes me think of ice skating, and I have no idea what the exercise really involves.
  answer: >-
    Glide very lightly under your eyes, out towards your temples, tap along the same line, then
    circle slowly over your temples. It can soften morning puffiness for a while, and the player
    guides each step.
  subject_id: eyes
  exercise_ids: [under-eye-glide]

- id: face-tape
  question: Do face tape and chin straps work?
  phrasings:
    - does face taping work for lines
    - do chin straps or v line masks work
    - is face taping good
    - do chin straps work
    - do v line masks work
    - do wrinkle patches work
    - can a band reshape my jaw overnight
    - does face taping work
    - are frownies worth it
    - v line mask results?
    - chin strap for jawline
    - Can sleeping in a chin strap reshape my face?
    - does kinesiology tape on the face prevent lines
    - How long does the effect of silicone forehead patches last?
    - can the glue on face tape irritate skin
    - Are face slimming bandages a gimmick?
    - the lifting belt for the face gives permanent result?
    - do those invisible lift tapes change anything long term
    - Should I buy anti-wrinkle stickers to wear overnight?
    - will a compression wrap give me a v shaped jaw
    - Is taping my smile lines at night a good idea?
    - My feed is full of women going to bed wrapped like mummies in pink tape. Does sticking your face in place really do anything?
    - bought a stretchy sling that hooks over my ears and hoists my chin, looked tighter for an hour then nothing, why
    - Are reusable wrinkle pads any good? They cost more than my sunscreen and moisturiser put together, so I want to be sure.
    - My sister sticks stiff paper triangles between her brows every night and swears they're ironing out her frown.
    - i want to try the morning shed thing with the jaw strap but it looks really tight, does it work or just squash you
    - I have sports tape left over from my knee, and a video says I can use it on my cheeks for a lift.
    - A drag performer I follow uses hidden tapes to pull the face up, and I wondered if daily wear would make it stay.
  answer: >-
    Tapes, wrinkle patches and chin straps only press skin into place, so any effect fades within an
    hour or two. They can't reshape your face, and the glue and pressure can irritate. Daily
    sunscreen, moisturiser and good posture do more.
  is_suggested: false

- id: posture-gadgets
  question: Do posture correctors work?
  phrasings:
    - should i buy a posture corrector
    - is a standing desk good for posture
    - do posture braces help
    - do i need an ergonomic chair
    - how should i set up my desk
    - do posture braces work
    - is a posture corrector worth it
    - standing desk for posture?
    - best chair for posture
    - back straightener strap any good
    - Will wearing a shoulder harness fix my slouch for good?
    - do those buzzing posture trainers help
    - Do I need an ergonomic chair to sit properly?
    - does a posture bra or shirt do anything
    - Does a back brace strengthen your posture muscles?
    - the belt for straight back is useful or no
    - should i sit on a yoga ball or kneeling stool
    - How many hours a day should I wear a posture corrector?
    - is a lumbar cushion or gadget better than just moving more
    - Does the effect last once you take the posture support off?
    - My nan bought me a strappy thing like a backpack with no bag to pull my shoulders back. Will it do any good?
    - thinking of blowing my savings on a gaming chair because the advert says it fixes your posture, is that true
    - Should I ask my employer for a sit-stand desk? I'm hoping that it would sort out my hunch without any effort.
    - I wore a posture brace for a month and folded like a deckchair the moment it came off, so what's the point?
    - there's a little sensor you stick on your back that vibrates when you slump, wondering if it beats doing chin tucks
    - I'm setting up a home office and can't decide which posture equipment deserves the money, if any of it does.
    - A shopping channel claims its magnetic vest retrains your spine to stand tall in two weeks, and I'm tempted.
  answer: >-
    Posture correctors can remind you to sit tall, but they don't strengthen anything, so the effect
    ends when you take them off. Changing position often matters more than any chair or standing
    desk. Keep your screen at eye level and your feet flat, and do a few chin tucks each hour.

- id: jaw-terms
  question: What do gonial angle and forward growth mean?
  phrasings:
    - gonial angle
    - forward growth meaning
    - what is the maxilla
    - what is a ramus
    - chin projection
    - mandible meaning
    - where is the gonial angle on your jaw
    - can exercises change my gonial angle
    - is forward growth a real thing
    - what does recessed maxilla mean
    - is there an ideal jaw angle
    - can you measure a jaw angle from a selfie
    - what is downward growth
    - can you lengthen your ramus naturally
    - is forward growth genetic
    - what do people mean by midface
    - why do forums go on about the maxilla
    - what does jaw projection mean
    - can habits give you forward growth
    - do orthodontists really use these jaw terms
    - people in the comments keep quoting their jaw angle in degrees and i am lost
    - a video said that everything depends on forward growth, what even is that
    - my friend drew lines on a side photo to find his gonial angle, does that work
    - i keep reading words like ramus and mandible and would like them explained
    - someone online sells a programme that claims to move the maxilla forwards
    - my orthodontist mentioned the maxilla and i was too shy to ask what it is
    - i saw a chart of supposedly perfect jaw angles and wondered if it is science
    - jawline videos are full of bone jargon and i cannot tell what is real
    - what is a good gonial angle
  answer: >-
    These are terms that dentists use to describe bones. The gonial angle is the corner of the lower
    jaw, the ramus is its upright part, and the maxilla is the upper jaw. "Forward growth" is how
    far the jaws develop forwards. All vary widely, mostly through genes, and no exercise changes
    them. A selfie can't measure them reliably, and there's no ideal to reach. An orthodontist can
    answer bite questions.
  subject_id: facial-features
  is_suggested: false

- id: hormones-and-jaw
  question: Does testosterone change your jaw?
  phrasings:
    - testosterone and jawline
    - high testosterone face
    - hormones face shape
    - testosterone jaw growth
    - high t jaw
    - puberty hormones jaw
    - does more testosterone mean a wider jaw
    - can you tell testosterone levels from a face
    - will lifting give me a squarer jaw through hormones
    - do hormones decide your bone structure
    - does testosterone affect the face after puberty
    - can cold showers change your jaw through testosterone
    - what does testosterone do to a teenager's face
    - is the high t face a myth
    - is jaw size down to genes or hormones
    - does testosterone shape the brow and chin
    - do natural boosters do anything for your jawline
    - when do hormones stop changing your face
    - does a soft jaw say anything about testosterone
    - why do boys' jaws widen in puberty
    - a podcast said that men with square jaws simply have more testosterone, is that true
    - my friend thinks heavy squats will grow his jaw by raising his hormones
    - i keep seeing videos comparing low t and high t faces and they seem made up
    - we learned about puberty at school and i wondered how hormones alter the jaw
    - an advert claims that boosting testosterone naturally will sharpen your face
    - my brother's jaw changed a lot at seventeen, was that testosterone
    - i am twenty five and curious whether hormones still affect my jaw bone
    - people online say certain habits raise testosterone enough to remodel your face
  answer: >-
    Testosterone helps shape the jaw, brow and facial hair during puberty, on a timetable set by
    your genes, and growth carries on into the early twenties. Within the normal range, more doesn't
    mean a bigger jaw, and workouts, cold showers or foods won't reshape bone. So-called boosters
    are unproven, and taking hormones without a doctor is dangerous. A doctor can answer any
    questions about how you're developing.
  subject_id: facial-features
  is_suggested: false

- id: neck-training
  question: Does neck training change how my face looks?
  phrasings:
    - neck training
    - neck curls
    - thicker neck
    - neck harness
    - neck bridges
    - neck workout jawline
    - do neck curls improve your jawline
    - is training your neck safe
    - will a bigger neck change my face
    - should teenagers do weighted neck exercises
    - how can i strengthen my neck gently
    - are neck bridges dangerous
    - does a neck harness do anything for looks
    - what is a safe way to build neck muscle
    - are daily neck curls too much
    - does neck size affect how the jaw looks
    - are neck training before and afters real
    - can i train my neck without weights
    - what are isometric neck holds
    - is neck day worth adding to my workout
    - guys online say a thick neck transforms your whole face, is that right
    - i saw someone lying on a bench with a plate on his forehead and wondered about it
    - my friend does a hundred neck curls every night for his jawline
    - i am fifteen and thinking of buying one of those head straps for weights
    - boxers train their necks and i wondered if it would change my profile
    - i already lift three times a week and am considering adding neck work
    - i would like a stronger neck but do not want to risk hurting it
    - a video showed the same face with two neck widths and said to start training
  answer: >-
    Neck training can slowly build neck muscle, but it doesn't change your jaw or any other part of
    your face. Upright posture makes a quicker difference. The neck is easy to injure, so skip
    bridges, harnesses and weighted curls unless a qualified coach is supervising, especially while
    you're growing. Chin tucks and gently pressing your head against your hand are safer. Stop if
    you feel pain, tingling or dizziness.
  subject_id: posture
  is_suggested: false

- id: face-tapping
  question: Does tapping or slapping my face boost collagen?
  phrasings:
    - face tapping
    - slap therapy skincare
    - facial cupping
    - pinching cheeks collagen
    - patting for collagen
    - tapping massage
    - does patting your face make it firmer
    - is the korean slapping method real
    - can tapping boost circulation in my face
    - do facial cups work
    - does pinch massage tighten skin
    - is it better to slap products in
    - can face cupping leave marks
    - how light should face tapping be
    - does more blood flow mean more collagen
    - why do people tap their faces in skincare videos
    - does tapping prevent wrinkles
    - how long does the glow from tapping last
    - is fingertip tapping safe every day
    - can firm patting break capillaries
    - i saw a beauty video where she pats her cheeks fifty times for collagen
    - my gran pinches her cheeks every morning and says it keeps them firm
    - i was given little silicone suction cups for the face, do they do anything
    - my face looks rosy after tapping it so does that mean it is working
    - a salon near me offers a slapping facial and it sounds like a gimmick
    - i enjoy drumming my fingertips over my face and wonder if it has real benefits
    - an influencer says you have to smack your serum in to wake up the skin
    - my friend does a tapping routine instead of using any creams, can that firm skin
  answer: >-
    There's no good evidence that tapping, slapping, pinching or cupping builds collagen or firms
    skin. They bring blood to the surface, so you get a brief flush that soon fades. Light fingertip
    tapping is harmless and can feel relaxing, but anything harder may irritate, bruise or leave
    tiny broken veins, so never do anything that hurts. Daily sunscreen is the best way to protect
    collagen.
  subject_id: massage

- id: yoga-discreet
  question: Can I do face yoga without anyone noticing?
  phrasings:
    - discreet face exercises
    - face yoga in public
    - face yoga at work
    - face yoga driving
    - subtle face yoga
    - exercises on the bus
    - which face exercises can i do in class
    - which face moves will my colleagues not notice
    - are there moves that don't look silly
    - is it safe to do face exercises in the car
    - how do i do face yoga with no privacy
    - can i do face yoga on the train
    - what jaw exercises won't people notice
    - can i do my exercise during my commute
    - is there face yoga without pulling faces
    - how can i practise in a shared bedroom
    - can i do face yoga at traffic lights
    - which moves look like normal stretching
    - can i do face exercises in the library
    - where can i do face yoga unseen
    - i share a room with my brother and he would laugh if he saw me doing this
    - i work in an open plan office and want a few moves nobody will spot
    - my only free time is the drive home so could i do the exercises then
    - i have a long bus ride to school and would like to use it without getting stares
    - my flatmates are always around and i feel awkward puffing out my cheeks
    - i am on a school trip this week with four to a room, how do i fit in face yoga
    - i want to relax my face during lectures without anyone seeing
    - i cycle to college and wondered about doing face exercises on the way
    - can i do the face exercises on the bus
    - can i do face yoga at my desk
  answer: >-
    Plenty of moves are easy to hide: letting your jaw go loose, slow chin tucks, shoulder rolls and
    small circles at your temples all look like ordinary stretching. They suit a desk, a bus seat or
    a shared room, and you can save bigger expressions for the bathroom. Use clean hands if you
    touch your face. Never do face yoga while driving or cycling, which need your full attention.
  subject_id: face-yoga

- id: resting-face
  question: Why do I look cross when my face is relaxed?
  phrasings:
    - resting angry face
    - downturned mouth
    - i look grumpy
    - resting sad face
    - lift mouth corners
    - look more approachable
    - why do people think i'm annoyed when i'm not
    - can face yoga turn up the corners of my mouth
    - how do i soften my neutral expression
    - why do i frown when i concentrate
    - is a naturally downturned mouth normal
    - how can i look friendlier without smiling
    - why does my resting face look so serious
    - how do i stop scowling at my screen
    - can you change your resting expression
    - people keep telling me to smile more
    - why do i look moody in candid photos
    - is there an exercise for a stern face
    - my neutral face looks bored
    - how do i seem less intimidating at rest
    - teachers keep asking what is wrong when i am perfectly happy and just listening
    - my friends said they thought i was unfriendly at first because of my face
    - i caught my reflection while studying and looked furious for no reason
    - both corners of my mouth have always pointed down just like my dad's
    - i work on a till and my manager says i look stern between customers
    - on video meetings i notice that i seem fed up whenever i am not talking
    - strangers tell me to cheer up although that is just how my face sits
    - i am starting a new school and would like my normal expression to seem more open
    - i always look angry when my face is resting
  answer: >-
    A relaxed face often looks serious, and mouth corners that turn down are a normal, inherited
    shape. Concentrating adds a frown without you noticing. Exercises can't permanently lift the
    corners, but letting go of tension softens your expression: part your teeth, smooth your brow
    and breathe out slowly. Eye contact and a hello tell people far more than your resting face
    does, and you don't owe anyone a constant smile.
  is_suggested: false

- id: bag-posture
  question: Does carrying a heavy bag affect my posture?
  phrasings:
    - heavy backpack posture
    - one shoulder bag
    - school bag posture
    - tote bag shoulders
    - wearing a rucksack
    - one strap or two
    - is it bad to wear my backpack on one strap
    - can a school bag make me slouch
    - how should a rucksack sit on my back
    - does a handbag make your shoulders uneven
    - is a backpack better than a tote for posture
    - how do i pack my bag to protect my back
    - can a heavy bag curve your spine
    - should i switch shoulders with my bag
    - is a crossbody bag better for posture
    - why do i lean forward with my backpack
    - how tight should backpack straps be
    - does my laptop bag affect my neck
    - can carrying books on one side make me lopsided
    - will a heavy bag change my posture for good
    - we have no lockers so i carry all my textbooks around the whole day
    - everyone at school uses a tote and mine always hangs off my right side
    - my mum keeps telling me to use both straps, does it really matter
    - i commute with a laptop in a shoulder bag and notice that i tilt to one side
    - my backpack hangs really low and i walk with my head pushed forward
    - on pe days i have two big bags and end up hunched over
    - i am choosing a new bag for college and want one that is kind to my posture
    - i have carried my sports kit on the same shoulder for years and wonder if it shows
  answer: >-
    A heavy bag on one shoulder makes you lean and can tire your neck and back, though it's unlikely
    to cause lasting change, and it won't curve your spine or alter your face. Wear a backpack on
    both straps, snug and high, with heavy things closest to your back. Carry only what you need
    that day, and swap sides with a shoulder bag. See a doctor if aches keep returning.

- id: yoga-evidence
  question: Does face yoga really work?
  keywords: [face yoga]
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
  answer: >-
    Face yoga works modestly, at best. The evidence is one small study, in which middle-aged women
    had slightly fuller cheeks after 20 weeks of regular facial exercise. It can relax tense muscles
    and briefly ease puffiness, and it's a calming habit. It can't change bone structure or remove
    fat, so expect subtle results.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: yoga-frequency
  question: How often should I do face yoga?
  keywords: [face yoga, rep, exercise]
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
  answer: >-
    About five to ten minutes once a day is plenty, and your plan includes one exercise daily.
    Gentle and consistent beats long and hard, and the player counts the repetitions for you. More
    won't speed things up. Take a rest day whenever your face or jaw feels tired, and stop if
    anything hurts.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: yoga-results
  question: How long does face yoga take to work?
  keywords: [face yoga, exercise]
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
  answer: >-
    Less puffiness and tension can show straight after a session and last a few hours. Any change in
    muscle tone is subtle and takes months of consistent practice: the one small study ran for 20
    weeks. Effects fade if you stop. Treat it as a relaxing habit, and compare photos a month apart
    rather than daily.
  subject_id: face-yoga

- id: yoga-timing
  question: When is the best time for face yoga?
  keywords: [face yoga, massage]
  phrasings:
    - face yoga morning or night
    - should i do face exercises before or after skincare
    - do i need oil for face massage
    - can i do face yoga with makeup on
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
  answer: >-
    The best time for face yoga is any time that you'll stick to. Morning suits de-puffing moves,
    and evening suits releasing tension. Do it with clean hands on a clean face, just after
    moisturiser, so your fingers glide without dragging the skin. In the morning, put sunscreen and
    make-up on afterwards.
  subject_id: face-yoga
  exercise_ids: [under-eye-glide]

- id: yoga-safety
  question: Can face yoga cause wrinkles or harm?
  keywords: [face yoga, massage, exercise, making faces, pulling faces]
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
  answer: >-
    Done gently, face yoga is safe at any age, and there's no good evidence that it causes wrinkles.
    Use light pressure, with moisturiser for slip so that you don't pull the skin, and keep the rest
    of your face relaxed. Work around spots or sore areas, go easy with braces or a sensitive jaw,
    and stop if anything hurts.
  subject_id: face-yoga

- id: yoga-soreness
  question: Should face exercises make my face ache?
  keywords: [face yoga, exercise, massage, press, pressure]
  phrasings:
    - my jaw feels tired after the exercises
    - is it normal to be sore after face yoga
    - face is red after massage
    - should face yoga hurt
    - how hard should i press
    - how do i know im doing the exercise right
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
  answer: >-
    Mild warmth, brief pinkness or slightly tired muscles are normal; pain is not. Use about the
    pressure you'd use to apply moisturiser, move slowly, keep breathing, and check yourself in a
    mirror. If you're sore, rest for a day or two and do fewer repetitions. Stop jaw exercises if
    your jaw hurts, clicks or locks, and ask a dentist.
  subject_id: face-yoga

- id: yoga-beginner
  question: Which face yoga exercise should I start with?
  keywords: [face yoga, exercise]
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
  answer: >-
    Start with one of the three free exercises: the cheek lift for a lifted look, the jawline sweep
    for your jaw, or the under-eye glide for puffiness. Sit tall, use clean hands and a little
    moisturiser, breathe slowly, and keep every movement gentle. A few minutes a day is enough, and
    the player guides each step.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: jawline
  question: How do I get a more defined jawline?
  keywords: [jaw, weak chin, side profile]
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
  answer: >-
    Your jawline is mostly bone structure and genetics, and it keeps developing into your early
    twenties. What you can change is how it shows: upright posture with gentle chin tucks, good
    sleep, and less puffiness. A light massage along the jaw helps a little with fluid and tension.
    Exercises can't reshape bone, so keep them gentle and expect subtle results.
  subject_id: jawline
  exercise_ids: [jawline-sweep]

- id: double-chin
  question: Can I do anything about a double chin?
  keywords: [double chin, chin]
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
  keywords: [fat, chubby, slim, baby face, thinner, round, cheeks remove]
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
  keywords: [cheek, cheekbone, lift, jowl, tone my face, sculpted]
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
  answer: >-
    Cheekbones and hollows are set by bone and genetics, but you can work the muscles over them. Try
    the cheek lift: smile with your lips closed, nudge your cheeks up with your fingertips, hold and
    release. One small study found slightly fuller cheeks after months of practice, so expect a
    subtle effect. Less puffiness, side lighting or a little bronzer shows them more.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: puffy-face
  question: Why is my face puffy in the morning?
  keywords: [puffy, retention, cortisol]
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
  answer: >-
    Fluid settles in your face while you lie flat, and salty food, poor sleep or crying add to it.
    It usually drains within an hour or two. To speed it up, use cool water or a cold compress, move
    around, drink some water, and massage lightly outwards and down your neck. A slightly raised
    pillow helps prevent it. Everyday puffiness is rarely about cortisol.
  subject_id: puffiness
  exercise_ids: [morning-flow, under-eye-glide]

- id: lymphatic-massage
  question: How do I do a face massage?
  keywords: [massage, lymphatic, lymph]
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
  answer: >-
    Apply a little moisturiser, then use light, slow strokes from the centre of your face outwards:
    forehead to temples, nose to ears, and chin along the jaw. Finish by sweeping down your neck.
    Two or three minutes is enough. This lymphatic massage can ease puffiness and tension for a few
    hours, but it doesn't detox or reshape your face.
  subject_id: massage
  exercise_ids: [neck-flow, jawline-sweep]

- id: gua-sha
  question: Does gua sha work?
  keywords: [gua sha, roller, jade]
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
  answer: >-
    Gua sha and rollers can reduce puffiness for a few hours and feel relaxing, but they don't
    sculpt bone or remove fat. Use oil or moisturiser for slip, hold the tool almost flat, and glide
    outwards and down the neck with light pressure, for a few minutes daily or less. Avoid spots,
    wash the tool afterwards, and know that fingers work as well.
  subject_id: massage
  exercise_ids: [jawline-sweep]

- id: ice
  question: Is icing my face good for it?
  keywords: [ice]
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
  answer: >-
    Cold briefly tightens blood vessels, so it reduces puffiness and redness for an hour or so. It
    doesn't shrink pores or clear spots. Wrap ice in a cloth, never straight on the skin, and keep
    it moving for a minute or two; cool water works nearly as well. Skip it if your skin is
    sensitive or flushes easily.
  subject_id: puffiness

- id: mewing
  question: Does mewing work?
  keywords: [mewing, tongue, thumb pulling]
  phrasings:
    - what is mewing
    - how do i mew
    - is mewing real
    - can tongue posture change my jaw
    - how long does mewing take
    - is mewing safe
    - where should my tongue rest
    - is hard mewing bad
    - does thumb pulling work
    - should i start mewing
    - is mewing legit
    - will mewing give me a jawline
    - how do you mew properly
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
  keywords: [gum, chew, jaw trainer, exerciser, masseter, jawzrsize, bite]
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
  answer: >-
    There's no good evidence that chewing gum sharpens the jawline, though heavy chewing may
    slightly bulk the muscles at the back of the jaw. Hard gum and jaw trainers can strain the jaw
    joint, bringing pain, headaches and tooth damage, so I'd skip them. Ordinary sugar-free gum is
    fine. Posture and gentle massage are safer.
  subject_id: jawline
  exercise_ids: [jawline-sweep]

- id: jaw-tension
  question: How do I relax a tense jaw?
  keywords: [tense, tension, clench, relax, frown, angry, tight, loosen, scrunch]
  phrasings:
    - i clench my jaw when im stressed
    - how to release tension in my face
    - my face feels tense
    - how to stop frowning all the time
    - relaxing exercise for my face
    - i always look angry when my face is resting
    - how do i stop clenching my jaw
    - my jaw is always tight
    - exercise to relax my jaw
    - how to relax my face muscles
    - i hold tension in my forehead
    - how to loosen a stiff jaw
    - i scrunch my face when i concentrate
    - i catch myself clenching my jaw at my desk
  answer: >-
    Let your lips close, your teeth part and your tongue rest lightly on the roof of your mouth.
    Breathe out slowly, soften your brow, and massage small circles into the muscles in front of
    your ears for a minute. Check in a few times a day, especially at screens. If you wake with jaw
    pain or grind your teeth, tell a dentist.
  subject_id: face-yoga
  exercise_ids: [jaw-release, jawline-sweep]

- id: mouth-breathing
  question: Does mouth breathing affect my face?
  keywords: [breathing, mouth tape, tape, mouth open, breather]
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
  answer: >-
    Breathing through your nose is more comfortable and keeps your lips and mouth from drying out,
    but switching won't reshape a grown face. Don't tape your mouth at night: there's little
    evidence for it, and it's unsafe if your nose gets blocked. If you can rarely breathe through
    your nose, or you snore, a doctor or dentist can find out why.

- id: symmetry
  question: Can I make my face more symmetrical?
  keywords:
    - symmetry
    - uneven
    - one side
    - one eye
    - lopsided
    - two sides
    - left side
    - one eyebrow
    - both sides
  phrasings:
    - my face is uneven
    - how to fix facial asymmetry
    - is it normal for one side of my face to be different
    - one eye is smaller than the other
    - exercises for symmetry
    - my smile is lopsided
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
    - my face looks lopsided in selfies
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
  answer: >-
    Every face is a little asymmetrical; it's normal, and other people rarely notice. Most of it is
    bone and can't be exercised away. Small habits may help at the margins: chew on both sides,
    avoid leaning on one hand, keep your head level, and do face exercises evenly. A sudden change
    on one side of the face needs urgent medical help.
  subject_id: symmetry
  exercise_ids: [smile-ladder, cheek-lift]

- id: nose-shape
  question: Can exercises change my nose?
  keywords: [nose]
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
  answer: >-
    Your nose is bone and cartilage, so exercises, massage and clips can't change it, and clips can
    bruise. Selfies do exaggerate it: a camera held close makes the nose look noticeably wider than
    it is in real life. Hold the phone at arm's length or further, at eye level, for a truer
    picture.
  is_suggested: false

- id: face-growth
  question: Will my face change as I grow?
  keywords: [grow, develop, puberty, change, bone, mature, older]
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
  answer: >-
    Faces keep developing through the teens and into the early twenties: the jaw and cheekbones
    grow, and cheeks often become less round. Genetics decides how, and no exercise or product
    changes bone structure or face shape. Sleep, regular meals and patience support healthy growth,
    while hair, brows and glasses can change the overall look today.

- id: posture
  question: How do I improve my posture?
  keywords:
    - posture
    - tech neck
    - slouch
    - chin tuck
    - shoulder
    - neck
    - straighter
    - hunch
    - nerd neck
    - sit
    - looking down
    - forward head
  phrasings:
    - does posture affect my jawline
    - how to fix forward head posture
    - what is tech neck
    - i slouch all the time
    - how do i do chin tucks
    - rounded shoulders from my desk
    - how to stand up straighter
    - how do i fix my posture
    - can bad posture cause a double chin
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
    - neck stretches for posture
    - how do i correct a forward head
    - does looking down at my phone mess up my neck and jaw
    - tips for better posture please
    - can slouching give you a double chin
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
  answer: >-
    Raise screens to eye level, keep your shoulders relaxed, and get up every half hour. Then
    practise chin tucks: sit tall, glide your head straight back, hold for five seconds, and repeat
    ten times. Bringing your ears over your shoulders lengthens the neck and shows your jawline
    straight away. Keep it gentle, and stop if it hurts.
  subject_id: posture
  exercise_ids: [long-neck, jawline-sweep]

- id: face-ratios
  question: Do facial ratios matter?
  keywords: [ratio, thirds, harmony, attractive, gonial, face shape]
  phrasings:
    - what is the golden ratio face
    - what are facial thirds
    - is facial harmony real
    - what is the most attractive face shape
    - which face shape is best
    - what is a good gonial angle
  answer: >-
    Facial ratios matter far less than the internet claims. The golden ratio and similar
    measurements don't predict who people like or find attractive, and no face shape is better than
    another. Aglow doesn't rank faces. Face shape is only useful as a starting point for choosing a
    haircut or glasses; expression and care count for much more.
  is_suggested: false

- id: brow-lift
  question: Are there exercises for my eyes and forehead?
  keywords: [brow lift, brow exercise, eye exercise, forehead exercise, forehead massage, face yoga]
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
  answer: >-
    For your eyes and forehead, keep exercises gentle. Glide your fingertips from the middle of your
    forehead out to your temples, circle there slowly, then sweep very lightly under your eyes. This
    relaxes the muscles and eases puffiness, so you look more awake for a while. It won't
    permanently lift brows or eyelids, and the thin skin there shouldn't be pulled.
  subject_id: face-yoga
  exercise_ids: [brow-smoother, under-eye-glide]

- id: dimples
  question: Can I get dimples or change my ears?
  keywords: [dimple, cleft, ears stick]
  phrasings:
    - how do i get dimples
    - do dimple makers work
    - can exercises make my ears stick out less
    - how to get a cleft chin
  answer: >-
    Dimples, a cleft chin and the shape of your ears are inherited, and no exercise, tape or gadget
    changes them; pressing or clamping only bruises the skin. They're simply part of what makes a
    face yours.

- id: mewing-how
  question: Where should my tongue rest?
  keywords: [tongue posture, tongue rest, how to mew, tongue position]
  phrasings:
    - how do i mew properly
    - what is correct tongue posture
    - should my teeth touch when my mouth is closed
    - where does my tongue go when mewing
    - am i mewing right
  answer: >-
    A relaxed tongue rests lightly on the roof of your mouth, with the tip just behind your front
    teeth, your lips closed and your teeth slightly apart. Breathe through your nose, and never push
    or clench. That's all mewing is: it's harmless done gently, but there's no good evidence that it
    reshapes the jaw.
  subject_id: mewing
  is_suggested: false

- id: yoga-where
  question: Do I need a mirror or any equipment for face yoga?
  keywords:
    - face yoga mirror
    - face yoga lying
    - face yoga equipment
    - face yoga bed
    - face yoga makeup
    - face yoga desk
    - face yoga oil
    - exercise mirror
  phrasings:
    - can i do face yoga lying down in bed
    - do i need a mirror for the exercises
    - can i do face yoga at my desk
    - can i do the exercises with makeup on
    - do i need oil for face yoga
    - can i do face yoga while watching tv
    - do i need any tools for face yoga
    - should i sit or stand for face yoga
    - can i do the face exercises on the bus
    - can i do face yoga in the shower
  answer: >-
    Face yoga needs only clean hands and a little moisturiser for slip. A mirror helps while you
    learn a move. Sitting tall is best, especially for neck and jaw exercises, but the gentle
    massages work lying down too. If you're wearing make-up, choose moves that don't use your hands.
  subject_id: face-yoga

- id: neck-exercises
  question: What helps a stiff neck from screens?
  keywords: [stiff neck, neck stretch, neck exercise, neck tension, neck tight, stretches]
  phrasings:
    - my neck is stiff from looking at my phone
    - good neck stretches
    - exercises for my neck
    - neck feels tight after studying
    - how to loosen my neck and shoulders
    - how do i do a chin tuck
    - stretches for after sitting all day
    - desk stretches
  answer: >-
    Move often and keep stretches gentle. Sit tall and do ten chin tucks, gliding your head straight
    back for five seconds each, then tilt each ear towards its shoulder for 20 seconds and roll your
    shoulders. Raise your screen to eye level and take a break every half hour. See a doctor if pain
    lasts or spreads.
  subject_id: posture

- id: yoga-technique
  question: How do I know I'm doing face yoga right?
  keywords:
    - face yoga right
    - exercise right
    - exercise breathe
    - warm up
    - feel silly
    - exercise correctly
    - technique
  phrasings:
    - am i doing the exercises correctly
    - how should i breathe during the exercises
    - should i warm up before face yoga
    - why do i feel silly doing the exercises
    - i dont feel anything when i do face yoga
    - i cant do one of the moves
    - face yoga technique tips
  answer: >-
    You're doing it right if the movement is slow, the pressure is light and nothing hurts; you
    needn't feel a burn or warm up. Breathe slowly through your nose, relax the rest of your face,
    and copy the player in a mirror. Feeling silly at first is normal, and you can skip any step.
  subject_id: face-yoga

- id: jawline-sweep
  question: How do I do the jawline sweep?
  keywords: [jaw sweep]
  phrasings:
    - what is the jawline sweep
    - what does the jawline sweep do
    - show me the jaw sweep
    - steps for the jawline sweep
    - open the jawline sweep
  answer: >-
    Glide your fingertips from your chin to your ears with light pressure, make small circles at the
    corners of your jaw, then stroke softly down your neck. It's a slow massage that eases a tight
    jaw, and the player guides each step.
  subject_id: face-yoga
  exercise_ids: [jawline-sweep]

- id: under-eye-glide
  question: How do I do the under-eye glide?
  keywords: [eye glide]
  phrasings:
    - what is the under eye glide
    - what does the under eye glide do
    - show me the eye glide
    - steps for the under eye glide
    - open the under eye glide
  answer: >-
    Glide very lightly under your eyes, out towards your temples, tap along the same line, then
    circle slowly over your temples. It can soften morning puffiness for a while, and the player
    guides each step.
  subject_id: face-yoga
  exercise_ids: [under-eye-glide]

- id: face-tape
  question: Do face tape and chin straps work?
  keywords: [face tape, taping, chin strap slim, v line, wrinkle patches, face slimmer, frownies]
  phrasings:
    - does face taping work for lines
    - do chin straps or v line masks work
    - is face taping good
    - do chin straps work
    - do v line masks work
    - do wrinkle patches work
    - can a band reshape my jaw overnight
  answer: >-
    Tapes, wrinkle patches and chin straps only press skin into place, so any effect fades within an
    hour or two. They can't reshape your face, and the glue and pressure can irritate. Daily
    sunscreen, moisturiser and good posture do more.
  subject_id: ageing
  is_suggested: false

- id: posture-gadgets
  question: Do posture correctors work?
  keywords: [posture corrector, standing desk, posture brace, ergonomic]
  phrasings:
    - should i buy a posture corrector
    - is a standing desk good for posture
    - do posture braces help
    - do i need an ergonomic chair
    - how should i set up my desk
  answer: >-
    Posture correctors can remind you to sit tall, but they don't strengthen anything, so the effect
    ends when you take them off. Changing position often matters more than any chair or standing
    desk. Keep your screen at eye level and your feet flat, and do a few chin tucks each hour.
  subject_id: posture

- id: my-tasks-today
  question: What's left today?
  keywords: [today, task, left, checklist, list, done, unticked, what else]
  phrasings:
    - what do i have to do today
    - what are my tasks
    - whats on my checklist
    - have i finished everything today
    - how many tasks do i have left
    - what have i done so far today
    - what is my routine today
    - anything left to do
    - what should i do today
    - what is next on my list
    - whats my plan for today
    - remaining tasks
    - am i done for the day
    - what do i still need to do today
    - what tasks are left
    - show me todays tasks
    - what have i not done yet
    - what is on my to do list today
    - did i miss anything today
    - what are todays steps
    - whats still unticked
    - read me my checklist
    - what else do i have to do
    - what do i have left
    - what do i need to do today
    - what have i got today
    - whats on my plan today
    - do i have any tasks left
    - did i complete all my tasks today
    - how much have i done today
    - what is still on my checklist
    - list my tasks
    - what steps do i have today
    - have i ticked everything
    - am i all done today
    - list my outstanding tasks
    - which tasks remain
    - is there anything i still need to do today
    - whats left
    - how many tasks have i done today
    - did i finish todays checklist
    - am i all done today or nah
    - please list my outstanding tasks
    - whats still not ticked today
    - what do i do now
    - what now
    - whats next
    - did i finish everything
    - what should i do next
    - have i done everything today
    - what havent i done yet
    - anything to do today
    - anything left today
    - whats on today
  answer: >-
    You don't have an active plan yet, so there's no checklist today. Take a scan, then tap "Build
    my 30-day plan". Until then, the basics are cleanser, moisturiser and sunscreen in the morning,
    and cleanser and moisturiser at night.
  subject_id: plan

- id: my-tasks-night
  question: What's left tonight?
  keywords: [tonight, night, bed]
  phrasings:
    - what do i need to do tonight
    - what are my night tasks
    - whats on my evening checklist
    - what do i still have to do before bed
    - have i done my night routine
    - what is my night routine
    - tonights tasks
    - anything left this evening
    - remind me of my routine for tonight
    - what do i have left tonight
    - whats on for tonight
    - what should i do tonight
    - show me tonights routine
    - which night tasks are left
    - what is left in my night routine
    - what are my steps this evening
    - is there anything left before bed
    - what do i still need to do this evening
    - whats my routine tonight
    - what is in my night routine
    - whats left for tonight
    - what tasks do i have tonight
    - did i do everything for tonight
    - what is on my list for this evening
    - what products do i use tonight
    - do i have anything to do before bed
    - whats my evening routine
    - what does my plan say for tonight
    - anything else tonight
    - what else tonight
    - which steps remain this evening
    - what have i got left to do tonight
    - whats still on my list for tonight
    - have i got anything left before bed
    - wat have i got to do tonite
    - which of this evenings steps remain
    - what do i still have on for tonight
    - remind me whats in tonights routine
    - im about to go to bed what do i need to do
    - anything left before bed
    - what have i got to do before i sleep
    - anything to do tonight
    - anything left for this evening
    - what have i got tonight
    - do i have stuff to do this evening
  answer: >-
    You don't have an active plan yet, so there's no checklist tonight. A good night routine is to
    cleanse, then moisturise. For your own checklist, take a scan and tap "Build my 30-day plan".
  subject_id: plan

- id: my-tasks-morning
  question: What's left this morning?
  keywords: [morning]
  phrasings:
    - what do i need to do this morning
    - what are my morning tasks
    - whats on my morning checklist
    - have i done my morning routine
    - what is my morning routine
    - did i finish everything this morning
    - remind me of my morning steps
    - what do i have left this morning
    - whats on for this morning
    - what should i do this morning
    - show me this mornings routine
    - which morning tasks are left
    - what is left in my morning routine
    - what are my steps this morning
    - whats my routine this morning
    - what is in my morning routine
    - what tasks do i have this morning
    - what is on my list for this morning
    - did i do all my morning tasks
    - what does my plan say for the morning
    - what am i meant to do this morning
    - whats on the list this morning
    - did i do everything this morning
    - just woke up whats first on my list
    - anything to do this morning
    - anything left this morning
    - what have i got this morning
  answer: >-
    You don't have an active plan yet, so there's no checklist this morning. A good morning routine
    is cleanser, moisturiser, then sunscreen. For your own checklist, take a scan and tap "Build my
    30-day plan".
  subject_id: plan

- id: my-plan-day
  question: What day am I on?
  keywords: [day, plan, halfway, far along]
  phrasings:
    - which day of my plan is it
    - how far into the plan am i
    - how many days are left
    - when does my plan end
    - how many days have i done
    - where am i in my 30 days
    - how long until i finish my plan
    - am i halfway yet
    - what day of my plan am i on
    - which day am i up to
    - what plan day is it today
    - how far along am i
    - how many more days to go
    - what day is it in my plan
    - how much of the plan is left
    - what day number am i on
    - what day of the plan am i on
    - what day am i on now
    - which day is it for me
    - what day of the challenge is this
    - how many days into my plan am i
    - what is my current day
    - how many days remain in my plan
    - what day is today in the plan
    - when did i start my plan
    - how many days till the plan is over
    - what day of the 30 is it
    - what day out of 30 am i on
    - how many days have i got left
    - which day am i on again
    - how far through the 30 days am i
    - how many days of my plan remain
    - is it day 10 yet
  answer: >-
    You haven't started a plan yet. Take a scan, then tap "Build my 30-day plan", and that day
    becomes day 1.
  subject_id: plan

- id: my-plan-week
  question: What's this week's focus?
  keywords: [week]
  phrasings:
    - what week am i on
    - what is the theme of this week
    - what should i be doing this week
    - my goals for the week
    - which week of the plan am i in
    - what does my plan say this week
    - which week am i in
    - whats my focus this week
    - what is this week about
    - what are this weeks actions
    - what do i need to do this week
    - tell me about my current week
    - what is the plan for this week
    - what should i focus on this week
    - what week of the plan am i on
    - what week is it
    - what is my current week
    - whats the goal this week
    - what does this week involve
    - what is the weekly focus
    - what should i work on this week
    - what is my plan this week
    - whats the focus for this week
    - whats my plan focusing on this week
    - which week am i in now
    - whats this weeks theme again
    - what am i meant to be focusing on this week
    - whats this week all about
    - what am i working on this week
  answer: >-
    You haven't started a plan yet. Take a scan, then tap "Build my 30-day plan": each of its four
    weeks has its own focus and actions.
  subject_id: plan

- id: my-exercise
  question: What's today's exercise?
  keywords: [exercise, face yoga]
  phrasings:
    - which face yoga do i have today
    - start my exercise
    - what is my yoga for today
    - have i done my face yoga today
    - open todays face exercise
    - which exercise is in my plan
    - what face yoga should i do today
    - what exercise do i have today
    - which exercise is on today
    - whats todays face yoga
    - what is my exercise
    - what is todays yoga
    - which exercise should i do today
    - which exercise am i doing today
    - what yoga have i got today
    - todays face yoga
    - which face yoga is it today
  answer: >-
    You don't have an active plan yet, so no exercise is set for today. You can still try this free
    face yoga exercise, which takes just a few gentle minutes.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: my-scores
  question: What are my scores?
  keywords: [score, scan, result, numbers, clarity, potential]
  phrasings:
    - what did i get on my last scan
    - what is my score
    - show my results
    - what is my potential score
    - whats my skin clarity score
    - what is my jawline score
    - what was my symmetry score
    - explain my scan results
    - how did i do on my scan
    - tell me my latest numbers
    - when was my last scan
    - what was my score
    - tell me my scores
    - what were my results
    - what is my latest score
    - what did i score
    - summarise my last scan
    - how was my scan
    - what is my current score
    - what did i get for symmetry
    - what did i score for jawline
    - how is my skin clarity
    - whats my overall score
    - remind me what my scores were
    - what is my symmetry
    - what is my potential
    - what is my skin clarity
    - can you tell me my scan results
    - what was my last score
    - whats my skin score
    - how did i score
    - what does my latest scan show
    - what are my numbers
    - what was my clarity score
    - what is my symmetry score
    - how is my jawline score
    - what was my potential score
    - break down my results
    - what did i get for skin clarity
    - what did i get for jawline
    - what did i get for potential
    - what was my jawline score last time
    - kindly remind me of my most recent scores
    - can you go over my scan results
    - explain my scores
    - what did the scan find
    - what did my scan say
    - how is my skin
    - hows my skin looking
    - talk me through my results
    - what do my results mean
  answer: >-
    You haven't got a finished scan yet. Take one from the Today tab and I can talk you through your
    skin clarity, jawline, symmetry and potential scores.
  subject_id: scan

- id: my-lowest-score
  question: What's my lowest score?
  keywords: [lowest, score, worst, weak point]
  phrasings:
    - which score is my worst
    - what is my weakest area
    - where did i score lowest
    - which of my scores needs the most work
    - what did i do worst on
    - what is dragging my score down
    - what was my lowest score
    - what is my worst score
    - which area scored the lowest
    - what is my weak point
    - which metric is lowest for me
    - whats my worst area
    - what was the weakest part of my scan
    - whats my lowest score and how do i improve it
    - how do i improve my lowest score
    - which is my weakest score
    - what am i worst at
    - which part of my face scored lowest
    - which score should i be most concerned about
    - which one of my scores is the lowest
    - whats my weakest point according to the scan
    - which area did i score worst in
    - what scored lowest on my last scan
    - wat did i score worst on
    - which score was my lowest
    - what let me down in the scan
  answer: >-
    You haven't got a finished scan yet, so there are no scores to compare. Take one from the Today
    tab and I'll show you where your habits can help most.
  subject_id: scan
  is_suggested: false

- id: my-highest-score
  question: What's my highest score?
  keywords: [highest, score, feature, strongest, strong point, best area, top result]
  phrasings:
    - which score is my best
    - what is my strongest area
    - where did i score highest
    - what is my best feature
    - what did i do best on
    - my top score
    - what was my highest score
    - what is my best score
    - which area scored the highest
    - what is my strong point
    - which metric is highest for me
    - whats my best area
    - what was the strongest part of my scan
    - what was my top result
    - what did i score best on
    - which of my scores is strongest
  answer: >-
    You haven't got a finished scan yet, so there are no scores to compare. Take one from the Today
    tab and I'll tell you where you scored highest.
  subject_id: scan

- id: my-progress
  question: Have I improved?
  keywords: [improve, progress, score, scan, since, better, gone up]
  phrasings:
    - am i making progress
    - how does my last scan compare with the one before
    - how much have my scores changed
    - how am i doing
    - is my jawline improving
    - any change since last time
    - did i get better or worse
    - have my scores improved
    - did i improve since my last scan
    - is my skin getting better
    - hows my progress
    - did my score change
    - am i improving
    - has my skin clarity gone up
    - is the plan working for me
    - what changed since my previous scan
    - did my score go up or down
    - is my score higher than last time
    - how have my scores changed
    - has anything improved
    - how much did i improve
    - whats the difference between my last two scans
    - has my symmetry improved
    - am i getting better
    - have my scores got any better
    - is my jawline score better than last time
    - has my skin improved since the first scan
    - did i go up since last scan
    - are my scores going up
    - am i improving at all
    - has my skin got better since my last scan
    - compare my last two scans
    - did my score go up
  answer: >-
    I need two finished scans to tell. Take one now and another in a week or so, in the same light,
    and I'll compare them for you.
  subject_id: scan

- id: my-focus
  question: What should I focus on?
  keywords:
    - focus
    - work on
    - improve
    - priority
    - score
    - help me most
    - potential
    - scan
    - goal
    - prioritise
    - attention
    - results
    - concentrate
    - one thing
    - effort
  phrasings:
    - what should i work on first
    - what are my improvement areas
    - what did my scan say to improve
    - how can i improve my score
    - what is my top priority
    - what would help me most
    - how do i raise my potential
    - what do i need to improve
    - give me advice based on my scan
    - what are my goals
    - what should i improve
    - where should i focus
    - what do i need to work on
    - which area needs the most attention
    - what should i prioritise
    - what did the scan recommend
    - how do i get a higher score
    - what can i do to increase my scores
    - what are my areas to improve
    - based on my results what should i do
    - what is the main thing i should change
    - what is the one thing i should fix
    - what should i concentrate on
    - what does my scan say i should work on
    - what are my top improvements
    - what are my tips from the scan
    - what matters most for me
    - which area should i start with
    - how can i boost my scores
    - whats the fastest way to improve my score
    - how can i reach my potential
    - where is my effort best spent
    - based on my results what should i prioritise
    - what are my areas to work on
    - where would my effort be best spent given my scan
    - what does my scan say i need to work on
    - which area should get my attention first
    - what did my scan say i should improve
    - what are my problem areas
  answer: >-
    Take a scan from the Today tab and I'll tell you which areas to focus on. Until then, the habits
    that help almost everyone are gentle cleansing, moisturiser, daily sunscreen and regular sleep.
  subject_id: plan

- id: my-skin-type
  question: What's my skin type?
  keywords: [skin type]
  phrasings:
    - which skin type did i choose
    - what routine suits my skin type
    - what should i use for my skin type
    - what skin type do i have on my profile
    - what skin type am i
    - what is my skin type again
    - remind me of my skin type
    - which products suit my skin type
    - whats best for my skin type
    - what skin type did i put down
  answer: >-
    Your profile doesn't have a skin type yet. To find it, wash with a gentle cleanser and wait an
    hour: shine all over is oily, tightness is dry, a shiny T-zone alone is combination, and
    comfortable is normal. You can save it in Settings.
  subject_id: routine
  skin_note_id: routine

- id: my-face-shape
  question: What's my face shape?
  keywords: [face shape, shape, oval]
  phrasings:
    - what shape is my face
    - how do i find my face shape
    - what does my face shape mean
    - is my face round or oval
    - what suits my face shape
    - tell me about heart shaped faces
    - what face shape am i
    - which face shape did the scan give me
    - what is the shape of my face
    - do i have a round face
    - how can i tell my face shape
    - remind me of my face shape
    - what does an oval face mean
    - what suits a square face
    - what looks good with my face shape
    - what face shape do i have
    - what did the scan say my face shape was
    - wats my face shape again
    - which face shape am i again
  answer: >-
    A scan works out your face shape from its proportions: oval, round, square, heart, oblong,
    diamond or triangle. To estimate it yourself, pull your hair back and compare the widths of your
    forehead, cheekbones and jaw with the length of your face. No shape is better than another; it's
    just a guide for hair and glasses.
  subject_id: face-shape

- id: hair-by-face-shape
  question: Which hairstyle suits my face shape?
  keywords: [haircut, hair, buzz, bob, cut, oblong, diamond]
  phrasings:
    - best haircut for a round face
    - what haircut should i get
    - hairstyles for a square face
    - what hair suits an oval face
    - haircut for a long face
    - would short hair suit me
    - should i get a buzz cut
    - good cut for a heart shaped face
    - what hairstyle would look good on me
    - would a bob suit my face
    - what haircut suits me
    - what hairstyle is best for my face shape
    - which haircut for an oval face
    - i have a round face what hair should i get
    - mens haircut for a square face
    - what hair length suits me
    - hairstyle ideas
    - what cut would flatter my face
    - should i cut my hair short
    - haircuts for a diamond face
    - would a fringe suit my face shape
    - how should i wear my hair
    - what haircut makes your jaw look better
    - my scan says oblong what hair would work
    - what hair works for my face
    - my face is round what haircut
    - what hairstyle for a triangle face
    - would curtain bangs suit a square face
    - what haircut works for a round face
    - which hairstyle would suit me
    - i have a square jaw and face what cut shld i get
    - scan says im oblong what hair would work
    - would curtain bangs work on a square face
    - what haircut would go with my face shape
    - best mens haircut for a heart shaped face
    - wat haircut for round face boy
    - which hairstyles flatter an oblong face
    - got oval on my scan what haircuts work
    - is short hair a good idea with a round face
  answer: >-
    A haircut works by balance. Height on top or long layers lengthen a round face, soft layers and
    texture ease a square jaw, a fringe and side volume shorten a long face, and chin-length
    fullness balances a heart shape; oval suits most styles. Take a scan or tell me your face shape
    and I'll be specific.
  subject_id: face-shape

- id: glasses-by-face-shape
  question: Which glasses suit my face shape?
  keywords: [glasses, frames, aviator]
  phrasings:
    - best frames for a round face
    - what sunglasses should i get
    - glasses for a square face
    - how to choose glasses frames
    - what specs look good on an oval face
    - would round glasses suit me
    - what glasses suit me
    - what frames should i get for my face shape
    - i have a round face which glasses
    - what shape sunglasses for a heart shaped face
    - im getting new glasses what style
    - which frames flatter a long face
    - do aviators suit a round face
    - would cat eye glasses suit me
    - would square or rectangular glasses suit me
    - do oval frames suit me
    - are big glasses ok on me
    - what kind of frames go with a heart shaped face
    - i need new specs what shape should i pick
    - picking glasses tmrw my face is square wat frames
    - what sunglasses go with a diamond face
  answer: >-
    Choose frames that contrast with your face: angular or rectangular glasses for a round face,
    round or oval ones for a square face, deep frames for a long face, and light or rimless ones for
    a heart shape. They should be about as wide as your face. Take a scan or tell me your face shape
    and I'll be specific.
  subject_id: face-shape

- id: beard-by-face-shape
  question: Which beard style suits my face shape?
  keywords: [beard, goatee]
  phrasings:
    - best beard for a round face
    - should i grow a beard
    - would a goatee suit me
    - can a beard make my jaw look better
    - facial hair style for a square face
    - stubble or clean shaven
    - what beard suits me
    - what beard style should i get
    - beard for my face shape
    - would i look better with a beard
    - what facial hair suits a round face
    - which beard shape for a long face
    - which beard for my face shape
    - what beard goes with my face shape
    - what beard shape is best for a long face
    - would a goatee be flattering on a round face
  answer: >-
    Use a beard to balance your proportions: shorter sides and a longer chin for a round face, a
    rounded outline for a square one, and fuller sides with a short chin for a long face. Even
    stubble with a tidy neckline defines almost any jaw. Take a scan or tell me your face shape and
    I'll be specific.
  subject_id: face-shape

- id: brows-by-face-shape
  question: Which brow shape suits my face?
  keywords: [brow]
  phrasings:
    - best eyebrows for a round face
    - arched or straight brows
    - eyebrow shape for a long face
    - what brows suit a square face shape
    - what eyebrow shape suits me
    - which brows for my face shape
    - what brow shape flatters an oval face
    - best brow shape for a square face
  answer: >-
    Stay close to your natural brow shape. A slightly higher arch lengthens a round face, a soft
    curve eases a square or heart-shaped one, and straighter brows balance a long face. Take a scan
    or tell me your face shape and I'll be specific.
  subject_id: face-shape

- id: makeup-by-face-shape
  question: Where should I put blush and contour?
  keywords: [contour, bronzer, blush, highlighter]
  phrasings:
    - how to contour my face shape
    - contouring for a round face
    - where does bronzer go
    - blush placement for my face
    - where to put highlighter
    - how to contour my jaw
    - how do i contour
    - how to apply blush
    - makeup for my face shape
    - how to use bronzer
    - contour tips for a square face
    - how do i contour a round face
  answer: >-
    Sweep a little contour or bronzer under the cheekbones and along the jaw, put blush just above
    it, and tap highlighter on the tops of the cheekbones. Use less than you think and blend well in
    daylight. Take a scan or tell me your face shape and I'll be specific.
  subject_id: face-shape

- id: my-tasks-tomorrow
  question: What's on tomorrow?
  keywords: [tomorrow, next week, coming up, future, week]
  phrasings:
    - what are my tasks tomorrow
    - what do i have to do tomorrow
    - what is in next weeks plan
    - whats coming up in my plan
    - what happens in week 3
    - can i see future days
  answer: >-
    I can only see today's checklist and this week's focus. Open the Plan tab and tap a week to see
    the tasks for any day, tomorrow included.
  subject_id: plan

- id: my-streak
  question: What's my streak?
  keywords: [my streak, streak current, tasks this week, sessions]
  phrasings:
    - what is my streak
    - how long is my streak
    - how many days in a row have i done
    - whats my current streak
    - how many tasks have i done this week
    - how many yoga sessions have i done
    - how did i do yesterday
  answer: >-
    I can only see today's checklist, but your streak is at the top of the Today tab. The Progress
    tab shows it too, with your yoga sessions and the tasks you've done each week.
  subject_id: plan
  is_suggested: false

- id: my-subscription
  question: How do I check my subscription?
  keywords: [am i premium, premium expire, premium end, premium renew]
  phrasings:
    - am i premium
    - do i have premium
    - when does my premium end
    - when does my subscription renew
    - which plan am i paying for
  answer: >-
    Open Settings to check. If you have Premium, "Manage subscription" shows the date that it runs
    until; if you see "Get Premium", you're on the free plan.
  is_suggested: false

- id: face-shapes-explained
  question: What do the face shapes mean?
  keywords: [oblong mean, face shapes, diamond mean, triangle mean]
  phrasings:
    - what does oblong mean
    - what is a diamond face shape
    - what are the different face shapes
    - what does a heart shaped face look like
    - whats the difference between oval and round
    - what does triangle face shape mean
  answer: >-
    Face shapes describe proportions. Oval is a little longer than it's wide, and oblong is longer
    still. Round and square are about as wide as they're long, with a soft or angular jaw. Heart is
    widest at the forehead, diamond at the cheekbones and triangle at the jaw. None is better than
    another.
  subject_id: face-shape

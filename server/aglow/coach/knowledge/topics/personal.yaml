- id: my-tasks-today
  question: What's left today?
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
    - show my checklist
    - today's tasks please
    - anything still unticked?
    - What do I still have to do today?
    - how many tasks have i got remaining
    - Can you read me my to-do list for today?
    - have i finished everything or did i miss one
    - What's on my plan for today?
    - which of today's steps have i already done
    - Today what I must do in my plan?
    - Is there anything outstanding on my list?
    - what's next on my checklist
    - Give me the rundown of today's jobs.
    - I've been running about like a headless chicken since breakfast and lost track of what I ticked. What's still open today?
    - got a free period and nothing to do so tell me which of my tasks i can knock out today
    - How many boxes are still empty? I want a clean sweep today before I let myself watch the match.
    - i know i did the sunscreen and i think i did the yoga, can you check what's left on my list
    - It's my day off and for once I have time to do things properly, so lay out everything the plan wants from me today.
    - My little brother was playing with my phone, so could you tell me which of today's items are marked done and which aren't?
    - just got off the bus, brain is soup, remind me what i'm supposed to get through today
  answer: >-
    You don't have an active plan yet, so there's no checklist today. Take a scan, then tap "Build
    my 30-day plan". Until then, the basics are cleanser, moisturiser and sunscreen in the morning,
    and cleanser and moisturiser at night.
  subject_id: plan

- id: my-tasks-night
  question: What's left tonight?
  phrasings:
    - what's my night routine
    - show me my evening routine
    - what is my routine tonight
    - remind me of my night steps
    - what was my night routine again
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
    - my evening tasks
    - tonight's checklist please
    - pm steps remaining?
    - have i ticked all my night tasks
    - Which bedtime steps are on my plan tonight?
    - what's on my list for tonight
    - Am I finished with tonight's routine?
    - how many evening tasks have i got to go
    - This night what tasks I have in my plan?
    - Read me the night half of my checklist.
    - what am i meant to put on tonight according to my plan
    - Is there anything I haven't done for this evening?
    - I'm in my pyjamas with one eye already shut. What's the remaining stuff on my list before I can sleep?
    - lights out is in ten minutes at this boarding school so quick, what have i got left tonight
    - What does my plan have down for tonight? The dishes are done, the dog's walked, and I'm finally free.
    - i did the cleanser then got distracted by a phone call for an hour, which night steps are still unticked
    - We're going out for dinner and I'll be home late, so tell me now what's waiting on this evening's checklist.
    - Standing at the sink with my headband on, ready for orders, so what are tonight's tasks?
    - about to crash but i've got a nagging feeling there's one more thing on my night list
  answer: >-
    You don't have an active plan yet, so there's no checklist tonight. A good night routine is to
    cleanse, then moisturise. For your own checklist, take a scan and tap "Build my 30-day plan".
  subject_id: plan

- id: my-tasks-morning
  question: What's left this morning?
  phrasings:
    - what's my morning routine
    - show me my morning routine
    - remind me of my morning steps
    - what was my morning routine again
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
    - my morning tasks
    - am checklist please
    - morning steps still to do?
    - this morning's list
    - What do I have to do this morning on my plan?
    - did i tick off all my morning stuff
    - Which of my morning tasks are still open?
    - just woke up, what's first on my checklist
    - Have I finished the morning part of today?
    - how many am tasks are remaining
    - This morning which tasks are for me in the plan?
    - Anything left on my list before I leave for school?
    - show me what my plan says for this morning
    - Is there a morning step I haven't ticked yet?
    - The taxi comes in eight minutes and I've got toast in one hand. What's still on my morning checklist?
    - i washed my face half asleep and can't remember what else i've done, which morning boxes are left
    - What's on for this morning? The house is quiet for once and I'd like to get my tasks done before the kids surface.
    - slept in till eleven but it still counts as morning right, tell me what i've got to tick
    - Coffee is brewing and the cat is fed, so give me this morning's tasks from my plan.
    - Before I head out to the office, please check whether I've missed anything from the morning section.
    - up early for swim practice and want to clear my am list before dad starts honking the horn
  answer: >-
    You don't have an active plan yet, so there's no checklist this morning. A good morning routine
    is cleanser, moisturiser, then sunscreen. For your own checklist, take a scan and tap "Build my
    30-day plan".
  subject_id: plan

- id: my-plan-day
  question: What day am I on?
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
    - how many days left
    - which day of my plan
    - days done so far?
    - How far into the 30 days am I?
    - when does my plan finish
    - Is today day 12 or day 13?
    - what number day is it in my challenge
    - How long have I been on this plan?
    - how many more days until i complete it
    - In which day of the program I am now?
    - Am I nearly at the end of my plan?
    - where am i up to in the thirty days
    - When did I start my current plan?
    - The days have all melted into one since term ended. Which day of the plan have I reached?
    - my mum asked how long i've been doing this glow up thing and i honestly had no idea, what day is it
    - How many days have I got to go? I've promised myself a massage when I get to thirty.
    - i'm crossing the days off on my wall like a prisoner and i think i lost count somewhere
    - I fly to Lisbon in a fortnight and want to know how much of my plan is left to run.
    - My colleague says she's on day nineteen and we began around the same time, so what's my number?
    - feels like i've been at this for a hundred years, please tell me i'm past day 15
  answer: >-
    You haven't started a plan yet. Take a scan, then tap "Build my 30-day plan", and that day
    becomes day 1.
  subject_id: plan

- id: my-plan-week
  question: What's this week's focus?
  phrasings:
    - what's next week's focus
    - what is week 3 about
    - what happens in week 4
    - what was the focus of week 1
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
    - my goal this week
    - this week's theme?
    - weekly actions please
    - What is my plan concentrating on this week?
    - what am i meant to be working on this week
    - Tell me about the current week of my plan.
    - is this week 2 or week 3 for me
    - What are the main actions for my week?
    - give me an overview of this week
    - For this week what is the objective in my program?
    - What's the aim of the week I'm on?
    - new week started, what's it about
    - Can you sum up what my plan has for these seven days?
    - It's Sunday and I'm setting up my bullet journal with far too many highlighters. What's this week's focus in my plan?
    - i think i just rolled into a new week of the plan, what's the big idea for this one
    - What's the headline for this week? I have a packed diary and want to keep one theme in mind.
    - last week was all about getting the basics in, so what has my plan got me doing this week
    - My accountability partner wants my weekly goal by tonight, and I've forgotten what the app set for me.
    - I only ever look at the daily boxes and never the bigger picture, so tell me what this week is meant to achieve.
    - it's half term so i've got loads of time, what's my plan pushing this week
  answer: >-
    You haven't started a plan yet. Take a scan, then tap "Build my 30-day plan": each of its four
    weeks has its own focus and actions.
  subject_id: plan

- id: my-exercise
  question: What's today's exercise?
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
    - my face yoga for today
    - which move today
    - today's face workout?
    - exercise of the day
    - Which face yoga does my plan have for today?
    - what facial exercise am i supposed to do now
    - Can you open today's yoga session for me?
    - is today's exercise a jaw one or an eye one
    - What's the name of my assigned exercise today?
    - show me the yoga move on my checklist
    - Which gymnastic for face I have today?
    - Have I got a face exercise scheduled today?
    - ready for my daily face yoga, which is it
    - What stretch or massage has the plan picked for me today?
    - I've got the office to myself for five minutes, so nobody will see me gurning. Which exercise is it today?
    - yesterday was the cheek one and it made my sister cry laughing, what face yoga have i got today
    - Which move is on for today? My moisturiser's on, my hands are clean and the kettle is taking forever.
    - waiting in the car for my kid to finish karate, might as well do today's face exercise if you tell me what it is
    - The only box I haven't ticked is the yoga one, and I can't recall which exercise I've been set.
    - My wife wants to join in with my facial workout this evening, so what has the plan lined up for us?
    - ad break is on, hit me with whatever face yoga i'm down for today
  answer: >-
    You don't have an active plan yet, so no exercise is set for today. You can still try this free
    face yoga exercise, which takes just a few gentle minutes.
  subject_id: face-yoga
  exercise_ids: [cheek-lift]

- id: my-scores
  question: What are my scores?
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
    - show my scan results
    - what did i get
    - my jawline score?
    - tell me my numbers
    - What was my skin clarity in the last scan?
    - can you go through my latest results
    - What's my potential score right now?
    - how did i score on symmetry
    - Remind me how my scan came out.
    - what's my overall score out of 100
    - Which points I received from my selfie?
    - Could you list all four of my scores?
    - how did my face scan go
    - Give me a breakdown of my most recent stats.
    - I closed the results screen too fast because someone walked in behind me. What were my scores?
    - took my scan on the weekend and the numbers have fallen straight out of my head, read them back to me
    - What did the scan give me? I left my reading glasses downstairs and those little dials are a blur.
    - i'm writing my starting numbers in my diary so i need my clarity, jaw, symmetry and potential
    - I finally worked up the nerve to do the selfie, so go on then, talk me through my results.
    - Before I decide what to buy this month, I'd like to hear where my scores currently stand.
    - feels like results day all over again lol, what marks did my face get
  answer: >-
    You haven't got a finished scan yet. Take one from the Today tab and I can talk you through your
    skin clarity, jawline, symmetry and potential scores.
  subject_id: scan

- id: my-lowest-score
  question: What's my lowest score?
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
    - my weakest area?
    - where did i score worst
    - which number is lowest
    - my bottom score
    - Which of my results came out lowest?
    - what's dragging my overall score down
    - Is my jawline or my clarity the lower one?
    - what category did i do least well in
    - Where did I lose the most points?
    - tell me the weak spot in my scan
    - Which is the most small score of me?
    - What was the poorest result in my last scan?
    - which score has the most room to go up
    - Was symmetry my worst number?
    - Don't sugar-coat it, I teach teenagers and can take anything. Which of my scores is at the bottom?
    - like a report card there's always one subject letting the side down, which one is it in my scan
    - Which measure came last? I remember two decent numbers and one that made me wince, but not which was which.
    - my potential came out lower than i guessed so one of the three must be pulling it down, which
    - In football we always review the weakest part of our game first, so I'd like to know my lowest scan result.
    - I only glanced at the results on the train, and I'm curious which area got the fewest points.
    - bad news first please, what did i score the least on in that selfie thing
  answer: >-
    You haven't got a finished scan yet, so there are no scores to compare. Take one from the Today
    tab and I'll show you where your habits can help most.
  subject_id: scan
  is_suggested: false

- id: my-highest-score
  question: What's my highest score?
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
    - my best result?
    - where did i score best
    - my strongest area
    - top score please
    - Which of my numbers came out on top?
    - what's my best feature according to the scan
    - Is my symmetry higher than my other scores?
    - what category did i do best in
    - Where did I get the most points?
    - tell me the strong point in my results
    - Which is the most big score that I have?
    - What did my scan rate most highly?
    - which of my stats is the best one
    - Was clarity my top mark?
    - It's been a rotten Monday and I could use some good news. Which of my scores is the highest?
    - my nan always says lead with your strengths so what's mine according to the last scan
    - What came first out of my three? I have a hunch it's the jaw, since I got that from my grandfather.
    - making a list of wins for my gratitude journal and i want to put my best scan score in it
    - I always skip straight to the negatives, so for a change tell me where my results were strongest.
    - If my scores were on a podium, I'd like to know which one would be taking home the gold.
    - only tell me the good bit, what did my selfie score the most on
  answer: >-
    You haven't got a finished scan yet, so there are no scores to compare. Take one from the Today
    tab and I'll tell you where you scored highest.
  subject_id: scan

- id: my-progress
  question: Have I improved?
  phrasings:
    - is it even helping
    - is this helping
    - has anything changed since i started
    - what changed since my first scan
    - how does my first scan compare with my latest
    - is my skin better than my first scan
    - first scan vs latest
    - how has my jawline changed since the first scan
    - is the routine helping my skin
    - am i seeing results yet
    - is this working
    - is it working
    - is this working for me
    - is my plan working
    - is my routine working
    - is any of this working
    - is this actually working
    - is this even working
    - is it making a difference
    - am i getting anywhere
    - have my wrinkles improved
    - have my spots improved
    - have my dark marks got better
    - has my skin changed since my first scan
    - since my first scan
    - compare my first and latest scans
    - how far have i come since the start
    - what was my first scan
    - what were my scores in my first scan
    - are my lines any better than before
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
    - did my scores go up
    - How much have I changed since my first scan?
    - is my clarity higher than last time
    - Did anything go up or down between my scans?
    - how am i doing so far
    - Are my results better than when I started?
    - how many points have i gained
    - My face became better from the previous scan?
    - Has my jawline score moved at all?
    - what's the difference between my old and new results
    - Am I trending in the right direction?
    - My hairdresser said I look fresher, but she says that to everyone. Do my scans show any real improvement?
    - just did my second selfie after two weeks of being really good, tell me if it paid off
    - Is there any change in my numbers? I see this face daily, so it's like trying to watch grass grow.
    - i gave up late nights and wore spf every day and i need to know if my scores noticed
    - I'm a spreadsheet person and would like the before and after figures for my own scans, please.
    - Three scans in and I can't remember where I began, so let me know whether I've come on at all.
    - my brother bet me a fiver my score wouldn't rise this month, who's winning
  answer: >-
    I need two finished scans to tell. Take one now and another in a week or so, in the same light,
    and I'll compare them for you.
  subject_id: scan

- id: my-focus
  question: What should I focus on?
  phrasings:
    - what should i work on first
    - what are my improvement areas
    - what did my scan say to improve
    - how can i improve my score
    - what is my top priority
    - what would help me most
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
    - how can i reach my potential
    - where is my effort best spent
    - based on my results what should i prioritise
    - what are my areas to work on
    - where would my effort be best spent given my scan
    - what does my scan say i need to work on
    - which area should get my attention first
    - what did my scan say i should improve
    - what are my problem areas
    - what should i work on
    - my top priority?
    - where do i need improvement
    - personal advice from my scan
    - Based on my results, what needs the most attention?
    - which areas should i concentrate on
    - What would make the biggest difference for me personally?
    - what does my scan say i should do
    - Where should I put my effort?
    - give me tips tailored to my face
    - On what I need to work more, by my results?
    - What are my main focus areas?
    - what do you recommend for me after seeing my scan
    - Which part of my face should I tackle first?
    - I have a limited supply of both time and patience. Going by my scan, where should I spend them?
    - ok i've got all these numbers now but no idea what to do about them, what should i be working on
    - What would you prioritise if you were me? You've seen my results and I trust you more than my mirror.
    - i want to come back after summer looking fresher, so looking at my scan what's the thing to target
    - Between skin, jaw and puffiness I'm being pulled in three directions, and I'd like you to choose my priority.
    - General tips are all very well, but I want to hear what I in particular ought to concentrate on.
    - my coach at athletics gives each of us one thing to work on, can you do that for my face
  answer: >-
    Take a scan from the Today tab and I'll tell you which areas to focus on. Until then, the habits
    that help almost everyone are gentle cleansing, moisturiser, daily sunscreen and regular sleep.
  subject_id: plan

- id: my-skin-type
  question: What's my skin type?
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
    - am i oily or dry
    - my saved skin type?
    - which skin type do i have
    - tell me my skin type
    - What skin type is on my profile?
    - do you know what type of skin i have
    - Did I put combination or normal when I signed up?
    - what have you got me down as, oily?
    - Remind me which kind of skin I've got.
    - is my skin listed as sensitive
    - Which type is my skin, you can say me?
    - What skin type is my plan based on?
    - what does the app think my skin type is
    - Am I a combination skin person?
    - I'm in the chemist and the assistant has just asked my skin type, and my mind has gone blank. What is it?
    - i rushed through the sign up questions at like 1am and don't remember what skin type i picked
    - Which type am I? My aunt is ordering me a gift set and the website makes her choose dry, oily or normal.
    - every bottle says for this or that skin type and i can never remember mine, can you check
    - My friend insists I'm dry and I've always thought I was oily, so what do you have on record for me?
    - I'm filling in a form for a beauty box subscription and need you to tell me my skin type.
    - you keep giving tips for my skin type so what actually is it according to you
  answer: >-
    Your profile doesn't have a skin type yet. To find it, wash with a gentle cleanser and wait an
    hour: shine all over is oily, tightness is dry, a shiny T-zone alone is combination, and
    comfortable is normal. You can save it in Settings.
  subject_id: routine
  skin_note_id: routine

- id: my-face-shape
  question: What's my face shape?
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
    - what suits a square face
    - what looks good with my face shape
    - what face shape do i have
    - what did the scan say my face shape was
    - wats my face shape again
    - which face shape am i again
    - is my face round
    - am i oval or heart
    - tell me my face shape
    - which shape did i get
    - What shape did the scan say my face is?
    - how do i work out my own face shape
    - Do I have a square face or a long one?
    - what do i measure to find my face shape
    - Can you detect which face shape I have?
    - could i be a diamond shape
    - What form has my face, you know it?
    - Remind me what face type my selfie showed.
    - how can i tell my face shape in a mirror
    - Which of the seven shapes am I?
    - I traced my reflection on the mirror in lipstick and it came out like a potato. What shape is my face really?
    - my friends had a whole debate at lunch about whether i'm round or oval and we need a ruling
    - Which face shape do I have? Every magazine guide starts by assuming I know, and at fifty I still don't.
    - i've done three online quizzes and got three different shapes so what does my scan say
    - I have a tape measure and my hair tied back, and I'd like to figure out which shape I am.
    - My forehead is wide and my chin is a bit pointy, and I'm curious what shape that makes me.
    - the barber asked what my face shape was and i just said normal, what should i have said
  answer: >-
    A scan works out your face shape from its proportions: oval, round, square, heart, oblong,
    diamond or triangle. To estimate it yourself, pull your hair back and compare the widths of your
    forehead, cheekbones and jaw with the length of your face. No shape is better than another; it's
    just a guide for hair and glasses.
  subject_id: face-shape

- id: hair-by-face-shape
  question: Which hairstyle suits my face shape?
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
    - haircut for round face
    - what hairstyle suits me
    - best cut for my face shape
    - bangs for a long face?
    - square jaw hairstyles
    - Would a bob work with a heart-shaped face?
    - which fade or cut is good for an oval face guy
    - Do long layers flatter a rounder face?
    - what hair goes with a diamond face shape
    - Can I pull off a pixie cut with my face?
    - should i get a buzz cut with an oblong face
    - Which hair model is fitting for triangle face?
    - What length of hair balances my proportions?
    - recommend a hairdo based on my scan
    - Does height on top make a face look longer?
    - I've had the same haircut since my mum chose it in 2009, and the salon's booked for Thursday. What would suit my face shape?
    - the scan says i'm square and i really want a wolf cut, would that work or make me look like a lego man
    - Which styles soften a strong jaw? I'm donating twelve inches to charity and want what's left to flatter me.
    - my face is long like a horse's in the nicest way and i need a cut that doesn't stretch it more
    - I'm torn between a quiff and a French crop, and I'd like to pick whichever goes best with my shape of face.
    - New city, new job, and I fancy new hair too, something that balances full cheeks and a small chin.
    - everyone's getting mullets and curtains but idk which one goes with a face like mine
  answer: >-
    A haircut works by balance. Height on top or long layers lengthen a round face, soft layers and
    texture ease a square jaw, a fringe and side volume shorten a long face, and chin-length
    fullness balances a heart shape; oval suits most styles. Take a scan or tell me your face shape
    and I'll be specific.
  subject_id: face-shape

- id: glasses-by-face-shape
  question: Which glasses suit my face shape?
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
    - glasses for round face
    - which frames suit me
    - sunglasses for my face shape
    - best specs for square face
    - would aviators suit me
    - What eyeglasses look good on a heart-shaped face?
    - should i get round or rectangular frames
    - Are cat-eye glasses right for an oval face?
    - how wide should frames be compared to my face
    - Which shades flatter a long face?
    - do rimless glasses work on a diamond face
    - What form of spectacles is good for my face?
    - Can you suggest eyewear based on my scan?
    - are big chunky frames ok for a triangle shape
    - How do I choose glasses that balance my features?
    - I tried on forty pairs at Specsavers and looked like a different geography teacher in each. Which frames suit my face shape?
    - just found out i need glasses for the whiteboard and i want ones that go with my round cheeks
    - Wayfarers or something rounder? I have a very angular jaw and I'm buying sunnies for a trip to Australia.
    - sat on my old pair so i'm ordering new frames online with no way to try them, what style fits my face
    - I've worn contacts for a decade and am going back to spectacles, so I need to know which shape would flatter me.
    - My face is long and narrow, and little reading glasses make it look even longer, so what should I look for?
    - i love those harry potter circle frames but not sure they'd work on my shape of face
  answer: >-
    Choose frames that contrast with your face: angular or rectangular glasses for a round face,
    round or oval ones for a square face, deep frames for a long face, and light or rimless ones for
    a heart shape. They should be about as wide as your face. Take a scan or tell me your face shape
    and I'll be specific.
  subject_id: face-shape

- id: beard-by-face-shape
  question: Which beard style suits my face shape?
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
    - beard for round face
    - which beard style suits me
    - goatee for my face shape?
    - facial hair for square jaw
    - stubble or full beard
    - What kind of beard works on a long face?
    - should i keep the sides short if my face is round
    - Which beard shape would define my jaw best?
    - would a moustache suit an oval face
    - What facial hair balances a pointy chin?
    - best beard cut for a diamond or heart face
    - Which style of beard is matching to my face form?
    - Can you recommend a beard from my scan?
    - longer on the chin or fuller on the cheeks for me
    - Does a boxed beard suit a triangle face?
    - I grew everything out over winter and now have a hedge to sculpt. What shape of beard would go with my face?
    - finally got enough facial hair to have options and i want a style that makes my round face look longer
    - Which beard would flatter me? My fiancee has given me until the wedding to find a style or lose it altogether.
    - my head's basically a rectangle and a long beard makes me look like a wizard, what style instead
    - The Turkish barber always asks how I want the beard shaped, and I'd like an answer that suits my proportions.
    - I have a wide, square jaw and can't decide whether a rounded beard or sharp corners would look better on it.
    - torn between a chinstrap, a van dyke and plain stubble, which one goes with my face shape
  answer: >-
    Use a beard to balance your proportions: shorter sides and a longer chin for a round face, a
    rounded outline for a square one, and fuller sides with a short chin for a long face. Even
    stubble with a tidy neckline defines almost any jaw. Take a scan or tell me your face shape and
    I'll be specific.
  subject_id: face-shape

- id: brows-by-face-shape
  question: Which brow shape suits my face?
  phrasings:
    - best eyebrows for a round face
    - arched or straight brows
    - eyebrow shape for a long face
    - what brows suit a square face shape
    - what eyebrow shape suits me
    - which brows for my face shape
    - what brow shape flatters an oval face
    - best brow shape for a square face
    - brow shape for round face
    - which eyebrows suit me
    - straight or arched brows
    - best brows for square face
    - eyebrows for my face shape
    - Would a high arch flatter my face?
    - what brow shape balances a long face
    - Do soft curved eyebrows suit a heart shape?
    - can i pull off straight korean style brows
    - Which eyebrow style goes with an oval face?
    - should my brows be angled or rounded for my face
    - What form of eyebrow is best for diamond face?
    - Can you suggest a brow shape from my scan?
    - do arched brows make a face look slimmer and longer
    - What eyebrow shape works for a guy with a wide face?
    - The threading lady always asks arched or natural, and I panic like it's a quiz show. Which suits my face shape?
    - tried that filter that shows you with different eyebrows and now i can't tell which shape fits my face
    - Which brows soften strong angles? I've got my dad's square jaw and want something that balances it.
    - everyone's shaving the tails off for that flat brow look, would it work on an oblong face like mine
    - My eyebrows have finally grown back after the nineties, and this time I want a shape that suits my face.
    - I copied my favourite actress's arches and they look all wrong on my round face, so what would be better?
    - got heart shaped in my scan and want to know what that means for how my eyebrows should look
  answer: >-
    Stay close to your natural brow shape. A slightly higher arch lengthens a round face, a soft
    curve eases a square or heart-shaped one, and straighter brows balance a long face. Take a scan
    or tell me your face shape and I'll be specific.
  subject_id: face-shape

- id: makeup-by-face-shape
  question: Where should I put blush and contour?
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
    - where does blush go
    - how to contour my face
    - contour for round face
    - highlighter placement?
    - where to put bronzer
    - Where should blusher sit on a long face?
    - how do i contour a square jaw
    - What's the best blush placement for my face shape?
    - does contour go above or below the cheekbone
    - How do I sculpt a heart-shaped face with make-up?
    - apples of the cheeks or higher up for blush
    - In which place I put the rouge and bronzer for oval face?
    - Can you map out contour and highlight from my scan?
    - how much contour should i use so it isn't stripy
    - Where do I apply shimmer to catch the light?
    - I drew the lines like the tutorial and ended up looking like a tiger. Where is contour supposed to go on my face?
    - got a rare beauty blush and a contour stick for my birthday and don't know where either goes on a round face
    - Where should the colour sit? I've been putting blusher in two circles since 1988 and my granddaughter says it's time we talked.
    - those face charts with brown and pink zones are all different and i need the one for a diamond shape
    - I'd like to use bronzer to give my cheeks and jaw some shape for a gala, without it looking like mud.
    - The blush placement that looks lifted on my friend drags my face down, so I assume it depends on face shape.
    - doing my own glam for homecoming and need to know where the highlight, blush and contour each go
  answer: >-
    Sweep a little contour or bronzer under the cheekbones and along the jaw, put blush just above
    it, and tap highlighter on the tops of the cheekbones. Use less than you think and blend well in
    daylight. Take a scan or tell me your face shape and I'll be specific.
  subject_id: face-shape

- id: my-tasks-tomorrow
  question: What's on tomorrow?
  phrasings:
    - what's on day 20
    - what do i have on friday
    - what are my tasks for day 15
    - what's the plan for next monday
    - what are my tasks tomorrow
    - what do i have to do tomorrow
    - what is in next weeks plan
    - whats coming up in my plan
    - what happens in week 3
    - can i see future days
    - tomorrow's tasks please
    - show me tomorrow's checklist
    - what's coming up next week
    - tomorrow's exercise?
    - Can I see what I have to do tomorrow?
    - what's planned for me on saturday
    - Is there a way to look ahead in my plan?
    - what will my list be tomorrow morning
    - Which face yoga do I get tomorrow?
    - can i preview the next few days
    - What tasks I will have the day after today?
    - Will tomorrow night's steps be the same as tonight's?
    - what's on day 20 of my plan
    - Where do I find my upcoming tasks?
    - I'm staying at my dad's tomorrow and need to know what to pack. What will be on my checklist?
    - finished everything today and i'm weirdly keen, give me a sneak peek at tomorrow
    - What has the plan got for me tomorrow? I have a six o'clock train and like to lay things out the night before.
    - going shopping later so i want to see the tasks for the rest of the week in case i need to buy anything
    - I'm the sort who reads the last page of a novel first, so show me what's in store for the coming days.
    - Tomorrow is wall-to-wall with appointments, and I'd like to know in advance how many tasks I'll have to squeeze in.
    - school trip on friday so can you tell me what i'm down to do that day
  answer: >-
    You haven't started a plan yet, so nothing is set for tomorrow. Take a scan, then tap "Build my
    30-day plan".
  subject_id: plan

- id: my-streak
  question: What's my streak?
  phrasings:
    - what's my best streak
    - what is my longest streak
    - how many days have i been on track
    - days on track
    - how many days on track do i have
    - what is my streak
    - how long is my streak
    - how many days in a row have i done
    - whats my current streak
    - how many yoga sessions have i done
    - days in a row?
    - is my streak still alive
    - my current streak count
    - How many days straight have I done?
    - where can i see my streak number
    - Have I hit a seven-day streak yet?
    - how many yoga sessions have i completed
    - What's my run of completed days up to?
    - How many days without break I have now?
    - Can you check my streak for me?
    - what number is my little flame on
    - Am I on a streak at the moment?
    - My Snapchat streak is four hundred days and I want to see how this one compares. What am I on?
    - me and my cousin are competing for the longest run and she claims eleven, what's mine
    - How many consecutive days have I managed? I've promised myself new earrings when I get to fourteen.
    - pretty sure i haven't slipped once since the start of the month, can you tell me my streak
    - I'd like to boast to the family group chat, so I need my exact streak and how many yoga sessions I've done.
    - I've been on a roll lately and wondered how long my unbroken chain has got.
    - woke up in a panic about my streak, just tell me what number it's at
  answer: >-
    You haven't started a plan yet, so there's no streak to count. Take a scan, then tap "Build my
    30-day plan": each day with 80% of its tasks ticked adds one.
  subject_id: plan
  is_suggested: false

- id: my-subscription
  question: How do I check my subscription?
  phrasings:
    - am i premium
    - do i have premium
    - when does my premium end
    - when does my subscription renew
    - which plan am i paying for
    - am i on premium
    - check my subscription
    - when does my premium expire
    - am i on the free plan
    - my renewal date?
    - How can I tell if I'm a paying member?
    - is my subscription still active
    - Which membership tier do I have?
    - how long is left on my premium
    - Where do I see my subscription status?
    - when will i next be billed
    - My account is free or paid, how to know?
    - What date does my membership run until?
    - do i have the pro version or not
    - Has my Premium run out already?
    - I'm going through all my direct debits like a detective this weekend. Am I subscribed to this app or not?
    - my dad said he might upgrade me for my birthday, how do i see if i've got premium now
    - When does my subscription renew? Payday is the twenty-eighth and I like to know what's coming out.
    - i signed up for so many things in january that i can't remember if this one's the free version
    - I believe I bought a year of Premium last spring, and I'd like to confirm the end date.
    - My wife handles the app store account, so I've no idea which level of membership I'm actually on.
    - want to use all the yoga before my paid month is up, how do i find out how many days i've got
  answer: >-
    Open Settings to check. If you have Premium, "Manage subscription" shows the date that it runs
    until; if you see "Get Premium", you're on the free plan.
  is_suggested: false

- id: face-shapes-explained
  question: What do the face shapes mean?
  phrasings:
    - what does oblong mean
    - what is a diamond face shape
    - what are the different face shapes
    - what does a heart shaped face look like
    - whats the difference between oval and round
    - what does triangle face shape mean
    - what are the face shapes
    - oval vs oblong
    - what's a diamond face
    - heart shaped face meaning
    - is one face shape best
    - What's the difference between round and square faces?
    - how many different face shapes are there
    - What does it mean to have a triangle face?
    - which face shape is widest at the cheekbones
    - Can you describe each of the face types?
    - is oval better than the other shapes
    - What is meaning of oblong face, I don't know this word?
    - How are face shapes defined?
    - how do heart and diamond differ
    - What makes a face count as square?
    - The app called me oblong, which sounds like something from a maths lesson. What does that actually mean?
    - i got heart and my friend got oval and we can't see what the difference is supposed to be
    - What do all these shape names describe? As far as I can see, everyone's face is just face-shaped.
    - learning to draw portraits and i need a quick guide to the proportions of each face shape
    - I've just started a hairdressing course and keep muddling triangle, heart and diamond, so please explain them.
    - My result says round, and I'd like to understand what that describes and whether it's a worse one to have.
    - nobody's head is literally a triangle so what are people on about when they say that shape
    - what does an oval face mean
  answer: >-
    Face shapes describe proportions. Oval is a little longer than it's wide, and oblong is longer
    still. Round and square are about as wide as they're long, with a soft or angular jaw. Heart is
    widest at the forehead, diamond at the cheekbones and triangle at the jaw. None is better than
    another.

- id: face-shape-rarity
  question: Which face shape is the rarest?
  phrasings:
    - rarest face shape
    - most common face shape
    - is diamond rare
    - face shape statistics
    - face shape personality
    - unusual face shape
    - how common is an oval face
    - is a heart shaped face rare
    - what percentage of people have a square face
    - which face shape do most people have
    - is my face shape unusual
    - are triangle faces uncommon
    - does face shape say anything about character
    - is a rare face shape a good thing
    - are face shapes scientific
    - how many people have an oblong face
    - what is the least common face type
    - is face reading real
    - are round faces the most typical
    - has anyone counted how common face shapes are
    - my scan said diamond and my friend told me that is the rarest one
    - all three of us got oval so is that just what most people are
    - a video said only two percent of people have my face shape, is that true
    - i took a quiz that says square faces are natural leaders and it seemed silly
    - i have never met anyone else with a triangle face and wonder how common it is
    - different websites name different shapes as the rarest so which is right
    - i am just curious where heart shaped comes in the list of common faces
    - my sister boasts that her face shape is rare and i want to know if that means anything
  answer: >-
    Nobody has reliable figures on how common each face shape is, because the shapes are loose
    styling labels rather than scientific groups. Diamond and triangle are often called the rarest,
    and oval and round the most common, but those are guesses. Many faces sit between two shapes.
    Rare doesn't mean better or worse, and a shape says nothing about personality; it's only a
    starting point for hair and glasses.
  is_suggested: false

- id: my-past-day
  question: How did I do yesterday?
  phrasings:
    - how did day 4 go
    - how did day 15 go for me
    - how was my day 6
    - what did i tick on day 2
    - did i finish day 10
    - how did yesterday go
    - how was yesterday
    - how did i get on yesterday
    - was day 8 on track
    - how did wednesday go
    - how did i do on thursday
    - what did i score on day 14's tasks
    - how many tasks did i do on day 20
    - did i do my routine yesterday
    - did i do my night routine last night
    - how much did i complete yesterday
    - what did i miss yesterday
    - how did day three go
    - what happened on day 11
    - how many days did i skip
    - how did i do on day 3
    - did i finish yesterday
    - how many tasks did i do yesterday
    - what did i get done on monday
    - how was day 12
    - did i complete day 5
    - was yesterday on track
    - what percent did i do yesterday
    - how much did i tick on tuesday
    - did i do everything on saturday
    - how did day 1 go
    - did yesterday count
    - how many did i tick two days ago
    - what about day 7
    - did i miss yesterday
    - how did i do on friday
    - how did sunday go
    - did i miss any days
    - which days did i miss
    - how many days have i missed
    - what was my completion on day 9
    - how did i do the day before yesterday
    - how did i do today
  answer: >-
    You haven't started a plan yet, so there are no days to look back on. Take a scan, then tap
    "Build my 30-day plan".
  subject_id: plan

- id: my-week-completion
  question: How is my week going?
  phrasings:
    - how did last week go
    - how was last week
    - how did week 3 go
    - how did i get on this week
    - how was week one
    - did i do well last week
    - what was my percentage in week 1
    - how did i do this week
    - how many days was i on track last week
    - show me my weeks
    - how is this week going
    - how did week two go
    - how did i do last week
    - how did week 1 go
    - how many tasks have i done this week
    - what's my completion this week
    - how was week 2
    - what percent did i finish last week
    - how much of week 3 did i do
    - what's my weekly completion
    - how many tasks did i get done this week in total
    - how did my first week go
    - how am i doing this week
    - which was my best week
    - how did i do in week one
    - was last week better than this week
    - how much of this week have i completed
    - how was my second week
    - how did week four go
    - what did i complete in week 2
  answer: >-
    You haven't started a plan yet, so there are no weeks to look back on. Take a scan, then tap
    "Build my 30-day plan".
  subject_id: plan

- id: my-shelf
  question: What's on my shelf?
  phrasings:
    - what is on my shelf right now
    - what have i got on my shelf
    - tell me about my shelf
    - my shelf
    - are my products ok together
    - which of my products are paused
    - can i use everything on my shelf
    - check my shelf
    - what serums do i have
    - when should i use the products on my shelf
    - what products do i have
    - list my products
    - which products are on my shelf
    - show my shelf
    - what's in my shelf
    - what do i own
    - which cleanser do i have
    - what moisturiser am i using
    - which of my products do i use at night
    - do any of my products clash
    - is anything on my shelf a problem for me
    - what products have i added
    - which sunscreen is on my shelf
    - remind me what products i use
    - can i use my own products in the plan
    - how do i add a product to my shelf
    - how do i check a label
    - can you check an ingredient list
  answer: >-
    Your shelf is empty. Add the products that you own to My shelf, and your routine will show them
    by name, in the right order. You can also paste a label here and I'll check it.

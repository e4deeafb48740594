- id: scan-method
  question: How does the scan work?
  keywords: [scan, score, analyse, ai, numbers, analysis, measure]
  phrasings:
    - how are my scores calculated
    - what does the ai look at
    - how does the app analyse my face
    - what do the scores mean
    - what does the scan measure
    - how do you work out the numbers
    - explain the scoring
    - how is my score worked out
    - how does the face analysis work
    - what are the scores based on
    - how does the ai score my face
    - where do the scores come from
    - what happens when i scan
    - how do you measure my face
    - how does the scoring work
    - what is the scan actually measuring
    - how do the scores work
    - how does it decide my numbers
    - how does the app come up with my scores
    - what does the scan actually look at
    - how is the overall number worked out
    - how is the score made
    - how does the app measure all this from one photo
    - what does the scan look at
  answer: >-
    The scan maps points on your face in the photo and measures three things, each from 0 to 100:
    skin clarity, jawline definition and symmetry. Your potential score combines them, and your
    proportions give your face shape. Tap a score on your result to see what was measured. They're
    guidance for tracking change, not a rating of you or medical advice.
  subject_id: scan

- id: potential-score
  question: What does the potential score mean?
  keywords: [potential, score, higher other scores]
  phrasings:
    - how is potential calculated
    - is the score how attractive i am
    - what is the overall score
    - what is the potential score
    - what does potential mean
    - what score do most people get
    - does the score rate my looks
    - what counts as a high score
    - why is my potential higher than my other scores
    - why is potential different from the rest
    - what does my potential number mean
    - should i care about my score
    - does the score matter
    - what is potential supposed to mean
    - what exactly does potential represent
    - whats a normal potential score
    - what is potential
  answer: >-
    The potential score is a weighted blend of your other scores: 35% skin clarity, 25% jawline and
    25% symmetry, plus a fixed 15 points. It isn't an attractiveness rating or a ranking, and
    there's no pass mark or average to beat. Use it only as a guide to your own progress from scan
    to scan.
  subject_id: scan

- id: clarity-score
  question: What does the skin clarity score measure?
  keywords: [clarity, skin score]
  phrasings:
    - how do i raise my skin clarity
    - what is skin clarity
    - how to improve my skin score
    - why is my clarity score low
    - what affects clarity
    - what does skin clarity mean
    - how can i increase my clarity
    - how is skin clarity scored
    - how do i get a better clarity score
    - what lowers skin clarity
    - how can i get my clarity score up
    - why is my skin clarity only 58
    - what counts towards skin clarity
  answer: >-
    Skin clarity measures spots, dark marks, redness and unevenness on the skin in your photo, and
    never your skin colour. It's the score that habits change most: gentle cleansing, moisturiser,
    daily sunscreen and not picking, over six to eight weeks. Scan with a clean face in even light
    so that results are comparable.
  subject_id: scan

- id: jawline-score
  question: What does the jawline score measure?
  keywords: [jaw]
  phrasings:
    - how do i raise my jawline score
    - why is my jaw score low
    - how is jawline definition scored
    - does a beard affect my jawline score
    - what does my jawline score mean
    - how can i increase my jawline score
    - what affects the jaw score
    - can my jawline score go up
    - is my jawline score ok
  answer: >-
    The jawline score measures how defined the outline of your jaw is in the photo. That's mostly
    bone structure, so expect it to move only a little. Puffiness, posture, a beard and camera angle
    can all shift it, so scan with the phone at eye level and your head straight. It's a guide, not
    a verdict on your face.
  subject_id: scan
  exercise_ids: [jawline-sweep]

- id: symmetry-score
  question: What does the symmetry score measure?
  keywords: [symmetry]
  phrasings:
    - why is my symmetry score low
    - how is symmetry calculated
    - how do i raise my symmetry score
    - does tilting my head affect symmetry
    - what does the symmetry score mean
    - how can i increase my symmetry score
    - what affects the symmetry number
    - can my symmetry score go up
  answer: >-
    The symmetry score compares the left and right sides of your face across its midline. Nobody is
    perfectly symmetrical, and the score mostly reflects bone structure, so it changes little. A
    turned head or a one-sided expression can lower it, so look straight at the camera with a
    relaxed face.
  subject_id: scan

- id: score-changes
  question: Why do my scores change between scans?
  keywords: [score, scan, drop, results, fluctuate]
  phrasings:
    - why did my score go down
    - i got a different score on the same day
    - my score dropped even though i did everything
    - why hasnt my score changed
    - does lighting affect my score
    - why is my score different every time
    - my score is lower than last week why
    - why did my results change
    - my scores keep going up and down
    - why did my skin clarity drop
    - i scanned again and got a worse score
    - my score is stuck
    - i scanned twice and got different numbers
    - why is my score lower in different lighting
    - why does my jawline score change between photos
    - why do i get different results each scan
    - can my score go down
    - is it normal for scores to fluctuate
    - why did my score get worse
    - my score dropped overnight
    - my score went down by five points
    - two scans gave different scores
    - scanned twice and got two different numbers why
    - my score went down 3 points this week why
    - whys my jawline score lower in different lighting
    - score dropped 4 points overnight wth
    - two scans an hour apart gave different scores
  answer: >-
    Small changes of a few points usually come from lighting, angle, distance or expression rather
    than your face, and skin also varies from day to day with sleep and hormones. For a fair
    comparison, scan in the same place and light, at the same time of day. Look at the trend over
    several weeks; one lower score doesn't mean your effort isn't working.
  subject_id: scan

- id: scan-accuracy
  question: How accurate is the scan?
  keywords: [accurate, trust, scan, analysis, biased, score, reliable]
  phrasings:
    - can i trust the scores
    - is the analysis real or random
    - is the scan fair to dark skin
    - does the scan work on all skin tones
    - is the ai biased
    - i think the scan got my face wrong
    - is the scan reliable
    - are the scores real
    - how much should i trust my results
    - can the ai be wrong
    - is the face analysis accurate
    - does my skin colour affect my score
    - is the scan accurate
    - how accurate are the scores
    - is this app accurate
    - how much faith should i put in the scores
    - is this scan even accurate
    - how much faith should i put in these scores
    - is the score just made up
    - are the scores random
  answer: >-
    The scores are measured from your photo, never random, and the same photo always gives the same
    result. The scan is designed to treat all skin tones equally, and skin colour is never scored.
    Still, it's an estimate from one picture: lighting and angle can shift it, and it isn't
    clinically validated. Treat it as a guide to trends.
  subject_id: scan

- id: scan-tips
  question: How do I take a good scan photo?
  keywords: [scan, selfie, gallery]
  phrasings:
    - best lighting for the scan
    - what time of day should i scan
    - how do i take a scan
    - how do i get the most accurate scan
    - tips for taking the scan selfie
    - what lighting should i scan in
    - how far should i hold the phone for the scan
    - how should i pose for the scan
    - any tips for getting a good selfie for the scan
    - does it matter what lighting i scan in
    - where should i stand for the best scan
    - can i use an old photo
    - can i use a photo from my gallery
    - can i use the back camera for the scan
  answer: >-
    Face a window or other soft, even light, and hold the phone at eye level, about an arm's length
    away. Look straight ahead with a relaxed expression and your hair off your face, without filters
    and ideally without make-up. Glasses, beards and head coverings are fine, as is a recent gallery
    photo. Use the same spot and time of day for each scan.
  subject_id: scan

- id: scan-rejected
  question: Why was my scan rejected?
  keywords:
    - scan
    - face detected
    - camera
    - upload
    - more light
    - rejected
    - accept
    - find my face
    - blurry
    - wont take
    - face found
  phrasings:
    - my scan failed
    - it says no face detected
    - the scan isnt working
    - the camera button is greyed out
    - it keeps saying more light
    - photo wont upload
    - camera wont open in the app
    - why wont it scan my face
    - the app cant find my face
    - my selfie keeps getting rejected
    - scan is stuck on analysing
    - i get an error when i scan
    - it says my photo is too dark or blurry
    - the app wont take my picture
    - it keeps telling me no face found
    - it wont accept my photo
    - keeps telling me no face found
  answer: >-
    A scan needs exactly one face, sharp, well lit, fully in the frame and looking ahead; the
    message tells you what was missing. Wipe the lens, face a window and try again. If the camera
    won't open, allow it in your phone's settings or pick a gallery photo. Failed and rejected scans
    don't use up your allowance.
  subject_id: scan

- id: scan-frequency
  question: How often can I scan?
  keywords: [scan, rescan]
  phrasings:
    - when can i scan again
    - how many scans do i get
    - why cant i take another scan
    - how often should i rescan
    - what is the scan limit
    - when is my next scan
    - should i scan every day
    - how many times can i scan
    - when can i do another scan
    - why do i have to wait 7 days to scan
    - can i rescan today
    - how often should i take a new scan
    - how long until i can scan again
    - how long do i have to wait between scans
    - when do i get my next scan
    - y cant i scan again today
    - how many scans am i allowed
  answer: >-
    Free members get one scan every 7 days, and Premium members up to 3 a day. The Scan screen shows
    when your next one opens. Once a week is plenty, because skin changes slowly and daily scans
    mostly show differences in lighting.
  subject_id: scan

- id: hide-scores
  question: Can I hide my scores?
  keywords: [hide, numbers, score]
  phrasings:
    - i dont want to see numbers
    - turn off the scores
    - use the app without scores
    - how do i show my scores again
    - can i turn the numbers off
    - i would rather not see my score
    - how do i hide the ratings
    - is there a mode with no scores
    - is there a way to not see the scores
  answer: >-
    Turn on "Hide scores" in Settings, and the numbers and chart disappear everywhere, including in
    my replies. Your tips, plan and streak all stay, and you can switch it back whenever you like.

- id: plan-explained
  question: How does the 30-day plan work?
  keywords: [plan, 30 days, weeks, task]
  phrasings:
    - how is my plan made
    - how do i get a plan
    - what are the four weeks
    - where do i find my plan
    - is 30 days enough to see a change
    - what is the 30 day plan
    - whats in the plan
    - explain the plan
    - how do i start my plan
    - how do you choose my tasks
    - what does the plan include
    - can i do the tasks in any order
    - do i have to do tasks at a set time
    - what are the weekly themes
    - why is it 30 days
    - how many tasks are there each day
    - whats actually in the 30 day plan
    - can i do the tasks in a different order
    - how is my plan put together
    - is the plan personalised
    - how long does the plan take each day
  answer: >-
    After a scan, tap "Build my 30-day plan". It's made from your results, skin type, goals and age,
    and split into four weeks, each with its own focus. Every day has a short morning and night
    checklist and one face yoga exercise, on the Today tab. Do what you can: 30 days builds the
    habits and brings the first changes.
  subject_id: plan

- id: plan-change
  question: Can I change or restart my plan?
  keywords: [plan, task, start over, customise]
  phrasings:
    - how do i get a new plan
    - can i edit my tasks
    - reset my plan
    - can i pause the plan
    - i dont have a product thats in my plan
    - can i swap a task
    - make another plan from my new scan
    - how do i restart the plan
    - can i start over from day one
    - i want a different plan
    - can i customise my routine in the app
    - how do i add my own task
    - can i remove a task i dont like
    - can i swap a task i dont like
    - can i pause my plan while im on holiday
    - can i start the plan again from day 1
    - can i redo my plan
  answer: >-
    Tasks can't be edited and a plan can't be paused, but you can skip anything that doesn't suit
    you. Building a plan from a newer scan replaces the current one and starts again at day 1, after
    you confirm. A free account includes one plan, and further plans need Premium.
  subject_id: plan

- id: plan-end
  question: What happens after day 30?
  keywords: ["30", finished, plan, maintain, month]
  phrasings:
    - i finished the plan what next
    - what do i do when the 30 days are over
    - should i keep going after the plan ends
    - how do i maintain my results
    - what comes after the plan
    - what happens when my plan finishes
    - ive completed all 30 days
    - whats next after the month ends
    - can i continue after 30 days
    - what do i do once the month is up
    - and once the thirty days have elapsed
  answer: >-
    Your plan is marked complete and the Today tab shows a summary. Take a new scan to see what has
    changed, and keep the basics going: cleanser, moisturiser, sunscreen and sleep. Results last as
    long as the habits do. With Premium, you can build a fresh plan from the new scan.
  subject_id: plan

- id: streaks
  question: How do streaks work?
  keywords: [streak, completion]
  phrasings:
    - why did my streak reset
    - what counts as a streak day
    - how do i keep my streak
    - i lost my streak
    - how is weekly completion worked out
    - can i get my streak back
    - what is a streak
    - why is my streak zero
    - how many tasks do i need for my streak
    - will i lose my streak if i miss a day
    - my streak disappeared
    - my streak went back to zero
    - why did i lose my streak
    - do i lose my streak if i skip yoga
    - does skipping one task break the streak
    - do i need to finish everything for the streak
    - whyd my streak go back to zero
    - how does the streak thing work
    - wat do i need to do to keep my streak alive
    - whats the rule for streaks
  answer: >-
    Your streak counts the days in a row on which you did at least 80% of your tasks, and an
    unfinished today doesn't break it. You can still tick yesterday's tasks, which can restore it.
    You'll find your streak on the Today tab, and weekly completion, tasks done out of that week's
    total, in Progress.
  subject_id: plan

- id: ticking
  question: How do I tick off tasks?
  keywords: [tick, log, mark, checklist, check off, untick]
  phrasings:
    - can i tick yesterdays tasks
    - i ticked something by mistake
    - why cant i tick tomorrow
    - how do i log my routine
    - how do i mark the yoga task done
    - where is my checklist
    - how do i check off a task
    - i forgot to tick yesterday
    - can i untick something
    - how do i mark things complete
    - can i log a past day
    - i forgot to check off yesterdays tasks can i still do it
    - forgot to check off yesterdays stuff can i still do it
  answer: >-
    Tap a task's box on the Today tab to tick it, and tap again to undo. You can tick tasks for
    today and yesterday only; switch to Yesterday on that tab to catch up. Finishing any face yoga
    exercise ticks the day's yoga task for you.
  subject_id: plan

- id: progress-tracking
  question: How do I track my progress?
  keywords: [progress, compare, before and after, scan, chart, graph]
  phrasings:
    - how do i compare two scans
    - where are my before and after photos
    - where can i see my old scans
    - where is the score chart
    - how does compare work
    - how can i see my progress
    - where is my scan history
    - how do i see before and after
    - can i compare my photos
    - should i take progress pictures
    - where is the graph
    - where can i see before and after pics
  answer: >-
    Open the Progress tab for your score chart, streak, weekly completion and past scans. Compare,
    part of Premium, shows two scans side by side with the change in each score. Photos taken in the
    same light and position give the fairest before and after.
  subject_id: scan

- id: reminders
  question: How do I set reminders?
  keywords: [reminder, notification, remind, notify, ping, alert]
  phrasings:
    - change my notification time
    - turn off notifications
    - can you remind me to do my routine
    - im not getting reminders
    - can i get a reminder
    - how do i change the reminder time
    - stop the notifications
    - can the app notify me in the morning
    - can it ping or alert me to do my routine
    - can the app remind me at night
    - can it ping me at 10pm to do my routine
  answer: >-
    Open Settings and choose a time for your morning and night reminders, or switch either one off.
    If they don't arrive, check that notifications are allowed for Aglow in your phone's settings. A
    time just before you brush your teeth works well.

- id: premium
  question: What do I get with Premium?
  keywords: [premium, free, locked, pay, upgrade, subscription, unlock, paid version, cost]
  phrasings:
    - is the app free
    - is premium worth it
    - do i have to pay
    - what is included in the free version
    - how do i upgrade
    - what does premium include
    - is there a paid version
    - how do i unlock all the exercises
    - what is the difference between free and premium
    - what do you get if you pay
    - is it worth paying for premium
    - whats locked behind premium
    - do i need premium
    - should i get premium
  answer: >-
    Free includes one scan every 7 days, one 30-day plan, three face yoga exercises and 10 coach
    messages a day. Premium unlocks the full yoga library, Compare, new plans, 3 scans a day and 200
    messages a day. The price is shown on the Premium screen before you buy, and the free plan is
    complete without it.
  is_suggested: false

- id: subscription
  question: How do I cancel my subscription?
  keywords:
    - subscription
    - refund
    - purchase
    - paid
    - charged
    - cancel
    - premium
    - unsubscribe
    - money back
    - renewal
  phrasings:
    - how to get a refund
    - stop being charged
    - manage my subscription
    - what happens when premium ends
    - how do i cancel premium
    - i want my money back
    - how do i unsubscribe
    - cancel my membership
    - why was i charged
    - how do i stop auto renewal
    - i want to cancel premium
    - how do i terminate my subscription
  answer: >-
    To cancel, open Settings and tap "Manage subscription", which takes you to the App Store or
    Google Play. They handle refunds too. You keep Premium until the paid period ends, and your data
    stays afterwards. Deleting the app or your account doesn't cancel billing.
  is_suggested: false

- id: chat-limit
  question: How many messages can I send?
  keywords: [message, chat, question]
  phrasings:
    - what is the chat limit
    - when do my messages reset
    - why is there a message counter
    - how many questions do i get a day
  answer: >-
    Free members can send 10 messages a day and Premium members 200, and the count resets at
    midnight, your time. The "Need support now?" link always works, even when you've reached the
    limit.

- id: privacy
  question: What happens to my photos and data?
  keywords:
    - data
    - private
    - privacy
    - photo
    - selfie
    - stored
    - app
    - parents
    - information
    - access
    - other people
    - anyone read
  phrasings:
    - who can see my selfies
    - is my data private
    - do you sell my data
    - are my photos stored
    - are these chats private
    - can my parents see my messages
    - is my face used to train ai
    - is this app safe
    - do you keep my photos
    - where are my selfies stored
    - is my information safe
    - who has access to my scans
    - do you share my pictures with anyone
    - can other people see my score
    - does anyone read my messages
    - what do you do with my face data
    - who gets to see my face pics
    - are my selfies shared with anyone
    - is my selfie saved
    - r my pics private
    - is my photo sent anywhere
  answer: >-
    Your photos are analysed and stored on Aglow's own servers, without location details, and aren't
    sent to an outside AI service. Other members can't see your photos, scores or chats, though
    anyone using your signed-in phone could. You can delete any scan from Progress, and export or
    delete all your data in Settings.

- id: delete-data
  question: How do I delete my data?
  keywords: [delete, erase, account, data, remove my photo, history, wipe]
  phrasings:
    - delete my account
    - remove my photos
    - erase everything
    - how to clear my chat history
    - i want to delete my account
    - how do i close my account
    - can you erase my photos
    - how do i remove all my information
    - wipe my data
    - how can i wipe my account
    - i would like all of my data erased
    - how do i get rid of my account
    - how do i delete everything
    - close my account
    - can i clear the chat
    - how do i delete my messages
  answer: >-
    Go to Settings, choose "Delete my data" and type DELETE to confirm. That signs you out and
    permanently erases your account, photos, scans, plans and messages; you can export a copy from
    Settings first. To remove a single scan, open it from Progress. A subscription has to be
    cancelled separately in your app store. Chat messages can't be deleted on their own.

- id: profile
  question: How do I edit my profile?
  keywords: [profile, skin type, goal, name, birth year, app]
  phrasings:
    - change my skin type in the app
    - update my goals
    - change my name
    - i entered the wrong birth year
    - how old do you have to be to use this app
    - i picked the wrong skin type
    - how do i set a goal
    - how do i change my goals
    - why do you need my birth year
  answer: >-
    Open Settings and edit your profile to change your display name, skin type or goals. I use the
    changes straight away, and so does any new plan. Your birth year keeps advice right for your
    age, and can't be changed after setup; members must be at least 13.

- id: account-access
  question: What if I forget my password?
  keywords: [password, log in, sign out]
  phrasings:
    - reset my password
    - i cant log in
    - how do i reset my password
    - the reset code didnt arrive
    - how do i sign out
    - how do i change my password
    - locked out of my account
  answer: >-
    Choose "Forgot password" on the sign-in screen, and we'll email you a six-digit code to set a
    new one. It lasts ten minutes, so check your spam folder if it's slow. You can sign out from
    Settings.

- id: offline
  question: Does the app work offline?
  keywords: [offline, internet, wifi, airplane, sync, connection]
  phrasings:
    - can i use it without internet
    - will my ticks save with no wifi
    - does it work in airplane mode
    - my ticks havent synced
    - do i need internet to use the app
    - can i do my checklist offline
    - does face yoga work without a connection
    - can i tick stuff off without wifi
    - will the app work on the plane
    - can i use it with no signal
    - will it work on the plane
  answer: >-
    Your checklists, plan, face yoga and progress all work offline, and ticks sync by themselves
    once you're connected again. Scans and chat need the internet; a message that didn't send stays
    there for you to retry.

- id: report-reply
  question: How do I report a reply?
  keywords: [report, answer, asked, helpful, useless]
  phrasings:
    - that answer was wrong
    - you didnt answer my question
    - thats not what i asked
    - that wasnt helpful
    - you are useless
  answer: >-
    Sorry about that. Try asking again in a short sentence that names the product or area, such as
    "How often should I exfoliate?" If a reply of mine was wrong or upsetting, tap the flag beside
    it to report it.
  is_suggested: false

- id: who-is-it-for
  question: Who is Aglow for?
  keywords: [aglow, this app, man use, for girls, for men, age limit]
  phrasings:
    - can guys use this too
    - is this app only for girls
    - is this for men as well
    - can boys do this plan
    - am i too old for this app
    - what is the age limit for the app
    - what is aglow
    - what does this app do
    - is this app ok for a 14 year old
    - does it work for non binary people
    - how do i use this app
    - im new here where do i start
    - is this app just for kids
    - im 50 is this app for me
    - is this only for teenagers
  answer: >-
    Aglow is for anyone aged 13 or over, of any gender and skin tone. Take a scan from the Today
    tab, and it builds a 30-day plan of skincare, face yoga and habits that fits your skin type,
    goals and age. I'm here for questions along the way, including shaving, beards and make-up.

- id: good-score
  question: What counts as a good score?
  keywords: [score, average]
  phrasings:
    - what is a good score
    - is 70 a good score
    - what is the average score
    - can i get 100
    - is 65 a bad score
    - is a potential of 80 good
    - is 72 a good score
    - is 55 bad
    - whats the average score
    - is my score low
    - how do i compare to other people
    - can you get 100
    - what score should i aim for
    - i got 64 is that ok
    - my friend scored higher than me
    - does a low score mean anything
    - is 81 high
    - is 60 low
    - is 70 good
    - is that a good score
    - is my score good or bad
    - is 45 terrible
    - is 90 rare
    - what is a normal score
    - is a potential of 68 bad
    - is that a bad score
    - is that a low scan score
  answer: >-
    There's no good or bad score, no pass mark and no average to beat. Scores describe one photo so
    that you can follow your own change, and light and angle move them by a few points, so they
    can't be compared between people. If the numbers aren't helping, you can turn on "Hide scores"
    in Settings.
  subject_id: scan

- id: raise-score
  question: How can I raise my scores?
  keywords: [raise score, increase score, score higher, score up, boost score, improve score]
  phrasings:
    - how do i get my score up
    - how can i increase my potential score
    - how to get a higher score next scan
    - what will boost my score the most
    - how do i improve my score
    - fastest way to raise my numbers
    - what would make my score go up
    - how do i get better scores
    - how do i raise my score
  answer: >-
    Skin clarity is the score that habits move most, and it counts most towards your potential
    score: cleanse gently, moisturise, wear sunscreen and leave spots alone for six to eight weeks.
    Jawline and symmetry are mostly bone structure, so they change little. Scan in the same soft
    light each time for a fair reading.
  subject_id: scan

- id: retake-scan
  question: Can I retake my scan?
  keywords: [redo scan, retake, scan again, another scan, new scan]
  phrasings:
    - can i redo my scan the lighting was bad
    - i blinked in my scan can i do it again
    - i want to retake my selfie
    - my scan photo was bad can i take another
    - if i delete my scan can i scan again
    - does a failed scan count
    - my hair was in my face can i do another scan
    - i messed up my scan
    - can i do the scan over
    - i used the wrong photo
  answer: >-
    A rejected or failed scan costs nothing, so you can retake it straight away. A finished scan
    counts even if you delete it: the next opens after 7 days on the free plan, and Premium has 3 a
    day. The Scan screen shows when. Your plan is still useful from an imperfect photo.
  subject_id: scan

- id: scan-wearing
  question: Can I scan with glasses, make-up or a beard?
  keywords:
    - scan glasses
    - scan makeup
    - scan beard
    - scan hijab
    - scan filter
    - scan braces
    - scan smile
    - scan fringe
  phrasings:
    - should i wear makeup for my scan
    - do i take my glasses off for the scan
    - can i scan with a beard or hijab
    - does makeup affect the scan
    - can i scan with glasses on
    - can i do the scan with glasses on
    - should i take my makeup off for the scan
    - does a beard affect the scan
    - can i scan wearing a hijab
    - should i smile in the scan
    - does makeup change my score
    - can i use a filtered photo for the scan
  answer: >-
    You can scan with glasses, a beard or a head covering, as long as your face is visible. Make-up
    and filters hide your skin, so a bare face gives the truest skin clarity, and a beard can shift
    the jawline reading. Keep a relaxed expression, and wear the same things each time so that scans
    compare fairly.
  subject_id: scan

- id: scan-wrong
  question: My scan result looks wrong. Why?
  keywords: [scan wrong, face shape wrong, result wrong, score wrong, face shape changed, disagree]
  phrasings:
    - i think the scan got my face shape wrong
    - it says round but i think im oval
    - my face shape changed between scans
    - my skin is clear but the clarity score is low
    - these results dont look right
    - the scan says i have spots but i dont
    - no way my face is square
    - my face isnt round the scan is wrong
  answer: >-
    A scan is an estimate from one photo. Shadows can read as marks, a close or tilted phone changes
    proportions, and many faces sit between two shapes. Next time, face a window with the phone at
    eye level and arm's length. For hair or glasses advice, tell me the face shape you think fits
    and I'll use that.
  subject_id: scan

- id: scan-others
  question: Can I scan someone else?
  keywords:
    - scan friend
    - scan someone
    - scan sister
    - scan boyfriend
    - scan brother
    - share account
    - scan celebrity
  phrasings:
    - can i scan my friends face
    - can my sister use my account
    - can i upload a photo of someone else
    - can two people share one account
    - can i scan a celebrity
  answer: >-
    Please scan only your own face. Every scan joins your progress and can shape your plan, and
    other people's photos are theirs to share. Anyone aged 13 or over can make a free account of
    their own.
  subject_id: scan
  is_suggested: false

- id: send-photo
  question: Can I send you a photo?
  keywords: [send photo, see my face, look at my, show you]
  phrasings:
    - can i send you a picture of my skin
    - can you see my face
    - can you look at my photo
    - can i show you my products
    - how do i attach an image in the chat
    - can you see my selfie
  answer: >-
    I can't see photos, and this chat takes text only. I do know the results of your latest scan and
    today's checklist. Describe what you've noticed, or name the main ingredients of a product, and
    I'll help from there.
  is_suggested: false

- id: price
  question: How much does Premium cost?
  keywords:
    - premium cost
    - premium much
    - price
    - trial
    - discount
    - family plan
    - promo
    - monthly yearly
    - subscription much
    - student
  phrasings:
    - how much does premium cost
    - does this app cost money
    - how much is premium
    - is there a student discount
    - do you have a family plan
    - is there a free trial
    - is it monthly or yearly
    - do you have a promo code
    - can i get premium for free
    - how much is the subscription
    - how much is it a month
    - how much does aglow cost
    - what does the app cost per year
    - how expensive is premium
  answer: >-
    Premium is a monthly or yearly subscription, and "Get Premium" in Settings shows the price in
    your currency before you buy. Payment goes through the App Store or Google Play, and there are
    no student or family rates. The free plan has no time limit. If someone else pays for your
    phone, ask them first.

- id: restore-purchase
  question: I paid but Premium is still locked. What do I do?
  keywords:
    - restore
    - paid locked
    - premium missing
    - premium not showing
    - bought premium
    - paid premium
    - charged locked
  phrasings:
    - restore my purchase
    - i paid but dont have premium
    - i paid and its still locked
    - how do i restore my purchase
    - premium isnt showing on my new phone
    - i bought premium but nothing changed
    - my subscription disappeared
    - i got charged but everything is still locked
  answer: >-
    Open Settings, tap "Get Premium", then "Restore purchase". Check that you're online, and signed
    in to the same Aglow account and the same App Store or Google Play account that you bought it
    with. A payment that's waiting for approval unlocks Premium once it goes through.

- id: other-phones
  question: Can I use Aglow on another phone?
  keywords:
    - two phones
    - new phone
    - another phone
    - another device
    - ipad
    - tablet
    - reinstall
    - change phones
    - android iphone
  phrasings:
    - how do i log in on a new phone
    - will i lose my progress if i change phones
    - can i use the app on two phones
    - will i lose my progress if i get a new phone
    - does it work on my ipad
    - if i reinstall the app do i keep my streak
    - moving from android to iphone
    - can i log in on another device
    - will my stuff transfer to my new phone
    - does my account sync between devices
    - i lost my phone is my plan gone
  answer: >-
    Sign in with the same account on any phone, and your profile, scans, plan, ticks and chat come
    with you. You can be signed in on more than one at a time. Before you change phones or
    reinstall, open the app while online so that your latest ticks are saved.

- id: find-settings
  question: Where are the settings?
  keywords: [settings, dark mode, light mode, language, theme, email]
  phrasings:
    - where is settings
    - how do i get to settings
    - is there a light mode
    - can i change the language
    - how do i change my email
    - what can i change in settings
    - can i change the theme
    - i cant find the settings
    - where is my profile
  answer: >-
    Settings opens from the button at the top of the Today tab. There you can edit your name, skin
    type and goals, set reminders, hide scores, manage Premium, and export or delete your data. Your
    email and birth year can't be changed, and the app has one look and is in English only.

- id: export-data
  question: How do I download my data?
  keywords: [export, download, copy data, save photos]
  phrasings:
    - can i download my data
    - can i export my data
    - how do i save my scan photos
    - i want a copy of everything you have on me
    - can i download my progress pictures
    - how do i back up my data
    - can i get all my photos out of the app
  answer: >-
    Open Settings and tap "Export my data". You'll get a zip file with your photos, scans, plans and
    messages, which you can save or share. Nothing is removed from your account.

- id: delete-scan
  question: How do I delete a scan?
  keywords: [delete scan, delete photo, delete selfie, remove scan, remove selfie]
  phrasings:
    - how do i delete a scan
    - can i delete just one scan
    - remove an old selfie
    - how do i get rid of a scan photo
    - i want to delete my last scan
    - does deleting a scan delete my plan
  answer: >-
    Open the scan from the Progress tab, and tap the bin at the top of its result. That erases its
    photo and scores for good, while your plan and streak stay. It doesn't give the scan back to
    your allowance.
  subject_id: scan

- id: yoga-library
  question: Where are the face yoga exercises?
  keywords:
    - library
    - exercise locked
    - more exercises
    - exercise free
    - which exercises
    - player
    - vibration
  phrasings:
    - where do i find the exercises
    - why are some exercises locked
    - which exercises are free
    - how many face yoga exercises are there
    - can i pause an exercise
    - how do i turn off the vibration in the player
    - can i do a different exercise than the one in my plan
    - why can i only open 3 exercises
    - how do i unlock the other exercises
  answer: >-
    The Yoga tab has 20 exercises of one to four minutes, for jawline, puffiness, lift and general
    relaxation. Jawline sweep, Under-eye glide and Cheek lift are free, and Premium unlocks the
    rest. The player can pause, skip a step or turn off vibration, and finishing any exercise ticks
    today's yoga task.
  subject_id: face-yoga

- id: task-help
  question: What does a task in my plan mean?
  keywords:
    - task mean
    - task why
    - task how
    - why plan
    - task instructions
    - task product
    - skip plan
    - skip task
  phrasings:
    - i dont understand one of my tasks
    - why is this task in my plan
    - how do i do the task on my checklist
    - where are the instructions for a task
    - my plan says to use something i dont have
    - do i have to do every task
    - do i have to do the tasks in order
    - can i skip part of the plan
    - is it ok to skip a step in my plan
  answer: >-
    Tap a task's name on the Today tab to see how to do it and why it's there. Tasks are listed in
    the order to do them. Skip any that you lack the product for or that irritates your skin: 80% of
    a day's tasks keeps your streak. You can also ask me about any step by name.
  subject_id: plan

- id: app-problem
  question: The app isn't working. What can I do?
  keywords:
    - crash
    - app not working
    - glitch
    - frozen
    - bug
    - wont load
    - app slow
    - contact
    - customer service
  phrasings:
    - i found a bug in the app
    - the app keeps crashing
    - my plan wont load
    - the screen is frozen
    - i found a bug
    - how do i contact the team
    - my ticks arent saving
    - the app is glitching
    - can i talk to customer service
  answer: >-
    Sorry about that. Check your connection, close and reopen Aglow, and install any update from
    your app store. Ticks are kept on your phone and sync once you're back online. If it carries on,
    the Privacy notice in Settings has the email address of the people who run Aglow.
  is_suggested: false

- id: day-reset
  question: When does a new day start?
  keywords: [reset, midnight, time zone, new day]
  phrasings:
    - what time does the day reset
    - when do my tasks refresh
    - i did my night routine after midnight
    - can i do tomorrows tasks today
    - what happens if i change time zone
    - can i tick tasks in advance
  answer: >-
    A new day starts at midnight, your time, and so do your checklist and coach messages. If you
    finish your night routine after midnight, switch to Yesterday on the Today tab to tick it. Tasks
    can't be ticked in advance.
  subject_id: plan

- id: plan-contents
  question: Why does my plan have these tasks?
  keywords:
    - tasks same
    - plan retinol
    - plan teens
    - plan simple
    - plan basic
    - plan include
    - plan repetitive
  phrasings:
    - why are my tasks the same every day
    - why doesnt my plan have retinol
    - how is the plan different for teens
    - my plan seems too basic
    - why is there no serum in my plan
    - the plan is repetitive
  answer: >-
    Cleanser, moisturiser and sunscreen repeat every day because consistency is what changes skin,
    while the habits and exercises vary by week with your scan and goals. An active ingredient
    appears only if your results or goals call for one, after a week's patch test. Plans for members
    aged 18 or under are shorter and gentler.
  subject_id: plan

- id: scan-slow
  question: Why is my scan taking so long?
  keywords: [scan stuck, scan slow, scan taking, scan loading, analysing]
  phrasings:
    - my scan is stuck on analysing
    - the scan keeps loading
    - how long does the scan take
    - my scan never finished
    - scan is really slow
  answer: >-
    A scan usually takes a few seconds, so a long wait is most often the connection. Check that
    you're online and try again: your photo is kept on your phone, and the Scan screen offers to
    finish it. A scan that fails doesn't use up your allowance.
  subject_id: scan

- id: scan-optional
  question: Do I have to take a scan?
  keywords: [without scan, have to scan, skip scan, not want scan, without photo]
  phrasings:
    - do i have to scan to use the app
    - can i get a plan without a selfie
    - i dont want to upload my face
    - can i skip the scan
    - can i use aglow without taking a photo
  answer: >-
    You can use face yoga and chat with me without a scan. The 30-day plan is built from one, so it
    needs a selfie, which you can delete afterwards without losing the plan. If you'd rather not see
    numbers, turn on "Hide scores" in Settings first.
  subject_id: scan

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
    - what does the scan look at
    - what is the scan actually measuring
    - how do the scores work
    - how does it decide my numbers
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
    - what is a good score
    - is 70 a good score
    - is the score how attractive i am
    - what is the average score
    - can i get 100
    - what is the overall score
    - what is the potential score
    - what does potential mean
    - is my score good or bad
    - is 65 a bad score
    - what score do most people get
    - does the score rate my looks
    - what counts as a high score
    - how do i compare to other people
    - is a potential of 80 good
    - why is my potential higher than my other scores
    - why is potential different from the rest
    - what does my potential number mean
    - should i care about my score
    - does the score matter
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
    - my face shape changed between scans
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
    - should i wear makeup for my scan
    - do i take my glasses off for the scan
    - should i smile in the scan
    - can i use a photo from my gallery
    - what time of day should i scan
    - can i scan with a beard or hijab
    - how do i take a scan
    - how do i get the most accurate scan
    - tips for taking the scan selfie
    - what lighting should i scan in
    - how far should i hold the phone for the scan
    - does makeup affect the scan
    - how should i pose for the scan
    - can i scan with glasses on
  answer: >-
    Face a window or other soft, even light, and hold the phone at eye level, about an arm's length
    away. Look straight ahead with a relaxed expression and your hair off your face, without filters
    and ideally without make-up. Glasses, beards and head coverings are fine, as is a gallery photo.
    Use the same spot and time of day for each scan.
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
  answer: >-
    Yes. Turn on "Hide scores" in Settings, and the numbers and chart disappear everywhere,
    including in my replies. Your tips, plan and streak all stay, and you can switch it back
    whenever you like.

- id: plan-explained
  question: How does the 30-day plan work?
  keywords: [plan, 30 days, weeks, task]
  phrasings:
    - how is my plan made
    - how do i get a plan
    - is the plan personalised
    - what are the four weeks
    - where do i find my plan
    - is 30 days enough to see a change
    - do i have to do every task
    - what is the 30 day plan
    - whats in the plan
    - explain the plan
    - how do i start my plan
    - how do you choose my tasks
    - what does the plan include
    - how long does the plan take each day
    - why is this task in my plan
    - can i do the tasks in any order
    - do i have to do tasks at a set time
    - what are the weekly themes
    - why is it 30 days
    - how many tasks are there each day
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
  answer: >-
    Tasks can't be edited and a plan can't be paused, but you can skip anything that doesn't suit
    you. Building a plan from a newer scan replaces the current one and starts again at day 1, after
    you confirm. A free account includes one plan, and further plans need Premium.
  subject_id: plan

- id: plan-end
  question: What happens after day 30?
  keywords: ['30', finished, plan, maintain, month]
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
    - what is my streak
    - how is weekly completion worked out
    - can i get my streak back
    - what is a streak
    - why is my streak zero
    - how many tasks do i need for my streak
    - will i lose my streak if i miss a day
    - how long is my streak
    - my streak disappeared
    - my streak went back to zero
    - why did i lose my streak
    - do i lose my streak if i skip yoga
    - does skipping one task break the streak
    - do i need to finish everything for the streak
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
  answer: >-
    Tap a task's box on the Today tab to tick it, and tap again to undo. You can tick tasks for
    today and yesterday only. Finishing any face yoga exercise ticks the day's yoga task for you.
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
  answer: >-
    Open Settings and choose a time for your morning and night reminders, or switch either one off.
    If they don't arrive, check that notifications are allowed for Aglow in your phone's settings. A
    time just before you brush your teeth works well.

- id: premium
  question: What do I get with Premium?
  keywords: [premium, free, locked, pay, upgrade, subscription, unlock, paid version, cost]
  phrasings:
    - is the app free
    - how much does premium cost
    - why are some exercises locked
    - is premium worth it
    - do i have to pay
    - what is included in the free version
    - how do i upgrade
    - what does premium include
    - is there a paid version
    - how do i unlock all the exercises
    - what is the difference between free and premium
    - how much is the subscription
    - is there a free trial
    - does this app cost money
    - what do you get if you pay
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
    - restore my purchase
    - i paid but dont have premium
    - stop being charged
    - manage my subscription
    - what happens when premium ends
    - how do i cancel premium
    - i want my money back
    - how do i unsubscribe
    - cancel my membership
    - why was i charged
    - how do i stop auto renewal
  answer: >-
    Subscriptions and refunds are handled by the App Store or Google Play; "Manage subscription" in
    Settings takes you there to cancel. You keep Premium until the paid period ends, and your data
    stays afterwards. If a purchase is missing, use Restore on the Premium screen. Deleting the app
    or your account doesn't cancel billing.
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
  answer: >-
    Your photos are analysed and stored on Aglow's own servers, without location details, and aren't
    sent to an outside AI service. Other members can't see your photos, scores or chats, though
    anyone using your signed-in phone could. You can delete any scan from Progress, and export or
    delete all your data in Settings.

- id: delete-data
  question: How do I delete my data?
  keywords: [delete, erase, download, export, account, data, remove my photo, history, wipe]
  phrasings:
    - delete my account
    - remove my photos
    - how do i delete a scan
    - erase everything
    - can i download my data
    - how to clear my chat history
    - i want to delete my account
    - how do i close my account
    - can you erase my photos
    - how do i remove all my information
    - wipe my data
    - can i export my data
  answer: >-
    Go to Settings, choose "Delete my data" and type DELETE to confirm. That signs you out and
    permanently erases your account, photos, scans, plans and messages; you can export a copy from
    Settings first. To remove a single scan, open it from Progress. A subscription has to be
    cancelled separately in your app store.

- id: profile
  question: How do I edit my profile?
  keywords: [profile, skin type, goal, name, birth year, app]
  phrasings:
    - change my skin type in the app
    - update my goals
    - change my name
    - i entered the wrong birth year
    - how old do you have to be to use this app
  answer: >-
    Open Settings and edit your profile to change your display name, skin type or goals. I use the
    changes straight away, and so does any new plan. Your birth year can't be changed after setup,
    and members must be at least 13.

- id: account-access
  question: What if I forget my password?
  keywords: [password, log in, sign out, new phone, change phones]
  phrasings:
    - how do i log in on a new phone
    - reset my password
    - how do i sign out
    - will i lose my progress if i change phones
  answer: >-
    Choose "Forgot password" on the sign-in screen, and we'll email you a six-digit code to set a
    new one. Signing in on another phone restores your profile, scans, plan, ticks and chat. You can
    sign out from Settings.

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
  answer: >-
    Your checklists, plan, face yoga and progress all work offline, and ticks sync by themselves
    once you're connected again. Scans and chat need the internet; a message that didn't send stays
    there for you to retry.

- id: report-reply
  question: How do I report a reply?
  keywords: [report, answer, asked, helpful, bug, useless]
  phrasings:
    - that answer was wrong
    - you didnt answer my question
    - thats not what i asked
    - that wasnt helpful
    - i found a bug in the app
    - you are useless
  answer: >-
    Sorry about that. Try asking again in a short sentence that names the product or area, such as
    "How often should I exfoliate?" If a reply of mine was wrong or upsetting, you can report it
    from that message so that it gets looked at.
  is_suggested: false

- id: scan-method
  question: How does the scan work?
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
    - how is the score made
    - how does the app measure all this from one photo
    - what does the scan look at
    - what does the scanner measure
    - explain the face analysis
    - how are scores calculated
    - what's the scale out of
    - What is the app actually looking at in my selfie?
    - how can it tell all that from one picture
    - Does it map dots or landmarks on my face?
    - which three things get measured when i take a photo
    - How does Aglow work out face shape from a picture?
    - where can i see the breakdown behind each number
    - Please explain me how the analysis of face is made
    - is the result meant to be medical advice or just guidance
    - what's the algorithm behind the face reader
    - Are all the results marked from 0 to 100?
    - I took a selfie at the bus stop and three seconds later had a bunch of numbers, where did they all come from?
    - What technology is behind the scan? I'm an engineer and can't enjoy anything until I know how it works.
    - my dad thinks the app is witchcraft lol, can you tell me how it reads a face so i can explain it to him
    - Before I point the camera at myself, I'd like to understand which features get analysed and what comes out at the other end.
    - feels like a black box to me, photo goes in and scores pop out, what happens in the middle
    - We're doing computer vision at school and now I'm curious about the method this app uses to measure a face.
    - just signed up, haven't even bought a cleanser yet, wondering what the selfie thing checks for and how
  answer: >-
    The scan maps points on your face in the photo and measures three things, each from 0 to 100:
    skin clarity, jawline definition and symmetry. Your potential score combines them, and your
    proportions give your face shape. Tap a score on your result to see what was measured. They're
    guidance for tracking change, not a rating of you or medical advice.
  subject_id: scan

- id: potential-score
  question: What does the potential score mean?
  phrasings:
    - how is potential calculated
    - is the score how attractive i am
    - what is the overall score
    - what is the potential score
    - what does potential mean
    - what score do most people get
    - does the score rate my looks
    - why is my potential higher than my other scores
    - why is potential different from the rest
    - what does my potential number mean
    - should i care about my score
    - does the score matter
    - what is potential supposed to mean
    - what exactly does potential represent
    - whats a normal potential score
    - what is potential
    - potential score explained
    - is potential an attractiveness rating
    - what's the overall number
    - What goes into the potential score and in what percentages?
    - is my potential how good i could look one day
    - Why is potential higher than my other three numbers?
    - does the potential figure rank me against other users
    - Which score has the most weight in the total?
    - what are the fixed 15 points for
    - I do not understand the meaning of potential 78
    - is the big number at the top just an average of the rest
    - Is potential some kind of ceiling that I can reach?
    - what formula combines clarity, jaw and symmetry into one
    - Clarity and jawline make sense to me, but potential sounds like a school report. Potential for what, exactly?
    - my cousin says the potential number is basically a hotness meter and i said no way, which of us is right
    - I added my three results up and divided by three and it doesn't match the potential. How is it weighted?
    - got 81 potential this morning and i've been puzzling over it all through maths, what is it telling me
    - What should I use the potential score for? It's the largest thing on the screen so I assume it matters.
    - Other apps show a max potential you could hit after a glow up, is the one here the same idea or a blend of something?
    - the word potential makes me feel like a football prospect being scouted, what does that stat stand for
    - how is the overall number worked out
  answer: >-
    The potential score is a weighted blend of your other scores: 35% skin clarity, 25% jawline and
    25% symmetry, plus a fixed 15 points. It isn't an attractiveness rating or a ranking, and
    there's no pass mark or average to beat. Use it only as a guide to your own progress from scan
    to scan.
  subject_id: scan

- id: clarity-score
  question: What does the skin clarity score measure?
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
    - clarity score meaning
    - does redness count in clarity
    - what does the skin score measure
    - do pimples lower clarity
    - Does the clarity number take my skin colour into account?
    - what counts as clear skin for the scan
    - Are dark marks included in the clarity result?
    - my clarity is 62, what's that based on
    - Is uneven tone part of the skin clarity reading?
    - what is the complexion score picking up on
    - Please, what means clarity in my result?
    - why would clarity be low when i only have a few blemishes
    - Is clarity about my skin or how sharp the photo is?
    - does the skin rating look at old spot marks too
    - I've no active breakouts, just pink cheeks and some leftover marks from last year. Is that what the clarity score is seeing?
    - What gets counted in skin clarity? I wash and moisturise like clockwork and I'm curious what it's grading.
    - the jaw one i get but clarity sounds like something for diamonds, what does it mean on a face
    - My forehead erupted during exam week and I want to know whether zits are what the clarity number tracks.
    - opened my results on the train and saw skin clarity 55 with no idea what it's describing, can you break it down
    - I have a deep brown complexion, so is clarity measuring blemishes and patchiness or is it measuring shade?
    - my sister reckons the clear skin score is only about spots but i think blotchiness is in there as well
  answer: >-
    Skin clarity measures spots, dark marks and patches of redness on the skin in your photo, and
    never your skin colour. It's the score that habits change most: gentle cleansing, moisturiser,
    daily sunscreen and not picking, over six to eight weeks. Scan with a clean face in even light
    so that results are comparable.
  subject_id: scan

- id: jawline-score
  question: What does the jawline score measure?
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
    - what's the jawline score
    - jaw score meaning
    - how is jaw definition measured
    - why's my jawline number low
    - does posture affect jaw score
    - What does the scan look at for the jawline result?
    - my jawline rating never moves, is that expected
    - Can puffiness pull down the jaw number?
    - is the jaw score mostly bone structure
    - Does camera angle matter for the jawline reading?
    - what does 58 for jawline actually say
    - I want to know what is measuring the jaw definition points
    - does it score the outline of my jaw or my chin
    - How much can the jawline score realistically shift?
    - is a low jaw result a verdict on my face
    - I've done the jaw exercise every day for three weeks and the jawline score hasn't budged an inch, what is it measuring?
    - What's behind the jawline number? My brother says mine could cut glass but the app gave it 60.
    - scanned right after waking up all puffy from ramen night and now i wonder if that's what the jaw score picks up
    - I slouch like a prawn when I hold my phone, could that be feeding into the jawline definition figure?
    - skin result was fine, symmetry whatever, but i don't get what the jaw definition stat is based on
    - At 47 I wasn't expecting to be marked on my jaw. Could you explain what that particular score represents?
    - came here from mewing videos and want to know how this app decides how sharp a jawline is for the score
  answer: >-
    The jawline score measures how defined the outline of your jaw is in the photo. That's mostly
    bone structure, so expect it to move only a little. Puffiness, posture, a beard and camera angle
    can all shift it, so scan with the phone at eye level and your head straight. It's a guide, not
    a verdict on your face.
  subject_id: scan
  exercise_ids: [jawline-sweep]

- id: symmetry-score
  question: What does the symmetry score measure?
  phrasings:
    - why is my symmetry score low
    - how is symmetry calculated
    - how do i raise my symmetry score
    - does tilting my head affect symmetry
    - what does the symmetry score mean
    - how can i increase my symmetry score
    - what affects the symmetry number
    - can my symmetry score go up
    - what is the symmetry score
    - symmetry number explained
    - how's symmetry measured
    - why isn't my symmetry 100
    - can smirking lower symmetry score
    - Does the symmetry result compare my left and right side?
    - does anybody get a perfect symmetry score
    - My symmetry rating is stuck at the same figure, why?
    - would a turned head mess up the symmetry reading
    - What does 74 in symmetry tell me?
    - is the symmetry stat down to bones
    - Please explain the points for symmetry in the scan
    - what line does it use to compare the two halves
    - Should I expect the symmetry score to change much?
    - how does the scan judge how even both sides are
    - I always raise one eyebrow in pictures without meaning to, is that the sort of thing the symmetry score picks up?
    - What is the symmetry figure based on? I'd never thought about my face having two halves until this morning.
    - tried that mirror filter with friends and then saw this app has a symmetry score too, what does it measure
    - My clarity has climbed nicely since I started sunscreen but symmetry sits there like a rock. Is it supposed to?
    - i was glancing at my dog when the photo went off and symmetry came out low, is that how that score works
    - As a carpenter I know nothing is perfectly level, so what is the scan comparing when it gives a symmetry mark?
    - got 69 on the left right balance thing and i just want to know what the number means
  answer: >-
    The symmetry score compares the left and right sides of your face across its midline. Nobody is
    perfectly symmetrical, and the score mostly reflects bone structure, so it changes little. A
    turned head or a one-sided expression can lower it, so look straight at the camera with a
    relaxed face.
  subject_id: scan

- id: score-changes
  question: Why do my scores change between scans?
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
    - why did my score drop
    - my numbers keep changing
    - different result every scan
    - score went down 3 points
    - why do scores fluctuate
    - I scanned twice today and got two different results
    - why is my score lower than last week's
    - Is it normal for the numbers to bounce up and down?
    - morning scan and evening scan don't match
    - Can a bad night's sleep knock a few points off?
    - does a lower score mean my routine isn't working
    - Yesterday 72, today 68, why it is different?
    - my results jump around depending on the room
    - Could hormones be why my score dipped this time?
    - should i look at the trend or each single scan
    - I did every single task this week, sunscreen and all, and my score still fell by four. What gives?
    - my chart looks like a rollercoaster even though my face is the same face, why does it swing so much
    - Why would the results vary between scans? One was in my bathroom and the other at my gran's kitchen table.
    - took one before the gym and one after lunch and they came out five points apart which seems weird
    - I was so pleased with last Sunday's result and now it has slid backwards, have I undone my progress?
    - Three weeks, three scans, up then down then up again like the stock market. Is that just noise?
    - lost two points overnight and i didn't do anything differently apart from holding the phone a bit nearer
  answer: >-
    Small changes of a few points usually come from lighting, angle, distance or expression rather
    than your face, and skin also varies from day to day with sleep and hormones. For a fair
    comparison, scan in the same place and light, at the same time of day. Look at the trend over
    several weeks; one lower score doesn't mean your effort isn't working.
  subject_id: scan

- id: scan-accuracy
  question: How accurate is the scan?
  phrasings:
    - can i trust the scores
    - is the analysis real or random
    - is the scan fair to dark skin
    - does the scan work on all skin tones
    - is the ai biased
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
    - how accurate is this
    - can i trust the scan
    - is the scanner legit
    - is the scan biased
    - Does the analysis work equally well on dark skin?
    - would the same photo give the same result twice
    - Has the scan been clinically validated?
    - are these numbers real or just made up
    - How reliable is a reading from one selfie?
    - is the scan fair to all ethnicities
    - The result of scan is true or it is fake?
    - do lighter people automatically get higher scores
    - How seriously should I take the measurements?
    - is the face scanner scientifically tested
    - I've tried apps that just spit out a random number to sell you premium, how do I know this one really measures anything?
    - Cameras have a long history of getting Black skin wrong, so does your scan treat every skin tone the same?
    - my mate says it's a dice roll and you'd get a score for a potato, is the scan actually precise
    - How dependable are the results? I'm about to base a month of skincare on them and would like some reassurance.
    - if i uploaded the identical picture ten times would it be consistent or is there luck involved
    - I work in a lab, so forgive the scepticism, but what's the margin of error on this face analysis?
    - mum says to take the scan with a pinch of salt because a phone can't be as exact as a clinic, true?
  answer: >-
    The scores are measured from your photo, never random, and the same photo always gives the same
    result. The scan is designed to treat all skin tones equally, and skin colour is never scored.
    Still, it's an estimate from one picture: lighting and angle can shift it, and it isn't
    clinically validated. Treat it as a guide to trends.
  subject_id: scan

- id: scan-tips
  question: How do I take a good scan photo?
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
    - tips for a good scan
    - best lighting for scanning
    - how far to hold the phone
    - can i use a gallery photo
    - should i smile for the scan
    - Where should I stand to take my scan selfie?
    - what angle is best for the face scan
    - Do I need my hair tied back when I scan?
    - is daylight better than the bathroom light for scanning
    - What time of day should I take the scan picture?
    - can i upload a pic from my camera roll
    - How to make correct photo for the analysis?
    - should the phone be at eye level for it
    - Should I use flash or a ring light for the scan?
    - how do i set up so every scan is comparable
    - I only get one free scan this week and don't want to waste it, how do I get the photo right?
    - my bedroom is basically a cave with one yellow lamp, where's the best place to do my scan
    - How should I pose for the scan? I've just washed my face and I'm standing here like it's a passport booth.
    - about to do my very first scan and my fringe is everywhere, anything i should do to prepare
    - I have a nice selfie from Tuesday saved on my phone, would that do or must it be taken live?
    - I'd like my weekly scans to be as consistent as possible, so talk me through distance, light and expression.
    - never been good at selfies, my arms are short and i always tilt my head, help me take a proper one for the app
  answer: >-
    Face a window or other soft, even light, and hold the phone at eye level, about an arm's length
    away. Look straight ahead with a relaxed expression and your hair off your face, without filters
    and ideally without make-up. Glasses, beards and head coverings are fine, as is a recent gallery
    photo. Use the same spot and time of day for each scan.
  subject_id: scan-photo

- id: scan-rejected
  question: Why was my scan rejected?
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
    - i get an error when i scan
    - it says my photo is too dark or blurry
    - the app wont take my picture
    - it keeps telling me no face found
    - it wont accept my photo
    - keeps telling me no face found
    - it says no face found
    - camera won't open
    - photo not accepted
    - scan says too dark
    - The app keeps telling me my picture is blurry
    - it says more than one face detected
    - Why won't it accept my selfie?
    - how do i give camera permission for the scan
    - My scan failed with a message about looking straight ahead
    - keeps saying my face isn't fully in the frame
    - The application refuse my photo every time
    - i just get a black screen where the camera should be
    - Did that rejected photo use up my allowance?
    - the scanner can't detect me at all
    - I've tried five times in the hallway and each one bounces back with an error, what does it want from me?
    - there's a band poster behind me and the scan got refused for having several faces, what do i do
    - I accidentally pressed don't allow when it asked about the camera and now I can't take a scan.
    - Why does it keep turning my photo down? I definitely have a face, I checked in the mirror this morning.
    - my phone lives in my pocket with crumbs and the scan says not sharp enough every single go
    - Did my night routine, went to scan under the lamp, and it threw the picture out for poor lighting.
    - this thing is pickier than a nightclub bouncer, none of my selfies are getting through
  answer: >-
    A scan needs exactly one face, sharp, well lit, fully in the frame and looking ahead; the
    message tells you what was missing. Wipe the lens, face a window and try again. If the camera
    won't open, allow it in your phone's settings or pick a gallery photo. Failed and rejected scans
    don't use up your allowance.
  subject_id: scan-photo

- id: scan-frequency
  question: How often can I scan?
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
    - can i scan daily
    - is there a scan limit
    - Why do I have to wait seven days to scan?
    - is once a week enough for scanning
    - How many scans a day do Premium members have?
    - where do i see when the next scan unlocks
    - Should I be scanning every morning?
    - how long is the cooldown between scans
    - How many times in a month I can make scan?
    - whats the free allowance for face scans
    - Is there any point in scanning more than weekly?
    - how regularly should i redo the analysis
    - I scanned on Monday and now the button is locked with a countdown, how long until it opens up again?
    - i'm the type who checks the oven every two minutes so tell me how often it's sensible to scan
    - How frequently should I take a new selfie for tracking? I've just started a new cleanser and I'm impatient.
    - my friend does three scans a day and i only seem to get one a week, why is that
    - I want to put scan day in my calendar next to bin day, what gap should I leave between them?
    - Since I'm paying now, I wondered if scanning each day would tell me more than doing it on Sundays.
    - going on holiday on the 20th and want to fit in as many scans as allowed before then, what's the cap
  answer: >-
    Free members get one scan every 7 days, and Premium members up to 3 a day. The Scan screen shows
    when your next one opens. Once a week is plenty, because skin changes slowly and daily scans
    mostly show differences in lighting.
  subject_id: scan

- id: hide-scores
  question: Can I hide my scores?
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
    - turn off the numbers
    - stop showing me ratings
    - how to unhide scores
    - remove the score chart
    - I'd rather not see any numbers on my results
    - will my streak stay if i hide the scores
    - Can you stop mentioning my scores in chat?
    - is there a mode with just tips and no ratings
    - How do I get my scores back after switching them off?
    - where's the toggle that hides the points
    - I want use the app without see the scores
    - does hiding the numbers affect my plan
    - Is the hide scores option reversible?
    - make the graph and figures invisible please
    - I like the checklist and the yoga but the numbers distract me, can they be switched off somewhere?
    - my little brother keeps peeking over my shoulder and reading my scores out loud, can i conceal them
    - Is there a way to blank out the ratings? I get graded enough at school without my phone joining in.
    - i turned something on last week and now all my numbers and the chart have vanished, how do i show them again
    - I'm far too competitive and end up chasing points, so I'd prefer to keep the plan with the scores out of sight.
    - Setting this up with my daughter and we'd both like the scoring hidden while keeping the advice.
    - could you keep the digits to yourself from now on, i only want the routine and the streak
  answer: >-
    Turn on "Hide scores" in Settings, and the numbers and chart disappear everywhere, including in
    my earlier replies. Your tips, plan and streak all stay, and you can switch it back whenever you
    like.

- id: plan-explained
  question: How does the 30-day plan work?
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
    - do i have to do tasks at a set time
    - what are the weekly themes
    - why is it 30 days
    - how many tasks are there each day
    - whats actually in the 30 day plan
    - can i do the tasks in a different order
    - how is my plan put together
    - is the plan personalised
    - how long does the plan take each day
    - how does the plan work
    - what's the 30 day plan
    - how do i start a plan
    - explain the monthly programme
    - What does a typical day on the plan involve?
    - where do i build my 30 day plan
    - Is the programme split into weeks with different themes?
    - what is the plan based on
    - I've done my scan, how do I get the daily checklist?
    - does the challenge have morning and night tasks
    - How is working the program of thirty days?
    - does everyone get the same plan or is it made for me
    - What can I expect from thirty days of this?
    - is there face yoga every day in the plan
    - I've got my results and there's a button about building a plan, what am I signing myself up for?
    - How is the 30-day thing structured? I have two kids and a job so I need to know what each day asks.
    - saw an ad about a one month glow up challenge in this app, how do i begin it and how does it go
    - I love a schedule, so give me an overview of the four weeks and where the daily lists show up.
    - my friend is on day 12 of something and keeps ticking boxes at lunch, how do i get one of those
    - Does the plan take my age, goals and skin type into account when it's generated, or only the selfie?
    - total newbie with one face wash to my name, walk me through how the month long course works
  answer: >-
    After a scan, tap "Build my 30-day plan". It's made from your results, main concern, skin type
    and age, and split into four weeks, each with its own focus. Every day has a short morning and
    night checklist and one face yoga exercise, on the Today tab. Do what you can: 30 days builds
    the habits and brings the first changes.
  subject_id: plan

- id: plan-change
  question: Can I change or restart my plan?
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
    - can i restart my plan
    - pause my plan
    - can i edit tasks
    - reset to day 1
    - swap a task for another
    - How do I add my own step to the checklist?
    - i want to start the 30 days over
    - Will a new plan replace the one I'm on?
    - can i delete a task i don't like from the list
    - Is it possible to customise my programme?
    - can free users make a second plan
    - I want change my plan to a different one
    - how do i rebuild the plan from my latest scan
    - Can I freeze the plan for a week?
    - do i lose my current plan if i build another
    - I'm off camping for ten days with no bathroom to speak of, can I put the plan on hold until I'm back?
    - made my plan in a rush and barely did the first week, is there a way to wipe it and begin fresh
    - Can the checklist be modified? I already use a serum I love and would like it listed with the other steps.
    - my newest scan looks quite different and i'm only on day 14, can i switch to a plan based on that one
    - I'd like to rearrange the tasks and take a couple out, because mornings in my house are a circus.
    - I fell off the wagon completely and want a clean slate, does redoing the plan need Premium?
    - my bestie just joined and we want to be on day one together so can i rewind mine
  answer: >-
    Tap a task to swap it, remove it or use your own product, and add a step at the end of any
    routine. Changes apply from today and are free. A plan can't be paused. Building one from a
    newer scan starts again at day 1, after you confirm; a free account includes one plan, and
    further plans need Premium.

- id: plan-end
  question: What happens after day 30?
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
    - plan finished, now what
    - is there a day 31
    - do results last after 30 days
    - What should I do once the programme is over?
    - do i get a summary when the month ends
    - Should I rescan when I complete the plan?
    - which habits do i keep after the challenge ends
    - My plan says complete, what's the next step?
    - does the checklist just stop at the end
    - When thirty days is finish, what I must do?
    - is there a round two after finishing
    - Will my skin stay like this when the plan runs out?
    - how do i maintain things after the last week
    - I'm on day 28 and getting oddly sentimental about my checklist, what happens when I reach the end?
    - finished the whole month yesterday and now the today tab just shows a recap, where do i go from here
    - What follows the final day? I don't want to cross the finish line and then slide back into old ways.
    - i've got three days left and a full bottle of cleanser, do i carry on by myself afterwards or get a fresh plan
    - Before I commit, I'd like to know whether there's anything beyond the first thirty days or if that's it.
    - Feels like graduating, all four weeks are done and I'm not sure what life after the plan looks like.
    - my wife and i both wrap up our plans on friday and wondered what the app does once they expire
  answer: >-
    After day 30 you get a report, with your first and latest photos side by side. Your last routine
    carries on as a free daily checklist, which keeps your streak going. Take a new scan to see what
    has changed. With Premium, the next plan builds on what suited you.
  subject_id: plan

- id: streaks
  question: How do streaks work?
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
    - what counts for a streak
    - can i restore my streak
    - what is weekly completion
    - Do I need every task done to keep my streak?
    - what percent of tasks keeps the run going
    - Does an unfinished today break the streak?
    - what does the days in a row counter mean
    - How is the weekly completion percentage worked out?
    - my streak went to zero and i don't know why
    - What is rule for the streak of days?
    - will ticking yesterday bring my streak back
    - I did four out of five tasks, does the day count?
    - why hasn't my streak gone up yet
    - I had nineteen days in a row and woke up to a big fat zero, is there any way to get it back?
    - What are the streak rules? I've kept a language app going for two years and I take these things seriously.
    - did my whole morning list but only half the night one, is that enough for the chain to survive
    - It's 4pm and I haven't touched my evening tasks yet, so is my streak in danger already?
    - me and my cousin are competing for the longest streak and we're arguing about what makes a day qualify
    - The Progress tab says 71% for the week while my streak says five, how are those two counted?
    - is there a streak freeze or some wiggle room, because i'm never going to be perfect on weekends
  answer: >-
    Your streak counts the days in a row on which you did at least 80% of your tasks, and an
    unfinished today doesn't break it. You can still tick yesterday's tasks, which can restore it.
    You'll find your streak on the Today tab, and weekly completion, tasks done out of that week's
    total, in Progress.
  subject_id: streak

- id: ticking
  question: How do I tick off tasks?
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
    - how do i tick tasks
    - untick a task
    - mark a step as done
    - can i check off yesterday
    - ticked one by accident
    - Where do I log that I washed my face?
    - how far back can i tick things
    - Why can't I check off tasks from three days ago?
    - does the yoga task tick itself
    - How do I undo a checkmark?
    - where's the switch to see yesterday's boxes
    - How I can put the task like completed?
    - do i tap the box or swipe to complete it
    - Will any exercise cross off the yoga item?
    - how do i record my routine in the checklist
    - I did my whole night routine but my phone was charging downstairs, how do I mark it as done now?
    - my cat walked on the screen and checked off sunscreen which i have not put on, can i uncheck it
    - How do I cross things off? I've done the cleanser and moisturiser and I'm just staring at the list.
    - was away all weekend and did everything faithfully, can i go back and fill in friday's boxes on monday
    - I finished a different yoga exercise from the one listed and the box got ticked anyway, is that meant to happen?
    - I'm not very good with phones, so please tell me what to press when I have completed a step.
    - fat thumbs strike again, i marked the wrong item complete and need to take it back
  answer: >-
    Tap a task's box on the Today tab to tick it, and tap again to undo. You can tick tasks for
    today and yesterday only; tap yesterday at the top of that tab to catch up. Finishing any face
    yoga exercise ticks the day's yoga task for you.
  subject_id: streak

- id: progress-tracking
  question: How do I track my progress?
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
    - how do i track progress
    - where are my old scans
    - see before and after
    - where's the score graph
    - compare two scans
    - Can I view my photos side by side?
    - where is my scan history kept
    - How does the Compare feature work?
    - is there a chart of my results over time
    - What's on the Progress tab?
    - how do i look at my first selfie again
    - Where I can see my evolution of the weeks?
    - best way to get a fair before and after
    - Is there a timeline of all my past results?
    - which screen shows the change in each score
    - I'd love to put my day one picture next to today's and play spot the difference, can the app do that?
    - Where do I find my stats? I'm a spreadsheet person and want to see a line going somewhere.
    - mum says my skin looks calmer and i want to show her the earlier scans as proof, where are they
    - I see my face daily so I never notice changes, what's the best way to monitor things in the app?
    - been at this five weeks with the cleanser and spf and want to browse back through my previous results
    - Is there a dashboard somewhere with my weekly completion, past photos and the trend all in one place?
    - want to make a little transformation comparison for myself, how do i pull up two dates together
  answer: >-
    Open the Progress tab for your score chart, streak, weekly completion and past scans. Compare,
    part of Premium, shows two scans side by side with the change in each score. Photos taken in the
    same light and position give the fairest before and after.
  subject_id: scan

- id: reminders
  question: How do I set reminders?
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
    - change reminder time
    - not getting any alerts
    - remind me at 9pm
    - Can the app nudge me to do my night routine?
    - my morning notification comes too early
    - Can I keep the evening reminder and drop the morning one?
    - whats a good time to set the reminder for
    - Why have the push notifications stopped arriving?
    - is there an alarm for the checklist
    - I want the application notify me every morning
    - how do i stop it pinging me
    - Where do I schedule the daily prompts?
    - reminders are on but nothing pops up
    - My phone buzzes about skincare right in the middle of first period and the teacher glares, can I move it?
    - i have the memory of a goldfish so can the app send me a ping before bed each night
    - How do I mute the alerts? I know my routine by heart now and don't need to be told.
    - I set both times last week and haven't had a single notification since, is something blocked on my phone?
    - new job means i'm up at five now and the morning nudge arrives when i'm already on the bus
    - I'd like a notification around when I brush my teeth so the moisturiser doesn't get forgotten, how do I arrange that?
    - the night alert keeps waking the baby, please tell me how to disable just that one
  answer: >-
    Open Settings and choose a time for your morning and night reminders, or switch either one off.
    If they don't arrive, check that notifications are allowed for Aglow in your phone's settings. A
    time just before you brush your teeth works well.
  subject_id: reminders

- id: premium
  question: What do I get with Premium?
  phrasings:
    - is the app free
    - is premium worth it
    - do i have to pay
    - what is included in the free version
    - what does premium include
    - is there a paid version
    - how do i unlock all the exercises
    - what is the difference between free and premium
    - what do you get if you pay
    - is it worth paying for premium
    - whats locked behind premium
    - do i need premium
    - should i get premium
    - what's in premium
    - free vs paid
    - what do i get for free
    - benefits of upgrading
    - Which features are locked behind the paywall?
    - do i need premium to finish the plan
    - What does the subscription unlock?
    - is the free version enough on its own
    - What's the difference between the basic and pro version?
    - does paying get me more yoga and scans
    - What advantages has the Premium account?
    - what are the perks if i subscribe
    - Is Compare included for free members?
    - what are the limits on a free account
    - I've got birthday money burning a hole in my pocket, what extras would I get by going Premium?
    - little padlocks keep showing up around the app and i want to know everything the paid tier opens
    - Would I miss much by staying free? I only want the checklist and the odd question about sunscreen.
    - 'I already pay for three streaming services, so convince me: what does upgrading actually add?'
    - my parents will ask what premium includes before they say yes so can you list it for me
    - I've enjoyed the first fortnight and am weighing up the full version, how does it compare with what I have?
    - is this one of those apps that's useless unless you upgrade or can you do the whole thing without
  answer: >-
    Free includes one scan every 7 days, one 30-day plan, three face yoga exercises and 10 coach
    messages a day. Premium unlocks the full yoga library, Compare, new plans, 3 scans a day and 200
    messages a day. The price is shown on the Premium screen before you buy, and the free plan is
    complete without it.
  subject_id: premium
  is_suggested: false

- id: subscription
  question: How do I cancel my subscription?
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
    - how do i cancel
    - cancel my subscription
    - i want a refund
    - stop auto renew
    - unsubscribe from premium
    - Do I keep Premium until the end of the month if I cancel?
    - does deleting the app stop the payments
    - Will I lose my scans when I downgrade?
    - how do i get my money back
    - Who handles refunds, you or Google Play?
    - i don't want to be billed again
    - Please stop to take money from my card
    - how do i go back to the free version
    - Where do I end my membership?
    - i got charged after uninstalling
    - My son bought the yearly plan on my card without asking and I need it cancelled and refunded.
    - money is tight this month and i'm cutting every subscription, how do i end this one
    - How do I stop the renewal? I like the app but I've got my routine down and don't need the extras.
    - meant to tap monthly and hit annual instead, my bank account is crying, can i be reimbursed
    - I removed my account in March, yet the App Store is still charging me every month. How do I make it stop?
    - If I quit Premium halfway through the period I paid for, do my photos and plan stay or get wiped?
    - renewal is tomorrow and i want out before it goes through, what do i press
  answer: >-
    To cancel, open Settings and tap "Manage subscription", which takes you to the App Store or
    Google Play. They handle refunds too. You keep Premium until the paid period ends, and your data
    stays afterwards. Deleting the app or your account doesn't cancel billing.
  subject_id: premium
  is_suggested: false

- id: chat-limit
  question: How many messages can I send?
  phrasings:
    - what is the chat limit
    - when do my messages reset
    - why is there a message counter
    - how many questions do i get a day
    - how many messages do i get
    - is chat unlimited
    - message limit
    - out of questions already?
    - How many questions can I ask you per day?
    - what happens when i hit the chat cap
    - Do Premium members get more coach messages?
    - why can i only send ten texts
    - Does the support link still work after I reach the limit?
    - when can i talk to you again if i run out
    - How many times I can write to coach in one day?
    - is there a daily quota on this chat
    - Do my coach replies refill at midnight?
    - why does it say 2 messages left
    - I have about a million questions on sunscreen and brows, so how many am I allowed before you cut me off?
    - got locked out of chat last night mid conversation, how long does that last and what's the max
    - Is there a cap on chatting? I'd like to ration my questions sensibly if there is.
    - i text in lots of tiny bits like this and i'm worried i'll burn through my daily allowance
    - My sister seems to talk to you all evening while I get stopped after a handful, why is that?
    - If I've used up all of today's messages, can I still open the Need support now link?
    - wasted three messages just saying hi and testing you, how many do free people have in total
  answer: >-
    Free members can send 10 messages a day and Premium members 200, and the count resets at
    midnight, your time. At the limit, "I need to talk" still lets you write if something is wrong,
    and "Need support now?" always works.

- id: privacy
  question: What happens to my photos and data?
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
    - who can see my photos
    - is my data safe
    - are my chats private
    - where are selfies stored
    - do you share my pictures
    - Is my face sent to an outside AI company?
    - can other users see my scores
    - Does the app keep my location with the photo?
    - can my parents read what i type here
    - What do you do with my personal information?
    - is my scan public or only for me
    - My photos are staying confidential or no?
    - do third parties get my selfie
    - Are the pictures kept on my phone or your servers?
    - could my friends find my results on here
    - I'm nervous about uploading my face anywhere after all the stories in the news, where does it end up?
    - if someone at school has this app too can they look me up and see my scans or messages
    - What happens to the image after it's analysed? My 14-year-old wants to join and I'd like to know first.
    - i sometimes lend my phone to my brother for games, would he be able to see my chats and photos
    - I ask some embarrassing stuff about spots in here, so please tell me it stays between us.
    - 'Work in IT, a bit paranoid: do selfies get passed to ChatGPT or similar, and is the GPS data stripped?'
    - don't want my bare morning face floating round the internet forever, how private is all this
  answer: >-
    Your photos are analysed and stored on Aglow's own servers, without location details, and aren't
    sent to an outside AI service. Other members can't see your photos, scores or chats, and App
    lock in Settings keeps them from anyone using your phone. You can delete any scan from Progress,
    and export or delete all your data in Settings.
  subject_id: account-data

- id: delete-data
  question: How do I delete my data?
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
    - erase all my data
    - can i clear this chat
    - close my account permanently
    - wipe everything
    - How do I remove all my information from Aglow?
    - can i delete a single message i sent
    - Is deleting my account permanent?
    - what gets erased when i delete my data
    - I want my profile and every photo gone for good
    - how do i get rid of the chat history
    - Please, how to eliminate my account totally?
    - why does it ask me to type DELETE
    - How do I deactivate and remove my records?
    - i want to be forgotten by this app
    - I'm having a digital spring clean and want no trace of me left on your servers, what do I do?
    - asked something cringe about my eyebrows yesterday and want to unsend it, can messages be removed
    - How do I shut down my account? The plan was useful but I'm finished and don't like leaving data lying around.
    - my mum found out i signed up and says i have to delete the whole thing tonight including the pictures
    - I made two accounts by mistake and would like to destroy this one along with all its scans and plans.
    - Before I uninstall, I want to be sure that my photos, messages and login are all properly erased.
    - want to nuke my whole history here and vanish, is there one button for that
  answer: >-
    Go to Settings, choose "Delete my data" and type DELETE to confirm. That signs you out and
    permanently erases your account, photos, scans, plans and messages; you can export a copy from
    Settings first. To remove a single scan, open it from Progress. A subscription has to be
    cancelled separately in your app store. Chat messages can't be deleted on their own.
  subject_id: account-data

- id: profile
  question: How do I edit my profile?
  phrasings:
    - change my skin type in the app
    - update my goals
    - change my name
    - i entered the wrong birth year
    - i picked the wrong skin type
    - how do i set a goal
    - how do i change my goals
    - why do you need my birth year
    - edit my profile
    - update my skin type
    - i entered the wrong age
    - change my goals
    - How do I fix my birth year?
    - can i pick a different display name
    - I chose oily at signup but want to switch it to dry
    - why do you need to know when i was born
    - Will you use my new goals straight away?
    - can you call me by my nickname instead
    - I want to correct my personal details
    - how do i add another goal to my account
    - Does updating my profile affect the next plan?
    - theres a typo in my username
    - I rushed through the setup questions on the bus and got half of them wrong, can I redo my answers?
    - the app greets me as asdf because i mashed the keyboard when joining, how do i rename myself
    - Can I amend my date of birth? My thumb slipped and now it thinks I'm ten years younger.
    - winter turned my face into a desert so the combination setting isn't right anymore, where do i update it
    - I originally picked jawline as my aim, but these days I care more about clear skin. How do I change that?
    - I recently got married and would like my new name to show in the app rather than the old one.
    - it keeps giving me teen advice and i'm 26, think i put the wrong year in, can that be edited
  answer: >-
    Open Settings and edit your profile to change your display name, skin type or goals. I use the
    changes straight away, and so does the rest of your plan. Your birth year keeps advice right for
    your age, and can't be changed after setup; members must be at least 13.

- id: account-access
  question: What if I forget my password?
  phrasings:
    - reset my password
    - i cant log in
    - how do i reset my password
    - the reset code didnt arrive
    - how do i sign out
    - how do i change my password
    - locked out of my account
    - forgot my password
    - reset password
    - how do i log out
    - can't sign in
    - code never arrived
    - How long is the six-digit code valid for?
    - where is the sign out button
    - The reset email isn't in my inbox
    - how do i set a new password
    - My verification code says it has expired
    - im locked out of my account
    - I don't remember my password, what to do?
    - login keeps saying wrong password
    - How can I recover access to my account?
    - should i check spam for the code
    - I have about forty passwords and none of them opens this app on my tablet, how do I reset it?
    - logged in on my friend's phone at a sleepover and need to know how to log off there
    - What do I do if I can't remember my login? I'm still signed in here but dread the day I'm not.
    - been refreshing my email for ages waiting for the reset number and nothing, is it lost
    - I requested a code, went to make dinner, and now it won't accept it. Do I need another?
    - My ex knows the password I used for this and I'd like to choose a new one.
    - wrote my password on a sticky note that has since left this earth, help me get back in
  answer: >-
    Choose "Forgot password" on the sign-in screen, and we'll email you a six-digit code to set a
    new one. It lasts ten minutes, so check your spam folder if it's slow. You can sign out from
    Settings.

- id: offline
  question: Does the app work offline?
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
    - does it work offline
    - do i need wifi
    - use without internet
    - can i scan with no signal
    - works in airplane mode?
    - Will my ticks save if I have no connection?
    - can i do face yoga without data
    - Which parts of the app need the internet?
    - do my tasks sync when i'm back online
    - What happens to a message that didn't send without signal?
    - can i see my plan with no network
    - The app is functioning without connection of internet?
    - does chatting need mobile data
    - Is my progress viewable when I'm disconnected?
    - will the checklist load if the wifi is off
    - I'm going to my grandad's farm where there's zero reception, can I still tick off my routine there?
    - my parents switch the router off at nine and that's when i do my night tasks, will it still count
    - Can I use this on a long-haul flight? I'd like to do the exercises and checklist without buying the wifi.
    - ran out of data till the 15th so what can i still do in the app meanwhile
    - I commute on the underground and the connection drops constantly, will anything I check off get lost?
    - We're on a cruise next month with no coverage at sea, so do scans and the coach work or only the plan?
    - our bathroom is a total dead zone, does the yoga player run without any bars
  answer: >-
    Your checklists, plan, face yoga and progress all work offline, and ticks sync by themselves
    once you're connected again. Scans and chat need the internet; a message that didn't send stays
    there for you to retry.

- id: report-reply
  question: How do I report a reply?
  phrasings:
    - that answer was wrong
    - you didnt answer my question
    - thats not what i asked
    - that wasnt helpful
    - you are useless
    - you're not helping
    - flag this response
    - Your last message didn't answer my question at all
    - that reply was kind of rude
    - Where can I complain about something the coach said?
    - you keep giving me the same useless answer
    - What's the little flag next to your messages for?
    - you totally misunderstood me
    - This response is not correct for my question
    - i found that answer upsetting
    - How do I give feedback on a bad answer?
    - wow this bot is rubbish
    - I asked about one thing and you went off about something else entirely, it's like talking to a wall.
    - one of your replies earlier felt inappropriate and i want someone to review it, how do i do that
    - How can I mark an answer as incorrect? I'm fairly sure you told me something inaccurate this morning.
    - three tries now and you still don't get what i'm asking, this is so frustrating
    - My daughter showed me a response from the coach that I wasn't happy with and I'd like to report it.
    - no offence but that had nothing to do with what i typed, you missed the point by a mile
    - That was a really unhelpful and irrelevant thing to say, and I think whoever runs this should know.
    - that didnt help
  answer: >-
    Sorry about that. Try asking again in a short sentence that names the product or area, such as
    "How often should I exfoliate?" If a reply of mine was wrong or upsetting, tap the flag beside
    it to report it.
  is_suggested: false

- id: who-is-it-for
  question: Who is Aglow for?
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
    - who is this app for
    - is aglow for guys too
    - what's the minimum age
    - am i too old for this
    - Can a 13 year old use the app?
    - is this only for girls
    - Is the app suitable for all skin tones?
    - what's the point of this app
    - I'm new here, how do I get started?
    - is it ok for nonbinary people
    - This application is for adults or only teenagers?
    - is there an age limit to join
    - What does Aglow actually do?
    - can boys get anything out of it
    - I'm a 58-year-old lorry driver and my niece installed this for me, is it really meant for people like me?
    - everything in beauty seems aimed at women so does this app cater for a lad with a beard
    - Is Aglow appropriate for my son? He's just turned fourteen and has started caring about how he looks.
    - downloaded this because it was trending and honestly have no idea what it is or where to begin
    - The adverts all showed people in their twenties, so I wondered whether a retired woman is welcome here.
    - my little sister wants to join too, how old do you have to be to use it
    - I'm South Asian and lots of beauty apps forget we exist, is this one designed for everybody?
    - how does this app work
    - what is this app for
    - how old do you have to be to use this app
  answer: >-
    Aglow is for anyone aged 13 or over, of any gender and skin tone. Take a scan from the Today
    tab, and it builds a 30-day plan of skincare, face yoga and habits that fits your skin type,
    goals and age. I'm here for questions along the way, including shaving, beards and make-up.

- id: good-score
  question: What counts as a good score?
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
    - what's a good score
    - is my score normal
    - What do most people my age get?
    - what number should i be aiming for
    - Is there a pass mark for the scan?
    - my friend got higher than me, does that matter
    - Does 82 count as above average?
    - what percentile is a 66
    - My result is 64, it is good or bad?
    - what range is considered low
    - Can I compare my score with someone else's?
    - is anything under 60 a fail
    - Our whole lunch table scanned and I came fourth out of six, so is 71 decent or not?
    - What's a typical result? I've no benchmark, so 68 could be an A or a D for all I know.
    - people online are posting 90s and i got 73, where does that put me compared to everyone
    - I'm a straight-A type and need a target, which score would count as excellent on here?
    - my husband got 77 with zero skincare and i got 74 with a shelf full, does his being higher mean anything
    - First scan done and it's mostly in the sixties. Should I be pleased with that or is it below par?
    - is there like a tier list for the numbers, what's mid and what's top
    - what counts as a high score
  answer: >-
    There's no good or bad score, no pass mark and no average to beat. Scores describe one photo so
    that you can follow your own change, and light and angle move them by a few points, so they
    can't be compared between people. If the numbers aren't helping, you can turn on "Hide scores"
    in Settings.
  subject_id: scan

- id: raise-score
  question: How can I raise my scores?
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
    - boost my numbers
    - how to get 90
    - improve my clarity score
    - increase my potential score
    - Which score is the easiest to bring up?
    - what habits will push my results higher
    - Can I do anything to lift my symmetry score?
    - how long until my scores go up
    - What's the quickest way to gain points?
    - how do i max out my stats
    - What I must do for have more high score?
    - any way to get a better jawline number
    - I want a higher result on my next scan
    - will sunscreen and moisturiser improve my rating
    - I've been parked at 67 for a fortnight and want to crack 75 by summer, what should I be doing?
    - treating this like a video game now, what's the best strategy for levelling up my scores
    - How can I improve my results? I'm willing to put in the work if you tell me what moves the needle.
    - bet my brother a pizza that i could add ten points in two months, how do i win
    - I've bought a cleanser and I'm ready to go, so which changes will show up most in the scan numbers?
    - My skin clarity is dragging the total down and I'd like to know how to get it climbing.
    - next scan is sunday and i'd love to beat my personal best, any advice for scoring higher
    - how do i raise my potential
    - what can i do to increase my scores
    - how can i boost my scores
    - whats the fastest way to improve my score
  answer: >-
    Skin clarity is the score that habits move most, and it counts most towards your potential
    score: cleanse gently, moisturise, wear sunscreen and leave spots alone for six to eight weeks.
    Jawline and symmetry are mostly bone structure, so they change little. Scan in the same soft
    light each time for a fair reading.
  subject_id: scan

- id: retake-scan
  question: Can I retake my scan?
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
    - redo my scan
    - i blinked, can i rescan
    - want a do over
    - try the scan again
    - If I delete my scan can I take another right away?
    - does a failed attempt count as my weekly one
    - I used a bad photo, can I replace it?
    - can i have a second go at the selfie
    - Is my plan still any good if the picture wasn't great?
    - i wasted my free scan by accident
    - I want repeat the scan, the photo was bad
    - how soon can i redo one i messed up
    - Can I swap the scan picture for a better one?
    - pressed the button too early, need another attempt
    - I sneezed right as the photo went off and it still got scored, do I really have to wait a week?
    - did my first scan as a joke pulling a silly face and now i want to do it properly
    - Could I do the scan over? I'd just come in from the rain and looked like a wet spaniel.
    - picked an old holiday pic from the gallery by mistake and it went through, can i resubmit
    - My selfie was a bit dim but was accepted, so should I retake it before building the plan or carry on?
    - I only found the photo tips after scanning, typical, and would like another shot at it today.
    - my toddler grabbed the phone mid scan and it failed, am i allowed to retry now
  answer: >-
    A rejected or failed scan costs nothing, so you can retake it straight away. A finished scan
    counts even if you delete it: the next opens after 7 days on the free plan, and Premium has 3 a
    day. The Scan screen shows when. Your plan is still useful from an imperfect photo.
  subject_id: scan-photo

- id: scan-wearing
  question: Can I scan with glasses, make-up or a beard?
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
    - can i scan with glasses
    - scan with makeup on?
    - does a beard affect scanning
    - can i scan in hijab
    - are filters ok for scans
    - Do I have to take my specs off for the selfie?
    - will foundation change my clarity result
    - Can I keep my turban on during the scan?
    - do i need to shave before scanning
    - Is a bare face necessary for the analysis?
    - does concealer fool the scanner
    - I wear head scarf, the scan will work?
    - is it fine to have a hat on in the scan
    - Will stubble throw off the jaw reading?
    - can i use a beauty filter pic for it
    - I can't see the screen at all without my glasses, so is it a problem if they stay on for the scan?
    - already did full glam for a party and just remembered it's scan day, should i take it off first
    - Does facial hair matter for the scan? I've had this beard for twelve years and it's not going anywhere.
    - i cover my hair for religious reasons and don't want to upload a photo without it, is that alright
    - Last week I scanned with mascara and BB cream on, so should I wear the same this time?
    - My phone smooths every selfie automatically with some beauty mode, is that going to skew the scan?
    - got new chunky frames and a goatee since my last one, can it still read my face with those
  answer: >-
    You can scan with glasses, a beard or a head covering, as long as your face is visible. Make-up
    and filters hide your skin, so a bare face gives the truest skin clarity, and a beard can hide
    your jawline. Keep a relaxed expression, and wear the same things each time so that scans
    compare fairly.
  subject_id: scan-photo

- id: scan-wrong
  question: My scan result looks wrong. Why?
  phrasings:
    - i think the scan got my face shape wrong
    - it says round but i think im oval
    - my face shape changed between scans
    - my skin is clear but the clarity score is low
    - these results dont look right
    - the scan says i have spots but i dont
    - no way my face is square
    - my face isnt round the scan is wrong
    - my result looks wrong
    - wrong face shape
    - the scan made a mistake
    - i disagree with my result
    - my face isn't round though
    - It says I have dark marks but I don't
    - why did it call me square when i'm oval
    - The scan found spots that aren't there
    - it gave me a different face shape this time
    - Could shadows have been read as blemishes?
    - these results don't look like me at all
    - The analysis say heart shape but I think is mistake
    - can i correct the face shape it picked
    - I think I'm between two shapes and it chose the wrong one
    - the scan got my proportions way off
    - Every hairdresser I've ever had says my face is long, yet the app insists it's round. Who's mistaken?
    - my skin is the clearest it's been all year and the scan flagged marks on my cheek, that can't be right
    - Why is my result so off? I held the phone close under the kitchen spotlight and it describes a stranger.
    - last week i was a diamond and today i'm an oblong, pretty sure my skull didn't change
    - I wanted glasses advice, but the shape on my result seems incorrect and I don't want to go by it.
    - It reckons there's unevenness on my forehead, but I think that was the shadow of my fringe.
    - showed my results to my sister and she laughed and said no way is that your face shape, did it misread me
    - i think the scan got my face wrong
  answer: >-
    A scan is an estimate from one photo. Shadows can read as marks, a close or tilted phone changes
    proportions, and many faces sit between two shapes. Next time, face a window with the phone at
    eye level and arm's length. For hair or glasses advice, tell me the face shape you think fits
    and I'll use that.
  subject_id: scan-photo

- id: scan-others
  question: Can I scan someone else?
  phrasings:
    - can i scan my friends face
    - can my sister use my account
    - can i upload a photo of someone else
    - can two people share one account
    - can i scan a celebrity
    - can i scan my friend
    - scan someone else
    - can my sister use my scan
    - two people one account?
    - Is it okay to upload my boyfriend's photo?
    - can i analyse my mum's face on my account
    - Would scanning another person mess up my progress?
    - can i check my crush's score from a pic
    - May I scan my teenage son with my phone?
    - can we share the app and both take scans
    - I want make the scan for my wife also
    - what if i put in a photo of an actor
    - Does my brother need his own account to be scanned?
    - can i run my classmates through it
    - We're having a sleepover and everybody wants a go on my phone, can I scan them all?
    - curious what a famous model would get so could i feed it a picture off instagram
    - Can I scan my husband? He won't download anything but he badly needs a sunscreen routine.
    - my twin and i look the same anyway so does it matter if she does this week's scan on my login
    - I'm a hairdresser and thought I could use my account to find my clients' face shapes.
    - my roommate is begging to try it and i've got a spare scan today, any harm in letting him
    - I have a nice photo of my best friend and want to surprise her with her results, is that allowed?
  answer: >-
    Please scan only your own face. Every scan joins your progress and can shape your plan, and
    other people's photos are theirs to share. Anyone aged 13 or over can make a free account of
    their own.
  is_suggested: false

- id: send-photo
  question: Can I send you a photo?
  phrasings:
    - can i send you a picture of my skin
    - can you see my face
    - can you look at my photo
    - can i show you my products
    - how do i attach an image in the chat
    - can you see my selfie
    - can you see me
    - how do i attach a pic
    - look at this picture
    - can i send a video
    - Could I show you a close-up of my chin?
    - where's the upload button in this chat
    - Can you look at a photo of my product label?
    - are you able to view my selfie
    - Can I share a screenshot with you?
    - do you take voice notes or only text
    - I can send image here for you check?
    - let me show you what it looks like
    - Can you see the picture from my scan?
    - is there a way to put images in messages
    - There's a little patch by my nose that's hard to put into words, could I just snap it for you?
    - i'm in the shop holding two moisturisers, can i send pics of the ingredients so you can choose
    - Can I upload a photo here? I just had my hair cut and want you to take a look.
    - would be way easier if you could see my bathroom shelf, how do i drop an image in the chat
    - I've been hunting for a paperclip or camera icon in this conversation and can't find one anywhere.
    - tried doing my own brows and want to show you the damage, do you accept pictures
    - If I turn my camera on, are you able to look at my skin live while we talk?
  answer: >-
    I can't see photos, and this chat takes text only. I do know your scan results, your plan and
    your shelf. Describe what you've noticed, or paste a product's ingredient list, and I'll help
    from there.
  is_suggested: false

- id: price
  question: How much does Premium cost?
  phrasings:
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
    - what does it cost
    - any student discount
    - is there a family plan
    - What's the monthly price of the subscription?
    - can i pay yearly instead of monthly
    - Does the free plan expire after a while?
    - how do i pay for premium
    - Where can I see the price in my currency?
    - is it a one off fee or recurring
    - How many euros is costing the Premium?
    - will i get charged if i stay on free
    - Which payment methods do you take?
    - got any promo codes or cheaper rates
    - I'm a broke uni student living on noodles, so what would Premium set me back and is there a deal?
    - my dad pays the phone bill so if i buy premium does it go on his card and how much
    - How expensive is the upgrade? There are three of us at home who'd use it, so a household rate would be nice.
    - been burned by free trials that suddenly start billing, does the free version here have a time limit
    - I live in Canada and would like to know the annual fee in dollars before I tap anything.
    - saving up my pocket money and need to know how much a month of the paid version is
    - I've decided to subscribe, so where do I buy it and is the payment through Apple?
    - how do i upgrade
  answer: >-
    Premium is a monthly or yearly subscription, and "Get Premium" in Settings shows the price in
    your currency before you buy. Payment goes through the App Store or Google Play, and there are
    no student or family rates. The free plan has no time limit. If someone else pays for your
    phone, ask them first.
  subject_id: premium

- id: restore-purchase
  question: I paid but Premium is still locked. What do I do?
  phrasings:
    - restore my purchase
    - i paid but dont have premium
    - i paid and its still locked
    - how do i restore my purchase
    - premium isnt showing on my new phone
    - i bought premium but nothing changed
    - my subscription disappeared
    - i got charged but everything is still locked
    - paid but still locked
    - premium not showing
    - my premium disappeared
    - payment pending, no premium
    - I was charged but the app still says free
    - bought the subscription and the yoga is still padlocked
    - Where is the restore purchase button?
    - why is it asking me to upgrade when i already did
    - Premium didn't carry over after I reinstalled
    - my purchase is waiting for a parent's approval
    - I have pay already but Premium is not active
    - got the receipt but nothing unlocked
    - How do I activate the subscription I bought?
    - the app doesn't recognise that i subscribed
    - The money left my bank an hour ago and Compare is still behind a lock, what's going on?
    - got a new iphone and everything came across except my premium, how do i get it back
    - Why am I still limited to ten messages? I paid for a whole year on Google Play last night.
    - mum approved the purchase on her phone but mine is acting like nothing happened
    - I've been a paying member since spring and today it's treating me like a stranger with a free account.
    - I think I subscribed under a different Apple ID, and now the paid features won't open.
    - checkout said success, confetti and all, yet every extra is still greyed out
  answer: >-
    Open Settings, tap "Get Premium", then "Restore purchase". Check that you're online, and signed
    in to the same Aglow account and the same App Store or Google Play account that you bought it
    with. A payment that's waiting for approval unlocks Premium once it goes through.

- id: other-phones
  question: Can I use Aglow on another phone?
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
    - can i use two phones
    - moving to a new phone
    - transfer my account
    - will reinstalling lose my data
    - does it sync across devices
    - Can I be signed in on two devices at once?
    - will my plan carry over from android to iphone
    - How do I get my scans onto my new mobile?
    - can i log in from my mum's phone
    - Do my chats and ticks follow me to another device?
    - if i uninstall and download again is everything still there
    - I change my telephone, I lose my progress?
    - what should i do before switching handsets
    - Is my progress tied to this phone or my account?
    - can i use it on my ipad as well
    - I'm getting an upgrade for my birthday and I'm on day 17, will my plan and streak come along?
    - dropped my phone in the lake and i'm borrowing an old one, is all my stuff still on my account
    - Can I run Aglow on both my work and personal phones? I never know which will be in the bathroom.
    - i live at dad's on weekends and use a different device there, will the checklist match up
    - My storage is full, so I need to remove the app for a few days and reinstall. Will I have to start over?
    - The shop is going to factory reset my Samsung tomorrow, anything I should do so Aglow picks up where I left off?
    - trading this brick in at last, how do i move everything over to the next one
  answer: >-
    Sign in with the same account on any phone, and your profile, scans, plan, ticks and chat come
    with you. You can be signed in on more than one at a time. Before you change phones or
    reinstall, open the app while online so that your latest ticks are saved.

- id: find-settings
  question: Where are the settings?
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
    - is there a dark mode
    - change the language
    - can i change my email
    - can't find the options menu
    - How do I open the settings page?
    - Is the app available in Spanish?
    - can i switch the theme or colours
    - Where's the gear icon in this app?
    - how do i get to my preferences
    - I want put the application in French language
    - i need to update the email on my account
    - Which tab has the account menu?
    - can i customise how the app looks
    - You keep saying go to Settings, but I've tapped every tab along the bottom and can't see it anywhere.
    - the screen is blinding when i do my routine at night, is there a night theme i can turn on
    - Can the app be translated? My mother would love it, but she only reads Portuguese.
    - signed up with my school email which gets shut down in july, can i swap it for my gmail
    - I must be going round in circles, where on earth is the menu with all the account options?
    - I like to poke through the controls of any new app first, so where are they and what's in there?
    - not a fan of the colour scheme tbh, is there somewhere to pick another appearance
  answer: >-
    Settings opens from the button at the top of the Today tab. There you can edit your name, skin
    type and goals, set reminders, hide scores, manage Premium, and export or delete your data. Your
    birth year can't be changed, and the app has one look and is in English only.

- id: export-data
  question: How do I download my data?
  phrasings:
    - can i download my data
    - can i export my data
    - how do i save my scan photos
    - i want a copy of everything you have on me
    - can i download my progress pictures
    - how do i back up my data
    - can i get all my photos out of the app
    - download my data
    - export my photos
    - get a copy of everything
    - can i back up my scans
    - save my chat history
    - How do I export all my information?
    - what's included in the data export
    - Which file format does the download come in?
    - does exporting remove anything from my account
    - Can I save my scan pictures to my computer?
    - i'd like a zip of my plans and messages
    - How I can obtain copy of my datas?
    - is there a way to share my full records
    - Where do I request the data you hold on me?
    - can i keep an archive of my results
    - I keep a journal and would love to have all my selfies and plans as files, can I pull them out?
    - your answers about sunscreen were handy and i want the whole conversation saved outside the app
    - How do I get my data out? I back up everything to a hard drive each month, call me old-fashioned.
    - want to make a timelapse from all my scan photos so i need to download them in one go
    - Under data protection rules I believe I'm entitled to a copy of my personal data, how do I get it?
    - I'd like to email my entire history to myself for safekeeping while leaving the account as it is.
    - doing a school project on habits and need my scans and plans exported to my laptop
  answer: >-
    Open Settings and tap "Export my data". You'll get a zip file with your photos, scans, plans and
    messages, which you can save or share. Nothing is removed from your account.
  subject_id: account-data

- id: delete-scan
  question: How do I delete a scan?
  phrasings:
    - can i delete just one scan
    - remove an old selfie
    - how do i get rid of a scan photo
    - i want to delete my last scan
    - does deleting a scan delete my plan
    - delete a scan
    - remove one photo
    - erase my last scan
    - get rid of an old result
    - where's the bin for scans
    - Can I delete one selfie without losing my account?
    - will removing a scan break my streak
    - How do I take a result off my history?
    - does my plan stay if i trash the scan
    - Can a deleted scan be recovered?
    - i want that one picture gone from progress
    - How to cancel only one photo from my scans?
    - does deleting a scan erase its scores too
    - I'd like to clear out a few earlier scans
    - how do i remove a duplicate scan
    - There's one from Tuesday where I'm mid-yawn and I never want to see it again, how do I bin it?
    - a scan in terrible light is making a dent in my chart, can i take just that one out
    - How do I remove a single scan? I want to keep the rest, along with my plan and chat.
    - my nephew's face ended up in my history after he played with my phone and i need that entry deleted
    - I've built my plan now, so I'd rather the selfie wasn't stored any longer. Where do I erase it?
    - I took three on the same afternoon while testing and would like to throw two of them away.
    - just noticed my laundry pile is in the background of my first scan lol how do i trash it
  answer: >-
    Open the scan from the Progress tab, and tap the bin at the top of its result. That erases its
    photo and scores for good, while your plan and streak stay. It doesn't give the scan back to
    your allowance.

- id: yoga-library
  question: Where are the face yoga exercises?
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
    - where's the face yoga
    - how many exercises are there
    - turn off yoga vibration
    - Where do I find the list of facial workouts?
    - why are most of the yoga moves locked
    - How long is each exercise in the library?
    - what categories are in the yoga tab
    - Can I skip a step in the player?
    - In which place are the exercises of face?
    - does the app have routines for puffiness and lift
    - How do I stop the buzzing during a session?
    - show me all the face exercises you have
    - I came here mainly for the face workouts and so far I've only found the checklist, where are they hiding?
    - the phone rattles on the sink every time the step changes, can the haptics in the player be switched off
    - What's in the yoga collection? I've done the same three free ones so often I could do them asleep.
    - someone always knocks on the door halfway through, is there a pause button on the exercise timer
    - I have about four minutes while the kettle boils and want to browse the sessions that fit.
    - I'm on the free version and would like to know which of the guided moves I can open without paying.
    - my friend showed me a relaxing one on her phone and i can't find it, where's the full exercise menu
  answer: >-
    The Yoga tab has 20 exercises of one to four minutes, for jawline, puffiness, lift and general
    relaxation, and routines that join them up. Jawline sweep, Under-eye glide and Cheek lift are
    free, and Premium unlocks the rest. The player can speak each step and show a mirror, and
    finishing any exercise ticks today's yoga task.
  subject_id: face-yoga

- id: task-help
  question: What does a task in my plan mean?
  phrasings:
    - i dont understand one of my tasks
    - how do i do the task on my checklist
    - where are the instructions for a task
    - my plan says to use something i dont have
    - do i have to do every task
    - do i have to do the tasks in order
    - can i skip part of the plan
    - is it ok to skip a step in my plan
    - what does this task mean
    - i don't understand a task
    - can i skip a step
    - instructions for my tasks
    - do tasks go in order
    - How do I see the details of a checklist item?
    - i don't own the product one task asks for
    - Should I do the list from top to bottom?
    - one of the plan steps irritates my skin, can i leave it out
    - Where does it explain how to do each task?
    - not sure what i'm meant to do for one item
    - I not understand what the task is asking me
    - is there more info behind each thing on the list
    - Must I do a task if I haven't got the stuff?
    - how do i find out why a step is there
    - My checklist mentions a serum that I don't have and payday is two weeks off, what do I do about that task?
    - one line on today's list may as well be in latin, where can i get it explained
    - Does the sequence of the checklist matter? I've been hopping around it like a frog depending on what's in reach.
    - there's a step in my plan my skin really doesn't like, is it ok to miss that one out
    - I've never done any skincare, so the short task names don't tell me much. Are there directions somewhere?
    - The plan added something new this morning and I'm standing at the sink with no clue how to carry it out.
    - ran out of one of the things my list needs and shops are shut, can that task be skipped
    - can i do the tasks in any order
  answer: >-
    Tap a task's name on the Today tab to see how to do it and why it's there. Tasks are listed in
    the order to do them. You can swap or remove one there too, and 80% of a day's tasks keeps your
    streak. You can also ask me about any step by name.
  subject_id: plan

- id: app-problem
  question: The app isn't working. What can I do?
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
    - the app isn't working
    - it keeps crashing
    - screen is frozen
    - found a bug
    - how do i contact support
    - Aglow closes by itself when I open it
    - the today tab won't load
    - Is there an email for technical help?
    - everything is really laggy and glitchy
    - I keep getting a something went wrong error
    - buttons don't respond when i tap
    - The application is blocked and not opening good
    - is the server down right now
    - Will I lose my ticks if the app crashes?
    - how do i reach the people who run this
    - Ever since yesterday's update I get a blank white page on the Progress tab, and I've no idea how to fix it.
    - app froze three times during my night routine and i nearly threw my phone in the sink
    - Who do I tell about a glitch? The plan screen flickers and then kicks me back to my home screen.
    - it's been stuck on the logo for ages while every other app on my phone is fine
    - I'd like to get in touch with customer service about a fault that keeps coming back.
    - The whole thing is moving like treacle today and half the screens show an error message.
    - something's broken, my checklist vanished then came back then vanished again, any troubleshooting steps
  answer: >-
    Sorry about that. Check your connection, close and reopen Aglow, and install any update from
    your app store. Ticks are kept on your phone and sync once you're back online. If it carries on,
    share the Problem log in Settings with the address in the Privacy notice.
  is_suggested: false

- id: day-reset
  question: When does a new day start?
  phrasings:
    - what time does the day reset
    - when do my tasks refresh
    - i did my night routine after midnight
    - can i do tomorrows tasks today
    - what happens if i change time zone
    - can i tick tasks in advance
    - when does the day reset
    - what time do tasks refresh
    - can i tick tomorrow early
    - which time zone is used
    - when's the daily cutoff
    - Does the checklist roll over at midnight?
    - i did my routine at 1am, which day is that
    - Can I complete tasks in advance?
    - why did my list change at twelve
    - What's the deadline for finishing today's tasks?
    - when does the next day unlock
    - At what hour is beginning the new day in app?
    - does the app go by my local time
    - My night tasks turned into tomorrow's while I was doing them
    - is half past midnight still counted as today
    - I got home from a gig at two and washed my face, but the app had already moved on to the next day.
    - tomorrow is going to be manic so can i check those boxes ahead of time tonight
    - When does a new day begin here? I'm a night owl and rarely get to the bathroom before one.
    - was halfway through moisturising when the clock struck twelve and my list went blank like cinderella
    - I live in New Zealand, so does my day flip at my midnight or at some American hour?
    - I've finished everything and I'm keen, what time will the fresh checklist appear?
    - revising till really late this week, how long do i have before the app calls it a new date
  answer: >-
    Your day starts at 4 in the morning, so a night routine after midnight still counts for that
    evening. If you work nights, you can move that time in Settings. Coach messages reset at
    midnight. You can still tick yesterday's tasks, but not tomorrow's.
  subject_id: streak

- id: plan-contents
  question: Why does my plan have these tasks?
  phrasings:
    - why are my tasks the same every day
    - why doesnt my plan have retinol
    - how is the plan different for teens
    - my plan seems too basic
    - why is there no serum in my plan
    - the plan is repetitive
    - why these tasks
    - why's my plan so repetitive
    - same tasks every day?
    - why no actives in my plan
    - Why is sunscreen on my list every single day?
    - why is my plan shorter than my mum's
    - How were the habits in my plan chosen?
    - why did the exercises change this week
    - Why does my plan make me patch test for a week?
    - do teens get a gentler plan
    - Why my plan has always cleanser and moisturiser?
    - why did salicylic acid get added to my checklist
    - Will the tasks ever vary or is this it?
    - how come my friend has different steps than me
    - It's like Groundhog Day, cleanse, moisturise, sunscreen, over and over. Why does the plan repeat so much?
    - i expected fancy serums and acids but my plan is just three boring things, is there a reason
    - What decided the contents of my plan? I asked for jawline help and got a task about sleep.
    - i'm 15 and my older sister's list is way longer with more products, why did i get the baby version
    - Week two has brought in a new ingredient that wasn't there before, and I wondered why it was picked for me.
    - My colleague and I began the same day, yet she has niacinamide on her checklist and I don't.
    - what's the logic behind putting posture and water stuff in my programme when i came for skin
    - why is this task in my plan
  answer: >-
    Cleanser, moisturiser and sunscreen repeat every day because consistency is what changes skin,
    while the rest follows your main concern and your scan. An active ingredient starts only after
    you say that its patch test stayed calm. Plans for members aged 18 or under are gentler. Tap any
    task to see why it's there, or to swap it.
  subject_id: plan

- id: scan-slow
  question: Why is my scan taking so long?
  phrasings:
    - my scan is stuck on analysing
    - the scan keeps loading
    - how long does the scan take
    - my scan never finished
    - scan is really slow
    - scan is taking forever
    - stuck on analysing
    - scan won't finish loading
    - how long should scanning take
    - photo upload is slow
    - My results still haven't appeared after five minutes
    - the spinner just keeps going after my selfie
    - Why is the analysis so slow?
    - my scan timed out halfway
    - Can I resume a scan that got interrupted?
    - is my photo lost if the scan hangs
    - The scan is processing long time, is normal?
    - progress bar on the scan isn't moving
    - Should I close the app while the scan is pending?
    - still waiting for my scores to come through
    - I took the selfie, made a cup of tea, drank it, and the thing is still saying processing.
    - wifi cut out while my picture was uploading and now the scan is in limbo, what do i do
    - How many seconds is a scan meant to need? Mine has been thinking since the start of my lunch break.
    - i'll have grown a full beard by the time this scan loads, is something stuck
    - The train went into a tunnel mid-analysis and I never got a result, can it pick up where it stopped?
    - If this endless loading ends in a timeout, will I have lost my one scan for the week?
    - usually i get my numbers instantly but today the scan has been buffering for ages
    - scan is stuck on analysing
  answer: >-
    A scan usually takes a few seconds, so a long wait is most often the connection. Check that
    you're online and try again: your photo is kept on your phone, and the Scan screen offers to
    finish it. A scan that fails doesn't use up your allowance.

- id: scan-optional
  question: Do I have to take a scan?
  phrasings:
    - do i have to scan to use the app
    - can i get a plan without a selfie
    - i dont want to upload my face
    - can i skip the scan
    - can i use aglow without taking a photo
    - do i have to scan
    - can i skip the selfie
    - plan without a photo?
    - is the scan required
    - i don't want to scan
    - Can I use the app without showing my face?
    - is face yoga available without scanning first
    - Can I just chat and never take a picture?
    - why do i need a selfie to get a plan
    - What can I do here if I don't upload a photo?
    - is the face analysis compulsory
    - It is obligatory to make photo for use the app?
    - can i answer questions instead of doing the scan
    - I'd rather not be photographed, is that a problem?
    - any way round the camera step
    - I'm really camera shy and only came for the routine, is there a way to get going without the selfie?
    - my parents don't let me upload pictures of myself to apps so what parts can i still use
    - Is scanning mandatory? I just fancy doing the exercises and asking the odd question about moisturiser.
    - not in the mood to be analysed by a robot today, can i get the 30 days without it
    - I'd like the checklist but not a stored photo, so could I avoid the scan or just do it once and remove it?
    - My front camera has been smashed since summer, so will the app be any use with no scan?
    - been putting off the scan for a week now, do i actually need to do it at all
  answer: >-
    You can use face yoga and chat with me without a scan. The 30-day plan is built from one, so it
    needs a selfie, which you can delete afterwards without losing the plan. If you'd rather not see
    numbers, turn on "Hide scores" in Settings first.
  subject_id: scan

- id: share-results
  question: Can I share my results?
  phrasings:
    - share my scan
    - send results to friend
    - is there a leaderboard
    - add friends
    - screenshot my scores
    - where's the share button
    - how do i show my mum my results
    - can i post my scan on instagram
    - is there a way to send someone my scores
    - can i follow my friends on aglow
    - am i allowed to screenshot the result page
    - can me and my cousin link our accounts
    - how do i share my progress
    - does the app have a friends list
    - can i put my before and after on my story
    - is there a link i can send of my scan
    - can i compete with my mates on here
    - i want to text my results to my brother
    - can i share my streak with people
    - is it wise to send my scan to a group chat
    - my best friend has the app too and we want to see each other's results
    - i finished my thirty days and would love to show my aunt how it went
    - i looked all over the result screen and cannot find any way to send it
    - everyone in my group chat is posting their scans and i wonder how to post mine
    - my partner is curious about what the app said, so how can i pass it on
    - we are doing the plan together at school and want a shared leaderboard
    - i am seeing my hairdresser tomorrow and would like to forward her my scan result
    - if i take a screenshot for my friend will my face be in it too
  answer: >-
    Your day 30 report can be shared as a picture, which leaves your photos out unless you add them.
    Aglow has no friends list or leaderboard, so other members can't see your results. "Export my
    data" in Settings gives you a full copy. Scores only track your own change, so they can't be
    compared between people.

- id: app-icons
  question: What do the badges and icons mean?
  phrasings:
    - what are badges
    - flame icon meaning
    - padlock symbol
    - are there achievements
    - calendar circle colours
    - do i earn points
    - how do i unlock badges
    - what is the little fire symbol
    - why is there a lock on some exercises
    - what does the flower icon count
    - are there rewards for finishing tasks
    - what is the tick on the exercise card
    - why are some calendar days filled in
    - does aglow have trophies or levels
    - what do the symbols in the app mean
    - what is the ring around a date
    - can i collect medals in this app
    - where do i see my achievements
    - what does the gold padlock mean
    - do i get a prize for a long streak
    - i opened the progress tab and some circles are bright while others are faint, why
    - my other habit app gives out trophies so i wondered whether this one does too
    - there is a flame with a number beside it and i do not know what it shows
    - after my yoga a small tick appeared on the picture, what is that for
    - i have done ten days in a row and expected some sort of badge by now
    - most of the exercise cards have a little symbol in the corner that i do not understand
    - i am new here and all the little icons are confusing me, can you explain them
    - next to my streak there is a flower with a three on it, what is that
  answer: >-
    Aglow has no badges, points or rewards to collect; its icons just show where you are. The flame
    is your day streak, and the flower in Progress counts your yoga sessions. On an exercise, a tick
    means done today and a padlock means it needs Premium. In the Progress calendar, a brightly
    filled circle is a day with at least 80% of tasks done, and a ring marks today.

- id: results-missing
  question: Why can't I see my scan results?
  phrasings:
    - results are blurred
    - my scores disappeared
    - numbers not showing
    - are results locked
    - cannot see my result
    - scan photo won't load
    - why is my result page missing the numbers
    - do i have to pay to see my scores
    - are the results behind a paywall
    - where did my score chart go
    - why is my scan result greyed out
    - how do i unblur my results
    - my scan finished but there is no score
    - do free members see the full result
    - why has my old scan vanished
    - the picture on my result is blank
    - can i get a deleted scan back
    - why does it only say your scan is ready
    - my results look hidden and i don't know why
    - it says this scan is no longer here
    - i took my selfie and got tips but no numbers anywhere on the page
    - other apps blur everything until you subscribe, is that what is happening here
    - last week i could see my chart in progress and today it has gone
    - i signed in on my new phone and the photos on my results are not loading
    - i do not have premium so will part of my scan result be covered up
    - i was tapping around in settings and now none of my scores appear
    - i binned a scan by mistake yesterday and want to know if it can be recovered
    - my friend sees four scores after her scan but mine shows none at all
  answer: >-
    Scan results are never blurred or locked behind Premium: free members see all their scores and
    tips. If the numbers are missing, "Hide scores" is probably on, and you can switch it off in
    Settings. Past results are in the Progress tab, though comparing two needs Premium. If a photo
    won't load, check your connection and reopen the app. A deleted scan can't be brought back.

- id: care-profile
  question: How do I tell Aglow about sensitive skin or my main concern?
  phrasings:
    - how do i change my main concern
    - where do i say i have sensitive skin
    - how do i update my care profile
    - where are the health questions
    - why does the app ask health questions
    - can i switch my plan from spots to dark marks
    - how do i update my plan for my skin
    - what is about your skin
    - i picked the wrong concern
    - how do i change my answers about my skin
    - why won't you suggest retinol
    - why is my product paused
    - can the plan focus on something else
  answer: >-
    Open About your skin in Settings. It holds your main concern, whether your skin is sensitive,
    and the health questions that decide which ingredients you're offered. Every question is
    optional. A change adjusts the rest of your plan straight away, free, and keeps your ticks and
    streak.

- id: check-in
  question: What is the daily check-in for?
  phrasings:
    - what does the check in do
    - why does it ask how my skin feels
    - what happens if i tap stinging
    - why did my plan switch to basics
    - where is the daily check in
    - do i have to do the check in
    - why did my serum disappear from today's routine
    - what are basics days
    - what does calm dry stinging spotty mean
    - can i change my check in
  answer: >-
    The check-in on the Today tab asks how your skin feels: calm, dry, stinging or spotty. It takes
    one tap and is optional. If you choose stinging, your plan switches to three days of basics, and
    if that lasts it points you to a pharmacist. Your answers also appear in each week's review.

- id: yoga-mirror
  question: How does the mirror work in face yoga?
  phrasings:
    - does the yoga mirror record me
    - how do i turn on the mirror in an exercise
    - can i do the exercises without the camera
    - why isn't the mirror seeing my smile
    - does the exercise camera save video
    - how do i mute the voice
    - can the app read the steps aloud
    - turn off the voice in exercises
    - why does yoga want my camera
    - the mirror isn't counting my hold
    - can the app see if i'm doing the exercise right
  answer: >-
    The optional mirror shows your front camera during an exercise, with the guide drawn on your own
    face. Where it can see a movement, it confirms it and counts the hold. It never scores you or
    blocks a step, and the pictures never leave your phone. The voice reads each step aloud, and you
    can mute it.
  subject_id: face-yoga

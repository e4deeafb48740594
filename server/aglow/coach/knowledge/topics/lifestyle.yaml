- id: sleep-skin
  question: Does sleep affect my skin?
  keywords: [sleep, staying up, nap, bed, hours]
  phrasings:
    - how many hours of sleep do i need
    - is beauty sleep real
    - does staying up late cause spots
    - is 6 hours of sleep enough
    - does lack of sleep make you look worse
    - why is sleep in my plan
    - do naps help
    - how much sleep do i need for good skin
    - is sleep important for skin
    - can not sleeping cause breakouts
    - will more sleep improve my face
    - how long should a teenager sleep
    - what time should i go to bed
    - i only get five hours a night is that bad for my skin
    - how does sleep help a glow up
    - what is the connection between sleep and skin
    - does bad sleep show on your face
    - what is the ideal bedtime
    - why do i look worse when i dont sleep
    - does sleeping more make you glow
    - how does lack of sleep affect my face
    - is 7 hours enough
    - does it matter what time i sleep
    - how many hours should a 15 year old sleep
    - does getting more sleep really make you look better
    - how much sleep should i be getting
    - whats the link between sleep and skin
    - whats the ideal bedtime for good skin
    - does sleep rly matter that much for skin
    - is beauty sleep an actual thing
    - how many hours of rest does skin need
    - how much sleep do i need
  answer: >-
    Sleep shows on your skin: teenagers need 8 to 10 hours a night, and adults 7 to 9. Skin repairs
    itself overnight, so short sleep brings dullness, puffiness and darker circles, and can worsen
    spots. A regular bedtime matters as much as the total, and a short nap can help after one bad
    night.
  subject_id: sleep

- id: sleep-better
  question: How can I sleep better?
  keywords: [sleep, bed, scrolling, winding down, wake, lie awake]
  phrasings:
    - how to fix my sleep schedule
    - i stay up scrolling on my phone
    - how to get to bed earlier
    - tips for winding down at night
    - tips for better sleep
    - how do i fall asleep faster
    - my sleep schedule is a mess
    - i go to bed too late
    - how to stop using my phone at night
    - how do i get more sleep
    - what is a good wind down before bed
    - i keep going to bed at 2am how do i fix it
    - tips to stop scrolling at night
    - cant get to sleep before 1am any tips
    - how do i get myself to bed earlier
    - i lie awake for ages
    - tips for dropping off
    - i cant fall asleep
    - how do i fix my sleep schedule
    - i stay up too late on my phone
  answer: >-
    Get up at the same time every day and see daylight early. Avoid caffeine after lunch, put
    screens away 30 to 60 minutes before bed, and keep your room cool and dark. Your night routine
    makes a good wind-down cue. Shift your bedtime by 15 minutes at a time, and talk to a doctor if
    poor sleep goes on for weeks.
  subject_id: sleep
  exercise_ids: [evening-unwind]

- id: sleep-position
  question: Does my sleeping position affect my face?
  keywords: [position, side, back, stomach, pillow, face down, sleep lines, lying]
  phrasings:
    - is sleeping on my side bad for my face
    - should i sleep on my back
    - does side sleeping cause asymmetry
    - i wake up with pillow creases
    - is sleeping on your stomach bad for skin
    - should i sleep without a pillow
    - whats the best position to sleep in for your face
    - does sleeping face down cause wrinkles
    - is back sleeping better for skin
    - does sleeping on one side make your face lopsided
    - how to avoid sleep lines
    - is lying on my front bad for my face
    - does my face get squashed when i sleep
    - is being a side sleeper ageing my face
    - should i train myself to sleep on my back
    - does sleeping on one side make ur face uneven
    - is lying on my front squashing my face
    - im a side sleeper is that ageing my face
    - whats a good pillow height
    - how many pillows should i sleep on
    - why do i have lines on my face when i wake up
    - pillow creases on my cheek
  answer: >-
    Your sleeping position matters only a little. Sleeping on your side or front can leave temporary
    creases and puffiness, but there's no good evidence that it makes a face noticeably uneven.
    Lying on your back with your head slightly raised helps morning puffiness. Good sleep matters
    more than position, so choose what's comfortable and keep your pillowcase clean.
  subject_id: sleep

- id: stress
  question: Can stress affect my skin?
  keywords: [stress, exam, deadline, finals]
  phrasings:
    - i break out during exams
    - does stress cause spots
    - stress pimples
    - my skin gets bad when im stressed
    - work is stressful and it shows on my face
    - skincare during exam season
    - does stress make you break out
    - why do i get spots when im stressed
    - how do i stop stress breakouts
    - exam stress is ruining my skin
    - is my skin bad because of stress
    - how does stress show on your face
    - deadlines are wrecking my skin
    - finals are making my face break out
    - how do i stop stress showing on my face
    - why does my skin flare up when im stressed
    - does anxiety about exams affect skin
    - can stress cause dark circles or dull skin
    - exams are making me break out
    - exams are stressing me out and my skin is going mad
    - can being stressed give me pimples
    - finals week has my face erupting
    - how do i keep stress from showing on my face
    - gcses r making me break out so bad
    - does being stressed out show in your skin
    - stressed with coursework and my skin is paying for it
    - work stress is giving me spots
  answer: >-
    Stress can show on your skin. Stress hormones such as cortisol increase oil and inflammation,
    and stress also disturbs sleep and encourages picking, so breakouts around exams or deadlines
    are common. Keep your routine simple and don't add new products. Protect your sleep, take short
    walks, and try a minute of slow breathing. Skin usually settles when the pressure does.
  subject_id: stress

- id: relaxing
  question: How can I manage everyday stress?
  keywords:
    - stress
    - breathing
    - relax
    - calm down
    - meditation
    - self care
    - unwind
    - cortisol
    - chill
    - calmer
  phrasings:
    - give me a breathing exercise
    - how to relax
    - quick way to calm down
    - does meditation help
    - self care ideas
    - how to unwind after school
    - how do i de stress
    - ways to reduce stress
    - im a bit stressed today
    - how to lower cortisol
    - help me chill out
    - what can i do to feel calmer
    - how do i calm down before bed
  answer: >-
    Try this now: breathe in through your nose for four counts and out for six, for one minute,
    letting your jaw and shoulders drop. Day to day, a walk outside, regular sleep, breaks from your
    phone and time with people you like all lower stress. If it feels like too much, talk to someone
    you trust.
  subject_id: stress
  exercise_ids: [evening-unwind, jawline-sweep]

- id: water
  question: Does drinking water clear your skin?
  keywords: [water, hydration, drink, glasses a day, litres, glasses water]
  phrasings:
    - how much water should i drink
    - does hydration help skin
    - will more water get rid of spots
    - how many glasses a day
    - does lemon water help skin
    - should i drink a gallon a day
    - is water good for your skin
    - how many litres of water a day
    - does drinking more water help acne
    - will water make my skin glow
    - am i drinking enough water
    - does being dehydrated affect your face
    - how to drink more water
    - is two litres enough
    - does sparkling water or squash count
    - does tea count towards my water
    - do you really need 8 glasses of water a day
    - how much should i drink each day
    - does water help dry skin
    - why is drinking water on my checklist
    - does water flush out spots
    - what is the recommended daily water intake
    - will drinking 3 litres a day clear my skin
    - how much water do i need to drink for clear skin
    - does sparkling water count as hydration
    - is it true you need 8 glasses of water
    - what is the recommended daily water intake for good skin
    - how much water a day for better skin
    - does hydration make a visible difference to skin
    - how much water should i drink a day
    - i forget to drink water
  answer: >-
    Staying hydrated is good for you, but extra water doesn't clear spots or fix dry skin;
    moisturiser does more for that. About six to eight glasses of fluid a day suits most people,
    with more in heat or after sport. Go by thirst, keep a bottle nearby, and don't force large
    amounts.
  subject_id: water

- id: food-skin
  question: Does what I eat affect my skin?
  keywords: [food, eat, diet, fruit, vegetable, snacks, breakfast, meal, nutrition]
  phrasings:
    - best foods for clear skin
    - what should i eat for glowing skin
    - is there a diet for acne
    - which foods cause breakouts
    - do fruit and vegetables help skin
    - what foods should i avoid for my skin
    - does protein help skin
    - what foods are good for skin
    - does diet matter for skin
    - what should i eat to get clear skin
    - can food cause acne
    - does eating healthy improve your skin
    - what snacks are good for my skin
    - which foods are bad for your face
    - what to eat for a glow up
    - are eggs or nuts bad for skin
    - is fish good for skin
    - what is a good breakfast for skin
    - what should i eat more of for my skin
    - which fruits are good for skin
    - does eating badly show on your face
    - do healthy fats help skin
    - can eating better give me a glow
    - which foods are good for your skin
    - are there foods that make ur skin glow
    - are eggs and nuts bad for your skin
    - what should i have for breakfast for good skin
    - wat should i eat for nice skin
    - any foods that help skin look good
    - is being vegan good for skin
    - does a vegetarian diet affect skin
  answer: >-
    Regular, varied meals, with fruit, vegetables, whole grains, protein and healthy fats such as
    fish and nuts, give skin what it needs. Diet matters less than hormones and genes do. No single
    food causes or cures spots, and you don't need a special diet or to cut anything out. If you
    suspect a particular food, talk to a doctor or dietitian before changing how you eat.
  subject_id: food

- id: food-myths
  question: Do chocolate, sugar or dairy cause spots?
  keywords:
    - chocolate
    - sugar
    - dairy
    - milk
    - greasy food
    - junk food
    - fizzy
    - whey
    - pizza
    - gluten
    - spicy
    - cheese
    - fast food
    - crisps
    - sweets
    - fried
    - soda
    - protein shake
    - eggs spot
  phrasings:
    - does milk give you acne
    - does greasy food cause pimples
    - is sugar bad for skin
    - should i cut out dairy for my skin
    - does junk food make you break out
    - do fizzy drinks cause spots
    - does whey protein cause acne
    - is pizza bad for my skin
    - does gluten or spicy food affect skin
    - does chocolate cause acne
    - is dairy bad for your skin
    - does sugar give you pimples
    - can milk make you break out
    - do crisps and sweets cause spots
    - is fried food bad for skin
    - does soda cause acne
    - do protein shakes cause spots
    - is it a myth that chocolate causes breakouts
    - is it true chocolate gives u spots
    - could dairy be behind my breakouts
    - do i need to stop eating sweets to get rid of spots
    - is fast food giving me pimples
    - is there a link between cheese and spots
    - do sweets give u zits
    - does drinking milk cause spots
    - do eggs cause acne
    - do nuts cause spots
    - does bread cause breakouts
  answer: >-
    The evidence that any one food causes spots is weak and mixed. Some studies link a lot of sugar,
    skimmed milk or whey protein with more spots in some people, while chocolate and greasy food are
    mostly blamed unfairly. Hormones and genes matter far more, so there's no need to cut foods out.
    Eat regular, balanced meals, and ask a doctor first if you suspect a pattern.
  subject_id: food
  is_suggested: false

- id: salt
  question: Does salt make my face puffy?
  keywords: [salt, sodium, takeaway, ramen, salty, noodles, food]
  phrasings:
    - face is bloated after a takeaway
    - does sodium cause face bloat
    - puffy after eating ramen late
    - do salty snacks cause water retention
    - does salty food cause puffiness
    - why is my face puffy after crisps or noodles
    - will less salt debloat my face
    - which foods make your face puffy
    - why is my face puffy after eating salty food
    - had loads of salty chips last night n my face is puffy
    - big takeaway last night and my face is like a balloon
  answer: >-
    Salt can make your face puffy. A very salty meal, especially late at night, makes the body hold
    extra water, so your face may look puffy the next morning. It's harmless and passes within
    hours, so there's no need to restrict what you eat. Drink water as usual, move around, and try a
    cool compress and a light massage.
  subject_id: puffiness
  exercise_ids: [under-eye-glide]

- id: caffeine
  question: Is coffee bad for my skin?
  keywords: [coffee, caffeine, energy drink, tea, matcha]
  phrasings:
    - does caffeine cause spots
    - are energy drinks bad for skin
    - does green tea help skin
    - does coffee dehydrate your face
    - is spearmint tea good for skin
    - does coffee cause acne
    - is caffeine bad for skin
    - can i still drink coffee
    - is matcha good for skin
    - does tea affect my skin
    - does drinking coffee affect skin
    - do i have to give up coffee for good skin
    - i have three coffees a day is my skin paying for it
    - i have three coffees a day is that bad for my skin
  answer: >-
    In moderation, coffee and tea don't harm or dehydrate your skin, and no tea is proven to clear
    it. The main effect of caffeine is on sleep, which does show on your face, so keep it to the
    first half of the day. Energy drinks are very high in caffeine and aren't recommended for
    teenagers.

- id: supplements
  question: Do skin supplements work?
  keywords:
    - supplement
    - collagen
    - biotin
    - vitamin
    - zinc
    - gummies
    - fish oil
    - probiotic
    - creatine
    - omega
    - multivitamin
  phrasings:
    - should i take collagen
    - does biotin help skin and hair
    - what vitamins are good for skin
    - is zinc good for spots
    - are hair and skin gummies worth it
    - does fish oil help skin
    - do probiotics clear skin
    - does creatine affect my face
    - should i take vitamins for my skin
    - do collagen supplements work
    - what supplements help acne
    - is biotin worth taking
    - does drinking collagen do anything
    - do i need a multivitamin
    - which vitamins help you glow
    - are collagen powders worth taking
    - those hair skin n nails gummies do anything
    - should i be taking zinc or something for my skin
    - does creatine make your face puffy
    - does creatine cause spots
  answer: >-
    Most people don't need skin supplements. The evidence for collagen, biotin and skin gummies is
    weak, and high doses of some vitamins and minerals can do harm. Regular, varied meals cover what
    skin needs, and sunscreen protects collagen better than any powder. Check with a pharmacist or
    doctor before taking a supplement, especially if you're under 18.
  subject_id: food

- id: detox
  question: Can you detox your skin?
  keywords: [detox, juice, chlorophyll, toxin, gut]
  phrasings:
    - do detox drinks clear skin
    - does celery juice help skin
    - is chlorophyll water good for acne
    - are toxins causing my spots
    - does gut health affect skin
  answer: >-
    Skin doesn't need a detox. Spots aren't toxins leaving the body, and your liver and kidneys
    already do the detoxing. There's no good evidence that juices, teas or chlorophyll water clear
    skin, and research on gut health is still early. Regular meals, sleep and a gentle, steady
    routine are what help.
  subject_id: food
  is_suggested: false

- id: weight
  question: Can you help me change my weight?
  keywords:
    - weight
    - diet
    - calories
    - abs
    - bulk
    - body fat
    - keto
    - lean
    - pounds
    - lose weight
    - diet plan
  phrasings:
    - how to get abs
    - how to bulk up
    - should i lose weight for a better jawline
    - will losing weight change my face
    - how do i gain weight
    - should i try keto
  answer: >-
    I don't give weight, calorie or diet advice, because what's healthy depends on your age, growth
    and health, and a doctor or dietitian is the right person to ask. You don't need to change your
    weight to look after your face. I can help with sleep, posture, puffiness and skincare, which
    all make a visible difference.
  is_suggested: false

- id: exercise-skin
  question: Is exercise good for my skin?
  keywords: [exercise, workout, running, gym, walking, cardio, jogging, sport, sweating good]
  phrasings:
    - does working out help your face
    - does running improve skin
    - will going to the gym help me glow up
    - does walking outside help my skin
    - does exercise give you better skin
    - is cardio good for your face
    - can working out clear acne
    - is sport good for skin
    - does jogging make skin glow
    - does sweating clean out your pores
    - is sweating good for your skin
    - does being active make you look better
    - will regular exercise improve my complexion
    - does going for runs help ur skin
    - is walking enough exercise
    - how much exercise should i do
    - does lifting weights change your face
    - does weight training affect your skin
  answer: >-
    Exercise is good for your skin. Moving boosts circulation, lowers stress and improves sleep, all
    of which show in your skin. Teenagers do well with about an hour of activity a day, and adults
    with 150 minutes a week; walking, dancing and sport all count. Wear sunscreen outdoors, and wash
    off sweat afterwards.

- id: smoking
  question: Does smoking or vaping affect my skin?
  keywords: [smoking, vaping, nicotine, cigarette, weed]
  phrasings:
    - is vaping bad for your face
    - does nicotine cause spots
    - will my skin improve if i quit smoking
    - do cigarettes age you
    - does weed affect skin
    - does vaping cause acne
    - what does smoking do to your skin
    - can vapes give you wrinkles
    - is smoking making my skin dull
    - will i look younger if i stop smoking
    - is vaping ruining my skin
    - will quitting cigarettes make me look younger
    - does my vape affect my skin
  answer: >-
    Smoking and vaping are hard on skin. Nicotine narrows blood vessels and slows healing, and smoke
    breaks down collagen, so skin gets duller and drier and lines come earlier. Vaping is less
    studied, but usually delivers nicotine too. Skin starts to look brighter within weeks of
    stopping, and a pharmacist, doctor or school nurse can help you quit without judgement.
  is_suggested: false

- id: alcohol
  question: Does alcohol affect my skin?
  keywords: [alcohol, drinking, hangover, wine, beer, night out, booze]
  phrasings:
    - does drinking make your face puffy
    - hangover face
    - is wine or beer bad for skin
    - skin looks awful after a night out
    - is alcohol bad for your skin
    - does drinking cause breakouts
    - why is my face puffy after drinking
    - does booze age your skin
    - does booze make your skin worse
    - my face looks dreadful after wine why
  answer: >-
    Alcohol dehydrates you, disturbs sleep and widens blood vessels, so skin looks puffy, dull or
    red the next day. For teenagers, not drinking is the healthy choice. Water, sleep, moisturiser
    and a cool compress help a tired face recover.
  adult_answer: >-
    Alcohol dehydrates you, disturbs sleep and widens blood vessels, so skin looks puffy, dull or
    red the next day. Drinking less, with water in between, makes a visible difference within weeks.
    Afterwards, cleanse before bed, moisturise, and use a cool compress in the morning.
  is_suggested: false

- id: consistency
  question: How do I stay consistent?
  keywords:
    - consistent
    - forget
    - habit
    - stick
    - remember
    - disciplined
    - fall off
    - on track
    - keep going
    - keep skipping
    - give up
    - keep it up
  phrasings:
    - i keep forgetting my routine
    - how to build a skincare habit
    - i always fall off after a few days
    - how do i stick with it
    - tips to remember my night routine
    - how to be more disciplined
    - how long does it take to form a habit
    - how can i stick to my routine
    - i struggle to be consistent
    - i keep skipping my skincare
    - how do i remember to do my routine
    - how to make it a habit
    - i start routines and never keep them up
    - how do i keep going for 30 days
    - tips for staying on track
    - i always forget sunscreen
    - how do i stop being lazy about my routine
    - i do well for a few days and then stop
    - how do i keep it up
    - how do i not give up
    - any tricks for remembering my routine
    - how do i actually remember to do it
    - routines are hard for me
    - i forget after a couple of nights
    - how can i make my routine automatic
    - how do i stay consistent when im busy
    - what helps you stick with a plan
    - i keep forgetting to do face yoga
    - i do it for two days and then forget
    - what strategies help me stick to a routine
    - i keep forgetting my tasks
    - i was doing well and then stopped how do i get back into it
    - i always forget to do my night routine any tricks
    - how do i make skincare a habit
    - what strategies help with adhering to a routine
    - i keep forgetting the night tasks
    - how do people stay so consistent with skincare
    - im bad at sticking to things
    - i do it for two days then forget
    - how do i get back into it
    - how do i keep up my routine
    - how do i make myself do it every day
    - can i do the plan with a friend
    - would an accountability buddy help
  answer: >-
    Make it small and tie it to something you already do: keep your products next to your
    toothbrush, and do your routine straight after brushing. Turn on morning and night reminders in
    Settings, and tick each task as you go. On hard days, do just one step. A habit takes a couple
    of months to feel automatic, and one missed day doesn't undo it.
  subject_id: habits

- id: motivation
  question: I've lost motivation. Any tips?
  keywords:
    - motivation
    - quit
    - bothered
    - worth it
    - bored
    - pep talk
    - discouraged
    - give up
    - encouragement
    - chore
    - interest
    - not feel
    - point
  phrasings:
    - i feel like quitting the plan
    - motivate me
    - i cant be bothered with my routine
    - is this even worth it
    - im bored of the routine
    - give me a pep talk
    - feeling discouraged by slow progress
    - how do i stay motivated
    - i dont feel like doing my routine today
    - i want to give up on this plan
    - i have no motivation
    - whats the point of doing all these tasks
    - i need some encouragement
    - im losing interest
    - the plan feels like a chore
    - i dont see the point of the tasks today
    - i cant be bothered today
    - how do i get my motivation back
    - no difference yet and i feel like giving up
    - i feel like stopping the plan
    - how do i keep going when i dont see results
    - the routine is getting boring
    - im not in the mood for my tasks
    - i cant be bothered anymore
    - cant be bothered, nothing is changing
    - i dont feel like doing my routine
    - its too much effort and i want to stop
    - cant be arsed with this anymore tbh need motivation
    - i dont see any point doing the tasks today
    - day 10 and no difference feeling like giving up
    - lowkey wanna quit this plan
    - not feeling it today
    - thinking of quitting the plan
    - i want to quit this
  answer: >-
    Losing motivation is normal, especially in the middle weeks, when the effort is real and the
    results are still small. Don't wait to feel motivated: pick one small task, such as washing your
    face, and tick it off today. Skin changes over six to eight weeks, so what you've done so far
    counts. Being consistent most days beats being perfect.
  subject_id: habits

- id: missed-day
  question: I missed a day. What now?
  keywords:
    - miss
    - skip
    - forgot
    - behind
    - start over
    - havent done
    - catch up
    - ruined
    - didnt do routine
    - didnt do anything
    - none tasks
  phrasings:
    - i skipped my routine last night
    - forgot to do my tasks yesterday
    - i missed a few days do i start over
    - does one missed night ruin my progress
    - fell behind on the plan
    - should i double up after missing a day
    - i havent done anything for a week
    - forgot to wash my face before bed
    - what happens if i miss a day
    - is it bad to skip a day
    - i missed two days of my plan
    - i didnt do my routine yesterday
    - can i catch up on missed tasks
    - i fell off for a while how do i get back on track
    - is it ok to skip one night
    - i was ill and missed a week
    - have i ruined my progress
    - i forgot my night routine should i do it in the morning
    - will skipping a day set me back
    - i missed my face yoga yesterday
    - do i need to restart after missing days
    - what if i cant do my tasks one day
    - i was away all weekend and did none of my tasks
    - i didnt do anything for the last 3 days have i ruined it
    - skipped my night routine twice this week is that bad
    - broke my streak yesterday and feel like starting over
    - i forgot my night routine should i do it now in the morning
    - was at my dads all weekend n did none of my tasks
    - missed 3 days do i carry on or restart
    - oops missed yesterday
    - i was ill all weekend and did none of it
    - i havent opened the app in a week
    - i didnt do anything for 3 days have i ruined it
    - broke my streak and feel like starting over
  answer: >-
    Just carry on with today: one missed day, or even a few, won't undo your progress, and there's
    no need to start over or double up on products. If you did yesterday's tasks but forgot to tick
    them, you still can, on the Today tab. A streak may reset, but the habit you've built stays with
    you.
  subject_id: habits

- id: confidence
  question: How can I feel more confident?
  keywords:
    - confident
    - confidence
    - comfortable
    - body language
    - awkward
    - carry myself
    - shy
    - self esteem
  phrasings:
    - how to build self confidence
    - how to be comfortable without makeup
    - how to carry myself better
    - body language tips
    - how to stop feeling awkward in front of people
    - how do i get more confidence
    - tips to feel better about myself
    - how to look confident
    - how can i be less shy
    - how to boost my self esteem
    - how do i be more confident
    - how can i carry myself with more confidence
    - i get shy when people look at me
  answer: >-
    Confidence grows from what you do more than from how you look. Keep small promises to yourself,
    stand tall, and put your attention on the people around you; they notice your skin far less than
    you do. Talk to yourself as you would to a friend, and spend time with people who leave you
    feeling good.

- id: social-media
  question: Is the perfect skin online real?
  keywords:
    - online
    - influencer
    - tiktok
    - celebrities
    - trend
    - filter
    - instagram
    - insta
    - perfect skin
    - flawless
    - social media
    - compare myself
    - compare others
    - compare other people
  phrasings:
    - why do influencers have no pores
    - can i trust skincare advice on tiktok
    - are before and after videos fake
    - how do celebrities have flawless skin
    - how to tell if a trend is safe
    - do filters change how skin looks
    - why does everyone online have perfect skin
    - is tiktok skincare advice reliable
    - should i follow skincare trends
    - are influencers skin real
    - is flawless skin realistic
    - do models really have no texture
    - is perfect skin possible
    - why does everyone on insta have perfect skin
    - how does everyone on tiktok have zero pores
    - how do i stop comparing my skin to other peoples
    - everyone else seems to have perfect skin
    - i keep comparing myself to people online
  answer: >-
    Much of what you see online isn't real. Filters, lighting, make-up and editing remove the pores
    and texture that everyone has, and many recommendations are paid adverts. Be wary of any trend
    that promises overnight results, hurts, or uses kitchen or strong ingredients. Check it against
    a health service or dermatology association, and unfollow accounts that make you feel worse.
    Comparing your skin with other people's is never a fair test, since you see yours from far
    closer.

- id: slow-results
  question: My routine isn't working. What should I do?
  keywords:
    - not working
    - nothing works
    - no difference
    - no change
    - not improving
    - no results
    - nothing changed
    - tried everything
    - not better
    - not helping
    - look same
    - nothing yet
    - even working
  phrasings:
    - its been a week and nothing has changed
    - been doing my routine two weeks and no difference
    - ive been consistent for a month and see no change
    - nothing seems to be working
    - day 10 and nothing has changed
    - ive done everything and my skin looks the same
    - two weeks in and no difference
    - why is my skin not improving
    - nothing is working on my skin
    - i wash my face every day and still get spots
    - ive been consistent but i see no change
    - my routine does nothing
    - day 12 and i look the same
    - 2 weeks in and nothing yet
    - is this even working
    - its been a month and my skin hasnt changed
    - im not seeing any results
    - still spotty after three weeks
    - why isnt the plan working for me
    - what if it doesnt work
    - i already do that
    - ive tried that already
    - that didnt help
  answer: >-
    Skin changes slowly, so give a routine six to eight weeks of most days before judging it, and
    twelve for spots or marks. Check the usual culprits: switching products often, skipping
    sunscreen, picking, or using too many actives. Compare photos in the same light. After three
    steady months with no change, a pharmacist or doctor can suggest the next step.
  subject_id: habits

- id: morning-habits
  question: Which daily habits help my skin most?
  keywords: [habits, lifestyle, naturally, healthy skin]
  phrasings:
    - what lifestyle changes improve skin
    - good daily habits for healthy skin
    - how can i improve my skin naturally
    - what can i do besides products
    - healthy habits for a glow up
    - how do i keep my skin healthy
  answer: >-
    The habits that help skin most are daily sunscreen, enough sleep, and gentle cleansing and
    moisturising. After those come regular meals, water when you're thirsty, some exercise most
    days, not smoking, and keeping your hands off your face. Pick one to start this week and tie it
    to something you already do.
  subject_id: habits

- id: cold-showers
  question: Are cold showers good for my skin?
  keywords: [cold shower, cold plunge, ice bath, hot shower, bath]
  phrasings:
    - do cold showers clear your skin
    - are hot showers bad for skin
    - do ice baths help skin
    - cold or hot shower for skin
    - are long baths drying
  answer: >-
    Cold showers can wake you up and briefly ease puffiness, but they don't clear skin or close
    pores. Long, hot showers and baths do dry it out. Five to ten minutes in lukewarm water is best,
    followed by moisturiser on damp skin.
  subject_id: hygiene

- id: short-night
  question: What can I do after a bad night's sleep?
  keywords: [bad night, no sleep, barely slept, late night]
  phrasings:
    - i barely slept last night what do i do for my skin
    - skin after pulling an all nighter
    - does one late night ruin your skin
    - i stayed up till 3am and look rough
    - can i catch up on sleep at the weekend
    - got 3 hours sleep help my face
    - only slept a few hours
  answer: >-
    One short night does no lasting harm. Rinse with cool water, hold a cold compress on your eyes,
    then moisturise and put on sunscreen. Get some daylight, drink water, and keep any nap to 20
    minutes before mid-afternoon. Go to bed at your usual time tonight.
  subject_id: sleep

- id: mirror-checking
  question: How do I stop checking my skin so often?
  keywords: [magnifying, checking mirror, checking skin, inspect]
  phrasings:
    - is it bad to use a magnifying mirror
    - should i get a magnifying mirror
    - i inspect my pores up close a lot
    - should i check my skin every day for progress
  answer: >-
    Skin changes too slowly to see from day to day, and close-up or magnifying mirrors mostly lead
    to picking. Keep the mirror for your routine, at arm's length, and compare a photo once a week.
    If checking is hard to stop or gets you down, talk to someone you trust.
  is_suggested: false

- id: asking-parents
  question: How do I talk to other people about my routine?
  keywords: [ask parents, convince, friends skincare, parents skincare, parents think]
  phrasings:
    - how do i ask my parents to buy me skincare
    - how do i convince my mum to get me sunscreen
    - my friends think skincare is silly
    - my dad says skincare is a waste of money
    - my mates laugh at my skincare routine
  answer: >-
    Keep it simple: washing your face and wearing sunscreen are everyday health habits, like
    brushing your teeth, and you don't owe anyone more of an explanation. If you're asking a parent,
    name just three cheap basics, a gentle cleanser, a moisturiser and an SPF 30, and offer to
    choose them together.
  subject_id: habits
  is_suggested: false

- id: morning-energy
  question: How do I wake up feeling fresher?
  keywords: [wake earlier, energy morning, snooze, groggy, nap, get up]
  phrasings:
    - how to wake up earlier
    - i keep waking up in the night
    - whats a good morning routine for energy
    - how do i wake up earlier
    - i keep hitting snooze
    - i feel groggy every morning
    - should i nap
    - how long should a nap be
    - how do i become a morning person
  answer: >-
    Get up at the same time every day, including weekends, and get daylight, a glass of water and a
    little movement in the first half hour. To wake earlier, move your bedtime forward 15 minutes at
    a time. Keep naps to 20 minutes, before mid-afternoon.
  subject_id: sleep

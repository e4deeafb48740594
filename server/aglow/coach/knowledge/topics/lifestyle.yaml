- id: sleep-skin
  question: Does sleep affect my skin?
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
    - how many hours should i sleep
    - does lack of sleep cause pimples
    - is 6 hours enough for skin
    - do late nights show
    - Does skin really repair itself overnight?
    - how much sleep does a 15 year old need
    - Can staying up late make my complexion dull?
    - does a regular bedtime matter or only total hours
    - Will sleeping more clear my face up?
    - do naps count toward sleep for your skin
    - I sleep only five hours always, this is bad for face?
    - How many hours a night do adults need to look rested?
    - what does sleep deprivation do to your skin
    - Is there a link between my sleep and my breakouts?
    - I game until three most nights and get up at seven, and my face has turned the colour of old porridge. Are those connected?
    - since the baby came i've been running on scraps of sleep for months and i swear it's written all over my skin
    - Does going to bed at random times affect skin? I get eight hours, but sometimes from ten and sometimes from two.
    - mum says no serum on earth will work while i'm only sleeping five hours, is she just trying to get my phone off me
    - On holiday I slept nine hours a night and came back glowing like a new person, which makes me wonder how much sleep really does.
    - My law firm treats rest as a character flaw, so tell me honestly what years of short nights are doing to my complexion.
    - if i start getting to bed early for a month will the puffiness and dark rings and spots actually get better
  answer: >-
    Sleep shows on your skin: teenagers need 8 to 10 hours a night, and adults 7 to 9. Skin repairs
    itself overnight, so short sleep brings dullness, puffiness and darker circles, and can worsen
    spots. A regular bedtime matters as much as the total, and a short nap can help after one bad
    night.
  subject_id: sleep

- id: sleep-better
  question: How can I sleep better?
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
    - how to fall asleep faster
    - cant sleep, tips?
    - fix my sleep schedule
    - good sleep hygiene habits
    - help me wind down at night
    - When should I put my phone away before bed?
    - how do i start going to bed earlier
    - What's the best bedroom setup for sleeping well?
    - i keep waking up in the night and want deeper sleep
    - Does a cool dark room help you drop off?
    - how can i stop scrolling till 2am
    - I lie in the bed long time and sleep not coming, what to do?
    - Does morning daylight help you sleep at night?
    - what can i do in the evening to feel sleepy
    - My body clock is a mess, how do I reset it?
    - School starts again in a week and I've become fully nocturnal over the summer, like an owl with a PlayStation. How do I shift my bedtime back?
    - i do my skincare, get into bed, and then my brain decides to replay every conversation since 2015 instead of switching off
    - Any advice for getting proper rest? I toss and turn so much that my husband says it's like sharing with a washing machine.
    - my plan says get eight hours but nobody tells you how when you're wide awake at midnight counting ceiling tiles
    - I've counted enough sheep to stock New Zealand and I'd like some practical habits that make nodding off easier.
    - Ever since I retired I've had no routine, and my nights are light and broken. What would help me sleep through?
    - i always say one more episode and then it's one in the morning, need a way to actually get to sleep on time
  answer: >-
    Get up at the same time every day and see daylight early. Avoid caffeine after lunch, put
    screens away 30 to 60 minutes before bed, and keep your room cool and dark. Your night routine
    makes a good wind-down cue. Shift your bedtime by 15 minutes at a time, and talk to a doctor if
    poor sleep goes on for weeks.
  subject_id: sleep
  exercise_ids: [evening-unwind]

- id: sleep-position
  question: Does my sleeping position affect my face?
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
    - is side sleeping bad for face
    - best position to sleep in
    - stomach sleeper, problem?
    - Can sleeping on one side make my face lopsided?
    - do i get wrinkles from lying face down
    - Should I prop my head up at night?
    - is it better to sleep without a pillow for my face
    - Why do I wake up with lines pressed into my skin?
    - does switching sides each night keep things even
    - I sleep always on the left, my face will become not equal?
    - Are those anti-wrinkle back sleeping pillows needed?
    - does the way i lie in bed change my face shape
    - Is sleeping on my front making me puffy?
    - I've tried training myself to lie on my back like a vampire in a coffin and I hate it. Does it matter enough to keep going?
    - turned up to my 9am lecture with a map of the underground printed on my cheek from the pillow, will those become permanent
    - Has twenty years of curling up on my right squashed that half? A looks forum has me convinced that's why my selfies are uneven.
    - my dog takes up most of the bed so i end up with my face smushed into the mattress all night, any harm in that
    - A model said in an interview that she sleeps face up on two pillows and never rolls over, and I wonder if the position does anything.
    - I spend money on night cream and then bury my head in the pillow for eight hours, so perhaps I should be lying differently.
    - i can only drop off in the fetal position hugging a cushion, is that ruining my face or can i relax
  answer: >-
    Your sleeping position matters only a little. Sleeping on your side or front can leave temporary
    creases and puffiness, but there's no good evidence that it makes a face noticeably uneven.
    Lying on your back with your head slightly raised helps morning puffiness. Good sleep matters
    more than position, so choose what's comfortable and keep your pillowcase clean.

- id: stress
  question: Can stress affect my skin?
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
    - can stress cause acne
    - exam season breakouts
    - does cortisol affect skin
    - stress pimples help
    - do nerves give you spots
    - Why does my skin flare up before deadlines?
    - can worrying a lot make my face oilier
    - Will my skin settle once the pressure is off?
    - should i change my routine when i'm stressed and breaking out
    - How do stress hormones lead to zits?
    - i always get spots during finals week
    - When I have much tension at job my face gets pimples, why?
    - Is a hectic month enough to ruin your complexion?
    - what do i do for my skin during a stressful time
    - Does being under pressure make skin more inflamed?
    - We're moving house, the boiler has died and my chin has erupted in sympathy. Can stress really do that?
    - gcses start in two weeks and my forehead looks like it's been revising harder than me, should i buy something new for it
    - Is burnout visible on the skin? Every tax season I turn into an oil slick, and every May it magically clears.
    - i failed my driving test twice and both times i broke out the week before, coincidence or is it the nerves
    - My routine hasn't changed at all, but since I got a boss who emails at midnight my face has been in open revolt.
    - Planning this wedding has me wound like a spring and I've noticed more spots and more picking, so how do I protect my skin until it's over?
    - whenever my parents argue a lot i get a bunch of pimples a few days later, can feelings get into your skin like that
  answer: >-
    Stress can show on your skin. Stress hormones such as cortisol increase oil and inflammation,
    and stress also disturbs sleep and encourages picking, so breakouts around exams or deadlines
    are common. Keep your routine simple and don't add new products. Protect your sleep, take short
    walks, and try a minute of slow breathing. Skin usually settles when the pressure does.
  subject_id: stress

- id: relaxing
  question: How can I manage everyday stress?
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
    - how do i relax
    - tips to destress
    - i need to unwind
    - What are some simple ways to lower everyday stress?
    - can you walk me through slow breathing
    - How do I switch off after a busy day?
    - feeling a bit frazzled, what can i do in one minute
    - Does going for a walk help with stress?
    - how can i chill out between classes
    - I want to be more calm in daily life, give advice please.
    - Would breaks from my phone make me less tense?
    - any easy mindfulness thing i can try right now
    - What's a good way to handle a busy, pressured week?
    - I've been in back-to-back meetings since eight and my shoulders are up round my ears. Have you got something quick to settle me?
    - between homework, band practice and my little brothers i never get a second of peace, how do people de-stress
    - How many counts do I breathe in and out for? Someone showed me a calming trick on a train once and I've forgotten it.
    - you keep saying manage stress like it's a button i can press, so what do i actually do day to day
    - The kids are finally in bed, the kitchen looks like a bomb site, and I'd love five minutes of proper relaxation.
    - about to give a speech in assembly and i've got butterflies the size of pigeons, help me calm my nerves
    - My mind runs like a browser with forty tabs open and I'd like a few small habits for feeling more at ease.
  answer: >-
    Try this now: breathe in through your nose for four counts and out for six, for one minute,
    letting your jaw and shoulders drop. Day to day, a walk outside, regular sleep, breaks from your
    phone and time with people you like all lower stress. If it feels like too much, talk to someone
    you trust.
  subject_id: stress
  exercise_ids: [evening-unwind, jawline-sweep]

- id: water
  question: Does drinking water clear your skin?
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
    - does drinking water clear skin
    - how much water a day
    - is 8 glasses enough
    - should i drink a gallon daily
    - Will drinking more fix my dry cheeks?
    - how many litres should i be drinking for my skin
    - Do I need extra fluids in hot weather or after sport?
    - is it ok to just drink when i'm thirsty
    - Can chugging water get rid of pimples?
    - any tips for staying hydrated through the day
    - How many cups of water I must drink for nice face?
    - Is drinking loads of water as good as moisturiser?
    - can you overdo water intake
    - does being well hydrated really make a difference to acne
    - Every celebrity says her secret is just drinking water, and I've been sloshing around like a fish tank for a month with nothing to show. Is it a myth?
    - got a stanley cup the size of a fire extinguisher for christmas, how many refills do i need for good skin
    - Does low fluid intake show on your face? I'm a teacher and can't leave the room, so I barely sip anything until four.
    - my coach makes us finish three bottles at training and says it'll sort our spots out too, true?
    - I honestly find plain water boring and manage about two glasses on a good day, so I'd like to know what the real target is.
    - My flatmate looked at my flaky forehead and said I don't need cream, I need to drink more, and now we have a bet on it.
    - doing a 75 day challenge where you force down four litres and i want to know if my skin will thank me
  answer: >-
    Staying hydrated is good for you, but extra water doesn't clear spots or fix dry skin;
    moisturiser does more for that. About six to eight glasses of fluid a day suits most people,
    with more in heat or after sport. Go by thirst, keep a bottle nearby, and don't force large
    amounts.
  subject_id: water

- id: food-skin
  question: Does what I eat affect my skin?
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
    - best foods for skin
    - does diet affect skin
    - what should i eat to glow
    - is there a clear skin diet
    - are nuts good for skin
    - Will more fruit and vegetables improve my complexion?
    - does eating salmon or avocado help your face
    - How much does food matter compared with genes?
    - can going vegan change my skin
    - What does a skin-friendly meal look like?
    - do i need protein and healthy fats for good skin
    - Which fruits I should eat for have healthy face?
    - Are there superfoods that cure spots?
    - is you are what you eat true for skin
    - Should I follow a special eating plan alongside my routine?
    - I'm writing the weekly shopping list and thought I'd put in a few things my face would appreciate. What belongs in the trolley?
    - just moved out and my cooking is basically toast in different shapes, would more varied meals show in my skin
    - Do carrots and blueberries really make you radiant? My nan piles them on my plate like she's feeding a prize rabbit.
    - i've got cleanser and spf sorted so now i want to work on it from the inside with nutrition, where do i start
    - A podcast claimed the Mediterranean way of eating, all fish and whole grains, is better than any cream, and I'd like a second opinion.
    - my best friend eats whatever she likes and has skin like a doll while i eat salads and don't, so does food even matter
    - I pack lunches for myself and two teenagers and wonder whether any particular foods give skin what it needs.
  answer: >-
    Regular, varied meals, with fruit, vegetables, whole grains, protein and healthy fats such as
    fish and nuts, give skin what it needs. Diet matters less than hormones and genes do. No single
    food causes or cures spots, and you don't need a special diet or to cut anything out. If you
    suspect a particular food, talk to a doctor or dietitian before changing how you eat.
  subject_id: food

- id: food-myths
  question: Do chocolate, sugar or dairy cause spots?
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
    - does chocolate cause pimples
    - dairy and acne?
    - is sugar breaking me out
    - whey protein spots
    - does greasy food give you zits
    - Should I quit milk to clear my skin?
    - can pizza and fries cause breakouts
    - Is skimmed milk worse for spots than whole?
    - do sweets and fizzy drinks make acne worse
    - Will cutting out cheese help my chin?
    - is junk food really to blame for pimples
    - Fried and spicy food makes the pimples, it is true?
    - Would switching to oat milk mean fewer breakouts?
    - do protein shakes mess with your skin
    - Is the candy and acne thing just a myth?
    - I demolished three Easter eggs in one weekend and now there's a spot on my nose. Did I do this to myself?
    - started lifting and having two scoops of whey a day, and my skin's been bumpier since, could it be the shakes
    - Does ice cream trigger breakouts? I work in a gelato shop and giving up the free scoops would break my heart.
    - every time i reach for crisps my dad says that's why you've got spots and i want to prove him wrong
    - A colleague gave up gluten, sugar and dairy and credits that for her clear face, so now I feel guilty about my biscuit.
    - We get McDonald's after every away match, and my teammate reckons the grease comes straight out through your pores.
    - i drink a big glass of milk every night and tiktok says cow hormones are the reason for teenage acne
    - can food cause acne
  answer: >-
    The evidence that any one food causes spots is weak and mixed. Some studies link a lot of sugar,
    skimmed milk or whey protein with more spots in some people, while chocolate and greasy food are
    mostly blamed unfairly. Hormones and genes matter far more, so there's no need to cut foods out.
    Eat regular, balanced meals, and ask a doctor first if you suspect a pattern.
  subject_id: food
  is_suggested: false

- id: salt
  question: Does salt make my face puffy?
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
    - does salt make you puffy
    - ramen face is real?
    - sodium and face bloat
    - puffy after salty dinner
    - soy sauce swollen face
    - Why is my face rounder the morning after takeaway?
    - does salty food make you hold water in your cheeks
    - How long does salt puffiness take to go down?
    - should i cut out sodium to debloat my face
    - Do late-night crisps cause morning puffiness?
    - what helps after a really salty meal
    - I ate instant noodle at night and now face is big, why?
    - Is water retention from salt harmful?
    - can popcorn and pretzels bloat your face
    - Will drinking water flush out the salt puff?
    - We had all-you-can-eat sushi last night and I drowned it in soy sauce. Today I look like a pufferfish, is that the sodium?
    - korean actresses say they never touch ramyeon before a shoot because of the salt, does it honestly make that much difference
    - Is it the salt? Every Saturday after our Friday fish and chips my face is like risen dough until lunchtime.
    - i eat pickles straight from the jar at midnight and i'm starting to think that's why my cheeks are bloated at breakfast
    - My shift ends at ten, so dinner is usually a very salty ready meal, and I wake up looking inflated.
    - After a weekend of ham, olives and cheese in Spain my rings are tight and my face is puffy, so do I need to give up salt?
    - saw a guy say he eats zero sodium to keep his face snatched and wondered if salt is really the enemy
  answer: >-
    Salt can make your face puffy. A very salty meal, especially late at night, makes the body hold
    extra water, so your face may look puffy the next morning. It's harmless and passes within
    hours, so there's no need to restrict what you eat. Drink water as usual, move around, and try a
    cool compress and a light massage.
  subject_id: puffiness
  exercise_ids: [under-eye-glide]

- id: caffeine
  question: Is coffee bad for my skin?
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
    - is coffee bad for skin
    - do energy drinks cause spots
    - does green tea clear skin
    - caffeine and acne
    - Does my morning latte dehydrate my face?
    - can i drink monster at 14
    - Will spearmint tea get rid of breakouts?
    - how late in the day can i have coffee
    - Do I have to give up espresso for a better complexion?
    - is red bull ruining my skin
    - I drink black tea five times in a day, is problem for face?
    - Would decaf be better for my skin?
    - does drinking caffeine age you
    - Which herbal tea is best for a clear face?
    - I'm a barista and my blood is about forty percent flat white at this point. Is my skin paying for it?
    - everyone in my year has a can of prime energy or celsius at lunch, does that stuff do anything to your face
    - Is chai harmful to the complexion? My mother has warned me since childhood, and yet she makes a pot every two hours.
    - You can take my serum and my eye cream but please don't tell me I have to quit my cold brew.
    - i live on iced coffee during thesis season, right up to nine at night, and i wonder if that's showing on my face
    - A shop sold me a fancy oolong that's meant to give you flawless skin in thirty cups, and I'm feeling slightly foolish.
    - my pre workout has as much caffeine as three coffees, will that dry my skin out or break me out
  answer: >-
    In moderation, coffee and tea don't harm or dehydrate your skin, and no tea is proven to clear
    it. The main effect of caffeine is on sleep, which does show on your face, so keep it to the
    first half of the day. Energy drinks are very high in caffeine and aren't recommended for
    teenagers.
  subject_id: caffeine

- id: supplements
  question: Do skin supplements work?
  phrasings:
    - should i take collagen
    - does biotin help skin and hair
    - what vitamins are good for skin
    - is zinc good for spots
    - are hair and skin gummies worth it
    - does fish oil help skin
    - do probiotics clear skin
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
    - do collagen powders work
    - biotin for skin?
    - are skin gummies a scam
    - best vitamins to take for skin
    - should i take fish oil
    - Is drinking marine collagen worth the money?
    - can a 15 year old take hair skin and nails vitamins
    - Do zinc tablets help your complexion?
    - is it possible to take too many beauty vitamins
    - Do I need a multivitamin if I eat normally?
    - are omega 3 capsules good for your face
    - Which supplement I should buy for glowing?
    - Should I ask a pharmacist before starting collagen?
    - do those glow from within capsules do anything
    - Is there evidence behind beauty supplements?
    - My sister stirs a scoop of collagen into her coffee every day and says she's ageing backwards. Should I get a tub?
    - the little blue bear gummies taste like sweets and the ad promises perfect skin in a month, too good to be true?
    - Are any of these vitamins necessary? I take so many for my skin each morning that I rattle when I walk.
    - an old school friend messaged out of nowhere to sell me a monthly subscription of skin supplements for sixty quid
    - I wear sunscreen and eat fairly well, but the health shop assistant insists that after forty I need collagen sachets too.
    - Thinking of doubling my biotin and vitamin E since the normal amount has done nothing for my glow, is more better?
    - my mom orders chewable beauty vitamins in bulk from costco and wants me on them as well, is there any point
  answer: >-
    Most people don't need skin supplements. The evidence for collagen, biotin and skin gummies is
    weak, and high doses of some vitamins and minerals can do harm. Regular, varied meals cover what
    skin needs, and sunscreen protects collagen better than any powder. Check with a pharmacist or
    doctor before taking a supplement, especially if you're under 18.
  subject_id: supplements

- id: detox
  question: Can you detox your skin?
  phrasings:
    - do detox drinks clear skin
    - does celery juice help skin
    - is chlorophyll water good for acne
    - are toxins causing my spots
    - does gut health affect skin
    - how to detox my skin
    - does chlorophyll water work
    - are pimples toxins coming out
    - celery juice for clear skin?
    - gut health and acne
    - Will a juice cleanse reset my complexion?
    - do detox teas help your face
    - Does my liver need flushing for better skin?
    - is it true that skin problems start in the gut
    - How can I draw the toxins out of my face?
    - does kombucha or kefir fix skin through your microbiome
    - I want to clean my blood from inside for clear face, possible?
    - Is a January detox any use for spots?
    - do green drops in your water get rid of breakouts
    - What's the best cleansing drink to purify skin?
    - After a month of Christmas parties I feel like my face is full of sludge and needs a total detox. Where do I begin?
    - my aunt looked at my forehead and announced that my body is pushing out poisons, is that how it works
    - Is leaky gut behind bad skin? A wellness coach with a very white kitchen says I must heal mine before any cream will work.
    - been drinking swamp coloured chlorophyll for two weeks because of tiktok and all i've got is a green tongue
    - There's a three-day cold-pressed juice package on offer that promises to flush impurities and leave you radiant, and I'm tempted.
    - My colleague starts each day with hot lemon and ginger shots to rinse the toxins from her skin, and she wants me to join in.
    - i bought a juicer at a yard sale and now i need to know if green juice actually cleans out your skin
  answer: >-
    Skin doesn't need a detox. Spots aren't toxins leaving the body, and your liver and kidneys
    already do the detoxing. There's no good evidence that juices, teas or chlorophyll water clear
    skin, and research on gut health is still early. Regular meals, sleep and a gentle, steady
    routine are what help.
  subject_id: food
  is_suggested: false

- id: weight
  question: Can you help me change my weight?
  phrasings:
    - how to get abs
    - how to bulk up
    - should i lose weight for a better jawline
    - will losing weight change my face
    - how do i gain weight
    - should i try keto
    - help me lose weight
    - how many calories should i eat
    - give me a diet plan
    - what's a healthy weight
    - Can you tell me how to drop ten pounds?
    - is keto good for slimming down
    - What should my BMI be for my height?
    - how do i get rid of belly fat
    - Do I need to lose weight for this plan to work?
    - can you work out my macros for bulking
    - I want reduce five kilos, you can make menu for me?
    - Does this app do weight loss coaching?
    - what body fat percentage should i aim for
    - Is intermittent fasting a good way to shed a stone?
    - My brother's wedding is in June and the suit I bought three years ago disagrees with me. Can you help me trim down a bit?
    - trying out for rugby next season and coach says i need to put on some size, how much should i be eating
    - Do you give calorie targets too? You've been handy with sunscreen, so I thought I'd ask about shifting my holiday pounds.
    - since i started working from home next to the fridge i've gone up two sizes and want a sensible way back down
    - I'd like to make this a full makeover month, so alongside the skincare please set me a goal weight and a meal plan.
    - My gym buddy is on a cut and keeps talking about deficits, and I wondered what mine ought to be.
    - I'm fifty-two and the scales creep up a little every year, so any slimming advice would be welcome.
  answer: >-
    I don't give weight, calorie or diet advice, because what's healthy depends on your age, growth
    and health, and a doctor or dietitian is the right person to ask. You don't need to change your
    weight to look after your face. I can help with sleep, posture, puffiness and skincare, which
    all make a visible difference.
  is_suggested: false

- id: exercise-skin
  question: Is exercise good for my skin?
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
    - is exercise good for skin
    - does running improve complexion
    - how much should i work out
    - does walking count as exercise
    - gym benefits for face
    - Will cardio give me a healthier glow?
    - how many minutes of activity do teens need a day
    - Does better circulation from sport help your skin?
    - is dancing enough exercise to make a difference
    - Can being more active clear up my face?
    - what kind of workout is best for skin
    - To do sport every week makes the skin more nice?
    - How much exercise a week should an adult aim for?
    - does lifting weights help or hurt your complexion
    - Is sitting around all day bad for my skin?
    - I've just started couch to 5k and someone at work said I look five years younger. Can jogging really do that?
    - i hate pe with a burning passion but if moving more would help my skin i might actually try
    - Does fitness show in the face? All the women at my mother's Zumba class look lit from within and I doubt it's their moisturiser.
    - my step counter says 900 on an average day which is basically a houseplant, would getting active change my skin
    - I'm deciding between spending on a fancy serum or a gym membership, and I wonder what the workouts would do for my complexion.
    - We got a puppy, so now I walk an hour a day, and I'm hoping my skin gets something out of it too.
    - thinking of cycling to college instead of the bus, is that enough movement to do my face any good
  answer: >-
    Exercise is good for your skin. Moving boosts circulation, lowers stress and improves sleep, all
    of which show in your skin. Teenagers do well with about an hour of activity a day, and adults
    with 150 minutes a week; walking, dancing and sport all count. Wear sunscreen outdoors, and wash
    off sweat afterwards.
  subject_id: exercise

- id: smoking
  question: Does smoking or vaping affect my skin?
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
    - is smoking bad for skin
    - nicotine and skin
    - do cigarettes give you wrinkles
    - will quitting improve my face
    - How soon does skin recover after you stop smoking?
    - are vapes better for your complexion than cigs
    - Does nicotine slow down how fast spots heal?
    - can shisha make your skin dull
    - Who can help me quit vaping without judging?
    - do zyn pouches affect your face
    - I smoke ten cigarettes in day, what happens to my skin?
    - Does tobacco smoke break down collagen?
    - is my elf bar drying out my face
    - Does only smoking socially still age you?
    - I've been on twenty a day since college and my face has gone the shade of an ashtray. Would stopping now bring any colour back?
    - everyone vapes in the school toilets and says it's just flavoured air, but does it do stuff to your skin
    - Will I see a difference in the mirror? I threw my last packet away nine days ago and need a reason not to buy another.
    - i spend a fortune on serums then go outside for a rollie every hour, am i cancelling it all out
    - My twin smokes and I don't, and people have started asking if she's the older one, so I'm curious what it does.
    - swapped cigarettes for a juul last year thinking my skin would perk up and it still looks flat and dry
    - My girlfriend says the little lines around my mouth are from puffing on e-cigs all day, and I'd like to know if she has a point.
  answer: >-
    Smoking and vaping are hard on skin. Nicotine narrows blood vessels and slows healing, and smoke
    breaks down collagen, so skin gets duller and drier and lines come earlier. Vaping is less
    studied, but usually delivers nicotine too. Skin starts to look brighter within weeks of
    stopping, and a pharmacist, doctor or school nurse can help you quit without judgement.
  subject_id: smoking
  is_suggested: false

- id: alcohol
  question: Does alcohol affect my skin?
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
    - does alcohol affect skin
    - hangover face help
    - is wine bad for my complexion
    - beer and puffy face
    - does booze age you
    - Why is my face red and dull the day after drinking?
    - will going sober improve my skin
    - What should I do for my skin after a night of cocktails?
    - does having water between drinks help your face
    - How quickly does skin improve when you drink less?
    - can a few pints dehydrate your skin
    - After vodka party my face looks tired and swollen, why?
    - Is one glass of red a night doing any harm to my face?
    - does drinking at parties mess up teenage skin
    - Which is worse for skin, spirits or prosecco?
    - Three days of a stag do in Prague and I look like a boiled ham. How do I get my face back after all that beer?
    - doing dry january and mostly in it for the glow, will i actually see anything by the end of the month
    - Is it the gin? Every Sunday morning I'm blotchy and grey, however carefully I put on my night cream.
    - freshers week has been shots every single night and my skin has handed in its notice
    - My job involves a lot of client dinners with the wine flowing, and I suspect it's starting to show on my cheeks.
    - some kids in my class have started drinking cider at weekends and i wondered what that does to how your skin looks
    - Bottomless brunch seemed a great idea yesterday, but the mimosas have left me puffy and parched and I need a rescue plan.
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
    - make skincare a habit
    - tips for sticking with it
    - How long until a routine feels automatic?
    - what's a trick for remembering to wash my face every night
    - I do it for three days and then stop, every time.
    - does habit stacking work for skincare
    - How can I keep it up on hard days?
    - i struggle to do my routine regularly
    - How I can do the steps every day without forget?
    - What's the best way to build a daily habit?
    - should i keep my products by my toothbrush so i remember
    - I need help being regular with my checklist.
    - I have the memory of a goldfish, and my moisturiser only crosses my mind once I'm on the bus. How do I make it stick?
    - my bathroom is a graveyard of routines i started and dropped, this time i want to actually keep going for the whole month
    - How do people do this every single day? I never miss brushing my teeth, but cleanser happens about twice a week.
    - weekdays i'm perfect and then saturday comes and all structure goes out the window, need a system
    - With three kids and a job, I'm always last on my own list, so I need a way to make this happen on autopilot.
    - I've abandoned Duolingo, journaling and the guitar, and I'd like skincare to be the one habit that survives.
    - i really do want to do it, i just get distracted and it slips my mind, any hacks for not being so on and off
  answer: >-
    Make it small and tie it to something you already do: keep your products next to your
    toothbrush, and do your routine straight after brushing. Turn on morning and night reminders in
    Settings, and tick each task as you go. On hard days, do just one step. A habit takes a couple
    of months to feel automatic, and one missed day doesn't undo it.
  subject_id: habits

- id: motivation
  question: I've lost motivation. Any tips?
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
    - lost my motivation
    - cant be bothered anymore
    - i need a pep talk
    - feel like quitting the plan
    - motivate me please
    - I'm bored of doing the same routine every day.
    - how do i get my drive back for skincare
    - Week three is dragging and I've lost interest.
    - not in the mood to do any of my tasks
    - Is it normal to lose steam halfway through?
    - give me a reason to keep going with this routine
    - I have no more desire to do the checklist, help.
    - The excitement has worn off and it feels like a chore.
    - feeling too lazy for face yoga and all that lately
    - Could use some encouragement to finish the thirty days.
    - On day one I was lining up my bottles like trophies, and now I look at them like unpaid bills. How do I get the spark back?
    - it's raining, i'm under a blanket, and the sink might as well be on the moon, convince me to get up
    - Is it even worth carrying on? I'm in the middle of the plan and my enthusiasm has packed its bags.
    - my friend and i started together but she dropped out and now i don't feel like doing it either
    - All this effort for such tiny changes has taken the wind out of my sails, and I could do with a push.
    - i open the app, stare at the checklist, sigh and close it again, i've just got no willpower left for it
    - I've hit a slump since coming back from holiday and can't summon the energy to care about cleanser, so cheer me on.
  answer: >-
    Losing motivation is normal, especially in the middle weeks, when the effort is real and the
    results are still small. Don't wait to feel motivated: pick one small task, such as washing your
    face, and tick it off today. Skin changes over six to eight weeks, so what you've done so far
    counts. Being consistent most days beats being perfect.
  subject_id: habits

- id: missed-day
  question: I missed a day. What now?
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
    - i missed a day
    - skipped last night, oops
    - forgot my routine yesterday
    - do i have to start over
    - missed three days now what
    - Should I double up on products to make up for yesterday?
    - will one skipped night undo my progress
    - I fell behind on the plan, how do I catch up?
    - didn't do anything all weekend, is it ruined
    - Can I just carry on after a few days off?
    - i forgot this morning's steps completely
    - Yesterday I did not the tasks, it is big problem?
    - I did everything yesterday but forgot to tick it, is the day lost?
    - does skipping once set my skin back
    - How do I get back on track after missing some days?
    - I fell asleep on the sofa with the telly on and woke at six having done none of it. Have I wrecked two weeks of work?
    - went camping with scouts and left my wash bag at home so that's four days of nothing, do i go back to day 1
    - Should I do two sessions today? My daughter's birthday swallowed the whole of yesterday and I didn't touch the checklist.
    - twelve perfect days and then i blew it last night at my cousin's, so annoyed with myself
    - Work sent me to a conference and the plan went clean out of my head until now, so I'd like to know where to pick up.
    - we had a power cut and i skipped cleanser and yoga and everything, should i use extra tonight to compensate
    - I haven't opened the app since Tuesday and I'm slinking back like a kid with late homework, what happens now?
  answer: >-
    Just carry on with today: one missed day, or even a few, won't undo your progress, and there's
    no need to start over or double up on products. If you did yesterday's tasks but forgot to tick
    them, you still can, on the Today tab. A streak may reset, but the habit you've built stays with
    you.
  subject_id: habits

- id: confidence
  question: How can I feel more confident?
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
    - how to be more confident
    - boost my self esteem
    - confidence tips please
    - i want to be less shy
    - how do i believe in myself
    - How can I feel more comfortable in my own skin?
    - do people notice my spots as much as i think
    - I'd like to be less self-conscious around others.
    - how do i carry myself with more confidence
    - Does confidence come from looks or something else?
    - how can i talk to myself more kindly
    - I want to have more trust in myself when I meet people.
    - What small things build self-assurance?
    - how do you stop caring what everyone thinks
    - Any advice for walking into a room feeling good?
    - I start at a new school on Monday where I know nobody, and I want to walk in with my head up. How do I do that?
    - there's someone i like in my chemistry class but i turn into a mouse whenever they're near, need some confidence
    - How do I get my self-belief back? I'm dating again after fifteen years and feel like a learner driver on the motorway.
    - my skin's actually got better this month but i still hang at the back of every group like a coat on a hook
    - Some people just own the room without being models, and I'd love to learn whatever it is they have.
    - I've been promoted and now have to lead meetings, and I'd like to feel as sure of myself as I pretend to be.
    - when i have one pimple i assume the whole bus is looking at it, how do i be more secure about stuff like that
  answer: >-
    Confidence grows from what you do more than from how you look. Keep small promises to yourself,
    stand tall, and put your attention on the people around you; they notice your skin far less than
    you do. Talk to yourself as you would to a friend, and spend time with people who leave you
    feeling good.
  subject_id: confidence

- id: social-media
  question: Is the perfect skin online real?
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
    - is instagram skin real
    - do influencers use filters
    - can i trust tiktok skincare
    - are viral trends safe
    - i keep comparing my skin
    - How do I tell if a skincare hack online is fake?
    - why does everyone on my feed have flawless skin
    - Are creators paid to recommend those products?
    - should i unfollow accounts that make me compare
    - Where can I fact-check a beauty trend?
    - are before and after videos edited
    - The girls in internet have no pores, this is true life?
    - Do celebrities really have perfect faces in person?
    - what are the red flags in skintok advice
    - How do I stop measuring my complexion against my friends'?
    - I met a beauty YouTuber at an airport and she had normal bumpy skin like the rest of us. Is it all smoke and mirrors?
    - my for you page is wall to wall people promising clear skin overnight with one weird trick, how do i know who to believe
    - Is anyone actually that smooth? Ten minutes of reels and I'm convinced the whole world is made of porcelain except me.
    - twenty different creators raved about the same cream in the same week using the same words, feels like an ad
    - My thirteen-year-old treats everything on Snapchat and TikTok as gospel, and I want to explain how much of it is lighting and editing.
    - every girl in my class seems to have better skin than me in their posts and i can't stop comparing
    - There's a challenge going round that's supposed to hurt a bit and transform your face by morning, and it has nine million views, so it must work?
  answer: >-
    Much of what you see online isn't real. Filters, lighting, make-up and editing remove the pores
    and texture that everyone has, and many recommendations are paid adverts. Be wary of any trend
    that promises overnight results, hurts, or uses kitchen or strong ingredients. Check it against
    a health service or dermatology association, and unfollow accounts that make you feel worse.
    Comparing your skin with other people's is never a fair test, since you see yours from far
    closer.
  subject_id: confidence

- id: slow-results
  question: My routine isn't working. What should I do?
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
    - its been a month and my skin hasnt changed
    - im not seeing any results
    - still spotty after three weeks
    - why isnt the plan working for me
    - what if it doesnt work
    - i already do that
    - ive tried that already
    - my routine isn't working
    - no change at all
    - why am i not seeing results
    - nothing is helping my skin
    - skin still the same
    - I've done three weeks and see zero difference.
    - what could i be doing wrong if there's no improvement
    - Should I give up on this routine and try another?
    - been consistent for a month and still no progress
    - Why is my progress so slow?
    - i follow every step but my face hasn't budged
    - I do all things since many weeks but no result, why?
    - What's next after three months with no change?
    - my skin has hit a plateau
    - I've tried everything and none of it works.
    - I've cleansed and moisturised like a monk for twenty-five days and my face hasn't got the memo. What's going on?
    - my friend started the same routine after me and she's already glowing while i look exactly like day one
    - Is something sabotaging my routine? I keep swapping products because none of them work, and I'm no further on than in January.
    - put my first photo next to today's and it's like spot the difference with no differences, so frustrating
    - All that money on cleanser, serum and sunscreen, and five weeks later the marks are sitting there as smug as ever.
    - I have ticked every box in this app and honestly I might as well have been washing with good intentions.
    - it's been the whole summer of doing it properly and things are no better, at what point do i accept it's failed
    - why isnt my routine working
  answer: >-
    Skin changes slowly, so give a routine six to eight weeks of most days before judging it, and
    twelve for spots or marks. Check the usual culprits: switching products often, skipping
    sunscreen, picking, or using too many actives. Compare photos in the same light. After three
    steady months with no change, a pharmacist or doctor can suggest the next step.
  subject_id: routine

- id: morning-habits
  question: Which daily habits help my skin most?
  phrasings:
    - what lifestyle changes improve skin
    - good daily habits for healthy skin
    - how can i improve my skin naturally
    - what can i do besides products
    - healthy habits for a glow up
    - how do i keep my skin healthy
    - best daily habits for skin
    - healthy skin lifestyle tips
    - what habits help most
    - everyday things for better skin
    - top skin habits
    - Which lifestyle changes make the biggest difference to skin?
    - what do people with great skin do every day
    - Give me one good habit to begin this week.
    - besides products what should i do daily for my complexion
    - Can you rank the habits that matter for skin?
    - small everyday changes for a healthier face?
    - Which good customs I should have each day for skin?
    - What does a skin-friendly day look like?
    - list some simple daily dos for keeping skin healthy
    - What way of living keeps skin in good shape?
    - I'm filling in a habit tracker for the new year and have five empty rows for my skin. What deserves a row?
    - my neighbour is seventy with a face like a peach and says it's just good daily habits, which ones would those be
    - Which habits give the most return? Between sleep, water, exercise and sunscreen I can't overhaul my entire life at once.
    - i don't want a shelf of bottles, i want to know the boring everyday stuff that adds up over the years
    - Now that I've left home and run my own life, I'd like to set up healthy daily habits that my skin will thank me for.
    - making a poster for health class about day to day habits for good skin and i need the main ones
    - If you followed me around from breakfast to bedtime, what are the things you'd hope to see me doing for my complexion?
  answer: >-
    The habits that help skin most are daily sunscreen, enough sleep, and gentle cleansing and
    moisturising. After those come regular meals, water when you're thirsty, some exercise most
    days, not smoking, and keeping your hands off your face. Pick one to start this week and tie it
    to something you already do.
  subject_id: habits

- id: cold-showers
  question: Are cold showers good for my skin?
  phrasings:
    - do cold showers clear your skin
    - are hot showers bad for skin
    - do ice baths help skin
    - cold or hot shower for skin
    - are long baths drying
    - are cold showers good for skin
    - hot showers bad?
    - cold plunge benefits for face
    - Will a freezing shower close my pores?
    - can cold showers clear acne
    - Is a steaming hot bath every night bad for my skin?
    - should i end my shower with a cold blast
    - What shower temperature is kindest to skin?
    - do cold showers reduce puffiness
    - Shower with cold water each morning makes better skin?
    - Is a hot or cold shower healthier for my complexion?
    - is 30 minutes under really hot water too long
    - Does the Wim Hof thing do anything for your skin?
    - Every self-improvement bro says cold showers will transform my skin, and I've been screaming through them for a week. Can I stop?
    - i like my showers hot enough to boil a lobster and stay in for a whole album, is my skin suffering
    - Does cold water dipping improve the complexion? My friends sit in a barrel of ice at dawn and keep saving me a place.
    - our boiler's broken so it's icy showers till thursday, please tell me there's at least a skin benefit
    - A long scalding soak with a book is my one luxury, but my husband says it's why I'm as dry as parchment.
    - My swim coach has us alternate hot and cold in the showers and claims it tightens pores for good.
    - i take cold showers to wake up before my paper round and wondered if they're doing anything for my spots too
    - do long hot showers dry out skin
  answer: >-
    Cold showers can wake you up and briefly ease puffiness, but they don't clear skin or close
    pores. Long, hot showers and baths do dry it out. Five to ten minutes in lukewarm water is best,
    followed by moisturiser on damp skin.
  subject_id: showering

- id: short-night
  question: What can I do after a bad night's sleep?
  phrasings:
    - i barely slept last night what do i do for my skin
    - skin after pulling an all nighter
    - does one late night ruin your skin
    - i stayed up till 3am and look rough
    - can i catch up on sleep at the weekend
    - got 3 hours sleep help my face
    - only slept a few hours
    - pulled an all nighter, help
    - slept 3 hours, now what
    - barely slept last night
    - rough night recovery tips
    - no sleep, rescue my face
    - Will one sleepless night damage my skin?
    - should i nap today after being up all night
    - How do I bounce back from a terrible night's sleep?
    - was awake till 5, what do i do this morning
    - Should I go to bed early tonight to make up for it?
    - how long can i nap after a bad night
    - This night I slept very little, what can I do for face today?
    - What's the damage control after a late one?
    - only got four hours and have school in a bit
    - I didn't get a wink, how do I get through today?
    - The neighbour's car alarm sang to us until dawn and I have to be at work in an hour. What can I do for my face?
    - stayed up all night finishing an essay and now i look like a raccoon that's seen things, quick fixes?
    - How do I recover from one awful night? My toddler was up five times and I feel like a wrung-out dishcloth.
    - nobody slept at the sleepover, literally zero minutes, have i undone all my skincare
    - I watched the election results until sunrise, which I regret, and would like a plan for the day after.
    - the thunderstorm kept me up last night and i'm wondering if i should sleep all afternoon or push through
    - Started a thriller at ten, finished it at half four, and my alarm went at six, so please patch me up.
    - i pulled an all nighter and look dead
    - how do i look awake after a bad night
  answer: >-
    One short night does no lasting harm. Rinse with cool water, hold a cold compress on your eyes,
    then moisturise and put on sunscreen. Get some daylight, drink water, and keep any nap to 20
    minutes before mid-afternoon. Go to bed at your usual time tonight.
  subject_id: sleep

- id: mirror-checking
  question: How do I stop checking my skin so often?
  phrasings:
    - is it bad to use a magnifying mirror
    - should i get a magnifying mirror
    - i inspect my pores up close a lot
    - should i check my skin every day for progress
    - i keep checking my skin
    - how to stop mirror checking
    - are magnifying mirrors bad
    - can't stop inspecting my face
    - should i check my skin daily
    - How often should I actually look at my skin for changes?
    - i open my front camera all day to look at my pores
    - How do I quit examining my face up close?
    - i spend too long staring in the mirror
    - Should I throw away my 10x mirror?
    - checking my spots every hour, how do i cut down
    - I look to the mirror too many times in day, how to stop?
    - Is a weekly photo better than looking every morning?
    - how far from the mirror should i stand so i don't nitpick
    - I want to break the habit of scanning my reflection.
    - Every shop window, car door and teaspoon has become a chance to check my chin. How do I knock it off?
    - since starting the plan i run to the bathroom between lessons to see if anything's changed yet
    - How can I look less often? I go in to brush my teeth and twenty minutes later I'm still nose to the glass like a detective.
    - the hotel had one of those lit up zoom mirrors and now i've bought one and can't stay away from it
    - My partner pointed out that I inspect my forehead at every red light, and I'd like to do less of that.
    - i know a watched pot never boils but i still study my cheeks ten times a day looking for progress
    - Working from home with a mirror beside my desk means I monitor every pore like a security guard, and it's eating my time.
  answer: >-
    Skin changes too slowly to see from day to day, and close-up or magnifying mirrors mostly lead
    to picking. Keep the mirror for your routine, at arm's length, and compare a photo once a week.
    If checking is hard to stop or gets you down, talk to someone you trust.
  subject_id: confidence
  is_suggested: false

- id: asking-parents
  question: How do I talk to other people about my routine?
  phrasings:
    - how do i ask my parents to buy me skincare
    - how do i convince my mum to get me sunscreen
    - my friends think skincare is silly
    - my dad says skincare is a waste of money
    - my mates laugh at my skincare routine
    - how to ask mum for skincare
    - my friends tease my routine
    - convince my parents please
    - dad thinks skincare is silly
    - embarrassed to ask for products
    - How do I explain my routine to my family?
    - what do i say when people mock me for wearing sunscreen
    - How can I bring up buying a cleanser with my mom?
    - my parents say i'm too young for face wash, how do i persuade them
    - What should I tell roommates who call it vain?
    - do i owe anyone an explanation for doing skincare
    - How to tell my father I need cream for face without shame?
    - Which few things should I ask my parents to buy?
    - my brother laughs when i moisturise, any comebacks
    - I feel awkward doing my routine in front of other people.
    - The lads on the rugby tour found my moisturiser and I haven't heard the end of it. What do I say to them?
    - i want to ask my mum for spf and a face wash but she thinks it's all a tiktok scam and money's tight, how do i word it
    - How do I start the conversation? I live with my grandparents, and they believe a flannel is all anyone has ever needed.
    - my husband rolls his eyes every night and calls it my potions, i'd like a simple way to explain why i bother
    - We're going to the supermarket on Saturday and I'm rehearsing how to ask my stepdad for skincare without dying of cringe.
    - I hide my cleanser in a sock drawer because my family would make a whole thing of it, and I'd rather just tell them.
    - the guys on the building site give me stick for putting sun cream on at break, how do i handle the comments
  answer: >-
    Keep it simple: washing your face and wearing sunscreen are everyday health habits, like
    brushing your teeth, and you don't owe anyone more of an explanation. If you're asking a parent,
    name just three cheap basics, a gentle cleanser, a moisturiser and an SPF 30, and offer to
    choose them together.
  is_suggested: false

- id: morning-energy
  question: How do I wake up feeling fresher?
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
    - how to wake up fresh
    - always groggy in the morning
    - become a morning person
    - stop hitting snooze
    - how do i get up earlier
    - What can I do to have more energy when I wake?
    - is sleeping in on weekends making mondays harder
    - How do I feel alert in the first half hour?
    - i want to wake at 6 without feeling dead tired
    - Does opening the curtains straight away help you wake?
    - why do long naps leave me sluggish
    - In morning I am very sleepy and slow, how to be active?
    - Any tips for getting out of bed more easily?
    - what should i do first thing to feel awake
    - How can I start the day feeling refreshed?
    - I set seven alarms and still come downstairs like a zombie in a dressing gown. How do I wake up properly?
    - my new bus leaves at 6:50 so i need to learn to be up an hour earlier without hating everything
    - What's the secret of early risers? My wife springs out of bed singing while I can't form words until ten.
    - i'd have time for my morning routine if i could peel myself off the mattress, how do i feel less foggy
    - Dark winter mornings turn me into a hibernating bear, and I'd like to get going with a bit more pep.
    - I get my eight hours and still feel like I'm wading through treacle at breakfast, so what would perk me up?
    - want to join the 5am club with my sister for sunrise runs, how do i shift my wake up time gradually
  answer: >-
    Get up at the same time every day, including weekends, and get daylight, a glass of water and a
    little movement in the first half hour. To wake earlier, move your bedtime forward 15 minutes at
    a time. Keep naps to 20 minutes, before mid-afternoon.
  subject_id: sleep

- id: gym-supplements
  question: Do creatine or pre-workout affect my skin?
  phrasings:
    - creatine and acne
    - creatine puffy face
    - pre-workout skin
    - creatine face bloat
    - preworkout tingles
    - gym supplements spots
    - can creatine give you pimples
    - does creatine make your face hold water
    - will my face go back after stopping creatine
    - is pre workout bad for your skin
    - why does pre workout make my face tingle
    - do gym powders cause breakouts
    - does pre workout make you flush
    - is creatine face a real thing
    - could my workout drink be behind my spots
    - do bcaas affect skin
    - does the caffeine in pre workout show on your face
    - is creatine linked to oily skin
    - how long does creatine puffiness last
    - are sports supplements ok for teenage skin
    - i started creatine around the same time as a breakout and wonder if they are connected
    - my gym friends say creatine gives you a puffy face, is that true
    - my cheeks go warm and prickly for a bit after my pre workout scoop
    - i take pre workout in the evening and look worn out the next morning
    - my brother blames his back spots on creatine but he never showers after training
    - i think my cheeks look a little softer since going on creatine, is it just water
    - before i try any gym supplements i want to know what they do to skin
    - i stopped creatine last week and am curious when the extra water goes
    - does creatine affect my face
    - does creatine make your face puffy
    - does creatine cause spots
  answer: >-
    There's no good evidence that creatine causes spots. It can make the body hold a little extra
    water, mostly in muscles, which passes within weeks of stopping. Pre-workout drinks can cause
    brief tingling or flushing, and their caffeine disturbs sleep, which does show on skin.
    Breakouts after training more often come from sweat. These products aren't meant for under-18s,
    and anyone should check with a pharmacist or doctor first.
  subject_id: supplements
  is_suggested: false

- id: looksmaxxing
  question: What is looksmaxxing?
  phrasings:
    - looksmaxxing meaning
    - define softmaxxing
    - what is mogging
    - looksmax explained
    - softmaxxing vs hardmaxxing
    - is looksmaxxing legit
    - what does it mean to looksmax
    - is softmaxxing just normal grooming
    - is there any science behind looksmaxxing
    - is the looksmaxxing community toxic
    - what do people mean by hardmaxxing
    - is aglow a looksmaxxing app
    - which parts of looksmaxxing are harmless
    - can i trust looksmaxxing influencers
    - why is everyone talking about maxxing
    - what counts as softmaxxing
    - is looksmaxxing the same as a glow up
    - is looksmaxxing healthy for teenagers
    - where did the looksmax trend come from
    - are looksmaxxing courses a scam
    - the boys in my class keep saying looksmaxxing and i do not know what it is
    - my feed has filled up with maxxing videos and i cannot tell what is sensible
    - my younger brother talks about softmaxxing all the time, should i be concerned
    - someone told me to start looksmaxxing and i had to pretend i understood
    - a creator is selling a looksmaxxing guide and i wonder if it is worth anything
    - i already wash my face and get haircuts so does that count as softmaxxing
    - i came across a forum full of words like mog and looksmax, what is all that
    - i heard a news piece about the looksmaxxing trend and want a plain explanation
    - what is softmaxxing
    - looksmaxxing tips
  answer: >-
    Looksmaxxing is internet slang for trying to improve your appearance. "Softmaxxing" means
    everyday care, such as skincare, sleep, a haircut and exercise, which is fine in moderation.
    "Hardmaxxing" means surgery, drugs or painful tricks, which can do lasting harm. The forums
    often rank people with made-up science and profit from insecurity. Keep the habits that feel
    good, and talk to someone you trust if that content gets you down.
  is_suggested: false

- id: nasal-strips
  question: Do nasal strips help sleep or change my face?
  phrasings:
    - nasal strips
    - breathing strips
    - nose strips for sleep
    - nasal dilators
    - snoring strips
    - magnetic nose strips
    - do breathing strips really work
    - can nasal strips change your nose shape
    - will a nose strip at night improve my jawline
    - is it ok to wear nasal strips every night
    - how do i take a nasal strip off gently
    - do nasal strips reduce morning puffiness
    - why do athletes wear strips on their noses
    - why won't my breathing strip stay on
    - can nasal strip glue irritate skin
    - do sleep strips make you look more rested
    - are nasal strips worth buying
    - what does a nasal dilator do
    - do nose strips help with a stuffy night
    - can teenagers use breathing strips
    - every morning routine video starts with a guy peeling tape off his nose, why
    - i breathe fine already but wonder if nasal strips would give me deeper sleep
    - an advert claims that sleeping in a nose strip will sharpen my face
    - my dad wears strips for snoring and i wondered if they would do anything for me
    - i tried a breathing strip and it left a pink patch when i pulled it off
    - my nasal strip slides off in the night after i have moisturised
    - footballers wear those plasters across the nose and i am curious what they do
    - i am tempted by the magnetic nose openers i keep seeing online
  answer: >-
    Nasal strips gently hold the nostrils open, so they can make breathing easier with a stuffy nose
    and may reduce light snoring. They don't reshape your nose or jaw, and do little if you already
    breathe freely. Stick one on clean, dry skin, and loosen it with warm water, as the glue can
    irritate. If your nose is often blocked, or you snore loudly, see a doctor.

- id: food-glow
  question: Can carrots or other foods change how my skin looks?
  phrasings:
    - carrot tan
    - carrots for glow
    - beta carotene skin
    - carrot juice skin
    - sugar and wrinkles
    - what is glycation
    - can carrots turn your skin orange
    - is the three carrots a day trend real
    - does a carrot tan protect you from the sun
    - do sweet potatoes give you a glow
    - how long does a carrot tint last
    - what are carotenoids
    - can food make you look tanned
    - does eating sweets cause wrinkles
    - is sugar face a real thing
    - can one food make skin age faster
    - do tomatoes work like sunscreen
    - does carrot salad really change your skin
    - why do carrots tint your palms
    - are there foods that keep skin young
    - a girl online says her golden colour comes only from eating raw carrots
    - my friend drinks carrot juice all spring to get ready for summer, does it work
    - my gran always said i would go orange from too many carrots, was she joking
    - i read that sugar stiffens collagen and wondered how much that really matters
    - videos promise you can eat your way to a tan and it sounds unlikely
    - i snack on carrots a lot and am curious if it could show on my skin
    - an article claimed that desserts age your face more than the sun does
    - someone told me orange vegetables mean you can skip sun cream
  answer: >-
    Orange fruit and vegetables contain pigments called carotenoids, and very large amounts over
    weeks can tint skin yellowish, most visibly on the palms. That isn't a tan, it fades by itself,
    and it doesn't replace sunscreen. More widely, no single food makes skin glow or age overnight;
    sun and smoking matter far more. Your natural colour needs no changing. If the whites of your
    eyes look yellow, see a doctor.
  adult_note: >-
    Years of high sugar intake may stiffen collagen a little, a process called glycation, but
    everyday treats aren't a worry.
  is_suggested: false

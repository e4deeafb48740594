- id: skin-type-test
  question: How do I find out my skin type?
  phrasings:
    - is my skin oily or dry
    - what are the skin types
    - how to tell if i have combination skin
    - skin type test
    - i dont know my skin type
    - can your skin type change
    - how do i know what kind of skin i have
    - how do i know my skin type
    - how can i work out my skin type
    - how to figure out if im oily or combination
    - what type of skin do i have
    - how do you test skin type
    - not sure if my skin is dry or normal
    - what does skin type mean
    - my cheeks are dry and my forehead is shiny what type is that
    - is there a quick test for skin type
    - i cant tell if im oily or combination
    - how do i work out what skin type i am
    - how does one determine ones skin type
    - no idea if im oily or combo
    - no idea if my skin is oily or combo
    - how can i tell if im dry or oily
    - how to find my skin type
    - skin type test at home
    - can skin type change
    - bare face test how
    - How can I tell if I'm combination or just oily?
    - how long do i wait after washing to check my type
    - What are the different skin types and their signs?
    - where exactly is the t zone
    - How I can discover which kind of skin I have?
    - what does it mean if i'm shiny an hour after cleansing
    - Does your skin type shift as you age?
    - is there an easy way to work out normal vs dry
    - no shine and no tightness, what type is that
    - how do i figure out which type to pick in my profile
    - The lady at the beauty counter asked my skin type and I stared at her like a goldfish. How do I work it out?
    - every bottle says for dry or for oily and i have no clue which group i belong to, is there a test
    - Three online quizzes gave me three different skin types, so what's a reliable method I can do in my own bathroom?
    - i was a grease ball at fifteen but at thirty it feels different, how do i recheck what type i am now
    - I just guessed when I signed up. How do I properly determine my type so I can correct it afterwards?
    - my friend says you wash your face and leave it bare to identify your skin, what am i looking for after
    - Sometimes flaky, sometimes glossy, sometimes fine, and I'd like to finally classify my skin before buying anything.
  answer: >-
    Wash with a gentle cleanser, apply nothing, and wait an hour. Shine all over means oily skin;
    tightness or flakes mean dry; a shiny T-zone (forehead, nose and chin) with comfortable or dry
    cheeks means combination; and none of those means normal. It can shift with age and season, and
    you can update it in your profile in Settings.
  subject_id: skin-type

- id: oily-skin
  question: How do I look after oily skin?
  phrasings:
    - my face is so greasy
    - routine for oily skin
    - how to reduce oil on my face
    - why is my skin so oily
    - how to control sebum
    - what products for greasy skin
    - my nose is always oily
    - how do i deal with oily skin
    - what helps with greasy skin
    - how to stop my face being so oily
    - best skincare for oily skin
    - my skin produces too much oil
    - tips for an oily face
    - my face is like an oil slick
    - can i get rid of oily skin
    - how to control oil
    - what should i use if my skin is oily
    - my forehead is so greasy
    - what causes oily skin
    - my face is really greasy
    - my face is greasy when i get home
    - how can i make my skin less oily
    - why does my face get oily so fast
    - what ingredients help oily skin
    - is oily skin bad
    - my t zone is so oily
    - my face is greasy an hour after i wash it
    - how to balance oil production
    - why is my nose so greasy
    - my face is an oil slick help
    - whats a good regimen for someone with very oily skin
    - what should i wash with if i get really oily
    - my t zone could fry an egg by lunch what do i do
    - why is my nose so oily
    - could deep fry chips on my forehead by 3pm so oily
    - which products are best suited to an oily complexion
    - how do i get my face to stop producing so much oil
    - im so oily
    - my face is a grease pit
    - routine for excess oil
    - face like a frying pan
    - how do i control oil
    - why is my skin so greasy
    - best products for oily skin
    - beginner routine for oily skin
    - i wake up with an oily face
    - how to reduce sebum
    - tips for oily skin
    - too much sebum
    - why is my skin oily
    - best ingredients for oil control
    - What products should someone with oily skin use?
    - is having a greasy face genetic
    - How do I manage an oily complexion morning and night?
    - i wake up with oil all over my face
    - My skin is very fatty, how to take care?
    - does niacinamide or salicylic fit in an oily skin routine
    - Do hormones make your face produce more oil?
    - what should oily skinned people avoid
    - should i use harsh stuff to degrease my face
    - skincare steps for a teen boy with oily skin
    - You could fry an egg on my face, every part of it, all the time. What routine should I follow?
    - my dad has really greasy skin and looks like i inherited it, what do i buy and use each day
    - I did the wait an hour test and I'm shiny all over, so how do I look after this kind of skin?
    - since turning fourteen my whole face has been an oil slick and my glasses slide down, need a full routine
    - What's the right care for overactive oil glands? I currently use a mint scrub and nothing else and it isn't going well.
    - my phone screen looks buttered after every call, please tell me how to deal with skin this oily
    - I'm thirty four and still have very oily skin, and I want a sensible set of cleanser, moisturiser and sunscreen for it.
  answer: >-
    Wash twice a day with a gentle gel or foaming cleanser, then use a light oil-free moisturiser,
    and a matte sunscreen in the morning. Niacinamide can reduce oil, and mild salicylic acid keeps
    pores clear. Blot shine during the day rather than washing again. Oiliness comes from genes and
    hormones, and harsh products only add irritation.
  subject_id: oil

- id: midday-shine
  question: How do I stop getting shiny during the day?
  phrasings:
    - my face is oily by lunchtime
    - do blotting papers work
    - shiny forehead at school
    - how to keep my skin matte
    - t zone gets greasy by the afternoon
    - my face looks shiny in photos
    - my face gets shiny a few hours after washing
    - how to get rid of shine
    - im greasy by midday
    - how do i stay matte all day
    - what to do about oil during the day
    - by the end of the day my face is so shiny
    - should i use powder for shine
    - my forehead is so shiny by lunchtime
    - face is greasy by third lesson
    - i look like a disco ball by noon
    - shiny nose at school
    - oily again two hours after washing
    - shiny by mid morning every day
    - are blotting sheets worth it
    - do oil blotting papers work
    - my forehead is shiny by third period
    - shiny by lunchtime
    - how to stay matte all day
    - afternoon grease fix
    - forehead shine at school
    - How do I get rid of shine without washing my face?
    - can i use a tissue to soak up oil
    - Should I wash at noon when I get greasy?
    - does translucent powder help with daytime shine
    - After some hours my face is shining, what to do?
    - what can i put on in the morning to delay the shine
    - Do I press or wipe with oil absorbing sheets?
    - quick way to mattify my nose at work
    - fresh at 8am and glossy by 11
    - how do i touch up oiliness when i'm out
    - By third period my forehead is reflecting the whiteboard like a mirror. What can I do between classes?
    - i leave the house matte and by the two o'clock meeting i'm a glazed doughnut, any desk friendly fix
    - I've been dabbing my nose with cafe napkins every afternoon. Is there a better way to handle the shine?
    - i'm a waiter and halfway through the shift my face gleams under the lights, what can i keep in my pocket for it
    - How do I stop looking like a disco ball by evening? I go straight from the office to dates with no time to cleanse.
    - don't wear makeup but would a bit of powder stop me getting shiny as the day goes on
    - The oil creeps back about three hours after my morning routine, and I'd like to keep it down until I get home.
  answer: >-
    Press a blotting paper or clean tissue on the shiny areas, without rubbing, and add a little
    translucent powder if you like. In the morning, use a light gel moisturiser and a matte
    sunscreen; niacinamide can reduce oil over a few weeks. Avoid washing at midday, which irritates
    skin without slowing the oil.
  subject_id: oil

- id: dry-skin
  question: How do I look after dry skin?
  phrasings:
    - my face is dry and flaky
    - routine for dry skin
    - dry patches on my cheeks
    - how to get rid of flakes on my face
    - why is my skin so dry
    - what helps ashy skin
    - how to hydrate my skin
    - what helps dry skin
    - how do i fix dry skin
    - my skin is really dry
    - best skincare for dry skin
    - how to stop my face flaking
    - what should i use if my skin is dry
    - tips for dry flaky patches
    - my face is peeling and feels rough
    - dry skin around my mouth
    - my cheeks are so dry
    - what causes dry skin
    - my skin is like a desert
    - my cheeks feel parched even with cream
    - my skin feels dry and tight all day
    - why is my face dry even though i moisturise
    - my face has never been this dry
    - my face is so dry
    - my skin flakes under makeup
    - how do i get rid of dry patches
    - what ingredients help dry skin
    - how can i keep my skin hydrated
    - my forehead is flaky
    - how do i add moisture to my skin
    - why does my skin peel
    - my face feels dry and itchy
    - skin is so dry its flaking off
    - even with cream on my cheeks feel parched by noon
    - skin flakes when i put makeup on
    - please advise a cream for a face that is always dry
    - face is flaking like a croissant
    - my skin is very dry and pulling please help
    - whats good for very dry cheeks
    - my cheeks feel like sandpaper
    - how do i treat dry tight skin
    - my face is like a desert
    - beginner routine for dry skin
    - best products for dry skin
    - how do i hydrate my skin
    - my skin feels parched
    - tips for dry skin
    - dry skin tips please
    - parched face help
    - best ingredients for dryness
    - What should I use morning and night on dry skin?
    - how do i care for naturally dry flaky skin
    - Are ceramides and glycerin what a dry face needs?
    - my whole face feels like paper
    - I have the skin very dry, which care is good?
    - what kind of wash and cream go together for a dry type
    - Should people with dry skin keep showers short?
    - what should i avoid if my skin type is dry
    - my skin makes no oil at all, how do i look after it
    - how to make a dry face feel soft and supple
    - My face is the Sahara twelve months a year and always has been. Can you give me a full routine for it?
    - when i smile it feels like my cheeks might crack like old paint, what do dry skinned people use
    - I've never owned any skincare, but my wife says my face is as dry as a cracker. Where should I begin?
    - all my friends moan about grease and i've got the opposite, flakes everywhere, so their tips are useless for me
    - What's the best daily care for a dry complexion? The test showed tightness and flaking all over after an hour.
    - dryness runs in my family and we all look like lizards, do i scrub the flakes or put something rich on
    - I leave little flakes on my black jumper when I pull it over my face and want to start treating my dry skin properly.
  answer: >-
    Use a creamy, non-foaming cleanser with lukewarm water, and apply a rich moisturiser with
    ceramides, glycerin or hyaluronic acid while your skin is still damp, morning and night. Dab
    petroleum jelly on flaky patches at bedtime instead of scrubbing them. Keep showers short. If
    patches crack, itch a lot or don't improve in two weeks, ask a pharmacist.
  subject_id: dry-skin

- id: combination-skin
  question: How do I look after combination skin?
  phrasings:
    - oily t zone but dry cheeks
    - routine for combo skin
    - my forehead is greasy and my cheeks are flaky
    - some parts of my face are dry and some oily
    - what is the t zone
    - what is combination skin
    - best skincare for combination skin
    - my t zone is oily and the rest is dry
    - how do i deal with both oily and dry areas
    - what should i use for combo skin
    - greasy nose and dry cheeks
    - nose is oily but the rest is dry what do i do
    - half my face is oily half is dry wtf do i use
    - oily nose dry everywhere else one routine for both
    - routine for combination skin
    - oily forehead but dry cheeks
    - tips for combination skin
    - is it normal for skin to be different on each cheek
    - combo skin routine
    - oily t zone dry cheeks
    - greasy nose but flaky cheeks
    - mixed skin care
    - Do I need two moisturisers for different parts of my face?
    - should clay mask go only on my t zone
    - How do I treat oily and dry areas at once?
    - can i put extra cream just on my cheeks
    - I have mixed skin, which products are for me?
    - forehead and chin are slick, sides are tight
    - Which cleanser works for a half oily half dry face?
    - where should salicylic acid go on combination skin
    - how do i balance a shiny middle and dry edges
    - do i treat each zone separately
    - My face can't make up its mind, chip shop down the middle and desert on both sides. What routine handles both?
    - stuff for oily skin wrecks my cheeks and stuff for dry skin drowns my nose, what am i meant to buy
    - I picked combination in my profile and would like to know what that means for my morning and evening steps.
    - it's like two different people share my head, one with a greasy forehead and one with rough dry cheeks
    - How should I care for combo skin on a student budget without buying a separate set for each area?
    - my sister does multi masking because only her t zone is oily and mine's the same, is zoning the right idea
    - Powder vanishes on my nose yet clings to my cheeks, so I suspect I'm a mixed type and need skincare to match.
    - moisturiser for combination skin
  answer: >-
    Combination skin has an oilier T-zone (forehead, nose and chin) and drier cheeks, so treat the
    zones differently. Use a gentle cleanser and a lightweight moisturiser all over, with an extra
    layer on your cheeks. Keep salicylic acid or a clay mask to the T-zone only, and finish with
    sunscreen each morning.
  subject_id: routine

- id: normal-skin
  question: What routine suits normal skin?
  phrasings:
    - my skin is fine do i even need skincare
    - i have no skin problems what should i use
    - how to keep my skin nice
    - what should i use for normal skin
    - skincare for normal skin
    - tips for normal skin
    - routine for normal skin
    - not oily not dry, what now
    - my skin is fine already
    - balanced skin care
    - how to maintain good skin
    - Do I need actives if I have no skin problems?
    - what should a normal skin type use daily
    - My face is comfortable and clear, should I add anything?
    - how do i keep my skin as nice as it is
    - My skin is normal type, what is recommended?
    - is a routine needed when nothing's wrong
    - Which moisturiser weight suits normal skin?
    - maintenance steps for problem free skin
    - does normal skin need serums or extras
    - i never break out or flake, what do i use
    - I've been lucky and my face has never given me any trouble. What's the least I should do to keep it that way?
    - all the advice is for oily or dry people and i'm boringly in the middle, what about us
    - My friends are buying acids and serums, but my skin feels perfectly happy. Am I missing out by leaving it be?
    - did the one hour test and got no shine or tightness so i guess normal, what products go with that
    - If it isn't broken, should I fix it? My complexion is even and comfortable apart from slight dryness in December.
    - my son has easy low maintenance skin with no spots and i want to get him only what that type needs
    - I have no concerns to treat at all and simply want to protect and preserve what I've got.
  answer: >-
    Keep it simple: a gentle cleanser, a light moisturiser and SPF 30 sunscreen every morning. When
    skin is comfortable, the job is to maintain and protect it, so there's no need for actives or
    extra steps. Switch to a richer cream if winter dries you out.
  subject_id: routine

- id: sensitive-skin
  question: How do I look after sensitive skin?
  phrasings:
    - everything irritates my skin
    - how do i know if i have sensitive skin
    - gentle products for reactive skin
    - what should sensitive skin avoid
    - what should i use on sensitive skin
    - best skincare for sensitive skin
    - my skin gets irritated easily
    - tips for really sensitive skin
    - what is safe for easily irritated skin
    - my face is super sensitive
    - what ingredients should sensitive skin stay away from
    - how can i try new products with reactive skin
    - can sensitive skin use actives
    - my skin goes red with everything i try
    - my skin freaks out at everything
    - ive got really sensitive skin whats safe to use
    - how do i try new stuff when my skin is so reactive
    - what ingredients should i stay away from with sensitive skin
    - what do u recommend for skin that freaks out at everything
    - my skins quite sensitive so what should i be careful with
    - everything irritates my face
    - my skin reacts to every product
    - routine for sensitive skin
    - what can i use on easily irritated skin
    - sensitive skin routine
    - my skin reacts to everything
    - easily irritated face
    - products for delicate skin
    - reactive skin tips
    - What should I avoid with sensitive skin?
    - which cleanser cream and spf are safest for touchy skin
    - How do I build a routine when my face is so fussy?
    - should sensitive people stay away from scrubs and essential oils
    - My skin is very sensible, what can I use?
    - how few products can a sensitive face get by on
    - Is fragrance free a must for reactive skin?
    - i've always had skin that gets upset easily
    - how do i try new things when i'm really sensitive
    - gentlest possible routine please, my skin is fragile
    - My face is a total drama queen and takes offence at nearly every product I've ever tried. How do I look after it?
    - ever since i was small my skin has been sensitive, even to wet wipes, and now i want to start skincare carefully
    - I get gift sets every Christmas and can't use any of them because my skin is so reactive. What would suit me?
    - if i so much as look at a scented cream my cheeks complain, what does a routine for that look like
    - What's safe for someone with very intolerant skin? I'm nervous about starting the plan since most things disagree with me.
    - buying for my boyfriend who has super sensitive skin and hates fuss, which three things and what to steer clear of
    - Wind, wool scarves, perfume, you name it and my face gets irritated, so I need the mildest daily care there is.
    - my face gets irritated by nearly every cream i buy
  answer: >-
    For sensitive skin that stings or reddens easily, use as few products as you can: a gentle cream
    cleanser, a plain moisturiser with ceramides, and a mineral sunscreen, all fragrance-free. Wash
    with lukewarm water, and avoid scrubs, essential oils and drying alcohol. Patch test anything
    new for a week, and add only one product at a time.
  subject_id: barrier

- id: dehydrated-skin
  question: What's the difference between dry and dehydrated skin?
  phrasings:
    - my skin is oily but feels tight
    - is my skin dehydrated
    - how to fix dehydrated skin
    - oily and flaky at the same time
    - hydrating vs moisturising
    - what is dehydrated skin
    - signs of dehydrated skin
    - dry vs dehydrated
    - can oily skin be dehydrated
    - my face is greasy but tight
    - is dehydrated skin the same as dry
    - how can skin be oily and dehydrated
    - oily but tight
    - skin lacks water
    - fix dehydrated face
    - Can oily skin be dehydrated at the same time?
    - how do i tell lack of oil from lack of water
    - Is dehydration a skin type or temporary?
    - greasy on top and dry underneath
    - What is difference of dry and dehydrated?
    - how long does dehydrated skin take to recover
    - Why is my face shiny yet feels stretched?
    - what do i put on thirsty skin
    - signs of skin dehydration
    - should i exfoliate less if my skin is dehydrated
    - A beautician told me I'm not dry, I'm dehydrated, and I nodded as though I understood. Aren't those the same thing?
    - my face feels a size too small but there's still oil sitting on it, how can both be true
    - One shelf says hydrating for dehydrated skin and the next says nourishing for dry skin, and I can't tell which problem is mine.
    - normally i'm an oily person but this month it feels tight like cling film while still gleaming, what's happened
    - How do I rehydrate skin that's short of water? I've got a foaming wash, a scrub and some hyaluronic acid at home.
    - keep seeing the phrase oily dehydrated on reddit and it sounds like a contradiction, explain and tell me the fix
    - I'm hoping this dehydration is a passing phase and not my permanent type, because it only began after I changed cleanser.
  answer: >-
    Dry skin lacks oil and is a skin type. Dehydrated skin lacks water, is temporary, and can happen
    to oily skin too, so it feels tight and looks shiny at once. Use a gentler cleanser, cut back on
    exfoliating, and apply glycerin or hyaluronic acid to damp skin, followed by moisturiser. It
    usually improves within two weeks.
  subject_id: dry-skin

- id: skin-barrier
  question: How do I repair my skin barrier?
  phrasings:
    - what is the skin barrier
    - signs of a damaged moisture barrier
    - i think i wrecked my barrier
    - how long does the barrier take to heal
    - how to strengthen my skin barrier
    - is my skin barrier damaged
    - how to fix a broken barrier
    - what damages the skin barrier
    - what does skin barrier mean
    - best products for barrier repair
    - i ruined my moisture barrier
    - how do i know if my skin barrier is damaged
    - people keep saying barrier repair what does that involve
    - think ive damaged my barrier how do i get it back
    - repair skin barrier
    - what is the moisture barrier
    - think i wrecked my barrier
    - damaged barrier signs
    - barrier healing time
    - How do I know if my skin barrier is compromised?
    - what do i use while my barrier recovers
    - When can I restart actives after barrier damage?
    - can a broken barrier heal by itself
    - What means barrier of the skin?
    - how do i strengthen my skin's protective layer
    - Should I stop my serums to rebuild the barrier?
    - tight red and flaky all at once, is that my barrier
    - what does the outer layer of skin actually do
    - simple barrier reset routine please
    - Everyone on my feed goes on about the skin barrier like it's the Great Wall of China. What is it and why does it matter?
    - tried five trending products in a month and i'm pretty sure my barrier is toast, how do i nurse it back
    - My friend looked at my face and said my moisture barrier is shot. How many weeks will it take to mend?
    - been on just cleanser and ceramide cream for three weeks to fix my barrier, how do i bring the other stuff back
    - Do I need a special barrier repair cream, or can basics restore it? My skin has been tight and flaky since I got carried away.
    - it feels like my face has lost its shield and nothing stays in or out anymore, how do i rebuild that
    - I fried my barrier right before term starts and need to know what to pause and what to keep.
  answer: >-
    The barrier is your skin's outer layer, which keeps water in and irritants out. When it's
    damaged, skin feels tight, looks red or flaky, and products sting. Stop all exfoliants and
    actives, and use only a gentle cleanser, a fragrance-free moisturiser with ceramides, and
    sunscreen. It usually recovers in two to four weeks; then add things back one at a time.
  subject_id: barrier

- id: stinging
  question: Why do my products sting?
  phrasings:
    - my moisturiser burns when i put it on
    - is tingling a sign that its working
    - face stings after serum
    - a product irritated my skin what do i do
    - my face feels itchy after a new cream
    - skin goes red after skincare
    - my face burns when i apply products
    - is it normal for moisturiser to sting
    - why does my skin tingle after toner
    - should skincare burn
    - everything stings when i put it on
    - my new cleanser makes my face itch and sting
    - how to calm irritated skin
    - why does my face sting when i put cream on
    - moisturiser stings when it goes on is that it working
    - my moisturiser stings
    - does tingling mean it's working
    - serum burns when i apply it
    - why does skincare sting
    - face prickles after cream
    - Should I push through if a product stings?
    - is a burning feeling from toner normal
    - What do I do right now if my cream is stinging?
    - even my gentle lotion smarts lately
    - The cream is burning when I put it, is normal?
    - should i wash it off if it tingles a lot
    - Why does a product I've used for ages suddenly sting?
    - how long do i stop for after something stung
    - my face feels spicy after my routine
    - everything i put on nips for a minute
    - My mum says if it stings it's doing its job, no pain no gain. Is she right about face products?
    - put on a new essence and it felt like a hundred tiny ants dancing on my cheeks, do i keep using it
    - I have to fan my face with a magazine after moisturising because it smarts so much. What's causing that?
    - just applied a sheet of something from a gift box and it's tingling way more than i'd like, rinse or wait
    - Why would a plain cream bite like that? It says soothing on the tub and I wince each time.
    - the shop assistant said the zing means the ingredients are active but it feels more like chilli on my skin
    - For the last few days each step of my routine has stung going on, and I'm unsure what to use in the meantime.
  answer: >-
    Stinging isn't a sign that something is working. It usually means irritation or a stressed skin
    barrier. Rinse the product off with cool water and stop using it, pause any exfoliants, and
    stick to a gentle cleanser, a plain fragrance-free moisturiser and sunscreen for a week or two.
    Swelling, blisters or a spreading rash need a pharmacist or doctor promptly.
  subject_id: barrier

- id: redness
  question: How do I reduce redness?
  phrasings:
    - my cheeks are always red
    - face goes red after exercise
    - redness around my nose
    - how to calm a red face
    - my face flushes in the cold
    - how do i get rid of redness on my face
    - why is my face so red
    - what helps red cheeks
    - how to calm redness fast
    - my skin gets red easily
    - what ingredients reduce redness
    - my nose is always red
    - what can i put on red skin
    - how to make redness go down
    - why do my cheeks go red so easily
    - how do i stop my face looking blotchy
    - what calms angry skin
    - my cheeks are always pink how do i tone it down
    - how to make my face less red
    - what can i use for a red blotchy face
    - how do i get the redness around my nose to go down
    - my cheeks r permanently pink how do i tone it down
    - face is always a bit red what can calm it
    - how to reduce redness
    - my cheeks are always pink
    - calm a red face
    - ruddy complexion tips
    - red around my nose
    - What skincare helps a blotchy red complexion?
    - does centella or niacinamide take redness down
    - How can I cool a flushed face quickly?
    - is going red after running normal
    - My face has red colour, how to make less?
    - what should i avoid if i'm prone to redness
    - Why do I go rosy when I come in from the cold?
    - routine for toning down red cheeks
    - do scrubs make facial redness worse
    - how do i get my skin less pink overall
    - I look like a tomato for an hour after PE while everyone else looks normal. Is there a way to settle it?
    - people keep asking if i've caught the sun but that's just my cheeks, what can i use to tone down the red
    - My scan picked up some redness across my nose and cheeks, so which habits and products would calm it?
    - stand by the oven for five minutes and i'm the colour of a postbox, what brings the flush down
    - What's a good anti redness routine? I have a Father Christmas glow all year and would prefer a bit less of it.
    - in every group photo i'm the pink one and i'd rather calm it with skincare than cover it with foundation
    - I work outdoors and have developed rather a florid, high colour, which I would like to soothe gently.
  answer: >-
    Be gentle: lukewarm water, a fragrance-free cleanser and moisturiser, no scrubs, and daily
    sunscreen. Niacinamide and centella can calm redness, and a cool damp cloth settles a flush.
    Going red with exercise, heat, cold or emotion is normal and passes. If redness is constant,
    sore or comes with bumps, it's worth asking a pharmacist or doctor.
  subject_id: redness

- id: deep-skin-tones
  question: How should I care for a deep skin tone?
  phrasings:
    - skincare for black skin
    - routine for brown skin
    - tips for melanin rich skin
    - is skincare different for dark skin
    - what should darker skin avoid
    - skincare for south asian skin
    - tips for darker skin tones
    - best routine for dark skin
    - i have deep skin what should i know
    - how do i look after black skin
    - which ingredients are safe for brown skin
    - any advice specifically for darker skin tones
    - anything i should do differently with darker skin
    - melanin rich skin tips
    - my face looks ashy
    - caring for dark skin
    - Does darker skin need a different routine?
    - what should people with deep complexions avoid
    - I'm South Asian, is there anything special for my skin?
    - are actives riskier on melanated skin
    - Which care is good for African skin?
    - why does my dark skin mark so easily
    - How do I stop my brown face looking grey and ashen?
    - is niacinamide a good fit for skin of colour
    - are harsh scrubs bad for deeper tones
    - basic products for a black teenage guy
    - Most tutorials I find are made by very pale people and I'm Nigerian. Does the same advice apply to my skin?
    - my skin is deep brown and holds a grudge, every tiny irritation leaves a shadow, how should i care for it in general
    - I'm a mixed race woman starting skincare at forty and would like to know what matters most for a darker complexion.
    - grandma says cocoa butter is all black skin needs but my face still goes ashy, what's a proper routine
    - What should I do differently with lots of melanin? I want to keep my tone rich and even without upsetting it.
    - we adopted our daughter and her skin is much darker than ours, what should i know to help her look after it
    - As a Tamil guy with a dusky complexion I'm wary of strong products and want a routine that suits my tone.
  answer: >-
    The basics are the same: gentle cleanser, moisturiser and daily sunscreen. Skin rich in melanin
    forms dark marks more easily after spots or irritation, so avoid picking and harsh scrubs, and
    introduce actives slowly. Niacinamide helps keep tone even, moisturising damp skin prevents
    ashiness, and clear or tinted sunscreens leave no white cast.
  subject_id: marks

- id: winter-skin
  question: How do I look after my skin in winter?
  phrasings:
    - cold weather dries my face out
    - should i change my routine in winter
    - central heating and dry skin
    - wind makes my face chapped
    - skincare for skiing
    - winter skincare tips
    - my skin gets so dry in the cold
    - how to stop dry skin in winter
    - my face is flaky when its freezing
    - do i need a heavier moisturiser in winter
    - the weather is making my skin dry
    - the radiators make my skin dry
    - my skin suffers when the temperature drops
    - do i need to switch products when it gets cold
    - every winter my face gets so dry and rough
    - radiators are on and my skins gone like paper
    - cold weather is murdering my lips
    - as soon as the temperature drops my skin suffers
    - do i need to switch products now its cold out
    - do i need different products in winter
    - my cheeks are rough since the heating came on
    - cold weather dries my face
    - windburn prevention
    - freezing air and my skin
    - face flakes every december
    - How do I protect my face from icy wind?
    - should i get a richer cream for winter
    - Do I exfoliate less in the cold months?
    - what helps skin survive snow and central heating
    - In winter my face becomes dry, what to do?
    - is a humidifier worth it for winter skin
    - Which cleanser is better when it's freezing out?
    - skin care for sub zero temperatures
    - my cheeks get chapped when it's frosty
    - how to look after my face on a ski week
    - As soon as the first frost arrives my face turns to sandpaper until March. How do I get through winter?
    - i wait for the bus in minus fifteen then sit by a radiator all day and my skin hates both
    - This is my first Canadian winter and nobody warned me what it does to your cheeks and lips. What should I use?
    - cycling to work in january wind leaves my face feeling like a crisp packet, any cold weather routine
    - What do I change for the chilly months? I love boiling showers when it snows but my skin is getting tight.
    - my gel moisturiser was great until it got cold and now it's like putting on nothing at all
    - I look after horses at dawn all winter, and the bitter weather is making my face rough and weathered.
  answer: >-
    Cold wind, heating and air conditioning all pull water from the skin. Switch to a cream cleanser
    and a richer moisturiser, apply it to damp skin, and exfoliate less. Keep showers short and
    lukewarm, use lip balm often, and try a humidifier in your bedroom. Keep wearing sunscreen,
    especially around snow.
  subject_id: dry-skin

- id: summer-skin
  question: How do I look after my skin in hot, humid weather?
  phrasings:
    - summer skincare routine
    - this humidity is ruining my skin
    - my face melts in the heat
    - i break out every summer
    - skincare in a tropical climate
    - heatwave makes my skin greasy
    - skincare tips for summer
    - should i change my routine in summer
    - the heat is making my skin awful
    - humid weather makes me oily and sticky
    - its so hot and my face is always sweaty
    - how to handle my skin in humidity
    - it is over 30 degrees and my face is a swamp
    - what routine works in a humid place
    - this humidity is killing my skin
    - what should i change for summer
    - im sweating buckets in this heat how do i keep my skin clean
    - its 35 degrees and my face is a swamp
    - humid here all year what routine works
    - its humid here all year what routine works
    - summer skincare tips
    - routine for humid weather
    - heatwave face care
    - skincare melts in the heat
    - tropical climate routine
    - What should I use when it's hot and sticky?
    - can i go lighter on cream in summer
    - How do I care for my skin during monsoon humidity?
    - my face feels gross in muggy weather
    - In my country is very hot and wet, which routine?
    - are gel products better in the hot months
    - Can sunscreen double as moisturiser when it's humid?
    - how to keep skin fresh in 35 degree heat
    - what to change in my routine for july and august
    - humidity makes everything slide off my face
    - Stepping outside in Singapore is like walking into soup, and my usual cream just sits there. What suits this climate?
    - it's a hundred degrees in houston and my face is a mix of sweat oil and lotion by nine, need a summer routine
    - Our flat has no air conditioning and the heatwave is due to last two weeks, so how do I look after my skin?
    - working at a summer camp somewhere really steamy, which textures should i pack for my face
    - How do people in the tropics do skincare? Anything I put on feels like wearing a wool coat in a sauna.
    - my skin behaves all spring then the hot sticky days come and it's a clammy mess
    - I'd like a lightweight warm weather routine, because my rich products feel suffocating now that summer is here.
  answer: >-
    In heat and humidity, go lighter: use a gel cleanser and a lightweight gel moisturiser, or let
    your sunscreen double as one. Choose a water-resistant SPF 30 to 50 and reapply every two hours
    outdoors. Blot sweat and oil rather than wiping, rinse after heavy sweating, and seek shade at
    midday.
  subject_id: oil

- id: pollution
  question: Does pollution affect my skin?
  phrasings:
    - living in a city and my skin
    - how to protect skin from smog
    - i work in a greasy kitchen and my skin suffers
    - dusty job skincare
    - does dirty air cause spots
    - is smog bad for skin
    - city air and my face
    - anti pollution products worth it?
    - traffic fumes clog pores?
    - Does poor air quality make skin dull?
    - how do i protect my face from dust and dirt
    - Do antioxidants help against pollution?
    - can wildfire smoke affect my complexion
    - My city is very polluted, how to protect the skin?
    - what should i do after a day in grimy air
    - Does kitchen grease in the air block pores?
    - do i need an urban defence cream
    - is exhaust from cars harming my skin
    - skincare for working on a building site
    - When I wipe my face after riding the Underground the cotton pad comes away grey. Is all that soot harming my skin?
    - i work the fryer at a burger place and come home coated in a film of grease, how do i look after my face
    - The air in Delhi is thick enough to chew in November, so what can I do to shield my skin?
    - a brand wants forty quid for a pollution shield mist and i live by a motorway, do i need it
    - Could the city be why I look dull? My skin was brighter when I lived in the countryside with clean air.
    - i ride a scooter behind trucks and buses for an hour daily and the dust sticks to me
    - I'm a carpenter surrounded by sawdust from morning to night and wonder what that means for my pores.
  answer: >-
    Pollution, dust and grease can irritate skin and add to dullness and clogged pores. The fix is
    simple: cleanse thoroughly when you get home, moisturise to keep the barrier strong, and wear
    sunscreen. An antioxidant such as niacinamide may help a little, but you don't need special
    anti-pollution products.
  subject_id: cleansing

- id: swimming
  question: How do I protect my skin when swimming?
  phrasings:
    - chlorine dries out my skin
    - skincare for swimmers
    - is sea water good for skin
    - pool makes my face itchy and dry
    - how to protect my hair from chlorine
    - is chlorine bad for my skin
    - what should i do after swimming
    - i swim every day and my skin is dry
    - does the pool cause spots
    - skincare before and after swim practice
    - i swim 4 times a week and my face is suffering
    - on the swim team chlorine is wrecking my face
    - chlorine dries my skin
    - after pool routine
    - is pool water bad for skin
    - salt water leaves me dry
    - What should I do before getting in the pool?
    - how do i get chlorine off my skin and hair
    - Does rinsing before a swim really help?
    - should i shower straight after the sea
    - I go to swimming pool daily, how to protect skin?
    - what do i put on my face after laps
    - How can I stop the ocean drying out my skin and hair?
    - my face is tight after swim practice
    - do pool chemicals strip natural oils
    - moisturise before or after swimming lessons
    - I train with the swim squad six mornings a week and permanently smell like a bottle of bleach. How do I save my skin?
    - started aqua aerobics and love it but afterwards my face is like parchment and my hair is straw
    - We're staying somewhere with a pool and my kids and I will be in it constantly. What's the before and after care?
    - water polo season is back and the chlorine is eating my face alive, what goes in my kit bag
    - What should I do after sea swimming? I dip every day with a local group and the salt leaves a dry crust.
    - i teach toddlers to swim so i'm soaking in chlorinated water for four hours straight
    - Hot tubs and leisure centre pools always leave my skin stripped, and I would like to prevent that.
  answer: >-
    Chlorine and salt strip natural oils, so rinse your skin and hair with fresh water before you
    get in, and shower straight afterwards. Use a gentle cleanser, then plenty of moisturiser on
    damp skin, and conditioner on your hair. Outdoors, apply water-resistant sunscreen and reapply
    each time you towel off.
  subject_id: swimming

- id: workout-skin
  question: Should I wash my face before or after a workout?
  phrasings:
    - skincare for the gym
    - i break out after football practice
    - what to do with my skin after pe
    - can i wear makeup to the gym
    - sweaty face after training no shower
    - do i need to wash my face after exercising
    - is sweat bad for your skin
    - how do i stop breaking out from sport
    - post workout skincare
    - sweating gives me pimples
    - what should i do for my skin after a run
    - should i shower straight after the gym
    - i play a lot of sport how do i look after my skin
    - i go to the gym at lunch do i need to wash my face afterwards
    - can i leave sweat on my face until the evening
    - should i do skincare before or after my workout
    - should i wear sunscreen or moisturiser to work out
    - do i need to cleanse after sport
    - shud i wash my face after the gym
    - should i wash my face before going to the gym or after
    - is it okay to leave sweat on my face after running
    - if i work out at lunch should i cleanse a third time
    - do i need to cleanse after netball
    - gym then shower then skincare or skincare first
    - should i wash my face before or after my morning run
    - i cant shower straight after the gym
    - whats a good routine for athletes
    - i train every day how do i look after my skin
    - wash face before or after gym
    - makeup at the gym ok?
    - no sink after training
    - cleanse after running?
    - How soon after exercise should I wash my face?
    - is a water rinse enough after football practice
    - What should I do to my skin before working out?
    - does leaving gym sweat on clog pores
    - I must clean the face before sport or after?
    - can i use micellar water after a spin class
    - Do I moisturise again after exercising?
    - should i take foundation off before lifting
    - what face stuff goes in a gym bag
    - how should i towel sweat off during a workout
    - I run at six in the morning and don't want to cleanse twice in an hour, so which side of the run should it go?
    - after basketball it's a forty minute bus ride home with sweat drying on my face, is that bad and what can i do
    - I go to pilates straight from the office in a full face of make-up. Should I remove it first or just wash afterwards?
    - since i started boxing my pores seem more clogged, what's the right thing to do before and after a session
    - What's a good routine around training? I finish hot yoga looking like I've been through a car wash.
    - dance rehearsal ends and we all just go get food without washing, should i be cleaning my face first
    - My lunchtime workout leaves me five minutes to change, and I need to know what my face requires in that time.
  answer: >-
    Washing your face after a workout matters more than before. Sweat left on the skin mixes with
    oil and can clog pores, so rinse or use a gentle cleanser soon after exercise, then moisturise.
    Beforehand, remove heavy make-up and put on sunscreen if you'll be outside. Pat sweat off with a
    clean towel, and if there's no sink, micellar water will do.
  subject_id: sweat

- id: wrinkles
  question: How do I prevent wrinkles?
  phrasings:
    - best anti aging tips
    - what helps fine lines
    - how to keep my skin looking young
    - when should i start anti ageing
    - how to boost collagen
    - how to stop my skin sagging
    - how to look younger
    - how do i avoid wrinkles
    - how can i slow down skin ageing
    - whats the best anti ageing ingredient
    - how to get rid of fine lines
    - what causes wrinkles
    - how do i keep my skin firm
    - do anti wrinkle creams work
    - how to stay looking youthful
    - how to tighten loose skin on my face
    - im noticing fine lines what should i do
    - im 30 and getting my first lines
    - should i start anti ageing in my twenties
    - what is the best way to age well
    - how do i protect my collagen
    - does sunscreen really stop ageing
    - whats the best way to avoid getting wrinkles later on
    - im 28 and noticing lines what should i do
    - should i start preventative anti aging at 22
    - what can be done now to delay wrinkles
    - is there anything that genuinely prevents wrinkles
    - what can i do now so i dont get wrinkles later
    - how do i delay wrinkles
    - how do i keep my skin looking young
    - how to prevent wrinkles
    - keep skin looking young
    - slow down skin ageing
    - What's the best proven way to avoid lines later?
    - how do i protect my collagen as i get older
    - Should I worry about wrinkles at sixteen?
    - which habits delay fine lines
    - How to not have wrinkles in the future?
    - does moisturiser soften fine lines
    - Which anti wrinkle cream has real evidence?
    - can you stop premature ageing
    - i've noticed my first wrinkles, what now
    - what makes some people wrinkle early
    - My grandmother is eighty with skin like a peach while my uncle looks like a walnut at fifty. How do I end up like her?
    - turning thirty next month and suddenly every advert is about wrinkles, what actually prevents them
    - Girls in my year are already doing preventative anti-ageing. Is there anything that really keeps wrinkles away?
    - i don't want to be a raisin by forty five so tell me what to start doing today
    - What really works against lines? I've seen collagen drinks, special straws and silk pillows and can't believe them all.
    - a few fine lines have turned up since i had kids and i'd like to stop more from joining them
    - I used an ageing filter for a laugh and now I'm keen to hold off the wrinkles for as long as possible.
  answer: >-
    Daily sunscreen is the best-proven step, because UV causes most early wrinkles by breaking down
    collagen. Beyond that, don't smoke, sleep well, wear sunglasses, and moisturise, which softens
    fine lines straight away. Lines are a normal part of having a face that moves, and teenagers
    need no anti-ageing products at all.
  adult_note: >-
    Retinol has the best evidence of any cream: start with a low strength, two nights a week.
  subject_id: ageing

- id: expression-lines
  question: What can I do about forehead lines and smile lines?
  phrasings:
    - i have lines on my forehead already
    - how to get rid of smile lines
    - nasolabial folds
    - frown lines between my eyebrows
    - laugh lines at 16
    - does smiling cause wrinkles
    - how do i reduce forehead wrinkles
    - can i get rid of laugh lines
    - creases beside my mouth
    - lines on my forehead when i raise my eyebrows
    - are smile lines normal
    - exercises for forehead lines
    - can face yoga help smile lines
    - elevens between my brows
    - is there an exercise for forehead lines
    - im 19 why do i already have forehead lines
    - can smile lines be smoothed out
    - does drinking through a straw cause lines
    - does frowning cause wrinkles
    - forehead lines help
    - smile lines
    - nasolabial folds at 17?
    - frown lines between brows
    - soften laugh lines
    - Is it normal to have creases on my forehead this young?
    - should i smile less to avoid lines by my mouth
    - What can I do about the elevens between my eyebrows?
    - lines from my nose to the corners of my mouth
    - I have lines in the front when I lift eyebrows.
    - can massage erase a furrowed brow
    - Does squinting deepen frown creases?
    - how do i stop expression lines getting deeper
    - will any exercise remove marionette lines
    - why do i have brackets around my mouth
    - I raise my eyebrows at everything and now my forehead looks like lined paper. Can I soften that?
    - i laugh all day with my mates and noticed two grooves either side of my mouth that stay after, is that normal at fifteen
    - I scowl at spreadsheets for a living and a vertical crease has moved in between my brows. What helps?
    - an influencer said she trains herself not to move her face so she won't get smile lines, should i do that
    - What can be done for worry lines? My concealer settles into three across my forehead by the afternoon.
    - my little brother has the same folds beside his nose as me so are they just how our faces are built
    - Being a drama teacher I pull faces constantly, and the lines on my brow are starting to stay put.
  answer: >-
    Forehead and smile lines come from normal expression and face structure, and even children have
    them. Moisturiser makes them look softer, sunscreen stops them deepening, and sunglasses reduce
    squinting. A gentle massage can relax a tense brow, though no exercise or tape erases lines.
    Please don't hold back a smile for them.
  subject_id: ageing
  exercise_ids: [brow-smoother, cheek-lift]

- id: neck-care
  question: Should I use skincare on my neck?
  phrasings:
    - how to get rid of neck lines
    - do i need a neck cream
    - horizontal lines on my neck
    - should i moisturise my neck and chest
    - do i put moisturiser on my neck
    - how to look after my neck skin
    - what helps neck wrinkles
    - should my routine include my neck
    - am i supposed to moisturise my neck too
    - should i put sunscreen on my neck
    - rings on my neck
    - skincare on neck too?
    - do i need neck cream
    - horizontal neck lines
    - tech neck creases
    - moisturise my neck?
    - Should my routine go below the jaw?
    - can i use my face serum on my throat
    - Are rings around the neck normal for teens?
    - is neck skin more delicate with actives
    - Is necessary a special cream for the neck?
    - does looking down at my phone cause neck wrinkles
    - How do I make necklace lines less visible?
    - do i cleanse my neck and decolletage as well
    - are lines across the neck genetic
    - how should i care for the skin on my neck
    - I've pampered my face for years and totally ignored everything under the chin. What should my neck be getting?
    - i've got two lines round my neck like a tree trunk and so does my mum, can anything soften them
    - The counter assistant tried to sell me a firming throat cream for sixty pounds. Won't my ordinary moisturiser do?
    - people say your neck gives away your age so should i be dragging all my products down there
    - Can stronger ingredients go on the neck? My face copes fine with them but I've heard it's thinner there.
    - tried on a choker and noticed creases across my neck, probably from scrolling in bed all the time
    - My routine stops at my jawline like a mask, and I suspect I'm meant to continue down to the collarbones.
    - do i wash my neck too
  answer: >-
    Take your cleanser, moisturiser and sunscreen down to your neck; you don't need a separate
    cream. The skin there is thinner, so go easy with actives. Horizontal neck lines are normal at
    any age and largely inherited. Moisturising and holding your phone at eye level can make them a
    little less noticeable.
  subject_id: ageing

- id: when-to-get-help
  question: When is it worth getting expert skin advice?
  phrasings:
    - when should i see a dermatologist
    - what does a dermatologist do
    - can a pharmacist help with skin
    - how do i ask my parents to take me to a skin doctor
    - how do i know when to see someone about my skin
    - when should i get my skin checked
    - when to see a dermatologist
    - pharmacist or doctor for skin?
    - how to get a derm referral
    - do i need a professional
    - is a skin specialist worth it
    - At what point is home skincare no longer enough?
    - do you need an appointment to talk to a pharmacist
    - What should I bring to a skin appointment?
    - how do i tell my parents i want expert skin advice
    - When is the moment to visit a skin doctor?
    - which signs mean it's time for a gp
    - Who can I ask in person about my skin?
    - how many months should i try alone before getting help
    - can the chemist give skin advice
    - Should I go to my family doctor first or straight to a specialist?
    - I don't want to waste a doctor's time over something small, so how do I know when skin is worth booking an appointment for?
    - i'd like someone qualified to look at my skin but have no idea how to bring it up with my dad, what do i say
    - My friend sees a dermatologist twice a year like a dentist. Is that something everyone needs or only in certain cases?
    - never been to a skin clinic in my life and don't know how the system works, who do i go to first
    - Where's the line between using an app and seeing a real expert? I'd like to know before I ever reach it.
    - finally booked to talk to someone about my skin next tuesday, should i take a list of everything i use
    - As a parent I'm unsure when to stop buying face washes for my son and take him to a professional instead.
  answer: >-
    See a pharmacist or doctor if something is painful, spreading, scarring, bleeding or changing,
    if three months of steady care hasn't helped, or if your skin is getting you down. A pharmacist
    needs no appointment, and a doctor can refer you to a dermatologist. Bring a list of your
    products. To a parent, "My skin is bothering me and I'd like some advice" is enough.
  is_suggested: false

- id: dry-patches
  question: What helps flaky patches around my nose and mouth?
  phrasings:
    - the skin around my nose is peeling
    - dry patches around my mouth
    - flaky bits between my eyebrows
    - my nose is raw from blowing it
    - dry skin under my eyes
    - i have one dry patch on my cheek
    - corners of my nose are flaky
    - flaky around my nose
    - dry patch by my mouth
    - peeling beside nostrils
    - one rough dry spot
    - flakes on my chin
    - What do I put on a small flaky area?
    - should i scrub off the dry bits near my lips
    - Can toothpaste cause dryness around the mouth?
    - can i pick the flakes at the sides of my nose
    - Around the mouth my skin is peeling, what helps?
    - is a dab of vaseline good for a dry patch
    - How long should a flaky patch take to clear?
    - little dry area between my eyebrows keeps shedding
    - do i keep my acids away from dry patches
    - the creases of my nose are always scaly
    - The rest of my face is fine, but the corners of my nose flake like a croissant. What can I do about just that bit?
    - got through a whole box of tissues last week and now the skin under my nostrils is all dry and peely
    - There's a coin sized dry patch on my left cheek that catches my foundation every morning. How do I smooth it out?
    - it looks like i have crumbs round my mouth all the time but it's actually flaking skin, help
    - How do I get rid of a couple of crusty dry bits by my smile? I keep rubbing them off with a flannel and they return.
    - i play the flute and the area right below my bottom lip has gone dry and flaky
    - Two stubborn flaky patches have set up camp either side of my mouth, and I need an overnight trick for them.
    - skin is peeling around my nose
  answer: >-
    For dry, flaky patches, moisturise while your skin is damp, then seal the area with a thin dab
    of petroleum jelly at night. Use a gentle cleanser and lukewarm water, keep actives and
    toothpaste off it, and don't scrub or pick. If a patch is itchy, spreading or no better in two
    weeks, ask a pharmacist.
  subject_id: dry-skin

- id: still-dry
  question: Why is my skin still dry after moisturising?
  phrasings:
    - my skin is dry even though i moisturise
    - moisturiser isnt helping my dryness
    - face feels dry again an hour after cream
    - no matter how much i moisturise its flaky
    - i wake up with dry skin
    - why does my face stay dry
    - i moisturise twice a day and im still flaky
    - skin still feels tight after moisturiser
    - cream soaks in and my face is dry again
    - still peeling even with moisturiser
    - still dry after moisturising
    - moisturiser isn't enough
    - cream does nothing for my dryness
    - dry again an hour later
    - lotion never lasts
    - Why is my face flaky even though I moisturise twice daily?
    - my skin drinks cream and stays parched
    - What else can I do when moisturizer doesn't fix dryness?
    - could my foaming wash be undoing my moisturiser
    - I put cream every day but continues dry, why?
    - no matter how much i apply it's still tight
    - Do I need something richer if my lotion isn't cutting it?
    - what's stripping my skin if cream won't help
    - how do i lock moisture in so it doesn't vanish
    - tried three moisturisers and i'm dry with all of them
    - Moisturising my face is like watering a sand dune, ten minutes later you'd never know. What am I doing wrong?
    - i reapply cream four times a day at my desk and still go home flaky, why won't it stick
    - Despite a serum, a lotion and a night mask I wake up just as dry. Could my hot showers be cancelling it out?
    - been religious with the moisturiser task for two weeks and my cheeks haven't got the memo, still rough and dry
    - Why doesn't cream work on me? I've emptied a whole tub this month and my skin remains as thirsty as ever.
    - everyone says just moisturise like i haven't thought of that, i do, and it's still dry
    - I exfoliate the flakes and then pile on lotion, yet the dryness is back before I've finished breakfast.
    - still dry even after moisturising
  answer: >-
    Skin that stays dry is usually being stripped by something: hot water, a foaming cleanser or too
    much exfoliating. Ease off those, then apply a richer cream with ceramides or glycerin to damp
    skin, and seal dry patches with petroleum jelly at night. A humidifier helps in heated rooms.
    After two weeks with no change, ask a pharmacist.
  subject_id: dry-skin

- id: sweaty-face
  question: What can I do about a sweaty face?
  phrasings:
    - my face sweats so much
    - how do i stop my forehead sweating
    - sweaty upper lip
    - my face drips when its warm
    - does sweat cause spots
    - is sweat bad for my skin
    - is sweat bad for skin
    - forehead always dripping
    - facial perspiration tips
    - Should I blot or wipe sweat off my face?
    - which products hold up on a sweaty face
    - Does sweat trapped under make-up block pores?
    - my nose gets beads of sweat all the time
    - I transpire a lot in the face, what can I do?
    - is it normal for my face to sweat more than my friends
    - How do I handle face sweat when I'm nervous?
    - what moisturiser if i sweat off everything
    - will a damp sweaty forehead harm my skin
    - who can help if face sweating gets annoying
    - One flight of stairs and my face is running like a tap while the rest of me stays dry. What can I do?
    - i get a sweat moustache whenever i have to talk in class and keep wiping it with my sleeve
    - I arrive at the office with a dripping face after a gentle walk. How should I deal with it without irritating my skin?
    - five minutes after my routine my face starts sweating and it all goes slippery, is there something lighter for sweaty people
    - Is constant sweat doing damage? I'm a chef and my forehead is wet from the start of service to the end.
    - spicy noodles, a packed bus, anything sets my face off sweating like a sprinkler
    - I've always been a head and face sweater, just like my father, and I'd like some practical ways to manage it.
  answer: >-
    Sweat is normal and doesn't harm skin, though left under hats or make-up it can help clog pores.
    Blot it with a clean tissue instead of wiping, rinse when you can, and use a light gel
    moisturiser and a water-resistant sunscreen. If sweating gets in the way of daily life, a
    pharmacist can help.
  subject_id: sweat

- id: dark-areas
  question: Why is the skin around my mouth or forehead darker?
  phrasings:
    - i have darkness around my mouth
    - my forehead is darker than the rest of my face
    - shadow above my upper lip
    - my face is darker than my neck
    - pigmentation around my lips
    - darkness around my mouth
    - forehead darker than face
    - dark upper lip shadow
    - brown ring around lips
    - why is my chin darker
    - Is it natural for the skin around the mouth to be darker?
    - can licking my lips darken the skin around them
    - Does threading make the upper lip area darker?
    - how to fade pigmentation at the corners of my mouth
    - My forehead is more dark than my cheeks, why?
    - will niacinamide help perioral darkness
    - Should I scrub the dark area round my mouth?
    - my temples and forehead are a deeper shade
    - does sun make the mouth area darker
    - how long to soften a shadow around the lips
    - It looks as if I have a faint goatee in photos, but there's no hair, the skin there is just darker. Why is that?
    - all the women in my family have a darker circle round the mouth and now i do too, is it normal and can it soften
    - I need two foundation shades because my forehead is so much browner than the rest. What causes it?
    - since i started waxing my top lip the skin there has gone shadowy like i drank hot chocolate
    - What can I do about discolouration around my mouth? I'm Pakistani and it's been there since I was about twelve.
    - the top third of my face looks like it went on holiday without the rest, how come my forehead is so dark
    - The area between my lower lip and chin has always been a few shades deeper, and I'd like to understand why.
    - darker around my mouth
    - why is the skin around my mouth darker
  answer: >-
    Darker skin around the mouth or on the forehead is common and natural, especially in deeper skin
    tones. Sun, dryness, lip licking and hair removal can deepen it. Wear sunscreen daily,
    moisturise, avoid scrubbing, and try niacinamide for about three months. If a patch appeared
    suddenly or is changing, ask a doctor.
  subject_id: marks

- id: skin-normal-texture
  question: Is it normal to have pores and texture?
  phrasings:
    - does everyone have visible pores
    - is skin texture normal
    - my skin looks bumpy up close
    - why does my skin look bad in some lighting
    - what does real skin look like
    - my skin looks worse in the car mirror
    - does everyone have pores
    - bumpy in side lighting
    - are visible pores ok
    - Is it normal that my skin isn't perfectly smooth up close?
    - can other people see my texture like i do
    - Why does my skin look so rough in a magnifying mirror?
    - are tiny hairs and little bumps part of healthy skin
    - It is normal to see the pores from near?
    - is healthy skin supposed to be one flat colour
    - From what distance should I judge my skin?
    - why do bathroom lights show every bump
    - is anyone's face actually smooth like glass
    - do i have bad skin or just ordinary texture
    - I caught myself in the car mirror in full sun and saw a whole lunar landscape. Does everybody's skin look like that?
    - zoomed right in on a selfie and found pores fuzz and tiny bumps everywhere, is that just what skin is
    - The changing room lights made my face look like orange peel, though at home it seems fine. Which one is real?
    - my friends look airbrushed in their pics and i've got actual texture, am i the odd one out
    - Should a face feel totally even? When I run my fingers over mine there are minuscule bumps you can barely see.
    - the hotel had one of those ten times mirrors and i wish i'd never looked, please tell me pores like that are standard
    - My thirteen year old thinks having pores means something's wrong, and I want to tell her what normal skin looks like.
  answer: >-
    Pores, fine hairs, small bumps and uneven colour are what real, healthy skin looks like. Harsh
    or side lighting and magnifying mirrors exaggerate them, and filters hide them in other people's
    photos. Judge your skin from an arm's length in daylight, which is how everyone else sees it.

- id: over-washing-oil
  question: Does washing more make oily skin better or worse?
  phrasings:
    - does drying my skin make it produce more oil
    - will washing more stop the oil
    - should i dry out my oily skin
    - does stripping your skin cause more oil
    - can you get rid of oily skin permanently
    - does washing more reduce oil
    - can i dry out oily skin
    - overwashing makes more oil?
    - is rebound oil real
    - wash away the grease?
    - Will cleansing five times a day make me less greasy?
    - does stripping your skin make it produce extra sebum
    - Can I train my face to make less oil by washing less?
    - the more i wash the oilier i seem
    - If I wash many times, the oil will stop?
    - is squeaky clean the way to beat oiliness
    - Does drying your face out with alcohol cut oil production?
    - is frequent cleansing helping or hurting my greasy skin
    - does washing control how much oil i make
    - should oily people cleanse extra times
    - I scrub my face at every break like I'm washing a frying pan and the oil just comes back. Am I making it worse?
    - my brother says if you dry your skin out enough the oil glands give up, is there any truth to it
    - I read that cleansing too much makes skin overcompensate with grease. Should I cut down from four washes?
    - it's a war between me and the oil and my weapon is face wash every two hours, who's winning
    - Would washing more often fix my greasiness for good, or will I just have to wait until it eases with age?
    - been using the strongest degreasing wash i could find morning noon and night and i'm no less oily, just annoyed
    - My teenager cleanses constantly to get rid of the oil, and I suspect all that washing is backfiring.
  answer: >-
    Washing more or drying your skin out doesn't reduce oil, because hormones and genes set how much
    you make; it only adds irritation. Wash twice a day with a gentle gel cleanser, use a light
    moisturiser, and blot in between. Niacinamide can help a little, and oiliness usually eases with
    age.
  subject_id: oil

- id: red-after-washing
  question: Why is my face red after washing?
  phrasings:
    - blotchy skin after showering
    - my face goes red after i wash it
    - blotchy after a shower
    - skin is pink after cleansing
    - face is red after my skincare routine
    - red face after washing
    - pink after cleansing
    - blotchy after the shower
    - cleanser turns me red
    - flushed after rinsing normal?
    - Why do my cheeks go pink when I wash them?
    - how long should redness last after cleansing
    - Is it the hot water making my face red afterwards?
    - my face is red after i towel it dry
    - After to wash, my face becomes red, is bad?
    - how can i wash without going blotchy
    - Does redness after face wash mean it's too harsh?
    - i go rosy for twenty minutes every time i cleanse
    - is rubbing why i'm red after washing up my face
    - skin looks fine until i wash it then it's pink
    - I step out of the shower looking like a boiled lobster from the neck up, and it's gone by breakfast. Should I worry?
    - have to wash my face an hour before school because it goes so red straight after, how do i stop that
    - Since switching to a new foaming wash I'm bright pink when I rinse it off. Is the product to blame?
    - cleansing is meant to make me look fresh but i come up from the sink looking like i've been slapped
    - Why does washing bring out red patches? I use a flannel and fairly warm water and they fade in half an hour.
    - my girlfriend noticed i'm always crimson when i come out of the bathroom after doing my face wash
    - Even plain water and a quick cleanse leave me flushed for a short while, and I'd like to know the reason.
  answer: >-
    Brief pinkness after washing usually comes from hot water or rubbing, and fades within half an
    hour. Use lukewarm water, a gentle fragrance-free cleanser and your fingertips, then pat dry and
    moisturise. If it lasts or stings, a product is irritating you, so stop the newest one.
  subject_id: redness

- id: dry-air
  question: Does air conditioning or a fan dry my skin?
  phrasings:
    - air conditioning dries my skin
    - should i get a humidifier
    - does air con dry your skin out
    - is it bad to sleep with a fan on
    - the office air makes my face dry
    - does a humidifier help skin
    - i live somewhere with really dry air
    - does aircon dry skin
    - sleeping with a fan on
    - heater dries my face
    - do humidifiers help
    - office air is so dry
    - Is air conditioning bad for my face?
    - can a ceiling fan make my skin tight overnight
    - How do I protect my skin from the AC at work?
    - car vents blowing on my face
    - The climatisation makes dry my skin, what to do?
    - should i point the fan away from me in bed
    - Does a radiator in the bedroom dry you out?
    - i wake up tight from the air con
    - what helps with dry indoor air
    - should i run a humidifier while i sleep
    - My desk is directly under the vent and by five o'clock I feel like a piece of beef jerky. What can I do?
    - can't sleep without a fan blasting at my head but my face and lips are dry every morning, is it the fan
    - Our dorm has heating we can't turn off and the air is bone dry. How do I keep my skin comfortable?
    - i live in dubai and go from one air conditioned box to another, is all that cold blown air drying my face
    - Would a humidifier be worth buying? My flat's forced air system seems to suck every drop of moisture from my skin.
    - driving a lorry ten hours a day with the blower on and my cheeks feel like they've been hair dried
    - There's a little space heater next to my gaming chair, and the side of my face nearest to it feels dry.
  answer: >-
    Air conditioning, fans and heating all dry the skin a little. Point them away from your face,
    apply moisturiser to damp skin, and keep lip balm nearby. If you still wake up feeling tight,
    use a richer cream at night, or run a clean humidifier in your bedroom.
  subject_id: dry-skin

- id: blushing
  question: How do I stop blushing?
  phrasings:
    - i blush really easily
    - i blush so easily
    - i go red when i talk in class
    - my face turns red when im nervous
    - why do i go so red when i exercise
    - how to stop my face going red
    - how to stop blushing
    - go red when embarrassed
    - can a product stop blushing
    - hide a blush
    - Why does my face heat up when someone talks to me?
    - do people notice when i blush
    - How can I make a blush pass faster?
    - does green primer hide nervous flushing
    - I become red when I am shy, how to control?
    - tips for not going red during presentations
    - Is it normal to blush over nothing?
    - my cheeks give me away when i'm nervous
    - any breathing trick for blushing
    - i turn scarlet whenever i get a compliment
    - The second the teacher says my name I light up like a traffic light. Is there any way to switch that off?
    - my crush said hi and i went beetroot in about one second flat, how do i stop that happening
    - I'm a manager and still colour up whenever I speak in meetings. What can I do in the moment?
    - someone always goes omg you're blushing and then it gets ten times worse, help
    - Is there a cream that prevents going red from embarrassment? I have a job interview and my face always betrays me.
    - giving the best man speech soon and i know i'll be glowing like a stop sign once everyone looks at me
    - Whenever I feel awkward or put on the spot, warmth rushes to my cheeks and I'd love to keep my cool.
    - how to stop going red
  answer: >-
    Blushing is a normal reflex that no product switches off, and other people notice it far less
    than you feel it. Breathe out slowly, sip something cold, and keep your attention on the
    conversation; it passes within minutes. Heat and exercise do the same. A green-tinted primer can
    soften the colour.
  subject_id: blushing

- id: itchy-after-shower
  question: Why is my skin itchy after a shower?
  phrasings:
    - my skin itches after showering
    - itchy legs after a bath
    - my face feels itchy after i wash it
    - dry itchy skin after hot water
    - itchy after showering
    - why do i itch after a bath
    - face itches after washing
    - post shower itch
    - scratchy legs after shower
    - Can hot water make my skin itchy?
    - is my shower gel the reason i itch afterwards
    - How do I stop feeling prickly when I get out of the shower?
    - should i moisturise to stop the after bath itching
    - After the shower my skin scratches me, why?
    - i itch for ten minutes once i towel off
    - Does soap cause that itchy feeling after washing?
    - would shorter showers stop the itch
    - what wash is best if showers leave me itchy
    - skin feels crawly as it dries after bathing
    - I love a long scalding shower, but afterwards I'm scratching like a dog with fleas. What's going on?
    - every time i get dressed after a wash my arms and shins itch like mad though there's nothing to see
    - My bedtime bath is supposed to relax me and instead I lie there itching. How can I prevent it?
    - got a new minty body wash and now i do an itchy little dance on the bath mat every morning
    - Why would being clean make me itch? It starts the moment I dry off and settles by the time I'm at work.
    - my cheeks get tickly and itchy right after i rinse off in the shower, only then, never other times
    - I rub down hard with the towel after showering and then feel itchy all over for a quarter of an hour.
  answer: >-
    Itching after washing usually means that hot water or soap has dried your skin. Keep showers
    short and lukewarm, use a mild, fragrance-free wash, pat dry, and moisturise within a few
    minutes. If there's a rash, or it carries on for more than two weeks, ask a pharmacist.
  subject_id: showering

- id: skin-day-to-day
  question: Why does my skin look different from day to day?
  phrasings:
    - why does my skin look better in the morning
    - why does my skin look worse at night
    - my skin is great some days and bad on others
    - im having a bad skin day
    - why does my face look different every day
    - skin looks different every day
    - good and bad skin days
    - why worse in the evening
    - clear yesterday, dull today
    - my skin is so inconsistent
    - Why does my face look better in the morning than at night?
    - is it normal for skin to fluctuate through the month
    - Should I change my routine after one bad skin day?
    - my complexion changes hour to hour
    - One day is nice, other day is not, why?
    - what makes skin vary when i do the same things
    - Why am I redder and oilier by bedtime than when I woke?
    - do weather and sleep change how skin looks daily
    - having an off skin day for no reason
    - why can't my skin look the same two days running
    - Monday I was glowing and Wednesday I look like a used dishcloth, with exactly the same routine. How does that happen?
    - my skin is like the british weather, never know what i'm getting when i wake up
    - I look calm and even at seven in the morning and blotchy by dinner. Is that daily swing normal?
    - why is it always perfect on days i stay home and meh on days i have plans, it changes constantly
    - Does one rough day mean something's gone wrong? It was lovely all week and today it just looks off.
    - feels like a lottery, some mornings smooth and some mornings not, and i haven't touched my products
    - My face seems to go through ups and downs across the month, and I can't work out what drives the variation.
  answer: >-
    Skin changes through the day and the month. It's often calmer but puffier in the morning, and
    oilier or redder by evening, and sleep, hormones, weather and lighting all shift it. One bad day
    means very little, so keep your routine the same and judge it over weeks.
  subject_id: routine

- id: pale-skin
  question: How should I care for very fair skin?
  phrasings:
    - why is my skin so pale
    - tips for pale skin
    - i burn really easily
    - skincare for redheads
    - how do i look less pale
    - skincare for pale skin
    - very fair skin tips
    - i'm so pasty
    - redhead skin care
    - porcelain skin routine
    - How should I look after a really light complexion?
    - why am i so much paler than my friends
    - What does fair skin that burns easily need?
    - how can a pale person get a bit of colour safely
    - My skin is very white, which care I need?
    - does fair skin show redness more
    - Is being this pale just genetic?
    - what should ginger people with light skin do daily
    - are gentle products better for ivory skin
    - i never tan, i'm just milk white, any advice
    - I'm so pale I practically glow in the dark and could burn under a fridge light. How do I care for skin like this?
    - irish on both sides and the colour of printer paper, what should my routine include
    - My friends call me Casper, which I don't mind, but I'd like to know how to look after very fair skin properly.
    - the lightest foundation is still too dark for me and every bit of pink shows, tips for super fair people
    - What suits a Nordic complexion? I'm blond with almost see through skin and would like to look a little less washed out.
    - i've always looked like a victorian ghost, is there a healthy way to care for pale skin and add some warmth
    - Both my children inherited my extremely fair colouring, and I want to know the essentials for our kind of skin.
  answer: >-
    Fair skin is inherited, and it burns and shows redness easily, so wear SPF 50 outdoors, with a
    hat and shade, and choose gentle, fragrance-free products. For more colour, a little blush or
    fake tan is the safe way. If you've become paler than usual and feel tired, tell a doctor.
  subject_id: sunscreen

- id: sebum
  question: What is sebum?
  phrasings:
    - sebum meaning
    - define sebum
    - sebaceous glands
    - is sebum bad
    - excess sebum
    - skin's natural oil
    - what is sebum made of
    - why does skin make oil at all
    - where does face oil come from
    - is sebum the same as sweat
    - what does sebum do for your skin
    - what do oil glands do
    - why does sebum increase at puberty
    - what does sebum control mean on a label
    - is sebum a kind of dirt
    - how does sebum clog pores
    - does everybody produce sebum
    - what decides how much sebum i make
    - does sebum production drop with age
    - do we need sebum
    - my face wash says it removes excess sebum and i do not know what that is
    - skincare videos keep saying sebum as if everyone knows the word
    - we mentioned sebaceous glands in biology and i wondered what they are for
    - i always thought the shine on my nose was sweat but apparently it is something else
    - if skin oil causes so much trouble why does the body bother making it
    - i read that sebum is good for you and also that it blocks pores, so which is it
    - my little brother asked what the oil on our faces is and i could not explain
    - the label talks about regulating sebum production, can you put that in plain words
  answer: >-
    Sebum is your skin's natural oil, made by tiny glands inside your pores. It keeps skin and hair
    soft and helps hold water in, so it's useful, and it isn't dirt or sweat. Hormones and genes set
    how much you make, which is why it rises at puberty and eases with age. Extra sebum brings
    shine, and can clog pores when it mixes with dead skin cells.
  subject_id: oil

- id: oily-skin-ageing
  question: Does oily skin age more slowly?
  phrasings:
    - oily skin fewer wrinkles
    - does oil prevent wrinkles
    - dry skin ages faster
    - oily skin ageing
    - benefits of oily skin
    - skin type and wrinkles
    - do people with oily skin stay young looking longer
    - which skin type ages slowest
    - will my dry skin wrinkle sooner
    - is there an upside to being oily
    - does natural oil protect against lines
    - can oily skin skip sunscreen and still not wrinkle
    - is oily skin thicker than dry skin
    - does dryness cause wrinkles
    - is it a myth that greasy skin ages well
    - will i be glad of my oily skin when i'm older
    - do oily people still get wrinkles
    - does sebum slow down ageing
    - does my skin type decide how i age
    - why do lines show more on dry skin
    - my mum says i will thank my oily skin when i am fifty, is that true
    - my gran had a shiny face all her life and has hardly any lines
    - i have dry skin and my friend told me it means earlier wrinkles
    - people keep saying grease is nature's anti ageing cream and i want to check
    - if i control my oil now will i lose the benefit of ageing slower
    - my sister is oily and i am dry so will we get lines at different ages
    - i heard a podcast claim that oily types wrinkle ten years later
    - i am fed up with shine and would like to know if it at least keeps lines away
  answer: >-
    Oily skin may show fine lines a little later, especially on the forehead, because it tends to be
    thicker and better cushioned. The difference is small, and oil gives no real protection from the
    sun, which causes most early ageing. Dry skin doesn't age faster either: dryness just makes
    lines easier to see, and moisturiser softens them. Every skin type benefits most from daily
    sunscreen.
  subject_id: ageing

- id: genes-vs-routine
  question: Is good skin down to genes or routine?
  phrasings:
    - genes or skincare
    - is skin genetic
    - is acne inherited
    - genetics versus routine
    - clear skin just luck
    - hereditary skin type
    - how much of skin is genetics
    - is skincare pointless if it's all genes
    - why do some people have clear skin with no routine
    - will i get spots because my parents did
    - can a routine beat genetics
    - does oily skin run in families
    - will my skin age like my mum's
    - do habits matter more than dna for skin
    - why is my sibling's skin so different from mine
    - what parts of my skin can i really change
    - are people just born with clear skin
    - is ageing mostly genes or lifestyle
    - can inherited spots still be improved
    - does skincare make any real difference
    - my brother washes with shower gel and never gets a spot while i do everything right
    - both my parents had spots as teenagers so is there any point in my routine
    - a video said that skin is ninety percent genetics and products are a scam
    - my friend has no routine at all and her skin is always clear, how
    - everyone in my family is oily and i wonder how much i can influence that
    - my gran never used creams and barely has lines so will i be the same
    - before i put effort into this plan i want to know how much is decided by my genes
    - i am curious whether twins with different habits end up with different skin
  answer: >-
    Genes and habits both matter. Genes and hormones set your skin type, pore size and how easily
    you get spots, which is why some people do nothing and stay clear while others work hard and
    still break out. Habits shape the rest: sunscreen prevents most early ageing, and gentle, steady
    care reduces dryness and spots. A family tendency can still be helped, and it's never your
    fault.
  subject_id: routine

- id: thread-veins
  question: What are the tiny red veins on my face?
  phrasings:
    - thread veins
    - broken capillaries
    - spider veins on nose
    - little red lines cheeks
    - visible capillaries
    - cover thread veins
    - what causes broken capillaries on the face
    - can a cream get rid of thread veins
    - why can i see small veins beside my nostrils
    - do broken capillaries go away
    - how do i prevent more thread veins
    - are tiny facial veins normal
    - does hot water cause spider veins
    - can squeezing my nose break capillaries
    - do thread veins run in families
    - what makeup hides little red veins
    - does the sun cause visible blood vessels
    - are the squiggly red lines on my cheeks harmless
    - does sunscreen help with broken capillaries
    - can scrubbing cause thread veins
    - i have always had a few fine red squiggles by my nose and wonder what they are
    - my mum has little veins on her cheeks and i seem to have the same ones
    - after using a pore vacuum i noticed a tiny red line that has stayed
    - i saw a serum that claims to erase broken capillaries, could it work
    - in the magnifying mirror i can see hair thin veins on my cheeks
    - i love very hot showers and heard they give you spider veins on your face
    - my foundation does not quite hide the small veins round my nostrils
    - i work outdoors and have picked up a few thread veins over the years
  answer: >-
    Fine red lines on the cheeks or nose are usually thread veins: small blood vessels close to the
    surface. They're common, harmless and often inherited, and sun, heat and squeezing can bring
    more. Creams can't remove them, but daily sunscreen, lukewarm water and gentle handling help
    prevent new ones, and green-tinted concealer covers them. If they come with lasting redness or
    appear quickly, ask a doctor.
  subject_id: redness
  is_suggested: false

- id: glasses-marks
  question: How do I stop my glasses leaving marks?
  phrasings:
    - glasses dents
    - nose pad marks
    - glasses marks on nose
    - glasses keep slipping
    - spectacle indents
    - glasses rub off makeup
    - why do my glasses dig into my nose
    - are dents from glasses permanent
    - how long do glasses marks take to fade
    - do silicone nose pads stop the marks
    - how do i fix red patches where my frames sit
    - would lighter frames leave fewer dents
    - can an optician stop my glasses pressing
    - how do i keep foundation on under my glasses
    - why do my specs slide down my nose
    - do glasses change the shape of your nose
    - my sunglasses leave two little grooves
    - how do i care for the skin under my nose pads
    - do marks mean my glasses are too tight
    - how do i avoid lines from my frames
    - whenever i take my glasses off there are two pink ovals on my nose
    - i am wearing contacts to prom and do not want my glasses dents showing
    - i got new frames last month and they leave much deeper marks than the old pair
    - my foundation always wears away exactly where my glasses rest
    - i have worn specs since i was six and wonder if the little dips will ever go
    - i spend all day pushing my glasses back up because they slide on my nose
    - my lenses are quite heavy and by evening the pads have pressed right in
    - before my scan i take my glasses off and you can still see where they sat
    - my glasses leave marks and spots on my nose
  answer: >-
    Dents from glasses come from pressure, and usually fade within an hour or two of taking them
    off. Ask an optician to adjust the fit, which is often free and also stops slipping; lighter
    frames and wide silicone nose pads spread the load. Wipe the pads daily and moisturise the area
    at night. Under glasses, keep make-up thin and powdered. If the skin gets sore, have the fit
    checked soon.

- id: sweat-itch
  question: Why does my skin itch when I sweat?
  phrasings:
    - sweat makes me itchy
    - itchy during exercise
    - sweat stings my face
    - prickly when sweating
    - itchy after running
    - salty sweat itch
    - why does sweat make my cheeks prickle
    - how do i stop my face itching at the gym
    - is it normal to feel itchy when i warm up
    - why does sweat sting after shaving
    - can dried sweat irritate skin
    - my forehead tingles when i work out
    - does dry skin itch more with sweat
    - what helps itchiness during sport
    - should i rinse sweat off to stop the itch
    - why do i want to scratch my face in pe
    - does moisturiser help with sweat stinging
    - why do my legs tingle at the start of a run
    - can my skincare make sweat sting
    - my skin feels scratchy on hot sweaty days
    - ten minutes into football my face starts to itch and it stops once i rinse it
    - i exfoliated last night and today my sweat really prickled in spin class
    - there is nothing to see but my cheeks get itchy whenever i sweat
    - i keep scratching my forehead during dance practice as the sweat dries
    - on the walk home in summer my upper lip gets salty and tickly
    - i shave in the morning and then sweat stings my neck at training
    - since winter dried my skin out every workout makes it a little itchy
    - i just took up jogging and did not expect sweating to feel so prickly
  answer: >-
    Sweat is salty, so it can prickle as it dries, especially on dry, freshly shaved or
    over-exfoliated skin. Extra blood flow as you warm up can tingle too. Blot with a clean towel
    instead of scratching, rinse with cool water afterwards, and moisturise daily. Wear loose,
    breathable clothes, and skip strong treatments before sport. If you get a rash or raised bumps,
    ask a pharmacist or doctor.
  subject_id: sweat

- id: deodorant-on-face
  question: Can I use deodorant on my face to stop shine?
  phrasings:
    - deodorant on face
    - antiperspirant on forehead
    - deodorant as primer
    - hairspray on face
    - milk of magnesia primer
    - deodorant shine hack
    - will antiperspirant stop my nose getting greasy
    - is it safe to roll deodorant on my forehead
    - does the deodorant under makeup hack work
    - can i put antiperspirant on my upper lip
    - can hairspray replace setting spray
    - does hand sanitiser dry up face oil
    - will deodorant clog the pores on my face
    - is milk of magnesia good for oily skin
    - why shouldn't deodorant go on your face
    - does antiperspirant block oil as well as sweat
    - can stick deodorant mattify my t zone
    - what can i use on my face instead of deodorant
    - can i spray deodorant on my face before sport
    - is roll on ok for a shiny forehead
    - i saw a hack where a guy rubs deodorant on his face to stay matte
    - if it keeps my armpits dry i thought it might work on my greasy nose
    - girls at my dance school set their makeup with hairspray, is that all right
    - i tried a bit of roll on along my hairline today and now wonder if that was silly
    - my friend wipes hand gel over her forehead when it gets shiny
    - i have photos tomorrow and someone suggested antiperspirant under my foundation
    - an old beauty tip says to paint milk of magnesia on oily skin
    - i ran out of powder so could a swipe of deodorant control the shine instead
  answer: >-
    Deodorant and antiperspirant don't reduce oil, because oil and sweat come from different glands.
    They're made for underarms, and on your face they can sting, clog pores and irritate your eyes.
    Hairspray, hand sanitiser and milk of magnesia are poor shine hacks too. Wash any off, then use
    a light moisturiser, a matte sunscreen and blotting paper. A pharmacist can advise if facial
    sweating bothers you.
  subject_id: oil

- id: body-marks
  question: How do I fade marks and scars on my body?
  phrasings:
    - how do i get rid of dark marks on my legs
    - how do i remove scars on my legs
    - mosquito bite scars won't fade
    - old scars on my knees
    - how do i fade marks on my back
    - dark spots on my legs from shaving
    - does bio oil work on scars
    - how do i remove a scar from falling off my bike
    - bug bite marks all over my ankles
    - ingrown hair scars on my bikini line
    - best scar cream
    - do silicone sheets fade scars
    - acne marks on my chest and shoulders
    - how do i get even skin on my legs
    - can i remove an old surgery scar with cream
  answer: >-
    Flat dark marks on legs, arms or back, from bites, spots, grazes or shaving, fade by themselves,
    though more slowly than on the face: allow six to twelve months. Keep sunscreen or clothing over
    them, moisturise daily, and don't scrub or pick. Silicone gel can soften a new raised scar once
    it has fully closed. For an older scar that bothers you, ask a pharmacist or dermatologist.
  subject_id: scars

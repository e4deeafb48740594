- id: skin-type-test
  question: How do I find out my skin type?
  keywords:
    - skin type
    - combination
    - kind of skin
    - type of skin
    - oily dry
    - dry normal
    - oily combination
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
    - am i oily or dry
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
  answer: >-
    Wash with a gentle cleanser, apply nothing, and wait an hour. Shine all over means oily skin;
    tightness or flakes mean dry; a shiny T-zone (forehead, nose and chin) with comfortable or dry
    cheeks means combination; and none of those means normal. It can shift with age and season, and
    you can update it in your profile in Settings.
  subject_id: routine

- id: oily-skin
  question: How do I look after oily skin?
  keywords: [oily, sebum, oil]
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
    - what do i use for oily eyelids
  answer: >-
    Wash twice a day with a gentle gel or foaming cleanser, then use a light oil-free moisturiser,
    and a matte sunscreen in the morning. Niacinamide can reduce oil, and mild salicylic acid keeps
    pores clear. Blot shine during the day rather than washing again. Oiliness comes from genes and
    hormones, and harsh products only add irritation.
  subject_id: oil

- id: midday-shine
  question: How do I stop getting shiny during the day?
  keywords: [shiny, blotting, matte, oily, shine]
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
  answer: >-
    Press a blotting paper or clean tissue on the shiny areas, without rubbing, and add a little
    translucent powder if you like. In the morning, use a light gel moisturiser and a matte
    sunscreen; niacinamide can reduce oil over a few weeks. Avoid washing at midday, which irritates
    skin without slowing the oil.
  subject_id: oil

- id: dry-skin
  question: How do I look after dry skin?
  keywords: [dry, flaky, peeling, ashy, hydrate]
  phrasings:
    - my face is dry and flaky
    - routine for dry skin
    - dry patches on my cheeks
    - skin is peeling around my nose
    - how to get rid of flakes on my face
    - still dry even after moisturising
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
  answer: >-
    Use a creamy, non-foaming cleanser with lukewarm water, and apply a rich moisturiser with
    ceramides, glycerin or hyaluronic acid while your skin is still damp, morning and night. Dab
    petroleum jelly on flaky patches at bedtime instead of scrubbing them. Keep showers short. If
    patches crack, itch a lot or don't improve in two weeks, ask a pharmacist.
  subject_id: moisturiser

- id: combination-skin
  question: How do I look after combination skin?
  keywords: [combination, t zone, oily]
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
  answer: >-
    Combination skin has an oilier T-zone (forehead, nose and chin) and drier cheeks, so treat the
    zones differently. Use a gentle cleanser and a lightweight moisturiser all over, with an extra
    layer on your cheeks. Keep salicylic acid or a clay mask to the T-zone only, and finish with
    sunscreen each morning.
  subject_id: routine

- id: normal-skin
  question: What routine suits normal skin?
  keywords: [normal skin, no skin problem, maintain, skin fine]
  phrasings:
    - my skin is fine do i even need skincare
    - i have no skin problems what should i use
    - how to keep my skin nice
    - what should i use for normal skin
    - skincare for normal skin
    - tips for normal skin
  answer: >-
    Keep it simple: a gentle cleanser, a light moisturiser and SPF 30 sunscreen every morning. When
    skin is comfortable, the job is to maintain and protect it, so there's no need for actives or
    extra steps. Switch to a richer cream if winter dries you out.
  subject_id: routine

- id: sensitive-skin
  question: How do I look after sensitive skin?
  keywords: [sensitive, react, irritate]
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
  answer: >-
    For sensitive skin that stings or reddens easily, use as few products as you can: a gentle cream
    cleanser, a plain moisturiser with ceramides, and a mineral sunscreen, all fragrance-free. Wash
    with lukewarm water, and avoid scrubs, essential oils and drying alcohol. Patch test anything
    new for a week, and add only one product at a time.
  subject_id: barrier

- id: dehydrated-skin
  question: What's the difference between dry and dehydrated skin?
  keywords: [dehydrated, tight, flaky, hydrating]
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
  answer: >-
    Dry skin lacks oil and is a skin type. Dehydrated skin lacks water, is temporary, and can happen
    to oily skin too, so it feels tight and looks shiny at once. Use a gentler cleanser, cut back on
    exfoliating, and apply glycerin or hyaluronic acid to damp skin, followed by moisturiser. It
    usually improves within two weeks.
  subject_id: moisturiser

- id: skin-barrier
  question: How do I repair my skin barrier?
  keywords: [barrier]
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
  answer: >-
    The barrier is your skin's outer layer, which keeps water in and irritants out. When it's
    damaged, skin feels tight, looks red or flaky, and products sting. Stop all exfoliants and
    actives, and use only a gentle cleanser, a fragrance-free moisturiser with ceramides, and
    sunscreen. It usually recovers in two to four weeks; then add things back one at a time.
  subject_id: barrier

- id: stinging
  question: Why do my products sting?
  keywords: [sting, burn, tingle, irritate, itchy, red]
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
    - my face gets irritated by nearly every cream i buy
    - moisturiser stings when it goes on is that it working
  answer: >-
    Stinging isn't a sign that something is working. It usually means irritation or a stressed skin
    barrier. Rinse the product off with cool water and stop using it, pause any exfoliants, and
    stick to a gentle cleanser, a plain fragrance-free moisturiser and sunscreen for a week or two.
    Swelling, blisters or a spreading rash need a pharmacist or doctor promptly.
  subject_id: barrier

- id: redness
  question: How do I reduce redness?
  keywords: [red, blush, flush, blotchy]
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
    - how to stop going red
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
  answer: >-
    Be gentle: lukewarm water, a fragrance-free cleanser and moisturiser, no scrubs, and daily
    sunscreen. Niacinamide and centella can calm redness, and a cool damp cloth settles a flush.
    Going red with exercise, heat, cold or emotion is normal and passes. If redness is constant,
    sore or comes with bumps, it's worth asking a pharmacist or doctor.
  subject_id: barrier

- id: deep-skin-tones
  question: How should I care for a deep skin tone?
  keywords: [dark skin, melanin, asian]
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
  answer: >-
    The basics are the same: gentle cleanser, moisturiser and daily sunscreen. Skin rich in melanin
    forms dark marks more easily after spots or irritation, so avoid picking and harsh scrubs, and
    introduce actives slowly. Niacinamide helps keep tone even, moisturising damp skin prevents
    ashiness, and clear or tinted sunscreens leave no white cast.
  subject_id: marks

- id: winter-skin
  question: How do I look after my skin in winter?
  keywords: [winter, cold, heating, wind, skiing, freezing, weather, radiator, temperature drop]
  phrasings:
    - cold weather dries my face out
    - should i change my routine in winter
    - central heating and dry skin
    - wind makes my face chapped
    - skincare for skiing
    - changing skincare with the seasons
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
  answer: >-
    Cold wind, heating and air conditioning all pull water from the skin. Switch to a cream cleanser
    and a richer moisturiser, apply it to damp skin, and exfoliate less. Keep showers short and
    lukewarm, use lip balm often, and try a humidifier in your bedroom. Keep wearing sunscreen,
    especially around snow.
  subject_id: moisturiser

- id: summer-skin
  question: How do I look after my skin in hot, humid weather?
  keywords: [summer, humid, humidity, heat, tropical, heatwave, hot weather, hot, degrees]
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
  answer: >-
    In heat and humidity, go lighter: use a gel cleanser and a lightweight gel moisturiser, or let
    your sunscreen double as one. Choose a water-resistant SPF 30 to 50 and reapply every two hours
    outdoors. Blot sweat and oil rather than wiping, rinse after heavy sweating, and seek shade at
    midday.
  subject_id: oil

- id: pollution
  question: Does pollution affect my skin?
  keywords: [pollution, city, smog, dusty, kitchen, air]
  phrasings:
    - living in a city and my skin
    - how to protect skin from smog
    - i work in a greasy kitchen and my skin suffers
    - dusty job skincare
    - does dirty air cause spots
  answer: >-
    Pollution, dust and grease can irritate skin and add to dullness and clogged pores. The fix is
    simple: cleanse thoroughly when you get home, moisturise to keep the barrier strong, and wear
    sunscreen. An antioxidant such as niacinamide may help a little, but you don't need special
    anti-pollution products.
  subject_id: cleansing

- id: swimming
  question: How do I protect my skin when swimming?
  keywords: [swim, chlorine, pool, sea, swimmer]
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
  answer: >-
    Chlorine and salt strip natural oils, so rinse your skin and hair with fresh water before you
    get in, and shower straight afterwards. Use a gentle cleanser, then plenty of moisturiser on
    damp skin, and conditioner on your hair. Outdoors, apply water-resistant sunscreen and reapply
    each time you towel off.
  subject_id: moisturiser

- id: workout-skin
  question: Should I wash my face before or after a workout?
  keywords: [workout, sweat, gym, practice, pe, training, sport, exercising]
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
    - how do i avoid gym breakouts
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
  answer: >-
    Washing your face after a workout matters more than before. Sweat left on the skin mixes with
    oil and can clog pores, so rinse or use a gentle cleanser soon after exercise, then moisturise.
    Beforehand, remove heavy make-up and put on sunscreen if you'll be outside. Pat sweat off with a
    clean towel, and if there's no sink, micellar water will do.
  subject_id: cleansing

- id: wrinkles
  question: How do I prevent wrinkles?
  keywords:
    - wrinkle
    - ageing
    - fine line
    - collagen
    - young
    - sag
    - crow
    - firm
    - youthful
    - loose skin
    - lines
    - anti ageing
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
  keywords: [line, nasolabial, frown, wrinkle, crease]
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
  answer: >-
    Forehead and smile lines come from normal expression and face structure, and even children have
    them. Moisturiser makes them look softer, sunscreen stops them deepening, and sunglasses reduce
    squinting. A gentle massage can relax a tense brow, though no exercise or tape erases lines.
    Please don't hold back a smile for them.
  subject_id: ageing
  exercise_ids: [brow-smoother, cheek-lift]

- id: neck-care
  question: Should I use skincare on my neck?
  keywords: [neck]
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
  answer: >-
    Take your cleanser, moisturiser and sunscreen down to your neck; you don't need a separate
    cream. The skin there is thinner, so go easy with actives. Horizontal neck lines are normal at
    any age and largely inherited. Moisturising and holding your phone at eye level can make them a
    little less noticeable.
  subject_id: ageing

- id: when-to-get-help
  question: When is it worth getting expert skin advice?
  keywords: [dermatologist, pharmacist, doctor, expert, see someone]
  phrasings:
    - when should i see a dermatologist
    - what does a dermatologist do
    - can a pharmacist help with skin
    - how do i ask my parents to take me to a skin doctor
    - how do i know when to see someone about my skin
    - when should i get my skin checked
  answer: >-
    See a pharmacist or doctor if something is painful, spreading, scarring, bleeding or changing,
    if three months of steady care hasn't helped, or if your skin is getting you down. A pharmacist
    needs no appointment, and a doctor can refer you to a dermatologist. Bring a list of your
    products. To a parent, "My skin is bothering me and I'd like some advice" is enough.
  is_suggested: false

- id: dry-patches
  question: What helps flaky patches around my nose and mouth?
  keywords:
    - flaky nose
    - dry nose
    - dry mouth skin
    - dry patch
    - flaky mouth
    - peeling nose
    - dry eyelids
    - flaky brow
  phrasings:
    - the skin around my nose is peeling
    - dry patches around my mouth
    - flaky bits between my eyebrows
    - my nose is raw from blowing it
    - dry skin under my eyes
    - i have one dry patch on my cheek
    - corners of my nose are flaky
  answer: >-
    For dry, flaky patches, moisturise while your skin is damp, then seal the area with a thin dab
    of petroleum jelly at night. Use a gentle cleanser and lukewarm water, keep actives and
    toothpaste off it, and don't scrub or pick. If a patch is itchy, spreading or no better in two
    weeks, ask a pharmacist.
  subject_id: moisturiser

- id: still-dry
  question: Why is my skin still dry after moisturising?
  keywords: [still dry, dry even, moisturiser not working, moisturiser enough dry]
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
  answer: >-
    Skin that stays dry is usually being stripped by something: hot water, a foaming cleanser or too
    much exfoliating. Ease off those, then apply a richer cream with ceramides or glycerin to damp
    skin, and seal dry patches with petroleum jelly at night. A humidifier helps in heated rooms.
    After two weeks with no change, ask a pharmacist.
  subject_id: moisturiser

- id: sweaty-face
  question: What can I do about a sweaty face?
  keywords: [sweat face, sweat forehead, sweat lip]
  phrasings:
    - my face sweats so much
    - how do i stop my forehead sweating
    - sweaty upper lip
    - my face drips when its warm
    - does sweat cause spots
    - is sweat bad for my skin
  answer: >-
    Sweat is normal and doesn't harm skin, though left under hats or make-up it can help clog pores.
    Blot it with a clean tissue instead of wiping, rinse when you can, and use a light gel
    moisturiser and a water-resistant sunscreen. If sweating gets in the way of daily life, a
    pharmacist can help.
  subject_id: oil

- id: dark-areas
  question: Why is the skin around my mouth or forehead darker?
  keywords: [dark mouth, darker mouth, dark forehead, dark upper lip, shadow lip, darker neck]
  phrasings:
    - i have darkness around my mouth
    - my forehead is darker than the rest of my face
    - shadow above my upper lip
    - my face is darker than my neck
    - pigmentation around my lips
  answer: >-
    Darker skin around the mouth or on the forehead is common and natural, especially in deeper skin
    tones. Sun, dryness, lip licking and hair removal can deepen it. Wear sunscreen daily,
    moisturise, avoid scrubbing, and try niacinamide for about three months. If a patch appeared
    suddenly or is changing, ask a doctor.
  subject_id: marks

- id: skin-normal-texture
  question: Is it normal to have pores and texture?
  keywords: [normal pores, normal texture, everyone pores, real skin, up close]
  phrasings:
    - does everyone have visible pores
    - is skin texture normal
    - my skin looks bumpy up close
    - why does my skin look bad in some lighting
    - what does real skin look like
    - my skin looks worse in the car mirror
  answer: >-
    Pores, fine hairs, small bumps and uneven colour are what real, healthy skin looks like. Harsh
    or side lighting and magnifying mirrors exaggerate them, and filters hide them in other people's
    photos. Judge your skin from an arm's length in daylight, which is how everyone else sees it.

- id: over-washing-oil
  question: Does washing more make oily skin better or worse?
  keywords: [more oil, overproduce, dry out oily, strip oil]
  phrasings:
    - does drying my skin make it produce more oil
    - will washing more stop the oil
    - should i dry out my oily skin
    - does stripping your skin cause more oil
    - can you get rid of oily skin permanently
  answer: >-
    Washing more or drying your skin out doesn't reduce oil, because hormones and genes set how much
    you make; it only adds irritation. Wash twice a day with a gentle gel cleanser, use a light
    moisturiser, and blot in between. Niacinamide can help a little, and oiliness usually eases with
    age.
  subject_id: oil

- id: red-after-washing
  question: Why is my face red after washing?
  keywords: [red after wash, red shower, red cleanser]
  phrasings:
    - blotchy skin after showering
    - my face goes red after i wash it
    - blotchy after a shower
    - skin is pink after cleansing
    - face is red after my skincare routine
  answer: >-
    Brief pinkness after washing usually comes from hot water or rubbing, and fades within half an
    hour. Use lukewarm water, a gentle fragrance-free cleanser and your fingertips, then pat dry and
    moisturise. If it lasts or stings, a product is irritating you, so stop the newest one.
  subject_id: barrier

- id: dry-air
  question: Does air conditioning or a fan dry my skin?
  keywords: [air con, air conditioning, fan, aircon, dry air, humidifier]
  phrasings:
    - air conditioning dries my skin
    - should i get a humidifier
    - does air con dry your skin out
    - is it bad to sleep with a fan on
    - the office air makes my face dry
    - does a humidifier help skin
    - i live somewhere with really dry air
  answer: >-
    Air conditioning, fans and heating all dry the skin a little. Point them away from your face,
    apply moisturiser to damp skin, and keep lip balm nearby. If you still wake up feeling tight,
    use a richer cream at night, or run a clean humidifier in your bedroom.
  subject_id: moisturiser

- id: blushing
  question: How do I stop blushing?
  keywords: [blushing, go red, turn red, embarrassed red]
  phrasings:
    - i blush really easily
    - i blush so easily
    - i go red when i talk in class
    - my face turns red when im nervous
    - why do i go so red when i exercise
    - how to stop my face going red
  answer: >-
    Blushing is a normal reflex that no product switches off, and other people notice it far less
    than you feel it. Breathe out slowly, sip something cold, and keep your attention on the
    conversation; it passes within minutes. Heat and exercise do the same. A green-tinted primer can
    soften the colour.
  subject_id: barrier

- id: itchy-after-shower
  question: Why is my skin itchy after a shower?
  keywords: [itchy shower, itchy dry, itchy wash, itchy bath]
  phrasings:
    - my skin itches after showering
    - itchy legs after a bath
    - my face feels itchy after i wash it
    - dry itchy skin after hot water
  answer: >-
    Itching after washing usually means that hot water or soap has dried your skin. Keep showers
    short and lukewarm, use a mild, fragrance-free wash, pat dry, and moisturise within a few
    minutes. If there's a rash, or it carries on for more than two weeks, ask a pharmacist.
  subject_id: moisturiser

- id: skin-day-to-day
  question: Why does my skin look different from day to day?
  keywords: [better morning, worse night, day to day, bad skin day, some days]
  phrasings:
    - why does my skin look better in the morning
    - why does my skin look worse at night
    - my skin is great some days and bad on others
    - im having a bad skin day
    - why does my face look different every day
  answer: >-
    Skin changes through the day and the month. It's often calmer but puffier in the morning, and
    oilier or redder by evening, and sleep, hormones, weather and lighting all shift it. One bad day
    means very little, so keep your routine the same and judge it over weeks.

- id: pale-skin
  question: How should I care for very fair skin?
  keywords: [pale, fair skin, burn easily, ginger, redhead]
  phrasings:
    - why is my skin so pale
    - tips for pale skin
    - i burn really easily
    - skincare for redheads
    - how do i look less pale
  answer: >-
    Fair skin is inherited, and it burns and shows redness easily, so wear SPF 50 outdoors, with a
    hat and shade, and choose gentle, fragrance-free products. For more colour, a little blush or
    fake tan is the safe way. If you've become paler than usual and feel tired, tell a doctor.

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
    - i wake up with an oily face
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
    - routine for sensitive skin
    - my skin reacts to every product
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
  answer: >-
    If your skin stings or reddens easily, use as few products as you can: a gentle cream cleanser,
    a plain moisturiser with ceramides, and a mineral sunscreen, all fragrance-free. Wash with
    lukewarm water, and avoid scrubs, essential oils and drying alcohol. Patch test anything new for
    a week, and add only one product at a time.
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
    - i blush really easily
    - my face flushes in the cold
    - blotchy skin after showering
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
  answer: >-
    The basics are the same: gentle cleanser, moisturiser and daily sunscreen. Skin rich in melanin
    forms dark marks more easily after spots or irritation, so avoid picking and harsh scrubs, and
    introduce actives slowly. Niacinamide helps keep tone even, moisturising damp skin prevents
    ashiness, and clear or tinted sunscreens leave no white cast.
  subject_id: marks

- id: winter-skin
  question: How do I look after my skin in winter?
  keywords:
    - winter
    - cold
    - heating
    - wind
    - humidifier
    - air conditioning
    - skiing
    - season
    - autumn
    - freezing
    - weather
    - radiator
    - temperature drop
  phrasings:
    - cold weather dries my face out
    - should i change my routine in winter
    - central heating and dry skin
    - wind makes my face chapped
    - does a humidifier help skin
    - air conditioning dries my skin
    - skincare for skiing
    - changing skincare with the seasons
    - winter skincare tips
    - my skin gets so dry in the cold
    - how to stop dry skin in winter
    - my face is flaky when its freezing
    - do i need a heavier moisturiser in winter
    - the weather is making my skin dry
    - should i get a humidifier
    - the radiators make my skin dry
    - my skin suffers when the temperature drops
    - do i need to switch products when it gets cold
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
  answer: >-
    Go lighter. In heat and humidity, use a gel cleanser and a lightweight gel moisturiser, or let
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
    - does sweat cause spots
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
  answer: >-
    After matters most. Sweat left on the skin mixes with oil and can clog pores, so rinse or use a
    gentle cleanser soon after exercise, then moisturise. Beforehand, remove heavy make-up and put
    on sunscreen if you'll be outside. Pat sweat off with a clean towel, and if there's no sink,
    micellar water will do.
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
    - crows feet around my eyes
    - how to look younger
    - how do i avoid wrinkles
    - how can i slow down skin ageing
    - whats the best anti ageing ingredient
    - how to get rid of fine lines
    - what causes wrinkles
    - how do i keep my skin firm
    - im starting to see lines around my eyes
    - do anti wrinkle creams work
    - how to stay looking youthful
    - how to tighten loose skin on my face
    - im noticing fine lines what should i do
    - im 30 and getting my first lines
    - should i start anti ageing in my twenties
    - what is the best way to age well
    - how do i protect my collagen
    - does sunscreen really stop ageing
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
  keywords: [line, nasolabial, frown, wrinkle, taping, crease]
  phrasings:
    - i have lines on my forehead already
    - how to get rid of smile lines
    - nasolabial folds
    - frown lines between my eyebrows
    - laugh lines at 16
    - does smiling cause wrinkles
    - does face taping work for lines
    - how do i reduce forehead wrinkles
    - can i get rid of laugh lines
    - creases beside my mouth
    - lines on my forehead when i raise my eyebrows
    - are smile lines normal
    - exercises for forehead lines
    - can face yoga help smile lines
    - elevens between my brows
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
  answer: >-
    Yes, take your cleanser, moisturiser and sunscreen down to your neck; you don't need a separate
    cream. The skin there is thinner, so go easy with actives. Horizontal neck lines are normal at
    any age and largely inherited. Moisturising and holding your phone at eye level can make them a
    little less noticeable.
  subject_id: ageing

- id: when-to-get-help
  question: When is it worth getting expert skin advice?
  keywords: [dermatologist, pharmacist, doctor, expert]
  phrasings:
    - when should i see a dermatologist
    - what does a dermatologist do
    - can a pharmacist help with skin
    - how do i ask my parents to take me to a skin doctor
  answer: >-
    See a pharmacist or doctor if something is painful, spreading, scarring, bleeding or changing,
    if three months of steady care hasn't helped, or if your skin is getting you down. A pharmacist
    needs no appointment, and a doctor can refer you to a dermatologist. Bring a list of your
    products. To a parent, "My skin is bothering me and I'd like some advice" is enough.
  is_suggested: false

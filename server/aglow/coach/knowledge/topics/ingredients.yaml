- id: retinol
  question: What does retinol do?
  keywords: [retinol]
  phrasings:
    - should i use retinol
    - what is retinol
    - how do i start retinol
    - retinol for beginners
    - what strength retinol
    - how often should i use retinol
    - can i use retinol every night
    - how much retinol do i apply
    - is retinol morning or night
    - difference between retinol and retinal
    - what is the retinol sandwich method
    - can i use retinol in summer
    - tell me about retinol
    - do i need retinol
    - is retinol good
    - can i start using retinol
    - how do i use a retinoid
    - is retinol worth it
    - what are the benefits of retinol
    - does retinol help with spots
    - how do i add retinol to my routine
    - when do i apply retinol
    - retinol before or after moisturiser
    - does retinol help wrinkles
    - can i use retinol around my eyes
    - how do i introduce retinol slowly
    - how to start retinol without irritation
    - does retinol make skin sensitive to the sun
    - do i need sunscreen with retinol
    - should i be using a retinoid
    - how many nights a week for retinol
    - does retinol go on damp or dry skin
    - whats retinol and do i need it
    - how do i introduce a retinoid without irritation
    - can i put retinol on every other night
    - does retinol make you more sensitive to the sun
    - what concentration of retinol should a novice begin with
    - thinking about getting a retinol good idea
    - do i put retinol on damp or dry skin
    - how long does retinol take to work
    - how often can i use retinol
    - should i use retinol in the morning or at night
    - is retinol safe
    - can i leave retinol on overnight
  answer: >-
    Retinol is a form of vitamin A that speeds up skin renewal. It's an adult night-time ingredient
    that often causes dryness, irritation and sun sensitivity, so I don't coach it for anyone 18 or
    under: young skin already renews quickly. A gentle cleanser, moisturiser and daily sunscreen do
    more for you now. If spots are the reason you're asking, a pharmacist can suggest something that
    suits your age.
  adult_answer: >-
    Retinol is a form of vitamin A that speeds up skin renewal, improving fine lines, texture and
    marks over three to six months. Start low, around 0.1 to 0.3%: a pea-sized amount on dry skin,
    two nights a week, building up slowly. Moisturise before and after if you're sensitive, avoid
    the eyes, and wear sunscreen every morning. Don't use it with exfoliating acids on the same
    night, or if you're pregnant, trying or breastfeeding.
  subject_id: retinol
  is_suggested: false

- id: retinol-age
  question: What age should I start retinol?
  keywords: [retinol]
  phrasings:
    - am i too young for retinol
    - can a 15 year old use retinol
    - is retinol safe for teenagers
    - everyone at school uses retinol should i
    - do i need retinol at 20
    - when should people begin using retinoids
    - im 16 should i use retinol
    - is 13 too young for retinol
    - how old do you have to be for retinol
    - can teens use retinoids
    - is retinol bad for young skin
    - im 17 is it too early for retinol
    - is retinol ok at my age
    - can i use retinol at 14
    - im 15 can i start retinol
    - im 14 can i use retinal
    - everyones on about retinol wats the hype
  answer: >-
    There's no age at which you must start, and teenagers don't need it. Retinol is an adult
    ingredient, usually considered from the mid-twenties, and on young skin it tends to bring
    irritation with little to gain. Daily sunscreen is the best way to protect your skin for the
    future, along with a gentle cleanser and moisturiser.
  adult_note: >-
    As an adult you can start whenever you like, with a low strength two nights a week, unless
    you're pregnant or trying.
  subject_id: retinol

- id: retinol-irritation
  question: Retinol is making my skin peel. What should I do?
  keywords: [retinol]
  phrasings:
    - retinol is drying me out
    - my face is flaky from retinol
    - retinol stings and my skin is red
    - side effects of retinol
    - how to stop retinol irritation
    - retinol uglies how long
    - my skin is peeling since i started retinol
    - retinol is burning my face
    - is it normal to flake on retinol
    - retinol made my skin sensitive
    - retinol purge
    - my face is so dry from my retinoid
    - week 2 of retinol and my chin is flaking
  answer: >-
    Stop the retinol and let your skin recover. Peeling, dryness and stinging mean it's irritated,
    and it's not an ingredient I'd suggest at 18 or under. Use only a gentle cleanser, plenty of
    plain moisturiser and sunscreen for two weeks. If it was prescribed for you, ask the person who
    prescribed it before changing anything.
  adult_answer: >-
    Some dryness is common in the first month, but soreness means too much, too soon. Pause until
    your skin feels normal, using only a gentle cleanser, moisturiser and sunscreen. Restart once or
    twice a week with a pea-sized amount on fully dry skin, with moisturiser before and after, and
    leave out acids and scrubs. If it was prescribed, ask your prescriber.
  subject_id: retinol
  is_suggested: false

- id: niacinamide
  question: What does niacinamide do?
  keywords: [niacinamide]
  phrasings:
    - is niacinamide good for oily skin
    - how do i use niacinamide
    - what percentage niacinamide
    - can i use niacinamide every day
    - niacinamide morning or night
    - is 10 percent niacinamide too strong
    - benefits of vitamin b3 serum
    - does niacinamide help pores
    - what is niacinamide
    - should i use niacinamide
    - is niacinamide worth it
    - what is niacinamide good for
    - when do i apply niacinamide
    - does niacinamide help with spots
    - is niacinamide safe for teens
    - how often should i use niacinamide
    - does niacinamide help redness and marks
    - can niacinamide irritate
    - will niacinamide help with shine
    - does niacinamide control oil
    - does niacinamide shrink pores
    - is it okay to apply niacinamide twice daily
    - will niacinamide help with my shiny nose
    - niacinamide whats it even for
    - is niacinamide something i can use all year
    - whats niacinamide meant to help with
    - can a 14 year old use niacinamide
    - is niacinamide ok for teenagers
    - how long does niacinamide take to work
    - how often can i use niacinamide
    - should i use niacinamide in the morning or at night
    - is niacinamide safe
    - can i leave niacinamide on overnight
  answer: >-
    Niacinamide is vitamin B3. It helps balance oil, calm redness, strengthen the skin barrier and
    gradually even out marks, and pores can look smaller. It's gentle and suits most skin. About 2
    to 5% is enough, since higher strengths can irritate. Use it once or twice a day, after
    cleansing and before moisturiser, and allow about eight weeks.
  subject_id: niacinamide

- id: hyaluronic-acid
  question: What does hyaluronic acid do?
  keywords: [hyaluronic, glycerin]
  phrasings:
    - how do i use hyaluronic acid
    - should hyaluronic acid go on damp skin
    - is hyaluronic acid an exfoliant
    - can i use hyaluronic acid every day
    - hyaluronic acid makes my skin drier
    - what does glycerin do
    - is hyaluronic acid safe for teens
    - what is hyaluronic acid
    - do i need hyaluronic acid
    - is hyaluronic acid good for oily skin
    - when do i apply hyaluronic acid
    - benefits of hyaluronic serum
    - is hyaluronic acid good for dry skin
    - how often should i use hyaluronic acid
    - do i put hyaluronic acid on wet or dry skin
    - hyloronic acid wet or dry face
    - why does everyone love hyaluronic acid
    - does hyaluronic acid actually hydrate
    - is hyaluronic acid harsh being an acid
    - do i need moisturiser on top of hyaluronic acid
    - is hyaluronic acid ok for a 14 year old
    - can teenagers use hyaluronic acid
    - how long does hyaluronic acid take to work
    - how often can i use hyaluronic acid
    - should i use hyaluronic acid in the morning or at night
    - is hyaluronic acid safe
    - can i leave hyaluronic acid on overnight
  answer: >-
    Hyaluronic acid, like glycerin, draws water into the skin, so it hydrates and makes it look
    plumper. Despite the name it doesn't exfoliate, and it's gentle enough for any age, morning and
    night. Apply it to damp skin and seal it in with moisturiser, or it can feel tight in dry air.
    Many moisturisers already contain it.
  subject_id: hyaluronic-acid

- id: vitamin-c
  question: What does vitamin C do for skin?
  keywords: [vitamin c, antioxidant]
  phrasings:
    - should i use a vitamin c serum
    - when do i apply vitamin c
    - vitamin c morning or night
    - my vitamin c serum turned orange
    - how to use vitamin c
    - does vitamin c help dark marks
    - what are antioxidants in skincare
    - what strength vitamin c
    - what is vitamin c serum for
    - is vitamin c good for your face
    - do i need vitamin c
    - benefits of vitamin c
    - can i use vitamin c every day
    - does vitamin c go before sunscreen
    - is vitamin c ok for teens
    - how do i store vitamin c
    - vitamin c stings my skin
    - is vitamin c serum worth it
    - should i add a vitamin c serum
    - will vitamin c brighten my skin
    - what does a vitamin c serum do
    - is a vit c serum worth adding
    - should vitamin c be used in the day or at night
    - can vitamin c go with sunscreen
    - my vit c has gone brown can i still use it
    - vitamin c serum am or pm
    - how long does vitamin c take to work
    - how often can i use vitamin c
    - should i use vitamin c in the morning or at night
    - is vitamin c safe
    - can i leave vitamin c on overnight
  answer: >-
    Vitamin C is an antioxidant that brightens dull skin and slowly fades dark marks. It's used in
    the morning, after cleansing and before moisturiser and sunscreen. It's optional, and it can
    sting, so patch test and choose a mild formula. Keep it somewhere dark, and replace it when it
    turns brown or deep orange. Sunscreen alone does most of the same job.
  adult_note: >-
    Around 10% is a good starting strength; allow two to three months.
  subject_id: vitamin-c

- id: salicylic-acid
  question: What does salicylic acid do?
  keywords: [salicylic]
  phrasings:
    - how do i use salicylic acid
    - what is bha
    - is salicylic acid good for blackheads
    - can i use salicylic acid every day
    - how often should i use bha
    - salicylic acid cleanser or leave on
    - salicylic acid is drying my skin
    - what is salicylic acid
    - should i use salicylic acid
    - does salicylic acid help spots
    - is salicylic acid safe for teens
    - when do i apply salicylic acid
    - what percent salicylic acid
    - is a salicylic face wash good
    - is bha good for oily skin
    - would a bha help my blackheads
    - is a 2 salicylic wash ok for everyday
    - how long does salicylic acid take to work
    - how often can i use salicylic acid
    - should i use salicylic acid in the morning or at night
    - is salicylic acid safe
    - can i leave salicylic acid on overnight
  answer: >-
    Salicylic acid, or BHA, dissolves in oil, so it gets inside pores and clears the build-up behind
    blackheads and small spots. A mild wash-off cleanser, 0.5 to 2%, is the gentlest way to use it.
    Start two or three times a week, and go daily only if your skin stays comfortable. Follow with
    moisturiser, and wear sunscreen. Cut back if you get dry, and avoid it if you're allergic to
    aspirin.
  subject_id: salicylic-acid
  skin_note_id: treatment

- id: benzoyl-peroxide
  question: How do I use benzoyl peroxide?
  keywords: [benzoyl]
  phrasings:
    - what does benzoyl peroxide do
    - what strength benzoyl peroxide
    - benzoyl peroxide bleached my pillowcase
    - is benzoyl peroxide good for spots
    - benzoyl peroxide is drying my face
    - what is benzoyl peroxide
    - should i try benzoyl peroxide
    - how often do i use benzoyl peroxide
    - does benzoyl peroxide stain towels
    - is 5 percent benzoyl peroxide too strong
    - benzoyl peroxide wash or gel
    - is 10 benzoyl peroxide better than 2 5
    - benzoyl peroxide ruined my towels is that expected
    - pharmacy had benzoyl peroxide gel how do i use it
    - how long does benzoyl peroxide take to work
    - how often can i use benzoyl peroxide
    - should i use benzoyl peroxide in the morning or at night
    - is benzoyl peroxide safe
    - can i leave benzoyl peroxide on overnight
  answer: >-
    Benzoyl peroxide reduces the bacteria behind red spots. The lowest strength, 2.5%, works about
    as well as stronger ones with less irritation. Patch test, then use a thin layer or a wash every
    other day, followed by moisturiser, with sunscreen by day. It bleaches fabric, so use white
    towels and pillowcases. A pharmacist can check that it suits you.
  subject_id: benzoyl-peroxide
  skin_note_id: treatment

- id: aha
  question: What does glycolic acid do?
  keywords: [glycolic, lactic, mandelic, acid]
  phrasings:
    - what is an aha
    - how do i use lactic acid
    - should i use a glycolic toner
    - how often can i use glycolic acid
    - is mandelic acid gentle
    - should i use exfoliating acids
    - are acids safe for my face
    - glycolic acid on underarms
    - what is glycolic acid
    - is glycolic acid good
    - what does lactic acid do
    - how do i start using acids
    - can teens use glycolic acid
    - is lactic acid gentler than glycolic
    - what are ahas for
    - should i use an acid toner
    - can i use glycolic acid every night
    - glycolic toner every day ok or nah
    - lactic acid whats it for
    - is glycolic acid too strong for a beginner
  answer: >-
    Glycolic, lactic and mandelic acid are AHAs: they exfoliate by loosening dead cells on the
    surface. They can irritate and make skin burn more easily in the sun, so I don't coach them at
    18 or under. For smoother skin, use a gentle cleanser, moisturiser and daily sunscreen, and a
    soft cloth once a week.
  adult_answer: >-
    AHAs exfoliate the surface, helping dullness, rough texture and marks. Glycolic acid is the
    strongest; lactic and mandelic are gentler, and safer for sensitive or deep skin tones. Start
    with 5 to 8% one night a week, building to two or three, then moisturise. Wear sunscreen daily,
    since they increase sun sensitivity, and don't use one on the same night as retinol.
  subject_id: strong-acid
  is_suggested: false

- id: aha-vs-bha
  question: What's the difference between AHA and BHA?
  keywords: [glycolic, salicylic, pha, acid]
  phrasings:
    - aha vs bha
    - should i use aha or bha
    - which exfoliating acid is right for me
    - what is a pha
    - aha bha pha explained
    - aha or bha for my skin
    - what are ahas and bhas
    - whats better for me aha or bha
    - explain the different acids
    - what kinds of chemical exfoliants are there
    - ahas and bhas whats the difference
  answer: >-
    AHAs, such as glycolic and lactic acid, exfoliate the surface and target dullness and dry
    texture. BHA is salicylic acid, which gets into oily pores and suits blackheads. PHAs are the
    mildest. At 18 or under, leave the AHAs; a gentle salicylic wash two or three times a week is
    the most you need, with moisturiser and sunscreen.
  adult_answer: >-
    AHAs, such as glycolic and lactic acid, exfoliate the surface and suit dry, dull or uneven skin.
    BHA is salicylic acid, which gets into pores and suits oily skin and blackheads. PHAs are the
    mildest, for sensitive skin. Pick one, use it one to three nights a week, moisturise, and wear
    sunscreen.
  subject_id: exfoliation
  is_suggested: false

- id: peeling-solutions
  question: Are at-home peeling solutions safe?
  keywords: [peeling solution, "30", strong acid, percent]
  phrasings:
    - should i try the red peeling solution
    - 30 percent aha mask
    - strong acid mask from tiktok
    - how long to leave a peeling solution on
    - is a stronger percentage better
  answer: >-
    I'd skip at-home acid peels. High-strength acid solutions can burn the skin and leave dark
    marks, especially on young, sensitive or deep-toned skin, and a higher percentage isn't a better
    result. Gentle exfoliation once or twice a week, with moisturiser and daily sunscreen, gets you
    smoother skin without the risk. If one ever burns, rinse it off at once with plenty of cool
    water.
  subject_id: strong-acid
  is_suggested: false

- id: azelaic-acid
  question: What does azelaic acid do?
  keywords: [azelaic]
  phrasings:
    - how do i use azelaic acid
    - is azelaic acid good for redness
    - azelaic acid for marks
    - azelaic acid tingles is that normal
    - what is azelaic acid
    - should i try azelaic acid
    - is azelaic acid good for spots
    - tell me about azelaic acid
    - who is azelaic acid suitable for
    - azelaic acid itches for a few minutes is that normal
    - how long does azelaic acid take to work
    - how often can i use azelaic acid
    - should i use azelaic acid in the morning or at night
    - is azelaic acid safe
    - can i leave azelaic acid on overnight
  answer: >-
    Azelaic acid is a fairly gentle ingredient that calms redness, helps keep pores clear and fades
    marks left by spots, in every skin tone. A mild tingle at first is common. Patch test, then use
    a thin layer every other day before moisturiser, with sunscreen in the morning, and allow two to
    three months. A pharmacist can confirm that it suits you.
  subject_id: azelaic-acid

- id: ceramides
  question: What are ceramides?
  keywords: [ceramide]
  phrasings:
    - do i need ceramides
    - what do ceramides do for skin
    - is a ceramide cream good
    - are ceramides ok for oily skin
    - everyone keeps mentioning ceramides what are they
    - why do people rate ceramides so much
  answer: >-
    Ceramides are fats that your skin makes to hold its barrier together, like mortar between
    bricks. In a moisturiser they help keep water in and irritants out, so they're especially good
    for dry, sensitive or over-exfoliated skin. They suit every age and skin type, can be used
    morning and night, and mix safely with everything.
  subject_id: moisturiser

- id: peptides
  question: Do peptides work?
  keywords: [peptide, collagen]
  phrasings:
    - what are peptides in skincare
    - are copper peptides worth it
    - does collagen cream work
    - is a peptide serum good
    - can collagen be absorbed through skin
    - are peptide creams just hype
  answer: >-
    Peptides are small protein fragments that may modestly support collagen and firmness, though the
    evidence is limited. They're gentle and hydrating, and go on before moisturiser. Collagen in a
    cream is too large to sink in, so it only moisturises. Young skin needs neither, and at any age
    daily sunscreen protects collagen far better.
  subject_id: serum

- id: bakuchiol
  question: Is bakuchiol as good as retinol?
  keywords: [bakuchiol, retinol]
  phrasings:
    - what is bakuchiol
    - natural alternative to retinol
    - what can i use instead of retinol
    - gentler option than retinol
  answer: >-
    Bakuchiol is a plant extract sold as a gentle alternative to retinol. A few small studies
    suggest it helps fine lines and tone with less irritation, but the evidence is much thinner.
    Young skin doesn't need either one. Niacinamide is another gentle option for texture and marks,
    and daily sunscreen does more than all of them.
  is_suggested: false

- id: soothing-ingredients
  question: Which ingredients calm the skin?
  keywords: [centella, cica, aloe, panthenol, oatmeal, green tea, soothing, calm, allantoin]
  phrasings:
    - what is centella
    - is cica good
    - is aloe vera good for my face
    - what does panthenol do
    - is oatmeal good for skin
    - green tea in skincare
    - soothing ingredients
    - what is allantoin
    - can i use aloe gel on my face everyday
    - does cica cream really calm skin down
  answer: >-
    Centella (cica), panthenol, colloidal oatmeal, allantoin, green tea and aloe vera all soothe
    mild redness and irritation, and are gentle enough for daily use. Get them in a fragrance-free
    moisturiser, since aloe gel alone is too light to keep skin hydrated. Patch test as with
    anything new, and pause whatever caused the irritation.
  subject_id: barrier

- id: snail-mucin
  question: Is snail mucin good for skin?
  keywords: [snail, mucin, rice water]
  phrasings:
    - what does snail mucin do
    - how do i use snail essence
    - is rice water good for skin
    - is korean skincare better
    - are k beauty products worth it
    - rice water on face yes or no
  answer: >-
    Snail mucin, rice water and similar Korean skincare favourites are mainly hydrating. They can
    leave skin soft and plump, but there's little evidence for bigger claims, and a moisturiser with
    glycerin does much the same. If you enjoy one, apply it to damp skin before moisturiser. Patch
    test first, especially with a dust mite or shellfish allergy.
  subject_id: serum

- id: tea-tree
  question: Does tea tree oil help spots?
  keywords: [tea tree, essential oil, lavender]
  phrasings:
    - can i put tea tree oil straight on my face
    - are essential oils safe on skin
    - is lavender oil good for face
    - how to dilute tea tree oil
    - tea tree for zits yes or no
    - can i dab essential oils on a breakout
    - is tea tree effective on blemishes
    - should tea tree oil be watered down
    - do i dilute tea tree oil
  answer: >-
    Tea tree oil may help mild spots a little, but never use it, or any essential oil, undiluted:
    they often irritate and can cause allergies. Choose a ready-made product with up to 5%, and
    patch test. Sulphur is another mild option that dries spots. Salicylic acid and low-strength
    benzoyl peroxide have better evidence.

- id: fragrance
  question: Is fragrance in skincare bad?
  keywords: [fragrance, unscented, alcohol, scented, ingredient, perfume, alcohol denat]
  phrasings:
    - why fragrance free
    - is alcohol in skincare bad
    - unscented vs fragrance free
    - is perfume in face cream a problem
    - what is alcohol denat
    - which ingredients should i avoid
    - my moisturiser smells of perfume is that bad
    - should i be avoiding scented products
    - my moisturiser smells strongly of perfume is that bad
    - my cream smells nice is that bad
    - are scented products bad for my face
  answer: >-
    Fragrance, including essential oils, is one of the most common causes of irritation and skin
    allergy, so fragrance-free is the safer choice, especially for sensitive skin. "Unscented" can
    still contain masking fragrance. Alcohol denat high on the list can be drying, while cetyl and
    cetearyl alcohol are moisturising and fine. If a scented product suits you, there's no need to
    bin it.

- id: mark-fading-ingredients
  question: What do alpha arbutin and tranexamic acid do?
  keywords: [arbutin, tranexamic, kojic, liquorice]
  phrasings:
    - is kojic acid good for dark spots
    - does arbutin fade marks
    - what is tranexamic acid
    - is liquorice extract good for skin
    - turmeric soap for marks
  answer: >-
    Arbutin, tranexamic acid, kojic acid and liquorice extract are sold to fade individual dark
    marks. They work slowly, kojic acid often irritates, and none should be used to change your
    natural skin colour. Daily sunscreen with niacinamide is the gentler place to start, and it's
    all I'd suggest for teenagers. Allow about three months.
  is_suggested: false

- id: mixing-ingredients
  question: Which ingredients shouldn't be mixed?
  keywords: [mix, clash, together, combine, cancel, same time, layer]
  phrasings:
    - what actives clash
    - what skincare can i not use together
    - which products dont go together
    - can i mix my products
    - is it ok to combine different brands
    - bad skincare combinations
    - what should never be used together
    - which actives can i combine
    - are there ingredients that cancel each other out
    - what cant i layer
    - can i use two actives at the same time
    - what ingredients work well together
    - is there anything i shouldnt use at the same time
  answer: >-
    The simple rule is one strong active per routine. Don't layer two exfoliants, or benzoyl
    peroxide with an acid or vitamin C, as the irritation adds up. Niacinamide, hyaluronic acid and
    ceramides go with everything, and mixing brands is fine. Name any two ingredients and I'll tell
    you how they get on.
  adult_note: >-
    Keep retinol apart from exfoliating acids and benzoyl peroxide by using them on different
    nights.
  subject_id: new-product

- id: purging
  question: Is my skin purging or breaking out?
  keywords: [purge, new, worse, product, start, since]
  phrasings:
    - what is purging
    - how long does purging last
    - new product is giving me spots
    - my skin got worse after starting a routine
    - is it normal to break out from a new moisturiser
    - should i stop a product that breaks me out
    - does skin get worse before it gets better
    - how can i tell purging from a breakout
    - is skin purging real
    - i got more spots since i changed products
    - my new cleanser is breaking me out
    - breaking out after starting a new serum
    - why is my skin worse since i began the plan
    - should i push through the purge
    - more pimples after starting skincare
    - why am i breaking out more since starting my routine
    - is it normal for skin to get worse at first
    - how do i know if a product is breaking me out
    - more spots in week two of the plan
    - how long before purging stops
    - why am i breaking out more now that i have a routine
    - new acid serum more spots purge or nah
    - how long is a purge meant to go on for
  answer: >-
    Skin that gets worse on something new is either purging or reacting to it. Purging only happens
    with ingredients that speed up skin renewal, such as exfoliating acids. It shows up where you
    usually get spots and settles within four to six weeks. Breakouts in new places, from a plain
    moisturiser or cleanser, or with itching and stinging, mean the product doesn't suit you. In
    that case stop it and go back to basics for two weeks.
  subject_id: new-product

- id: diy-remedies
  question: Do home remedies like lemon juice work?
  keywords:
    - lemon
    - baking soda
    - vinegar
    - diy
    - honey
    - turmeric
    - egg
    - garlic
    - kitchen
    - banana
    - potato
    - homemade
    - home remedy
    - yoghurt
    - cinnamon
    - at home
  phrasings:
    - can i put lemon on my face
    - is baking soda good for skin
    - apple cider vinegar as toner
    - diy face mask recipe
    - is honey good for my face
    - turmeric mask benefits
    - egg white mask
    - can i put garlic on a spot
    - kitchen ingredients for skincare
    - does rubbing banana peel or potato on skin work
    - homemade yoghurt mask
    - is lemon juice good for skin
    - can lemon fade marks
    - are homemade masks safe
    - natural home remedies for spots
    - does honey help acne
    - should i use baking soda as a scrub
    - is apple cider vinegar good for acne
    - what can i make at home for my face
    - cinnamon mask good or bad
    - does turmeric help skin
    - does lemon juice get rid of dark spots
    - my nan swears by honey and cinnamon masks
    - tiktok told me to rub lemon n sugar on my face
    - is it true baking soda clears ur skin
    - can i wash my face with milk
  answer: >-
    Most home remedies don't work, and some do harm. Lemon juice, vinegar, baking soda, garlic and
    cinnamon irritate the skin and can burn it, and lemon plus sunlight can leave dark marks.
    Turmeric stains. If you'd like a homemade mask, plain honey, yoghurt or ground oats for ten
    minutes is gentle; patch test first. A basic cleanser and moisturiser will do more.

- id: led-masks
  question: Do LED masks work?
  keywords: [led, red light, blue light, microcurrent, gadget, wand, device]
  phrasings:
    - is red light therapy worth it
    - blue light mask for spots
    - are microcurrent devices any good
    - should i buy a skincare gadget
    - high frequency wand
    - do face toning devices work
    - are those red light masks a gimmick
    - thinking of asking for an led mask for my birthday
  answer: >-
    The evidence for LED masks and similar gadgets is modest. Red and blue LED light may slightly
    help fine lines or mild spots after months of regular use, and any lift from microcurrent is
    small and temporary. Home devices are weak and expensive, and nobody needs one, least of all
    teenagers. If you try one, protect your eyes and follow its instructions. Sunscreen and a steady
    routine do more.

- id: dermaroller
  question: Should I use a dermaroller at home?
  keywords: [dermaroller, derma, needle roller]
  phrasings:
    - is derma rolling safe
    - derma stamp for beard growth
    - does a needle roller work on marks
    - what size dermaroller
  answer: >-
    I'd skip home dermarollers. They're hard to keep sterile, and they can tear the skin, spread
    spots and leave marks or infection, while the evidence for shallow home needles is weak. For
    texture and marks, daily sunscreen, moisturiser and time are safer, and beard growth is mostly
    down to genetics and age.
  is_suggested: false

- id: actives-explained
  question: What are active ingredients?
  keywords: [active, which ingredient, best ingredient]
  phrasings:
    - what is an active ingredient
    - what are actives
    - what does actives mean in skincare
    - which active should i start with
    - which ingredients actually work
    - do i need actives
    - what ingredients should a beginner look for
    - how many actives can i use
    - people keep saying actives what are they
  answer: >-
    An active is an ingredient that treats something, rather than just cleansing or moisturising.
    Niacinamide helps oil and marks, salicylic acid clears pores, benzoyl peroxide calms red spots,
    and hyaluronic acid hydrates. You may not need any. If you do, pick one for your main goal,
    patch test it and start slowly.
  adult_note: >-
    For lines and texture, retinol has the best evidence.
  subject_id: new-product

- id: skin-ph
  question: Does the pH of my products matter?
  keywords: [ph, acid mantle, microbiome]
  phrasings:
    - what is a ph balanced cleanser
    - whats the skins natural ph
    - what is the acid mantle
    - do i need a low ph face wash
    - how do i look after my skin microbiome
  answer: >-
    Skin is slightly acidic, at about pH 5, which keeps its barrier and its helpful bacteria
    healthy. Ordinary soap and baking soda are alkaline, so they leave it tight and dry. Most
    gentle, soap-free cleansers are already pH-balanced, and you don't need a toner or special
    product to fix it.
  subject_id: cleansing

- id: clogging-ingredients
  question: Which products can clog pores?
  keywords: [clog ingredient, clog product, pore clogging]
  phrasings:
    - what ingredients clog pores
    - which ingredients should i avoid if i get spots
    - how do i know if a product will clog my pores
    - what should acne prone skin avoid
    - are pore clogging ingredient lists accurate
  answer: >-
    Heavy, oily formulas are the likeliest to clog pores: coconut oil, cocoa butter, thick balms and
    hair pomades. Choose light products labelled non-comedogenic or oil-free, and wash them off at
    night. Online ingredient lists are only a rough guide, so add one product at a time and watch
    your own skin.
  subject_id: pores

- id: urea
  question: What does urea do?
  keywords: [urea]
  phrasings:
    - what is urea
    - is urea cream good
    - can i use urea on my face
    - what percent urea should i get
  answer: >-
    Urea draws water into the skin and softens rough, flaky areas. Up to 5% suits a dry face, and
    10% or more suits heels, elbows and bumpy arms. It can sting on broken skin, so patch test
    first.
  subject_id: moisturiser

- id: occlusives
  question: Are mineral oil and silicones bad for skin?
  keywords: [mineral oil, silicone, dimethicone, lanolin, occlusive]
  phrasings:
    - should i avoid sulfates and silicones
    - are silicones bad for skin
    - is mineral oil bad
    - what are silicones
    - does dimethicone clog pores
    - what is an occlusive
    - is lanolin ok for lips
  answer: >-
    Cosmetic mineral oil and silicones, such as dimethicone, are safe, gentle and unlikely to clog
    pores. They're occlusives: they form a light seal that keeps water in the skin. Lanolin does the
    same, though some people react to it, so patch test.
  subject_id: moisturiser

- id: zinc-sulphur
  question: What do zinc and sulphur do for skin?
  keywords: [zinc, sulfur]
  phrasings:
    - does sulfur help spots
    - what does zinc do for skin
    - what does sulfur do
    - is sulphur good for spots
    - why is there zinc in my serum
    - is a sulfur mask good
  answer: >-
    On the skin, zinc is soothing and may reduce oil a little, and zinc oxide is a sunscreen filter.
    Sulphur absorbs oil and gently dries mild spots, though it smells and can cause flaking. Both
    are optional; salicylic acid and benzoyl peroxide have better evidence for spots.
  subject_id: spots

- id: retinol
  question: What does retinol do?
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
    - how to use retinol
    - retinol benefits
    - which retinol strength to start
    - what are retinoids for
    - How many nights a week should I apply retinol?
    - does vitamin a cream help fine lines and texture
    - Can retinol be used in the morning?
    - What's the retinol sandwich method?
    - for what serves the retinol in the face
    - how much retinol do i put on and can it go near my eyes
    - Does retinol make your skin more sensitive to the sun?
    - should retinol go on damp or dry skin
    - Is 0.3% retinol okay for a first timer?
    - Everyone talks about retinol as if it were the fountain of youth in a tube. What does it really do to skin?
    - i bought a retinol serum on sale and it's been staring at me from the shelf for a month, how do i begin
    - How should I build up retinol? I already cleanse, moisturise and wear SPF, and I'd like to work on texture and marks.
    - My colleague's skin looks ten years fresher and she credits a vitamin A night serum, so I want to understand it.
    - there's a night cream in our bathroom that says retinol complex on it and i'm curious what that ingredient does
    - I keep seeing retinal, retinol and retinoid, and I'd like a plain explanation of what they do and how to apply one.
    - The directions on my new retinol are printed for ants, so please tell me the amount, the timing and how often.
    - everyones on about retinol wats the hype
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
    - is 15 too young for retinol
    - when to start retinol
    - do teens need retinol
    - retinol at 20?
    - right age for retinoids
    - Should I begin retinol early to prevent wrinkles?
    - how old do you have to be to use retinol
    - Is 45 too late to start on retinol?
    - can a 13 year old use a retinol serum
    - Does everybody need retinol once they hit 25?
    - from how many years can i use the retinol
    - i'm 17, am i old enough for vitamin a cream
    - Is there any point in retinol on young skin?
    - should i wait till my thirties for retinol
    - At what stage of life do people usually add a retinoid?
    - My twelve-year-old niece has put a retinol cream on her Christmas list after watching videos. Isn't she far too young?
    - a girl on tiktok said if you don't start retinol by 16 you've already missed the boat, is that true
    - Is it time for retinol yet? I turned twenty-eight last week and got one from my sister as a joke present.
    - All my friends in year ten are buying retinol at Sephora, and I don't know if people our age should.
    - my mum uses retinol and says i can't have any until i'm older, how much older does she mean
    - I'm twenty-two with no lines at all, and I wonder whether starting a retinoid now would be premature.
    - I've reached fifty-three without ever touching retinol, so is there an age when one is supposed to have begun?
  answer: >-
    Retinol isn't for teenagers, and there's no age at which you must start. It's usually considered
    from the mid-twenties, and on young skin it tends to bring irritation with little to gain. Daily
    sunscreen is the best way to protect your skin for the future, along with a gentle cleanser and
    moisturiser.
  adult_note: >-
    As an adult you can start whenever you like, with a low strength two nights a week, unless
    you're pregnant or trying.
  subject_id: retinol

- id: retinol-irritation
  question: Retinol is making my skin peel. What should I do?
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
    - my face is so dry from my retinoid
    - week 2 of retinol and my chin is flaking
    - retinol is making me peel
    - retinol burn help
    - flaky from retinol
    - retinol stings my face
    - used too much retinol
    - Is dryness normal in the first month of retinol?
    - should i push through retinol irritation or stop
    - How do I restart retinol after it made me sore?
    - my skin is red and tight since starting a retinoid
    - How long should I pause retinol when I'm flaking?
    - after retinol my skin is falling in small pieces
    - what do i use to calm my face after a retinol reaction
    - The corners of my mouth are peeling from vitamin A serum.
    - how do i get past the dry scaly stage of retinol
    - Can I scrub off the flakes that retinol caused?
    - I used retinol five nights running because I'm impatient, and now I'm shedding like a snake. What should I do?
    - borrowed my mum's retinol cream and my cheeks are all dry and stingy now, how do i fix it
    - Why is my face peeling like a croissant? The only new thing is a retinol serum that I began two weeks ago.
    - I jumped from the weakest retinol to the one percent, and even my plain moisturiser smarts when it goes on.
    - my foundation is clinging to dry flakes all round my chin ever since i added retinol at night
    - I love what retinol does for my texture, but every use leaves me tender and scaly for three days afterwards.
    - Someone told me the peeling means that the retinol is working, but my skin feels raw and I want to check.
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
    - niacinamide 5 or 10 percent
    - how to use niacinamide
    - vitamin b3 for skin
    - niacinamide every day?
    - Does niacinamide really help with oil and pores?
    - how long until niacinamide shows results
    - Do I apply niacinamide before or after moisturiser?
    - is niacinamide gentle enough for a teenager
    - Can I use niacinamide both morning and night?
    - what benefit has the serum of niacinamide
    - will niacinamide calm redness and even out marks
    - Is a higher strength of niacinamide any better?
    - does nicotinamide strengthen the skin barrier
    - Which skin types does niacinamide suit?
    - Niacinamide seems to be in everything but my breakfast cereal these days. What is it supposed to do for skin?
    - picked up the ordinary niacinamide because everyone has it and now i don't know when or how often to use it
    - Is ten percent niacinamide too strong? Mine makes my cheeks a bit prickly and I see there are weaker ones.
    - My plan has added niacinamide in week two, and I'd like to understand it before I spend any money.
    - i've been using a b3 serum for three weeks for my shiny forehead, how long should i give it
    - The shop assistant said niacinamide would sort my pores, marks and redness all at once, which sounded like a sales pitch.
    - I can't even pronounce niacinamide, but my daughter gave me a bottle, so where does it go in the routine?
    - where does niacinamide go in my routine
  answer: >-
    Niacinamide is vitamin B3. It helps balance oil, calm redness, strengthen the skin barrier and
    gradually even out marks, and pores can look smaller. It's gentle and suits most skin. About 2
    to 5% is enough, since higher strengths can irritate. Use it once or twice a day, after
    cleansing and before moisturiser, and allow about eight weeks.
  subject_id: niacinamide

- id: hyaluronic-acid
  question: What does hyaluronic acid do?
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
    - hyaluronic on damp skin?
    - does hyaluronic acid exfoliate
    - ha serum benefits
    - Is hyaluronic acid safe for a 13-year-old?
    - why does my hyaluronic serum make my face feel tight
    - Can I use hyaluronic acid twice a day?
    - Does hyaluronic acid really plump the skin?
    - how must i apply the hyaluronic acid correctly
    - is sodium hyaluronate the same hydrating stuff
    - What's a humectant and how does it work?
    - my cream already has hyaluronic acid, do i need the serum too
    - Does hyaluronic acid backfire in a dry climate?
    - My dad saw the word acid on my hyaluronic serum and thinks it'll melt my face. Is it actually harsh?
    - the advert says hyaluronic acid holds a thousand times its weight in water, what does that mean for my skin
    - How do I get the best out of hyaluronic acid? I put it on a bone-dry face and it just feels tacky.
    - I live in the desert, and my HA drops seem to leave me more parched than before I put them on.
    - got a free sample of hyaluronic serum with my sunscreen and i have no clue what it's for
    - My grandmother swore by plain glycerine, and I wonder if it does the same job as this fashionable hyaluronic stuff.
    - I want that bouncy, juicy look and was told that hyaluronic acid is the thing, so when do I use it?
  answer: >-
    Hyaluronic acid, like glycerin, draws water into the skin, so it hydrates and makes it look
    plumper. Despite the name it doesn't exfoliate, and it's gentle enough for any age, morning and
    night. Apply it to damp skin and seal it in with moisturiser, or it can feel tight in dry air.
    Many moisturisers already contain it.
  subject_id: hyaluronic-acid

- id: vitamin-c
  question: What does vitamin C do for skin?
  phrasings:
    - should i use a vitamin c serum
    - when do i apply vitamin c
    - vitamin c morning or night
    - my vitamin c serum turned orange
    - how to use vitamin c
    - does vitamin c help dark marks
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
    - vitamin c serum benefits
    - vit c morning or night
    - my vitamin c turned brown
    - do i need vitamin c serum
    - what is ascorbic acid for
    - Does vitamin C really brighten dull skin?
    - what percent vitamin c should i start with
    - Does vitamin C serum go under sunscreen?
    - how should i store my vit c so it doesn't oxidise
    - Is it normal for vitamin C serum to sting a little?
    - the serum of vitamin c is good for the dark marks?
    - how many months does vitamin c take to work
    - is orange vitamin c serum still ok to use
    - How do I add vitamin C to my routine?
    - My vitamin C serum started out clear and now looks like strong tea. Has it gone off or can I finish it?
    - everyone with glowy skin on my feed uses vit c and i want to know what it does before i buy one
    - Is a vitamin C serum worth the money? I already wear sunscreen daily and the good ones cost a fortune.
    - I've been putting my vitamin C on at bedtime after my cream, and a friend says that I've got it all wrong.
    - my aunt gave me a little dark bottle of l-ascorbic acid that smells like hot dogs, how do i use it
    - Winter has left me looking like a dishcloth, and I'm wondering whether a vitamin C product would perk my skin up.
    - There are vitamin C serums from five to twenty percent on the shelf, and my skin is fairly easily annoyed.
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
    - what is salicylic acid for
    - how to use bha
    - salicylic acid every day?
    - is 2% salicylic ok
    - salicylic wash or leave on
    - How does salicylic acid unclog pores?
    - how many times a week should i use a salicylic cleanser
    - Do I need to moisturise after salicylic acid?
    - can i use salicylic acid with an aspirin allergy
    - Which strength of BHA should a beginner pick?
    - the salicylic acid what it makes in the skin
    - does salicylic acid work on blackheads and little spots
    - Is salicylic acid gentle enough at fourteen?
    - do i need spf when i'm using bha
    - When can I go from twice weekly to daily salicylic?
    - Every spot product in the shop shouts salicylic acid on the front. What does it actually do once it's on my face?
    - my brother left his cerave sa cleanser behind when he went to uni and i want to know how to use it
    - How do I start on BHA? I've bought the famous liquid in the grey bottle and don't want to overdo it.
    - My plan introduces a salicylic acid wash next week, and I'd like to know what to expect from it.
    - i've been using salicylic face wash morning and night from day one, is that more than you're meant to
    - A friend described salicylic acid as drain cleaner for pores, which was vivid but didn't tell me how to use it.
    - My nose is oily and congested, and I keep hearing about beta hydroxy acid, so would that be the right ingredient?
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
    - benzoyl peroxide 2.5 or 10
    - does bpo bleach towels
    - how to use panoxyl
    - benzoyl peroxide how often
    - Is stronger benzoyl peroxide more effective?
    - should i get benzoyl peroxide as a wash or a gel
    - How does benzoyl peroxide work on red pimples?
    - how do i stop benzoyl ruining my pillowcases
    - Do I moisturise after applying benzoyl peroxide?
    - how i must put the peroxide of benzoyl
    - can i use benzoyl peroxide every single day
    - Should I patch test benzoyl peroxide first?
    - how thick a layer of bp do i need
    - Does benzoyl peroxide kill the bacteria in spots?
    - All our navy towels have mysterious orange patches and Mum is on the warpath. Could it be my benzoyl peroxide wash?
    - just bought a tube of benzoyl peroxide and i'm a bit scared of it, how do i start without wrecking my face
    - Which benzoyl peroxide percentage is best? The shop had three strengths and my instinct was to grab the biggest number.
    - My teammate says benzoyl peroxide cleared his cheeks, and I'd like to know how it works and how to apply it.
    - i've been slathering benzoyl on like cake icing twice a day, is that how you're supposed to do it
    - The collar of my favourite black hoodie has faded since I began using that peroxide spot gel at night.
    - I have a gentle cleanser and SPF already, and want to know the right way to add benzoyl peroxide for red spots.
  answer: >-
    Benzoyl peroxide reduces the bacteria behind red spots. The lowest strength, 2.5%, works about
    as well as stronger ones with less irritation. Patch test, then use a thin layer or a wash every
    other day, followed by moisturiser, with sunscreen by day. It bleaches fabric, so use white
    towels and pillowcases. A pharmacist can check that it suits you.
  subject_id: benzoyl-peroxide
  skin_note_id: treatment

- id: aha
  question: What does glycolic acid do?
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
    - lactic acid benefits
    - how to use an aha
    - glycolic toner how often
    - Should I choose lactic or glycolic acid?
    - can i use glycolic acid at 15
    - Do AHAs make you burn more easily in the sun?
    - what percent glycolic is good to begin with
    - Which AHA is safest for dark or sensitive skin?
    - for what is the lactic acid in cosmetics
    - does glycolic acid help dull rough skin
    - Is glycolic acid for morning or night?
    - what are alpha hydroxy acids
    - Do I put moisturiser on after my glycolic toner?
    - I bought the huge bottle of seven percent glycolic toner that everyone has. What does it do and how often should I use it?
    - my older sister swipes glycolic pads on every night and her skin is like glass, can i use them too
    - What is mandelic acid? It came up when I searched for something to smooth brown skin without leaving marks.
    - I thought lactic acid was what makes your legs ache after running, so why is it in my new serum?
    - there's a fruit acid glow tonic in my advent calendar and i don't know what those acids do to skin
    - My complexion looks a bit tired and rough at forty, and I'm considering an AHA one night a week.
    - I'm going somewhere sunny next month and have just started glycolic acid, so what should I know about using it?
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
    - aha or bha
    - glycolic vs salicylic
    - which exfoliating acid for me
    - aha bha pha difference
    - Is AHA or BHA better for blackheads?
    - lactic or salicylic acid for oily skin
    - Which type of acid suits dry, dull skin best?
    - are phas milder than ahas and bhas
    - How do alpha and beta hydroxy acids differ?
    - which is the difference of aha and bha please
    - do i need both an aha and a bha or just one
    - Which chemical exfoliant family is best for sensitive skin?
    - as a teen should i pick glycolic or salicylic
    - Which acid works on the surface and which inside pores?
    - AHA, BHA, PHA, it's alphabet soup to me. Could you explain which is which and who each one is for?
    - i'm in the shop holding a glycolic toner in one hand and a salicylic one in the other, which do i get
    - Should I go for AHA or BHA? My nose is clogged but my cheeks are flaky, and I can only afford one.
    - My friend with dry skin loves lactic acid and my oily friend loves BHA, and I don't understand how they differ.
    - i always assumed all exfoliating acids were the same thing with different names, are they actually different
    - A Korean toner lists polyhydroxy acid as its selling point, and I'd like to know how that compares with the other two.
    - I'm ready to give up my gritty scrub for an acid, but I can't choose between the alpha and beta kinds.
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
  phrasings:
    - should i try the red peeling solution
    - 30 percent aha mask
    - strong acid mask from tiktok
    - how long to leave a peeling solution on
    - is a stronger percentage better
    - is the red peeling solution safe
    - 30% aha peel at home
    - diy acid peel ok?
    - are home peels worth it
    - that blood mask peel
    - Can I use The Ordinary peeling solution as a beginner?
    - is a higher percentage acid peel better
    - Could a strong home peel leave dark marks on brown skin?
    - can a 14 year old use a peeling solution
    - What should I do if a peel solution starts burning?
    - i want make strong peeling in my house, is dangerous?
    - should i buy 70 percent glycolic online
    - Are high-strength acid masks okay for sensitive skin?
    - how risky are those ten minute acid peels
    - What's a safer option than an at-home peel kit?
    - Everyone online is painting on that dark red liquid that makes them look like a vampire's dinner. Is it safe to try?
    - found a professional strength peel on a marketplace site for six dollars and the reviews say your skin comes off in sheets
    - Would one powerful home peel do the work of months of gentle exfoliating? I have a reunion coming and I'm impatient.
    - My cousin wants us to do the AHA 30 BHA 2 peel at her sleepover, and I've never used any acid.
    - there's a yellow peeling oil going viral that's meant to strip off your old skin, good idea or not
    - I was given a peeling solution as a present, and the warnings on the box are longer than my tenancy agreement.
    - My mild toner isn't dramatic enough, so I'm thinking of moving up to the strongest acid peel I can get for home.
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
    - azelaic acid benefits
    - how to apply azelaic
    - azelaic acid tingles
    - azelaic how often
    - Does azelaic acid help redness and leftover marks?
    - is azelaic acid safe for dark skin tones
    - Does azelaic acid go before or after moisturiser?
    - how long does azelaic take to show a difference
    - Is a bit of itching normal when starting azelaic acid?
    - the azelaic acid is for which problem
    - can teens use 10% azelaic
    - Will azelaic acid keep my pores clear?
    - is azelaic a gentle acid or a harsh one
    - Can I put on azelaic acid every day from the start?
    - Azelaic acid keeps being called the underrated one, like a quiet kid who's secretly brilliant. What does it actually do?
    - put azelaic acid on for the first time and it felt like tiny ants for five minutes, is that expected
    - How should I introduce azelaic acid? I've got a tube of the suspension and just a basic three-step routine so far.
    - My cheeks go pink easily and spots leave marks for ages, and someone suggested that azelaic could tackle both.
    - been on azelaic for a month with sunscreen every morning and wondering when i should see the marks budge
    - I thought azelaic acid came from azaleas until yesterday, so I clearly need the beginner's explanation of it.
    - A woman in my running club with deep brown skin like mine recommends azelaic acid, and I'd like to know how it's used.
  answer: >-
    Azelaic acid is a fairly gentle ingredient that calms redness, helps keep pores clear and fades
    marks left by spots, in every skin tone. A mild tingle at first is common. Patch test, then use
    a thin layer every other day before moisturiser, with sunscreen in the morning, and allow two to
    three months. A pharmacist can confirm that it suits you.
  subject_id: azelaic-acid

- id: ceramides
  question: What are ceramides?
  phrasings:
    - do i need ceramides
    - what do ceramides do for skin
    - is a ceramide cream good
    - are ceramides ok for oily skin
    - everyone keeps mentioning ceramides what are they
    - why do people rate ceramides so much
    - what do ceramides do
    - are ceramides good
    - ceramide cream benefits
    - ceramides for teens?
    - ceramides morning and night?
    - Why do so many moisturisers advertise ceramides?
    - How do ceramides help the skin barrier?
    - can ceramides be used with everything else
    - Does my skin make its own ceramides?
    - what means ceramides in the cream
    - who should be using ceramide products
    - Are ceramides worth it for dry, sensitive skin?
    - what is ceramide np on my label
    - Can you overdo ceramides or are they always safe?
    - My tub boasts three essential ceramides as though I should be impressed. What are they and why would I want them?
    - you keep telling me to get a moisturiser with ceramides and i've been nodding along without knowing what they are
    - Are ceramides some kind of active? They sound like pottery, and I don't know if I need to ease into them.
    - I heard skin described as a brick wall with ceramides as the cement, and I'd like that explained properly.
    - after going too hard with a scrub my friend handed me a ceramide lotion, what does that ingredient do
    - The ceramide version of my usual cream costs two pounds more, so is that ingredient doing anything useful?
    - My mother is seventy and my son is fourteen, and I wonder whether one ceramide cream would suit them both.
  answer: >-
    Ceramides are fats that your skin makes to hold its barrier together, like mortar between
    bricks. In a moisturiser they help keep water in and irritants out, so they're especially good
    for dry, sensitive or over-exfoliated skin. They suit every age and skin type, can be used
    morning and night, and mix safely with everything.
  subject_id: ceramides

- id: peptides
  question: Do peptides work?
  phrasings:
    - what are peptides in skincare
    - are copper peptides worth it
    - does collagen cream work
    - is a peptide serum good
    - can collagen be absorbed through skin
    - are peptide creams just hype
    - what are peptides
    - do collagen creams work
    - are copper peptides legit
    - peptide serum worth it
    - does matrixyl do anything
    - Can collagen in a moisturiser sink into the skin?
    - do i need peptides at 16
    - Where does a peptide serum go in my routine?
    - will peptides make my skin firmer
    - How good is the evidence for peptides in skincare?
    - cream with collagen gives collagen to my face?
    - is argireline just hype
    - Are peptides gentle or can they irritate?
    - do those overnight collagen masks really add collagen
    - Do polypeptide creams boost collagen production?
    - A peptide cream costs as much as my weekly shop and promises to rebuild my face. Does the science back it up?
    - all the girls at school want that polypeptide moisturiser with the pump top, does it do anything for young skin
    - Is topical collagen pointless? I bought a jar of pro-collagen cream and then read that the molecules are too big.
    - My cheeks are losing their bounce at forty-six and the counter assistant steered me towards a multi-peptide serum.
    - there's a bright blue copper serum everywhere right now and i don't get what peptides are meant to do
    - I know peptides from biology as little bits of protein, but I can't see what they'd achieve sitting on my face.
    - Should I be spending on a firming peptide product, or is my daily sunscreen already doing more for my collagen?
  answer: >-
    Peptides are small protein fragments that may modestly support collagen and firmness, though the
    evidence is limited. They're gentle and hydrating, and go on before moisturiser. Collagen in a
    cream is too large to sink in, so it only moisturises. Young skin needs neither, and at any age
    daily sunscreen protects collagen far better.
  subject_id: serum

- id: bakuchiol
  question: Is bakuchiol as good as retinol?
  phrasings:
    - what is bakuchiol
    - natural alternative to retinol
    - what can i use instead of retinol
    - gentler option than retinol
    - bakuchiol vs retinol
    - natural retinol alternative
    - does bakuchiol work
    - bakuchiol for teenagers?
    - Is there a plant-based substitute for retinol?
    - is bakuchiol less irritating than retinoids
    - Can bakuchiol help with fine lines and uneven tone?
    - what's a gentle thing to use instead of retinol
    - How strong is the research on bakuchiol?
    - the bakuchiol makes same effect like retinol?
    - is phyto retinol the real deal
    - Should I pick bakuchiol or niacinamide for texture?
    - do i need bakuchiol at 17
    - What is this bio-retinol made from babchi seeds?
    - Retinol and I have broken up for good, and I hear bakuchiol is the kinder rebound. Is it anywhere near as effective?
    - since i'm too young for retinol could i use bakuchiol instead or is that pointless at my age too
    - What exactly is bakuchiol? It sounds like a Pokémon, but it's the star ingredient in a serum I was given.
    - The health food shop sells a purple oil labelled nature's retinol, and I'm sceptical that a plant can do the same job.
    - i want smoother skin without any of the peeling people get from vitamin a, is there a milder stand in
    - My sister has swapped her retinoid for bakuchiol and claims identical results, so I wonder if studies agree with her.
    - A subscription box sent me a bakuchiol night cream, and I can't tell whether it's useful or only marketing.
  answer: >-
    Bakuchiol is a plant extract sold as a gentle alternative to adult anti-ageing creams. A few
    small studies suggest it helps fine lines and tone with less irritation, but the evidence is
    much thinner. Young skin doesn't need either one. Niacinamide is another gentle option for
    texture and marks, and daily sunscreen does more than all of them.
  is_suggested: false

- id: soothing-ingredients
  question: Which ingredients calm the skin?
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
    - what is cica
    - is aloe vera good for skin
    - calming skincare ingredients
    - centella benefits
    - Which ingredients soothe irritated skin?
    - can aloe gel replace my moisturiser
    - Is colloidal oatmeal good for an upset face?
    - what is allantoin in my cream for
    - Does green tea extract calm the skin?
    - for what is the centella asiatica, i can use each day?
    - what should i look for on a label to settle angry skin
    - Is tiger grass cream gentle enough for daily use?
    - does vitamin b5 balm soothe skin
    - What are the best anti-redness, comforting ingredients?
    - My face is in a sulk after a windy weekend. Which ingredients should I look for to calm it down?
    - we have a giant aloe plant in the kitchen and i use the gel as my only moisturiser, is that enough
    - What's the fuss about cica? Every green tube in the shop has it, and I don't know what it's meant to do.
    - My friend calls her madecassoside and B5 balm a hug for the skin, and I'm curious whether those ingredients really soothe.
    - i used oat lotion as a little kid and wonder if oat is still a good calming ingredient for my face
    - I want to buy one soothing cream and am choosing between centella, panthenol and green tea, if there's any difference.
    - Is it alright to use a centella ampoule every morning and night, or are calming ingredients only for bad days?
  answer: >-
    Centella (cica), panthenol, colloidal oatmeal, allantoin, green tea and aloe vera all soothe
    mild redness and irritation, and are gentle enough for daily use. Get them in a fragrance-free
    moisturiser, since aloe gel alone is too light to keep skin hydrated. Patch test as with
    anything new, and pause whatever caused the irritation.
  subject_id: barrier

- id: snail-mucin
  question: Is snail mucin good for skin?
  phrasings:
    - what does snail mucin do
    - how do i use snail essence
    - is rice water good for skin
    - rice water on face yes or no
    - does snail mucin work
    - rice water for face
    - how to use snail essence
    - is snail slime worth it
    - snail mucin with shellfish allergy
    - Does snail mucin go on damp skin before moisturiser?
    - is rice toner actually good for skin
    - What does snail secretion filtrate do?
    - can snail mucin fade scars like people say
    - Should I patch test snail serum if I react to dust mites?
    - the cream of snail has real benefits?
    - is the cosrx snail stuff better than a normal moisturiser
    - Will fermented rice water give me glass skin?
    - is snail goo just hydrating or more than that
    - Can I use snail mucin every day?
    - I can't believe I'm asking this, but should I be putting snail slime on my face? The whole internet seems to be.
    - my grandma rinses her face with the water from washing rice and has lovely skin, does it really do anything
    - Where does snail mucin fit in? I got a bottle for my birthday and it's as stringy as melted mozzarella.
    - My snail essence has run out and it isn't cheap, so would a plain glycerin cream do the same thing?
    - a reviewer said snail mucin fixed her acne, wrinkles and basically her life, how much of that is true
    - I'm tempted by those Korean essences with rice extract or snail in them, but I want to know what they really deliver.
    - My daughter wants the viral snail serum, and I'd like to check that it's harmless and does something before I pay.
  answer: >-
    Snail mucin, rice water and similar Korean skincare favourites are mainly hydrating. They can
    leave skin soft and plump, but there's little evidence for bigger claims, and a moisturiser with
    glycerin does much the same. If you enjoy one, apply it to damp skin before moisturiser. Patch
    test first, especially with a dust mite or shellfish allergy.
  subject_id: serum

- id: tea-tree
  question: Does tea tree oil help spots?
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
    - tea tree oil for pimples
    - can i use tea tree undiluted
    - does tea tree work
    - essential oils on spots
    - what percent tea tree
    - Is it safe to dab pure tea tree oil on a zit?
    - tea tree or salicylic acid for breakouts
    - Do I need to dilute tea tree before using it?
    - is a tea tree face wash any good for acne
    - Can tea tree oil irritate or cause an allergy?
    - the oil of tea tree removes the pimples?
    - would neat lavender oil clear a blemish
    - How does tea tree compare with benzoyl peroxide?
    - is melaleuca oil a good natural spot treatment
    - Should I buy a ready-made tea tree gel or the pure oil?
    - My mum treats everything from spots to squeaky doors with tea tree oil. Does it actually help with pimples?
    - been putting tea tree straight from the little bottle on my chin with a cotton bud, is that ok
    - Is tea tree any use for mild breakouts? I'd prefer something from a plant before I try the stronger ingredients.
    - A neighbour who sells essential oils says that a drop of hers, neat, will clear my spots by the weekend.
    - i smell like a koala's living room from all the tea tree i use and i'm not sure my zits even care
    - The Body Shop tea tree range was everywhere when I was young, and I wonder if it's right for my spotty teenager.
    - I have a bottle of one hundred percent tea tree and thought of stirring some into my moisturiser for blemishes.
  answer: >-
    Tea tree oil may help mild spots a little, but never use it, or any essential oil, undiluted:
    they often irritate and can cause allergies. Choose a ready-made product with up to 5%, and
    patch test. Sulphur is another mild option that dries spots. Salicylic acid and low-strength
    benzoyl peroxide have better evidence.
  subject_id: tea-tree

- id: fragrance
  question: Is fragrance in skincare bad?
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
    - is scented skincare bad
    - is alcohol denat bad
    - what is cetearyl alcohol
    - why avoid parfum in creams
    - Should I throw out my moisturiser because it has fragrance?
    - are essential oils in face cream irritating
    - Why does everyone say to choose fragrance-free?
    - my lotion has cetyl alcohol, will it dry me out
    - Can perfume in products cause a skin allergy?
    - the cream with nice smell is harmful for the face?
    - is natural fragrance any safer than synthetic
    - Are all alcohols in skincare drying?
    - what are linalool and limonene doing in my cleanser
    - Does unscented mean there's no fragrance at all?
    - My favourite cream smells like a rose garden and has never bothered me. Do I really have to give up scented products?
    - the bottle says alcohol free but the back lists cetearyl alcohol, are they lying to me or is that different
    - What's so wrong with fragrance in skincare? Half the fun for me is a face wash that smells of watermelon.
    - Denatured alcohol is the second ingredient in my sunscreen, and a review made that sound like paint stripper.
    - bought an unscented lotion for my fussy skin then spotted masking fragrance on the label, what's that about
    - I was given a lovely set full of lavender and citrus oils, but my skin is sensitive and I'm wary of the scent.
    - An ingredient-checking app flagged parfum in red on nearly everything I own, so how worried should I be?
  answer: >-
    Fragrance, including essential oils, is one of the most common causes of irritation and skin
    allergy, so fragrance-free is the safer choice, especially for sensitive skin. "Unscented" can
    still contain masking fragrance. Alcohol denat high on the list can be drying, while cetyl and
    cetearyl alcohol are moisturising and fine. If a scented product suits you, there's no need to
    bin it.
  subject_id: fragrance

- id: mark-fading-ingredients
  question: What do alpha arbutin and tranexamic acid do?
  phrasings:
    - is kojic acid good for dark spots
    - does arbutin fade marks
    - what is tranexamic acid
    - is liquorice extract good for skin
    - what is alpha arbutin
    - tranexamic acid serum worth it
    - is kojic acid safe
    - liquorice extract for marks
    - does arbutin work
    - How long does alpha arbutin take to fade a dark mark?
    - is kojic soap too harsh for my face
    - What does tranexamic acid do in skincare?
    - can a teenager use arbutin serum
    - Which is better for dark spots, kojic or arbutin?
    - the licorice root in serum is for what
    - will alpha arbutin change my natural skin colour
    - Does kojic acid often cause irritation?
    - is txa better than niacinamide for pigmentation
    - What's in those dark spot corrector serums, and do they work?
    - My feed keeps pushing an orange kojic acid soap for old spot marks. Does it work, and is it safe to use?
    - got two brown marks on my cheek from last year and someone said try alpha arbutin, what does it do
    - Is tranexamic acid the new miracle for discolouration? It sounds like something from a chemistry exam and costs accordingly.
    - I've used an arbutin serum for three weeks along with my sunscreen, and the marks haven't packed their bags yet.
    - my serum lists licorice root and tranexamic acid and i'd like to know what those two are in there for
    - I want to fade a few individual patches and keep my own skin tone, so are arbutin or kojic suitable for that?
    - My fifteen-year-old has ordered turmeric and kojic pads for her marks, and I'm not sure that she should use them.
  answer: >-
    Arbutin, tranexamic acid, kojic acid and liquorice extract are sold to fade individual dark
    marks. They work slowly, kojic acid often irritates, and none should be used to change your
    natural skin colour. Daily sunscreen with niacinamide is the gentler place to start, and it's
    all I'd suggest for teenagers. Allow about three months.
  subject_id: marks
  is_suggested: false

- id: mixing-ingredients
  question: Which ingredients shouldn't be mixed?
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
    - what skincare can't be combined
    - can i mix brands
    - which actives clash
    - is layering two acids ok
    - ingredient combos to avoid
    - How many actives can I use in one routine?
    - which ingredients go with everything
    - Are there products I should never use on the same night?
    - is it bad to use cleanser and cream from different companies
    - What shouldn't be layered with benzoyl peroxide?
    - which components is forbidden to put together
    - do some skincare ingredients cancel each other out
    - Is there a simple rule for combining treatments?
    - can i use two exfoliants at the same time
    - How do I know if my products are compatible?
    - My bathroom shelf looks like a chemistry lab and I'm afraid of causing an explosion on my face. What mustn't go together?
    - saw a huge chart of ingredients you can and can't pair and it made my head spin, what's the short version
    - Do I have to stick to one range? The saleswoman said their products only work properly with each other.
    - I got five different actives for Christmas and need to know which ones have to be kept apart.
    - i like making skincare smoothies with a bit of everything in my palm, are any mixtures actually bad
    - My face wash is Cetaphil, my lotion is Nivea and my sunscreen is Korean, so is mixing and matching a problem?
    - Before I add a second treatment to my evenings, I'd like to learn which kinds of ingredient fight with each other.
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
    - what is skin purging
    - purge or breakout
    - new product gave me spots
    - can moisturiser cause purging
    - How do I tell a purge from a bad reaction?
    - is it normal for skin to get worse before better
    - Which ingredients can make your skin purge?
    - more pimples since starting salicylic, do i keep going
    - I'm breaking out in new places after changing cleanser.
    - after new serum i have more pimples, is cleaning or is bad?
    - should i stop a product that's making me break out
    - Is seven weeks too long for it to be a purge?
    - does purging itch and sting or is that something else
    - Why has my skin got spottier since I began this routine?
    - Ten days into a new exfoliating toner and my chin has erupted like a volcano. Is this the famous purge or should I quit?
    - the brand replied that my breakout is just purging but it's a plain face cream, are they fobbing me off
    - Do I push through? I never get spots on my cheeks, but since the new serum they've been popping up there.
    - I started taking care of my skin for the first time and it rewarded me with more zits than ever, why?
    - my friend says all the gunk has to come out first when you start an acid, is that real and for how long
    - Since adding retinol three weeks ago I have extra pimples in my usual zones, and I can't tell if that's a good sign.
    - I swapped to a fancy new lotion and got a crop of little bumps, so is my skin adjusting or rejecting it?
    - retinol purge
  answer: >-
    Skin that gets worse on something new is either purging or reacting to it. Purging only happens
    with ingredients that speed up skin renewal, such as exfoliating acids. It shows up where you
    usually get spots and settles within four to six weeks. Breakouts in new places, from a plain
    moisturiser or cleanser, or with itching and stinging, mean the product doesn't suit you. In
    that case stop it and go back to basics for two weeks.
  subject_id: purging

- id: diy-remedies
  question: Do home remedies like lemon juice work?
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
    - lemon on face good or bad
    - any homemade mask recipes?
    - does turmeric stain skin
    - do kitchen hacks work
    - Can I rub raw garlic on a pimple?
    - is a honey and cinnamon mask safe to try
    - What can I mix from the pantry that's gentle on my face?
    - will baking soda paste clear up my skin
    - How long do I leave plain yoghurt on my cheeks?
    - are ground oats any good as a DIY face pack
    - In my country we put haldi and besan on face, it is helpful?
    - can lime juice burn you if you go in the sun after
    - Do old-fashioned home remedies beat a normal cleanser?
    - i wanna make my own mask with yogurt and oatmeal
    - My grandmother swears that half a lemon every evening kept her complexion perfect for sixty years, and now she's slicing one for me. Should I let her?
    - sleepover on friday and we want to make masks out of stuff in the fridge, what ingredients won't wreck our faces
    - Is bicarbonate of soda really a miracle? A woman at my allotment uses it on her drains, her oven and her chin.
    - I smell like a chip shop because I've been dabbing vinegar on my forehead all week, please tell me it at least does something
    - My neighbour keeps bees and gave me more raw honey than I could eat in a lifetime, so I thought I might spread some on my face.
    - ran out of serum and my cousin says potato slices, tomato and egg white are the best home treatment anyway, is she right or making it up
    - Before the wedding my aunties want to cover me in a homemade turmeric paste, and I'm wondering whether these traditional remedies do anything besides turning you yellow.
    - turmeric soap for marks
  answer: >-
    Most home remedies don't work, and some do harm. Lemon juice, vinegar, baking soda, garlic and
    cinnamon irritate the skin and can burn it, and lemon plus sunlight can leave dark marks.
    Turmeric stains. If you'd like a homemade mask, plain honey, yoghurt or ground oats for ten
    minutes is gentle; patch test first. A basic cleanser and moisturiser will do more.
  subject_id: home-remedies

- id: led-masks
  question: Do LED masks work?
  phrasings:
    - is red light therapy worth it
    - blue light mask for spots
    - are microcurrent devices any good
    - should i buy a skincare gadget
    - high frequency wand
    - do face toning devices work
    - are those red light masks a gimmick
    - thinking of asking for an led mask for my birthday
    - red light therapy legit?
    - are LED masks worth it
    - does microcurrent lift your face
    - blue light wand for acne
    - omnilux yes or no
    - Do I need goggles with a light-up face mask?
    - How many months before an LED device shows anything?
    - is the nuface thing a waste of money
    - can a 14 year old use a red light mask
    - Will infrared light at home soften my fine lines?
    - what's the difference between the red and blue settings on those masks
    - Are electronic skincare gadgets backed by any evidence?
    - The machine with small electric current for face, it works really?
    - is a high frequency wand any good
    - Are home light panels strong enough to do anything?
    - My wife sits on the sofa every night glowing like a robot from a horror film. It cost four hundred pounds. Does that mask do anything?
    - been saving my babysitting money since march for the shark led mask, should i go for it or just keep using sunscreen
    - Is light therapy safe for the eyes? I borrowed my sister's visor and it's as bright as a landing strip even with my lids shut.
    - There's a Black Friday deal on a toning device that zaps your cheeks with tiny currents, and I'd like to know whether the lift lasts.
    - I already use a cleanser and niacinamide and now every advert is telling me the missing piece is a plastic helmet full of red bulbs
    - We had a secret Santa at the office and I unwrapped a rechargeable LED face shield, so I'm curious what I can realistically expect from it.
    - my gym has put in a red lamp and the trainer claims ten minutes under it wipes out pimples and wrinkles, sounds too good
  answer: >-
    The evidence for LED masks and similar gadgets is modest. Red and blue LED light may slightly
    help fine lines or mild spots after months of regular use, and any lift from microcurrent is
    small and temporary. Home devices are weak and expensive, and nobody needs one, least of all
    teenagers. If you try one, protect your eyes and follow its instructions. Sunscreen and a steady
    routine do more.
  subject_id: led-mask

- id: dermaroller
  question: Should I use a dermaroller at home?
  phrasings:
    - is derma rolling safe
    - derma stamp for beard growth
    - does a needle roller work on marks
    - what size dermaroller
    - are derma rollers safe
    - dermaroller for beard growth?
    - spiky roller thing any good
    - 0.25mm or 0.5mm roller
    - should i buy a derma stamp
    - Will a needle roller smooth out my texture?
    - how do you keep a dermaroller sterile
    - Can rolling tiny needles over pimples spread them?
    - is dermarolling at home worth it for old marks
    - Could a derma roller tear my skin or leave scars?
    - I bought small wheel with needles for face, how to use?
    - how often am i supposed to dermaroll
    - Do those shallow home needles actually boost collagen?
    - does a microneedle roller help serum sink in
    - can teens use a dermaroller
    - My beard kit came with oil, a comb and a thing that looks like a medieval torture wheel covered in pins. Am I really meant to roll that on my cheeks?
    - found a titanium dermaroller on temu for two dollars and my finger is hovering over the buy button, talk me in or out of it
    - Is it hygienic to use a derma roller in a student bathroom? Six of us share it and nothing in there has been clean since September.
    - a guy on my football team rolls his jaw with needles every sunday and reckons that's why his stubble filled in
    - I've been patient with moisturiser for a year and the marks on my cheeks are still there, so I'm tempted to try dermarolling them myself.
    - Clearing out my late aunt's dresser I found an unopened 540-needle roller, and I wonder if it's something I should be using.
    - my roommate stamps her forehead with a little spiked block until it goes pink and says i need one too, do i
  answer: >-
    I'd skip home dermarollers. They're hard to keep sterile, and they can tear the skin, spread
    spots and leave marks or infection, while the evidence for shallow home needles is weak. For
    texture and marks, daily sunscreen, moisturiser and time are safer, and beard growth is mostly
    down to genetics and age.
  subject_id: dermaroller
  is_suggested: false

- id: actives-explained
  question: What are active ingredients?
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
    - do i even need an active
    - active ingredient meaning
    - which ingredient does what
    - skincare ingredients cheat sheet please
    - What counts as an active in skincare?
    - how do i pick my first active
    - Can you give me a rundown of the main ingredients and their jobs?
    - is an active different from a normal moisturiser
    - Which treatment ingredient matches which skin goal?
    - people say stop your actives and idk what that means
    - Please explain what is active substance in a cream.
    - Is it fine to have no actives in my routine at all?
    - what are the big skincare ingredients everyone should know
    - Explain all these acids and chemicals like I'm five.
    - I stood in Boots for half an hour reading niacinamide this and salicylic that, and it felt like a chemistry exam. What are they each for?
    - the girl at the counter asked what actives i use and i said netball and swimming, so what was she actually asking
    - What makes something an active? My daughter throws the word about at dinner and I nod along like I'm following the plot.
    - I've had the three basics down since spring and feel ready for one ingredient that actually treats something, but I don't know what the options are.
    - every reddit thread assumes you already know hyaluronic from benzoyl from retinol and i need the beginner's overview of the lot
    - Starting a Saturday job in a beauty shop next week, so a quick tour of the common active ingredients would save my life.
    - My friend says a routine without actives is just expensive water, and I'd like to understand what they are before I argue back.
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
  phrasings:
    - what is a ph balanced cleanser
    - whats the skins natural ph
    - what is the acid mantle
    - do i need a low ph face wash
    - how do i look after my skin microbiome
    - does ph matter
    - is skin acidic or alkaline
    - ph balanced meaning
    - low ph cleanser necessary?
    - What pH should my face wash be?
    - do i need a toner to rebalance my ph
    - Why do bottles brag about being pH 5.5?
    - are alkaline products bad for your face
    - How can I restore my skin's natural pH?
    - does the acidity of skin protect the good bacteria
    - What number of pH is normal for human face?
    - is soap too high on the ph scale
    - Are soap-free washes already the right pH?
    - can your skin ph get thrown off
    - We did litmus paper in science and I tested everything in our bathroom. My face bar came out a nine, is that a problem?
    - A saleswoman told me my pH was all over the place and only her forty-dollar mist could reset it, which sounded like a fairy tale.
    - should i buy ph strips to test my cleansers, people on the korean beauty forum do it like they're running a lab
    - I look after a swimming pool for a living, so I think about acid and alkali all day. Does skin have a level it likes too?
    - What does it mean that baking soda upsets your pH? I read that in a comment and nobody bothered to explain it.
    - i make my own soap as a hobby and a customer said it's too alkaline for the skin's microbiome, is there something in that
    - Two washes on the shelf look like twins except one says pH neutral and one says slightly acidic, and I can't tell if I should care.
    - does cleanser ph matter
  answer: >-
    Skin is slightly acidic, at about pH 5, which keeps its barrier and its helpful bacteria
    healthy. Ordinary soap and baking soda are alkaline, so they leave it tight and dry. Most
    gentle, soap-free cleansers are already pH-balanced, and you don't need a toner or special
    product to fix it.

- id: clogging-ingredients
  question: Which products can clog pores?
  phrasings:
    - what ingredients clog pores
    - which ingredients should i avoid if i get spots
    - how do i know if a product will clog my pores
    - what should acne prone skin avoid
    - are pore clogging ingredient lists accurate
    - what clogs pores
    - is cocoa butter comedogenic
    - pore clogging ingredients list
    - does coconut oil block pores
    - are ingredient checkers accurate
    - Which ingredients should I avoid if I get congested easily?
    - can thick balms plug up your pores
    - Will pomade clog my skin?
    - how do i tell if a cream is going to block my pores
    - Can I trust those comedogenic ratings from 0 to 5?
    - what kinds of products are most likely to cause clogs
    - Heavy butter cream can close the pores with oil?
    - is shea butter a pore clogger
    - Which formulas aren't acne safe?
    - how do i work out which product is congesting me
    - I pasted my whole shelf into a pore-clogging checker and it lit up red like a Christmas tree, even the stuff I've loved for years. Do I bin it all?
    - my whole family has used palmer's cocoa butter head to toe forever but i heard it's one of the worst things for blocking pores
    - Which types of product are the usual culprits for clogs? I use a rich balm, a wax for my waves and an oily primer, and something is guilty.
    - an influencer held up a list of 100 ingredients that supposedly suffocate your pores and now shopping takes me three hours
    - My pores fill up like potholes whenever I try something new, so I'd like to know what to steer clear of before I spend my birthday voucher.
    - Is isopropyl myristate really that clogging? One website says run for the hills and another one says it's harmless in a lotion.
    - got a hamper of buttery, oily creams from a client and i want to know which of them would gunk up my pores
    - how do i know if a product clogs pores
    - pore clogging ingredients
  answer: >-
    Heavy, oily formulas are the likeliest to clog pores: coconut oil, cocoa butter, thick balms and
    hair pomades. Choose light products labelled non-comedogenic or oil-free, and wash them off at
    night. Online ingredient lists are only a rough guide, so add one product at a time and watch
    your own skin.
  subject_id: pores

- id: urea
  question: What does urea do?
  phrasings:
    - what is urea
    - is urea cream good
    - can i use urea on my face
    - what percent urea should i get
    - what is urea for
    - urea cream on face?
    - 5% or 10% urea
    - is urea the same as pee
    - why does urea sting
    - What strength of urea is right for heels?
    - does urea hydrate or exfoliate
    - Can I use a urea lotion on bumpy arms?
    - is 20 percent urea too strong for my cheeks
    - Will urea soften rough elbows?
    - should i patch test eucerin urearepair
    - The cream has carbamide, also named urea, what it does?
    - Is urea a good ingredient for flaky areas?
    - can urea go on cracked or broken skin
    - What are the benefits of urea in a moisturizer?
    - I know urea from the fertiliser sacks on our farm, so imagine my surprise at finding it in my night cream. What's it doing there?
    - my dad's foot cream is 25% urea and it turned his hooves into baby feet, could that work on my dry forehead
    - Which percentage of urea goes where? The German chemist I visited on holiday had a whole wall of tubes with different numbers on.
    - rock climbing has made my elbows like sandpaper and someone at the wall told me to look for urea, never heard of it
    - I've tried glycerin and ceramides through this endless winter, and urea is next on my list if you think it's a sensible ingredient.
    - put on a urea lotion after gardening and every tiny scratch tingled like mad, is that just what the stuff does
    - My brother read my lotion label out loud and is telling everyone I rub urine on myself, so please explain what urea really is.
  answer: >-
    Urea draws water into the skin and softens rough, flaky areas. Up to 5% suits a dry face, and
    10% or more suits heels, elbows and bumpy arms. It can sting on broken skin, so patch test
    first.

- id: occlusives
  question: Are mineral oil and silicones bad for skin?
  phrasings:
    - should i avoid sulfates and silicones
    - are silicones bad for skin
    - is mineral oil bad
    - what are silicones
    - does dimethicone clog pores
    - what is an occlusive
    - is lanolin ok for lips
    - dimethicone safe?
    - do silicones suffocate skin
    - lanolin good or bad
    - Does paraffinum liquidum clog pores?
    - should i go silicone free for my face
    - What does dimethicone do in a moisturiser?
    - can people react to lanolin
    - How do occlusives keep water in the skin?
    - is the sheep wool grease in my balm ok to use
    - Oil made from petroleum in the cream is dangerous for skin?
    - are ingredients ending in cone something to avoid
    - Is liquid paraffin gentle enough for every day?
    - does cyclopentasiloxane trap dirt underneath
    - My yoga teacher says mineral oil is like wrapping your face in cling film, and it's second on the label of my favourite cream. Is she right?
    - i use silicone to seal bathtubs at work so seeing it in my face lotion kind of freaked me out, is it harmless
    - Should I patch test lanolin? Wool jumpers have never agreed with me and the tub I was given is practically pure sheep.
    - a video said every routine needs a humectant and an occlusive and i got the first bit but the second one lost me
    - My primer feels like silk because of all the silicones, but I keep hearing they block everything and I'm paying for it later.
    - We have used baby oil in our house for three generations, and now I learn that it is mineral oil and some people call that toxic.
    - every shampoo and serum shouts no silicones no mineral oil like they're poison, what did they ever do wrong
    - humectant emollient occlusive meaning
  answer: >-
    Cosmetic mineral oil and silicones, such as dimethicone, are safe, gentle and unlikely to clog
    pores. They're occlusives: they form a light seal that keeps water in the skin. Lanolin does the
    same, though some people react to it, so patch test.

- id: zinc-sulphur
  question: What do zinc and sulphur do for skin?
  phrasings:
    - does sulfur help spots
    - what does zinc do for skin
    - what does sulfur do
    - is sulphur good for spots
    - why is there zinc in my serum
    - is a sulfur mask good
    - sulfur for pimples?
    - why does sulphur stink
    - zinc pca benefits
    - is sulfur soap good
    - Does zinc in a serum cut down oil?
    - can a sulphur mask make you flake
    - Is zinc oxide soothing or just a sun filter?
    - does sulfur work as well as benzoyl peroxide
    - Do I need zinc in my routine at all?
    - how does sulphur dry out a spot
    - Cream with zinc is good for calm the face?
    - Is de la cruz sulfur ointment worth trying?
    - zinc or sulphur, which is better for an oily chin
    - What's the evidence for putting zinc on your skin?
    - My new mask smells like a volcano full of rotten eggs and my boyfriend has left the room. Is the sulphur at least doing something?
    - the bottle says niacinamide plus zinc 1% and i know the first one but what's the zinc in there for
    - Is the yellow sulphur bar any use? My grandpa has washed with it since the army and keeps posting them to me.
    - We have tubs of zinc nappy cream left now the twins are toilet trained, and I read that the zinc calms adult faces as well.
    - salicylic was sold out so the shop guy handed me a sulfur lotion and said same difference, what does that one do
    - After a week at some hot springs in Iceland my forehead was less greasy, and I'm wondering if sulphur products would have the same effect.
    - I keep seeing zinc on everything from my sunblock to my toner and would love to know why a metal is good for a face.
  answer: >-
    On the skin, zinc is soothing and may reduce oil a little, and zinc oxide is a sunscreen filter.
    Sulphur absorbs oil and gently dries mild spots, though it smells and can cause flaking. Both
    are optional; salicylic acid and benzoyl peroxide have better evidence for spots.

- id: hypochlorous-acid
  question: What does hypochlorous acid spray do?
  phrasings:
    - hypochlorous acid
    - hocl spray
    - hypochlorous for spots
    - antibacterial face mist
    - gym face spray
    - is hypochlorous safe
    - is hypochlorous spray worth buying
    - can hypochlorous spray replace washing my face
    - when do i use hypochlorous acid in my routine
    - does hypochlorous acid exfoliate
    - can teens use hypochlorous mist
    - why does my hypochlorous spray smell like a pool
    - can i use hypochlorous acid every day
    - does hypochlorous acid go before moisturiser
    - does hypochlorous spray expire
    - will hypochlorous mist stop sweat breakouts
    - is hypochlorous acid the same as bleach
    - is hypochlorous ok on sensitive skin
    - do i rinse off hypochlorous spray
    - does hypochlorous acid calm redness
    - everyone on my team sprays their face with some acid mist after training, what is it
    - there is no time to wash after pe so would a hypochlorous spray help
    - i keep getting adverts for hypochlorous acid and cannot tell if it is just a fad
    - i use a vitamin serum in the morning and wonder where hypochlorous spray fits
    - my bottle of hypochlorous has sat on a sunny windowsill for months, is it still good
    - the word acid puts me off but people say this hypochlorous stuff is really gentle
    - my friend mists her face with an antibacterial spray on flights and says it stops spots
    - i picked up a hypochlorous spray at the chemist and need to know how to use it
  answer: >-
    Hypochlorous acid is a mild antibacterial that your body also makes, and despite the name it
    doesn't exfoliate. Sprays may calm skin and help a little after sweating, but evidence for spots
    is limited, so they're optional and don't replace washing. Use one made for faces, with your
    eyes shut, and let it dry before moisturiser. It weakens with light and time, and can cancel out
    vitamin C.

- id: retinal
  question: What's the difference between retinol and retinal?
  phrasings:
    - retinal or retinol
    - what is retinaldehyde
    - types of retinoids
    - is retinal stronger
    - retinyl palmitate
    - retinoid vs retinol
    - is retinal with an a different from retinol
    - which works faster, retinal or retinol
    - are retinoids and retinol the same thing
    - should a beginner pick retinol or retinal
    - does retinal irritate more than retinol
    - what strength of retinal should i start on
    - can i switch from retinol to retinal
    - what is the weakest form of vitamin a
    - do retinoids thin the skin
    - can i use retinal and retinol together
    - how do the vitamin a creams rank in strength
    - is retinaldehyde worth the extra money
    - is it a myth that retinol thins your skin
    - what does retinal do
    - i thought retinal was a typo on the bottle but apparently it is its own ingredient
    - i have finished my first retinol and wonder whether retinal is the next step up
    - the shop had retinol, retinal and retinyl something and i left confused
    - my aunt says years of vitamin a cream will wear my skin thin, is that so
    - a video claimed retinal is many times faster than retinol and i want to check
    - my night cream lists retinyl palmitate so does that count as real retinol
    - the retinal serum has a much lower percentage than the retinol, does that make it weaker
    - people use the words retinoid and retinol as if they mean the same and i am lost
    - difference between retinol and retinal
  answer: >-
    These similar-sounding ingredients are all forms of vitamin A, and they differ mainly in
    strength. Every form can cause dryness, peeling and sun sensitivity, so I don't coach any of
    them at 18 or under. Young skin does well with a gentle cleanser, moisturiser and daily
    sunscreen. If spots are the reason you're asking, a pharmacist can suggest something that suits
    your age.
  adult_answer: >-
    Retinol and retinal are both retinoids, forms of vitamin A. Retinal is a step closer to the form
    that skin uses, so it works faster and may irritate more; retinyl esters are the weakest. None
    thins your skin, despite early peeling. Choose one, around 0.2% retinol or 0.05% retinal, two
    nights a week, with moisturiser and daily sunscreen. Avoid them all if you're pregnant, trying
    or breastfeeding.
  subject_id: retinol
  is_suggested: false

- id: pdrn
  question: What are PDRN and exosomes in skincare?
  phrasings:
    - pdrn serum
    - salmon dna skincare
    - exosome cream
    - stem cell cream
    - growth factor serum
    - does pdrn work
    - what does pdrn stand for
    - is pdrn really made from salmon
    - is salmon dna cream worth the money
    - do teenagers need pdrn
    - are exosomes in skincare proven
    - is vegan pdrn any different
    - do plant stem cells do anything for skin
    - what is egf in a serum
    - is pdrn better than a normal moisturiser
    - who should avoid salmon serums
    - does pdrn repair your skin
    - what is that pink korean salmon serum
    - are polynucleotide creams just hype
    - is there any research behind pdrn masks
    - every korean brand suddenly has a pdrn product and i do not know what it is
    - my friend says she puts fish dna on her face and i thought she was joking
    - i saw an exosome serum that costs a fortune and wondered if it could be worth it
    - celebrities keep talking about salmon skincare, does the cream version do anything
    - i got a pdrn sheet mask as a free sample and want to know what to expect
    - the label promises stem cell renewal which sounds too good to be true
    - i am saving up for the viral salmon ampoule but is my usual cream just as good
    - people online say growth factors are the future of skincare, is there evidence
  answer: >-
    PDRN is made of DNA fragments, usually from salmon, and is sold to repair and plump skin. Most
    research is on medical treatments rather than creams, so there's little evidence that a serum
    does more than moisturise. The same goes for exosomes, growth factors and stem cell creams.
    They're expensive, and young skin doesn't need them. Patch test any you try, and skip PDRN with
    a fish allergy.

- id: antioxidants
  question: What do ferulic acid and vitamin E do?
  phrasings:
    - ferulic acid
    - vitamin e oil
    - what are antioxidants
    - resveratrol serum
    - q10 cream
    - what is tocopherol
    - why is ferulic acid added to serums
    - does ferulic acid exfoliate
    - do i need an antioxidant serum
    - is vitamin e good for my face
    - can i put a vitamin e capsule on my skin
    - does vitamin e oil clog pores
    - what do antioxidants do for skin
    - what are free radicals
    - is coenzyme q10 useful in a cream
    - do antioxidants replace sunscreen
    - does vitamin e really fade scars
    - is a serum with ferulic better than one without
    - when should i apply antioxidants
    - what does resveratrol do in skincare
    - my serum says c plus e plus ferulic and i only understand the first part
    - my gran squeezes vitamin e capsules onto her face and says i should too
    - adverts keep mentioning free radicals and antioxidants and i never know what they mean
    - the version with ferulic acid costs double so i want to know what it adds
    - i noticed tocopherol in nearly all my creams and wondered why it is there
    - i avoid exfoliating acids so is the ferulic one in my moisturiser a problem
    - my mum's day cream has q10 written on the lid, does that do anything
    - i already wear sunscreen every day and wonder whether antioxidants would add much
    - does vitamin e oil help skin
    - what are antioxidants in skincare
    - What does an antioxidant serum do for your face?
    - does vitamin e help scars
  answer: >-
    Ferulic acid, vitamin E, resveratrol and coenzyme Q10 are antioxidants, which help limit
    everyday damage from sun and pollution. Ferulic acid doesn't exfoliate: it's added to keep
    vitamin C stable and help it work. Vitamin E also softens skin, though the pure oil can clog
    pores or irritate, and it doesn't remove scars. All are optional extras, worn under sunscreen
    and never instead of it.
  subject_id: serum

- id: waxing-with-actives
  question: Can I wax while using active skincare?
  phrasings:
    - waxing on retinol
    - wax with actives
    - retinol before brow wax
    - acids before waxing
    - threading on retinol
    - exfoliants and waxing
    - how long before a wax should i stop retinol
    - can i wax my lip if i use salicylic acid
    - when can i restart actives after waxing
    - why does the salon ask about my skincare
    - can wax lift skin when you use acids
    - is tweezing safer than waxing with retinoids
    - should i pause benzoyl peroxide before waxing
    - can i get my brows waxed while using glycolic acid
    - do spot treatments make waxing risky
    - is sugaring ok if i use retinal
    - which products should i stop before a facial wax
    - can i use wax strips while on exfoliating toner
    - should i tell my waxer about my serums
    - does retinol make skin too fragile to wax
    - i have a brow wax booked on friday and i used my retinol last night
    - the form at the salon asked whether i use acids and i wondered why it matters
    - i waxed my upper lip today so when can my spot treatment go back on
    - i use an exfoliating serum most nights and want to try face wax strips
    - my friend warned me never to mix waxing with vitamin a creams, is she right
    - i do not want to stop my actives, so is there another way to tidy my brows
    - my beautician said to pause some products first but i forgot for how many days
    - i only put my treatment on my cheeks, can i still have my eyebrows waxed
  answer: >-
    Exfoliating and spot-treating products can make skin fragile, so wax may lift a layer of it
    along with the hair. Keep shop-bought treatments off the area for about a week before waxing and
    a few days after, and tell your beautician what you use. Tweezing or trimming is gentler. If you
    use anything prescribed for your skin, don't wax until you've asked the prescriber.
  adult_note: >-
    Retinol and exfoliating acids are the main ones to pause.
  is_suggested: false

- id: leave-on-exfoliants
  question: Do I rinse off an exfoliant or leave it on?
  phrasings:
    - rinse off exfoliant
    - leave on bha
    - wash off acid
    - exfoliating pads rinse
    - leave-on or wash-off
    - rinse exfoliating toner
    - do i wash my face after a liquid exfoliant
    - does a chemical exfoliant stay on overnight
    - should i rinse after using exfoliating pads
    - is a leave on exfoliant stronger than a wash
    - do you wash off salicylic acid serum
    - how long does an enzyme exfoliant stay on
    - can i moisturise straight over a liquid exfoliant
    - am i meant to rinse off my pha toner
    - will leaving an exfoliating mask on longer work better
    - which exfoliants need washing off
    - is a rinse off exfoliant better for sensitive skin
    - can i sleep with bha on my face
    - do acid toners need water afterwards
    - should glycolic toner be rinsed
    - i just swiped on my new exfoliating liquid and do not know if it has to come off
    - i threw away the box and cannot remember whether this exfoliant is a leave on one
    - i have been rinsing my bha straight off and my friend says that wastes it
    - the pads leave my face a bit tacky so should i splash it with water afterwards
    - i am choosing between an exfoliating wash and a toner that stays on all night
    - my exfoliating mask says five minutes but i wondered about keeping it on until morning
    - one of my acids says rinse and the other does not, why are they different
    - this is my first chemical exfoliant and i am unsure what to do once it is on
  answer: >-
    The type of exfoliant decides, so follow its label. Washes, scrubs, masks and anything called a
    peel are rinsed off after the stated time, and longer only irritates. Exfoliating toners, pads
    and serums usually stay on, followed by moisturiser. A wash-off one is gentlest, and the better
    choice for young or sensitive skin. Use just one, wear sunscreen, and rinse straight away if it
    burns.
  adult_note: >-
    Low-strength glycolic or lactic acid toners are leave-on products, best used at night.
  subject_id: exfoliation

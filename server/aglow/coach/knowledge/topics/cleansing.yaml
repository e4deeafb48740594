- id: wash-how
  question: How do I wash my face properly?
  keywords: [wash, cleanser, pat, flannel, air dry, clean my face, towel dry]
  phrasings:
    - right way to cleanse
    - how long should i rub cleanser in
    - am i washing my face wrong
    - face washing technique
    - 60 second cleansing rule
    - do i wet my face before cleanser
    - hands or flannel to wash face
    - whats the best way to wash my face
    - how should i be cleansing
    - steps to washing your face
    - how do i use cleanser
    - should i scrub hard when washing
    - how do i clean my face
    - proper face washing method
    - do i wash my neck too
    - should i use my hands to cleanse
    - how do i rinse properly
    - am i meant to lather cleanser first
    - whats the correct way to wash ur face
    - how long do u actually rub the face wash in for
    - how long should i wash my face for
  answer: >-
    Wash your hands, wet your face with lukewarm water, and massage a gentle cleanser in with your
    fingertips for 30 to 60 seconds, including your hairline and jaw. Rinse well, pat dry with a
    clean towel instead of rubbing, and moisturise while your skin is still a little damp. It should
    feel comfortable afterwards, never tight or squeaky.
  subject_id: cleansing

- id: wash-frequency
  question: How often should I wash my face?
  keywords: [wash, cleanser]
  phrasings:
    - how many times a day should i cleanse
    - is washing my face three times a day too much
    - is once a day enough to wash my face
    - can you over wash your face
    - should i wash my face twice a day
    - does washing more help with spots
    - do i need to cleanse every day
    - how often do i need to cleanse
    - how many times should i wash my face
    - is washing your face too much bad
    - should i wash my face at lunchtime too
    - do i wash my face morning and night
    - can i wash my face just at night
    - is twice daily cleansing too much
    - i wash my face five times a day
    - how often should i use face wash
    - should i wash my face when i get home from school
    - do oily people need to wash more often
    - is it bad to only wash my face once a day
    - can overwashing cause spots
    - is it ok to not wash my face some days
    - is washing my face 4x a day bad
    - how many times should i be cleansing daily
    - should oily people cleanse more often
    - twice daily cleansing necessary or excessive
    - i wash my face every time it feels greasy like 6 times bad
    - face washing once or twice per day
    - should i wash my face after eating greasy food
  answer: >-
    Twice a day is right for most people: morning and night with a gentle cleanser, plus a rinse
    after heavy sweating. If you only wash once, make it at night. Washing more often strips the
    skin and can make dryness, irritation and spots worse, since spots aren't caused by dirt.
  subject_id: cleansing
  skin_note_id: cleanser

- id: wash-morning
  question: Do I need cleanser in the morning?
  keywords: [wash, cleanser, rinse, water, splash]
  phrasings:
    - can i just use water in the morning
    - is it ok to only rinse my face when i wake up
    - should i wash my face in the morning if i did it at night
    - is water alone enough to clean my face
    - can i wash my face with only water
    - skip morning face wash
    - do i have to wash my face in the morning
    - is just water ok in the morning
    - should i use face wash when i wake up
    - can i just splash my face with water
    - is it bad to skip cleanser in the morning
    - do i even need a cleanser or is water fine
    - do i need face wash in the morning if i cleansed before bed
    - is a splash of water enough in the mornings
    - is cleanser required on waking or will a rinse suffice
  answer: >-
    In the morning, a rinse with lukewarm water is enough for dry or sensitive skin, while oily or
    spot-prone skin usually prefers a gentle cleanser. At night, everyone needs cleanser, because
    water alone doesn't remove sunscreen, make-up or the day's oil. Either way, follow with
    moisturiser.
  subject_id: cleansing
  skin_note_id: cleanser

- id: cleanser-choice
  question: Which cleanser should I use?
  keywords: [cleanser, wash my face with]
  phrasings:
    - best face wash for oily skin
    - what cleanser is good for dry skin
    - gel or cream cleanser
    - what to look for in a face wash
    - good face wash for spots
    - cleanser for sensitive skin
    - what kind of cleanser for combination skin
    - does cleanser ph matter
    - what does a cleanser do
    - what face wash should i get
    - how do i pick a cleanser
    - recommend a type of cleanser
    - whats a good gentle cleanser
    - which face wash is best for teenagers
    - is a foam or gel face wash better
    - what should i wash my face with
    - best cleanser for acne prone skin
    - what sort of cleanser suits my skin
    - milk cleanser or foam
    - foaming or hydrating cleanser
    - what does a gentle cleanser mean
    - should my cleanser have salicylic acid
    - is a cream cleanser ok for oily skin
    - do i need a special face wash for acne
    - should cleanser foam
    - does it matter which face wash i use
    - what type of facewash shd i get for greasy skin
    - is it better to use a foaming cleanser or a hydrating one
    - need a cleanser that wont dry me out
    - what face wash for spotty oily skin
    - what should i look for in a face wash
    - best cleanser for a beginner
    - there are so many face washes which type do i want
  answer: >-
    Choose a gentle, fragrance-free cleanser that leaves your skin comfortable, not tight. Gel or
    foaming cleansers suit oily skin, while cream or milk cleansers suit dry or sensitive skin. If
    you get spots, one with salicylic acid can help. Avoid gritty scrubs and ordinary soap, and
    don't spend much, since it's only on your face for a minute.
  subject_id: cleansing
  skin_note_id: cleanser

- id: double-cleansing
  question: What is double cleansing?
  keywords:
    - double
    - balm
    - oil cleanser
    - twice
    - remove sunscreen
    - sunscreen off
    - waterproof
    - two cleansers
    - wash off
  phrasings:
    - do i need to double cleanse
    - should i use an oil cleanser first
    - is cleansing balm worth it
    - oil cleansing on oily skin
    - should i cleanse twice in a row at night
    - how to get sunscreen off properly
    - how to remove waterproof sunscreen
    - is double cleansing worth it
    - how do i double cleanse
    - do i need two cleansers
    - what does an oil cleanser do
    - should i double cleanse in the morning
    - will cleansing oil break me out
    - do i need to wash off sunscreen at night
    - is double cleansing necessary if i dont wear makeup
    - whats an oil cleanser
    - wat is the point of cleansing twice
    - do i have to double cleanse if all i wear is spf
    - best way to take sunscreen off at night
    - how do i wash off spf properly
  answer: >-
    Double cleansing means using an oil cleanser, balm or micellar water first, to dissolve make-up
    and water-resistant sunscreen, then your usual gentle water-based cleanser. It's only for the
    evening, and only worthwhile on days you wear those. Otherwise one cleanse is enough. It suits
    oily skin too, as long as you rinse well.
  subject_id: cleansing

- id: water-temperature
  question: Should I wash with hot or cold water?
  keywords: [hot water, cold water, temperature, shower, warm, lukewarm, boiling]
  phrasings:
    - is hot water bad for my face
    - does cold water close pores
    - what temperature water for washing face
    - are cold showers good for skin
    - warm or cold water for face
    - is cold water better for your face
    - should i use warm water to cleanse
    - does hot water damage skin
    - is splashing cold water on my face good
    - how hot should the water be
    - do long hot showers dry out skin
    - should i rinse with cold water at the end
    - are boiling showers bad for my face
    - should i wash my face in the shower or at the sink
    - is it ok to wash my face in the shower
    - cold or warm water when washing face
    - i take boiling showers is that hurting my face
    - does splashing cold water tighten pores
    - ought the water to be warm or cool when i cleanse
    - i like my water really hot does it matter for my face
  answer: >-
    Lukewarm water is best for your face. Hot water strips the skin's natural oils and leaves it dry
    and red, while cold water doesn't clean as well. Pores don't open or close with temperature,
    though a cool splash can briefly ease puffiness. Washing your face in the shower is fine: turn
    the heat down, do it after rinsing out conditioner, and moisturise straight away.
  subject_id: cleansing

- id: bar-soap
  question: Can I use soap on my face?
  keywords: [soap, body wash, shower gel, shampoo, 3 in 1, ran out, bar]
  phrasings:
    - is bar soap bad for your face
    - can i use body wash on my face
    - i wash my face with shower gel is that ok
    - can i use shampoo as face wash
    - is hand soap ok for face
    - 3 in 1 on my face
    - i ran out of cleanser what can i use
    - is normal soap ok for my face
    - i use regular soap on my face is that bad
    - soap vs cleanser
    - whats wrong with washing my face with soap
    - can i wash my face with a bar
    - is antibacterial soap good for spots
    - is it fine to use the same wash for my face and body
    - all we have at home is bar soap
  answer: >-
    Soap is best kept off your face. Ordinary bar soap, shower gel and shampoo are harsher than
    facial skin likes, and they strip its barrier, leaving it tight, dry or irritated. A basic
    gentle cleanser costs about the same, and soap-free cleansing bars are fine too. If you've run
    out, lukewarm water will do for a day or two.
  subject_id: cleansing

- id: micellar-water
  question: What is micellar water for?
  keywords: [micellar, wipe]
  phrasings:
    - do i need to rinse off micellar water
    - can micellar water replace cleanser
    - is micellar water good
    - are face wipes bad
    - can i just use makeup wipes
    - are baby wipes ok for my face
    - cleansing wipes instead of washing
    - how do i use micellar water
    - is micellar water enough on its own
    - are cleansing wipes ok every day
    - micellar water vs face wash
    - do makeup wipes really clean your skin
    - should i stop using face wipes
    - are makeup wipes enough to clean my face
    - can i just do micellar n go to bed
    - are face wipes ok for when im feeling lazy
  answer: >-
    Micellar water is a mild cleanser that lifts make-up, sunscreen and oil onto a cotton pad. It's
    handy as a first step or when there's no sink, though rinsing or following with your usual
    cleanser is better. Face wipes mostly smear things around and the rubbing can irritate, so keep
    them for emergencies.
  subject_id: cleansing

- id: tight-after-washing
  question: Why does my skin feel tight after washing?
  keywords: [tight, squeaky, stiff, cleanser, stretched, stripped, harsh]
  phrasings:
    - face feels squeaky clean is that good
    - my cleanser dries me out
    - skin is stiff after cleansing
    - face wash leaves my skin dry
    - my face feels stretched after a shower
    - my skin feels tight after cleansing
    - why is my face so dry after i wash it
    - is tight skin after washing normal
    - face feels stripped after my cleanser
    - is my face wash too harsh
    - face feels super tight after i wash it
    - after cleansing my skin feels two sizes too small
  answer: >-
    Tightness means the wash has stripped your skin's natural oils, not that it's extra clean.
    Switch to a gentle, fragrance-free cream or non-foaming cleanser, use lukewarm water, and keep
    it under a minute. Pat dry and apply moisturiser while your skin is still damp. In the morning,
    plain water may be enough.
  subject_id: cleansing

- id: hard-water
  question: Does hard water affect my skin?
  keywords: [hard water, tap water, shower filter, bottled, limescale]
  phrasings:
    - is tap water bad for my face
    - do i need a shower filter
    - skin got worse since i moved house water
    - should i wash with bottled water
    - limescale water and dry skin
  answer: >-
    Hard water can leave a little residue that makes some skin feel dry or tight, but tap water is
    fine for most people. Use a soap-free cleanser, keep showers short and lukewarm, and moisturise
    straight afterwards. Shower filters don't really soften water, and bottled water isn't needed.
  is_suggested: false

- id: cleansing-tools
  question: Do I need a cleansing brush?
  keywords: [cleansing brush, face brush, scrubber, loofah, washcloth, konjac, cotton pad]
  phrasings:
    - are silicone face scrubbers good
    - is an electric face brush worth it
    - can i use a loofah on my face
    - should i use a washcloth
    - konjac sponge any good
    - are cotton pads better than hands
  answer: >-
    Clean fingertips do the job and are the gentlest option. Brushes and loofahs easily
    over-exfoliate and can harbour bacteria. If you like a soft washcloth or silicone scrubber, use
    light pressure, no more than a couple of times a week, and use a freshly washed one each time.
    Keep tools off sore spots.
  subject_id: cleansing

- id: toner
  question: Do I need a toner?
  keywords: [toner, essence, witch hazel, rose water, mist, astringent]
  phrasings:
    - what does toner do
    - is toner necessary
    - how do i use toner
    - what is an essence
    - is witch hazel good for skin
    - is rose water good for my face
    - are face mists useful
    - which toner for oily skin
    - is astringent bad
    - is toner worth it
    - what is toner for
    - should i add a toner
    - can i skip toner
    - what are the benefits of toner
    - when do i use toner
    - how often should i tone
    - toner vs essence
    - do i apply toner with a cotton pad or my hands
    - whats the point of toner
    - my sister says i need a toner do i
    - does toner go on with a cotton pad or hands
    - toner yay or nay
    - what does toner even do lol
    - is toner the same as micellar water
  answer: >-
    Toner is optional. A hydrating toner, essence or mist adds a light layer of moisture after
    cleansing and before moisturiser, which is pleasant but not essential. If you want one, choose
    alcohol-free and fragrance-free, and pat it on with your hands. Astringents, including much
    witch hazel, can dry and irritate, and rose water is mostly a nice smell. Unlike micellar water,
    it isn't a cleanser.
  subject_id: toner

- id: serums
  question: What does a serum do?
  keywords: [serum]
  phrasings:
    - do i need a serum
    - which serum should i get
    - difference between serum and moisturiser
    - how do i apply serum
    - can serum replace moisturiser
    - best first serum for a beginner
    - what is a serum
    - are serums worth it
    - what are serums for
    - when should i use serum
    - how do i choose a serum
    - should i add a serum to my routine
    - is serum necessary
    - how many serums can i use
    - are serums just marketing
    - do serums really work
    - are serums actually necessary or just marketing
    - which serum is best for hydration
    - serum underneath the moisturiser or on top of it
    - explain serums to me like im five
  answer: >-
    A serum is a light, concentrated product aimed at one goal, and it's optional. Niacinamide helps
    with oil and marks, and hyaluronic acid with dehydration. Pat two or three drops on after
    cleansing and before moisturiser, which it doesn't replace. One serum is plenty, and it's only
    worth adding once the basics are a habit.
  subject_id: serum

- id: moisturiser-why
  question: Do I really need moisturiser?
  keywords: [moisturiser]
  phrasings:
    - what does moisturiser do
    - why should i moisturise
    - does skin get dependent on moisturiser
    - when do i put moisturiser on
    - should i moisturise on damp skin
    - how to apply moisturiser
    - moisturise morning and night or just once
    - is moisturiser necessary
    - what is the point of moisturising
    - what happens if i dont moisturise
    - do i have to moisturise every day
    - should i moisturise after washing
    - is it bad to moisturise too much
    - benefits of moisturiser
    - should i moisturise at night
    - how many times a day should i use moisturiser
    - what is moisturiser for
    - do teenagers need moisturiser
    - do i need to moisturise in summer
    - should i moisturise on wet or dry skin
    - is once a day enough for moisturiser
    - do i moisturise even if my skin feels fine
    - whats moisturizer even for
    - is it ok to moisturise 3 times a day
    - what would happen if i just never moisturised
    - why is moisturiser such a big deal
    - what does moisturiser actually do
    - can i skip moisturiser
    - do guys need to moisturise
  answer: >-
    Almost everyone benefits from moisturiser. It holds water in the skin and supports its barrier,
    so it stays smooth and is less easily irritated. Apply it twice a day, morning and night,
    straight after washing while your skin is slightly damp. It doesn't make skin lazy or dependent.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: moisturiser-choice
  question: Which moisturiser should I use?
  keywords: [moisturiser, night cream, day cream, humectant, emollient]
  phrasings:
    - best moisturiser for dry skin
    - gel or cream moisturiser
    - what to look for in a face cream
    - good moisturiser for sensitive skin
    - what moisturiser for combination skin
    - my moisturiser feels too heavy
    - humectant emollient occlusive meaning
    - what moisturiser should i buy
    - how do i pick a moisturiser
    - recommend a good moisturiser
    - what kind of moisturiser suits my skin
    - is lotion or cream better
    - what ingredients should a moisturiser have
    - which type of face cream is best
    - lightweight or rich moisturiser
    - what type of moisturiser is good for very dry skin
    - suggest a moisturiser for dry skin
    - which cream for dry cheeks
    - whats the best moisturiser
    - is gel moisturiser enough
    - what is a good light moisturiser
    - which moisturiser for a teenager
    - what makes a good moisturiser
    - can you suggest a type of moisturiser for really dry skin
    - moisturiser for combination skin
    - gel moisturiser or cream how do i decide
    - lightweight moisturiser ideas
  answer: >-
    Match the texture to your skin: a light gel or lotion for oily skin, and a richer cream for dry
    skin. Look for fragrance-free, with glycerin or hyaluronic acid to draw in water and ceramides
    to support the barrier. Choose non-comedogenic if you get spots. The same moisturiser works day
    and night, so a separate night cream is optional.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: moisturiser-oily
  question: Do I need moisturiser if my skin is oily?
  keywords: [moisturiser, cream]
  phrasings:
    - should oily skin moisturise
    - wont moisturiser make me greasier
    - best moisturiser for oily skin
    - does moisturiser cause spots
    - should i moisturise if i have acne
    - my face is already greasy why add cream
    - moisturiser that wont clog pores
    - can oily skin skip moisturiser
    - do i still moisturise if my face is greasy
    - will moisturiser make my acne worse
    - moisturiser makes my face oily
    - what moisturiser for acne prone skin
    - is moisturiser bad for oily skin
    - oil free moisturiser for spots
    - does not moisturising make you oilier
    - my skins already an oil slick so can i skip moisturiser
    - thanks also do i need moisturiser if im oily
    - will a moisturizer make my pimples worse
    - oily skin moisturiser more oil
    - putting cream on oily skin seems backwards
  answer: >-
    Oily skin still needs moisturiser. Oil and water are different things, so it can still be
    dehydrated, especially if you use spot treatments. Choose a lightweight, oil-free gel or lotion
    labelled non-comedogenic, which won't clog pores, and use a thin layer. On humid mornings, a
    hydrating sunscreen may be all the moisturiser you need.
  subject_id: moisturiser

- id: body-lotion-face
  question: Can I use body lotion on my face?
  keywords: [body lotion, body moisturiser, hand cream, baby lotion, body butter]
  phrasings:
    - is hand cream ok on my face
    - body moisturiser vs face moisturiser
    - can i use the same cream for face and body
    - is baby lotion good for face
    - can i put body butter on my face
  answer: >-
    Body lotion is fine on your face only if it's plain, light and fragrance-free. Many body lotions
    and hand creams are thicker and scented, though, so they can clog pores or irritate your face.
    If you get spots or have sensitive skin, use a non-comedogenic face moisturiser instead. Face
    moisturiser on the body is always fine.

- id: face-oils
  question: Should I use a face oil?
  keywords:
    - face oil
    - coconut
    - olive
    - jojoba
    - rosehip
    - squalane
    - argan
    - tallow
    - shea
    - oil
    - vitamin e
  phrasings:
    - is coconut oil good for my face
    - can i use olive oil as moisturiser
    - is jojoba oil good for skin
    - what does rosehip oil do
    - does face oil go before or after moisturiser
    - what is squalane
    - is argan oil good for face
    - is beef tallow good for skin
    - shea butter on face
    - are facial oils good
    - can i put coconut oil on my skin
    - do oils clog pores
    - which oil is best for my face
    - is face oil ok for oily skin
    - should i use oil instead of moisturiser
    - is castor oil good for skin
    - does vitamin e oil help skin
    - is it a bad idea to put coconut oil on my face overnight
    - is jojoba okay for oily skin
    - my grandma uses olive oil on her face should i copy her
    - is rosehip oil any good
  answer: >-
    Face oils are optional. They soften dry skin and seal in moisture but don't add water, so press
    two or three drops on after moisturiser. Squalane, jojoba and rosehip are light and usually well
    tolerated. Coconut oil, olive oil, tallow and heavy butters can clog pores or irritate, so keep
    them off spot-prone skin, and patch test any oil first.

- id: slugging
  question: What is slugging?
  keywords: [slugging, petroleum jelly]
  phrasings:
    - should i put vaseline on my face
    - is petroleum jelly good for skin
    - does vaseline clog pores
    - can i slug with acne
    - sleeping with petroleum jelly on my face
    - is slugging good for you
    - how do i slug
    - is it ok to use vaseline as moisturiser
    - can i leave vaseline on overnight
    - does slugging cause breakouts
    - what does vaseline do for your face
    - thoughts on slugging
    - can i put a layer of vaseline over my night cream
  answer: >-
    Slugging is spreading a thin layer of petroleum jelly over your moisturiser at night to seal in
    water. It works well for very dry or chapped skin. It can trap oil and sweat, so skip it if
    you're oily or prone to spots, and never put it over strong treatments. A pea-sized amount on
    dry patches is enough.

- id: exfoliation
  question: How often should I exfoliate?
  keywords: [exfoliate, dead skin]
  phrasings:
    - do i need to exfoliate
    - can i exfoliate every day
    - how to get rid of dead skin
    - how do i exfoliate my face
    - should i exfoliate morning or night
    - how many times a week to exfoliate
    - exfoliate before or after cleansing
    - should i be exfoliating
    - what is exfoliation
    - whats the best way to exfoliate
    - is exfoliating good for your skin
    - is it bad to exfoliate daily
    - when should i exfoliate
    - is twice a week too much exfoliation
    - how to exfoliate sensitive skin
    - benefits of exfoliating
    - can i exfoliate if i have spots
    - is it ok to exfoliate with acne
    - how do i know if i need to exfoliate
    - should teenagers exfoliate
    - does exfoliating help with dullness
    - how often should oily skin exfoliate
    - should i exfoliate dry flaky skin
    - what do i do after exfoliating
    - can i exfoliate and shave on the same day
    - is exfoliating necessary
    - is it too much to exfoliate three times a week
    - whats a gentle way to buff off dead skin
    - can i exfoliate if i have pimples
    - how frequently is it advisable to exfoliate
    - do i hav to exfoliate or is it optional
    - exfoliating how many days a week
    - whats the gentlest way to exfoliate
    - which exfoliant is right for a beginner
    - how do i exfoliate
    - what does exfoliating do
    - what should i exfoliate with
  answer: >-
    Once or twice a week is plenty, and it's optional, because skin sheds dead cells by itself. Do
    it in the evening after cleansing, with something gentle such as a soft cloth or a mild
    exfoliant, then moisturise, and wear sunscreen the next day. Stinging, tightness or redness
    means you're overdoing it. Never exfoliate sunburnt or broken skin.
  subject_id: exfoliation
  skin_note_id: treatment

- id: scrubs
  question: Are face scrubs bad?
  keywords: [scrub, physical, chemical exfoliant, enzyme]
  phrasings:
    - physical vs chemical exfoliation
    - is apricot scrub ok
    - can i use a sugar scrub on my face
    - should i scrub my spots
    - scrub or acid which is better
    - what is a chemical exfoliant
    - are enzyme exfoliators gentle
    - coffee scrub for face
    - should i use a face scrub
    - are scrubs too harsh
    - is walnut scrub damaging
    - chemical or physical exfoliant
    - do scrubs cause micro tears
    - whats a gentle alternative to a scrub
    - are exfoliating gloves ok on the face
    - is that walnut scrub really that bad for you
    - whats the difference between a scrub and an acid
    - those gritty face scrubs good or bad
  answer: >-
    Rough scrubs with shell, sugar or salt scratch the skin and inflame spots, so they're best
    avoided. That's physical exfoliation. A chemical exfoliant loosens dead cells without rubbing
    and is usually gentler and more even; mild options include enzymes, PHAs and a salicylic acid
    wash. Whichever you choose, once or twice a week is enough.
  subject_id: exfoliation

- id: over-exfoliation
  question: I think I over-exfoliated. What now?
  keywords: [exfoliate, scrub, acid]
  phrasings:
    - i exfoliated too much
    - signs of over exfoliating
    - scrubbed too hard and my face is raw
    - used too many acids and my skin is shiny and tight
    - skin is sore after exfoliating
    - how to recover from over exfoliation
    - can you exfoliate too much
    - i overdid it with the exfoliant
    - my face stings from exfoliating
    - how do i know if im over exfoliating
    - my skin is red and burning after a scrub
    - i used my acid every day and now my face hurts
    - i went way too hard with the exfoliator and now everything stings
    - how can i tell if im exfoliating too much
    - signs of over exfoliation
  answer: >-
    Stop all scrubs, acids and other actives for at least two weeks. Wash with lukewarm water and a
    gentle cleanser, use a plain moisturiser with ceramides generously, and wear sunscreen.
    Tightness, shine, redness and stinging are signs of a stressed barrier and usually settle in
    that time. Then restart at once a week at most. If it blisters or worsens, ask a pharmacist.
  subject_id: barrier
  is_suggested: false

- id: face-masks
  question: Do face masks work?
  keywords: [mask, clay, charcoal]
  phrasings:
    - how often should i use a face mask
    - are sheet masks worth it
    - what does a clay mask do
    - are charcoal peel off masks bad
    - how long do i leave a mask on
    - which mask for oily skin
    - can i do a sheet mask every day
    - overnight sleeping mask good
    - are face masks good for your skin
    - which face mask should i use
    - do clay masks help pores
    - do sheet masks do anything
    - when do i use a mask in my routine
    - how many times a week can i mask
    - are mud masks good
    - should i wash my face after a mask
    - r clay masks good
    - how long do u keep a clay mask on
    - are face masks a waste of time
    - is there any real benefit to a weekly clay mask
    - do sheet masks actually do anything or just feel nice
  answer: >-
    Face masks are a pleasant extra with short-lived effects. A clay mask absorbs oil: use it once
    or twice a week for about ten minutes, and rinse before it cracks. Sheet masks hydrate for a few
    hours; leave one on for 15 minutes and follow with moisturiser. Skip peel-off masks, which tug
    at the skin. Your daily routine matters far more.
  subject_id: mask

- id: steaming
  question: Is steaming my face good for it?
  keywords: [steam, sauna, hot towel]
  phrasings:
    - does steam open pores
    - should i buy a facial steamer
    - is the sauna good for skin
    - hot towel on face benefits
    - are steam rooms good for spots
    - should i steam my face
    - does steaming help blackheads
    - how often can i steam
    - are face steamers worth it
    - is steaming bad for skin
    - does holding your face over hot water help
    - should i steam my face to open up my pores
    - does putting ur face over hot water help pores
  answer: >-
    Steam softens the skin for a short while, but it doesn't open pores or clear them out, and
    sweating in a sauna doesn't detox the skin. Heat can worsen redness and dryness. If you enjoy
    it, keep it to five or ten minutes once a week, stay well back from hot water, then rinse and
    moisturise.

- id: facials
  question: Are salon facials worth it?
  keywords: [salon, spa, aesthetician, get a facial]
  phrasings:
    - should i get a facial
    - how often to get a facial
    - what happens at a spa facial
    - do i need to see an aesthetician
    - how to do a facial at home
    - are facials worth it
  answer: >-
    A basic facial is relaxing and can leave skin hydrated for a few days, but it's not necessary,
    and your daily routine does far more. If you book one, choose a qualified beautician, ask for a
    gentle treatment, and avoid the week before a big event. At home, cleansing, a ten-minute mask,
    a light massage and moisturiser come close.

- id: shower-order
  question: Do I wash my face before or after I shower?
  keywords: [shower, brush teeth]
  phrasings:
    - skincare before or after a shower
    - should i brush my teeth before or after washing my face
    - do i do my routine after showering
    - should i moisturise after a shower
    - do i need to redo skincare after a second shower
  answer: >-
    Wash your face last: after brushing your teeth, and after rinsing out shampoo and conditioner,
    so that no residue stays on your skin. Then pat dry and apply moisturiser within a few minutes
    of the shower, while your skin is still damp. If you shower again in the daytime, reapply
    moisturiser and sunscreen.
  subject_id: cleansing

- id: face-towel
  question: Do I need a separate towel for my face?
  keywords: [towel, paper towel, air dry]
  phrasings:
    - should i use a separate towel for my face
    - how often to change my face towel
    - do i need a clean towel every time
    - how often should i swap my towel
    - should i air dry my face
    - do i dry my face with a towel
    - is it bad to rub my face with a towel
    - can i use the same towel for my face and body
    - can i dry my face with paper towels
    - should i let my face air dry
    - how often should i wash my face towel
    - is sharing a towel bad for skin
    - should i pat or rub my face dry
    - are disposable face towels better
    - can towels cause spots
  answer: >-
    Keep a separate, clean towel for your face, and swap it every two or three days, because damp,
    shared or body towels collect oil and bacteria. Pat gently instead of rubbing; a soft paper
    towel works too. Air-drying is fine as long as you moisturise while your skin is still a little
    damp.
  subject_id: hygiene

- id: moisturiser-how
  question: How do I apply moisturiser?
  keywords: [moisturiser, damp skin]
  phrasings:
    - should i moisturise on damp or dry skin
    - do i rub or pat moisturiser in
    - when should i put moisturiser on
    - how many times a day should i moisturise
    - should my face be wet when i apply products
    - do i need to moisturise at night too
    - should i apply cream in upward strokes
    - do i dry my face before moisturiser
    - how soon after washing should i moisturise
    - whats the right way to put on face cream
    - how often should i moisturise
  answer: >-
    Apply moisturiser twice a day, morning and night, within a few minutes of washing, while your
    skin is still slightly damp. Dot a blueberry-sized amount over your face and neck and smooth it
    in gently with clean fingers; the direction doesn't matter. In the morning, follow with
    sunscreen.
  subject_id: moisturiser
  skin_note_id: moisturiser

- id: night-cream
  question: Do I need separate day and night creams?
  keywords: [night cream, day cream, overnight mask, sleeping mask]
  phrasings:
    - do i need a separate night cream
    - day cream vs night cream
    - can i use the same moisturiser day and night
    - do i need different moisturisers for day and night
    - whats the difference between day cream and night cream
    - can i use the same moisturiser morning and night
    - is night cream necessary
    - can i wear night cream in the day
    - are overnight masks worth it
  answer: >-
    One plain moisturiser works for both day and night. Day creams are usually lighter and may
    contain SPF, while night creams and overnight masks are just richer, which only helps if your
    skin is dry. Whichever you use in the morning, follow it with sunscreen.
  subject_id: moisturiser

- id: heavy-moisturiser
  question: My moisturiser feels greasy. What should I do?
  keywords:
    - moisturiser sticky
    - moisturiser heavy
    - moisturiser oily
    - moisturiser sink
    - moisturiser sweat
    - moisturiser spot
  phrasings:
    - my moisturiser makes my face sticky
    - face cream feels too heavy
    - my moisturiser just sits on top of my skin
    - i hate the feeling of moisturiser
    - my face sweats after moisturising
    - can moisturiser clog my pores
  answer: >-
    A moisturiser that feels greasy or sticky is too rich for you, or you're using too much. Try
    half the amount on damp skin, and give it a few minutes. If it still sits on top or clogs your
    pores, switch to a lightweight, oil-free gel labelled non-comedogenic.
  subject_id: moisturiser

- id: mask-order
  question: Where does a face mask go in my routine?
  keywords: [mask]
  phrasings:
    - do i wash my face before or after a mask
    - should i rinse after a sheet mask
    - do i moisturise after a clay mask
    - can i sleep in a sheet mask
    - how long do i leave a face mask on
    - mask before or after shower
    - can i reuse a sheet mask
  answer: >-
    Use a mask after cleansing and before moisturiser. Rinse a clay mask off after about ten
    minutes, before it cracks. Take a sheet mask off after 15 minutes, pat in what's left without
    rinsing, and throw it away. Leaving either on longer only dries your skin.
  subject_id: mask

- id: serum-layering
  question: Can I use more than one serum?
  keywords: [two serums, three serums, multiple serums, layer serum, serum without]
  phrasings:
    - can i use two serums
    - how do i layer three serums
    - how many serums is too many
    - which serum goes on first
    - can i use a serum without moisturiser
    - can i use different serums morning and night
  answer: >-
    One serum is enough for most people, and two is a sensible limit. Apply the thinner one first,
    wait about a minute, and always follow with moisturiser. If both are actives, use one in the
    morning and the other at night, and introduce them two weeks apart.
  subject_id: serum

- id: rinse-or-leave
  question: Which products do I rinse off?
  keywords: [rinse off, wash off, leave on]
  phrasings:
    - do i rinse off toner
    - do i wash off moisturiser in the morning
    - can i leave cleanser on as a mask
    - do you wash serum off
    - which products stay on the skin
    - should i leave moisturiser on overnight
    - do i rinse my face after serum
  answer: >-
    Rinse off cleansers, scrubs and clay masks, since they irritate if they're left on. Toner,
    serum, moisturiser and sunscreen all stay on until you next wash your face. In the morning, a
    rinse or a gentle cleanse removes what's left of the night's products.
  subject_id: routine

- id: cleanser-foam
  question: Does a cleanser need to foam?
  keywords: [foam, lather, two cleansers, different cleansers, bubbles]
  phrasings:
    - why does my cleanser not foam
    - my face wash doesnt lather is it working
    - is foaming cleanser bad
    - is it ok to use two different face washes
    - can i use a different cleanser morning and night
    - gel vs foam vs cream cleanser
  answer: >-
    A cleanser doesn't need to foam to clean. Foaming and gel cleansers remove more oil, so they
    suit oily skin, while cream ones are gentler on dry or sensitive skin. It's fine to own two,
    such as a mild one for mornings and a salicylic acid one for some evenings.
  subject_id: cleansing

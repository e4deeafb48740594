- id: sunscreen-why
  question: Do I need sunscreen every day?
  phrasings:
    - why is sunscreen so important
    - is spf really necessary
    - what does sunscreen do
    - can i skip sunscreen
    - should teenagers wear spf daily
    - why does everyone go on about spf
    - i never burn so do i need sunscreen
    - benefits of wearing sunscreen
    - should i wear sunscreen daily
    - do i really have to use spf
    - why do i need sunscreen
    - is it bad to not wear sunscreen
    - is daily sunscreen overkill
    - does sunscreen actually make a difference
    - do i have to put spf on every morning
    - whats the point of sunscreen
    - does the sun damage your skin
    - how do i protect my skin from the sun
    - do i need sunscreen just for school
    - do i have to wear spf every single day
    - is sunscreen needed every day
    - should i be wearing sunscreen
    - is it worth wearing spf if im only outside for ten minutes
    - whats the big deal with sunscreen
    - why is spf in my plan every day
    - does sunscreen prevent wrinkles
    - is sunscreen really the most important step
    - do men need sunscreen
    - will sunscreen help my skin look better
    - convince me to wear spf
    - what is the case for daily sunscreen
    - do i rlly have to wear spf every single day
    - is it worth wearing spf if i only walk to the bus stop
    - whats the big deal about sunscreen
    - is wearing spf every day not a bit extra
    - what is the case for daily sun protection
    - convince me sunscreen isnt pointless
    - do i need spf even on a normal school day
    - im only 15 do i really need spf
    - why is sunscreen such a big deal
    - what happens if i dont wear sunscreen
    - do teenagers need sunscreen
    - spf tips
    - sunscreen advice
    - do i need sunscreen daily
    - why wear spf
    - is sunscreen really necessary
    - what does sunblock do
    - benefits of sun cream
    - Why is everyone so obsessed with sunscreen?
    - do i need spf if i never burn
    - What does UV actually do to skin?
    - isn't sun cream only for the beach
    - Why is important the sun protector every day?
    - what happens if i never wear sunscreen
    - Do teenagers have to wear SPF every morning?
    - convince me to use sunblock
    - does sun damage build up without burning
    - what's the point of daily sun protection
    - I've only ever worn sun cream on holiday, and now I'm told it's an everyday thing like brushing teeth. Why?
    - my dad has never used spf in his life and says it's a marketing trick, why should i bother
    - Sunscreen is the step I always want to skip. Is it really so important on an ordinary Tuesday?
    - every skincare person online screams wear your spf like it's a religion, what's it actually doing for me
    - Do I honestly need it each day? I tan easily, never go red and don't have any skin problems.
    - trying to get my boyfriend to wear sunblock and need good reasons it matters
    - I cleanse and moisturise faithfully but have never seen why a normal day calls for sun protection as well.
  answer: >-
    Daily sunscreen is the most useful step in any routine. UV rays cause sunburn, darken marks and
    are behind most early skin ageing, and the damage adds up even when you don't burn. Use a
    broad-spectrum sunscreen of SPF 30 or more every morning, as your last skincare step, on your
    face, ears and neck. Reapply it every two hours outdoors.
  subject_id: sunscreen

- id: sunscreen-spf
  question: Which SPF should I use?
  phrasings:
    - spf 30 or 50
    - what does spf mean
    - is spf 15 enough
    - is spf 100 better
    - what factor sun cream
    - what does broad spectrum mean
    - uva vs uvb
    - what does pa+++ mean
    - what is the best sunscreen
    - what spf do i need
    - is spf 30 enough
    - is spf 50 better than 30
    - what number sunscreen for my face
    - which sunscreen should i buy
    - does a higher spf matter
    - what spf for every day
    - what is the lowest spf i should wear
    - whats the minimum spf
    - what spf should i wear daily
    - how high should my spf be
    - is spf 20 ok
    - is there much difference between spf 30 and 50
    - what do the uva stars mean
    - what spf for summer
    - which sunscreen is good for a teenager
    - what kind of sunscreen should go on my face
    - im very pale what spf should i take on holiday
    - is factor 30 high enough or should i go for 50
    - whats the minimum spf for everyday
    - what does the pa on my sunscreen mean
    - 30 or 50 spf for school
    - is spf 25 good enough
    - what is pa+++
    - Which sun protection factor should I wear daily?
    - is factor 100 much better than 50
    - What does broad spectrum mean on sunscreen?
    - what number do i need if i burn easily
    - Which factor of solar protection is correct?
    - what's the uva circle logo on the bottle
    - How much more does SPF 50 block than 30?
    - minimum spf for everyday
    - does a higher number really matter
    - what strength sunblock for a full day outside
    - I'm in the shop looking at 15, 30, 50 and 70 like it's a bingo card. Which number do I actually need?
    - my japanese sunscreen has a row of plus signs after pa and i've no idea what they're telling me
    - Is factor 50 nearly twice as strong as factor 30? It costs more and I want to know whether the jump is worth it.
    - found an spf 20 in the cupboard, is that high enough for normal days or do i need stronger
    - Which rays does the SPF number cover? I've heard one kind burns and the other ages you.
    - going hiking all day saturday and usually wear 30, should i go up a level
    - The label has a factor, some stars and the words broad spectrum, and I'd like help decoding the ratings.
    - which spf should i buy for everyday
  answer: >-
    Use at least SPF 30 every day, and SPF 50 for long spells outdoors or if you burn easily. SPF
    measures protection from UVB, the burning rays: 30 filters about 97% and 50 about 98%. Also look
    for "broad-spectrum", a UVA logo or PA+++, which covers the UVA rays that age skin. Applying
    enough matters more than a higher number: use two finger lengths for your face and neck.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-amount
  question: How much sunscreen should I use?
  phrasings:
    - how much spf for my face
    - what is the two finger rule
    - am i using enough sunscreen
    - how much sun cream for my body
    - do i put sunscreen on my ears and neck
    - how much sunscreen do i need
    - whats the right amount of spf
    - how many fingers of sunscreen
    - is a pea size enough sunscreen
    - how thick should i apply sun cream
    - how to put sunscreen on properly
    - how much sunblock to put on
    - should i put sunscreen on my neck and ears
    - how do i know i used enough spf
    - how much sunscreen does a face need
    - how much suncream are u meant to put on ur face
    - is a small dab of sunscreen enough for the whole face
    - how do i know if im putting on enough spf
    - what quantity of sunscreen does a face require
    - two fingers of spf seems like loads is that right
    - how generous should i be with sunscreen
    - how thick a layer of spf
    - how much sunscreen
    - two finger rule?
    - is a pea of spf enough
    - sunblock quantity for face
    - teaspoons of sun cream
    - How much SPF do I need for my face and neck?
    - how much sun lotion covers a whole body
    - Am I using too little sunscreen?
    - how many pumps of spf is right
    - What quantity of sun protector I must put?
    - does two fingers mean the full length of them
    - Is half a teaspoon really the right dose of sunscreen?
    - can i get away with a thin smear of sunblock
    - what size blob of sun cream
    - how do i measure out enough spf
    - Two whole fingers of sunscreen looks like enough to ice a cake. Do I really need that much for one face?
    - my spf was expensive so i use a tiny dot to make it last, is that enough to protect me
    - Packing for the beach and wondering about quantities. How much sun cream does one adult body need per coat?
    - i have small hands and a big forehead so does the finger measurement still give the right amount
    - What's the proper amount of sunblock? My wife uses a great dollop and I use about a lentil.
    - saw someone online put on three stripes of spf and someone else use a drop, how much is correct
    - I suspect I've been underapplying sunscreen for years and would like an easy way to get the dose right.
  answer: >-
    Use two finger lengths for your face and neck, which is about half a teaspoon. Most people apply
    far too little. Spread it evenly, including your ears, hairline and eyelids, about 15 minutes
    before you go out. For your whole body you need around six to eight teaspoons.
  subject_id: sunscreen

- id: sunscreen-reapply
  question: How often should I reapply sunscreen?
  phrasings:
    - do i need to reapply spf
    - how long does sunscreen last on skin
    - how to reapply sunscreen over makeup
    - is once a day enough for sunscreen
    - top up spf at school
    - do i reapply after swimming or sweating
    - when should i reapply sunscreen
    - does sunscreen last all day
    - how many hours does spf last
    - do i have to put sunscreen on again at lunch
    - does sunscreen wear off
    - how often do i put sunscreen on at the beach
    - how do i top up sunscreen during the day
    - is my morning spf still working in the afternoon
    - how often should i apply sunscreen
    - if i apply sunscreen in the morning does it still work later
    - when do i redo my sunscreen outside
    - how often to reapply when playing sport outdoors
    - does sunscreen wash off in the water
    - do i need to reapply indoors
    - how do i reapply spf at work
    - do i need to wash my face before reapplying sunscreen
    - is one application enough if im outside all day
    - if i put spf on at 7am is it still working at 3pm
    - i play tennis outside for 4 hours when do i redo my sunblock
    - does sunscreen wash off in the pool
    - how do i reapply sunscreen without wrecking my makeup
    - at a festival all day how often do i slap more suncream on
    - im outside all day is one layer of sunscreen enough
    - how often to reapply sunscreen
    - top up spf over makeup
    - every two hours really?
    - when does spf wear off
    - Is one morning application enough until evening?
    - how do i redo sunblock without ruining my foundation
    - Do I need to top up SPF on an office day?
    - should i put more on after towelling off
    - After how many hours I repeat the sunscreen?
    - can i pat sunscreen on with a sponge at lunch
    - How long does one coat of sun cream protect me?
    - do i refresh my spf before going out in the afternoon
    - reapplying sunscreen at a festival
    - does sweating mean i need another layer sooner
    - I spend twenty minutes on my make-up and I'm meant to smear sunscreen over it at noon? How do people reapply?
    - put spf on at seven and i'm going to the park at four, is it still working or do i need more
    - We'll be at a theme park from opening to closing. How many times should we redo our sun cream?
    - does anyone really reapply every two hours or is that only for when you're outside
    - When should I top up? I'm a postman, so I'm outdoors from eight until two with one break.
    - i thought sunscreen was a once a day thing like deodorant but my friend keeps putting more on
    - My sunblock goes on before school and never again, and I'm wondering at what point it runs out of power.
  answer: >-
    Reapply every two hours while you're outdoors, and straight after swimming, heavy sweating or
    towelling. On a mostly indoor day, your morning layer is enough, with a top-up before any long
    spell outside. Over make-up, pat it on with a sponge, or use a stick or spray generously.
  subject_id: sunscreen

- id: sunscreen-cloudy
  question: Do I need sunscreen when it's cloudy or in winter?
  phrasings:
    - spf on rainy days
    - do i wear sunscreen in winter
    - its overcast do i still need spf
    - sunscreen when there is no sun
    - i live somewhere grey and cold do i need sunscreen
    - what uv index needs sunscreen
    - can you burn through clouds
    - do i need spf on cloudy days
    - is sunscreen only for summer
    - should i wear sunscreen when its raining
    - sunscreen in january really
    - do i need spf all year round
    - its not sunny so can i skip sunscreen
    - do i need spf when its cold and dark
    - do i need sunscreen in the snow
    - do i need sunscreen in the darker months
    - is spf needed in autumn
    - its december and raining surely i dont need sunscreen
    - i live in scotland is spf honestly needed here
    - is sun cream needed during the darker months
    - grey skies all week can the sunscreen stay in the cupboard
    - is uv a problem in february
    - do i need spf in the rain
    - its grey outside can i skip sunscreen
    - do i need sunscreen in the uk
    - sunscreen when cloudy?
    - spf in winter
    - sunblock on rainy days
    - does uv go through clouds
    - no sun today, skip spf?
    - Do I need sun cream when it's overcast?
    - can you get sun damage in december
    - Is sunscreen needed when the UV index is low?
    - do i wear spf when it's cold and snowing
    - If the sky is grey I still need protector?
    - is sunscreen only a summer thing
    - Are UVA rays around all year?
    - can i burn on a dull foggy day
    - should i stop spf in autumn
    - does the weather decide if i need sunblock
    - I live in Glasgow, where the sun is more of a rumour than a fact. Do I seriously need sunscreen?
    - it's chucking it down and dark by four, feels ridiculous putting on spf, can i leave it
    - I packed my sun cream away with my shorts in September. Should I have kept using it through the colder months?
    - came back pink from a totally overcast day out and i'm confused, do clouds not block the sun
    - Is SPF pointless in January? My weather app says the UV is one and there's frost on the car.
    - seattle has been grey for three weeks straight and the checklist still wants me to apply sunscreen
    - I only wear sunblock when I can see blue sky, and my sister says gloomy days count as well.
  answer: >-
    Sunscreen still matters on cloudy days and in winter. Up to 80% of UV passes through cloud, and
    UVA, which ages skin and darkens marks, is around all year. Protection matters most when the UV
    index is 3 or more, and snow reflects extra. The easiest approach is to make SPF 30 a daily
    habit whatever the weather.
  subject_id: sunscreen

- id: sunscreen-indoors
  question: Do I need sunscreen indoors?
  phrasings:
    - spf if im staying inside all day
    - does uv go through windows
    - do i need sunscreen when working from home
    - sunscreen in the car
    - i dont leave the house do i need spf
    - do i need spf if i dont go outside
    - should i wear sunscreen at home
    - im in an office all day do i need sunscreen
    - sunscreen if im in class all day
    - can you get sun damage through glass
    - is spf needed inside
    - i sit at a desk by a window
    - i work from home and barely go out do i need spf
    - im at my desk all day is spf still necessary
    - i literally game in my room all day do i need spf
    - wfh barely go out spf yes or no
    - can i skip sunscreen if im inside all day
    - i work from home do i need spf
    - not leaving the house today do i still put it on
    - sunscreen indoors?
    - spf if staying home
    - does uv pass through windows
    - sunblock in the car
    - work from home spf
    - Do I need sun cream if I'm inside all day?
    - my desk is by a window, should i wear spf
    - Can I skip sunscreen in a room with no daylight?
    - does glass block the sun's rays
    - I stay in the house, is necessary sunscreen?
    - can you get sun damage while driving
    - Should I bother with SPF on a pyjama day?
    - is sunscreen needed in a classroom
    - curtains closed all day, still need sunblock?
    - do i need sun protection in a windowless office
    - I'm not leaving my bedroom today except to visit the fridge. Is there any point in putting sunscreen on?
    - i drive a taxi with the windows up all shift, does the glass protect my face or do i need spf
    - My home office is a conservatory with light pouring in. Does being indoors mean I'm safe without sun cream?
    - i work in a basement like a mole and never see daylight, can i drop the sunscreen step
    - Is indoor sunscreen a real thing? An influencer says she wears it to sit on her own sofa.
    - revising at home all week with the blinds half open, do i still have to wear spf inside
    - I saw that photo of the trucker with one aged side of his face and now I'm eyeing my window seat suspiciously.
  answer: >-
    Indoors, you need sunscreen if you sit near a window or spend time in a car, because UVA rays
    pass through glass. If you're away from daylight all day, skipping it does no harm. Applying
    sunscreen every morning is still the simplest habit, as it covers the trips outside you didn't
    plan, and indoors you don't need to reapply.
  subject_id: sunscreen

- id: sunscreen-types
  question: Is mineral or chemical sunscreen better?
  phrasings:
    - difference between physical and chemical sunscreen
    - is zinc oxide sunscreen better
    - are chemical sunscreens safe
    - what sunscreen for sensitive skin
    - titanium dioxide sunscreen
    - whats the difference between mineral and chemical sunscreen
    - which type of sunscreen is safest
    - is mineral spf better for sensitive skin
    - what is physical sunscreen
    - is reef safe sunscreen better
    - which sunscreen for dry or sensitive skin
    - mineral vs chemical spf
    - are mineral sunscreens gentler than the chemical kind
    - zinc sunscreen vs normal sunscreen
    - mineral or chemical sunscreen
    - physical vs chemical spf
    - what is mineral sunblock
    - zinc sunscreen better?
    - types of uv filters
    - What's the difference between mineral and chemical sun cream?
    - does chemical sunscreen protect as well as zinc oxide
    - Which filter type is kinder to sensitive skin?
    - what does titanium dioxide do in spf
    - Is better physical or chemical protector?
    - pros and cons of mineral spf
    - How can I tell whether my sunscreen is mineral or chemical?
    - organic versus inorganic sunscreen filters
    - which kind feels lighter, zinc or chemical
    - what's a hybrid mineral chemical sunscreen
    - One friend will only use zinc and another swears by chemical formulas, and they argue like rival football fans. Which is better?
    - holding two tubes, one says 100 percent mineral and one lists avobenzone, what's the actual difference
    - I always assumed all sunscreen was the same stuff. What are these two families people talk about?
    - is the thick zinc kind stronger than the clear runny kind or do both do the job
    - Should I switch from chemical to mineral? Mine seems fine but the physical ones are advertised as superior.
    - the shop has a separate shelf labelled mineral and it's all pricier, what am i getting that the regular doesn't have
    - I'd like a plain comparison of physical and chemical sunblock, covering how they feel, how they look and who they suit.
  answer: >-
    Mineral and chemical sunscreens both work and both are considered safe, so the best one is the
    one you'll wear. Mineral sunscreens use zinc oxide or titanium dioxide; they rarely sting, which
    suits sensitive skin, but can leave a white cast. Chemical sunscreens are lighter and invisible
    on the skin, but may sting the eyes. Either way, choose broad-spectrum SPF 30 or more.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-oily
  question: Which sunscreen won't make me greasy or spotty?
  phrasings:
    - sunscreen breaks me out
    - best spf for oily skin
    - sunscreen makes my face shiny
    - non greasy sunscreen
    - spf feels sticky and heavy
    - my sunscreen is too greasy
    - sunscreen gives me spots
    - what sunscreen wont clog my pores
    - spf makes me look oily
    - is there a matte sunscreen
    - lightweight sunscreen that doesnt feel gross
    - why does sun cream make me break out
    - sunscreen for greasy skin
    - all sunscreens make me look greasy
    - is there a sunscreen that isnt greasy
    - which sunscreen is best for oily skin
    - every sunscreen i try makes me look like a greaseball
    - spf always gives me pimples wat do i do
    - every spf i own leaves me shiny
    - i need a sunscreen that wont break me out
    - every spf gives me spots
    - sunscreen makes me shiny
    - does sunscreen clog pores
    - sunscreen for acne prone skin
    - spf makes my face greasy
    - sunscreen makes me greasy
    - spf for oily skin
    - sunblock breaks me out
    - matte sunscreen tips
    - non comedogenic spf
    - Which sun cream won't clog my pores?
    - best kind of sunscreen for acne prone skin
    - How do I stop looking shiny after SPF?
    - should i quit sunscreen if it gives me pimples
    - The sunscreen makes my face oily, which to buy?
    - is there an oil free gel sunblock
    - Can I powder over sunscreen to cut the grease?
    - every spf i try gives me spots
    - sun protection that dries down matte
    - what sunscreen texture for a greasy t zone
    - With sunscreen on I look like I've been basted for the oven. Is there a kind that isn't so greasy?
    - every time i'm good about spf for a week i get a load of zits, so i stop, what should i use instead
    - My skin is already an oil well and sun cream doubles it. What should I look for on the label?
    - i'd rather burn than go to school that shiny, is there a sunblock that works for oily teens
    - Which SPF is safe for breakout prone skin? I've just got my spots under control and don't want to undo it.
    - moisturiser plus sunscreen is a slip and slide on my oily face and my pores fill up by evening
    - I always return from holiday with clogged pores from the sun lotion and want a formula that won't do that.
  answer: >-
    Look for a lightweight gel or fluid labelled oil-free, non-comedogenic or matte, with SPF 30 or
    more. It can replace your morning moisturiser, so there's one layer fewer. Let it set, then blot
    or dust on powder for shine, and cleanse it off well at night. If one formula breaks you out,
    try another rather than giving up on sunscreen.
  subject_id: sunscreen

- id: sunscreen-white-cast
  question: How do I avoid a white cast from sunscreen?
  phrasings:
    - sunscreen makes me look ashy
    - spf leaves my face grey
    - sunscreen that doesnt show on dark skin
    - sun cream makes me look like a ghost
    - sunscreen leaves white marks in my beard
    - sunscreen leaves a white cast
    - how to stop spf looking chalky
    - sunscreen looks purple on my dark skin
    - which sunscreen is invisible on brown skin
    - my sunscreen makes me pale
    - best sunscreen for dark skin with no cast
    - im dark skinned and sunscreen turns me purple grey help
    - suncream makes me look like casper
    - why does my sunscreen make my face look white
    - sunscreen leaves white cast
    - spf makes me look ghostly
    - chalky sunblock fix
    - invisible sunscreen?
    - purple tint from spf
    - Why does my sun cream turn my face white?
    - how do i avoid the grey film from sunscreen
    - Does tinted SPF get rid of the cast?
    - should i use less so it doesn't look pasty
    - The protector leaves my face white like mask.
    - which sunscreens go on clear
    - How can I make zinc sunscreen blend in?
    - what ingredient causes white cast
    - sunscreen looks ashy on me
    - I put on the proper amount of sunscreen and looked like a mime artist. How do I get protection without the white face?
    - my spf turns my brown skin a weird lavender colour and people ask if i'm ok
    - In flash photos my face is three shades paler than my neck because of my sunblock. What can I switch to?
    - been rubbing this mineral stuff in for five minutes and i still look dipped in flour
    - Is there a trick to stop the chalky residue? I like my zinc one otherwise and don't want to waste it.
    - my son refuses sun cream because it makes him look like a cricketer in war paint, any that vanish
    - Every sunscreen I've tried sits on top as a milky layer, and I want one that disappears into my skin tone.
  answer: >-
    A white cast comes from the mineral filters zinc oxide and titanium dioxide. Choose a chemical
    sunscreen in a clear gel or fluid, or a tinted mineral one that matches your skin tone. Apply it
    in two thin layers and let each settle, rather than using less. Tinted formulas also help
    protect against dark marks.
  subject_id: sunscreen

- id: sunscreen-deep-skin
  question: Do I need sunscreen if I have dark skin?
  phrasings:
    - do black people need sunscreen
    - does melanin protect from the sun
    - im brown do i need spf
    - can dark skin get sunburnt
    - i have olive skin and dont burn do i need sun cream
    - does dark skin need spf
    - i am black should i wear sunscreen
    - is sunscreen necessary for darker skin tones
    - i have lots of melanin so can i skip spf
    - do people with brown skin need sun protection
    - im indian do i need sunscreen
    - my family is african and we dont wear sunscreen should we
    - im caribbean do i need spf
    - im latino or asian and dont burn
    - i have dark skin and never burn so why wear spf
    - i have dark skin do i need spf, they all look grey on me
    - im black do i actually need sunblock
    - my family is ghanaian and none of us wear sunscreen should we
    - i have dark skin and never burn whats the point of spf
    - spf for dark skin necessary?
    - does melanin protect enough
    - can brown skin burn
    - sunblock if i'm dark?
    - Do I need sun cream with a deep complexion?
    - isn't melanin a natural spf
    - I'm Indian and never burn, so is sunscreen needed?
    - how much protection does dark skin give on its own
    - I have dark skin, I must use sun protector also?
    - is sunscreen just for white people
    - Does sun affect darker skin tones at all?
    - what spf does melanated skin need
    - do olive and brown people have to wear sunblock
    - why would someone as dark as me use spf
    - My family laughs when I put on sunscreen and says black don't crack. Do we really need it?
    - grew up in ghana under blazing sun and nobody wore spf, why would i need it now
    - I've always believed my brown skin came with sun protection built in. Is that enough by itself?
    - my pale friend fries in ten minutes and i just get darker, so can i skip sunblock with my skin tone
    - Can someone with very deep skin get sunburnt? I never thought so until my nose peeled after carnival.
    - i'm latino and pretty dark and my mom says sunscreen isn't for people like us
    - Our kids are mixed race with fairly dark skin, and my husband insists they have no need for sun cream.
  answer: >-
    Every skin tone needs sunscreen. Melanin gives some natural protection, but much less than
    sunscreen does, and deep skin tones can still burn. Sun also makes dark marks deeper and slower
    to fade. Use a broad-spectrum SPF 30 or more daily; clear chemical or tinted formulas leave no
    white cast.
  subject_id: sunscreen

- id: sunscreen-in-makeup
  question: Is the SPF in my make-up or moisturiser enough?
  phrasings:
    - my foundation has spf do i still need sunscreen
    - is moisturiser with spf ok
    - can sunscreen replace moisturiser
    - do i need both moisturiser and sunscreen
    - can i mix sunscreen with foundation
    - does spf in bb cream count
    - does foundation with spf count
    - is spf moisturiser as good as sunscreen
    - can i skip moisturiser if i use sunscreen
    - my makeup has spf 15 is that enough
    - is a two in one moisturiser and spf ok
    - does tinted moisturiser protect me from the sun
    - my day cream has spf do i need a separate sunscreen
    - my tinted moisturiser says spf 15 does that cover me
    - theres spf 20 in my foundation so im covered right
    - my day cream contains spf 30 do i need a separate one
    - is spf in foundation enough
    - moisturiser with spf ok?
    - bb cream counts as sunscreen?
    - mix sunscreen with foundation
    - sunscreen instead of moisturiser
    - Does my SPF 30 day cream replace sunscreen?
    - can i rely on the sun protection in my makeup
    - Is it fine to blend sunblock into my moisturizer?
    - do i need separate spf if my skin tint has it
    - My make-up has factor 20, it is sufficient?
    - how much spf moisturiser do i need for it to count
    - Can a hydrating sunscreen be my only morning cream?
    - is a two in one moisturiser and spf as good
    - my concealer and primer say spf, am i covered
    - does stirring spf into other products weaken it
    - My foundation says SPF 25 on the bottle and I use about one pump. Can I call that my sunscreen for the day?
    - to save time i squirt moisturiser and sunblock in my palm and mix them like paint, is that fine
    - I'm a one product kind of man and my face lotion has factor 30 in it. Do I need actual sunscreen too?
    - my cc cream brags about spf 50 so buying a separate sun cream seems like paying twice
    - Could I drop my morning moisturiser? My sunscreen is already really creamy and two layers feel like a lot.
    - mum has counted on the spf in her compact for twenty years and says it's plenty
    - I add a few drops of foundation to my sunblock to make my own tint and wonder if it still protects.
  answer: >-
    SPF in make-up isn't enough, because nobody applies the amount needed to reach the number on the
    label. A moisturiser with broad-spectrum SPF 30 does count if you use two finger lengths of it.
    Equally, a hydrating sunscreen can replace your morning moisturiser. Layer products rather than
    mixing them, which dilutes the protection.
  subject_id: sunscreen

- id: sunscreen-order
  question: Does sunscreen go before or after moisturiser?
  phrasings:
    - sunscreen or moisturiser first
    - spf before or after makeup
    - when do i put sunscreen on in my routine
    - is sunscreen the last step
    - primer or sunscreen first
    - do i put sunscreen on before moisturiser
    - what goes first spf or moisturiser
    - should sunscreen go under or over makeup
    - where does sunscreen go in my routine
    - moisturiser then sunscreen or the other way round
    - when should i apply sunscreen
    - spf first or moisturizer first
    - how long after moisturiser do i put sunscreen
    - which is applied last moisturiser or sun cream
    - can i wear sunscreen under my mask
    - sunscreen before or after moisturiser
    - spf or primer first
    - sunblock under or over makeup
    - cream then spf?
    - Where does sunscreen go in my morning routine?
    - do i put sun cream on bare skin or over lotion
    - How long after moisturiser can I apply SPF?
    - does foundation go on top of sunscreen
    - What is first, the hydrating cream or the protector?
    - can i moisturise over my sunblock
    - Should SPF go on before my serum or after?
    - which comes first, spf or face cream
    - does it matter what order sunscreen goes in
    - where does spf sit between skincare and makeup
    - I've been putting sunscreen on first and moisturiser on top for a year. Have I had it backwards all along?
    - got moisturiser spf primer and concealer in front of me and i don't know where the spf slots in
    - One article says sunscreen must touch bare skin and another says it goes last. Which layer should it be?
    - if the sun hits the top layer shouldn't sunblock go over my makeup, or does it go underneath
    - Moisturiser or sun cream first? My girlfriend bought me both and left for work without explaining.
    - it's like the chicken and the egg with lotion and spf, tell me which goes on first
    - I've just added sunscreen to my mornings and need to know whether it comes before or after my day cream.
  answer: >-
    Sunscreen goes after moisturiser, as the last step of your morning skincare, and before primer
    or make-up. Let the moisturiser absorb for a minute first, and give the sunscreen a few minutes
    to set into an even film. You don't need it at night: wash it off and just moisturise.
  subject_id: sunscreen

- id: sunscreen-eyes
  question: How do I stop sunscreen stinging my eyes?
  phrasings:
    - spf gets in my eyes
    - sunscreen makes my eyes water
    - can i put sunscreen on my eyelids
    - sun cream runs into my eyes when i sweat
    - sunscreen stings my eyes
    - why does spf burn my eyes
    - is sunscreen safe around the eyes
    - sunscreen that wont run when i sweat
    - sunscreen burns my eyes so bad
    - spf always ends up in my eyes and stings
    - spf makes my eyes water
    - sunblock runs into eyes
    - eye safe sunscreen
    - sun cream burns eyes
    - How do I wear SPF around my eyes without tears?
    - which sunscreen won't sting on eyelids
    - Would a stick stop sunscreen migrating into my eyes?
    - sweat carries my sunblock into my eyes
    - The sun protector makes me cry, what can I do?
    - does powder keep spf from travelling to my eyes
    - Is zinc gentler near the eyes?
    - eyes are streaming by mid morning from sunscreen
    - can sunglasses replace spf on the eye area
    - why does sun lotion always end up in my eyes
    - An hour after applying sunscreen I'm weeping on the bus like I've been dumped. How do I stop it getting in my eyes?
    - two miles into every run the spf melts off my forehead and i'm jogging blind
    - I've given up putting sun cream anywhere above my cheekbones because it smarts so much. What can I use round the eyes?
    - it feels like chopping onions all day whenever i wear sunblock, is there one that doesn't do that
    - How can I protect my eyelids without the sting? Every formula I've tried creeps in and ruins my mascara.
    - my kid screams that the sun cream hurts his eyes and honestly it does mine too
    - My sunscreen is perfect apart from making my eyes burn and water, and I'd like a workaround.
  answer: >-
    Use a mineral sunscreen or a stick around your eyes, since zinc oxide rarely stings and waxy
    formulas stay put. For sport, choose water-resistant and let it set for 15 minutes. A little
    powder on top stops it travelling, and sunglasses and a hat cover the rest. If it gets in, rinse
    with plenty of water. If it stings your skin too, try a fragrance-free mineral one.
  subject_id: sunscreen

- id: vitamin-d
  question: Does sunscreen block vitamin D?
  phrasings:
    - will i get enough vitamin d if i wear spf
    - is some sun good for my skin
    - how much sun do i need
    - is sunlight healthy for skin
    - spf and vitamin d
    - need sun for vit d?
    - sunshine vitamin with sunblock
    - vitamin d in winter
    - Will daily SPF leave me short of vitamin D?
    - should i go without sunscreen a bit to make vitamin d
    - Which foods give vitamin D if I avoid the sun?
    - can my skin still make vit d through sun cream
    - With protector I can receive the vitamin D?
    - how much time outside do i need for vitamin d
    - Do I lose the benefits of sunlight by wearing sunscreen?
    - is daylight still good for mood with spf on
    - does factor 50 stop vitamin d completely
    - who do i ask about vitamin d in the dark months
    - My mum says I'll end up with no vitamin D if I wear sunscreen every day. Is she right?
    - a podcast bro said you need bare skin in the sun each morning for your vitamin d and spf ruins it
    - We get little enough sunshine in Norway as it is. Am I blocking my only vitamin D by using SPF?
    - torn between protecting my face and getting the sunshine vitamin, can i have both
    - Should I sunbathe unprotected for ten minutes to top up my vitamin D, or do eggs and fish cover it?
    - i use vitamin d as my excuse for never wearing sunblock, is it a good excuse
    - Being outside lifts my mood, and I worry that sunscreen cancels the healthy part of sunlight.
  answer: >-
    In real life, sunscreen hardly affects vitamin D. People who wear it still make some, because
    some UV always gets through and short spells outdoors are enough. It also comes from oily fish,
    eggs and fortified foods. Daylight is good for mood and sleep, so enjoy it with sunscreen on. A
    pharmacist can advise on vitamin D in winter.

- id: tanning
  question: Is there a safe way to tan?
  phrasings:
    - are sunbeds bad
    - how do i get a tan fast
    - is a base tan protective
    - should i use tanning oil
    - is sunbathing ok
    - is tanning bad for your skin
    - how can i tan safely
    - are tanning beds safe
    - will a tan make my skin look better
    - should i go on a sunbed before holiday
    - i want to get tanned this summer
    - is a bit of sun ok for my face
    - are tanning beds okay once in a while
    - is a little bit of sun ok for my face
    - how do i get a tan without wrecking my skin
    - r sunbeds that bad
    - is a gradual natural tan harmful
    - is there a safe tan
    - base tan before holiday
    - how to tan safely
    - tanning bed once a week?
    - Can I sunbathe without damaging my skin?
    - does a base tan stop you burning
    - Is a tanning salon safer than the real sun?
    - what's the healthiest way to get bronzed
    - I want to get brown in the sun, is dangerous?
    - is tanning ok if i never burn
    - What does a suntan actually do to skin?
    - best uv index for tanning
    - is tanning oil a bad idea
    - is the solarium fine in moderation
    - All my friends check the UV and lie out like rotisserie chickens when it hits eight. Is there a safe way to join in?
    - thinking of doing a few sunbed sessions before ibiza so i don't burn when i get there
    - I feel so much better with a golden glow. Can I build a real tan slowly without any harm?
    - my gym has a stand up tanning booth included in the membership, is six minutes really that bad
    - Is a tan a sign of health? My grandparents always say I look well when I've been baking in the garden.
    - want to be properly bronze by july, what's the least damaging way to catch the sun
    - The salon claims their new beds use gentle, skin friendly lamps, and I'd like to know whether to believe it.
  answer: >-
    There's no safe way to tan in the sun or on a sunbed. A tan is your skin's response to UV
    damage, and sunbeds are the most harmful way to get one. A base tan gives almost no protection,
    and while sun can hide spots briefly, it darkens their marks. If you like the colour, use fake
    tan or bronzer, and keep wearing sunscreen. An existing tan fades by itself over several weeks.
  subject_id: tanning

- id: fake-tan
  question: How do I use fake tan?
  phrasings:
    - is self tanner safe
    - how to stop fake tan going patchy
    - do tanning drops clog pores
    - how to remove streaky fake tan
    - does spray tan protect from the sun
    - is fake tan bad for your skin
    - can i fake tan my face
    - does self tan cause spots
    - how to apply self tanner evenly
    - how to look tanned without the sun
    - will tanning drops make me break out
    - can i put self tan on my face
    - how to apply fake tan
    - self tanner tips
    - streaky tan fix
    - tanning drops on face
    - is fake tan safe
    - How do I prep my skin for self tan?
    - does a spray tan protect me from the sun
    - Will self tanning drops clog my pores?
    - do i need a mitt for tanning mousse
    - How to use the auto bronzing cream?
    - how do i get patchy fake tan off
    - Should I exfoliate before sunless tanner?
    - why does self tan go dark on my elbows and knees
    - can i mix tan drops with moisturiser
    - gradual tanning lotion for beginners
    - My first go at fake tan left me looking like a tiger with orange hands. How do I fade it and do better next time?
    - bought a bottle of bondi style foam for a party and i'm scared of going full oompa loompa, talk me through it
    - I've quit sunbathing and want to get my colour from a bottle instead. What's the right way to put it on?
    - i'm really brown from my spray tan so do i still need sunscreen on top
    - Can I self tan my face if I'm prone to spots? My body is done and my head doesn't match.
    - how many layers of tanning mousse should i do and do i test it somewhere first
    - My daughter wants to try sunless tanner, and I'd like to know whether it harms skin and how to avoid streaks.
  answer: >-
    Fake tan only colours the surface of the skin, so it's the safe way to look tanned. Patch test,
    exfoliate gently the day before, moisturise dry areas, then apply thin layers with a mitt. On
    your face, use non-comedogenic drops mixed into moisturiser. A warm bath and a soft cloth fade
    streaks. It gives no UV protection, so you still need sunscreen.
  subject_id: fake-tan

- id: sunburn
  question: What helps mild sunburn?
  phrasings:
    - i caught the sun and my face is pink
    - got a bit sunburnt what do i do
    - my nose is peeling after the beach
    - what to put on sunburn
    - does after sun work
    - how to soothe skin after too much sun
    - how do i treat a little sunburn
    - i forgot sunscreen and burnt my face
    - my face got burnt in the sun
    - sunburnt nose what helps
    - how long does sunburn take to fade
    - is aloe good for sunburn
    - my sunburn is peeling
    - fell asleep in the garden and now my face is a bit burnt
    - went pink at the beach yesterday what should i put on it
    - how to soothe sunburn
    - burnt my face in the sun
    - aloe for sunburn?
    - sunburn is peeling
    - caught too much sun
    - What should I put on a mild sunburn?
    - can i peel the skin off my sunburnt nose
    - Should I pause my actives while I'm sunburned?
    - cool shower or cream for sun burn
    - I burned with the sun yesterday, what to do?
    - how do i help pink shoulders heal after the beach
    - Can I go back outside with a light sunburn?
    - after sun care for my face
    - is it ok to exfoliate flaking sunburn
    - forgot spf and now my cheeks are toasted
    - I nodded off on a sun lounger and woke up the colour of a cooked prawn. What will calm it down?
    - sports day got me and my nose and forehead are pink and warm, what do i do tonight
    - I came home from the cricket with a mild burn on my neck and face. Is plain moisturiser enough or do I need aloe?
    - three days after the lake my sunburnt forehead is coming off like old wallpaper
    - How do I look after a slightly sunburned face? I'd normally use a scrub and vitamin C this evening.
    - thought i'd be fine for an hour on the boat and i was wrong, a bit crispy now, help
    - I've overdone it in the garden this afternoon and want to treat the sunburn before it starts to peel.
  answer: >-
    Get out of the sun, cool the skin with a damp cloth or cool shower, and apply aloe vera or a
    plain moisturiser often. Drink water, skip scrubs and actives, and don't pick any peeling. Keep
    it covered until it has healed. Blisters, swelling, fever or feeling dizzy or sick need a
    pharmacist or doctor the same day.
  subject_id: sunburn

- id: freckles
  question: Why do I get more freckles in summer?
  phrasings:
    - can i get rid of freckles
    - are freckles bad
    - how to stop freckles getting darker
    - do freckles lower my score
    - will my freckles fade
    - how do i fade freckles
    - why do i have freckles
    - does sun cause freckles
    - should i cover my freckles
    - my freckles come out loads in the sun
    - are freckles sun damage
    - more freckles in summer
    - can freckles fade
    - Do freckles go away in winter?
    - are freckles inherited or from the sun
    - Does the scan count freckles as blemishes?
    - how do i look after freckly skin
    - The sun gives me little brown dots on the nose, like my mother.
    - should i try to get rid of my freckles
    - Will sunscreen stop my freckles darkening?
    - do freckles mean i burn more easily
    - my freckles came out on holiday
    - is it normal for freckles to come and go
    - One sunny weekend and my face looks like someone flicked a paintbrush at it. Why do freckles multiply like that?
    - i'm covered in freckles and worried the app thinks they're spots and marks me down
    - My freckles almost vanish by February and are back in full force by June. What makes them do that?
    - people draw fake freckles on and i've got hundreds of real ones, do they need any special care
    - Are freckles something to fix? My aunt keeps offering me creams for them but I rather like them.
    - me and my twin both have freckles across our cheeks but hers are darker since she started lifeguarding
    - I've had a band of freckles over my nose since childhood and want to know how to keep them from deepening.
  answer: >-
    Freckles are harmless, inherited, and nothing that needs fixing. Sunlight darkens them, so they
    show more in summer and fade in winter. They do suggest skin that burns easily, so wear SPF 30
    or more and a hat. Your scan is designed to count freckles for very little.

- id: sun-protection
  question: How else can I protect my skin from the sun?
  phrasings:
    - is a hat enough instead of sunscreen
    - do sunglasses protect the skin around my eyes
    - what time of day is the sun strongest
    - sun tips for a day at the beach
    - i work outdoors all day how do i protect my face
    - does shade block uv
    - what is the uv index
    - sun protection besides sunscreen
    - when is the sun strongest
    - best hat for sun
    - do sunglasses protect skin
    - Which hours should I stay in the shade?
    - can clothing protect me from uv
    - Is a hat enough or do I need SPF as well?
    - does sand or water reflect the sun
    - How to protect from the sun in other ways?
    - at what uv number should i cover up
    - Where can I check how strong the sun is today?
    - is a beach umbrella good protection
    - sun safety tips for a day outside
    - should my shades be uv rated
    - I'm picking fruit in open fields all summer. Apart from sun cream, what else will keep the sun off my skin?
    - my weather app says uv 7 and i have no clue if that's a lot or what to do about it
    - We're off to Australia, where I'm told the sun is ferocious. What's the full strategy with hats, shade and timing?
    - my grandma walks round with a parasol and long sleeves, does that stuff actually protect you
    - What time of day is safest for a walk? I'd like to dodge the worst rays rather than rely only on lotion.
    - baseball cap or big floppy hat for a week on a boat, and what else should i bring for the sun
    - I already wear SPF and want to add more layers of defence, especially near water and snow where it bounces.
  answer: >-
    Use shade, clothing and sunscreen together. UV is strongest from about 11 to 3, so seek shade
    then, and wear a wide-brimmed hat and UV-rated sunglasses. Sand, water and snow reflect rays
    upwards, so you still need SPF 30 to 50, reapplied every two hours. The UV index in your weather
    app rates the sun's strength from 0 to 11 or more: from 3, protect your skin.
  subject_id: sunscreen

- id: sunscreen-choice
  question: How do I choose a sunscreen?
  phrasings:
    - what sunscreen should i buy
    - what should i look for in a sunscreen
    - best sunscreen for my face
    - which sunscreen is good for dry skin
    - sunscreen for sensitive skin
    - can i use body sunscreen on my face
    - is kids sunscreen ok for my face
    - is cheap sunscreen just as good
    - i hate how sunscreen feels
    - can you recommend a good sunscreen
    - whats a good sunscreen for beginners
    - what makes a good face sunscreen
    - good sunscreen for a teenager
    - how to pick an spf
    - is cheap sunscreen ok
    - body sunblock on face?
    - kids sun cream for adults
    - What should I look for in a daily face sunscreen?
    - is there a sunscreen that isn't sticky
    - Do I need a special facial SPF?
    - good sun cream for sensitive skin
    - How to choose a good sun protector?
    - does expensive sunscreen protect better
    - Can I use baby sunblock on my face?
    - i hate how sunscreen feels, which is nicest to wear
    - help me find my first spf
    - gel, fluid or cream sunscreen for everyday
    - There's an entire wall of sunscreens at the chemist and I've been standing here for ten minutes. How do I choose?
    - the face one is tiny and costs triple the big family bottle, can i just use the body one
    - I loathe that tacky beach feeling, which is why I never wear it. What kind of sunscreen would I actually put up with?
    - we've got loads of my little sister's kids sunblock at home, will that do for my face
    - Is supermarket own label sun cream as protective as the luxury one my colleague keeps recommending?
    - never bought sunscreen for myself before, what makes one a good one
    - I want one pleasant, unscented everyday SPF and need a short checklist to take shopping with me.
    - recommend a sunscreen
    - what is a good sunscreen for the face
  answer: >-
    Choose a broad-spectrum sunscreen of SPF 30 or more in a texture that you'll happily wear every
    day. Light gels and fluids feel least sticky, and fragrance-free or mineral ones suit sensitive
    skin. Cheap, body and children's sunscreens protect your face just as well, though they can feel
    heavier.
  subject_id: sunscreen
  skin_note_id: sunscreen

- id: sunscreen-formats
  question: Do sunscreen sprays and sticks work?
  phrasings:
    - is spray sunscreen as good as cream
    - are spf sticks enough
    - does powder sunscreen work
    - is tinted sunscreen good
    - can i just use an spf mist
    - stick or lotion sunscreen
    - is the spray one good enough
    - do sunscreen sticks work
    - spray spf any good
    - powder sunscreen enough?
    - spf mist vs cream
    - stick or lotion sunblock
    - Can a spray be my only sunscreen?
    - how many swipes of a sun stick do i need
    - Is it okay to spray sunblock straight on my face?
    - are brush on spf powders effective
    - The sunscreen in bar form protects the same?
    - is aerosol sun cream as good as the regular kind
    - Should a stick be for top-ups only?
    - which form of spf is best for the first layer
    - does a sunscreen mist give real coverage
    - roll on sunblock reliable?
    - I bought one of those Korean sun sticks that looks like a deodorant. Is one quick swipe really protecting me?
    - i hate getting cream on my hands so i just mist spf in the air and walk through it like perfume
    - A mineral powder with a built in brush sounds much easier than lotion. Could it replace my morning sunscreen?
    - half the spray seems to blow away in the wind, does enough even land on me
    - Sticks, sprays, cushions, powders, which of these actually work? I'm tempted by anything less messy than a tube.
    - my boys will only tolerate the aerosol kind, what's the right way to use it on faces
    - I keep a solid sunscreen balm in my pocket and wonder how it compares with a proper fluid.
    - are sunscreen sticks and sprays good for top ups
  answer: >-
    Sprays, sticks and powders are best for top-ups, because it's hard to apply enough of them for a
    first layer. Use a cream or fluid in the morning, tinted if you like, at two finger lengths. Go
    over each area four times with a stick, and spray into your hands rather than at your face.
  subject_id: sunscreen

- id: sunscreen-sport
  question: Which sunscreen is best for sport and swimming?
  phrasings:
    - what sunscreen stays on when i sweat
    - is any sunscreen really waterproof
    - sunscreen for running outside
    - do i need spf for football practice
    - what does water resistant mean on sunscreen
    - my sunscreen melts off during training
    - i play tennis outside what spf stays on
    - sweat proof sunscreen
    - sunscreen for surfing
    - best spf for outdoor workouts
    - best sunscreen for sport
    - waterproof spf?
    - sunblock for swimming
    - sweatproof sun cream
    - sunscreen for runners
    - Which SPF stays on when I sweat a lot?
    - is any sunscreen truly waterproof
    - What does water resistant mean on sun cream?
    - what sun protection for surfing
    - Which protector is good for playing football outside?
    - how long before a swim should sunblock go on
    - Do I need a special sport sunscreen for tennis?
    - spf that survives a long bike ride
    - what to wear on my face for outdoor training in the sun
    - I'm running my first marathon in June and sweat like a fountain. What sunscreen will last the distance?
    - got a three day beach volleyball tournament and my normal spf slides off in the first set
    - We're going snorkelling and will be in and out of the sea constantly. Which kind of sun cream holds up in water?
    - the bottle says 80 minutes water resistant so am i sorted for a whole day at the water park
    - What should a rower use? Between the splashing and the sweat my everyday fluid doesn't stand a chance.
    - soccer camp is six hours a day in full sun, what sunblock do i pack
    - I coach athletics outdoors and need a heavy duty sunscreen that copes with exercise and a towel.
    - is waterproof sunscreen really waterproof
  answer: >-
    For sport or swimming, use a water-resistant, broad-spectrum SPF 50, applied 15 minutes before
    you start. None is fully waterproof, so reapply every two hours, and straight after swimming,
    heavy sweating or towelling. A stick stays put around the eyes, and a cap helps. Wash it off
    afterwards.
  subject_id: sunscreen

- id: sunscreen-night
  question: Do I need sunscreen at night?
  phrasings:
    - can i use my spf moisturiser at night
    - is it bad to sleep in sunscreen
    - should i put spf on before bed
    - can i use day cream with spf in the evening
    - do i wear sunscreen after dark
    - sunscreen at night?
    - can i sleep in spf
    - day cream with spf at bedtime
    - wash off sunblock before bed?
    - spf after dark
    - Do I need sunscreen in my evening routine?
    - is it bad to use an spf moisturiser overnight
    - Must I remove sun cream before sleeping?
    - do i put spf on if i'm going out after sunset
    - Is necessary sun protector in the night?
    - will leaving sunscreen on overnight clog pores
    - Should sunscreen be applied twice, morning and bedtime?
    - fell asleep with my sunblock still on
    - does moonlight or a lamp mean i need spf at night
    - only cream i have has spf 15, ok for night
    - I'm staying at my dad's and only packed my day cream with SPF 30. Will it hurt to wear it to bed?
    - been doing the exact same routine twice a day including sunscreen and my sister laughed at me, is the night one pointless
    - By bedtime my sunscreen has surely worn off anyway. Do I still have to wash it away before I sleep?
    - heading to a club at ten pm, no reason to wear spf right
    - Is there any benefit to sunblock while I sleep? People say it's the best product, so more hours seemed better.
    - bought a big jar of moisturiser and only just noticed it has sun protection, can it be my night cream too
    - After my evening shower I automatically reach for the sun cream, and it's occurred to me that it's dark outside.
    - do i wear sunscreen at night
    - do i need spf before bed
    - do i need to wash off sunscreen at night
  answer: >-
    Sunscreen is only needed in daylight. At night, wash it off with your cleanser so that it
    doesn't clog pores, and use a plain moisturiser. A day cream with SPF won't harm you if it's all
    you have, but it's heavier than you need.
  subject_id: sunscreen

- id: sunscreen-safety
  question: Is sunscreen safe to wear every day?
  phrasings:
    - i heard sunscreen is toxic
    - are the chemicals in sunscreen bad for you
    - tiktok says sunscreen is worse than the sun
    - is oxybenzone dangerous
    - is daily spf bad for your skin
    - can you wear too much sunscreen
    - is sunscreen toxic
    - is daily spf safe
    - oxybenzone dangerous?
    - sunblock chemicals harmful
    - is sun cream bad for you
    - Does sunscreen mess with your hormones?
    - is it safe to wear spf every day for years
    - Are the claims that sunscreen is poison true?
    - do uv filters get into your body
    - The sunscreen is harmful for health?
    - is sunscreen worse than the sun itself
    - Are sunscreen ingredients tested and regulated?
    - long term side effects of wearing sunblock
    - what can i use if i don't trust chemical filters
    - is spf safe for teenagers daily
    - My feed is full of people saying sunscreen is toxic and the sun is natural. Should I be worried about wearing it?
    - my uncle sent the family chat a video about dangerous chemicals in sunblock and now mum wants to bin it all
    - I can't pronounce a single ingredient on this tube. Is it really fine to put on my face 365 days a year?
    - one of those scanner apps rated my spf red for hazardous and i'm a bit freaked out
    - Is there solid evidence of harm from sunscreen? I read a headline about it being absorbed and didn't know what to make of it.
    - a wellness girl says she quit spf because it's full of endocrine disruptors, is that real
    - I want to protect my skin but I'm uneasy about coating it in sun filters for the rest of my life.
    - is sunscreen bad for you
    - are the chemicals in sunscreen harmful
  answer: >-
    Sunscreen is safe for daily use, and far safer than UV damage. Its filters are regulated, and
    claims online that they're toxic aren't backed by good evidence in people. If you'd still rather
    avoid chemical filters, a mineral sunscreen with zinc oxide protects just as well.
  subject_id: sunscreen

- id: tan-fading
  question: How do I even out a tan line?
  phrasings:
    - how to fade a tan
    - how to get rid of a tan line
    - my face is more tanned than my neck
    - how long does a tan take to fade
    - i have a sunglasses tan
    - uneven tan after holiday
    - weird tan from my goggles
    - i tanned unevenly
    - why is my face darker after summer
    - get rid of tan lines
    - how long does a tan last
    - de tan my face
    - farmer's tan fix
    - How do I even out a sunglasses tan?
    - will my suntan go away on its own
    - Can lemon or scrubbing remove a tan?
    - how to blend a strap line
    - I got tanned in vacation, how to return my normal colour?
    - do de tan packs work
    - How many weeks until my holiday colour wears off?
    - my face tanned and my neck didn't
    - can bronzer disguise a tan line
    - uneven tan from my watch and sleeves
    - I came back from skiing with a perfect goggle outline and look like a reverse panda. How do I even it out?
    - wore a cap backwards at a match and now there's a semicircle tanned on my forehead
    - My bridesmaid dress is strapless and I have bright halter neck lines from the beach. What will fade or blend them?
    - two weeks of cricket camp and my arms and face are way more tanned than the rest, how long till it goes
    - What's the gentle way to lose a tan? My aunt suggests gram flour and lemon with a good hard rub.
    - i've got a stripe across my face where my hijab ends after a sunny trip and want it to match again
    - Cycling all summer has left me two toned like a Neapolitan ice cream, and I'd like the lines to disappear.
  answer: >-
    A tan fades by itself over four to eight weeks as your skin renews. Wear sunscreen every day so
    that it doesn't deepen, moisturise, and exfoliate gently once a week. Hard scrubbing and lemon
    juice only irritate. Meanwhile, a little bronzer or fake tan blends a line.
  subject_id: tan-line

- id: sunscreen-how
  question: How do I apply sunscreen properly?
  phrasings:
    - can i put sunscreen on wet skin
    - do i rub or pat sunscreen in
    - how do i put sunscreen on my back
    - which bits do people miss with sunscreen
    - do i need to protect my scalp from the sun
    - should sunscreen go on my hair parting
    - whats the right way to put on spf
    - how long before going out do i apply sunscreen
    - how to apply sunscreen
    - rub or pat spf
    - spots people miss with sunblock
    - sunscreen application tips
    - spf on wet skin?
    - What's the right technique for putting on sun cream?
    - How do I get sunblock on my own back?
    - should spf go on my eyelids and parting
    - How to put correctly the sun protector?
    - do i dot sunscreen on first or rub it in my hands
    - How can I spread SPF evenly without gaps?
    - step by step for putting on sunblock
    - does my face need to be dry for sunscreen
    - which areas should sun cream cover
    - I always end up with random burnt stripes where I missed, like a badly painted fence. How do I apply sunscreen properly?
    - i slap it on like aftershave as i run out the door, is there a better method
    - Nobody ever showed me how to put on sun cream. Can you walk me through it from the start?
    - somehow my hair parting and the edges of my face always get forgotten, how do i cover everything with spf
    - Do I massage sunscreen in hard until it's gone or smooth it lightly? I've seen both and want to do it right.
    - we usually put sunblock on once we're already lying on the sand, is that the wrong way to do it
    - I'm teaching my kids to do their own sunscreen and want to be sure my own technique is correct first.
    - how do i apply sunscreen
    - how long before going out should i apply sunscreen
    - do i rub sunscreen in or pat it
  answer: >-
    Apply sunscreen to dry skin about 15 minutes before you go out, as your last skincare step. Dot
    two finger lengths over your face and neck, and spread it gently and evenly. People often miss
    their ears, eyelids, lips and parting; ask someone to do your back. Reapply every two hours
    outdoors.
  subject_id: sunscreen

- id: sunscreen-short-trips
  question: Do I need sunscreen if I'm only out for a few minutes?
  phrasings:
    - do i need spf if im only out for 10 minutes
    - is sunscreen needed just for the walk to school
    - do i need sunscreen in the shade
    - i only go outside for my commute do i need spf
    - is it too late if ive never worn sunscreen
    - spf for a five minute walk?
    - sunscreen just for the commute
    - only popping out, need sunblock?
    - too late to start sunscreen?
    - spf in the shade
    - Do I need sun cream for the walk to school?
    - does ten minutes of sun a day add up
    - Is sunscreen necessary just to run to the shop?
    - i'm barely outside, only door to car
    - I go out only few minutes, I need protector?
    - will one morning layer cover my trip to work and back
    - Is there any point starting SPF at fifty?
    - can a quick errand without sunscreen do harm
    - how long can i be out without spf
    - sunblock to take the dog round the block?
    - My total time outdoors is the four minutes between the bus stop and the office. Is sunscreen really worth it for that?
    - just nipping out to put the bins out and grab the post, surely i don't need spf
    - I'm forty eight and have never worn sunscreen on ordinary days. Has the ship sailed or will starting now still help?
    - i walk on the shady side of the street and it's only a couple of blocks, can i skip sunblock
    - Do brief bits of sun count? I cross the campus between lectures a few times, never more than five minutes each.
    - the school run is literally there and back in a quarter of an hour and i never bother with sun cream
    - I step outside for a short coffee break once a day and wonder whether such a tiny dose of sun matters.
    - is it too late to start wearing sunscreen
    - do i need sunscreen if i only walk to the bus
  answer: >-
    A few minutes outside rarely burns, but short trips add up over the years, and UV reflects into
    the shade too. One morning layer of SPF 30 covers a commute or the walk to school without
    reapplying. It's never too late to start, since it prevents further damage at any age.
  subject_id: sunscreen

- id: sunscreen-stacking
  question: Do SPF numbers add up?
  phrasings:
    - does spf 30 plus spf 15 make 45
    - does layering two sunscreens give more protection
    - can i mix two sunscreens
    - does sunscreen stop you tanning
    - can you still tan with spf 50 on
    - spf 30 plus 20 equals 50?
    - can i tan through sunscreen
    - layering two sunscreens
    - does spf block everything
    - If I wear two SPF products is the protection doubled?
    - why did i get a tan even with sunblock on
    - Do two coats of factor 15 make factor 30?
    - which number counts when i layer different spfs
    - If I put 30 and 50 together I have 80?
    - does any sunscreen stop 100 percent of uv
    - Will I still go brown wearing SPF 50?
    - does a lower spf on top cancel a higher one
    - is there a benefit to stacking sun creams
    - getting darker despite daily sunscreen
    - My moisturiser is 15, my sunscreen is 30 and my foundation is 20. Am I walking around with SPF 65?
    - wore factor 50 religiously all holiday and still came home with a tan, how is that possible
    - I only have two weak sun creams in the house. If I put one over the other, do they combine into a strong one?
    - is spf like maths where you add them or does only the biggest one win
    - Does sunscreen prevent tanning completely? I assumed it was a total shield, but my arms have slowly changed colour.
    - my friend wears three different sunblocks at once and reckons she's basically bulletproof
    - I'd like to know whether doubling up on sunscreen layers raises the factor or just covers the bits I missed.
    - can i tan with sunscreen on
  answer: >-
    SPF numbers don't add up: two layers give you roughly the higher of the two, with fewer missed
    patches. No sunscreen blocks all UV either, so you can still tan slowly through it. Use enough
    of one SPF 30 or more, reapply every two hours outdoors, and add shade and a hat.
  subject_id: sunscreen

- id: sunscreen-beard
  question: How do I apply sunscreen with a beard or stubble?
  phrasings:
    - sunscreen in beard
    - spf with stubble
    - white residue in beard
    - sunscreen in eyebrows
    - do beards block sun
    - sun cream moustache
    - which sunscreen doesn't show in facial hair
    - do i need spf under my beard
    - how do i stop sunscreen clumping in stubble
    - why does sun cream turn my beard white
    - can you get sunburnt through a beard
    - is gel sunscreen better for beards
    - how do i get sunscreen down to the skin under a beard
    - do sunscreen sticks work over stubble
    - how do i keep spf from caking in my hairline
    - does stubble protect from uv
    - should i comb sunscreen through my beard
    - how do i wash sunscreen out of my beard
    - mineral sunscreen gets stuck in my moustache
    - what is the best spf texture for bearded men
    - every morning my sun cream leaves white bits all through my stubble
    - i have a full beard and only put spf on my nose and forehead, is that enough
    - i stopped wearing sunscreen because it makes my beard look grey
    - my colleague told me i had cream stuck in my moustache again
    - i am going on a beach holiday with a short beard and want to protect the skin under it
    - my zinc sunscreen collects in my eyebrows and sideburns
    - when i have not shaved for three days my spf just rolls up in the hair
    - i am growing a beard for the first time and do not know how sunscreen fits in
    - does sunscreen go over my beard
    - white streaks of sunblock in my beard and brows
    - Do I still need sunscreen if I have a beard?
  answer: >-
    Stubble and short beards give little sun protection, so the skin beneath still needs sunscreen.
    A clear gel or light fluid disappears best, while thick mineral creams and sticks catch in hair.
    Spread it between your fingers, work it in against the growth in two thin layers, then smooth or
    comb the hair down. Do the same for brows and your hairline, and wash it out at night.
  subject_id: sunscreen

- id: tattoo-sun
  question: Do tattoos need sunscreen?
  phrasings:
    - spf on tattoos
    - tattoo fading
    - tattoo sunscreen
    - sun and ink
    - moisturising a tattoo
    - new tattoo sun
    - does the sun fade tattoos
    - how do i keep my tattoo from fading
    - which spf is best for tattooed skin
    - when can i put sunscreen on a new tattoo
    - do i need a special tattoo sun cream
    - will tanning ruin my ink
    - does black ink fade in sunlight
    - how often should i reapply spf on a tattoo
    - should i cover my tattoo at the beach
    - does moisturiser keep tattoos bright
    - do colour tattoos need more sun protection
    - do old tattoos still need spf
    - can sunscreen damage a tattoo
    - how do i look after a healed tattoo
    - i spent a lot on my sleeve and want the colours to stay sharp for years
    - i am off to spain a month after getting my tattoo, how do i protect it
    - my wrist tattoo is always in the sun when i drive and looks a bit lighter
    - the studio sells a pricey tattoo sunblock and i wonder if my usual one will do
    - i work outside in a t shirt and have ink on both arms
    - my fine line tattoo healed ages ago and i never thought about sun cream for it
    - my artist said to keep it out of the sun but not for how long
    - i have a small tattoo on my neck so should my face sunscreen go over it
  answer: >-
    Sunlight breaks down tattoo ink, so a healed tattoo keeps its colour best under clothing or a
    broad-spectrum SPF 30 to 50, reapplied every two hours outdoors. Ordinary sunscreen works as
    well as special tattoo ones, and moisturiser keeps the skin smooth. A new tattoo should stay
    covered and out of the sun, without sunscreen, until it has fully healed. Tattoos are for adults
    only.
  is_suggested: false

- id: perfume-in-sun
  question: Is it safe to wear perfume in the sun?
  phrasings:
    - perfume and sun
    - cologne in sunlight
    - bergamot and sun
    - perfume at the beach
    - citrus oil sunlight
    - perfume neck marks
    - can perfume react with sunlight
    - is spraying fragrance on my neck bad in summer
    - does perfume make you burn more easily
    - can cologne leave dark patches in the sun
    - where should i spray scent on a sunny day
    - which perfume ingredients are sun sensitive
    - can i wear body mist while outside all day
    - do essential oils make skin react to uv
    - should perfume go on with sunscreen
    - does perfume age the skin on your neck
    - is lime juice on skin a problem in sunshine
    - is aftershave ok before going in the sun
    - what does phototoxic mean for fragrance
    - is it safer to spray perfume on clothes in summer
    - i saw a video saying you should never spray perfume on your neck before going outside
    - i am packing for a beach holiday and wonder whether to leave my scent at home
    - my favourite cologne has bergamot in it and i work outdoors
    - my gran says perfume and sunshine give you brown marks, is that an old tale
    - i like to wear body spray at festivals where i am in the sun all day
    - i make my own scent with citrus oils and heard they do not mix with sunlight
    - i spray my neck every morning and then walk to school in the sun
    - we will be squeezing limes at a barbecue and someone warned me about the sun
  answer: >-
    Most modern perfumes are fine in the sun, but some fragrance ingredients, especially citrus oils
    such as bergamot and lime, can react with sunlight and leave irritation or dark patches, often
    on the neck. On sunny days, spray your clothes or covered skin instead, and put sunscreen on
    your neck. Take the same care with essential oils, and wash lime or lemon juice off your skin
    before going outside.
  subject_id: perfume

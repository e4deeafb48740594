- id: shaving
  question: How do I shave properly?
  phrasings:
    - shaving for the first time
    - should i shave with or against the grain
    - how to get a close shave
    - how to shave without cutting myself
    - how to shave my moustache
    - how do i shave my face
    - shaving tips
    - whats the right way to shave
    - teach me to shave
    - which direction should i shave
    - how to get a smooth shave
    - im about to shave for the first time any advice
    - best shaving routine
    - how should i shave sensitive skin
    - whats the best way to shave
    - how do i shave without irritation
    - what do i need to start shaving
    - nobody taught me how to shave
    - never shaved before how do i do it
    - whats the best way to shave sensitive skin
    - dad never taught me to shave can u
    - first shave tomorrow what do i need to know
    - with the grain or against it
    - do i shave up or down
    - shaving technique tips
    - with or against the grain
    - shave up or down?
    - What are the steps for a proper wet shave?
    - what does going with the grain even mean
    - Should I use long strokes or short ones with the razor?
    - how do i shave around my jaw and neck
    - Is it bad to go over the same patch twice?
    - which is the correct manner to shave the beard off
    - how often do i rinse the blade while shaving
    - How can I get a smooth, clean shave?
    - how hard should i press the razor on my face
    - Should I wet my face with warm water to shave?
    - Nobody at home ever showed me how to use a razor, so could you take me through shaving from start to finish?
    - i've got the gel, the razor and a locked bathroom door and absolutely no idea what to do next
    - Which direction do I pull the razor? The hair on my throat swirls about like a weather map and confuses me.
    - I have been shaving for twenty years in a ninety-second panic and suspect I never learned the right method.
    - my new job at the hotel needs me clean shaven and i always miss bits under the jaw, how do i do it well
    - I've only ever used clippers, and for my cousin's wedding I'd like to do a real blade shave properly.
    - As a single mum I need to teach my son to shave his face, and I've only ever done legs.
  answer: >-
    Soften the hair with warm water, wash your face, and apply shaving gel or cream. With a clean,
    sharp razor, use short, light strokes with the grain, the direction the hair grows, and rinse
    the blade often. Finish with cool water and a fragrance-free moisturiser. Go slowly over the jaw
    and neck, and avoid going over the same spot twice.
  subject_id: shaving

- id: razor-burn
  question: How do I prevent razor burn and bumps?
  phrasings:
    - shaving rash on my neck
    - i get red bumps after shaving
    - my skin is irritated after i shave
    - razor bumps with curly hair
    - shaving makes me break out
    - how do i get rid of razor bumps
    - how to avoid razor burn
    - why do i get bumps after shaving
    - my neck is sore and red after shaving
    - shaving irritates my skin
    - how to soothe shaving rash
    - i get spots after i shave
    - my face itches after shaving
    - neck gets all red and bumpy when i shave
    - how do i stop those little red dots after shaving
    - what do i put on razor bumps
    - shaving leaves my throat covered in angry bumps
    - always get a rash after shaving
    - how do i avoid irritation from shaving
    - how to stop razor burn
    - razor bumps on my neck
    - shaving rash help
    - red and irritated after shaving
    - prevent shave bumps
    - Why does my neck get bumpy every time I shave?
    - how do i calm razor burn that's already there
    - My curly beard hair gives me bumps after each shave.
    - should i stop shaving until the razor bumps go
    - Does stretching the skin while shaving cause irritation?
    - after the razor my skin has many red points, how to avoid
    - face feels on fire after i shave, what am i doing wrong
    - Would a single blade cut down on my shaving bumps?
    - how can i shave without getting blotchy
    - What prevents those itchy little lumps the day after a shave?
    - My neck looks like a plucked chicken for two days after every shave, and my shirt collar makes it worse. How do I prevent it?
    - i'm a black guy with really coily facial hair and cadets makes me shave, the bumps are nonstop
    - What stops razor rash? I moisturise and wear sunscreen like you say, but shaving still leaves my throat red raw.
    - I rushed a shave before a date and turned up glowing like a traffic light, so I'd like to avoid razor burn next time.
    - every monday i shave and every tuesday there's a crop of tiny bumps along my jaw like clockwork
    - The barber lined me up with a straight razor and now the whole edge is covered in shave bumps, what helps?
    - I love being clean-shaven but my skin gets so angry and prickly from the blade that I'm close to giving up.
  answer: >-
    Shave after a warm shower, with plenty of gel and a sharp blade, going with the grain and
    without stretching the skin. Rinse cool and use an alcohol-free moisturiser. If bumps appear,
    rest from shaving, use a warm compress, and don't dig out ingrown hairs. Curly hair often does
    better with a single blade or a trimmer.
  subject_id: razor-bumps

- id: razor-choice
  question: Which razor should I use?
  phrasings:
    - electric shaver or razor
    - how often should i change my razor blade
    - are more blades better
    - can i share a razor
    - is a safety razor good
    - how to clean my razor
    - what kind of razor is best
    - is an electric razor better for sensitive skin
    - when should i replace my razor
    - are disposable razors ok
    - what razor for a first shave
    - manual vs electric shaver
    - electric or manual razor for a beginner
    - how many shaves do u get out of one blade
    - are five blade razors better than two
    - do i need a separate face razor
    - can i use the same razor for my face and body
    - electric or manual razor
    - best razor for beginners
    - when to change razor blades
    - are five blades better
    - Is a safety razor gentler than a cartridge one?
    - how many shaves do you get from one disposable
    - Which kind of shaver suits skin that breaks out?
    - how should i store my razor between shaves
    - My blade has started tugging, is it time for a new one?
    - what machine for shave i should buy
    - does a trimmer shave as close as a blade
    - How do I keep my razor clean and rust free?
    - foil shaver or a normal gillette type thing
    - Is a cheap two-blade razor good enough?
    - The shaving aisle has razors with more blades than a helicopter and I just stood there. Which type should I buy?
    - been using the same cartridge since christmas and it lives in a puddle in the shower, how often should it be replaced
    - Is it okay to borrow my dad's razor? Mine got left at camp and his is right there by the sink.
    - I want to get my nephew his first shaver for his birthday and can't decide between electric and the ordinary kind.
    - my subscription sends eight blade refills a month and i can't tell if i really need to swap them that often
    - I care more about comfort than closeness, so which tool is kindest, a rotary shaver, a trimmer or a single blade?
    - My grandfather left me his double-edge razor and I wonder whether it's a better choice than my plastic multi-blade.
  answer: >-
    An electric shaver or trimmer is the gentlest, and good for beginners or spot-prone skin. A
    manual razor shaves closer, and one or two blades irritate less than five. Change the blade
    every five to seven shaves or as soon as it tugs, rinse it and store it dry, and never share it.
  subject_id: razor

- id: aftershave
  question: What should I put on my skin after shaving?
  phrasings:
    - do i need aftershave
    - why does aftershave sting
    - should i moisturise after shaving
    - aftershave balm or splash
    - my face is dry after shaving
    - what should i use after shaving
    - is aftershave bad for skin
    - post shave routine
    - can i use moisturiser instead of aftershave
    - skincare after a shave
    - what do i put on my face after i shave
    - is a post shave balm worthwhile
    - what to apply after shaving
    - post shave care
    - Can I use my normal moisturiser after a shave?
    - is alcohol based aftershave bad for skin
    - What should go on freshly shaved skin?
    - can i put my acid toner on right after shaving
    - Is a post-shave balm any different from face cream?
    - which cream i put when i finish to shave
    - is the burn from aftershave supposed to be good for you
    - Should I rinse with cold water once I'm done shaving?
    - is sunscreen ok on a just shaved face
    - What's a gentle alternative to old-fashioned aftershave lotion?
    - I slapped on my grandad's aftershave and screamed like the kid in Home Alone. Is there something kinder to use instead?
    - right now i shave, wipe my face on a towel and walk out the door, should i be putting something on afterwards
    - Is aftershave really necessary? I got three bottles for Christmas and they all smell like a pine forest on fire.
    - My cheeks feel dry and tight once the razor's been over them, so I'm looking for the right thing to apply after.
    - the barber always finishes with a lemon cologne that stings like mad, should i be doing that at home too
    - My boyfriend puts nothing on after he shaves and I'd like to buy him a soothing product, what should I look for?
    - I own a salicylic serum, a plain lotion and an Old Spice splash, and need to know which belongs on newly shaved skin.
  answer: >-
    Rinse with cool water, pat dry, and apply a fragrance-free moisturiser or alcohol-free balm,
    then sunscreen if it's daytime. Traditional aftershave stings because of its alcohol and
    perfume, and you don't need it. Leave acids and other actives until later, as freshly shaved
    skin is easily irritated.
  subject_id: shaving

- id: shaving-spots
  question: How do I shave when I have spots?
  phrasings:
    - can i shave over pimples
    - shaving with acne
    - i keep nicking my spots with the razor
    - is it ok to shave with breakouts
    - should i shave if i have acne
    - how to shave around pimples
    - does shaving make acne worse
    - best way to shave spotty skin
    - how do i shave round my acne
    - can i shave if ive got pimples on my jaw
    - shaving with pimples
    - can i shave over acne
    - how to shave around zits
    - razor keeps catching my spots
    - shave during a breakout?
    - Is it safe to shave when my chin is broken out?
    - should i use a trimmer while i have spots
    - How do I avoid slicing the tops off pimples when shaving?
    - what's the gentlest way to shave spotty skin
    - Do I go over blemishes or around them with the razor?
    - i have many pimples in the beard zone, how to shave
    - is leaving stubble better when you've got acne
    - Which moisturiser goes on after shaving acne-prone cheeks?
    - there's a whitehead right in my moustache and i need to shave
    - Will shaving make my existing breakout worse?
    - Shaving my face right now is like mowing a lawn full of molehills. How do I get round the spots without nicking them?
    - school says no facial hair but my jaw is covered in pimples this week, what's the least damaging way to shave
    - Should I put off shaving until my breakout clears? I have an interview on Thursday and the stubble is getting scruffy.
    - My teenage son has both acne and his first whiskers, and he's nervous about running a blade over the bumps.
    - i use a salicylic wash for my zits and it's helping but every shave knocks the heads off the ones left
    - One giant spot has parked itself on my chin exactly where the razor needs to go, so what do I do?
    - I'm thirty and still get breakouts along the beard line, and I need a shaving method that leaves them alone.
  answer: >-
    Go gently and steer around spots rather than over them. Soften the hair with warm water, use
    plenty of gel and a clean, sharp razor, and shave with the grain using light pressure. An
    electric trimmer that leaves a little stubble is kinder still. Finish with a non-comedogenic
    moisturiser.
  subject_id: shaving

- id: shaving-myth
  question: Does shaving make hair grow back thicker?
  phrasings:
    - will shaving make my beard grow faster
    - does hair come back darker after shaving
    - if i shave more will i get more facial hair
    - does shaving make it grow back faster
    - is it true hair grows back thicker if you shave
    - does shaving help you grow a beard
    - will my moustache come back darker if i shave it
    - if i shave my tash will it come back thicker
    - does shaving more make ur beard come in faster
    - does shaving make hair thicker
    - will it grow back darker
    - does shaving speed up beard growth
    - shaving makes hair coarser, true?
    - is thicker regrowth a myth
    - If I shave more often will my beard come in fuller?
    - why does hair feel so prickly when it grows back
    - Will shaving my upper lip turn the fuzz into real stubble?
    - does a razor affect the root of the hair
    - Do you get more hairs once you start shaving?
    - is true that after shave the hair comes more strong and black
    - will my arm hair come back worse if i shave it
    - Does hair return faster the more you shave it?
    - what decides hair thickness if it's not shaving
    - Could shaving my head make my hair grow in denser?
    - My mum says if I shave my legs once they'll grow back like a gorilla's forever. Is she right about that?
    - my uncle told me to shave my bare chin every day to wake the beard up, does that trick really work
    - Will it come back thicker? I want to shave the fluff on my cheeks but I'm scared of ending up with bristles.
    - I shaved my stomach for a swim meet and I swear the regrowth looks darker, or am I imagining things?
    - they say for every hair you shave two come to the funeral, and i'd like to know if there's science behind it
    - In my culture we shave children's heads so the hair grows thick, and I have always wondered whether it does anything.
    - 'Settle an argument in our flat please: one of us thinks razors make hair coarser and quicker, the other says old wives'' tale.'
    - does shaving help your beard grow
  answer: >-
    Shaving doesn't make hair grow back thicker, darker or faster; that's a myth. It cuts hair at
    the surface and doesn't affect the root. The blunt tip just feels coarser as it grows back.
    Thickness comes from genetics, hormones and age.

- id: beard-growth
  question: How do I grow a fuller beard?
  phrasings:
    - my beard is patchy
    - why cant i grow facial hair
    - when will my beard come in
    - does beard oil help growth
    - how to grow a moustache
    - im 17 and have no beard
    - how to make my beard connect
    - how can i grow a beard faster
    - how to fix a patchy beard
    - how do i get more facial hair
    - at what age does a beard fill in
    - my beard wont grow on my cheeks
    - how to make my beard thicker
    - my facial hair is thin and wispy
    - do beard growth kits work
    - all my friends have beards and i only have a few hairs
    - beard only grows in patches anything i can do
    - how long does it take to grow a beard
    - is there any way to speed up beard growth at 19
    - my moustache is so wispy
    - all my mates have beards n i have like 4 hairs
    - beard wont connect to my moustache
    - how to grow facial hair
    - beard won't connect
    - can't grow a moustache
    - At what age does a beard finish filling in?
    - does beard oil make more hair grow
    - How long should I let it grow before judging the gaps?
    - i'm 19 and only have a few chin hairs
    - Do beard vitamins or rollers make it thicker?
    - my beard comes only in some places, how to make it complete
    - what can i do about bald spots in my beard
    - Should I keep a sparse beard short or grow it longer?
    - is a thin wispy beard down to genetics
    - How can I get more coverage on my cheeks?
    - My mate had a lumberjack beard at sixteen and at twenty-three I have eleven hairs. Will mine ever come in?
    - two weeks into no shave november and my face looks like a map of scattered islands, will it fill out
    - Is there any way to boost beard density? An advert is offering me a serum, a roller and gummies as a bundle.
    - My moustache and my chin hair refuse to meet, like neighbours in a feud, and I want a full beard.
    - none of the men in my family have much facial hair so am i wasting my time trying to grow some
    - I'd love a thick beard for my wedding next year, but the sides have always come through thin and uneven.
    - been rubbing castor oil on my jaw every night after moisturiser hoping for a beard to sprout, any chance
  answer: >-
    Beard growth is down to genetics and age, and it often keeps filling in until the late twenties,
    so patchy is normal. No oil, roller or supplement is proven to add hair. Let it grow for four to
    six weeks before judging, since length covers gaps, or keep it as short, even stubble with tidy
    edges.
  subject_id: beard-growth

- id: beard-care
  question: How do I look after my beard?
  phrasings:
    - my beard is itchy
    - flaky skin under my beard
    - do i need beard oil
    - how often should i wash my beard
    - spots under my beard
    - how to soften my beard
    - skincare with facial hair
    - how do i stop beard itch
    - beard dandruff
    - what does beard oil do
    - beard care routine
    - how to keep my beard clean
    - should i moisturise under my beard
    - my beard is dry and scratchy
    - how do i wash my face with a beard
    - the skin beneath my beard is dry and itchy
    - should i use face wash on my beard
    - how often should i use beard oil
    - how should one wash and condition a beard
    - my new beard itches constantly
    - how do i make my beard softer
    - my beard is scratchy
    - my beard is so itchy
    - beard dandruff help
    - how to wash a beard
    - Can I use my face cleanser on my beard?
    - how do i moisturise the skin under my facial hair
    - When does the itch from a new beard stop?
    - how can i make my scratchy beard softer
    - Should I comb or brush my beard every day?
    - how to maintain the beard clean and healthy
    - do i need a special beard shampoo or balm
    - white flakes keep falling out of my beard
    - How many drops of beard oil, and when?
    - Three weeks into growing a beard and I'm scratching like a dog with fleas. What will get me through this?
    - my girlfriend says kissing me is like kissing a doormat so i need to start looking after this beard
    - What daily upkeep does a beard need? I've never had one before and so far I just let shower water hit it.
    - Every black T-shirt I own gets a little snowfall from my beard, and the skin underneath feels dry.
    - got a grooming set with oil, a wooden comb and a wash and i don't know what to do with any of it for my beard
    - I work in a kitchen and my beard smells of onions by closing time, so is washing it daily alright?
    - I keep a long beard for my faith and would like it conditioned and neat, with healthy skin beneath it.
  answer: >-
    Wash your beard daily with your gentle face cleanser, working it down to the skin, and rinse
    well. Follow with moisturiser or a few drops of beard oil to ease itch and flakes, then comb it
    through. Trim every week or two, and use sunscreen where skin shows. New-beard itch usually
    passes within a month.
  subject_id: beard

- id: beard-trimming
  question: Where should my beard neckline be?
  phrasings:
    - how to trim my beard
    - how to line up a beard
    - how to keep stubble neat
    - how to tidy the edges of my beard
    - what guard length for stubble
    - how do i shape my beard
    - how often should i trim my beard
    - how to do a beard neckline
    - how to keep my beard tidy
    - how do i trim my moustache
    - how to maintain stubble
    - where do i stop shaving on my neck
    - where do i stop shaving on my neck for a beard
    - how do i tidy my sideburns
    - beard neckline placement
    - how long should sideburns be
    - trim moustache how
    - How far above the Adam's apple should my beard stop?
    - should i shape my cheek line or leave it natural
    - Is it better to trim a beard wet or dry?
    - how do i get rid of the neckbeard look
    - How many millimetres is neat designer stubble?
    - where i must cut the line of beard in the neck
    - my moustache hangs over my lip, how short do i go
    - How do I line up my beard at home?
    - which clipper setting should i start with on my beard
    - Can a tidy beard edge make my jaw look sharper?
    - Last time I tidied my beard I kept evening up the sides until I had a chin strap. Where should the line really go?
    - my beard is creeping down to meet my chest hair and i need to know where to draw the border
    - How do I keep a permanent three-day stubble? I've bought a trimmer with twenty settings and I'm scared of all of them.
    - My barber has moved away, so I have to edge my own beard and level my sideburns for the first time.
    - my tache ends up in every cup of coffee i drink, what's the right way to cut it back
    - I shaved my neckline right up on the jawbone and it looks odd from the side, so how low should it be?
    - The beard is clean and oiled but the outline is pure castaway, and I'd like to shape it before meeting the in-laws.
  answer: >-
    Set the neckline about two fingers above your Adam's apple, curving up towards each ear, and
    shave below it. Keep the cheek line natural, removing only strays. Trim when the beard is dry,
    starting with a longer guard than you think you need; 2 to 4 mm gives neat stubble. A tidy
    neckline makes the jaw look more defined. Trim a moustache just above your lip, and sideburns
    level with mid-ear.
  subject_id: beard-trimming

- id: facial-hair-removal
  question: How can I remove peach fuzz or upper-lip hair?
  phrasings:
    - should girls shave their face
    - is dermaplaning safe
    - im a girl with a moustache
    - how to get rid of hair on my upper lip
    - is hair removal cream ok on the face
    - waxing or threading my face
    - chin hairs
    - is peach fuzz normal
    - should i dermaplane
    - how do i get rid of peach fuzz
    - best way to remove upper lip hair
    - can women shave their face
    - i have dark hair above my lip
    - how to remove unwanted facial hair
    - what is dermaplaning
    - is it ok to shave off the peach fuzz on my cheeks
    - is it ok for girls to shave their upper lip
    - will my peach fuzz grow back darker if i dermaplane
    - remove upper lip hair
    - should i shave my peach fuzz
    - girl moustache help
    - is dermaplaning at home ok
    - chin hair removal for women
    - Is threading or waxing better for the upper lip?
    - can i use hair removal cream on my face
    - How do I use one of those little facial razors?
    - is it normal for a girl to have fuzz on her cheeks
    - How long does waxing facial hair last?
    - i am woman and have small hairs over the lip, how to take off
    - what do i put on after removing my face fuzz
    - Do I have to get rid of the fine hair on my face?
    - how do girls get rid of sideburn fluff
    - Is Nair or Veet safe on a lady tache?
    - In the car mirror with the sun behind me I'm as fuzzy as a kiwi. What's the simplest way to take the down off my face?
    - i'm a 14 year old girl with dark hair above my lip and i'd like to remove it without wrecking my skin
    - How do women shave their faces? My foundation catches on all the baby hairs and I'd like a smoother base.
    - Since turning fifty I've sprouted a few wiry chin whiskers, and I want to know my options for removing them.
    - my cousin gets her whole face threaded before eid and i'm wondering if that or a tinkle razor is easier for me
    - I bought a depilatory cream for my upper lip, but the smell alone scares me, so should I test it first?
    - A pack of tiny eyebrow razors came free with my order, and I'd like to try them on my cheek fuzz.
  answer: >-
    Facial hair is normal for everyone, and removing it is optional. A clean facial razor on damp,
    moisturised skin, in light downward strokes, is simple, and the hair won't grow back thicker.
    Threading or waxing lasts a few weeks. Patch test removal creams, since they can burn. Avoid
    spots, and follow with moisturiser and sunscreen.
  subject_id: hair-removal

- id: body-hair
  question: How do I shave my legs or underarms?
  phrasings:
    - strawberry legs
    - is body hair normal
    - how to remove body hair
    - shaving my armpits
    - should i trim my chest hair
    - how to deal with nose hair
    - how to shave legs
    - shaving armpits tips
    - strawberry legs fix
    - how to remove nose hair
    - do i have to shave my body
    - What's the best way to trim chest and stomach hair?
    - why do i get dark dots on my legs after shaving
    - Is it okay to pluck the hairs in my nostrils?
    - which direction should i shave my underarms
    - Is it fine to just leave my arm and leg hair?
    - how to take off the hair of legs with razor correctly
    - should i soak in the bath before doing my legs
    - What's the gentlest way to tidy the bikini line?
    - is it normal to have hair on my back and toes
    - Do guys trim or shave their pits?
    - Swimming starts at school next week and I want to shave my legs for the first time. How do I do it?
    - my shins look like they've been sprinkled with poppy seeds even right after i shave, how do i get them smooth
    - What do I do about nose hair? One waved at me in the mirror this morning and I nearly grabbed the tweezers.
    - I've joined a cycling club where all the men shave their legs, and I haven't the faintest idea how to go about it.
    - all my friends shave their underarms and i honestly can't be bothered, is keeping body hair unhygienic or anything
    - My chest is basically a rug and I'd like a bit of manscaping before the beach, with a razor or a body groomer.
    - Armpit hair seems to grow in five directions at once, and I never get it all off even with gel.
  answer: >-
    Body hair is normal, and keeping or removing it is your choice. To shave, soak for a few minutes
    first, use gel and a sharp razor, go in the direction of growth, and moisturise afterwards. That
    also reduces the dark dots called strawberry legs. A trimmer is gentlest, and the right tool for
    nose hair, which shouldn't be plucked.
  subject_id: hair-removal

- id: hair-washing
  question: How often should I wash my hair?
  phrasings:
    - is it bad to shampoo every day
    - how to wash hair properly
    - basic hair care routine
    - how many times a week should i wash my hair
    - should i wash my hair every day
    - how do i look after my hair
    - hair care tips
    - how often should i use shampoo
    - is washing my hair daily bad
    - how often r u meant to wash ur hair
    - how often to shampoo
    - is washing hair daily bad
    - does hair training work
    - can dry shampoo replace washing
    - How many times a week should I wash thick hair?
    - does conditioner go on the scalp or just the ends
    - Can I train my scalp to make less oil by washing less?
    - is once a week enough for hair wash day
    - Do I shampoo the lengths or only the roots?
    - each how many days i must wash the hair
    - how long can i go between hair washes
    - How frequently does fine, straight hair need washing?
    - what's the right way to shampoo and condition
    - Is every other day a good hair washing schedule?
    - My sister washes her hair every morning and I do mine on Sundays, and each thinks the other is mad. What's the right frequency?
    - i'm on day nine of no shampoo because the internet said my scalp would adjust, is that ever going to happen
    - How do I know when my hair needs a wash? I shower daily after the gym but don't always want to shampoo.
    - I've been living on dry shampoo since the baby arrived, and I wonder how many real washes I can get away with skipping.
    - i just pile all my hair on my head and scrub it with shampoo then conditioner everywhere, is there a better method
    - My hairdresser gasped when I said that I lather up seven days a week, so am I overwashing my hair?
    - I have the face routine sorted now and want a sensible timetable for hair washing to go along with it.
    - is dry shampoo bad
  answer: >-
    Wash your hair when your scalp feels oily: every day or two for fine or greasy hair, and about
    weekly for thick, curly or coily hair. Massage shampoo into the scalp, and keep conditioner to
    the lengths and ends. You can't train hair to make less oil. Dry shampoo is fine between washes,
    but doesn't replace them.
  subject_id: hair-washing

- id: dandruff
  question: What helps dandruff?
  phrasings:
    - flaky scalp
    - white flakes in my hair
    - my scalp is dry and itchy
    - how to use anti dandruff shampoo
    - how to look after my scalp
    - how do i get rid of dandruff
    - why do i have dandruff
    - my scalp is flaking
    - what shampoo for dandruff
    - itchy flaky head
    - keep getting flakes on my shoulders from my scalp
    - my black jumpers are covered in dandruff
    - best way to get rid of dandruff
    - my jumpers are covered in dandruff
    - itchy flaky scalp
    - how to get rid of dandruff
    - flaky scalp help
    - itchy flaking head
    - does oil help dandruff
    - How often should I use anti-dandruff shampoo?
    - how long do i leave head and shoulders on
    - Does having dandruff mean my hair is dirty?
    - my scalp sheds little white bits when i scratch
    - What if the flakes are no better after a month?
    - i have white powder falling from the head, what to do
    - what causes dandruff and is it common
    - Is coconut oil making my scalp flakes worse?
    - can't wear black because of scalp flakes
    - What kind of shampoo stops a scaly scalp?
    - My school blazer is navy and by lunchtime my shoulders look like a ski resort. How do I stop the flakes?
    - i wash my hair every single day and still get dandruff, people must think i never shower
    - Am I using dandruff shampoo wrong? I put it on and rinse straight away, and nothing has changed in weeks.
    - My mother oils my scalp every weekend to cure the flaking, but there seems to be more of it each time.
    - the barber quietly mentioned i've got a lot of dry skin coming off my scalp and i want it sorted before next visit
    - Every winter my head turns into a snow globe whenever I brush my hair, and I'd like a fix that works.
    - When I take off my headphones there are little white specks all along the band and in my parting.
  answer: >-
    Use an anti-dandruff shampoo two or three times a week, massaging it into your scalp and leaving
    it for about five minutes before rinsing. Dandruff is common and isn't caused by being dirty;
    heavy oils on the scalp can make it worse. If it's sore, or no better after a month, ask a
    pharmacist.
  subject_id: dandruff

- id: frizzy-hair
  question: How do I fix dry, frizzy hair?
  phrasings:
    - how to get shiny hair
    - split ends
    - my hair is damaged from straightening
    - do i need heat protectant
    - how to get healthy hair
    - is blow drying bad
    - how to stop frizz
    - my hair is so dry
    - how do i repair damaged hair
    - how to make my hair softer
    - my hair keeps breaking
    - my hair is dull and puffy
    - how to get rid of split ends
    - my hairs so frizzy what helps
    - my hair goes poofy in the rain
    - hair puffs up in humidity
    - how do i stop flyaways
    - my hair feels like straw
    - how do i make my hair shiny and soft
    - damaged hair help
    - my hair is like straw
    - fix split ends
    - make my hair shiny
    - hair tangles so easily
    - What tames flyaways and poofy hair on humid days?
    - can split ends be repaired without cutting
    - Does rubbing with a towel make hair frizzy?
    - how do i get knots out without snapping it
    - Would a leave-in conditioner help my dry, rough hair?
    - my hair is very dry and puffed, how to make it smooth
    - how often should i trim dead ends
    - How can I make dull, brittle hair silky again?
    - what comb is best for detangling
    - My ends feel crispy and damaged, what helps?
    - One drop of drizzle and my hair puffs up like a dandelion clock. How do I keep it smooth and calm?
    - i brush my hair and it just gets bigger and fuzzier until i look like hagrid, what am i doing wrong
    - What brings dry hair back to life? After a summer outdoors mine feels like a broom and has no shine at all.
    - I spend whole bus rides peeling apart my split ends, and I'd like to know how to get rid of them.
    - there's a halo of static fluff round my head in every picture even when the rest is tied back
    - Since we moved to the coast my hair is frizzy and knotted all day, although I use the same shampoo as before.
    - I never bother with conditioner and scrub my head dry with a towel, and now it's coarse and fluffy, any advice?
  answer: >-
    Use conditioner after every wash, blot with a soft towel instead of rubbing, and detangle with a
    wide-tooth comb from the ends upwards. A little leave-in conditioner or oil on the ends tames
    frizz and adds shine. Keep heat low and use a heat protectant. Split ends can't be repaired, so
    have a trim every two or three months.
  subject_id: conditioner

- id: curly-hair
  question: How do I look after curly or coily hair?
  phrasings:
    - curly hair routine
    - how to define my curls
    - afro hair care
    - how to care for wavy hair
    - should i wear a bonnet to bed
    - how to keep 4c hair moisturised
    - looking after braids or locs
    - tips for curly hair
    - my curls are frizzy
    - how do i style curly hair
    - how often should i wash curly hair
    - how to look after natural afro hair
    - what products for waves and curls
    - my curls go poofy when they dry
    - how do i make my curls look good
    - curls go poofy the second they dry
    - how to care for 4c hair
    - define my curls
    - do i need a bonnet
    - wavy hair tips
    - Should I detangle my curls wet or dry?
    - when do i put curl cream in
    - Is diffusing or air drying better for ringlets?
    - how do i keep my afro moisturised
    - How can I protect my coils while I sleep?
    - my hair is with many curls, how i take care of it
    - is the curly girl method worth doing
    - How often should natural, kinky hair be washed and conditioned?
    - my curls lose their shape by day two
    - What products does 3b hair really need?
    - I straightened my hair for fifteen years and have just discovered it's curly underneath. How do I look after it?
    - my mum has dead straight hair and never knew what to do with my coils so i'm learning from scratch at 16
    - What's a simple routine for a guy with curls? I grew mine out and now it's a bird's nest every morning.
    - I go to bed with perfect spirals and wake up with one flat side, so would a satin pillowcase or durag help?
    - wash day for my natural hair takes the entire sunday and it's still thirsty by wednesday, what should i be doing
    - I'm going back to my natural texture after years of relaxers and need the basics of caring for tight curls.
    - The curly aisle has creams, custards, leave-ins and gels, and I just want bouncy curls without a chemistry degree.
  answer: >-
    Curls need moisture and little handling. Wash about once a week with a mild shampoo, condition
    generously, and detangle while wet. Add leave-in conditioner or curl cream to damp hair, then
    air-dry or diffuse on low. Sleep in a satin bonnet or on a satin pillowcase, and keep braids and
    ponytails loose enough that they don't pull.
  subject_id: curly-hair

- id: hair-growth
  question: How do I make my hair grow faster?
  phrasings:
    - how to get thicker hair
    - does rosemary oil grow hair
    - how much shedding is normal
    - does trimming make hair grow
    - does scalp massage help hair growth
    - how can i grow my hair longer
    - what makes hair grow
    - is it normal to lose hair in the shower
    - how to get more volume
    - do hair growth oils work
    - how fast does hair grow
    - is my hairline receding
    - how to look after my hairline
    - does rosemary oil actually work for hair
    - grow hair faster
    - does rosemary oil work
    - is hair shedding normal
    - my hair won't get longer
    - How much does hair grow in a month?
    - do scalp massages speed up growth
    - How many hairs a day is it normal to lose?
    - what can i do to keep my length
    - Does what I eat affect how quickly my hair grows?
    - i want long hair quickly, there is some secret?
    - can i increase how much hair i have or is it genetic
    - Why do so many strands come out in my brush?
    - does hanging your head upside down grow hair
    - Is there a way to gain three inches by summer?
    - The hairdresser took off six inches when I asked for one. Is there any way to make it grow back quicker?
    - the shower drain looks like a small animal lives there after i wash my hair, is losing that much normal
    - Is rosemary water the miracle people claim? I've been spraying it on my roots and smell like a roast dinner.
    - My hair has been stuck at shoulder length for two years while my friend's is down to her waist.
    - i want rapunzel hair for prom next year so tell me everything that actually helps it grow
    - I bought a spiky silicone scalp massager along with my shampoo, hoping for faster, denser growth, was that silly?
    - My ponytail has always been as skinny as a pencil, and I wonder if anything can really make more hair grow.
  answer: >-
    Hair grows about a centimetre a month, and thickness is mostly genetic; evidence for rosemary
    oil or massage is weak. You can keep more length by limiting heat and tight styles,
    conditioning, and eating regular, balanced meals. For volume, try layers or mousse. Shedding 50
    to 100 hairs a day is normal; ask a doctor about patches or clear thinning.
  subject_id: hair-growth

- id: hair-styling
  question: Which hair product should I use for styling?
  phrasings:
    - wax clay or pomade
    - how to style my hair
    - what does sea salt spray do
    - how to get textured hair
    - how to make my hairstyle hold all day
    - how much hair gel to use
    - what should i put in my hair to style it
    - gel or wax for short hair
    - my hair wont stay in place
    - hair styling tips
    - how to get messy textured hair
    - what product gives hair texture without looking wet
    - clay or pomade
    - best product for textured hair look
    - how to apply hair wax
    - gel vs paste
    - Which styling product gives a matte finish?
    - how much hair putty should i use
    - What holds a slicked-back style with some shine?
    - do i need to wash hair gel out before bed
    - What's the difference between mousse, wax and cream?
    - which product i put for my hair stay in place
    - how do i get that messy look without it going crunchy
    - How do I keep styling products off my forehead?
    - what should i use to hold a quiff all day
    - Do I start at the front or back when working in paste?
    - My barber rubbed something from a little tin into my hair and it looked amazing for one day. What type of product should I buy?
    - i've used the same blue gel since i was nine and my hair sets like a helmet, what's a more natural option
    - What do I style a textured crop with? The shelf has fibre, clay, putty and mud, which sounds like a building site.
    - I scoop out a big lump of wax and it ends up in one sticky clump at the front, so how is it applied?
    - going to a 1920s party and want glossy side parted hair that won't move, which stuff does that
    - I've just had a pixie cut and have never owned a styling product in my life, so where do I begin?
    - I want beachy, piecey hair with a bit of hold but no shine, and nothing that will clog up my skin.
  answer: >-
    Clay or paste gives a matte, textured look; pomade and gel give shine and hold; sea salt spray
    or mousse adds volume. Warm a pea-sized amount between your palms and work it through from the
    back. Keep it off your forehead and wash it out before bed, since hair products can clog pores.
  subject_id: hair-styling

- id: haircut-tips
  question: What should I ask my barber or hairdresser for?
  phrasings:
    - how often should i get a haircut
    - i got a bad haircut
    - how to explain the haircut i want
    - nervous about changing my hairstyle
    - how do i tell my barber what i want
    - what do i say at the hairdresser
    - how often should i cut my hair
    - my barber messed up my hair
    - how often should i get a trim
    - what do i tell my barber
    - how to ask for a haircut
    - should i bring photos to the salon
    - How do I explain the cut I want to a stylist?
    - how many weeks between trims for short hair
    - Can I go back and ask the hairdresser to fix it?
    - i never know what to say in the barber chair
    - What questions should I ask at a hair appointment?
    - how to explain to hairdresser what i want, my english is small
    - how often does a fade need touching up
    - What kind of reference pictures are useful for a cut?
    - the salon cut it wrong, what now
    - How do I get a haircut that's low maintenance?
    - Every time the barber asks what we're doing today I panic and say just a trim. How do I ask for something better?
    - i said it looks great, tipped her, and then stared at my wonky new layers in the car for ten minutes, what can i do
    - How should I prepare for a new hairdresser? Mine retired after twenty years and I never had to describe anything.
    - It's my first time going for a cut without my mum doing the talking, and I don't know the words to use.
    - i always show a celebrity picture and walk out looking nothing like it, how do i communicate better with the stylist
    - I tend to leave it a year between salon visits with my long hair, and wonder how regularly I ought to book.
    - The cut looked brilliant in the shop but takes half an hour to style, so what should I say next time?
  answer: >-
    Bring two or three photos of people with hair like yours, say how long you'll really spend
    styling it, and ask what suits your hair texture and face shape. Short cuts need a trim every
    three to six weeks, and longer ones every two to three months. If a cut disappoints, give it two
    weeks, or go back and ask for a tweak.
  subject_id: haircut

- id: hair-colour
  question: What should I know before dyeing my hair?
  phrasings:
    - is hair dye bad for hair
    - should i dye my hair at home
    - how to look after coloured hair
    - i found a grey hair
    - thinking of going blonde any advice
    - should i get highlights
    - can i go brunette at home
    - tips for dyeing my hair
    - box dye or salon
    - can i dye my hair at 14
    - found a grey hair
    - hair dye patch test
    - Do I need an allergy test every time I colour my hair?
    - is semi permanent a good way to start
    - Should I bleach my hair at home or get it done?
    - how do i pick a hair colour for my first time
    - How do I look after my hair once it's been dyed?
    - i want paint my hair, what i need to know before
    - is it normal to have white hairs at 20
    - Is there an age limit on permanent hair dye?
    - thinking about getting highlights, any advice
    - How many shades from my natural colour is safe to go?
    - It's midnight, I have a box of cherry red dye and a lot of confidence. Anything I should know before I start?
    - i want to go from black to platinum blonde for the summer and my friend says she can do it in her kitchen
    - Can my thirteen-year-old colour her hair? She's begging for purple and I'd prefer something that washes out before term.
    - I spotted three silver strands at my temple and I'm only twenty-four, so is that normal and should I tint them?
    - used the same brown dye for years with no trouble, do i honestly still have to do the 48 hour test
    - I've never touched my natural mousy shade, but I fancy a change to copper and want the lowest-risk way in.
    - My roots were done at the salon yesterday and I would like to keep the coloured hair in good condition.
  answer: >-
    Do the allergy patch test 48 hours ahead every time, and check the age guidance: most permanent
    dyes aren't for under-16s. A wash-out colour within two shades of your own is the easiest start,
    and big changes are safer at a salon. Afterwards, use plenty of conditioner and less heat. A few
    early grey hairs are normal and genetic.
  subject_id: hair-dye

- id: forehead-hair
  question: Which hairstyles suit a bigger forehead?
  phrasings:
    - how to hide a big forehead
    - should i get a fringe
    - would bangs suit me
    - haircut for a high hairline
    - middle part or side part
    - hairstyle for ears that stick out
    - ive got a big forehead what hair should i get
    - haircut for a big forehead
    - should i get bangs
    - middle or side parting
    - hairstyles to cover ears
    - fringe for high hairline
    - Would curtain bangs soften a tall forehead?
    - what mens cut works with a large forehead
    - Does a centre part make your face look longer?
    - which hairstyle makes sticking out ears less obvious
    - How long should my first fringe be cut?
    - my forehead is wide, which hair style is good
    - side swept fringe or blunt bangs for me
    - How can I style my hair so my forehead looks smaller?
    - is a textured crop good for a fivehead
    - Which way should I part my hair?
    - You could show a film on my forehead, and I say that with love. Which haircuts would balance it out a bit?
    - i've been hovering over the scissors all week wondering about a fringe, what kind is the safest to try
    - Is a side part really out of date? My niece says I must switch to the middle and I don't know what it'd do.
    - My hairline has always started quite far back, so I'm after a style that brings some hair forward.
    - my ears poke out when my hair is short, what cut would leave enough at the sides to soften them
    - Whenever I scrape my hair back for ballet it's all forehead, so for other days I'd like a softer style in front.
    - I've got a broad, high brow like my father and wonder if wispy bangs or a French crop would flatter it.
  answer: >-
    A fringe is the easiest option: curtain bangs, a side-swept fringe or a textured crop all soften
    a high forehead, and a little length at the sides does the same for ears. A side parting adds
    angles, while a middle parting lengthens the face. Ask for a long fringe first, since you can
    always go shorter. There's nothing that you need to hide.
  subject_id: haircut
  is_suggested: false

- id: teeth-care
  question: How do I look after my teeth?
  phrasings:
    - how often should i brush my teeth
    - do i need to floss
    - electric or manual toothbrush
    - brush before or after breakfast
    - should i use mouthwash
    - how to clean teeth with braces
    - how should i brush my teeth
    - dental routine
    - how long should i brush for
    - is flossing important
    - what toothpaste should i use
    - how to keep my teeth healthy
    - should i floss before or after brushing
    - is an electric toothbrush better
    - is flossing really necessary
    - am i meant to floss before or after brushing
    - how to brush teeth properly
    - when to replace my toothbrush
    - rinse after brushing or not
    - dental hygiene routine
    - How long should I brush my teeth for?
    - Is fluoride toothpaste the one to get?
    - are fizzy drinks bad for my teeth
    - Are interdental brushes as good as floss?
    - how many times in day i must wash the teeth
    - how can i avoid cavities and plaque
    - How regularly should I go for a dental check-up?
    - is skipping brushing at night a big deal
    - What keeps teeth and gums healthy?
    - My dentist asked how often I floss and we both knew I was lying. What does a proper daily tooth routine look like?
    - half my lunch gets stuck in my braces and brushing alone doesn't shift it, how do i clean in between
    - Should I spit or rinse? I've swilled water after toothpaste all my life and my housemate was horrified by it.
    - My toothbrush bristles are splayed like a palm tree and I can't remember buying it, so how long should one last?
    - i sip cola all afternoon while doing homework and i'm wondering how to protect my teeth from it
    - Now that my skincare is a habit, I'd like to get my oral care up to the same standard, morning and night.
    - I brush for about twenty seconds while hunting for my keys, and I suspect that my teeth deserve better.
  answer: >-
    Brush for two minutes twice a day with fluoride toothpaste, including last thing at night, then
    spit without rinsing. Clean between your teeth daily with floss or small brushes, which matters
    even more with braces. Keep sugary and fizzy drinks to mealtimes, replace your brush every three
    months, and see a dentist regularly.
  subject_id: teeth

- id: teeth-whitening
  question: How can I get whiter teeth?
  phrasings:
    - my teeth are yellow
    - do whitening strips work
    - is charcoal toothpaste safe
    - baking soda to whiten teeth
    - does purple toothpaste work
    - coffee stains on my teeth
    - does oil pulling work
    - how do i whiten my teeth
    - how to get white teeth naturally
    - why are my teeth yellow
    - does whitening toothpaste work
    - how to remove stains from teeth
    - how to get a brighter whiter smile
    - how do i make my teeth less yellow
    - does coffee stain your teeth
    - any cheap way to get whiter teeth
    - teeth r kinda yellow how do i fix
    - do whitening strips damage teeth
    - how to whiten teeth
    - does charcoal toothpaste work
    - are whitening strips safe
    - coffee stains on teeth
    - Can I brush with baking soda for a brighter smile?
    - can i use a whitening kit at 15
    - Are teeth supposed to be pure white?
    - how do i stop tea from staining my teeth
    - Does lemon juice make teeth whiter or ruin enamel?
    - how to have the teeth more white naturally
    - would a clean at the dentist remove the stains
    - Should I try one of those LED teeth bleaching trays?
    - why are my teeth off white even though i brush
    - What's a safe way to get pearly whites?
    - Next to my white shirt my teeth look like old piano keys. What can I do to brighten them without damage?
    - everyone on my feed has glow in the dark teeth and i want crest strips but i'm still in high school
    - How do I prevent staining? I run on four espressos a day and my smile is slowly turning beige.
    - My cousin scrubs her teeth with black powder and bicarb and says they're two shades lighter, so should I join in?
    - just got my braces off and my teeth are straight but kind of yellowish, how can i lighten them
    - With our engagement photos coming up, I would like a whiter smile and am not sure whether to see a dentist first.
    - I saw a hack with strawberries and lemon rubbed on discoloured teeth, and it seemed too cheap to be true.
  answer: >-
    Healthy teeth are naturally off-white. To limit stains, brush twice a day with fluoride
    toothpaste, floss, and rinse with water after tea, coffee or cola. Avoid charcoal, lemon and
    baking soda, which wear enamel and leave teeth yellower. Ask a dentist before using whitening
    kits, which aren't for under-18s; a professional clean often does enough.
  subject_id: teeth-whitening

- id: crooked-teeth
  question: Can I straighten my teeth myself?
  phrasings:
    - my teeth are crooked
    - gap in my teeth
    - will braces change my face
    - do braces help your jawline
    - can exercises fix an overbite
    - straighten teeth without braces
    - can i close my tooth gap
    - diy braces safe?
    - fix overbite with exercises
    - Can I push a wonky tooth into place with my finger?
    - is it ok to file my teeth with a nail file
    - Do mail-order aligner kits work safely?
    - will rubber bands close the space between my front teeth
    - How do I know if I need braces?
    - my teeth are not in line, can i repair at home
    - can face yoga correct an underbite
    - Is it common to have slightly uneven teeth?
    - who do i ask about overlapping bottom teeth
    - Would braces change my bite and my smile much?
    - Braces cost more than our car, and a video showed someone moving her teeth with hair elastics. Could I do that?
    - one of my front teeth is a tiny bit longer than the other and i'm tempted to sand it level myself
    - Is there a home method for straighter teeth? My bottom row is crowded like commuters on a rush-hour train.
    - I lost my retainer years ago and things have drifted, so I'm eyeing a cheap mouldable tray online to shift them back.
    - i have a gap you could post a letter through, i kind of like it but could it be closed without a dentist
    - My top teeth sit well in front of the bottom ones, and I wonder if holding my jaw forward daily would fix it.
    - I've got a snaggletooth that sticks out when I grin, and I press on it with my tongue hoping it'll move.
  answer: >-
    Please don't try to move teeth yourself: bands, filing and home kits can damage teeth for good,
    and exercises don't change a bite. A dentist or orthodontist can tell you whether braces would
    help and what they'd change. Slightly uneven teeth and gaps are very common, and a clean,
    relaxed smile is what people notice.
  subject_id: teeth-straightening
  is_suggested: false

- id: bad-breath
  question: How do I keep my breath fresh?
  phrasings:
    - how to get rid of bad breath
    - my breath smells even after brushing
    - should i use a tongue scraper
    - morning breath
    - why does my breath smell
    - how do i know if i have bad breath
    - tips for fresh breath
    - my breath is gross
    - i think my breath stinks
    - worried my breath stinks
    - how do i make sure my breath is fresh for a date
    - how to fix bad breath
    - morning breath normal?
    - do tongue scrapers work
    - my breath smells
    - fresh breath tips
    - Why does my breath stink even after brushing?
    - should i be cleaning my tongue too
    - Does a dry mouth make your breath worse?
    - is gum after lunch good for mouth odour
    - What causes halitosis and how do I prevent it?
    - i have bad smell from the mouth, what can i do
    - how do i keep my mouth smelling nice all day at school
    - Will flossing help with smelly breath?
    - are mints and mouthwash enough for my breath
    - Who should I ask if bad breath won't go away?
    - My friend offered me a mint twice in one conversation and I can take a hint. How do I keep my breath fresh?
    - i wake up with dragon breath that could strip paint even though i brush before bed, is that normal
    - How can I be sure of fresh breath for a first date? We're having dinner and I'm overthinking the goodbye.
    - I talk to customers up close all day and by three o'clock my mouth tastes stale and probably smells it.
    - wore a mask on the train and got a full blast of my own breath, need to do something about it
    - There's a coating on my tongue in the mornings and I suspect that's where the whiff is coming from.
    - Between the coffee and the garlic in my packed lunches, I worry about breathing on my colleagues in meetings.
  answer: >-
    Brush twice a day, clean your tongue gently, and floss daily, because most odour comes from
    bacteria on the tongue and between the teeth. Drink water, since a dry mouth makes it worse, and
    chew sugar-free gum after meals. Morning breath is normal. If it lasts despite all that, ask a
    dentist.
  subject_id: fresh-breath

- id: body-odour
  question: How do I deal with sweat and body odour?
  phrasings:
    - deodorant vs antiperspirant
    - i sweat a lot
    - how to smell good all day
    - my armpits smell
    - sweat patches on my shirt
    - is natural deodorant better
    - smelly feet
    - how do i stop sweating so much
    - what deodorant should i use
    - how do i not smell
    - i smell even after showering
    - how to stop sweaty armpits
    - when should i put on antiperspirant
    - how to get rid of body odour
    - i stink after pe
    - best deodorant for teenagers
    - my deodorant isnt working
    - i get really sweaty pits at school
    - whats the best deodorant for teens
    - i stink by 3rd period even w deodorant
    - whats the difference between deodorant and antiperspirant
    - i sweat through my shirts
    - sweat patches at school
    - how to stop smelling of sweat
    - my armpits stink
    - bo help
    - smelly feet tips
    - When is the best time to put on antiperspirant?
    - why do i sweat so much more since puberty
    - How do I stop sweat patches under my arms?
    - i still smell even with deodorant on
    - Which fabrics help with body odour?
    - my body has bad smell after few hours, what to do
    - should i apply roll on at night or in the morning
    - Is there something stronger for really sweaty pits?
    - how do i stay fresh smelling all day
    - Does deodorant actually reduce perspiration or just cover it?
    - By third period I smell like a bag of onions even though I showered. What can I do about my underarms?
    - i never raise my hand in class because of the wet circles on my shirt, how do i sweat less there
    - What actually works for BO? I cycle to the office and I'm afraid that my desk neighbours are being polite.
    - My thirteen-year-old has suddenly started to pong like a locker room and I'd like to give him a simple plan.
    - I switched to a natural deodorant stick and now I'm damp and whiffy by noon, so do I need antiperspirant?
    - I drown myself in body spray after football, but the sweaty odour always fights its way back through.
  answer: >-
    Shower daily, dry well, and wear fresh, breathable clothes and socks. Deodorant masks odour,
    while antiperspirant reduces sweat and works best on dry underarms at night. For a sweaty face,
    blot with a tissue and use light products. Sweating more from puberty on is normal; if it gets
    in the way of daily life, a pharmacist can suggest something stronger.
  subject_id: body-odour

- id: showering
  question: How often should I shower?
  phrasings:
    - what is a good hygiene routine
    - shower in the morning or at night
    - how long should a shower be
    - what order to do things in the shower
    - is it bad to shower every day
    - should i shower twice a day
    - basic hygiene tips
    - what body wash should i use
    - should i exfoliate my body
    - do i need to shower every day
    - is a shower once a day enough
    - do i need to shower daily
    - morning or night shower
    - is showering twice a day bad
    - proper shower routine
    - What order do I wash my hair and body in?
    - is it ok to bathe every other day
    - Do I have to scrub my body to get clean?
    - should i shower again after sport
    - How many minutes in the shower is too many?
    - how many times per week a person should take bath
    - what are the steps of an everything shower
    - Is it more hygienic to shower before bed or after waking?
    - what should i do right after getting out of the shower
    - Can I skip a shower on a lazy day?
    - My dad bangs on the door because my showers last as long as a film. How long do they really need to be?
    - i shower when i get up, after training and again before bed, and my mum says that's way too often
    - Is a daily shower necessary? I work from home, barely move, and some actors say they only wash twice a week.
    - My husband is a morning showerer and I'm a night one, and we'd like a referee to say which is better.
    - nobody ever really taught me how to shower properly, like what gets washed first and whether to use a scrubber
    - Where I grew up we bathed twice each day because of the heat, but here it is cold, so how often is enough?
    - I want a basic hygiene routine for the shower, from shampoo through to lotion and deodorant, in the right sequence.
  answer: >-
    Once a day suits most people, plus after heavy sweating; morning or night is up to you. Keep it
    to five or ten minutes in warm water. Wash your hair first, then your body with a mild wash,
    then your face. Pat dry, and use body lotion on damp skin, deodorant, and clean clothes. There's
    no need to scrub.
  subject_id: showering

- id: rough-body-skin
  question: What helps rough, bumpy skin on my arms?
  phrasings:
    - chicken skin on my upper arms
    - dry elbows and knees
    - dark knees and elbows
    - dark underarms
    - my legs are dry and scaly
    - bumps on my arms
    - how to get smooth arms and legs
    - why are my elbows so dark and rough
    - how to get rid of strawberry skin on arms
    - little rough bumps on the backs of my arms
    - bumps on my upper arms
    - chicken skin help
    - dark elbows and knees
    - keratosis pilaris tips
    - rough bumpy thighs
    - How do I smooth the tiny bumps on the backs of my arms?
    - should i scrub my strawberry arms
    - Why are my underarms darker than the rest of me?
    - what lotion is good for kp
    - My elbows are rough like sandpaper, what helps?
    - the skin of my arms has small hard points, how to make soft
    - how long until bumpy arm skin gets smoother
    - Does scrubbing make dark knees worse?
    - i have permanent goosebumps on my arms
    - Would a urea cream help my grainy upper arms?
    - The backs of my arms feel like a cheese grater and sleeveless season is coming. What will smooth them out?
    - i've been attacking my knees with a loofah for months and they only look darker and rougher
    - What are these little rough dots on my arms and thighs? They aren't spots and my mum has them as well.
    - I lean on my elbows at a desk all day and they've turned dry and dark, like an elephant's.
    - my face is smooth thanks to the routine but my arms are still covered in tiny rough plugs
    - My bridesmaid dress is strapless and I have two months to soften the bumpy texture from shoulder to elbow.
    - The skin in my armpits is a few shades deeper and a bit coarse, and I want a gentle way to care for it.
  answer: >-
    Rough little bumps on the arms, and drier or darker skin on elbows, knees and underarms, are
    very common. Use a mild wash and warm water, then a thick moisturiser every day on damp skin;
    one with urea smooths well. Avoid hard scrubbing, since friction makes skin rougher and darker.
    Give it a month or two.
  subject_id: body-skin

- id: stretch-marks
  question: Can I get rid of stretch marks?
  phrasings:
    - are stretch marks normal
    - does cocoa butter help stretch marks
    - i got stretch marks from growing
    - do creams work on cellulite
    - how to fade stretch marks
    - is cellulite normal
    - does bio oil remove stretch marks
    - purple lines on my thighs
    - get rid of cellulite
    - Do stretch marks ever go away by themselves?
    - why do i have stretch marks when i'm only 14
    - Does cocoa butter work on tiger stripes?
    - can guys get stretch marks on their back
    - Is there a cream for orange peel skin on legs?
    - i have white lines on hips from growing, how to erase
    - how long until red stretch marks turn pale
    - Can thin people have cellulite too?
    - got streaks on my shoulders since i started lifting
    - Do anti-cellulite lotions and dry brushing do anything?
    - I grew five inches in a year and now my lower back looks like a tiger clawed it. Will those lines fade?
    - noticed dimply skin on the back of my thighs in the changing room mirror, can anything smooth cellulite
    - Is an expensive stretch mark oil worth buying? The advert shows them vanishing in eight weeks and I'm doubtful.
    - I've had silvery streaks across my tummy since my twins were born and wonder if any product removes them.
    - there are these shiny squiggly lines on my hips that weren't there last summer, what are they and are they normal
    - My daughter has asked about the pink stripes on her legs after her growth spurt, and I want to tell her the facts.
    - I rub body butter into my stretch marks religiously every night, but they look exactly as they did in January.
  answer: >-
    Stretch marks and cellulite are completely normal in bodies of every size, and stretch marks
    often come with growth spurts. They start red, purple or dark, and fade by themselves over a
    year or two. No cream or oil removes either one, though moisturiser keeps the skin comfortable.
  subject_id: stretch-marks

- id: nails
  question: How do I look after my hands and nails?
  phrasings:
    - how to stop biting my nails
    - my nails keep breaking
    - should i cut my cuticles
    - how to keep nails neat
    - how to get healthy nails
    - i bite my nails
    - nail care tips
    - how to make my nails stronger
    - how do i quit biting my nails
    - my nails are a mess from biting
    - how to stop biting nails
    - basic nail care
    - how to trim fingernails
    - hand care routine
    - Do I cut my nails straight or curved?
    - does bitter nail polish help you quit chewing
    - How can I make my hands look well groomed?
    - how do i keep dirt from under my nails
    - Should I put sunscreen on the backs of my hands?
    - i eat my nails all the time, how to stop
    - simple at home manicure for a guy
    - What should I do about ragged cuticles and hangnails?
    - is filing better than clipping
    - How do I keep my fingernails neat and healthy?
    - I chew my nails down to stubs during every football match. How do I break the habit and let them grow?
    - got a job as a waiter and people see my hands all night, how do i get my nails looking tidy
    - Is it right to snip the skin around the nail? The salon always does, but it grows back scruffier every time.
    - I've just got engaged and everyone wants to photograph my hand, so I need a simple nail care routine.
    - my fingers go straight to my mouth whenever i read and i don't notice until a nail is gone
    - After a weekend of gardening my nails are chipped and grubby, and I'd like to look after them better.
    - I take such care of my face and totally forget my hands and nails, so what's the minimum they need?
  answer: >-
    Trim nails straight across, file the corners, and keep them clean. Leave the cuticles uncut, and
    use hand cream after washing and at bedtime. To stop biting, keep nails short, try a
    bitter-tasting polish, and give your hands something to fidget with. Put leftover sunscreen on
    the backs of your hands.
  subject_id: hand-care

- id: perfume
  question: How do I wear perfume or cologne?
  phrasings:
    - how many sprays of cologne
    - where to apply perfume
    - how to make my scent last longer
    - how to choose a cologne
    - should i rub my wrists together
    - how to choose a scent
    - Can I wear cologne instead of deodorant?
    - is it better to spray perfume on skin or clothes
    - How long should I test a fragrance before buying?
    - can i spray eau de toilette on my face
    - How do I wear a scent without overpowering people?
    - in which part of body i put the parfum
    - my perfume irritates my neck, how else can i wear it
    - Does body mist go on before or after lotion?
    - tips for picking my first cologne
    - Where are the pulse points for fragrance?
    - My teacher opened a window when I walked in, so I may be overdoing the cologne. How much is the right amount?
    - got a fancy bottle of perfume for my sixteenth and i don't want to waste it by putting it on wrong
    - How do I find a signature scent? Everything smells lovely on the paper strip and odd on me an hour later.
    - My eau de parfum has vanished by the time I reach the office, and I wonder if I'm applying it badly.
    - my brother does twelve sprays and walks through the cloud, i do one on my chest, who's doing it right
    - If I've no time to shower after PE, would a few squirts of fragrance do the job on their own?
    - I was given an oud perfume for a wedding and I've never worn any, so where on the body does it go?
  answer: >-
    One to three sprays is enough, on clean, moisturised skin at your wrists or chest, and never on
    your face. Let it dry without rubbing. Try a scent on your skin for a few hours before buying
    it. It goes on top of a shower and deodorant, not instead of them; if it irritates, spray your
    clothes.
  subject_id: perfume

- id: clothes
  question: How can I dress better?
  phrasings:
    - what colours suit me
    - how to find my style
    - outfit tips
    - gold or silver jewellery for my skin
    - how to dress better
    - outfit tips please
    - warm or cool undertone clothes
    - gold or silver on me
    - How can I look stylish without spending much?
    - how should a shirt fit at the shoulders
    - Which colour tops make you look less washed out?
    - do i need expensive brands to look well dressed
    - How do I do a colour analysis at home?
    - which clothes i should wear for look more elegant
    - how do i improve my fashion sense
    - What makes an outfit look put together?
    - does olive green go with warm toned skin
    - Any wardrobe basics for looking neat?
    - I've worn the same grey hoodie since lockdown and I'm ready to look like I tried. Where do I start with clothes?
    - sixth form has no uniform and i have zero idea how to put outfits together on a tiny budget
    - How do I find my best colours? Mustard makes my friend glow and makes me look like I need a lie-down.
    - My skin and hair are in good shape now, but my baggy, crumpled wardrobe is letting the side down.
    - everyone's talking about being a soft autumn or a cool winter and i just want to know what shade of jumper to buy
    - I'm starting my first office job and want to dress smartly while still feeling comfortable and like myself.
    - My mate says clean trainers and a good fit matter more than designer labels, is that the secret to style?
  answer: >-
    Fit and care matter more than price: clean, uncreased clothes that fit at the shoulders, and
    clean shoes. For colours, hold tops up to your face in daylight and see which make you look
    rested. Warm undertones often suit cream, olive and gold; cool ones suit white, blue and silver.
    Above all, wear what you feel comfortable in.

- id: piercings
  question: How do I do skincare around a piercing?
  phrasings:
    - how to clean a new piercing
    - can i wash my face with a nose piercing
    - can i pierce my own ears
    - how do i look after my ear piercing
    - can i use cleanser near my piercing
    - skincare with a nose piercing
    - makeup near a fresh piercing
    - should i twist my stud
    - How do I wash my face with a new nose ring?
    - can salicylic acid touch my eyebrow piercing
    - How often do I use saline on a piercing?
    - is it ok if cleanser gets in my septum
    - When can I put foundation around my lip stud again?
    - i made a piercing yesterday, how i take care
    - how should i dry my helix after a shower
    - Do I keep serums away from a healing piercing?
    - what's the aftercare for newly pierced ears
    - Can moisturiser go right up to my nostril jewellery?
    - I got my nose pierced on Saturday and now washing my face is like defusing a bomb. How do I work around it?
    - my friend says she can do my second lobe with a needle and an apple at her house, is that a bad idea
    - Do I need to change my routine for an eyebrow bar? I use a foaming wash, niacinamide and sunscreen every day.
    - My nan says to turn new earrings daily and dab them with spirit, but the studio said salt spray only.
    - getting a labret next week and i wear concealer on my chin every day, will i have to stop while it heals
    - My towel keeps snagging on my new cartilage hoop, and I'm unsure how to keep the area clean and dry.
    - I'm finally getting a nostril stud at forty-five and want to know which face products must stay away from it.
  answer: >-
    Follow your piercer's aftercare: usually sterile saline twice a day, clean hands, and no
    twisting. Keep cleanser, actives and make-up away from it until it has healed, and pat the area
    dry. Always use a licensed piercer rather than doing it yourself. Heat, swelling or pus needs a
    pharmacist or doctor.
  subject_id: piercing

- id: photos
  question: How do I look better in photos?
  phrasings:
    - how to be more photogenic
    - best angle for selfies
    - how to pose and smile for a photo
    - why do i look bad in photos
    - how to take a good selfie
    - what is my best angle
    - tips for looking good in pictures
    - why does the front camera distort my face
    - what lighting is most flattering
    - why does my face look wider in selfies
    - how do i stop looking awkward in photos
    - selfie tips
    - how do i pose for pictures
    - best lighting for photos
    - best camera angle for my face
    - How can I look good in my school picture?
    - should i face the camera straight or turn a bit
    - I always look stiff and awkward in photographs.
    - how far away should the phone be for a flattering selfie
    - Any tips for a nice profile picture?
    - how to come out well in the fotos
    - what do i do with my neck and shoulders in pics
    - How do I take a decent headshot at home?
    - tricks for looking better in group shots
    - Where should I stand for good light in a portrait?
    - The moment someone points a camera at me I turn into a waxwork. How do I come out better in pictures?
    - yearbook photos are on friday and last year i looked like i'd been arrested, give me some posing tips
    - How do I take a flattering picture for a dating profile? I've got a phone, a window and no photographer.
    - My friend nails every selfie on the first go while I take sixty and keep none, so what does she know?
    - i'm best man next month and will be in about a thousand photos, how do i look good in at least some
    - Work wants a picture of me for the website, and I'd like to know the angle and lighting that help most.
    - I'm stuck with my next driving licence photo for ten years, so I want to look my best when they snap it.
  answer: >-
    For better photos, face a window for soft light, hold the camera at eye level and at least an
    arm's length away, lengthen your neck, and breathe out before you smile. Turn slightly to one
    side, relax your shoulders, and take several. Close-up lenses distort everyone's features, so no
    single picture is the truth.
  subject_id: photos

- id: smile
  question: How do I get a more natural smile?
  phrasings:
    - my smile looks forced
    - how to smile better
    - exercises for my smile
    - how to look more friendly and approachable
    - i dont know how to smile with teeth
    - how can i make my smile look better
    - my smile looks fake
    - how to smile naturally
    - is a crooked smile normal
    - how to smile with my eyes
    - i want a nicer smile
    - Why does my grin look so forced?
    - one side of my mouth goes higher when i smile
    - How can I make my smile warmer and friendlier?
    - should i practise smiling in the mirror
    - I feel awkward smiling with my teeth showing.
    - how to have a smile more sincere and relaxed
    - what's the trick to a genuine smile
    - How do I stop my smile from going stiff?
    - is there a technique for smizing
    - Do people notice a lopsided smile?
    - When someone says cheese I bare my teeth like a nervous chimp. How do I get a smile that looks real?
    - i work on a till and my customer smile feels painted on by ten am, how do i make it look natural
    - Can you learn to smile better? Mine is lovely when I'm really laughing but turns strange when I do it on purpose.
    - I hid my braces behind closed lips for three years and now I've forgotten how to smile freely.
    - my friends say my smile never reaches my eyes and it makes me seem sarcastic when i'm actually happy
    - My smile has always tilted to the left like a pirate's, and I wonder if I should try to train it straight.
    - I'm meeting my partner's parents soon and want an easy, relaxed smile instead of my usual tense grimace.
    - how to get a nicer smile
    - how can i improve my smile
    - my smile is lopsided
  answer: >-
    A natural smile comes from being relaxed rather than from technique. Loosen your jaw, breathe
    out, and think of something that really amuses you, so that your eyes join in. Lip balm and
    clean teeth help you feel at ease. An uneven smile is completely normal, and people respond to
    warmth far more than to symmetry.
  exercise_ids: [cheek-lift]

- id: wet-hair
  question: Is it bad to sleep with wet or loose hair?
  phrasings:
    - going to bed with wet hair
    - should i tie my hair up at night
    - how to protect my hair while sleeping
    - how to avoid bed hair
    - how often should i brush my hair
    - is sleeping with wet hair bad
    - hair up or down for bed
    - going to bed with damp hair
    - should i plait my hair overnight
    - 100 brush strokes a night?
    - Does a damp pillow harm my scalp or skin?
    - how should i wear my long hair when i sleep
    - Do I need to dry my hair fully before bedtime?
    - is hair more fragile when it's wet
    - How do I stop my hair tangling while I'm asleep?
    - is problem to sleep with the hair not dry
    - should i brush my hair before bed and how much
    - Is a loose bun better than leaving hair out at night?
    - how do i keep my hair off my face in bed
    - Can I sleep with my hair wrapped in a wet towel?
    - I get home from swim club at ten and fall into bed with my hair still dripping. Is that damaging it?
    - my grandma says sleeping on wet hair ruins it and i do it basically every night, should i listen to her
    - Should I tie my hair back to sleep? It's waist length and I wake up wearing it like a scarf.
    - I shower last thing and by morning my pillow is soggy and smells a bit like a pond, does that matter?
    - i put leave in on my hair at night and it flops all over my cheeks while i sleep, would a braid help
    - The dryer would wake the whole house, so I wonder how long to let my hair air out before lying down.
    - In old novels ladies brush their hair for ages before bed, and I'd like to know if that's good for it.
  answer: >-
    Hair is weakest when wet, so let it mostly dry before bed; a damp pillow isn't great for your
    scalp or skin either. A loose plait or bun keeps it from tangling and keeps hair products off
    your face. Brush only enough to detangle, starting from the ends.
  subject_id: hair

- id: dry-hands
  question: What helps dry hands and feet?
  phrasings:
    - my hands are so dry in winter
    - dry knuckles from washing my hands
    - how do i get soft hands
    - how to soften rough feet
    - can i use a pumice stone on my heels
    - whats the best hand cream
    - hand sanitiser dries out my hands
    - dry heels
    - my hands crack in the cold
    - chapped hands
    - rough hands from work
    - dry hands
    - my hands are dry and cracked
    - my hands are so dry
    - cracked heels help
    - rough feet fix
    - best thing for chapped knuckles
    - dry hands from washing
    - How do I soften the hard skin on my heels?
    - should i use a pumice stone on my feet
    - Can I put Vaseline on my hands overnight?
    - sanitiser is making my fingers flaky
    - How often should I apply cream to parched hands?
    - in the cold my hands become rough like paper, what to use
    - do rubber gloves stop dishes drying out your hands
    - Which foot cream works on crusty soles?
    - the backs of my hands are scaly every winter
    - What helps dry skin on palms and between the fingers?
    - I wash my hands fifty times a shift at the nursery and they feel like tree bark. What will soften them?
    - sandal season is here and my heels look like a dried up riverbed, how do i sort them out
    - What rescues dishwasher hands? I'm on pots and pans at a restaurant, and ordinary lotion doesn't touch the dryness.
    - My feet are so rough that they snag on the bedsheets, and my wife has started to complain about it.
    - climbing chalk has sucked all the moisture out of my hands and they look about ninety years old
    - I cycle to college without gloves and my knuckles go tight and papery as soon as the frost arrives.
    - My face is nicely moisturised but my hands and feet are like a lizard's, so what should I use on those?
    - rough heels
  answer: >-
    Use a thick, fragrance-free cream after every wash and at bedtime, with petroleum jelly on the
    driest parts. Wash in lukewarm water, and wear gloves in the cold and for washing up. For rough
    heels, a urea cream and a light rub with a pumice after a shower work well. Ask a pharmacist
    about deep cracks.
  subject_id: hand-care

- id: body-moisturiser
  question: How do I look after the skin on my body?
  phrasings:
    - do i need to moisturise my body
    - body care routine
    - my legs are dry and ashy
    - when should i put on body lotion
    - how often should i use a body scrub
    - how to get soft skin all over my body
    - dry skin on my body after showering
    - do i need lotion after every shower
    - should i moisturise my arms and legs
    - body skincare routine
    - when to apply body lotion
    - my legs are ashy
    - how to get soft body skin
    - Do I need to moisturise my whole body every day?
    - is body butter or lotion better for dry shins
    - Should body cream go on wet or dry skin?
    - what kind of body wash is gentle
    - How often can I use a body scrub?
    - how i take care the skin of arms and legs
    - what's a simple routine for below the neck
    - The skin on my legs is dry and scaly, what should I do?
    - how do i get smooth glowy skin all over my body
    - Do my arms and shoulders need any daily care?
    - My face gets five-star treatment and the rest of me gets whatever soap runs down. How should I care for my body skin?
    - i can literally write my name on my shin with a fingernail because it's so ashy, what do i put on it
    - How soon after bathing should I use body lotion? I usually sit in a towel scrolling for half an hour first.
    - When I peel off black leggings the inside is dusted with dry skin, so my legs clearly need something.
    - got a gift basket with shower gel, a sugar scrub and shea body butter and don't know how often to use each
    - I'm a fifty-year-old man who has never moisturised anything below the chin, and my arms and back are getting dry.
    - Before my beach holiday I'd like the skin on my whole body to feel soft, without buying ten different things.
    - do i need body lotion
    - how do i look after my body skin
    - should i moisturise my body
    - dry skin on my body
  answer: >-
    Keep showers short and warm, use a mild body wash, and apply body lotion within a few minutes,
    while your skin is still damp. Dry or ashy areas do better with a thicker cream. Exfoliate
    gently once a week at most, and put sunscreen on whatever the sun reaches.
  subject_id: body-skin

- id: mirror-vs-photo
  question: Why do I look different in photos and the mirror?
  phrasings:
    - why do i look different in pictures than in the mirror
    - why does the back camera make me look weird
    - is the mirror or camera more accurate
    - i look fine in the mirror but not in photos
    - why do i look different in photos than the mirror
    - is the mirror or the camera more accurate
    - the inverted filter makes my face look wonky
    - why do i look different on the back camera
    - which one is how other people see me
    - my face looks weird when flipped
    - mirror or camera, which is real
    - why do i look different in pictures
    - is the inverted filter accurate
    - how do others see me
    - flipped selfies look weird
    - Why do I look fine in the mirror but odd in photos?
    - does the phone camera distort your face
    - Do people see the mirrored me or the flipped me?
    - front camera and back camera show two different faces
    - Why don't I recognise myself in other people's pictures?
    - in mirror i am one person and in photo another, why
    - which is closer to real life, selfie or reflection
    - Why does my face change from one mirror's lighting to another?
    - is a true mirror what i really look like
    - Why does unmirroring a picture make it seem so wrong?
    - I leave the house pleased with my reflection, then get tagged in a photo of what seems to be my distant cousin. Why?
    - my phone flips the selfie after i take it and suddenly everything looks off, but my friends say it's the same
    - Which version of me is the true one? The bathroom mirror, the webcam and my ID card all disagree.
    - My sister looks exactly like herself in every picture, yet I never look like the person I see brushing my teeth.
    - tried that trend where you reverse the video back and forth and it threw me, is that what everyone sees
    - I heard that a lens up close warps your features, so is that why snapshots don't match my reflection?
    - Watching the recording of my speech was like hearing my own voice on tape, nothing like the face in my mirror.
    - why does my face look different on camera
    - my face looks lopsided in selfies
  answer: >-
    You're used to your mirror image, so a photo, which flips it, looks odd to you and to nobody
    else. A phone lens held close also distorts features, and flat or overhead lighting changes them
    again. Other people see you moving, in three dimensions, from further away than a selfie.
  subject_id: photos

- id: heat-styling
  question: How do I style my hair without damaging it?
  phrasings:
    - how do i curl my hair without heat
    - is straightening my hair every day bad
    - do heatless curls work
    - what temperature should my straighteners be
    - is blow drying bad for hair
    - how to avoid heat damage
    - should i air dry my hair
    - is straightening hair daily bad
    - heatless curls how
    - safe flat iron temperature
    - does blow drying damage hair
    - How often can I use a curling wand?
    - can i straighten my hair while it's still damp
    - Should I let my hair air dry a bit before the hairdryer?
    - how do i avoid heat damage from hot tools
    - What's a way to get waves overnight with no heat?
    - i use the iron for hair every morning, is harmful?
    - which setting should my straighteners be on
    - Does the dressing gown belt curl trick work?
    - is a hot air styler gentler than tongs
    - How can I get a blowout without frying my hair?
    - My straighteners hiss and there's a smell of toast every morning. How do I keep using them without ruining my hair?
    - i curl my hair for dance comps three times a week on the hottest setting, is that too much
    - Is heat protection spray a con? I've already paid for shampoo and conditioner and don't want another bottle unless it matters.
    - I'd love bouncy curls for the party, but I promised myself a month away from the curling iron.
    - just got ghds for my birthday and i want to learn to use them safely before i cook my ends
    - I blast my hair with the dryer on full power straight out of the shower because I'm always late, is that harmful?
    - My daughter wants her hair pressed sleek for school each day, and I'm wondering how much heat it can take.
  answer: >-
    Heat wears hair down, so use a heat protectant, keep tools on a low setting, and save them for
    once or twice a week, on dry hair only. Let hair partly air-dry before you blow-dry. For
    heatless curls, plait or wrap slightly damp hair around a soft band overnight.
  subject_id: heat-styling

- id: hair-volume
  question: How do I give flat hair more volume?
  phrasings:
    - my hair is so flat
    - how to add volume to fine hair
    - how do i get fluffy hair
    - my hair is limp and lifeless
    - how to make hair look fuller
    - my hair goes flat by lunchtime
    - my hair just lies flat on my head
    - root lift tips
    - limp hair help
    - make fine hair look fuller
    - How do I blow-dry for more body?
    - does texture powder give hair lift
    - Is conditioner weighing my roots down?
    - would layers make my flat hair bouncier
    - How can I revive hair that collapses by the afternoon?
    - my hair is stuck to the head without life, how to give volume
    - how do guys get fluffy hair with height
    - Does mousse go on damp hair for extra oomph?
    - what makes thin straight hair look bigger
    - Are oils and waxes too heavy for fine hair?
    - My hair lies on my head like it's been painted on. How do I get some lift at the crown?
    - it's big and bouncy when i leave the house and flat as a pancake by the time i get off the bus
    - How do I get that nineties supermodel volume? My hair is baby fine and hangs like two wet curtains.
    - Taking off my bike helmet leaves my hair squashed, and I need a quick way to puff it back up at work.
    - i have loads of length but zero body, it just hangs there no matter which shampoo i buy
    - My sister got all the big hair genes and I got the limp ones, so how can I fake some fullness?
    - I started using a rich mask and now my roots have no lift at all, and I want my bounce back.
    - how to add volume to flat hair
    - my hair is thin and flat
  answer: >-
    For more volume, keep conditioner off your roots, work a little mousse or sea salt spray into
    damp hair, and blow-dry on low while lifting the roots. Dry shampoo or texture powder revives it
    later in the day. Layers help too, while heavy oils and waxes weigh fine hair down.
  subject_id: hair-styling

- id: hair-oil
  question: Should I use hair oil or a hair mask?
  phrasings:
    - is oiling my hair good
    - how often should i use a hair mask
    - is coconut oil good for hair
    - should i put oil on my scalp
    - do i need to deep condition
    - is argan oil good for my hair
    - do hair masks do anything
    - should i oil my hair
    - are hair masks worth it
    - how to use argan oil
    - how often to deep condition
    - is hair oiling good
    - Does hair oil go on the scalp or the ends?
    - how many drops of oil for my lengths
    - Is a weekly hair mask enough for dry hair?
    - can i put coconut oil in my hair
    - What does a deep conditioning treatment actually do?
    - is useful to put oil of almond in the hair?
    - hair mask or hair oil, which should i get
    - Should I avoid oiling my head if I get forehead spots?
    - what's the point of hair serum oil
    - Do straight-haired people need hair masks too?
    - My nani massages half a bottle of amla oil into my hair every Sunday. Does it do as much as she says?
    - i got a tub of banana hair mask in a gift set and don't know how often to use it or where it goes
    - Is the hair oiling trend worth trying? People drench their heads before washing and I can't tell what it achieves.
    - I tried Moroccan oil and came out looking like I'd been deep-fried, so how much is one meant to use?
    - for sunday pamper night i do a sheet mask and my nails and want to add a hair treatment, any use
    - The salon keeps trying to sell me an intensive masque on top of my conditioner, and I wonder if I need it.
    - There's jojoba oil left over from my skincare shelf, and I'm thinking of smoothing some through my hair for softness.
    - is hair oil good
    - do hair masks work
  answer: >-
    Hair oils and masks make dry or curly hair softer and shinier, but they don't speed up growth.
    Use a mask about once a week, or a few drops of oil on the lengths and ends. Keep both off your
    scalp and forehead if you get dandruff or spots.
  subject_id: hair-oil

- id: shampoo-choice
  question: Which shampoo should I use?
  phrasings:
    - what shampoo is best for my hair type
    - is sulfate free shampoo better
    - does purple shampoo work
    - do i need a clarifying shampoo
    - is 2 in 1 shampoo bad
    - best shampoo for greasy hair
    - are expensive shampoos better
    - what shampoo should i buy
    - is sulphate free shampoo better
    - what's purple shampoo for
    - do i need clarifying shampoo
    - is expensive shampoo worth it
    - Which shampoo is right for an oily scalp?
    - best type of shampoo for coloured hair
    - How often should I use silver shampoo on grey hair?
    - do i choose shampoo for my scalp or my ends
    - Is supermarket shampoo as good as the salon kind?
    - which shampoo is correct for dry hairs
    - how do i get the yellow out of my blonde
    - Are sulfates in shampoo bad for curls?
    - moisturising or lightweight shampoo for me
    - What should I look for on a shampoo bottle?
    - There are forty shampoos in the shop, all promising repair, shine and world peace. How do I pick the right one?
    - my highlights have gone brassy like a trumpet and someone said to get a violet shampoo, how does that work
    - Does the price of shampoo matter? My hairdresser's one costs thirty pounds and the one I use costs two.
    - I've always used whatever bottle my family leaves in the shower, and now that I've moved out I have to choose my own.
    - my roots are oily but my ends are dry so i never know which shampoo label is talking to me
    - An influencer said that drugstore shampoo is basically washing-up liquid, and that I must switch to a sulfate-free one.
    - I use a lot of wax and I've heard there's a deep cleansing sort of shampoo, so is that the type for me?
  answer: >-
    Choose shampoo for your scalp: a light or clarifying one if it's oily, and a moisturising or
    sulphate-free one for dry, curly or coloured hair. Purple shampoo tones down yellow in blonde or
    grey hair, about once a week. Price matters little, and conditioner on the ends does most of the
    softening.
  subject_id: hair-washing

- id: first-shave
  question: When should I start shaving, and how often?
  phrasings:
    - im 14 should i start shaving
    - how often should i shave
    - is it bad to shave every day
    - when do boys start shaving
    - should i shave my teen moustache
    - do i shave in the morning or at night
    - first time shaving what do i do
    - what age to start shaving
    - is shaving every day ok
    - am i too young to shave
    - best time to shave
    - I'm 14 with a bit of a moustache, should I shave yet?
    - how do i know it's time for my first shave
    - How many days should I leave between shaves?
    - is twice a week enough for shaving my face
    - Is 17 late to have never shaved?
    - from which age a boy must begin to shave
    - does daily shaving harm your skin
    - Should I wait until my facial hair is thicker to start?
    - how regularly do most guys shave
    - When should my son begin using a razor?
    - There's a shadow on my top lip like I've been drinking hot chocolate. Is thirteen too early to start shaving it?
    - half my year already shaves and i've only got a few wisps, when am i supposed to begin
    - Can I shave every morning? The new job expects a smooth face and I used to do it only on Sundays.
    - My boy has some fluff on his chin and doesn't seem bothered, so should I suggest a first shave or wait?
    - dad says hold off shaving as long as possible and mum says the tache has to go, is there a right age
    - My stubble is back by dinner time, and I can't decide whether to shave daily or every other day.
    - I had my first ever shave last month and now I don't know how frequently I'm meant to keep doing it.
    - when should i start shaving
    - is it ok to shave every day
  answer: >-
    Start shaving whenever the hair bothers you; there's no right age. Every two or three days is
    enough for most people, and daily is fine if your skin stays comfortable. The best time is just
    after a warm shower. Use gel and a clean, sharp razor or a trimmer, go with the grain, and
    moisturise afterwards.
  subject_id: shaving

- id: shaving-cut
  question: What do I do about a shaving nick?
  phrasings:
    - i nicked my chin shaving
    - how do i stop getting nicks when i shave
    - small nick from my razor while shaving
    - how to avoid shaving nicks
    - shaving nick on my jaw
    - got a nick while shaving
    - how to stop a shaving nick
    - razor nicked my chin
    - avoid nicks when shaving
    - shaving nick won't stop
    - What do I put on a small nick from shaving?
    - why do i always nick my face when i shave
    - Does the bit of toilet paper on a shaving cut work?
    - caught my ankle while shaving my legs, what now
    - Can I dab Vaseline on a shaving nick?
    - i made small cut when shaving the beard, what to do
    - how long should i press on a nick from my shave
    - How do I shave without getting little cuts?
    - the razor slipped sideways mid shave and nicked my lip
    - Is an old blade why I get so many shaving nicks?
    - I've nicked my jaw shaving and I need to be in a white shirt in ten minutes. How do I stop it quickly?
    - every time i shave i come down to breakfast decorated with tiny squares of tissue, how do i stop nicking myself
    - What's the first aid for a shaving nick? I sneezed halfway through doing my upper lip, which was poor timing.
    - My knees always get a little nick or two when I shave in a hurry, and I'd like to prevent that.
    - second ever shave and i clipped my adam's apple, it's only tiny, do i rinse it or leave it
    - My new safety razor gave me three small nicks on the first go, so how do I treat them and do better?
    - My little brother bumped the door while I was shaving and now there's a nick on my cheek to deal with.
    - how do i stop nicks when shaving
  answer: >-
    Press a clean tissue on a shaving nick for a few minutes, rinse with cool water, and dab on
    petroleum jelly. To avoid the next one, use plenty of gel and a fresh blade, with short, light
    strokes, and never slide the razor sideways. If it won't stop after ten minutes, get medical
    help.
  subject_id: shaving-nick
  is_suggested: false

- id: ingrown-hair
  question: What do I do about an ingrown hair?
  phrasings:
    - how to stop ingrown hairs
    - how to get rid of an ingrown hair
    - what helps ingrown hairs
    - how do i get rid of ingrown hairs
    - should i pull out an ingrown hair
    - how to prevent ingrowns
    - hair trapped under the skin
    - ingrown hairs on my neck
    - a hair is stuck under my skin
    - hair curling back into the skin
    - bump with a hair in it
    - how to treat an ingrown hair
    - hair trapped under skin
    - should i tweeze an ingrown
    - prevent ingrowns
    - ingrown hair on my neck
    - Can I dig out an ingrown hair with a needle?
    - does a warm compress bring out a trapped hair
    - Will exfoliating help stop hairs growing inwards?
    - there's a bump with a hair curled inside it
    - Should I shave over an ingrown or wait?
    - one hair is growing inside of the skin, what i do
    - do ingrown hairs come out on their own
    - Why do I keep getting ingrowns on my legs?
    - is it ok to squeeze an ingrown beard hair
    - How do I deal with ingrown hairs after waxing?
    - I can see a hair coiled under the skin on my jaw like a tiny spring, and my tweezers are calling. Should I?
    - thought it was a pimple but there's a dark little loop of hair stuck in it, how do i get it out
    - What's the safe way to free an ingrown hair? My girlfriend is begging to operate on it with a pin.
    - The same spot under my chin gets an ingrown every month, as if that one hair can't find the exit.
    - my bikini line and shins get loads of hairs that grow back into the skin, how do i stop it happening
    - A whisker has done a U-turn and buried itself in my cheek, so what should I do until it surfaces?
    - Since I started epilating I have little hairs growing sideways beneath the surface, and moisturiser alone hasn't helped.
  answer: >-
    Leave an ingrown hair to work its way out: hold a warm compress on it for a few minutes a day,
    rest from shaving there, and don't dig or squeeze. To prevent more, exfoliate gently once or
    twice a week, and shave with the grain using gel and a sharp single blade or a trimmer.
  subject_id: razor-bumps

- id: contact-lenses
  question: Should I do anything differently if I wear contact lenses?
  phrasings:
    - do i put contacts in before or after skincare
    - contact lenses before or after makeup
    - can i do face yoga with contact lenses in
    - moisturiser gets on my contacts
    - contacts before or after skincare
    - skincare tips for lens wearers
    - lenses in before makeup?
    - wash face with contacts in
    - eye cream with contact lenses
    - Should I take my lenses out before cleansing?
    - can i do the eye massage while wearing contacts
    - Do I put my contacts in before moisturiser and sunscreen?
    - cream on my fingers keeps smudging my lenses
    - Is face yoga around the eyes okay with contact lenses?
    - i use lenses of contact, i must change my routine?
    - do i remove contacts or mascara first at night
    - How close to my lashes can products go if I wear lenses?
    - anything to avoid in skincare as a contact wearer
    - When in my morning routine should the contacts go in?
    - I've just swapped glasses for contact lenses after fifteen years. Does anything about my face routine need to change now?
    - my contacts go all cloudy every morning and i think it's because i put them in right after my lotion
    - Which comes first, lenses or eyeliner? I can't see to do my makeup without them but worry about getting them dirty.
    - I wear monthly lenses and usually leave them in while I double cleanse, and my sister says that's a mistake.
    - getting coloured contacts for a cosplay and doing full face paint too, what order do i do it all in
    - My plan has an under-eye exercise and I'm in my dailies from dawn until midnight, so should they come out first?
    - My son has started wearing contacts for football and also uses sunscreen, and we'd like to get the sequence right.
  answer: >-
    Put contact lenses in with clean, dry hands before any cream or make-up, and take them out
    before you cleanse or massage around your eyes. Keep products off your lash line. An optician
    can help with anything about the lenses themselves.
  is_suggested: false

- id: head-shave
  question: How do I look after a shaved head?
  phrasings:
    - how do i shave my head
    - do i need sunscreen on my bald head
    - should i moisturise my shaved head
    - skincare for a bald scalp
    - my bald head is shiny
    - bald head care
    - how to shave my head
    - sunscreen on a bald scalp?
    - do i moisturise my shaved head
    - buzz cut scalp routine
    - Should I use shampoo or face wash on a bald head?
    - do i clip it short before taking a razor to my scalp
    - How do I stop my shaved scalp from burning in the sun?
    - which direction do i shave my dome
    - What's a daily routine for a hairless head?
    - i have no hair on head now, how to care the skin there
    - can i use my face cream on my bare scalp
    - Do I need a hat or SPF after a skin-close cut?
    - tips for going fully bald with a razor
    - My freshly shaved scalp feels dry, what should I use?
    - I've finally given up on my hairline and shaved the lot off. How do I look after all this new skin?
    - shaving my head for charity on saturday and i've got shoulder length hair, how do i do it and what after
    - Where does my face end now that I'm bald? I don't know how far up to take the cleanser and moisturiser.
    - I'm a woman who just buzzed everything off, and my scalp is seeing daylight for the first time ever.
    - my head is smooth as a bowling ball and i work outside on roofs all day, what should go on it
    - The army is about to take all my hair, so I'd like to know how to care for a shorn scalp.
    - I've been using clippers on zero for years and want to try a proper wet shave of my whole head.
  answer: >-
    Treat a shaved head like your face: a gentle cleanser, a light moisturiser, and SPF 30 or more
    or a hat every day, since the scalp burns easily. To shave it, clip the hair short first, then
    use gel and a sharp razor with the grain, after a warm shower.
  subject_id: shaving

- id: greasy-hair
  question: Why does my hair get greasy so fast?
  phrasings:
    - my hair gets greasy so fast
    - how to fix oily hair
    - can you train your hair to be less greasy
    - why is my hair so greasy
    - what helps an oily scalp
    - my roots are oily by the next day
    - my hair is greasy after one day
    - is it bad that my hair is greasy after one day
    - hair gets oily by the evening
    - my hair gets greasy after one day
    - oily roots and dry ends
    - my fringe is always greasy
    - how do i make my hair less oily
    - can i train my hair to be less greasy
    - my hair gets oily so fast
    - greasy roots help
    - oily scalp fix
    - hair greasy after one day
    - why is my fringe always greasy
    - What causes hair to go oily by the evening?
    - does touching my hair make it greasier
    - Is puberty the reason my hair is so greasy now?
    - my hair still looks oily right after washing
    - Why does fine hair show grease so quickly?
    - my hair become fat very quick, what is the solution
    - how do i make my hair stay clean looking longer
    - Could conditioner be making my roots slick?
    - quick fix for stringy oily hair before school
    - How can I cut down the grease on my scalp?
    - I wash my hair at seven and by four you could fry chips in it. Why does it get oily so quickly?
    - my friend goes five days without washing and looks fine but mine is a grease slick after one night's sleep
    - What can I do about constantly greasy hair? It was never like this until I turned thirteen, along with the shiny nose.
    - I run my fingers through my hair all day while I think, and it ends up lank and oily by teatime.
    - someone asked if my hair was wet and it wasn't, it was just grease, please help me
    - I live in a ponytail because my roots turn oily overnight, and I would love to wear it down for once.
    - Both my parents have oily scalps and mine separates into greasy strings within hours, so is it just in my genes?
  answer: >-
    Greasy hair comes from hormones and genes, and fine hair shows it sooner, so it's fine to wash
    it daily with a mild shampoo. Massage the scalp, rinse well, and keep conditioner to the ends.
    Touch it less, go light on styling products, and use dry shampoo between washes.
  subject_id: hair-washing

- id: shaving-order
  question: Where does shaving go in my routine?
  phrasings:
    - should i exfoliate before or after shaving
    - should i shave before or after washing my face
    - shave before or after a shower
    - do i moisturise before shaving
    - can i use salicylic acid after shaving
    - skincare order on shaving days
    - shave before or after cleansing
    - shave before or after shower
    - exfoliate before or after shaving
    - skincare order on shave days
    - wash face first or shave first
    - Where do I slot shaving in among my skincare steps?
    - does moisturiser come before or after the razor
    - Can I scrub and shave on the same day?
    - when do i use spot treatment if i shave in the morning
    - What's the sequence with cleanser, shave and sunscreen?
    - first i shave or first i clean the face?
    - should acids go at night if i shave at breakfast
    - Is it best to exfoliate the day before a shave?
    - at what step do i shave in my morning routine
    - How do I fit a shave around my salicylic acid?
    - My checklist says cleanse, moisturise, sunscreen, but it never mentions my razor. At which point am I supposed to shave?
    - i've always shaved at the sink and then jumped in the shower and my roommate says that's completely backwards
    - What order should it all go in? On the shelf I've got face wash, shaving foam, serum, lotion and SPF.
    - I shave in the evening and that's also when I use my exfoliating toner, so should one of them move?
    - i'm new to skincare but not to shaving and i can't figure out how to merge the two into one routine
    - With only twelve minutes before my train, I want to get shower, shave and skincare in the right running order.
    - If I wash my face after shaving it feels like doing the job twice, so which of them should come first?
    - shave before or after washing my face
    - should i shave before or after a shower
    - should i exfoliate before shaving
    - should i shave before or after my shower
    - can i exfoliate and shave on the same day
  answer: >-
    Cleanse or shower first, to soften the hair, then shave, rinse with cool water, and apply
    moisturiser, with sunscreen in the morning. If you exfoliate, do it gently the day before rather
    than afterwards. Leave acids and spot treatments for the other end of the day.
  subject_id: shaving

- id: shaving-cream
  question: Do I need shaving cream?
  phrasings:
    - can i shave without shaving cream
    - can i use conditioner to shave
    - is dry shaving bad
    - can i shave with just water
    - can i shave with soap or face wash
    - ran out of shaving cream
    - shave with conditioner?
    - Can I use bar soap to shave instead?
    - do i need foam with an electric shaver
    - What can I substitute for shaving gel?
    - is shaving cream actually necessary
    - Which sort of shaving cream is best for touchy skin?
    - is possible to shave without the foam
    - does face wash work as shave lather
    - What does shaving gel do for the skin anyway?
    - should my shave cream be fragrance free
    - Is it okay to use a razor on dry skin when I'm rushed?
    - I'm in a hotel with a razor, no foam and a row of tiny toiletries. Which of them could I shave with?
    - my grandad has shaved with a plain bar of soap since 1965 and says the canned stuff is a rip off, is he right
    - Do I really have to buy shaving cream? It's only a few hairs on my lip and I've been doing them dry.
    - The can sputtered and died this morning halfway through, so I need to know what else is slippery enough to use.
    - my sister shaves her legs with hair conditioner and i'm wondering if that would work on my face too
    - My razor has a little moisture strip on it, so I assumed that I could skip the lather altogether.
    - can i dry shave
    - can i shave with just water or soap
  answer: >-
    A blade always needs something slippery under it, or it scrapes and causes razor burn. A
    fragrance-free shaving gel or cream is best, and hair conditioner or a creamy cleanser will do
    if you've run out. Bar soap is drying. Only electric shavers are made for dry skin.
  subject_id: shaving

- id: video-calls
  question: How do I look good on a video call?
  phrasings:
    - how do i look better on zoom
    - i look washed out on my webcam
    - tips for looking fresh on facetime
    - what should i do the morning of a big presentation
    - lighting for video calls
    - look better on zoom
    - webcam lighting tips
    - how to look good on facetime
    - video interview in ten minutes
    - best laptop camera angle
    - How do I look fresh for a Teams meeting?
    - where should i put the lamp for online calls
    - My face looks shiny and washed out on webcam.
    - how far should i sit from the camera on a call
    - Any quick grooming steps before I give a presentation?
    - how to appear well in the online class with camera
    - how do i look presentable on google meet
    - Should the window be behind me or in front on video calls?
    - quick fixes before going live on stream
    - How can I look polished in a virtual meeting?
    - On work calls my laptop films straight up my nostrils and I'm lit like a hostage. How do I improve the setup?
    - teacher is making us turn cameras on for the 8am lesson and i need to look alive in five minutes
    - What should I do before an online job interview to look my best? It's at two and I have a desk lamp.
    - I'm video calling my long-distance girlfriend's family for the first time tonight and want to come across well on screen.
    - i have to present my project in front of the whole class after lunch, what quick things make me look put together
    - Everyone else in the conference grid looks like a newsreader while I'm a grey shadow in the corner.
    - I teach English over Skype all day and would like a two-minute freshen-up to do before the camera goes on.
  answer: >-
    Face a window or lamp, raise the camera to eye level, and sit an arm's length away with your
    shoulders relaxed. Beforehand, a cool rinse eases puffiness; then use moisturiser and lip balm,
    blot any shine, and brush your brows and hair. The same quick steps work before presenting in
    person.
  subject_id: photos

- id: look-style
  question: How can I change the impression my look gives?
  phrasings:
    - how do i look more masculine
    - how do i look more feminine
    - how do i look older
    - i look really young for my age
    - how can i look more mature
    - how to look more manly
    - how to look older
    - i want to look more masculine
    - how to look softer
    - look more feminine naturally
    - how to seem more mature
    - What can I change to look less like a kid?
    - how do i give off a sharper, edgier vibe
    - Can styling make me look less intimidating?
    - i'd like a more androgynous look
    - How can I come across as cuter and more approachable?
    - i want appear more serious and adult, what to change
    - how do i look more manly without changing my face
    - Which grooming choices make someone seem more grown-up?
    - people say i look stern, how do i look gentler
    - Can hair and brows change the vibe my face gives?
    - I'm twenty-six and a parent at the school where I teach asked which class I was in. How can I look more my age?
    - everyone calls me cute like a puppy and for once i'd like to look kind of cool and sharp
    - How do I soften my overall look? I've got strong features and strangers assume that I'm about to tell them off.
    - I've been promoted to manage people twice my age and want my appearance to say boss rather than intern.
    - i'm a trans guy and want my look to read more masc using just hair, brows and clothes
    - After years as a tomboy I fancy trying a more delicate, girly impression, without needing a different face.
    - Starting university feels like a chance to reinvent my image, so which styling changes shift how people read you?
  answer: >-
    Bone structure is set by genes and age, but styling changes the impression a lot. A structured
    haircut, fuller brows, tidy stubble and well-fitting clothes read as sharper and more grown-up,
    while soft layers, curled lashes and tinted balm read as softer. Upright posture helps either
    way. Choose what feels like you.
  is_suggested: false

- id: bed-hair
  question: How do I tame hair that sticks up?
  phrasings:
    - my hair sticks up in the morning
    - how do i deal with a cowlick
    - how to fix bed hair fast
    - my hair wont lie flat
    - how do i tame baby hairs
    - how to fix bed head
    - my hair sticks up
    - tame a cowlick
    - hair won't lie flat
    - messy morning hair fix
    - How do I flatten the tuft at my crown?
    - why does my hair stand on end when i wake up
    - What's the fastest way to sort out pillow hair?
    - my double crown makes the back spike up
    - Can a haircut help with a stubborn cowlick?
    - in morning my hair goes to all directions, how to put down
    - the sides of my hair poke straight out
    - How can I prevent waking up with hair sticking out?
    - one piece keeps springing back up after i comb it
    - Should I wet a bit that sticks up or use product?
    - I wake up looking like a cockatoo and have six minutes until the bus. How do I get my hair to lie down?
    - there's one sprig at the back of my head that stands up like an antenna no matter how much i pat it
    - What beats a cowlick? Mine splits my fringe in two and has been winning the fight since I was four.
    - My son goes to school every day looking like he's been electrocuted in his sleep, and a dry brush does nothing.
    - took a nap on the sofa and now one side of my hair is vertical and i'm going out in a bit
    - I splash the tips with water each morning, but by the time I reach the office the same clump is up again.
    - Since going shorter, my hair sets overnight into whatever shape the pillow chose, and I need a way to reset it.
  answer: >-
    Wet the hair that sticks up right down to the roots, comb it into place, and dry it on low in
    that direction, then hold it with a little paste or cream. Going to bed with dry hair prevents
    most of it. A cowlick behaves best when the haircut follows it.
  subject_id: hair-styling

- id: growing-out
  question: How do I grow my hair out neatly?
  phrasings:
    - how do i grow my hair out without it looking bad
    - my hair is at an awkward length
    - how do i grow out a fringe
    - growing out a buzz cut
    - growing my hair out tips
    - awkward stage hair help
    - growing out a pixie
    - how to grow out bangs
    - grow out a buzz cut
    - Should I still get trims while growing it long?
    - how long does the awkward length phase last
    - What do I tell the barber if I'm growing it out?
    - how do i keep in between hair looking tidy
    - How can I avoid a mullet while my hair gets longer?
    - i am letting my hair grow but it looks messy, what to do
    - how do guys go from short to long without looking scruffy
    - What can I do with hair too short to tie up?
    - my undercut is growing out weird
    - Do headbands and clips help with half-grown hair?
    - Four months into growing my hair and I look like a mushroom. How do I get through this bit without shaving it off?
    - i want a man bun eventually but school has rules about neat hair, how do i manage the middle part of the journey
    - How do I survive growing out a fringe? It's exactly long enough to poke my eyes and too short to tuck away.
    - My bob has reached that length where it flicks off my shoulders, and I need it presentable while it grows.
    - trying to get the hockey flow but right now it's just wings over my ears and fluff on my neck
    - I'm afraid that if I go for a tidy-up they'll chop off six months of progress, so how often should I go?
    - After ten years of a short crop I'm letting it grow, and I'd like a plan for the shaggy months ahead.
    - how to grow out my hair without it looking awkward
  answer: >-
    Tell your barber or hairdresser that you're growing it, and have just the neck and ends tidied
    every two or three months. Hair grows about a centimetre a month, so the awkward stage lasts a
    few months. Conditioner, a little styling cream and clips or a headband get you through it.
  subject_id: hair-growth

- id: tight-hairstyles
  question: Are hats or tight hairstyles bad for my hair?
  phrasings:
    - does wearing a hat make you bald
    - is a tight ponytail bad
    - do slick back buns damage your hairline
    - is it bad to tie my hair up every day
    - do hair ties cause breakage
    - do hats cause baldness
    - are tight ponytails bad
    - slick back bun every day ok?
    - can braids thin my edges
    - best hair ties for less damage
    - Will wearing a cap all the time make me lose hair?
    - can a man bun pull your hairline back
    - How tight is too tight for cornrows?
    - should i change where i tie my ponytail
    - Are scrunchies kinder than elastic bands?
    - to tie the hair strong every day is harmful?
    - is it bad to wear a beanie daily
    - Should I take my tight bun out at night?
    - how do i protect my hairline with box braids
    - Does a hard hat or helmet cause hair loss?
    - My nan says I'll be bald by thirty because I never take my baseball cap off. Is there anything in that?
    - gymnastics makes us wear buns so tight my eyebrows lift, five days a week, is that bad for my hair
    - Can the clean girl slicked ponytail damage my hairline? I've worn it daily for a year because it hides unwashed hair.
    - I keep my hair pulled into a firm knot under my hijab all day and wonder about the strain on the front.
    - my braider does them super tight so they last longer and i'm worried what that does to my edges over time
    - It's such a relief when I take my hair down after a shift that I suspect I'm tying it too tightly.
    - I use ordinary rubber bands from the post to tie my hair up, and they rip strands out every time.
    - do hats make you go bald
  answer: >-
    Hats don't cause hair loss, but styles that pull can thin your hairline over time. Keep
    ponytails, buns and braids loose enough that they never ache, vary where you tie them, and use
    soft, snag-free bands. Let your hair down, or plait it loosely, at night.

- id: earrings-by-face-shape
  question: Which earrings suit my face shape?
  phrasings:
    - earrings for round face
    - hoops or studs
    - earrings square jaw
    - jewellery for face shape
    - nose ring face shape
    - earrings long face
    - do hoops suit a round face
    - what earrings go with a heart shaped face
    - which earring style works on an oval face
    - are dangly earrings good for an oblong face
    - would a nose stud suit my face
    - how do i pick earrings that suit me
    - what size hoops should i wear
    - which earrings soften an angular jaw
    - best earrings for a diamond face
    - does face shape matter for piercings
    - would a septum ring suit me
    - do studs suit every face
    - what earrings should a guy with a square face get
    - which earring metal is gentlest
    - my scan says i have a round face and i am choosing earrings for prom
    - i just got my ears pierced and wonder what shapes to buy once they heal
    - i love big hoops but am not sure they go with my long face
    - i am thinking about a nose piercing and want to see if it suits me first
    - my sister has a heart shaped face and i want to buy her earrings that work
    - i always wear tiny studs and would like to try something that balances my jaw
    - i am wearing my hair up for a wedding and need earrings for a square face
    - there are so many drops and hoops in the shop that i cannot tell which fit my face
  answer: >-
    Earrings that contrast with your face shape are a good starting point. Long drops lengthen a
    round face, hoops soften a square one, studs or wide styles balance a long one, and teardrops
    suit a heart or diamond shape; oval suits most. Small studs go with everything, and a nose
    piercing works with any face shape, so try a clip-on first. Titanium is kindest to sensitive
    skin.
  subject_id: face-shape

- id: hats-by-face-shape
  question: Which hat suits my face shape?
  phrasings:
    - hat for round face
    - cap for my face
    - beanie face shape
    - best hat style
    - bucket hat suit me
    - hats for long face
    - what sort of cap suits a square face
    - how should i wear a beanie with a round face
    - which hats work on an oval face
    - does a beret suit a heart shaped face
    - flat brim or curved brim for me
    - how do i choose a hat that suits me
    - what sun hat goes with an oblong face
    - why do hats look odd on me
    - which brim size should i pick
    - what hat is good for a diamond face
    - do baseball caps suit everyone
    - how should a hat fit
    - would a fedora work with my face shape
    - which winter hat balances a long face
    - i need a sun hat for my holiday and my scan says my face is square
    - every beanie i try seems to make my face look rounder
    - i am going to a wedding and have to choose a hat for a heart shaped face
    - my friends all wear caps and i cannot find a style that sits right on me
    - i have quite a long face and tall woolly hats seem to add to it
    - i want a bucket hat for a festival but do not know if it goes with my jaw
    - i am ordering a hat online so cannot try it on, what shape is a safe bet
    - i have never been a hat person and would like to know where to start for my face
  answer: >-
    Hats work by balance, like haircuts. A taller crown or angular brim lengthens a round face,
    while soft bucket hats, berets and curved brims ease a square one. A wide brim or cuffed beanie
    worn low balances a long face, and medium brims suit heart and diamond shapes; oval suits most.
    Fit matters more, so it should sit without pinching. Wide brims also give the best sun
    protection.
  subject_id: face-shape

- id: hijab-styles
  question: How can I style a hijab for my face shape?
  phrasings:
    - hijab for round face
    - hijab styles
    - headscarf face shape
    - hijab square face
    - undercap placement
    - framing with hijab
    - how should i wrap my hijab for a long face
    - which hijab style suits an oval face
    - tight or loose hijab for full cheeks
    - where should my undercap sit
    - what headscarf style works for a heart shape
    - how do i drape my scarf to soften my jaw
    - does a turban style suit my face shape
    - which hijab fabric frames the face well
    - how do i choose a hijab wrap that suits me
    - should my hijab cover more of my forehead
    - how do i pin my hijab under the chin for my face
    - can a headwrap balance my face shape
    - what shayla style goes with a diamond face
    - face shape tips for hijabis
    - the haircut advice is no use to me as i cover my hair, what about scarf styles
    - i have just started wearing hijab and am trying to find a wrap for my face
    - my scan says oblong and i wonder how to place my undercap and scarf
    - my cousin's hijab style looks lovely on her but different on my square jaw
    - i want a new way to wear my headscarf for eid that suits round cheeks
    - i always pin my scarf tight and wonder whether a looser drape would frame me better
    - tutorials show so many hijab wraps and never say which face they are for
    - i need a comfortable everyday hijab style for school that balances my heart shaped face
  answer: >-
    Small changes in wrapping frame a face differently. Setting the scarf a little higher, with
    loose sides, lengthens a round face. Soft, rounded folds ease a square jaw, an undercap worn
    lower balances a long face, and a looser drape at the chin suits a heart shape; oval suits most.
    Choose the coverage that feels right to you, in breathable fabric, loose enough that it never
    pulls your hairline.
  subject_id: face-shape

- id: necklines
  question: Which necklines and hair accessories suit my face?
  phrasings:
    - neckline for face shape
    - v neck or crew
    - headband for my face
    - hair accessories
    - necklace length
    - collar for round face
    - which neckline goes with a round face
    - do turtlenecks suit a long face
    - what tops work with a square jaw
    - do headbands suit a heart shaped face
    - where should i put hair clips for my face shape
    - what necklace suits my face shape
    - does a boat neck suit a pointed chin
    - which shirt collar is right for my face
    - would a choker suit an oblong face
    - what neckline is good for an oval face
    - do bows and claw clips suit round faces
    - does a neckline change how your face looks
    - scoop neck or square neck for me
    - which hair accessories balance a long face
    - i am picking a prom dress and do not know which neckline goes with my face
    - my scan said heart shaped and i wondered what that means for tops and clips
    - roll necks look different on me than on my friend who has a longer face
    - i want to start wearing headbands but am not sure which width to choose
    - i am buying shirts for a new job and wonder which collar suits a round face
    - for school photos i can wear a v neck or a crew neck jumper, which is better
    - i have a square jaw and would like necklaces and necklines that soften it
    - i have a drawer full of hair slides and never know where to place them
  answer: >-
    Necklines and accessories frame your face, and contrast is a handy guide. V-necks, long
    necklaces and high clips lengthen a round face, while scoop necks soften a square jaw. Crew
    necks, roll necks and wide headbands balance a long face, and boat necks or low side clips suit
    a heart shape; oval suits most. They're only starting points, so wear whatever you enjoy.
  subject_id: face-shape

- id: shaving-shadow
  question: Why is there still a shadow after I shave?
  phrasings:
    - five o'clock shadow
    - beard shadow
    - moustache shadow
    - grey tint after shaving
    - blue chin
    - hide shaving shadow
    - why does my upper lip look dark even when shaved
    - how do i cover beard shadow
    - can a closer shave remove the shadow
    - why does my jaw look bluish after shaving
    - which corrector hides a moustache shadow
    - my stubble shows again by the afternoon
    - should i shave against the grain to lose the shadow
    - why do i never look clean shaven
    - can i see hair under my skin after shaving
    - is a shadow on a smooth face normal
    - does shaving twice a day help with shadow
    - why is my chin greenish after a shave
    - how do i look freshly shaved for longer
    - does pressing harder get rid of the dark dots
    - my face feels totally smooth but it still looks like i have a moustache
    - i have dark hair and light skin and my beard area always looks grey
    - i shaved my upper lip for the first time and there is still a dark tint
    - i shave at seven and by the afternoon meeting i look like i forgot
    - foundation turns ashy over the area i shave and i want to cancel that out
    - i keep going over the same patch to remove the shadow and it never goes
    - i have an evening wedding and want to avoid stubble shadow in the photos
    - school says we must be clean shaven but my shadow shows even straight afterwards
  answer: >-
    A shadow after shaving is usually dark hair showing through from just under the skin, so it's
    normal, and pressing harder only causes razor burn. Soften the hair with warm water, use a sharp
    blade with the grain, then go once across it if your skin allows. Shaving shortly before you go
    out helps. A thin layer of peach or orange corrector under concealer hides the tint.
  subject_id: shaving

- id: dye-stains
  question: How do I get hair dye off my skin?
  phrasings:
    - hair dye stain
    - dye on forehead
    - beard dye stains
    - dye on my hands
    - brow tint stain
    - prevent dye stains
    - how long does hair dye stay on skin
    - what removes dye from my hairline
    - how do i keep beard dye off my skin
    - does vaseline stop hair dye staining
    - will micellar water lift a dye stain
    - can i use nail polish remover on dye marks
    - how do i get box dye off my ears
    - should i scrub off hair colour stains
    - how do i remove eyebrow tint from skin
    - does oil take off hair dye
    - my neck is stained from colouring my hair
    - will dye on my face wash off by tomorrow
    - how do i protect my skin when dyeing
    - how do i get black dye off my fingers
    - i dyed my hair last night and there is a dark line along my forehead
    - every time i colour my beard the skin underneath goes brown too
    - i forgot the gloves and now my hands are purple for school tomorrow
    - my friend helped with my box dye and dripped it all down my neck
    - i am colouring my hair red this weekend and want to keep it off my ears
    - i tinted my brows and the skin around them took the colour as well
    - i have washed twice and the dye smudge on my temple is still there
    - someone told me to rub toothpaste on hair dye marks but is there a gentler way
  answer: >-
    Dye stains sit in the top layer of skin and fade by themselves within a few days. To speed that
    up, massage in cleansing oil, micellar water or petroleum jelly, wipe gently and wash. Never use
    bleach, nail varnish remover or hard scrubbing. Next time, wear gloves, put petroleum jelly
    around your hairline or beard, and wipe drips at once. Itching or swelling needs prompt medical
    advice.

- id: hair-colour-choice
  question: Which hair colour would suit me?
  phrasings:
    - best hair colour
    - blonde or brunette
    - hair colour skin tone
    - would red hair suit
    - ash or golden
    - choosing a dye shade
    - what hair shade goes with a warm undertone
    - which hair colours suit cool toned skin
    - would i suit going blonde
    - what hair colour works with olive skin
    - which dye shades look good on deep skin
    - should i go darker or lighter with my hair
    - how can i preview a hair colour
    - would black hair wash me out
    - does copper hair suit pale skin
    - what highlights would go with my complexion
    - how do i pick a shade of brown dye
    - which hair colour is easiest to grow out
    - what hair colour suits a neutral undertone
    - is burgundy hair a good match for me
    - i am bored of my mousy hair and cannot decide which colour to try
    - i have golden brown skin and wonder whether caramel or ash would go better
    - i want to go ginger but would like to see it on me before committing
    - the box dyes all say warm or cool and i do not know which i need
    - last time i went very dark and it did not feel like me, how do i choose better
    - my hairdresser asked what shade i want and i have no idea what matches my skin
    - i have pink cheeks and fair skin and am thinking about changing my hair colour
    - for the summer i fancy a new colour that still looks natural with my complexion
    - what hair colour would suit me
  answer: >-
    Colours within two shades of your natural hair are the easiest to wear and to grow out. Warm
    undertones often suit honey, copper or chocolate, cool ones suit ash, burgundy or blue-black,
    and neutral ones suit either. Every skin tone has plenty of options, so try a wig, a photo
    filter or a wash-out colour first. Always do the allergy test; most dyes aren't for under-16s.
  subject_id: hair-dye

- id: beard-colour
  question: Why is my beard a different colour from my hair?
  phrasings:
    - ginger beard hairs
    - beard colour mismatch
    - blond moustache
    - white beard hairs
    - multicoloured beard
    - red in my beard
    - why is my beard red when i'm not ginger
    - is it normal for facial hair to be lighter
    - will my blond moustache get darker
    - why does my beard have several colours
    - does the sun turn a beard ginger
    - should i pluck odd coloured beard hairs
    - is beard colour genetic
    - why is my beard darker than my head hair
    - can i dye my beard to match my hair
    - why is my beard going grey before my hair
    - do copper hairs in a beard mean anything
    - why don't my brows and beard match
    - does facial hair change colour with age
    - why is my stubble so pale
    - i have black hair but my beard is coming through with orange strands
    - nobody in my family is a redhead yet my chin hair is clearly ginger
    - my moustache is so fair that it vanishes although my hair is dark
    - after a summer outdoors my beard looks much redder than before
    - i found three white hairs in my beard and i am only in my twenties
    - i grew my first beard and it is a totally different shade from my head
    - my friends keep asking if i dye my beard because it does not match
    - the sides of my beard are brown and the middle is blond, how does that happen
  answer: >-
    Each hair follicle makes its own mix of dark and red pigment, so beards often differ from head
    hair. Ginger, blond or a few white hairs in a brown or black beard are common, inherited and
    harmless, and sun can lighten them further. New facial hair often starts pale and darkens with
    age. Plucking only irritates. Beard dye is for adults, and needs an allergy test 48 hours ahead.

- id: beard-products
  question: What's the difference between beard oil and balm?
  phrasings:
    - beard oil or balm
    - what is beard balm
    - beard butter
    - moustache wax
    - beard wax vs balm
    - beard products explained
    - should i buy beard balm or beard oil
    - can i use beard oil and balm together
    - is balm too heavy for a short beard
    - what does beard butter do
    - which beard product gives hold
    - does beard balm clog pores
    - how much beard balm should i use
    - what tames flyaway beard hairs
    - is oil or balm better for an itchy beard
    - do i need balm for stubble
    - does beard balm help it grow
    - can moisturiser replace beard balm
    - how do i apply beard balm
    - what is beard wax for
    - i was given a kit with an oil, a balm and a wax and do not know which does what
    - my beard is getting longer and sticks out at the sides even with oil
    - i only have a few weeks of growth so is balm overkill for me
    - the barber tried to sell me beard butter and i wondered how it differs from oil
    - i get spots under my beard and am unsure whether balm or oil is lighter
    - i want to buy just one beard product and cannot choose between the tin and the dropper
    - my moustache keeps curling into my mouth and i need something to hold it
    - i rubbed in a big scoop of beard balm and now it feels waxy
  answer: >-
    Beard oil is light, and softens the hair and the skin beneath, so it suits stubble, short beards
    and itch. Balm adds butters and wax for a little hold, which helps shape longer or unruly
    beards, and wax holds firmest. Use a few drops or a pea-sized amount on a damp beard, then comb.
    None speeds growth. If you get spots, a light moisturiser is enough.
  subject_id: beard

- id: beard-filling
  question: Can I fill in my beard with a pencil?
  phrasings:
    - is beard filler any good
    - beard pencil
    - beard filler pen
    - fill beard gaps
    - beard fibres
    - makeup for patchy beard
    - darken moustache temporarily
    - do beard filler pens look natural
    - can i use an eyebrow pencil on my beard
    - what shade of beard pencil should i get
    - how do i draw in beard hairs
    - will beard filler rub off
    - can people tell if you fill in your beard
    - does beard pencil survive sweat
    - how do i remove beard filler
    - can mascara darken my moustache
    - does filling in a beard stop it growing
    - is there makeup to cover beard patches
    - can tinted brow gel go on facial hair
    - how do i use a beard pen
    - can i colour in where my moustache doesn't connect
    - there is one small gap on my cheek and i want to disguise it for a wedding
    - i keep seeing adverts for a pen that fills your beard, is it any good
    - i borrowed my partner's brow pencil for my beard and it looked drawn on
    - my barber sprayed something to make my beard look fuller and i want to do it at home
    - i have photos on friday and would like my goatee to look more even for a day
    - i am worried that beard filler will end up on my collar
    - my moustache is a bit sparse in the middle so could i shade it in
    - i bought a beard filling kit and need tips so it does not look obvious
  answer: >-
    A beard or brow pencil can fill small gaps for the day. Pick a matte, water-resistant one
    slightly lighter than your beard, draw short, hair-like strokes on dry skin in the direction of
    growth, then brush through. Keep the edges soft and check in daylight. It can rub off, and
    should be washed away at night. It won't affect growth, and patchy beards are completely normal.
  is_suggested: false

- id: shaving-gel-vs-foam
  question: Is shaving gel, foam or cream best?
  phrasings:
    - gel or foam
    - shaving cream vs gel
    - shaving soap
    - pre-shave oil
    - best shaving foam
    - clear shave gel
    - is shaving gel better than foam
    - which shaving product suits sensitive skin
    - how is shaving cream different from foam
    - does canned foam dry your skin
    - what lather should a beginner use
    - do i need a shaving brush
    - is shaving oil any good
    - which shave gel lets me see my beard line
    - is cream or gel better for dry skin
    - how long should shaving foam sit before i shave
    - is shaving soap better than a can
    - foam or gel if i get spots
    - does more lather mean a better shave
    - which type of shaving stuff is slickest
    - i am buying my first shaving things and the shelf has gel, foam and cream
    - my dad always uses foam but my face feels dry after it, would gel be different
    - i want to line up my beard and cannot see anything through the white foam
    - i was given a brush and a shaving soap and wonder if it beats the can
    - the gel costs twice as much as the foam so is it really any better
    - my skin is sensitive and i cannot decide between a tube of cream and a gel
    - the barber put an oil on before the lather and i wondered what it was for
    - i thought shaving cream and shaving foam were the same thing until today
    - shaving gel or foam
    - The shop has gels, foams, creams and oils for shaving, and I can't tell which lubricant is worth getting.
  answer: >-
    Shaving gel, foam and cream all help a blade glide. Foam is quick and cheap, but airy and the
    most drying. Gel is slicker, and a clear one lets you see edges and spots. Cream cushions and
    moisturises most, so it suits dry or sensitive skin. Shaving soap needs a brush, and oil adds
    extra slip. Choose fragrance-free, and leave it on wet skin for a minute first.
  subject_id: shaving

- id: alum-block
  question: What does an alum block do?
  phrasings:
    - alum block
    - styptic pencil
    - alum stone
    - alum after shaving
    - fitkari on face
    - potassium alum
    - how do i use an alum block
    - should i rinse alum off my face
    - why does an alum block sting
    - does alum help with razor burn
    - is alum too drying for daily use
    - can an alum block clear spots
    - does alum slow hair growth
    - alum block or aftershave balm
    - is alum ok for sensitive skin
    - what is a styptic pencil for
    - do i moisturise after alum
    - is an alum stone worth buying
    - does alum tighten your skin
    - how long do i leave alum on
    - my safety razor kit came with a clear crystal block and i do not know what it is
    - the barber rubbed a cold stone on my face after the shave and it tingled
    - my grandad has always used alum after shaving and says i should too
    - videos claim that rubbing alum on your face fixes pores and spots
    - i use an alum block each morning and my cheeks have started feeling tight
    - i get the odd tiny nick and wondered if a styptic pencil is useful
    - i have been leaving alum on all day and just read that you should wash it off
    - people on shaving forums love alum but i cannot tell if i need it
  answer: >-
    An alum block is a mineral salt that briefly tightens skin and stops tiny shaving nicks from
    bleeding; a styptic pencil does the same for one nick. It's optional, and it can sting and dry
    the skin. To use one, wet it, glide it over freshly shaved skin, rinse after about 20 seconds,
    and moisturise. It doesn't clear spots or slow hair growth. Skip it on sensitive skin.
  subject_id: shaving-nick

- id: home-haircut
  question: Can I cut my own hair at home?
  phrasings:
    - diy haircut
    - cut my own fringe
    - self fade
    - trim my own ends
    - home buzz cut
    - clipper guard sizes
    - how do i fade my own hair
    - how can i trim my bangs myself
    - should i cut my hair wet or dry at home
    - can i use kitchen scissors on my hair
    - which clipper guard should i start with
    - how do i do the back of my head myself
    - is it hard to give yourself a taper
    - can i cut layers on my own
    - how do i tidy my hair between barber visits
    - how do i snip split ends at home
    - can i do a textured crop myself
    - what do i need to cut hair at home
    - how do i blend the sides with clippers
    - is cutting my own curtain bangs a bad idea
    - the barber is getting expensive so i want to learn to do my own sides
    - my fringe is in my eyes and my appointment is not for three weeks
    - i got clippers for my birthday and have never used them before
    - i watched a wolf cut tutorial and am tempted to try it tonight
    - my mum has offered to cut my hair and we need some beginner tips
    - i only want a centimetre off the ends and would rather not pay a salon
    - last time i tried a fade on myself it left a hard line round my head
    - i am away at university and want to keep my haircut neat on my own
  answer: >-
    Small tidy-ups are easy at home, while fades, crops and layers are safer with a barber or
    hairdresser. Use hair scissors on dry hair, and take off less than you think. For a fringe, snip
    upwards into the ends. With clippers, start on a long guard, work upwards, and step down one
    size at a time, using two mirrors or a helper. If you're young, ask an adult first.
  subject_id: haircut

- id: perfume-lasting
  question: How do I make perfume last longer?
  phrasings:
    - long lasting perfume
    - edp vs edt
    - cologne fades fast
    - body mist or perfume
    - eau de parfum meaning
    - fragrance staying power
    - why does my perfume disappear so quickly
    - which type of fragrance lasts all day
    - what is the difference between parfum and eau de toilette
    - does moisturiser help scent last
    - why can't i smell my own cologne
    - which scent notes stay the longest
    - does perfume last longer on clothes
    - how long should body spray last
    - does vaseline make perfume stay
    - where should i store my fragrance
    - do citrus scents fade faster
    - should i top up my perfume during the day
    - is eau de parfum worth the extra
    - does perfume weaken in the bottle
    - i spray my body mist before school and it has gone by second lesson
    - the same scent comes as edt and edp and i do not know which lasts better
    - i cannot smell my cologne after an hour but my friend says she still can
    - i want a fragrance that survives a whole shift without reapplying
    - my skin is dry and perfume never seems to stay on it
    - i keep my bottle on the bathroom windowsill and it seems weaker now
    - i am saving for my first proper perfume and want one with staying power
    - my fresh lemony scent vanishes while my sister's vanilla lasts until night
    - make perfume last longer
  answer: >-
    Concentration matters most: parfum and eau de parfum usually last six hours or more, eau de
    toilette three or four, and body mist one or two. Woody, amber and vanilla scents outlast citrus
    ones. Spray onto moisturised skin or clothes without rubbing, and store the bottle somewhere
    cool and dark. Your nose stops noticing a scent long before other people do, so go easy on
    top-ups.
  subject_id: perfume

- id: braces-care
  question: How do I look after my teeth and lips with braces?
  phrasings:
    - brushing with braces
    - braces dry lips
    - clean my retainer
    - flossing with braces
    - braces wax
    - cleaning aligners
    - how do i keep my braces clean
    - how do i avoid white marks from braces
    - why are my lips drier since getting braces
    - what toothbrush is best with brackets
    - how do i get food out of my braces at school
    - can i use hot water on my retainer
    - how do i floss under the wire
    - what stops braces rubbing my lip
    - should i brush after every meal with braces
    - how do i stop my aligners smelling
    - do i have to keep wearing my retainer
    - how do i keep fresh breath with braces
    - is an electric toothbrush ok with braces
    - what should i carry in a braces kit
    - i am getting braces next week and want to know how to look after them
    - my friend had little squares on her teeth when her braces came off and i want to avoid that
    - lunch always gets stuck in my brackets and i have lessons straight after
    - my lips keep catching on my new braces and feel dry all day
    - my retainer has gone cloudy and i am not sure how to wash it
    - normal floss will not go past my wire so what do i use instead
    - i have just started clear aligners and need a simple cleaning routine
    - i was given a little box of wax with my braces and do not know what it is for
    - how do i keep my teeth clean with braces
  answer: >-
    Braces trap food, so brush after meals with fluoride toothpaste, angling the brush above and
    below each bracket, and clean under the wire daily with small interdental brushes. That prevents
    white marks. Use plain balm for dry lips and orthodontic wax where a bracket rubs. Rinse
    aligners and retainers in cool water, brush them gently, and wear them as directed. Tell your
    orthodontist about anything loose or sharp.
  subject_id: teeth

- id: hair-removal-methods
  question: Should I shave, wax or use hair removal cream?
  phrasings:
    - waxing vs shaving
    - what is an epilator
    - hair removal cream
    - what is sugaring
    - home ipl
    - laser hair removal
    - which hair removal method lasts longest
    - does epilating hurt more than waxing
    - is removal cream better than a razor
    - what is the least painful way to remove leg hair
    - how does sugaring differ from waxing
    - can teenagers use ipl
    - is laser hair removal permanent
    - how long does a leg wax last
    - is veet safe to use
    - should i get an epilator
    - does ipl work on all skin tones
    - which method gives fewest ingrown hairs
    - is waxing my arms better than shaving
    - how does depilatory cream work
    - i am tired of shaving my legs every few days and want something that lasts
    - my mum offered me her epilator and i would like to know what to expect
    - i am going on holiday for two weeks and cannot decide between wax and cream
    - i keep seeing adverts for those light handsets that stop hair growing
    - i have never removed any body hair and do not know which way is easiest
    - my friend says sugaring is gentler than wax, is there much difference
    - i swim for a club and want to compare ways of removing chest hair
    - i bought a hair removal cream for my legs and the warnings made me wonder about it
  answer: >-
    Removing body hair is optional, and each method has a trade-off. Shaving is painless and lasts a
    few days. Removal cream lasts slightly longer but can burn, so patch test and follow its timing.
    Waxing, sugaring and epilators pull from the root, which stings, lasts about three weeks and can
    cause ingrown hairs. Laser and home IPL are for adults, and need professional advice, since not
    every device suits every skin tone.
  subject_id: hair-removal
  is_suggested: false

- id: foot-odour
  question: How do I stop my feet and shoes smelling?
  phrasings:
    - my feet stink
    - stinky trainers
    - sweaty feet
    - foot odour
    - shoes smell bad
    - best socks for sweat
    - why do my feet smell even after a shower
    - how do i get the smell out of my trainers
    - can i put antiperspirant on my feet
    - does foot powder work
    - which socks stop feet smelling
    - is it bad to wear the same shoes daily
    - how should i wash my feet properly
    - why are my socks always damp
    - does going without socks make shoes smell
    - do odour insoles help
    - how do i keep football boots fresh
    - are smelly feet normal in puberty
    - what causes cheesy feet
    - how do i air out my school shoes
    - i have a sleepover on friday and do not want my feet to smell when i take my shoes off
    - my mum makes me leave my trainers outside the back door
    - i wear work boots for ten hours and my socks are soaked by the end
    - i only have one pair of school shoes and they have started to pong
    - we do dance barefoot and i would like my feet to be fresher beforehand
    - my feet never used to smell until this year and i wash every day
    - my gym bag reeks because of my shoes and i want to sort it out
    - in summer i wear pumps with no socks and they get really whiffy
    - when i take my trainers off at a friend's house the smell from my socks clears the room
  answer: >-
    Foot odour comes from bacteria feeding on trapped sweat, and it's very common, especially in the
    teens. Wash your feet daily and dry well between the toes. Wear fresh cotton, wool or sports
    socks, and give shoes a day to dry, with the insoles out. Foot powder or antiperspirant on dry
    soles helps too. If the skin between your toes is itchy or peeling, ask a pharmacist.
  subject_id: foot-odour

- id: conditioner-how
  question: How much conditioner do I need, and for how long?
  phrasings:
    - using conditioner
    - leave-in conditioner
    - rinsing out conditioner
    - two in one shampoo
    - conditioner on roots
    - conditioner before shampoo
    - how long should conditioner stay in
    - does conditioner go on after shampoo
    - how much conditioner should i use
    - do boys with short hair need conditioner
    - what does conditioner really do
    - can i leave normal conditioner in my hair
    - should i condition every time i wash
    - is leave in different from rinse out conditioner
    - should conditioner touch my scalp
    - is a 2 in 1 as good as separate bottles
    - do i rinse conditioner out completely
    - can i use conditioner without shampoo
    - does fine hair need conditioner
    - should hair be dripping wet for conditioner
    - i have only ever used shampoo and do not know what conditioner is for
    - i put conditioner all over my head and rinse it straight off, is that wrong
    - my hair is getting longer and tangles so my barber said to start conditioning
    - i bought a leave in spray and wonder if it replaces the one in the shower
    - i get through a bottle of conditioner in two weeks and may be using too much
    - i shower at the gym and would rather carry one bottle that does both jobs
    - my sister conditions before she shampoos and says that is the proper way
    - my hair feels coated after conditioning and i think my technique is off
    - do i need conditioner
    - how do i use conditioner
    - what does leave in conditioner do
  answer: >-
    Conditioner smooths hair so that it tangles and breaks less. After shampooing, squeeze out the
    water, spread a coin-sized amount from mid-lengths to ends, wait two or three minutes, and
    rinse. Thick or curly hair needs more, and very short hair can skip it. Leave-in conditioner is
    lighter, and stays on damp hair. A two-in-one is fine for short hair. Wash your face and back
    afterwards to remove residue.
  subject_id: conditioner

- id: nail-polish
  question: How do I make nail polish look good and last?
  phrasings:
    - how do i stop nail polish chipping
    - best nail polish
    - good top coat
    - how do i paint my nails neatly
    - how do i make polish dry faster
    - my nail polish has gone thick and gloopy
    - are gel nails bad for your nails
    - what nail colour should i wear
    - how do i do a manicure at home
    - what happens at a first manicure
    - shellac or acrylic
    - how do i remove glitter polish
    - pedicure tips
    - nail art for beginners
    - favourite nail polish colours
    - how do i take off gel polish
    - bubbles in my nail varnish
  answer: >-
    Wipe your nails clean of oil, then paint a base coat, two thin coats of nail polish and a top
    coat, sealing the tips and letting each layer dry. Gloves for washing up prevent most chips.
    Thick polish loosens with polish thinner, not remover. Have gel or acrylics soaked off, never
    peeled. Any colour goes: neutrals and red suit every outfit.
  subject_id: hand-care

- id: brittle-nails
  question: What helps weak or brittle nails?
  phrasings:
    - my nails keep breaking
    - how do i strengthen my nails
    - peeling nails, any advice
    - dry splitting fingernails
    - how do i grow my nails longer
    - weak bendy nails
    - nails ruined after acrylics
    - do nail hardeners work
    - dry cracked cuticles
    - how do i stop hangnails
    - ridges on my nails
    - best cuticle oil
    - my nails are stained yellow from polish
  answer: >-
    Brittle, peeling nails mostly come from getting wet and drying out again. Wear gloves for
    washing up, rub hand cream or oil into your nails and cuticles every day, keep them short, and
    file in one direction. Take breaks from gels, acrylics and acetone. A nail takes about six
    months to grow out. Ask a pharmacist or doctor about one that thickens, lifts or changes colour.
  subject_id: hand-care

- id: damaged-hair
  question: What helps damaged hair and split ends?
  phrasings:
    - my hair ends are dead
    - how do i get rid of dead ends
    - my ends are so dry
    - should i cut off my dead ends
    - how do i repair bleached hair
    - my hair is fried from straightening
    - hair keeps breaking off
    - my hair feels like straw
    - how do i make my hair healthier
    - best treatment for damaged hair
    - good deep conditioner
    - how do i get shiny soft hair
    - how do i stop my ends splitting
    - products for dry damaged hair
    - homemade hair mask recipes
    - do protein treatments work on hair
    - dull lifeless hair
    - the ends of my hair are thin and frayed
    - how often should i trim my ends
    - how do i end split ends for good
  answer: >-
    Damaged hair can't heal, but it can look and feel much better. Have the split ends trimmed, use
    conditioner every wash and a deep conditioning mask weekly, and smooth a little oil or leave-in
    over the ends. Cut back on heat, bleach and tight styles, and comb gently from the ends upwards.
    Healthy hair grows in at about a centimetre a month.
  subject_id: conditioner

- id: detangling
  question: How do I detangle my hair without breaking it?
  phrasings:
    - my hair tangles so easily
    - how do i get knots out of my hair
    - matted hair, how do i save it
    - best brush for tangled hair
    - detangling spray recommendations
    - i wake up with knots in my hair
    - which hairbrush should i use
    - comb or brush for wet hair
    - how do i untangle long hair
  answer: >-
    Coat tangled hair in conditioner, split it into sections, and ease knots apart with your
    fingers, then with a wide-tooth comb, from the ends upwards. Hold the hair above the knot so
    that it doesn't pull. Brush straight hair when it's nearly dry, and curly or coily hair only
    when it's damp. A loose plait or a satin pillowcase prevents most tangles overnight.
  subject_id: conditioner

- id: easy-hairstyles
  question: What are some easy ways to wear my hair up?
  phrasings:
    - easy updos
    - how do i french braid my own hair
    - quick hairstyles for long hair
    - how do i do a messy bun
    - simple hairstyles for work
    - what can i do with my hair besides a ponytail
    - how do i use bobby pins
    - cute styles for medium length hair
    - how do i do a sock bun
    - how do i plait my hair
    - my hair slips out of every updo
    - ways to style short hair
    - how do i style my bangs
    - how do i do this hairstyle
    - how can i get my hair to look like this
    - lazy hairstyles for school
    - how do i do a fishtail braid
    - bored with my hair, styling ideas
  answer: >-
    Three easy hairstyles cover most days: a low twisted bun, a half-up knot and a plait. For a
    French braid, start with three strands at the crown and add a little hair each time you cross
    one over; practise by feel, since a mirror confuses your hands. Day-old hair or some dry shampoo
    gives grip, and pins hold best crossed, wavy side down. Keep it loose enough not to pull.
  subject_id: hair-styling

- id: curling-hair
  question: How do I curl or straighten my hair so that it lasts?
  phrasings:
    - my hair won't hold a curl
    - how do i use a curling iron
    - how do i get beachy waves
    - best curling wand
    - how do i curl my hair with a straightener
    - which flat iron should i buy
    - how do i keep my hair straight in humidity
    - how do i get loose curls
    - hot rollers or curling iron
    - my curls drop after an hour
    - how do i straighten thick hair
    - should i get a perm
    - is a keratin treatment worth it
    - how do i blow dry my hair like a salon
    - good hair dryer
    - how do i get big wavy hair
  answer: >-
    Start with dry hair and a heat protectant, and work in small sections on the lowest heat that
    does the job. To curl, use a little mousse first, hold each section for five to eight seconds,
    and pin it until it's cool; brush it out for loose waves. To straighten, make one slow pass
    behind a comb. Finish with light hairspray. Perms and chemical straightening last months, but
    weaken hair, so leave them to a salon.
  subject_id: heat-styling

- id: hair-colour-care
  question: How do I look after dyed hair, or fix a colour I dislike?
  phrasings:
    - how do i stop my hair dye fading
    - my hair came out too dark
    - how do i fix brassy orange hair
    - how do i remove hair dye from my hair
    - going from black to blonde
    - how do i lighten dyed hair
    - toner for platinum blonde hair
    - red hair fades so fast
    - box dye disaster, help
    - how do i get back to my natural hair colour
    - shampoo for colour treated hair
    - can i dye over henna
    - my highlights went yellow
    - how do i bleach my hair at home
    - how do i do ombre hair
    - how soon can i dye my hair again
    - can i dye my hair after a perm
    - how do i touch up my roots
  answer: >-
    To keep hair dye fresh, wash less often, in cool water, with a gentle shampoo, and limit heat
    and sun. Purple shampoo or a toner calms brassy blonde. If it came out too dark, a few washes
    with clarifying shampoo will fade it. Dye can't lighten dye, and bleaching over colour, henna or
    chemically straightened hair can break it, so take big corrections to a salon and ask for a
    strand test.
  subject_id: hair-dye

- id: waxing
  question: How do I wax or sugar at home?
  phrasings:
    - tips for waxing at home
    - does sugaring work
    - first time getting waxed, what should i expect
    - how do i make waxing hurt less
    - best home wax kit
    - homemade sugar wax
    - bikini wax advice
    - how long should hair be to wax
    - how do i wax my legs
    - are wax strips any good
    - waxing aftercare
    - brazilian wax questions
  answer: >-
    Waxing works best on clean, dry skin with hair about half a centimetre long. Test the heat on
    your wrist, press the strip on along the hair, hold the skin taut and pull back fast and low.
    Sugaring is similar, and rinses off with water. Don't go over a patch twice, or wax sore or
    sunburnt skin. Avoid heat and tight clothes for a day, and leave sensitive areas to a salon.
  subject_id: hair-removal

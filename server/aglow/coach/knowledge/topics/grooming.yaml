- id: shaving
  question: How do I shave properly?
  keywords: [shave]
  phrasings:
    - shaving for the first time
    - should i shave with or against the grain
    - how to get a close shave
    - do i need shaving cream
    - when should i start shaving
    - shave before or after washing my face
    - how to shave without cutting myself
    - how to shave my moustache
    - how do i shave my face
    - shaving tips
    - whats the right way to shave
    - teach me to shave
    - which direction should i shave
    - is it ok to shave every day
    - can i dry shave
    - how to get a smooth shave
    - im about to shave for the first time any advice
    - best shaving routine
    - how should i shave sensitive skin
    - whats the best way to shave
    - how do i shave without irritation
    - should i shave before or after a shower
    - what do i need to start shaving
    - can i shave with just water or soap
    - should i exfoliate before shaving
    - how do i stop nicks when shaving
    - nobody taught me how to shave
    - never shaved before how do i do it
    - whats the best way to shave sensitive skin
    - should i shave before or after my shower
    - dad never taught me to shave can u
    - first shave tomorrow what do i need to know
    - with the grain or against it
    - do i shave up or down
  answer: >-
    Soften the hair with warm water, wash your face, and apply shaving gel or cream. With a clean,
    sharp razor, use short, light strokes with the grain, the direction the hair grows, and rinse
    the blade often. Finish with cool water and a fragrance-free moisturiser. Go slowly over the jaw
    and neck, and avoid going over the same spot twice.
  subject_id: shaving

- id: razor-burn
  question: How do I prevent razor burn and bumps?
  keywords: [shave, razor, ingrown]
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
  answer: >-
    Shave after a warm shower, with plenty of gel and a sharp blade, going with the grain and
    without stretching the skin. Rinse cool and use an alcohol-free moisturiser. If bumps appear,
    rest from shaving, use a warm compress, and don't dig out ingrown hairs. Curly hair often does
    better with a single blade or a trimmer.
  subject_id: shaving

- id: razor-choice
  question: Which razor should I use?
  keywords: [razor, shaver, blade, trimmer]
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
  answer: >-
    An electric shaver or trimmer is the gentlest, and good for beginners or spot-prone skin. A
    manual razor shaves closer, and one or two blades irritate less than five. Change the blade
    every five to seven shaves or as soon as it tugs, rinse it and store it dry, and never share it.
  subject_id: shaving

- id: aftershave
  question: What should I put on my skin after shaving?
  keywords: [aftershave, shave]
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
  answer: >-
    Rinse with cool water, pat dry, and apply a fragrance-free moisturiser or alcohol-free balm,
    then sunscreen if it's daytime. Traditional aftershave stings because of its alcohol and
    perfume, and you don't need it. Leave acids and other actives until later, as freshly shaved
    skin is easily irritated.
  subject_id: shaving

- id: shaving-spots
  question: How do I shave when I have spots?
  keywords: [shave, razor]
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
  answer: >-
    Go gently and steer around spots rather than over them. Soften the hair with warm water, use
    plenty of gel and a clean, sharp razor, and shave with the grain using light pressure. An
    electric trimmer that leaves a little stubble is kinder still. Finish with a non-comedogenic
    moisturiser.
  subject_id: shaving

- id: shaving-myth
  question: Does shaving make hair grow back thicker?
  keywords: [shave]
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
  answer: >-
    Shaving doesn't make hair grow back thicker, darker or faster; that's a myth. It cuts hair at
    the surface and doesn't affect the root. The blunt tip just feels coarser as it grows back.
    Thickness comes from genetics, hormones and age.
  subject_id: shaving

- id: beard-growth
  question: How do I grow a fuller beard?
  keywords: [beard]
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
    - does shaving help your beard grow
  answer: >-
    Beard growth is down to genetics and age, and it often keeps filling in until the late twenties,
    so patchy is normal. No oil, roller or supplement is proven to add hair. Let it grow for four to
    six weeks before judging, since length covers gaps, or keep it as short, even stubble with tidy
    edges.
  subject_id: beard

- id: beard-care
  question: How do I look after my beard?
  keywords: [beard]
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
    - does sunscreen go over my beard
    - my beard is scratchy
  answer: >-
    Wash your beard daily with your gentle face cleanser, working it down to the skin, and rinse
    well. Follow with moisturiser or a few drops of beard oil to ease itch and flakes, then comb it
    through. Trim every week or two, and use sunscreen where skin shows. New-beard itch usually
    passes within a month.
  subject_id: beard

- id: beard-trimming
  question: Where should my beard neckline be?
  keywords: [beard, neckline, sideburns]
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
  answer: >-
    Set the neckline about two fingers above your Adam's apple, curving up towards each ear, and
    shave below it. Keep the cheek line natural, removing only strays. Trim when the beard is dry,
    starting with a longer guard than you think you need; 2 to 4 mm gives neat stubble. A tidy
    neckline makes the jaw look more defined. Trim a moustache just above your lip, and sideburns
    level with mid-ear.
  subject_id: beard

- id: facial-hair-removal
  question: How can I remove peach fuzz or upper-lip hair?
  keywords:
    - fuzz
    - dermaplaning
    - upper lip
    - hair removal
    - wax
    - threading
    - girl
    - chin hair
    - dermaplane
    - unwanted
    - women
    - above my lip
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
  answer: >-
    Facial hair is normal for everyone, and removing it is optional. A clean facial razor on damp,
    moisturised skin, in light downward strokes, is simple, and the hair won't grow back thicker.
    Threading or waxing lasts a few weeks. Patch test removal creams, since they can burn. Avoid
    spots, and follow with moisturiser and sunscreen.
  subject_id: shaving

- id: body-hair
  question: How do I shave my legs or underarms?
  keywords: [leg, underarm, body hair, chest hair, nose hair]
  phrasings:
    - strawberry legs
    - is body hair normal
    - how to remove body hair
    - shaving my armpits
    - should i trim my chest hair
    - how to deal with nose hair
  answer: >-
    Body hair is normal, and keeping or removing it is your choice. To shave, soak for a few minutes
    first, use gel and a sharp razor, go in the direction of growth, and moisturise afterwards. That
    also reduces the dark dots called strawberry legs. A trimmer is gentlest, and the right tool for
    nose hair, which shouldn't be plucked.
  subject_id: shaving

- id: hair-washing
  question: How often should I wash my hair?
  keywords: [hair, shampoo, conditioner]
  phrasings:
    - is it bad to shampoo every day
    - how to wash hair properly
    - do i need conditioner
    - basic hair care routine
    - how many times a week should i wash my hair
    - should i wash my hair every day
    - which shampoo should i use
    - how do i use conditioner
    - how do i look after my hair
    - hair care tips
    - how often should i use shampoo
    - is washing my hair daily bad
    - how often r u meant to wash ur hair
  answer: >-
    Wash your hair when your scalp feels oily: every day or two for fine or greasy hair, and about
    weekly for thick, curly or coily hair. Massage shampoo into the scalp, and keep conditioner to
    the lengths and ends. You can't train hair to make less oil. Dry shampoo is fine between washes,
    but doesn't replace them.
  subject_id: hair

- id: dandruff
  question: What helps dandruff?
  keywords: [dandruff, scalp, flakes]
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
  answer: >-
    Use an anti-dandruff shampoo two or three times a week, massaging it into your scalp and leaving
    it for about five minutes before rinsing. Dandruff is common and isn't caused by being dirty;
    heavy oils on the scalp can make it worse. If it's sore, or no better after a month, ask a
    pharmacist.

- id: frizzy-hair
  question: How do I fix dry, frizzy hair?
  keywords: [frizzy, hair, split ends, heat protectant, blow dry, frizz, poofy, flyaway]
  phrasings:
    - how to get shiny hair
    - split ends
    - my hair is damaged from straightening
    - do i need heat protectant
    - how to get healthy hair
    - is hair oil good
    - is blow drying bad
    - how to stop frizz
    - my hair is so dry
    - how do i repair damaged hair
    - how to make my hair softer
    - my hair keeps breaking
    - do hair masks work
    - my hair is dull and puffy
    - how to get rid of split ends
    - my hairs so frizzy what helps
    - my hair goes poofy in the rain
    - hair puffs up in humidity
    - how do i stop flyaways
    - my hair feels like straw
    - how do i make my hair shiny and soft
    - damaged hair help
  answer: >-
    Use conditioner after every wash, blot with a soft towel instead of rubbing, and detangle with a
    wide-tooth comb from the ends upwards. A little leave-in conditioner or oil on the ends tames
    frizz and adds shine. Keep heat low and use a heat protectant. Split ends can't be repaired, so
    have a trim every two or three months.
  subject_id: hair

- id: curly-hair
  question: How do I look after curly or coily hair?
  keywords: [curly, coily, curls, afro, wavy, bonnet, braids, locs]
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
  answer: >-
    Curls need moisture and little handling. Wash about once a week with a mild shampoo, condition
    generously, and detangle while wet. Add leave-in conditioner or curl cream to damp hair, then
    air-dry or diffuse on low. Sleep in a satin bonnet or on a satin pillowcase, and keep braids and
    ponytails loose enough that they don't pull.
  subject_id: hair

- id: hair-growth
  question: How do I make my hair grow faster?
  keywords: [hair, rosemary, shedding, bald, hairline, receding]
  phrasings:
    - how to get thicker hair
    - does rosemary oil grow hair
    - how much shedding is normal
    - does trimming make hair grow
    - how to add volume to flat hair
    - does scalp massage help hair growth
    - do hats make you go bald
    - how can i grow my hair longer
    - my hair is thin and flat
    - what makes hair grow
    - is it normal to lose hair in the shower
    - how to get more volume
    - do hair growth oils work
    - how fast does hair grow
    - is my hairline receding
    - how to look after my hairline
    - does rosemary oil actually work for hair
  answer: >-
    Hair grows about a centimetre a month, and thickness is mostly genetic; evidence for rosemary
    oil or massage is weak. You can keep more length by limiting heat and tight styles,
    conditioning, and eating regular, balanced meals. For volume, try layers or mousse. Shedding 50
    to 100 hairs a day is normal; ask a doctor about patches or clear thinning.
  subject_id: hair

- id: hair-styling
  question: Which hair product should I use for styling?
  keywords: [wax, pomade, style, sea salt, hair, gel]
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
  answer: >-
    Clay or paste gives a matte, textured look; pomade and gel give shine and hold; sea salt spray
    or mousse adds volume. Warm a pea-sized amount between your palms and work it through from the
    back. Keep it off your forehead and wash it out before bed, since hair products can clog pores.
  subject_id: hair

- id: haircut-tips
  question: What should I ask my barber or hairdresser for?
  keywords: [barber, hairdresser, haircut]
  phrasings:
    - how often should i get a haircut
    - i got a bad haircut
    - how to explain the haircut i want
    - how to grow out my hair without it looking awkward
    - nervous about changing my hairstyle
    - how do i tell my barber what i want
    - what do i say at the hairdresser
    - how often should i cut my hair
    - my barber messed up my hair
    - how often should i get a trim
  answer: >-
    Bring two or three photos of people with hair like yours, say how long you'll really spend
    styling it, and ask what suits your hair texture and face shape. Short cuts need a trim every
    three to six weeks, and longer ones every two to three months. If a cut disappoints, give it two
    weeks, or go back and ask for a tweak.
  subject_id: hair

- id: hair-colour
  question: What should I know before dyeing my hair?
  keywords: [dye, hair colour, coloured hair, grey hair, blonde, brunette, highlights]
  phrasings:
    - is hair dye bad for hair
    - should i dye my hair at home
    - how to look after coloured hair
    - i found a grey hair
    - thinking of going blonde any advice
    - what hair colour would suit me
    - should i get highlights
    - can i go brunette at home
  answer: >-
    Do the allergy patch test 48 hours ahead every time, and check the age guidance: most permanent
    dyes aren't for under-16s. A wash-out colour within two shades of your own is the easiest start,
    and big changes are safer at a salon. Afterwards, use plenty of conditioner and less heat. A few
    early grey hairs are normal and genetic.

- id: forehead-hair
  question: Which hairstyles suit a bigger forehead?
  keywords: [forehead, fringe, hairline, part, ears]
  phrasings:
    - how to hide a big forehead
    - should i get a fringe
    - would bangs suit me
    - haircut for a high hairline
    - middle part or side part
    - hairstyle for ears that stick out
    - ive got a big forehead what hair should i get
  answer: >-
    A fringe is the easiest option: curtain bangs, a side-swept fringe or a textured crop all soften
    a high forehead, and a little length at the sides does the same for ears. A side parting adds
    angles, while a middle parting lengthens the face. Ask for a long fringe first, since you can
    always go shorter. There's nothing that you need to hide.
  is_suggested: false

- id: teeth-care
  question: How do I look after my teeth?
  keywords: [teeth, floss, smile, toothbrush, mouthwash, braces, dental, toothpaste]
  phrasings:
    - how often should i brush my teeth
    - do i need to floss
    - how to get a nicer smile
    - electric or manual toothbrush
    - brush before or after breakfast
    - should i use mouthwash
    - how to clean teeth with braces
    - how should i brush my teeth
    - how can i improve my smile
    - dental routine
    - how long should i brush for
    - is flossing important
    - what toothpaste should i use
    - how to keep my teeth healthy
    - should i floss before or after brushing
    - is an electric toothbrush better
    - is flossing really necessary
    - am i meant to floss before or after brushing
  answer: >-
    Brush for two minutes twice a day with fluoride toothpaste, including last thing at night, then
    spit without rinsing. Clean between your teeth daily with floss or small brushes, which matters
    even more with braces. Keep sugary and fizzy drinks to mealtimes, replace your brush every three
    months, and see a dentist regularly.
  subject_id: teeth

- id: teeth-whitening
  question: How can I get whiter teeth?
  keywords: [teeth, toothpaste, whitening strips, oil pulling, whiter]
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
  answer: >-
    Healthy teeth are naturally off-white. To limit stains, brush twice a day with fluoride
    toothpaste, floss, and rinse with water after tea, coffee or cola. Avoid charcoal, lemon and
    baking soda, which wear enamel and leave teeth yellower. Ask a dentist before using whitening
    kits, which aren't for under-18s; a professional clean often does enough.
  subject_id: teeth

- id: crooked-teeth
  question: Can I straighten my teeth myself?
  keywords: [crooked, teeth, braces, overbite]
  phrasings:
    - my teeth are crooked
    - gap in my teeth
    - will braces change my face
    - do braces help your jawline
    - can exercises fix an overbite
  answer: >-
    Please don't try to move teeth yourself: bands, filing and home kits can damage teeth for good,
    and exercises don't change a bite. A dentist or orthodontist can tell you whether braces would
    help and what they'd change. Slightly uneven teeth and gaps are very common, and a clean,
    relaxed smile is what people notice.
  is_suggested: false

- id: bad-breath
  question: How do I keep my breath fresh?
  keywords: [breath, tongue scraper]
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
  answer: >-
    Brush twice a day, clean your tongue gently, and floss daily, because most odour comes from
    bacteria on the tongue and between the teeth. Drink water, since a dry mouth makes it worse, and
    chew sugar-free gum after meals. Morning breath is normal. If it lasts despite all that, ask a
    dentist.
  subject_id: teeth

- id: body-odour
  question: How do I deal with sweat and body odour?
  keywords: [sweat, odour, deodorant, antiperspirant, smell, underarm, stink]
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
  answer: >-
    Shower daily, dry well, and wear fresh, breathable clothes and socks. Deodorant masks odour,
    while antiperspirant reduces sweat and works best on dry underarms at night. For a sweaty face,
    blot with a tissue and use light products. Sweating more from puberty on is normal; if it gets
    in the way of daily life, a pharmacist can suggest something stronger.

- id: showering
  question: How often should I shower?
  keywords: [shower, hygiene, body, dry brushing]
  phrasings:
    - what is a good hygiene routine
    - shower in the morning or at night
    - how long should a shower be
    - do i need body lotion
    - what order to do things in the shower
    - is dry brushing good
    - is it bad to shower every day
    - should i shower twice a day
    - basic hygiene tips
    - how do i look after my body skin
    - what body wash should i use
    - should i exfoliate my body
    - should i moisturise my body
    - do i need to shower every day
    - is a shower once a day enough
  answer: >-
    Once a day suits most people, plus after heavy sweating; morning or night is up to you. Keep it
    to five or ten minutes in warm water. Wash your hair first, then your body with a mild wash,
    then your face. Pat dry, and use body lotion on damp skin, deodorant, and clean clothes. There's
    no need to scrub.
  subject_id: hygiene

- id: rough-body-skin
  question: What helps rough, bumpy skin on my arms?
  keywords: [arm, elbow, knee, underarm, heel, leg, chicken skin, body]
  phrasings:
    - chicken skin on my upper arms
    - dry elbows and knees
    - dark knees and elbows
    - dark underarms
    - rough heels
    - my legs are dry and scaly
    - bumps on my arms
    - how to get smooth arms and legs
    - why are my elbows so dark and rough
    - how to get rid of strawberry skin on arms
    - dry skin on my body
    - little rough bumps on the backs of my arms
  answer: >-
    Rough little bumps on the arms, and drier or darker skin on elbows, knees and underarms, are
    very common. Use a mild wash and warm water, then a thick moisturiser every day on damp skin;
    one with urea smooths well. Avoid hard scrubbing, since friction makes skin rougher and darker.
    Give it a month or two.
  subject_id: moisturiser

- id: stretch-marks
  question: Can I get rid of stretch marks?
  keywords: [stretch mark, cellulite]
  phrasings:
    - are stretch marks normal
    - does cocoa butter help stretch marks
    - i got stretch marks from growing
    - do creams work on cellulite
  answer: >-
    Stretch marks and cellulite are completely normal in bodies of every size, and stretch marks
    often come with growth spurts. They start red, purple or dark, and fade by themselves over a
    year or two. No cream or oil removes either one, though moisturiser keeps the skin comfortable.

- id: nails
  question: How do I look after my hands and nails?
  keywords: [nail, hand, cuticle]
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
  answer: >-
    Trim nails straight across, file the corners, and keep them clean. Leave the cuticles uncut, and
    use hand cream after washing and at bedtime. To stop biting, keep nails short, try a
    bitter-tasting polish, and give your hands something to fidget with. Put leftover sunscreen on
    the backs of your hands.

- id: perfume
  question: How do I wear perfume or cologne?
  keywords: [perfume, cologne, scent]
  phrasings:
    - how many sprays of cologne
    - where to apply perfume
    - how to make my scent last longer
    - how to choose a cologne
  answer: >-
    One to three sprays is enough, on clean, moisturised skin at your wrists or chest, and never on
    your face. Let it dry without rubbing. Try a scent on your skin for a few hours before buying
    it. It goes on top of a shower and deodorant, not instead of them; if it irritates, spray your
    clothes.

- id: clothes
  question: How can I dress better?
  keywords: [dress, colours, style, undertone, outfit, jewellery, clothes]
  phrasings:
    - what colours suit me
    - how to find my style
    - how do i find my undertone
    - am i warm or cool toned
    - outfit tips
    - gold or silver jewellery for my skin
  answer: >-
    Fit and care matter more than price: clean, uncreased clothes that fit at the shoulders, and
    clean shoes. For colours, hold tops up to your face in daylight and see which make you look
    rested. Warm undertones often suit cream, olive and gold; cool ones suit white, blue and silver.
    Above all, wear what you feel comfortable in.

- id: piercings
  question: How do I do skincare around a piercing?
  keywords: [piercing]
  phrasings:
    - how to clean a new piercing
    - can i wash my face with a nose piercing
    - can i pierce my own ears
    - how do i look after my ear piercing
    - can i use cleanser near my piercing
  answer: >-
    Follow your piercer's aftercare: usually sterile saline twice a day, clean hands, and no
    twisting. Keep cleanser, actives and make-up away from it until it has healed, and pat the area
    dry. Always use a licensed piercer rather than doing it yourself. Heat, swelling or pus needs a
    pharmacist or doctor.

- id: photos
  question: How do I look better in photos?
  keywords: [photo, photogenic, selfie, camera, pose, angle, lighting]
  phrasings:
    - how to be more photogenic
    - best angle for selfies
    - how to pose and smile for a photo
    - why do i look bad in photos
    - how to take a good selfie
    - why does my face look different on camera
    - what is my best angle
    - tips for looking good in pictures
    - why does the front camera distort my face
    - what lighting is most flattering
    - why does my face look wider in selfies
    - how do i stop looking awkward in photos
  answer: >-
    For better photos, face a window for soft light, hold the camera at eye level and at least an
    arm's length away, lengthen your neck, and breathe out before you smile. Turn slightly to one
    side, relax your shoulders, and take several. Close-up lenses distort everyone's features, so no
    single picture is the truth.

- id: smile
  question: How do I get a more natural smile?
  keywords: [smile, approachable, friendly]
  phrasings:
    - my smile looks forced
    - how to smile better
    - exercises for my smile
    - how to look more friendly and approachable
    - i dont know how to smile with teeth
    - how can i make my smile look better
  answer: >-
    A natural smile comes from being relaxed rather than from technique. Loosen your jaw, breathe
    out, and think of something that really amuses you, so that your eyes join in. Lip balm and
    clean teeth help you feel at ease. An uneven smile is completely normal, and people respond to
    warmth far more than to symmetry.
  exercise_ids: [cheek-lift]

- id: wet-hair
  question: Is it bad to sleep with wet or loose hair?
  keywords: [wet hair, hair night, hair sleep, hair bed, brush hair]
  phrasings:
    - going to bed with wet hair
    - should i tie my hair up at night
    - how to protect my hair while sleeping
    - how to avoid bed hair
    - how often should i brush my hair
  answer: >-
    Hair is weakest when wet, so let it mostly dry before bed; a damp pillow isn't great for your
    scalp or skin either. A loose plait or bun keeps it from tangling and keeps hair products off
    your face. Brush only enough to detangle, starting from the ends.
  subject_id: hair

- id: dry-hands
  question: What helps dry hands and feet?
  keywords: [hand dry, hand cream, feet, heel, knuckles, foot, pumice]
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
  answer: >-
    Use a thick, fragrance-free cream after every wash and at bedtime, with petroleum jelly on the
    driest parts. Wash in lukewarm water, and wear gloves in the cold and for washing up. For rough
    heels, a urea cream and a light rub with a pumice after a shower work well. Ask a pharmacist
    about deep cracks.
  subject_id: moisturiser

- id: body-moisturiser
  question: How do I look after the skin on my body?
  keywords: [body, legs dry, body lotion, body scrub, ashy legs]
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
  answer: >-
    Keep showers short and warm, use a mild body wash, and apply body lotion within a few minutes,
    while your skin is still damp. Dry or ashy areas do better with a thicker cream. Exfoliate
    gently once a week at most, and put sunscreen on whatever the sun reaches.
  subject_id: moisturiser

- id: mirror-vs-photo
  question: Why do I look different in photos and the mirror?
  keywords: [mirror, inverted, flipped, back camera]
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
  answer: >-
    You're used to your mirror image, so a photo, which flips it, looks odd to you and to nobody
    else. A phone lens held close also distorts features, and flat or overhead lighting changes them
    again. Other people see you moving, in three dimensions, from further away than a selfie.

- id: heat-styling
  question: How do I style my hair without damaging it?
  keywords:
    - straightener
    - heatless
    - curling iron
    - hair dryer
    - curl hair
    - straighten hair
    - heat damage
    - without heat
  phrasings:
    - how do i curl my hair without heat
    - is straightening my hair every day bad
    - do heatless curls work
    - what temperature should my straighteners be
    - is blow drying bad for hair
    - how to avoid heat damage
    - should i air dry my hair
  answer: >-
    Heat wears hair down, so use a heat protectant, keep tools on a low setting, and save them for
    once or twice a week, on dry hair only. Let hair partly air-dry before you blow-dry. For
    heatless curls, plait or wrap slightly damp hair around a soft band overnight.
  subject_id: hair

- id: hair-volume
  question: How do I give flat hair more volume?
  keywords: [volume, flat hair, fine hair, limp, fluffy hair]
  phrasings:
    - my hair is so flat
    - how to add volume to fine hair
    - how do i get fluffy hair
    - my hair is limp and lifeless
    - how to make hair look fuller
    - my hair goes flat by lunchtime
    - my hair just lies flat on my head
  answer: >-
    For more volume, keep conditioner off your roots, work a little mousse or sea salt spray into
    damp hair, and blow-dry on low while lifting the roots. Dry shampoo or texture powder revives it
    later in the day. Layers help too, while heavy oils and waxes weigh fine hair down.
  subject_id: hair

- id: hair-oil
  question: Should I use hair oil or a hair mask?
  keywords: [hair oil, hair mask, oiling, leave in, deep condition]
  phrasings:
    - is oiling my hair good
    - how often should i use a hair mask
    - is coconut oil good for hair
    - what does leave in conditioner do
    - should i put oil on my scalp
    - do i need to deep condition
    - is argan oil good for my hair
    - do hair masks do anything
  answer: >-
    Hair oils and masks make dry or curly hair softer and shinier, but they don't speed up growth.
    Use a mask about once a week, or a few drops of oil on the lengths and ends. Keep both off your
    scalp and forehead if you get dandruff or spots.
  subject_id: hair

- id: shampoo-choice
  question: Which shampoo should I use?
  keywords: [shampoo]
  phrasings:
    - what shampoo is best for my hair type
    - is sulfate free shampoo better
    - does purple shampoo work
    - do i need a clarifying shampoo
    - is 2 in 1 shampoo bad
    - best shampoo for greasy hair
    - are expensive shampoos better
  answer: >-
    Choose shampoo for your scalp: a light or clarifying one if it's oily, and a moisturising or
    sulphate-free one for dry, curly or coloured hair. Purple shampoo tones down yellow in blonde or
    grey hair, about once a week. Price matters little, and conditioner on the ends does most of the
    softening.
  subject_id: hair

- id: first-shave
  question: When should I start shaving, and how often?
  keywords: [shave]
  phrasings:
    - im 14 should i start shaving
    - how often should i shave
    - is it bad to shave every day
    - when do boys start shaving
    - should i shave my teen moustache
    - do i shave in the morning or at night
    - first time shaving what do i do
  answer: >-
    Start shaving whenever the hair bothers you; there's no right age. Every two or three days is
    enough for most people, and daily is fine if your skin stays comfortable. The best time is just
    after a warm shower. Use gel and a clean, sharp razor or a trimmer, go with the grain, and
    moisturise afterwards.
  subject_id: shaving

- id: shaving-cut
  question: What do I do about a shaving nick?
  keywords: [nick, nicked]
  phrasings:
    - i nicked my chin shaving
    - how do i stop getting nicks when i shave
    - small nick from my razor while shaving
    - how to avoid shaving nicks
    - shaving nick on my jaw
  answer: >-
    Press a clean tissue on a shaving nick for a few minutes, rinse with cool water, and dab on
    petroleum jelly. To avoid the next one, use plenty of gel and a fresh blade, with short, light
    strokes, and never slide the razor sideways. If it won't stop after ten minutes, get medical
    help.
  subject_id: shaving
  is_suggested: false

- id: ingrown-hair
  question: What do I do about an ingrown hair?
  keywords: [ingrown, hair stuck, hair trapped]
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
  answer: >-
    Leave an ingrown hair to work its way out: hold a warm compress on it for a few minutes a day,
    rest from shaving there, and don't dig or squeeze. To prevent more, exfoliate gently once or
    twice a week, and shave with the grain using gel and a sharp single blade or a trimmer.
  subject_id: shaving

- id: contact-lenses
  question: Should I do anything differently if I wear contact lenses?
  keywords: [contact lens, contacts]
  phrasings:
    - do i put contacts in before or after skincare
    - contact lenses before or after makeup
    - can i do face yoga with contact lenses in
    - moisturiser gets on my contacts
  answer: >-
    Put contact lenses in with clean, dry hands before any cream or make-up, and take them out
    before you cleanse or massage around your eyes. Keep products off your lash line. An optician
    can help with anything about the lenses themselves.
  is_suggested: false

- id: head-shave
  question: How do I look after a shaved head?
  keywords: [shave head, bald head, shaved scalp]
  phrasings:
    - how do i shave my head
    - do i need sunscreen on my bald head
    - should i moisturise my shaved head
    - skincare for a bald scalp
    - my bald head is shiny
  answer: >-
    Treat a shaved head like your face: a gentle cleanser, a light moisturiser, and SPF 30 or more
    or a hat every day, since the scalp burns easily. To shave it, clip the hair short first, then
    use gel and a sharp razor with the grain, after a warm shower.
  subject_id: shaving

- id: greasy-hair
  question: Why does my hair get greasy so fast?
  keywords: [oily hair, dry shampoo, oily scalp, oily roots, oily fringe]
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
    - is dry shampoo bad
    - how do i make my hair less oily
    - can i train my hair to be less greasy
  answer: >-
    Greasy hair comes from hormones and genes, and fine hair shows it sooner, so it's fine to wash
    it daily with a mild shampoo. Massage the scalp, rinse well, and keep conditioner to the ends.
    Touch it less, go light on styling products, and use dry shampoo between washes.
  subject_id: hair

- id: shaving-order
  question: Where does shaving go in my routine?
  keywords: [shave before, shave after, shave exfoliate, shave routine]
  phrasings:
    - should i exfoliate before or after shaving
    - should i shave before or after washing my face
    - shave before or after a shower
    - do i moisturise before shaving
    - can i use salicylic acid after shaving
    - skincare order on shaving days
  answer: >-
    Cleanse or shower first, to soften the hair, then shave, rinse with cool water, and apply
    moisturiser, with sunscreen in the morning. If you exfoliate, do it gently the day before rather
    than afterwards. Leave acids and spot treatments for the other end of the day.
  subject_id: shaving

- id: shaving-cream
  question: Do I need shaving cream?
  keywords:
    - shaving cream
    - shaving foam
    - shaving gel
    - dry shave
    - shave conditioner
    - shave soap
    - shave water
  phrasings:
    - can i shave without shaving cream
    - can i use conditioner to shave
    - is dry shaving bad
    - shaving gel or foam
    - can i shave with just water
    - can i shave with soap or face wash
  answer: >-
    A blade always needs something slippery under it, or it scrapes and causes razor burn. A
    fragrance-free shaving gel or cream is best, and hair conditioner or a creamy cleanser will do
    if you've run out. Bar soap is drying. Only electric shavers are made for dry skin.
  subject_id: shaving

- id: video-calls
  question: How do I look good on a video call?
  keywords: [video call, zoom, webcam, facetime, presentation]
  phrasings:
    - how do i look better on zoom
    - i look washed out on my webcam
    - tips for looking fresh on facetime
    - what should i do the morning of a big presentation
    - lighting for video calls
  answer: >-
    Face a window or lamp, raise the camera to eye level, and sit an arm's length away with your
    shoulders relaxed. Beforehand, a cool rinse eases puffiness; then use moisturiser and lip balm,
    blot any shine, and brush your brows and hair. The same quick steps work before presenting in
    person.

- id: look-style
  question: How can I change the impression my look gives?
  keywords: [masculine, feminine, look older, look mature, manly, look my age, androgynous]
  phrasings:
    - how do i look more masculine
    - how do i look more feminine
    - how do i look older
    - i look really young for my age
    - how can i look more mature
    - how to look more manly
  answer: >-
    Bone structure is set by genes and age, but styling changes the impression a lot. A structured
    haircut, fuller brows, tidy stubble and well-fitting clothes read as sharper and more grown-up,
    while soft layers, curled lashes and tinted balm read as softer. Upright posture helps either
    way. Choose what feels like you.
  is_suggested: false

- id: bed-hair
  question: How do I tame hair that sticks up?
  keywords: [cowlick, bed hair, bed head, hair sticks, baby hairs]
  phrasings:
    - my hair sticks up in the morning
    - how do i deal with a cowlick
    - how to fix bed hair fast
    - my hair wont lie flat
    - how do i tame baby hairs
  answer: >-
    Wet the hair that sticks up right down to the roots, comb it into place, and dry it on low in
    that direction, then hold it with a little paste or cream. Going to bed with dry hair prevents
    most of it. A cowlick behaves best when the haircut follows it.
  subject_id: hair

- id: growing-out
  question: How do I grow my hair out neatly?
  keywords: [grow out, awkward stage, awkward length]
  phrasings:
    - how do i grow my hair out without it looking bad
    - my hair is at an awkward length
    - how do i grow out a fringe
    - growing out a buzz cut
  answer: >-
    Tell your barber or hairdresser that you're growing it, and have just the neck and ends tidied
    every two or three months. Hair grows about a centimetre a month, so the awkward stage lasts a
    few months. Conditioner, a little styling cream and clips or a headband get you through it.
  subject_id: hair

- id: tight-hairstyles
  question: Are hats or tight hairstyles bad for my hair?
  keywords: [ponytail, hat hair, hat bald, tight bun, slick back]
  phrasings:
    - does wearing a hat make you bald
    - is a tight ponytail bad
    - do slick back buns damage your hairline
    - is it bad to tie my hair up every day
    - do hair ties cause breakage
  answer: >-
    Hats don't cause hair loss, but styles that pull can thin your hairline over time. Keep
    ponytails, buns and braids loose enough that they never ache, vary where you tie them, and use
    soft, snag-free bands. Let your hair down, or plait it loosely, at night.
  subject_id: hair

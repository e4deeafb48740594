# Answers to follow-up questions. A topic names its subject in `subject_id`.

routine:
  name: skincare routine
  answers:
    frequency: >-
      Twice a day: once in the morning and once at night. Doing it most days matters more than doing
      it perfectly.
    timing: >-
      In the morning, cleanse, moisturise and apply sunscreen. At night, cleanse and moisturise.
    morning: >-
      In the morning, wash with a gentle cleanser or water, moisturise, and finish with sunscreen of
      SPF 30 or more.
    night: >-
      At night, cleanse to remove sunscreen and oil, apply one treatment if you use one, then
      moisturise. Skip the sunscreen.
    reason: >-
      Cleansing removes what clogs pores, moisturiser keeps the skin barrier strong, and sunscreen
      prevents UV damage. Those three cover most of what skin needs.
    duration: >-
      The routine takes two or three minutes. Skin often feels better within two weeks, and visible
      change takes six to eight.
    method: >-
      Use clean fingertips and a light touch, going from the thinnest product to the thickest. A
      blueberry-sized amount of cleanser and moisturiser is enough, with two finger lengths of
      sunscreen.
    safety: >-
      A gentle, fragrance-free routine suits every age and skin type. Patch test anything new, and
      stop whatever stings.

new-product:
  name: new product
  answers:
    frequency: >-
      Start two or three times a week, and build up only if your skin stays comfortable.
    timing: >-
      Try a new treatment at night, after cleansing and before moisturiser, and wear sunscreen the
      next day.
    reason: >-
      When you change one thing at a time, you can tell what helps and what irritates, before it
      affects your whole face.
    duration: >-
      Patch test for about a week, wait two weeks before adding anything else, and judge the results
      after six to eight.
    method: >-
      Put a small amount on your inner arm or behind your ear daily for a week. If nothing happens,
      use a thin layer on your face.
    safety: >-
      A new product is usually safe if you patch test and go slowly. Wash it off and stop if you get
      burning, itching or swelling.

cleansing:
  name: cleanser
  answers:
    frequency: >-
      Twice a day at most, plus a rinse after heavy sweating. If you only cleanse once, do it at
      night.
    timing: >-
      Cleansing is always the first step, morning and night.
    morning: >-
      In the morning, use a gentle cleanser if you're oily, or just lukewarm water if you're dry.
      Then moisturiser and sunscreen.
    night: >-
      Night is the cleanse that matters most: it removes sunscreen, make-up and the day's oil.
      Follow it with moisturiser.
    reason: >-
      Gentle cleansing removes the oil, sweat and sunscreen that clog pores, while harsh washing
      strips the barrier that keeps skin calm.
    duration: >-
      Massage it in for 30 to 60 seconds, then rinse. You'll know within a week or two whether a
      cleanser suits you.
    method: >-
      Massage a blueberry-sized amount onto damp skin with your fingertips, rinse with lukewarm
      water and pat dry.
    safety: >-
      A gentle, fragrance-free cleanser is safe every day at any age. If your skin feels tight
      afterwards, choose a milder one.

toner:
  name: toner
  answers:
    frequency: >-
      A hydrating toner can be used once or twice a day, or not at all.
    timing: >-
      Morning, night or both: toner goes straight after cleansing, before serum and moisturiser.
    reason: >-
      Toners were made to remove soap residue. Modern cleansers leave none, so today they only add a
      little hydration.
    duration: >-
      The hydration is immediate and lasts a few hours. There's no need to wait before your next
      step.
    method: >-
      Pat a few drops onto clean skin with your hands, and don't rinse.
    safety: >-
      An alcohol-free, fragrance-free toner is fine for most skin. Stop if it stings.

serum:
  name: serum
  answers:
    frequency: >-
      Once a day is enough for most serums; gentle hydrating ones can be used twice.
    timing: >-
      Morning or night, after cleansing and before moisturiser.
    reason: >-
      A serum delivers one ingredient in a light base, so it's useful for a specific goal and
      unnecessary otherwise.
    duration: >-
      Hydration shows straight away, while changes in tone or texture take eight to twelve weeks.
    method: >-
      Pat two or three drops over clean skin, wait half a minute, then moisturise.
    safety: >-
      Gentle, hydrating serums suit most people. Patch test first, and use one at a time.

moisturiser:
  name: moisturiser
  answers:
    frequency: >-
      Moisturise twice a day, and again whenever your skin feels tight.
    timing: >-
      Morning and night, straight after washing, while your skin is slightly damp.
    morning: >-
      In the morning, apply a light layer of moisturiser after washing, then sunscreen on top.
    night: >-
      At night, moisturiser is your last step. You can use the same one as in the morning, a little
      more generously.
    reason: >-
      Skin loses water all day. Moisturiser slows that loss and supports the barrier, which means
      less tightness, flaking and irritation.
    duration: >-
      Skin feels better at once, and dryness usually improves within one to two weeks.
    method: >-
      Smooth a blueberry-sized amount over your damp face and neck, and leave it on.
    safety: >-
      A fragrance-free moisturiser suits every age. Choose a non-comedogenic one if you get
      spots.

exfoliation:
  name: exfoliate
  answers:
    frequency: >-
      Exfoliate once or twice a week at most, and less if your skin is dry or sensitive.
    timing: >-
      Evening is best: exfoliate after cleansing, then moisturise, and wear sunscreen the next day.
    reason: >-
      Exfoliating lifts dead cells so skin looks smoother, but too much damages the barrier, which
      is why less is more.
    duration: >-
      Skin feels smoother straight away, and texture improves over four to six weeks.
    method: >-
      Use a soft damp cloth in light circles for about 30 seconds, or a mild exfoliant as its label
      says. Then moisturise.
    safety: >-
      Gentle exfoliation is fine for most people. Skip it on sore, sunburnt or broken skin, and stop
      if it stings.

mask:
  name: face mask
  answers:
    frequency: >-
      Once or twice a week is plenty.
    timing: >-
      Evening is easiest: after cleansing and before moisturiser.
    reason: >-
      These extras act on the surface for a short time, so the effect fades quickly and your daily
      routine matters more.
    duration: >-
      About ten minutes at a time. The effect lasts a day or so.
    method: >-
      Start with clean skin, keep clear of your eyes, follow the label's timing, and finish with
      moisturiser.
    safety: >-
      Gentle, fragrance-free ones are fine for most skin. Stop straight away if it stings or burns.

retinol:
  name: retinol
  active: retinoid
  minor_answer: >-
    I don't coach retinol for anyone 18 or under, since young skin doesn't need it and is easily
    irritated. Stay with a gentle cleanser, moisturiser and daily sunscreen, and ask a pharmacist if
    spots are the worry.
  answers:
    frequency: >-
      Start retinol two nights a week. After a month with no irritation, move to every other night.
    timing: >-
      Retinol is for night only, after cleansing, on dry skin. Wear sunscreen every morning.
    reason: >-
      Retinol speeds up skin renewal and supports collagen. That's also why it irritates at first,
      so going slowly matters.
    duration: >-
      Expect about twelve weeks for texture and marks, and six months for fine lines. Early dryness
      usually settles within a month.
    method: >-
      Dot a pea-sized amount over dry skin, avoiding your eyes and lips, then moisturise.
    safety: >-
      For most adults, yes, though dryness and sun sensitivity are common. Don't use it if you're
      pregnant, trying or breastfeeding.

strong-acid:
  name: glycolic acid
  active: strong_acid
  minor_answer: >-
    I don't coach strong exfoliating acids for anyone 18 or under, as they easily irritate young
    skin. A gentle cleanser, moisturiser, daily sunscreen and a soft cloth once a week will keep it
    smooth.
  answers:
    frequency: >-
      Use a mild AHA one night a week at first, and three at most.
    timing: >-
      At night, after cleansing and before moisturiser, and never on a retinol night. Wear sunscreen
      every morning.
    reason: >-
      Acids loosen the bonds between dead cells. Too strong or too often, they damage the living
      barrier underneath.
    duration: >-
      Skin looks brighter within a few uses, while marks take two to three months.
    method: >-
      Apply a thin layer of a 5 to 8% formula to dry skin, away from your eyes, then moisturise.
    safety: >-
      At low strengths, for most adults. Patch test, wear sunscreen, and stop if it burns.

niacinamide:
  name: niacinamide
  active: niacinamide
  answers:
    frequency: >-
      Niacinamide is gentle enough for every day, once or twice.
    timing: >-
      Niacinamide works in the morning, at night or both. It goes after your cleanser and before
      moisturiser and sunscreen.
    reason: >-
      Niacinamide helps skin build its barrier and calms inflammation, which is why it helps with
      oil, redness and marks.
    duration: >-
      Allow about four weeks for oil, and eight to twelve for marks.
    method: >-
      Pat on two or three drops of a 2 to 5% serum, or use a moisturiser that contains it.
    safety: >-
      Niacinamide is one of the gentlest ingredients and suits teenagers too. High strengths can
      cause redness, so patch test.

hyaluronic-acid:
  name: hyaluronic acid
  answers:
    frequency: >-
      Every day, once or twice, is fine for hyaluronic acid.
    timing: >-
      Use it in the morning, at night or both, on damp skin just before moisturiser.
    reason: >-
      It binds water at the skin's surface, and moisturiser on top stops that water evaporating.
    duration: >-
      It plumps within minutes, and the effect lasts about a day.
    method: >-
      Pat two or three drops onto damp skin, then seal with moisturiser.
    safety: >-
      Your skin makes hyaluronic acid itself, and it suits every age and skin type.

vitamin-c:
  name: vitamin c
  active: vitamin_c
  answers:
    frequency: >-
      Once a day at most; start with every other morning.
    timing: >-
      Vitamin C is best in the morning, under moisturiser and sunscreen. Night works too, but once a
      day is enough.
    reason: >-
      As an antioxidant, it limits some of the damage from sun and pollution, and it slows the
      excess pigment in dark marks.
    duration: >-
      Allow eight to twelve weeks for brighter, more even skin.
    method: >-
      Pat two or three drops onto clean, dry skin, then apply moisturiser and sunscreen.
    safety: >-
      Generally yes, though it can sting sensitive skin. Choose a mild formula and patch test.

salicylic-acid:
  name: salicylic acid
  active: salicylic_acid_wash
  answers:
    frequency: >-
      Start salicylic acid two or three times a week, and use it once a day at most if your skin
      stays comfortable.
    timing: >-
      Evening is easiest, followed by moisturiser. Mornings work too if you wear sunscreen, but not
      both.
    reason: >-
      It dissolves in oil, so it can get into pores and loosen the plugs that become blackheads and
      spots.
    duration: >-
      Allow six to eight weeks for fewer blackheads and spots.
    method: >-
      Massage a salicylic cleanser over damp skin for up to a minute, rinse, and moisturise.
    safety: >-
      At 0.5 to 2% it suits most people, teenagers included. Cut back if you get dry, and avoid it
      with an aspirin allergy.

benzoyl-peroxide:
  name: benzoyl peroxide
  active: benzoyl_peroxide
  answers:
    frequency: >-
      Start benzoyl peroxide every other day, then once a day if your skin is comfortable.
    timing: >-
      Evening is easiest, after cleansing and before moisturiser. Use a white pillowcase, and
      sunscreen the next day.
    reason: >-
      It reduces the bacteria that inflame clogged pores, so spots are fewer and less red.
    duration: >-
      Expect some change in four to six weeks, and the full effect by twelve.
    method: >-
      Spread a thin layer of 2.5% over the spot-prone area, away from your eyes and lips, then
      moisturise and wash your hands.
    safety: >-
      For most people, yes; mild dryness is common. Patch test, and stop and ask a pharmacist if you
      get swelling or strong burning.

azelaic-acid:
  name: azelaic acid
  active: azelaic_acid
  answers:
    frequency: >-
      Start azelaic acid every other day, and build up to daily.
    timing: >-
      Morning or night, after cleansing and before moisturiser.
    reason: >-
      It calms inflammation and slows the excess pigment in marks without affecting your natural
      skin colour.
    duration: >-
      Allow eight to twelve weeks.
    method: >-
      Smooth a pea-sized amount over dry skin, then moisturise.
    safety: >-
      It's well tolerated, apart from some early tingling. Patch test, and check with a pharmacist
      if you're unsure.

sunscreen:
  name: sunscreen
  answers:
    frequency: >-
      Apply sunscreen every morning, and again every two hours when you're outdoors or after
      swimming or sweating.
    timing: >-
      Every morning, as your last skincare step, about 15 minutes before you go out.
    night: >-
      You don't need sunscreen at night. Wash it off with your cleanser, then moisturise.
    reason: >-
      UV damage builds up without you feeling it. It causes sunburn, darker marks and early ageing,
      and sunscreen blocks most of it.
    duration: >-
      One layer protects for about two hours outdoors, and less if you swim or sweat.
    method: >-
      Spread two finger lengths over your face, ears and neck, after moisturiser.
    safety: >-
      Sunscreen is safe for daily use and far safer than sun damage. If one stings, try a
      mineral formula.

spots:
  name: spots
  answers:
    frequency: >-
      Cleanse twice a day. Start a spot treatment two or three times a week, and build up to once a
      day if your skin is comfortable.
    timing: >-
      Use a spot treatment in the evening, after cleansing and before moisturiser.
    morning: >-
      In the morning, keep it gentle: cleanser, a light moisturiser and a non-comedogenic sunscreen.
    night: >-
      At night, cleanse, apply your one spot treatment or a hydrocolloid patch, then moisturise.
    reason: >-
      Spots start when oil and dead skin clog a pore and it becomes inflamed. Gentle care keeps
      pores clear, while squeezing, rubbing and harsh products add to the inflammation.
    duration: >-
      One spot usually settles in three to seven days. A routine needs eight to twelve weeks to
      reduce new ones.
    method: >-
      Cleanse gently, spread a thin layer of one treatment, such as salicylic acid, over the area
      where you get spots, then moisturise.
    safety: >-
      Mild salicylic acid, low-strength benzoyl peroxide and patches suit most people, teenagers
      included. Patch test, and use one treatment at a time.

pores:
  name: pores
  answers:
    frequency: >-
      Cleanse every night, use salicylic acid two or three times a week, and a clay mask once a week
      if you like.
    timing: >-
      Evening is best, when you wash off the day's oil and sunscreen. Follow with moisturiser.
    reason: >-
      Pores make oil all the time, so they refill. Regular gentle care keeps them clear for longer
      than squeezing does.
    duration: >-
      Allow six to eight weeks, and keep going afterwards, since pores refill.
    method: >-
      Massage a mild salicylic cleanser over the area for up to a minute, rinse, and moisturise.
    safety: >-
      Mild salicylic acid suits most skin. Squeezing, suction and hard scrubbing are what cause
      damage.

marks:
  name: dark marks
  answers:
    frequency: >-
      Wear sunscreen every day, and use niacinamide once a day if you've added it.
    timing: >-
      Sunscreen goes on every morning. Niacinamide can go on morning or night, before moisturiser.
    reason: >-
      Inflamed skin makes extra pigment as it heals, and UV keeps that pigment topped up. That's why
      sunscreen and not picking matter most.
    duration: >-
      Marks usually fade over three to twelve months, and faster with daily sunscreen.
    method: >-
      Cleanse gently, pat on niacinamide, moisturise, and finish with two finger lengths of
      sunscreen.
    safety: >-
      Sunscreen and niacinamide are safe for every skin tone. Avoid anything sold to lighten or
      bleach skin.

oil:
  name: oily skin
  answers:
    frequency: >-
      Wash twice a day and no more. Blot as often as you like.
    timing: >-
      In the morning, use a gel cleanser and a matte sunscreen. At night, cleanse and use a light
      moisturiser.
    night: >-
      At night, cleanse well, add niacinamide or mild salicylic acid if you use one, then a light
      oil-free moisturiser.
    reason: >-
      Genes, hormones and heat set how much oil your skin makes. You can manage the shine, but you
      can't wash the cause away.
    duration: >-
      Blotting works at once, and niacinamide takes about four weeks.
    method: >-
      Use thin layers of light, oil-free products, and press shine away with blotting paper rather
      than rubbing.
    safety: >-
      Gentle oil-free products are fine every day. Avoid alcohol toners and harsh scrubs.

barrier:
  name: sensitive skin
  answers:
    frequency: >-
      Moisturise at least twice a day, and use cleanser just once, at night, until your skin is
      calm.
    timing: >-
      In the morning, rinse with water, moisturise and apply sunscreen. At night, use a gentle
      cleanser and plenty of moisturiser.
    reason: >-
      Irritated skin has a leaky barrier, so water escapes and products sting. Fewer, plainer
      products give it time to rebuild.
    duration: >-
      Stinging often eases within days, and full recovery takes two to four weeks.
    method: >-
      Use lukewarm water and your fingertips, pat dry, and press a fragrance-free moisturiser onto
      damp skin.
    safety: >-
      Plain, fragrance-free products are the safest choice. If your skin gets worse or isn't better
      in two weeks, ask a pharmacist.

ageing:
  name: fine lines
  answers:
    frequency: >-
      Sunscreen every morning and moisturiser twice a day.
    timing: >-
      Protect in the morning with sunscreen, and cleanse and moisturise at night.
    reason: >-
      UV breaks down the collagen that keeps skin firm, so preventing that damage does more than any
      cream can afterwards.
    duration: >-
      Moisturiser softens lines within days. Sunscreen pays off over years.
    method: >-
      Apply moisturiser, then two finger lengths of sunscreen, to your face and neck.
    safety: >-
      Sunscreen and moisturiser are safe at any age. Strong anti-ageing products aren't for
      teenagers.

eyes:
  name: under eyes
  answers:
    frequency: >-
      A cool compress and a light massage are fine every day.
    timing: >-
      Mornings are best for a cool compress and massage, since that's when eyes are puffiest.
    night: >-
      At night, remove make-up gently, tap on a little moisturiser, and sleep with your head
      slightly raised.
    reason: >-
      The skin under your eyes is very thin, so blood vessels, pigment and fluid show through
      easily.
    duration: >-
      Cold works in minutes and lasts a few hours. Better sleep shows in a week or two.
    method: >-
      Use your ring finger and almost no pressure, moving from the inner corner outwards along the
      bone.
    safety: >-
      It's safe if you're gentle. Keep products out of your eyes, and never put ice straight on the
      skin.

puffiness:
  name: puffy face
  answers:
    frequency: >-
      You can de-puff every day; once, in the morning, is enough.
    timing: >-
      Morning is best, because fluid collects overnight.
    night: >-
      At night, get to bed on time and sleep with your head slightly raised, so less fluid collects.
    reason: >-
      Puffiness is fluid. Cold narrows blood vessels, and movement and light massage help the fluid
      drain.
    duration: >-
      A few minutes is enough. You'll see the effect within about 15 minutes, and it lasts a few
      hours.
    method: >-
      Hold a cool, damp cloth on your face for a minute, then stroke lightly from the centre
      outwards and down your neck.
    safety: >-
      It's safe with light pressure and nothing frozen directly on your skin. Sudden or painful
      swelling needs a doctor.

brows:
  name: eyebrows
  answers:
    frequency: >-
      Tidy strays every week or two, and brush your brows daily if you like.
    timing: >-
      Tweeze after a warm shower, ideally in the evening, so any redness fades overnight.
    reason: >-
      Brow and lash hairs grow slowly and their thickness is genetic, so it pays to be gentle and
      remove only a little.
    duration: >-
      Tweezing lasts two to four weeks, and full regrowth takes three to four months.
    method: >-
      Hold the skin taut and pull one hair at a time, in the direction it grows, with clean
      tweezers.
    safety: >-
      It's safe with clean tools and a light hand. Keep wax, dye and removal creams away from your
      eyes.

lips:
  name: lips
  answers:
    frequency: >-
      Apply lip balm several times a day, whenever your lips feel dry.
    timing: >-
      Use an SPF lip balm in the daytime and a thick, plain layer at night.
    reason: >-
      Lips have very thin skin and almost no oil glands, so they dry out and catch the sun quickly.
    duration: >-
      Dry lips usually recover in one to two weeks.
    method: >-
      Smooth on a generous layer of plain balm, and leave any flakes to come off by themselves.
    safety: >-
      Plain balm is safe as often as you like, and it isn't addictive. Stop any that tingles.

face-yoga:
  name: face yoga
  answers:
    frequency: >-
      Once a day, for five to ten minutes, is plenty. Rest if your face feels tired.
    timing: >-
      Either works: morning helps with puffiness, and evening with tension. Do it just after
      moisturiser.
    reason: >-
      Gentle movement relaxes and works the facial muscles and shifts fluid. It can't alter bone,
      which is why results are subtle.
    duration: >-
      A session takes a few minutes. Puffiness eases straight away, and any other change is subtle
      and takes months.
    method: >-
      Sit tall, use clean hands and light pressure, and follow the timer in the player. You'll find
      every exercise in the Yoga tab.
    safety: >-
      Face yoga is safe when it's gentle. Stop if anything hurts, especially your jaw.

jawline:
  name: jawline
  answers:
    frequency: >-
      A few gentle minutes once a day is enough, with posture checks through the day.
    timing: >-
      Any time works. A morning massage helps with puffiness, and an evening one with tension.
    reason: >-
      The jaw's outline comes mostly from bone, which exercise can't change. Posture and fluid do
      change, so that's where habits help.
    duration: >-
      Posture shows at once, and less puffiness within days. Anything more is subtle and takes
      months.
    method: >-
      Sit tall, glide your head straight back for five seconds, then sweep your fingertips lightly
      from chin to ears.
    safety: >-
      Gentle massage and chin tucks are fine. Avoid hard chewing or force, and stop if your jaw
      hurts or clicks.

mewing:
  name: mewing
  answers:
    frequency: >-
      There's no schedule to follow, since it isn't proven to change your jaw. Just let your tongue
      rest comfortably.
    timing: >-
      There's no special time, and please don't tape your mouth at night. A relaxed tongue and jaw
      are all you need.
    reason: >-
      Jaw shape is set by genes and growth, and no good study shows that tongue pressure changes it.
    duration: >-
      There's no proven timeline. Changes that people show over years are usually normal growth or
      camera angles.
    method: >-
      Rest your tongue lightly on the roof of your mouth, with lips closed and teeth slightly apart.
      Never push.
    safety: >-
      A relaxed resting tongue is harmless. Pushing hard or clenching can hurt your jaw and move
      your teeth.

massage:
  name: face massage
  answers:
    frequency: >-
      Daily is fine if you're gentle, and a few times a week is enough.
    timing: >-
      Morning for puffiness, or evening to relax, just after moisturiser.
    reason: >-
      Light strokes move fluid and relax muscles, which is why the effect is real but temporary.
    duration: >-
      Two to five minutes is enough, and the effect lasts a few hours.
    method: >-
      With moisturiser for slip, glide lightly from the centre of your face outwards, then down your
      neck.
    safety: >-
      Massage is safe with light pressure. It should never bruise, and it's best to avoid spots and
      sore skin.

posture:
  name: posture
  answers:
    frequency: >-
      Do ten chin tucks once or twice a day, and get up to move every half hour.
    timing: >-
      Any time. Breaks from studying or screens make good reminders.
    reason: >-
      When your head drifts forward, the area under your chin slackens and your neck works harder.
      Lining it up eases both.
    duration: >-
      You'll look different straight away, and it starts to feel natural after four to six weeks.
    method: >-
      Sit tall, look ahead, and glide your head straight back without tilting it. Hold for five
      seconds and release.
    safety: >-
      Posture work is safe if it's gentle. Stop if you feel pain, tingling or dizziness.

symmetry:
  name: symmetry
  answers:
    frequency: >-
      A few minutes of even, gentle exercise a day is plenty.
    timing: >-
      Any time that suits you.
    reason: >-
      The two sides of every face grow slightly differently, so some asymmetry is built in and
      normal.
    duration: >-
      Posture and expression can change within weeks, but bone structure stays as it is.
    method: >-
      Use a mirror, keep your head level, and do the same repetitions on each side.
    safety: >-
      Gentle exercises are fine. Never push or force your face.

shaving:
  name: shaving
  answers:
    frequency: >-
      As often as you like; every two or three days is kinder if your skin gets irritated.
    timing: >-
      Morning or night both work. Shave just after a warm shower, when the hair is softest.
    reason: >-
      Softened hair and a sharp blade moving with the grain mean less tugging, so there's less
      irritation and fewer ingrown hairs.
    duration: >-
      Razor burn settles in a day or two, and bumps in a couple of weeks.
    method: >-
      Wet the skin, apply gel, use short, light strokes with the grain, then rinse and moisturise.
    safety: >-
      Shaving is safe with a clean, sharp razor of your own. Avoid spots and broken skin.

beard:
  name: beard
  answers:
    frequency: >-
      Wash and moisturise it daily, and trim every week or two.
    timing: >-
      Wash it with your face, morning or night, and trim it when it's dry.
    reason: >-
      Genes and hormones decide how a beard grows, so care improves how it looks and feels rather
      than how much there is.
    duration: >-
      A beard grows about a centimetre a month, so give it four to six weeks before shaping it.
    method: >-
      Work cleanser down to the skin, rinse, add moisturiser or a few drops of oil, and comb it
      downwards.
    safety: >-
      Ordinary beard oils and balms are fine after a patch test. Don't use hair-growth medicines
      without a doctor's advice.

hair:
  name: hair
  answers:
    frequency: >-
      Wash your hair when your scalp feels oily, anywhere from daily to weekly, and have a trim
      every one to three months.
    timing: >-
      Wash it whenever suits you. At night, rinse out styling products and let it dry before bed.
    reason: >-
      Hair can't repair itself once it has grown, so gentle handling and a cut that works with its
      texture matter most.
    duration: >-
      Hair grows about a centimetre a month. Give a new cut or routine about four weeks.
    method: >-
      Shampoo your scalp, condition the lengths, blot dry, and style with a small amount of product.
    safety: >-
      Ordinary hair care is safe. Go easy on heat and tight styles, and patch test any dye.

face-shape:
  name: face shape
  answers:
    reason: >-
      It's about balance: shapes that contrast with your face's proportions draw the eye evenly.
      It's only a starting point, so choose what you like.
    method: >-
      Save a few photos of people with a similar face shape, and try things on or show them to a
      stylist before you commit.

teeth:
  name: teeth
  answers:
    frequency: >-
      Brush twice a day and floss once.
    timing: >-
      Brush last thing at night and once more in the day, waiting half an hour after anything
      acidic.
    reason: >-
      Plaque builds up every day, causing stains, odour and decay, and enamel doesn't grow back once
      it's worn.
    duration: >-
      Brush for two minutes. Gums and breath usually improve within two weeks.
    method: >-
      Use a soft brush and a pea-sized amount of fluoride toothpaste, in small circles along the
      gumline.
    safety: >-
      Fluoride toothpaste and floss are safe every day. Ask a dentist before trying anything
      stronger.

hygiene:
  name: hygiene
  answers:
    frequency: >-
      Shower daily, wipe your phone daily, and wash pillowcases, towels and brushes at least weekly.
    timing: >-
      Whenever you'll remember. Tying it to a fixed time or day helps.
    reason: >-
      Oil, sweat and bacteria build up on skin and on whatever touches it, which leads to odour and
      clogged pores.
    duration: >-
      It takes a few minutes, and you may notice a difference within a couple of weeks.
    method: >-
      Warm water and a mild soap or detergent are enough. Let everything dry fully.
    safety: >-
      Everyday washing is safe. Choose fragrance-free products if your skin is sensitive.

makeup:
  name: makeup
  answers:
    frequency: >-
      Every day is fine, as long as you remove it each night.
    timing: >-
      Make-up goes on in the morning, a few minutes after sunscreen.
    night: >-
      At night, take it all off with micellar water or a balm, then cleanse and moisturise.
    reason: >-
      Thin layers on moisturised skin sit better, and clean tools and nightly removal keep pores
      clear.
    duration: >-
      It lasts most of a day, and should come off before bed.
    method: >-
      Start with a tiny amount, tap it in with a clean finger or sponge, and build up only where you
      want more.
    safety: >-
      Make-up is safe for most skin. Choose non-comedogenic products, patch test, and don't share
      them.

sleep:
  name: sleep
  answers:
    frequency: >-
      Every night, at about the same time, weekends included.
    timing: >-
      Count back from your alarm: 8 to 10 hours for teenagers, and 7 to 9 for adults. Start winding
      down half an hour earlier.
    morning: >-
      In the morning, get up at a regular time and see some daylight, which makes it easier to fall
      asleep at night.
    reason: >-
      Skin repairs itself during sleep, and too little raises stress hormones, which shows as
      dullness, puffiness and spots.
    duration: >-
      Teenagers need 8 to 10 hours and adults 7 to 9. You'll often look fresher after a few good
      nights.
    method: >-
      Dim the lights, do your night routine, and leave your phone out of reach.

stress:
  name: stress
  answers:
    frequency: >-
      A few minutes every day works better than a long session now and then.
    timing: >-
      Whenever you notice tension, and just before bed.
    reason: >-
      Stress hormones increase oil and inflammation. Slow breathing and sleep help bring them down.
    duration: >-
      A minute of slow breathing helps straight away. Skin usually settles within a few weeks.
    method: >-
      Breathe in through your nose for four counts and out for six, about six times.

water:
  name: drinking water
  answers:
    frequency: >-
      Sip through the day, with a glass at each meal.
    timing: >-
      Spread it across the day, with less just before bed.
    reason: >-
      Your body needs water, but once you have enough, extra doesn't reach the skin's surface.
      That's moisturiser's job.
    method: >-
      About six to eight glasses a day, guided by thirst. A bottle within reach makes it easy.

food:
  name: food and skin
  answers:
    reason: >-
      Spots are driven mainly by hormones and genes, and studies on food show only small, mixed
      effects.
    method: >-
      There are no rules to follow for your skin: regular, varied meals are enough. A doctor or
      dietitian can give personal advice.
    safety: >-
      Cutting out foods or taking supplements can do harm, especially while you're growing, so ask a
      doctor first.

habits:
  name: habit
  answers:
    frequency: >-
      A little every day. If you miss one, just pick it up the next.
    timing: >-
      Attach it to something you already do, such as brushing your teeth, morning and night.
    reason: >-
      Small actions repeated in the same setting become automatic, so you stop needing willpower.
    duration: >-
      A habit takes around two months to feel automatic, and it gets easier after the first two
      weeks.
    method: >-
      Choose one tiny step, put what you need where you'll see it, and set a reminder in Settings.

scan:
  name: scan score
  answers:
    frequency: >-
      Once a week is plenty. Free members get a scan every 7 days, and Premium members up to 3 a
      day.
    timing: >-
      Any time, as long as it's the same each scan. Daylight, an hour or more after waking, works
      well.
    reason: >-
      Scores are measured from one photo, so they reflect light, angle and your skin that day as
      well as your features. Tap a score on your result to see what was measured.
    duration: >-
      A scan takes seconds. Real change in your scores usually takes four to eight weeks.
    method: >-
      Follow your daily checklist, which is built around your results, and scan again in the same
      light to see the change.
    safety: >-
      Your photos stay on Aglow's own servers, other members can't see them, and you can delete them
      at any time.

plan:
  name: plan
  answers:
    frequency: >-
      Your plan has a short checklist every morning and night, and one face yoga exercise a day.
    timing: >-
      Do the morning tasks after you wake, the night tasks before bed, and face yoga whenever suits
      you.
    reason: >-
      Your plan is built from your scan, skin type and goals. Tap any task on the Today tab to see
      why it's there.
    duration: >-
      The plan lasts 30 days and takes about ten minutes a day.
    method: >-
      Tap any task on the Today tab to see how to do it, then tick it off.

double-cleansing:
  name: double cleansing
  answers:
    frequency: >-
      Once a day at most, and only on days when you've worn make-up or water-resistant sunscreen.
    timing: >-
      Keep it for the evening. In the morning, one gentle cleanse or a rinse with water is enough.
    reason: >-
      Oil dissolves make-up and water-resistant sunscreen without rubbing, and your usual cleanser
      then washes away whatever is left.
    duration: >-
      About a minute for each step is plenty. Massaging for longer doesn't clear pores any better,
      and can leave skin red.
    method: >-
      Massage a cleansing oil or balm over dry skin, rinse with lukewarm water, then wash with your
      gentle cleanser and moisturise.
    safety: >-
      It suits most skin, including oily skin, if you're gentle and rinse well. Go back to one
      cleanse if your face feels tight.

makeup-removal:
  name: make-up remover
  answers:
    frequency: >-
      Use it once a day, whenever you've worn make-up or can't get to a sink to wash off sunscreen.
    timing: >-
      Use it in the evening, as your first step, then follow with your usual cleanser and
      moisturiser.
    reason: >-
      Micellar water and cleansing balms loosen make-up, sunscreen and oil, so they lift away
      without the rubbing that irritates skin.
    duration: >-
      It takes a minute or two. For mascara, hold a soaked pad on your closed eye for 20 seconds
      before wiping.
    method: >-
      Soak a cotton pad in micellar water, press it on your skin, and wipe gently. Then rinse, or
      wash with your usual cleanser.
    safety: >-
      A fragrance-free remover is gentle enough for every day. Keep your eyes closed, and rinse with
      water if it stings.

face-oil:
  name: face oil
  answers:
    frequency: >-
      Once a day is plenty, or just on the days when your skin feels dry.
    timing: >-
      Night is easiest, as your last step after moisturiser. In the morning, oil can make sunscreen
      slide about.
    reason: >-
      Oil softens the surface and slows water loss, but it adds no water itself, so it works best
      over moisturiser.
    duration: >-
      Skin feels softer straight away. Give it two to four weeks to see whether it suits you or
      clogs your pores.
    method: >-
      Warm two or three drops between clean palms, and press them over your moisturiser wherever you
      feel dry.
    safety: >-
      Light oils such as squalane suit most skin after a patch test. Keep coconut oil and olive oil
      off spot-prone areas.

slugging:
  name: slugging
  answers:
    frequency: >-
      A few nights a week is enough, or nightly on small dry patches until they feel comfortable
      again.
    timing: >-
      Do it at night, as the very last step after moisturiser, and wash it off in the morning.
    reason: >-
      Petroleum jelly forms a seal that stops water escaping overnight, which gives dry or chapped
      skin a chance to recover.
    duration: >-
      Leave it on overnight. Dry patches often feel softer by morning, and much better within a
      week.
    method: >-
      Cleanse, moisturise, then warm a pea-sized amount of petroleum jelly between your fingers and
      press it over the dry areas.
    safety: >-
      Plain petroleum jelly rarely irritates. Skip slugging if you're oily or get spots, and never
      put it over strong treatments.

steaming:
  name: steaming
  answers:
    frequency: >-
      Once a week at most is enough, and your skin doesn't need it at all.
    timing: >-
      If you enjoy it, steam in the evening after cleansing, and put moisturiser on straight
      afterwards.
    reason: >-
      Steam only softens the surface for a short while. Pores have no muscles, so heat can't open
      them or empty them.
    duration: >-
      Keep it to five or ten minutes. The soft feeling fades within a few hours.
    method: >-
      A warm, damp flannel held on your face is the safest way, with no hot water to spill. Then
      rinse and moisturise.
    safety: >-
      Steam and hot water can scald, so stay well back and never use a kettle or pan. Skip it if
      your skin is red, dry or sensitive.

towels:
  name: face towel
  answers:
    frequency: >-
      Swap your face towel every two or three days, or sooner if it stays damp or smells musty.
    timing: >-
      Pat your face straight after washing, and moisturise while your skin is still a little damp.
    reason: >-
      Damp towels collect oil, dead skin and bacteria, and a shared or body towel passes all of that
      to your face.
    method: >-
      Pat gently instead of rubbing, then hang the towel spread out so that it dries fully between
      uses.
    safety: >-
      A soft, clean towel is fine for any skin. Wash it with fragrance-free detergent if you're
      sensitive, and keep it to yourself.

pillowcase:
  name: pillowcase
  answers:
    frequency: >-
      Change your pillowcase once or twice a week, or every two or three days if you get spots.
    timing: >-
      Any day works. Choosing fixed days, such as Sunday and Wednesday, makes it easier to remember.
    reason: >-
      Fabric collects oil, sweat and hair products, and your face rests against it for hours every
      night.
    duration: >-
      If it was adding to your spots, you may notice a small difference in about a month. It won't
      clear them by itself.
    method: >-
      Keep a spare or two, wash them with your usual laundry, and let them dry fully. Turning the
      pillow over buys another night.
    safety: >-
      Cotton, silk and satin are all fine for skin. Choose a fragrance-free detergent if your face
      itches or reddens easily.

tool-cleaning:
  name: cleaning brushes and tools
  answers:
    frequency: >-
      Wash brushes about weekly, sponges after every use or two, and a roller or gua sha after each
      use.
    timing: >-
      Wash them after you've finished for the day, so that they can dry fully overnight.
    reason: >-
      Brushes and tools collect oil, old product and bacteria, and put them back on your skin the
      next time you use them.
    duration: >-
      Washing takes about five minutes. Brushes and sponges then need several hours, or a night, to
      dry.
    method: >-
      Lather them gently with mild soap and warm water, rinse until the water runs clear, and lay
      them flat to dry.
    safety: >-
      Mild soap and warm water are safe for most tools. Avoid boiling or soaking them, and replace
      anything chipped, rusty or mouldy.

showering:
  name: showering
  answers:
    frequency: >-
      Once a day suits most people, with an extra quick rinse after heavy sweating.
    timing: >-
      Morning or night is up to you. After sport, shower as soon as you can.
    reason: >-
      Washing removes sweat and oil, but long, hot showers also strip what keeps skin comfortable,
      leaving it dry or itchy.
    duration: >-
      Five to ten minutes is enough. Moisturise within a few minutes of getting out, while your skin
      is still damp.
    method: >-
      Use lukewarm water and a mild wash: hair first, then your body, then your face. Pat dry and
      moisturise.
    safety: >-
      A short daily shower is fine for most skin. Avoid very hot or icy water, and ask a pharmacist
      about a rash or lasting itch.

dark-circles:
  name: dark circles
  answers:
    frequency: >-
      Wear sunscreen every day and keep a regular bedtime. A cold compress is fine whenever you'd
      like one.
    timing: >-
      Use a cold compress and sunscreen in the morning. At night, tap on a little moisturiser and
      get to bed on time.
    reason: >-
      Under-eye skin is very thin, so blood vessels and pigment show through. That's often
      inherited, and tiredness or rubbing adds to it.
    duration: >-
      Cold helps for a few hours, and better sleep shows in a week or two. Inherited circles may
      soften, but usually stay.
    method: >-
      Hold a cold, damp cloth on your closed eyes for five minutes, then tap on moisturiser and
      sunscreen with your ring finger.
    safety: >-
      Dark circles are usually harmless, and gentle care is safe. Keep lemon, scrubs and anything
      sold to lighten skin away from your eyes.

eye-cream:
  name: eye cream
  answers:
    frequency: >-
      Once or twice a day is plenty, whether you use an eye cream or your usual moisturiser.
    timing: >-
      Tap it on after cleansing, morning or night. In the daytime, follow it with sunscreen.
    reason: >-
      The skin around your eyes is thin and dries easily, which makes lines show more. Any gentle
      moisturiser helps with that.
    duration: >-
      Dry lines look softer within days. Caffeine eases puffiness for a few hours, and no cream
      removes inherited dark circles.
    method: >-
      Tap a rice-grain amount along the bone around each eye with your ring finger, without pulling
      the skin.
    safety: >-
      A plain, fragrance-free cream is fine at any age. Keep it off your lash line, and skip
      anti-ageing ones as a teenager.

puffy-eyes:
  name: puffy eyes
  answers:
    frequency: >-
      A cold compress is fine every day, and you can repeat it whenever your eyes feel puffy.
    timing: >-
      Do it when you notice the puffiness, usually just after waking or crying. At night, a slightly
      raised pillow helps prevent it.
    reason: >-
      The loose, thin skin around your eyes holds fluid easily after sleep or tears. Cold narrows
      the blood vessels and eases the swelling.
    duration: >-
      Five to ten minutes of cold is enough, and everyday puffiness settles within a few hours.
    method: >-
      Rest a cold, damp cloth or chilled spoons on your closed eyes, then sweep very lightly from
      the inner corners outwards.
    safety: >-
      It's safe if you don't press on your eyes or use bare ice. Painful, sudden or one-sided
      swelling needs a doctor.

eyelashes:
  name: eyelashes
  answers:
    frequency: >-
      Curling once a day is fine if you're gentle. Take mascara off every night that you wear it.
    timing: >-
      Curl clean, dry lashes before mascara, never after, and remove it all before bed.
    reason: >-
      Each lash grows for only a short time before it falls out, and genes set that time. Oils add
      shine without changing it.
    duration: >-
      A curl lasts about a day. Lashes that fall out usually grow back within a few months.
    method: >-
      Hold a clean curler near the base of your lashes, clear of the skin, and squeeze gently for
      five seconds without pulling.
    safety: >-
      A clean curler used gently is fine. Skip growth serums, which can irritate your eyes, and
      never heat a curler or share mascara.

brow-growth:
  name: eyebrow growth
  answers:
    frequency: >-
      Brush your brows daily if you like, and leave the tweezers alone completely while they grow.
    reason: >-
      Brow hairs grow slowly, and genes decide how many you have. Oils can make them glossy, but
      don't add new ones.
    duration: >-
      Allow three to four months for plucked brows to grow back. They often look patchy on the way.
    method: >-
      Stop plucking, brush the hairs upwards with clear gel, and fill any gaps with light pencil
      strokes while you wait.
    safety: >-
      Letting them grow is completely safe. Keep oils out of your eyes, skip growth serums, and ask
      a doctor if hairs fall out in patches.

brow-makeup:
  name: eyebrow make-up
  answers:
    frequency: >-
      Every day is fine if you enjoy it, as long as you wash it off each night.
    timing: >-
      Do your brows once your sunscreen has set, and take the product off when you cleanse at night.
    reason: >-
      Brushing hairs upwards makes brows look fuller, and short, light strokes copy real hairs. No
      two brows match exactly.
    duration: >-
      It takes a minute or two, and lasts until you wash your face.
    method: >-
      Brush the hairs up and out, set them with a little clear gel or soap, and pencil only the gaps
      with short strokes.
    safety: >-
      Pencils and gels suit most skin. Keep them out of your eyes, don't share them, and stop if the
      skin itches.

lip-colour:
  name: lip colour
  answers:
    frequency: >-
      Wear it as often as you like, and top it up after eating or drinking.
    timing: >-
      Put it on last, a few minutes after lip balm. At night, take it off and use plain balm.
    reason: >-
      Smooth, moisturised lips hold colour evenly and catch the light, which also makes them look a
      little fuller.
    duration: >-
      Gloss and tinted balm last an hour or two, while liner and lipstick last several hours.
    method: >-
      Start with a little balm, follow your natural lip line with liner if you like, then add colour
      or gloss and blot.
    safety: >-
      Lipstick and gloss are fine for most people. Don't share them, stop any that burns, and avoid
      suction gadgets, which bruise.

icing:
  name: icing your face
  answers:
    frequency: >-
      Once a day at most is plenty, and only on days when you feel like it.
    timing: >-
      Morning is best, when your face is puffiest. Do it after cleansing and before moisturiser.
    reason: >-
      Cold briefly tightens blood vessels, so puffiness and redness ease. They return as skin warms
      up, and pores stay the same size.
    duration: >-
      Keep it to a minute or two. The effect lasts an hour or so.
    method: >-
      Wrap an ice cube in a clean, soft cloth and keep it moving lightly over your face, then pat
      dry and moisturise.
    safety: >-
      Bare ice can burn skin, so always wrap it. Stop if it hurts or goes numb, and skip it if
      you're sensitive or flush easily.

jaw-tension:
  name: jaw tension
  answers:
    frequency: >-
      Check in with your jaw a few times a day, and massage it once or twice if it feels tight.
    timing: >-
      Try it during study or screen breaks, and before bed, since many people clench without
      noticing.
    reason: >-
      Stress and concentration make you hold your teeth together, which tires the jaw muscles. At
      rest, teeth should be slightly apart.
    duration: >-
      A minute often brings some relief. Breaking a clenching habit usually takes a few weeks.
    method: >-
      Part your teeth, breathe out slowly, and rub small, light circles into the muscles just in
      front of your ears.
    safety: >-
      Light massage is safe, but never force your jaw. Tell a dentist if it hurts, clicks or locks,
      or you grind your teeth.

jaw-chewing:
  name: chewing gum
  answers:
    frequency: >-
      There's no amount that sharpens a jawline. A piece of ordinary sugar-free gum after meals is
      fine.
    reason: >-
      Chewing works the muscles at the back of your jaw, but its outline comes mostly from bone,
      which chewing doesn't reshape.
    duration: >-
      There's no proven timeline for any change. If you enjoy gum, ten to twenty minutes at a time
      is plenty.
    method: >-
      Choose ordinary sugar-free gum, chew gently on both sides, and stop when your jaw feels tired.
    safety: >-
      Ordinary gum is fine for most people. Hard gum and jaw trainers can strain the joint and
      damage teeth, so skip those.

nose-breathing:
  name: nose breathing
  answers:
    timing: >-
      Practise in the daytime, when you're sitting calmly. Leave it alone at night, and never tape
      your mouth.
    reason: >-
      Your nose warms, moistens and filters air, so your mouth and lips stay more comfortable. It
      won't reshape a grown face.
    method: >-
      Let your lips close softly and your jaw relax, then breathe slowly through your nose. Open
      your mouth whenever you need more air.
    safety: >-
      Gentle nose breathing is safe, but mouth taping isn't. See a doctor if your nose is often
      blocked or you snore.

facial-features:
  name: facial features
  answers:
    reason: >-
      Your features come from bone, cartilage and muscle, shaped by genes as you grow. Exercises,
      gadgets and products can't redirect that.
    duration: >-
      Faces keep developing into the early twenties, each at its own pace. No exercise or product
      speeds that up.
    method: >-
      There's no home method that changes them, and none is needed. Hair, brows, glasses and posture
      are easy ways to try a different look.
    safety: >-
      Natural differences are harmless, but clips, hard pressing and hormone boosters can hurt you.
      A doctor can answer any worries about how you're growing.

razor-bumps:
  name: razor bumps
  answers:
    frequency: >-
      Use a warm compress once or twice a day. Once your skin is calm, leave two or three days
      between shaves.
    timing: >-
      Wait until the area has settled before shaving again, then shave just after a warm shower.
    reason: >-
      A very close shave scrapes the skin and leaves sharp tips that can curl back into it,
      especially if your hair is curly.
    duration: >-
      Razor burn settles in a day or two. Bumps and ingrown hairs usually take one to two weeks.
    method: >-
      Rest from shaving, hold a warm, damp cloth there for a few minutes, and moisturise. Next time,
      use gel and go with the grain.
    safety: >-
      They're usually harmless if you don't dig or squeeze. Ask a pharmacist if one becomes hot,
      very painful or keeps growing.

razor:
  name: razor
  answers:
    frequency: >-
      Change the blade every five to seven shaves, or as soon as it tugs or looks rusty.
    timing: >-
      Use a manual razor just after a warm shower. Most electric shavers work best on clean, dry
      skin.
    reason: >-
      Each blade scrapes the skin a little, so fewer, sharper blades irritate less. A trimmer leaves
      hair slightly longer, which is gentlest.
    duration: >-
      A blade lasts five to seven shaves. Give your skin two or three weeks to get used to a new
      kind of razor.
    method: >-
      Use short, light strokes in the direction the hair grows, rinse or brush the razor clean, and
      store it dry.
    safety: >-
      A clean, sharp razor of your own is safe with a light hand. Never share one, and steer around
      spots.

shaving-nick:
  name: shaving nick
  answers:
    timing: >-
      Deal with a nick straight away, and shave around that place until it has healed.
    reason: >-
      Nicks happen when a blade is blunt, pressed too hard or slid sideways, or when it catches a
      spot or dry skin.
    duration: >-
      A small nick stops bleeding within a few minutes, and heals in a few days.
    method: >-
      Press with a clean tissue, rinse with cool water, and dab on petroleum jelly. If you use alum,
      rinse it off after about 20 seconds.
    safety: >-
      Small nicks are harmless, though alum can sting. Get medical help if bleeding lasts over ten
      minutes, or the skin becomes hot and swollen.

hair-removal:
  name: hair removal
  answers:
    frequency: >-
      Only as often as you want to: every few days or weekly for shaving, and every three or four
      weeks for waxing.
    timing: >-
      Evening is handy, after a warm wash, so any redness fades overnight. Don't try a new method
      just before an event.
    reason: >-
      Shaving and creams remove hair at the surface, while waxing pulls it from the root, so it
      lasts longer. None makes it grow back thicker.
    duration: >-
      Shaving lasts a few days, removal cream slightly longer, and waxing or threading about three
      weeks.
    method: >-
      Shaving is the simplest start: soften the hair with warm water, add gel, stroke lightly in the
      direction of growth, and moisturise.
    safety: >-
      It's usually safe with clean tools on unbroken skin. Creams and hot wax can burn, so patch
      test, follow the label and ask an adult if you're young.

beard-growth:
  name: beard growth
  answers:
    timing: >-
      Facial hair usually starts in the mid to late teens, and often keeps filling in until the late
      twenties.
    reason: >-
      Genes and hormones decide when each hair starts growing, and cheeks often fill in last.
      Shaving, oils and rollers don't change that.
    duration: >-
      Beard hair grows about a centimetre a month, so give it four to six weeks before judging.
      Filling in can take years.
    method: >-
      Let it grow, keep the skin clean and moisturised, and tidy only the edges. Short, even stubble
      works well in the meantime.
    safety: >-
      Patchy growth is normal and harmless. Skip rollers and supplements, and don't use hair-growth
      medicines without a doctor's advice.

beard-trimming:
  name: beard trimming
  answers:
    frequency: >-
      Trim the length every week or two, and tidy the neckline every few days if you like it sharp.
    timing: >-
      Trim when your beard is clean, dry and combed, since wet hair looks longer than it really is.
    reason: >-
      A neckline just above the Adam's apple follows the natural curve under your jaw, so the beard
      looks full and tidy.
    duration: >-
      A trim takes five to ten minutes. If you go too short, it evens out in a week or two.
    method: >-
      Start with a long guard and step down slowly. Set the neckline two fingers above your Adam's
      apple, curving up towards each ear.
    safety: >-
      A clean trimmer with a guard is very gentle on skin. Go carefully around spots, and don't
      share it.

hair-washing:
  name: washing your hair
  answers:
    frequency: >-
      Wash when your scalp feels oily: every day or two for fine or greasy hair, and about weekly
      for thick, curly or coily hair.
    timing: >-
      Morning or evening both work. If you wash at night, let your hair mostly dry before bed.
    reason: >-
      Hormones and genes set how much oil your scalp makes. Shampoo lifts it away, and washing less
      won't train it to make less.
    duration: >-
      Massage shampoo in for about a minute, then rinse well. You'll know within a few washes
      whether one suits you.
    method: >-
      Wet your hair fully, massage shampoo into your scalp with your fingertips, rinse well, and
      keep conditioner to the lengths and ends.
    safety: >-
      A mild shampoo is fine even every day, and doesn't cause hair loss. Ask a pharmacist if your
      scalp stays itchy or sore.

dandruff:
  name: dandruff
  answers:
    frequency: >-
      Use anti-dandruff shampoo two or three times a week, then about weekly once the flakes have
      cleared.
    timing: >-
      Use it whenever you normally wash your hair, morning or night, before any conditioner.
    reason: >-
      Dandruff comes from the scalp reacting to a yeast that lives on everyone's skin. It isn't
      catching, and it isn't about being dirty.
    duration: >-
      Leave the shampoo on for about five minutes. Flakes usually ease within two to four weeks.
    method: >-
      Massage the shampoo into your wet scalp, wait about five minutes, and rinse well. Keep
      conditioner and oils to the ends.
    safety: >-
      Most anti-dandruff shampoos suit teenagers, but check the label. Ask a pharmacist if your
      scalp is sore or no better after a month.

conditioner:
  name: conditioner
  answers:
    frequency: >-
      Use conditioner after every shampoo, and add a little leave-in between washes if your hair
      feels dry.
    timing: >-
      It goes on straight after you rinse out shampoo. Leave-in conditioner goes on afterwards,
      while your hair is damp.
    reason: >-
      Conditioner smooths the outer layer of each hair, so strands tangle, frizz and snap less.
    duration: >-
      Leave it on for two or three minutes. Hair feels smoother at once, and stays that way until
      the next wash.
    method: >-
      Squeeze out the water, spread a coin-sized amount from mid-lengths to ends, detangle with a
      wide-tooth comb, and rinse.
    safety: >-
      Conditioner is safe at every wash. Rinse your face and back afterwards, since what's left
      behind can clog pores.

curly-hair:
  name: curly hair
  answers:
    frequency: >-
      Wash and condition about once a week, and refresh your curls with a little water in between.
    timing: >-
      Detangle and add products while your hair is wet. At night, use a satin bonnet or pillowcase.
    reason: >-
      Scalp oil travels slowly down a curl, so the ends stay dry, and each bend is a place where
      hair can snap.
    duration: >-
      Curls often look better after one gentle wash day. Give a new routine about a month before you
      judge it.
    method: >-
      Condition generously, detangle from the ends upwards, scrunch in leave-in conditioner or curl
      cream, then air-dry or diffuse on low.
    safety: >-
      Gentle curl care is safe at any age. Go easy on heat, and loosen any style that pulls or
      aches.

hair-growth:
  name: hair growth
  answers:
    frequency: >-
      Condition at every wash, and have just the ends tidied every two or three months.
    reason: >-
      Hair grows from the root at a speed set by your genes. Gentle care can't hurry it, but less
      breakage means you keep more length.
    duration: >-
      Hair grows about a centimetre a month, so expect roughly 12 to 15 centimetres in a year.
    method: >-
      Use conditioner, detangle gently from the ends, keep heat low and styles loose, and eat
      regular meals.
    safety: >-
      Gentle hair care is safe. Skip growth supplements and medicines, and ask a doctor about bald
      patches or clear thinning.

hair-oil:
  name: hair oil
  answers:
    frequency: >-
      Use a mask about once a week, or a few drops of oil whenever the ends feel dry.
    timing: >-
      A mask goes on after shampoo. Oil goes on damp or dry ends, or an hour before you wash.
    reason: >-
      Oils and masks coat each strand, so hair feels softer and snags less. They don't change how
      fast it grows.
    duration: >-
      Leave a mask on for five to ten minutes, or as its label says. The softness lasts a wash or
      two.
    method: >-
      Rub two or three drops between your palms and smooth them over the lengths and ends, away from
      your scalp.
    safety: >-
      They suit most hair. Keep them off your scalp and forehead if you get dandruff or spots, and
      never use undiluted essential oils.

hair-styling:
  name: hair styling
  answers:
    frequency: >-
      Styling every day is fine, as long as you wash heavy products out before bed.
    timing: >-
      Use mousse or sea salt spray on damp hair, and clay or paste once it's dry. Wash them out at
      night.
    reason: >-
      Hair sets in the shape that it dries in, and a little product holds it there. Too much weighs
      it down.
    duration: >-
      It takes about five minutes, and a style usually holds for most of the day.
    method: >-
      Dampen your hair, dry it on low in the direction you want, then work in a pea-sized amount of
      product from the back.
    safety: >-
      Styling products don't cause hair loss. Keep them off your forehead and out of your eyes, and
      keep the dryer on low.

heat-styling:
  name: heat styling
  answers:
    frequency: >-
      Save straighteners and curling tongs for once or twice a week, and go heatless on other days.
    timing: >-
      Use hot tools only once your hair is completely dry, and after a heat protectant.
    reason: >-
      High heat cracks the outer layer of each hair, and hair can't heal, so the damage stays until
      it's trimmed off.
    duration: >-
      Hold tongs for only a few seconds on each section. The style lasts until your hair gets wet.
    method: >-
      Spray on heat protectant, let it dry, choose a low setting, and pass over each small section
      just once.
    safety: >-
      It's fine now and then on a low setting. Keep hot tools away from your skin, and unplug them
      on a heatproof surface.

haircut:
  name: haircut
  answers:
    frequency: >-
      Trim short cuts and fringes every three to six weeks, and longer hair every two to three
      months.
    timing: >-
      Have a cut about a week before any big event, so that it has time to settle.
    reason: >-
      A cut that works with your hair's natural texture is easier to style, and small changes are
      easier to adjust than big ones.
    duration: >-
      Give a new cut about two weeks to settle. Hair grows back at roughly a centimetre a month.
    method: >-
      Save two or three photos of hair like yours and show them to your barber or hairdresser. Start
      longer, since you can always go shorter.
    safety: >-
      Bigger changes are safest with a barber or hairdresser. At home, keep scissors away from your
      eyes, and ask an adult first if you're young.

hair-dye:
  name: hair dye
  answers:
    frequency: >-
      Leave at least six to eight weeks between permanent colours, and do the allergy test every
      time.
    timing: >-
      Do the allergy test 48 hours before you dye, and wait if your scalp is sore or scratched.
    reason: >-
      Dye can cause a serious allergy even if you've used it before. Staying near your own shade
      also means less damage and softer regrowth.
    duration: >-
      Wash-out colour lasts from one to several washes. Permanent colour stays until it grows out,
      with roots showing in about a month.
    method: >-
      Check the age guidance, do the allergy test, wear gloves, and follow the packet's timing
      exactly. Leave bleach and big changes to a salon.
    safety: >-
      Most permanent dyes aren't for under-16s, and any dye can cause an allergy. Rinse if it burns,
      and get emergency help for face swelling or trouble breathing.

teeth-whitening:
  name: whiter teeth
  answers:
    frequency: >-
      Brush twice a day, floss once, and rinse with water after tea, coffee or cola.
    timing: >-
      Brush last thing at night and once more in the day, waiting half an hour after anything
      acidic.
    reason: >-
      Teeth look off-white because the layer under the enamel is naturally yellow. Harsh scrubbing
      thins enamel, so more of that shows through.
    duration: >-
      Surface stains may ease over a few weeks of good brushing, or in one professional clean. Your
      natural shade stays the same.
    method: >-
      Brush gently for two minutes with fluoride toothpaste, clean between your teeth, and ask a
      dentist about any stains that remain.
    safety: >-
      Fluoride toothpaste is safe. Whitening kits aren't for under-18s and need a dentist's advice,
      while charcoal, lemon and baking soda wear enamel.

fresh-breath:
  name: bad breath
  answers:
    frequency: >-
      Brush twice a day, and floss and clean your tongue once a day.
    timing: >-
      Clean thoroughly last thing at night and brush again in the morning. Sugar-free gum helps
      after meals.
    reason: >-
      Bacteria on your tongue and between your teeth make the smell. Saliva washes them away, so a
      dry mouth makes it stronger.
    duration: >-
      Breath is fresher straight away, and usually stays better within two weeks. If it doesn't, ask
      a dentist.
    method: >-
      Brush for two minutes, floss, then sweep your tongue gently from back to front with your brush
      or a scraper.
    safety: >-
      Gentle tongue cleaning and flossing are safe every day. See a dentist if your gums keep
      bleeding or a tooth hurts.

teeth-straightening:
  name: straightening teeth
  answers:
    timing: >-
      Braces often start once most adult teeth are through, at around 12 or 13, but adults can have
      them too.
    reason: >-
      Teeth have to move slowly, with their roots and gums checked along the way. Unplanned pressure
      can loosen or damage them for good.
    duration: >-
      Braces usually take from six months to about two and a half years, with a retainer afterwards.
    method: >-
      Ask about it at your next dental check-up. A dentist can refer you to an orthodontist if
      braces would help.
    safety: >-
      It's safe with a dentist or orthodontist. Bands, filing and home kits can do permanent damage,
      so please don't try them.

body-odour:
  name: body odour
  answers:
    frequency: >-
      Wash and use deodorant or antiperspirant once a day, and shower again after heavy sweating.
    timing: >-
      Antiperspirant works best on dry underarms at night. Deodorant can go on in the morning, after
      washing.
    reason: >-
      Fresh sweat hardly smells. The odour comes when skin bacteria break it down, and the glands
      involved switch on at puberty.
    duration: >-
      Deodorant works at once and lasts most of a day. Antiperspirant takes a few nights to reach
      its full effect.
    method: >-
      Wash your underarms, dry them fully, put on a thin layer of deodorant or antiperspirant, and
      wear a fresh top.
    safety: >-
      Deodorants and antiperspirants are safe for daily use. Keep them off broken skin, and use
      sprays briefly, in a well-aired room.

foot-odour:
  name: foot odour
  answers:
    frequency: >-
      Wash your feet and change your socks every day, and again after sport.
    timing: >-
      Put antiperspirant or foot powder on dry soles at night, and leave your shoes to air.
    reason: >-
      Shoes trap sweat, and bacteria thrive in the warmth and damp. Keeping feet and shoes dry
      leaves them little to feed on.
    duration: >-
      You'll usually notice a difference within a week or two. Shoes need about a day to dry between
      wears.
    method: >-
      Wash with soap, dry well between your toes, wear fresh socks, and take turns between two pairs
      of shoes if you can.
    safety: >-
      Foot powder and antiperspirant are fine on unbroken skin. Ask a pharmacist if the skin between
      your toes itches or peels.

body-skin:
  name: body lotion
  answers:
    frequency: >-
      Use it once a day, or twice on rough or very dry areas such as arms, elbows and knees.
    timing: >-
      Put it on within a few minutes of a shower, while your skin is still damp.
    reason: >-
      Body skin has fewer oil glands than your face, so it dries and roughens easily. Lotion holds
      water in and softens the build-up.
    duration: >-
      Dryness eases within a week or two. Rough little bumps take a month or two, and can return if
      you stop.
    method: >-
      Pat yourself nearly dry, then smooth on a generous layer, with a thicker cream on rough areas.
      There's no need to scrub.
    safety: >-
      Fragrance-free lotion is safe every day. Urea can sting on broken skin, and a pharmacist can
      help with itchy or sore patches.

hand-care:
  name: hands and nails
  answers:
    frequency: >-
      Use hand cream after every wash and at bedtime, and trim your nails about once a week.
    timing: >-
      Bedtime is best for a thick layer of cream. Nails are easiest to trim just after a shower.
    reason: >-
      Washing and cold air strip the skin's oils, and cuticles seal out germs, so cream and gentle
      handling keep both healthy.
    duration: >-
      Dry skin improves in a week or two. Fingernails grow about three millimetres a month, so
      bitten ones look different within weeks.
    method: >-
      Rub a thick, fragrance-free cream into damp skin and around your nails. Trim nails straight
      across, and leave the cuticles uncut.
    safety: >-
      Plain cream is safe as often as you like. Ask a pharmacist about deep cracks, or red, swollen
      skin around a nail.

stretch-marks:
  name: stretch marks
  answers:
    frequency: >-
      They need no special care. Moisturise once a day if the skin feels dry or itchy.
    reason: >-
      They form in a deeper layer of skin when you grow quickly, which is why creams on the surface
      can't remove them.
    duration: >-
      They usually fade over a year or two, becoming paler and much less noticeable.
    method: >-
      Time does the fading for you. Keep the skin comfortable with plain moisturiser, and use
      sunscreen when it's uncovered.
    safety: >-
      Stretch marks are harmless and very common. Skip harsh scrubs and strong creams, and ask a
      doctor if lots appear without a clear reason.

perfume:
  name: perfume
  answers:
    frequency: >-
      Once a day is usually enough, with one small top-up later if it's a light scent.
    timing: >-
      Spray it after a shower and moisturiser, a few minutes before you go out.
    reason: >-
      Scent fades as it evaporates, and your nose soon tunes it out, so others smell more than you
      do. Some ingredients also react with sunlight.
    duration: >-
      Eau de parfum lasts six hours or more, eau de toilette three or four, and body mist one or
      two.
    method: >-
      Use one to three sprays on your wrists or chest, and let it dry without rubbing. On sunny
      days, spray your clothes instead.
    safety: >-
      It's fine for most people. Keep it off your face, broken skin and skin that's in the sun, and
      stop if it itches.

photos:
  name: photos
  answers:
    timing: >-
      Daytime near a window gives the kindest light. Outdoors, try shade, early morning or late
      afternoon.
    reason: >-
      A close lens enlarges whatever is nearest, and overhead light casts shadows. Distance and soft
      light show you more as people really see you.
    method: >-
      Face a window, keep the camera at eye level and at least an arm's length away, relax your
      shoulders, and breathe out.

piercing:
  name: piercing
  answers:
    frequency: >-
      Clean a new piercing twice a day with sterile saline, or as your piercer advises.
    timing: >-
      Clean it morning and night, after the rest of your routine, so that no product stays on it.
    reason: >-
      A new piercing is a small wound, so products, twisting and unwashed hands can irritate it or
      let germs in.
    duration: >-
      Earlobes take about six to eight weeks to heal. Nose and upper ear piercings can take six
      months or more.
    method: >-
      Wash your hands, rinse the piercing with sterile saline, and pat it dry with clean gauze.
      Don't twist the jewellery.
    safety: >-
      Use a licensed piercer, and never do it yourself. Heat, swelling or pus needs a pharmacist or
      doctor.

ceramides:
  name: ceramides
  answers:
    frequency: >-
      Ceramides are gentle enough for every day, once or twice, for as long as you like.
    timing: >-
      Use them morning and night in your moisturiser, after cleansing and before any sunscreen.
    reason: >-
      They top up the fats between your skin cells, so less water escapes and fewer irritants get
      in.
    duration: >-
      Skin feels more comfortable within days, and a stressed barrier usually recovers in two to
      four weeks.
    method: >-
      Smooth a blueberry-sized amount of a ceramide moisturiser over slightly damp skin, and leave
      it on.
    safety: >-
      Your skin makes ceramides itself, so they suit every age and skin type, and mix with any other
      ingredient.

tea-tree:
  name: tea tree oil
  answers:
    frequency: >-
      Start a ready-made product every other day, and use it once a day at most.
    timing: >-
      Evening is easiest, after cleansing and before moisturiser, in place of any other spot
      treatment.
    reason: >-
      It's mildly antibacterial, so it may calm small spots, but it also contains fragrant compounds
      that often irritate skin.
    duration: >-
      Any improvement is slow and modest, so allow eight to twelve weeks before you judge it.
    method: >-
      Choose a ready-made product with up to 5%, patch test it, then dab a little on spots, away
      from your eyes.
    safety: >-
      Never use it undiluted or swallow it. Even weak products can cause an allergy, so stop if your
      skin itches or burns.

home-remedies:
  name: home remedies
  answers:
    frequency: >-
      They're best left out of your routine. A plain honey or oat mask once a week is the gentle
      exception.
    reason: >-
      These things weren't made for facial skin. Many are too acidic, alkaline or greasy, so they
      irritate or clog it instead of helping.
    duration: >-
      Waiting longer won't make them work. If one has irritated your skin, it usually settles within
      a few days of stopping.
    method: >-
      Rinse off anything that stings, and use plain moisturiser. For a spot, a hydrocolloid patch or
      mild salicylic acid works better.
    safety: >-
      Lemon, toothpaste, baking soda and garlic can burn skin and leave marks. Ask a pharmacist if
      you get blisters or lasting soreness.

led-mask:
  name: led mask
  answers:
    frequency: >-
      Nobody needs one, but if you try it, follow its instructions and never add extra sessions.
    reason: >-
      Red light may calm skin a little and blue light may reduce spot bacteria, but home devices are
      weak and the studies are small.
    duration: >-
      Any change is slight and takes months of regular use. Keep each session to the time in the
      instructions.
    method: >-
      Use it on clean, dry skin with eye protection, exactly as the instructions say, then
      moisturise.
    safety: >-
      Protect your eyes and check the age guidance. Ask a doctor first if you take medicines, or
      have epilepsy or an eye condition.

dermaroller:
  name: dermaroller
  answers:
    frequency: >-
      There's no home schedule that I'd suggest, because the risks outweigh the small chance of any
      benefit.
    reason: >-
      The needles make hundreds of tiny wounds and are hard to keep sterile, so they can push
      bacteria into your skin.
    method: >-
      I'd leave it out altogether. Daily sunscreen and moisturiser are safer for texture and marks,
      and a dermatologist can advise on scars.
    safety: >-
      Home rollers can tear skin, spread spots and cause infection or marks. See a pharmacist or
      doctor if yours has left skin hot or swollen.

purging:
  name: purging
  answers:
    frequency: >-
      Cut an exfoliating product back to once or twice a week while your skin settles, and stop it
      if it stings.
    timing: >-
      Purging starts in the first few weeks of a new exfoliating product, in the places where you
      usually get spots.
    reason: >-
      Faster skin renewal brings clogs that were already forming to the surface sooner. A plain
      cleanser or moisturiser can't do that.
    duration: >-
      Purging settles within four to six weeks. If it lasts longer, the product probably doesn't
      suit you.
    method: >-
      Keep everything else gentle, add nothing new, and don't pick. Spots in new places, or itching,
      mean it's time to stop the product.
    safety: >-
      A few extra small spots are harmless. Burning, swelling or deep, painful spots aren't purging,
      so stop and ask a pharmacist.

patch-test:
  name: patch test
  answers:
    frequency: >-
      Apply it once or twice a day for about a week, and test each new product that you try.
    timing: >-
      Test before a product goes on your whole face, and not in the week before a big event.
    reason: >-
      A reaction can take days to appear, and it's much easier to deal with on one small patch than
      across your face.
    duration: >-
      The first 24 to 48 hours are a good early sign, but carry on for about a week to be sure.
    method: >-
      Dab a little on your inner arm or behind your ear, leave it on as long as you normally would,
      and watch for redness or itching.
    safety: >-
      It's the safest way to try something. Wash it off if the area reacts, and never test an
      ingredient you know you're allergic to.

fragrance:
  name: fragrance
  answers:
    reason: >-
      Fragrance is a mix of many compounds, and skin can become allergic to them over time, whether
      they come from plants or a lab.
    duration: >-
      If fragrance was irritating your skin, it usually calms down within a week or two of stopping.
    method: >-
      Look for "fragrance-free" on the label, and check the ingredients for parfum or essential
      oils. Patch test anything new.
    safety: >-
      Many people use scented products without trouble. Fragrance-free is safer for sensitive skin,
      and it's best to stop anything that itches or stings.

product-storage:
  name: storing skincare
  answers:
    frequency: >-
      Check dates every few months, and look at your sunscreen before each summer or holiday.
    timing: >-
      Replace a product when it passes its date, or sooner if its smell, colour or texture changes.
    reason: >-
      Heat, light and air slowly break down ingredients and preservatives, so old products work less
      well and can grow germs.
    duration: >-
      Most products last six to twelve months once opened, as the open-jar symbol shows. Mascara
      lasts about three months.
    method: >-
      Keep products somewhere cool, dry and dark with their lids on, and write the opening date on
      each one.
    safety: >-
      Expired products are best thrown away, especially sunscreen, which may not protect you, and
      anything used near your eyes.

exercise:
  name: exercise
  answers:
    frequency: >-
      Teenagers do well with about an hour of activity a day, and adults with 150 minutes a week.
    timing: >-
      Any time that you enjoy works. Outdoors, wear sunscreen and avoid the strongest midday sun.
    reason: >-
      Moving boosts circulation, lowers stress and helps you sleep, and calmer, better-rested skin
      follows from that.
    duration: >-
      The fresh flush lasts about an hour. Better sleep and mood usually show within a few weeks.
    method: >-
      Pick something you like, such as walking, dancing or a sport, build up gradually, and rinse
      off sweat afterwards.
    safety: >-
      Regular activity is safe for most people. Drink water, take rest days, and stop if you feel
      pain or dizziness.

sweat:
  name: sweat
  answers:
    frequency: >-
      Rinse after each workout or heavy sweat, and keep cleanser to about twice a day.
    timing: >-
      Rinse or shower as soon as you can after sweating, and change out of damp clothes.
    reason: >-
      Sweat itself is harmless, but it's salty, and when it's trapped with oil under kit or make-up
      it can prickle and help clog pores.
    duration: >-
      A rinse takes under a minute. Sweat-related spots usually ease over several weeks of washing
      promptly.
    method: >-
      Blot with a clean towel instead of wiping, rinse with lukewarm water or a gentle cleanser,
      then use a light moisturiser.
    safety: >-
      Sweating is normal and healthy. Ask a pharmacist if it brings a rash or gets in the way of
      daily life.

caffeine:
  name: caffeine
  answers:
    timing: >-
      Keep coffee, tea and cola to the first half of the day, so they wear off before bedtime.
    reason: >-
      Caffeine blocks the signal that makes you sleepy. It's the lost sleep, more than the drink,
      that shows on your face.
    duration: >-
      Caffeine stays in your body for many hours, so an afternoon drink can still affect you at
      bedtime.
    method: >-
      After lunch, switch to water or a caffeine-free drink, and see whether you sleep better over a
      week or two.
    safety: >-
      A little tea or coffee is fine for most people. Energy drinks aren't recommended for
      teenagers, who feel caffeine more strongly.

smoking:
  name: smoking and vaping
  answers:
    reason: >-
      Nicotine narrows the blood vessels that feed your skin, so it heals more slowly, and smoke
      also breaks down collagen.
    duration: >-
      Skin often looks brighter within weeks of stopping. Cravings are strongest in the first few
      days, and then ease.
    method: >-
      Choose a day to stop, tell someone you trust, and ask a pharmacist, doctor or school nurse for
      support. They won't judge you.
    safety: >-
      There's no safe amount of smoking, and vaping isn't harmless, especially while you're growing.
      Nicotine is very addictive in either form.

supplements:
  name: supplements
  answers:
    frequency: >-
      There's no schedule that I'd suggest. Take a supplement only if a doctor or pharmacist advises
      it, and as they direct.
    reason: >-
      Once your body has enough of a nutrient, extra doesn't improve your skin, and most claims for
      supplements rest on small studies.
    duration: >-
      There's no proven timeline for skin, since the evidence that supplements change it is weak.
    method: >-
      Regular, varied meals cover what skin needs. If you're thinking about a supplement, show the
      label to a pharmacist or doctor first.
    safety: >-
      High doses can do harm or clash with medicines, and gym supplements aren't meant for
      under-18s. Check with a pharmacist or doctor first.

confidence:
  name: confidence
  answers:
    frequency: >-
      A little every day works best, such as one kind thought about yourself or one break from
      mirrors and feeds.
    reason: >-
      You see your own face closer and more often than anyone else does, while pictures of other
      people are chosen and edited.
    duration: >-
      It builds gradually over weeks and months, and ups and downs along the way are normal.
    method: >-
      Step back from the mirror, unfollow accounts that leave you feeling worse, and speak to
      yourself as you would to a friend. Talking to someone you trust helps too.

concealer:
  name: concealer
  answers:
    frequency: >-
      Every day is fine if you like wearing it, as long as you take it off at night.
    timing: >-
      It goes on after sunscreen and any foundation, and before powder. Remove it before bed.
    reason: >-
      A tiny amount just where you want it looks most like skin, while thick layers crease and draw
      the eye.
    duration: >-
      Set with a little powder, it lasts most of a school or work day.
    method: >-
      Tap on a small dot with a clean finger or brush, blend only the edges, and press a little
      powder on top.
    safety: >-
      A non-comedogenic concealer is fine over spots. Keep it off broken skin, and don't share it or
      touch the wand to a spot.

eye-makeup:
  name: eye make-up
  answers:
    frequency: >-
      Mascara and liner are fine daily if you remove them each night. Keep false lashes for now and
      then.
    timing: >-
      Put it on after your skincare has set, with any contact lenses already in, and take it off
      before bed.
    reason: >-
      Eyelids are thin and eyes pick up germs easily, so light layers, clean tools and gentle
      removal matter most.
    duration: >-
      It lasts about a day, and should come off before you sleep. Replace mascara every three
      months.
    method: >-
      Curl first, then wiggle mascara from root to tip. For strip lashes, let the glue turn tacky
      and place them just above your own.
    safety: >-
      It's fine for most people if you never share it and patch test any glue. Sore or swollen eyes
      need prompt medical advice.

event-prep:
  name: big event
  answers:
    timing: >-
      Keep to your usual routine in the last week, sleep well the night before, and leave ten calm
      minutes on the morning.
    reason: >-
      A new product or a squeezed spot can take a week to settle, so familiar, gentle care is the
      safest bet.
    duration: >-
      A cool compress works in minutes, and a patch can flatten a spot overnight. Bigger changes
      need six to eight weeks.
    method: >-
      The night before, cleanse, put a patch on any spot, and moisturise. On the day, use a cool
      compress, sunscreen and concealer if you like.
    safety: >-
      Products that you already use are the safe choice. Avoid squeezing, scrubs, facials and
      anything new in the last week.

glow:
  name: glowing skin
  answers:
    frequency: >-
      Cleanse, moisturise and wear sunscreen every day, and exfoliate gently once a week at most.
    timing: >-
      Moisturise and put on sunscreen in the morning. At night, cleanse, moisturise and get to bed
      on time.
    reason: >-
      Hydrated, smooth skin reflects light evenly, and sleep and movement bring a rested look. Small
      daily habits do more than any one product.
    duration: >-
      Moisturiser and a few good nights show within days. Allow six to eight weeks for a steadier
      change.
    method: >-
      Start with two habits this week, such as moisturiser on damp skin and a regular bedtime, then
      add another once they feel easy.
    safety: >-
      Gentle skincare, sleep and movement are safe at any age. Skip any trend that stings, hurts or
      promises overnight results.

dry-skin:
  name: dry skin
  answers:
    frequency: >-
      Moisturise at least twice a day, and again whenever your skin feels tight. Cleanser once, at
      night, is enough.
    timing: >-
      Moisturise straight after washing, morning and night. Bedtime is best for a richer layer, with
      petroleum jelly on flaky patches.
    reason: >-
      Skin feels dry when water escapes faster than it's replaced. Hot water, harsh washing, cold
      wind and dry indoor air all speed that up.
    duration: >-
      Tightness eases straight away, and flakes usually clear within one to two weeks of steady
      moisturising.
    method: >-
      Wash with lukewarm water and a creamy cleanser, pat lightly, then smooth a fragrance-free
      cream onto damp skin. Leave flakes alone.
    safety: >-
      Plain moisturiser is safe as often as you need it. Ask a pharmacist if skin cracks, itches a
      lot or isn't better in two weeks.

skin-type:
  name: skin type
  answers:
    frequency: >-
      Check once or twice a year, or whenever your usual products stop feeling comfortable.
    timing: >-
      Choose a quiet day at home, when your skin is calm and you haven't just exercised or
      exfoliated.
    reason: >-
      An hour with no products lets your natural oil return, so you see what your skin does by
      itself.
    duration: >-
      The check takes about an hour, and nearly all of that is waiting.
    method: >-
      Wash gently, apply nothing, and after an hour press a tissue on your forehead, nose and cheeks
      to see where there's oil.

redness:
  name: redness
  answers:
    frequency: >-
      Use moisturiser twice a day and sunscreen every morning. A cool cloth is fine whenever your
      face feels hot.
    timing: >-
      In the morning, rinse, moisturise and apply sunscreen. At night, cleanse gently and moisturise
      again.
    reason: >-
      Redness is blood showing through small vessels near the surface. Heat, sun, rubbing and
      irritating products all make them widen.
    duration: >-
      A flush fades within about half an hour, and irritation in two to four weeks. Thread veins
      tend to stay.
    method: >-
      Wash with lukewarm water and your fingertips, pat dry, and use a fragrance-free moisturiser.
      Hold a cool, damp cloth on any flush.
    safety: >-
      Passing redness is harmless. Ask a pharmacist or doctor if it's constant, sore or comes with
      bumps.

blushing:
  name: blushing
  answers:
    reason: >-
      Strong feelings set off a reflex that widens the blood vessels in your face. It's automatic,
      and fighting it tends to make it last longer.
    duration: >-
      A blush usually passes within a few minutes, and many people blush less as they get older.
    method: >-
      Breathe out slowly, drop your shoulders, sip something cold, and turn your attention back to
      the conversation.
    safety: >-
      Blushing is harmless. If worrying about it makes you avoid things, talk to someone you trust
      or a doctor.

swimming:
  name: swimming
  answers:
    frequency: >-
      Rinse and moisturise after every swim. Outdoors, reapply water-resistant sunscreen each time
      you towel off.
    timing: >-
      Rinse with fresh water just before you get in, then shower and moisturise as soon as you're
      out.
    reason: >-
      Chlorine and salt strip the oils that hold water in your skin and hair, so both feel dry
      afterwards.
    duration: >-
      The aftercare takes about five minutes, and any dryness usually settles in a day or two.
    method: >-
      Shower in lukewarm water with a gentle wash, condition your hair, pat dry, and put plenty of
      moisturiser on damp skin.
    safety: >-
      Regular swimming is fine for most skin. Ask a pharmacist if you get a rash or an itch that
      doesn't settle.

popping:
  name: popping spots
  answers:
    frequency: >-
      It's best not to squeeze at all. Use a fresh patch each day, or a warm compress two or three
      times a day.
    timing: >-
      There's no good moment to squeeze. If a spot has opened, clean and cover it straight away.
    reason: >-
      Squeezing can burst the pore wall under the skin, which spreads the inflammation and makes a
      mark or scar more likely.
    duration: >-
      Left alone, a spot settles in three to seven days. A squeezed one often takes a week or two,
      and its mark longer.
    method: >-
      Instead of squeezing, wash gently, pat dry, and cover it with a hydrocolloid patch. Leave any
      scab to come off by itself.
    safety: >-
      Popping risks infection and scars, and needles make that worse. Get medical advice promptly if
      redness spreads or it becomes more painful.

picking:
  name: skin picking
  answers:
    frequency: >-
      Practise every day, each time you notice your hand moving to your face. Slips are normal, so
      just start again.
    timing: >-
      Notice when you usually pick, such as studying, scrolling or at the mirror, and have something
      to hold ready for then.
    reason: >-
      Picking often happens automatically when you're bored or stressed. It reopens healing skin, so
      spots last longer and leave marks.
    duration: >-
      Picked skin heals in a week or two. The habit takes longer, often a couple of months, and
      fades bit by bit.
    method: >-
      Cover spots with patches, keep your nails short, and when the urge comes, squeeze something in
      your hand for a minute.
    safety: >-
      Picking can lead to marks or infection. If it's hard to stop or upsets you, a doctor or
      counsellor can really help.

pimple-patches:
  name: pimple patches
  answers:
    frequency: >-
      You can use them every day, with a fresh patch each time, until the spot is flat.
    timing: >-
      Put one on after cleansing and before moisturiser. Overnight is easiest, though daytime works
      just as well.
    reason: >-
      Hydrocolloid soaks up fluid and keeps the spot moist and protected, so it heals without being
      touched.
    duration: >-
      Leave it on for six to eight hours, or until it turns white. A spot often looks flatter after
      one night.
    method: >-
      Press a patch onto clean, dry skin for a few seconds. Later, peel it off slowly from one edge.
    safety: >-
      Plain hydrocolloid patches suit almost everyone, teenagers included. Stop if the glue leaves
      your skin red or itchy.

deep-spots:
  name: spot under the skin
  answers:
    frequency: >-
      Use a clean, warm compress two or three times a day until the spot settles.
    timing: >-
      Start as soon as you feel the bump. Morning, after school or work, and bedtime are easy times
      to remember.
    reason: >-
      The clog and swelling sit deep in the pore with no way out, so squeezing only pushes them
      further in.
    duration: >-
      Hold the compress on for ten minutes at a time. The spot may take a week or two to go down.
    method: >-
      Soak a clean cloth in warm, not hot, water and rest it on the spot without pressing. Use
      wrapped ice briefly for swelling.
    safety: >-
      Warm compresses are safe, but squeezing or piercing can scar. See a doctor if you get these
      often or the swelling spreads.

body-spots:
  name: back and chest spots
  answers:
    frequency: >-
      Shower daily and after sweating, and use a salicylic acid or benzoyl peroxide wash a few times
      a week.
    timing: >-
      Use the wash at the end of your shower, after you've rinsed out any conditioner.
    reason: >-
      Your back and chest have many oil glands, and sweat, tight clothes and bag straps add rubbing
      and heat.
    duration: >-
      Leave the wash on for a minute or two. Allow eight to twelve weeks to see fewer spots.
    method: >-
      Spread the wash over wet skin with your hands, wait a minute or two, rinse well, and put on a
      clean, loose top.
    safety: >-
      These washes suit most teenagers after a patch test, though benzoyl peroxide bleaches fabric.
      See a doctor about deep, painful or scarring spots.

period-spots:
  name: period spots
  answers:
    frequency: >-
      Keep your usual routine daily, and use mild salicylic acid two or three times in the week
      before your period.
    timing: >-
      They usually appear in the week before a period, so start then, using your treatment in the
      evening.
    reason: >-
      Hormone levels shift before a period, making skin oilier and pores easier to clog, especially
      around the chin and jaw.
    duration: >-
      They usually settle within a week or so. Give a routine two or three cycles before you judge
      it.
    method: >-
      Note your dates, use mild salicylic acid on your chin and jaw beforehand, and cover any spots
      with hydrocolloid patches.
    safety: >-
      They're common and harmless. See a doctor if they're deep or painful, or your periods are very
      irregular.

red-marks:
  name: red marks
  answers:
    frequency: >-
      Wear sunscreen every day and moisturise twice a day. If you add niacinamide, once a day is
      enough.
    timing: >-
      Sunscreen goes on every morning. Niacinamide can go on morning or night, before your
      moisturiser.
    reason: >-
      Tiny blood vessels widen to help a spot heal, and they take a while to shrink back once it has
      gone.
    duration: >-
      Most red marks fade by themselves over a few months, and sooner if you don't pick.
    method: >-
      Cleanse gently, moisturise, and finish with sunscreen. Skip scrubs, and use a green-tinted
      concealer meanwhile if you like.
    safety: >-
      Flat red marks are harmless, and sunscreen and niacinamide are gentle. Ask a doctor about any
      mark that's raised, dented or changing.

scars:
  name: scars
  answers:
    frequency: >-
      Wear sunscreen every day, since sun makes scars and marks stand out more.
    reason: >-
      A true scar is a change in the deeper layer of skin, where creams can't reach. Flat marks are
      only colour, so they fade.
    duration: >-
      Flat marks fade in three to twelve months. Dented or raised scars soften over a year or more,
      but rarely vanish.
    method: >-
      Protect the area with sunscreen, don't pick, and treat new spots early. A doctor can refer you
      to a dermatologist about true scars.
    safety: >-
      Sunscreen and moisturiser are safe. Avoid home peels, rollers and hard scrubbing, which can
      make scars worse.

tanning:
  name: tanning
  answers:
    frequency: >-
      There's no safe amount of tanning, in the sun or on a sunbed. Wear sunscreen daily, and use
      fake tan if you'd like colour.
    timing: >-
      Tanning damages skin at any time of day. UV is strongest from about 11 to 3, so find shade
      then.
    reason: >-
      Skin darkens because UV has damaged its cells. That damage adds up, bringing early lines and a
      higher risk of skin cancer.
    duration: >-
      Even a short spell of tanning does some damage. A tan that you already have fades over four to
      eight weeks.
    method: >-
      Fake tan or bronzer gives you the colour without the damage. Patch test first, and keep
      wearing sunscreen.
    safety: >-
      Any tan from UV means skin damage. Sunbeds are the most harmful, and are banned for under-18s
      in many countries.

tan-line:
  name: tan line
  answers:
    frequency: >-
      Wear sunscreen and moisturise every day, and exfoliate gently once a week at most.
    timing: >-
      Put sunscreen on each morning, and save any gentle exfoliating for the evening, once all
      soreness has gone.
    reason: >-
      The extra pigment sits in skin cells that are slowly shed, so a tan leaves only as your skin
      renews itself.
    duration: >-
      A tan line usually fades over four to eight weeks, as long as you protect it from more sun.
    method: >-
      Use sunscreen on both sides of the line, moisturise, and blend the edge with a little bronzer
      or fake tan if you like.
    safety: >-
      Letting it fade naturally is the safe way. Lemon juice, hard scrubbing and lightening creams
      can all harm your skin.

fake-tan:
  name: fake tan
  answers:
    frequency: >-
      About once a week keeps the colour even. Face drops can be topped up every two or three days.
    timing: >-
      Apply it in the evening on clean, dry skin, a day after gently exfoliating and a day or two
      before any event.
    reason: >-
      It reacts with the dead cells on your skin's surface to turn them brown, so no UV is involved.
    duration: >-
      The colour develops over about four to eight hours, and fades in roughly a week.
    method: >-
      Moisturise elbows, knees and ankles, sweep on a thin layer with a mitt, wash your hands, and
      let it dry before dressing.
    safety: >-
      Lotions and mousses are safe for most people after a patch test, but give no sun protection.
      Never use tanning injections, pills or nasal sprays.

sunburn:
  name: sunburn
  answers:
    frequency: >-
      Cool the skin and reapply aloe vera or plain moisturiser several times a day, whenever it
      feels hot or tight.
    timing: >-
      Start as soon as you notice it, and keep the area out of the sun until it has fully healed.
    reason: >-
      UV has injured your skin cells, and the heat and soreness are your body repairing them.
      Peeling sheds the damaged ones.
    duration: >-
      Mild sunburn is usually sorest after about a day, and heals within a week.
    method: >-
      Take a cool shower or use a damp cloth, pat dry, and smooth on aloe vera or moisturiser. Avoid
      ice and petroleum jelly.
    safety: >-
      Mild sunburn can be cared for at home. Blisters, swelling, fever or feeling dizzy or sick need
      a pharmacist or doctor the same day.

streak:
  name: streak
  answers:
    frequency: >-
      Tick your tasks every day. Each day with at least 80% of them done adds one to your streak.
    timing: >-
      Your day starts at 4 am, or when you set. You can tick tasks for today and yesterday, but not
      in advance.
    reason: >-
      A streak makes your consistency easy to see, and it needs only 80% of your tasks, so a day
      doesn't have to be perfect.
    duration: >-
      Your streak lasts as long as you do 80% of each day's tasks, and you have until the end of the
      next day to tick them.
    method: >-
      Tap a task's box on the Today tab to tick it, or tap yesterday there to catch up.

reminders:
  name: reminders
  answers:
    frequency: >-
      You can have two reminders a day, one in the morning and one at night, and switch either off.
    timing: >-
      You choose both times in Settings. Just before you usually brush your teeth works well.
    reason: >-
      A nudge at the same time each day helps your routine become a habit, so you don't have to
      remember it.
    method: >-
      Open Settings and choose your morning and night times. If nothing arrives, allow notifications
      for Aglow in your phone's settings.

premium:
  name: premium
  answers:
    frequency: >-
      Premium is billed monthly or yearly, whichever you choose, through the App Store or Google
      Play.
    timing: >-
      You can get Premium or cancel it at any time. After cancelling, you keep it until the paid
      period ends.
    reason: >-
      Premium is optional. It adds the full yoga library, Compare, new plans, and more scans and
      messages, while the free plan has no time limit.
    duration: >-
      Premium runs for the month or year that you've paid for, and renews until you cancel it.
    method: >-
      Open Settings and tap "Get Premium" to see the price, or "Manage subscription" to change or
      cancel it.
    safety: >-
      Payment goes through the App Store or Google Play, and you see the price first. If someone
      else pays for your phone, ask them before buying.

account-data:
  name: your data
  answers:
    timing: >-
      You can export or delete your data at any time in Settings. Export first if you'd like to keep
      a copy.
    reason: >-
      Aglow stores your photos, scans, plans and messages so that you can follow your progress and
      see them on any phone you sign in on.
    method: >-
      In Settings, "Export my data" gives you a copy, and "Delete my data" erases your account. To
      remove one scan, open it from Progress.
    safety: >-
      Your photos stay on Aglow's own servers, and other members can't see them or your chats.
      Deleting is permanent, and doesn't cancel a subscription.

scan-photo:
  name: scan photo
  answers:
    frequency: >-
      Free members get a scan every 7 days, and Premium members up to 3 a day. Rejected or failed
      scans don't count.
    timing: >-
      Daylight works best, an hour or more after waking. Use the same time and place for each scan.
    reason: >-
      The scan measures a single photo, so shadows, blur, a tilted phone or anything hiding your
      skin can change what it finds.
    duration: >-
      A scan usually takes a few seconds, and you can retake a rejected one straight away.
    method: >-
      Wipe the lens, face a window, hold the phone at eye level and arm's length, and look straight
      ahead with a relaxed face.
    safety: >-
      Your photos stay on Aglow's own servers, other members can't see them, and you can delete them
      at any time.

product-reaction:
  name: product breaking me out
  answers:
    frequency: >-
      Don't use it at all for now. Give your skin two weeks on the basics first.
    timing: >-
      Stop it today, morning and night, and try a replacement once your skin has been calm for a
      week or two.
    reason: >-
      A rich formula can clog pores, and fragrance or a strong active can irritate them. Stopping it
      is the only way to know whether it's the cause.
    duration: >-
      Irritation usually settles within a week of stopping, and spots within two to four weeks.
    method: >-
      Stop that one product and change nothing else. Once your skin is calm, patch test its
      replacement on your jaw for a week.

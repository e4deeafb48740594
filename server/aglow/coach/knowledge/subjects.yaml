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

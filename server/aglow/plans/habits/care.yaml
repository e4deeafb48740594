# Skincare with no active ingredient.
- id: cool-compress
  title: Cool compress
  hint: Two minutes over closed eyes
  how: Soak a clean flannel in cool water, wring it out and rest it over your closed eyes. Never put ice straight on your skin.
  why: Cold briefly narrows small blood vessels, which eases puffiness for a while.
  step: prepare
  slots: [morning, night]
  areas: [puffiness]
  seconds: 120
  timer_seconds: 120
- id: chilled-spoons
  title: Chilled spoons
  hint: From the fridge, not the freezer
  how: Rest the backs of two clean, chilled teaspoons under your eyes for 30 seconds, without pressing.
  why: It is a quick, free way to calm sleepy eyes.
  step: prepare
  slots: [morning]
  areas: [puffiness]
  timer_seconds: 30
- id: outward-sweep
  title: Light face sweep
  hint: While your moisturiser still slips
  how: With flat fingers, glide from your nose out to your ears, then down the sides of your neck, five times. Go around any spots.
  why: Light strokes can help settled fluid move on. The effect is small and short-lived.
  step: seal
  slots: [morning, night]
  areas: [puffiness, symmetry, jawline]
- id: neck-moisturiser
  title: Moisturise your neck
  how: Carry a little extra moisturiser from your jaw down to your collarbones, in slow strokes.
  why: Neck skin is thin and easy to forget, and it looks smoother when it is well hydrated.
  step: seal
  slots: [morning, night]
  areas: [jawline]
- id: jaw-massage
  title: One-minute jaw massage
  hint: Stop if your jaw hurts or clicks
  how: With a little moisturiser on your fingertips, make slow circles from your chin to just below your ears.
  why: It relaxes muscles that tighten when you clench. It won't change the bone beneath.
  step: seal
  slots: [morning, night]
  areas: [jawline, symmetry]
  seconds: 60
  timer_seconds: 60
- id: temple-massage
  title: Brow and temple massage
  how: After moisturising, smooth outwards along both brows, then circle your temples for five slow breaths.
  why: Many of us hold more tension on one side. Letting it go softens your expression.
  step: seal
  slots: [morning, night]
  areas: [symmetry, habits]
- id: warm-flannel
  title: Warm flannel on your jaw
  hint: Warm, never hot
  how: Hold a warm, damp flannel against each side of your jaw for 30 seconds, with your teeth apart.
  why: Gentle warmth helps a busy jaw unwind before sleep.
  step: prepare
  slots: [night]
  areas: [jawline, symmetry]
  seconds: 60
  timer_seconds: 60
- id: hydrating-serum
  title: Hydrating serum
  hint: On damp skin
  how: Pat a plain glycerin or hyaluronic acid serum onto damp skin, then moisturise. If it is new to you, try it on your inner arm for a few days first.
  why: It draws water into the surface of your skin, so it feels plumper and less tight.
  step: treat
  slots: [morning, night]
  adults_only: true
  product_type: serum
  purchase: { title: Hydrating serum, note: Glycerin or hyaluronic acid, product_type: serum }
- id: dry-patch-balm
  title: Seal dry patches
  how: After moisturiser, press a rice-grain amount of plain petroleum jelly onto rough patches. Keep it off areas that get spots.
  why: It slows water loss overnight while dry skin recovers.
  step: seal
  slots: [night]
  product_type: other
  purchase: { title: Petroleum jelly, note: The plain kind, product_type: other }
- id: night-lip-balm
  title: Lip balm
  how: Smooth on a plain, unflavoured balm. Skip any that tingle.
  why: Lips make almost no oil of their own, so they dry out quickly overnight.
  step: seal
  slots: [night]
  product_type: lip_balm
  purchase: { title: Lip balm, note: Plain and unflavoured, product_type: lip_balm }
- id: spf-lip-balm
  title: Lip balm with SPF
  how: Put on a balm with SPF 30 or higher, and take it with you to top up after meals.
  why: Lips burn easily, and sunscreen usually misses them.
  step: seal
  slots: [morning]
  product_type: lip_balm
  purchase: { title: Lip balm with SPF, note: SPF 30 or more, product_type: lip_balm }
- id: blot-shine
  title: Blot any shine
  how: Before your sunscreen, press a clean tissue on any shiny areas for a few seconds. Do the same later instead of washing again.
  why: Blotting lifts extra oil without irritating your skin.
  step: seal
  slots: [morning]
  skin_types: [oily, combination]
- id: wash-hands
  title: Wash your hands first
  how: Wash with soap for 20 seconds before you touch your face or dip into a jar.
  why: Whatever is on your fingers would otherwise go on with your skincare.
  step: prepare
  slots: [morning, night]
  areas: [habits]
  timer_seconds: 20
- id: hair-back
  title: Clear your hairline
  how: Move your hair off your face, and wipe any styling product from your hairline with a damp flannel.
  why: Hair oils and waxes can block pores on the forehead and temples.
  step: prepare
  slots: [morning, night]
  areas: [habits]
- id: eye-moisturiser
  title: Tap around your eyes
  how: With your ring finger, tap a dot of your usual moisturiser along the bone beneath each eye. Use very little.
  why: The skin here is thin. A light touch hydrates it without the tugging that adds to puffiness.
  step: seal
  slots: [night]
  areas: [puffiness]
- id: extra-moisturiser
  title: A second layer of moisturiser
  hint: Wherever your skin feels tight
  how: Wait a minute after your moisturiser, then press a little more onto the dry areas.
  why: Two thin layers hold more water than one thick one.
  step: seal
  slots: [night]
- id: warm-compress
  title: Warm compress on sore spots
  hint: Warm, never hot, and no squeezing
  how: Soak a clean flannel in warm water and hold it on a sore spot for three minutes. Skip it when nothing is sore. Don't use toothpaste, lemon juice or scrubs, which irritate.
  why: Warmth eases a deep spot and helps it settle by itself, and it costs nothing.
  step: treat
  slots: [night]
  seconds: 180
  timer_seconds: 180
- id: pat-dry
  title: Pat dry, don't rub
  how: Press a soft towel on your face, and moisturise while it is still a little damp.
  why: Rubbing irritates skin, and irritated skin dries out and marks more easily.
  step: treat
  slots: [morning, night]
  seconds: 10
- id: cover-edges
  title: Sunscreen on the edges
  hint: Ears, hairline, neck and hands
  how: Use what is left on your fingers, or a little more, on the places that are easy to miss.
  why: They get as much sun as your cheeks, and show it in the same way.
  step: protect
  slots: [morning]
  seconds: 15
  product_type: sunscreen
  purchase: { title: Sunscreen, note: "Broad-spectrum, SPF 30 or more", product_type: sunscreen }
- id: beard-care
  title: Wash and comb your beard
  hint: Shave the edges with the grain
  how: Work your cleanser down to the skin with your fingertips and rinse well. Comb while it is damp. If you shave the edges, do it last, the way the hair grows.
  why: Oil and flakes gather under a beard, and combing frees hairs before they grow in.
  step: cleanse
  slots: [morning]
  seconds: 120
  product_type: shaving
  needs_beard: true
- id: shave
  title: Shave or tidy your beard
  hint: With the grain, in light strokes
  how: Soften the hair with warm water and a lather for two minutes. Shave the way it grows, without stretching the skin, and rinse the blade after each stroke. Not shaving today? Wash and comb your beard instead.
  why: Hair that is cut soft and with the grain is less likely to curl back in and cause a bump.
  step: cleanse
  slots: [morning]
  seconds: 300
  timer_seconds: 120
  product_type: shaving
- id: cool-rinse
  title: Cool cloth after shaving
  hint: No aftershave with alcohol
  how: Hold a cool, damp flannel on the shaved skin for a minute before you moisturise.
  why: It calms the heat and redness that a blade leaves.
  step: treat
  slots: [morning]
  seconds: 60
  timer_seconds: 60
- id: beard-moisture
  title: Moisturise under the hair
  how: Massage a little moisturiser through your stubble or beard until it reaches the skin.
  why: Most beard itch and flaking comes from dry skin underneath.
  step: seal
  slots: [night]
- id: brush-stubble
  title: Brush the hair one way
  hint: Never pluck or dig at a bump
  how: With a soft, clean brush or flannel, stroke your neck and jaw in the direction of growth.
  why: It lifts hairs that are starting to curl in, without breaking the skin.
  step: prepare
  slots: [night]
- id: dry-razor
  title: Rinse and dry your razor
  how: Rinse your razor or trimmer, shake it dry and keep it away from the shower.
  why: A dry blade stays sharp and clean for longer.
  slots: [morning]
  seconds: 0

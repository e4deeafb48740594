# Gentle skincare with no active ingredient, for routines that have no active or patch test.
- id: cool-compress
  title: Cool compress
  hint: Two minutes over closed eyes
  how: Soak a clean flannel in cool water, wring it out and rest it over your closed eyes. Never put ice straight on your skin.
  why: Cold briefly narrows small blood vessels, which eases puffiness for a while.
  step: prepare
  slots: [morning, night]
  areas: [puffiness]
- id: chilled-spoons
  title: Chilled spoons
  hint: From the fridge, not the freezer
  how: Rest the backs of two clean, chilled teaspoons under your eyes for 30 seconds, without pressing.
  why: It is a quick, free way to calm sleepy eyes.
  step: prepare
  slots: [morning]
  areas: [puffiness]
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
- id: hydrating-serum
  title: Hydrating serum
  hint: Or an extra layer of moisturiser
  how: Pat a plain glycerin or hyaluronic acid serum onto damp skin, then moisturise. If it is new to you, try it on your inner arm for a few days first.
  why: It draws water into the surface of your skin, so it feels plumper and less tight.
  step: treat
  slots: [morning, night]
  areas: [skin]
  skin_types: [dry, combination, normal]
  adults_only: true
  first_week: 3
- id: dry-patch-balm
  title: Seal dry patches
  how: After moisturiser, press a rice-grain amount of plain petroleum jelly onto rough patches. Keep it off areas that get spots.
  why: It slows water loss overnight while dry skin recovers.
  step: seal
  slots: [night]
  areas: [skin]
  skin_types: [dry, combination]
- id: night-lip-balm
  title: Lip balm
  how: Smooth on a plain, unflavoured balm. Skip any that tingle.
  why: Lips make almost no oil of their own, so they dry out quickly overnight.
  step: seal
  slots: [night]
  areas: [habits, skin]
- id: spf-lip-balm
  title: Lip balm with SPF
  how: Put on a balm with SPF 30 or higher, and take it with you to top up after meals.
  why: Lips burn easily, and sunscreen usually misses them.
  step: seal
  slots: [morning]
  areas: [habits, skin]
- id: remove-sunscreen
  title: Double cleanse
  hint: Micellar water first
  how: Before your cleanser, sweep micellar water over your face with a soft pad. If you have none, give your cleanser an extra 20 seconds.
  why: Sunscreen and make-up are made to cling, and a first pass saves you from scrubbing.
  step: prepare
  slots: [night]
  areas: [skin]
- id: blot-shine
  title: Blot any shine
  how: Before your sunscreen, press a clean tissue on any shiny areas for a few seconds. Do the same later instead of washing again.
  why: Blotting lifts extra oil without irritating your skin.
  step: seal
  slots: [morning]
  areas: [skin]
  skin_types: [oily, combination]
- id: wash-hands
  title: Wash your hands first
  how: Wash with soap for 20 seconds before you touch your face or dip into a jar.
  why: Whatever is on your fingers would otherwise go on with your skincare.
  step: prepare
  slots: [morning, night]
  areas: [habits, skin]
- id: hair-back
  title: Clear your hairline
  how: Move your hair off your face, and wipe any styling product from your hairline with a damp flannel.
  why: Hair oils and waxes can block pores on the forehead and temples.
  step: prepare
  slots: [morning, night]
  areas: [skin, habits]
- id: eye-moisturiser
  title: Tap around your eyes
  how: With your ring finger, tap a dot of your usual moisturiser along the bone beneath each eye. Use very little.
  why: The skin here is thin. A light touch hydrates it without the tugging that adds to puffiness.
  step: seal
  slots: [night]
  areas: [puffiness]
- id: skin-check-in
  title: Notice how your skin feels
  how: Before washing, notice whether your skin feels tight, shiny or comfortable. Ten seconds is plenty, and you need no mirror.
  why: Tight all over suggests dry skin, shiny all over oily, and a shiny nose and forehead combination.
  step: prepare
  slots: [morning, night]
  areas: [skin, habits]
  skin_types: [unsure]
- id: hand-cream
  title: Moisturise your hands
  how: Rub what is left of your moisturiser into the backs of your hands and around your nails.
  why: Hands get washed and weathered all day, and this adds only seconds to your routine.
  step: seal
  slots: [night]
  areas: [habits]

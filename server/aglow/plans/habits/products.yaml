# How a product from the member's shelf is used, by its type. The product supplies the title.
- product_type: cleanser
  role: basic
  step: cleanse
  hint: 30 seconds, lukewarm water
  how: Massage it over damp skin with your fingertips, then rinse with lukewarm water and pat dry.
  why: It lifts off sweat, oil and sunscreen.
  seconds: 60
  timer_seconds: 30
- product_type: shaving
  step: cleanse
  hint: On the days that you shave
  how: Let it soften the hair for two minutes, then shave the way the hair grows.
  why: Soft hair cuts more easily, with less irritation.
  seconds: 120
  timer_seconds: 120
- product_type: mask
  step: treat
  is_weekly: true
  hint: No longer than its label says
  how: Put it on clean skin, clear of your eyes, and take it off when its label says or if it stings.
  why: Once a week is enough for a mask.
  seconds: 600
- product_type: toner
  step: treat
  hint: Straight after cleansing
  how: Pat a little over your face with your hands.
  why: The thinnest product goes on first.
- product_type: exfoliant
  step: treat
  hint: A thin layer, away from your eyes
  how: Use it on clean skin as its label says, then moisturise. Stop if it burns or peels.
  why: Exfoliating too often harms your skin's barrier, so we space it out.
- product_type: serum
  step: treat
  hint: A few drops before moisturiser
  how: Pat a few drops over clean skin and let them sink in. Stop if it stings.
  why: A serum works best under your moisturiser.
- product_type: treatment
  step: treat
  hint: A thin layer before moisturiser
  how: Use it on clean, dry skin as its label says. Stop if your skin burns or swells.
  why: A treatment needs steady use for several weeks to work.
- product_type: prescription
  role: prescribed
  step: treat
  hint: As prescribed
  how: Use it exactly as your prescriber told you, even where that differs from this routine. If today is not one of its days, just tick this off. Ask them or a pharmacist if it irritates, or if you could be pregnant.
  why: Your prescriber knows your skin, so we add no other active to it.
- product_type: eye_cream
  step: treat
  hint: Tap it on with your ring finger
  how: Tap a rice-grain amount along the bone under each eye, clear of your lashes.
  why: The skin here is thin, so a light touch is enough.
- product_type: moisturiser
  role: basic
  step: moisturise
  hint: While your skin is still damp
  how: Smooth it over your face and neck.
  why: It supports your skin's barrier, keeping it soft and comfortable.
- product_type: oil
  step: seal
  hint: A drop or two, after moisturiser
  how: Press it onto dry areas or through your beard. Keep it off skin that gets spots.
  why: Oil seals in what is under it, so it goes on late.
- product_type: sunscreen
  role: basic
  step: protect
  hint: Last step, even when it's cloudy
  how: Spread two finger-lengths over your face, ears and neck, before any make-up. Reapply every two hours outdoors.
  why: It guards against sun damage and helps marks to fade, on every skin tone.
- product_type: lip_balm
  step: seal
  how: Smooth on a thin layer.
  why: Lips make almost no oil of their own.
  seconds: 10
- product_type: other
  step: seal
  how: Use it as its label says.
  why: It is on your shelf.

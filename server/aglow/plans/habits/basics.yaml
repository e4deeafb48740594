# Used every day. Each skin type has one cleanser and one moisturiser per slot, and one sunscreen.
- id: gentle-cleanser
  title: Gentle cleanser
  how: Wet your face with lukewarm water, massage in a mild, fragrance-free cleanser with your fingertips, then rinse and pat dry.
  why: It lifts off sweat, oil and sunscreen without leaving your skin tight.
  step: cleanse
  slots: [morning, night]
  skin_types: [combination, normal, unsure]
- id: gel-cleanser
  title: Gel cleanser
  how: Massage a mild gel or foaming cleanser over damp skin for about 30 seconds. Rinse with lukewarm water and pat dry. No scrubbing needed.
  why: Twice a day clears extra oil. Washing harder or more often only irritates.
  step: cleanse
  slots: [morning, night]
  skin_types: [oily]
- id: water-rinse
  title: Lukewarm rinse
  hint: Water is enough in the morning
  how: Splash your face with lukewarm water and pat it with a soft towel, leaving it slightly damp.
  why: Skipping cleanser in the morning lets dry skin keep more of its own oils.
  step: cleanse
  slots: [morning]
  skin_types: [dry]
- id: cream-cleanser
  title: Cream cleanser
  how: Smooth a fragrance-free cream cleanser over your face, then rinse with lukewarm water and pat dry.
  why: It removes sunscreen and the day's grime while being kind to dry skin.
  step: cleanse
  slots: [night]
  skin_types: [dry]
- id: rich-moisturiser
  title: Rich moisturiser
  hint: While your skin is still damp
  how: Press a fragrance-free cream over your face and neck. Look for ceramides or glycerin on the label.
  why: A cream holds water in, which eases tightness and flaking.
  step: moisturise
  slots: [morning, night]
  skin_types: [dry]
- id: gel-moisturiser
  title: Oil-free moisturiser
  how: Spread a thin layer of a light gel over your face. "Non-comedogenic" on the label means it is made not to block pores.
  why: Oily skin still needs water, and a gel gives it without feeling heavy.
  step: moisturise
  slots: [morning, night]
  skin_types: [oily]
- id: light-moisturiser
  title: Light moisturiser
  hint: A little extra on your cheeks
  how: Use a thin layer of lotion on your forehead, nose and chin, and a second layer wherever you feel dry.
  why: Oilier and drier areas each get what they need from one product.
  step: moisturise
  slots: [morning, night]
  skin_types: [combination]
- id: moisturiser
  title: Moisturiser
  how: Smooth a fingertip's worth of fragrance-free lotion over your face and neck.
  why: It supports your skin's barrier, keeping it soft and comfortable.
  step: moisturise
  slots: [morning, night]
  skin_types: [normal, unsure]
- id: sunscreen
  title: Sunscreen, SPF 30+
  hint: Last step, even when it's cloudy
  how: Spread two finger-lengths of broad-spectrum sunscreen over your face, ears and neck, before any make-up. Reapply every two hours outdoors and after swimming or sweating. A clear or tinted one avoids a white cast.
  why: Every skin tone benefits. It guards against sun damage and helps marks left by spots to fade.
  step: protect
  slots: [morning]

# Used every day. For each step and slot, the planner takes the first that suits the member.
- id: gentle-cleanser
  title: Gentle cleanser
  how: Wet your face with lukewarm water, massage in a mild, fragrance-free cleanser with your fingertips, then rinse and pat dry.
  why: It lifts off sweat, oil and sunscreen without leaving your skin tight.
  step: cleanse
  slots: [morning, night]
  skin_types: [combination, normal, unsure]
  hint: 30 seconds, lukewarm water
  product_type: cleanser
  timer_seconds: 30
  seconds: 60
  purchase: { title: Gentle cleanser, note: Fragrance-free, product_type: cleanser }
- id: gel-cleanser
  title: Gel cleanser
  how: Massage a mild gel or foaming cleanser over damp skin for about 30 seconds. Rinse with lukewarm water and pat dry. No scrubbing needed.
  why: Twice a day clears extra oil. Washing harder or more often only irritates.
  step: cleanse
  slots: [morning, night]
  skin_types: [oily]
  hint: 30 seconds, no scrubbing
  product_type: cleanser
  timer_seconds: 30
  seconds: 60
  purchase: { title: Gel cleanser, note: Mild and fragrance-free, product_type: cleanser }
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
  hint: 30 seconds, lukewarm water
  product_type: cleanser
  timer_seconds: 30
  seconds: 60
  purchase: { title: Cream cleanser, note: Fragrance-free, product_type: cleanser }
- id: rich-moisturiser
  title: Rich moisturiser
  hint: While your skin is still damp
  how: Press a fragrance-free cream over your face and neck. Look for ceramides or glycerin on the label.
  why: A cream holds water in, which eases tightness and flaking.
  step: moisturise
  slots: [morning, night]
  skin_types: [dry]
  product_type: moisturiser
  purchase: { title: Rich moisturiser, note: With ceramides or glycerin, product_type: moisturiser }
- id: gel-moisturiser
  title: Oil-free moisturiser
  how: Spread a thin layer of a light gel over your face. "Non-comedogenic" on the label means it is made not to block pores.
  why: Oily skin still needs water, and a gel gives it without feeling heavy.
  step: moisturise
  slots: [morning, night]
  skin_types: [oily]
  hint: A thin layer
  product_type: moisturiser
  purchase: { title: Oil-free moisturiser, note: Marked non-comedogenic, product_type: moisturiser }
- id: light-moisturiser
  title: Light moisturiser
  hint: A little extra on your cheeks
  how: Use a thin layer of lotion on your forehead, nose and chin, and a second layer wherever you feel dry.
  why: Oilier and drier areas each get what they need from one product.
  step: moisturise
  slots: [morning, night]
  skin_types: [combination]
  product_type: moisturiser
  purchase: { title: Light moisturiser, note: A fragrance-free lotion, product_type: moisturiser }
- id: moisturiser
  title: Moisturiser
  how: Smooth a fingertip's worth of fragrance-free lotion over your face and neck.
  why: It supports your skin's barrier, keeping it soft and comfortable.
  step: moisturise
  slots: [morning, night]
  skin_types: [normal, unsure]
  hint: While your skin is still damp
  product_type: moisturiser
  purchase: { title: Moisturiser, note: A fragrance-free lotion, product_type: moisturiser }
- id: shift-sunscreen
  title: Sunscreen before daylight
  hint: Take it along for the trip home
  how: Spread two finger-lengths of broad-spectrum SPF 30 or more over your face, ears and neck before you go out in daylight. If it is dark all day for you, just tick this off.
  why: Sun matters whenever you meet it, and a night indoors needs none.
  step: protect
  slots: [morning]
  sleeps_by_day: true
  product_type: sunscreen
  purchase: { title: Sunscreen, note: "Broad-spectrum, SPF 30 or more", product_type: sunscreen }
- id: tinted-sunscreen
  title: Tinted sunscreen, SPF 50
  hint: The step that fades marks most
  how: Spread two finger-lengths over your face, ears and neck, even when it's cloudy. Reapply every two hours outdoors. Look for iron oxides on the label.
  why: Daylight keeps marks dark. A tint also blocks visible light, and leaves no white cast.
  step: protect
  slots: [morning]
  concerns: [dark_marks]
  product_type: sunscreen
  purchase: { title: Tinted sunscreen, note: "SPF 50, with iron oxides", product_type: sunscreen }
- id: sunscreen
  title: Sunscreen, SPF 30+
  hint: Last step, even when it's cloudy
  how: Spread two finger-lengths of broad-spectrum sunscreen over your face, ears and neck, before any make-up. Reapply every two hours outdoors and after swimming or sweating. A clear or tinted one avoids a white cast.
  why: Every skin tone benefits. It guards against sun damage and helps marks left by spots to fade.
  step: protect
  slots: [morning]
  product_type: sunscreen
  purchase: { title: Sunscreen, note: "Broad-spectrum, SPF 30 or more", product_type: sunscreen }

# For a member who can't buy anything.
- id: home-wash
  title: Wash with what you have
  hint: Lukewarm water and your fingertips
  how: Use the mildest unscented wash at home, or water alone. Rinse well and pat dry with a clean towel. Leave out scrubs and strong soap.
  why: Washing gently twice a day matters more than the product.
  step: cleanse
  slots: [morning, night]
  seconds: 60
  timer_seconds: 30
  product_type: cleanser
- id: home-moisturiser
  title: Any plain lotion at home
  hint: None? Leave your skin a little damp
  how: Use a thin layer of an unscented lotion wherever you feel tight. Keep kitchen oils and thick body butters off skin that gets spots.
  why: A plain lotion protects your skin as well as a costly one.
  step: moisturise
  slots: [morning, night]
  product_type: moisturiser
- id: home-sun-cover
  title: Cover up from the sun
  hint: Any sunscreen at home, or a hat
  how: Use a family sunscreen if there is one that is still in date. Otherwise take a cap or hat, and keep to the shade around midday.
  why: Sun darkens marks and dries skin, and shade is free.
  step: protect
  slots: [morning]
  product_type: sunscreen

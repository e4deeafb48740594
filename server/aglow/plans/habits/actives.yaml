# `aglow.ingredients` decides who may have each, and adds the cautions. Each has one slot.
- id: benzoyl-peroxide
  title: Benzoyl peroxide 2.5%
  hint: A thin layer where you get spots
  how: Spread a thin layer over the whole area that gets spots, clear of your eyes and lips, then moisturise. It bleaches fabric, so use a white towel and pillowcase. A little dryness is normal. Stop if your skin burns or swells.
  why: It reduces the bacteria that inflame spots, and prevents new ones. Expect six to eight weeks.
  slots: [night]
  actives: [benzoyl_peroxide]
  product_type: treatment
  purchase: { title: Benzoyl peroxide gel, note: "2.5%, from a pharmacy", product_type: treatment }
- id: salicylic-wash
  title: Salicylic acid wash
  hint: 2% or less, then rinse well
  how: Use it in place of your cleanser. Massage it over damp skin for 30 seconds, clear of your eyes, and rinse well. Ask a pharmacist first if you are allergic to aspirin.
  why: It loosens the oil and dead skin that block pores and trap hairs. Expect six to eight weeks.
  step: cleanse
  slots: [night]
  seconds: 60
  timer_seconds: 30
  actives: [salicylic_acid_wash]
  product_type: cleanser
  purchase: { title: Salicylic acid wash, note: 2% or less, product_type: cleanser }
- id: salicylic-acid
  title: Salicylic acid
  hint: 2% or less, away from your eyes
  how: Put a thin layer on oily areas, then moisturise. Stop if it burns or peels. Ask a pharmacist first if you are allergic to aspirin.
  why: It loosens the oil and dead skin that block pores. Expect six to eight weeks.
  slots: [night]
  actives: [salicylic_acid]
  product_type: exfoliant
  purchase: { title: Salicylic acid, note: "Leave-on, 2% or less", product_type: exfoliant }
- id: azelaic-acid
  title: Azelaic acid
  hint: A pea-sized amount
  how: Spread a pea-sized amount over clean, dry skin, clear of your eyes and lips, then moisturise. A brief tingle is normal at first. Stop if it burns.
  why: It calms spots and fades the marks that they leave, without lightening your own skin tone. Expect about three months.
  slots: [night]
  actives: [azelaic_acid]
  adults_only: true
  product_type: serum
  purchase: { title: Azelaic acid, note: A 10% cream or gel, product_type: serum }
- id: retinol
  title: Low-strength retinol
  hint: A pea-sized amount, on dry skin
  how: Spread a pea-sized amount on dry skin, clear of your eyes and lips, then moisturise. Stop if your skin gets sore. Stop and tell us if you become pregnant or start trying.
  why: It softens fine lines over three to six months. It also makes skin more sensitive to sun, so sunscreen matters even more.
  slots: [night]
  actives: [retinoid]
  product_type: serum
  purchase: { title: Retinol, note: 0.1 to 0.3%, product_type: serum }
- id: lactic-acid
  title: Lactic acid
  hint: 5% or less, then plenty of moisturiser
  how: Smooth on a thin layer, clear of your eyes and any sore or cracked skin, then moisturise. Stop if it stings for more than a moment.
  why: It lifts dry flakes and draws in water. It also makes skin more sensitive to sun, so keep up your sunscreen.
  slots: [night]
  actives: [strong_acid]
  excluded_in_pregnancy: true
  product_type: exfoliant
  purchase: { title: Lactic acid, note: 5% or less, product_type: exfoliant }
- id: niacinamide
  title: Niacinamide serum
  hint: A few drops before moisturiser
  how: Pat two or three drops over clean skin, then moisturise. Stop if your skin feels hot or itchy.
  why: This mild form of vitamin B3 supports your skin's barrier, and can ease shine and marks over two to three months.
  slots: [morning]
  actives: [niacinamide]
  product_type: serum
  purchase: { title: Niacinamide serum, note: 5% or less, product_type: serum }
- id: vitamin-c
  title: Vitamin C serum
  hint: A few drops before moisturiser
  how: Pat three or four drops over clean skin, then follow with moisturiser and sunscreen. Keep the bottle out of the light, and stop if it stings.
  why: It is an antioxidant that works alongside sunscreen, and can help marks fade over a few months.
  slots: [morning]
  actives: [vitamin_c]
  adults_only: true
  product_type: serum
  purchase: { title: Vitamin C serum, note: About 10%, product_type: serum }

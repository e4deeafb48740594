# In order of preference. Each active has one slot, and strong ones are for adults at night.
- id: salicylic-acid
  title: Salicylic acid
  hint: 2% or less, away from your eyes
  how: If your patch test stayed calm, put a thin layer on oily areas, then moisturise. Use no scrub, other acid or retinoid that night. Stop if it burns or peels. Ask a pharmacist first if you are pregnant, allergic to aspirin or using a prescribed skin treatment.
  why: It loosens the oil and dead skin that block pores. Changes usually take six to eight weeks.
  slots: [night]
  areas: [skin]
  skin_types: [oily]
  adults_only: true
  is_strong: true
  patch_test: &night-patch-test
    id: patch-test-salicylic-acid
    title: Patch test salicylic acid
    hint: On your inner arm, not your face
    how: Dab a little of a leave-on product, 2% or less, inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Ask a pharmacist first if you are pregnant or allergic to aspirin. Going without it? Just tick this off.
    why: A week on one small spot shows whether a product suits you before it goes on your face.
    step: patch_test
    slots: [night]
- id: retinol
  title: Low-strength retinol
  hint: Skip if pregnant, trying or breastfeeding
  how: Don't use retinol if you are pregnant, trying for a baby or breastfeeding. If your patch test stayed calm, spread a pea-sized amount on dry skin, avoiding eyes and lips, then moisturise. Use no acid or scrub that night. Stop if sore. On a prescribed skin treatment? Ask a pharmacist first.
  why: It smooths texture over about three months. It also makes skin more sensitive to sun, so sunscreen matters even more.
  slots: [night]
  areas: [skin]
  skin_types: [combination, normal]
  adults_only: true
  is_strong: true
  patch_test:
    <<: *night-patch-test
    id: patch-test-retinol
    title: Patch test retinol
    hint: Skip if pregnant, trying or breastfeeding
    how: Don't use retinol if you are pregnant, trying for a baby or breastfeeding. Otherwise, dab a little of a 0.1 to 0.3% product inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Going without it? Just tick this off.
- id: lactic-acid
  title: Lactic acid
  hint: 5% or less, then plenty of moisturiser
  how: If your patch test stayed calm, smooth on a thin layer, avoiding your eyes and any sore or cracked skin, then moisturise. Use no scrub, other acid or retinoid that night. Stop if it stings for more than a moment. On a prescribed skin treatment? Ask a pharmacist first.
  why: It lifts dry flakes and draws in water. It also makes skin more sensitive to sun, so keep up your sunscreen.
  slots: [night]
  areas: [skin]
  skin_types: [dry]
  adults_only: true
  is_strong: true
  patch_test:
    <<: *night-patch-test
    id: patch-test-lactic-acid
    title: Patch test lactic acid
    how: Dab a little of a product with 5% or less inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Going without it? Just tick this off.
- id: niacinamide
  title: Niacinamide serum
  hint: A few drops before moisturiser
  how: If your patch test stayed calm, pat two or three drops of a serum with 5% or less over clean skin, then moisturise. Stop if your skin feels hot or itchy.
  why: This mild form of vitamin B3 supports your skin's barrier and can reduce shine.
  slots: [morning]
  areas: [skin]
  skin_types: [oily, combination, unsure]
  patch_test: &morning-patch-test
    <<: *night-patch-test
    id: patch-test-niacinamide
    title: Patch test niacinamide
    how: Dab a little of a serum with 5% or less inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Going without it? Just tick this off.
    slots: [morning]
- id: vitamin-c
  title: Vitamin C serum
  hint: A few drops before moisturiser
  how: If your patch test stayed calm, pat three or four drops over clean skin, then follow with moisturiser and sunscreen. Keep the bottle out of the light, and stop if it stings.
  why: It is an antioxidant that works alongside sunscreen and can help marks fade over a few months.
  slots: [morning]
  areas: [skin]
  skin_types: [dry, normal]
  adults_only: true
  patch_test:
    <<: *morning-patch-test
    id: patch-test-vitamin-c
    title: Patch test vitamin C
    how: Dab a little of a serum with 10% or less inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Going without it? Just tick this off.
- id: caffeine-eye-gel
  title: Caffeine eye gel
  hint: Tap it on with your ring finger
  how: If your patch test stayed calm, tap a rice-grain amount along the bone under each eye, clear of your lashes. Stop if it stings or your eyes water.
  why: Caffeine may ease morning puffiness a little, for a few hours.
  slots: [morning]
  areas: [puffiness]
  adults_only: true
  patch_test:
    <<: *morning-patch-test
    id: patch-test-caffeine-eye-gel
    title: Patch test caffeine eye gel
    how: Dab a little inside your elbow, on the same spot each time. If it itches, burns or swells, wash it off and stop. Going without it? Just tick this off.

# A sentence for each skin type, appended to the topics that name it in `skin_note_id`.

routine:
  dry: For dry skin, choose a cream cleanser and a rich moisturiser with ceramides.
  oily: For oily skin, choose a gel cleanser and a light, oil-free moisturiser.
  combination: For combination skin, use a light moisturiser, with extra on your cheeks.
  normal: For normal skin, any gentle cleanser and light lotion will do.

cleanser:
  dry: With dry skin, use a cream cleanser at night and just water in the morning.
  oily: With oily skin, a gentle gel or foaming cleanser twice a day works well.
  combination: With combination skin, use a mild gel cleanser and focus on your T-zone.
  normal: With normal skin, any mild cleanser that you enjoy is fine.

moisturiser:
  dry: For dry skin, go for a rich cream with ceramides or shea butter.
  oily: For oily skin, go for a lightweight, oil-free gel.
  combination: For combination skin, use a lotion all over and a second layer on dry areas.
  normal: For normal skin, a light lotion is enough.

sunscreen:
  dry: For dry skin, a creamy, moisturising sunscreen feels best.
  oily: For oily skin, an oil-free gel or matte fluid feels best.
  combination: For combination skin, a light fluid sunscreen feels best.
  normal: For normal skin, any texture that you enjoy wearing is fine.

treatment:
  dry: With dry skin, start just once a week and moisturise generously.
  oily: Oily skin usually tolerates this well, but still build up slowly.
  combination: With combination skin, concentrate on your T-zone and spare any dry areas.
  normal: With normal skin, the lowest frequency that works is enough.

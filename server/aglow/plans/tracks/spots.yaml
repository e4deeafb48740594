title: Calm spots
short_title: Calm spots
time_to_results: Spots take six to eight weeks to ease, and can flare a little first.
actives: [benzoyl-peroxide, salicylic-wash, azelaic-acid]
home_care: [warm-compress]
night: [leave-spots]
weeks:
  settle:
    - outcome: Wash gently, stop picking
      summary: Gentle washing and hands off let spots heal without marks. Get free advice early.
      morning: [hands-off]
      night: [wash-hands]
      once: [ask-pharmacist]
    - outcome: Treat spots, steadily
      summary: Care for the whole area a little at a time. New spots will still come for now.
      morning: [rinse-after-sweat]
      night: [hair-off-face]
      once: [fresh-pillowcase]
    - outcome: Cut what sets spots off
      summary: Hair products, sweat and rubbing all block pores in the same places.
      morning: [hair-back]
      night: [slow-breathing]
      once: [clean-phone]
    - outcome: Fewer new spots
      summary: Count the new spots, not the old marks, which take months to fade.
      morning: [clean-straps]
      night: [dark-bedroom, enough-sleep]
      once: [fresh-towel]
  build:
    - outcome: Keep treating
      summary: Weeks five to eight are when most people first see fewer spots.
      morning: [hands-off]
      night: [hair-off-face]
      once: [fresh-pillowcase]
    - outcome: Protect healing spots
      summary: Sun darkens the marks that spots leave.
      morning: [seek-shade]
      night: [wash-hands]
      once: [check-products]
    - outcome: Learn your triggers
      summary: Notice whether spots follow sport, stress or a product.
      morning: [rinse-after-sweat]
      night: [slow-breathing]
      once: [clean-phone]
    - outcome: Judge it at eight weeks
      summary: This is a fair time to ask whether it works, and to get help if not.
      morning: [blot-shine, clean-straps]
      night: [dark-bedroom, enough-sleep]
      once: [review-spots]
  maintain:
    - outcome: Stay clear
      summary: Spots come back when care stops, so carry on even on good days.
      morning: [hands-off]
      night: [wash-hands]
      once: [fresh-pillowcase]
    - outcome: Let old marks fade
      summary: With few new spots and daily sun care, marks fade by themselves.
      morning: [seek-shade]
      night: [hair-off-face]
      once: [fresh-towel]
    - outcome: Ride out a flare
      summary: One bad week is normal. Change nothing, and leave it to heal.
      morning: [rinse-after-sweat]
      night: [slow-breathing]
      once: [clean-phone]
    - outcome: A routine for good
      summary: Keep the few steps that made the difference.
      morning: [clean-straps]
      night: [set-out-routine]
      once: [review-spots]

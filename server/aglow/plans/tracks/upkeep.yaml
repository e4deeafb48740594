title: Keep skin healthy
short_title: Upkeep
time_to_results: Skin often feels better in two weeks. The real gain is what you prevent.
weeks:
  settle:
    - outcome: Set your routine
      summary: Cleansing, moisturising and sunscreen are most of what skin needs.
      morning: [sun-kit]
      night: [set-out-routine]
      once: [check-products]
    - outcome: Make sun care automatic
      summary: It is the one step that pays off for decades.
      morning: [cover-edges, seek-shade]
      night: [wash-hands]
      once: [fresh-pillowcase]
    - outcome: Rest well
      summary: Sleep shows on your face sooner than any product.
      morning: [morning-daylight, wake-up-stretch]
      night: [screens-off]
      once: [clean-phone]
    - outcome: Make it last
      summary: A short routine on most days beats a long one now and then.
      morning: [brisk-walk]
      night: [one-good-thing]
      once: [review-week]
  build:
    - outcome: Keep your rhythm
      summary: The basics are a habit now, so there is room for a little more.
      morning: [steady-wake-time, wake-up-stretch]
      night: [pat-dry]
      once: [fresh-towel]
    - outcome: Cover the gaps
      summary: Lips, ears and neck are the places that most routines miss.
      morning: [spf-lip-balm, seek-shade]
      night: [neck-moisturiser]
      once: [check-products]
    - outcome: Move and unwind
      summary: Exercise and calm evenings both help skin to recover.
      morning: [brisk-walk]
      night: [slow-breathing]
      once: [fresh-pillowcase]
    - outcome: Know your skin
      summary: When you know what is normal for you, you notice a change early.
      morning: [sunscreen-top-up, sun-kit]
      night: [cool-bedroom]
      once: [check-marks]
  maintain:
    - outcome: Keep it simple
      summary: Healthy skin needs nothing new.
      morning: [sun-kit]
      night: [pat-dry]
      once: [check-products]
    - outcome: Adjust to the season
      summary: Add moisture in the cold, and shade in the heat.
      morning: [wrap-up]
      night: [extra-moisturiser]
      once: [fresh-towel]
    - outcome: Get through busy days
      summary: On a hard day, the basics alone are enough.
      morning: [kind-thought]
      night: [screens-off]
      once: [clean-phone]
    - outcome: A routine for good
      summary: Keep the few steps that you enjoy.
      morning: [morning-daylight, wake-up-stretch]
      night: [one-good-thing]
      once: [review-week]

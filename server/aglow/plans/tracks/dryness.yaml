title: Ease dryness
short_title: Ease dryness
time_to_results: Tightness often eases in a week or two. Flaking takes about a month.
weeks:
  settle:
    - outcome: Stop the water loss
      summary: Hot water and rubbing strip your skin. Moisturise while it is damp.
      morning: [lukewarm-shower]
      night: [pat-dry]
      once: [check-fragrance]
    - outcome: Seal moisture in
      summary: A last layer at night gives dry patches time to mend.
      morning: [pat-dry]
      night: [dry-patch-balm, extra-moisturiser]
      once: [fresh-towel]
    - outcome: Soften the air around you
      summary: Heating, wind and fans all draw water from your skin.
      morning: [wrap-up]
      night: [cool-bedroom]
      once: [fresh-pillowcase]
    - outcome: Comfortable all day
      summary: If skin still cracks, itches or bleeds, show a pharmacist or doctor.
      morning: [lukewarm-shower]
      night: [extra-moisturiser]
      once: [review-week]
  build:
    - outcome: Keep the comfort
      summary: Your barrier is mending. Keep what eased the tightness.
      morning: [pat-dry]
      night: [dry-patch-balm, extra-moisturiser]
      once: [check-products]
    - outcome: Add a layer of water
      summary: A watery layer under your cream gives it more to hold in.
      morning: [hydrating-serum, lukewarm-shower]
      night: [extra-moisturiser]
      once: [fresh-towel]
    - outcome: Care for lips and eyes
      summary: The thinnest skin dries out first.
      morning: [wrap-up]
      night: [night-lip-balm, eye-moisturiser]
      once: [check-fragrance]
    - outcome: Smooth, calm skin
      summary: Fewer flakes and less stinging show that your barrier is stronger.
      morning: [lukewarm-shower]
      night: [cool-bedroom]
      once: [review-week]
  maintain:
    - outcome: Stay supple
      summary: Dry skin needs care on its good days too.
      morning: [pat-dry]
      night: [extra-moisturiser]
      once: [check-products]
    - outcome: Adjust to the season
      summary: Go richer when the heating comes on, and lighter when it is humid.
      morning: [wrap-up]
      night: [cool-bedroom]
      once: [fresh-pillowcase]
    - outcome: Catch dry patches early
      summary: A patch that is sealed on its first night seldom spreads.
      morning: [lukewarm-shower]
      night: [dry-patch-balm, extra-moisturiser]
      once: [check-fragrance]
    - outcome: A routine for good
      summary: Keep the few steps that made the difference.
      morning: [pat-dry]
      night: [set-out-routine]
      once: [review-week]

title: Fade dark marks
short_title: Fade marks
time_to_results: Marks fade slowly, over three to six months.
actives: [azelaic-acid, vitamin-c, niacinamide]
weeks:
  settle:
    - outcome: Calm and protect
      summary: Daily sun care stops marks from darkening. Everything else builds on it.
      morning: [sun-kit]
      night: [pat-dry]
      once: [check-marks]
    - outcome: Keep marks out of the sun
      summary: A few unprotected hours can undo weeks of fading.
      morning: [sunscreen-top-up, seek-shade]
      night: [leave-spots]
      once: [check-products]
    - outcome: Prevent new marks
      summary: Picking, scrubbing and rubbing all leave marks, most of all on deeper skin.
      morning: [hands-off]
      night: [pat-dry]
      once: [fresh-pillowcase]
    - outcome: Make protection a habit
      summary: It is early to see fading. No new marks is a real result.
      morning: [seek-shade]
      night: [set-out-routine]
      once: [review-week]
  build:
    - outcome: Keep fading
      summary: Steady use matters more than strength.
      morning: [sunscreen-top-up, seek-shade]
      night: [pat-dry]
      once: [check-products]
    - outcome: Close the gaps
      summary: Marks linger where sun care is thin.
      morning: [cover-edges, sun-kit]
      night: [leave-spots]
      once: [fresh-towel]
    - outcome: Even, calm skin
      summary: Calm skin makes less extra pigment, so never push through stinging.
      morning: [seek-shade]
      night: [extra-moisturiser]
      once: [check-fragrance]
    - outcome: Look for softer edges
      summary: Marks often blur at the edge before they lighten.
      morning: [sun-kit]
      night: [dark-bedroom, enough-sleep]
      once: [check-marks]
  maintain:
    - outcome: Hold your progress
      summary: Faded marks return quickly in the sun.
      morning: [sunscreen-top-up, seek-shade]
      night: [pat-dry]
      once: [check-products]
    - outcome: Protect all year
      summary: Winter light and windows count too.
      morning: [cover-edges, sun-kit]
      night: [leave-spots]
      once: [fresh-pillowcase]
    - outcome: Catch new marks early
      summary: A mark that is shaded from the start fades sooner.
      morning: [hands-off]
      night: [extra-moisturiser]
      once: [check-marks]
    - outcome: Judge it at three months
      summary: If marks are no lighter, a dermatologist has stronger options.
      morning: [seek-shade]
      night: [set-out-routine]
      once: [review-week]

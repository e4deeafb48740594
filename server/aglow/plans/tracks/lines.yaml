title: Soften lines
short_title: Soften lines
time_to_results: Moisture plumps skin in days. Lines soften over three to six months.
actives: [retinol, vitamin-c, niacinamide]
weeks:
  settle:
    - outcome: Protect and plump
      summary: Sun causes most lines, and moisture softens their look at once.
      morning: [sun-kit]
      night: [neck-moisturiser]
      once: [check-products]
    - outcome: Build your night care
      summary: Skin renews itself overnight, and gets drier with the years.
      morning: [cover-edges, seek-shade]
      night: [eye-moisturiser]
      once: [fresh-pillowcase]
    - outcome: Keep your barrier strong
      summary: Dry, irritated skin shows every line, so comfort comes first.
      morning: [lukewarm-shower]
      night: [extra-moisturiser]
      once: [check-fragrance]
    - outcome: Smoother to the touch
      summary: Texture changes before lines do.
      morning: [sunscreen-top-up, seek-shade]
      night: [face-relaxation]
      once: [check-marks]
  build:
    - outcome: Build on your base
      summary: Keep what your skin has got used to, at the pace that it knows.
      morning: [cover-edges, seek-shade]
      night: [eye-moisturiser]
      once: [check-products]
    - outcome: Defend by day
      summary: What you prevent in daylight counts as much as what you do at night.
      morning: [sunscreen-top-up, sun-kit]
      night: [neck-moisturiser]
      once: [fresh-towel]
    - outcome: Care for neck and eyes
      summary: Thin skin lines first and irritates easily, so moisture is enough here.
      morning: [neck-moisturiser]
      night: [eye-moisturiser]
      once: [fresh-pillowcase]
    - outcome: A more even texture
      summary: Compare photos in the same light. Fine lines change before deep ones.
      morning: [seek-shade]
      night: [dark-bedroom, enough-sleep]
      once: [check-marks]
  maintain:
    - outcome: Keep a steady pace
      summary: More is not faster. The same routine keeps working for years.
      morning: [sun-kit]
      night: [extra-moisturiser]
      once: [check-products]
    - outcome: Adjust to the season
      summary: Add moisture in the cold, and shade in the heat.
      morning: [wrap-up]
      night: [neck-moisturiser]
      once: [check-fragrance]
    - outcome: Rest your expression
      summary: Sunglasses and sleep spare you hours of squinting and frowning.
      morning: [sun-kit]
      night: [face-relaxation]
      once: [fresh-pillowcase]
    - outcome: Judge it at three months
      summary: Look for softer fine lines. Deeper ones are part of a lived-in face.
      morning: [cover-edges, seek-shade]
      night: [eye-moisturiser]
      once: [check-marks]

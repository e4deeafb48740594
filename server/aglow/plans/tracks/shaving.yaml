title: A calmer shave
short_title: Calmer shave
time_to_results: Razor burn eases in a week or two. Bumps take one to three months.
actives: [salicylic-wash]
morning: [beard-care, shave]
weeks:
  settle:
    - outcome: Go with the grain
      summary: Soft hair and light strokes prevent most burn and bumps.
      morning: [cool-rinse]
      night: [beard-moisture]
      once: [map-grain]
    - outcome: Keep your tools sharp
      summary: A clean, sharp blade or trimmer needs fewer passes.
      morning: [dry-razor]
      night: [beard-moisture]
      once: [fresh-blade]
    - outcome: Free trapped hairs
      summary: Lift them gently, and never dig. A few days' growth lets bumps settle.
      morning: [cool-rinse]
      night: [brush-stubble]
      once: [fresh-towel]
    - outcome: Less itch, fewer bumps
      summary: If bumps are painful, spreading or scarring, show a pharmacist or doctor.
      morning: [dry-razor]
      night: [beard-moisture]
      once: [fresh-blade]
  build:
    - outcome: Find your length
      summary: Leaving a millimetre of stubble prevents more bumps than any product.
      morning: [cool-rinse]
      night: [brush-stubble]
      once: [map-grain]
    - outcome: Calm your neck
      summary: Neck hair grows in several directions, so go slowly there.
      morning: [dry-razor]
      night: [neck-moisturiser]
      once: [fresh-blade]
    - outcome: Fade shaving marks
      summary: Old bumps leave marks, which fade sooner out of the sun.
      morning: [seek-shade]
      night: [beard-moisture]
      once: [fresh-pillowcase]
    - outcome: A comfortable shave
      summary: By now, most days should pass without burn.
      morning: [cool-rinse]
      night: [brush-stubble]
      once: [fresh-blade]
  maintain:
    - outcome: Keep your technique
      summary: Bumps return with the first rushed shave.
      morning: [cool-rinse]
      night: [beard-moisture]
      once: [fresh-blade]
    - outcome: Soft hair, calm skin
      summary: The skin under the hair needs the same care as the rest.
      morning: [dry-razor]
      night: [beard-moisture]
      once: [fresh-towel]
    - outcome: Rest a sore patch
      summary: Skip a patch for a few days rather than shave over bumps.
      morning: [cool-rinse]
      night: [brush-stubble]
      once: [fresh-blade]
    - outcome: A routine for good
      summary: Keep the few steps that made the difference.
      morning: [dry-razor]
      night: [set-out-routine]
      once: [review-week]

# The face yoga routines. Run `npm run generate:api` after a change.
# Exercise logs store the ids, so an id is never renamed or removed, nor shared with an exercise.
# `exercises` maps an exercise's id to its repetitions. A routine is free if all of them are.

warm_up:
  title: Warm-up
  reps: 1
  caution: null
  steps:
    - {movement: rest, seconds: 10, text: "Sit tall, drop your shoulders and take a slow breath."}
    - {movement: smile, seconds: 10, text: "Ease into a gentle smile."}
    - {movement: purse_lips, seconds: 10, text: "Bring your lips forward and breathe out."}

finish:
  title: Finish
  reps: 1
  caution: null
  steps:
    - {movement: circle_temples, seconds: 15, text: "Circle your temples, slower and slower."}
    - {movement: rest, seconds: 15, text: "Lower your hands, close your eyes and breathe."}

routines:
  - id: everyday-routine
    title: Everyday routine
    target: general
    benefit: A little of everything for your cheeks, eyes and jaw, to help your face feel relaxed.
    caution: Skip the jaw part if your jaw hurts, clicks or locks, and keep strokes on your neck light.
    exercises: {cheek-lift: 2, under-eye-glide: 1, jawline-sweep: 1}

  - id: jawline-routine
    title: Jawline routine
    target: jawline
    benefit: Loosens a tight jaw and stretches your neck. It can't change your bone structure.
    caution: Skip this if your jaw hurts, clicks or locks. Stop if your neck hurts or you feel dizzy.
    exercises: {jaw-release: 1, jawline-sweep: 1, chin-press: 2, sky-kiss: 1, long-neck: 1}

  - id: puffiness-routine
    title: Puffiness routine
    target: puffiness
    benefit: Light strokes and taps that can soften morning puffiness for a few hours.
    caution: Go around spots, and skip this if your neck is swollen or sore.
    exercises: {cheek-sweep: 1, under-eye-glide: 1, raindrop-taps: 1, neck-flow: 1}

  - id: lift-routine
    title: Lift routine
    target: lift
    benefit: Works the muscles of your cheeks and brows. Any change you can see is small and takes months.
    caution: Keep your fingers off your eyelids, and take care not to bite your cheeks.
    exercises: {smile-ladder: 2, cheek-lift: 1, cheekbone-hold: 2, bright-eyes: 2, brow-smoother: 1}

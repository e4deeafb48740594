# The face yoga catalogue. Run `npm run generate:api` after a change.
# Plans and exercise logs store the ids, so an id is never renamed or removed.
# The first step's movement is the exercise's thumbnail.

- id: jawline-sweep
  title: Jawline sweep
  target: jawline
  premium: false
  reps: 3
  benefit: A slow massage that eases a tight jaw and leaves it feeling lighter.
  caution: Skip this if your jaw hurts, clicks or locks.
  steps:
    - {movement: glide_jaw, seconds: 20, text: "Glide your fingertips from chin to ears with light pressure."}
    - {movement: circle_jaw, seconds: 15, text: "Make small, slow circles at the corners of your jaw."}
    - {movement: glide_neck, seconds: 15, text: "Stroke softly down the sides of your neck."}
    - {movement: rest, seconds: 10, text: "Let your jaw go loose and breathe out."}

- id: under-eye-glide
  title: Under-eye glide
  target: puffiness
  premium: false
  reps: 2
  benefit: Feather-light strokes that can soften morning puffiness for a while.
  caution: Stay on the bone, and skip this if your eyes are sore or irritated.
  steps:
    - {movement: glide_under_eyes, seconds: 20, text: "Glide lightly under your eyes, out towards your temples."}
    - {movement: tap_under_eyes, seconds: 15, text: "Tap along the same line, as softly as you can."}
    - {movement: circle_temples, seconds: 15, text: "Circle slowly over your temples."}
    - {movement: rest, seconds: 10, text: "Close your eyes and take a slow breath."}

- id: cheek-lift
  title: Cheek lift
  target: lift
  premium: false
  reps: 3
  benefit: Works the muscles you smile with and brings some warmth to your cheeks.
  caution: null
  steps:
    - {movement: glide_cheeks, seconds: 20, text: "Glide from the corners of your mouth up to your cheekbones."}
    - {movement: smile, seconds: 15, text: "Smile with your lips closed, hold, then let go."}
    - {movement: lift_cheeks, seconds: 15, text: "Smile again and nudge your cheeks up with your fingertips."}
    - {movement: rest, seconds: 10, text: "Soften your whole face and breathe."}

- id: brow-smoother
  title: Brow smoother
  target: lift
  premium: true
  reps: 2
  benefit: Helps your forehead let go after a day of frowning or concentrating.
  caution: null
  steps:
    - {movement: glide_forehead, seconds: 20, text: "Glide upwards from your brows to your hairline."}
    - {movement: sweep_forehead, seconds: 20, text: "Smooth from the middle of your forehead outwards."}
    - {movement: press_brows, seconds: 10, text: "Press gently where your brows begin, then release."}
    - {movement: rest, seconds: 10, text: "Let your forehead feel wide and still."}

- id: chin-press
  title: Chin press
  target: jawline
  premium: true
  reps: 3
  benefit: Gentle resistance for the small muscles under your chin.
  caution: Use very little force. Skip this if your jaw hurts, clicks or locks.
  steps:
    - {movement: press_chin, seconds: 15, text: "Rest your fingertips under your chin and nod lightly into them."}
    - {movement: tap_jaw, seconds: 15, text: "Tap along your jaw from chin to ears."}
    - {movement: rest, seconds: 10, text: "Lower your hands and unclench your teeth."}

- id: temple-circles
  title: Temple circles
  target: general
  premium: true
  reps: 2
  benefit: A quiet two minutes for a head that feels busy or tight.
  caution: null
  steps:
    - {movement: circle_temples, seconds: 30, text: "Draw slow circles over your temples."}
    - {movement: glide_brows, seconds: 20, text: "Trace your brows from the middle to the tips."}
    - {movement: rest, seconds: 10, text: "Breathe in through your nose and slowly out."}

- id: cheek-sweep
  title: Cheek sweep
  target: puffiness
  premium: true
  reps: 3
  benefit: Light outward strokes for cheeks that feel full after sleep.
  caution: Go around any spots or sore patches.
  steps:
    - {movement: sweep_cheeks, seconds: 25, text: "Sweep from the sides of your nose out to your ears."}
    - {movement: circle_neck, seconds: 10, text: "Circle softly just below your ears."}
    - {movement: glide_neck, seconds: 15, text: "Stroke down the sides of your neck."}
    - {movement: rest, seconds: 10, text: "Drop your shoulders and breathe."}

- id: balloon-cheeks
  title: Balloon cheeks
  target: general
  premium: true
  reps: 3
  benefit: A playful stretch for your cheeks and the muscles around your lips.
  caution: Keep breathing through your nose. Skip this after dental work or with earache.
  steps:
    - {movement: puff_cheeks, seconds: 15, text: "Fill both cheeks with air, hold, then release."}
    - {movement: shift_air, seconds: 15, text: "Pass the air from one cheek to the other."}
    - {movement: purse_lips, seconds: 10, text: "Blow the air out slowly through small lips."}

- id: sky-kiss
  title: Sky kiss
  target: jawline
  premium: true
  reps: 3
  benefit: A mild stretch from your chin down the front of your neck.
  caution: Tip your head only a little. Stop if your neck hurts or you feel dizzy.
  steps:
    - {movement: kiss_upwards, seconds: 15, text: "Lift your chin a little and send a slow kiss upwards."}
    - {movement: lift_chin, seconds: 15, text: "Relax your lips, then lift and lower your chin."}
    - {movement: rest, seconds: 10, text: "Bring your head level and breathe."}

- id: smile-ladder
  title: Smile ladder
  target: lift
  premium: true
  reps: 3
  benefit: Takes your cheek muscles through their whole range, one size at a time.
  caution: null
  steps:
    - {movement: smile, seconds: 15, text: "Start with a small smile, lips together."}
    - {movement: grin, seconds: 15, text: "Grow it into your widest smile, then let go."}
    - {movement: purse_lips, seconds: 10, text: "Bring your lips forward to stretch the other way."}

- id: morning-flow
  title: Morning flow
  target: puffiness
  premium: true
  reps: 2
  benefit: A top-to-bottom massage to help a sleepy face feel awake.
  caution: Go around any spots or sore patches.
  steps:
    - {movement: sweep_forehead, seconds: 25, text: "Sweep from the middle of your forehead to your temples."}
    - {movement: glide_under_eyes, seconds: 20, text: "Glide outwards under your eyes, barely touching."}
    - {movement: sweep_cheeks, seconds: 25, text: "Sweep across your cheeks towards your ears."}
    - {movement: glide_jaw, seconds: 25, text: "Follow your jaw from chin to ears."}
    - {movement: glide_neck, seconds: 25, text: "Finish with long strokes down your neck."}

- id: screen-break
  title: Screen break
  target: general
  premium: true
  reps: 2
  benefit: One minute of rest for eyes that have been on a screen.
  caution: null
  steps:
    - {movement: look_sideways, seconds: 12, text: "Keep your head still and look slowly left, then right."}
    - {movement: close_eyes, seconds: 10, text: "Close your eyes fully, then open them softly."}
    - {movement: rest, seconds: 8, text: "Leave them closed for one long breath."}

- id: jaw-release
  title: Jaw release
  target: jawline
  premium: true
  reps: 3
  benefit: Loosens the chewing muscles, which work hard if you clench.
  caution: Open only as far as is comfortable. Skip this if your jaw hurts, clicks or locks.
  steps:
    - {movement: circle_jaw, seconds: 25, text: "Circle over the muscles at the corners of your jaw."}
    - {movement: open_mouth, seconds: 15, text: "Let your mouth fall open slowly, then close it."}
    - {movement: circle_temples, seconds: 10, text: "Move up to your temples and circle there."}
    - {movement: rest, seconds: 10, text: "Rest with your lips together and teeth apart."}

- id: bright-eyes
  title: Bright eyes
  target: lift
  premium: true
  reps: 3
  benefit: Wakes up the muscles around your eyes and brows.
  caution: Keep your fingers off your eyelids.
  steps:
    - {movement: raise_brows, seconds: 12, text: "Raise your brows gently, hold, then lower them."}
    - {movement: lift_temples, seconds: 18, text: "Ease the skin at your temples up and back, then release."}
    - {movement: close_eyes, seconds: 10, text: "Blink slowly and let your brows settle."}

- id: raindrop-taps
  title: Raindrop taps
  target: puffiness
  premium: true
  reps: 2
  benefit: Quick, light tapping that feels refreshing and needs no oil or cream.
  caution: Go around any spots or sore patches.
  steps:
    - {movement: tap_cheeks, seconds: 15, text: "Tap lightly across your cheeks, like rain."}
    - {movement: tap_forehead, seconds: 15, text: "Move up and tap across your forehead."}
    - {movement: tap_under_eyes, seconds: 15, text: "Tap even more softly under your eyes."}
    - {movement: tap_jaw, seconds: 15, text: "Finish along your jaw."}

- id: vowel-stretch
  title: Vowel stretch
  target: general
  premium: true
  reps: 4
  benefit: A singer's warm-up that moves your lips, cheeks and jaw.
  caution: Keep the shapes small if your jaw is tender.
  steps:
    - {movement: open_mouth, seconds: 10, text: "Open into a slow, silent “ah”."}
    - {movement: grin, seconds: 10, text: "Stretch wide into an “ee”."}
    - {movement: purse_lips, seconds: 10, text: "Round your lips into an “oo”."}

- id: long-neck
  title: Long neck
  target: jawline
  premium: true
  reps: 3
  benefit: Easy stretches for the upright posture that shows your jawline.
  caution: Move slowly. Stop if your neck hurts or you feel dizzy.
  steps:
    - {movement: tilt_head, seconds: 30, text: "Tip one ear towards your shoulder, then the other."}
    - {movement: lift_chin, seconds: 20, text: "Sit tall, lift your chin a little, then level it."}
    - {movement: rest, seconds: 10, text: "Let your shoulders sink and breathe."}

- id: cheekbone-hold
  title: Cheekbone hold
  target: lift
  premium: true
  reps: 3
  benefit: Short holds that work your cheeks from the inside and the outside.
  caution: Take care not to bite your cheeks, especially with braces.
  steps:
    - {movement: draw_in_cheeks, seconds: 15, text: "Draw your cheeks in like a fish, hold, then release."}
    - {movement: lift_cheeks, seconds: 15, text: "Smile and support your cheeks with your fingertips."}
    - {movement: tap_cheeks, seconds: 10, text: "Tap your cheeks lightly to relax them."}

- id: neck-flow
  title: Neck flow
  target: puffiness
  premium: true
  reps: 2
  benefit: Slow downward strokes for a face and neck that feel heavy.
  caution: Barely press, and keep off the front of your throat. Skip this if your neck is swollen or sore.
  steps:
    - {movement: glide_neck, seconds: 25, text: "Stroke from below your ears down to your collarbones."}
    - {movement: circle_neck, seconds: 15, text: "Make soft circles just below your ears."}
    - {movement: tilt_head, seconds: 20, text: "Tip your head slowly from side to side."}

- id: evening-unwind
  title: Evening unwind
  target: general
  premium: true
  reps: 2
  benefit: A slow routine that relaxes your face before bed.
  caution: null
  steps:
    - {movement: glide_brows, seconds: 25, text: "Smooth along your brows, slower each time."}
    - {movement: press_brows, seconds: 20, text: "Press where your brows begin as you breathe out."}
    - {movement: circle_temples, seconds: 25, text: "Circle your temples with your eyes closed."}
    - {movement: circle_jaw, seconds: 25, text: "Circle the corners of your jaw until it feels loose."}
    - {movement: rest, seconds: 25, text: "Lower your hands and take three slow breaths."}

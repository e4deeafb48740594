# Daily habits. Anything about food or drink is `adults_only`; nothing is about weight.

# Morning
- id: morning-water
  title: A glass of water
  how: Drink a glass of water after you wake, then follow your thirst through the day.
  why: It replaces what you lost overnight and is an easy first win.
  slots: [morning]
  areas: [habits, puffiness]
  adults_only: true
- id: morning-daylight
  title: Ten minutes of daylight
  hint: After your sunscreen
  how: Step outside or sit by an open window soon after getting up.
  why: Morning light sets your body clock, so sleep comes more easily at night.
  slots: [morning]
  areas: [habits, puffiness]
  sleeps_by_day: false
- id: brisk-walk
  title: A 15-minute walk
  how: Walk, wheel or cycle at a pace that warms you up. Part of your usual journey counts.
  why: Moving gets your circulation going, helps overnight puffiness settle and lifts your mood.
  slots: [morning]
  areas: [habits, puffiness]
- id: steady-wake-time
  title: Get up at your usual time
  hint: Within an hour, weekends too
  how: Choose a time that you can keep most days, and open the curtains when the alarm goes.
  why: A steady wake time makes for better sleep, and rested eyes look fresher.
  slots: [morning]
  areas: [habits, puffiness]
  sleeps_by_day: false
- id: wake-up-stretch
  title: Two-minute stretch
  how: Reach overhead, lean gently to each side and roll your shoulders back five times.
  why: It loosens you up evenly after a night spent in one position.
  slots: [morning]
  areas: [habits, symmetry, puffiness]
- id: posture-reset
  title: Posture reset
  hint: Ears over shoulders
  how: Sit or stand tall, drop your shoulders and imagine the crown of your head rising. Hold for five breaths.
  why: How you carry your head changes how your jawline looks straight away.
  slots: [morning]
  areas: [jawline, symmetry]
- id: screen-height
  title: Screen at eye level
  how: Raise your laptop on a few books, and lift your phone towards your face instead of bending to it.
  why: Less time looking down means less neck strain and a more upright posture.
  slots: [morning]
  areas: [jawline]
- id: wall-stand
  title: One-minute wall stand
  hint: Stop if anything hurts
  how: Stand with your back against a wall and your chin level. Let your neck lengthen as you breathe.
  why: It shows you how upright feels, so you can find it again during the day.
  slots: [morning]
  areas: [jawline, symmetry]
- id: shoulder-squeeze
  title: Shoulder blade squeezes
  hint: Stop if anything hurts
  how: Draw your shoulder blades back and down, hold for five seconds and release. Repeat eight times.
  why: A stronger upper back makes good head posture easier to keep.
  slots: [morning]
  areas: [jawline]
- id: balanced-bag
  title: Balance your bag
  how: Wear both straps of a backpack, or start the day with your bag on the other shoulder.
  why: Sharing the load stops one side of your neck from doing all the work.
  slots: [morning]
  areas: [symmetry]
- id: even-chewing
  title: Chew on both sides
  hint: Only if both sides are comfortable
  how: Notice which side you favour and let the other take a turn. If one side hurts, tell a dentist.
  why: It shares the work between your jaw muscles. Every face is a little uneven, and that is normal.
  slots: [morning]
  areas: [symmetry]
- id: hands-off
  title: Hands off your face
  how: Choose something else for your hands to do today, such as holding a pen. Leave spots alone, and don't lean on your chin.
  why: Picking and rubbing make spots last longer and leave marks.
  slots: [morning]
- id: sun-kit
  title: Pack a hat or sunglasses
  how: Put them by the door or in your bag, and choose the shade around midday.
  why: Shade covers what sunscreen misses, and saves you from squinting.
  slots: [morning]
- id: sunscreen-top-up
  title: Take sunscreen with you
  how: Slip a small tube in your bag. Top up at lunchtime if you will be outside.
  why: Sunscreen wears off after about two hours outdoors.
  slots: [morning]
  purchase: { title: Sunscreen, note: "Broad-spectrum, SPF 30 or more", product_type: sunscreen }
  product_type: sunscreen
- id: colourful-breakfast
  title: Add fruit or veg
  how: Add a piece of fruit or a handful of vegetables to what you already eat. Frozen and tinned count.
  why: They bring vitamin C and other nutrients that skin uses to repair itself.
  slots: [morning]
  areas: [habits]
  adults_only: true
- id: lukewarm-shower
  title: Keep your shower lukewarm
  how: Turn the heat down a little, aim for five to ten minutes and keep your face out of the spray.
  why: Long, hot showers wash away the oils that keep skin comfortable.
  slots: [morning]
- id: rinse-after-sweat
  title: Plan a post-sport rinse
  how: If you will be active today, pack a clean towel. Rinse your face soon afterwards and pat it dry.
  why: Sweat left under caps, straps and helmets can bring on spots.
  slots: [morning]
- id: kind-thought
  title: One kind thought
  how: Name one thing that you like about yourself and that has nothing to do with looks.
  why: Habits last longer when they come from care rather than criticism.
  slots: [morning]
  areas: [habits]

- id: seek-shade
  title: Keep to the shade
  hint: Most of all around midday
  how: Walk on the shady side, sit away from sunny windows and wear a hat with a brim if you have one.
  why: Daylight deepens marks and lines on every skin tone, even through cloud.
  slots: [morning]
- id: clean-straps
  title: Keep straps and caps clean
  how: Wear a clean mask, cap or scarf today, and loosen anything that rubs your face.
  why: Rubbing and trapped sweat bring on spots in the same places.
  slots: [morning]
- id: wrap-up
  title: Shield your face from wind
  how: Take a soft scarf on cold or windy days, and sit away from heaters and air vents.
  why: Moving air, hot or cold, pulls water from your skin.
  slots: [morning]

# Night
- id: dark-bedroom
  title: Make your bedroom dark
  hint: For sleep after a shift
  how: Wear sunglasses on the way home, close the curtains, silence your phone and cover your eyes. Aim for seven hours or more.
  why: Daylight tells your body to wake up, and skin recovers best when you are rested.
  slots: [night]
  areas: [habits, puffiness]
  sleeps_by_day: true
- id: shift-wind-down
  title: Wind down after your shift
  hint: The same 20 minutes each time
  how: Wash, dim the lights and do something quiet before bed, in the same order every day.
  why: A routine stands in for the dusk that your body clock misses.
  slots: [night]
  areas: [habits]
  sleeps_by_day: true
- id: enough-sleep
  title: Make time for sleep
  hint: Teens 8 to 10 hours, adults 7 to 9
  how: Count back from your alarm to find your bedtime, and start getting ready half an hour before it.
  why: Short nights show first around the eyes, and skin recovers best when you are rested.
  slots: [night]
  areas: [habits, puffiness]
  sleeps_by_day: false
- id: screens-off
  title: Screens off before bed
  hint: Tick this, then put your phone away
  how: For the last 30 minutes, charge your phone out of reach and read, stretch or listen to something.
  why: With nothing to scroll, you are likely to fall asleep sooner.
  slots: [night]
  areas: [habits, puffiness]
- id: raised-head
  title: Raise your head a little
  how: Add a thin pillow under your head and shoulders. Take it away if your neck complains.
  why: A slight slope leaves less fluid around your eyes by morning.
  slots: [night]
  areas: [puffiness]
- id: calm-evening-drink
  title: A calm evening drink
  hint: No caffeine or alcohol
  how: Choose water, warm milk or a caffeine-free tea in the hours before bed.
  why: Caffeine and alcohol both disturb sleep, which shows around your eyes.
  slots: [night]
  areas: [puffiness, habits]
  adults_only: true
- id: rest-eyes
  title: Rest your eyes
  how: When your eyes feel tired, close them and cup your palms over them for five breaths.
  why: Rubbing irritates thin eyelid skin and makes it swell.
  slots: [night]
  areas: [puffiness]
- id: unclench-jaw
  title: Unclench your jaw
  hint: Lips together, teeth apart
  how: Let your teeth part and your tongue go soft for ten breaths. If you often wake with a sore jaw, tell a dentist.
  why: A relaxed jaw is more comfortable and softens your whole expression.
  slots: [night]
  areas: [jawline, symmetry]
- id: neck-stretch
  title: Side neck stretch
  hint: Stop if it hurts or you feel dizzy
  how: Tip one ear towards your shoulder and hold for 20 seconds without pulling. Repeat on the other side.
  why: It releases the tightness that can tilt your head to one side.
  slots: [night]
  areas: [jawline, symmetry]
  timer_seconds: 40
- id: chest-opener
  title: Doorway chest stretch
  hint: Stop if anything hurts
  how: Rest your forearms on a door frame and lean forward gently for 20 seconds. Do it twice.
  why: An open chest lets your shoulders and head sit further back.
  slots: [night]
  areas: [jawline]
- id: chin-tucks
  title: Five slow chin tucks
  hint: Stop if it hurts or you feel dizzy
  how: Lying on your back, nod slightly to lengthen the back of your neck. Hold for five seconds, then rest.
  why: It works the deep neck muscles that keep your head upright.
  slots: [night]
  areas: [jawline]
  excluded_in_pregnancy: true
- id: face-relaxation
  title: Relax your face
  how: Lying down, soften your forehead, then your eyes, cheeks and jaw, with one breath for each.
  why: It helps you notice where you hold tension, and let it go on both sides.
  slots: [night]
  areas: [symmetry, habits]
- id: slow-breathing
  title: Two minutes of slow breaths
  how: Breathe in for a count of four and out for six, with your shoulders loose.
  why: It helps you unwind, and stress can make both sleep and spots worse.
  slots: [night]
  areas: [habits]
  timer_seconds: 120
- id: leave-spots
  title: No picking
  hint: Leave every spot to heal
  how: Step back from the mirror once your routine is done. If spots are painful or keep coming back, a pharmacist or doctor can help.
  why: Squeezing pushes irritation deeper and makes a mark more likely.
  slots: [night]
- id: cool-bedroom
  title: Keep your bedroom cool
  how: Turn the heating down or air the room before bed, and point fans and heaters away from your face.
  why: Hot, dry air draws water from your skin and makes sleep lighter.
  slots: [night]
  areas: [habits]
- id: hair-off-face
  title: Sleep with your hair back
  how: Tie, wrap or brush your hair loosely away from your face, or cover your pillow with a clean T-shirt.
  why: It keeps hair oil and styling products off your cheeks and forehead.
  slots: [night]
- id: set-out-routine
  title: Set out tomorrow's things
  how: Put your moisturiser and sunscreen next to your toothbrush.
  why: A habit that you can see is much easier to keep.
  slots: [night]
  areas: [habits]
- id: one-good-thing
  title: Note one good thing
  how: Write a line about something that went well today, however small.
  why: Noticing progress keeps you going while slower changes take their time.
  slots: [night]
  areas: [habits]

# One of these falls on the last night of each week.
- id: fresh-pillowcase
  title: Fresh pillowcase
  how: Put on a clean pillowcase, ideally one washed in fragrance-free detergent.
  why: It collects oil, dust and hair products, and your face rests on it all night.
  slots: [night]
  areas: [skin, puffiness]
- id: clean-phone
  title: Wipe your phone
  how: Clean your screen, and any glasses or headphones, as their makers advise.
  why: They carry oil and grime back to your cheeks.
  slots: [night]
  areas: [skin, habits]
- id: fresh-towel
  title: Fresh face towel
  how: Swap your towel and flannel for clean ones, and wash any make-up brushes or sponges.
  why: Damp fabric and bristles gather oil and bacteria.
  slots: [night]
  areas: [skin, habits]
- id: check-products
  title: Check your products
  how: Look at the date on your sunscreen, and throw out anything that has changed colour or smell.
  why: Old products work less well and are more likely to irritate.
  slots: [night]
  areas: [skin, habits]
  first_week: 2
- id: check-desk
  title: Check your desk set-up
  how: Put your screen straight ahead with its top near eye level, and set your chair so that your feet rest flat.
  why: One adjustment saves your neck hours of leaning and twisting.
  slots: [night]
  areas: [jawline, symmetry]
- id: check-pillow
  title: Check your pillow
  how: Lie as you usually do. If your head tips far up or down, try a thinner or thicker pillow.
  why: A well supported neck wakes up less stiff.
  slots: [night]
  areas: [jawline, symmetry, puffiness]
- id: dust-bedside
  title: Dust around your bed
  how: Wipe the surfaces near your pillow with a damp cloth and air the room.
  why: Dust can leave sensitive eyes itchy and puffy in the morning.
  slots: [night]
  areas: [puffiness]
- id: review-week
  title: Look back on your week
  how: Pick the habit that felt best and decide when you will do it next week. Missed days don't matter.
  why: The routine that you enjoy is the one that lasts beyond 30 days.
  slots: [night]
  areas: [habits, jawline, symmetry]
  first_week: 2

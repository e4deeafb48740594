# Done once, on the second night of the week whose track names them.
- id: fresh-pillowcase
  title: Fresh pillowcase
  how: Put on a clean pillowcase, ideally one washed in fragrance-free detergent.
  why: It collects oil, dust and hair products, and your face rests on it all night.
  slots: [night]
- id: clean-phone
  title: Wipe your phone
  how: Clean your screen, and any glasses or headphones, as their makers advise.
  why: They carry oil and grime back to your cheeks.
  slots: [night]
- id: fresh-towel
  title: Fresh face towel
  how: Swap your towel and flannel for clean ones, and wash any make-up brushes or sponges.
  why: Damp fabric and bristles gather oil and bacteria.
  slots: [night]
- id: check-products
  title: Check your products
  how: Look at the date on your sunscreen, and throw out anything that has changed colour or smell.
  why: Old products work less well and are more likely to irritate.
  slots: [night]
- id: review-week
  title: Look back on your week
  how: Pick the habit that felt best and decide when you will do it next week. Missed days don't matter.
  why: The routine that you enjoy is the one that lasts beyond 30 days.
  slots: [night]
- id: ask-pharmacist
  title: Ask a pharmacist about spots
  hint: It's free. Tap for what to say
  how: 'Say: "I have had spots on my face for this long, and I have tried this. What would you suggest, and is there a cheaper or free way to get it?" Tell them your age, any medicines and whether you could be pregnant. See a doctor if spots are deep, painful or leave scars.'
  why: Spots are common and treatable. A pharmacist or school nurse can help without an appointment, and a doctor can prescribe.
  slots: [night]
- id: review-spots
  title: Are your spots easing?
  hint: If not, see a pharmacist or doctor
  how: 'If there are no fewer new spots after eight weeks, say: "I have used this routine for two months and it has not helped. What is the next step?" Go sooner if spots hurt, scar or get you down.'
  why: Prescribed treatments often work where shop ones don't, and early treatment prevents scars.
  slots: [night]
- id: check-marks
  title: Look over your marks
  hint: Show a doctor any that change
  how: In daylight, look for a mark or mole that is new, growing, uneven in colour, itchy or bleeding. Have a doctor check it, and don't try to fade it.
  why: Most marks are harmless, but one that changes needs a doctor's eye.
  slots: [night]
- id: check-fragrance
  title: Check for fragrance
  how: Look for "parfum" or "fragrance" on what touches your face, or paste the label into My shelf. Rest any such product for a week.
  why: Fragrance is a common cause of stinging in dry skin.
  slots: [night]
- id: map-grain
  title: Find how your hair grows
  how: Rub your stubble in each direction. The smoothest one is the grain, and it often turns on the neck.
  why: Shaving against the grain is the commonest cause of razor bumps.
  slots: [night]
- id: fresh-blade
  title: Change or clean your blade
  hint: Every five to seven shaves
  how: Put in a fresh blade, or brush out and wash the head of your trimmer.
  why: A blunt blade tugs at hair and scrapes skin.
  slots: [night]

# A message with none of these words names nothing in the coach's field, so it gets no guessed
# topic. They match by stem, after the synonyms of vocabulary.yaml. Editing them needs no training.

# These name skin, hair, grooming or a part of the app, whatever surrounds them.
care: >-
  skin skincare complexion face forehead cheek cheekbone chin doublechin jaw nose lip eyelid lash brow
  unibrow neck scalp hair haircut hairline fringe curl curly wavy coily braid plait updo bun ponytail
  perm blonde brunette redhead henna dye highlights frizzy dandruff shampoo conditioner hairspray
  hairdresser barber stylist salon straightener curlingiron curler beard shave shaver trimmer
  aftershave goatee sideburn ingrown wax epilator tweezers pluck threading fuzz nail nailpolish
  manicure pedicure cuticle teeth toothpaste floss braces breath deodorant antiperspirant odour sweat
  perfume cologne fragrance scent underarm elbow heel feet bikini decolletage spot blackhead whitehead
  pore comedone comedogenic milia filament sebum bump scar mark freckle pigmentation discoloration
  wrinkle antiageing ageing aging collagen elasticity texture dull glow glowy glowup dewy oily dry
  flaky chapped dehydrated hydrate hydration sensitive irritate sting itchy redness blotchy barrier
  tzone combination shiny puffy darkcircle darkskin keratosis cellulite sunburn tan faketan sunbed
  uv uva uvb sunscreen cleanser moisturiser toner serum essence cream balm gel oil ointment mask scrub
  exfoliate peel soap micellar wipes wash washcloth towel pillowcase shower mist petroleum slugging
  hydrocolloid patchtest product brandname drugstore ingredient label actives acid retinol niacinamide
  vitaminc salicylic glycolic lactic mandelic azelaic hyaluronic benzoyl ceramide peptide bakuchiol
  arbutin tranexamic kojic snail centella squalane glycerin urea zinc sulfur sulfate paraben silicone
  antioxidant ferulic hypochlorous pdrn exosome pha aloe charcoal clay vinegar hazel jojoba rosehip
  shea tallow sudocrem dermaroller microneedling dermaplaning led steam spafacial sonic makeup beauty
  foundation concealer primer powder blush bronzer contour highlighter mascara eyeliner eyeshadow
  lipstick gloss bbcream palette undertone grooming routine faceyoga guasha roller massage lymphatic
  mewing posture symmetry faceshape dimple glasses earring piercing hijab looksmaxxing scan rescan
  selfie score clarity streak checklist task shelf premium subscription aglow

# These often do, but also occur in messages about feelings. They never end a crisis referral.
related: >-
  plan tick untick app account password login profile settings reminder notification trial refund
  cancel price data privacy export offline photo camera mirror exercise workout stretch gym sleep nap
  pillow habit consistent motivation water drink food sugar dairy chocolate salt coffee caffeine
  alcohol smoking vaping supplement vitamin vitamind creatine detox weight eye ear mouth tongue hand
  leg sun winter summer humid weather pollution swim ice gum hat clothes outfit lens potential
  progress improve results stress confident red purging patch razor brush steps lines ratio
  awake sit chat mix layer spa ritual skip

curly-top:
  name: Curly top
  length: short
  features:
    height: The stack of curls
    close_fit: The mid fade
  measurements:
    Top: 6 to 8 cm, when dry
    Sides: No. 2 (6 mm), mid fade
    Trim: Every 3 to 4 weeks
  script: >-
    A mid fade, please, and leave the curls on top. Shape them dry, with no thinning scissors.

curly-fringe:
  name: Curly fringe
  length: short
  features:
    forehead_cover: The fringe of curls
    temple_width: The fullness at the temples
    curves: The rounded outline
  measurements:
    Top: 8 to 10 cm, when dry
    Sides: Low taper
    Trim: Every 5 weeks
  script: >-
    A low taper, please, with the curls falling forward to just above my brows. Keep it full at the
    temples.

curly-bob:
  name: Curly bob
  length: medium
  features:
    jaw_width: The volume at the chin
    curves: The rounded outline
  measurements:
    Length: To the chin, when dry
    Layers: Long and few
    Trim: Every 10 weeks
  script: >-
    A bob at my chin, please. Cut it dry, curl by curl, and keep the fullness low.

curly-shag:
  name: Curly shag
  length: medium
  features:
    height: The lift at the crown
    temple_width: The volume at the temples
    forehead_cover: The curly fringe
  measurements:
    Length: To the shoulders, when dry
    Fringe: At the brows
    Trim: Every 10 weeks
  script: >-
    A curly shag, please, cut dry, with short layers for lift at the crown and a fringe at my brows.

long-curls:
  name: Long curls
  length: long
  features:
    length: The long fall of curls
    jaw_width: The volume below the cheeks
    curves: The soft outline
  measurements:
    Length: Past the shoulders, when dry
    First layer: At the chin
    Trim: Every 12 weeks
  script: >-
    Keep the length, please. Cut it dry, with long layers from my chin down, and don't thin it.

pineapple:
  name: Pineapple updo
  length: long
  features:
    height: The pile of curls
  measurements:
    Length: Shoulders or longer
    Tie: Loose, at the crown
    Trim: Every 12 weeks
  script: >-
    Rounded layers, please, long enough to gather on top of my head with the curls falling forward.

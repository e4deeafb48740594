quiff:
  name: Quiff
  length: short
  features:
    height: The lifted front
  measurements:
    Top: 7 to 10 cm
    Sides: No. 4 (13 mm), tapered
    Trim: Every 4 weeks
  script: >-
    A quiff, please. Leave the front longest so that I can brush it up and back, and taper the
    sides.

textured-crop:
  name: Textured crop
  length: short
  features:
    forehead_cover: The short, choppy fringe
    close_fit: The close taper
  measurements:
    Top: 4 to 5 cm
    Sides: No. 2 (6 mm), tapered
    Trim: Every 3 to 4 weeks
  script: >-
    A textured crop, please. Point-cut the top, bring it forward into a short fringe, and taper the
    sides.

pixie:
  name: Side-swept pixie
  length: short
  features:
    forehead_cover: The sweeping fringe
    temple_width: The layered crown
    curves: The wispy edge
  measurements:
    Top: 8 to 10 cm
    Sides: 3 cm, with scissors
    Trim: Every 5 weeks
  script: >-
    A soft pixie, please, with a long fringe swept to one side. Keep it wispy at the ears and the
    nape.

curtains:
  name: Curtains
  length: medium
  features:
    temple_width: The outward sweep
    forehead_cover: The parted fringe
  measurements:
    Front: To the cheekbones
    Back: To the nape
    Trim: Every 6 to 8 weeks
  script: >-
    Curtains with a middle parting, please. Keep the front at my cheekbones and layer it to fall
    away from my face.

fringed-bob:
  name: Bob with a fringe
  length: medium
  features:
    jaw_width: The chin-length line
    forehead_cover: The full fringe
  measurements:
    Length: To the chin
    Fringe: Just above the brows
    Trim: Every 6 weeks
  script: >-
    A one-length bob at my chin, please, with a full fringe that stops just above my brows.

long-bob:
  name: Long bob
  length: medium
  features:
    length: The below-the-chin cut
    angles: The deep side parting
  measurements:
    Front: To the collarbone
    Back: 2 to 3 cm shorter
    Trim: Every 8 weeks
  script: >-
    A long bob to my collarbone, please, a little longer at the front, with a side parting.

long-layers:
  name: Long layers
  length: long
  features:
    length: The fall of the layers
  measurements:
    Length: Below the shoulders
    First layer: Just below the chin
    Trim: Every 10 to 12 weeks
  script: >-
    Keep the length, please, and add long layers around my face, starting just below my chin.

curtain-fringe:
  name: Curtain fringe
  length: long
  features:
    forehead_cover: The parted fringe
    temple_width: The flick at the temples
    curves: The curved fringe
  measurements:
    Length: Below the shoulders
    Fringe: Brows to cheekbones
    Trim: The fringe, every 5 weeks
  script: >-
    Keep the length, please, and cut a curtain fringe: at my brows in the middle, and down to my
    cheekbones at the sides.

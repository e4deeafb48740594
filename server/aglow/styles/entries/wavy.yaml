brushed-waves:
  name: Brushed-up waves
  length: short
  features:
    height: The wave on top
    close_fit: The close taper
  measurements:
    Top: 8 to 10 cm
    Sides: No. 3 (10 mm), tapered
    Trim: Every 4 weeks
  script: >-
    Taper the sides, please, and leave enough on top for my wave to show when I brush it up.

tousled-fringe:
  name: Tousled fringe
  length: short
  features:
    forehead_cover: The loose fringe
    temple_width: The fullness at the sides
    curves: The loose texture
  measurements:
    Top: 8 to 10 cm
    Sides: 4 cm, with scissors
    Trim: Every 5 to 6 weeks
  script: >-
    A scissor cut, please, with a loose fringe above my brows. Keep some fullness at the sides.

wavy-bob:
  name: Wavy bob
  length: medium
  features:
    jaw_width: The wave at the chin
    curves: The soft wave
  measurements:
    Length: To the chin, when dry
    Layers: Light, at the ends
    Trim: Every 8 weeks
  script: >-
    A bob that sits at my chin when it dries, please, with a side parting and light layers for the
    wave.

wavy-shag:
  name: Shag
  length: medium
  features:
    height: The short crown layer
    temple_width: The layering at the temples
    forehead_cover: The choppy fringe
  measurements:
    Length: To the shoulders
    Crown: 10 to 12 cm
    Trim: Every 8 weeks
  script: >-
    A shoulder-length shag, please, with short layers at the crown and a choppy fringe.

long-waves:
  name: Long waves
  length: long
  features:
    length: The long, loose wave
    curves: The loose wave
    jaw_width: The wave below the cheeks
  measurements:
    Length: Past the shoulders
    First layer: At the jaw
    Trim: Every 12 weeks
  script: >-
    Keep it long, please, with a side parting and soft layers from my jaw down. Don't thin the ends.

half-up-knot:
  name: Half-up knot
  length: long
  features:
    height: The knot at the crown
  measurements:
    Length: Shoulders or longer
    Top: 25 cm or more, to tie
    Trim: Every 12 weeks
  script: >-
    Long layers, please, and keep the top long enough to tie up at the crown.

high-fade:
  name: High fade
  length: short
  features:
    height: The height on top
    close_fit: The close fade
  measurements:
    Top: 3 cm
    Sides: No. 1 (3 mm), faded high
    Trim: Every 2 to 3 weeks
  script: >-
    A high fade, please, from a number 1. Leave 3 cm on top, and line up my natural hairline without
    pushing it back.

short-twists:
  name: Short twists
  length: short
  features:
    forehead_cover: The fringe of twists
    temple_width: The spread at the temples
  measurements:
    Top: 8 to 10 cm
    Sides: Low taper
    Redo: Every 2 to 4 weeks
  script: >-
    Two-strand twists on top, please, about pencil thick and falling forward, with a low taper.

rounded-afro:
  name: Rounded afro
  length: medium
  features:
    temple_width: The even volume
    curves: The round outline
  measurements:
    Length: 10 to 15 cm, picked out
    Shape: Round and even
    Trim: Every 8 weeks
  script: >-
    Shape it into an even, round afro, please. Take off as little as you can, and keep the sides
    full.

high-puff:
  name: High puff
  length: medium
  features:
    height: The puff at the crown
    close_fit: The swept-up shape
  measurements:
    Length: 15 cm or more, stretched
    Tie: A soft band, not tight
    Trim: Every 10 to 12 weeks
  script: >-
    Trim the ends and round the shape, please, so that it sits evenly in a high puff. Go gently on
    my edges.

twist-bob:
  name: Twist bob
  length: medium
  features:
    jaw_width: The chin-length line
  measurements:
    Length: To the chin
    Twists: About 1 cm thick
    Redo: Every 4 to 6 weeks
  script: >-
    Medium two-strand twists that end at my chin, please, with a middle parting and no pull at the
    hairline.

box-braids:
  name: Box braids
  length: long
  features:
    length: The straight fall of the braids
  measurements:
    Length: To the chest
    Partings: 2 cm squares
    Redo: Every 6 to 8 weeks
  script: >-
    Medium knotless box braids to my chest, please. Keep them light and loose at the hairline: they
    shouldn't hurt.

locs:
  name: Locs
  length: long
  features:
    temple_width: The lift at the roots
    jaw_width: The fullness at the jaw
    length: The fall of the locs
  measurements:
    Length: To the shoulders
    Locs: About 1 cm thick
    Retwist: Every 6 to 8 weeks
  script: >-
    A gentle retwist, please. Keep the volume at the roots, and let the locs fall loose to my
    shoulders.

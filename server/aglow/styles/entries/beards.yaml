stubble:
  name: Stubble
  features:
    close_fit: The short, even length
    lightness: The light shadow
  measurements:
    Length: 2 to 3 mm
    Trim: Every 3 days
  script: >-
    Even stubble at about 3 mm, please. Tidy the neck and leave the cheek line natural.

boxed-beard:
  name: Short boxed beard
  features:
    angles: The crisp edge
    close_fit: The close trim
    jaw_width: The squared corner
  measurements:
    Length: No. 3 (10 mm)
    Neckline: Two fingers above the Adam's apple
    Trim: Every week
  script: >-
    A short boxed beard, please: a number 3 all over, with clean cheek lines and square corners.

tapered-beard:
  name: Tapered beard
  features:
    length: The longer chin
  measurements:
    Chin: 4 to 5 cm
    Sides: No. 2 (6 mm)
    Trim: Every 2 to 3 weeks
  script: >-
    Keep the sides short, please, and blend them into more length at the chin.

full-beard:
  name: Full rounded beard
  features:
    jaw_width: The fullness at the sides
    curves: The rounded outline
  measurements:
    Chin: 2 to 3 cm
    Sides: 2 to 3 cm
    Trim: Every 3 weeks
  script: >-
    Keep it full at the sides, please, and round it off without adding length at the chin.

goatee:
  name: Goatee
  features:
    length: The focus on the chin
  measurements:
    Chin: 1 to 1.5 cm
    Cheeks: Shaved
    Trim: Every week
  script: >-
    A goatee joined to the moustache, please, just wider than my mouth, with the cheeks clean.

short-rounded-beard:
  name: Short rounded beard
  features:
    curves: The rounded edge
    close_fit: The short trim
    level_line: The low, level cheek line
  measurements:
    Length: No. 2 (6 mm)
    Neckline: Two fingers above the Adam's apple
    Trim: Every week
  script: >-
    A number 2 all over, please. Take the cheek line low and level, and round off the corners.

moustache:
  name: Full moustache
  features:
    level_line: The wide line above the lip
    close_fit: The shaved jaw
  measurements:
    Length: 1 to 1.5 cm
    Width: Just past the corners of the mouth
    Trim: Every week
  script: >-
    Just the moustache, please. Keep it full and wide, and trim it level with my top lip.

rectangle-frames:
  name: Rectangle frames
  features:
    angles: The straight rim
  measurements:
    Width: As wide as your temples
    Lens height: 30 to 35 mm
  script: >-
    I'd like to try rectangular frames with clear corners, about as wide as my face.

soft-square-frames:
  name: Soft square frames
  features:
    level_line: The deep, bold rim
    angles: The squared rim
  measurements:
    Width: As wide as your temples
    Lens height: 42 to 48 mm
  script: >-
    I'd like to try deep square frames with rounded corners that clear my cheeks when I smile.

round-frames:
  name: Round frames
  features:
    curves: The round rim
    lightness: The thin wire
  measurements:
    Width: As wide as your temples
    Lens height: 42 to 46 mm
  script: >-
    I'd like to try thin, round metal frames, with my eyes at the centre of the lenses.

oval-frames:
  name: Oval frames
  features:
    curves: The oval rim
    lightness: The slim rim
  measurements:
    Width: As wide as your cheekbones
    Lens height: 32 to 38 mm
  script: >-
    I'd like to try slim oval frames, no wider than my cheekbones.

browline-frames:
  name: Browline frames
  features:
    temple_width: The bold top rim
    angles: The straight top rim
  measurements:
    Width: A little wider than your temples
    Lens height: 36 to 42 mm
  script: >-
    I'd like to try browline frames: bold along the top, and thin underneath.

cat-eye-frames:
  name: Cat-eye frames
  features:
    temple_width: The upswept corner
    angles: The pointed corner
  measurements:
    Width: A little wider than your temples
    Lens height: 36 to 42 mm
  script: >-
    I'd like to try cat-eye frames whose corners follow the line of my brows.

aviator-frames:
  name: Aviator frames
  features:
    jaw_width: The low teardrop lens
    level_line: The double bridge
    temple_width: The wide top bar
    lightness: The thin wire
  measurements:
    Width: As wide as your temples
    Lens height: 45 to 50 mm
  script: >-
    I'd like to try thin aviator frames with adjustable nose pads, so that they stay off my cheeks.

rounded-hijab:
  name: Rounded hijab
  features:
    curves: The rounded edge
    jaw_width: The loose drape
  measurements:
    Scarf: About 180 × 70 cm
    Fabric: Jersey or modal
  script: >-
    Wrap it in a soft curve around your face, and leave loose folds under your chin.

peaked-hijab:
  name: Peaked hijab
  features:
    length: The straight fall at the cheeks
    height: The peak at the forehead
  measurements:
    Scarf: About 110 × 110 cm
    Fabric: Chiffon, over an undercap
  script: >-
    Fold it to a soft peak above your forehead, and bring the sides straight down over your cheeks.

high-head-wrap:
  name: High head wrap
  features:
    height: The tall wrap
    close_fit: The open neckline
  measurements:
    Scarf: About 180 × 55 cm
    Fabric: Cotton, lined with satin
  script: >-
    Build the wrap upwards from the crown. Keep the sides close, and not tight at your hairline.

knotted-turban:
  name: Knotted turban
  features:
    forehead_cover: The low knot
    temple_width: The fullness at the sides
    curves: The rounded outline
  measurements:
    Scarf: About 180 × 60 cm
    Fabric: Jersey
  script: >-
    Cross it low on your forehead with a knot at the front, and keep the folds full at the sides.

dastar:
  name: Peaked dastar
  features:
    temple_width: The layering at the sides
    height: The peak
  measurements:
    Cloth: 5 to 7 m
    Fabric: Full voile or rubia
  script: >-
    Tie it with a clean peak at the centre, and even layers at the sides, without pulling at your
    hair.

draped-scarf:
  name: Loosely draped scarf
  features:
    jaw_width: The open drape at the jaw
    lightness: The sheer fabric
  measurements:
    Scarf: About 200 × 90 cm
    Fabric: Chiffon or georgette, over an undercap
  script: >-
    Lay it lightly over your head, let it fall wide at your jaw, and toss one end over your shoulder.

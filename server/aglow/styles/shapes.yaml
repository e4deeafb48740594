oval:
  phrase: an oval face
  description: An oval face is a little longer than it is wide, with a softly rounded jaw.
  aim: keep its even proportions
  makeup: >-
    On an oval face, blend blush from the apples of your cheeks outwards, with a light contour just
    under the cheekbones.
  benefits:
    close_fit: shows off an oval face's even outline
    angles: gives soft features some definition
    length: follows the line of an oval face
    curves: echoes a softly rounded jaw
    height: keeps an oval face open
    temple_width: frames the eyes and keeps the balance

round:
  phrase: a round face
  description: A round face is about as wide as it is long, with full cheeks and a soft jaw.
  aim: add a little length
  makeup: >-
    On a round face, sweep contour diagonally under the cheekbones, and place blush high, angled
    towards your temples.
  benefits:
    height: adds length to a round face
    length: makes a round face look longer
    angles: gives soft curves some definition

square:
  phrase: a square face
  description: >-
    A square face has a forehead, cheekbones and jaw of similar width, with an angular jawline.
  aim: soften the angles or show them off
  makeup: >-
    On a square face, blend contour at the corners of the jaw and forehead, and put blush on the
    apples of your cheeks.
  benefits:
    curves: softens the corners of a square face
    close_fit: shows off a strong jaw
    height: adds length above a strong jaw
    length: carries the eye past the corners of the jaw
    lightness: sits gently on strong features

heart:
  phrase: a heart-shaped face
  description: A heart-shaped face is widest at the forehead and narrows towards the chin.
  aim: balance the forehead and the chin
  makeup: >-
    On a heart-shaped face, blend contour at the temples, and place blush just below the apples of
    your cheeks.
  benefits:
    jaw_width: adds fullness beside a narrower chin
    forehead_cover: softens a wider forehead
    lightness: keeps the top of a heart-shaped face light
    curves: softens the taper to the chin

oblong:
  phrase: a long, oblong face
  description: An oblong face is noticeably longer than it is wide, with fairly straight sides.
  aim: add a little width
  makeup: >-
    On a long, oblong face, blend contour along the hairline and under the chin, and sweep blush
    horizontally.
  benefits:
    forehead_cover: shortens a longer face
    level_line: breaks up the length of the face
    temple_width: adds width to a longer face
    jaw_width: fills out straight sides

diamond:
  phrase: a diamond face
  description: A diamond face is widest at the cheekbones, with a narrower forehead and chin.
  aim: frame the cheekbones
  makeup: >-
    On a diamond face, put blush on the apples of your cheeks and highlighter on the forehead and
    chin; you need very little contour.
  benefits:
    jaw_width: balances wide cheekbones from below
    temple_width: fills out a narrower forehead
    forehead_cover: draws the eye to the cheekbones
    curves: softens high cheekbones

triangle:
  phrase: a triangle face
  description: A triangle face is widest at the jaw, with a narrower forehead.
  aim: add fullness higher up
  makeup: >-
    On a triangle face, blend contour along the sides of the jaw, and place blush high, with
    highlighter at the temples.
  benefits:
    temple_width: balances a wider jaw from above
    height: draws the eye up from the jaw
    close_fit: adds no width at the jaw

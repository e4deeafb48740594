oval:
  description: >-
    An oval face is a little longer than it is wide, with a softly rounded jaw.
  hair: >-
    Most haircuts suit an oval face: long layers, a bob, a textured crop, a side parting or a buzz
    cut. Choose by your hair's texture and how much styling you enjoy. A very heavy fringe can make
    the face look shorter.
  glasses: >-
    Most glasses suit an oval face, including rectangular, round and aviator frames. Pick ones about
    as wide as your cheekbones.
  beard: >-
    Most beard styles suit an oval face. Even stubble or a short, tidy beard keeps its balance.
  brows: >-
    A soft, natural arch suits an oval face, so just tidy the stray brow hairs.
  makeup: >-
    On an oval face, blend blush from the apples of your cheeks outwards, with a light contour just
    under the cheekbones.

round:
  description: >-
    A round face is about as wide as it is long, with full cheeks and a soft jaw.
  hair: >-
    For a round face, a haircut with height or length adds definition: volume on top with shorter
    sides, a quiff, long layers, a long bob or a side parting. Blunt chin-length cuts and full
    fringes emphasise width.
  glasses: >-
    Angular glasses add definition to a round face: try rectangular, square or cat-eye frames,
    slightly wider than your cheeks.
  beard: >-
    For a round face, keep a beard short at the sides and a little longer at the chin, or try a
    goatee, with a crisp neckline.
  brows: >-
    A slightly higher, more angled brow arch lengthens a round face.
  makeup: >-
    On a round face, sweep contour diagonally under the cheekbones, and place blush high, angled
    towards your temples.

square:
  description: >-
    A square face has a forehead, cheekbones and jaw of similar width, with an angular jawline.
  hair: >-
    For a square face, soft layers, waves or a side-swept fringe ease the angles, while a short
    haircut such as a crew cut, fade or textured top shows off the jaw. A blunt jaw-length bob
    emphasises width.
  glasses: >-
    Round or oval glasses with thin frames soften the angles of a square face.
  beard: >-
    On a square face, stubble shows off the jaw, and a beard with short sides and a rounded chin
    softens it.
  brows: >-
    Fuller brows with a soft, curved arch balance a square face.
  makeup: >-
    On a square face, blend contour at the corners of the jaw and forehead, and put blush on the
    apples of your cheeks.

heart:
  description: >-
    A heart-shaped face is widest at the forehead and narrows towards the chin.
  hair: >-
    For a heart-shaped face, a haircut with fullness near the jaw adds balance: a chin-length bob,
    layers from the chin down, or a medium textured cut. A side-swept or curtain fringe softens the
    forehead.
  glasses: >-
    Light, rimless, round or bottom-heavy frames balance a heart-shaped face better than top-heavy
    glasses.
  beard: >-
    A fuller beard around the chin and jaw adds width that balances a heart-shaped face.
  brows: >-
    Softly rounded brows with a low arch suit a heart-shaped face.
  makeup: >-
    On a heart-shaped face, blend contour at the temples, and place blush just below the apples of
    your cheeks.

oblong:
  description: >-
    An oblong face is noticeably longer than it is wide, with fairly straight sides.
  hair: >-
    For a long, oblong face, choose a haircut that adds width: a fringe or curtain bangs, waves,
    shoulder-length layers, or a classic cut with some length at the sides. Lots of height on top
    adds length.
  glasses: >-
    Deep or oversized frames, such as large square, round or aviator glasses, balance a long, oblong
    face.
  beard: >-
    For a long, oblong face, keep a beard fuller at the sides and short at the chin. A moustache
    also breaks up the length.
  brows: >-
    Straighter brows with a low arch balance a long, oblong face.
  makeup: >-
    On a long, oblong face, blend contour along the hairline and under the chin, and sweep blush
    horizontally.

diamond:
  description: >-
    A diamond face is widest at the cheekbones, with a narrower forehead and chin.
  hair: >-
    For a diamond face, a haircut with fullness at the forehead or chin adds balance: a textured or
    side-swept fringe, a chin-length bob, or soft layers. Very short sides emphasise the cheekbones.
  glasses: >-
    Oval, cat-eye or browline frames are the glasses that best complement a diamond face.
  beard: >-
    On a diamond face, keep a beard short on the cheeks and fuller at the chin and jaw.
  brows: >-
    Gently curved brows soften the angles of a diamond face.
  makeup: >-
    On a diamond face, put blush on the apples of your cheeks and highlighter on the forehead and
    chin; you need very little contour.

triangle:
  description: >-
    A triangle face is widest at the jaw, with a narrower forehead.
  hair: >-
    For a triangle face, a haircut with volume at the crown and temples adds balance: short layers,
    a side-swept fringe, or a textured top with fuller sides. Cuts that end at the jaw emphasise its
    width.
  glasses: >-
    Browline, cat-eye or aviator frames add width at the top, so those glasses balance a triangle
    face.
  beard: >-
    Stubble or a short beard with closely trimmed sides suits a triangle face.
  brows: >-
    Slightly longer, fuller brows with a soft arch balance a triangle face.
  makeup: >-
    On a triangle face, blend contour along the sides of the jaw, and place blush high, with
    highlighter at the temples.

"""Indices into the face mesh. Left and right are the photo's."""

from aglow.analysis.schemas import SkinZoneName

# fmt: off
FACE_OUTLINE = [
    10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377,
    152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
]
JAW_LINE = [132, 58, 172, 136, 150, 149, 176, 148, 152, 377, 400, 378, 379, 365, 397, 288, 361]
# A band just inside the jaw line.
JAW_BAND = [
    138, 135, 169, 170, 140, 171, 175, 396, 369, 395, 394, 364, 367,
    416, 434, 430, 431, 262, 428, 199, 208, 32, 211, 210, 214, 192,
]
MIDLINE = [10, 9, 168, 2, 17, 152]
LEFT_EYE_CORNERS = [33, 133]
RIGHT_EYE_CORNERS = [263, 362]
LIP_CENTRES = [13, 14]
NOSE_BRIDGE = 168
CHIN_TIP = 152
# These are on the left side; Face.mirror_indices gives each one's counterpart.
BROW = 105
OUTER_EYE_CORNER = 33
NOSTRIL = 129
MOUTH_CORNER = 61
TEMPLE = 127
CHEEKBONE = 234
JAW_ANGLE = 172

SKIN_ZONES = {
    SkinZoneName.FOREHEAD: [10, 109, 67, 104, 105, 66, 107, 9, 336, 296, 334, 333, 297, 338],
    SkinZoneName.LEFT_CHEEK: [116, 111, 117, 118, 119, 100, 142, 203, 206, 216, 214, 192, 147, 123],
    SkinZoneName.RIGHT_CHEEK: [
        345, 340, 346, 347, 348, 329, 371, 423, 426, 436, 434, 416, 376, 352,
    ],
    SkinZoneName.NOSE: [6, 122, 174, 198, 134, 45, 4, 275, 363, 420, 399, 351],
    SkinZoneName.CHIN: [
        18, 83, 182, 204, 211, 170, 140, 171, 175, 396, 369, 395, 431, 424, 406, 313,
    ],
}
UPPER_CHEEKS = ([117, 118, 119, 100, 36, 205, 50], [346, 347, 348, 329, 266, 425, 280])
# Neither a beard nor a fringe reaches these.
BARE_SKIN = (*UPPER_CHEEKS, SKIN_ZONES[SkinZoneName.NOSE])
# fmt: on

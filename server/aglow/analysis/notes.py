"""The wording of improvements. No note names a side, because selfies may be mirrored."""

from aglow.analysis.schemas import SkinZoneName
from aglow.analysis.symmetry import FacePart
from aglow.core.profile_types import SkinType

ZONE_NAMES = {
    SkinZoneName.FOREHEAD: "forehead",
    SkinZoneName.LEFT_CHEEK: "cheeks",
    SkinZoneName.RIGHT_CHEEK: "cheeks",
    SkinZoneName.NOSE: "nose",
    SkinZoneName.CHIN: "chin",
}

MARKS = "We saw some small spots or marks, mostly on your {zone}. That's very common. {tip}"
MARKS_TIPS = {
    SkinType.DRY: "A creamy cleanser and a rich moisturiser help them settle.",
    SkinType.OILY: "A gentle gel cleanser twice a day and an oil-free moisturiser can help.",
    SkinType.COMBINATION: "Cleanse gently twice a day, and use a light moisturiser.",
    SkinType.NORMAL: "Gentle cleansing and daily sunscreen help them fade.",
    SkinType.UNSURE: "Start simple: a gentle cleanser, moisturiser and daily sunscreen.",
}
UNEVEN_TONE = "We saw a little redness or unevenness around your {zone}. {tip}"
UNEVEN_TONE_TIPS = {
    SkinType.DRY: "Lukewarm water and a rich, fragrance-free moisturiser help skin stay calm.",
    SkinType.OILY: "Skip harsh scrubs, and wear a light, oil-free sunscreen every day.",
    SkinType.COMBINATION: "Fragrance-free products and a light daily sunscreen keep skin calm.",
    SkinType.NORMAL: "Lukewarm water and daily sunscreen help skin stay calm.",
    SkinType.UNSURE: "Fragrance-free products and daily sunscreen suit most skin.",
}
CLEAR_SKIN = "Your skin looks calm and even in this photo. {tip}"
CLEAR_SKIN_TIPS = {
    SkinType.DRY: "A rich moisturiser and daily sunscreen help keep it that way.",
    SkinType.OILY: "A gel cleanser and an oil-free sunscreen help keep it that way.",
    SkinType.COMBINATION: "A light moisturiser and daily sunscreen help keep it that way.",
    SkinType.NORMAL: "Gentle cleansing and daily sunscreen help keep it that way.",
    SkinType.UNSURE: "A gentle cleanser, moisturiser and sunscreen help keep it that way.",
}

PUFFY_EYES = (
    "We saw a little puffiness under your eyes, which often comes and goes. "
    "A cool compress in the morning and regular sleep can ease it."
)
SHADOWED_EYES = (
    "We saw some shadow under your eyes. Lighting and family traits play a big part, "
    "and regular sleep can help you look rested."
)
RESTED_EYES = (
    "The area under your eyes looks rested in this photo. A regular bedtime helps keep it that way."
)

SOFT_JAWLINE = "Your jaw has a broader or softer line between your ears and chin."
TAPERED_JAWLINE = "Your jaw tapers clearly from your cheekbones to your chin."
JAWLINE_TIP = "Bone sets most of its shape; upright posture and a relaxed jaw show it at its best."

ASYMMETRY = {
    FacePart.EYES: "Your eyes differ very slightly, as nearly everyone's do.",
    FacePart.BROWS: "One brow sits a touch higher than the other, which is very common.",
    FacePart.MOUTH: "One side of your mouth rests a touch higher, which is very common.",
    FacePart.LOWER_FACE: "Your nose and chin sit a touch off centre, which is very common.",
}
BALANCED_FACE = "The two sides of your face look well balanced."
SYMMETRY_TIP = "Gentle face yoga can help you relax both sides evenly."

STILL_GROWING_TIP = (
    "Your face is still growing, so this will keep changing. Easy posture and a relaxed face are "
    "all you need."
)

ADULT_HABITS = (
    "Small daily habits add up: 7 to 9 hours of sleep, water through the day "
    "and a little time outdoors."
)
MINOR_HABITS = (
    "Small daily habits add up: 8 to 10 hours of sleep, a clean pillowcase "
    "and a little time outdoors."
)

"""The wording of findings and improvements. None names a side, as selfies may be mirrored."""

from aglow.analysis.schemas import MarkKind, SkinZoneName
from aglow.analysis.symmetry import FacePart
from aglow.core.profile_types import SkinType

ZONE_NAMES = {
    SkinZoneName.FOREHEAD: "forehead",
    SkinZoneName.LEFT_CHEEK: "cheeks",
    SkinZoneName.RIGHT_CHEEK: "cheeks",
    SkinZoneName.NOSE: "nose",
    SkinZoneName.CHIN: "chin",
}

MARK_NAMES = {MarkKind.RED_SPOT: "red spot", MarkKind.DARK_MARK: "dark mark"}

CLEAR_SKIN = "Your skin looks calm and even."
CLEAR_AREAS = "Clear skin on your {areas}."
RESTED_EYES = "Your eyes look rested."

SKIN_FINDING = "We saw {finding}. {tip}"
PHARMACIST_TIP = (
    "That's very common and nothing you did wrong. A pharmacist can suggest what helps, "
    "with no appointment."
)
WIDE_REDNESS_TIP = "Blusher or a passing flush looks the same. If it stays, a pharmacist can help."
DARK_MARK_TIP = (
    "Moles and freckles show up too, and need no fixing. Daily sunscreen helps other marks fade "
    "over a few months."
)
RED_SPOT_TIPS = {
    SkinType.DRY: "A creamy cleanser and a rich moisturiser help them settle.",
    SkinType.OILY: "A gentle gel cleanser twice a day and an oil-free moisturiser can help.",
    SkinType.COMBINATION: "Cleanse gently twice a day, and use a light moisturiser.",
    SkinType.NORMAL: "Gentle cleansing and daily sunscreen help them fade.",
    SkinType.UNSURE: "Start simple: a gentle cleanser, moisturiser and daily sunscreen.",
}
REDNESS_TIPS = {
    SkinType.DRY: "Lukewarm water and a rich, fragrance-free moisturiser help skin stay calm.",
    SkinType.OILY: "Skip harsh scrubs, and wear a light, oil-free sunscreen every day.",
    SkinType.COMBINATION: "Fragrance-free products and a light daily sunscreen keep skin calm.",
    SkinType.NORMAL: "Lukewarm water and daily sunscreen help skin stay calm.",
    SkinType.UNSURE: "Fragrance-free products and daily sunscreen suit most skin.",
}
SKIN_UPKEEP_NOTES = {
    SkinType.DRY: "Keep your skin comfortable with a creamy cleanser and a rich moisturiser.",
    SkinType.OILY: "Keep your skin balanced with a gel cleanser and an oil-free moisturiser.",
    SkinType.COMBINATION: "Keep your skin balanced with a gentle cleanser and a light moisturiser.",
    SkinType.NORMAL: "Keep your skin calm with gentle cleansing and a daily moisturiser.",
    SkinType.UNSURE: "Keep it simple: a gentle cleanser and a moisturiser suit most skin.",
}

PUFFY_EYES = (
    "We saw a little puffiness under your eyes, which often comes and goes. "
    "A cool compress in the morning and regular sleep can ease it."
)
SHADOWED_EYES = (
    "We saw some shadow under your eyes. Lighting and family traits play a big part, "
    "and regular sleep can help you look rested."
)
EYE_UPKEEP = "A regular bedtime and a cool rinse in the morning help keep puffiness away."

SOFT_JAWLINE = "Your jaw has a softer curve between your ears and chin."
DEFINED_JAWLINE = "Your jaw runs in a clear line from your ears to your chin."
BEARD_JAWLINE = "Your beard hides your jaw, so we measured its outline."
BEARD_TIP = "A tidy neckline and shorter sides make that line look sharper."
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
SUN_HABIT = "Sunscreen every morning, on cloudy days too, does the most for every skin tone."

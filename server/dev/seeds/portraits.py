"""The drawn portrait, with painted blemishes that fade from one scan to the next."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

from dev.settings import SERVER_DIRECTORY

PORTRAIT_FILE = SERVER_DIRECTORY / "dev" / "assets" / "portrait.jpg"
# The forehead and both cheeks, as (left, top, right, bottom) in the portrait's pixels.
SKIN_AREAS = ((315, 315, 455, 370), (245, 515, 320, 600), (448, 515, 523, 600))
BLEMISH_COLOR = (176, 74, 66)
MAX_BLEMISH_COUNT = 24
MAX_OPACITY = 95


def paint_portrait(severity: float) -> bytes:
    """Return a JPEG with no blemish at `severity` 0 and all at 1, in fixed positions."""
    portrait = Image.open(PORTRAIT_FILE)
    mask = Image.new("L", portrait.size)
    drawing = ImageDraw.Draw(mask)
    random = Random(0)
    for index in range(round(MAX_BLEMISH_COUNT * severity)):
        left, top, right, bottom = SKIN_AREAS[index % len(SKIN_AREAS)]
        centre = (random.uniform(left, right), random.uniform(top, bottom))
        drawing.circle(centre, random.uniform(3, 6), round(MAX_OPACITY * (1 + severity) / 2))
    portrait.paste(BLEMISH_COLOR, mask=mask.filter(ImageFilter.GaussianBlur(2)))
    output = BytesIO()
    portrait.save(output, "JPEG", quality=90)
    return output.getvalue()

"""Turn an uploaded photo into the upright sRGB JPEG that is stored and analysed."""

from enum import StrEnum
from io import BytesIO
from tempfile import TemporaryFile

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.ExifTags import Base

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_PIXELS = 60_000_000
# Pillow decodes a WebP whole, into several buffers of 4 bytes a pixel.
MAX_WEBP_PIXELS = 16_000_000
# A longer side, even of a thin image, makes one strip or the row index hundreds of megabytes.
MAX_PHOTO_SIDE = 20_000
MAX_STORED_SIDE = 1024
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")  # Pillow's JPEG reader also opens MPO.
# Pillow cannot identify a JPEG or PNG that ends within its header.
SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG")
JPEG_QUALITY = 92
ROWS_PER_STRIP = 64
SRGB_PROFILE = ImageCms.createProfile("sRGB")


class PhotoErrorCode(StrEnum):
    EMPTY = "photo_empty"
    CORRUPT = "photo_corrupt"
    TOO_LARGE = "photo_too_large"
    TOO_MANY_PIXELS = "photo_too_many_pixels"
    UNSUPPORTED_FORMAT = "photo_unsupported_format"


ERROR_MESSAGES = {
    PhotoErrorCode.EMPTY: "photo has 0 bytes",
    PhotoErrorCode.CORRUPT: "photo is truncated or corrupt",
    PhotoErrorCode.TOO_LARGE: f"photo exceeds {MAX_PHOTO_BYTES // 2**20} MB",
    PhotoErrorCode.TOO_MANY_PIXELS: (
        f"photo exceeds {MAX_PHOTO_PIXELS // 10**6} megapixels "
        f"({MAX_WEBP_PIXELS // 10**6} as WebP) or {MAX_PHOTO_SIDE} pixels a side"
    ),
    PhotoErrorCode.UNSUPPORTED_FORMAT: "photo is not a JPEG, PNG or WebP image",
}


class InvalidPhotoError(Exception):
    def __init__(self, code: PhotoErrorCode) -> None:
        super().__init__(ERROR_MESSAGES[code])
        self.code = code


def normalise_photo(data: bytes) -> bytes:
    """Return an upright sRGB JPEG of at most MAX_STORED_SIDE pixels a side, without metadata.

    Raises InvalidPhotoError.
    """
    if not data:
        raise InvalidPhotoError(PhotoErrorCode.EMPTY)
    if len(data) > MAX_PHOTO_BYTES:
        raise InvalidPhotoError(PhotoErrorCode.TOO_LARGE)
    try:
        image = decode_photo(data)
    except UnidentifiedImageError as error:
        if data.startswith(SIGNATURES):
            raise InvalidPhotoError(PhotoErrorCode.CORRUPT) from error
        raise InvalidPhotoError(PhotoErrorCode.UNSUPPORTED_FORMAT) from error
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(PhotoErrorCode.TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(PhotoErrorCode.CORRUPT) from error
    image.info.clear()
    return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow releases the GIL while it encodes to a file, but not to a BytesIO.
    with TemporaryFile() as output:
        # Skin is measured from colour, so chroma keeps its full resolution.
        image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
        output.seek(0)
        return output.read()


def decode_photo(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as source:
        max_pixels = MAX_WEBP_PIXELS if source.format == "WEBP" else MAX_PHOTO_PIXELS
        if source.width * source.height > max_pixels or max(source.size) > MAX_PHOTO_SIDE:
            raise InvalidPhotoError(PhotoErrorCode.TOO_MANY_PIXELS)
        scale = min(1.0, MAX_STORED_SIDE / max(source.size))
        stored_size = (max(1, round(source.width * scale)), max(1, round(source.height * scale)))
        source.draft(None, stored_size)
        image = reduce_in_strips(source).resize(stored_size, Image.Resampling.LANCZOS)
        # exif_transpose rewrites the whole EXIF block, and fails on any tag of an unexpected type.
        image.info = {"icc_profile": source.info.get("icc_profile")}
        image.getexif()[Base.Orientation] = source.getexif().get(Base.Orientation)
    ImageOps.exif_transpose(image, in_place=True)
    return convert_to_srgb(image)


def reduce_in_strips(source: Image.Image) -> Image.Image:
    """Flatten and shrink by a whole factor, without making a second full-size copy."""
    factor = max(1, max(source.size) // (2 * MAX_STORED_SIDE))
    if factor == 1 and source.mode == "RGB" and not source.has_transparency_data:
        return source
    reduced_size = (-(-source.width // factor), -(-source.height // factor))
    reduced = Image.new("CMYK" if source.mode == "CMYK" else "RGB", reduced_size)
    strip_height = ROWS_PER_STRIP * factor
    for top in range(0, source.height, strip_height):
        strip = source.crop((0, top, source.width, min(top + strip_height, source.height)))
        reduced.paste(flatten_image(strip).reduce(factor), (0, top // factor))
    return reduced


def flatten_image(image: Image.Image) -> Image.Image:
    """Return opaque 8-bit RGB or CMYK pixels; transparent pixels become white."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("RGB")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.get("icc_profile")
    if not profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(profile), SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Image viewers also ignore a profile that is damaged or describes another colour space.
        return image.convert("RGB")
    return transform.apply(image)

import struct
import subprocess
import sys
import zlib
from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageCms

from aglow.analysis.photo import InvalidPhotoError, normalise_photo
from dev.settings import SERVER_DIRECTORY
from tests.support.scans import create_blank_image

MEMORY_CAP_KILOBYTES = 100 * 1024
# Prints the error code and the peak resident memory in kilobytes.
MEASURING_PROGRAM = r"""
import pathlib, re, sys
from aglow.analysis.photo import InvalidPhotoError, normalise_photo
try:
    normalise_photo(sys.stdin.buffer.read())
except InvalidPhotoError as error:
    status = pathlib.Path("/proc/self/status").read_text()
    print(error.code, re.search(r"VmHWM:\s*(\d+)", status)[1])
"""


def create_png_declaring(width, height):
    png = create_blank_image("PNG", (8, 8))
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def create_jpeg_declaring(width, height):
    jpeg = create_blank_image("JPEG", (8, 8))
    size_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:size_offset] + struct.pack(">HH", height, width) + jpeg[size_offset + 4 :]


def create_webp_declaring(width, height):
    webp = create_blank_image("WEBP", (8, 8))
    return webp[:26] + struct.pack("<HH", width, height) + webp[30:]


def create_image_with_metadata(image_format):
    exif = Image.Exif()
    exif.update({0x010F: "Camera", 0x0112: 6, 0x011A: 72.0, 0x8769: {0x829A: 0.01}})
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    output = BytesIO()
    Image.new("RGB", (16, 24), "tan").save(output, image_format, exif=exif, icc_profile=profile)
    return output.getvalue()


@pytest.mark.skipif(sys.platform != "linux", reason="reads the peak memory from /proc")
@pytest.mark.parametrize(
    ("create_photo", "size"),
    [
        (create_png_declaring, (8_000, 8_000)),
        (create_png_declaring, (100_000, 100_000)),
        (create_png_declaring, (59_000_000, 1)),
        (create_png_declaring, (1, 59_000_000)),
        (create_jpeg_declaring, (65_000, 65_000)),
        (create_webp_declaring, (4000, 4001)),
        (create_webp_declaring, (16_383, 16_383)),
    ],
)
def test_huge_dimensions_are_refused_under_the_memory_cap(create_photo, size):
    output = subprocess.check_output(
        [sys.executable, "-c", MEASURING_PROGRAM], input=create_photo(*size), cwd=SERVER_DIRECTORY
    )

    error_code, peak_kilobytes = output.decode().split()
    assert error_code == "photo_too_many_pixels"
    assert int(peak_kilobytes) < MEMORY_CAP_KILOBYTES


def test_photo_with_a_mistyped_exif_tag_is_still_turned_upright():
    text_tag, numeric_tag = b"\x01\x0f\x00\x02", b"\x01\x00\x00\x02"
    photo = create_image_with_metadata("JPEG").replace(text_tag, numeric_tag)

    assert Image.open(BytesIO(normalise_photo(photo))).size == (24, 16)


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=300)
@given(random=st.randoms(use_true_random=True))
def test_damaged_photo_is_decoded_or_refused(image_format, random):
    photo = bytearray(create_image_with_metadata(image_format))
    for _ in range(random.randint(1, 8)):
        photo[random.randrange(len(photo))] = random.choice([0, 1, 2, 5, 7, 11, 127, 255])

    with suppress(InvalidPhotoError):
        assert Image.open(BytesIO(normalise_photo(bytes(photo)))).format == "JPEG"

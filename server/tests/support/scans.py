from datetime import UTC, datetime
from io import BytesIO

from PIL import Image

from dev.settings import SERVER_DIRECTORY

PORTRAIT_JPEG = (SERVER_DIRECTORY / "dev" / "assets" / "portrait.jpg").read_bytes()
DISTANT_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


def create_blank_image(image_format="JPEG", size=(640, 800)):
    output = BytesIO()
    Image.new("RGB", size, (190, 185, 175)).save(output, image_format)
    return output.getvalue()


def upload_photo(client, member, photo=PORTRAIT_JPEG, scan_id=None):
    return client.post(
        "/scans",
        headers=member.headers,
        files={"photo": ("selfie.jpg", photo, "image/jpeg")},
        data={"id": str(scan_id)} if scan_id else None,
    )


def get_scan(client, member, scan_id):
    return client.get(f"/scans/{scan_id}", headers=member.headers).json()


def get_scans_left(client, member):
    return client.get("/me/usage", headers=member.headers).json()["scansLeft"]

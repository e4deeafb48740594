"""What the S3 adapter sends, as a loopback server receives it."""

from aglow.core.storage import S3PhotoStore
from dev.processes import HOST
from tests.support.tcp import serve_tcp


def test_upload_carries_no_optional_checksum():
    header_lines = []

    def accept_request(handler):
        while line := handler.rfile.readline().strip():
            header_lines.append(line.decode().lower())
        handler.wfile.write(b"HTTP/1.1 200 OK\r\nContent-Length: 0\r\n\r\n")

    with serve_tcp(accept_request) as port:
        store = S3PhotoStore(
            endpoint_url=f"http://{HOST}:{port}",
            public_endpoint_url=f"http://{HOST}:{port}",
            region="us-east-1",
            bucket="photos",
            access_key_id="test",
            secret_access_key="test",
        )
        store.put("photo.jpg", b"")

    assert header_lines[0].startswith("put /photos/photo.jpg")
    assert [line for line in header_lines if "checksum" in line] == []

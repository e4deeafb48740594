"""google-auth's transport interface on httpx, for which the library has no implementation."""

from collections.abc import Mapping
from dataclasses import dataclass

import httpx


@dataclass(frozen=True)
class TransportResponse:
    status: int
    headers: Mapping[str, str]
    data: bytes


@dataclass(frozen=True)
class HttpxTransport:
    client: httpx.Client

    def __call__(
        self, url: str, method: str, headers: Mapping[str, str], body: bytes
    ) -> TransportResponse:
        response = self.client.request(method, url, headers=headers, content=body)
        return TransportResponse(response.status_code, response.headers, response.content)

"""The client's network address, as the subject of per-address rate limits."""

from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    # Uvicorn takes this from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]

"""Lets the preview show the newest mailed code."""

import re

from fastapi import APIRouter

from dev.mailer import PrintingMailer


def create_mail_router(mailer: PrintingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev/mail", include_in_schema=False)

    @router.get("/{recipient}")
    def get_newest_code(recipient: str) -> dict[str, str | None]:
        match = re.search(r"code is (\d+)", mailer.read_newest_mail(recipient.strip().lower()))
        return {"code": match[1] if match else None}

    return router

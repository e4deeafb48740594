"""The public web pages that the app and the store listings link to."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates

from aglow.runtime.api_context import ApiContext, Context

PACKAGE_DIRECTORY = Path(__file__).parent
NAVIGATION_LINKS = (
    ("/privacy", "Privacy"),
    ("/terms", "Terms"),
    ("/delete-account", "Delete account"),
)
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
}

templates = Jinja2Templates(PACKAGE_DIRECTORY / "templates")
static_files = StaticFiles(directory=PACKAGE_DIRECTORY / "static")
router = APIRouter(include_in_schema=False)


def render_page(
    request: Request, context: ApiContext, name: str, status_code: int = 200, **values: str
) -> Response:
    settings = context.dependencies.settings
    layout_values = {
        "links": NAVIGATION_LINKS,
        "status_code": status_code,
        "operator_name": settings.operator_name,
        "operator_email": settings.operator_email,
    }
    return templates.TemplateResponse(
        request, name, layout_values | values, status_code, PAGE_HEADERS
    )


@router.get("/privacy")
async def show_privacy_notice(request: Request, context: Context) -> Response:
    return render_page(request, context, "privacy.html")


@router.get("/terms")
async def show_terms(request: Request, context: Context) -> Response:
    return render_page(request, context, "terms.html")

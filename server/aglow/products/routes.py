from fastapi import APIRouter

from aglow.accounts.authentication import CurrentUser, LockedUser
from aglow.core.schemas import Page
from aglow.ingredients.findings import get_findings
from aglow.ingredients.labels import read_label
from aglow.products.schemas import (
    IngredientMatch,
    LabelCheckRequest,
    LabelCheckResponse,
    LabelFinding,
    ProductChangeResult,
    ProductResponse,
    ProductSyncRequest,
    ProductSyncResponse,
)
from aglow.products.service import apply_change, get_shelf, load_product_responses
from aglow.runtime.api_context import DatabaseSession

router = APIRouter(tags=["products"])


@router.get("/products")
async def list_products(user: CurrentUser, session: DatabaseSession) -> Page[ProductResponse]:
    return Page(items=await load_product_responses(session, user), next_cursor=None)


@router.post("/products/sync")
async def sync_products(
    body: ProductSyncRequest, user: LockedUser, session: DatabaseSession
) -> ProductSyncResponse:
    results = [
        ProductChangeResult(
            change_id=change.change_id, status=await apply_change(session, user, change)
        )
        for change in body.changes
    ]
    return ProductSyncResponse(
        results=results, products=await load_product_responses(session, user)
    )


@router.post("/ingredients/check")
async def check_label(
    body: LabelCheckRequest, user: CurrentUser, session: DatabaseSession
) -> LabelCheckResponse:
    shelf = [item for item in await get_shelf(session, user.id) if item.id != body.product_id]
    label = read_label(body.text)
    findings = get_findings(label, user, shelf, body.type, body.name or "")
    return LabelCheckResponse(
        matches=[IngredientMatch.model_validate(match) for match in label.matches],
        unknown=list(label.unknown),
        findings=[LabelFinding.model_validate(finding) for finding in findings],
    )

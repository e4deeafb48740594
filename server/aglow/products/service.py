"""Reading and changing a user's shelf."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from aglow.accounts.models import User
from aglow.core.clock import clamp_change_time
from aglow.ingredients.actives import Active
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.shelf import SLOTS, ShelfItem, get_product_actives
from aglow.products.models import Product
from aglow.products.schemas import (
    MAX_PRODUCT_COUNT,
    ProductChange,
    ProductChangeStatus,
    ProductFields,
    ProductResponse,
)

SELECT_PRODUCTS = (
    select(Product)
    .filter_by(user_id=bindparam("user_id"), is_removed=False)
    .order_by(Product.created_at.desc(), Product.id)
)
SELECT_SHELF = SELECT_PRODUCTS.options(defer(Product.label))


def create_shelf_item(product: Product) -> ShelfItem:
    return ShelfItem(
        id=product.id,
        name=product.name,
        type=ProductType(product.type),
        slots=frozenset(slot for slot in SLOTS if slot in product.slots),
        actives=frozenset(map(Active, product.actives)),
    )


async def get_shelf(session: AsyncSession, user_id: UUID) -> list[ShelfItem]:
    """Return the user's products, newest first."""
    products = await session.scalars(SELECT_SHELF, {"user_id": user_id})
    return [create_shelf_item(product) for product in products]


async def load_product_responses(session: AsyncSession, user: User) -> list[ProductResponse]:
    return [
        ProductResponse(
            id=product.id,
            is_paused=not create_shelf_item(product).is_allowed(user),
            **ProductFields.model_validate(product).model_dump(by_alias=False),
        )
        for product in await session.scalars(SELECT_PRODUCTS, {"user_id": user.id})
    ]


async def apply_change(
    session: AsyncSession, user: User, change: ProductChange
) -> ProductChangeStatus:
    """Apply `change` unless a later one is stored. The caller holds the user's row lock."""
    changed_at = clamp_change_time(change.changed_at)
    product = await session.get(Product, (user.id, change.product_id))
    if product and product.change_id == change.change_id:
        return ProductChangeStatus.DUPLICATE
    if product and product.changed_at > changed_at:
        return ProductChangeStatus.SUPERSEDED
    is_addition = change.fields is not None and (product is None or product.is_removed)
    if is_addition and await count_products(session, user.id) >= MAX_PRODUCT_COUNT:
        return ProductChangeStatus.SHELF_FULL

    product = product or Product(user_id=user.id, id=change.product_id, created_at=changed_at)
    product.change_id = change.change_id
    product.changed_at = changed_at
    set_fields(product, change.fields)
    session.add(product)
    await session.flush()
    return ProductChangeStatus.APPLIED


async def count_products(session: AsyncSession, user_id: UUID) -> int:
    query = select(func.count()).select_from(Product).filter_by(user_id=user_id, is_removed=False)
    return (await session.execute(query)).scalar_one()


def set_fields(product: Product, fields: ProductFields | None) -> None:
    product.is_removed = fields is None
    fields = fields or ProductFields.model_construct(
        name="", type=ProductType.OTHER, label="", slots=[]
    )
    product.name = fields.name
    product.type = fields.type
    product.label = fields.label
    product.slots = [slot for slot in SLOTS if slot in fields.slots]
    product.actives = sorted(get_product_actives(fields.label, fields.name, fields.type))

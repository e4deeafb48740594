from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from aglow.core.schemas import STORABLE_TEXT, ApiModel
from aglow.ingredients.catalogue import Group
from aglow.ingredients.findings import FindingLevel
from aglow.ingredients.labels import MAX_LABEL_LENGTH
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.shelf import Slot

MAX_PRODUCT_COUNT = 40
MAX_PRODUCT_NAME_LENGTH = 60
MAX_CHANGE_COUNT = 10

ProductName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PRODUCT_NAME_LENGTH),
    STORABLE_TEXT,
]
LabelText = Annotated[str, StringConstraints(max_length=MAX_LABEL_LENGTH), STORABLE_TEXT]


class ProductFields(ApiModel):
    name: ProductName
    type: ProductType
    label: LabelText
    slots: list[Slot] = Field(max_length=2, description="Empty keeps it off the routine.")


class ProductResponse(ProductFields):
    id: UUID
    is_paused: bool = Field(description="Whether the care profile keeps it off the routine.")


class ProductChange(ApiModel):
    change_id: UUID
    product_id: UUID
    changed_at: AwareDatetime
    fields: ProductFields | None = Field(description="Null removes the product.")


class ProductSyncRequest(ApiModel):
    changes: list[ProductChange] = Field(max_length=MAX_CHANGE_COUNT)


class ProductChangeStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    SUPERSEDED = "superseded"
    SHELF_FULL = "shelf_full"


class ProductChangeResult(ApiModel):
    change_id: UUID
    status: ProductChangeStatus


class ProductSyncResponse(ApiModel):
    results: list[ProductChangeResult]
    products: list[ProductResponse] = Field(description="The whole shelf after the changes.")


class LabelCheckRequest(ApiModel):
    text: LabelText
    name: ProductName | None = None
    type: ProductType | None = Field(None, description="Null reads the label as a leave-on's.")
    product_id: UUID | None = Field(None, description="The shelf product that has this label.")


class IngredientMatch(ApiModel):
    name: str
    groups: list[Group]


class LabelFinding(ApiModel):
    level: FindingLevel
    title: str
    text: str


class LabelCheckResponse(ApiModel):
    matches: list[IngredientMatch]
    unknown: list[str]
    findings: list[LabelFinding] = Field(description="For this member, most important first.")

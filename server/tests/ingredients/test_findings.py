from uuid import uuid4

import pytest

from aglow.ingredients.actives import Active
from aglow.ingredients.findings import FindingLevel, get_findings
from aglow.ingredients.labels import read_label
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.rules import CareProfile
from aglow.ingredients.shelf import ShelfItem, get_product_actives

ADULT = CareProfile(is_minor=False, is_pregnant=False, uses_prescription=False)
PREGNANT = CareProfile(is_minor=False, is_pregnant=True, uses_prescription=False)
LONG_BASE = ", ".join(f"PEG-{number}" for number in range(20))


def get_first_finding(text, profile, shelf=(), product_type=None):
    return get_findings(read_label(text), profile, shelf, product_type)[0]


def test_a_retinoid_in_pregnancy_comes_first_wherever_it_stands():
    finding = get_first_finding(f"Parfum, {LONG_BASE}, Retinyl Palmitate", PREGNANT)

    assert finding.level is FindingLevel.AVOID
    assert "retinyl palmitate (a retinoid)" in finding.text


def test_a_prescribed_retinoid_in_pregnancy_points_to_the_prescriber():
    finding = get_first_finding("Tretinoin", PREGNANT, product_type=ProductType.PRESCRIPTION)

    assert finding.title == "Call your prescriber today"


@pytest.mark.parametrize(
    ("product_type", "expected_level"),
    [(ProductType.TONER, FindingLevel.AVOID), (ProductType.CLEANSER, FindingLevel.CAUTION)],
)
def test_salicylic_acid_in_pregnancy_depends_on_rinsing(product_type, expected_level):
    finding = get_first_finding("Salicylic Acid", PREGNANT, product_type=product_type)

    assert finding.level is expected_level


@pytest.mark.parametrize(
    ("has_sensitive_skin", "expected_level"),
    [(True, FindingLevel.CAUTION), (False, FindingLevel.INFO)],
)
def test_fragrance_is_a_caution_on_sensitive_skin(has_sensitive_skin, expected_level):
    profile = CareProfile(is_minor=False, has_sensitive_skin=has_sensitive_skin)

    assert get_first_finding("Water, Linalool", profile).level is expected_level


def test_a_clash_names_the_shelf_product():
    actives = frozenset({Active.STRONG_ACID})
    toner = ShelfItem(uuid4(), "Glow toner", ProductType.TONER, frozenset({"night"}), actives)

    assert get_first_finding("Retinol", ADULT, [toner]).title == "Keep it apart from Glow toner"


@pytest.mark.parametrize(
    ("name", "product_type", "label", "expected"),
    [
        ("Retinol night cream", ProductType.MOISTURISER, "", {Active.RETINOID}),
        ("2% BHA liquid", ProductType.EXFOLIANT, "", {Active.SALICYLIC_ACID}),
        ("Glycolic toner", ProductType.TONER, "", {Active.STRONG_ACID}),
        ("Scrub", ProductType.EXFOLIANT, "", {Active.STRONG_ACID}),
        ("Serum", ProductType.SERUM, "Water, Niacinamide", {Active.NIACINAMIDE}),
        ("Lotion", ProductType.MOISTURISER, "Water, Niacinamide", set()),
        ("Lotion", ProductType.MOISTURISER, f"{LONG_BASE}, Lactic Acid", set()),
    ],
)
def test_a_products_actives_follow_its_name_type_and_label(name, product_type, label, expected):
    assert get_product_actives(label, name, product_type) == expected

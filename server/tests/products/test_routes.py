from uuid import uuid4

import pytest

from aglow.products.schemas import MAX_PRODUCT_COUNT

EARLIER = "2025-03-01T12:00:00Z"
LATER = "2025-03-01T13:00:00Z"
CREAM = {"name": "Night cream", "type": "moisturiser", "label": "Retinol", "slots": ["night"]}


def create_change(product_id=None, fields=CREAM, changed_at=EARLIER):
    return {
        "changeId": str(uuid4()),
        "productId": product_id or str(uuid4()),
        "changedAt": changed_at,
        "fields": fields,
    }


@pytest.fixture
def sync_changes(client):
    def sync_changes(member, *changes):
        response = client.post("/products/sync", json={"changes": changes}, headers=member.headers)
        return [result["status"] for result in response.json()["results"]]

    return sync_changes


@pytest.fixture
def list_products(client):
    return lambda member: client.get("/products", headers=member.headers).json()["items"]


@pytest.fixture
def check_label(client, member):
    return lambda **body: client.post("/ingredients/check", json=body, headers=member.headers)


def test_a_replayed_change_adds_one_product(sync_changes, list_products, member):
    change = create_change()

    assert sync_changes(member, change, change) == ["applied", "duplicate"]
    assert list_products(member) == [CREAM | {"id": change["productId"], "isPaused": True}]


def test_an_older_edit_does_not_restore_a_removed_product(sync_changes, list_products, member):
    edit = create_change()
    sync_changes(member, create_change(edit["productId"], None, LATER))

    assert sync_changes(member, edit) == ["superseded"]
    assert list_products(member) == []


def test_another_member_cannot_remove_a_product(sync_changes, list_products, member, create_member):
    other_member = create_member()
    change = create_change()
    sync_changes(member, change)

    sync_changes(other_member, create_change(change["productId"], None, LATER))

    assert (len(list_products(member)), list_products(other_member)) == (1, [])


def test_a_full_shelf_refuses_only_additions(sync_changes, member):
    changes = [create_change() for _ in range(MAX_PRODUCT_COUNT)]
    for start in range(0, MAX_PRODUCT_COUNT, 10):
        sync_changes(member, *changes[start : start + 10])
    edit = create_change(changes[0]["productId"], changed_at=LATER)

    assert sync_changes(member, create_change(), edit) == ["shelf_full", "applied"]


def test_answering_no_twice_unpauses_a_retinoid(client, sync_changes, list_products, member):
    sync_changes(member, create_change())

    answers = {"isPregnant": False, "usesPrescription": False}
    client.patch("/me", json=answers, headers=member.headers)

    assert list_products(member)[0]["isPaused"] is False


def test_a_check_lists_matches_and_unknown_names(check_label):
    result = check_label(text="Aqua, Retinol, Moonbeam").json()

    assert result["matches"] == [
        {"name": "Water", "groups": ["solvent"]},
        {"name": "Retinol", "groups": ["retinoid"]},
    ]
    assert result["unknown"] == ["Moonbeam"]


@pytest.mark.parametrize("is_same_product", [True, False])
def test_a_label_clashes_only_with_other_products(
    check_label, sync_changes, member, is_same_product
):
    change = create_change()
    sync_changes(member, change)

    response = check_label(
        text="Retinol", productId=change["productId"] if is_same_product else None
    )

    titles = [finding["title"] for finding in response.json()["findings"]]
    assert ("Keep it apart from Night cream" not in titles) is is_same_product


def test_a_label_over_5000_characters_is_refused(check_label):
    response = check_label(text="a" * 5001)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"text": "too_long"})

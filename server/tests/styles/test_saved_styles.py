import pytest

EARLIER = "2025-03-01T12:00:00Z"
LATER = "2025-03-01T13:00:00Z"


def create_change(style_id, changed_at=EARLIER, *, is_saved=True):
    return {"styleId": style_id, "isSaved": is_saved, "changedAt": changed_at}


@pytest.fixture
def sync_changes(client, member):
    def sync_changes(*changes):
        body = {"changes": changes}
        return client.post("/saved-styles/sync", json=body, headers=member.headers).json()

    return sync_changes


def test_saved_styles_are_listed_newest_first(client, member, sync_changes):
    sync_changes(create_change("locs"), create_change("quiff", LATER))

    response = client.get("/saved-styles", headers=member.headers)

    assert response.json() == {"styleIds": ["quiff", "locs"]}


def test_a_replayed_change_saves_the_style_once(sync_changes):
    change = create_change("locs")

    assert sync_changes(change, change) == {"styleIds": ["locs"]}


def test_an_older_save_does_not_restore_a_removed_style(sync_changes):
    sync_changes(create_change("locs", LATER, is_saved=False))

    assert sync_changes(create_change("locs")) == {"styleIds": []}


def test_an_unknown_style_does_not_block_the_other_changes(sync_changes):
    assert sync_changes(create_change("unknown"), create_change("locs")) == {"styleIds": ["locs"]}


def test_another_member_does_not_see_a_saved_style(client, create_member, sync_changes):
    sync_changes(create_change("locs"))

    response = client.get("/saved-styles", headers=create_member().headers)

    assert response.json() == {"styleIds": []}

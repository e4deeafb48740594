import json
import unicodedata
from datetime import UTC, datetime

import pytest
import time_machine

from aglow.core.clock import get_now


def update_profile(client, member, **fields):
    headers = member.headers | {"Content-Type": "application/json"}
    return client.patch("/me", content=json.dumps(fields), headers=headers)


def test_update_stores_every_field(client, create_member):
    member = create_member(birth_year=None)
    fields = {
        "displayName": "Maya 🌸",
        "birthYear": 2001,
        "skinType": "dry",
        "goals": ["habits", "jawline"],
        "timeZone": "Asia/Calcutta",
        "photoConsent": False,
        "hideScores": True,
        "morningReminder": "07:30",
        "nightReminder": "23:59",
        "dayStart": "05:30",
        "concern": "dark_marks",
        "hasSensitiveSkin": True,
        "isPregnant": False,
        "usesPrescription": True,
    }

    update_profile(client, member, **fields)

    assert fields.items() <= client.get("/me", headers=member.headers).json().items()


def test_omitted_fields_keep_their_values(client, member):
    profile = client.get("/me", headers=member.headers).json()

    assert update_profile(client, member, hideScores=True).json() == profile | {"hideScores": True}


def test_null_switches_a_reminder_off(client, create_member):
    member = create_member(night_reminder="21:00")

    assert update_profile(client, member, nightReminder=None).json()["nightReminder"] is None


def test_day_starts_at_four_by_default(client, member):
    assert client.get("/me", headers=member.headers).json()["dayStart"] == "04:00"


def test_null_clears_a_care_answer(client, create_member):
    member = create_member(is_pregnant=True)

    assert update_profile(client, member, isPregnant=None).json()["isPregnant"] is None


def test_minor_cannot_answer_the_pregnancy_question(client, create_member):
    member = create_member(birth_year=get_now().year - 16)

    response = update_profile(client, member, isPregnant=False)

    assert response.json()["fieldErrors"] == {"isPregnant": "adults_only"}


def test_premium_cannot_be_set(client, member):
    response = update_profile(client, member, isPremium=True, premiumUntil="2999-01-01T00:00:00Z")

    assert response.json()["isPremium"] is False


def test_display_name_is_trimmed_and_composed(client, member):
    display_name = unicodedata.normalize("NFD", f" {'é' * 40} ")

    assert (
        update_profile(client, member, displayName=display_name).json()["displayName"] == "é" * 40
    )


@pytest.mark.parametrize(("password_hash", "expected_status"), [(None, 200), ("hash", 422)])
def test_name_is_optional_only_without_a_password(
    client, create_member, password_hash, expected_status
):
    member = create_member(password_hash=password_hash)

    assert update_profile(client, member, displayName=None).status_code == expected_status


def test_repeated_goal_is_stored_once(client, member):
    assert update_profile(client, member, goals=["skin", "skin"]).json()["goals"] == ["skin"]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("displayName", "  ", "too_short"),
        ("displayName", "x" * 41, "too_long"),
        ("displayName", "a\x00b", "invalid"),
        ("displayName", "\ud800", "invalid"),
        ("displayName", "\u200b", "invalid"),
        ("displayName", "\u3164", "invalid"),
        ("displayName", "\u2800\u2800", "invalid"),
        ("birthYear", 1899, "invalid"),
        ("birthYear", 9000, "invalid"),
        ("birthYear", 10**30, "invalid"),
        ("skinType", "shiny", "invalid"),
        ("goals", ["height"], "invalid"),
        ("goals", None, "invalid"),
        ("timeZone", "+02:00", "invalid"),
        ("timeZone", None, "invalid"),
        ("hideScores", None, "invalid"),
        ("dayStart", None, "invalid"),
        ("dayStart", "4:00", "invalid"),
        ("concern", "height", "invalid"),
        ("morningReminder", "24:00", "invalid"),
        ("nightReminder", "21:00\n", "invalid"),
    ],
    ids=ascii,
)
def test_bad_field_is_named(client, create_member, field_name, value, expected_code):
    response = update_profile(client, create_member(birth_year=None), **{field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_code}


def test_age_12_is_refused(client, create_member):
    response = update_profile(client, create_member(birth_year=None), birthYear=get_now().year - 12)

    assert response.json()["fieldErrors"] == {"birthYear": "too_young"}


@pytest.mark.parametrize(("age", "expected_is_minor"), [(13, True), (18, True), (19, False)])
def test_ages_13_to_18_are_minors(client, create_member, age, expected_is_minor):
    member = create_member(birth_year=None)

    response = update_profile(client, member, birthYear=get_now().year - age)

    assert response.json()["isMinor"] is expected_is_minor


@time_machine.travel(datetime(2030, 12, 31, 20, tzinfo=UTC))
def test_age_uses_the_year_in_the_members_time_zone(client, create_member):
    member = create_member(birth_year=None, time_zone="Pacific/Auckland")

    assert update_profile(client, member, birthYear=2018).status_code == 200


def test_birth_year_cannot_change(client, member):
    response = update_profile(client, member, birthYear=1990)

    assert response.json()["fieldErrors"] == {"birthYear": "immutable"}


def test_same_birth_year_can_be_sent_again(client, member):
    assert update_profile(client, member, birthYear=member.user.birth_year).status_code == 200

from datetime import datetime

import pytest
import time_machine

from aglow.accounts.authentication import create_access_token
from tests.support.members import Member
from tests.support.scans import DISTANT_FUTURE, create_blank_image, upload_photo


@pytest.fixture
def call_at(client, settings):
    """Run `request(client, member)` at an ISO instant, with a token that is valid then."""

    def call_at(instant, request, member):
        with time_machine.travel(datetime.fromisoformat(instant)):
            token = create_access_token(settings, member.user)
            return request(client, Member(member.user, {"Authorization": f"Bearer {token}"}))

    return call_at


@pytest.fixture
def update_user(session):
    def update_user(member, **columns):
        for name, value in columns.items():
            setattr(member.user, name, value)
        session.commit()

    return update_user


def start_scan(client, member):
    return upload_photo(client, member, create_blank_image()).status_code


def start_four_scans(client, member):
    return [start_scan(client, member) for _ in range(4)]


def get_usage(client, member):
    return client.get("/me/usage", headers=member.headers).json()


def test_free_scan_opens_at_local_midnight_seven_days_later(create_member, call_at):
    member = create_member(time_zone="Asia/Tokyo")
    call_at("2030-03-01T23:30+09:00", start_scan, member)

    assert call_at("2030-03-07T23:59+09:00", start_scan, member) == 429
    assert call_at("2030-03-08T00:00+09:00", start_scan, member) == 202


def test_next_scan_time_follows_a_daylight_saving_change(create_member, call_at):
    member = create_member(time_zone="Europe/London")
    call_at("2030-03-28T12:00Z", start_scan, member)

    assert call_at("2030-03-28T12:01Z", get_usage, member)["nextScanAt"] == "2030-04-03T23:00:00Z"


def test_premium_member_has_three_scans_each_day(create_member, call_at):
    member = create_member(premium_until=DISTANT_FUTURE)

    assert call_at("2030-03-01T23:00Z", start_four_scans, member) == [202, 202, 202, 429]
    assert call_at("2030-03-02T00:00Z", start_four_scans, member) == [202, 202, 202, 429]


def test_upgrade_counts_the_days_free_scan(member, call_at, update_user):
    call_at("2030-03-01T10:00Z", start_scan, member)

    update_user(member, premium_until=DISTANT_FUTURE)

    assert call_at("2030-03-01T10:05Z", get_usage, member)["scansLeft"] == 2


def test_expired_premium_waits_seven_days_from_the_last_scan(create_member, call_at):
    member = create_member(premium_until=datetime.fromisoformat("2030-03-02T00:00Z"))
    call_at("2030-03-01T10:00Z", start_scan, member)

    assert call_at("2030-03-03T10:00Z", get_usage, member)["nextScanAt"] == "2030-03-08T00:00:00Z"


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_time_zone_change_does_not_reopen_the_day(create_member, call_at, update_user, time_zone):
    member = create_member(premium_until=DISTANT_FUTURE)
    call_at("2030-03-01T10:30Z", start_four_scans, member)

    update_user(member, time_zone=time_zone)

    assert call_at("2030-03-01T10:35Z", start_scan, member) == 429


def test_move_west_gives_one_new_day_and_not_two(create_member, call_at, update_user):
    member = create_member(premium_until=DISTANT_FUTURE, time_zone="Asia/Tokyo")
    call_at("2030-03-01T12:00+09:00", start_four_scans, member)
    update_user(member, time_zone="America/Los_Angeles")

    assert call_at("2030-03-01T12:00-08:00", start_four_scans, member) == [202, 202, 202, 429]
    assert call_at("2030-03-02T12:00-08:00", start_scan, member) == 429


def test_refund_after_midnight_goes_to_the_day_of_the_scan(member, call_at, run_jobs):
    call_at("2030-03-01T23:59Z", start_scan, member)

    call_at("2030-03-02T00:01Z", lambda *arguments: run_jobs(), member)

    assert call_at("2030-03-02T00:02Z", get_usage, member)["scansLeft"] == 1

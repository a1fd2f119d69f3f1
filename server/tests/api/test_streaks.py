from datetime import UTC, date, datetime, timedelta

import pytest

from tests.clients import save_reply
from tests.factories import create_message, create_reply, update_row

MONDAY = date(2027, 3, 1)
SUNDAY = MONDAY - timedelta(days=1)
SATURDAY = MONDAY - timedelta(days=2)


@pytest.fixture(autouse=True)
def start_on_monday(time_machine):
    """It is 09:00 in New York and 23:00 in Tokyo."""
    time_machine.move_to(datetime(2027, 3, 1, 14, tzinfo=UTC))


def get_streak(client):
    account = client.get("/account").json
    return account["streakDays"], account["streakFreezes"], account["hasRepliedToday"]


def test_two_replies_on_one_day_count_once(owner, phone_client):
    save_reply(phone_client, create_message(owner))
    save_reply(phone_client, create_message(owner))

    assert get_streak(phone_client) == (1, 0, True)


def test_days_follow_the_owner_time_zone(owner, phone_client, time_machine):
    phone_client.patch("/account", json={"timeZone": "America/New_York"})
    save_reply(phone_client, create_message(owner))

    time_machine.shift(timedelta(days=1, hours=13, minutes=30))
    save_reply(phone_client, create_message(owner))

    assert get_streak(phone_client) == (2, 0, True)


def test_editing_a_reply_does_not_count(owner, message, phone_client):
    update_row(owner, streak_days=4, last_answered_day=SUNDAY)
    create_reply(message)

    save_reply(phone_client, message, "Edited")

    assert get_streak(phone_client) == (4, 0, False)


def test_repeated_reads_spend_one_freeze(owner, phone_client):
    update_row(owner, streak_days=4, streak_freezes=2, last_answered_day=SATURDAY)

    get_streak(phone_client)

    assert get_streak(phone_client) == (4, 1, False)


def test_reply_continues_a_frozen_streak(owner, message, phone_client):
    update_row(owner, streak_days=4, streak_freezes=1, last_answered_day=SATURDAY)
    get_streak(phone_client)

    save_reply(phone_client, message)

    assert get_streak(phone_client) == (5, 0, True)


def test_moving_to_an_earlier_date_changes_nothing(owner, phone_client, time_machine):
    update_row(owner, time_zone="Asia/Tokyo")
    time_machine.shift(timedelta(hours=10))
    save_reply(phone_client, create_message(owner))

    phone_client.patch("/account", json={"timeZone": "America/Los_Angeles"})
    save_reply(phone_client, create_message(owner))

    assert get_streak(phone_client) == (1, 0, True)


def test_moving_to_a_later_time_zone_keeps_the_streak(owner, phone_client, time_machine):
    update_row(owner, time_zone="America/New_York", streak_days=4, last_answered_day=SUNDAY)
    time_machine.shift(timedelta(hours=2))

    phone_client.patch("/account", json={"timeZone": "Asia/Tokyo"})

    assert get_streak(phone_client) == (4, 0, False)

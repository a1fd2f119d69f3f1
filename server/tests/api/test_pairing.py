import re
from datetime import UTC, datetime, timedelta

import pytest

from sotto.models import AuthSession, PairingCode
from tests.auth_flows import create_pairing_code, redeem_pairing_code
from tests.clients import (
    count_statuses,
    create_token_client,
    get_error,
    list_inbox,
    list_inbox_texts,
    repeat_request,
    run_concurrently,
)
from tests.factories import insert_row, list_values, update_row

FIREFOX_ON_WINDOWS = "Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0"


def list_web_sessions(phone_client):
    return phone_client.get("/pair/sessions").json["items"]


def test_code_has_six_unambiguous_characters(phone_client):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", create_pairing_code(phone_client))


def test_code_needs_a_handle(owner, phone_client):
    update_row(owner, handle=None)

    assert get_error(phone_client.post("/pair/code")) == (409, "handle_required")


def test_redeemed_code_opens_the_inbox(app, client, message, phone_client):
    token = redeem_pairing_code(client, create_pairing_code(phone_client)).json["token"]

    assert list_inbox_texts(create_token_client(app, token)) == [message.text]


@pytest.mark.parametrize("typed_code", ["k7m 4qx", "K7M-4QX", " K7M–4QX\n", "Ｋ７Ｍ４ＱＸ"])
def test_code_is_accepted_as_typed(client, owner, typed_code):
    expires_at = datetime.now(UTC) + timedelta(minutes=5)
    insert_row(PairingCode(code="K7M4QX", owner_id=owner.id, expires_at=expires_at))

    assert redeem_pairing_code(client, typed_code).status_code == 200


def test_code_works_once_under_concurrent_requests(app, phone_client):
    code = create_pairing_code(phone_client)

    responses = run_concurrently(8, lambda _: redeem_pairing_code(app.test_client(), code))

    assert count_statuses(responses) == {200: 1, 422: 7}


def test_new_code_cancels_the_previous_one(client, phone_client):
    previous_code = create_pairing_code(phone_client)

    create_pairing_code(phone_client)

    assert get_error(redeem_pairing_code(client, previous_code)) == (422, "invalid_code")


def test_expired_code_is_answered_like_a_wrong_one(client, phone_client, clock):
    code = create_pairing_code(phone_client)

    clock.shift(timedelta(minutes=5))

    assert redeem_pairing_code(client, code).data == redeem_pairing_code(client, "wrong").data


def test_used_code_is_answered_like_a_wrong_one(client, phone_client):
    code = create_pairing_code(phone_client)

    redeem_pairing_code(client, code)

    assert redeem_pairing_code(client, code).data == redeem_pairing_code(client, "wrong").data


def test_concurrent_wrong_codes_get_ten_attempts(app):
    responses = run_concurrently(25, lambda _: redeem_pairing_code(app.test_client(), "WRONG2"))

    assert count_statuses(responses) == {422: 10, 429: 15}


def test_wrong_codes_are_throttled(client, phone_client):
    repeat_request(10, lambda _: redeem_pairing_code(client, "wrong"))

    assert redeem_pairing_code(client, create_pairing_code(phone_client)).status_code == 429


@pytest.mark.parametrize(
    ("user_agent", "expected_names"),
    [(FIREFOX_ON_WINDOWS, ("Firefox", "Windows")), ("", (None, None))],
)
def test_session_list_names_the_browser(client, phone_client, user_agent, expected_names):
    redeem_pairing_code(client, create_pairing_code(phone_client), user_agent)

    (session,) = list_web_sessions(phone_client)

    assert (session["browserName"], session["systemName"]) == expected_names


def test_revocation_ends_the_session(phone_client, viewer_client):
    phone_client.delete(f"/pair/sessions/{list_web_sessions(phone_client)[0]['id']}")

    assert viewer_client.get("/messages").status_code == 401
    assert list_web_sessions(phone_client) == []


def test_phone_session_cannot_be_revoked_as_a_browser(phone_client):
    response = phone_client.delete(f"/pair/sessions/{list_values(AuthSession.id)[0]}")

    assert get_error(response) == (404, "session_not_found")


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(11.9, 200), (12, 401)])
def test_session_lasts_twelve_hours(viewer_client, clock, elapsed_hours, expected_status):
    clock.shift(timedelta(hours=elapsed_hours))

    assert viewer_client.get("/messages").status_code == expected_status


def test_viewer_profile_holds_no_private_settings(viewer_client):
    profile = viewer_client.get("/pair/profile").json

    assert set(profile) == {"handle", "link", "sendPageHeadline", "streakDays", "expiresAt"}


def test_opening_a_message_does_not_mark_it_read(message, phone_client, viewer_client):
    viewer_client.get(f"/messages/{message.id}")

    assert list_inbox(phone_client)[0]["read"] is False


def test_expired_web_session_is_refused_with_its_own_code(viewer_client, clock):
    clock.shift(timedelta(hours=12))

    assert get_error(viewer_client.get("/messages")) == (401, "session_expired")

from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError as BrokerError

from sotto.models import User
from tests.auth_flows import EMAIL, request_code, reset_password, sign_up
from tests.clients import (
    count_statuses,
    create_token_client,
    get_error,
    repeat_request,
    run_concurrently,
)
from tests.factories import dump_tables, list_values


def request_code_without_broker(client):
    with patch("sotto.api.auth.enqueue_mail", side_effect=BrokerError):
        return client.post("/auth/code", json={"email": EMAIL})


def test_sign_up_returns_a_session_without_a_handle(app, client):
    token = sign_up(client, request_code(client)).json["token"]

    account = create_token_client(app, token).get("/account").json

    assert (account["email"], account["handle"], account["link"]) == (EMAIL, None, None)


def test_email_is_trimmed_and_lowercased(client):
    code = request_code(client, " Sam@Example.com ")

    response = sign_up(client, code, email="SAM@example.com\n")

    assert response.json["account"]["email"] == EMAIL


def test_code_may_contain_spaces(client):
    code = request_code(client)

    assert sign_up(client, f" {code[:3]} {code[3:]} ").status_code == 201


def test_password_is_stored_as_argon2id(client):
    sign_up(client, request_code(client))

    assert list_values(User.password_hash)[0].startswith("$argon2id$")


def test_code_request_stores_no_email_address(client):
    request_code(client)

    assert EMAIL not in str(dump_tables())


def test_code_request_does_not_reveal_an_account(client, owner):
    known = client.post("/auth/code", json={"email": owner.email})
    unknown = client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json) == (202, {})


def test_wrong_code_does_not_reveal_an_account(client, owner):
    request_code(client)

    assert get_error(sign_up(client, "wrong")) == (422, "invalid_code")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"hasAcceptedRules": False}, "rules_not_accepted"),
        ({"password": "x" * 7}, "invalid_password"),
        ({"password": "x" * 129}, "invalid_password"),
        ({"email": "sam"}, "invalid_email"),
        ({"email": "sam@example.com\nBcc: eve@example.com"}, "invalid_email"),
        ({"email": "other@example.com"}, "invalid_code"),
    ],
)
def test_invalid_sign_up_is_refused(client, fields, expected_code):
    response = sign_up(client, request_code(client), **fields)

    assert get_error(response) == (422, expected_code)


def test_code_expires_after_ten_minutes(client, clock):
    code = request_code(client)

    clock.shift(timedelta(minutes=10))

    assert get_error(sign_up(client, code)) == (422, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    code = request_code(client)

    repeat_request(failure_count, lambda _: sign_up(client, "wrong"))

    assert sign_up(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client):
    previous_code = request_code(client)

    request_code(client)

    assert get_error(sign_up(client, previous_code)) == (422, "invalid_code")


def test_code_works_once(client):
    code = request_code(client)

    sign_up(client, code)

    assert get_error(reset_password(client, code)) == (422, "invalid_code")


def test_sign_up_for_an_existing_account_keeps_the_code(client, owner):
    code = request_code(client)

    assert get_error(sign_up(client, code)) == (409, "account_exists")
    assert reset_password(client, code).status_code == 200


def test_concurrent_requests_get_five_codes_a_day(app):
    responses = run_concurrently(
        8, lambda _: app.test_client().post("/auth/code", json={"email": EMAIL})
    )

    assert count_statuses(responses) == {202: 5, 429: 3}


def test_failed_enqueue_does_not_count_toward_the_code_limit(client):
    responses = repeat_request(6, lambda _: request_code_without_broker(client))

    assert count_statuses(responses) == {503: 6}
    assert sign_up(client, request_code(client)).status_code == 201


def test_failed_enqueue_keeps_the_previous_code(client):
    code = request_code(client)

    request_code_without_broker(client)

    assert sign_up(client, code).status_code == 201


def test_code_limit_ends_after_a_day(client, clock):
    repeat_request(5, lambda _: request_code(client))

    clock.shift(timedelta(days=1))

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 202


def test_code_requests_are_throttled_per_network(client):
    responses = repeat_request(
        21, lambda index: client.post("/auth/code", json={"email": f"user{index}@example.com"})
    )

    assert count_statuses(responses) == {202: 20, 429: 1}


def test_failed_sign_ups_are_throttled_per_network(client):
    responses = repeat_request(31, lambda _: sign_up(client, "wrong"))

    assert count_statuses(responses) == {422: 30, 429: 1}

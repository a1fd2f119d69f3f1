from unittest.mock import patch

import jwt
import pytest

from sotto.models import AuthSession
from tests.auth_flows import (
    NEW_PASSWORD,
    create_pairing_code,
    redeem_pairing_code,
    request_code,
    reset_password,
    sign_in,
    sign_up,
)
from tests.clients import (
    count_statuses,
    create_owner_client,
    create_token_client,
    get_error,
    repeat_request,
    run_concurrently,
)
from tests.factories import list_values, update_row


@pytest.mark.parametrize(
    "email", [" SAM@example.com ", "ｓａｍ＠example.com", "sam@example.com\u200b"]
)
def test_sign_in_returns_the_account(client, owner, email):
    response = sign_in(client, email=email)

    assert response.json["account"]["id"] == owner.id


def test_password_matches_in_any_unicode_form(client):
    sign_up(client, request_code(client), password="caf\u00e9 au lait")

    assert sign_in(client, password="cafe\u0301 au lait").status_code == 200


def test_failed_sign_in_does_not_reveal_an_account(client, owner):
    wrong_password = sign_in(client, password="wrong password")
    unknown_email = sign_in(client, email="nobody@example.com")

    assert get_error(wrong_password) == (422, "invalid_credentials")
    assert wrong_password.data == unknown_email.data


def test_failures_are_throttled_per_email_across_networks(client, owner):
    repeat_request(10, lambda index: sign_in(client, password="x", ip_address=f"192.0.2.{index}"))

    assert sign_in(client).json == {"code": "rate_limited", "message": "Try again later"}


def test_concurrent_wrong_passwords_get_ten_attempts(app, owner):
    responses = run_concurrently(25, lambda _: sign_in(app.test_client(), password="x"))

    assert count_statuses(responses) == {422: 10, 429: 15}


def test_password_that_is_replaced_during_verification_is_refused(client, owner):
    def replace_password(*_arguments):
        update_row(owner, password_hash="replaced")
        return True

    with patch("sotto.services.authentication.verify_password", replace_password):
        response = sign_in(client)

    assert get_error(response) == (422, "invalid_credentials")


def test_sign_in_shares_the_network_throttle_of_code_failures(client, owner):
    repeat_request(30, lambda _: reset_password(client, "wrong"))

    assert sign_in(client).status_code == 429


def test_successful_sign_ins_are_not_counted(client, owner):
    assert count_statuses(repeat_request(11, lambda _: sign_in(client))) == {200: 11}


def test_sign_out_ends_only_the_calling_session(app, owner, phone_client):
    other_client = create_owner_client(app, owner)

    phone_client.post("/auth/signout")

    assert get_error(phone_client.get("/account")) == (401, "session_ended")
    assert other_client.get("/account").status_code == 200


@pytest.mark.parametrize(
    "header", ["Bearer", "Bearer a.b.c", "Bearer é", "Bearer a=b", "Basic YTpi"]
)
def test_malformed_authorization_is_unauthorized(client, header):
    assert client.get("/account", headers={"Authorization": header}).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_unauthorized(app, phone_client, key, algorithm):
    token = jwt.encode({"sid": list_values(AuthSession.id)[0]}, key, algorithm)

    assert create_token_client(app, token).get("/account").status_code == 401


def test_password_reset_replaces_the_password(client, owner):
    reset_password(client, request_code(client))

    assert sign_in(client).status_code == 422
    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_password_reset_ends_existing_sessions(client, phone_client, viewer_client):
    reset_password(client, request_code(client))

    assert phone_client.get("/messages").status_code == 401
    assert viewer_client.get("/messages").status_code == 401


def test_password_reset_cancels_the_pairing_code(client, phone_client):
    pairing_code = create_pairing_code(phone_client)

    reset_password(client, request_code(client))

    assert redeem_pairing_code(client, pairing_code).status_code == 422


def test_password_reset_without_an_account_keeps_the_code(client):
    code = request_code(client)

    assert get_error(reset_password(client, code)) == (404, "account_not_found")
    assert sign_up(client, code).status_code == 201

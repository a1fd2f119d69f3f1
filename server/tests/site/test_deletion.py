from datetime import timedelta

import pytest

from sotto.models import User
from tests.factories import PASSWORD, count_rows, create_token, update_row
from tests.site.parsing import get_input_value, get_text, select_element


def sign_in(client, email, password=PASSWORD):
    return client.post("/delete-account", data={"email": email, "password": password})


def fail_api_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        client.post("/auth/signin", json={"email": email, "password": "wrong password"})


def confirm_deletion(client, deletion_token, confirmation="DELETE"):
    return client.post(
        "/delete-account/confirm",
        data={"deletion_token": deletion_token, "confirmation": confirmation},
    )


@pytest.fixture
def deletion_token(client, owner):
    return get_input_value(sign_in(client, owner.email), "deletion_token")


@pytest.mark.parametrize("confirmation", ["DELETE", "DELETE ", "Delete"])
def test_confirmation_deletes_the_account(client, deletion_token, confirmation):
    response = confirm_deletion(client, deletion_token, confirmation)

    assert get_text(response, "h1") == "Your account is deleted"
    assert count_rows(User) == 0


@pytest.mark.parametrize("confirmation", ["", "yes"])
def test_other_confirmation_keeps_the_account(client, deletion_token, confirmation):
    response = confirm_deletion(client, deletion_token, confirmation)

    assert get_text(response, "[role=alert]") == "Type DELETE to confirm."
    assert count_rows(User) == 1


def test_wrong_confirmation_marks_its_field_as_invalid(client, deletion_token):
    response = confirm_deletion(client, deletion_token, "yes")

    assert select_element(response, "[aria-invalid=true]")["name"] == "confirmation"


def test_sign_in_ignores_case_and_spaces_in_the_email_address(client, owner):
    response = sign_in(client, f" {owner.email.upper()} ")

    assert get_text(response, "form strong") == "@sam_q"


def test_sign_in_sets_no_cookie(client, owner):
    assert "Set-Cookie" not in sign_in(client, owner.email).headers


def test_wrong_password_returns_to_the_form_with_the_email_address(client, owner):
    response = sign_in(client, owner.email, "wrong password")

    assert get_input_value(response, "email") == owner.email
    assert select_element(response, "[name=deletion_token]") is None


@pytest.mark.parametrize("email", ["", "a\u0000@example.com"])
def test_malformed_email_address_is_refused_with_a_reason(client, email):
    response = sign_in(client, email)

    assert response.status_code == 422
    assert get_text(response, "[role=alert]").startswith("Enter a valid")


def test_unknown_email_address_is_refused_like_a_wrong_password(client, owner):
    expected_response = sign_in(client, owner.email, "wrong password")

    response = sign_in(client, "nobody@example.com")

    assert response.status_code == expected_response.status_code
    assert get_text(response, "[role=alert]") == get_text(expected_response, "[role=alert]")


def test_sign_in_shares_the_throttle_of_the_api(client, owner):
    fail_api_sign_ins(client, owner.email, attempt_count=10)

    assert get_text(sign_in(client, owner.email), "[role=alert]") == "Try again later"


def test_deletion_token_expires_after_ten_minutes(client, clock, deletion_token):
    clock.shift(timedelta(minutes=10, seconds=1))

    response = confirm_deletion(client, deletion_token)

    assert get_text(response, "[role=alert]") == "Your sign-in expired. Sign in again."
    assert count_rows(User) == 1


def test_deletion_token_of_a_deleted_account_is_refused(client, deletion_token):
    confirm_deletion(client, deletion_token)

    assert confirm_deletion(client, deletion_token).status_code == 403


def test_deletion_token_is_not_a_session_token(client, deletion_token):
    response = client.get("/account", headers={"Authorization": f"Bearer {deletion_token}"})

    assert response.status_code == 401


def test_session_token_is_not_a_deletion_token(client, owner):
    session_token = create_token(owner)

    assert confirm_deletion(client, session_token).status_code == 403


def test_password_change_invalidates_the_deletion_token(client, owner, deletion_token):
    update_row(owner, password_hash="another hash")

    confirm_deletion(client, deletion_token)

    assert count_rows(User) == 1

import pytest

from tests.clients import get_error
from tests.factories import update_row


@pytest.mark.parametrize(
    "changes",
    [
        {"sendPageHeadline": "😀" * 100},
        {"safetyFilterOn": False},
        {"notifyOn": False},
        {"timeZone": "Asia/Calcutta"},
    ],
)
def test_update_changes_only_the_given_field(owner, phone_client, changes):
    update_row(owner, send_page_headline="Ask away")
    account_before = phone_client.get("/account").json

    phone_client.patch("/account", json=changes)

    assert phone_client.get("/account").json == account_before | changes


@pytest.mark.parametrize("headline", [None, "", " \u200b"])
def test_blank_headline_restores_the_default(owner, phone_client, headline):
    update_row(owner, send_page_headline="Ask away")

    response = phone_client.patch("/account", json={"sendPageHeadline": headline})

    assert response.json["sendPageHeadline"] is None


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"sendPageHeadline": "a" * 101}, "text_too_long"),
        ({"timeZone": "Mars/Olympus"}, "invalid_time_zone"),
        ({"timeZone": "America"}, "invalid_time_zone"),
        ({"notifyOn": "no"}, "invalid_request"),
    ],
)
def test_invalid_update_is_refused(phone_client, changes, expected_code):
    assert get_error(phone_client.patch("/account", json=changes)) == (422, expected_code)


def test_update_ignores_fields_that_the_server_controls(phone_client):
    account = phone_client.patch("/account", json={"adsRemoved": True, "streakDays": 9}).json

    assert (account["adsRemoved"], account["streakDays"]) == (False, 0)


def test_headline_is_stored_as_one_line(phone_client):
    response = phone_client.patch("/account", json={"sendPageHeadline": "Ask\n\n me"})

    assert response.json["sendPageHeadline"] == "Ask me"

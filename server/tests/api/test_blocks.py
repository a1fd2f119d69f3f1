import pytest

from sotto.models import Message
from tests.clients import list_inbox, send_message
from tests.factories import create_owner, list_values


@pytest.fixture
def message_path(client, phone_client):
    """The path of a message that `client` sent."""
    send_message(client)
    return f"/messages/{list_inbox(phone_client)[0]['id']}"


def test_first_accepted_send_sets_a_90_day_http_only_cookie(client, owner):
    send_message(client)

    cookie = client.get_cookie("sotto_sender")

    assert (cookie.http_only, cookie.same_site, cookie.max_age) == (True, "Lax", 90 * 24 * 3600)


def test_refused_send_sets_no_cookie(client, owner):
    assert "Set-Cookie" not in send_message(client, "").headers


def test_messages_of_one_sender_have_different_tags(client, owner):
    send_message(client)
    send_message(client)

    assert len(set(list_values(Message.sender_tag))) == 2


def test_blocked_browser_gets_the_filter_wording_on_any_network(client, phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    response = send_message(client, ip_address="198.51.100.9")

    assert response.json == {"code": "message_refused", "message": "This message can't be sent."}


def test_block_spares_other_browsers_on_the_same_network(app, phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    assert send_message(app.test_client()).status_code == 201


def test_block_applies_to_one_owner(client, phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    assert send_message(client, handle=create_owner().handle).status_code == 201


def test_block_outlives_its_message(client, phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    phone_client.delete(message_path)

    assert send_message(client).status_code == 422


def test_sender_of_a_reported_message_can_be_blocked(client, phone_client, message_path):
    phone_client.post(f"{message_path}/report", json={"reason": "spam"})

    phone_client.post(f"{message_path}/block")

    assert send_message(client).status_code == 422


def test_list_omits_other_messages_of_a_blocked_sender(client, phone_client):
    send_message(client)
    send_message(client)
    message_id = list_inbox(phone_client)[0]["id"]

    phone_client.post(f"/messages/{message_id}/block")

    assert phone_client.get("/blocks").json == {"items": [{"messageId": message_id}]}


def test_repeated_block_counts_once(phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    response = phone_client.post(f"{message_path}/block")

    assert response.status_code == 204
    assert phone_client.get("/account").json["blockedSenderCount"] == 1


def test_unblock_all_accepts_the_sender_again(client, phone_client, message_path):
    phone_client.post(f"{message_path}/block")

    phone_client.delete("/blocks")

    assert send_message(client).status_code == 201

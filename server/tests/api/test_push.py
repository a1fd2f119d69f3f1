import pytest

from sotto.models import User
from tests.auth_flows import request_code, reset_password
from tests.clients import (
    connect_socket,
    create_owner_client,
    get_error,
    list_inbox,
    read_events,
    send_message,
)
from tests.factories import create_message, create_messages, create_owner, list_values, update_row


@pytest.fixture
def device_socket(phone_client):
    register_device(phone_client)
    return connect_socket(phone_client)


def register_device(client, push_token="first-device"):
    client.post("/push/register", json={"token": push_token})


def read_notifications(socket):
    return [event[1] for event in read_events(socket) if event[0] == "notification"]


def list_pending_ids(client):
    return [item["messageId"] for item in client.get("/push/pending").json["items"]]


def test_new_message_notifies_the_registered_device(client, phone_client, device_socket):
    send_message(client)

    assert read_notifications(device_socket) == [{"messageId": list_inbox(phone_client)[0]["id"]}]


def test_new_registration_replaces_the_device(app, client, owner, phone_client, device_socket):
    register_device(create_owner_client(app, owner), "second-device")

    send_message(client)

    assert read_notifications(device_socket) == list_pending_ids(phone_client) == []


def test_notifications_can_be_switched_off(client, owner, phone_client, device_socket):
    update_row(owner, notify_on=False)

    send_message(client)

    assert read_notifications(device_socket) == list_pending_ids(phone_client) == []


def test_sign_out_unregisters_the_device(client, phone_client, device_socket):
    phone_client.post("/auth/signout")

    send_message(client)

    assert read_events(device_socket) == [("session:ended", {"reason": "signed_out"})]
    assert list_values(User.push_token) == [None]


def test_password_reset_unregisters_the_device(client, phone_client):
    register_device(phone_client)

    reset_password(client, request_code(client))

    assert list_values(User.push_token) == [None]


def test_test_notification_has_no_message_id(owner, phone_client, device_socket):
    phone_client.post("/push/notify", json={"ownerId": owner.id})

    assert read_notifications(device_socket) == [{"messageId": None}]


def test_test_notification_needs_a_device(owner, phone_client):
    response = phone_client.post("/push/notify", json={"ownerId": owner.id})

    assert get_error(response) == (409, "device_not_registered")


def test_another_owner_cannot_be_notified(phone_client):
    response = phone_client.post("/push/notify", json={"ownerId": create_owner().id})

    assert get_error(response) == (403, "forbidden")


def test_pending_lists_unread_messages_since_registration(owner, phone_client):
    create_message(owner)
    register_device(phone_client)
    create_message(owner, read=True)
    unread_message = create_message(owner)

    assert list_pending_ids(phone_client) == [unread_message.id]


def test_repeated_registration_keeps_pending_messages(owner, phone_client):
    register_device(phone_client)
    message = create_message(owner)

    register_device(phone_client)

    assert list_pending_ids(phone_client) == [message.id]


def test_pending_lists_the_newest_twenty(owner, phone_client):
    register_device(phone_client)
    messages = create_messages(owner, 21)

    assert set(list_pending_ids(phone_client)) == {message.id for message in messages[1:]}

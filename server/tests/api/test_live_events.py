from datetime import timedelta

import pytest

from sotto.api.sockets import socketio
from tests.auth_flows import create_pairing_code, redeem_pairing_code, request_code, reset_password
from tests.clients import (
    connect_socket,
    list_inbox,
    read_events,
    run_task,
    save_reply,
    send_message,
)
from tests.factories import create_owner


def revoke_viewer(phone_client):
    (session,) = phone_client.get("/pair/sessions").json["items"]
    phone_client.delete(f"/pair/sessions/{session['id']}")


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "x"}, {"token": 1}, {"token": "\ud800"}, ["x"]]
)
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_new_message_sends_only_its_id_to_each_session(client, phone_client, viewer_client):
    phone_socket, viewer_socket = connect_socket(phone_client), connect_socket(viewer_client)

    send_message(client)

    expected_events = [("message:created", {"messageId": list_inbox(phone_client)[0]["id"]})]
    assert read_events(phone_socket) == read_events(viewer_socket) == expected_events


def test_socket_gets_no_event_of_another_owner(client, phone_client):
    socket = connect_socket(phone_client)

    send_message(client, handle=create_owner().handle)

    assert read_events(socket) == []


def test_refused_message_emits_nothing(client, phone_client):
    socket = connect_socket(phone_client)

    send_message(client, "kill yourself")

    assert read_events(socket) == []


def test_reply_updates_the_viewer(message, phone_client, viewer_client):
    socket = connect_socket(viewer_client)

    save_reply(phone_client, message)

    assert read_events(socket) == [("messages:changed",)]


def test_pause_updates_the_account(phone_client):
    socket = connect_socket(phone_client)

    phone_client.put("/account/pause", json={"duration": "1h"})

    assert read_events(socket) == [("account:changed",)]


def test_redeemed_code_updates_the_phone(client, phone_client):
    socket = connect_socket(phone_client)

    redeem_pairing_code(client, create_pairing_code(phone_client))

    assert read_events(socket) == [("pairing:changed",)]


def test_revocation_is_the_last_event_of_a_session(client, phone_client, viewer_client):
    socket = connect_socket(viewer_client)

    revoke_viewer(phone_client)
    send_message(client)

    assert read_events(socket) == [("session:ended", {"reason": "revoked"})]


def test_expiry_is_the_last_event_of_a_session(app, client, viewer_client, clock):
    socket = connect_socket(viewer_client)

    clock.shift(timedelta(hours=12))
    send_message(client)
    run_task(app, "purge_expired_rows")

    assert read_events(socket) == [("session:ended", {"reason": "expired"})]


def test_password_reset_gives_its_reason(client, phone_client):
    socket = connect_socket(phone_client)

    reset_password(client, request_code(client))

    assert read_events(socket) == [("session:ended", {"reason": "password_reset"})]


def test_account_deletion_gives_its_reason(phone_client, viewer_client):
    socket = connect_socket(viewer_client)

    phone_client.delete("/account")

    assert read_events(socket) == [("session:ended", {"reason": "account_deleted"})]

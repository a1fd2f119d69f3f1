from collections import defaultdict

import pytest

from sotto.models import Message, SenderQuota
from tests.clients import connect_socket, create_owner_client, get_error, list_inbox, read_events
from tests.factories import create_owner, dump_tables, list_values
from tests.operations import OWNER_OPERATIONS, VIEWER_OPERATIONS, call_operation

UNKNOWN_IDS = defaultdict(lambda: "unknown")


def list_rows():
    return {str(row) for rows in dump_tables().values() for row in rows}


def find_substrings(text, candidates):
    return [candidate for candidate in candidates if candidate in text]


def list_sender_identifiers(sender_client):
    digests = [*list_values(Message.sender_tag), *list_values(SenderQuota.sender_ip_hash)]
    return [
        "192.0.2.1",
        sender_client.get_cookie("sotto_sender").value,
        *list_values(Message.reply_token),
        *(digest.hex() for digest in digests),
    ]


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS))
def test_owner_operation_needs_a_token(client, operation):
    assert get_error(call_operation(client, operation, UNKNOWN_IDS)) == (401, "session_ended")


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS - VIEWER_OPERATIONS))
def test_web_session_is_refused_by_default(viewer_client, operation):
    response = call_operation(viewer_client, operation, UNKNOWN_IDS)

    assert get_error(response) == (403, "read_only_session")


@pytest.mark.parametrize("operation", sorted(VIEWER_OPERATIONS))
def test_web_session_reads_without_changing_anything(viewer_client, resource_ids, operation):
    rows_before = list_rows()

    response = call_operation(viewer_client, operation, resource_ids)

    assert response.status_code == 200
    assert list_rows() == rows_before


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS))
def test_operation_cannot_reach_another_owner(app, owner, resource_ids, operation):
    rows_before = list_rows()
    private_values = [
        "Confidential",
        owner.id,
        owner.email,
        resource_ids["messages"],
        resource_ids["pair"],
    ]

    response = call_operation(create_owner_client(app, create_owner()), operation, resource_ids)

    assert find_substrings(response.text, private_values) == []
    assert list_rows() >= rows_before


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS))
def test_operation_reveals_nothing_about_a_sender(client, phone_client, resource_ids, operation):
    sender_identifiers = list_sender_identifiers(client)
    socket = connect_socket(phone_client)

    response = call_operation(phone_client, operation, resource_ids)

    output = f"{response.headers} {response.text} {read_events(socket)}"
    assert find_substrings(output, ["invalid_request", "unexpected_error"]) == []
    assert find_substrings(output, sender_identifiers) == []


def test_message_has_no_sender_field(message, phone_client):
    assert set(list_inbox(phone_client)[0]) == {"id", "text", "createdAt", "read", "reply"}

import pytest

from sotto.models import Message, MessageStatus, Reply
from tests.clients import (
    count_statuses,
    create_owner_client,
    get_error,
    list_inbox_texts,
    run_concurrently,
    save_reply,
)
from tests.factories import (
    count_messages,
    count_rows,
    create_message,
    create_messages,
    create_reply,
    list_values,
)


@pytest.mark.parametrize("read", [True, False])
def test_read_state_is_saved(owner, phone_client, read):
    message = create_message(owner, read=not read)

    phone_client.patch(f"/messages/{message.id}", json={"read": read})

    assert phone_client.get(f"/messages/{message.id}").json["read"] is read


def test_mark_all_read_covers_every_page(owner, phone_client):
    create_messages(owner, 30)

    phone_client.post("/messages/mark-all-read")

    assert set(list_values(Message.read)) == {True}


def test_reply_reaches_the_sender(client, message, phone_client):
    save_reply(phone_client, message, " Dune\r\n")

    assert client.get(f"/r/{message.reply_token}").json["reply"] == "Dune"


def test_second_reply_edits_the_first(message, phone_client):
    save_reply(phone_client, message, "Dune")

    save_reply(phone_client, message, "Arrival")

    assert list_values(Reply.text) == ["Arrival"]


def test_concurrent_replies_store_one(app, owner, message):
    responses = run_concurrently(4, lambda _: save_reply(create_owner_client(app, owner), message))

    assert count_statuses(responses) == {200: 4}
    assert count_rows(Reply) == 1


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" ", "empty_text"), ("a" * 501, "text_too_long")],
    ids=["blank", "long"],
)
def test_invalid_reply_is_refused(message, phone_client, text, expected_code):
    assert get_error(save_reply(phone_client, message, text)) == (422, expected_code)


def test_deleted_reply_is_gone_for_the_sender(client, message, phone_client):
    create_reply(message)

    phone_client.delete(f"/messages/{message.id}/reply")

    assert client.get(f"/r/{message.reply_token}").json["reply"] is None


def test_deleting_a_reply_makes_the_message_unanswered(message, phone_client):
    create_reply(message)

    phone_client.delete(f"/messages/{message.id}/reply")

    assert list_inbox_texts(phone_client, filter="unanswered") == [message.text]


def test_deleting_a_message_deletes_the_conversation(client, message, phone_client):
    create_reply(message)

    phone_client.delete(f"/messages/{message.id}")

    assert client.get(f"/r/{message.reply_token}").status_code == 404
    assert count_rows(Reply) == 0


def test_bulk_delete_removes_only_the_selection(owner, phone_client):
    first, second, third = create_messages(owner, 3)

    phone_client.post("/messages/bulk-delete", json={"ids": [first.id, third.id, "unknown"]})

    assert list_inbox_texts(phone_client) == [second.text]


def test_bulk_delete_keeps_a_reported_message_for_review(owner, phone_client):
    message = create_message(owner, status=MessageStatus.HIDDEN)

    phone_client.post("/messages/bulk-delete", json={"ids": [message.id]})

    assert count_messages(owner) == 1


@pytest.mark.parametrize(("id_count", "expected_status"), [(1000, 204), (1001, 422)])
def test_bulk_delete_takes_a_thousand_ids(message, phone_client, id_count, expected_status):
    response = phone_client.post("/messages/bulk-delete", json={"ids": [message.id] * id_count})

    assert response.status_code == expected_status

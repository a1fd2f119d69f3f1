from datetime import UTC, datetime

import pytest

from sotto.models import MessageStatus
from tests.clients import list_inbox, list_inbox_texts
from tests.factories import create_message, create_messages, create_reply


def test_first_page_has_the_newest_twenty(owner, phone_client):
    create_messages(owner, 21)

    assert list_inbox_texts(phone_client) == [f"Message {index}" for index in range(20, 0, -1)]


def test_last_page_has_no_cursor(owner, phone_client):
    create_messages(owner, 20)

    assert phone_client.get("/messages").json["nextCursor"] is None


def test_changes_between_pages_repeat_and_skip_no_row(owner, phone_client):
    create_messages(owner, 4)
    first_page = phone_client.get("/messages?limit=2").json

    create_message(owner, "New arrival")
    phone_client.delete(f"/messages/{first_page['items'][-1]['id']}")

    assert list_inbox_texts(phone_client, cursor=first_page["nextCursor"]) == [
        "Message 1",
        "Message 0",
    ]


def test_paging_separates_equal_timestamps(owner, phone_client):
    messages = create_messages(owner, 5, created_at=datetime.now(UTC))
    first_page = phone_client.get("/messages?limit=2").json

    items = first_page["items"] + list_inbox(phone_client, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in items) == sorted(message.id for message in messages)


def test_unanswered_filter_omits_replied_messages(owner, phone_client):
    create_reply(create_message(owner, "Answered"))
    create_message(owner, "Waiting")

    assert list_inbox_texts(phone_client, filter="unanswered") == ["Waiting"]


@pytest.mark.parametrize(
    "query_string",
    ["cursor=x", f"cursor={'9' * 30}.a", "limit=0", "limit=101", "filter=x"],
)
def test_invalid_parameter_is_refused(phone_client, query_string):
    assert phone_client.get(f"/messages?{query_string}").status_code == 422


def test_counts_cover_visible_messages(owner, phone_client):
    create_message(owner)
    create_message(owner, read=True)
    create_message(owner, status=MessageStatus.HIDDEN)
    create_reply(create_message(owner))

    assert phone_client.get("/messages/counts").json == {"unread": 1, "unanswered": 2}


def test_counts_stop_at_one_hundred(owner, phone_client):
    create_messages(owner, 101)

    assert phone_client.get("/messages/counts").json == {"unread": 100, "unanswered": 100}

import pytest

from sotto.services.inbox import EXPORT_BATCH_SIZE
from tests.clients import list_inbox
from tests.factories import create_filter_term, create_messages, create_reply


def test_export_holds_the_profile_terms_and_messages(owner, message, phone_client):
    create_reply(message, 'Dune "]}')
    create_filter_term(owner, "Idiot")

    export = phone_client.get("/account/export").json

    assert export["profile"] == phone_client.get("/account").json
    assert export["filterTerms"] == ["Idiot"]
    assert export["messages"] == list_inbox(phone_client)


@pytest.mark.parametrize("message_count", [0, EXPORT_BATCH_SIZE + 1])
def test_export_holds_each_message_once(owner, phone_client, message_count):
    messages = create_messages(owner, message_count)

    items = phone_client.get("/account/export").json["messages"]

    assert sorted(item["id"] for item in items) == sorted(message.id for message in messages)


def test_export_streams_one_batch_at_a_time(owner, phone_client):
    create_messages(owner, EXPORT_BATCH_SIZE + 1)

    chunks = phone_client.get("/account/export").iter_encoded()

    assert max(chunk.count(b'"text"') for chunk in chunks) == EXPORT_BATCH_SIZE

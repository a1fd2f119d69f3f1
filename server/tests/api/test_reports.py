import pytest

from sotto.models import Report
from tests.clients import list_inbox
from tests.factories import list_values


@pytest.mark.parametrize("reason", ["threat", "harassment", "targeting", "spam", "other"])
def test_report_is_filed_as_open(message, phone_client, reason):
    phone_client.post(f"/messages/{message.id}/report", json={"reason": reason})

    assert (list_values(Report.reason), list_values(Report.state)) == ([reason], ["open"])


def test_report_hides_the_message(message, phone_client):
    phone_client.post(f"/messages/{message.id}/report", json={"reason": "spam"})

    assert list_inbox(phone_client) == []
    assert phone_client.get(f"/messages/{message.id}").status_code == 404


def test_sender_cannot_tell_that_a_message_was_read_or_reported(client, message, phone_client):
    conversation_before = client.get(f"/r/{message.reply_token}").data

    phone_client.patch(f"/messages/{message.id}", json={"read": True})
    phone_client.post(f"/messages/{message.id}/report", json={"reason": "spam"})

    assert client.get(f"/r/{message.reply_token}").data == conversation_before

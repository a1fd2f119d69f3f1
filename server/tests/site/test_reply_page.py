import pytest

from sotto.models import MessageStatus
from tests.factories import create_message, create_reply, update_row
from tests.site.parsing import get_text, select_element


def get_reply_page(client, message):
    return client.get(f"/reply/{message.reply_token}")


def test_unanswered_message_shows_no_reply_yet(client, message):
    assert get_text(get_reply_page(client, message), ".bubble-pending") == "No reply yet"


@pytest.mark.parametrize("text", ["Dune", "<script>alert(1)</script>", "{{7*7}}", "100%_"])
def test_message_and_reply_are_shown_as_typed(client, owner, text):
    message = create_message(owner, text)
    create_reply(message, text)

    response = get_reply_page(client, message)

    assert get_text(response, ".bubble-sent .user-text") == text
    assert get_text(response, ".bubble-reply .user-text") == text


def test_page_holds_nothing_about_the_owner(client, owner, message):
    update_row(owner, send_page_headline="Roast my playlist")
    create_reply(message, "Dune")

    html = get_reply_page(client, message).text

    assert owner.handle not in html
    assert owner.email not in html
    assert "Roast my playlist" not in html


@pytest.mark.parametrize("columns", [{"read": True}, {"status": MessageStatus.HIDDEN}])
def test_reading_or_reporting_does_not_change_the_page(client, message, columns):
    expected_html = get_reply_page(client, message).text

    update_row(message, **columns)

    assert get_reply_page(client, message).text == expected_html


def test_page_opens_with_a_trailing_slash(client, message):
    response = client.get(f"/reply/{message.reply_token}/")

    assert get_text(response, ".bubble-sent .user-text") == "Fav movie?"


def test_unknown_token_shows_the_notice(client):
    response = client.get("/reply/unknown")

    assert response.status_code == 404
    assert get_text(response, "h1") == "This conversation no longer exists"


def test_removed_message_looks_like_an_unknown_token(client, message):
    update_row(message, status=MessageStatus.REMOVED)

    assert get_reply_page(client, message).text == client.get("/reply/unknown").text


def test_polled_fragment_equals_the_conversation_on_the_page(client, message):
    create_reply(message, "Dune")

    page = get_reply_page(client, message)
    fragment = client.get(f"/reply/{message.reply_token}/conversation")

    assert get_text(fragment, ".bubble-reply .user-text") == "Dune"
    assert select_element(fragment, ".conversation") == select_element(page, ".conversation")

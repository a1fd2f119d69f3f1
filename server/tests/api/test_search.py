import pytest

from sotto.models import MessageStatus
from tests.clients import list_inbox, list_inbox_texts, save_reply, send_message
from tests.factories import create_message


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Fav MOVIE?", " movie "),
        ("Любимый ФИЛЬМ?", "фильм"),
        ("Welche Straße?", "STRASSE"),
        ("好きな映画は？", "映画"),
        ("ما فيلمك المفضل؟", "فيلم"),
        ("What’s up?", "what's"),
        ("cafe\u0301?", "café"),
        ("So “smart”", '"smart"'),
        ("100%_", "%"),
        ("100%_", "_"),
        ("a\\b", "\\"),
        ("<script>alert(1)</script>", "</script>"),
    ],
)
def test_search_matches_literal_text_in_any_case(owner, phone_client, text, query):
    create_message(owner, text)
    create_message(owner, "Unrelated")

    assert list_inbox_texts(phone_client, query=query) == [text]


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Fav café?", "cafe"),
        ("Fav cafe?", "CAFÉ"),
        ("Tiếng Việt", "tieng viet"),
        ("Łódź", "lodz"),
        ("Işık", "isik"),
        ("Αθήνα", "ΑΘΗΝΑ"),
        ("Ещё", "еще"),
    ],
)
def test_search_ignores_accents(client, phone_client, text, query):
    send_message(client, text)

    assert list_inbox_texts(phone_client, query=query) == [text]


@pytest.mark.parametrize(
    ("text", "similar_text"),
    [
        pytest.param("कल", "कुल", id="Hindi vowel sign"),
        pytest.param("ปา", "ป่า", id="Thai tone mark"),
        pytest.param("かき", "かぎ", id="Japanese dakuten"),
        pytest.param("가", "각", id="Hangul final consonant"),
        pytest.param("мои", "мой", id="Cyrillic short i"),
    ],
)
def test_search_distinguishes_marks_that_change_a_word(client, phone_client, text, similar_text):
    send_message(client, text)
    send_message(client, similar_text)

    assert list_inbox_texts(phone_client, query=text) == [text]
    assert list_inbox_texts(phone_client, query=similar_text) == [similar_text]


def test_search_covers_replies(message, phone_client):
    save_reply(phone_client, message, "Amélie")

    assert list_inbox_texts(phone_client, query="amelie") == [message.text]


def test_search_omits_a_deleted_reply(message, phone_client):
    save_reply(phone_client, message, "Dune")

    phone_client.delete(f"/messages/{message.id}/reply")

    assert list_inbox(phone_client, query="dune") == []


def test_search_omits_reported_messages(owner, phone_client):
    create_message(owner, "Reported", status=MessageStatus.HIDDEN)

    assert list_inbox(phone_client, query="reported") == []

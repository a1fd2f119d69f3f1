import json

import pytest

from tests.clients import get_error, list_inbox, list_inbox_texts, run_concurrently, send_message
from tests.factories import count_messages, create_reply, update_row

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "7f3a9c1e5b2d4f60"}


def test_message_arrives_unread(client, phone_client):
    send_message(client, "Fav movie?")

    (item,) = list_inbox(phone_client)

    assert (item["text"], item["read"], item["reply"]) == ("Fav movie?", False, None)


def test_reply_token_opens_the_conversation(client, owner):
    reply_token = send_message(client).json["replyToken"]

    assert len(reply_token) == 32
    assert client.get(f"/r/{reply_token}").json == {"message": "Fav movie?", "reply": None}


def test_conversation_holds_only_the_two_texts(client, message):
    create_reply(message, "Dune")

    response = client.get(f"/r/{message.reply_token}")

    assert response.json == {"message": "Fav movie?", "reply": "Dune"}


def test_conversation_is_not_cached(client, message):
    assert client.get(f"/r/{message.reply_token}").headers["Cache-Control"] == "no-store"


def test_unknown_reply_token_is_not_found(client):
    assert client.get("/r/unknown").json["message"] == "This conversation no longer exists"


@pytest.mark.parametrize("handle", ["sam_q", "Sam_Q", "@sam_q", "sam_q?igsh=x"])
def test_link_handle_is_normalized(client, owner, handle):
    assert client.get(f"/s/{handle}").json == {"handle": "sam_q", "paused": False}


def test_send_to_an_unknown_handle_is_not_found(client):
    assert get_error(send_message(client, handle="nobody")) == (404, "link_not_found")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("😀" * 500, id="500 emoji"),
        pytest.param("a\n" * 199 + "a", id="200 lines"),
        "<script>alert(1)</script>",
        "{{7*7}}",
        "$t(key)",
        "100%_",
        "😀 ما فيلمك المفضل؟",
        "好きな映画は？",
        "👩\u200d👩\u200d👧",
    ],
)
def test_text_is_stored_as_typed(client, phone_client, text):
    send_message(client, text)

    assert list_inbox_texts(phone_client) == [text]


def test_length_is_counted_after_trimming_and_converting_crlf(client, phone_client):
    send_message(client, f"  {'a' * 498}\r\nb\r\n")

    assert list_inbox_texts(phone_client) == [f"{'a' * 498}\nb"]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param("😀" * 501, "text_too_long", id="501 emoji"),
        ("", "empty_text"),
        (" \r\n\t\u3000", "empty_text"),
        ("\u200b\u2060\ufeff \u3164\u2800", "empty_text"),
        ("hi\0", "invalid_characters"),
    ],
)
def test_invalid_text_is_refused(client, owner, text, expected_code):
    assert get_error(send_message(client, text)) == (422, expected_code)


def test_concurrent_repeats_store_one_message(app, owner):
    first, second = run_concurrently(
        2, lambda _: send_message(app.test_client(), headers=IDEMPOTENCY_HEADERS)
    )

    assert first.json["replyToken"] == second.json["replyToken"]
    assert count_messages(owner) == 1


def test_repeat_gets_its_token_although_the_link_is_now_paused(client, owner):
    first = send_message(client, headers=IDEMPOTENCY_HEADERS)
    update_row(owner, paused_indefinite=True)

    second = send_message(client, headers=IDEMPOTENCY_HEADERS)

    assert (second.status_code, second.json) == (201, first.json)


def test_repeat_of_a_first_send_gets_the_same_cookie(app, owner):
    first_client, second_client = app.test_client(), app.test_client()

    send_message(first_client, headers=IDEMPOTENCY_HEADERS)
    send_message(second_client, headers=IDEMPOTENCY_HEADERS)

    assert (
        first_client.get_cookie("sotto_sender").value
        == second_client.get_cookie("sotto_sender").value
    )


def test_changed_text_with_the_same_key_is_a_second_message(client, owner):
    send_message(client, "Fav movie?", headers=IDEMPOTENCY_HEADERS)
    send_message(client, "Fav book?", headers=IDEMPOTENCY_HEADERS)

    assert count_messages(owner) == 2


def test_random_prompt_comes_from_the_bundled_file(client, settings):
    prompts = {row["text"] for row in json.loads(settings.prompts_path.read_bytes())}

    assert client.get("/prompts/random").json["text"] in prompts

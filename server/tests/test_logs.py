import logging
from unittest.mock import patch

import pytest
from sqlalchemy import Integer, cast, literal, select

from sotto.logs import PrivateFormatter
from sotto.models import db


@pytest.fixture(autouse=True)
def use_private_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", PrivateFormatter())


def run_failing_query(value):
    """PostgreSQL quotes `value` in its error message."""
    db.session.execute(select(cast(literal(value), Integer)))


@pytest.fixture
def request_with_server_error(client, message):
    with patch("sotto.services.conversations.get_conversation", run_failing_query):
        yield lambda: client.get(f"/r/{message.reply_token}")


def test_server_error_logs_the_route_pattern_and_error_type(request_with_server_error, caplog):
    request_with_server_error()

    assert "GET /r/<token> failed" in caplog.text
    assert "psycopg.errors.InvalidTextRepresentation" in caplog.text


def test_server_error_logs_no_request_data(request_with_server_error, message, caplog):
    request_with_server_error()

    assert message.reply_token not in caplog.text


def test_server_error_response_has_no_detail(request_with_server_error):
    assert request_with_server_error().json == {
        "code": "unexpected_error",
        "message": "Something went wrong. Try again.",
    }


def test_library_log_arguments_are_omitted(caplog):
    logging.getLogger("library").error("Task failed: %s", "Fav movie?")

    assert caplog.text.endswith("ERROR library: Task failed: %s\n")


@pytest.mark.parametrize("address", ["203.0.113.7", "2001:db8::7", "::1", "sam@example.com"])
def test_address_in_a_message_is_redacted(caplog, address):
    logging.getLogger("library").error(f"Invalid request from {address}")

    assert caplog.text.endswith("Invalid request from [redacted]\n")

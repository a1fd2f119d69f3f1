from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from tests.site.parsing import get_text, select_element

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


def test_oversized_form_gets_an_html_page(client, owner):
    response = client.post("/sam_q", data={"text": "a" * 70_000})

    assert response.status_code == 413
    assert get_text(response, "h1") == "That’s too long to send"


@pytest.mark.parametrize("error", [RuntimeError(), OperationalError(None, None, OSError())])
def test_server_error_gets_an_html_page(client, monkeypatch, error):
    monkeypatch.setattr("sotto.site.links.get_link", Mock(side_effect=error))

    response = client.get("/sam_q")

    assert response.status_code == 500
    assert get_text(response, "h1") == "Something went wrong"
    assert select_element(response, "main a")["href"] == "/sam_q"


def test_server_error_shows_the_unsent_message(client, monkeypatch):
    monkeypatch.setattr("sotto.site.links.submit_from_request", Mock(side_effect=RuntimeError))

    response = client.post("/sam_q", data={"text": "Fav movie?"})

    assert get_text(response, ".unsent-message .user-text") == "Fav movie?"


@pytest.mark.parametrize(
    ("headers", "expected_mimetype"),
    [(BROWSER_HEADERS, "text/html"), ({"Accept": "*/*"}, "application/json")],
)
def test_unmatched_url_is_answered_in_the_preferred_format(client, headers, expected_mimetype):
    response = client.get("/no/such/page", headers=headers)

    assert response.status_code == 404
    assert response.mimetype == expected_mimetype


@pytest.mark.parametrize("path", ["/account", "/messages", "/server-info", "/child-safety"])
def test_route_with_an_unsupported_method_is_not_taken_for_a_handle(client, path):
    assert client.post(path).status_code == 405

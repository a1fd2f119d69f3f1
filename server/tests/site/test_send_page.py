from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import update_row
from tests.site.parsing import get_input_value, get_text, select_element


@pytest.mark.parametrize(
    "path", ["/sam_q", "/Sam_Q", "/sam_q/", "/@sam_q", "/sam_q?igsh=x", "/sam_q)."]
)
def test_link_variant_opens_the_owners_form(client, owner, path):
    response = client.get(path)

    assert select_element(response, "form")["action"] == "/sam_q"


def test_capitalized_page_name_redirects_to_the_page(client):
    assert client.get("/Pair").location == "/pair"


def test_default_headline_is_shown(client, owner):
    assert get_text(client.get("/sam_q"), "h1") == "Send me an anonymous message"


@pytest.mark.parametrize("headline", ["Roast my playlist", "<script>alert(1)</script>", "{{7*7}}"])
def test_custom_headline_is_shown_as_typed(client, owner, headline):
    update_row(owner, send_page_headline=headline)

    assert get_text(client.get("/sam_q"), "h1") == headline


@pytest.mark.parametrize("path", ["/nobody", "/no", "/admin", "/sam%00q", "/" + "a" * 300])
def test_unknown_handle_shows_the_notice(client, path):
    response = client.get(path, headers={"Accept": "text/html"})

    assert response.status_code == 404
    assert get_text(response, "h1") == "This link doesn't exist"


def test_paused_link_shows_a_notice_instead_of_the_form(client, owner):
    update_row(owner, paused_indefinite=True)

    response = client.get("/sam_q")

    assert get_text(response, "h1") == "@sam_q is taking a break"
    assert select_element(response, "form") is None


def test_form_returns_when_the_pause_ends(client, owner, clock):
    update_row(owner, paused_until=datetime.now(UTC) + timedelta(hours=1))

    clock.shift(timedelta(hours=1))

    assert select_element(client.get("/sam_q"), "form") is not None


def test_each_visit_gets_its_own_idempotency_key(client, owner):
    first_key = get_input_value(client.get("/sam_q"), "idempotency_key")
    second_key = get_input_value(client.get("/sam_q"), "idempotency_key")

    assert first_key != second_key


@pytest.mark.parametrize("selector", ['[property="og:title"]', '[name="twitter:title"]'])
def test_link_preview_has_the_handle_and_the_headline(client, owner, selector):
    update_row(owner, send_page_headline='Say "hi" & <b>run</b>')

    response = client.get("/sam_q")

    assert select_element(response, selector)["content"] == '@sam_q: Say "hi" & <b>run</b>'


def test_link_preview_has_the_canonical_url(client, owner):
    response = client.get("/@Sam_Q?igsh=x")

    assert select_element(response, '[property="og:url"]')["content"] == "http://localhost/sam_q"


def test_link_preview_image_is_served_at_an_absolute_url(client, owner):
    image_url = select_element(client.get("/sam_q"), '[property="og:image"]')["content"]

    assert image_url.startswith("http://localhost/static/")
    assert client.head(image_url).mimetype == "image/jpeg"

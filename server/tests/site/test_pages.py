import pytest

from tests.site.parsing import get_text, select_element


@pytest.mark.parametrize("path", ["/rules", "/privacy", "/child-safety"])
def test_policy_page_links_to_the_contact_email(client, settings, path):
    link = select_element(client.get(path), "a[href^=mailto]")

    assert link["href"] == f"mailto:{settings.contact_email}"


@pytest.mark.parametrize(
    ("setting_name", "expected_label"),
    [("play_store_url", "Get it for Android"), ("app_store_url", "Get it for iPhone")],
)
def test_home_page_links_to_a_configured_store(
    client, settings, monkeypatch, setting_name, expected_label
):
    monkeypatch.setattr(settings, setting_name, "https://store.example/sotto")

    response = client.get("/")

    assert get_text(response, 'a[href="https://store.example/sotto"]') == expected_label


def test_home_page_offers_the_source_code_without_a_store(client, settings):
    link = select_element(client.get("/"), ".hero-actions a")

    assert link["href"] == settings.source_code_url


@pytest.mark.parametrize(
    "path", ["/rules/", "/privacy/", "/child-safety/", "/sent/", "/delete-account/"]
)
def test_page_opens_with_a_trailing_slash(client, path):
    assert client.get(path).status_code == 200

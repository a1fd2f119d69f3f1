import pytest

from tests.site.parsing import select_element


@pytest.fixture
def script_url(client):
    return select_element(client.get("/"), "script")["src"]


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip, br", "br"), ("gzip", "gzip"), ("", None)]
)
def test_script_is_served_precompressed(client, script_url, accept_encoding, expected_encoding):
    response = client.head(script_url, headers={"Accept-Encoding": accept_encoding})

    assert response.status_code == 200
    assert response.content_encoding == expected_encoding


def test_hashed_file_is_immutable(client, script_url):
    assert client.head(script_url).cache_control.immutable


@pytest.mark.parametrize(
    ("selector", "expected_mimetype"),
    [
        ("[rel=icon][sizes]", "image/x-icon"),
        ("[rel=icon][type]", "image/svg+xml"),
        ("[rel=apple-touch-icon]", "image/png"),
    ],
)
def test_linked_icon_is_served(client, selector, expected_mimetype):
    icon_url = select_element(client.get("/"), selector)["href"]

    assert client.head(icon_url).mimetype == expected_mimetype

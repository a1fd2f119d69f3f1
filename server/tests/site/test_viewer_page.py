import pytest

from tests.site.parsing import select_element


@pytest.mark.parametrize("path", ["/pair", "/pair/", "/pair/studio"])
def test_each_viewer_path_loads_the_viewer_build(client, path):
    assert select_element(client.get(path), "script")["src"].startswith("/static/viewer/")


@pytest.mark.parametrize(
    ("selector", "attribute_name", "expected_mimetype"),
    [("script", "src", "text/javascript"), ("[rel=stylesheet]", "href", "text/css")],
)
def test_linked_file_is_served(client, selector, attribute_name, expected_mimetype):
    url = select_element(client.get("/pair"), selector)[attribute_name]

    assert client.head(url).mimetype == expected_mimetype


def test_viewer_may_use_inline_styles_but_not_inline_scripts(client):
    policy = client.get("/pair").content_security_policy

    assert policy.style_src == "'self' 'unsafe-inline'"
    assert policy.script_src == "'self'"

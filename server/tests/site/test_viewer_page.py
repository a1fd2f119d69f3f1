import json
import shutil

import pytest

from sotto.site import assets
from tests.site.parsing import select_element

VIEWER_MANIFEST = {"web/viewer/main.tsx": {"file": "assets/main.js", "css": ["assets/main.css"]}}


@pytest.fixture(autouse=True)
def viewer_build(tmp_path, monkeypatch):
    shutil.copytree(assets.STATIC_DIRECTORY / "site", tmp_path / "site")
    manifest_path = tmp_path / "viewer" / ".vite" / "manifest.json"
    manifest_path.parent.mkdir(parents=True)
    manifest_path.write_text(json.dumps(VIEWER_MANIFEST))
    monkeypatch.setattr(assets, "STATIC_DIRECTORY", tmp_path)


@pytest.mark.parametrize("path", ["/pair", "/pair/", "/pair/inbox/abc"])
def test_each_viewer_path_loads_the_viewer_build(client, path):
    response = client.get(path)

    assert select_element(response, "script")["src"] == "/static/viewer/assets/main.js"
    assert select_element(response, "[rel=stylesheet]")["href"] == "/static/viewer/assets/main.css"


def test_viewer_may_use_inline_styles_but_not_inline_scripts(client):
    policy = client.get("/pair").content_security_policy

    assert policy.style_src == "'self' 'unsafe-inline'"
    assert policy.script_src == "'self'"

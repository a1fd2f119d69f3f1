import base64
import hashlib

import pytest

from tests.factories import create_message
from tests.site.parsing import select_element

REPLY_TOKEN = "a" * 32
CONFIDENTIAL_PATHS = [f"/reply/{REPLY_TOKEN}", "/reply/unknown", "/sent", "/delete-account"]
PUBLIC_PATHS = ["/", "/sam_q", "/nobody", "/no/such/page", "/rules", "/privacy", "/child-safety"]


@pytest.fixture(autouse=True)
def message(owner):
    return create_message(owner, reply_token=REPLY_TOKEN)


@pytest.fixture(params=PUBLIC_PATHS + CONFIDENTIAL_PATHS)
def page(client, request):
    return client.get(request.param, headers={"Accept": "text/html"})


def test_page_sends_no_referrer(page):
    assert page.headers["Referrer-Policy"] == "no-referrer"


def test_viewing_a_page_sets_no_cookie(page):
    assert "Set-Cookie" not in page.headers


def test_policy_allows_only_our_origin_and_the_inlined_stylesheet(page):
    digest = hashlib.sha256(select_element(page, "style").string.encode()).digest()

    assert dict(page.content_security_policy) == {
        "default-src": "'none'",
        "base-uri": "'none'",
        "frame-ancestors": "'none'",
        "form-action": "'self'",
        "script-src": "'self'",
        "font-src": "'self'",
        "img-src": "'self'",
        "connect-src": "'self'",
        "style-src": f"'sha256-{base64.b64encode(digest).decode()}'",
    }


@pytest.mark.parametrize("path", CONFIDENTIAL_PATHS)
def test_confidential_page_is_neither_stored_nor_indexed(client, path):
    headers = client.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex"


def test_send_page_stays_out_of_shared_caches(client):
    assert client.get("/sam_q").cache_control.private

from flask import Response, render_template

from sotto.config import get_settings
from sotto.site.assets import load_site_assets, load_viewer_assets

COMMON_POLICY = (
    "default-src 'none'; frame-ancestors 'none'; form-action 'self'; "
    "script-src 'self'; font-src 'self'"
)

PRIVACY_HEADERS = {
    # A shared cache would give several senders the same idempotency key.
    "Cache-Control": "private, no-cache",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def render_page(template_name: str, status_code: int = 200, **context: object) -> Response:
    assets = load_site_assets()
    html = render_template(template_name, assets=assets, settings=get_settings(), **context)
    response = Response(html, status_code, PRIVACY_HEADERS)
    response.headers["Content-Security-Policy"] = (
        f"{COMMON_POLICY}; style-src 'sha256-{assets.stylesheet_hash}'; "
        "img-src 'self'; connect-src 'self'; base-uri 'none'"
    )
    return response


def render_viewer_page() -> Response:
    response = render_page("viewer.html", viewer_assets=load_viewer_assets())
    # react-native-web injects styles. A sticker export draws through blob: and data: URLs,
    # from a copy of the document that has a <base> element.
    response.headers["Content-Security-Policy"] = (
        f"{COMMON_POLICY}; style-src 'self' 'unsafe-inline'; "
        "img-src 'self' blob: data:; connect-src 'self' blob: data:; base-uri 'self'"
    )
    return mark_confidential(response)


def mark_confidential(response: Response) -> Response:
    """Keeps `response` out of the browser's disk cache and out of search indexes."""
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Robots-Tag"] = "noindex"
    return response

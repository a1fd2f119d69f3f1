import sys

from flask import Blueprint, Response, current_app, request
from werkzeug.exceptions import HTTPException, InternalServerError, MethodNotAllowed, NotFound

from sotto.site.rendering import render_page


def register_error_pages(site: Blueprint) -> None:
    site.register_error_handler(HTTPException, _render_http_error)
    site.register_error_handler(Exception, _render_unexpected_error)
    site.before_app_request(_render_routing_error)


def _render_http_error(error: HTTPException) -> Response:
    template_name = "not_found.html" if isinstance(error, NotFound) else "error.html"
    return render_page(template_name, error.code or 500, error=error)


def _render_unexpected_error(_error: Exception) -> Response:
    current_app.log_exception(sys.exc_info())
    return _render_http_error(InternalServerError())


def _render_routing_error() -> Response | None:
    """An unmatched URL has no blueprint, so its Accept header chooses between HTML and JSON."""
    error = request.routing_exception
    if not isinstance(error, NotFound | MethodNotAllowed):
        return None
    mimetype = request.accept_mimetypes.best_match(["application/json", "text/html"])
    return _render_http_error(error) if mimetype == "text/html" else None

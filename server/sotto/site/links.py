"""The page behind an owner's link."""

import secrets

from flask import Blueprint, Response, redirect, request
from flask.typing import ResponseReturnValue
from werkzeug.routing import BaseConverter, ValidationError

from sotto.errors import AppError, NotFoundError
from sotto.http.sending import submit_from_request
from sotto.services.handles import ROUTE_HANDLES, create_link_url
from sotto.services.links import get_link
from sotto.services.prompts import get_random_prompt
from sotto.services.text import MAX_MESSAGE_LENGTH, validate_url_encoding
from sotto.site.rendering import render_page

# People type these addresses, and a phone's keyboard may capitalize them.
TYPED_PAGE_NAMES = {"pair", "sent"}
# A chat app can include the end of a sentence in the link.
TRAILING_PUNCTUATION = ".,!)"

blueprint = Blueprint("links", __name__)


class HandleConverter(BaseConverter):
    """Rejects route names, so that an API path with an unsupported method stays a 405."""

    def to_python(self, value: str) -> str:
        if value in ROUTE_HANDLES or "-" in value:
            raise ValidationError
        return value


@blueprint.get("/<handle:handle>", strict_slashes=False)
def show_send_page(handle: str) -> ResponseReturnValue:
    if handle.lower() in TYPED_PAGE_NAMES:
        return redirect(f"/{handle.lower()}")
    return _render_send_page(handle.rstrip(TRAILING_PUNCTUATION))


@blueprint.post("/<handle:handle>")
def submit_send_form(handle: str) -> ResponseReturnValue:
    # Parsing `request.form` first would consume the body.
    encoded_form = request.get_data()
    text = request.form.get("text", "")
    if "previous_idea" in request.form:
        idea = get_random_prompt()
        typed_text = text.removesuffix(request.form["previous_idea"]).rstrip()
        return _render_send_page(handle, text=f"{typed_text}\n{idea}".lstrip(), idea=idea)

    try:
        validate_url_encoding(encoded_form)
        reply_token = submit_from_request(handle, text, request.form.get("idempotency_key"))
    except AppError as error:
        return _render_send_page(handle, error.status_code, text=text, error_message=error.message)
    return redirect(f"/reply/{reply_token}", 303)


@blueprint.errorhandler(NotFoundError)
def show_unknown_link(error: NotFoundError) -> Response:
    return render_page("not_found.html", error.status_code, text=request.form.get("text"))


def _render_send_page(handle: str, status_code: int = 200, **form_state: str) -> Response:
    link = get_link(handle)
    return render_page(
        "link/paused.html" if link.is_paused else "link/form.html",
        status_code,
        handle=link.handle,
        headline=link.headline,
        link=create_link_url(link.handle),
        idempotency_key=secrets.token_urlsafe(16),
        max_length=MAX_MESSAGE_LENGTH,
        **form_state,
    )

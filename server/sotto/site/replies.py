"""A sender's private pages. No template here receives anything about the owner."""

from flask import Blueprint, Response

from sotto.errors import NotFoundError
from sotto.services.conversations import get_conversation
from sotto.site.rendering import mark_confidential, render_page

blueprint = Blueprint("replies", __name__)
blueprint.after_request(mark_confidential)


@blueprint.get("/sent", strict_slashes=False)
def show_sent_messages() -> Response:
    return render_page("sent.html")


@blueprint.get("/reply/<reply_token>", strict_slashes=False)
def show_reply_page(reply_token: str) -> Response:
    conversation = get_conversation(reply_token)
    return render_page("reply/page.html", conversation=conversation, reply_token=reply_token)


@blueprint.get("/reply/<reply_token>/conversation")
def show_conversation(reply_token: str) -> Response:
    """Renders the HTML fragment that an open reply page polls."""
    return render_page("reply/conversation.html", conversation=get_conversation(reply_token))


@blueprint.errorhandler(NotFoundError)
def show_missing_conversation(error: NotFoundError) -> Response:
    return render_page("reply/not_found.html", error.status_code)

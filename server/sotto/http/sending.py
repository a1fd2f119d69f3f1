import secrets
from datetime import timedelta

from flask import Response, after_this_request, request

from sotto.config import get_settings
from sotto.http.throttles import SEND_THROTTLE, get_client_address, get_client_network
from sotto.services.handles import normalize_handle
from sotto.services.hashing import compute_keyed_hash
from sotto.services.submissions import Sender, submit_message

SENDER_COOKIE_NAME = "sotto_sender"
SENDER_COOKIE_LIFETIME = timedelta(days=90)


def submit_from_request(handle: str, text: str, idempotency_key: str | None) -> str:
    """Submits a message as the current request's browser, and returns its reply token."""
    # Refused attempts count too, so that a sender can't enumerate the owner's filtered words.
    SEND_THROTTLE.count_attempt(get_client_network(), normalize_handle(handle))
    stored_secret = request.cookies.get(SENDER_COOKIE_NAME)
    sender = Sender(get_client_address(), stored_secret or _create_secret(text, idempotency_key))
    reply_token = submit_message(handle, text, sender, idempotency_key)
    if not stored_secret:
        after_this_request(lambda response: _set_sender_cookie(response, sender.secret))
    return reply_token


def _create_secret(text: str, idempotency_key: str | None) -> str:
    """A repeated first send gets the same secret, so that the cookie matches the stored tag."""
    nonce = idempotency_key or secrets.token_urlsafe()
    return compute_keyed_hash("sender-secret", nonce, text).hex()


def _set_sender_cookie(response: Response, secret: str) -> Response:
    response.set_cookie(
        SENDER_COOKIE_NAME,
        secret,
        max_age=SENDER_COOKIE_LIFETIME,
        secure=get_settings().public_url.startswith("https://"),
        httponly=True,
        samesite="Lax",
    )
    return response

import secrets
from datetime import timedelta

from flask import Response, after_this_request, g, request
from flask_limiter.util import get_remote_address

from sotto.config import get_settings
from sotto.services.handles import normalize_handle
from sotto.services.hashing import compute_keyed_hash
from sotto.services.submissions import Sender, submit_message
from sotto.web.throttles import create_network_key, limiter, translate_throttle_errors

SENDER_COOKIE_NAME = "sotto_sender"
SENDER_COOKIE_LIFETIME = timedelta(days=90)


def submit_from_request(handle: str, text: str, idempotency_key: str | None) -> str:
    """Submits a message as the current request's browser, and returns its reply token."""
    stored_secret = request.cookies.get(SENDER_COOKIE_NAME)
    sender = Sender(get_remote_address(), stored_secret or _create_secret(text, idempotency_key))
    g.send_throttle_key = create_network_key(normalize_handle(handle))
    with translate_throttle_errors():
        reply_token = _submit_with_throttle(handle, text, sender, idempotency_key)
    if not stored_secret:
        after_this_request(lambda response: _set_sender_cookie(response, sender.secret))
    return reply_token


# Refused attempts count too, so that a sender can't enumerate the owner's filtered words.
@limiter.shared_limit("60 per hour", scope="send", key_func=lambda: g.send_throttle_key)
def _submit_with_throttle(
    handle: str, text: str, sender: Sender, idempotency_key: str | None
) -> str:
    return submit_message(handle, text, sender, idempotency_key)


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

from flask import g

from sotto.models import User
from sotto.services.authentication import verify_credentials
from sotto.services.credentials import clean_email
from sotto.services.hashing import compute_keyed_hash
from sotto.web.throttles import (
    is_failed_attempt,
    limiter,
    throttle_credential_failures,
    translate_throttle_errors,
)


def verify_sign_in(email: str, password: str) -> User:
    """Verifies credentials under the limits on failures per network and per email address."""
    g.sign_in_throttle_key = compute_keyed_hash("throttle", clean_email(email)).hex()
    with translate_throttle_errors():
        return _verify_with_throttles(email, password)


@throttle_credential_failures
@limiter.shared_limit(
    "10 per 15 minutes",
    scope="sign-in",
    key_func=lambda: g.sign_in_throttle_key,
    deduct_when=is_failed_attempt,
)
def _verify_with_throttles(email: str, password: str) -> User:
    return verify_credentials(email, password)

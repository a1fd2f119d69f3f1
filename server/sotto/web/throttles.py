"""Limits on attempts. Keys are hashed, so that Redis holds no IP or email address."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from flask import Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from sotto.errors import RateLimitError
from sotto.services.hashing import compute_keyed_hash
from sotto.services.sender_limit import get_network_id


def create_network_key(*qualifiers: str) -> str:
    return compute_keyed_hash("throttle", get_network_id(get_remote_address()), *qualifiers).hex()


def is_failed_attempt(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY


@contextmanager
def translate_throttle_errors() -> Iterator[None]:
    try:
        yield
    except RateLimitExceeded as error:
        raise RateLimitError from error


# `swallow_errors` only covers requests in flight when Redis fails: later ones use the fallback.
limiter = Limiter(create_network_key, in_memory_fallback_enabled=True, swallow_errors=True)

throttle_credential_failures = limiter.shared_limit(
    "30 per 15 minutes", scope="credentials", deduct_when=is_failed_attempt
)

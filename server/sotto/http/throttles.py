"""Limits on attempts. Keys are hashed, so that Redis holds no IP or email address."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from flask import request

from sotto.errors import InvalidInputError, RateLimitError
from sotto.gateways import get_gateways
from sotto.services.hashing import compute_keyed_hash
from sotto.services.sender_limit import get_network_id


@dataclass(frozen=True)
class Throttle:
    name: str
    max_attempts: int
    window: timedelta

    def count_attempt(self, *key_parts: str) -> None:
        if self._increment_count(key_parts, 1) > self.max_attempts:
            raise RateLimitError

    @contextmanager
    def count_failure(self, *key_parts: str) -> Iterator[None]:
        """Counts the block as an attempt only if it raises InvalidInputError."""
        # Counting first and refunding later keeps concurrent attempts within `max_attempts`.
        self.count_attempt(*key_parts)
        has_failed = False
        try:
            yield
        except InvalidInputError:
            has_failed = True
            raise
        finally:
            if not has_failed:
                self._increment_count(key_parts, -1)

    @contextmanager
    def count_success(self, *key_parts: str) -> Iterator[None]:
        """Counts the block as an attempt only if it completes."""
        self.count_attempt(*key_parts)
        try:
            yield
        except Exception:
            self._increment_count(key_parts, -1)
            raise

    def _increment_count(self, key_parts: tuple[str, ...], amount: int) -> int:
        key = compute_keyed_hash("throttle", self.name, *key_parts).hex()
        window_seconds = int(self.window.total_seconds())
        return get_gateways().attempts.increment_count(key, window_seconds, amount)


CODE_REQUEST_THROTTLE = Throttle("code-request", 20, timedelta(hours=1))
CREDENTIAL_THROTTLE = Throttle("credential", 30, timedelta(minutes=15))
# Each change reserves the old handle, so unlimited changes could reserve every good name.
HANDLE_CHANGE_THROTTLE = Throttle("handle-change", 10, timedelta(days=1))
PAIRING_THROTTLE = Throttle("pairing", 10, timedelta(minutes=15))
# Verification spends the Play Developer API's daily quota.
PURCHASE_THROTTLE = Throttle("purchase", 30, timedelta(hours=1))
SEND_THROTTLE = Throttle("send", 60, timedelta(hours=1))
SIGN_IN_THROTTLE = Throttle("sign-in", 10, timedelta(minutes=15))


def get_client_address() -> str:
    return request.remote_addr or ""


def get_client_network() -> str:
    return get_network_id(get_client_address())

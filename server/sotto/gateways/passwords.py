from typing import Protocol

import argon2
from gevent.threadpool import ThreadPoolExecutor


class PasswordHasher(Protocol):
    """The subset of `argon2.PasswordHasher` that the server calls."""

    def hash(self, password: str, /) -> str: ...

    def verify(self, password_hash: str, password: str, /) -> bool: ...


class ThreadedPasswordHasher:
    """Runs Argon2 on a native thread, so that gevent's loop keeps serving other requests."""

    def __init__(self, hasher: argon2.PasswordHasher) -> None:
        self._hasher = hasher
        # Each concurrent hash allocates 64 MiB.
        self._executor = ThreadPoolExecutor(max_workers=1)

    def hash(self, password: str, /) -> str:
        return self._executor.submit(self._hasher.hash, password).result()

    def verify(self, password_hash: str, password: str, /) -> bool:
        return self._executor.submit(self._hasher.verify, password_hash, password).result()

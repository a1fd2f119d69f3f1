import logging
import time

from limits.errors import StorageError
from limits.storage import MemoryStorage, Storage

RETRY_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class AttemptCounter:
    """Counts in `shared_storage`, and in this process's memory whenever that fails."""

    def __init__(self, shared_storage: Storage) -> None:
        self.shared_storage = shared_storage
        self._fallback_storage = MemoryStorage()
        self._retry_time = 0.0

    def increment_count(self, key: str, window_seconds: int, amount: int = 1) -> int:
        # Waiting before a retry keeps a hanging Redis from adding its timeout to every request.
        if time.monotonic() >= self._retry_time:
            try:
                return self.shared_storage.incr(key, window_seconds, amount)
            except StorageError:
                logger.warning("Redis failed: counting attempts in memory")
                self._retry_time = time.monotonic() + RETRY_INTERVAL_SECONDS
        return self._fallback_storage.incr(key, window_seconds, amount)

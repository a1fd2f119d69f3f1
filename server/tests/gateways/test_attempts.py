from unittest.mock import patch

import pytest
from limits.errors import StorageError
from limits.storage import MemoryStorage

from sotto.gateways import attempts
from sotto.gateways.attempts import AttemptCounter


@pytest.fixture
def counter():
    return AttemptCounter(MemoryStorage())


def fail_shared_storage(counter):
    return patch.object(counter.shared_storage, "incr", side_effect=StorageError(TimeoutError()))


def test_attempts_are_counted_in_memory_from_the_first_failure(counter):
    with fail_shared_storage(counter):
        counter.increment_count("key", 60)

        assert counter.increment_count("key", 60) == 2


def test_failed_storage_is_not_called_within_the_retry_interval(counter):
    with fail_shared_storage(counter) as increment_mock:
        counter.increment_count("key", 60)
        counter.increment_count("key", 60)

    assert increment_mock.call_count == 1


def test_shared_storage_is_used_again_after_the_retry_interval(counter, monkeypatch):
    monkeypatch.setattr(attempts, "RETRY_INTERVAL_SECONDS", 0)
    with fail_shared_storage(counter):
        counter.increment_count("key", 60)

    counter.increment_count("key", 60)

    assert counter.shared_storage.get("key") == 1

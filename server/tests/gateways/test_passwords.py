from threading import Event
from types import SimpleNamespace

import gevent
import pytest
from argon2.exceptions import VerifyMismatchError

from sotto.gateways.passwords import ThreadedPasswordHasher
from tests.factories import CHEAP_PASSWORD_HASHER, PASSWORD

TIMEOUT_SECONDS = 10


def test_other_greenlets_run_during_verification():
    greenlet_ran = Event()
    blocking_hasher = SimpleNamespace(verify=lambda *_: greenlet_ran.wait(TIMEOUT_SECONDS))
    gevent.spawn(greenlet_ran.set)

    assert ThreadedPasswordHasher(blocking_hasher).verify("hash", PASSWORD)


def test_mismatch_is_raised_in_the_caller():
    hasher = ThreadedPasswordHasher(CHEAP_PASSWORD_HASHER)

    with pytest.raises(VerifyMismatchError):
        hasher.verify(hasher.hash(PASSWORD), "wrong password")

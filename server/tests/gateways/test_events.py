from queue import SimpleQueue
from threading import Event

import pytest

from sotto.gateways import events
from sotto.gateways.events import SocketEventPublisher

TIMEOUT_SECONDS = 10


class BlockingSocketServer:
    """Blocks each emit until `unblocked` is set, and fails the event named "failing"."""

    def __init__(self):
        self.unblocked = Event()
        self._emitted_events = SimpleQueue()

    def emit(self, name, payload, to):
        assert self.unblocked.wait(TIMEOUT_SECONDS)
        if name == "failing":
            raise ConnectionError
        self._emitted_events.put((name, to))

    def read_events(self, event_count):
        self.unblocked.set()
        return [self._emitted_events.get(timeout=TIMEOUT_SECONDS) for _ in range(event_count)]


@pytest.fixture
def server():
    return BlockingSocketServer()


def test_events_queue_in_order_while_the_emit_blocks(server):
    publisher = SocketEventPublisher(server)

    publisher.publish_event("first", None, ["a", "b"])
    publisher.publish_event("second", None, ["a"])

    assert server.read_events(3) == [("first", "a"), ("first", "b"), ("second", "a")]


def test_failed_emit_is_logged(server, caplog):
    publisher = SocketEventPublisher(server)

    publisher.publish_event("failing", None, ["a"])
    # The publisher has one thread, so the next event follows the log record.
    publisher.publish_event("second", None, ["a"])
    server.read_events(1)

    assert "Failed to emit event failing" in caplog.text


def test_failed_emit_does_not_stop_later_events(server):
    publisher = SocketEventPublisher(server)

    publisher.publish_event("failing", None, ["a"])
    publisher.publish_event("second", None, ["a"])

    assert server.read_events(1) == [("second", "a")]


def test_full_queue_drops_the_event(server, monkeypatch, caplog):
    monkeypatch.setattr(events, "MAX_QUEUED_EVENTS", 1)
    publisher = SocketEventPublisher(server)

    publisher.publish_event("first", None, ["a"])
    publisher.publish_event("second", None, ["a"])

    assert server.read_events(1) == [("first", "a")]
    assert "Dropped event second" in caplog.text

import logging
from collections.abc import Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import Protocol

from flask_socketio import SocketIO

MAX_QUEUED_EVENTS = 10_000

EventPayload = Mapping[str, str | None]

logger = logging.getLogger(__name__)


class EventPublisher(Protocol):
    def publish_event(
        self, name: str, payload: EventPayload | None, session_ids: Sequence[str]
    ) -> None: ...


class SocketEventPublisher:
    """Emits from background threads, so that a hanging Redis delays no request.

    Events only tell clients to refetch, so dropping one loses no data.
    """

    def __init__(self, socketio: SocketIO, thread_count: int = 1) -> None:
        self._socketio = socketio
        self._executor = ThreadPoolExecutor(thread_count)
        self._queue_slots = BoundedSemaphore(MAX_QUEUED_EVENTS)

    def publish_event(
        self, name: str, payload: EventPayload | None, session_ids: Sequence[str]
    ) -> None:
        if self._queue_slots.acquire(blocking=False):
            self._executor.submit(self._emit_event, name, payload, session_ids)
        else:
            logger.warning("Dropped event %s: %d events are queued", name, MAX_QUEUED_EVENTS)

    def _emit_event(
        self, name: str, payload: EventPayload | None, session_ids: Sequence[str]
    ) -> None:
        try:
            for session_id in session_ids:
                self._socketio.emit(name, payload, to=session_id)
        except Exception:
            logger.exception("Failed to emit event %s", name)
        finally:
            self._queue_slots.release()

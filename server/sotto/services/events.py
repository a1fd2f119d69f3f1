"""Live events are addressed to active sessions, so an ended session's open socket gets none."""

from collections.abc import Sequence
from enum import StrEnum

from sqlalchemy import select

from sotto.gateways import get_gateways
from sotto.gateways.events import EventPayload
from sotto.models import IS_ACTIVE_SESSION, AuthSession, db


class LiveEvent(StrEnum):
    MESSAGE_CREATED = "message:created"
    MESSAGES_CHANGED = "messages:changed"
    ACCOUNT_CHANGED = "account:changed"
    PAIRING_CHANGED = "pairing:changed"
    SESSION_ENDED = "session:ended"
    NOTIFICATION = "notification"


def list_session_ids(owner_id: str) -> Sequence[str]:
    return db.session.scalars(
        select(AuthSession.id).where(AuthSession.owner_id == owner_id, IS_ACTIVE_SESSION)
    ).all()


def publish_event(
    event: LiveEvent, session_ids: Sequence[str], payload: EventPayload | None = None
) -> None:
    if session_ids:
        get_gateways().events.publish_event(event.value, payload, session_ids)

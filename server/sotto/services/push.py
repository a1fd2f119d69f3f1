from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select

from sotto.errors import ConflictError, ForbiddenError
from sotto.models import IS_UNREAD, AuthSession, Message, User, db
from sotto.services.events import LiveEvent, publish_event
from sotto.services.inbox import NEWEST_FIRST
from sotto.services.transactions import lock_owner

MAX_PENDING_NOTIFICATIONS = 20


def register_device(session: AuthSession, push_token: str) -> None:
    owner = session.owner
    lock_owner(owner)
    if (owner.push_token, owner.push_session_id) != (push_token, session.id):
        owner.push_token = push_token
        owner.push_session_id = session.id
        owner.push_registered_at = datetime.now(UTC)
    db.session.commit()


def unregister_device(owner: User) -> None:
    owner.push_token = None
    owner.push_session_id = None
    owner.push_registered_at = None


def send_test_notification(caller: User, owner_id: str) -> None:
    if owner_id != caller.id:
        raise ForbiddenError("forbidden", "You can only notify your own device.")
    if caller.push_session_id is None:
        raise ConflictError("device_not_registered", "Turn on notifications first.")
    publish_event(LiveEvent.NOTIFICATION, [caller.push_session_id], {"messageId": None})


def list_pending_messages(session: AuthSession) -> Sequence[Message]:
    """Returns what the registered device may have missed while its socket was closed."""
    owner = session.owner
    if not owner.notify_on or owner.push_session_id != session.id:
        return []
    return db.session.scalars(
        select(Message)
        .where(Message.owner_id == owner.id, IS_UNREAD)
        .where(Message.created_at >= owner.push_registered_at)
        .order_by(*NEWEST_FIRST)
        .limit(MAX_PENDING_NOTIFICATIONS)
    ).all()

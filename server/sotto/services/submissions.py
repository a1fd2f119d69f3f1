import secrets
from dataclasses import dataclass

from sqlalchemy import bindparam, exists, func, insert, select
from sqlalchemy.exc import IntegrityError

from sotto.errors import AppError, ForbiddenError, InvalidInputError
from sotto.models import (
    IS_ACTIVE_SESSION,
    AuthSession,
    Block,
    FilterTerm,
    Message,
    User,
    db,
    generate_id,
)
from sotto.services.blocks import compute_sender_tag, is_sender_blocked
from sotto.services.events import LiveEvent, publish_event
from sotto.services.filters import is_filtered
from sotto.services.handles import normalize_handle
from sotto.services.hashing import compute_keyed_hash
from sotto.services.links import LinkNotFoundError
from sotto.services.pausing import is_paused
from sotto.services.sender_limit import consume_quota
from sotto.services.text import clean_text, normalize_text

REPLY_TOKEN_BYTES = 16

# Loads everything that a send needs about its recipient in one round trip.
SELECT_RECIPIENT = select(
    User.id,
    User.paused_indefinite,
    User.paused_until,
    User.safety_filter_on,
    User.notify_on,
    User.push_session_id,
    exists().where(Block.owner_id == User.id).label("has_blocks"),
    func.array(
        select(FilterTerm.normalized).where(FilterTerm.owner_id == User.id).scalar_subquery()
    ).label("terms"),
    func.array(
        select(AuthSession.id)
        .where(AuthSession.owner_id == User.id, IS_ACTIVE_SESSION)
        .scalar_subquery()
    ).label("session_ids"),
).where(User.handle == bindparam("handle"))
INSERT_MESSAGE = insert(Message)


@dataclass(frozen=True)
class Sender:
    """Neither value is stored."""

    ip_address: str
    secret: str


def submit_message(handle: str, text: str, sender: Sender, idempotency_key: str | None) -> str:
    """Returns the reply token. A repeated `idempotency_key` and `text` get the first one's."""
    handle = normalize_handle(handle)
    text = clean_text(text)
    if not idempotency_key:
        return _deliver_message(handle, text, sender, None)

    idempotency_hash = compute_keyed_hash("idempotency", handle, text, idempotency_key)
    try:
        return _deliver_message(handle, text, sender, idempotency_hash)
    except AppError:
        db.session.rollback()
        reply_token = db.session.scalar(
            select(Message.reply_token).where(Message.idempotency_hash == idempotency_hash)
        )
        if reply_token is None:
            raise
        return reply_token


def _deliver_message(handle: str, text: str, sender: Sender, idempotency_hash: bytes | None) -> str:
    connection = db.session.connection()
    recipient = connection.execute(SELECT_RECIPIENT, {"handle": handle}).first()
    if recipient is None:
        raise LinkNotFoundError
    if is_paused(recipient.paused_indefinite, recipient.paused_until):
        raise ForbiddenError("link_paused", "This link isn’t taking messages right now.")
    normalized_text = normalize_text(text)
    is_blocked = recipient.has_blocks and is_sender_blocked(recipient.id, sender.secret)
    if is_blocked or is_filtered(normalized_text, recipient.terms, recipient.safety_filter_on):
        raise InvalidInputError("message_refused", "This message can't be sent.")

    message_id = generate_id()
    reply_token = secrets.token_hex(REPLY_TOKEN_BYTES)
    message = {
        "id": message_id,
        "owner_id": recipient.id,
        "text": text,
        "search_text": normalized_text,
        "reply_token": reply_token,
        "sender_tag": compute_sender_tag(sender.secret, message_id),
        "idempotency_hash": idempotency_hash,
    }
    try:
        connection.execute(INSERT_MESSAGE, message)
    except IntegrityError as error:
        # Either the recipient was just deleted, or this is a repeat, which the caller resolves.
        raise LinkNotFoundError from error
    consume_quota(recipient.id, sender.ip_address)
    db.session.commit()

    payload = {"messageId": message_id}
    publish_event(LiveEvent.MESSAGE_CREATED, recipient.session_ids, payload)
    if recipient.notify_on and recipient.push_session_id in recipient.session_ids:
        publish_event(LiveEvent.NOTIFICATION, [recipient.push_session_id], payload)
    return reply_token

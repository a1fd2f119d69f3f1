import secrets
from dataclasses import dataclass
from datetime import UTC, datetime

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, exists, func, insert, select
from sqlalchemy.exc import IntegrityError

from sotto.errors import AppError, ConflictError, ForbiddenError, InvalidInputError, RateLimitError
from sotto.models import (
    IS_ACTIVE_SESSION,
    AuthSession,
    Block,
    FilterTerm,
    Message,
    MessageStatus,
    User,
    db,
    execute_autocommit,
    generate_id,
)
from sotto.services.blocks import compute_sender_tag, is_sender_blocked
from sotto.services.events import LiveEvent, publish_event
from sotto.services.filters import is_filtered
from sotto.services.handles import normalize_handle
from sotto.services.hashing import compute_keyed_hash
from sotto.services.links import LinkNotFoundError
from sotto.services.pausing import is_paused
from sotto.services.sender_limit import TAKE_SLOT, iterate_slot_parameters
from sotto.services.text import clean_text, create_search_text, normalize_text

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
INSERTED_COLUMNS = [column for column in Message.__table__.columns if column.name != "owner_id"]
# One statement takes a slot and stores the message, so either both happen or neither does.
INSERT_MESSAGE_INTO_SLOT = (
    insert(Message)
    .from_select(
        [Message.owner_id, *INSERTED_COLUMNS],
        select(
            TAKE_SLOT.cte(),
            *(bindparam(column.name, type_=column.type) for column in INSERTED_COLUMNS),
        ),
    )
    .returning(Message.id)
)


@dataclass(frozen=True)
class Sender:
    """Neither value is stored."""

    ip_address: str
    secret: str


class DuplicateMessageError(ConflictError):
    def __init__(self) -> None:
        super().__init__("duplicate_message", "This message was already sent.")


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
        # A repeat can be refused as a duplicate, or by a pause, filter or limit that came later.
        reply_token = db.session.scalar(
            select(Message.reply_token).where(Message.idempotency_hash == idempotency_hash)
        )
        if reply_token is None:
            raise
        return reply_token


def _deliver_message(handle: str, text: str, sender: Sender, idempotency_hash: bytes | None) -> str:
    recipients = execute_autocommit(SELECT_RECIPIENT, {"handle": handle})
    if not recipients:
        raise LinkNotFoundError
    [recipient] = recipients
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
        "text": text,
        "search_text": create_search_text(text),
        "created_at": datetime.now(UTC),
        "read": False,
        "answered": False,
        "status": MessageStatus.VISIBLE,
        "reply_token": reply_token,
        "sender_tag": compute_sender_tag(sender.secret, message_id),
        "idempotency_hash": idempotency_hash,
    }
    _insert_message(message, recipient.id, sender.ip_address)

    payload = {"messageId": message_id}
    publish_event(LiveEvent.MESSAGE_CREATED, recipient.session_ids, payload)
    if recipient.notify_on and recipient.push_session_id in recipient.session_ids:
        publish_event(LiveEvent.NOTIFICATION, [recipient.push_session_id], payload)
    return reply_token


def _insert_message(message: dict[str, object], owner_id: str, ip_address: str) -> None:
    try:
        for slot_parameters in iterate_slot_parameters(owner_id, ip_address):
            if execute_autocommit(INSERT_MESSAGE_INTO_SLOT, message | slot_parameters):
                return
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise DuplicateMessageError from error
        # A foreign key fails when the recipient was deleted after SELECT_RECIPIENT.
        raise LinkNotFoundError from error
    raise RateLimitError

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, ScalarSelect, func, select, tuple_
from sqlalchemy.orm import contains_eager

from sotto.errors import InvalidInputError, NotFoundError
from sotto.models import IS_UNANSWERED, IS_UNREAD, IS_VISIBLE, Message, Reply, User, db
from sotto.services.text import normalize_text

MAX_COUNT = 100
BATCH_SIZE = 500
CURSOR_PATTERN = re.compile(r"(?P<microseconds>[0-9]{1,17})\.(?P<message_id>[0-9a-f]+)")
EPOCH = datetime.fromtimestamp(0, UTC)
NEWEST_FIRST = (Message.created_at.desc(), Message.id.desc())


class InboxFilter(StrEnum):
    ALL = auto()
    UNANSWERED = auto()


FILTER_CONDITIONS = {InboxFilter.ALL: IS_VISIBLE, InboxFilter.UNANSWERED: IS_UNANSWERED}


@dataclass(frozen=True)
class InboxPage:
    items: Sequence[Message]
    next_cursor: str | None


@dataclass(frozen=True)
class InboxCounts:
    unread: int
    unanswered: int


def list_messages(
    owner: User,
    *,
    limit: int,
    cursor: str | None,
    inbox_filter: InboxFilter = InboxFilter.ALL,
    query: str = "",
) -> InboxPage:
    statement = (
        select(Message)
        .outerjoin(Message.reply)
        .options(contains_eager(Message.reply))
        .where(Message.owner_id == owner.id, FILTER_CONDITIONS[inbox_filter])
        .order_by(*NEWEST_FIRST)
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(tuple_(Message.created_at, Message.id) < _decode_cursor(cursor))
    if search_text := normalize_text(query):
        statement = statement.where(
            Message.search_text.contains(search_text, autoescape=True)
            | Reply.search_text.contains(search_text, autoescape=True)
        )
    messages = db.session.scalars(statement).all()
    next_cursor = _encode_cursor(messages[limit - 1]) if len(messages) > limit else None
    return InboxPage(messages[:limit], next_cursor)


def iterate_message_batches(owner: User) -> Iterator[Sequence[Message]]:
    cursor = None
    while batch := list_messages(owner, limit=BATCH_SIZE, cursor=cursor).items:
        # Returns the connection to the pool while a slow client reads the batch.
        db.session.close()
        yield batch
        cursor = _encode_cursor(batch[-1])


def count_messages(owner: User) -> InboxCounts:
    """Each count stops at MAX_COUNT, so its cost doesn't grow with the inbox."""
    statement = select(_select_count(owner, IS_UNREAD), _select_count(owner, IS_UNANSWERED))
    return InboxCounts(*db.session.execute(statement).one())


def get_message(owner: User, message_id: str, *, include_reported: bool = False) -> Message:
    statement = select(Message).where(Message.id == message_id, Message.owner_id == owner.id)
    message = db.session.scalar(statement if include_reported else statement.where(IS_VISIBLE))
    if message is None:
        raise NotFoundError("message_not_found", "This message no longer exists.")
    return message


def _select_count(owner: User, condition: ColumnElement[bool]) -> ScalarSelect[int]:
    # The ordering makes the planner use the partial index instead of scanning the table.
    rows = (
        select(Message.id)
        .where(Message.owner_id == owner.id, condition)
        .order_by(*NEWEST_FIRST)
        .limit(MAX_COUNT)
    )
    return select(func.count()).select_from(rows.subquery()).scalar_subquery()


def _encode_cursor(message: Message) -> str:
    return f"{(message.created_at - EPOCH) // timedelta(microseconds=1)}.{message.id}"


def _decode_cursor(cursor: str) -> tuple[datetime, str]:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidInputError("invalid_cursor", "This list is out of date. Refresh it.")
    return EPOCH + timedelta(microseconds=int(match["microseconds"])), match["message_id"]

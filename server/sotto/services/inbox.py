import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from typing import TypedDict

from sqlalchemy import ColumnElement, ScalarSelect, Select, bindparam, func, select, tuple_

from sotto.errors import InvalidInputError, NotFoundError
from sotto.models import (
    IS_UNANSWERED,
    IS_UNREAD,
    IS_VISIBLE,
    Message,
    Reply,
    User,
    db,
    execute_autocommit,
)
from sotto.services.text import create_search_text

MAX_COUNTED_MESSAGES = 100
EXPORT_BATCH_SIZE = 500
CURSOR_PATTERN = re.compile(r"(?P<microseconds>[0-9]{1,17})\.(?P<message_id>[0-9a-f]+)")
EPOCH = datetime.fromtimestamp(0, UTC)
NEWEST_FIRST = (Message.created_at.desc(), Message.id.desc())


class InboxFilter(StrEnum):
    ALL = auto()
    UNANSWERED = auto()


FILTER_CONDITIONS = {InboxFilter.ALL: IS_VISIBLE, InboxFilter.UNANSWERED: IS_UNANSWERED}


class InboxReply(TypedDict):
    text: str
    created_at: datetime


class InboxItem(TypedDict):
    """Lists hold these in place of ORM objects, which are slower to load and serialize."""

    id: str
    text: str
    created_at: datetime
    read: bool
    reply: InboxReply | None


@dataclass(frozen=True)
class InboxPage:
    items: Sequence[InboxItem]
    next_cursor: str | None


@dataclass(frozen=True)
class InboxCounts:
    unread: int
    unanswered: int


def list_messages(
    owner_id: str,
    *,
    limit: int,
    cursor: str,
    inbox_filter: InboxFilter = InboxFilter.ALL,
    query: str = "",
) -> InboxPage:
    search_text = create_search_text(query)
    parameters = {"owner_id": owner_id, "row_count": limit + 1, "search_text": search_text}
    statement = _select_page(inbox_filter, has_cursor=bool(cursor), has_query=bool(search_text))
    rows = execute_autocommit(
        statement, parameters | _decode_cursor(cursor) if cursor else parameters
    )
    items: list[InboxItem] = [
        {
            "id": message_id,
            "text": text,
            "created_at": created_at,
            "read": read,
            "reply": {"text": reply_text, "created_at": replied_at} if reply_text else None,
        }
        for message_id, text, created_at, read, reply_text, replied_at in rows[:limit]
    ]
    if len(rows) <= limit:
        return InboxPage(items, None)
    return InboxPage(items, encode_cursor(items[-1]["created_at"], items[-1]["id"]))


def iterate_message_batches(owner: User) -> Iterator[Sequence[InboxItem]]:
    # Returns the session's connection to the pool, since a slow client can read for minutes.
    db.session.close()
    cursor: str | None = ""
    while cursor is not None:
        page = list_messages(owner.id, limit=EXPORT_BATCH_SIZE, cursor=cursor)
        if page.items:
            yield page.items
        cursor = page.next_cursor


def count_messages(owner_id: str) -> InboxCounts:
    """Each count stops at MAX_COUNTED_MESSAGES, so its cost doesn't grow with the inbox."""
    [counts] = execute_autocommit(_select_counts(), {"owner_id": owner_id})
    return InboxCounts(*counts)


def encode_cursor(created_at: datetime, message_id: str) -> str:
    return f"{(created_at - EPOCH) // timedelta(microseconds=1)}.{message_id}"


def get_message(owner: User, message_id: str, *, include_reported: bool = False) -> Message:
    statement = select(Message).where(Message.id == message_id, Message.owner_id == owner.id)
    message = db.session.scalar(statement if include_reported else statement.where(IS_VISIBLE))
    if message is None:
        raise NotFoundError("message_not_found", "This message no longer exists.")
    return message


@cache
def _select_page(
    inbox_filter: InboxFilter, *, has_cursor: bool, has_query: bool
) -> Select[str, str, datetime, bool, str, datetime]:
    statement = (
        select(
            Message.id, Message.text, Message.created_at, Message.read, Reply.text, Reply.created_at
        )
        .outerjoin(Message.reply)
        .where(Message.owner_id == bindparam("owner_id"), FILTER_CONDITIONS[inbox_filter])
        .order_by(*NEWEST_FIRST)
        .limit(bindparam("row_count"))
    )
    if has_cursor:
        cursor_key = tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
        statement = statement.where(tuple_(Message.created_at, Message.id) < cursor_key)
    if has_query:
        statement = statement.where(func.strpos(Message.search_text, bindparam("search_text")) > 0)
    return statement


@cache
def _select_counts() -> Select[int, int]:
    return select(_select_count(IS_UNREAD), _select_count(IS_UNANSWERED))


def _select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    # The ordering makes the planner use the partial index instead of scanning the table.
    rows = (
        select(Message.id)
        .where(Message.owner_id == bindparam("owner_id"), condition)
        .order_by(*NEWEST_FIRST)
        .limit(MAX_COUNTED_MESSAGES)
    )
    return select(func.count()).select_from(rows.subquery()).scalar_subquery()


def _decode_cursor(cursor: str) -> dict[str, object]:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise InvalidInputError("invalid_cursor", "This list is out of date. Refresh it.")
    cursor_time = EPOCH + timedelta(microseconds=int(match["microseconds"]))
    return {"cursor_time": cursor_time, "cursor_id": match["message_id"]}

from functools import cache
from typing import TypedDict, Unpack
from zoneinfo import available_timezones

from sqlalchemy import delete, select

from sotto.errors import InvalidInputError, NotFoundError
from sotto.models import User, db
from sotto.services.email_codes import delete_codes
from sotto.services.events import LiveEvent, list_session_ids
from sotto.services.handles import normalize_handle, retire_handle
from sotto.services.sessions import SessionEndReason, publish_session_end
from sotto.services.streaks import apply_missed_days, skip_missed_days, update_streak
from sotto.services.text import clean_text, is_blank
from sotto.services.transactions import change_owner_data, lock_owner

MAX_HEADLINE_LENGTH = 100

get_time_zones = cache(available_timezones)


class AccountChanges(TypedDict, total=False):
    send_page_headline: str | None
    safety_filter_on: bool | None
    notify_on: bool | None
    time_zone: str | None


def find_owner(owner_id: str) -> User | None:
    return db.session.get(User, owner_id)


def get_owner_by_handle(handle: str) -> User:
    owner = db.session.scalar(select(User).filter_by(handle=normalize_handle(handle)))
    if owner is None:
        raise NotFoundError("account_not_found", f"No account has the handle {handle!r}.")
    return owner


def update_account(owner: User, **changes: Unpack[AccountChanges]) -> None:
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        if "send_page_headline" in changes:
            owner.send_page_headline = _clean_headline(changes["send_page_headline"])
        if (safety_filter_on := changes.get("safety_filter_on")) is not None:
            owner.safety_filter_on = safety_filter_on
        if (notify_on := changes.get("notify_on")) is not None:
            owner.notify_on = notify_on
        if (time_zone := changes.get("time_zone")) is not None:
            _set_time_zone(owner, time_zone)


def delete_account(owner: User) -> None:
    lock_owner(owner)
    session_ids = list_session_ids(owner.id)
    retire_handle(owner)
    delete_codes(owner.email)
    # Foreign keys cascade to every other table.
    db.session.execute(delete(User).filter_by(id=owner.id))
    db.session.commit()
    publish_session_end(session_ids, SessionEndReason.ACCOUNT_DELETED)


def _clean_headline(headline: str | None) -> str | None:
    if headline is None or is_blank(headline):
        return None
    return clean_text(" ".join(headline.split()), MAX_HEADLINE_LENGTH)


def _set_time_zone(owner: User, time_zone: str) -> None:
    if time_zone not in get_time_zones():
        raise InvalidInputError("invalid_time_zone", "That time zone isn’t recognized.")
    # Days already missed in the old zone stay missed.
    update_streak(owner, apply_missed_days)
    owner.time_zone = time_zone
    update_streak(owner, skip_missed_days)

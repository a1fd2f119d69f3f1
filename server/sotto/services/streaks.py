"""Missed days are applied whenever a streak is read or changed, so no job runs at midnight."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sotto.models import User

MAX_FREEZES = 2


@dataclass(frozen=True)
class Streak:
    days: int
    freezes: int
    # The latest day that a reply or a freeze covered.
    last_answered_day: date | None


def apply_missed_days(streak: Streak, today: date) -> Streak:
    if streak.days == 0 or streak.last_answered_day is None:
        return streak
    yesterday = today - timedelta(days=1)
    missed_day_count = (yesterday - streak.last_answered_day).days
    if missed_day_count <= 0:
        return streak
    if missed_day_count > streak.freezes:
        return replace(streak, days=0, freezes=0)
    return Streak(streak.days, streak.freezes - missed_day_count, yesterday)


def skip_missed_days(streak: Streak, today: date) -> Streak:
    """A move to a later time zone can end the current day early, which costs nothing."""
    if streak.last_answered_day is None:
        return streak
    yesterday = today - timedelta(days=1)
    return replace(streak, last_answered_day=max(streak.last_answered_day, yesterday))


def is_day_counted(streak: Streak, day: date) -> bool:
    # After a change of time zone, `last_answered_day` can be later than `day`.
    return streak.last_answered_day is not None and streak.last_answered_day >= day


def record_reply(streak: Streak, today: date) -> Streak:
    streak = apply_missed_days(streak, today)
    if is_day_counted(streak, today):
        return streak
    return Streak(streak.days + 1, streak.freezes, today)


def add_freeze(streak: Streak, today: date) -> Streak:
    streak = apply_missed_days(streak, today)
    return replace(streak, freezes=min(streak.freezes + 1, MAX_FREEZES))


def get_local_date(owner: User) -> date:
    return datetime.now(ZoneInfo(owner.time_zone)).date()


def get_current_streak(owner: User) -> Streak:
    return apply_missed_days(_get_stored_streak(owner), get_local_date(owner))


def update_streak(owner: User, transition: Callable[[Streak, date], Streak]) -> None:
    streak = transition(_get_stored_streak(owner), get_local_date(owner))
    owner.streak_days = streak.days
    owner.streak_freezes = streak.freezes
    owner.last_answered_day = streak.last_answered_day


def _get_stored_streak(owner: User) -> Streak:
    return Streak(owner.streak_days, owner.streak_freezes, owner.last_answered_day)

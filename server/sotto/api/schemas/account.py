from datetime import datetime
from typing import Self

from sotto.api.schemas.base import Schema
from sotto.models import AuthSession, PauseDuration, User
from sotto.services.blocks import count_blocks
from sotto.services.handles import create_link_url
from sotto.services.pausing import is_paused
from sotto.services.sessions import encode_token
from sotto.services.streaks import get_current_streak, get_local_date, is_day_counted


class Account(Schema):
    id: str
    email: str
    handle: str | None
    link: str | None
    created_at: datetime
    send_page_headline: str | None
    paused_until: datetime | None
    paused_indefinite: bool
    pause_duration: PauseDuration | None
    safety_filter_on: bool
    blocked_sender_count: int
    notify_on: bool
    ads_removed: bool
    time_zone: str
    streak_days: int
    streak_freezes: int
    has_replied_today: bool

    @classmethod
    def from_owner(cls, owner: User) -> Self:
        streak = get_current_streak(owner)
        is_link_paused = is_paused(owner.paused_indefinite, owner.paused_until)
        return cls(
            id=owner.id,
            email=owner.email,
            handle=owner.handle,
            link=create_link_url(owner.handle) if owner.handle else None,
            created_at=owner.created_at,
            send_page_headline=owner.send_page_headline,
            paused_until=owner.paused_until if is_link_paused else None,
            paused_indefinite=owner.paused_indefinite,
            pause_duration=owner.pause_duration if is_link_paused else None,
            safety_filter_on=owner.safety_filter_on,
            blocked_sender_count=count_blocks(owner),
            notify_on=owner.notify_on,
            ads_removed=owner.ads_removed,
            time_zone=owner.time_zone,
            streak_days=streak.days,
            streak_freezes=streak.freezes,
            has_replied_today=is_day_counted(streak, get_local_date(owner)),
        )


class Authentication(Schema):
    token: str
    account: Account

    @classmethod
    def from_session(cls, session: AuthSession) -> Self:
        return cls(token=encode_token(session), account=Account.from_owner(session.owner))

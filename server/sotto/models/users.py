from datetime import date, datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from sotto.models.base import Base, CreatedAt, Id


class PauseDuration(StrEnum):
    ONE_HOUR = "1h"
    SIX_HOURS = "6h"
    ONE_DAY = "24h"
    INDEFINITE = "indefinite"


class User(Base):
    __tablename__ = "users"

    id: Mapped[Id]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    handle: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    send_page_headline: Mapped[str | None]
    safety_filter_on: Mapped[bool] = mapped_column(default=True)
    ads_removed: Mapped[bool] = mapped_column(default=False)

    paused_until: Mapped[datetime | None]
    paused_indefinite: Mapped[bool] = mapped_column(default=False)
    pause_duration: Mapped[PauseDuration | None]

    time_zone: Mapped[str] = mapped_column(default="UTC")
    streak_days: Mapped[int] = mapped_column(default=0)
    streak_freezes: Mapped[int] = mapped_column(default=0)
    last_answered_day: Mapped[date | None]

    notify_on: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    push_session_id: Mapped[str | None]
    push_registered_at: Mapped[datetime | None]


class RetiredHandle(Base):
    """Reserves a changed or deleted handle for its former owner. Both values are keyed hashes."""

    __tablename__ = "retired_handles"

    handle_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email_hash: Mapped[bytes]
    expires_at: Mapped[datetime]

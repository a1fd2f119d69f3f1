from datetime import UTC, datetime
from enum import StrEnum, auto

from sqlalchemy import bindparam
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.models.base import Base, CreatedAt, Id, OwnerId
from sotto.models.users import User


class SessionKind(StrEnum):
    PHONE = auto()
    WEB = auto()


class AuthSession(Base):
    """A signed-in phone, or a paired browser with read-only access."""

    __tablename__ = "auth_sessions"

    id: Mapped[Id]
    owner_id: Mapped[OwnerId] = mapped_column(index=True)
    kind: Mapped[SessionKind]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
    browser_name: Mapped[str | None]
    system_name: Mapped[str | None]

    owner: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    __tablename__ = "email_codes"

    id: Mapped[Id]
    email_hash: Mapped[bytes] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    created_at: Mapped[CreatedAt]
    failure_count: Mapped[int] = mapped_column(default=0)
    used: Mapped[bool] = mapped_column(default=False)


class PairingCode(Base):
    __tablename__ = "pairing_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[OwnerId] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used: Mapped[bool] = mapped_column(default=False)


IS_ACTIVE_SESSION = ~AuthSession.revoked & (
    AuthSession.expires_at > bindparam("now", callable_=lambda: datetime.now(UTC))
)

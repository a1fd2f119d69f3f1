from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.models.base import Base, CreatedAt, Id, MessageId, OwnerId


class MessageStatus(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    REMOVED = auto()


class Reply(Base):
    __tablename__ = "replies"

    id: Mapped[Id]
    message_id: Mapped[MessageId] = mapped_column(unique=True)
    text: Mapped[str]
    created_at: Mapped[CreatedAt]


class Message(Base):
    __tablename__ = "messages"

    id: Mapped[Id]
    owner_id: Mapped[OwnerId]
    text: Mapped[str]
    # The message and its reply on one line each, so that a search reads only this table.
    # Normalized in Python, because PostgreSQL's case folding depends on the database's locale.
    search_text: Mapped[str] = mapped_column(deferred=True)
    created_at: Mapped[CreatedAt]
    read: Mapped[bool] = mapped_column(default=False)
    # Mirrors the existence of a reply, so that a partial index can serve the Unanswered tab.
    answered: Mapped[bool] = mapped_column(default=False)
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.VISIBLE)
    reply_token: Mapped[str] = mapped_column(unique=True, deferred=True)
    sender_tag: Mapped[bytes] = mapped_column(deferred=True)
    idempotency_hash: Mapped[bytes | None] = mapped_column(unique=True, deferred=True)

    reply: Mapped[Reply | None] = relationship(
        lazy="joined", cascade="all, delete-orphan", passive_deletes=True
    )


# The status is a literal because a prepared statement can't match a partial index by parameter.
IS_VISIBLE = Message.status == literal_column("'visible'")
IS_UNREAD = IS_VISIBLE & ~Message.read
IS_UNANSWERED = IS_VISIBLE & ~Message.answered

INBOX_KEY = (Message.owner_id, Message.created_at, Message.id)
Index("ix_messages_inbox", *INBOX_KEY)
Index("ix_messages_unread", *INBOX_KEY, postgresql_where=IS_UNREAD)
Index("ix_messages_unanswered", *INBOX_KEY, postgresql_where=IS_UNANSWERED)


class SenderQuota(Base):
    """One used slot of the sender limit. It outlives its message, so deletion returns no quota."""

    __tablename__ = "sender_quotas"

    sender_ip_hash: Mapped[bytes] = mapped_column(primary_key=True)
    owner_id: Mapped[OwnerId] = mapped_column(index=True)
    sent_at: Mapped[datetime]

from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.models.base import Base, CreatedAt, Id, MessageId, OwnerId
from sotto.models.messages import Message
from sotto.models.users import User


class ReportReason(StrEnum):
    THREAT = auto()
    HARASSMENT = auto()
    TARGETING = auto()
    SPAM = auto()
    OTHER = auto()


class ReportState(StrEnum):
    OPEN = auto()
    UPHELD = auto()
    DISMISSED = auto()


class FilterTerm(Base):
    __tablename__ = "filter_terms"
    __table_args__ = (UniqueConstraint("owner_id", "normalized"),)

    id: Mapped[Id]
    owner_id: Mapped[OwnerId]
    term: Mapped[str]
    normalized: Mapped[str]
    created_at: Mapped[CreatedAt]


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[Id]
    message_id: Mapped[MessageId] = mapped_column(unique=True)
    owner_id: Mapped[OwnerId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[CreatedAt]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)

    message: Mapped[Message] = relationship(lazy="selectin")
    owner: Mapped[User] = relationship()


class Block(Base):
    __tablename__ = "blocks"

    owner_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    # Not a foreign key: a block outlives its message.
    message_id: Mapped[str] = mapped_column(primary_key=True)
    sender_tag: Mapped[bytes]

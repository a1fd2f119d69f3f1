from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from sotto.models.base import Base, CreatedAt, Id, OwnerId


class AdKind(StrEnum):
    BANNER = auto()
    VIDEO = auto()


class PurchaseState(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    REFUNDED = auto()


class Ad(Base):
    __tablename__ = "ads"

    id: Mapped[Id]
    kind: Mapped[AdKind]
    sponsor_name: Mapped[str]
    headline: Mapped[str]
    media_key: Mapped[str]
    target_url: Mapped[str]
    duration_seconds: Mapped[int | None]
    created_at: Mapped[CreatedAt]


class AdReward(Base):
    """One row per owner, so that videos started in parallel earn one freeze."""

    __tablename__ = "ad_rewards"

    owner_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    token: Mapped[str]
    redeemable_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class Purchase(Base):
    __tablename__ = "purchases"

    id: Mapped[Id]
    owner_id: Mapped[OwnerId] = mapped_column(index=True)
    product_id: Mapped[str]
    purchase_token: Mapped[str] = mapped_column(unique=True)
    state: Mapped[PurchaseState] = mapped_column(default=PurchaseState.PENDING)

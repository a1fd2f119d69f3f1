import secrets
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry


def generate_id() -> str:
    return secrets.token_hex(12)


Id = Annotated[str, mapped_column(primary_key=True, default=generate_id)]
OwnerId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
MessageId = Annotated[str, mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(default=lambda: datetime.now(UTC))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )

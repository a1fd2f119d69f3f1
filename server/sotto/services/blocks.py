"""Blocks a sender's browser while storing nothing that links two of its messages."""

import hmac
from collections.abc import Sequence

from sqlalchemy import bindparam, delete, func, select

from sotto.models import Block, User, db, execute_autocommit
from sotto.services.events import LiveEvent
from sotto.services.inbox import get_message
from sotto.services.transactions import change_owner_data

SELECT_BLOCKS = select(Block.message_id, Block.sender_tag).filter_by(owner_id=bindparam("owner_id"))


def compute_sender_tag(sender_secret: str, message_id: str) -> bytes:
    return hmac.digest(sender_secret.encode(), message_id.encode(), "sha256")


def is_sender_blocked(owner_id: str, sender_secret: str) -> bool:
    blocks = execute_autocommit(SELECT_BLOCKS, {"owner_id": owner_id})
    return any(
        hmac.compare_digest(sender_tag, compute_sender_tag(sender_secret, message_id))
        for message_id, sender_tag in blocks
    )


def list_blocks(owner: User) -> Sequence[Block]:
    return db.session.scalars(select(Block).filter_by(owner_id=owner.id)).all()


def count_blocks(owner: User) -> int:
    return db.session.scalars(select(func.count()).where(Block.owner_id == owner.id)).one()


def block_sender(owner: User, message_id: str) -> None:
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        message = get_message(owner, message_id, include_reported=True)
        db.session.merge(
            Block(owner_id=owner.id, message_id=message.id, sender_tag=message.sender_tag)
        )


def unblock_all_senders(owner: User) -> None:
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        db.session.execute(delete(Block).where(Block.owner_id == owner.id))

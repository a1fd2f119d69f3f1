from dataclasses import dataclass

from sqlalchemy import bindparam, select

from sotto.errors import NotFoundError
from sotto.models import Message, MessageStatus, Reply, db

# A hidden message is still shown, so that its sender can't tell that it was reported.
SELECT_CONVERSATION = (
    select(Message.text, Reply.text)
    .outerjoin(Message.reply)
    .where(Message.reply_token == bindparam("reply_token"), Message.status != MessageStatus.REMOVED)
)


@dataclass(frozen=True)
class Conversation:
    message: str
    reply: str | None


def get_conversation(reply_token: str) -> Conversation:
    row = db.session.execute(SELECT_CONVERSATION, {"reply_token": reply_token}).first()
    if row is None:
        raise NotFoundError("conversation_not_found", "This conversation no longer exists")
    return Conversation(*row)

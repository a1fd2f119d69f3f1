from collections.abc import Sequence

from sqlalchemy import delete, update

from sotto.models import IS_UNREAD, IS_VISIBLE, Message, Reply, User, db
from sotto.services.events import LiveEvent
from sotto.services.inbox import get_message
from sotto.services.streaks import record_reply, update_streak
from sotto.services.text import clean_text, create_search_text
from sotto.services.transactions import change_owner_data


def set_read_state(owner: User, message_id: str, read: bool) -> Message:
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        message = get_message(owner, message_id)
        message.read = read
    return message


def mark_all_read(owner: User) -> None:
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        db.session.execute(
            update(Message).where(Message.owner_id == owner.id, IS_UNREAD).values(read=True),
            execution_options={"synchronize_session": False},
        )


def delete_message(owner: User, message_id: str) -> None:
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        db.session.delete(get_message(owner, message_id))


def delete_messages(owner: User, message_ids: Sequence[str]) -> None:
    """Skips ids that aren't in the inbox, so that a retry succeeds."""
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        db.session.execute(
            delete(Message).where(
                Message.owner_id == owner.id, Message.id.in_(message_ids), IS_VISIBLE
            )
        )


def save_reply(owner: User, message_id: str, text: str) -> Message:
    """Creates the reply or edits it. Only a new reply counts toward the streak."""
    text = clean_text(text)
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        message = get_message(owner, message_id)
        if message.reply is None:
            message.reply = Reply()
            update_streak(owner, record_reply)
        message.reply.text = text
        message.search_text = create_search_text(message.text, text)
        message.answered = True
        message.read = True
    return message


def delete_reply(owner: User, message_id: str) -> None:
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        message = get_message(owner, message_id)
        message.reply = None
        message.search_text = create_search_text(message.text)
        message.answered = False

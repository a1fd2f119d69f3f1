from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, select

from sotto.errors import SessionEndedError
from sotto.models import User, db
from sotto.services.events import LiveEvent, list_session_ids, publish_event


@contextmanager
def change_owner_data(owner: User, event: LiveEvent) -> Iterator[None]:
    """Serializes the block with `owner`'s other writes, commits it, then publishes `event`."""
    lock_owner(owner)
    yield
    commit_and_publish(owner.id, event)


def lock_owner(owner: User) -> None:
    if find_locked_owner(User.id == owner.id) is None:
        raise SessionEndedError


def find_locked_owner(*conditions: ColumnElement[bool]) -> User | None:
    """Reloads the owner under FOR NO KEY UPDATE, which doesn't block incoming messages.

    Lock the owner before any of their other rows, or the transaction can deadlock with deletion.
    """
    return db.session.scalar(
        select(User)
        .where(*conditions)
        .with_for_update(of=User, key_share=True)
        .execution_options(populate_existing=True)
    )


def commit_and_publish(owner_id: str, event: LiveEvent) -> None:
    session_ids = list_session_ids(owner_id)
    db.session.commit()
    publish_event(event, session_ids)

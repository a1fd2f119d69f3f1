from collections.abc import Iterator
from contextlib import contextmanager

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
    """Reloads `owner` under FOR NO KEY UPDATE, which doesn't block incoming messages."""
    locked_owner = db.session.get(
        User, owner.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_owner is None:
        raise SessionEndedError


def commit_and_publish(owner_id: str, event: LiveEvent) -> None:
    session_ids = list_session_ids(owner_id)
    db.session.commit()
    publish_event(event, session_ids)

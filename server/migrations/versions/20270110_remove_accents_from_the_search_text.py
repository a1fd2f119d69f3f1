"""Remove accents from the search text"""

from collections.abc import Callable

import sqlalchemy as sa
from alembic import op

from sotto.services.text import create_search_text, normalize_text

revision = "5b1f7c0a94d2"
down_revision = "ed2eb136cc3e"

BATCH_SIZE = 1000

# Skips ASCII text, which has no accents.
SELECT_TEXTS = sa.text(
    """
    SELECT messages.id, array_remove(ARRAY[messages.text, replies.text], NULL)
    FROM messages LEFT JOIN replies ON replies.message_id = messages.id
    WHERE concat(messages.text, replies.text) ~ '[^[:ascii:]]'
    """
).execution_options(yield_per=BATCH_SIZE)
UPDATE_SEARCH_TEXT = sa.text("UPDATE messages SET search_text = :search_text WHERE id = :id")


def upgrade() -> None:
    _rebuild_search_text(create_search_text)


def downgrade() -> None:
    _rebuild_search_text(normalize_text)


def _rebuild_search_text(normalize: Callable[[str], str]) -> None:
    connection = op.get_bind()
    # Blocks writes, so that the search text of a concurrent reply isn't overwritten.
    op.execute("LOCK TABLE messages IN SHARE ROW EXCLUSIVE MODE")
    for rows in connection.execute(SELECT_TEXTS).partitions():
        parameters = [
            {"id": message_id, "search_text": "\n".join(map(normalize, texts))}
            for message_id, texts in rows
        ]
        connection.execute(UPDATE_SEARCH_TEXT, parameters)

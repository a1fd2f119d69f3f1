"""Store each counted send in its own row"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "c83e2d6f17ab"
down_revision = "5b1f7c0a94d2"

# Derives the hashes as `_compute_slot_hashes` does, so that earlier sends still count.
SPLIT_ROWS = """
    WITH old_rows AS (DELETE FROM sender_quotas RETURNING *)
    INSERT INTO sender_quotas (sender_ip_hash, owner_id, sent_at)
    SELECT sha256(sender_ip_hash || convert_to((ordinal - 1)::text, 'UTF8')), owner_id, send_time
    FROM old_rows, unnest(send_times) WITH ORDINALITY AS sends (send_time, ordinal)
"""


def upgrade() -> None:
    op.drop_column("sender_quotas", "created_at")
    op.add_column("sender_quotas", sa.Column("sent_at", sa.DateTime(timezone=True)))
    op.alter_column("sender_quotas", "send_times", nullable=True)
    op.execute(SPLIT_ROWS)
    op.alter_column("sender_quotas", "sent_at", nullable=False)
    op.drop_column("sender_quotas", "send_times")


def downgrade() -> None:
    # Nothing links the rows of one network, so they can't be merged again.
    op.execute("DELETE FROM sender_quotas")
    op.drop_column("sender_quotas", "sent_at")
    op.add_column(
        "sender_quotas", sa.Column("created_at", sa.DateTime(timezone=True), nullable=False)
    )
    op.add_column(
        "sender_quotas",
        sa.Column("send_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
    )

"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "ed2eb136cc3e"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "ads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("banner", "video", name="adkind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("sponsor_name", sa.Text(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("target_url", sa.Text(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email_hash"), "email_codes", ["email_hash"], unique=False)
    op.create_table(
        "retired_handles",
        sa.Column("handle_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("handle_hash", name=op.f("pk_retired_handles")),
    )
    op.create_table(
        "task_runs",
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("task_name", name=op.f("pk_task_runs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_page_headline", sa.Text(), nullable=True),
        sa.Column("safety_filter_on", sa.Boolean(), nullable=False),
        sa.Column("ads_removed", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused_indefinite", sa.Boolean(), nullable=False),
        sa.Column(
            "pause_duration",
            sa.Enum(
                "1h", "6h", "24h", "indefinite", name="pauseduration", native_enum=False, length=20
            ),
            nullable=True,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("streak_freezes", sa.Integer(), nullable=False),
        sa.Column("last_answered_day", sa.Date(), nullable=True),
        sa.Column("notify_on", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_session_id", sa.Text(), nullable=True),
        sa.Column("push_registered_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_table(
        "ad_rewards",
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("redeemable_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_ad_rewards_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_ad_rewards")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("phone", "web", name="sessionkind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("browser_name", sa.Text(), nullable=True),
        sa.Column("system_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_auth_sessions_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_owner_id"), "auth_sessions", ["owner_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("sender_tag", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_blocks_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "message_id", name=op.f("pk_blocks")),
    )
    op.create_table(
        "filter_terms",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("normalized", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_filter_terms_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_filter_terms")),
        sa.UniqueConstraint(
            "owner_id", "normalized", name=op.f("uq_filter_terms_owner_id_normalized")
        ),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("answered", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible", "hidden", "removed", name="messagestatus", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("reply_token", sa.Text(), nullable=False),
        sa.Column("sender_tag", sa.LargeBinary(), nullable=False),
        sa.Column("idempotency_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_messages_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("idempotency_hash", name=op.f("uq_messages_idempotency_hash")),
        sa.UniqueConstraint("reply_token", name=op.f("uq_messages_reply_token")),
    )
    op.create_index("ix_messages_inbox", "messages", ["owner_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_messages_unanswered",
        "messages",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible' AND NOT answered"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'visible' AND NOT read"),
    )
    op.create_table(
        "pairing_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_pairing_codes_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_pairing_codes")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_pairing_codes_owner_id")),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "completed",
                "refunded",
                name="purchasestate",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_purchases_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("purchase_token", name=op.f("uq_purchases_purchase_token")),
    )
    op.create_index(op.f("ix_purchases_owner_id"), "purchases", ["owner_id"], unique=False)
    op.create_table(
        "sender_quotas",
        sa.Column("sender_ip_hash", sa.LargeBinary(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_sender_quotas_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("sender_ip_hash", name=op.f("pk_sender_quotas")),
    )
    op.create_index(op.f("ix_sender_quotas_owner_id"), "sender_quotas", ["owner_id"], unique=False)
    op.create_table(
        "replies",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_replies_message_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_replies")),
        sa.UniqueConstraint("message_id", name=op.f("uq_replies_message_id")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "threat",
                "harassment",
                "targeting",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "upheld", "dismissed", name="reportstate", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reports_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_reports_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("message_id", name=op.f("uq_reports_message_id")),
    )
    op.create_index(op.f("ix_reports_owner_id"), "reports", ["owner_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_owner_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("replies")
    op.drop_index(op.f("ix_sender_quotas_owner_id"), table_name="sender_quotas")
    op.drop_table("sender_quotas")
    op.drop_index(op.f("ix_purchases_owner_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_table("pairing_codes")
    op.drop_index(
        "ix_messages_unread",
        table_name="messages",
        postgresql_where=sa.text("status = 'visible' AND NOT read"),
    )
    op.drop_index(
        "ix_messages_unanswered",
        table_name="messages",
        postgresql_where=sa.text("status = 'visible' AND NOT answered"),
    )
    op.drop_index("ix_messages_inbox", table_name="messages")
    op.drop_table("messages")
    op.drop_table("filter_terms")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_owner_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("ad_rewards")
    op.drop_table("users")
    op.drop_table("task_runs")
    op.drop_table("retired_handles")
    op.drop_index(op.f("ix_email_codes_email_hash"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_table("ads")

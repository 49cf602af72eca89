"""Create monitoring and the outbox."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("name", sa.String(32), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "monitors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("grace_days", sa.Integer(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("last_check_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_due", sa.DateTime(timezone=True), nullable=True),
        sa.Column("grace_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("grace_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verifiers_asked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("triggered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_action_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state IN ('off', 'triggered')) = (next_action_at IS NULL)",
            name=op.f("ck_monitors_next_action"),
        ),
        sa.CheckConstraint("grace_days IN (7, 14)", name=op.f("ck_monitors_grace_days")),
        sa.CheckConstraint("interval_days IN (30, 60, 90)", name=op.f("ck_monitors_interval_days")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_monitors_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_monitors")),
    )
    op.create_index(
        op.f("ix_monitors_next_action_at"), "monitors", ["next_action_at"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_permission", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_push_token"), "devices", ["push_token"], unique=False)
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("primary_channel", sa.String(32), nullable=False),
        sa.Column("fallback_channel", sa.String(32), nullable=True),
        sa.Column("channel", sa.String(32), nullable=False),
        sa.Column("envelopes", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["monitors.user_id"],
            name=op.f("fk_outbox_messages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_status_kind_next_attempt_at"),
        "outbox_messages",
        ["status", "kind", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_user_id"), "outbox_messages", ["user_id"], unique=False
    )
    op.create_table(
        "notification_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("beneficiary_id", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("notice", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["outbox_messages.id"], name=op.f("fk_notification_logs_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["monitors.user_id"],
            name=op.f("fk_notification_logs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "beneficiary_id", name=op.f("pk_notification_logs")),
        sa.UniqueConstraint("id", name=op.f("uq_notification_logs_id")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_notification_logs_token_hash")),
    )
    op.create_table(
        "verifiers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("response", sa.String(32), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clarified_round_number", sa.Integer(), nullable=True),
        sa.Column("introduction_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "email IS NOT NULL OR phone IS NOT NULL", name=op.f("ck_verifiers_contact")
        ),
        sa.ForeignKeyConstraint(
            ["introduction_id"],
            ["outbox_messages.id"],
            name=op.f("fk_verifiers_introduction_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["monitors.user_id"], name=op.f("fk_verifiers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verifiers")),
    )
    op.create_index(op.f("ix_verifiers_email"), "verifiers", ["email"], unique=False)
    op.create_index(
        op.f("ix_verifiers_introduction_id"), "verifiers", ["introduction_id"], unique=False
    )
    op.create_index(op.f("ix_verifiers_user_id"), "verifiers", ["user_id"], unique=False)
    op.create_table(
        "links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("verifier_id", sa.Uuid(), nullable=True),
        sa.Column("reply_code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["monitors.user_id"], name=op.f("fk_links_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["verifier_id"],
            ["verifiers.id"],
            name=op.f("fk_links_verifier_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_links")),
    )
    op.create_index(op.f("ix_links_expires_at"), "links", ["expires_at"], unique=False)
    op.create_index(op.f("ix_links_reply_code_hash"), "links", ["reply_code_hash"], unique=False)
    op.create_index(op.f("ix_links_user_id"), "links", ["user_id"], unique=False)
    op.create_index(op.f("ix_links_verifier_id"), "links", ["verifier_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_links_verifier_id"), table_name="links")
    op.drop_index(op.f("ix_links_user_id"), table_name="links")
    op.drop_index(op.f("ix_links_reply_code_hash"), table_name="links")
    op.drop_index(op.f("ix_links_expires_at"), table_name="links")
    op.drop_table("links")
    op.drop_index(op.f("ix_verifiers_user_id"), table_name="verifiers")
    op.drop_index(op.f("ix_verifiers_introduction_id"), table_name="verifiers")
    op.drop_index(op.f("ix_verifiers_email"), table_name="verifiers")
    op.drop_table("verifiers")
    op.drop_table("notification_logs")
    op.drop_index(op.f("ix_outbox_messages_user_id"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_status_kind_next_attempt_at"), table_name="outbox_messages"
    )
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_push_token"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_monitors_next_action_at"), table_name="monitors")
    op.drop_table("monitors")
    op.drop_table("job_runs")

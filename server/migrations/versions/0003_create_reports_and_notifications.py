"""Create contact details, reports and notifications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "contact_details",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("contact_details_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("citizen_id", name=op.f("contact_details_pkey")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=True),
        sa.Column("profile_id", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Text(), nullable=True),
        sa.Column("report_id", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("is_correction", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("texts", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("notifications_citizen_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("notifications_profile_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notifications_pkey")),
    )
    op.create_index(
        op.f("notifications_citizen_id_sequence_number_idx"),
        "notifications",
        ["citizen_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("citizen_id IS NOT NULL"),
    )
    op.create_index(
        op.f("notifications_profile_id_sequence_number_idx"),
        "notifications",
        ["profile_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("citizen_id IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("document_id", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Text(), nullable=False),
        sa.Column("submitted_by_citizen_id", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("status_history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("document_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("reports_profile_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by_citizen_id"],
            ["citizens.id"],
            name=op.f("reports_submitted_by_citizen_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reports_pkey")),
    )
    op.create_index(
        "reports_one_open_per_document_idx",
        "reports",
        ["profile_id", "document_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'underReview')"),
    )
    op.create_index(op.f("reports_profile_id_idx"), "reports", ["profile_id"], unique=False)
    op.create_index(
        op.f("reports_submitted_by_citizen_id_created_at_idx"),
        "reports",
        ["submitted_by_citizen_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notification_reads",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("notification_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("notification_reads_citizen_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("notification_reads_notification_id_fkey"),
        ),
        sa.PrimaryKeyConstraint(
            "citizen_id", "notification_id", name=op.f("notification_reads_pkey")
        ),
    )


def downgrade() -> None:
    op.drop_table("notification_reads")
    op.drop_table("reports")
    op.drop_table("notifications")
    op.drop_table("contact_details")

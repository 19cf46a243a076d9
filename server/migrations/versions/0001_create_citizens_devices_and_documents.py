"""Create the outbox, citizens, devices and documents."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "citizens",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("citizens_pkey")),
        sa.UniqueConstraint(
            "email", deferrable=True, initially="DEFERRED", name=op.f("citizens_email_key")
        ),
    )
    op.create_table(
        "document_locations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("document_locations_pkey")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("outbox_messages_pkey")),
    )
    op.create_index(
        op.f("outbox_messages_kind_next_attempt_at_idx"),
        "outbox_messages",
        ["kind", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.create_table(
        "sync_state",
        sa.Column("sync_epoch", sa.Text(), nullable=False),
        sa.Column("broadcast_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("sync_epoch", name=op.f("sync_state_pkey")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.LargeBinary(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("devices_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("devices_pkey")),
    )
    op.create_index(op.f("devices_citizen_id_idx"), "devices", ["citizen_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("clinical_summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("profiles_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("profiles_pkey")),
        sa.UniqueConstraint("citizen_id", name=op.f("profiles_citizen_id_key")),
    )
    op.create_table(
        "documents",
        sa.Column("profile_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("documents_profile_id_fkey")
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("documents_pkey")),
    )
    op.create_index(
        op.f("documents_profile_id_revision_idx"),
        "documents",
        ["profile_id", "revision"],
        unique=False,
    )
    op.create_table(
        "pairing_codes",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("pairing_codes_citizen_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("pairing_codes_device_id_fkey")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pairing_codes_pkey")),
    )
    op.create_index(
        op.f("pairing_codes_citizen_id_idx"), "pairing_codes", ["citizen_id"], unique=False
    )
    op.create_index(
        op.f("pairing_codes_expires_at_idx"), "pairing_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "profile_access",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("profile_access_citizen_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("profile_access_profile_id_fkey")
        ),
        sa.PrimaryKeyConstraint("citizen_id", "profile_id", name=op.f("profile_access_pkey")),
    )
    op.create_index(
        op.f("profile_access_profile_id_idx"), "profile_access", ["profile_id"], unique=False
    )
    op.execute("INSERT INTO sync_state (sync_epoch) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("profile_access_profile_id_idx"), table_name="profile_access")
    op.drop_table("profile_access")
    op.drop_index(op.f("pairing_codes_expires_at_idx"), table_name="pairing_codes")
    op.drop_index(op.f("pairing_codes_citizen_id_idx"), table_name="pairing_codes")
    op.drop_table("pairing_codes")
    op.drop_index(op.f("documents_profile_id_revision_idx"), table_name="documents")
    op.drop_table("documents")
    op.drop_table("profiles")
    op.drop_index(op.f("devices_citizen_id_idx"), table_name="devices")
    op.drop_table("devices")
    op.drop_table("sync_state")
    op.drop_index(
        op.f("outbox_messages_kind_next_attempt_at_idx"),
        table_name="outbox_messages",
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.drop_table("outbox_messages")
    op.drop_table("document_locations")
    op.drop_table("citizens")

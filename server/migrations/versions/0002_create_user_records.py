"""Create user records and change receipts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "user_records",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("version_vector", postgresql.JSONB(), nullable=False),
        sa.Column("installation_id", sa.Text(), nullable=False),
        sa.Column("attributes", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("user_records_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("citizen_id", "id", name=op.f("user_records_pkey")),
    )
    op.create_index(
        op.f("user_records_citizen_id_revision_idx"), "user_records", ["citizen_id", "revision"]
    )
    op.create_table(
        "change_receipts",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("installation_id", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("conflict_copy_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("change_receipts_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint(
            "citizen_id", "installation_id", "record_id", name=op.f("change_receipts_pkey")
        ),
    )


def downgrade() -> None:
    op.drop_table("change_receipts")
    op.drop_table("user_records")

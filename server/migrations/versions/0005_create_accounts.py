"""Create accounts, their tokens and attempt counters."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("attempt_counters_pkey")),
    )
    op.create_index(
        op.f("attempt_counters_expires_at_idx"), "attempt_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("accounts_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("citizen_id", name=op.f("accounts_pkey")),
    )
    op.create_table(
        "password_links",
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("password_links_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("password_links_pkey")),
    )
    op.create_index(
        op.f("password_links_citizen_id_idx"), "password_links", ["citizen_id"], unique=False
    )
    op.create_index(
        op.f("password_links_expires_at_idx"), "password_links", ["expires_at"], unique=False
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("sign_in_challenges_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("sign_in_challenges_pkey")),
        sa.UniqueConstraint("id", name=op.f("sign_in_challenges_id_key")),
    )
    op.create_index(
        op.f("sign_in_challenges_citizen_id_idx"),
        "sign_in_challenges",
        ["citizen_id"],
        unique=False,
    )
    op.create_index(
        op.f("sign_in_challenges_expires_at_idx"),
        "sign_in_challenges",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "web_sessions",
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("citizen_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["citizen_id"], ["citizens.id"], name=op.f("web_sessions_citizen_id_fkey")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("web_sessions_pkey")),
    )
    op.create_index(
        op.f("web_sessions_citizen_id_idx"), "web_sessions", ["citizen_id"], unique=False
    )
    op.create_index(
        op.f("web_sessions_expires_at_idx"), "web_sessions", ["expires_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("web_sessions_expires_at_idx"), table_name="web_sessions")
    op.drop_index(op.f("web_sessions_citizen_id_idx"), table_name="web_sessions")
    op.drop_table("web_sessions")
    op.drop_index(op.f("sign_in_challenges_expires_at_idx"), table_name="sign_in_challenges")
    op.drop_index(op.f("sign_in_challenges_citizen_id_idx"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_index(op.f("password_links_expires_at_idx"), table_name="password_links")
    op.drop_index(op.f("password_links_citizen_id_idx"), table_name="password_links")
    op.drop_table("password_links")
    op.drop_table("accounts")
    op.drop_index(op.f("attempt_counters_expires_at_idx"), table_name="attempt_counters")
    op.drop_table("attempt_counters")

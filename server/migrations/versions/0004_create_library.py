"""Create the library's topics and search terms."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "library_topics",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("codes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("texts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("library_topics_pkey")),
    )
    op.create_table(
        "library_search_terms",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("topic_id", sa.Text(), nullable=False),
        sa.Column("weight", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["topic_id"], ["library_topics.id"], name=op.f("library_search_terms_topic_id_fkey")
        ),
        sa.PrimaryKeyConstraint("kind", "term", "topic_id", name=op.f("library_search_terms_pkey")),
    )
    op.create_index(op.f("library_search_terms_topic_id_idx"), "library_search_terms", ["topic_id"])


def downgrade() -> None:
    op.drop_table("library_search_terms")
    op.drop_table("library_topics")

"""Add the index of the member search, with a task for each existing user."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "search_suffixes",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("suffix", sa.String(length=16), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "position", name=op.f("pk_search_suffixes")),
        sa.Index("ix_search_suffixes_suffix", "suffix"),
    )
    op.create_table(
        "search_index_tasks",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_index_tasks")),
    )
    op.create_index(op.f("ix_users_status"), "users", ["status"])
    op.execute("INSERT INTO search_index_tasks (user_id) SELECT id FROM users")

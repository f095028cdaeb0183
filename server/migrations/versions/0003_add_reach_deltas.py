"""Add the tables of the reach count, with a change for each verified creator's cities."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"

EXPERIENCE_TYPES = ("dining", "spa", "nightlife", "fashion", "wellness", "events")


def upgrade() -> None:
    op.create_table(
        "reach_deltas",
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column(
            "type",
            sa.Enum(*EXPERIENCE_TYPES, name="experiencetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("weekday", sa.SmallInteger(), nullable=False),
        sa.Column("minute", sa.SmallInteger(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "city_slug", "type", "weekday", "minute", name=op.f("pk_reach_deltas")
        ),
    )
    op.create_table(
        "reach_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column("sign", sa.SmallInteger(), nullable=False),
        sa.Column("interests", mysql.SET(*EXPERIENCE_TYPES), nullable=False),
        sa.Column("weekday_mask", sa.SmallInteger(), nullable=False),
        sa.Column("available_from_minute", sa.SmallInteger(), nullable=False),
        sa.Column("available_to_minute", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reach_changes")),
    )
    op.execute(
        "INSERT INTO reach_changes "
        "(city_slug, sign, interests, weekday_mask, available_from_minute, available_to_minute) "
        "SELECT city_slug, 1, interests, weekday_mask, available_from_minute, available_to_minute "
        "FROM creator_profiles "
        "JOIN users ON users.id = user_id AND status = 'verified' "
        "JOIN creator_cities ON creator_id = user_id"
    )

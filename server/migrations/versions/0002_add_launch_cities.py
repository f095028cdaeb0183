"""Add the launch cities."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CITY_NAMES = {
    "bucuresti": "București",
    "cluj-napoca": "Cluj-Napoca",
    "timisoara": "Timișoara",
    "iasi": "Iași",
    "brasov": "Brașov",
    "constanta": "Constanța",
}


def upgrade() -> None:
    statement = sa.text(
        "INSERT INTO cities (slug, name, country_code, time_zone, disclosure_hashtag) "
        "VALUES (:slug, :name, 'RO', 'Europe/Bucharest', '#publicitate')"
    )
    for slug, name in CITY_NAMES.items():
        op.execute(statement.bindparams(slug=slug, name=name))

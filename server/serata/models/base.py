"""The declarative base, with the column types that its annotations stand for."""

import enum
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import BigInteger, Dialect, Enum, ForeignKey, MetaData, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME, VARCHAR
from sqlalchemy.orm import DeclarativeBase, mapped_column

from serata.runtime import get_now

UPLOAD_NAME_TYPE = VARCHAR(40, charset="ascii", collation="ascii_bin")


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware `datetime` as UTC, and loads it as aware."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


PrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
UserReference = Annotated[int, mapped_column(BigInteger, ForeignKey("users.id"))]
ExperienceReference = Annotated[int, mapped_column(BigInteger, ForeignKey("experiences.id"))]
CityReference = Annotated[str, mapped_column(String(40), ForeignKey("cities.slug"))]
UploadReference = Annotated[str, mapped_column(UPLOAD_NAME_TYPE, ForeignKey("uploads.name"))]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]
IdempotencyKeyColumn = Annotated[str, mapped_column(String(36))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

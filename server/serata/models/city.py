from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base


class City(Base):
    __tablename__ = "cities"

    slug: Mapped[str] = mapped_column(String(40), primary_key=True)
    name: Mapped[str] = mapped_column(String(80))
    country_code: Mapped[str] = mapped_column(String(2))
    time_zone: Mapped[str] = mapped_column(String(64))
    disclosure_hashtag: Mapped[str] = mapped_column(String(50))

"""The index of the member search. Without foreign keys, writing it locks no user."""

from sqlalchemy import BigInteger, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, PrimaryKey

MAX_SUFFIX_LENGTH = 16


class SearchSuffix(Base):
    """The start of one suffix of a member's name, handle or email.

    A text contains a search term if one of its suffixes starts with it, which an index can find.
    """

    __tablename__ = "search_suffixes"

    user_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # `suffix` cannot be the key: its collation equates "ß" with "ss", and LIKE does not.
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    suffix: Mapped[str] = mapped_column(String(MAX_SUFFIX_LENGTH), index=True)


class SearchIndexTask(Base):
    """A member whose `SearchSuffix` rows are missing or out of date."""

    __tablename__ = "search_index_tasks"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(BigInteger)

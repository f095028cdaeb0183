from datetime import datetime

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import UPLOAD_NAME_TYPE, Base, UserReference


class Upload(Base):
    """A stored image. Records refer to it by foreign key, which keeps it from being deleted."""

    __tablename__ = "uploads"
    __table_args__ = (UniqueConstraint("owner_id", "content_hash"),)

    # `<32 random hex digits>-<average color>`, so that a list renders an image without a join.
    name: Mapped[str] = mapped_column(UPLOAD_NAME_TYPE, primary_key=True)
    owner_id: Mapped[UserReference]
    content_hash: Mapped[str] = mapped_column(String(64))
    # When the cleanup job next checks whether a record refers to this upload.
    reference_check_at: Mapped[datetime] = mapped_column(index=True)

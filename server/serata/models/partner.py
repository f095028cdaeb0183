from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import (
    Base,
    CityReference,
    CreationTime,
    PrimaryKey,
    UploadReference,
    UserReference,
)


class PartnerType(StrEnum):
    VENUE = auto()
    BRAND = auto()


class PartnerStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class MemberRole(StrEnum):
    OWNER = auto()
    MANAGER = auto()
    DOOR_STAFF = auto()


class Partner(Base):
    __tablename__ = "partners"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(80), index=True)
    type: Mapped[PartnerType]
    city_slug: Mapped[CityReference]
    address_text: Mapped[str] = mapped_column(String(200))
    cover_name: Mapped[UploadReference | None]
    status: Mapped[PartnerStatus] = mapped_column(default=PartnerStatus.PENDING)
    submitted_at: Mapped[datetime]
    # Only moderators and the partner's own members see these three.
    contact_role: Mapped[str] = mapped_column(String(80))
    website: Mapped[str | None] = mapped_column(String(2000))
    company_number: Mapped[str | None] = mapped_column(String(40))


class PartnerMember(Base):
    """A user's access to a partner. The member with the role `owner` is the spec's ownerUserId."""

    __tablename__ = "partner_members"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    partner_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("partners.id"))
    role: Mapped[MemberRole]
    created_at: Mapped[CreationTime]

from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, IdempotencyKeyColumn, PrimaryKey
from serata.models.partner import MemberRole


class StaffInvitation(Base):
    """An emailed code that makes one account a member. The row is deleted when it is used."""

    __tablename__ = "staff_invitations"
    __table_args__ = (UniqueConstraint("partner_id", "email"),)

    id: Mapped[PrimaryKey]
    partner_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("partners.id"))
    idempotency_key: Mapped[IdempotencyKeyColumn]
    email: Mapped[str] = mapped_column(String(254, collation="utf8mb4_bin"))
    role: Mapped[MemberRole]
    code_hash: Mapped[str] = mapped_column(String(64), unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

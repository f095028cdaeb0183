from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base


class TrustFigures(Base):
    """A partner's track record, precomputed for creators. NULL stands for too little history."""

    __tablename__ = "trust_figures"

    partner_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("partners.id", ondelete="CASCADE"), primary_key=True
    )
    hosted_count: Mapped[int | None]
    median_answer_minutes: Mapped[int | None]
    computed_at: Mapped[datetime]

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.providers.payments import FailureReason
from pinpost.wallet.banks.models import BankLink


class PayoutAccount(Base):
    """The bank account to which the payout job sends a place's balance."""

    __tablename__ = "payout_accounts"

    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), primary_key=True)
    bank_link_id: Mapped[UUID] = mapped_column(ForeignKey("bank_links.id"), unique=True)
    legal_name: Mapped[str]
    # Why a payout failed. While it is set, the payout job skips the place.
    suspension_reason: Mapped[FailureReason | None]

    bank_link: Mapped[BankLink] = relationship(lazy="raise")

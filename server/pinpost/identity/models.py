from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base
from pinpost.users.models import KycStatus


class IdentityCheck(Base):
    __tablename__ = "identity_checks"
    __table_args__ = (
        CheckConstraint(
            "(status = 'pending') = (document_jpeg IS NOT NULL)", name="document_while_pending"
        ),
        Index(None, "user_id", "submitted_at"),
        Index(
            "uq_identity_checks_pending_per_user",
            "user_id",
            unique=True,
            postgresql_where="status = 'pending'",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[KycStatus]
    legal_name: Mapped[str]
    date_of_birth: Mapped[date]
    address: Mapped[str]
    # In the row, not in media storage: no media route can reach it, and the transaction that
    # records the decision also deletes it.
    document_jpeg: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class BankLinkStatus(StrEnum):
    ACTIVE = auto()
    REVOKED = auto()


class BankLink(Base):
    __tablename__ = "bank_links"
    __table_args__ = (
        Index(None, "next_revocation_at", postgresql_where="next_revocation_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for the bank account behind a place's PayoutAccount.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[BankLinkStatus] = mapped_column(default=BankLinkStatus.ACTIVE)
    institution_name: Mapped[str]
    account_name: Mapped[str]
    mask: Mapped[str | None]
    provider_item_id: Mapped[str | None] = mapped_column(unique=True)
    provider_account_id: Mapped[str]
    # Null once the provider has revoked the token.
    encrypted_access_token: Mapped[str | None]
    # When to ask the provider to revoke the token. Also the lease of that call.
    next_revocation_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class BankLinkSession(Base):
    """One visit to the provider's hosted page."""

    __tablename__ = "bank_link_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    encrypted_link_token: Mapped[str]
    bank_link_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_links.id"))
    created_at: Mapped[datetime]

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class KycStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # E.164. Null once the account is deleted.
    phone: Mapped[str | None] = mapped_column(unique=True)
    # Lower case. Set only after verification.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Empty until the user finishes profile setup.
    display_name: Mapped[str] = mapped_column(default="")
    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.NONE)
    kyc_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # Set at deletion, so that blocks and late refunds can still be matched to the number.
    deleted_phone_hash: Mapped[str | None] = mapped_column(index=True)

    @property
    def addresses(self) -> list[str]:
        return [address for address in (self.phone, self.email) if address]

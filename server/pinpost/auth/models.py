from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    # What the code proves, such as ownership of a phone number.
    subject: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class StatementFile(Base):
    """The PDF of a closed month as first downloaded, so that a later rename cannot change it."""

    __tablename__ = "statement_files"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # YYYY-MM.
    month: Mapped[str] = mapped_column(primary_key=True)
    # A transaction can settle just before midnight and commit just after it. With the count in
    # the key, a file rendered between those two moments is not served again.
    transaction_count: Mapped[int] = mapped_column(primary_key=True)
    pdf: Mapped[bytes]

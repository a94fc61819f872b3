from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class Contact(Base):
    __tablename__ = "contacts"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    # The fields of the Birthday schema. A date column cannot omit the year.
    birthday: Mapped[dict[str, int | None] | None] = mapped_column(JSONB(none_as_null=True))
    # The import that created the contact, and the one that added its birthday later. An edit
    # clears both, so that undoing an import keeps what the user typed.
    import_id: Mapped[UUID | None]
    birthday_import_id: Mapped[UUID | None]
    created_at: Mapped[datetime]

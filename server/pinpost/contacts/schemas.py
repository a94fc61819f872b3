from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from pinpost.places.schemas import PlacePublic
from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import Email, PersonName

LEAP_YEAR = 2000
MIN_BIRTH_YEAR = 1900
MAX_BIRTH_YEAR = 2100
MAX_IMPORT_BATCH_SIZE = 1_000
# Longer than any valid address, so that truncation cannot turn one address into another.
MAX_IMPORTED_TEXT_LENGTH = 300


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)
ImportedText = Annotated[str, AfterValidator(lambda text: text[:MAX_IMPORTED_TEXT_LENGTH])]
ImportedNumber = Annotated[int, Field(ge=-(2**31), lt=2**31)]


class Birthday(RequestSchema):
    month: int = Field(ge=1, le=12)
    day: int = Field(ge=1, le=31)
    year: int | None = Field(default=None, ge=MIN_BIRTH_YEAR, le=MAX_BIRTH_YEAR)

    @model_validator(mode="after")
    def validate_date_exists(self) -> Self:
        date(self.year or LEAP_YEAR, self.month, self.day)
        return self


class ContactUpdate(RequestSchema):
    name: Annotated[PersonName | None, BLANK_AS_NONE] = None
    phone: Annotated[Annotated[str, Field(max_length=64)] | None, BLANK_AS_NONE] = Field(
        default=None, description="A national number is read in the user's region."
    )
    email: Annotated[Email | None, BLANK_AS_NONE] = None
    birthday: Birthday | None = None

    @model_validator(mode="after")
    def validate_not_empty(self) -> Self:
        if not (self.name or self.phone or self.email):
            raise ValueError("one of name, phone and email is required")
        return self


class ContactPublic(Schema):
    id: UUID
    name: str | None
    phone: str | None
    email: str | None
    birthday: Birthday | None
    import_id: UUID | None = Field(description="Null if the user typed or edited the contact.")
    birthday_import_id: UUID | None = Field(description="A later import that added the birthday.")
    last_sent_at: datetime | None


class ImportedBirthday(Schema):
    month: ImportedNumber = Field(description="January is 1.")
    day: ImportedNumber
    year: ImportedNumber | None = None


class ContactImportEntry(Schema):
    """An entry as the device stores it. An invalid field is ignored and fails no batch."""

    name: ImportedText | None = None
    phone: ImportedText | None = None
    email: ImportedText | None = None
    birthday: ImportedBirthday | None = None


class ContactImportBatch(RequestSchema):
    entries: list[ContactImportEntry] = Field(max_length=MAX_IMPORT_BATCH_SIZE)


class ContactImportResult(Schema):
    imported_count: int
    duplicate_count: int
    invalid_count: int = Field(description="Entries with no valid address or named birthday.")


class RecentRecipient(Schema):
    """A recipient address with the place and amount of the latest Drop sent to it."""

    name: str | None
    phone: str | None
    email: str | None
    last_place: PlacePublic
    last_amount_cents: int
    last_sent_at: datetime

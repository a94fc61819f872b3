"""Normalization of phone numbers, e-mail addresses and names."""

import unicodedata
from typing import Annotated

import email_validator
import phonenumbers
from pydantic import AfterValidator, Field

MAX_NAME_LENGTH = 60
# Persian spelling and emoji sequences need the zero-width non-joiner and joiner.
JOINER_CHARACTERS = "\u200c\u200d"


def remove_invisible_characters(text: str, *, keep: str = "") -> str:
    return "".join(
        character
        for character in text
        if character in keep or unicodedata.category(character) not in ("Cc", "Cf", "Cs")
    )


def normalize_phone(phone: str, region: str | None = None) -> str:
    """Return `phone` in E.164. A number without a country code is read in `region`."""
    text = unicodedata.normalize("NFKC", remove_invisible_characters(phone))
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        raise ValueError("is not a phone number with a country code") from None
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise ValueError(f"has the wrong length for country code +{number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(email: str) -> str:
    text = remove_invisible_characters(email).strip()
    return email_validator.validate_email(text, check_deliverability=False).normalized.lower()


def normalize_name(name: str) -> str:
    """Return `name` on one line, without control or bidirectional override characters."""
    text = remove_invisible_characters(" ".join(name.split()), keep=JOINER_CHARACTERS)
    text = text.strip(" " + JOINER_CHARACTERS)
    if not text:
        raise ValueError("has no visible character")
    return text


Phone = Annotated[str, Field(max_length=64), AfterValidator(normalize_phone)]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
PersonName = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]

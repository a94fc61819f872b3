"""Operations on an address: a normalized phone number or e-mail address."""

from enum import StrEnum, auto

import phonenumbers

from pinpost.config import Settings
from pinpost.hashing import compute_keyed_hash

MASK = "•••"


class AddressKind(StrEnum):
    PHONE = auto()
    EMAIL = auto()


def get_address_kind(address: str) -> AddressKind:
    return AddressKind.EMAIL if "@" in address else AddressKind.PHONE


def mask_address(address: str) -> str:
    """Return enough of `address` for its owner to recognize it, and never all of it."""
    if get_address_kind(address) is AddressKind.PHONE:
        return f"+{phonenumbers.parse(address).country_code} {MASK} {MASK}{address[-2:]}"
    local_part, _, domain = address.rpartition("@")
    initial = local_part[0] if len(local_part) > 1 else ""
    return f"{initial}{MASK}@{domain}"


def hash_address(settings: Settings, address: str) -> str:
    return compute_keyed_hash(settings, "address", address)


def get_phone_region(phone: str | None) -> str | None:
    """Return the region whose dialling rules apply to the owner of `phone`."""
    country_code = phonenumbers.parse(phone).country_code if phone else None
    return phonenumbers.region_code_for_country_code(country_code) if country_code else None

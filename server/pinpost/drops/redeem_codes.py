"""The 8-character code that redeems a Drop."""

import secrets
import textwrap
import unicodedata

from sqlalchemy import exists, select

from pinpost.config import Settings
from pinpost.drops.models import Drop
from pinpost.runtime import Context

# Excludes the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
REDEEM_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
REDEEM_CODE_LENGTH = 8
CODE_GROUP_LENGTH = 4


def generate_code(length: int) -> str:
    return "".join(secrets.choice(REDEEM_CODE_ALPHABET) for _ in range(length))


async def generate_redeem_code(context: Context) -> str:
    while True:
        code = generate_code(REDEEM_CODE_LENGTH)
        if not await context.session.scalar(select(exists().where(Drop.redeem_code == code))):
            return code


def normalize_code(typed_code: str) -> str:
    """Return the letters and digits of `typed_code`, in upper case."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", typed_code))).upper()


def format_code(code: str, separator: str = " ") -> str:
    return separator.join(textwrap.wrap(code, CODE_GROUP_LENGTH))


def build_redeem_url(settings: Settings, redeem_code: str) -> str:
    """Return the address of the venue page with `redeem_code` filled in."""
    return f"{settings.public_url}/venue?code={redeem_code}"

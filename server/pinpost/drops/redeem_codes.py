"""The 8-character code that redeems a Drop."""

import secrets

from sqlalchemy import exists, select

from pinpost.drops.models import Drop
from pinpost.runtime import Context

# Excludes the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
REDEEM_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
REDEEM_CODE_LENGTH = 8


async def generate_redeem_code(context: Context) -> str:
    while True:
        code = "".join(secrets.choice(REDEEM_CODE_ALPHABET) for _ in range(REDEEM_CODE_LENGTH))
        if not await context.session.scalar(select(exists().where(Drop.redeem_code == code))):
            return code

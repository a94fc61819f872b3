"""The payout accounts of places."""

import re

from sqlalchemy.orm import joinedload

from pinpost.errors import ConflictError, InvalidRequestError, NotFoundError
from pinpost.places.models import Place
from pinpost.providers.bank_linker import BankAccount
from pinpost.providers.payments import BankAccountNumbers, BankAccountType
from pinpost.runtime import Context, Runtime
from pinpost.users.fields import normalize_name
from pinpost.wallet.banks.service import add_bank_link, remove_bank_link
from pinpost.wallet.ledger import Owner, lock_owner
from pinpost.wallet.payouts.models import PayoutAccount

DIGIT_SEPARATORS = re.compile(r"[\s-]")
ROUTING_CHECKSUM_WEIGHTS = (3, 7, 1) * 3


async def find_payout_account(context: Context, place_id: str) -> PayoutAccount | None:
    return await context.session.get(
        PayoutAccount, place_id, options=[joinedload(PayoutAccount.bank_link)]
    )


async def set_place_payout_account(
    runtime: Runtime,
    place_id: str,
    *,
    legal_name: str,
    routing_number: str,
    account_number: str,
    account_type: BankAccountType = BankAccountType.CHECKING,
) -> PayoutAccount:
    """Replace the place's account and lift any suspension. `account_number` is not stored."""
    legal_name = _parse_legal_name(legal_name)
    numbers = BankAccountNumbers(
        _parse_routing_number(routing_number), _parse_account_number(account_number), account_type
    )
    async with runtime.begin_transaction() as context:
        if await context.session.get(Place, place_id) is None:
            raise NotFoundError(f"place_id={place_id} does not exist")

    bank_account = BankAccount(
        credentials=await runtime.providers.payments.register_payout_account(numbers),
        institution_name=f"Routing number {numbers.routing_number}",
        account_name=account_type.capitalize(),
        mask=numbers.account_number[-4:],
    )
    async with runtime.begin_transaction() as context:
        await lock_owner(context, Owner(place_id=place_id))
        if account := await find_payout_account(context, place_id):
            await remove_bank_link(context, None, account.bank_link_id)
        else:
            account = PayoutAccount(place_id=place_id)
        account.bank_link = await add_bank_link(context, None, bank_account)
        account.legal_name = legal_name
        account.suspension_reason = None
        context.session.add(account)
    return account


async def resume_place_payouts(context: Context, place_id: str) -> None:
    await lock_owner(context, Owner(place_id=place_id))
    account = await find_payout_account(context, place_id)
    if account is None or account.suspension_reason is None:
        raise ConflictError(f"place_id={place_id} has no suspended payout account")
    account.suspension_reason = None


def _parse_legal_name(text: str) -> str:
    try:
        return normalize_name(text)
    except ValueError as error:
        raise InvalidRequestError(f"legal_name {error}") from None


def _parse_routing_number(text: str) -> str:
    digits = DIGIT_SEPARATORS.sub("", text)
    if not re.fullmatch(r"[0-9]{9}", digits):
        raise InvalidRequestError("routing_number must have 9 digits")
    weighted_digits = zip(ROUTING_CHECKSUM_WEIGHTS, map(int, digits), strict=True)
    if sum(weight * digit for weight, digit in weighted_digits) % 10:
        raise InvalidRequestError(f"routing_number={digits} has a wrong check digit")
    return digits


def _parse_account_number(text: str) -> str:
    digits = DIGIT_SEPARATORS.sub("", text)
    if not re.fullmatch(r"[0-9]{4,17}", digits):
        raise InvalidRequestError("account_number must have 4 to 17 digits")
    return digits

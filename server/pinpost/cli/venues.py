from typing import Annotated
from uuid import UUID

import typer

from pinpost.audit_log.service import record_operator_action
from pinpost.cli.output import print_message, print_record, print_table
from pinpost.cli.runner import get_runtime, run_in_transaction, run_with_runtime
from pinpost.money import format_cents
from pinpost.places.models import Place
from pinpost.places.schemas import MAX_NAME_LENGTH, PlaceQuery
from pinpost.places.search import search_places
from pinpost.providers.payments import BankAccountType
from pinpost.redemption.venue import enrolment
from pinpost.runtime import Context, Runtime
from pinpost.wallet.ledger import Owner, get_balance_cents
from pinpost.wallet.payouts.accounts import find_payout_account, set_place_payout_account

app = typer.Typer(no_args_is_help=True, help="Manage partner venues and charities.")

# Owns no place, so a search on its behalf returns only public ones.
NIL_USER_ID = UUID(int=0)


@app.command("find")
def find_places(
    command_context: typer.Context,
    text: Annotated[str, typer.Argument(help="A name, optionally with its city.")],
) -> None:
    """Search the public places to get a place id."""
    query = PlaceQuery(q=text[:MAX_NAME_LENGTH])
    places = run_in_transaction(
        command_context, lambda context: search_places(context, NIL_USER_ID, query)
    )
    rows = [(place.id, place.name, place.address, place.city, place.is_partner) for place in places]
    print_table(("Place", "Name", "Address", "City", "Partner"), rows)


@app.command("list")
def list_venues(command_context: typer.Context) -> None:
    """List the enrolled places, with what each is owed."""

    async def load_rows(context: Context) -> list[tuple[object, ...]]:
        return [
            await _build_row(context, place) for place in await enrolment.list_partners(context)
        ]

    headers = ("Place", "Name", "City", "Category", "Owed", "Account ending", "Payouts suspended")
    print_table(headers, run_in_transaction(command_context, load_rows))


@app.command("enrol")
def enrol_place(
    command_context: typer.Context,
    place_id: str,
    bills_in_usd: Annotated[
        bool, typer.Option("--bills-in-usd", help="Required for a venue outside the US.")
    ] = False,
) -> None:
    """Make a venue or charity a partner and print its key."""

    async def create_key(context: Context) -> str:
        record_operator_action(context, "enrol_place", place_id=place_id)
        return await enrolment.enrol_place(context, place_id, bills_in_usd=bills_in_usd)

    _print_key(command_context, run_in_transaction(command_context, create_key))


@app.command("rotate-key")
def rotate_key(command_context: typer.Context, place_id: str) -> None:
    """Print a new key and sign out everyone who used the previous one."""

    async def replace_key(context: Context) -> str:
        record_operator_action(context, "rotate_venue_key", place_id=place_id)
        return await enrolment.rotate_venue_key(context, place_id)

    _print_key(command_context, run_in_transaction(command_context, replace_key))


@app.command("revoke-key")
def revoke_key(command_context: typer.Context, place_id: str) -> None:
    """Sign out the staff and end the partnership. What the place is owed is still paid."""

    async def delete_key(context: Context) -> None:
        record_operator_action(context, "revoke_venue_key", place_id=place_id)
        await enrolment.revoke_venue_key(context, place_id)

    run_in_transaction(command_context, delete_key)
    print_message(f"Revoked the key. {place_id} is no longer a partner.")


@app.command("set-payout-account")
def set_payout_account(
    command_context: typer.Context,
    place_id: str,
    legal_name: Annotated[str, typer.Option(help="The account holder.")],
    routing_number: Annotated[str, typer.Option()],
    account_type: BankAccountType = BankAccountType.CHECKING,
) -> None:
    """Set the US bank account to which a place is paid. Prompts for the account number."""
    # A prompt keeps the number out of the shell history and the process list.
    account_number = typer.prompt("Account number", hide_input=True, confirmation_prompt=True)

    async def replace_account(runtime: Runtime) -> str | None:
        account = await set_place_payout_account(
            runtime,
            place_id,
            legal_name=legal_name,
            routing_number=routing_number,
            account_number=account_number,
            account_type=account_type,
        )
        mask = account.bank_link.mask
        async with runtime.begin_transaction() as context:
            record_operator_action(context, "set_payout_account", place_id=place_id, mask=mask)
        return mask

    mask = run_with_runtime(command_context, replace_account)
    print_message(f"Payouts for {place_id} now go to the account ending in {mask}.")


async def _build_row(context: Context, place: Place) -> tuple[object, ...]:
    account = await find_payout_account(context, place.id)
    return (
        place.id,
        place.name,
        place.city,
        place.category,
        format_cents(await get_balance_cents(context, Owner(place_id=place.id))),
        account.bank_link.mask if account else None,
        account.suspension_reason if account else None,
    )


def _print_key(command_context: typer.Context, key: str) -> None:
    public_url = get_runtime(command_context).settings.public_url
    print_record({"Venue page": f"{public_url}/venue", "Venue key": key})
    print_message("The key is shown only this once.")

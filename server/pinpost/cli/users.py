from typing import Annotated
from uuid import UUID

import typer

from pinpost.account.phone_change import change_phone
from pinpost.audit_log.service import record_operator_action
from pinpost.cli.lookup import look_up_user, parse_phone
from pinpost.cli.output import print_message, print_record, print_table
from pinpost.cli.parameters import Reason
from pinpost.cli.runner import run_in_transaction
from pinpost.cli.safety import suspension_app
from pinpost.drops.schemas import DropRole, DropSummary
from pinpost.drops.views import list_drops
from pinpost.money import format_cents
from pinpost.pagination import PageRequest
from pinpost.runtime import Context
from pinpost.wallet.ledger import Owner, get_balance_cents

app = typer.Typer(no_args_is_help=True, help="Look up, suspend and change users.")
app.add_typer(suspension_app)

UserIdentifier = Annotated[
    str, typer.Argument(help="A user id, a phone number with its country code, or an e-mail.")
]


@app.command("show")
def show_user(command_context: typer.Context, identifier: UserIdentifier) -> None:
    """Show a user's profile and balance."""

    async def load_fields(context: Context) -> dict[str, object]:
        user = await look_up_user(context, identifier)
        return {
            "User": user.id,
            "Name": user.display_name,
            "Phone": user.phone,
            "E-mail": user.email,
            "Identity": user.kyc_status,
            "Balance": format_cents(await get_balance_cents(context, Owner(user_id=user.id))),
            "Created": user.created_at,
            "Suspended": user.suspended_at,
            "Deleted": user.deleted_at,
        }

    print_record(run_in_transaction(command_context, load_fields))


@app.command("drops")
def list_user_drops(
    command_context: typer.Context,
    identifier: UserIdentifier,
    limit: Annotated[int, typer.Option(min=1, max=100_000, help="Drops per role.")] = 20,
) -> None:
    """List the Drops that a user sent, then those they received, newest first."""

    async def load_drops(context: Context) -> list[DropSummary]:
        user = await look_up_user(context, identifier)
        drops = []
        for role in DropRole:
            page = await list_drops(context, user.id, role, None, PageRequest(limit=limit))
            drops += page.items
        return drops

    rows = [
        (
            drop.id,
            drop.role,
            drop.status,
            format_cents(drop.amount_cents) if drop.amount_cents else None,
            drop.sent_at,
            drop.sender_name,
            drop.recipient_phone or drop.recipient_email,
            drop.place.name if drop.place else None,
        )
        for drop in run_in_transaction(command_context, load_drops)
    ]
    print_table(("Drop", "Role", "Status", "Amount", "Sent", "From", "To", "Place"), rows)


@app.command("change-phone")
def change_user_phone(
    command_context: typer.Context, identifier: UserIdentifier, new_phone: str, reason: Reason
) -> None:
    """Move an account to a new phone number and sign it out everywhere."""

    async def apply_change(context: Context) -> UUID:
        user = await look_up_user(context, identifier)
        phone = parse_phone(new_phone)
        # The log outlives the account, so it has only the last digits of each number.
        record_operator_action(
            context,
            "change_phone",
            user_id=user.id,
            previous_mask=user.phone and user.phone[-4:],
            new_mask=phone[-4:],
            reason=reason,
        )
        await change_phone(context, user.id, phone)
        return user.id

    user_id = run_in_transaction(command_context, apply_change)
    print_message(f"User {user_id} is signed out everywhere and now signs in with {new_phone}.")

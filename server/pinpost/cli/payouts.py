from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

import typer

from pinpost.audit_log.service import record_operator_action
from pinpost.cli.output import print_message, print_record, print_table
from pinpost.cli.runner import run_in_transaction
from pinpost.money import format_cents, parse_amount_cents
from pinpost.runtime import Context
from pinpost.wallet.ledger import Owner
from pinpost.wallet.payouts import manual
from pinpost.wallet.payouts.accounts import resume_place_payouts
from pinpost.wallet.payouts.models import PayoutAccount
from pinpost.wallet.transfers.models import Transfer

app = typer.Typer(no_args_is_help=True, help="List what Pinpost owes and record manual payments.")


def parse_payment_cents(text: str) -> int:
    try:
        amount_cents = parse_amount_cents(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None
    if amount_cents == 0:
        raise typer.BadParameter("must be greater than zero")
    return amount_cents


AmountCents = Annotated[
    int, typer.Argument(parser=parse_payment_cents, metavar="AMOUNT", help="In dollars.")
]
Reference = Annotated[str, typer.Option(help="The payment's unique reference at the bank.")]


@app.command("list")
def list_due_payouts(command_context: typer.Context) -> None:
    """List what is due to places, to users who requested a payout, and to deleted accounts."""
    run_in_transaction(command_context, _print_due_payouts)


@app.command("record-place")
def record_place_payment(
    command_context: typer.Context, place_id: str, amount_cents: AmountCents, reference: Reference
) -> None:
    """Debit a place for a manual payment. Pay only after this succeeds."""
    owner = Owner(place_id=place_id)
    _change_transfer(
        command_context,
        "record_place_payment",
        lambda context: manual.record_manual_payment(context, owner, amount_cents, reference),
    )


@app.command("record-deleted-account")
def record_deleted_account_payment(
    command_context: typer.Context, user_id: UUID, amount_cents: AmountCents, reference: Reference
) -> None:
    """Debit a deleted account for a manual payment. Pay only after this succeeds."""
    owner = Owner(user_id=user_id)
    _change_transfer(
        command_context,
        "record_deleted_account_payment",
        lambda context: manual.record_manual_payment(context, owner, amount_cents, reference),
    )


@app.command("record-request")
def record_request_payment(
    command_context: typer.Context, transfer_id: UUID, reference: Reference
) -> None:
    """Mark a user's payout request as paid. Pay only after this succeeds."""
    _change_transfer(
        command_context,
        "record_request_payment",
        lambda context: manual.complete_payout_request(context, transfer_id, reference),
    )


@app.command("reverse")
def reverse_payment(
    command_context: typer.Context,
    transfer_id: UUID,
    reason: Annotated[str, typer.Option(help="Written to the audit log.")],
) -> None:
    """Restore the balance of an unpayable request or a returned manual payment."""
    _change_transfer(
        command_context,
        "reverse_payment",
        lambda context: manual.reverse_manual_payment(context, transfer_id),
        reason=reason,
    )


@app.command("resume")
def resume_payouts(command_context: typer.Context, place_id: str) -> None:
    """Use a place's payout account again after a failed payout suspended it."""

    async def resume_and_record(context: Context) -> None:
        await resume_place_payouts(context, place_id)
        record_operator_action(context, "resume_payouts", place_id=place_id)

    run_in_transaction(command_context, resume_and_record)
    print_message(f"Resumed automatic payouts to {place_id}.")


def _change_transfer(
    command_context: typer.Context,
    action: str,
    operation: Callable[[Context], Awaitable[Transfer]],
    **details: str,
) -> None:
    async def change_and_record(context: Context) -> Transfer:
        transfer = await operation(context)
        record_operator_action(
            context,
            action,
            transfer_id=transfer.id,
            owner_id=transfer.user_id or transfer.place_id,
            amount_cents=transfer.amount_cents,
            reference=transfer.manual_reference,
            **details,
        )
        return transfer

    transfer = run_in_transaction(command_context, change_and_record)
    print_record(
        {
            "Transfer": transfer.id,
            "Amount": format_cents(transfer.amount_cents),
            "Status": transfer.status,
        }
    )


async def _print_due_payouts(context: Context) -> None:
    print_table(
        ("Place", "Name", "Due", "Payout account"),
        [
            (place.id, place.name, format_cents(balance_cents), _describe_account(account))
            for place, account, balance_cents in await manual.list_place_balances(context)
        ],
        empty_message="Nothing is due to places.",
    )
    print_message("")
    print_table(
        ("Payout request", "Requested", "Legal name", "Phone", "Due", "Remaining balance"),
        [
            (
                transfer.id,
                transfer.created_at,
                transfer.legal_name,
                user.phone,
                format_cents(transfer.amount_cents),
                format_cents(balance_cents),
            )
            for transfer, user, balance_cents in await manual.list_payout_requests(context)
        ],
        empty_message="No payout request is open.",
    )
    print_message("")
    print_table(
        ("Deleted account", "Due"),
        [
            (user_id, format_cents(balance_cents))
            for user_id, balance_cents in await manual.list_deleted_account_balances(context)
        ],
        empty_message="Nothing is due to deleted accounts.",
    )


def _describe_account(account: PayoutAccount | None) -> str:
    if account is None:
        return "none: pay manually"
    if account.suspension_reason:
        return f"suspended: {account.suspension_reason}"
    return "active: paid automatically"

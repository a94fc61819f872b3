from typing import Annotated
from uuid import UUID

import typer

from pinpost.audit_log.service import record_operator_action
from pinpost.cli.lookup import look_up_drop
from pinpost.cli.output import print_message, print_record
from pinpost.cli.parameters import Reason
from pinpost.cli.runner import run_in_transaction
from pinpost.drops.models import Drop
from pinpost.drops.views import get_wallet_credit_cents
from pinpost.money import format_cents
from pinpost.notifications.invites import get_invite_status
from pinpost.places.models import Place
from pinpost.redemption import overrides
from pinpost.runtime import Context
from pinpost.wallet.payouts.donations import is_donation_paid

app = typer.Typer(no_args_is_help=True, help="Look up, release and refund Drops.")


@app.command("show")
def show_drop(
    command_context: typer.Context,
    identifier: Annotated[str, typer.Argument(help="A Drop id, invite link or redeem code.")],
) -> None:
    """Show a Drop's status and history, without its card or its code."""

    async def load_fields(context: Context) -> dict[str, object]:
        return await _build_fields(context, await look_up_drop(context, identifier))

    print_record(run_in_transaction(command_context, load_fields))


@app.command("release")
def release_drop(command_context: typer.Context, drop_id: UUID, reason: Reason) -> None:
    """Credit an opened Drop to its recipient's wallet without a check-in."""

    async def apply_release(context: Context) -> Drop:
        record_operator_action(context, "release_drop", drop_id=drop_id, reason=reason)
        return await overrides.release_drop(context, drop_id)

    drop = run_in_transaction(command_context, apply_release)
    print_message(f"Released {format_cents(drop.gift.amount_cents)} to the recipient's wallet.")


@app.command("refund")
def refund_drop(command_context: typer.Context, drop_id: UUID, reason: Reason) -> None:
    """Return an unredeemed Drop, or a donation that cannot be paid, to its sender."""

    async def apply_refund(context: Context) -> Drop:
        record_operator_action(context, "refund_drop", drop_id=drop_id, reason=reason)
        return await overrides.refund_drop(context, drop_id)

    drop = run_in_transaction(command_context, apply_refund)
    print_message(f"Refunded {format_cents(drop.gift.amount_cents)} to the sender's wallet.")


async def _build_fields(context: Context, drop: Drop) -> dict[str, object]:
    wallet_credit_cents = await get_wallet_credit_cents(context, drop)
    fields = {
        "Drop": drop.id,
        "Status": drop.status,
        "Amount": format_cents(drop.amount_cents) if drop.amount_cents else None,
        "Sender": f"{drop.sender_id} ({drop.sender.display_name})",
        "Sent to": drop.recipient_phone or drop.recipient_email,
        "Recipient": drop.recipient_user_id,
        "Invite": await get_invite_status(context, drop.id),
        "Place": _format_place(drop.place),
        "Moved to": _format_place(drop.moved_place),
        "Scheduled for": drop.deliver_at,
        "Sent": drop.sent_at,
        "Opened": drop.opened_at,
        "Moved": drop.moved_at,
        "Redeemed": drop.redeemed_at,
        "To wallet": format_cents(wallet_credit_cents) if wallet_credit_cents else None,
        "Charity paid": await is_donation_paid(context, drop) if drop.is_donated else None,
        "Refunded": drop.refunded_at,
        "Expires": drop.expires_at,
    }
    return {label: value for label, value in fields.items() if value is not None}


def _format_place(place: Place | None) -> str | None:
    return f"{place.id} ({place.name}, {place.city})" if place else None

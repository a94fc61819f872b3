from typing import Annotated

import typer

from pinpost.audit_log.service import record_operator_action
from pinpost.cli.output import print_message, print_table
from pinpost.cli.runner import run_in_transaction
from pinpost.runtime import Context
from pinpost.wallet.audit.service import audit_ledger
from pinpost.wallet.transfers.events import dismiss_event

app = typer.Typer(no_args_is_help=True, help="Check the wallet ledger.")


@app.command("audit")
def run_audit(command_context: typer.Context) -> None:
    """List every violated ledger invariant. The exit code is 1 if there is any."""
    violations = run_in_transaction(command_context, audit_ledger)
    rows = [(violation.name, violation.details) for violation in violations]
    print_table(("Violation", "Details"), rows, empty_message="No violations.")
    if violations:
        raise typer.Exit(1)


@app.command("dismiss-event")
def dismiss_provider_event(
    command_context: typer.Context,
    event_id: int,
    reason: Annotated[str, typer.Option(help="Written to the audit log.")],
) -> None:
    """Stop reporting a reviewed adjustment or unmatched provider event. Moves no money."""

    async def dismiss_and_record(context: Context) -> None:
        await dismiss_event(context, event_id)
        record_operator_action(context, "dismiss_provider_event", event_id=event_id, reason=reason)

    run_in_transaction(command_context, dismiss_and_record)
    print_message(f"Dismissed event {event_id}.")

from typing import Annotated

import typer

from pinpost.audit_log.service import list_audit_log_entries
from pinpost.cli.output import print_table
from pinpost.cli.runner import run_in_transaction

app = typer.Typer(no_args_is_help=True, help="Read what support staff changed.")


@app.command("list")
def list_entries(
    command_context: typer.Context,
    search: Annotated[str, typer.Option(help="Text in the operator, action or details.")] = "",
    limit: Annotated[int, typer.Option(min=1, max=100_000)] = 50,
) -> None:
    """List audit log entries, newest first."""
    entries = run_in_transaction(
        command_context,
        lambda context: list_audit_log_entries(context, search_text=search, limit=limit),
    )
    rows = [
        (
            entry.created_at,
            entry.operator_name,
            entry.action,
            " ".join(f"{name}={value!r}" for name, value in entry.details.items()),
        )
        for entry in entries
    ]
    print_table(("Time", "Operator", "Action", "Details"), rows)

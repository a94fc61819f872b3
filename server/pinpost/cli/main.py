"""The `pinpost` operator command."""

import typer

from pinpost.cli import audit_log, drops, identity, ledger, payouts, places, safety, users, venues
from pinpost.cli.runner import get_runtime, run_with_runtime
from pinpost.database import migrate_database
from pinpost.places.importing.service import load_bundled_places

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(audit_log.app, name="audit-log")
app.add_typer(drops.app, name="drops")
app.add_typer(identity.app, name="identity")
app.add_typer(ledger.app, name="ledger")
app.add_typer(payouts.app, name="payouts")
app.add_typer(places.app, name="places")
app.add_typer(safety.reports_app, name="reports")
app.add_typer(users.app, name="users")
app.add_typer(venues.app, name="venues")


@app.callback()
def describe_commands() -> None:
    """Operate a Pinpost server. Reads the same environment variables as the server."""


@app.command("migrate")
def migrate_schema(command_context: typer.Context) -> None:
    """Upgrade the database to the newest schema and load the starter places."""
    migrate_database(get_runtime(command_context).settings.database_url)
    run_with_runtime(command_context, load_bundled_places)

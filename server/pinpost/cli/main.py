"""The `pinpost` operator command."""

import typer

from pinpost.cli import audit_log, identity
from pinpost.cli.runner import get_runtime
from pinpost.database import migrate_database

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(audit_log.app, name="audit-log")
app.add_typer(identity.app, name="identity")


@app.callback()
def describe_commands() -> None:
    """Operate a Pinpost server. Reads the same environment variables as the server."""


@app.command("migrate")
def migrate_schema(command_context: typer.Context) -> None:
    """Upgrade the database to the newest schema."""
    migrate_database(get_runtime(command_context).settings.database_url)

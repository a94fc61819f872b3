"""`pinpost places`: import place data."""

import gc
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from rich.console import Console

from pinpost.audit_log.service import record_operator_action
from pinpost.cli.output import print_message
from pinpost.cli.runner import run_in_transaction
from pinpost.places.importing.records import PlaceImportError
from pinpost.places.importing.service import ImportReport, import_places
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context

app = typer.Typer(no_args_is_help=True, help="Import restaurants, activities and charities.")


def print_report(report: ImportReport) -> None:
    print_message(
        f"Read {report.row_count:,} rows: {report.added_count:,} added,"
        f" {report.updated_count:,} updated, {report.unchanged_count:,} unchanged,"
        f" {report.skipped_counts.total():,} skipped."
    )
    for reason, row_count in report.skipped_counts.most_common():
        location = report.example_locations[reason]
        print_message(f"  {row_count:,} skipped: {reason} (for example {location})")


def abort_import(file: Path, cause: str) -> NoReturn:
    print_message(f"Error: nothing was imported from {file.name}: {cause}", stderr=True)
    raise typer.Exit(1)


@app.command("import")
def import_file(
    command_context: typer.Context,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    category: Annotated[
        PlaceCategory | None,
        typer.Option(
            case_sensitive=False,
            help="Import only this category. CSV rows without a category are given it.",
        ),
    ] = None,
) -> None:
    """Add or update places from OpenStreetMap PBF, Overpass JSON, Overture Parquet or CSV."""

    async def import_with_progress(context: Context) -> ImportReport:
        with Console(stderr=True).status("Reading") as status:
            report = await import_places(context, file, category, status.update)
        if changed_count := report.added_count + report.updated_count:
            record_operator_action(context, "import_places", file=file.name, count=changed_count)
        return report

    # Otherwise every full collection during the import scans all loaded modules again.
    gc.freeze()
    try:
        report = run_in_transaction(command_context, import_with_progress)
    except PlaceImportError as error:
        abort_import(file, str(error))
    print_report(report)
    if not report.imported_count:
        abort_import(file, "it has no usable rows")

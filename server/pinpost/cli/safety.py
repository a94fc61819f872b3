from typing import Annotated
from uuid import UUID

import typer

from pinpost.cli.output import print_message, print_record, print_table
from pinpost.cli.parameters import Reason
from pinpost.cli.runner import run_in_transaction
from pinpost.safety import reports, suspension

reports_app = typer.Typer(no_args_is_help=True, help="Review reported Drops and replies.")
suspension_app = typer.Typer()


@reports_app.command("list")
def list_reports(
    command_context: typer.Context,
    resolved: Annotated[bool, typer.Option(help="List resolved reports, newest first.")] = False,
    limit: Annotated[int, typer.Option(min=1, max=100_000)] = 100,
) -> None:
    """List open reports, oldest first."""
    matching_reports = run_in_transaction(
        command_context,
        lambda context: reports.list_reports(context, is_resolved=resolved, limit=limit),
    )
    rows = [
        (
            report.id,
            report.created_at,
            "reply" if report.reply_id else "Drop",
            report.reason,
            report.reported_user_id,
            report.details,
        )
        for report in matching_reports
    ]
    print_table(("Report", "Time", "Subject", "Reason", "Reported user", "Details"), rows)


@reports_app.command("show")
def show_report(command_context: typer.Context, report_id: UUID) -> None:
    """Show a report with the reported content."""
    report = run_in_transaction(
        command_context, lambda context: reports.get_report(context, report_id)
    )
    fields = {
        "Time": report.created_at,
        "Reporter": report.reporter_id,
        "Reported user": report.reported_user_id,
        "Drop": report.drop_id,
        "Reply": report.reply_id,
        "Reason": report.reason,
        "Details": report.details,
        "Resolved": report.resolved_at,
        "Resolution": report.resolution,
    }
    evidence = {f"Content {index}": item for index, item in enumerate(report.evidence, start=1)}
    print_record({**fields, **evidence})


@reports_app.command("resolve")
def resolve_report(
    command_context: typer.Context,
    report_id: UUID,
    note: Annotated[str, typer.Option(help="What was decided.")],
) -> None:
    """Close a report."""
    run_in_transaction(
        command_context, lambda context: reports.resolve_report(context, report_id, note)
    )
    print_message(f"Resolved report {report_id}.")


@suspension_app.command("suspend")
def suspend_user(command_context: typer.Context, user_id: UUID, reason: Reason) -> None:
    """Sign a user out, refuse their sign-in and cancel their scheduled Drops."""
    run_in_transaction(
        command_context, lambda context: suspension.suspend_user(context, user_id, reason)
    )
    print_message(f"Suspended user {user_id}.")


@suspension_app.command("unsuspend")
def unsuspend_user(command_context: typer.Context, user_id: UUID, reason: Reason) -> None:
    """Let a suspended user sign in again."""
    run_in_transaction(
        command_context, lambda context: suspension.unsuspend_user(context, user_id, reason)
    )
    print_message(f"Unsuspended user {user_id}.")

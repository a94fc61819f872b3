from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from pinpost.cli.output import print_message, print_record, print_table
from pinpost.cli.runner import run_in_transaction
from pinpost.identity import review
from pinpost.identity.models import IdentityCheck
from pinpost.providers.identity_verifier import IdentityDecision
from pinpost.users.fields import normalize_name
from pinpost.users.models import KycStatus

MAX_REASON_LENGTH = 300

app = typer.Typer(no_args_is_help=True, help="Review identity checks.")


def parse_reason(text: str) -> str:
    if len(text) > MAX_REASON_LENGTH:
        raise typer.BadParameter(f"has more than {MAX_REASON_LENGTH} characters")
    try:
        return normalize_name(text)
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None


@app.command("list")
def list_checks(command_context: typer.Context, status: KycStatus = KycStatus.PENDING) -> None:
    """List identity checks, oldest first."""
    checks = run_in_transaction(
        command_context, lambda context: review.list_checks(context, status)
    )
    print_table(
        ("Check", "Submitted", "User", "Legal name"),
        [(check.id, check.submitted_at, check.user_id, check.legal_name) for check in checks],
        empty_message=f"No identity check has status {status}.",
    )


@app.command("show")
def show_check(
    command_context: typer.Context,
    check_id: UUID,
    photo_path: Annotated[
        Path | None, typer.Option("--save-photo", help="Write the document to a new JPEG file.")
    ] = None,
) -> None:
    """Show what the applicant submitted."""
    check = run_in_transaction(command_context, lambda context: review.get_check(context, check_id))
    print_record(
        {
            "Check": check.id,
            "User": check.user_id,
            "Status": check.status,
            "Legal name": check.legal_name,
            "Date of birth": check.date_of_birth,
            "Address": check.address,
            "Document photo": "available with --save-photo" if check.document_jpeg else "deleted",
            "Submitted": check.submitted_at,
            "Decided": check.decided_at,
            "Rejection reason": check.rejection_reason,
        }
    )
    if photo_path:
        _save_photo(check, photo_path)


@app.command("approve")
def approve_check(command_context: typer.Context, check_id: UUID) -> None:
    """Verify the applicant and delete the document photo."""
    _apply_decision(command_context, IdentityDecision(check_id, rejection_reason=None))


@app.command("reject")
def reject_check(
    command_context: typer.Context,
    check_id: UUID,
    reason: Annotated[str, typer.Option(callback=parse_reason, help="Shown to the applicant.")],
) -> None:
    """Reject the check and delete the document photo. The applicant may submit again."""
    _apply_decision(command_context, IdentityDecision(check_id, rejection_reason=reason))


def _apply_decision(command_context: typer.Context, decision: IdentityDecision) -> None:
    check = run_in_transaction(
        command_context, lambda context: review.apply_operator_decision(context, decision)
    )
    print_message(f"Check {check.id} is {check.status}. Its document photo is deleted.")


def _save_photo(check: IdentityCheck, photo_path: Path) -> None:
    if check.document_jpeg is None:
        raise typer.BadParameter("the photo was deleted at the decision", param_hint="--save-photo")
    try:
        photo_path.touch(mode=0o600, exist_ok=False)
        photo_path.write_bytes(check.document_jpeg)
    except OSError as error:
        raise typer.BadParameter(str(error), param_hint="--save-photo") from None
    print_message(f"Wrote {photo_path}. Delete it after the review.")

"""The hosted pages of the fake bank linker and the fake card provider."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, FastAPI, Form, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import select

from dev.dependencies import FakeProvidersDependency, get_fake_providers
from dev.fakes.outcomes import ACCOUNT_MASKS, BANK_NAMES, RETURN_DELAY, SETTLEMENT_DELAY, Outcome
from pinpost.providers.payments import TransferEventType
from pinpost.wallet.transfers.models import Transfer, TransferStatus
from pinpost.web.pages import create_template_environment, render_page

TEMPLATE_ENVIRONMENT = create_template_environment(Path(__file__).parent / "templates")
OUTCOME_DESCRIPTIONS = {
    Outcome.SUCCESS: "Money arrives at once",
    Outcome.PENDING: f"Money arrives in {SETTLEMENT_DELAY.days} days",
    Outcome.DECLINED: "Payments are declined",
    Outcome.RETURNED: f"Returned after {RETURN_DELAY.days} days",
}


@asynccontextmanager
async def resume_pending_transfers(app: FastAPI) -> AsyncIterator[None]:
    """Schedule the settlement of the transfers that an earlier process's fake accepted."""
    providers = await get_fake_providers(app.state.runtime)
    async with app.state.runtime.begin_transaction() as context:
        transfers = await context.session.scalars(
            select(Transfer).where(
                Transfer.status == TransferStatus.PENDING,
                Transfer.provider_transfer_id.is_not(None),
            )
        )
    for transfer in transfers:
        providers.payments.events.schedule_event(
            transfer.provider_transfer_id,
            TransferEventType.COMPLETED,
            # A restart resets an advanced clock, so `created_at` can be in the future.
            due_at=min(transfer.created_at, context.now) + SETTLEMENT_DELAY,
        )
    yield


router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=resume_pending_transfers)


@router.get("/bank/{link_token}")
async def show_bank_page(providers: FakeProvidersDependency, link_token: str) -> Response:
    if link_token not in providers.bank_linker.sessions:
        return _render_expired_page()
    return _render_hosted_page(
        title="Link a bank",
        subtitle="Choose a test bank. No real account is linked.",
        action="Link",
        choices=BANK_NAMES,
    )


@router.post("/bank/{link_token}")
async def submit_bank_page(
    providers: FakeProvidersDependency, link_token: str, outcome: Annotated[Outcome, Form()]
) -> Response:
    session = providers.bank_linker.sessions.get(link_token)
    if session is None:
        return _render_expired_page()
    session.outcome = outcome
    return RedirectResponse(session.return_url, status_code=303)


@router.get("/card/{checkout_id}")
async def show_card_page(providers: FakeProvidersDependency, checkout_id: str) -> Response:
    checkout = providers.payments.cards.checkouts.get(checkout_id)
    if checkout is None or checkout.outcome:
        return _render_expired_page()
    return _render_hosted_page(
        title="Pay by card",
        subtitle="Choose a test card. No real money moves.",
        amount_cents=checkout.amount_cents,
        action="Pay",
        choices={outcome: f"Card ··{mask}" for outcome, mask in ACCOUNT_MASKS.items()},
    )


@router.post("/card/{checkout_id}")
async def submit_card_page(
    providers: FakeProvidersDependency, checkout_id: str, outcome: Annotated[Outcome, Form()]
) -> Response:
    checkout = providers.payments.cards.checkouts.get(checkout_id)
    if checkout is None:
        return _render_expired_page()
    providers.payments.cards.finish_checkout(checkout_id, outcome)
    return RedirectResponse(checkout.return_url, status_code=303)


def _render_expired_page() -> Response:
    return _render_hosted_page(
        404, title="This page has expired", subtitle="Close it and start again in Pinpost."
    )


def _render_hosted_page(status_code: int = 200, /, **variables: object) -> Response:
    return render_page(
        "hosted_page.html",
        variables | {"descriptions": OUTCOME_DESCRIPTIONS},
        status_code=status_code,
        environment=TEMPLATE_ENVIRONMENT,
    )

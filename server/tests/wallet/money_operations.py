"""The money operations that the state machine combines. Any of them may be refused."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select

from dev.fakes.outcomes import RETURN_DELAY, Outcome, get_account_outcome
from pinpost.drops.lifecycle import redeem_drop
from pinpost.drops.models import Drop
from pinpost.drops.queries import find_and_lock_drop
from pinpost.errors import ConflictError
from pinpost.providers.payments import TransferKind
from pinpost.redemption.overrides import refund_drop
from pinpost.wallet.ledger import Owner
from pinpost.wallet.models import TransactionStatus, WalletTransaction
from pinpost.wallet.payouts import manual
from tests.support import wallet
from tests.support.drop_actions import DROP_LIFETIME, post_cancel, post_check_in, post_open
from tests.support.drops import create_draft, post_send
from tests.support.payouts import set_payout_account

EXPECTED_STATUS_CODES = {200, 403, 404, 409}
# The outcomes in which the money moves and is not returned.
EFFECTIVE_OUTCOMES = {Outcome.SUCCESS, Outcome.PENDING}


def read_optional_json(response):
    """Return the body, or None if the operation was refused."""
    assert response.status_code in EXPECTED_STATUS_CODES, response.text
    return response.json() if response.is_success else None


class MoneyOperations:
    def __init__(self, runtime, users, places):
        self.runtime = runtime
        self.payments = runtime.providers.payments
        self.users = users
        self.places = places
        self.manual_payment_cents = {}

    async def create_bank_topup(self, user_index, outcome, amount_cents):
        user = self.users[user_index]
        bank_link = await wallet.link_bank(user, outcome)
        read_optional_json(await wallet.post_bank_topup(user, bank_link, amountCents=amount_cents))

    async def create_card_topup(self, user_index, outcome, amount_cents):
        user = self.users[user_index]
        response = await wallet.post_card_topup(user, amountCents=amount_cents)
        if topup := read_optional_json(response):
            await wallet.submit_hosted_page(user, topup, outcome)

    async def create_withdrawal(self, outcome, amount_cents):
        bank_link = await wallet.link_bank(self.users[0], outcome)
        read_optional_json(
            await wallet.post_bank_withdrawal(self.users[0], bank_link, amountCents=amount_cents)
        )

    async def request_payout(self, amount_cents):
        response = await wallet.post_manual_withdrawal(self.users[0], amountCents=amount_cents)
        withdrawal = read_optional_json(response)
        return withdrawal and UUID(withdrawal["id"])

    async def send_drop(self, user_index, place_index, amount_cents, is_scheduled):
        sender, recipient = self.users[user_index], self.users[1 - user_index]
        deliver_at = self.runtime.providers.clock.get_time() + timedelta(days=2)
        draft = await create_draft(
            sender,
            recipientPhone=recipient.phone,
            placeId=self.places[place_index].id,
            amountCents=amount_cents,
            deliverAt=deliver_at.isoformat() if is_scheduled else None,
        )
        drop = read_optional_json(await post_send(sender, draft))
        return drop and drop | {"sender": sender, "recipient": recipient}

    async def cancel_drop(self, drop):
        read_optional_json(await post_cancel(drop["sender"], drop))

    async def open_drop(self, drop):
        return read_optional_json(await post_open(drop["recipient"], drop))

    async def redeem_drop(self, drop, bill_cents):
        """Open the Drop and redeem it at the venue or, without `bill_cents`, by check-in."""
        opened_drop = await self.open_drop(drop)
        if not opened_drop or not opened_drop["redeemCode"]:
            return
        if bill_cents is None:
            read_optional_json(await post_check_in(drop["recipient"], opened_drop))
        else:
            await self._call_service(self._pay_bill, drop["id"], bill_cents)

    async def refund_drop(self, drop):
        await self._call_service(refund_drop, UUID(drop["id"]))

    async def set_payout_account(self, place_index, outcome):
        await set_payout_account(self.runtime, self.places[place_index], outcome)

    async def pay_place(self, place_index, amount_cents):
        owner = Owner(place_id=self.places[place_index].id)
        return await self._pay_manually(manual.record_manual_payment, owner, amount_cents)

    async def pay_request(self, transfer_id):
        await self._pay_manually(manual.complete_payout_request, transfer_id)

    async def reverse_manual_payment(self, transfer_id):
        await self._call_service(manual.reverse_manual_payment, transfer_id)
        self.manual_payment_cents.pop(transfer_id, None)

    async def advance_clock(self, duration):
        """End any provider outage after one run of the jobs; the audit reports a long outage."""
        if self.payments.error_before_acceptance or self.payments.error_after_acceptance:
            await wallet.advance_clock(self.users[0], wallet.RETRY_DELAY)
            self.payments.error_before_acceptance = self.payments.error_after_acceptance = None
        await wallet.advance_clock(self.users[0], duration)

    async def finish_all_operations(self):
        """Let every Drop and transfer, and the payouts that follow them, reach a final status."""
        for transfer, _, _ in await self._call_service(manual.list_payout_requests):
            await self.reverse_manual_payment(transfer.id)
        for duration in (RETURN_DELAY, DROP_LIFETIME, RETURN_DELAY, RETURN_DELAY):
            await self.advance_clock(duration)

    async def get_ledger_total_cents(self):
        statement = select(func.sum(WalletTransaction.amount_cents)).filter_by(
            status=TransactionStatus.SETTLED
        )
        async with self.runtime.begin_transaction() as context:
            return await context.session.scalar(statement)

    def compute_net_inflow_cents(self):
        """Return the money that Pinpost gained, from records that are outside its database."""
        card_cents = sum(
            checkout.amount_cents
            for checkout in self.payments.cards.checkouts.values()
            if checkout.outcome in EFFECTIVE_OUTCOMES
        )
        bank_cents = sum(
            request.amount_cents if request.kind is TransferKind.TOPUP else -request.amount_cents
            for request in self.payments.transfers.values()
            if get_account_outcome(request.credentials.account_id) in EFFECTIVE_OUTCOMES
        )
        return card_cents + bank_cents - sum(self.manual_payment_cents.values())

    async def _pay_bill(self, context, drop_id, bill_cents):
        drop = await find_and_lock_drop(context, Drop.id == drop_id)
        await redeem_drop(context, drop, place_share_cents=min(bill_cents, drop.amount_cents))

    async def _pay_manually(self, service_function, *arguments):
        transfer = await self._call_service(service_function, *arguments, str(uuid4()))
        if transfer is None:
            return None
        self.manual_payment_cents[transfer.id] = transfer.amount_cents
        return transfer.id

    async def _call_service(self, service_function, *arguments):
        with suppress(ConflictError):
            async with self.runtime.begin_transaction() as context:
                return await service_function(context, *arguments)

import asyncio

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.fakes.clock import FakeClock
from dev.fakes.outcomes import ACCOUNT_MASKS, RETURN_DELAY, SETTLEMENT_DELAY, Outcome
from dev.providers import create_fake_providers
from pinpost.providers.errors import ProviderUnavailableError
from pinpost.users.models import KycStatus
from tests.support.database import delete_all_rows
from tests.support.drop_actions import DROP_LIFETIME, create_charity
from tests.support.ledger import list_violations
from tests.support.places import create_place
from tests.support.wallet import RETRY_DELAY
from tests.wallet.money_operations import MoneyOperations

OPENING_BALANCE_CENTS = 15_000

INDEXES = strategies.sampled_from([0, 1])
AMOUNTS = strategies.sampled_from([500, 1999, 2500, 5000, 5001])
BANK_OUTCOMES = strategies.sampled_from(list(ACCOUNT_MASKS))
DURATIONS = strategies.sampled_from([RETRY_DELAY, SETTLEMENT_DELAY, RETURN_DELAY, DROP_LIFETIME])
ERRORS = strategies.none() | strategies.builds(ProviderUnavailableError, strategies.just("timeout"))


class MoneyMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so it runs in a thread and submits operations to `loop`."""

    drops = Bundle("drops")
    manual_transfer_ids = Bundle("manual_transfer_ids")

    def __init__(self, loop, create_operations):
        super().__init__()
        self.loop = loop
        self.operations = self.run_coroutine(create_operations())

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @rule(user_index=INDEXES, outcome=BANK_OUTCOMES, amount_cents=AMOUNTS)
    def create_bank_topup(self, **arguments):
        self.run_coroutine(self.operations.create_bank_topup(**arguments))

    @rule(user_index=INDEXES, outcome=strategies.sampled_from(Outcome), amount_cents=AMOUNTS)
    def create_card_topup(self, **arguments):
        self.run_coroutine(self.operations.create_card_topup(**arguments))

    @rule(outcome=BANK_OUTCOMES, amount_cents=AMOUNTS)
    def create_withdrawal(self, **arguments):
        self.run_coroutine(self.operations.create_withdrawal(**arguments))

    @rule(target=manual_transfer_ids, amount_cents=AMOUNTS)
    def request_payout(self, amount_cents):
        return self.run_coroutine(self.operations.request_payout(amount_cents)) or multiple()

    @initialize(target=drops)
    def send_first_drops(self):
        """Send one Drop to each place, so that the rules on Drops apply from the first step."""
        return multiple(
            *(
                self.send_drop(
                    user_index=index, place_index=index, amount_cents=2500, is_scheduled=False
                )
                for index in (0, 1)
            )
        )

    @rule(
        target=drops,
        user_index=INDEXES,
        place_index=INDEXES,
        amount_cents=AMOUNTS,
        is_scheduled=strategies.booleans(),
    )
    def send_drop(self, **arguments):
        return self.run_coroutine(self.operations.send_drop(**arguments)) or multiple()

    @rule(drop=drops)
    def cancel_drop(self, drop):
        self.run_coroutine(self.operations.cancel_drop(drop))

    @rule(drop=drops)
    def open_drop(self, drop):
        self.run_coroutine(self.operations.open_drop(drop))

    @rule(drop=drops, bill_cents=strategies.none() | AMOUNTS)
    def redeem_drop(self, **arguments):
        self.run_coroutine(self.operations.redeem_drop(**arguments))

    @rule(drop=drops)
    def refund_drop(self, drop):
        self.run_coroutine(self.operations.refund_drop(drop))

    @rule(place_index=INDEXES, outcome=BANK_OUTCOMES)
    def set_payout_account(self, **arguments):
        self.run_coroutine(self.operations.set_payout_account(**arguments))

    @rule(target=manual_transfer_ids, place_index=INDEXES, amount_cents=AMOUNTS)
    def pay_place(self, **arguments):
        return self.run_coroutine(self.operations.pay_place(**arguments)) or multiple()

    @rule(transfer_id=manual_transfer_ids)
    def pay_request(self, transfer_id):
        self.run_coroutine(self.operations.pay_request(transfer_id))

    @rule(transfer_id=manual_transfer_ids)
    def reverse_manual_payment(self, transfer_id):
        self.run_coroutine(self.operations.reverse_manual_payment(transfer_id))

    @rule(duration=DURATIONS)
    def advance_clock(self, duration):
        self.run_coroutine(self.operations.advance_clock(duration))

    @rule(error_before=ERRORS, error_after=ERRORS)
    def set_provider_errors(self, error_before, error_after):
        self.operations.payments.error_before_acceptance = error_before
        self.operations.payments.error_after_acceptance = error_after

    @rule()
    def repeat_latest_events_in_reverse(self):
        events = self.operations.payments.events
        for event in reversed(events.list_events(after_id=0)[-4:]):
            events.schedule_event(event.provider_transfer_id, event.type, event.failure_reason)

    @invariant()
    def check_audit(self):
        assert self.run_coroutine(list_violations(self.operations.runtime)) == []

    def teardown(self):
        self.run_coroutine(self.operations.finish_all_operations())
        self.check_audit()
        expected_cents = 2 * OPENING_BALANCE_CENTS + self.operations.compute_net_inflow_cents()
        assert self.run_coroutine(self.operations.get_ledger_total_cents()) == expected_cents


async def test_money_operations_keep_the_ledger_consistent(
    runtime, clock, create_user, cleanup_connection
):
    loop = asyncio.get_running_loop()

    async def create_operations():
        delete_all_rows(cleanup_connection)
        runtime.providers = create_fake_providers(runtime.settings, FakeClock(clock.get_time()))
        users = [
            await create_user(balance_cents=OPENING_BALANCE_CENTS, kyc_status=kyc_status)
            for kyc_status in (KycStatus.VERIFIED, KycStatus.NONE)
        ]
        places = [await create_place(runtime), await create_charity(runtime)]
        return MoneyOperations(runtime, users, places)

    @hypothesis.seed(1)
    def create_machine():
        return MoneyMachine(loop, create_operations)

    machine_settings = hypothesis.settings(
        max_examples=6,
        stateful_step_count=20,
        deadline=None,
        database=None,
        # Shrinking a failure would take minutes.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=[hypothesis.HealthCheck.too_slow],
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)

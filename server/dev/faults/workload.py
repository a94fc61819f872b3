"""Concurrent money operations, and the ledger that their acknowledgements imply."""

import asyncio
from collections import Counter
from random import Random
from uuid import uuid4

import httpx
from sqlalchemy import select

from dev.seed.client import SeedUser
from dev.users import create_funded_user
from pinpost.auth.sessions import create_session_token
from pinpost.places.models import Place, PlaceCategory
from pinpost.providers.bank_linker import BankAccount, BankCredentials
from pinpost.runtime import Context
from pinpost.users.models import KycStatus
from pinpost.wallet.banks.service import add_bank_link

CLIENT_COUNT = 16
# Fewer than the clients, so that operations compete for a wallet.
USER_COUNT = 8
OPENING_BALANCE_CENTS = 100_000_000


class Workload:
    def __init__(self, operation_count: int) -> None:
        self.acknowledged_count = 0
        # An entry is its owner, as a phone number or a place identifier, and its signed cents.
        self.expected_entries: Counter[tuple[str, int]] = Counter()
        self.expected_transfers: list[int] = []
        self.users: list[SeedUser] = []
        self.finished = asyncio.Event()
        self._progressed = asyncio.Event()
        self._operation_count = operation_count
        self._bank_link_ids: dict[SeedUser, str] = {}
        self._place_ids: dict[PlaceCategory, str] = {}
        self._random = Random(1)

    async def create_users(self, context: Context, http_client: httpx.AsyncClient) -> None:
        places = await context.session.execute(select(Place.category, Place.id))
        self._place_ids = dict(places.all())
        for index in range(USER_COUNT):
            account = await create_funded_user(
                context,
                display_name=f"User {index}",
                balance_cents=OPENING_BALANCE_CENTS,
                kyc_status=KycStatus.VERIFIED,
            )
            token = create_session_token(context, account.id)
            user = SeedUser(http_client, account.display_name, str(account.phone), token)
            bank_account = BankAccount(
                credentials=BankCredentials("access-token", "account-id"),
                institution_name="Harbor Bank",
                account_name="Checking",
                mask=None,
            )
            bank_link = await add_bank_link(context, account.id, bank_account)
            self.users.append(user)
            self.expected_entries[user.phone, OPENING_BALANCE_CENTS] += 1
            self._bank_link_ids[user] = str(bank_link.id)

    async def run_clients(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            for _ in range(CLIENT_COUNT):
                tasks.create_task(self._run_client())
        self.finished.set()

    async def wait_for_progress(self, fraction: float) -> None:
        while self.acknowledged_count < fraction * self._operation_count:
            self._progressed.clear()
            await self._progressed.wait()

    async def _run_client(self) -> None:
        flows = [
            self._add_funds,
            self._withdraw_funds,
            self._cancel_gift,
            self._redeem_gift,
            self._donate_gift,
        ]
        while self.acknowledged_count < self._operation_count:
            run_flow = self._random.choice(flows)
            await run_flow(self._random.choice(self.users), self._random.randint(500, 5000))

    async def _add_funds(self, user: SeedUser, amount_cents: int) -> None:
        await self._create_transfer(user, "/wallet/topups", amount_cents, hasDebitConsent=True)

    async def _withdraw_funds(self, user: SeedUser, amount_cents: int) -> None:
        await self._create_transfer(user, "/wallet/withdrawals", -amount_cents)

    async def _cancel_gift(self, sender: SeedUser, amount_cents: int) -> None:
        _, drop_path = await self._send_gift(sender, PlaceCategory.ACTIVITY, amount_cents)
        await sender.call_api("POST", f"{drop_path}/cancel")
        self._record_operation(sender.phone, amount_cents)

    async def _redeem_gift(self, sender: SeedUser, amount_cents: int) -> None:
        recipient, drop_path = await self._send_gift(sender, PlaceCategory.RESTAURANT, amount_cents)
        await recipient.redeem_drop(drop_path)
        self._record_operation(recipient.phone, amount_cents)

    async def _donate_gift(self, sender: SeedUser, amount_cents: int) -> None:
        recipient, drop_path = await self._send_gift(sender, PlaceCategory.CHARITY, amount_cents)
        await recipient.open_drop(drop_path)
        self._record_operation(self._place_ids[PlaceCategory.CHARITY], amount_cents)

    async def _create_transfer(
        self, user: SeedUser, path: str, signed_cents: int, **fields: object
    ) -> None:
        body = {
            "id": str(uuid4()),
            "method": "bank",
            "amountCents": abs(signed_cents),
            "bankLinkId": self._bank_link_ids[user],
            "legalName": user.name,
        }
        await user.call_api("POST", path, body | fields)
        self.expected_transfers.append(signed_cents)
        self._record_operation(user.phone, signed_cents)

    async def _send_gift(
        self, sender: SeedUser, category: PlaceCategory, amount_cents: int
    ) -> tuple[SeedUser, str]:
        recipient = self._random.choice([user for user in self.users if user != sender])
        pages = [{"id": str(uuid4()), "blocks": [{"type": "text", "text": "Enjoy!"}]}]
        drop_path = await sender.send_drop(
            recipient, self._place_ids[category], amount_cents, pages
        )
        self._record_operation(sender.phone, -amount_cents)
        return recipient, drop_path

    def _record_operation(self, owner: str, signed_cents: int) -> None:
        self.acknowledged_count += 1
        self._progressed.set()
        self.expected_entries[owner, signed_cents] += 1

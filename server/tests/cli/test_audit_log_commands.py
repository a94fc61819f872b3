import getpass

import pytest

from tests.support.cli import run_command
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.payouts import ROUTING_NUMBER


async def list_entries(runtime, *options):
    return (await run_command(runtime, "audit-log", "list", *options)).stdout.splitlines()[1:]


async def refund_new_drop(runtime, sender, reason):
    drop = await create_sent_drop(sender)
    await run_command(runtime, "drops", "refund", drop["id"], "--reason", reason)
    return drop


@pytest.fixture(autouse=True)
def set_operator_name(monkeypatch):
    monkeypatch.setenv("OPERATOR_NAME", "priya")


async def test_entry_has_time_operator_action_and_details(runtime, sender):
    drop = await refund_new_drop(runtime, sender, "Ticket 412")

    [entry] = await list_entries(runtime)

    assert entry.split()[:5] == ["2027-03-10", "15:30:00", "UTC", "priya", "refund_drop"]
    assert f"drop_id='{drop['id']}'" in entry
    assert "reason='Ticket 412'" in entry


async def test_operator_defaults_to_the_login_name(runtime, sender, monkeypatch):
    monkeypatch.delenv("OPERATOR_NAME")
    await refund_new_drop(runtime, sender, "Ticket 412")

    [entry] = await list_entries(runtime)

    assert entry.split()[3] == getpass.getuser()


async def test_changes_are_listed_newest_first(runtime, place, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    commands = {
        "enrol_place": f"venues enrol {place.id} --bills-in-usd",
        "set_payout_account": (
            f"venues set-payout-account {place.id} --legal-name M --routing-number {ROUTING_NUMBER}"
        ),
        "rotate_venue_key": f"venues rotate-key {place.id}",
        "revoke_venue_key": f"venues revoke-key {place.id}",
        "release_drop": f"drops release {drop['id']} --reason Closed",
        "change_phone": f"users change-phone {sender.phone} +12025550199 --reason Lost",
    }

    for command in commands.values():
        await run_command(runtime, *command.split(), stdin="00004821\n00004821\n")

    assert [entry.split()[4] for entry in await list_entries(runtime)] == list(reversed(commands))


async def test_refused_change_is_not_recorded(runtime, sender):
    drop = await create_sent_drop(sender)

    await run_command(runtime, "drops", "release", drop["id"], "--reason", "Closed")

    assert await list_entries(runtime) == []


async def test_search_matches_literally_in_any_case(runtime, sender):
    await refund_new_drop(runtime, sender, "100 percent fraud")
    drop = await refund_new_drop(runtime, sender, "100% fraud")

    [entry] = await list_entries(runtime, "--search", "100% FRAUD")

    assert drop["id"] in entry

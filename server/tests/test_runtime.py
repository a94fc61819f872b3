import asyncio

import pytest
import sqlalchemy.exc

from pinpost.runtime import Runtime

TRANSACTION_COUNT = 200


@pytest.fixture
async def runtime(settings, providers):
    """A Runtime with one connection."""
    runtime = Runtime(settings.model_copy(update={"database_pool_size": 1}), providers)
    yield runtime
    await runtime.engine.dispose()


async def test_transactions_get_a_connection_in_order_of_arrival(runtime):
    connected_indexes = []

    async def run_transaction(index):
        async with runtime.begin_transaction() as context:
            await context.session.connection()
            connected_indexes.append(index)

    async with runtime.begin_transaction() as context:
        await context.session.connection()
    async with asyncio.TaskGroup() as tasks:
        for index in range(TRANSACTION_COUNT):
            tasks.create_task(run_transaction(index))
            await asyncio.sleep(0)

    assert connected_indexes == list(range(TRANSACTION_COUNT))


async def test_waiting_for_a_connection_times_out(runtime, monkeypatch):
    monkeypatch.setattr("pinpost.runtime.CONNECTION_WAIT_TIMEOUT_SECONDS", 0.01)

    async with runtime.begin_transaction():
        with pytest.raises(sqlalchemy.exc.TimeoutError):
            async with runtime.begin_transaction():
                pass

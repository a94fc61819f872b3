from uuid import uuid4

import pytest

from tests.support.place_search import run_import
from tests.support.places import create_place


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def add_place(runtime):
    """Insert a restaurant without a kind or city, in Naples unless `fields` say otherwise."""

    async def insert_place(name, **fields):
        defaults = {"id": f"test:{uuid4()}", "name": name, "kind": "", "city": ""}
        return await create_place(runtime, **defaults | fields)

    return insert_place


@pytest.fixture
def import_csv(runtime, tmp_path):
    async def import_text(text, *options, encoding="utf-8"):
        path = tmp_path / "places.csv"
        path.write_bytes(text.encode(encoding))
        return await run_import(runtime, path, *options)

    return import_text

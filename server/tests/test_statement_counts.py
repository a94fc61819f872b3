from benchmarks.support.accounts import HEAVY_USER_NUMBER
from benchmarks.support.dataset import insert_dataset
from benchmarks.support.routes import READ_PATHS, count_route_statements

USER_COUNT = 40
LIGHT_USER_NUMBER = USER_COUNT - 1


def test_every_read_route_is_measured(app):
    read_paths = {path for path, methods in app.openapi()["paths"].items() if "get" in methods}

    assert {path.partition("?")[0] for path in READ_PATHS} == read_paths


async def test_statement_counts_do_not_grow_with_the_users_data(runtime, place):
    insert_dataset(runtime, USER_COUNT, heavy_drop_count=200)

    light_counts = await count_route_statements(runtime, LIGHT_USER_NUMBER)
    heavy_counts = await count_route_statements(runtime, HEAVY_USER_NUMBER)

    assert heavy_counts == light_counts
    assert heavy_counts["GET /drops?role=sender"] == 2

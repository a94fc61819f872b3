import asyncio
from datetime import timedelta

from tests.support.clients import read_error, read_json


async def list_favorite_names(user):
    return [place["name"] for place in read_json(await user.get("/favorites"))["items"]]


async def test_favorites_are_listed_newest_first(user, add_place, clock):
    for name in ("First", "Second"):
        place = await add_place(name)
        await user.put(f"/favorites/{place.id}")
        clock.advance_time(timedelta(seconds=1))

    assert await list_favorite_names(user) == ["Second", "First"]


async def test_concurrent_repeats_add_one_favorite(user, place):
    responses = await asyncio.gather(*(user.put(f"/favorites/{place.id}") for _ in range(2)))

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_favorite_names(user) == [place.name]


async def test_removal_is_idempotent(user, place):
    await user.put(f"/favorites/{place.id}")

    responses = [await user.delete(f"/favorites/{place.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_favorite_names(user) == []


async def test_favorites_belong_to_one_user(user, unrelated_user, place):
    await user.put(f"/favorites/{place.id}")

    await unrelated_user.delete(f"/favorites/{place.id}")

    assert await list_favorite_names(user) == [place.name]
    assert await list_favorite_names(unrelated_user) == []


async def test_another_users_place_cannot_be_a_favorite(user, unrelated_user, add_place):
    place = await add_place("Private", owner_id=unrelated_user.user_id)

    assert read_error(await user.put(f"/favorites/{place.id}")) == (404, "not_found")


async def test_favorite_count_is_limited(user, place, add_place, monkeypatch):
    monkeypatch.setattr("pinpost.places.favorites.MAX_FAVORITE_COUNT", 1)
    await user.put(f"/favorites/{place.id}")
    second_place = await add_place("Second")

    response = await user.put(f"/favorites/{second_place.id}")

    assert read_error(response) == (409, "too_many_favorites")

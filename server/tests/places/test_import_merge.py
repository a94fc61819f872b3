from pinpost.places.importing.service import BATCH_ROW_COUNT, load_bundled_places
from tests.support.cli import run_command
from tests.support.drops import create_sent_drop
from tests.support.place_search import NEW_YORK, list_stored_places, search_names

HEADER = "id,name,category,lat,lon\n"


async def test_city_country_and_time_zone_are_filled(runtime, import_csv):
    await import_csv(HEADER + "1,Sacher,restaurant,48.2039,16.3695")

    assert await list_stored_places(runtime, "city", "country_code", "time_zone") == [
        ("Vienna", "AT", "Europe/Vienna")
    ]


async def test_repeated_import_without_ids_changes_nothing(import_csv):
    text = HEADER + ",Sacher,restaurant,48.2,16.3"
    await import_csv(text)

    assert "0 added, 0 updated, 1 unchanged" in (await import_csv(text)).output


async def test_renamed_place_is_found_only_by_its_new_name(user, import_csv):
    await import_csv(HEADER + "1,Sacher,restaurant,48.2,16.3")

    await import_csv(HEADER + "1,Demel,restaurant,48.2,16.3")

    assert await search_names(user, "demel") == ["Demel"]
    assert await search_names(user, "sacher") == []


async def test_update_keeps_partner_status(runtime, add_place, import_csv):
    await add_place("Sacher", id="osm:node:1", is_partner=True)

    await import_csv(HEADER + "osm:node:1,Demel,restaurant,48.2,16.3")

    assert await list_stored_places(runtime, "name", "is_partner") == [("Demel", True)]


async def test_places_missing_from_the_file_are_kept(runtime, import_csv):
    await import_csv(HEADER + "1,Sacher,restaurant,48.2,16.3")

    await import_csv(HEADER + "2,Demel,restaurant,48.2,16.3")

    assert await list_stored_places(runtime, "name") == [("Sacher",), ("Demel",)]


async def test_a_users_place_is_never_overwritten(runtime, user, add_place, import_csv):
    await add_place("Private", id="user:1", owner_id=user.user_id)

    await import_csv(HEADER + "user:1,Demel,restaurant,48.2,16.3")

    assert await list_stored_places(runtime, "name") == [("Demel",), ("Private",)]


async def test_unrelated_file_with_the_same_ids_is_refused(runtime, import_csv):
    await import_csv(HEADER + "1,Sacher,restaurant,48.2,16.3")

    result = await import_csv(HEADER + "1,Louvre,activity,48.86,2.34")

    assert "belongs to 'Sacher'" in result.stderr
    assert await list_stored_places(runtime, "name") == [("Sacher",)]


async def test_place_with_a_drop_does_not_become_a_charity(runtime, sender, place, import_csv):
    await create_sent_drop(sender)

    result = await import_csv(HEADER + f"{place.id},{place.name},charity,40.85,14.26")

    assert "cannot change to or from a charity" in result.output
    assert await list_stored_places(runtime, "category") == [("restaurant",)]


async def test_error_after_the_first_batch_changes_nothing(runtime, import_csv):
    rows = "".join(f"{index},Sacher,restaurant,48.2,16.3\n" for index in range(BATCH_ROW_COUNT))

    result = await import_csv(HEADER + rows + '"unclosed')

    assert result.exit_code == 1
    assert await list_stored_places(runtime, "id") == []


async def test_migrate_makes_the_starter_places_searchable(runtime, user):
    await run_command(runtime, "migrate")

    assert await search_names(user, "katzs", **NEW_YORK) == ["Katz's Delicatessen"]


async def test_loading_the_starter_places_again_writes_nothing(runtime):
    first_report = await load_bundled_places(runtime)

    second_report = await load_bundled_places(runtime)

    assert second_report.unchanged_count == first_report.added_count == first_report.row_count

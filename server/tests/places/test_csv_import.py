import pytest

from tests.support.place_search import list_stored_places

HEADER = "id,name,category,lat,lon\n"
ROW = "1,Café Sacher,restaurant,48.2039,16.3695\n"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(HEADER + ROW, id="clean"),
        pytest.param("\ufeff" + (HEADER + ROW).replace("\n", "\r\n"), id="BOM and CRLF"),
        pytest.param((HEADER + ROW).replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param((HEADER + ROW).replace(",", "\t"), id="tabs"),
        pytest.param((HEADER + ROW).replace(",", " , "), id="padded cells"),
        pytest.param("ID,Name,CATEGORY,Latitude,Longitude\n" + ROW, id="other headings"),
        pytest.param(HEADER + ROW.replace("restaurant", "Restaurants."), id="category spelling"),
        pytest.param(HEADER + ROW.replace("48.2039", "４８．２０３９"), id="full-width digits"),
        pytest.param(HEADER + ROW.replace("Café", "\x00Café\u200b"), id="invisible characters"),
        pytest.param(f"Our places,,,,\n\n{HEADER}\n,,,,\n{ROW}\n", id="title and empty rows"),
    ],
)
async def test_spreadsheet_forms_import_alike(runtime, import_csv, text):
    result = await import_csv(text)

    assert "1 added, 0 updated, 0 unchanged, 0 skipped" in result.output
    assert await list_stored_places(runtime, "id", "name", "category", "lat", "lon") == [
        ("csv:1", "Café Sacher", "restaurant", 48.2039, 16.3695)
    ]


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("", "no column named name, lat, lon"),
        (HEADER, "no usable rows"),
        ("name,category,lat\n", "no column named lon"),
        ("name,lat,lon\nSacher,48.2,16.3\n", "pass --category"),
        ("name,category,lat,lon,Lat\n", "line 1 has two lat columns"),
        (HEADER + ROW + ROW.replace(".", ","), "line 3 has 7 cells and the header has 5"),
        (HEADER + '2,"Demel,restaurant,48.2,16.3\n' + ROW, "line 2 has a misplaced or unclosed"),
    ],
)
async def test_unusable_file_is_refused_with_the_cause(runtime, import_csv, text, cause):
    result = await import_csv(text)

    assert result.exit_code == 1
    assert cause in result.stderr
    assert await list_stored_places(runtime, "id") == []


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
async def test_other_encodings_are_refused(import_csv, encoding):
    result = await import_csv(HEADER + ROW, encoding=encoding)

    assert 'save it as "CSV UTF-8"' in result.stderr


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("2,,restaurant,48.2,16.3", "no name (for example line 3)"),
        ("2,Demel,hotel,48.2,16.3", "not a restaurant, activity or charity"),
        ("2,Demel,restaurant,,", "no coordinates"),
        ("2,Demel,restaurant,0,0", "no coordinates"),
        ("2,Demel,restaurant,148.2,16.3", "coordinates are not decimal degrees"),
        ("2,Demel,restaurant,nan,16.3", "coordinates are not decimal degrees"),
        ("2,Demel,restaurant,48°12′N,16°22′E", "coordinates are not decimal degrees"),
        (f"2,{'x' * 201},restaurant,48.2,16.3", "name, kind, address or city is too long"),
        ("1,Demel,restaurant,48.2,16.3", "id repeats an earlier row"),
    ],
)
async def test_unusable_row_is_skipped_with_the_reason(runtime, import_csv, row, reason):
    result = await import_csv(HEADER + ROW + row)

    assert f"1 skipped: {reason}" in result.output
    assert await list_stored_places(runtime, "name") == [("Café Sacher",)]


async def test_ambiguous_coordinate_error_is_not_guessed(runtime, import_csv):
    text = "name;lat;lon;coordinate_error_meters\nA;48.2;16.3;1,000\nB;48.2;16.3;250,0\n"

    await import_csv(text, "--category", "activity")

    assert await list_stored_places(runtime, "name", "coordinate_error_meters") == [("B", 250)]


async def test_category_option_is_a_default_and_a_filter(runtime, import_csv):
    await import_csv(HEADER + ROW + "2,Wiener Tafel,,48.2,16.3\n", "--category", "charity")

    assert await list_stored_places(runtime, "name", "category") == [("Wiener Tafel", "charity")]


async def test_address_lines_are_joined(runtime, import_csv):
    text = 'name,address,country,lat,lon\nBlue Door,"24 High St,\nPH3 1DF",Scotland,56.29,-3.7\n'

    await import_csv(text, "--category", "charity")

    assert await list_stored_places(runtime, "address", "country_code") == [
        ("24 High St, PH3 1DF", "GB")
    ]


@pytest.mark.parametrize("provider_id", ["", "a/b?c#d é", "..", "x" * 300])
async def test_any_provider_id_is_usable_in_a_url(runtime, user, import_csv, provider_id):
    await import_csv(HEADER + provider_id + ROW.removeprefix("1"))
    [(place_id,)] = await list_stored_places(runtime, "id")

    assert (await user.put(f"/favorites/{place_id}")).status_code == 204

import pytest

from pinpost.places.models import PlaceCategory
from tests.support.clients import read_error
from tests.support.place_search import NAPLES, NEW_YORK, ROME, TOKYO, search_names


@pytest.mark.parametrize(
    ("name", "query"),
    [
        pytest.param("Da Michele", "DA MICHELE", id="case"),
        pytest.param("Da Michele", "da mich", id="prefix"),
        pytest.param("Pizzeria Brandi", "pizz bran", id="two prefixes"),
        pytest.param("Pizzeria Brandi", "brandi pizzeria", id="word order"),
        pytest.param("Café Müller", "cafe muller", id="accents omitted"),
        pytest.param("Cafe Muller", "café müller", id="accents added"),
        pytest.param("Łódź Smørrebrød", "lodz smorrebrod", id="letters with strokes"),
        pytest.param("Phở Đức", "pho duc", id="Vietnamese"),
        pytest.param("Katz’s Delicatessen", "katzs", id="apostrophe omitted"),
        pytest.param("Katz's Delicatessen", "katz’s deli", id="typographic apostrophe"),
        pytest.param("Dell'Antica", "antica", id="word after an apostrophe"),
        pytest.param("Chick-fil-A", "chickfila", id="hyphens omitted"),
        pytest.param("Russ & Daughters", "russ and daughters", id="ampersand"),
        pytest.param("Кафе Пушкинъ", "ПУШКИН", id="Cyrillic"),
        pytest.param("Ταβέρνα Πλάτανος", "πλατανος", id="Greek"),
        pytest.param("مطعم أبو طارق", "ابو طارق", id="Arabic"),
        pytest.param("करीम होटल", "करीम", id="Devanagari"),
        pytest.param("北京烤鸭店", "烤鸭", id="Chinese substring"),
        pytest.param("銀座鮨", "鮨", id="one ideograph"),
        pytest.param("一蘭ラーメン渋谷店", "ﾗｰﾒﾝ", id="half-width katakana"),
        pytest.param("명동교자", "교자", id="Korean substring"),
        pytest.param("ร้านผัดไทยประตูผี", "ผัดไทย", id="Thai substring"),
        pytest.param("Sorbillo", "sorbilo", id="deleted letter"),
        pytest.param("Sorbillo", "sorrbillo", id="inserted letter"),
        pytest.param("Sorbillo", "zorbillo", id="replaced letter"),
        pytest.param("Sorbillo", "srobillo", id="transposed letters"),
        pytest.param("La Cabane", "al cabane", id="typo in a short word"),
        pytest.param("Теремок", "тиремок", id="Cyrillic typo"),
        pytest.param("北京烤鸭店", "北京考鸭店", id="Chinese typo"),
    ],
)
async def test_query_finds_name(user, add_place, name, query):
    await add_place(name)
    await add_place("Unrelated")

    assert await search_names(user, query, **NAPLES) == [name]


@pytest.mark.parametrize(
    "query", ["sushi", "sushi restaurants", "sushi near me", "yokohama", "kyubey"]
)
async def test_query_matches_fields_other_than_the_name(user, add_place, query):
    await add_place("久兵衛", kind="sushi", city="Yokohama", alternate_names="Kyubey")
    await add_place("Unrelated")

    assert await search_names(user, query) == ["久兵衛"]


@pytest.mark.parametrize("origin", [{}, NEW_YORK])
@pytest.mark.parametrize(
    "query",
    [
        "pizza napoli",
        "Neapel pizza",
        "pizza in naples",
        "piza napoli",
        "pizza ナポリ",
        "pizza naples, italy",
    ],
)
async def test_city_name_in_any_language_searches_that_city(user, add_place, query, origin):
    await add_place("Sorbillo", kind="pizza", **NAPLES)
    await add_place("Gambrinus", kind="cafe", **NAPLES)
    await add_place("Baffetto", kind="pizza", **ROME)

    assert await search_names(user, query, **origin) == ["Sorbillo"]


async def test_city_name_also_matches_place_names(user, add_place):
    await add_place("Daiwa", kind="sushi", city="中央区", **TOKYO)
    await add_place("Tokyo Sushi", **NEW_YORK)

    assert await search_names(user, "sushi tokyo", **NEW_YORK) == ["Tokyo Sushi", "Daiwa"]


async def test_plural_category_lists_that_category(user, add_place):
    await add_place("Caritas", category=PlaceCategory.CHARITY)
    await add_place("Sorbillo")

    assert await search_names(user, "charities in naples", **NEW_YORK) == ["Caritas"]


async def test_every_word_is_required(user, add_place):
    await add_place("Pizzeria Brandi")

    assert await search_names(user, "pizzeria gorizzola", **NAPLES) == []


@pytest.mark.parametrize(
    "query", ["%", "\\", "'", "🍕", "x:* | !y & (z", "'; DROP TABLE x; --", "q" * 200, "鮨" * 200]
)
async def test_operators_and_long_words_match_nothing(user, add_place, query):
    await add_place("Sorbillo")

    assert await search_names(user, query, **NAPLES) == []


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "x" * 201},
        {"q": "a\x00b"},
        {"lat": 40},
        {"lat": 91, "lon": 0},
        {"lat": "nan", "lon": 0},
        {"category": "hotel"},
    ],
)
async def test_invalid_parameters_are_refused(user, parameters):
    assert read_error(await user.get("/places", params=parameters)) == (422, "invalid_request")


@pytest.mark.parametrize("path", ["/places", "/cities", "/favorites"])
async def test_lists_require_a_session(client, path):
    assert read_error(await client.get(path)) == (401, "unauthorized")

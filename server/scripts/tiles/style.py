"""The map's colours, line widths and text styles. Lengths are in points."""

from typing import NamedTuple

WATER = "#BCEAF4"
LAND = "#F7F4EA"
URBAN = "#FAEFDA"
MAJOR_ROAD = "#FFC8AE"
MINOR_ROAD = "#DDD8E8"
BORDER = "#BFA7FF"
TEXT = "#46414F"

# Stroke width by zoom. A line is not drawn at a zoom that is missing here.
RIVER_WIDTHS = {6: 1, 7: 1.5, 8: 2, 9: 3, 10: 4, 11: 6}
RAILROAD_WIDTHS = {11: 1.33}
MINOR_ROAD_WIDTHS = {10: 1.5, 11: 2.33}
MAJOR_ROAD_WIDTHS = {6: 1, 7: 1, 8: 1.5, 9: 2, 10: 3, 11: 4}
BORDER_WIDTHS = dict.fromkeys(range(2, 12), 1)


class TextStyle(NamedTuple):
    font_name: str
    size: float


COUNTRY_LABEL = TextStyle("DMSans_700Bold", 10)
CITY_LABEL = TextStyle("DMSans_700Bold", 13)
TOWN_LABEL = TextStyle("DMSans_500Medium", 10.5)

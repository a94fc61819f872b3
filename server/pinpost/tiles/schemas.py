from pydantic import Field

from pinpost.schemas import Schema


class MapCoverage(Schema):
    max_zoom: int = Field(
        description="The highest zoom whose tiles fill a phone-wide map centred on the point."
    )
    tile_size: int = Field(description="The width and height in pixels of every tile.")
    attribution: str = Field(description="Plain text to show on the map.")

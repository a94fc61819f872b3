"""Pages and blocks, in the form that both requests and responses use."""

from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pinpost.drops.models import PaperColor
from pinpost.schemas import RequestSchema

MAX_PAGE_COUNT = 10
MAX_BLOCKS_PER_PAGE = 12
MAX_TEXT_LENGTH = 1_000

# Names something that ships with the app, such as a template or its artwork.
AssetId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class BlockType(StrEnum):
    TEXT = auto()
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()
    DRAWING = auto()
    GIF = auto()


class BlockTextStyle(StrEnum):
    HEADLINE = auto()
    BODY = auto()
    HANDWRITING = auto()


class Block(RequestSchema):
    id: UUID | None = None
    type: BlockType
    text: str | None = Field(default=None, max_length=MAX_TEXT_LENGTH)
    text_style: BlockTextStyle | None = None
    media_id: UUID | None = None
    prompt: str | None = Field(
        default=None,
        max_length=200,
        description="A template's hint for an unfilled block. Send removes unfilled blocks.",
    )

    @model_validator(mode="after")
    def validate_content_matches_type(self) -> Self:
        if self.type is BlockType.TEXT and self.media_id:
            raise ValueError("a block with type=text cannot have a mediaId")
        if self.type is not BlockType.TEXT and self.text:
            raise ValueError(f"a block with type={self.type} cannot have text")
        return self

    @property
    def is_filled(self) -> bool:
        return self.media_id is not None or bool(self.text and self.text.strip())


class CardPage(RequestSchema):
    id: UUID
    paper_color: PaperColor | None = None
    artwork_id: AssetId | None = None
    blocks: list[Block] = Field(max_length=MAX_BLOCKS_PER_PAGE)

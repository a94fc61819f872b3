from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from pinpost.drops.card_schemas import MAX_TEXT_LENGTH
from pinpost.media.schemas import MediaPublic
from pinpost.replies.models import ReplyKind
from pinpost.schemas import RequestSchema, Schema


class ReplyCreate(RequestSchema):
    id: UUID
    kind: ReplyKind
    text: str | None = Field(default=None, max_length=MAX_TEXT_LENGTH)
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content_matches_kind(self) -> Self:
        if self.kind is ReplyKind.TEXT:
            if self.media_id or not (self.text and self.text.strip()):
                raise ValueError("kind=text requires non-blank text and no mediaId")
        elif self.media_id is None or self.text is not None:
            raise ValueError(f"kind={self.kind} requires a mediaId and no text")
        return self


class ReplyPublic(Schema):
    id: UUID
    drop_id: UUID
    author_id: UUID
    kind: ReplyKind
    text: str | None
    media_id: UUID | None
    media: MediaPublic | None
    created_at: datetime

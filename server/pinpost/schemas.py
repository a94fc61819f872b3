"""The base class and field types of request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def reject_unstorable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("contains a NUL character or an unpaired surrogate")
    return text


# For path, query and form parameters. RequestSchema checks its `str` fields in the same way.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]
RequestTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]


def describe_binary_body(*content_types: str) -> dict[str, object]:
    schema = {"type": "string", "format": "binary"}
    return {"content": {content_type: {"schema": schema} for content_type in content_types}}


class Schema(BaseModel):
    """A JSON body with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    """A request body whose strings PostgreSQL can store."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        return reject_unstorable_text(value) if isinstance(value, str) else value

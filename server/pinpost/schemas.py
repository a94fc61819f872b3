"""The base class and field types of request and response bodies."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def reject_unstorable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("contains a NUL character or an unpaired surrogate")
    return text


# For path, query and form parameters. RequestSchema checks its `str` fields in the same way.
StorableText = Annotated[str, AfterValidator(reject_unstorable_text)]


class Schema(BaseModel):
    """A JSON body with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    """A request body whose strings PostgreSQL can store."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        return reject_unstorable_text(value) if isinstance(value, str) else value

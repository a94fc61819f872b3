"""Keyset pagination, newest first, on a timestamp column and a UUID column."""

import base64
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pinpost.errors import InvalidRequestError
from pinpost.schemas import RequestTime, Schema

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")

SortKey = tuple[RequestTime, UUID]
SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(SortKey)


class ItemList(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    after: SortKey | None = None
    limit: int = 20


def encode_cursor(sort_key: SortKey) -> str:
    return base64.urlsafe_b64encode(SORT_KEY_ADAPTER.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        return SORT_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor value of this list") from None


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = PageRequest.limit,
) -> PageRequest:
    return PageRequest(decode_cursor(cursor) if cursor else None, limit)


PageRequestDependency = Annotated[PageRequest, Depends(parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    page_request: PageRequest,
    *,
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    build_item: Callable[[RowT], ItemT],
) -> ItemList[ItemT]:
    time_column, id_column = sort_columns
    if page_request.after:
        statement = statement.where(tuple_(time_column, id_column) < page_request.after)
    statement = statement.order_by(time_column.desc(), id_column.desc())
    rows = (await session.scalars(statement.limit(page_request.limit + 1))).all()

    page_rows = rows[: page_request.limit]
    next_cursor = None
    if len(rows) > len(page_rows):
        last_row = page_rows[-1]
        next_cursor = encode_cursor(
            (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
        )
    return ItemList(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)

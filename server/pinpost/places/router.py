from collections.abc import Iterable
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from pinpost.auth.dependencies import CurrentUser, get_detached_user
from pinpost.dependencies import ContextDependency
from pinpost.pagination import ItemList
from pinpost.places import favorites, search, service
from pinpost.places.models import Place
from pinpost.places.schemas import CityPublic, PlaceCreate, PlacePublic, PlaceQuery, SearchQuery
from pinpost.schemas import StorableText

router = APIRouter()

PlaceIdParameter = Annotated[StorableText, Path(max_length=200)]


def build_place_list(places: Iterable[Place]) -> ItemList[PlacePublic]:
    return ItemList(items=[PlacePublic.model_validate(place) for place in places], next_cursor=None)


@router.get("/places", tags=["places"])
async def search_places(
    context: ContextDependency, user: CurrentUser, query: Annotated[PlaceQuery, Query()]
) -> ItemList[PlacePublic]:
    """Search by name, kind and city, nearest first. Typo corrections follow exact matches."""
    return build_place_list(await search.search_places(context, user.id, query))


@router.post("/places", tags=["places"])
async def create_place(
    context: ContextDependency, user: CurrentUser, body: PlaceCreate
) -> PlacePublic:
    return PlacePublic.model_validate(await service.create_place(context, user.id, body))


@router.get("/cities", tags=["cities"], dependencies=[Depends(get_detached_user)])
async def search_cities(query: Annotated[SearchQuery, Query()]) -> ItemList[CityPublic]:
    """Search by name. Without `q`, list the cities nearest to `lat` and `lon`, or default ones."""
    cities = await service.search_cities(query)
    return ItemList(items=[CityPublic.model_validate(city) for city in cities], next_cursor=None)


@router.get("/favorites", tags=["favorites"])
async def list_favorites(context: ContextDependency, user: CurrentUser) -> ItemList[PlacePublic]:
    """List all favorites in one page, newest first."""
    return build_place_list(await favorites.list_favorites(context, user.id))


@router.put("/favorites/{place_id}", tags=["favorites"], status_code=204)
async def add_favorite(
    context: ContextDependency, user: CurrentUser, place_id: PlaceIdParameter
) -> None:
    await favorites.add_favorite(context, user.id, place_id)


@router.delete("/favorites/{place_id}", tags=["favorites"], status_code=204)
async def remove_favorite(
    context: ContextDependency, user: CurrentUser, place_id: PlaceIdParameter
) -> None:
    await favorites.remove_favorite(context, user.id, place_id)

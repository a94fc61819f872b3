import asyncio
from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from pinpost.auth.dependencies import DetachedUser
from pinpost.dependencies import RuntimeDependency
from pinpost.schemas import describe_binary_body
from pinpost.tiles import service
from pinpost.tiles.grid import MAX_ZOOM, TileIndex
from pinpost.tiles.schemas import MapCoverage

router = APIRouter(prefix="/tiles", tags=["maps"])

PNG_MEDIA_TYPE = "image/png"
TILE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60

TileCoordinate = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


@router.get("/coverage")
async def get_map_coverage(
    runtime: RuntimeDependency,
    _user: DetachedUser,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
) -> MapCoverage:
    return await asyncio.to_thread(service.read_coverage, runtime.settings, lat, lon)


@router.get(
    "/{z}/{x}/{y}.png",
    response_class=Response,
    responses={200: describe_binary_body(PNG_MEDIA_TYPE)},
)
async def get_map_tile(
    runtime: RuntimeDependency,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: TileCoordinate,
    y: TileCoordinate,
) -> Response:
    tile = TileIndex(z, x, y)
    image = await asyncio.to_thread(service.read_tile_png, runtime.settings, tile)
    headers = {"Cache-Control": f"public, max-age={TILE_MAX_AGE_SECONDS}"}
    return Response(image, headers=headers, media_type=PNG_MEDIA_TYPE)

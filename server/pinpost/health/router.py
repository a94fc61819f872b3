from fastapi import APIRouter
from sqlalchemy import select

from pinpost.dependencies import ContextDependency
from pinpost.schemas import Schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(Schema):
    status: str = "ok"


@router.get("/live")
async def get_liveness() -> Health:
    return Health()


@router.get("/ready")
async def get_readiness(context: ContextDependency) -> Health:
    await context.session.execute(select(1))
    return Health()

from fastapi import APIRouter

from pinpost.account.schemas import AppConfig
from pinpost.dependencies import RuntimeDependency

router = APIRouter(tags=["config"])


@router.get("/config")
async def get_app_config(runtime: RuntimeDependency) -> AppConfig:
    return AppConfig.model_validate(runtime.settings)

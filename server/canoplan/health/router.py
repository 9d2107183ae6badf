from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from canoplan.database import SessionDependency
from canoplan.errors import describe_errors
from canoplan.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(session: SessionDependency) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")

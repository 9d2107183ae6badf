from typing import Annotated

from fastapi import APIRouter, Form

from canoplan.ai.chat.schemas import ChatRequest, ChatResponse
from canoplan.ai.chat.service import generate_reply
from canoplan.ai.chat.websocket import router as websocket_router
from canoplan.ai.diagnosis.schemas import DiagnosisForm, DiagnosisResponse
from canoplan.ai.diagnosis.service import diagnose_photo
from canoplan.ai.errors import IMAGE_ERRORS, PDF_ERRORS, NoChartFoundError
from canoplan.ai.gateway import GATEWAY_ERRORS, GatewayDependency
from canoplan.ai.recipe_import.schemas import RecipeImportForm, RecipeImportResponse
from canoplan.ai.recipe_import.service import transcribe_recipe
from canoplan.errors import describe_errors

MULTIPART_MEDIA_TYPE = "multipart/form-data"

router = APIRouter(prefix="/ai", tags=["ai"])
router.include_router(websocket_router)


@router.post("/diagnose", responses=describe_errors(*GATEWAY_ERRORS, *IMAGE_ERRORS))
async def diagnose_plant(
    form: Annotated[DiagnosisForm, Form(media_type=MULTIPART_MEDIA_TYPE)],
    gateway: GatewayDependency,
) -> DiagnosisResponse:
    """Name up to three likely problems in a leaf photo, with treatments for the region."""
    async with gateway.acquire_model(has_consent=form.consent) as model:
        return await diagnose_photo(model, form)


@router.post("/chat", responses=describe_errors(*GATEWAY_ERRORS))
async def answer_chat_message(body: ChatRequest, gateway: GatewayDependency) -> ChatResponse:
    """Answer one message. The WebSocket `/ai/chat/stream` streams the same reply."""
    async with gateway.acquire_model(has_consent=body.consent) as model:
        return ChatResponse(text=await generate_reply(model, body))


@router.post(
    "/import-recipe",
    responses=describe_errors(*GATEWAY_ERRORS, *IMAGE_ERRORS, *PDF_ERRORS, NoChartFoundError),
)
async def import_recipe(
    form: Annotated[RecipeImportForm, Form(media_type=MULTIPART_MEDIA_TYPE)],
    gateway: GatewayDependency,
) -> RecipeImportResponse:
    """Read a feeding chart from pasted text, a photo or a PDF, for the grower to review."""
    async with gateway.acquire_model(has_consent=form.consent) as model:
        return await transcribe_recipe(model, form)

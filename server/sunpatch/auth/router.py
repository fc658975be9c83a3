from fastapi import APIRouter

from sunpatch.auth import service
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.auth.emails import normalize_email
from sunpatch.auth.schemas import CodeRequest, CodeResponse, SignInResponse, VerifyRequest
from sunpatch.auth.sign_in_codes import RESEND_COOLDOWN_SEC, send_code
from sunpatch.dependencies import AppContext, ClientAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202)
async def request_code(
    context: AppContext, address: ClientAddress, body: CodeRequest
) -> CodeResponse:
    limit = context.rate_limits.code_requests_per_address
    await context.rate_limiter.consume(limit, "code-address", address)
    await send_code(context, normalize_email(body.email), body.locale, address)
    return CodeResponse(resend_after_sec=RESEND_COOLDOWN_SEC)


@router.post("/verify")
async def verify_code(
    context: AppContext, address: ClientAddress, body: VerifyRequest
) -> SignInResponse:
    limit = context.rate_limits.verifications_per_address
    await context.rate_limiter.consume(limit, "verify-address", address)
    return await service.sign_in(context, body, address)


@router.post("/sign-out", status_code=204)
async def sign_out(context: AppContext, owner: OwnerIdentity) -> None:
    await service.sign_out(context, owner)

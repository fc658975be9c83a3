"""Error codes, and the handlers that give every non-2xx response the same body."""

import logging
from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sunpatch.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    INVALID_CODE = "invalid_code"
    INVALID_PAIRING_CODE = "invalid_pairing_code"
    RATE_LIMITED = "rate_limited"
    STATION_LIMIT_REACHED = "station_limit_reached"
    SCHEDULE_LIMIT_REACHED = "schedule_limit_reached"
    PREMIUM_REQUIRED = "premium_required"
    INVALID_RECEIPT = "invalid_receipt"
    RECEIPT_IN_USE = "receipt_in_use"
    ALREADY_OWNED = "already_owned"
    FOUNDERS_SOLD_OUT = "founders_sold_out"
    STORE_UNAVAILABLE = "store_unavailable"
    STATION_LOCKED = "station_locked"
    VIEWER_LIMIT_REACHED = "viewer_limit_reached"
    PEER_UNAVAILABLE = "peer_unavailable"
    INVALID_MESSAGE = "invalid_message"
    MESSAGE_TOO_LARGE = "message_too_large"
    MAIL_UNAVAILABLE = "mail_unavailable"
    PET_LIMIT_REACHED = "pet_limit_reached"
    FORECAST_UNAVAILABLE = "forecast_unavailable"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_VIDEO = "invalid_video"
    VIDEO_TOO_LONG = "video_too_long"
    UPLOAD_INTERRUPTED = "upload_interrupted"
    QUOTA_EXCEEDED = "quota_exceeded"
    CLIP_LIMIT_REACHED = "clip_limit_reached"
    SERVER_STORAGE_FULL = "server_storage_full"
    RECORDING_UNAVAILABLE = "recording_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


# A code that is not listed has status 400.
HTTP_STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.STATION_LIMIT_REACHED: 409,
    ErrorCode.SCHEDULE_LIMIT_REACHED: 409,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.ALREADY_OWNED: 409,
    ErrorCode.FOUNDERS_SOLD_OUT: 409,
    ErrorCode.PET_LIMIT_REACHED: 409,
    ErrorCode.QUOTA_EXCEEDED: 409,
    ErrorCode.CLIP_LIMIT_REACHED: 409,
    ErrorCode.RECORDING_UNAVAILABLE: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.FORECAST_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVER_STORAGE_FULL: 507,
}
CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}
MAX_VALIDATION_MESSAGE_LENGTH = 200


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    retry_after_sec: int | None


class ApiError(Exception):
    """A refusal. It becomes an ErrorResponse over HTTP and an `error` message on a socket."""

    def __init__(self, code: ErrorCode, message: str, retry_after_sec: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_sec = retry_after_sec


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid field and the rule that it breaks."""
    location = ".".join(str(part) for part in errors[0]["loc"]) or "message"
    return f"{location}: {errors[0]['msg']}"[:MAX_VALIDATION_MESSAGE_LENGTH]


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, retry_after_sec=error.retry_after_sec
    )
    response = JSONResponse(body.model_dump(), HTTP_STATUS_BY_CODE.get(error.code, 400))
    if error.retry_after_sec is not None:
        response.headers["Retry-After"] = str(error.retry_after_sec)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(ApiError(code, error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s: %s", type(error).__module__, error)
        return create_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))

"""Conversion of exceptions to the API's one error body."""

import logging

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from starlette.exceptions import HTTPException

from pinpost.errors import (
    ApiError,
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    collect_error_codes,
)
from pinpost.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_PROBLEMS = 5
ERROR_CLASSES_BY_STATUS: dict[int, type[ApiError]] = {404: NotFoundError, 413: PayloadTooLargeError}


def add_error_code_enum(json_schema: JsonDict) -> None:
    json_schema["enum"] = [*sorted(collect_error_codes())]


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=add_error_code_enum)
    message: str
    details: dict[str, int | str] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    body = ErrorResponse(code=error.code, message=error.message, details=details or None)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_PROBLEMS]
        ]
        return build_error_response(InvalidRequestError("; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASSES_BY_STATUS.get(error.status_code, InvalidRequestError)
        response = build_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.InterfaceError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database is unavailable", exc_info=error)
        return build_error_response(ServiceUnavailableError("database is unavailable"))

"""Conversion of exceptions to the API's one error body."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic.config import JsonDict
from starlette.exceptions import HTTPException

from pinpost.errors import ApiError, InvalidRequestError, NotFoundError, collect_error_codes
from pinpost.schemas import Schema

MAX_REPORTED_PROBLEMS = 5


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
        error_class = NotFoundError if error.status_code == 404 else InvalidRequestError
        response = build_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

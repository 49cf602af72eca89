import logging
from typing import Any

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from marshmallow.exceptions import SCHEMA
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from heirwell.errors import ApiError, ErrorCode, FieldErrors
from heirwell.files.storage import StorageError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(Exception, _handle_unexpected_exception)


def convert_validation_error(error: ValidationError) -> ApiError:
    # webargs nests the messages under the location of the arguments, such as "json".
    [messages] = error.messages_dict.values()
    return ApiError(ErrorCode.INVALID_REQUEST, field_errors=_flatten_messages(messages, []))


def _flatten_messages(messages: Any, path: list[str]) -> FieldErrors:
    if not isinstance(messages, dict):
        return {".".join(path): messages}
    field_errors: FieldErrors = {}
    for key, nested_messages in messages.items():
        nested_path = path if key == SCHEMA else [*path, str(key)]
        field_errors |= _flatten_messages(nested_messages, nested_path)
    return field_errors


def _build_error_response(error: ApiError) -> Response:
    code = error.code.api_name
    response = jsonify(code=code, message=error.message, fieldErrors=error.field_errors)
    response.status_code = error.code.status
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    code = ERROR_CODES_BY_STATUS.get(error.code, ErrorCode.INVALID_REQUEST)
    response = _build_error_response(ApiError(code))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _handle_unexpected_exception(error: Exception) -> Response:
    return _build_error_response(ApiError(report_unexpected_exception(error)))


def report_unexpected_exception(error: Exception) -> ErrorCode:
    """Log `error`, and return the code of its response."""
    code = ErrorCode.SERVICE_UNAVAILABLE if _is_outage(error) else ErrorCode.INTERNAL_ERROR
    logger.error("%s: %s", code.api_name, code.default_message, exc_info=error)
    return code


def _is_outage(error: Exception) -> bool:
    if isinstance(error, OperationalError | PoolTimeoutError | StorageError):
        return True
    return isinstance(error, DBAPIError) and error.connection_invalidated

import logging
from http import HTTPStatus

from apiflask import HTTPError
from flask import Flask
from flask.typing import ResponseReturnValue
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from sotto.errors import AppError, InvalidInputError, UnavailableError

HTTP_ERRORS: dict[int, tuple[str, str]] = {
    HTTPStatus.BAD_REQUEST: ("malformed_request", "The request isn’t valid JSON text."),
    HTTPStatus.NOT_FOUND: ("not_found", "There’s nothing at this address."),
    HTTPStatus.METHOD_NOT_ALLOWED: ("method_not_allowed", "This address doesn’t take that method."),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("request_too_large", "That’s too large to send."),
}
UNEXPECTED_ERROR = ("unexpected_error", "Something went wrong. Try again.")

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(AppError, _render_app_error)
    app.register_error_handler(HTTPError, _render_schema_error)
    app.register_error_handler(HTTPException, _render_http_error)
    for error_class in (DatabaseError, PoolTimeoutError, BrokerError):
        app.register_error_handler(error_class, _render_outage)


def _render_app_error(error: AppError) -> ResponseReturnValue:
    return {"code": error.code, "message": error.message}, error.status_code


def _render_schema_error(error: HTTPError) -> ResponseReturnValue:
    reasons = [
        f"{field_name}: {field_errors[0]}"
        for errors_by_field in error.detail.values()
        for field_name, field_errors in errors_by_field.items()
    ]
    return _render_app_error(InvalidInputError("invalid_request", reasons[0]))


def _render_http_error(error: HTTPException) -> ResponseReturnValue:
    status_code = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code, message = HTTP_ERRORS.get(status_code, UNEXPECTED_ERROR)
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return {"code": code, "message": message}, status_code, headers


def _render_outage(error: Exception) -> ResponseReturnValue:
    code = "redis_unavailable" if isinstance(error, BrokerError) else "database_unavailable"
    logger.error("Request failed: %s", code, exc_info=error)
    return _render_app_error(UnavailableError(code, "Sotto is unavailable right now."))

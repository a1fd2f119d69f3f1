from http import HTTPStatus


class AppError(Exception):
    """A refusal. `code` is for programs, and `message` is shown to the user."""

    status_code: int

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message


class SessionEndedError(AppError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: str = "session_ended") -> None:
        super().__init__(code, "Your session has ended. Sign in again.")


class ForbiddenError(AppError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(AppError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(AppError):
    status_code = HTTPStatus.CONFLICT


class InvalidInputError(AppError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(AppError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self) -> None:
        super().__init__("rate_limited", "Try again later")


class UnavailableError(AppError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

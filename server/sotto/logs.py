"""Logging that holds no IP address, email address, token, message text or SQL parameter."""

import logging
import re
import traceback

ADDRESS_PATTERN = re.compile(
    r"\S+@\S+|\b\d{1,3}(?:\.\d{1,3}){3}\b|(?:[0-9a-f]{0,4}:){2,7}[0-9a-f]{1,4}", re.IGNORECASE
)


class PrivateFormatter(logging.Formatter):
    """Omits exception messages and libraries' log arguments, since both quote request data."""

    def format(self, record: logging.LogRecord) -> str:
        is_own_record = record.name.partition(".")[0] == "sotto"
        message = record.getMessage() if is_own_record else _get_template(record)
        line = (
            f"{self.formatTime(record)} {record.levelname} {record.name}: "
            f"{ADDRESS_PATTERN.sub('[redacted]', message)}"
        )
        error = record.exc_info[1] if record.exc_info else None
        return f"{line}\n{_format_error(error)}" if error else line


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(PrivateFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("sotto").setLevel(logging.INFO)


def _get_template(record: logging.LogRecord) -> str:
    # Some libraries log an exception object, or append a formatted traceback to the template.
    if isinstance(record.msg, str):
        return record.msg.partition("\n")[0]
    return type(record.msg).__qualname__


def _format_error(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    description = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    if error.__cause__ is None:
        return description
    return f"{description}\nCaused by:\n{_format_error(error.__cause__)}"

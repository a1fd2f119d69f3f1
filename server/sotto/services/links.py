from dataclasses import dataclass

from sqlalchemy import bindparam, select

from sotto.errors import NotFoundError
from sotto.models import User, execute_autocommit
from sotto.services.handles import normalize_handle
from sotto.services.pausing import is_paused

DEFAULT_HEADLINE = "Send me an anonymous message"

SELECT_LINK = select(
    User.handle, User.send_page_headline, User.paused_indefinite, User.paused_until
).where(User.handle == bindparam("handle"))


@dataclass(frozen=True)
class Link:
    """All that a sender may know about an owner."""

    handle: str
    headline: str
    is_paused: bool


class LinkNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("link_not_found", "This link doesn't exist")


def get_link(handle: str) -> Link:
    rows = execute_autocommit(SELECT_LINK, {"handle": normalize_handle(handle)})
    if not rows:
        raise LinkNotFoundError
    [row] = rows
    return Link(
        handle=row.handle,
        headline=row.send_page_headline or DEFAULT_HEADLINE,
        is_paused=is_paused(row.paused_indefinite, row.paused_until),
    )

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from sotto.config import get_settings
from sotto.errors import ConflictError, InvalidInputError
from sotto.models import RetiredHandle, User, db
from sotto.services.events import LiveEvent
from sotto.services.hashing import compute_keyed_hash
from sotto.services.transactions import change_owner_data

HANDLE_PATTERN = re.compile(r"[a-z0-9_]{3,20}")
RETIREMENT_PERIOD = timedelta(days=90)

ROUTE_HANDLES = {
    "_dev",
    "account",
    "ads",
    "auth",
    "blocks",
    "handles",
    "health",
    "messages",
    "pair",
    "privacy",
    "prompts",
    "purchases",
    "push",
    "reply",
    "rules",
    "sent",
    "static",
}
STAFF_HANDLES = {
    "abuse",
    "admin",
    "administrator",
    "api",
    "help",
    "legal",
    "mod",
    "moderator",
    "official",
    "root",
    "safety",
    "security",
    "staff",
    "support",
    "team",
}
RESERVED_HANDLES = ROUTE_HANDLES | STAFF_HANDLES
RESERVED_PREFIX = "sotto"


@dataclass(frozen=True)
class HandleAvailability:
    handle: str
    available: bool
    link: str


class HandleTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__("handle_taken", "That handle is taken.")


def normalize_handle(handle: str) -> str:
    return handle.strip().removeprefix("@").lower()


def create_link_url(handle: str) -> str:
    return f"{get_settings().public_url}/{handle}"


def require_handle(owner: User) -> str:
    if owner.handle is None:
        raise ConflictError("handle_required", "Claim your handle first.")
    return owner.handle


def check_availability(owner: User, handle: str) -> HandleAvailability:
    handle = _clean_handle(handle)
    is_taken = db.session.scalar(select(exists().where(User.handle == handle, User.id != owner.id)))
    is_available = not is_taken and not _is_reserved(owner, handle)
    return HandleAvailability(handle, is_available, create_link_url(handle))


def claim_handle(owner: User, handle: str) -> None:
    handle = _clean_handle(handle)
    with change_owner_data(owner, LiveEvent.ACCOUNT_CHANGED):
        if handle != owner.handle:
            retire_handle(owner)
        owner.handle = handle
        try:
            db.session.flush()
        except IntegrityError as error:
            raise HandleTakenError from error
        # The flush waits for any transaction that is releasing `handle`, so this check runs after.
        if _is_reserved(owner, handle):
            raise HandleTakenError


def retire_handle(owner: User) -> None:
    """The old link is still posted on profiles, so nobody else may receive its messages."""
    if owner.handle is not None:
        db.session.merge(
            RetiredHandle(
                handle_hash=_hash_handle(owner.handle),
                email_hash=_hash_email(owner.email, owner.handle),
                expires_at=datetime.now(UTC) + RETIREMENT_PERIOD,
            )
        )


def _clean_handle(handle: str) -> str:
    normalized_handle = normalize_handle(handle)
    if not HANDLE_PATTERN.fullmatch(normalized_handle):
        raise InvalidInputError("invalid_handle", "Use 3 to 20 letters, numbers or underscores.")
    return normalized_handle


def _is_reserved(claimant: User, handle: str) -> bool:
    if handle in RESERVED_HANDLES or handle.startswith(RESERVED_PREFIX):
        return True
    is_retired = exists().where(
        RetiredHandle.handle_hash == _hash_handle(handle),
        RetiredHandle.email_hash != _hash_email(claimant.email, handle),
        RetiredHandle.expires_at > datetime.now(UTC),
    )
    return db.session.scalars(select(is_retired)).one()


def _hash_handle(handle: str) -> bytes:
    return compute_keyed_hash("retired-handle", handle)


def _hash_email(email: str, handle: str) -> bytes:
    return compute_keyed_hash("retired-handle-email", email, handle)

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

import jwt
from sqlalchemy import ColumnElement, bindparam, select, update

from sotto.errors import SessionEndedError
from sotto.models import IS_ACTIVE_SESSION, AuthSession, SessionKind, db, execute_autocommit
from sotto.services.events import LiveEvent, publish_event
from sotto.services.hashing import compute_keyed_hash

SESSION_LIFETIMES = {SessionKind.PHONE: timedelta(days=365), SessionKind.WEB: timedelta(hours=12)}
JWT_ALGORITHM = "HS256"

SELECT_ACTIVE_SESSION = select(AuthSession.id, AuthSession.owner_id, AuthSession.kind).where(
    AuthSession.id == bindparam("session_id"), IS_ACTIVE_SESSION
)


class SessionIdentity(NamedTuple):
    session_id: str
    owner_id: str
    kind: SessionKind


class SessionEndReason(StrEnum):
    SIGNED_OUT = auto()
    REVOKED = auto()
    EXPIRED = auto()
    PASSWORD_RESET = auto()
    ACCOUNT_DELETED = auto()


def add_session(owner_id: str, kind: SessionKind) -> AuthSession:
    expires_at = datetime.now(UTC) + SESSION_LIFETIMES[kind]
    session = AuthSession(owner_id=owner_id, kind=kind, expires_at=expires_at)
    db.session.add(session)
    return session


def encode_token(session: AuthSession) -> str:
    """The session row decides revocation. `exp` identifies expiry after that row is purged."""
    claims = {"sid": session.id, "exp": session.expires_at}
    return jwt.encode(claims, _get_signing_key(), JWT_ALGORITHM)


def identify_session(token: str) -> SessionIdentity:
    try:
        claims = jwt.decode(token, _get_signing_key(), [JWT_ALGORITHM])
    except jwt.ExpiredSignatureError as error:
        raise SessionEndedError("session_expired") from error
    except jwt.InvalidTokenError as error:
        raise SessionEndedError from error
    rows = execute_autocommit(SELECT_ACTIVE_SESSION, {"session_id": claims["sid"]})
    if not rows:
        raise SessionEndedError
    return SessionIdentity(*rows[0])


def load_session(session_id: str) -> AuthSession:
    session = db.session.get(AuthSession, session_id)
    if session is None:
        raise SessionEndedError
    return session


def revoke_sessions(*conditions: ColumnElement[bool]) -> Sequence[str]:
    """Revokes the active sessions that match `conditions`, and returns their ids."""
    return db.session.scalars(
        update(AuthSession)
        .where(IS_ACTIVE_SESSION, *conditions)
        .values(revoked=True)
        .returning(AuthSession.id)
    ).all()


def publish_session_end(session_ids: Sequence[str], reason: SessionEndReason) -> None:
    publish_event(LiveEvent.SESSION_ENDED, session_ids, {"reason": reason.value})


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(compute_keyed_hash("session-token"), JWT_ALGORITHM)

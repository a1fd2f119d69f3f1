import secrets
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from ua_parser import parse_os, parse_user_agent

from sotto.errors import InvalidInputError, NotFoundError
from sotto.models import IS_ACTIVE_SESSION, AuthSession, PairingCode, SessionKind, User, db
from sotto.services.events import LiveEvent
from sotto.services.handles import require_handle
from sotto.services.sessions import (
    SessionEndReason,
    add_session,
    publish_session_end,
    revoke_sessions,
)
from sotto.services.text import normalize_code
from sotto.services.transactions import (
    change_owner_data,
    commit_and_publish,
    find_locked_owner,
    lock_owner,
)

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_USER_AGENT_LENGTH = 500


def create_pairing_code(owner: User) -> PairingCode:
    require_handle(owner)
    lock_owner(owner)
    cancel_pairing_code(owner)
    pairing_code = None
    while pairing_code is None:
        pairing_code = _insert_random_code(owner)
    db.session.commit()
    return pairing_code


def cancel_pairing_code(owner: User) -> None:
    db.session.execute(delete(PairingCode).filter_by(owner_id=owner.id))


def redeem_pairing_code(code: str, user_agent: str) -> AuthSession:
    code = normalize_code(code)
    find_locked_owner(User.id == PairingCode.owner_id, PairingCode.code == code)
    # One conditional UPDATE lets exactly one of several concurrent requests use the code.
    owner_id = db.session.scalar(
        update(PairingCode)
        .where(
            PairingCode.code == code,
            PairingCode.expires_at > datetime.now(UTC),
            ~PairingCode.used,
        )
        .values(used=True)
        .returning(PairingCode.owner_id)
    )
    if owner_id is None:
        raise InvalidInputError(
            "invalid_code", "That code is wrong or has expired. Get a new one in the app."
        )
    browser = parse_user_agent(user_agent[:MAX_USER_AGENT_LENGTH])
    system = parse_os(user_agent[:MAX_USER_AGENT_LENGTH])
    session = add_session(owner_id, SessionKind.WEB)
    session.browser_name = browser.family if browser else None
    session.system_name = system.family if system else None
    commit_and_publish(owner_id, LiveEvent.PAIRING_CHANGED)
    return session


def list_web_sessions(owner: User) -> Sequence[AuthSession]:
    return db.session.scalars(
        select(AuthSession)
        .filter_by(owner_id=owner.id, kind=SessionKind.WEB)
        .where(IS_ACTIVE_SESSION)
        .order_by(AuthSession.created_at.desc())
    ).all()


def revoke_web_session(owner: User, session_id: str) -> None:
    with change_owner_data(owner, LiveEvent.PAIRING_CHANGED):
        revoked_ids = revoke_sessions(
            AuthSession.id == session_id,
            AuthSession.owner_id == owner.id,
            AuthSession.kind == SessionKind.WEB,
        )
        if not revoked_ids:
            raise NotFoundError("session_not_found", "That browser is no longer paired.")
    publish_session_end(revoked_ids, SessionEndReason.REVOKED)


def _insert_random_code(owner: User) -> PairingCode | None:
    """Returns None when another owner holds the generated code."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return db.session.scalar(
        insert(PairingCode)
        .values(code=code, owner_id=owner.id, expires_at=datetime.now(UTC) + CODE_LIFETIME)
        .on_conflict_do_nothing(index_elements=[PairingCode.code])
        .returning(PairingCode)
    )

from sqlalchemy import select

from sotto.errors import ConflictError, InvalidInputError, NotFoundError
from sotto.models import AuthSession, SessionKind, User, db
from sotto.services.credentials import clean_email, hash_password, verify_password
from sotto.services.email_codes import consume_code
from sotto.services.pairing import cancel_pairing_code
from sotto.services.push import unregister_device
from sotto.services.sessions import (
    SessionEndReason,
    add_session,
    publish_session_end,
    revoke_sessions,
)
from sotto.services.transactions import find_locked_owner, lock_owner


def sign_up(email: str, code: str, password: str, has_accepted_rules: bool) -> AuthSession:
    if not has_accepted_rules:
        raise InvalidInputError(
            "rules_not_accepted", "Confirm that you’re 18 or over and accept the rules."
        )
    email = clean_email(email)
    if _consume_code_and_find_owner(email, code) is not None:
        raise ConflictError("account_exists", "You already have an account. Sign in instead.")
    owner = User(email=email, password_hash=hash_password(password))
    db.session.add(owner)
    db.session.flush()
    return start_phone_session(owner)


def verify_credentials(email: str, password: str) -> User:
    email = clean_email(email)
    password_hash = db.session.scalar(select(User.password_hash).filter_by(email=email))
    # Releases the connection, so that sign-ins waiting for Argon2 can't exhaust the pool.
    db.session.commit()
    is_password_valid = verify_password(password_hash, password)
    # The lock keeps a sign-in with the old password from outliving a concurrent reset.
    owner = find_locked_owner(User.email == email) if is_password_valid else None
    if owner is None or owner.password_hash != password_hash:
        raise InvalidInputError("invalid_credentials", "Wrong email or password.")
    return owner


def start_phone_session(owner: User) -> AuthSession:
    session = add_session(owner.id, SessionKind.PHONE)
    db.session.commit()
    return session


def reset_password(email: str, code: str, password: str) -> AuthSession:
    email = clean_email(email)
    owner = _consume_code_and_find_owner(email, code)
    if owner is None:
        raise NotFoundError("account_not_found", "No account uses this email. Sign up instead.")
    owner.password_hash = hash_password(password)
    cancel_pairing_code(owner)
    revoked_ids = revoke_sessions(AuthSession.owner_id == owner.id)
    unregister_device(owner)
    session = start_phone_session(owner)
    publish_session_end(revoked_ids, SessionEndReason.PASSWORD_RESET)
    return session


def sign_out(session: AuthSession) -> None:
    lock_owner(session.owner)
    revoked_ids = revoke_sessions(AuthSession.id == session.id)
    if session.owner.push_session_id == session.id:
        unregister_device(session.owner)
    db.session.commit()
    publish_session_end(revoked_ids, SessionEndReason.SIGNED_OUT)


def _consume_code_and_find_owner(email: str, code: str) -> User | None:
    # Locks the owner before the code, as deletion does, so that the two can't deadlock.
    owner = find_locked_owner(User.email == email)
    consume_code(email, code)
    return owner

import hmac
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete, func, select

from sotto.errors import InvalidInputError, RateLimitError
from sotto.models import EmailCode, db
from sotto.services.credentials import clean_email
from sotto.services.hashing import compute_keyed_hash
from sotto.services.text import normalize_code

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
MAX_CODES_PER_WINDOW = 5
CODE_LIMIT_WINDOW = timedelta(days=1)

MAIL_BODY_TEMPLATE = """\
Your Sotto code is {code}

Enter it in the app within {minutes} minutes, and don’t share it with anyone.

If you didn’t ask for a code, you can ignore this email.
"""


class CodeMail(NamedTuple):
    recipient: str
    subject: str
    body: str


@contextmanager
def issue_code(email: str) -> Iterator[CodeMail]:
    """Issues a code that replaces earlier ones, whether or not `email` has an account.

    If the block raises, the code is deleted: it isn't counted, and the previous one stays valid.
    """
    email = clean_email(email)
    code = f"{secrets.randbelow(1_000_000):06}"
    code_id = _store_code(email, code)
    body = MAIL_BODY_TEMPLATE.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        yield CodeMail(email, f"{code} is your Sotto code", body)
    except Exception:
        db.session.execute(delete(EmailCode).filter_by(id=code_id))
        db.session.commit()
        raise


def consume_code(email: str, code: str) -> None:
    """Marks the code as used in the caller's transaction. A failed attempt is committed here."""
    latest_code_id = (
        select(EmailCode.id)
        .filter_by(email_hash=_hash_email(email))
        .order_by(EmailCode.created_at.desc())
        .limit(1)
    )
    email_code = db.session.scalar(
        select(EmailCode)
        .where(
            EmailCode.id == latest_code_id.scalar_subquery(),
            EmailCode.created_at > datetime.now(UTC) - timedelta(minutes=CODE_LIFETIME_MINUTES),
            EmailCode.failure_count < MAX_FAILURES_PER_CODE,
            ~EmailCode.used,
        )
        .with_for_update()
    )
    if email_code is not None:
        if hmac.compare_digest(email_code.code_hash, _hash_code(email, normalize_code(code))):
            email_code.used = True
            return
        email_code.failure_count += 1
        db.session.commit()
    raise InvalidInputError("invalid_code", "That code is wrong or has expired.")


def delete_codes(email: str) -> None:
    db.session.execute(delete(EmailCode).filter_by(email_hash=_hash_email(email)))


def _store_code(email: str, code: str) -> str:
    email_hash = _hash_email(email)
    # There may be no row to lock yet, so an advisory lock keeps MAX_CODES_PER_WINDOW exact.
    lock_key = int.from_bytes(email_hash[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    if _count_recent_codes(email_hash) >= MAX_CODES_PER_WINDOW:
        raise RateLimitError
    email_code = EmailCode(email_hash=email_hash, code_hash=_hash_code(email, code))
    db.session.add(email_code)
    db.session.commit()
    return email_code.id


def _count_recent_codes(email_hash: bytes) -> int:
    return db.session.scalars(
        select(func.count()).where(
            EmailCode.email_hash == email_hash,
            EmailCode.created_at > datetime.now(UTC) - CODE_LIMIT_WINDOW,
        )
    ).one()


def _hash_email(email: str) -> bytes:
    return compute_keyed_hash("email-code-recipient", email)


def _hash_code(email: str, code: str) -> bytes:
    return compute_keyed_hash("email-code", email, code)

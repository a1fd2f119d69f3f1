from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from sotto.models import (
    AdReward,
    AuthSession,
    EmailCode,
    PairingCode,
    RetiredHandle,
    SenderQuota,
    TaskRun,
    db,
)
from sotto.services.email_codes import CODE_LIMIT_WINDOW
from sotto.services.sender_limit import SENDER_LIMIT_WINDOW
from sotto.services.sessions import SessionEndReason, publish_session_end

PURGE_TASK_NAME = "purge_expired_rows"
PURGE_INTERVAL = timedelta(minutes=10)
MAX_PURGE_DELAY = 3 * PURGE_INTERVAL


def purge_expired_rows() -> None:
    now = datetime.now(UTC)
    for statement in (
        delete(SenderQuota).where(SenderQuota.sent_at <= now - SENDER_LIMIT_WINDOW),
        delete(EmailCode).where(EmailCode.created_at <= now - CODE_LIMIT_WINDOW),
        delete(PairingCode).where(PairingCode.expires_at <= now),
        delete(AdReward).where(AdReward.expires_at <= now),
        delete(RetiredHandle).where(RetiredHandle.expires_at <= now),
        delete(AuthSession).where(AuthSession.revoked),
    ):
        db.session.execute(statement, execution_options={"synchronize_session": False})
        # Holding locks in several tables at once could deadlock with an account deletion.
        db.session.commit()
    expired_session_ids = db.session.scalars(
        delete(AuthSession).where(AuthSession.expires_at <= now).returning(AuthSession.id)
    ).all()
    db.session.merge(TaskRun(task_name=PURGE_TASK_NAME, finished_at=now))
    db.session.commit()
    publish_session_end(expired_session_ids, SessionEndReason.EXPIRED)


def has_recent_purge() -> bool:
    last_run = db.session.get(TaskRun, PURGE_TASK_NAME)
    return last_run is not None and datetime.now(UTC) - last_run.finished_at <= MAX_PURGE_DELAY

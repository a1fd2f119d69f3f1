from sotto.models.auth import IS_ACTIVE_SESSION, AuthSession, EmailCode, PairingCode, SessionKind
from sotto.models.base import Base, generate_id
from sotto.models.database import db, execute_autocommit
from sotto.models.messages import (
    IS_UNANSWERED,
    IS_UNREAD,
    IS_VISIBLE,
    Message,
    MessageStatus,
    Reply,
    SenderQuota,
)
from sotto.models.monetization import Ad, AdKind, AdReward, Purchase, PurchaseState
from sotto.models.safety import Block, FilterTerm, Report, ReportReason, ReportState
from sotto.models.task_runs import TaskRun
from sotto.models.users import PauseDuration, RetiredHandle, User

__all__ = [
    "IS_ACTIVE_SESSION",
    "IS_UNANSWERED",
    "IS_UNREAD",
    "IS_VISIBLE",
    "Ad",
    "AdKind",
    "AdReward",
    "AuthSession",
    "Base",
    "Block",
    "EmailCode",
    "FilterTerm",
    "Message",
    "MessageStatus",
    "PairingCode",
    "PauseDuration",
    "Purchase",
    "PurchaseState",
    "Reply",
    "Report",
    "ReportReason",
    "ReportState",
    "RetiredHandle",
    "SenderQuota",
    "SessionKind",
    "TaskRun",
    "User",
    "db",
    "execute_autocommit",
    "generate_id",
]

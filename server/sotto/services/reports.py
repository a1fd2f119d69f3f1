from collections.abc import Sequence

from sqlalchemy import select

from sotto.errors import ConflictError, NotFoundError
from sotto.models import MessageStatus, Report, ReportReason, ReportState, User, db
from sotto.services.events import LiveEvent
from sotto.services.inbox import get_message
from sotto.services.transactions import change_owner_data, find_locked_owner


def report_message(owner: User, message_id: str, reason: ReportReason) -> None:
    with change_owner_data(owner, LiveEvent.MESSAGES_CHANGED):
        message = get_message(owner, message_id)
        message.status = MessageStatus.HIDDEN
        db.session.add(Report(message_id=message.id, owner_id=owner.id, reason=reason))


def list_reports(state: ReportState) -> Sequence[Report]:
    """Returns threats first, and the oldest first within each group."""
    is_threat = Report.reason == ReportReason.THREAT
    return db.session.scalars(
        select(Report).filter_by(state=state).order_by(is_threat.desc(), Report.created_at)
    ).all()


def get_report(report_id: str) -> Report:
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report_not_found", f"No report has the id {report_id!r}.")
    return report


def uphold_report(report_id: str) -> None:
    report = _lock_open_report(report_id)
    report.state = ReportState.UPHELD
    report.message.status = MessageStatus.REMOVED
    db.session.commit()


def dismiss_report(report_id: str) -> None:
    """The message stays hidden, since its owner asked not to see it."""
    _lock_open_report(report_id).state = ReportState.DISMISSED
    db.session.commit()


def _lock_open_report(report_id: str) -> Report:
    find_locked_owner(User.id == Report.owner_id, Report.id == report_id)
    report = get_report(report_id)
    if report.state is not ReportState.OPEN:
        raise ConflictError("report_closed", f"Report {report_id} is already {report.state}.")
    return report

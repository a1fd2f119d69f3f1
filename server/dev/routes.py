"""Routes for the preview's panel and the end-to-end tests."""

from datetime import timedelta
from http import HTTPStatus

from flask import Response, send_from_directory
from sqlalchemy import select

from dev.clock import MovableClock
from dev.fakes import FakeMailer, FakeStorage
from dev.seeding import Login, create_account
from sotto.api.blueprint import JsonBlueprint
from sotto.api.schemas.account import Authentication
from sotto.api.schemas.base import Schema
from sotto.gateways import get_gateways
from sotto.models import Report, db
from sotto.services.authentication import start_phone_session
from sotto.services.retention import purge_expired_rows


class ClockRequest(Schema):
    advance_seconds: float


def create_dev_blueprint(mailer: FakeMailer, storage: FakeStorage) -> JsonBlueprint:
    blueprint = JsonBlueprint("dev", __name__, url_prefix="/_dev")
    clock = MovableClock()

    @blueprint.get("/outbox")
    def list_sent_mail() -> dict[str, object]:
        return {
            "items": [
                {
                    "recipient": mail.recipient,
                    "subject": mail.subject,
                    "body": mail.body,
                    "sentAt": mail.sent_at,
                }
                for mail in mailer.outbox
            ]
        }

    @blueprint.get("/storage/<path:key>")
    def download_object(key: str) -> Response:
        return send_from_directory(storage.directory, key)

    @blueprint.post("/clock")
    @blueprint.input(ClockRequest, arg_name="body")
    @blueprint.respond_empty()
    def advance_clock(body: ClockRequest) -> None:
        clock.shift(timedelta(seconds=body.advance_seconds))
        # In production, Celery beat would have run during the skipped time.
        purge_expired_rows()

    @blueprint.post("/reset")
    @blueprint.respond_empty()
    def reset_clock_and_throttles() -> None:
        clock.reset()
        get_gateways().attempts.shared_storage.reset()

    @blueprint.post("/accounts")
    @blueprint.input(Login, arg_name="body")
    @blueprint.respond_with(Authentication, HTTPStatus.CREATED)
    def create_signed_in_account(body: Login) -> Authentication:
        return Authentication.from_session(start_phone_session(create_account(body)))

    @blueprint.get("/reports")
    def list_reports() -> dict[str, object]:
        return {
            "items": [
                {"messageId": report.message_id, "reason": report.reason, "state": report.state}
                for report in db.session.scalars(select(Report).order_by(Report.created_at))
            ]
        }

    return blueprint

import shutil
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path

import click
from flask import request

from sotto.gateways.play import PlayPurchase, PlayPurchaseState

STATES_BY_TOKEN_PREFIX = {
    "completed": PlayPurchaseState.PURCHASED,
    "pending": PlayPurchaseState.PENDING,
}


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    body: str
    sent_at: datetime


@dataclass
class FakeMailer:
    outbox: list[SentMail] = field(default_factory=list)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.outbox.append(SentMail(recipient, subject, body, datetime.now(UTC)))
        click.echo(f"Mail to {recipient}: {subject}")


@dataclass
class FakeStorage:
    directory: Path

    def upload_object(self, key: str, source_path: Path, content_type: str) -> None:
        destination_path = self.directory / key
        destination_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(source_path, destination_path)

    def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)

    def create_download_url(self, key: str) -> str:
        return f"{request.host_url}_dev/storage/{key}"


class FakePlay:
    """Decides a purchase by its token's prefix: `completed-`, `pending-`, or else refused."""

    def __init__(self) -> None:
        self.states_by_prefix = dict(STATES_BY_TOKEN_PREFIX)
        self.acknowledged_tokens: list[str] = []
        self.voided_tokens: list[str] = []

    def find_purchase(self, product_id: str, purchase_token: str) -> PlayPurchase | None:
        state = self.states_by_prefix.get(purchase_token.partition("-")[0])
        if state is None:
            return None
        is_acknowledged = purchase_token in self.acknowledged_tokens
        return PlayPurchase(purchase_state=state, acknowledgement_state=is_acknowledged)

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        self.acknowledged_tokens.append(purchase_token)

    def list_voided_tokens(self) -> list[str]:
        return self.voided_tokens

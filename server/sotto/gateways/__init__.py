from dataclasses import dataclass

from flask import current_app

from sotto.gateways.attempts import AttemptCounter
from sotto.gateways.events import EventPublisher
from sotto.gateways.mail import Mailer
from sotto.gateways.passwords import PasswordHasher
from sotto.gateways.play import PlayGateway
from sotto.gateways.storage import ObjectStorage


@dataclass(frozen=True)
class Gateways:
    """Clients of external systems. Without `storage` there are no ads; without `play`, no sales."""

    mailer: Mailer
    events: EventPublisher
    attempts: AttemptCounter
    passwords: PasswordHasher
    storage: ObjectStorage | None
    play: PlayGateway | None


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways

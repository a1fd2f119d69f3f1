from argon2 import PasswordHasher
from flask import Flask
from limits.storage import MemoryStorage

import sotto.app
from dev.fakes import FakeMailer, FakePlay, FakeStorage
from dev.routes import create_dev_blueprint
from dev.settings import DevelopmentSettings
from sotto.api.sockets import socketio
from sotto.gateways import Gateways
from sotto.gateways.attempts import AttemptCounter
from sotto.gateways.events import SocketEventPublisher
from sotto.logs import configure_logging


def create_app(settings: DevelopmentSettings | None = None) -> Flask:
    """Builds the app on fake gateways. `flask --app dev.app` finds this factory by its name."""
    configure_logging()
    settings = settings or DevelopmentSettings()
    mailer = FakeMailer()
    storage = FakeStorage(settings.storage_directory)
    gateways = Gateways(
        mailer=mailer,
        events=SocketEventPublisher(socketio),
        attempts=AttemptCounter(MemoryStorage()),
        passwords=PasswordHasher(),
        storage=storage,
        play=FakePlay(),
    )
    app = sotto.app.create_app(settings, gateways)
    app.register_blueprint(create_dev_blueprint(mailer, storage))
    return app

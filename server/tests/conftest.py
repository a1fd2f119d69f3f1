from unittest.mock import patch

import click
import pytest
from argon2 import PasswordHasher
from argon2.profiles import CHEAPEST
from hypothesis import settings as hypothesis_settings

from dev.clock import MovableClock
from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, FakePlay, FakeStorage
from dev.settings import DevelopmentSettings
from sotto.app import create_app
from sotto.cli.database import apply_migrations
from sotto.gateways import Gateways
from sotto.models import Base, SessionKind, db
from sotto.services import credentials
from sotto.web.throttles import limiter
from tests.clients import SynchronousEventPublisher, create_owner_client
from tests.factories import Session, create_message, create_owner

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def use_cheap_password_hashing():
    with patch.object(credentials, "password_hasher", PasswordHasher.from_parameters(CHEAPEST)):
        yield


@pytest.fixture(scope="session")
def settings():
    try:
        with create_temporary_database(DevelopmentSettings().sqlalchemy_url) as database_url:
            # `model_construct` ignores the environment, so a developer's `.env` changes no result.
            yield DevelopmentSettings.model_construct(
                database_url=database_url, public_url="http://localhost"
            )
    except click.ClickException as error:
        pytest.exit(error.message)


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, Gateways(FakeMailer(), SynchronousEventPublisher(), None, None))
    with app.app_context():
        apply_migrations()
        engine = db.engine
    Session.configure(bind=engine, info={"app": app})
    yield app
    engine.dispose()


@pytest.fixture
def gateways(tmp_path):
    storage = FakeStorage(tmp_path / "storage")
    return Gateways(FakeMailer(), SynchronousEventPublisher(), storage, FakePlay())


@pytest.fixture
def app(migrated_app, gateways):
    """The app with empty tables, new fakes and reset throttles."""
    with Session.begin() as session:
        for table in Base.metadata.sorted_tables:
            session.execute(table.delete())
    migrated_app.extensions["gateways"] = gateways
    limiter.reset()
    return migrated_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def owner(app):
    return create_owner(email="sam@example.com", handle="sam_q")


@pytest.fixture
def message(owner):
    return create_message(owner)


@pytest.fixture
def phone_client(app, owner):
    return create_owner_client(app, owner)


@pytest.fixture
def viewer_client(app, owner):
    return create_owner_client(app, owner, SessionKind.WEB)


@pytest.fixture
def clock():
    movable_clock = MovableClock()
    yield movable_clock
    movable_clock.reset()

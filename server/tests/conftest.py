import click
import pytest
from hypothesis import settings as hypothesis_settings
from limits.storage import MemoryStorage

from dev.clock import MovableClock
from dev.databases import create_temporary_database
from dev.fakes import FakeMailer, FakePlay, FakeStorage
from dev.settings import DevelopmentSettings
from sotto.app import create_app
from sotto.cli.database import apply_migrations
from sotto.gateways import Gateways
from sotto.gateways.attempts import AttemptCounter
from sotto.models import Base, SessionKind, db
from tests.clients import SynchronousEventPublisher, create_owner_client
from tests.factories import CHEAP_PASSWORD_HASHER, Session, create_message, create_owner

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


def create_gateways(storage_directory):
    return Gateways(
        mailer=FakeMailer(),
        events=SynchronousEventPublisher(),
        attempts=AttemptCounter(MemoryStorage()),
        passwords=CHEAP_PASSWORD_HASHER,
        storage=FakeStorage(storage_directory),
        play=FakePlay(),
    )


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
def migrated_app(settings, tmp_path_factory):
    app = create_app(settings, create_gateways(tmp_path_factory.mktemp("storage")))
    with app.app_context():
        apply_migrations()
        engine = db.engine
    Session.configure(bind=engine, info={"app": app})
    yield app
    engine.dispose()


@pytest.fixture
def gateways(tmp_path):
    return create_gateways(tmp_path / "storage")


@pytest.fixture
def app(migrated_app, gateways):
    """The app with empty tables, new fakes and reset throttles."""
    with Session.begin() as session:
        for table in Base.metadata.sorted_tables:
            session.execute(table.delete())
    migrated_app.extensions["gateways"] = gateways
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

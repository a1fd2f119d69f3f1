from datetime import UTC, datetime

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from sotto.cli.database import apply_migrations, run_alembic
from sotto.models import Base, Message, db
from sotto.services.hashing import compute_keyed_hash
from tests.clients import list_inbox_texts, send_message
from tests.factories import create_message, create_reply, list_values, update_row

INITIAL_REVISION = "ed2eb136cc3e"


def insert_initial_quota(app, owner, ip_address, send_count):
    """Inserts a `sender_quotas` row in the schema of INITIAL_REVISION."""
    with app.app_context():
        db.session.execute(
            text(
                "INSERT INTO sender_quotas (sender_ip_hash, owner_id, created_at, send_times) "
                "VALUES (:ip_hash, :owner_id, now(), :send_times)"
            ),
            {
                "ip_hash": compute_keyed_hash("sender-ip", owner.id, ip_address),
                "owner_id": owner.id,
                "send_times": [datetime.now(UTC)] * send_count,
            },
        )
        db.session.commit()


@pytest.fixture
def migrate(app):
    """Runs an Alembic command, and restores the current schema after the test."""

    def run_migration(command, revision):
        with app.app_context():
            run_alembic(command, revision)

    yield run_migration
    with app.app_context():
        apply_migrations()


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_are_reversible(app, migrate):
    migrate("downgrade", "base")

    with app.app_context():
        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_existing_message_is_found_without_its_accents(migrate, owner, phone_client):
    migrate("downgrade", INITIAL_REVISION)
    create_message(owner, "Fav café?", search_text="fav café?")

    migrate("upgrade", "head")

    assert list_inbox_texts(phone_client, query="cafe") == ["Fav café?"]


def test_existing_reply_is_found_without_its_accents(migrate, message, phone_client):
    migrate("downgrade", INITIAL_REVISION)
    create_reply(message, "Amélie")
    update_row(message, search_text="fav movie?\namélie")

    migrate("upgrade", "head")

    assert list_inbox_texts(phone_client, query="amelie") == [message.text]


def test_downgrade_restores_the_accents_of_the_search_text(migrate, owner):
    create_reply(create_message(owner, "Fav café?"), "Le Dôme")

    migrate("downgrade", INITIAL_REVISION)

    assert list_values(Message.search_text) == ["fav café?\nle dôme"]


@pytest.mark.parametrize(("send_count", "expected_status"), [(9, 201), (10, 429)])
def test_existing_sends_still_count_toward_the_limit(
    app, client, migrate, owner, send_count, expected_status
):
    migrate("downgrade", INITIAL_REVISION)
    insert_initial_quota(app, owner, "192.0.2.1", send_count)

    migrate("upgrade", "head")

    assert send_message(client, ip_address="192.0.2.1").status_code == expected_status

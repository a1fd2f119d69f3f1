from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError

from tests.clients import get_error, run_task
from tests.factories import Session

HEALTHY = {"status": "ok", "database": "ok", "redis": "ok", "purgeTask": "ok"}
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


def test_server_info_holds_only_public_settings(client, settings):
    assert client.get("/server-info").json == {
        "publicUrl": settings.public_url,
        "contactEmail": settings.contact_email,
        "sourceCodeUrl": settings.source_code_url,
    }


def test_health_is_ok_after_a_purge(app, client):
    run_task(app, "purge_expired_rows")

    assert client.get("/health").json == HEALTHY


def test_health_reports_a_stopped_purge_task(app, client, clock):
    run_task(app, "purge_expired_rows")

    clock.shift(timedelta(minutes=31))

    assert client.get("/health").json == HEALTHY | {"status": "degraded", "purgeTask": "stopped"}


def test_health_reports_an_unreachable_redis(app, client, gateways):
    run_task(app, "purge_expired_rows")

    with patch.object(gateways.attempts.shared_storage, "check", return_value=False):
        response = client.get("/health")

    assert response.json == HEALTHY | {"status": "degraded", "redis": "unreachable"}


def test_connection_that_postgresql_closed_is_replaced(client):
    client.get("/health")

    with Session() as session:
        session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert client.get("/health").status_code == 200


def test_health_fails_without_the_database(client):
    with patch.object(Engine, "connect", side_effect=OperationalError(None, None, OSError())):
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")

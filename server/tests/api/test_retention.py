from datetime import timedelta

import pytest

from sotto.models import (
    AdReward,
    AuthSession,
    EmailCode,
    PairingCode,
    RetiredHandle,
    SenderQuota,
    SessionKind,
)
from tests.clients import run_task
from tests.factories import count_rows, list_values

RETENTION_PERIODS = [
    (PairingCode, timedelta(minutes=5)),
    (SenderQuota, timedelta(hours=1)),
    (AdReward, timedelta(hours=1, seconds=15)),
    (EmailCode, timedelta(days=1)),
]


@pytest.mark.parametrize(("model", "retention_period"), RETENTION_PERIODS)
def test_purge_deletes_an_expired_row(app, resource_ids, clock, model, retention_period):
    clock.shift(retention_period)

    run_task(app, "purge_expired_rows")

    assert count_rows(model) == 0


@pytest.mark.parametrize(("model", "retention_period"), RETENTION_PERIODS)
def test_purge_keeps_a_current_row(app, resource_ids, clock, model, retention_period):
    row_count = count_rows(model)
    clock.shift(retention_period - timedelta(minutes=1))

    run_task(app, "purge_expired_rows")

    assert count_rows(model) == row_count


def test_purge_deletes_only_expired_sessions(app, phone_client, viewer_client, clock):
    clock.shift(timedelta(hours=12))

    run_task(app, "purge_expired_rows")

    assert list_values(AuthSession.kind) == [SessionKind.PHONE]


def test_purge_deletes_a_revoked_session(app, phone_client):
    phone_client.post("/auth/signout")

    run_task(app, "purge_expired_rows")

    assert count_rows(AuthSession) == 0


@pytest.mark.parametrize(("elapsed_days", "expected_row_count"), [(89, 1), (90, 0)])
def test_purge_deletes_a_retired_handle_after_90_days(
    app, phone_client, clock, elapsed_days, expected_row_count
):
    phone_client.delete("/account")
    clock.shift(timedelta(days=elapsed_days))

    run_task(app, "purge_expired_rows")

    assert count_rows(RetiredHandle) == expected_row_count


def test_beat_schedules_the_periodic_tasks(app):
    entries = app.extensions["celery"].conf.beat_schedule.values()

    assert {entry["task"]: entry["schedule"] for entry in entries} == {
        "purge_expired_rows": 600,
        "reconcile_purchases": 3600,
    }

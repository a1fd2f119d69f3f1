from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch

import pytest

from sotto.models import Base, Message, Report
from sotto.services import accounts, authentication, reports
from tests.auth_flows import (
    create_pairing_code,
    redeem_pairing_code,
    request_code,
    reset_password,
    sign_up,
)
from tests.clients import (
    count_statuses,
    create_owner_client,
    get_error,
    run_command,
    run_concurrently,
    run_task,
    send_message,
    submit_purchase,
)
from tests.factories import (
    count_messages,
    count_rows,
    create_message,
    create_owner,
    dump_tables,
    list_values,
)

TABLES_WITHOUT_OWNER_DATA = {"ads", "retired_handles", "task_runs"}
LOCK_WAIT_SECONDS = 0.5


def list_populated_tables():
    return {name for name, rows in dump_tables().items() if rows}


@contextmanager
def start_thread_after_call(module, function_name, run_in_thread):
    """Interleaves two transactions. Yields a list that receives the thread's future."""
    original_function = getattr(module, function_name)
    futures = []

    def call_and_start_thread(*arguments, **options):
        result = original_function(*arguments, **options)
        futures.append(executor.submit(run_in_thread))
        wait(futures, LOCK_WAIT_SECONDS)
        return result

    with (
        ThreadPoolExecutor() as executor,
        patch.object(module, function_name, call_and_start_thread),
    ):
        yield futures


def test_fixture_populates_every_table_with_owner_data(resource_ids):
    assert list_populated_tables() >= set(Base.metadata.tables) - TABLES_WITHOUT_OWNER_DATA


def test_deletion_empties_every_table_with_owner_data(phone_client, resource_ids):
    phone_client.delete("/account")

    assert list_populated_tables() <= TABLES_WITHOUT_OWNER_DATA


def test_retired_handle_holds_no_readable_value(owner, phone_client):
    phone_client.delete("/account")

    (row,) = dump_tables()["retired_handles"]

    assert owner.handle not in str(row)
    assert owner.email not in str(row)


def test_deletion_ends_the_link_and_its_conversations(client, message, phone_client):
    phone_client.delete("/account")

    assert get_error(send_message(client)) == (404, "link_not_found")
    assert get_error(client.get(f"/r/{message.reply_token}")) == (404, "conversation_not_found")


def test_deletion_keeps_other_accounts(phone_client):
    other_owner = create_owner()
    create_message(other_owner)

    phone_client.delete("/account")

    assert count_messages(other_owner) == 1


def test_deletion_during_sends_leaves_no_message(app, phone_client):
    sends = [lambda: send_message(app.test_client())] * 9
    requests = [lambda: phone_client.delete("/account"), *sends]

    responses = run_concurrently(len(requests), lambda index: requests[index]())

    assert set(count_statuses(responses)) <= {201, 204, 404}
    assert count_rows(Message) == 0


def test_deletion_does_not_deadlock_with_pairing_or_a_purchase(app, owner, phone_client):
    code = create_pairing_code(phone_client)
    buyer_client = create_owner_client(app, owner)
    requests = [
        lambda: phone_client.delete("/account"),
        lambda: redeem_pairing_code(app.test_client(), code),
        lambda: submit_purchase(buyer_client, "completed-1"),
    ]

    responses = run_concurrently(len(requests), lambda index: requests[index]())

    assert max(count_statuses(responses)) < 500


@pytest.mark.parametrize(("use_code", "expected_status"), [(reset_password, 200), (sign_up, 409)])
def test_deletion_does_not_deadlock_with_a_mailed_code(
    client, phone_client, use_code, expected_status
):
    code = request_code(client)

    with start_thread_after_call(
        authentication, "consume_code", lambda: phone_client.delete("/account")
    ) as deletions:
        response = use_code(client, code)

    assert (response.status_code, deletions[0].result().status_code) == (expected_status, 204)


def test_deletion_does_not_deadlock_with_the_purge(app, phone_client, resource_ids, clock):
    clock.shift(timedelta(days=1))

    with start_thread_after_call(
        accounts, "delete_codes", lambda: run_task(app, "purge_expired_rows")
    ) as purges:
        response = phone_client.delete("/account")

    assert (response.status_code, purges[0].exception()) == (204, None)


def test_deletion_does_not_deadlock_with_a_moderator(app, phone_client, resource_ids):
    (report_id,) = list_values(Report.id)

    with start_thread_after_call(
        reports, "get_report", lambda: phone_client.delete("/account")
    ) as deletions:
        result = run_command(app, "reports", "uphold", report_id)

    assert (result.exit_code, deletions[0].result().status_code) == (0, 204)

from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch

import pytest

from sotto.models import Base, Message
from sotto.services.email_codes import consume_code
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
    run_concurrently,
    send_message,
    submit_purchase,
)
from tests.factories import count_messages, count_rows, create_message, create_owner, dump_tables

TABLES_WITHOUT_OWNER_DATA = {"ads", "retired_handles", "task_runs"}
LOCK_WAIT_SECONDS = 0.5


def list_populated_tables():
    return {name for name, rows in dump_tables().items() if rows}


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
    deletions = []

    def consume_code_and_start_deletion(*arguments):
        consume_code(*arguments)
        deletions.append(executor.submit(phone_client.delete, "/account"))
        wait(deletions, LOCK_WAIT_SECONDS)

    with (
        ThreadPoolExecutor() as executor,
        patch("sotto.services.authentication.consume_code", consume_code_and_start_deletion),
    ):
        response = use_code(client, code)

    assert (response.status_code, deletions[0].result().status_code) == (expected_status, 204)

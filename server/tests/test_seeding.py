import json

import pytest

from dev.seeding import ACCOUNTS_PATH, seed_database
from tests.auth_flows import sign_in
from tests.clients import create_token_client, list_inbox
from tests.factories import dump_tables

LOGINS = json.loads(ACCOUNTS_PATH.read_bytes())


def run_seeding(app):
    with app.app_context():
        seed_database()


@pytest.mark.parametrize(("login", "expected_row_count"), [(LOGINS[0], 20), (LOGINS[1], 0)])
def test_login_opens_its_inbox(app, client, login, expected_row_count):
    run_seeding(app)

    token = sign_in(client, login["email"], login["password"]).json["token"]

    assert len(list_inbox(create_token_client(app, token))) == expected_row_count


def test_second_seeding_changes_nothing(app):
    run_seeding(app)
    tables_before = dump_tables()

    run_seeding(app)

    assert dump_tables() == tables_before

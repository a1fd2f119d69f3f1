import pytest

from sotto.models import User
from tests.clients import run_command
from tests.factories import count_rows


@pytest.mark.parametrize(("answer", "expected_account_count"), [("y", 0), ("n", 1)])
def test_deletion_requires_confirmation(app, owner, answer, expected_account_count):
    run_command(app, "accounts", "delete", "@Sam_Q", standard_input=answer)

    assert count_rows(User) == expected_account_count


def test_unknown_handle_is_named(app):
    result = run_command(app, "accounts", "delete", "nobody")

    assert "No account has the handle 'nobody'." in result.output

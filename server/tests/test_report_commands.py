import pytest

from sotto.models import Message, MessageStatus, Report, ReportReason, ReportState
from tests.clients import run_command
from tests.factories import create_message, insert_row, list_values


def create_report(owner, text="Abusive text", reason=ReportReason.HARASSMENT):
    message = create_message(owner, text, status=MessageStatus.HIDDEN)
    return insert_row(Report(message=message, owner_id=owner.id, reason=reason))


def test_list_shows_threats_first_then_the_oldest(app, owner):
    older = create_report(owner)
    newer = create_report(owner)
    threat = create_report(owner, reason=ReportReason.THREAT)

    lines = run_command(app, "reports", "list").output.splitlines()

    assert [line.split()[0] for line in lines] == [threat.id, older.id, newer.id]


def test_list_selects_one_state(app, owner):
    report = create_report(owner)

    run_command(app, "reports", "dismiss", report.id)

    assert run_command(app, "reports", "list").output == "No open reports.\n"
    assert report.id in run_command(app, "reports", "list", "--state", "dismissed").output


def test_console_escapes_terminal_codes(app, owner):
    report = create_report(owner, "\x1b[2J\x9b\u202e\n好き")
    expected_text = r"\x1b[2J\x9b\u202e\n好き"

    assert expected_text in run_command(app, "reports", "show", report.id).output
    assert expected_text in run_command(app, "reports", "list").output


@pytest.mark.parametrize(
    ("command", "expected_state", "expected_status"),
    [
        ("uphold", ReportState.UPHELD, MessageStatus.REMOVED),
        ("dismiss", ReportState.DISMISSED, MessageStatus.HIDDEN),
    ],
)
def test_decision_closes_the_report(app, owner, command, expected_state, expected_status):
    run_command(app, "reports", command, create_report(owner).id)

    assert list_values(Report.state) == [expected_state]
    assert list_values(Message.status) == [expected_status]


def test_upheld_report_ends_the_conversation(app, client, owner):
    report = create_report(owner)

    run_command(app, "reports", "uphold", report.id)

    assert client.get(f"/r/{report.message.reply_token}").status_code == 404


def test_closed_report_cannot_be_decided_again(app, owner):
    report = create_report(owner)
    run_command(app, "reports", "uphold", report.id)

    result = run_command(app, "reports", "dismiss", report.id)

    assert result.output == f"Error: Report {report.id} is already upheld.\n"


@pytest.mark.parametrize("command", ["show", "uphold", "dismiss"])
def test_unknown_report_gives_one_line(app, command):
    result = run_command(app, "reports", command, "unknown")

    assert (result.exit_code, result.output) == (1, "Error: No report has the id 'unknown'.\n")

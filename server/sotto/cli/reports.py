import click

from sotto.cli.console import ConsoleGroup, escape_text
from sotto.models import ReportState
from sotto.services import reports

PREVIEW_LENGTH = 60
TIME_FORMAT = "%Y-%m-%d %H:%M UTC"

reports_group = ConsoleGroup("reports", help="Review reported messages.")


@reports_group.command("list")
@click.option("--state", type=click.Choice(ReportState, case_sensitive=False), default="open")
def list_reports(state: ReportState) -> None:
    """List reports: threats first, then the oldest."""
    lines = [
        f"{report.id}  {report.created_at:{TIME_FORMAT}}  {report.reason:<10}  "
        f"{escape_text(report.message.text[:PREVIEW_LENGTH])}"
        for report in reports.list_reports(state)
    ]
    click.echo("\n".join(lines) or f"No {state} reports.")


@reports_group.command("show")
@click.argument("report_id")
def show_report(report_id: str) -> None:
    """Show a report with its full message."""
    report = reports.get_report(report_id)
    reply = report.message.reply
    click.echo(f"Report:    {report.id}")
    click.echo(f"State:     {report.state}")
    click.echo(f"Reason:    {report.reason}")
    click.echo(f"Recipient: @{report.owner.handle}")
    click.echo(f"Sent:      {report.message.created_at:{TIME_FORMAT}}")
    click.echo(f"Reported:  {report.created_at:{TIME_FORMAT}}")
    click.echo(f"Message:   {escape_text(report.message.text)}")
    click.echo(f"Reply:     {escape_text(reply.text) if reply else '(none)'}")


@reports_group.command("uphold")
@click.argument("report_id")
def uphold_report(report_id: str) -> None:
    """Uphold a report and remove its message."""
    reports.uphold_report(report_id)
    click.echo(f"Upheld report {report_id}. The message is removed.")


@reports_group.command("dismiss")
@click.argument("report_id")
def dismiss_report(report_id: str) -> None:
    """Dismiss a report. Its message stays hidden from the owner."""
    reports.dismiss_report(report_id)
    click.echo(f"Dismissed report {report_id}.")

import click

from sotto.cli.console import ConsoleGroup
from sotto.services import accounts

accounts_group = ConsoleGroup("accounts", help="Act on accounts that break the rules.")


@accounts_group.command("delete")
@click.argument("handle")
def delete_account(handle: str) -> None:
    """Delete an account with all of its messages and replies."""
    owner = accounts.get_owner_by_handle(handle)
    click.confirm(f"Permanently delete @{owner.handle} and all of its data?", abort=True)
    accounts.delete_account(owner)
    click.echo("Deleted the account.")

from flask import Flask

from sotto.cli.accounts import accounts_group
from sotto.cli.ads import ads_group
from sotto.cli.database import database_group
from sotto.cli.reports import reports_group


def register_cli(app: Flask) -> None:
    for group in (accounts_group, ads_group, database_group, reports_group):
        app.cli.add_command(group)

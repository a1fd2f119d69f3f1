from flask import Flask

from sotto.cli.ads import ads_group
from sotto.cli.database import database_group
from sotto.cli.reports import reports_group


def register_cli(app: Flask) -> None:
    for group in (ads_group, database_group, reports_group):
        app.cli.add_command(group)

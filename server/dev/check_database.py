import click

from dev.databases import create_temporary_database
from dev.settings import DevelopmentSettings


@click.command()
def check_database() -> None:
    """Fail with one line unless PostgreSQL is reachable and the role can create databases."""
    with create_temporary_database(DevelopmentSettings().sqlalchemy_url):
        click.echo("PostgreSQL is ready.")


if __name__ == "__main__":
    check_database()

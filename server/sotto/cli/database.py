import click
from alembic import command
from alembic.config import Config
from flask.cli import AppGroup

from sotto.config import REPOSITORY_DIRECTORY

database_group = AppGroup("db", help="Manage the database schema.")


def create_alembic_config() -> Config:
    return Config(toml_file=REPOSITORY_DIRECTORY / "server" / "pyproject.toml")


def apply_migrations() -> None:
    command.upgrade(create_alembic_config(), "head")


@database_group.command("upgrade")
def upgrade_schema() -> None:
    """Apply all pending migrations."""
    apply_migrations()
    click.echo("The schema is up to date.")


@database_group.command("revision")
@click.argument("message")
def create_revision(message: str) -> None:
    """Generate a migration from the changes to the models."""
    command.revision(create_alembic_config(), message, autogenerate=True)

import click
from flask.cli import AppGroup

from sotto.config import REPOSITORY_DIRECTORY

database_group = AppGroup("db", help="Manage the database schema.")


def run_alembic(*arguments: str) -> None:
    # A top-level import would add 7 MB to each web worker.
    import alembic.config

    config_path = REPOSITORY_DIRECTORY / "server" / "pyproject.toml"
    alembic.config.main(["--config", str(config_path), "--raiseerr", *arguments])


def apply_migrations() -> None:
    run_alembic("upgrade", "head")


@database_group.command("upgrade")
def upgrade_schema() -> None:
    """Apply all pending migrations."""
    apply_migrations()
    click.echo("The schema is up to date.")


@database_group.command("revision")
@click.argument("message")
def create_revision(message: str) -> None:
    """Generate a migration from the changes to the models."""
    run_alembic("revision", "--autogenerate", "--message", message)

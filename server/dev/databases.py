import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import click
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from sotto.config import DATABASE_CONNECT_TIMEOUT_SECONDS


def create_database_if_missing(url: URL) -> None:
    if not url.database:
        raise click.ClickException("DATABASE_URL has no database name: append one, such as /sotto.")
    with _connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}):
            return
        name = connection.dialect.identifier_preparer.quote(url.database)
        try:
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        except ProgrammingError as error:
            raise click.ClickException(
                f"Cannot create the database {name}: grant CREATEDB to the role in DATABASE_URL."
            ) from error


@contextmanager
def create_temporary_database(server_url: URL) -> Iterator[str]:
    """Yields the URL of an empty database on the same server, and drops it on exit."""
    url = server_url.set(database=f"sotto_temporary_{secrets.token_hex(6)}")
    create_database_if_missing(url)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        with _connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))


def _connect_to_server(url: URL) -> Connection:
    maintenance_url = url.set(database="postgres")
    engine = create_engine(
        maintenance_url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"Cannot connect to PostgreSQL ({reason}): start it, or set DATABASE_URL in .env."
        ) from error

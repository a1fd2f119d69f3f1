"""Database access. Reads and sends use autocommit, which saves the BEGIN and COMMIT round trips."""

from collections.abc import Mapping, Sequence
from typing import TypeVarTuple

import psycopg
from flask import has_request_context, request
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import Engine, Pool, Row, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.sql.selectable import TypedReturnsRows

from sotto.config import AUTOCOMMIT_BIND_KEY
from sotto.models.base import Base

Columns = TypeVarTuple("Columns")


class RoutingSession(Session):
    def get_bind(self, *_arguments: object, **_options: object) -> Engine:
        # A GET writes nothing, and under READ COMMITTED a transaction wouldn't change its reads.
        is_read_only = has_request_context() and request.method == "GET"
        return db.engines[AUTOCOMMIT_BIND_KEY] if is_read_only else db.engine


db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": RoutingSession, "expire_on_commit": False}
)


def execute_autocommit(
    statement: TypedReturnsRows[*Columns], parameters: Mapping[str, object]
) -> Sequence[Row[*Columns]]:
    """Runs `statement` as a transaction of its own, outside `db.session`."""
    with db.engines[AUTOCOMMIT_BIND_KEY].connect() as connection:
        return connection.execute(statement, parameters).all()


@event.listens_for(Pool, "checkout")
def replace_closed_connection(connection: psycopg.Connection, *_pool_records: object) -> None:
    """Does the job of `pool_pre_ping` without a round trip, by reading from the idle socket."""
    try:
        # When PostgreSQL shuts down, the first read gets its notice and the second gets the EOF.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise DisconnectionError from error

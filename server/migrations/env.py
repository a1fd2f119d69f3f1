"""Runs inside an app context, through `flask db`."""

from alembic import context

from sotto.models import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

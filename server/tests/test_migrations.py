from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from sotto.cli.database import apply_migrations, run_alembic
from sotto.models import Base, db


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_are_reversible(app):
    with app.app_context():
        run_alembic("downgrade", "base")
        table_names = inspect(db.engine).get_table_names()
        apply_migrations()

    assert table_names == ["alembic_version"]

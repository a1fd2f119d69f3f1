import click
import pytest
from sqlalchemy import make_url

from dev.databases import create_database_if_missing


def test_url_without_a_database_name_is_refused():
    with pytest.raises(click.ClickException, match="no database name"):
        create_database_if_missing(make_url("postgresql://"))

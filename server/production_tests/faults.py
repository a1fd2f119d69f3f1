import signal
from contextlib import contextmanager

from sqlalchemy import text

from tests.factories import Session


@contextmanager
def kill_service(process):
    process.kill()
    try:
        yield
    finally:
        process.start()


@contextmanager
def suspend_service(process):
    """The service's port stays open, and nothing sent to it is answered."""
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)


@contextmanager
def rename_table(table_name):
    """Makes every query of `table_name` raise an error that the server doesn't expect."""
    with Session.begin() as session:
        session.execute(text(f"ALTER TABLE {table_name} RENAME TO renamed_table"))
    try:
        yield
    finally:
        with Session.begin() as session:
            session.execute(text(f"ALTER TABLE renamed_table RENAME TO {table_name}"))

import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from werkzeug.serving import WSGIRequestHandler, make_server

from dev.app import create_app
from dev.databases import create_database_if_missing, create_temporary_database
from dev.seeding import seed_database
from dev.settings import DevelopmentSettings
from sotto.cli.database import apply_migrations
from sotto.services.retention import purge_expired_rows


class RequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Disables the access log, which holds IP addresses and paths."""

    def connection_dropped(self, error: BaseException, environ: object = None) -> None:
        """Stops Werkzeug from parsing a WebSocket's closing frame as another request."""
        self.close_connection = True


@click.command()
@click.option("--host", default="127.0.0.1", envvar="DEV_SERVER_HOST", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--temporary-database", is_flag=True, help="Use a database that is dropped on exit.")
def run_server(host: str, port: int, temporary_database: bool) -> None:
    """Create, migrate and seed the database, then run the development server."""
    # SIGTERM then unwinds like Ctrl-C, which drops the temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    settings = DevelopmentSettings()
    if "public_url" not in settings.model_fields_set:
        settings.public_url = f"http://localhost:{port}"

    with ExitStack() as stack:
        if temporary_database:
            database = create_temporary_database(settings.sqlalchemy_url)
            settings.database_url = stack.enter_context(database)
            settings.storage_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            create_database_if_missing(settings.sqlalchemy_url)

        app = create_app(settings)
        with app.app_context():
            apply_migrations()
            seed_database()
            purge_expired_rows()

        server = make_server(host, port, app, threaded=True, request_handler=RequestHandler)
        click.echo(f"Server ready at {settings.public_url}")
        server.serve_forever()


run_server()

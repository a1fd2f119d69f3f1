"""gunicorn loads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

import gc
import logging

from sotto.logs import PrivateFormatter

wsgi_app = "sotto.wsgi:app"
bind = "127.0.0.1:8000"

worker_class = "gevent"
# Each open Socket.IO connection counts toward this limit.
worker_connections = 5000
# psycopg blocks the whole worker if it is imported before gevent patches the standard library.
preload_app = False

# Longer than the proxy's `keepalive_timeout`, so that the proxy closes an idle connection first.
keepalive = 75
# Sockets never close by themselves, so a restart always waits this long.
graceful_timeout = 5
control_socket_disable = True
loglevel = "warning"


def post_fork(_arbiter: object, _worker: object) -> None:
    logger = logging.getLogger("gunicorn.error")
    # A worker's warnings quote the request line of a malformed request.
    logger.setLevel(logging.ERROR)
    for handler in logger.handlers:
        handler.setFormatter(PrivateFormatter())


def post_worker_init(_worker: object) -> None:
    """Keeps the garbage collector from pausing requests to scan the loaded modules."""
    gc.collect()
    gc.freeze()

from collections.abc import Callable, Iterable
from types import TracebackType

from flask import Flask, request
from werkzeug.middleware.proxy_fix import ProxyFix

from sotto.api import register_api
from sotto.cli import register_cli
from sotto.config import Settings
from sotto.gateways import Gateways
from sotto.models import db
from sotto.site import register_site
from sotto.tasks import register_celery


class SottoFlask(Flask):
    wsgi_app: Callable[..., Iterable[bytes]]

    def log_exception(
        self, exc_info: tuple[type, BaseException, TracebackType] | tuple[None, None, None]
    ) -> None:
        """Logs the route pattern, because the path can hold a reply token."""
        self.logger.error("%s %s failed", request.method, request.url_rule, exc_info=exc_info)


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = SottoFlask("sotto", static_folder=None)
    app.config.update(settings.create_flask_config())
    app.extensions.update(settings=settings, gateways=gateways)
    app.wsgi_app = ProxyFix(
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    db.init_app(app)
    register_celery(app)
    register_cli(app)
    register_api(app)
    register_site(app)
    return app

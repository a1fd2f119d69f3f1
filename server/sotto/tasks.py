from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import ParamSpec

from celery import Celery
from flask import Flask, current_app

from sotto.gateways import get_gateways
from sotto.services.purchases import reconcile_purchases
from sotto.services.retention import PURGE_INTERVAL, purge_expired_rows

RECONCILIATION_INTERVAL = timedelta(hours=1)

Parameters = ParamSpec("Parameters")


def register_celery(app: Flask) -> None:
    celery = Celery(app.name, set_as_current=False)
    celery.conf.update(
        app.config["CELERY"], task_ignore_result=True, worker_hijack_root_logger=False
    )

    register_mail_task = celery.task(
        name="send_mail",
        shared=False,
        autoretry_for=(OSError,),
        retry_backoff=5,
        max_retries=5,
    )
    register_mail_task(_bind_app_context(app, _send_mail))

    for function, interval in (
        (purge_expired_rows, PURGE_INTERVAL),
        (reconcile_purchases, RECONCILIATION_INTERVAL),
    ):
        task = celery.task(name=function.__name__, shared=False)(_bind_app_context(app, function))
        celery.add_periodic_task(interval.total_seconds(), task.s(), name=function.__name__)

    app.extensions["celery"] = celery


def enqueue_mail(recipient: str, subject: str, body: str) -> None:
    celery: Celery = current_app.extensions["celery"]
    # `argsrepr` is what Celery's logs and monitoring events show in place of the arguments.
    celery.signature("send_mail", (recipient, subject, body), argsrepr="(redacted)").delay()


def _send_mail(recipient: str, subject: str, body: str) -> None:
    get_gateways().mailer.send_mail(recipient, subject, body)


def _bind_app_context(
    app: Flask, function: Callable[Parameters, None]
) -> Callable[Parameters, None]:
    @wraps(function)
    def call_in_context(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        with app.app_context():
            function(*args, **kwargs)

    return call_in_context

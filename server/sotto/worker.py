"""Entry point of the Celery worker and beat."""

from celery import Celery
from celery.signals import beat_init

from sotto.production import create_production_app
from sotto.services.retention import PURGE_TASK_NAME

celery: Celery = create_production_app().extensions["celery"]


@beat_init.connect
def enqueue_first_purge(**_signal_arguments: object) -> None:
    """Beat waits one interval before a task's first run, which `/health` would report."""
    celery.send_task(PURGE_TASK_NAME)

"""Entry point of the Celery worker and beat."""

from celery import Celery

from sotto.production import create_production_app

celery: Celery = create_production_app().extensions["celery"]

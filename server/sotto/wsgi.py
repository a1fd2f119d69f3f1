"""Entry point of gunicorn and of the staff console."""

from sotto.production import create_production_app

app = create_production_app()

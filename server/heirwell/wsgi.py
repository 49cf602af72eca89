"""The production entry, for gunicorn and for `flask --app heirwell.wsgi`."""

from heirwell.production import create_production_app

app = create_production_app()

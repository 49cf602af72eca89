"""Writes openapi.json from the routes and their schemas. It needs no database."""

import json
from pathlib import Path

from flask import Flask

from dev.app import create_dev_app
from dev.inbox import Inbox
from dev.settings import create_dev_settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document(app: Flask) -> str:
    return json.dumps(app.extensions["api"].spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    dev_app = create_dev_app(create_dev_settings(smtp_port=0), Inbox())
    OPENAPI_PATH.write_text(render_openapi_document(dev_app))

import signal
import sys

import flask_migrate
import gevent
from flask import Flask
from gevent.pywsgi import WSGIHandler, WSGIServer

from dev.app import create_dev_app
from dev.database import DatabaseSetupError, create_database_if_missing
from dev.inbox import Inbox
from dev.settings import HOST, PORT, create_dev_settings
from dev.smtp_sink import SmtpSink, run_smtp_server
from heirwell.live_updates.listener import start_listener
from heirwell.worker.jobs import start_scheduler, stop_scheduler


class UpgradeAwareHandler(WSGIHandler):
    """Closes the connection after a WebSocket, whose last frames gevent would parse as HTTP."""

    def run_application(self) -> None:
        if self.headers.get("Upgrade"):
            self.close_connection = True
        super().run_application()


def run_server() -> None:
    inbox = Inbox()
    with run_smtp_server(SmtpSink(inbox)) as smtp_port:
        settings = create_dev_settings(smtp_port)
        try:
            create_database_if_missing(settings.database_url)
        except DatabaseSetupError as error:
            sys.exit(str(error))

        app = create_dev_app(settings, inbox)
        with app.app_context():
            flask_migrate.upgrade()
        start_listener(app)

        server = _start_http_server(app)
        print(f"API: {settings.public_url}  Inbox: {settings.public_url}/dev", flush=True)
        scheduler = start_scheduler(app)
        server.serve_forever()
        stop_scheduler(scheduler)


def _start_http_server(app: Flask) -> WSGIServer:
    # gevent's access log would print link tokens.
    server = WSGIServer((HOST, PORT), app, log=None, handler_class=UpgradeAwareHandler)
    try:
        server.start()
    except OSError as error:
        sys.exit(f"Cannot listen on {HOST}:{PORT} ({error.strerror}). Free it, or set PORT.")
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.close)
    return server

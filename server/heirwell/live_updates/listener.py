import logging
from contextlib import closing
from typing import NoReturn, cast

import gevent
from flask import Flask
from flask_socketio import SocketIO
from gevent.select import select
from psycogreen.gevent import patch_psycopg
from psycopg2 import extensions
from sqlalchemy import Engine

from heirwell.database import AUTOCOMMIT_BIND, db
from heirwell.live_updates.signals import SignalChannel

logger = logging.getLogger(__name__)

CHANGED_EVENT = "changed"
TOPICS_BY_CHANNEL: dict[str, str] = {
    SignalChannel.RECORDS_CHANGED: "records",
    SignalChannel.ACCOUNT_CHANGED: "account",
}
LISTEN_STATEMENT = "; ".join(f"LISTEN {channel}" for channel in SignalChannel)
RECONNECT_DELAY_SECONDS = 2
KEEPALIVE_INTERVAL_SECONDS = 30


def start_listener(app: Flask) -> None:
    """Relay PostgreSQL notifications to this process's sockets. Call once, under gevent."""
    # Without its wait callback, psycopg2 blocks every greenlet for the duration of each query.
    patch_psycopg()
    with app.app_context():
        engine = db.engines[AUTOCOMMIT_BIND]
    gevent.spawn(_run_listener, engine, app.extensions["socketio"])


def _run_listener(engine: Engine, socketio: SocketIO) -> NoReturn:
    while True:
        try:
            _relay_notifications(engine, socketio)
        except Exception:
            logger.exception("LISTEN failed; reconnecting in %d s", RECONNECT_DELAY_SECONDS)
            gevent.sleep(RECONNECT_DELAY_SECONDS)


def _relay_notifications(engine: Engine, socketio: SocketIO) -> NoReturn:
    pooled_connection = engine.raw_connection()
    connection = cast(extensions.connection, pooled_connection.driver_connection)
    pooled_connection.detach()
    with closing(connection):
        cursor = connection.cursor()
        cursor.execute(LISTEN_STATEMENT)
        # Notifications that were sent while nothing listened are lost, so every device pulls.
        for topic in TOPICS_BY_CHANNEL.values():
            socketio.emit(CHANGED_EVENT, {"topic": topic})
        while True:
            while connection.notifies:
                _dispatch_notification(connection.notifies.pop(0), socketio)
            readable, _, _ = select([connection.fileno()], [], [], KEEPALIVE_INTERVAL_SECONDS)
            if readable:
                connection.poll()
            else:
                # Only a statement detects an unresponsive server. LISTEN is idempotent.
                cursor.execute(LISTEN_STATEMENT)


def _dispatch_notification(notification: extensions.Notify, socketio: SocketIO) -> None:
    room = notification.payload
    if topic := TOPICS_BY_CHANNEL.get(notification.channel):
        socketio.emit(CHANGED_EVENT, {"topic": topic}, to=room)
    else:
        for socket_id, _ in list(socketio.server.manager.get_participants("/", room)):
            socketio.server.disconnect(socket_id)

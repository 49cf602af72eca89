import logging
from collections.abc import Callable
from typing import Any

import flask_socketio
from flask import Flask
from flask_socketio import SocketIO, join_room
from sqlalchemy.exc import SQLAlchemyError

from heirwell.auth.sessions import authenticate_token
from heirwell.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Receives the Origin header and the WSGI environment.
OriginPredicate = Callable[[str | None, dict[str, Any]], bool]


def init_sockets(app: Flask, is_origin_allowed: OriginPredicate | None) -> None:
    # Long polling would need sticky sessions between gunicorn's workers.
    socketio = SocketIO(
        app, async_mode="gevent", transports=["websocket"], cors_allowed_origins=is_origin_allowed
    )
    socketio.on_event("connect", _authenticate_socket)


def _authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = authenticate_token(token)
    except ApiError as error:
        raise flask_socketio.ConnectionRefusedError(error.code.api_name) from error
    except SQLAlchemyError as error:
        logger.exception("Socket authentication failed")
        raise flask_socketio.ConnectionRefusedError(
            ErrorCode.SERVICE_UNAVAILABLE.api_name
        ) from error
    join_room(str(claims.user_id))
    join_room(str(claims.session_id))

import os
from typing import Any

wsgi_app = "heirwell.wsgi:app"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each device holds a WebSocket open, which would occupy a whole thread in another worker class.
worker_class = "gevent"
# An open WebSocket never finishes, so every shutdown waits for this whole timeout.
graceful_timeout = 5
# Two instances on one host would compete for the same control socket path.
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    # Imported here, after the worker has let gevent patch the standard library.
    from heirwell.live_updates.listener import start_listener

    start_listener(worker.wsgi)

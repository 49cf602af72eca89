from gevent import monkey

# gevent must patch the standard library before any other module imports it.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.smtp_sink import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    log_path: Path


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"No success within {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


@contextmanager
def run_server_process(module_name, environment, log_path):
    """Run `python -m module_name` on a free port, and yield once it answers /health."""
    port = find_free_port()
    server = ServerProcess(f"http://127.0.0.1:{port}", log_path)
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", module_name],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment, "HOST": "127.0.0.1", "PORT": str(port)},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        wait_until(lambda: process.poll() is not None or _is_healthy(server))
        assert process.poll() is None, log_path.read_text()
        yield server
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


def _is_healthy(server):
    try:
        return requests.get(f"{server.url}/health", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False

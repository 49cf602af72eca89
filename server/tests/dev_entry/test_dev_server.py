import re

import pytest
import requests
import websocket

from tests.support.processes import run_server_process


@pytest.fixture(scope="module")
def dev_server(database_url, migrated_engine, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "dev.log"
    with run_server_process("dev", {"DATABASE_URL": database_url}, log_path) as server:
        yield server


@pytest.fixture
def code_message(dev_server, database):
    requests.post(f"{dev_server.url}/auth/email/request", json={"email": "elena@example.com"})
    return requests.get(f"{dev_server.url}/dev/messages").json()[-1]


def open_websocket(server, origin):
    url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, origin=origin)
    connection.shutdown()
    return connection.status


def test_messages_endpoint_lists_the_mail(code_message):
    assert (code_message["channel"], code_message["to"]) == ("email", "elena@example.com")
    assert re.fullmatch(r"\d{6} is your Heirwell code", code_message["subject"])


def test_terminal_shows_the_code(dev_server, code_message):
    assert code_message["subject"] in dev_server.log_path.read_text()


def test_inbox_page_shows_the_code(dev_server, code_message):
    assert code_message["subject"] in requests.get(f"{dev_server.url}/dev").text


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8082", True),
        ("http://127.0.0.1:5000", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_loopback_origins(dev_server, origin, is_allowed):
    response = requests.get(f"{dev_server.url}/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_socket_accepts_a_loopback_origin(dev_server):
    assert open_websocket(dev_server, "http://localhost:8082") == 101


def test_socket_refuses_any_other_origin(dev_server):
    with pytest.raises(websocket.WebSocketBadStatusException):
        open_websocket(dev_server, "http://example.com")

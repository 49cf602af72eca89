"""Sockets connect to gunicorn, while the writes happen in the test's own process."""

from queue import Queue

import pytest
import socketio

from tests.support.builders import build_asset
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.smtp import request_code

LISTENERS = "pg_stat_activity WHERE datname = current_database() AND starts_with(query, 'LISTEN')"


@pytest.fixture
def connect_socket(gunicorn, database):
    """Return a function that connects, and returns a function that reads the next event."""
    wait_until(lambda: database.exec_driver_sql(f"SELECT count(*) FROM {LISTENERS}").scalar())
    clients = []

    def connect_client(token, **options):
        events = Queue()
        client = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=options
        )
        client.on("changed", lambda payload: events.put(payload["topic"]))
        client.on("disconnect", events.put)
        clients.append(client)
        client.connect(
            gunicorn.url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return lambda: events.get(timeout=TIMEOUT_SECONDS)

    yield connect_client
    for client in clients:
        client.disconnect()


def post_receipt(device):
    device.post("/entitlements", json={"productId": "complete_plan", "receipt": "sandbox"})


def test_save_emits_the_records_topic(device, connect_socket):
    read_event = connect_socket(device.token)

    device.save_record("asset", "house", build_asset())

    assert read_event() == "records"


def test_purchase_emits_the_account_topic(device, connect_socket):
    read_event = connect_socket(device.token)

    post_receipt(device)

    assert read_event() == "account"


def test_address_change_emits_the_account_topic(device, inbox, connect_socket):
    read_event = connect_socket(device.token)
    code = request_code(device, inbox, "new@example.com")

    device.put("/account/email", json={"email": "new@example.com", "code": code})

    assert read_event() == "account"


def test_account_deletion_emits_the_account_topic(device, connect_socket):
    read_event = connect_socket(device.token)

    device.delete("/account")

    assert read_event() == "account"


def test_another_users_save_emits_nothing(device, other_user_device, connect_socket):
    read_event = connect_socket(device.token)

    other_user_device.save_record("asset", "house", build_asset())
    post_receipt(device)

    assert read_event() == "account"


def test_sign_out_closes_the_socket(device, connect_socket):
    read_event = connect_socket(device.token)

    device.delete("/auth/session")

    assert read_event() == "server disconnect"


def test_devices_pull_after_the_listener_reconnects(device, database, connect_socket):
    read_event = connect_socket(device.token)

    database.exec_driver_sql(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}")

    assert {read_event(), read_event()} == {"records", "account"}


@pytest.mark.parametrize("token", [None, "made-up"])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


def test_socket_with_a_revoked_token_is_refused(device, connect_socket):
    device.delete("/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(device.token)


def test_socket_from_another_origin_is_refused(device, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(device.token, origin="http://localhost:8082")

"""Each test gets new services, an empty, migrated database and a real SMTP server on loopback.

A module changes the app by overriding the `settings` or `services` fixture.
"""

import os
import socket
import ssl
from datetime import UTC, datetime, timedelta

import flask_migrate
import pytest
import trustme
from sqlalchemy import create_engine, make_url

from dev.app import create_dev_services
from dev.database import DatabaseSetupError, create_database_if_missing
from dev.inbox import Inbox
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from dev.smtp_sink import run_smtp_server
from heirwell.app import create_app
from heirwell.database import Base, db, parse_database_url
from tests.support.device import Device
from tests.support.smtp import ScriptedSmtpSink


@pytest.fixture(scope="session")
def database_url(worker_id):
    """The test database. Each parallel worker has its own."""
    suffix = "_test" if worker_id == "master" else f"_test_{worker_id}"
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    test_url = url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)
    try:
        create_database_if_missing(test_url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    return test_url


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Built once, because a new app compiles every statement and template again."""
    settings = create_dev_settings(smtp_port=0, database_url=database_url)
    return create_app(settings, create_dev_services(settings, Inbox()))


@pytest.fixture(scope="session")
def migrated_engine(database_url, shared_app):
    engine = create_engine(parse_database_url(database_url), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    with shared_app.app_context():
        flask_migrate.upgrade()
    yield engine
    engine.dispose()


@pytest.fixture
def database(migrated_engine):
    """An autocommit connection to the emptied database, independent of the app's session."""
    with migrated_engine.connect() as connection:
        tables = reversed(Base.metadata.sorted_tables)
        connection.exec_driver_sql(";".join(f"DELETE FROM {table.name}" for table in tables))
        yield connection


@pytest.fixture
def closed_port():
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def unreachable_database_url(closed_port):
    return f"postgresql://127.0.0.1:{closed_port}/heirwell"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def smtp_sink(inbox):
    return ScriptedSmtpSink(inbox)


@pytest.fixture
def smtp_port(smtp_sink):
    with run_smtp_server(smtp_sink) as port:
        yield port


@pytest.fixture
def settings(database_url, smtp_port, tmp_path):
    return create_dev_settings(
        smtp_port,
        database_url=database_url,
        public_url="https://heirwell.example.com",
        file_storage_directory=tmp_path / "files",
    )


@pytest.fixture
def services(settings, inbox):
    return create_dev_services(settings, inbox)


@pytest.fixture
def build_app(database, settings, services):
    """Return a function that builds a separate app. Its keyword arguments replace settings."""
    engines = []

    def build_with_overrides(**setting_overrides):
        app = create_app(settings.model_copy(update=setting_overrides), services)
        with app.app_context():
            engines.extend(db.engines.values())
        return app

    yield build_with_overrides
    for engine in engines:
        engine.dispose()


@pytest.fixture
def app(shared_app, database, settings, services):
    shared_app.extensions.update(settings=settings, services=services)
    return shared_app


@pytest.fixture
def client(app):
    """A client without a session."""
    return app.test_client()


@pytest.fixture
def device(app):
    """A client that is signed in as elena@example.com."""
    return Device.sign_in(app, "elena@example.com")


@pytest.fixture
def other_user_device(app):
    return Device.sign_in(app, "omar@example.com")


@pytest.fixture
def advance_real_time(time_machine):
    """Return a function that moves the system time, by the keyword arguments of timedelta."""
    time_machine.move_to(datetime.now(UTC))
    return lambda **duration: time_machine.shift(timedelta(**duration))


@pytest.fixture
def create_server_context(tmp_path, monkeypatch):
    """Return a function that makes a TLS context with a trusted certificate for a hostname."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))

    def create_context(hostname):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(hostname).configure_cert(context)
        return context

    return create_context


@pytest.fixture
def list_notify_payloads(database):
    """Return a function that runs `action` and lists the payloads sent on `channel` meanwhile."""

    def listen_during_action(channel, action):
        database.exec_driver_sql(f"LISTEN {channel}")
        database.connection.notifies.clear()
        action()
        # psycopg2 receives notifications only while it reads a result.
        database.exec_driver_sql("SELECT 1")
        return [notification.payload for notification in database.connection.notifies]

    yield listen_during_action
    database.exec_driver_sql("UNLISTEN *")

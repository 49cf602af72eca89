import subprocess
from pathlib import Path

import pytest
from flask import Flask
from werkzeug.middleware.http_proxy import ProxyMiddleware

from tests.support.builders import build_asset, build_beneficiary
from tests.support.device import Device
from tests.support.plans import save_complete_plan

MARKER = "MARKER-7Q2X"
ASSET_VALUE = "7351924.68"


@pytest.fixture
def remote_device(gunicorn, device):
    """A Device whose requests are forwarded to gunicorn."""
    proxy = Flask("proxy")
    proxy.wsgi_app = ProxyMiddleware(
        proxy.wsgi_app, {path: {"target": gunicorn.url} for path in ("/records/", "/files/")}
    )
    return Device(proxy, device.token, device.user)


@pytest.fixture
def failing_constraint(database):
    """Makes PostgreSQL refuse a friend, with an error that quotes the whole row."""
    database.exec_driver_sql(
        "ALTER TABLE beneficiaries ADD CONSTRAINT forced CHECK (relationship <> 'friend')"
    )
    yield
    database.exec_driver_sql("ALTER TABLE beneficiaries DROP CONSTRAINT forced")


@pytest.fixture(autouse=True)
def journey(remote_device, failing_constraint):
    save_complete_plan(remote_device, MARKER)
    friend = build_beneficiary(fullName=MARKER, relationship="friend")
    assert remote_device.put_record("beneficiary", "friend", friend).status_code == 500
    assert remote_device.put_record("asset", "boat", build_asset(type=MARKER)).status_code == 422
    assert remote_device.get(f"/files/{MARKER}?token={MARKER}").status_code == 404


def list_leaks(text):
    return [value for value in (MARKER, ASSET_VALUE) if value in text]


def test_log_describes_the_database_error_without_values(gunicorn):
    log = gunicorn.log_path.read_text()

    assert "psycopg2.errors.CheckViolation (SQLSTATE 23514)" in log
    assert "PUT /records/<type>/<id> 500" in log
    assert list_leaks(log) == []


def test_database_dump_holds_no_private_value(database_url):
    dump = subprocess.check_output(["pg_dump", "--data-only", database_url], text=True)

    assert "real_estate" in dump
    assert list_leaks(dump) == []


def test_stored_file_holds_no_private_value(production_environment, device):
    path = Path(production_environment["FILE_STORAGE_DIRECTORY"], device.user["id"], "signed-will")

    assert list_leaks(path.read_text()) == []

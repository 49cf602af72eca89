import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from heirwell.database import Base
from heirwell.logs import RedactingFormatter
from heirwell.monitoring.links import delete_expired_links
from tests.support.commands import run_command
from tests.support.device import Device
from tests.support.monitoring import (
    BENEFICIARY,
    PLANNER,
    SECOND_BENEFICIARY,
    VERIFIER,
    MonitorDriver,
    extract_reply_code,
)
from tests.support.plans import list_nonempty_tables


@pytest.fixture
def triggered_monitor(awaiting_monitor, smtp_sink):
    """Every monitoring table has a row. Mia's notice is sent, and Leo's awaits a retry."""
    awaiting_monitor.register_device()
    smtp_sink.refusals[SECOND_BENEFICIARY] = "451 Try later"
    awaiting_monitor.confirm_and_deliver()
    return awaiting_monitor


def list_secrets(monitor):
    tokens = [monitor.find_link(recipient).split("/")[-1] for recipient in (VERIFIER, BENEFICIARY)]
    return [*tokens, extract_reply_code(monitor.list_messages(VERIFIER)[0]), "Sailboat"]


def test_account_deletion_removes_every_row(triggered_monitor, database):
    triggered_monitor.device.delete("/account")

    assert list_nonempty_tables(database) == ["deleted_accounts"]


def test_account_deletion_stops_monitoring(awaiting_monitor, inbox):
    path = awaiting_monitor.find_link(VERIFIER)
    inbox.messages.clear()

    awaiting_monitor.device.delete("/account")
    response = awaiting_monitor.post_confirmation(path)
    awaiting_monitor.run_jobs_after(days=7)

    assert (response.status_code, inbox.messages) == (404, [])


def test_database_holds_no_token_code_or_asset_name(triggered_monitor, database):
    dump = str(
        [database.exec_driver_sql(f"SELECT * FROM {name}").all() for name in Base.metadata.tables]
    )

    assert "ana@example.com" in dump
    assert [secret for secret in list_secrets(triggered_monitor) if secret in dump] == []


def test_log_holds_no_secret_name_or_address(awaiting_monitor, smtp_sink, caplog):
    smtp_sink.refusals[SECOND_BENEFICIARY] = f"451 <{SECOND_BENEFICIARY}> is over quota"

    awaiting_monitor.confirm_and_deliver()

    log = "\n".join(RedactingFormatter().format(record) for record in caplog.records)
    words = [*list_secrets(awaiting_monitor), "Rivera", "@example.com"]
    assert "TransientMailError" in log
    assert [word for word in words if word in log] == []


@pytest.mark.parametrize(("age_days", "expected_status"), [(209, 410), (211, 404)])
def test_cleanup_deletes_a_link_180_days_after_its_expiry(
    awaiting_monitor, client, age_days, expected_status
):
    awaiting_monitor.advance_clock(days=age_days)

    awaiting_monitor.run_job(delete_expired_links)

    assert client.get(awaiting_monitor.find_link(VERIFIER)).status_code == expected_status


def test_queued_notice_is_sent_after_a_key_rotation(awaiting_monitor, build_app, settings, inbox):
    new_key = SecretStr(Fernet.generate_key().decode())
    awaiting_monitor.post_confirmation()

    app_with_both_keys = build_app(encryption_keys=[new_key, *settings.encryption_keys])
    run_command(app_with_both_keys, "rotate-encryption-key")
    monitor = MonitorDriver(Device.sign_in(build_app(encryption_keys=[new_key]), PLANNER), inbox)
    monitor.run_jobs()

    assert monitor.get_log() == {"leo": ("email", "sent"), "mia": ("email", "sent")}

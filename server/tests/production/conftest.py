import pytest

from dev.inbox import Inbox
from dev.settings import create_dev_settings
from dev.smtp_sink import SmtpSink, run_smtp_server
from tests.support.processes import run_server_process


@pytest.fixture(scope="session")
def production_environment(database_url, migrated_engine, tmp_path_factory):
    """The required settings. The database and keys are those of `app`, so its tokens work."""
    with run_smtp_server(SmtpSink(Inbox())) as smtp_port:
        settings = create_dev_settings(smtp_port)
        yield {
            "DATABASE_URL": database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "ENCRYPTION_KEYS": settings.encryption_keys[0].get_secret_value(),
            "PUBLIC_URL": "https://heirwell.example.com",
            "MAIL_FROM": "hello@heirwell.example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "FILE_STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("files")),
        }


@pytest.fixture(scope="module")
def gunicorn(production_environment, tmp_path_factory):
    environment = {**production_environment, "WEB_CONCURRENCY": "1"}
    log_path = tmp_path_factory.mktemp("logs") / "gunicorn.log"
    with run_server_process("gunicorn", environment, log_path) as server:
        yield server

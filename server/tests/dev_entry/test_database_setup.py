import pytest

from dev.database import DatabaseSetupError, create_database_if_missing


def test_stopped_postgresql_is_reported_in_one_line(unreachable_database_url):
    with pytest.raises(DatabaseSetupError, match=r"\ACannot connect to PostgreSQL\. Start .*\Z"):
        create_database_if_missing(unreachable_database_url)

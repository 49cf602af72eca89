import getpass

from psycopg2.errors import InsufficientPrivilege
from sqlalchemy import URL, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from heirwell.database import parse_database_url


class DatabaseSetupError(Exception):
    """A prerequisite is missing. The message is one line that names it and its fix."""


def create_database_if_missing(database_url: str) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    try:
        with engine.connect() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if not connection.scalar(query, {"name": url.database}):
                quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
                connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    except DBAPIError as error:
        raise DatabaseSetupError(_describe_failure(error, url)) from error


def _describe_failure(error: DBAPIError, url: URL) -> str:
    role = url.username or getpass.getuser()
    # A failed connection has no SQLSTATE, only libpq's message.
    reason = str(error.orig).splitlines()[0]
    if isinstance(error.orig, InsufficientPrivilege):
        return (
            f'The PostgreSQL role "{role}" may not create databases. '
            f'As a PostgreSQL superuser, run: ALTER ROLE "{role}" CREATEDB;'
        )
    if f'role "{role}" does not exist' in reason:
        return (
            f'The PostgreSQL role "{role}" does not exist. '
            f"Create it: sudo -u postgres createuser --createdb {role}"
        )
    return (
        f"Cannot connect to PostgreSQL. Start version 15 or later, or set DATABASE_URL ({reason})."
    )

from contextlib import contextmanager

from sqlalchemy import event, func, select

from heirwell.database import db
from tests.support.processes import TIMEOUT_SECONDS


def terminate_backend(database, process_id):
    """End one PostgreSQL connection as a restart does, and wait until its locks are released."""
    database.execute(select(func.pg_terminate_backend(process_id, TIMEOUT_SECONDS * 1000)))


@contextmanager
def disconnect_before_commit(database):
    """Terminate the connection of the next transaction that tries to commit."""

    def terminate_session(session):
        terminate_backend(database, session.scalar(select(func.pg_backend_pid())))

    event.listen(db.session, "before_commit", terminate_session, once=True)
    try:
        yield
    finally:
        event.remove(db.session, "before_commit", terminate_session)

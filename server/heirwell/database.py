import enum
from datetime import datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, Connection, DateTime, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.orm import DeclarativeBase, registry

from heirwell.settings import Settings

AUTOCOMMIT_BIND = "autocommit"
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# By default, a query to a host that has stopped responding blocks its job for over two hours.
CONNECTION_TIMEOUTS = {
    "connect_timeout": 10,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Stored as text, so that a new member needs no migration.
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        }
    )


# A route serializes after its commit. Reloading then would read rows that are no longer locked.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy maps a plain postgresql:// URL to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, settings: Settings) -> None:
    engine_options = {
        "url": parse_database_url(settings.database_url),
        "connect_args": CONNECTION_TIMEOUTS,
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_timeout": 10,
    }
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {**engine_options, "pool_size": 10, "max_overflow": 0}
    # NOTIFY is sent while the request still holds its connection, so a shared pool could deadlock.
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND: {**engine_options, "isolation_level": "AUTOCOMMIT", "max_overflow": 0}
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def open_autocommit_connection() -> Connection:
    return db.engines[AUTOCOMMIT_BIND].connect()


def acquire_advisory_lock(name: str) -> None:
    """Serialize the transactions that pass the same `name`, for when no row exists to lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))

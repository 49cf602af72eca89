import click
from flask import Blueprint

from heirwell.database import db
from heirwell.maintenance.cleanup import delete_expired_data
from heirwell.maintenance.key_rotation import reencrypt_files, reencrypt_rows
from heirwell.maintenance.restore import advance_revisions

blueprint = Blueprint("maintenance", __name__, cli_group=None)


@blueprint.cli.command("delete-expired-data")
def run_cleanup() -> None:
    """Delete expired sign-in codes and sessions, and PDFs unreferenced for 30 days."""
    click.echo(f"Files deleted: {delete_expired_data()}")


@blueprint.cli.command("rotate-encryption-key")
def run_key_rotation() -> None:
    """Re-encrypt every row and file with the first of ENCRYPTION_KEYS."""
    click.echo(f"Rows re-encrypted: {reencrypt_rows()}")
    click.echo(f"Files re-encrypted: {reencrypt_files()}")


@blueprint.cli.command("advance-revisions")
def run_revision_advance() -> None:
    """Let devices resume pulling after the database was restored from a backup."""
    advance_revisions()
    db.session.commit()

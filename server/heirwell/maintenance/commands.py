import click
from flask import Blueprint

from heirwell.database import db
from heirwell.maintenance.cleanup import delete_expired_data
from heirwell.maintenance.key_rotation import reencrypt_files, reencrypt_rows
from heirwell.maintenance.restore import advance_revisions, restart_monitors, suspend_unsent_notices

blueprint = Blueprint("maintenance", __name__, cli_group=None)


@blueprint.cli.command("delete-expired-data")
def run_cleanup() -> None:
    """Delete expired sign-in codes, sessions and links, and PDFs unreferenced for 30 days."""
    click.echo(f"Files deleted: {delete_expired_data()}")


@blueprint.cli.command("rotate-encryption-key")
def run_key_rotation() -> None:
    """Re-encrypt every row and file with the first of ENCRYPTION_KEYS."""
    click.echo(f"Rows re-encrypted: {reencrypt_rows()}")
    click.echo(f"Files re-encrypted: {reencrypt_files()}")


@blueprint.cli.command("finish-restore")
def finish_restore() -> None:
    """Prepare a database that was restored from a backup. Run it before any worker starts."""
    advance_revisions()
    restart_monitors()
    notice_ids = suspend_unsent_notices()
    db.session.commit()
    click.echo(f"Notices suspended: {len(notice_ids)}")
    for notice_id in notice_ids:
        click.echo(notice_id)

import click
from flask import Blueprint

from heirwell.database import db
from heirwell.maintenance.cleanup import delete_expired_data
from heirwell.maintenance.key_rotation import reencrypt_data
from heirwell.maintenance.restore import advance_revisions, restart_monitors, suspend_unsent_notices

blueprint = Blueprint("maintenance", __name__, cli_group=None)


@blueprint.cli.command("delete-expired-data")
def run_cleanup() -> None:
    """Delete expired sign-in codes, sessions and links, and PDFs unreferenced for 30 days."""
    click.echo(f"Files deleted: {delete_expired_data()}")


@blueprint.cli.command("rotate-encryption-key")
def run_key_rotation() -> None:
    """Re-encrypt every row and file with the first of ENCRYPTION_KEYS."""
    result = reencrypt_data()
    click.echo(f"Rows and files re-encrypted: {result.success_count}")
    if result.failure_count:
        raise click.ClickException(f"Rows and files that no key decrypts: {result.failure_count}")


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

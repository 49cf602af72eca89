from uuid import UUID

import click
from flask import Blueprint

from heirwell.database import db
from heirwell.maintenance.cleanup import delete_expired_data
from heirwell.maintenance.key_rotation import reencrypt_data
from heirwell.maintenance.restore import advance_revisions, restart_monitors, suspend_unsent_notices
from heirwell.monitoring.state_machine import RUNNING_STATES, Event
from heirwell.monitoring.store import lock_monitor
from heirwell.monitoring.transitions import end_round
from heirwell.services import get_services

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


@blueprint.cli.command("disable-monitor")
@click.argument("user_id", type=click.UUID)
def disable_monitor(user_id: UUID) -> None:
    """Turn off a running monitor, such as one whose trigger is missing from a restored backup."""
    monitor = lock_monitor(user_id)
    if monitor.state not in RUNNING_STATES:
        raise click.ClickException(f"No running monitor has user_id={user_id}")
    end_round(monitor, Event.DISABLE, get_services().clock())
    db.session.commit()

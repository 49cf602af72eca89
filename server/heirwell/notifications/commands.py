import click
from flask import Blueprint

from heirwell.database import db
from heirwell.notifications.outbox import requeue_failed_messages
from heirwell.services import get_services

blueprint = Blueprint("outbox", __name__, cli_group=None)


@blueprint.cli.command("requeue-failed-messages")
def run_requeue() -> None:
    """Queue every failed message again, with three new retries."""
    message_count = requeue_failed_messages(get_services().clock())
    db.session.commit()
    click.echo(f"Messages requeued: {message_count}")

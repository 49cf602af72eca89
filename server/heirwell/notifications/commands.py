from uuid import UUID

import click
from flask import Blueprint

from heirwell.database import db
from heirwell.notifications.models import MessageStatus
from heirwell.notifications.outbox import finalize_failed_message, requeue_failed_messages
from heirwell.services import get_services

blueprint = Blueprint("outbox", __name__, cli_group=None)


@blueprint.cli.command("requeue-failed-messages")
def run_requeue() -> None:
    """Queue every failed message again, with three new retries."""
    message_count = requeue_failed_messages(get_services().clock())
    db.session.commit()
    click.echo(f"Messages requeued: {message_count}")


@blueprint.cli.command("set-message-status")
@click.argument("message_id", type=click.UUID)
@click.argument("status", type=click.Choice(["sent", "cancelled"]))
def set_message_status(message_id: UUID, status: str) -> None:
    """Record that a failed message was sent or cancelled, so that it is never requeued."""
    if not finalize_failed_message(message_id, MessageStatus(status)):
        raise click.ClickException(f"No failed message has id={message_id}")
    db.session.commit()

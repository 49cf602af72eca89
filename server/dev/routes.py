from datetime import timedelta
from email.message import EmailMessage
from typing import cast

from flask import Blueprint, abort, current_app, redirect, request, url_for
from marshmallow import fields, validate
from werkzeug import Response

from dev.inbox import Inbox
from dev.monitors import skip_grace_reminders, summarize_monitors
from dev.sample_planner import create_sample_planner
from dev.stand_ins import AdjustableClock, MemoryMailbox
from heirwell.api import ArgumentsParser
from heirwell.clock import format_timestamp
from heirwell.database import db
from heirwell.pages import render_page
from heirwell.schemas import CamelCaseSchema, EmailAddress, Text
from heirwell.services import get_services
from heirwell.worker.jobs import run_all_jobs

MAX_ADVANCE = timedelta(days=3650)

blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")
parser = ArgumentsParser()


class ClockSchema(CamelCaseSchema):
    advance_seconds = fields.TimeDelta(
        required=True, validate=validate.Range(timedelta(), MAX_ADVANCE)
    )


class ReplySchema(CamelCaseSchema):
    sender = EmailAddress(required=True)
    text = Text(required=True)


@blueprint.get("")
def show_console() -> Response:
    services = get_services()
    return render_page(
        "console.html",
        now=services.clock(),
        monitors=summarize_monitors(),
        messages=_get_inbox().messages,
        can_reply=isinstance(services.reply_mailbox, MemoryMailbox),
    )


@blueprint.get("/messages")
def list_messages() -> list[dict[str, str]]:
    return [
        {"channel": item.channel, "to": item.to, "subject": item.subject, "text": item.text}
        for item in _get_inbox().messages
    ]


@blueprint.get("/messages/<int:index>")
def show_message_html(index: int) -> str:
    messages = _get_inbox().messages
    html = messages[index].html if index < len(messages) else None
    return html or abort(404)


@blueprint.post("/clock")
def advance_clock() -> dict[str, str] | Response:
    """Move the monitoring clock and run each job once. Takes JSON or the console's form."""
    arguments = parser.parse(ClockSchema(), request, location="json" if request.is_json else "form")
    clock = cast(AdjustableClock, get_services().clock)
    skip_grace_reminders(until=clock() + arguments["advance_seconds"])
    db.session.commit()
    clock.advance_time(arguments["advance_seconds"])
    run_all_jobs(current_app)
    return {"currentTime": format_timestamp(clock())} if request.is_json else _redirect_to_console()


@blueprint.post("/sample-planner")
def add_sample_planner() -> Response:
    create_sample_planner()
    run_all_jobs(current_app)
    return _redirect_to_console()


@blueprint.post("/replies")
def send_reply() -> Response:
    arguments = parser.parse(ReplySchema(), request, location="form")
    mailbox = get_services().reply_mailbox
    if not isinstance(mailbox, MemoryMailbox):
        abort(404)
    reply = EmailMessage()
    reply["From"] = arguments["sender"]
    reply.set_content(arguments["text"])
    mailbox.messages.append(reply.as_bytes())
    run_all_jobs(current_app)
    return _redirect_to_console()


def _get_inbox() -> Inbox:
    inbox: Inbox = current_app.extensions["inbox"]
    return inbox


def _redirect_to_console() -> Response:
    return redirect(url_for("dev.show_console"), 303)

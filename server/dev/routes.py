from flask import Blueprint, abort, current_app, render_template

from dev.inbox import Inbox

blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")


def _get_inbox() -> Inbox:
    inbox: Inbox = current_app.extensions["inbox"]
    return inbox


@blueprint.get("")
def show_inbox() -> str:
    return render_template("inbox.html", messages=_get_inbox().messages)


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

"""The web pages behind the links. GET and HEAD change nothing, because mail scanners open links."""

from typing import Any

from flask import Blueprint, Response, abort, request
from werkzeug.exceptions import HTTPException

from heirwell.database import db
from heirwell.error_handlers import report_unexpected_exception
from heirwell.monitoring.answers import record_answer, record_link_check_in
from heirwell.monitoring.links import LinkStatus, LockedLink, lock_link
from heirwell.monitoring.models import LinkKind, VerifierResponse
from heirwell.monitoring.notices import find_notice
from heirwell.monitoring.planners import load_planner
from heirwell.monitoring.texts.beneficiary import compose_notice
from heirwell.pages import render_page

CONFIRMATION_WORD = "CONFIRM"

blueprint = Blueprint("monitoring_pages", __name__, template_folder="templates")


@blueprint.route(f"/{LinkKind.VERIFY}/<token>", methods=["GET", "POST"])
def serve_verification(token: str) -> Response:
    locked_link = lock_link(LinkKind.VERIFY, token) or abort(404)
    if locked_link.status is not LinkStatus.OPEN:
        return _render_link_page(f"verify/{locked_link.status}", locked_link, 410)
    if request.method != "POST":
        return _render_link_page("verify/open", locked_link, has_error=False)

    response = _parse_response()
    if response is None:
        return _render_link_page("verify/open", locked_link, 422, has_error=True)
    record_answer(locked_link, response)
    return _commit_and_render_page(f"verify/{response}", locked_link)


@blueprint.route(f"/{LinkKind.CHECK_IN}/<token>", methods=["GET", "POST"])
def serve_check_in(token: str) -> Response:
    locked_link = lock_link(LinkKind.CHECK_IN, token) or abort(404)
    if locked_link.status is not LinkStatus.OPEN:
        return _render_link_page(f"check_in/{locked_link.status}", locked_link, 410)
    # A scanner's empty POST would otherwise keep checking in for a planner who has died.
    if request.method != "POST" or request.form.get("response") != "ok":
        return _render_link_page("check_in/open", locked_link)

    record_link_check_in(locked_link)
    return _commit_and_render_page("check_in/done", locked_link)


@blueprint.get(f"/{LinkKind.NOTICE}/<token>")
def serve_notice(token: str) -> Response:
    notice = find_notice(token) or abort(404)
    return render_page("monitoring/notice.html", content=compose_notice(notice, request.url))


@blueprint.errorhandler(HTTPException)
def render_http_error(error: HTTPException) -> Response:
    template_name = "not_found" if error.code == 404 else "error"
    return render_page(f"monitoring/{template_name}.html", error.code or 400)


@blueprint.errorhandler(Exception)
def render_unexpected_error(error: Exception) -> Response:
    return render_page("monitoring/error.html", report_unexpected_exception(error).status)


def _parse_response() -> VerifierResponse | None:
    response = request.form.get("response")
    if response == VerifierResponse.DENIED:
        return VerifierResponse.DENIED
    typed_word = request.form.get("confirmationText", "").strip().upper()
    if response == VerifierResponse.CONFIRMED_DECEASED and typed_word == CONFIRMATION_WORD:
        return VerifierResponse.CONFIRMED_DECEASED
    return None


def _render_link_page(
    name: str, locked_link: LockedLink, status: int = 200, **context: Any
) -> Response:
    return render_page(
        f"monitoring/{name}.html",
        status,
        planner_name=load_planner(locked_link.monitor.user_id).name,
        interval_days=locked_link.monitor.interval_days,
        **context,
    )


def _commit_and_render_page(name: str, locked_link: LockedLink) -> Response:
    page = _render_link_page(name, locked_link)
    db.session.commit()
    return page

from typing import Any

from heirwell.api import ApiBlueprint
from heirwell.auth.sessions import get_current_user_id, require_session
from heirwell.database import db
from heirwell.monitoring import service
from heirwell.monitoring.schemas import (
    MonitorSchema,
    MonitorSettingsSchema,
    NoticePreviewListSchema,
)

blueprint = ApiBlueprint("monitoring", __name__)


@blueprint.get("/monitor")
@require_session
@blueprint.response(200, MonitorSchema)
def get_monitor() -> dict[str, Any]:
    """Return the monitor, which is off with default settings until the first save."""
    return service.describe_monitor(get_current_user_id())


@blueprint.put("/monitor")
@require_session
@blueprint.arguments(MonitorSettingsSchema)
@blueprint.response(200, MonitorSchema)
def put_monitor(settings: dict[str, Any]) -> dict[str, Any]:
    """Replace the settings. With `enabled`, the save also counts as a check-in."""
    service.save_settings(get_current_user_id(), **settings)
    return _describe_monitor_and_commit()


@blueprint.post("/monitor/check-in")
@require_session
@blueprint.response(200, MonitorSchema)
def post_check_in() -> dict[str, Any]:
    """Return the monitor to active, void its open links and cancel its unsent requests."""
    service.record_check_in(get_current_user_id())
    return _describe_monitor_and_commit()


@blueprint.get("/monitor/notices")
@require_session
@blueprint.response(200, NoticePreviewListSchema)
def list_notices() -> dict[str, Any]:
    """Return what each beneficiary would be told today, or why they would not be told."""
    return {"notices": service.list_notice_previews(get_current_user_id())}


@blueprint.delete("/monitor/notices")
@require_session
@blueprint.response(200, MonitorSchema)
def cancel_notices() -> dict[str, Any]:
    """Cancel the queued and failed notices of a triggered monitor."""
    service.cancel_unsent_notices(get_current_user_id())
    return _describe_monitor_and_commit()


def _describe_monitor_and_commit() -> dict[str, Any]:
    description = service.describe_monitor(get_current_user_id())
    db.session.commit()
    return description

from typing import Any

from flask.blueprints import BlueprintSetupState

from heirwell.api import ApiBlueprint
from heirwell.auth.sessions import get_current_user_id, require_session
from heirwell.database import db
from heirwell.records import service
from heirwell.records.changes import Change, ChangePage, RecordKey
from heirwell.records.schemas import (
    DATA_COMPONENTS,
    ChangePageSchema,
    ChangeSchema,
    PullQuerySchema,
    RecordPathSchema,
    RecordSaveSchema,
    RecordStampSchema,
)

blueprint = ApiBlueprint("records", __name__)


@blueprint.record_once
def register_data_components(state: BlueprintSetupState) -> None:
    for name, schema in DATA_COMPONENTS.items():
        state.app.extensions["api"].spec.components.schema(name, schema=schema)


@blueprint.get("/records")
@require_session
@blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChangePageSchema)
def list_changes(since_revision: int) -> ChangePage:
    """List one page of the changes after a revision, in revision order."""
    return service.list_changes(get_current_user_id(), since_revision)


@blueprint.put("/records/<type>/<id>")
@require_session
@blueprint.arguments(RecordPathSchema(), location="path")
@blueprint.arguments(RecordSaveSchema())
@blueprint.response(200, ChangeSchema)
def save_record(path: dict[str, Any], body: dict[str, Any], **_: str) -> Change:
    """Save a record and return the winning change. The latest updatedAt wins."""
    change = service.save_record(RecordKey(get_current_user_id(), **path), **body)
    db.session.commit()
    return change


@blueprint.delete("/records/<type>/<id>")
@require_session
@blueprint.arguments(RecordPathSchema(), location="path")
@blueprint.arguments(RecordStampSchema(), location="query")
@blueprint.response(200, ChangeSchema)
def delete_record(path: dict[str, Any], query: dict[str, Any], **_: str) -> Change:
    """Delete a record permanently and return its tombstone."""
    change = service.delete_record(RecordKey(get_current_user_id(), **path), **query)
    db.session.commit()
    return change

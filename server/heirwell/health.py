from typing import Any

from marshmallow import fields

from heirwell.api import ApiBlueprint
from heirwell.notifications.outbox import count_failed_messages, count_retrying_messages
from heirwell.schemas import CamelCaseSchema, Timestamp
from heirwell.worker.runs import load_last_run_times

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)
    worker_last_run = fields.Dict(
        values=Timestamp(allow_none=True),
        required=True,
        metadata={"description": "When each job last finished without an error, by job name."},
    )
    retrying_message_count = fields.Integer(required=True)
    failed_message_count = fields.Integer(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, Any]:
    """Answer 200 while the database answers."""
    return {
        "status": "ok",
        "worker_last_run": load_last_run_times(),
        "retrying_message_count": count_retrying_messages(),
        "failed_message_count": count_failed_messages(),
    }

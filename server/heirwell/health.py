from typing import Any

from marshmallow import fields
from sqlalchemy import select

from heirwell.api import ApiBlueprint
from heirwell.database import db
from heirwell.schemas import CamelCaseSchema

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, Any]:
    """Answer 200 while the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}

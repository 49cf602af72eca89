from typing import Any

from marshmallow import fields, validate

from heirwell.api import ApiBlueprint
from heirwell.auth.sessions import get_current_user_id, require_session
from heirwell.database import db
from heirwell.entitlements import service
from heirwell.schemas import CamelCaseSchema, Text, Timestamp

PRODUCT_IDS = ["complete_plan"]
MAX_RECEIPT_LENGTH = 100_000

blueprint = ApiBlueprint("entitlements", __name__)


class ReceiptSchema(CamelCaseSchema):
    product_id = fields.String(required=True, validate=validate.OneOf(PRODUCT_IDS))
    receipt = Text(min_length=1, max_length=MAX_RECEIPT_LENGTH, required=True)


class EntitlementSchema(CamelCaseSchema):
    product_id = fields.String(required=True)
    active = fields.Boolean(required=True)
    expires_at = Timestamp(required=True, allow_none=True)


class EntitlementListSchema(CamelCaseSchema):
    entitlements = fields.List(fields.Nested(EntitlementSchema), required=True)


@blueprint.get("/entitlements")
@require_session
@blueprint.response(200, EntitlementListSchema)
def list_entitlements() -> dict[str, Any]:
    """List the user's entitlements, expired ones included."""
    return {"entitlements": service.list_entitlements(get_current_user_id())}


@blueprint.post("/entitlements")
@require_session
@blueprint.arguments(ReceiptSchema, as_kwargs=True)
@blueprint.response(200, EntitlementListSchema)
def redeem_receipt(product_id: str, receipt: str) -> dict[str, Any]:
    """Record an entitlement if the receipt verifier accepts the receipt."""
    entitlements = service.redeem_receipt(get_current_user_id(), product_id, receipt)
    db.session.commit()
    return {"entitlements": entitlements}

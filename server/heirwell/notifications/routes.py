from heirwell.api import ApiBlueprint
from heirwell.auth.sessions import get_session_claims, require_session
from heirwell.database import db
from heirwell.notifications.devices import register_device
from heirwell.notifications.models import PushPermission
from heirwell.schemas import CamelCaseSchema, EnumValue, Identifier, Text

# Keeps a token of four-byte characters within the size limit of an index entry.
MAX_PUSH_TOKEN_LENGTH = 512

blueprint = ApiBlueprint("devices", __name__, template_folder="templates")


class DevicePathSchema(CamelCaseSchema):
    id = Identifier(required=True)


class DeviceSchema(CamelCaseSchema):
    push_token = Text(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH, load_default=None)
    push_permission = EnumValue(PushPermission, required=True)


@blueprint.put("/devices/<id>")
@require_session
@blueprint.arguments(DevicePathSchema, location="path", as_kwargs=True)
@blueprint.arguments(DeviceSchema, as_kwargs=True)
@blueprint.response(204)
def put_device(push_token: str | None, push_permission: PushPermission, **path: str) -> None:
    """Register this device for reminders, until the session of this request ends."""
    register_device(get_session_claims(), path["id"], push_token, push_permission)
    db.session.commit()

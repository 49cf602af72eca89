from marshmallow import fields

from heirwell.account import service
from heirwell.api import ApiBlueprint
from heirwell.auth.models import User
from heirwell.auth.routes import require_mailed_code
from heirwell.auth.schemas import CodeVerificationSchema, UserSchema
from heirwell.auth.sessions import get_current_user_id, require_session
from heirwell.auth.users import load_locked_user
from heirwell.database import db
from heirwell.schemas import CamelCaseSchema

blueprint = ApiBlueprint("account", __name__)


class AccountSchema(CamelCaseSchema):
    user = fields.Nested(UserSchema, required=True)


@blueprint.get("/account")
@require_session
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, User]:
    """Return the signed-in user."""
    return {"user": load_locked_user(get_current_user_id())}


@blueprint.put("/account/email")
@require_session
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, AccountSchema)
@require_mailed_code
def change_email(email: str) -> dict[str, User]:
    """Set the account's address, proven by a code from POST /auth/email/request."""
    user = service.change_email(get_current_user_id(), email)
    db.session.commit()
    return {"user": user}


@blueprint.delete("/account")
@require_session
@blueprint.response(204)
def delete_account() -> None:
    """Remove every row and file of the account. Its sessions get 410 from then on."""
    service.delete_account(get_current_user_id())
    db.session.commit()

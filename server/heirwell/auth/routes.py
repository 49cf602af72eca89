from flask import request

from heirwell.api import ApiBlueprint
from heirwell.auth.codes import send_code
from heirwell.auth.providers import AuthProvider
from heirwell.auth.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    ProviderTokenSchema,
    SessionSchema,
)
from heirwell.auth.sessions import get_session_claims, require_session, revoke_session
from heirwell.auth.sign_in import SignInResult, sign_in_with_code, sign_in_with_provider
from heirwell.database import db

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


@blueprint.post("/email/request")
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str) -> None:
    """Mail a six-digit code. The response is the same for known and unknown addresses."""
    send_code(email, str(request.remote_addr))


@blueprint.post("/email/verify")
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def verify_code(email: str, code: str) -> SignInResult:
    """Exchange a mailed code for a session, creating the account on first use."""
    result = sign_in_with_code(email, code)
    db.session.commit()
    return result


@blueprint.post("/oauth")
@blueprint.doc(security=[])
@blueprint.arguments(ProviderTokenSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def verify_provider_token(provider: str, token: str, nonce: str | None) -> SignInResult:
    """Exchange a Google ID token or a Facebook access token for a session."""
    result = sign_in_with_provider(AuthProvider(provider), token, nonce)
    db.session.commit()
    return result


@blueprint.delete("/session")
@require_session
@blueprint.response(204)
def delete_session() -> None:
    """Revoke the session token of this request."""
    revoke_session(get_session_claims().session_id)
    db.session.commit()

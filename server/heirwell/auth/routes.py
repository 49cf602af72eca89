import logging
from collections.abc import Callable
from functools import wraps
from typing import TypeVar

from flask import request

from heirwell.api import ApiBlueprint
from heirwell.auth.codes import consume_code, issue_code
from heirwell.auth.providers import AuthProvider
from heirwell.auth.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    ProviderTokenSchema,
    SessionSchema,
)
from heirwell.auth.sessions import get_session_claims, require_session, revoke_session
from heirwell.auth.sign_in import SignInResult, sign_in_with_email, sign_in_with_provider
from heirwell.database import db
from heirwell.errors import ApiError, ErrorCode
from heirwell.mail import MailError, TransientMailError
from heirwell.services import get_services

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


def require_mailed_code(view: Callable[[str], Result]) -> Callable[[str, str], Result]:
    """Consume the `code` argument, and call `view` with the `email` that it proves."""

    @wraps(view)
    def verify_request(email: str, code: str) -> Result:
        if not consume_code(email, code):
            # The attempt must count although the request fails.
            db.session.commit()
            raise ApiError(ErrorCode.CODE_INVALID)
        return view(email)

    return verify_request


@blueprint.post("/email/request")
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str) -> None:
    """Mail a six-digit code. The response is the same for known and unknown addresses."""
    issued_code = issue_code(email, str(request.remote_addr))
    # Committed first, so that a slow mail server holds no lock and no database connection.
    db.session.commit()
    try:
        with get_services().mail_sender.open_connection() as connection:
            connection.send_mail(issued_code.mail)
    except MailError as error:
        logger.exception("Sending a sign-in code failed")
        if isinstance(error, TransientMailError):
            # Retries during an outage must not count toward the hourly limit.
            db.session.delete(issued_code.row)
            db.session.commit()
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from error


@blueprint.post("/email/verify")
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
@require_mailed_code
def verify_code(email: str) -> SignInResult:
    """Exchange a mailed code for a session, creating the account on first use."""
    result = sign_in_with_email(email)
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

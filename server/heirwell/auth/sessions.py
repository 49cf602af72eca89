from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import cache, wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

import jwt
from flask import g, request
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update

from heirwell.auth.models import User, UserSession
from heirwell.auth.users import is_account_deleted
from heirwell.clock import get_current_time
from heirwell.database import db, open_autocommit_connection
from heirwell.errors import ApiError, ErrorCode
from heirwell.live_updates.signals import announce_revocation
from heirwell.settings import get_settings

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=180)
# Recording every use would add a write to every request.
LAST_USE_RESOLUTION = timedelta(hours=1)

SELECT_LAST_USE = select(UserSession.last_used_at).where(UserSession.id == bindparam("session_id"))

Params = ParamSpec("Params")
Result = TypeVar("Result")


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    user_id: UUID


def create_session_token(user: User) -> str:
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    # The token has no `exp`, because the session's row holds an expiry that moves with each use.
    payload = {"sub": str(user.id), "jti": str(session.id)}
    return jwt.encode(payload, _load_signing_key(get_settings().secret_key), TOKEN_ALGORITHM)


def authenticate_token(token: object) -> SessionClaims:
    """Return the claims of a live session, or raise a 401 or a 410."""
    claims = _decode_token(token)
    if _renew_session(claims.session_id):
        return claims
    is_deleted = is_account_deleted(claims.user_id)
    raise ApiError(ErrorCode.ACCOUNT_DELETED if is_deleted else ErrorCode.UNAUTHORIZED)


def _renew_session(session_id: UUID) -> bool:
    """Restart the session's idle timeout. Return False when it is revoked or expired."""
    now = get_current_time()
    # Outside the request's transaction, so that a slow upload holds no database connection.
    with open_autocommit_connection() as connection:
        last_used_at = connection.scalar(SELECT_LAST_USE, {"session_id": session_id})
        if last_used_at is None or now - last_used_at > SESSION_IDLE_TIMEOUT:
            return False
        if now - last_used_at > LAST_USE_RESOLUTION:
            connection.execute(update(UserSession).filter_by(id=session_id), {"last_used_at": now})
    return True


def _decode_token(token: object) -> SessionClaims:
    if not isinstance(token, str):
        raise ApiError(ErrorCode.UNAUTHORIZED)
    key = _load_signing_key(get_settings().secret_key)
    try:
        payload = jwt.decode(token, key, [TOKEN_ALGORITHM], {"require": ["sub", "jti"]})
        return SessionClaims(session_id=UUID(payload["jti"]), user_id=UUID(payload["sub"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED) from error


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def require_session(view: Callable[Params, Result]) -> Callable[Params, Result]:
    """Authenticate the Bearer token. Apply above `arguments`, so that it precedes validation."""

    @wraps(view)
    def authenticate_request(*args: Params.args, **kwargs: Params.kwargs) -> Result:
        header = request.authorization
        g.session_claims = authenticate_token(
            header.token if header and header.type == "bearer" else None
        )
        return view(*args, **kwargs)

    return authenticate_request


def get_session_claims() -> SessionClaims:
    claims: SessionClaims = g.session_claims
    return claims


def get_current_user_id() -> UUID:
    return get_session_claims().user_id


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).filter_by(id=session_id))
    announce_revocation(session_id)


def delete_expired_sessions() -> None:
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(UserSession.last_used_at < cutoff))

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from heirwell.auth.sessions import SessionClaims
from heirwell.auth.users import lock_user
from heirwell.database import db
from heirwell.notifications.models import Device, PushPermission

ACCEPTS_PUSH = (Device.push_permission == PushPermission.GRANTED) & Device.push_token.is_not(None)


def register_device(
    claims: SessionClaims, device_id: str, push_token: str | None, push_permission: PushPermission
) -> None:
    lock_user(claims.user_id)
    # One device per session, which bounds the number of pushes for a reminder.
    db.session.execute(delete(Device).filter_by(session_id=claims.session_id))
    if push_token:
        # A phone that signed out offline still has a live session for its previous user.
        db.session.execute(delete(Device).filter_by(push_token=push_token))
    db.session.merge(
        Device(
            user_id=claims.user_id,
            id=device_id,
            session_id=claims.session_id,
            push_token=push_token,
            push_permission=push_permission,
        )
    )


def list_push_tokens(user_id: UUID) -> Sequence[str]:
    query = select(Device.push_token).where(Device.user_id == user_id, ACCEPTS_PUSH)
    return [str(push_token) for push_token in db.session.scalars(query)]

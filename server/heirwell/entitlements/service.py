from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from heirwell.auth.users import lock_user
from heirwell.database import db
from heirwell.entitlements.models import Entitlement
from heirwell.errors import ApiError, ErrorCode
from heirwell.live_updates.signals import announce_account_change
from heirwell.services import get_services


def list_entitlements(user_id: UUID) -> Sequence[Entitlement]:
    return db.session.scalars(select(Entitlement).filter_by(user_id=user_id)).all()


def redeem_receipt(user_id: UUID, product_id: str, receipt: str) -> Sequence[Entitlement]:
    """Record the purchase that `receipt` proves, and return all of the user's entitlements."""
    purchase = get_services().receipt_verifier.verify_receipt(user_id, product_id, receipt)
    if purchase is None:
        raise ApiError(ErrorCode.RECEIPT_REJECTED)

    lock_user(user_id)
    db.session.merge(
        Entitlement(user_id=user_id, product_id=product_id, expires_at=purchase.expires_at)
    )
    announce_account_change(user_id)
    return list_entitlements(user_id)

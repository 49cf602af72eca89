from uuid import UUID

from heirwell.auth.codes import delete_codes
from heirwell.auth.models import User
from heirwell.auth.users import delete_user, find_user_by_email, load_locked_user
from heirwell.errors import ApiError, ErrorCode
from heirwell.live_updates.signals import announce_account_change
from heirwell.services import get_services


def change_email(user_id: UUID, verified_email: str) -> User:
    owner = find_user_by_email(verified_email)
    if owner is not None and owner.id != user_id:
        raise ApiError(ErrorCode.EMAIL_TAKEN)

    user = load_locked_user(user_id)
    user.email = verified_email
    user.suggested_email = None
    announce_account_change(user_id)
    return user


def delete_account(user_id: UUID) -> None:
    user = load_locked_user(user_id)
    if user.email:
        delete_codes(user.email)
    delete_user(user)
    # Before the commit: if the storage fails, the account remains and the user can retry.
    get_services().file_storage.delete_user_files(user_id)
    announce_account_change(user_id)

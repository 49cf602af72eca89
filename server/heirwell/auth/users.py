from uuid import UUID

from sqlalchemy import bindparam, select

from heirwell.auth.models import DeletedAccount, ProviderIdentity, User
from heirwell.auth.providers import AuthProvider, ProviderProfile
from heirwell.database import acquire_advisory_lock, db
from heirwell.encryption import compute_keyed_hash
from heirwell.errors import ApiError, ErrorCode

# FOR NO KEY UPDATE, which does not block inserts of rows that refer to the user.
LOCK_USER = select(1).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


def lock_user_if_present(user_id: UUID) -> bool:
    """Serialize work on the user's data until the transaction ends. Return whether they exist."""
    return db.session.connection().scalar(LOCK_USER, {"user_id": user_id}) is not None


def lock_user(user_id: UUID) -> None:
    """Lock the user of a request, or raise a 410 if a concurrent request has deleted them."""
    if not lock_user_if_present(user_id):
        raise ApiError(ErrorCode.ACCOUNT_DELETED)


def load_locked_user(user_id: UUID) -> User:
    lock_user(user_id)
    return db.session.get_one(User, user_id)


def find_user_by_email(email: str) -> User | None:
    """Return the owner of `email`. No other transaction can claim it until this one ends."""
    acquire_advisory_lock(f"user_email:{email}")
    return db.session.scalar(select(User).filter_by(email=email))


def find_or_create_email_user(email: str, provider: AuthProvider) -> User:
    user = find_user_by_email(email) or User(auth_provider=provider, email=email)
    db.session.add(user)
    return user


def find_or_create_provider_user(provider: AuthProvider, profile: ProviderProfile) -> User:
    acquire_advisory_lock(f"provider_identity:{provider}:{profile.subject}")
    if identity := db.session.get(ProviderIdentity, (provider, profile.subject)):
        return identity.user

    if profile.verified_email:
        user = find_or_create_email_user(profile.verified_email, provider)
    else:
        user = User(auth_provider=provider, suggested_email=profile.suggested_email)
    db.session.add(ProviderIdentity(provider=provider, subject=profile.subject, user=user))
    return user


def delete_user(user: User) -> None:
    db.session.add(DeletedAccount(user_id_hash=_hash_user_id(user.id)))
    db.session.delete(user)
    db.session.flush()


def is_account_deleted(user_id: UUID) -> bool:
    return db.session.get(DeletedAccount, _hash_user_id(user_id)) is not None


def _hash_user_id(user_id: UUID) -> str:
    return compute_keyed_hash("deleted_user", str(user_id))

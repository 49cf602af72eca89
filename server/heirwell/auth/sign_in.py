import logging
from dataclasses import dataclass

from heirwell.auth.models import User
from heirwell.auth.providers import AuthProvider, ProviderUnavailableError, TokenRejectedError
from heirwell.auth.sessions import create_session_token
from heirwell.auth.users import find_or_create_email_user, find_or_create_provider_user
from heirwell.errors import ApiError, ErrorCode
from heirwell.services import get_services

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def sign_in_with_email(verified_email: str) -> SignInResult:
    user = find_or_create_email_user(verified_email, AuthProvider.EMAIL)
    return SignInResult(create_session_token(user), user)


def sign_in_with_provider(provider: AuthProvider, token: str, nonce: str | None) -> SignInResult:
    verifier = get_services().token_verifiers.get(provider)
    if verifier is None:
        raise ApiError(ErrorCode.PROVIDER_NOT_CONFIGURED)
    try:
        profile = verifier.verify_token(token, nonce)
    except TokenRejectedError as error:
        raise ApiError(ErrorCode.TOKEN_REJECTED) from error
    except ProviderUnavailableError as error:
        logger.exception("Token verification failed: provider=%s", provider)
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE) from error
    user = find_or_create_provider_user(provider, profile)
    return SignInResult(create_session_token(user), user)

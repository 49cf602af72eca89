"""Mailed six-digit codes, which prove that the user reads an address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from flask import render_template
from sqlalchemy import ColumnElement, delete, func, select

from heirwell.auth.models import SignInCode
from heirwell.clock import get_current_time
from heirwell.database import acquire_advisory_lock, db
from heirwell.encryption import compute_keyed_hash
from heirwell.errors import ApiError, ErrorCode
from heirwell.mail import Mail
from heirwell.settings import get_settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
HOURLY_CODES_PER_EMAIL = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class IssuedCode:
    row: SignInCode
    mail: Mail


def issue_code(email: str, client_address: str) -> IssuedCode:
    """Store a code that replaces the earlier ones for `email`, and build its message."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = SignInCode(
        email_hash=_hash_email(email),
        client_hash=compute_keyed_hash("client", client_address),
        code_hash=_hash_code(email, code),
        remaining_attempts=MAX_ATTEMPTS,
    )
    _enforce_rate_limits(stored_code)
    db.session.add(stored_code)
    return IssuedCode(stored_code, _build_mail(email, code))


def consume_code(email: str, code: str) -> bool:
    """Invalidate the newest code for `email`. A wrong `code` costs an attempt and returns False."""
    newest_first = select(SignInCode).order_by(SignInCode.id.desc())
    stored_code = db.session.scalar(
        newest_first.filter_by(email_hash=_hash_email(email)).limit(1).with_for_update()
    )
    cutoff = get_current_time() - timedelta(minutes=CODE_LIFETIME_MINUTES)
    if not stored_code or stored_code.remaining_attempts == 0 or stored_code.created_at < cutoff:
        raise ApiError(ErrorCode.CODE_EXPIRED)

    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.remaining_attempts -= 1
        return False
    stored_code.remaining_attempts = 0
    return True


def delete_codes(email: str) -> None:
    db.session.execute(delete(SignInCode).filter_by(email_hash=_hash_email(email)))


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(~_build_window_condition()))


def _enforce_rate_limits(new_code: SignInCode) -> None:
    limits = [
        (SignInCode.email_hash, new_code.email_hash, HOURLY_CODES_PER_EMAIL),
        (SignInCode.client_hash, new_code.client_hash, get_settings().hourly_codes_per_client),
    ]
    for column, value, max_count in limits:
        acquire_advisory_lock(value)
        count_query = select(func.count()).where(column == value, _build_window_condition())
        if db.session.scalars(count_query).one() >= max_count:
            raise ApiError(ErrorCode.RATE_LIMITED)


def _build_window_condition() -> ColumnElement[bool]:
    return SignInCode.created_at > get_current_time() - RATE_LIMIT_WINDOW


def _build_mail(email: str, code: str) -> Mail:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    return Mail(
        recipient=email,
        subject=f"{code} is your Heirwell code",
        text=render_template("auth/code_email.txt", **context),
        html=render_template("auth/code_email.html", **context),
    )


def _hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def _hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("code", f"{email}:{code}")

from typing import Any

from marshmallow import fields, validate

from heirwell.auth.providers import AuthProvider
from heirwell.schemas import CamelCaseSchema, EmailAddress, EnumValue, FullMatch, Text, Timestamp


class SixDigitCode(fields.String):
    """Loads a code without the whitespace that pasting adds."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=FullMatch(r"^[0-9]{6}$", "Must be six digits."), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return "".join(super()._deserialize(value, *args, **kwargs).split())


class CodeRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = SixDigitCode(required=True)


class ProviderTokenSchema(CamelCaseSchema):
    provider = fields.String(
        required=True, validate=validate.OneOf([AuthProvider.GOOGLE, AuthProvider.FACEBOOK])
    )
    token = Text(min_length=1, max_length=8192, required=True)
    nonce = Text(load_default=None)


class UserSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    auth_provider = EnumValue(AuthProvider, required=True)
    email = fields.String(required=True, allow_none=True)
    suggested_email = fields.String(required=True, allow_none=True)
    created_at = Timestamp(required=True)


class SessionSchema(CamelCaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)

"""The base schema and the field types that several features share."""

import re
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate
from pydantic.alias_generators import to_camel

from heirwell.clock import format_timestamp, truncate_to_milliseconds

MAX_NAME_LENGTH = 80
MAX_TEXT_LENGTH = 2000
MAX_EMAIL_LENGTH = 254

# Contact details are checked for syntax only. A stricter rule than the app's would reject a record
# that is already saved on the device.
EMAIL_PATTERN = r"^[\w'+-]+(\.[\w'+-]+)*@([A-Za-z0-9][A-Za-z0-9-]*\.)+[A-Za-z]{2,}$"
E164_PATTERN = r"^\+[1-9][0-9]{4,18}$"

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel(field_name)


class FullMatch(validate.Regexp):
    """Matches as JavaScript does: ASCII classes, and no trailing newline before `$`."""

    def __init__(self, pattern: str, error: str) -> None:
        super().__init__(pattern, re.ASCII, error=error)

    def __call__(self, value: Any) -> Any:
        if not self.regex.fullmatch(value):
            raise ValidationError(self.error)
        return value


class Text(fields.String):
    def __init__(
        self, min_length: int = 0, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length or None, max=max_length))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return text


class Name(Text):
    def __init__(self, **kwargs: Any) -> None:
        not_blank = validate.Regexp(r"\s*\S", error="Must not be blank.")
        super().__init__(max_length=MAX_NAME_LENGTH, validate=not_blank, **kwargs)


class EmailAddress(Text):
    """Loads an address without surrounding whitespace and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        syntax = FullMatch(EMAIL_PATTERN, "Not a valid e-mail address.")
        super().__init__(max_length=MAX_EMAIL_LENGTH, validate=syntax, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).strip().lower()


class PhoneNumber(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=FullMatch(E164_PATTERN, "Not an E.164 phone number."), **kwargs)


class Identifier(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        syntax = FullMatch(r"^[A-Za-z0-9_-]{1,64}$", "Must be 1 to 64 characters of A-Za-z0-9_-.")
        super().__init__(validate=syntax, **kwargs)


class EnumValue(fields.Enum[Any]):
    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class StrictBoolean(fields.Boolean):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 instant with millisecond precision."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_timestamp(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, *args, **kwargs)
        # A time zone conversion overflows at the ends of datetime's range.
        if not 1900 <= timestamp.year <= 9998:
            raise ValidationError("The year must be from 1900 to 9998.")
        return truncate_to_milliseconds(timestamp.astimezone(UTC))

import math
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields

from heirwell.schemas import FullMatch

MAX_JSON_DEPTH = 32


class DecimalString(fields.String):
    """A non-negative number as text, such as "33.34". It is dumped with two decimals."""

    def __init__(self, max_integer_digits: int, **kwargs: Any) -> None:
        syntax = FullMatch(
            rf"^[0-9]{{1,{max_integer_digits}}}(\.[0-9]{{1,2}})?$",
            f"Must be a decimal string of at most {max_integer_digits} digits and 2 decimals.",
        )
        super().__init__(validate=syntax, **kwargs)

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{Decimal(value):.2f}"


class OpaqueObject(fields.Dict):
    """A JSON object that the server stores and returns without interpreting it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_validate_json_value, **kwargs)


def _validate_json_value(value: Any, depth: int = 0) -> None:
    # A stored value that cannot be serialized again would fail every later pull.
    if depth > MAX_JSON_DEPTH:
        raise ValidationError(f"Must not nest deeper than {MAX_JSON_DEPTH} levels.")
    if isinstance(value, float) and not math.isfinite(value):
        raise ValidationError("Must not contain NaN or an infinite number.")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            _validate_json_value(child, depth + 1)

from typing import Any

from flask import request
from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from heirwell.records.changes import Change
from heirwell.records.data_schemas import DATA_SCHEMAS
from heirwell.records.enums import RecordType
from heirwell.schemas import CamelCaseSchema, EnumValue, Identifier, Timestamp

PROFILE_ID = "profile"
MAX_REVISION = 2**53 - 1

# marshmallow has no union field, so the OpenAPI document refers to these components by name.
DATA_COMPONENTS = {
    type(schema).__name__.removesuffix("Schema"): schema for schema in DATA_SCHEMAS.values()
}


class RecordPathSchema(CamelCaseSchema):
    type = EnumValue(RecordType, required=True)
    id = Identifier(required=True)

    @validates_schema
    def validate_profile_id(self, path: dict[str, Any], **_: Any) -> None:
        if path["type"] is RecordType.PROFILE and path["id"] != PROFILE_ID:
            raise ValidationError(f'The id of the profile must be "{PROFILE_ID}".', "id")


class RecordStampSchema(CamelCaseSchema):
    updated_at = Timestamp(required=True)


class RecordSaveSchema(RecordStampSchema):
    data = fields.Raw(required=True, metadata={"oneOf": [*DATA_COMPONENTS]})

    @post_load
    def load_data(self, body: dict[str, Any], **_: Any) -> dict[str, Any]:
        """Load `data` with the schema of the type in the path, which is validated earlier."""
        path = request.view_args or {}
        try:
            data = DATA_SCHEMAS[path["type"]].load(body["data"])
        except ValidationError as error:
            raise ValidationError({"data": error.messages}) from error
        if path["type"] == RecordType.DOCUMENT and data["type"] != path["id"]:
            raise ValidationError({"data": {"type": ["Must equal the id of the document."]}})
        return {**body, "data": data}


class PullQuerySchema(CamelCaseSchema):
    since_revision = fields.Integer(load_default=0, validate=validate.Range(0, MAX_REVISION))


class ChangeSchema(CamelCaseSchema):
    type = EnumValue(RecordType, required=True)
    id = fields.String(required=True)
    revision = fields.Integer(required=True)
    updated_at = Timestamp(required=True)
    data = fields.Method(
        "dump_data", required=True, metadata={"oneOf": [*DATA_COMPONENTS, {"type": "null"}]}
    )

    def dump_data(self, change: Change) -> Any:
        return None if change.data is None else DATA_SCHEMAS[change.type].dump(change.data)


class ChangePageSchema(CamelCaseSchema):
    changes = fields.List(fields.Nested(ChangeSchema), required=True)
    revision = fields.Integer(required=True)
    has_more = fields.Boolean(required=True)

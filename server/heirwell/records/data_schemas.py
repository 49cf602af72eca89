"""The `data` of each record type. Field names match the columns of the type's table."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates, validates_schema

from heirwell.clock import get_current_time
from heirwell.records.enums import (
    REGIONS,
    AssetType,
    DocumentStatus,
    DocumentType,
    MaritalStatus,
    RecordType,
    Relationship,
    TransferMethod,
)
from heirwell.records.fields import DecimalString, OpaqueObject
from heirwell.schemas import (
    MAX_NAME_LENGTH,
    CamelCaseSchema,
    EmailAddress,
    EnumValue,
    FullMatch,
    Identifier,
    Name,
    PhoneNumber,
    StrictBoolean,
    Text,
    Timestamp,
)

MIN_PLANNER_AGE = 18
MAX_UTC_OFFSET = timedelta(hours=14)
MAX_ALLOCATION_COUNT = 100


class NotificationPreferencesSchema(CamelCaseSchema):
    push = StrictBoolean(required=True)
    email = StrictBoolean(required=True)

    @validates_schema
    def validate_channels(self, preferences: dict[str, bool], **_: Any) -> None:
        if not any(preferences.values()):
            raise ValidationError("At least one of push and email must be true.")


class ProfileDataSchema(CamelCaseSchema):
    legal_name = Name(required=True)
    dob = fields.Date(required=True)
    region = fields.String(required=True, validate=validate.OneOf(REGIONS))
    marital_status = EnumValue(MaritalStatus, required=True)
    biometric_lock = StrictBoolean(load_default=None)
    notification_preferences = fields.Nested(NotificationPreferencesSchema, load_default=None)

    @validates("dob")
    def validate_age(self, dob: date, **_: Any) -> None:
        # The planner's time zone is unknown, so the latest date in any zone applies.
        today = (get_current_time() + MAX_UTC_OFFSET).date()
        if (dob.year + MIN_PLANNER_AGE, dob.month, dob.day) > (today.year, today.month, today.day):
            raise ValidationError(f"The planner must be {MIN_PLANNER_AGE} or older.")


class BeneficiaryDataSchema(CamelCaseSchema):
    full_name = Name(required=True)
    relationship = EnumValue(Relationship, required=True)
    notifiable = StrictBoolean(required=True)
    form_complete = StrictBoolean(required=True)
    email = EmailAddress(load_default=None)
    phone = PhoneNumber(load_default=None)
    dob = fields.Date(load_default=None)
    notes = Text(load_default=None)
    is_deceased = StrictBoolean(load_default=None)

    @validates_schema
    def validate_contact(self, beneficiary: dict[str, Any], **_: Any) -> None:
        if beneficiary["notifiable"] and not (beneficiary["email"] or beneficiary["phone"]):
            raise ValidationError("Requires an e-mail address or a phone number.", "notifiable")


class AllocationSchema(CamelCaseSchema):
    id = Identifier(required=True)
    beneficiary_id = Identifier(required=True)
    percent = DecimalString(max_integer_digits=3, required=True)

    @validates_schema
    def validate_percent(self, allocation: dict[str, Any], **_: Any) -> None:
        if not 0 < Decimal(allocation["percent"]) <= 100:
            raise ValidationError("Must be from 0.01 to 100.", "percent")


class AssetDataSchema(CamelCaseSchema):
    name = Name(required=True)
    type = EnumValue(AssetType, required=True)
    currency = fields.String(
        required=True, validate=FullMatch(r"^[A-Z]{3}$", "Must be three capital letters.")
    )
    transfer_method = EnumValue(TransferMethod, required=True)
    allocations = fields.List(
        fields.Nested(AllocationSchema),
        required=True,
        validate=validate.Length(max=MAX_ALLOCATION_COUNT),
    )
    est_value = DecimalString(max_integer_digits=12, load_default=None)
    institution = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    notes = Text(load_default=None)
    is_primary_home = StrictBoolean(load_default=None)

    @validates_schema
    def validate_allocations(self, asset: dict[str, Any], **_: Any) -> None:
        allocations = asset["allocations"]
        if len({allocation["beneficiary_id"] for allocation in allocations}) < len(allocations):
            raise ValidationError("A beneficiary can hold only one allocation.", "allocations")
        if sum(Decimal(allocation["percent"]) for allocation in allocations) > 100:
            raise ValidationError("Total exceeds 100%.", "allocations")


class DocumentDataSchema(CamelCaseSchema):
    type = EnumValue(DocumentType, required=True)
    answers = OpaqueObject(required=True)
    status = EnumValue(DocumentStatus, required=True)
    template_version = Name(required=True)
    current_step_id = Text(max_length=64, load_default=None)
    generated_at = Timestamp(load_default=None)
    pdf_file_key = Identifier(load_default=None)
    input_snapshot = OpaqueObject(load_default=None)


class SignedCopyDataSchema(CamelCaseSchema):
    document_type = EnumValue(DocumentType, required=True)
    signed_on = fields.Date(required=True)
    original_location = Text(required=True)
    template_version = Name(required=True)
    input_snapshot = OpaqueObject(required=True)
    pdf_file_key = Identifier(required=True)


DATA_SCHEMAS: dict[RecordType, Schema] = {
    RecordType.PROFILE: ProfileDataSchema(),
    RecordType.BENEFICIARY: BeneficiaryDataSchema(),
    RecordType.ASSET: AssetDataSchema(),
    RecordType.DOCUMENT: DocumentDataSchema(),
    RecordType.SIGNED_COPY: SignedCopyDataSchema(),
}

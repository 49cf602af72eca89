from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from heirwell.monitoring.models import VerifierResponse
from heirwell.monitoring.notices import ExclusionReason
from heirwell.monitoring.service import Prerequisite
from heirwell.monitoring.state_machine import MonitorState
from heirwell.notifications.envelopes import Channel
from heirwell.notifications.models import MessageStatus
from heirwell.schemas import (
    CamelCaseSchema,
    EmailAddress,
    EnumValue,
    Name,
    PhoneNumber,
    StrictBoolean,
    Timestamp,
)

MAX_VERIFIER_COUNT = 2


def _describe_nullable(description: str) -> dict[str, Any]:
    """Return the options of a response field that is always present and can be null."""
    return {
        "required": True,
        "allow_none": True,
        "dump_default": None,
        "metadata": {"description": description},
    }


class VerifierContactSchema(CamelCaseSchema):
    name = Name(required=True)
    email = EmailAddress(load_default=None)
    phone = PhoneNumber(load_default=None)

    @validates_schema
    def validate_contact(self, contact: dict[str, Any], **_: Any) -> None:
        if not (contact["email"] or contact["phone"]):
            raise ValidationError("Required when phone is absent.", "email")


class ScheduleSchema(CamelCaseSchema):
    enabled = StrictBoolean(required=True)
    interval_days = fields.Integer(
        required=True, strict=True, validate=validate.OneOf([30, 60, 90])
    )
    grace_days = fields.Integer(required=True, strict=True, validate=validate.OneOf([7, 14]))


class MonitorSettingsSchema(ScheduleSchema):
    verifiers = fields.List(
        fields.Nested(VerifierContactSchema),
        required=True,
        validate=validate.Length(max=MAX_VERIFIER_COUNT),
    )

    @validates_schema
    def validate_distinct_verifiers(self, settings: dict[str, Any], **_: Any) -> None:
        for field_name in ("email", "phone"):
            values = [contact[field_name] for contact in settings["verifiers"]]
            for index, value in enumerate(values):
                if value and value in values[:index]:
                    field_path = f"verifiers.{index}.{field_name}"
                    raise ValidationError("Must differ from the other verifier's.", field_path)


class VerifierSchema(VerifierContactSchema):
    id = fields.UUID(required=True)
    response = EnumValue(VerifierResponse, required=True)
    responded_at = Timestamp(**_describe_nullable("Null while response is none."))
    introduction_status = EnumValue(
        MessageStatus,
        attribute="introduction.status",
        **_describe_nullable("Null until monitoring is on with this verifier."),
    )


class TimelineSchema(CamelCaseSchema):
    reminders_start_at = Timestamp(required=True)
    grace_starts_at = Timestamp(required=True)
    verifiers_asked_at = Timestamp(required=True)


class NotificationLogEntrySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    beneficiary_id = fields.String(required=True)
    beneficiary_name = fields.String(required=True, attribute="notice.beneficiary_name")
    channel = EnumValue(Channel, required=True, attribute="message.channel")
    status = EnumValue(MessageStatus, required=True, attribute="message.status")
    sent_at = Timestamp(attribute="message.sent_at", **_describe_nullable("Null until sent."))


class MonitorSchema(ScheduleSchema):
    user_id = fields.UUID(required=True)
    state = EnumValue(MonitorState, required=True)
    last_check_in = Timestamp(**_describe_nullable("Null until monitoring is first turned on."))
    next_due = Timestamp(**_describe_nullable("Null while off."))
    triggered_at = Timestamp(**_describe_nullable("Null until triggered."))
    current_time = Timestamp(required=True, metadata={"description": "The monitoring clock."})
    timeline = fields.Nested(
        TimelineSchema,
        **_describe_nullable("While off, as if turned on now. Null once triggered."),
    )
    verifiers = fields.List(fields.Nested(VerifierSchema), required=True)
    confirmed_by = fields.String(**_describe_nullable("The name of the verifier who confirmed."))
    missing_prerequisites = fields.List(
        EnumValue(Prerequisite),
        required=True,
        metadata={"description": "While on, beneficiary means that nobody would be told."},
    )
    sms_available = fields.Boolean(required=True)
    notification_log = fields.List(fields.Nested(NotificationLogEntrySchema), required=True)


class ShareSchema(CamelCaseSchema):
    asset_name = fields.String(required=True)
    percent = fields.String(required=True)


class NoticeMessageSchema(CamelCaseSchema):
    recipient = fields.String(required=True)
    subject = fields.String(required=True)
    text = fields.String(required=True)


class NoticePreviewSchema(CamelCaseSchema):
    beneficiary_id = fields.String(required=True)
    beneficiary_name = fields.String(required=True, attribute="notice.beneficiary_name")
    shares = fields.List(fields.Nested(ShareSchema), required=True, attribute="notice.shares")
    exclusion_reason = EnumValue(
        ExclusionReason, **_describe_nullable("Why this beneficiary would not be told.")
    )
    channel = EnumValue(Channel, **_describe_nullable("Null when excluded."))
    message = fields.Nested(
        NoticeMessageSchema, attribute="envelope", **_describe_nullable("Null when excluded.")
    )


class NoticePreviewListSchema(CamelCaseSchema):
    notices = fields.List(fields.Nested(NoticePreviewSchema), required=True)

"""Valid record data in the API's format. Keyword arguments replace fields."""

from datetime import UTC, datetime, timedelta

from heirwell.clock import format_timestamp


def build_stamp(offset_seconds):
    return format_timestamp(datetime(2025, 1, 1, tzinfo=UTC) + timedelta(seconds=offset_seconds))


def build_profile(**overrides):
    return {
        "legalName": "Elena Rivera",
        "dob": "1984-05-17",
        "region": "CO",
        "maritalStatus": "married",
        **overrides,
    }


def build_beneficiary(**overrides):
    return {
        "fullName": "Mia Rivera",
        "relationship": "child",
        "email": "mia@example.com",
        "notifiable": True,
        "formComplete": True,
        **overrides,
    }


def build_asset(**overrides):
    return {
        "name": "House",
        "type": "real_estate",
        "currency": "USD",
        "transferMethod": "will",
        "allocations": [],
        **overrides,
    }


def build_allocations(**percents_by_beneficiary_id):
    return [
        {"id": f"share-{beneficiary_id}", "beneficiaryId": beneficiary_id, "percent": percent}
        for beneficiary_id, percent in percents_by_beneficiary_id.items()
    ]


def build_document(**overrides):
    return {"type": "will", "answers": {}, "status": "draft", "templateVersion": "1", **overrides}


def build_signed_copy(**overrides):
    return {
        "documentType": "will",
        "signedOn": "2025-01-06",
        "originalLocation": "Desk drawer",
        "templateVersion": "1",
        "inputSnapshot": {},
        "pdfFileKey": "signed-will",
        **overrides,
    }


def build_pdf(text="Last Will and Testament"):
    return f"%PDF-1.7\n{text}".encode()

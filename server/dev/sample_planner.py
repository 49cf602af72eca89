import secrets
from typing import Any

from flask import current_app

from heirwell.clock import format_timestamp, get_current_time

NOTIFIABLE = {"notifiable": True, "formComplete": True}
SAMPLE_RECORDS: dict[str, dict[str, Any]] = {
    "profile/profile": {
        "legalName": "Elena Moreno",
        "dob": "1966-05-17",
        "region": "CO",
        "maritalStatus": "married",
    },
    "beneficiary/david": {
        "fullName": "David Moreno",
        "relationship": "spouse",
        "email": "david@example.com",
        **NOTIFIABLE,
    },
    "beneficiary/mia": {
        "fullName": "Mia Moreno",
        "relationship": "child",
        "phone": "+12025550142",
        **NOTIFIABLE,
    },
    "asset/house": {
        "name": "House on Alder Street",
        "type": "real_estate",
        "currency": "USD",
        "transferMethod": "will",
        "allocations": [
            {"id": "house-david", "beneficiaryId": "david", "percent": "60.00"},
            {"id": "house-mia", "beneficiaryId": "mia", "percent": "40.00"},
        ],
    },
}
SAMPLE_SETTINGS = {
    "enabled": True,
    "intervalDays": 30,
    "graceDays": 7,
    "verifiers": [{"name": "Ana Ruiz", "email": "ana@example.com"}],
}


def create_sample_planner() -> None:
    """Create an account with monitoring on, through the API that the app uses."""
    client = current_app.test_client()
    sign_in = {"provider": "google", "token": f"elena-{secrets.token_hex(3)}@example.com"}
    token = client.post("/auth/oauth", json=sign_in).get_json()["token"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    updated_at = format_timestamp(get_current_time())
    for path, data in SAMPLE_RECORDS.items():
        client.put(f"/records/{path}", json={"updatedAt": updated_at, "data": data})
    response = client.put("/monitor", json=SAMPLE_SETTINGS)
    if response.status_code != 200:
        raise RuntimeError(f"PUT /monitor returned status={response.status_code}")

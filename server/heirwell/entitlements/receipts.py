from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class Purchase:
    expires_at: datetime | None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, user_id: UUID, product_id: str, receipt: str) -> Purchase | None:
        """Return the purchase that `receipt` proves for this user and product, or None."""


class RejectingReceiptVerifier:
    """Grants nothing: without store billing, no receipt can be checked."""

    def verify_receipt(self, user_id: UUID, product_id: str, receipt: str) -> Purchase | None:
        return None

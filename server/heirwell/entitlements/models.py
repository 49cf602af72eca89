from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from heirwell.auth.models import UserId
from heirwell.clock import get_current_time
from heirwell.database import Base


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    product_id: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime | None]

    @property
    def active(self) -> bool:
        return self.expires_at is None or self.expires_at > get_current_time()

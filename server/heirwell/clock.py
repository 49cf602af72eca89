from collections.abc import Callable
from datetime import UTC, datetime

# Monitoring reads the injected clock. Records, codes and sessions call get_current_time, because
# devices compare those times with their own.
Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    """Drop the precision that JavaScript lacks, so that both sides order timestamps alike."""
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Format `timestamp` as JavaScript's toISOString does."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")

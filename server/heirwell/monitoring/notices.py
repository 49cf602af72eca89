"""Selects the recipients and shares of the notices, for both the preview and the delivery."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import defer

from heirwell.database import db
from heirwell.monitoring.models import LinkKind, Notice, NotificationLog, Share
from heirwell.monitoring.planners import Planner
from heirwell.monitoring.texts.beneficiary import compose_notice
from heirwell.monitoring.tokens import generate_url, hash_token
from heirwell.notifications.envelopes import Channel, Envelope, render_envelope, select_recipients
from heirwell.notifications.models import MessageKind
from heirwell.notifications.outbox import NewMessage, queue_messages
from heirwell.records.models import Allocation, Asset, Beneficiary
from heirwell.settings import get_settings


class ExclusionReason(StrEnum):
    DECEASED = auto()
    NO_CONTACT = auto()
    NOT_NOTIFIABLE = auto()
    NO_ALLOCATION = auto()
    SMS_UNAVAILABLE = auto()


@dataclass(frozen=True)
class NoticePreview:
    beneficiary_id: str
    notice: Notice
    exclusion_reason: ExclusionReason | None
    channel: Channel | None = None
    envelope: Envelope | None = None


def has_notice_recipient(user_id: UUID) -> bool:
    return any(reason is None for _, reason in _classify_beneficiaries(user_id))


def preview_notices(planner: Planner) -> list[NoticePreview]:
    placeholder_url = f"{get_settings().public_url}/{LinkKind.NOTICE}/…"
    previews = []
    for beneficiary, reason, notice in _build_notices(planner):
        if reason:
            previews.append(NoticePreview(beneficiary.id, notice, reason))
            continue
        (channel, recipient), *_ = select_recipients(beneficiary.email, beneficiary.phone).items()
        envelope = render_envelope(compose_notice(notice, placeholder_url), channel, recipient)
        previews.append(NoticePreview(beneficiary.id, notice, None, channel, envelope))
    return previews


def queue_notices(planner: Planner, now: datetime) -> None:
    messages, log_entries = [], []
    for beneficiary, reason, notice in _build_notices(planner):
        if reason:
            continue
        link = generate_url(LinkKind.NOTICE)
        recipients = select_recipients(beneficiary.email, beneficiary.phone)
        content = compose_notice(notice, link.url)
        message = NewMessage(planner.user_id, MessageKind.NOTICE, content, recipients)
        messages.append(message)
        log_entries.append(
            NotificationLog(
                id=message.id,
                user_id=planner.user_id,
                beneficiary_id=beneficiary.id,
                token_hash=link.token_hash,
                notice=notice,
            )
        )
    queue_messages(messages, now)
    db.session.add_all(log_entries)


def list_notification_log(user_id: UUID) -> Sequence[NotificationLog]:
    entries = db.session.scalars(select(NotificationLog).filter_by(user_id=user_id))
    return sorted(entries, key=lambda entry: entry.notice["beneficiary_name"])


def find_notice(token: str) -> Notice | None:
    token_hash = hash_token(LinkKind.NOTICE, token)
    return db.session.scalar(select(NotificationLog.notice).filter_by(token_hash=token_hash))


def _build_notices(planner: Planner) -> list[tuple[Beneficiary, ExclusionReason | None, Notice]]:
    shares = _load_shares_by_beneficiary(planner.user_id)
    notices = []
    for beneficiary, reason in _classify_beneficiaries(planner.user_id):
        notice = Notice(
            planner_name=planner.name,
            beneficiary_name=beneficiary.full_name,
            shares=shares[beneficiary.id],
        )
        notices.append((beneficiary, reason, notice))
    return notices


def _load_shares_by_beneficiary(user_id: UUID) -> defaultdict[str, list[Share]]:
    # No value, institution or note is selected, so none can reach a message.
    query = select(Allocation.beneficiary_id, Asset.name, Allocation.percent)
    rows = db.session.execute(query.join_from(Allocation, Asset).where(Asset.user_id == user_id))
    shares = defaultdict(list)
    for beneficiary_id, asset_name, percent in sorted(rows, key=lambda row: row.name.casefold()):
        shares[beneficiary_id].append(Share(asset_name=asset_name, percent=str(percent)))
    return shares


def _classify_beneficiaries(user_id: UUID) -> list[tuple[Beneficiary, ExclusionReason | None]]:
    allocation_exists = exists().where(
        Allocation.user_id == Beneficiary.user_id, Allocation.beneficiary_id == Beneficiary.id
    )
    query = (
        select(Beneficiary, allocation_exists)
        .options(defer(Beneficiary.notes, raiseload=True))
        .where(Beneficiary.user_id == user_id)
        .order_by(Beneficiary.full_name)
    )
    return [
        (beneficiary, _find_exclusion_reason(beneficiary, has_allocation))
        for beneficiary, has_allocation in db.session.execute(query)
    ]


def _find_exclusion_reason(person: Beneficiary, has_allocation: bool) -> ExclusionReason | None:
    if person.is_deceased:
        return ExclusionReason.DECEASED
    if not (person.email or person.phone):
        return ExclusionReason.NO_CONTACT
    if not person.notifiable:
        return ExclusionReason.NOT_NOTIFIABLE
    if not has_allocation:
        return ExclusionReason.NO_ALLOCATION
    if not select_recipients(person.email, person.phone):
        return ExclusionReason.SMS_UNAVAILABLE
    return None

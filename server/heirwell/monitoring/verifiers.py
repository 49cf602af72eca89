from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from heirwell.database import db
from heirwell.errors import ApiError, ErrorCode, InvalidFieldError
from heirwell.monitoring.models import Verifier
from heirwell.monitoring.planners import Planner
from heirwell.monitoring.state_machine import DAY
from heirwell.monitoring.texts.verifier import compose_introduction
from heirwell.notifications.envelopes import Channel, MessageContent, select_recipients
from heirwell.notifications.models import MessageKind, MessageStatus
from heirwell.notifications.outbox import (
    NewMessage,
    count_recent_messages,
    delete_message_if_unsent,
    queue_messages,
)

# An introduction goes to an address that nobody has proven, so it could be used to send spam.
MAX_DAILY_INTRODUCTIONS = 10


class VerifierContact(TypedDict):
    name: str
    email: str | None
    phone: str | None


def load_verifiers_by_user(user_ids: Collection[UUID]) -> defaultdict[UUID, list[Verifier]]:
    query = select(Verifier).where(Verifier.user_id.in_(user_ids)).order_by(Verifier.sort_index)
    verifiers_by_user = defaultdict(list)
    for verifier in db.session.scalars(query):
        verifiers_by_user[verifier.user_id].append(verifier)
    return verifiers_by_user


def list_verifiers(user_id: UUID) -> Sequence[Verifier]:
    """Return the verifiers with their introductions, as this transaction has left them."""
    query = select(Verifier).filter_by(user_id=user_id).order_by(Verifier.sort_index)
    query = query.options(joinedload(Verifier.introduction))
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def validate_contacts(planner: Planner, contacts: Sequence[VerifierContact]) -> None:
    """Refuse a verifier who would not receive a request after the planner's death."""
    for index, contact in enumerate(contacts):
        field_path = f"verifiers.{index}.email"
        if not select_recipients(contact["email"], contact["phone"]):
            raise InvalidFieldError(field_path, "Required, because this server cannot send SMS.")
        if contact["email"] == planner.email:
            raise InvalidFieldError(field_path, "Must differ from the account's own address.")


def replace_verifiers(user_id: UUID, contacts: Sequence[VerifierContact]) -> None:
    """Store `contacts`. A verifier who keeps their primary address is not introduced again."""
    unmatched = {verifier.email or verifier.phone: verifier for verifier in list_verifiers(user_id)}
    for index, contact in enumerate(contacts):
        address = contact["email"] or contact["phone"]
        verifier = unmatched.pop(address, None) or Verifier(user_id=user_id)
        verifier.sort_index = index
        verifier.name = contact["name"]
        verifier.email = contact["email"]
        verifier.phone = contact["phone"]
        db.session.add(verifier)
    for verifier in unmatched.values():
        db.session.delete(verifier)
        if verifier.introduction_id:
            delete_message_if_unsent(verifier.introduction_id)


def queue_introductions(planner: Planner, now: datetime) -> None:
    """Introduce each verifier who has had no introduction, or only a failed one."""
    kind = MessageKind.INTRODUCTION
    for verifier in list_verifiers(planner.user_id):
        if verifier.introduction:
            if verifier.introduction.status is not MessageStatus.FAILED:
                continue
            delete_message_if_unsent(verifier.introduction.id)
        if count_recent_messages(planner.user_id, kind, now - DAY) >= MAX_DAILY_INTRODUCTIONS:
            raise ApiError(ErrorCode.VERIFIER_LIMIT_REACHED)
        content = compose_introduction(planner.name, verifier.name)
        message = build_verifier_message(verifier, kind, content)
        queue_messages([message], now)
        verifier.introduction_id = message.id


def build_verifier_message(
    verifier: Verifier, kind: MessageKind, content: MessageContent
) -> NewMessage:
    recipients = select_recipients(verifier.email, verifier.phone)
    # If the operator has removed the SMS gateway, the message must fail visibly and not vanish.
    recipients = recipients or {Channel.SMS: str(verifier.phone)}
    return NewMessage(verifier.user_id, kind, content, recipients)

from collections.abc import Sequence
from datetime import UTC, datetime

from heirwell.notifications.envelopes import Button, MessageContent

CHECK_IN_LABEL = "I'm OK"
FOOTER = (
    "You get this message because you turned on monitoring in Heirwell. "
    "You can change it or turn it off in the app."
)


def compose_reminder(planner_name: str, url: str) -> MessageContent:
    return MessageContent(
        subject="Time to check in with Heirwell",
        heading="It’s time to check in",
        paragraphs=[
            f"Hello {planner_name},",
            "Your regular check-in is due. Let us know that you’re OK, here or in the app.",
        ],
        button=Button(CHECK_IN_LABEL, url),
        closing_paragraphs=["We haven’t contacted anyone else."],
        footer=FOOTER,
        short_text="Tap to let us know that you’re OK.",
    )


def compose_grace_reminder(
    planner_name: str, url: str, verifier_names: Sequence[str], verifiers_asked_at: datetime
) -> MessageContent:
    asked_on = verifiers_asked_at.astimezone(UTC).date()
    # "Around", because the planner's time zone is unknown.
    next_step = (
        f"If we don’t hear from you, we’ll ask {_join_names(verifier_names)} about you "
        f"around {asked_on:%B} {asked_on.day}."
    )
    return MessageContent(
        subject="Your Heirwell check-in is overdue",
        heading="Are you OK?",
        paragraphs=[f"Hello {planner_name},", f"Your check-in is overdue. {next_step}"],
        button=Button(CHECK_IN_LABEL, url),
        closing_paragraphs=["Checking in takes a moment, and it stops these reminders."],
        footer=FOOTER,
        short_text=f"Tap to let us know that you’re OK. {next_step}",
    )


def compose_request_alert(
    planner_name: str, url: str, verifier_names: Sequence[str]
) -> MessageContent:
    names = _join_names(verifier_names)
    return MessageContent(
        subject=f"We’re asking {names} about you",
        heading="Please check in now",
        paragraphs=[
            f"Hello {planner_name},",
            f"We still haven’t heard from you, so we’re asking {names} whether you are alive. "
            "If a verifier confirms that you have died, we’ll write to your beneficiaries.",
        ],
        button=Button(CHECK_IN_LABEL, url),
        closing_paragraphs=["Checking in withdraws the question right away."],
        footer=FOOTER,
        short_text="We still haven’t heard from you. Check in now to withdraw the question.",
    )


def compose_denial_alert(
    planner_name: str, verifier_name: str, interval_days: int
) -> MessageContent:
    next_step = f"Your next check-in is in {interval_days} days."
    return MessageContent(
        subject=f"{verifier_name} answered for you",
        heading="Monitoring is back to normal",
        paragraphs=[
            f"Hello {planner_name},",
            f"We couldn’t reach you, so we asked {verifier_name}, who told us that you are alive. "
            "We sent nothing to your beneficiaries.",
            f"{next_step} If you have a new phone, sign in to Heirwell on it so that our "
            "reminders reach you.",
        ],
        footer=FOOTER,
        short_text=f"Monitoring is back to normal. {next_step}",
    )


def compose_trigger_alert(planner_name: str, verifier_name: str) -> MessageContent:
    return MessageContent(
        subject="Heirwell is writing to your beneficiaries",
        heading="We are writing to the people in this plan",
        paragraphs=[
            f"{verifier_name} has confirmed that {planner_name} has died, so we are sending each "
            "beneficiary their private message. If you are family and are reading this, we are "
            "very sorry for your loss. There is nothing you need to do.",
            f"If you are {planner_name}, this is a serious mistake and we are sorry. Open "
            "Monitoring in the Heirwell app now. It shows who has been told, so that you can call "
            "them, and lets you cancel any message that hasn’t gone out.",
        ],
        footer="This is the last message about monitoring that we will send to this address.",
        short_text=f"{verifier_name} answered our question about you. If you are reading this, "
        "open Heirwell now.",
    )


def _join_names(names: Sequence[str]) -> str:
    return " and ".join(names)

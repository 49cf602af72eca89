from dataclasses import replace

from heirwell.notifications.envelopes import Button, MessageContent

FOOTER = (
    "Heirwell is an app for wills and estate plans. "
    "We will never ask you for money, a password or personal details."
)


def compose_introduction(planner_name: str, verifier_name: str) -> MessageContent:
    return MessageContent(
        subject=f"{planner_name} named you as someone they trust",
        heading=f"{planner_name} trusts you with something important",
        paragraphs=[
            f"Hello {verifier_name},",
            f"Nothing is wrong, and there is nothing to do today. {planner_name} is planning "
            "ahead with Heirwell and has named you as a trusted verifier.",
            "They check in with us from time to time. If they ever stop, and don’t answer our "
            "reminders, we will write to ask you whether they have died. We contact the people in "
            "their plan only after a verifier confirms it.",
            "Please let them know that this arrived, and add our address to your contacts so that "
            "we don’t land in spam. If you would rather not take this on, just tell them.",
        ],
        footer=FOOTER,
        short_text=f"Heirwell: {planner_name} named you as a trusted verifier. Nothing is wrong. "
        "If they ever stop checking in, we will ask you about them. Please tell them this arrived.",
    )


def compose_request(
    planner_name: str, verifier_name: str, url: str, reply_code: str | None
) -> MessageContent:
    content = MessageContent(
        subject=f"Please check on {planner_name}",
        heading=f"We haven’t heard from {planner_name}",
        paragraphs=[
            f"Hello {verifier_name},",
            f"{planner_name} asked us to turn to you if they ever stopped checking in with "
            "Heirwell. They have missed a check-in and haven’t answered our reminders.",
            "Often that only means a new phone or a busy month. Please try to reach them, then "
            "tell us whether they are alive or have died. If you have lost them, we are very "
            "sorry, and you can answer whenever you feel ready.",
        ],
        button=Button("Give your answer", url),
        closing_paragraphs=[
            "If you aren’t sure, don’t answer yet. No one in their plan is told unless a verifier "
            "confirms, and we will ask again within a week."
        ],
        footer=f"This message is only for you, so please don’t forward it. {FOOTER}",
        short_text=f"Heirwell: {planner_name} has stopped checking in and asked us to turn to "
        f"you. Please try to reach them, then answer here: {url}",
    )
    return _add_reply_instructions(content, reply_code) if reply_code else content


def compose_clarification(
    planner_name: str, verifier_name: str, url: str, reply_code: str | None
) -> MessageContent:
    return replace(
        compose_request(planner_name, verifier_name, url, reply_code),
        subject=f"We still need your answer about {planner_name}",
        heading="Thank you for writing back",
        paragraphs=[
            f"Hello {verifier_name},",
            "A computer reads replies to this address, and it couldn’t be certain of your answer. "
            "This is too important to guess, so nothing has changed.",
            f"Please use this page to tell us whether {planner_name} is alive or has died.",
        ],
    )


def _add_reply_instructions(content: MessageContent, reply_code: str) -> MessageContent:
    instructions = "You can also reply from this address, with one of these as your first line:"
    return replace(
        content,
        closing_paragraphs=[*content.closing_paragraphs, instructions],
        closing_table_rows=[("Alive", f"DENY {reply_code}"), ("Died", f"CONFIRM {reply_code}")],
    )

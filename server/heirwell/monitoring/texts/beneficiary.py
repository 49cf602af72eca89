from decimal import Decimal

from heirwell.monitoring.models import Notice
from heirwell.notifications.envelopes import Button, MessageContent

MAX_SMS_SHARE_COUNT = 5


def compose_notice(notice: Notice, url: str) -> MessageContent:
    planner_name = notice["planner_name"]
    rows = [(share["asset_name"], _format_percent(share["percent"])) for share in notice["shares"]]
    return MessageContent(
        subject=f"A private message about {planner_name}",
        heading="We are so sorry for your loss",
        paragraphs=[
            f"Dear {notice['beneficiary_name']},",
            f"{planner_name} asked us to write to you when the time came. We are very sad to tell "
            "you that they have died. Someone they trusted has confirmed it. If this is how you "
            "are hearing the news, we are deeply sorry.",
            "They thought of you, and wanted you to know what they had set aside for you:",
        ],
        table_rows=rows,
        button=Button("See this on a private page", url),
        closing_paragraphs=[
            "This is their own record of their wishes. The signed will, and any forms held by "
            "banks, insurers and other providers, decide what you receive.",
            "There is nothing you need to do today. When you are ready, share this message with "
            "the executor or whoever is handling the estate.",
        ],
        footer=f"{planner_name} used Heirwell to plan their estate. This list is only for you. "
        "We won’t write again, and we will never ask you for money or personal details.",
        short_text=f"Heirwell: We are so sorry. {planner_name} has died, as someone they trusted "
        f"has confirmed. They recorded this for {notice['beneficiary_name']}: "
        f"{_summarize_rows(rows)}. The signed will and providers' forms decide. {url}",
    )


def _format_percent(percent: str) -> str:
    return f"{Decimal(percent).normalize():f}%"


def _summarize_rows(rows: list[tuple[str, str]]) -> str:
    summary = "; ".join(f"{name}, {percent}" for name, percent in rows[:MAX_SMS_SHARE_COUNT])
    omitted_count = len(rows) - MAX_SMS_SHARE_COUNT
    return f"{summary}; and {omitted_count} more" if omitted_count > 0 else summary

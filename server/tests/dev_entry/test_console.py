import re

import pytest

from dev.app import create_dev_app
from heirwell.database import db
from tests.support.monitoring import VERIFIER, extract_reply_code
from tests.support.responses import get_error


@pytest.fixture
def console(database, settings, inbox):
    app = create_dev_app(settings, inbox)
    client = app.test_client()
    client.post("/dev/sample-planner")
    yield client
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


def press_skip_button(console):
    seconds = re.search(r'value="(\d+)">Skip to', console.get("/dev").text)[1]
    console.post("/dev/clock", data={"advanceSeconds": seconds})


def test_clock_endpoint_returns_after_the_reminder_is_sent(console):
    console.post("/dev/clock", json={"advanceSeconds": 30 * 86400})

    assert console.get("/dev/messages").json[-1]["subject"] == "Time to check in with Heirwell"


@pytest.mark.parametrize("seconds", [-1, 10**30, "soon", None])
def test_clock_endpoint_refuses_an_invalid_duration(console, seconds):
    response = console.post("/dev/clock", json={"advanceSeconds": seconds})

    assert get_error(response) == (422, "invalid_request")


def test_console_takes_the_sample_planner_to_triggered(console, inbox):
    for _ in range(3):
        press_skip_button(console)
    request = [message for message in inbox.messages if message.to == VERIFIER][-1]

    reply = {"sender": VERIFIER, "text": f"CONFIRM {extract_reply_code(request)}"}
    page = console.post("/dev/replies", data=reply, follow_redirects=True).text

    assert ">triggered<" in page
    assert "House on Alder Street: 60%" in page

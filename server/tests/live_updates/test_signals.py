from functools import partial
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from heirwell.database import db
from heirwell.live_updates.signals import announce_record_change
from tests.support.builders import build_asset, build_stamp


@pytest.fixture
def count_signals(list_notify_payloads):
    return lambda action: len(list_notify_payloads("records_changed", action))


def test_signal_is_sent_only_after_the_commit(app, count_signals):
    with app.app_context():
        count_before_commit = count_signals(lambda: announce_record_change(UUID(int=1)))

        assert (count_before_commit, count_signals(db.session.commit)) == (0, 1)


def test_rollback_discards_the_signal(app, count_signals):
    with app.app_context():
        db.session.execute(select(1))
        announce_record_change(UUID(int=1))
        db.session.rollback()

        assert count_signals(db.session.commit) == 0


def test_losing_save_sends_no_signal(device, count_signals):
    device.save_record("asset", "house", build_asset(), build_stamp(2))
    save_earlier_version = partial(
        device.save_record, "asset", "house", build_asset(), build_stamp(1)
    )

    assert count_signals(save_earlier_version) == 0


def test_failed_signal_does_not_fail_the_committed_save(device, monkeypatch):
    target = "heirwell.live_updates.signals.open_autocommit_connection"
    monkeypatch.setattr(target, Mock(side_effect=PoolTimeoutError))

    assert device.put_record("asset", "house", build_asset()).status_code == 200

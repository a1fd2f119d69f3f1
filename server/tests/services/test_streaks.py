from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sotto.services.streaks import MAX_FREEZES, Streak, add_freeze, apply_missed_days, record_reply

LAST_DAY = date(2027, 3, 1)
STREAKS = st.builds(Streak, st.integers(0, 400), st.integers(0, MAX_FREEZES), st.just(LAST_DAY))
DAYS = st.dates(LAST_DAY - timedelta(days=1), LAST_DAY + timedelta(days=6))


@pytest.mark.parametrize(
    ("before", "elapsed_days", "transition", "expected"),
    [
        pytest.param((1, 0), 0, record_reply, (1, 0), id="second reply of the day"),
        pytest.param((4, 0), 1, apply_missed_days, (4, 0), id="replied yesterday"),
        pytest.param((4, 0), 1, record_reply, (5, 0), id="reply on the next day"),
        pytest.param((4, 0), 2, record_reply, (1, 0), id="reply after a reset"),
        pytest.param((4, 1), 2, apply_missed_days, (4, 0), id="one freeze covers one day"),
        pytest.param((4, 1), 2, record_reply, (5, 0), id="reply after a freeze"),
        pytest.param((4, 2), 3, apply_missed_days, (4, 0), id="two freezes cover two days"),
        pytest.param((4, 1), 3, apply_missed_days, (0, 0), id="too few freezes"),
        pytest.param((4, 0), 2, add_freeze, (0, 1), id="freeze is not retroactive"),
        pytest.param((4, 2), 1, add_freeze, (4, 2), id="at most two freezes"),
        pytest.param((0, 1), 7, apply_missed_days, (0, 1), id="no streak spends no freeze"),
    ],
)
def test_transition_gives_days_and_freezes(before, elapsed_days, transition, expected):
    streak = transition(Streak(*before, LAST_DAY), LAST_DAY + timedelta(days=elapsed_days))

    assert (streak.days, streak.freezes) == expected


def test_first_reply_starts_a_streak():
    assert record_reply(Streak(0, 0, None), LAST_DAY) == Streak(1, 0, LAST_DAY)


@given(STREAKS, DAYS, DAYS)
def test_result_does_not_depend_on_when_missed_days_are_applied(streak, first_day, second_day):
    earlier_day, later_day = sorted([first_day, second_day])

    stepwise_streak = apply_missed_days(apply_missed_days(streak, earlier_day), later_day)

    assert stepwise_streak == apply_missed_days(streak, later_day)


@given(STREAKS, DAYS)
def test_day_counts_once(streak, today):
    assert record_reply(record_reply(streak, today), today) == record_reply(streak, today)

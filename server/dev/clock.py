from contextlib import ExitStack
from datetime import timedelta
from time import time

import time_machine


class MovableClock:
    """Shifts the time of the whole process. The clock keeps ticking."""

    def __init__(self) -> None:
        self._shifts = ExitStack()

    def shift(self, offset: timedelta) -> None:
        self._shifts.enter_context(time_machine.travel(time() + offset.total_seconds()))

    def reset(self) -> None:
        self._shifts.close()

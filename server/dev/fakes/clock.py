from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that can be advanced. It follows real time unless `frozen_at` is set."""

    def __init__(self, frozen_at: datetime | None = None) -> None:
        self._frozen_at = frozen_at
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return (self._frozen_at or datetime.now(UTC)) + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def set_time(self, time: datetime) -> None:
        self.advance_time(time - self.get_time())

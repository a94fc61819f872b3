"""Calendar months in UTC."""

from dataclasses import dataclass
from datetime import UTC, datetime


@dataclass(frozen=True, order=True)
class Month:
    """The half-open interval from `start_time` to `end_time`."""

    year: int
    number: int

    @classmethod
    def from_time(cls, time: datetime) -> "Month":
        utc_time = time.astimezone(UTC)
        return cls(utc_time.year, utc_time.month)

    @classmethod
    def from_string(cls, text: str) -> "Month":
        year, number = text.split("-")
        return cls(int(year), int(number))

    def __str__(self) -> str:
        return f"{self.year:04d}-{self.number:02d}"

    @property
    def next_month(self) -> "Month":
        return Month(self.year + 1, 1) if self.number == 12 else Month(self.year, self.number + 1)

    @property
    def start_time(self) -> datetime:
        return datetime(self.year, self.number, 1, tzinfo=UTC)

    @property
    def end_time(self) -> datetime:
        return self.next_month.start_time

from datetime import UTC, datetime

START_TIME = datetime(2027, 3, 10, 15, 30, tzinfo=UTC)

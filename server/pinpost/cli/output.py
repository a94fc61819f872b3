"""Terminal output in which users' text is never interpreted as markup or an escape sequence."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, datetime

from rich.console import Console, RenderableType
from rich.table import Column, Table

# Wider than any row, so that an identifier is never wrapped or truncated and can be copied.
CONSOLE_WIDTH = 100_000


def format_value(value: object) -> str:
    """Return `value` on one line, with each unprintable character as its backslash escape."""
    if value is None:
        return "-"
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, datetime):
        return f"{value.astimezone(UTC):%Y-%m-%d %H:%M:%S} UTC"
    return "".join(
        character if character.isprintable() else character.encode("unicode_escape").decode()
        for character in str(value)
    )


def print_message(message: str, *, stderr: bool = False) -> None:
    _print_renderable(format_value(message), stderr=stderr)


def print_record(fields: Mapping[str, object]) -> None:
    table = Table.grid(Column(style="bold"), Column(), padding=(0, 2))
    for label, value in fields.items():
        table.add_row(label, format_value(value))
    _print_renderable(table)


def print_table(
    headers: Sequence[str], rows: Iterable[Sequence[object]], *, empty_message: str = "No results."
) -> None:
    table = Table(*headers, box=None, pad_edge=False)
    for row in rows:
        table.add_row(*map(format_value, row))
    _print_renderable(table if table.rows else empty_message)


def _print_renderable(renderable: RenderableType, *, stderr: bool = False) -> None:
    console = Console(
        width=CONSOLE_WIDTH, stderr=stderr, markup=False, emoji=False, highlight=False
    )
    console.print(renderable)

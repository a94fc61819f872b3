"""The layout of a statement. Coordinates are points from the top left corner of the page."""

from dataclasses import replace

from fpdf import Align

from pinpost.money import format_cents
from pinpost.statements.content import StatementContent, StatementRow
from pinpost.statements.typesetting import (
    BOLD_FONT,
    DISPLAY_FONT,
    REGULAR_FONT,
    TextDocument,
    TextStyle,
)
from pinpost.web.pages import STATIC_DIRECTORY

TEXT_COLOR = "#17151D"
SECONDARY_COLOR = "#46414F"
SUCCESS_COLOR = "#166B41"
DIVIDER_COLOR = "#A9A4B5"
HIGHLIGHT_COLOR = "#EEECFF"
TINT_GREEN = "#D9FFC5"
TINT_INDIGO = "#D8D5FF"
TINT_ORANGE = "#FFC8AE"
TINT_VIOLET = "#BFA7FF"
TINT_YELLOW = "#FFF0A8"

TITLE = TextStyle(DISPLAY_FONT, 30, TEXT_COLOR)
TOTAL = TextStyle(DISPLAY_FONT, 15, TEXT_COLOR)
WORDMARK = TextStyle(BOLD_FONT, 15, TEXT_COLOR)
BODY = TextStyle(REGULAR_FONT, 10, TEXT_COLOR)
STRONG = TextStyle(BOLD_FONT, 10, TEXT_COLOR)
CREDIT = replace(STRONG, color=SUCCESS_COLOR)
CAPTION = TextStyle(REGULAR_FONT, 8.5, SECONDARY_COLOR)
LABEL = TextStyle(BOLD_FONT, 7.5, SECONDARY_COLOR)

LEFT = 48
WIDTH = 516
RIGHT = LEFT + WIDTH
ROW_HEIGHT = 34
FIRST_PAGE_ROW_COUNT = 12
LATER_PAGE_ROW_COUNT = 18
DATE_X, DESCRIPTION_X, AMOUNT_X, BALANCE_X = 58, 108, 394, 474
FIGURE_WIDTH = 80


def render_statement(content: StatementContent) -> bytes:
    page_rows = [content.rows[:FIRST_PAGE_ROW_COUNT]]
    for index in range(FIRST_PAGE_ROW_COUNT, len(content.rows), LATER_PAGE_ROW_COUNT):
        page_rows.append(content.rows[index : index + LATER_PAGE_ROW_COUNT])

    document = TextDocument()
    document.set_title(f"Pinpost statement, {_format_heading(content)}")
    document.set_lang("en-US")
    for page_number, rows in enumerate(page_rows, start=1):
        document.add_page()
        _draw_header(document, content)
        if page_number == 1:
            _draw_title_card(document, content)
            _draw_postmark(document, content)
            _draw_totals(document, content)
        _draw_table(document, rows, top=298 if page_number == 1 else 94)
        _draw_footer(document, f"Page {page_number} of {len(page_rows)}")
    return bytes(document.output())


def _format_heading(content: StatementContent) -> str:
    month_name = f"{content.rows[0].day:%B %Y}"
    return f"{month_name} so far" if content.is_partial else month_name


def _draw_header(document: TextDocument, content: StatementContent) -> None:
    with document.rotation(4, LEFT + 13, 53):
        document.image(STATIC_DIRECTORY / "icon.svg", LEFT, 40, 26, 26)
    document.draw_text("Pinpost", WORDMARK, x=LEFT + 34, y=46, width=100)
    caption = f"Statement · {_format_heading(content)}"
    document.draw_text(caption, CAPTION, x=LEFT, y=50, width=WIDTH, align=Align.R)


def _draw_footer(document: TextDocument, page_label: str) -> None:
    note = (
        "Amounts are in US dollars and dates are in UTC. Pending top-ups appear once they settle."
    )
    document.draw_text(note, CAPTION, x=LEFT, y=746, width=WIDTH)
    document.draw_text(page_label, CAPTION, x=LEFT, y=746, width=WIDTH, align=Align.R)


def _draw_card(
    document: TextDocument, color: str, *, x: float, y: float, width: float, height: float
) -> None:
    with document.local_context(fill_color=color, draw_color=TEXT_COLOR, line_width=1):
        document.rect(x, y, width, height, "DF", round_corners=True, corner_radius=14)


def _draw_title_card(document: TextDocument, content: StatementContent) -> None:
    _draw_card(document, TINT_INDIGO, x=LEFT, y=92, width=WIDTH, height=112)
    center_x = LEFT + WIDTH / 2
    with (
        document.local_context(fill_color=TINT_VIOLET, draw_color=TEXT_COLOR, line_width=1),
        document.rotation(-3, center_x, 92),
    ):
        document.rect(center_x - 28, 84, 56, 16, "DF")

    first_day, last_day = content.rows[0].day, content.rows[-1].day
    period = f"{first_day:%B} 1 to {last_day:%B} {last_day.day}, {last_day.year}"
    x = LEFT + 20
    document.draw_text("WALLET STATEMENT", LABEL, x=x, y=110, width=350)
    document.draw_text(_format_heading(content), TITLE, x=x, y=123, width=350)
    document.draw_text(content.holder_name, replace(BODY, size=12), x=x, y=161, width=350)
    document.draw_text(period, CAPTION, x=x, y=179, width=350)


def _draw_postmark(document: TextDocument, content: StatementContent) -> None:
    x, y = RIGHT - 58, 148
    month_label = f"{content.rows[0].day:%b %Y}".upper()
    with (
        document.local_context(draw_color=SECONDARY_COLOR, line_width=0.9),
        document.rotation(10, x, y),
    ):
        document.circle(x, y, 34)
        document.circle(x, y, 30)
        for wave_y in (y - 10, y, y + 10):
            points = [
                (x - 82, wave_y),
                (x - 66, wave_y - 11),
                (x - 56, wave_y + 11),
                (x - 40, wave_y),
            ]
            document.bezier(points, style="D")
        document.draw_text("PINPOST", LABEL, x=x - 30, y=y - 10, width=60, align=Align.C)
        document.draw_text(month_label, LABEL, x=x - 30, y=y + 2, width=60, align=Align.C)


def _draw_totals(document: TextDocument, content: StatementContent) -> None:
    opening_row, closing_row = content.rows[0], content.rows[-1]
    amounts = [row.amount_cents for row in content.rows if row.amount_cents]
    totals = [
        (opening_row.title, opening_row.balance_cents, HIGHLIGHT_COLOR),
        ("Money in", sum(amount for amount in amounts if amount > 0), TINT_GREEN),
        ("Money out", -sum(amount for amount in amounts if amount < 0), TINT_ORANGE),
        (closing_row.title, closing_row.balance_cents, TINT_YELLOW),
    ]
    gap = 8
    width = (WIDTH + gap) / len(totals) - gap
    for index, (label, total_cents, color) in enumerate(totals):
        x = LEFT + index * (width + gap)
        _draw_card(document, color, x=x, y=216, width=width, height=56)
        document.draw_text(label.upper(), LABEL, x=x, y=229, width=width, align=Align.C)
        document.draw_text(format_cents(total_cents), TOTAL, x=x, y=244, width=width, align=Align.C)


def _draw_table(document: TextDocument, rows: list[StatementRow], *, top: float) -> None:
    document.draw_text("DATE", LABEL, x=DATE_X, y=top, width=FIGURE_WIDTH)
    document.draw_text("DESCRIPTION", LABEL, x=DESCRIPTION_X, y=top, width=FIGURE_WIDTH)
    document.draw_text("AMOUNT", LABEL, x=AMOUNT_X, y=top, width=FIGURE_WIDTH, align=Align.R)
    document.draw_text("BALANCE", LABEL, x=BALANCE_X, y=top, width=FIGURE_WIDTH, align=Align.R)

    document.set_draw_color(DIVIDER_COLOR)
    document.set_fill_color(HIGHLIGHT_COLOR)
    document.set_dash_pattern(dash=2, gap=2.5)
    for index, row in enumerate(rows):
        y = top + 16 + index * ROW_HEIGHT
        if row.amount_cents is None:
            document.rect(
                LEFT, y + 2, WIDTH, ROW_HEIGHT - 4, "F", round_corners=True, corner_radius=8
            )
        elif index > 0 and rows[index - 1].amount_cents is not None:
            document.line(DATE_X, y, BALANCE_X + FIGURE_WIDTH, y)
        _draw_row(document, row, top=y)
    document.set_dash_pattern()


def _draw_row(document: TextDocument, row: StatementRow, *, top: float) -> None:
    style = STRONG if row.amount_cents is None else BODY
    y = top + 12
    description_width = AMOUNT_X - DESCRIPTION_X
    document.draw_text(f"{row.day:%b} {row.day.day}", CAPTION, x=DATE_X, y=y + 1, width=50)
    title_y = top + 6 if row.detail else y
    document.draw_text(row.title, style, x=DESCRIPTION_X, y=title_y, width=description_width)
    document.draw_text(row.detail, CAPTION, x=DESCRIPTION_X, y=top + 19.5, width=description_width)
    if row.amount_cents is not None:
        amount = format_cents(row.amount_cents, signed=True)
        amount_style = CREDIT if row.amount_cents > 0 else STRONG
        document.draw_text(amount, amount_style, x=AMOUNT_X, y=y, width=FIGURE_WIDTH, align=Align.R)
    balance = format_cents(row.balance_cents)
    document.draw_text(balance, style, x=BALANCE_X, y=y, width=FIGURE_WIDTH, align=Align.R)

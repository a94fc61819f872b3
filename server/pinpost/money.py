"""Conversion between integer cents and the dollar amounts that people read and type."""

import re

# A separator before exactly three digits groups thousands; before one or two, it starts the cents.
AMOUNT_PATTERNS = [
    re.compile(r"(?P<dollars>\d{1,9})(?:[.,](?P<cents>\d{0,2}))?"),  # 32, 32.5, 32,50
    re.compile(r"(?P<dollars>)[.,](?P<cents>\d{1,2})"),  # .50
    re.compile(r"(?P<dollars>[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(?P<cents>\d{0,2}))?"),  # 1,200.50
    re.compile(r"(?P<dollars>[1-9]\d{0,2}(?:\s\d{3}){1,2})(?:[.,](?P<cents>\d{0,2}))?"),  # 1 200
    re.compile(r"(?P<dollars>[1-9]\d{0,2}(?:\.\d{3}){1,2}),(?P<cents>\d{1,2})"),  # 1.200,50
]
CURRENCY_AFFIX = re.compile(r"^(?:usd|us\$|\$)|(?:usd|\$)$", re.IGNORECASE)


def format_cents(amount_cents: int, *, signed: bool = False) -> str:
    """Return "$1,200.50" or "-$25.00". With `signed`, a positive amount starts with "+"."""
    dollars, cents = divmod(abs(amount_cents), 100)
    amount = f"${dollars:,}.{cents:02d}"
    if amount_cents < 0:
        return f"-{amount}"
    return f"+{amount}" if signed and amount_cents > 0 else amount


def parse_amount_cents(text: str) -> int:
    """Return the cents in a typed, non-negative dollar amount such as "32,50" or "$1,200.50".

    Raise ValueError for any other `text`, including the ambiguous "1.200".
    """
    number = CURRENCY_AFFIX.sub("", text.strip()).strip()
    for pattern in AMOUNT_PATTERNS:
        if match := pattern.fullmatch(number):
            dollars = re.sub(r"\D", "", match["dollars"])
            cents = (match["cents"] or "").ljust(2, "0")
            return int(dollars + cents)
    raise ValueError(f"{text!r} is not a dollar amount with at most two decimals, such as 32.50")

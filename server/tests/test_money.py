import pytest

from pinpost.money import format_cents, parse_amount_cents


@pytest.mark.parametrize(
    ("amount_cents", "expected"),
    [(0, "$0.00"), (5, "$0.05"), (120_050, "$1,200.50"), (-2_501, "-$25.01")],
)
def test_format_cents(amount_cents, expected):
    assert format_cents(amount_cents) == expected


@pytest.mark.parametrize(
    ("amount_cents", "expected"), [(500, "+$5.00"), (0, "$0.00"), (-500, "-$5.00")]
)
def test_format_cents_with_sign(amount_cents, expected):
    assert format_cents(amount_cents, signed=True) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("32", 3_200),
        ("32.", 3_200),
        ("32.5", 3_250),
        ("32,50", 3_250),
        (".50", 50),
        (" $ 32.50 ", 3_250),
        ("32.50 usd", 3_250),
        ("1,200", 120_000),
        ("$1,200.50", 120_050),
        ("1.200,50", 120_050),
        ("1 200,50", 120_050),
    ],
)
def test_parse_amount_accepts_typed_spellings(text, expected):
    assert parse_amount_cents(text) == expected


@pytest.mark.parametrize(
    "text", ["", "$", ".", "-5", "1.200", "0,500", "32 50", "1,2,3", "1e3", "€5", "3$2", "9" * 30]
)
def test_parse_amount_rejects_invalid_or_ambiguous_text(text):
    with pytest.raises(ValueError, match="not a dollar amount"):
        parse_amount_cents(text)

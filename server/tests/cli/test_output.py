from uuid import uuid4

import pytest

from pinpost.cli.output import print_message, print_record, print_table

PRINT_FUNCTIONS = {
    "message": print_message,
    "record": lambda text: print_record({"Name": text}),
    "table": lambda text: print_table(["Name"], [[text]]),
}


@pytest.mark.parametrize("print_text", PRINT_FUNCTIONS.values(), ids=PRINT_FUNCTIONS)
@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("[red]Sam[/blue] :pizza:", "[red]Sam[/blue] :pizza:"),
        ("\x1b[2J\x9bSam", r"\x1b[2J\x9bSam"),
        ("Sam\r\nBalance\u202e", r"Sam\r\nBalance\u202e"),
        ("Chloé 東京 🍕", "Chloé 東京 🍕"),
    ],
)
def test_text_is_printed_literally(capsys, print_text, text, expected_text):
    print_text(text)

    assert expected_text in capsys.readouterr().out


def test_wide_table_keeps_identifiers_whole(capsys):
    identifiers = [str(uuid4()) for _ in range(6)]

    print_table(["Id"] * 6, [identifiers])

    assert capsys.readouterr().out.splitlines()[1].split() == identifiers


def test_empty_table_prints_its_message(capsys):
    print_table(["Id"], [], empty_message="No reports.")

    assert capsys.readouterr().out == "No reports.\n"

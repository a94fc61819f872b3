import pytest

from pinpost.users.addresses import mask_address
from pinpost.users.fields import normalize_email, normalize_name, normalize_phone


@pytest.mark.parametrize(
    ("phone", "region"),
    [
        ("+1 (202) 555-0142", None),
        ("\u202a+1 202 555 0142\u202c", None),
        ("＋１２０２５５５０１４２", None),
        ("202.555.0142", "US"),
        ("001 202 555 0142", "GB"),
    ],
)
def test_phone_spellings_normalize_to_e164(phone, region):
    assert normalize_phone(phone, region) == "+12025550142"


def test_national_number_without_a_region_is_refused():
    with pytest.raises(ValueError, match="with a country code"):
        normalize_phone("202 555 0142")


def test_number_without_an_area_code_is_refused():
    with pytest.raises(ValueError, match="wrong length"):
        normalize_phone("555-0142", "US")


@pytest.mark.parametrize(
    "email", ["TEST@Example.com", " test@example.com\n", "\u200btest@example.com"]
)
def test_email_spellings_normalize_to_lower_case(email):
    assert normalize_email(email) == "test@example.com"


@pytest.mark.parametrize("email", ["test", "test@", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_email_is_refused(email):
    with pytest.raises(ValueError, match="@-sign"):
        normalize_email(email)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("  Sam \r\n Rivera ", "Sam Rivera"), ("Sam\u202e\x00", "Sam"), ("👩\u200d🍳", "👩\u200d🍳")],
)
def test_name_is_one_line_of_visible_text(name, expected_name):
    assert normalize_name(name) == expected_name


def test_invisible_name_is_refused():
    with pytest.raises(ValueError, match="no visible character"):
        normalize_name(" \u200b\u200d ")


@pytest.mark.parametrize(
    ("address", "expected_mask"),
    [
        ("+12025550142", "+1 ••• •••42"),
        ("maya@example.com", "m•••@example.com"),
        ("m@example.com", "•••@example.com"),
    ],
)
def test_mask_hides_part_of_every_address(address, expected_mask):
    assert mask_address(address) == expected_mask

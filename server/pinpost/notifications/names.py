"""Names in SMS and e-mail, where clients turn domains and phone numbers into links."""

import re
import unicodedata

from pinpost.users.fields import JOINER_CHARACTERS

ALLOWED_PUNCTUATION = "'-,&." + JOINER_CHARACTERS
# Keyboards insert these typographic forms, and one of them makes a whole SMS UCS-2.
GSM_REPLACEMENTS = str.maketrans({"’": "'", "‘": "'", "‐": "-", "–": "-", "\ufe0f": ""})
INNER_PERIOD = re.compile(r"\.(?=\S)")


def sanitize_name(name: str | None) -> str:
    """Return the words of `name` without digits, symbols or inner periods. May be empty."""
    text = unicodedata.normalize("NFKC", name or "").translate(GSM_REPLACEMENTS)
    text = "".join(character if _is_allowed(character) else " " for character in text)
    words = INNER_PERIOD.sub(" ", text).split()
    return " ".join(word for word in words if word == "&" or any(map(str.isalpha, word)))


def _is_allowed(character: str) -> bool:
    is_letter_or_mark = unicodedata.category(character)[0] in "LM"
    return is_letter_or_mark or character in ALLOWED_PUNCTUATION

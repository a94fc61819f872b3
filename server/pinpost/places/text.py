"""Text normalization shared by indexing and queries. It does not depend on the database locale."""

import unicodedata
from functools import cache

import regex
from anyascii import anyascii

# Scripts whose names are written without spaces. They are indexed as character bigrams.
UNSPACED_CLASS = "".join(
    rf"\p{{scx={script}}}"
    for script in ("Han", "Hiragana", "Katakana", "Hangul", "Thai", "Lao", "Khmer", "Myanmar")
)
WORD_CLASS = r"[\p{L}\p{M}\p{N}]"
WORD = regex.compile(
    rf"[{WORD_CLASS}--[{UNSPACED_CLASS}]]+|[{WORD_CLASS}&&[{UNSPACED_CLASS}]]+", regex.VERSION1
)
UNSPACED_CHARACTER = regex.compile(f"[{UNSPACED_CLASS}]")
APOSTROPHE = regex.compile("[’‘`´ʼʻ′]")
ACCENT_OR_FORMAT_CHARACTER = regex.compile(r"[\p{Mn}\p{Cf}]")
NON_ASCII_LATIN_LETTER = regex.compile(r"[\p{Latin}--\p{ASCII}]", regex.VERSION1)

MAX_TERM_LENGTH = 40
MIN_CORRECTABLE_LENGTH = 3
ALPHABET_BLOCK_SIZE = 128


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and with ASCII apostrophes."""
    if text.isascii():
        return text.lower().replace("`", "'")
    text = unicodedata.normalize("NFKD", APOSTROPHE.sub("'", text)).casefold()
    text = ACCENT_OR_FORMAT_CHARACTER.sub("", text)
    text = NON_ASCII_LATIN_LETTER.sub(lambda match: anyascii(match[0]).lower(), text)
    return unicodedata.normalize("NFC", text)


def split_words(text: str) -> list[str]:
    words: list[str] = WORD.findall(fold_text(text).replace("'", ""))
    return words


def fold_name(name: str) -> str:
    return " ".join(split_words(name))


def is_unspaced(word: str) -> bool:
    return UNSPACED_CHARACTER.match(word) is not None


def split_terms(word: str) -> list[str]:
    """Return the terms that a place must have to match `word`."""
    if len(word) > 1 and is_unspaced(word):
        return [word[index : index + 2] for index in range(len(word) - 1)]
    return [word[:MAX_TERM_LENGTH]]


def extract_index_terms(text: str) -> set[str]:
    """Return the terms to index. "L'As-Tu" gives l, as, tu, las and lastu."""
    terms: set[str] = set()
    for token in fold_text(text).split():
        if token.isascii() and token.isalnum():
            terms.add(token[:MAX_TERM_LENGTH])
            continue
        parts = WORD.findall(token)
        for word in {*parts, *split_words(token), *split_words("".join(parts))}:
            terms.update(split_terms(word))
            if is_unspaced(word):
                terms.update(word)
    return terms


@cache
def list_block_letters(block_index: int) -> list[str]:
    start = block_index * ALPHABET_BLOCK_SIZE
    characters = map(chr, range(start, start + ALPHABET_BLOCK_SIZE))
    return [letter for letter in characters if letter.isalpha() and fold_text(letter) == letter]


def generate_single_edits(term: str) -> set[str]:
    """Return the strings one deletion, transposition, substitution or insertion from `term`.

    New letters come from the Unicode block of the term's highest code point.
    """
    term = term[:MAX_TERM_LENGTH]
    letters = list_block_letters(ord(max(term)) // ALPHABET_BLOCK_SIZE)
    edits: set[str] = set()
    for index in range(len(term) + 1):
        head, tail = term[:index], term[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in letters)
        edits.update(head + letter + tail for letter in letters)
    return edits

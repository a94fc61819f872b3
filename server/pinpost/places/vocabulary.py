"""Turns query words into a tsquery, with prefixes and typos expanded to indexed terms.

Terms contain only letters, marks and digits, so they need no tsquery quoting.
"""

import itertools
import math
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pinpost.places.text import (
    MIN_CORRECTABLE_LENGTH,
    generate_single_edits,
    is_unspaced,
    split_terms,
)

# GIN skips through the postings of whole terms, but reads every posting of a wildcard.
# A prefix therefore becomes a wildcard only above MAX_COMPLETION_COUNT.
WILDCARD = ":*"
MAX_COMPLETION_COUNT = 60
MAX_FUZZY_CHARACTER_COUNT = 10

# The LIMITs also keep the planner from scanning the whole table.
SELECT_COMPLETIONS = text(f"""
    SELECT found.* FROM string_to_table(:terms, ' ') AS prefix, LATERAL (
        SELECT term, place_count FROM search_terms
        WHERE term >= prefix AND term < prefix || chr(1114111)
        ORDER BY term LIMIT {MAX_COMPLETION_COUNT + 1}
    ) AS found
""")
SELECT_TERMS = text("""
    SELECT found.* FROM string_to_table(:terms, ' ') AS candidate, LATERAL (
        SELECT term, place_count FROM search_terms WHERE term = candidate LIMIT 1
    ) AS found
""")


class TermQuery(NamedTuple):
    # tsquery expressions that must all match.
    clauses: tuple[str, ...]
    # An estimate, except that 0 means no match for certain.
    max_match_count: float


MATCH_ALL = TermQuery((), math.inf)


def require_all(queries: Sequence[TermQuery]) -> TermQuery:
    clauses = tuple(clause for query in queries for clause in query.clauses)
    return TermQuery(clauses, min(query.max_match_count for query in queries))


def require_any(queries: Sequence[TermQuery]) -> TermQuery:
    clause = " | ".join(" & ".join(query.clauses) for query in queries if query.max_match_count)
    return TermQuery((f"({clause})",), sum(query.max_match_count for query in queries))


def list_terms(words: Iterable[str]) -> list[str]:
    return [term for word in words for term in split_terms(word)]


def list_correctable_words(words: Iterable[str]) -> list[str]:
    return [word for word in words if len(word) >= MIN_CORRECTABLE_LENGTH]


class Vocabulary:
    """The indexed terms that the words of one query can stand for."""

    def __init__(self, session: AsyncSession, words: Sequence[str]) -> None:
        self._session = session
        self._words = words
        self._place_counts: dict[str, int] = {}
        self._corrections: dict[str, set[str]] = {}

    async def load_completions(self) -> None:
        terms = " ".join(list_terms(self._words))
        rows = await self._session.execute(SELECT_COMPLETIONS, {"terms": terms})
        self._place_counts.update(rows.all())

    async def load_corrections(self) -> None:
        self._corrections = {
            word: set(word) if is_unspaced(word) else generate_single_edits(word)
            for word in list_correctable_words(self._words)
        }
        terms = " ".join(itertools.chain(*self._corrections.values()))
        rows = await self._session.execute(SELECT_TERMS, {"terms": terms})
        self._place_counts.update(rows.all())

    def build_exact_query(self, words: Sequence[str]) -> TermQuery:
        """Require every word, the last one as a prefix. Call `load_completions` first."""
        if not words:
            return MATCH_ALL
        *whole_terms, prefix = list_terms(words)
        return require_all([*map(self._match_term, whole_terms), self._match_prefix(prefix)])

    def build_fuzzy_query(self, words: Sequence[str]) -> TermQuery:
        """Require every word as a prefix or with one typo. Call both load methods first.

        A word that is too short to correct is left out, unless all are.
        """
        if correctable_words := list_correctable_words(words):
            return require_all([self._match_misspelled_word(word) for word in correctable_words])
        return self.build_exact_query(words)

    def _match_term(self, term: str) -> TermQuery:
        return TermQuery((term,), self._place_counts.get(term, 0))

    def _match_prefix(self, prefix: str) -> TermQuery:
        completions = [term for term in self._place_counts if term.startswith(prefix)]
        if len(completions) > MAX_COMPLETION_COUNT:
            return TermQuery((prefix + WILDCARD,), math.inf)
        return require_any([self._match_term(term) for term in completions])

    def _match_misspelled_word(self, word: str) -> TermQuery:
        if is_unspaced(word):
            return self._match_all_but_one_character(word[:MAX_FUZZY_CHARACTER_COUNT])
        corrections = self._place_counts.keys() & self._corrections[word]
        return require_any([self._match_prefix(word), *map(self._match_term, corrections)])

    def _match_all_but_one_character(self, word: str) -> TermQuery:
        subsets = itertools.combinations(map(self._match_term, word), len(word) - 1)
        return require_any([require_all(subset) for subset in subsets])

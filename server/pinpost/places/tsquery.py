"""Turns query words into a tsquery, with prefixes and typos expanded to indexed terms.

Terms contain only letters, marks and digits, so they need no tsquery quoting.
"""

from collections.abc import Iterable, Sequence

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pinpost.places.text import generate_single_edits, split_terms

# GIN skips through the postings of whole terms, but reads every posting of a `prefix:*`.
MAX_COMPLETION_COUNT = 60
MAX_TERM_COUNT = 12

SELECT_COMPLETIONS = text("""
    SELECT term FROM search_terms
    WHERE term >= :prefix AND term < :prefix || chr(1114111)
    ORDER BY term LIMIT :limit
""")
SELECT_INDEXED_TERMS = text(
    "SELECT term FROM search_terms WHERE term = ANY(string_to_array(:terms, ' '))"
)


def list_query_terms(words: Sequence[str]) -> list[str]:
    return [term for word in words for term in split_terms(word)][:MAX_TERM_COUNT]


def join_alternatives(alternatives: Iterable[str]) -> str:
    return f"({' | '.join(sorted(alternatives))})"


async def expand_prefix(session: AsyncSession, prefix: str) -> str:
    parameters = {"prefix": prefix, "limit": MAX_COMPLETION_COUNT + 1}
    completions = (await session.scalars(SELECT_COMPLETIONS, parameters)).all()
    if len(completions) > MAX_COMPLETION_COUNT:
        return f"{prefix}:*"
    return join_alternatives({prefix, *completions})


async def build_exact_tsquery(session: AsyncSession, words: Sequence[str]) -> str:
    """Require every word, the last one as a prefix. No words give an empty string."""
    if not words:
        return ""
    *whole_terms, prefix = list_query_terms(words)
    return " & ".join([*whole_terms, await expand_prefix(session, prefix)])


async def build_fuzzy_tsquery(session: AsyncSession, words: Sequence[str]) -> str:
    """Require every word, as a prefix or with one edit."""
    edits_by_term = {term: generate_single_edits(term) for term in list_query_terms(words)}
    all_edits = " ".join(edit for edits in edits_by_term.values() for edit in edits)
    indexed_terms = set(await session.scalars(SELECT_INDEXED_TERMS, {"terms": all_edits}))
    clauses = [
        join_alternatives({await expand_prefix(session, term), *(edits & indexed_terms)})
        for term, edits in edits_by_term.items()
    ]
    return " & ".join(clauses)

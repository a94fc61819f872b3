from hypothesis import given
from hypothesis import strategies as st

from pinpost.places.text import extract_index_terms, split_words
from pinpost.places.vocabulary import list_terms


@given(st.text())
def test_a_name_is_indexed_under_all_of_its_query_terms(name):
    assert set(list_terms(split_words(name))) <= extract_index_terms(name)


def test_no_term_contains_tsquery_syntax():
    all_characters = " ".join(f"a{chr(code_point)}b" for code_point in range(0x20000))

    term_characters = set("".join(extract_index_terms(all_characters)))

    assert all(character.isalnum() for character in term_characters if character.isascii())

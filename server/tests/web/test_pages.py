import pytest

from pinpost.web.pages import create_template_environment, render_page


@pytest.fixture
def environment(tmp_path):
    (tmp_path / "greeting.html").write_text(
        '{% extends "base.html" %}{% block content %}Hello {{ name }}{% endblock %}'
    )
    return create_template_environment(tmp_path)


def test_page_escapes_variables(environment):
    page = render_page("greeting.html", {"name": "<b>Sam</b>"}, environment=environment)

    assert b"Hello &lt;b&gt;Sam&lt;/b&gt;" in page.body


def test_page_is_neither_cached_nor_framed(environment):
    page = render_page("greeting.html", {"name": "Sam"}, environment=environment)

    assert page.headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in page.headers["Content-Security-Policy"]


async def test_stylesheet_is_public(client):
    response = await client.get("/static/pinpost.css")

    assert response.headers["Content-Type"].startswith("text/css")

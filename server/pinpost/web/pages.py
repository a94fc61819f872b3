"""Server-rendered HTML pages. Templates are in templates/<area>/ and extend base.html."""

from collections.abc import Mapping
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from pinpost.money import format_cents

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
STATIC_DIRECTORY = Path(__file__).parent / "static"

# The policy blocks inline scripts and `style` attributes: put both in files under static/.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; object-src 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def create_template_environment(*extra_directories: Path) -> Environment:
    """Return an environment for TEMPLATE_DIRECTORY and `extra_directories`.

    It escapes values in every template except a `.txt` one.
    """
    environment = Environment(
        loader=FileSystemLoader([TEMPLATE_DIRECTORY, *extra_directories]),
        autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["format_cents"] = format_cents
    return environment


TEMPLATE_ENVIRONMENT = create_template_environment()


def render_page(
    template_name: str,
    variables: Mapping[str, object] | None = None,
    *,
    status_code: int = 200,
    environment: Environment = TEMPLATE_ENVIRONMENT,
) -> HTMLResponse:
    html = environment.get_template(template_name).render(variables or {})
    return HTMLResponse(html, status_code, PAGE_HEADERS)

"""A PDF document that prints single lines of text in any script."""

import unicodedata
from bisect import bisect_right
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont
from fpdf import FPDF, Align

from pinpost.web.pages import STATIC_DIRECTORY

REGULAR_FONT = STATIC_DIRECTORY / "fonts" / "DMSans-Regular.woff"
BOLD_FONT = STATIC_DIRECTORY / "fonts" / "DMSans-Bold.woff"
DISPLAY_FONT = STATIC_DIRECTORY / "fonts" / "Fraunces-SemiBold.woff"

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# TrueType only: fpdf2 embeds a CFF font with a custom encoding that some PDF readers misread.
FALLBACK_FONTS = [
    # First, so that the joiner in an emoji sequence comes from the same font as its emoji.
    FONT_DIRECTORY / "NotoEmoji-Regular.ttf",
    FONT_DIRECTORY / "NotoSans-Regular.ttf",
    FONT_DIRECTORY / "IBMPlexSansArabic-Regular.ttf",
    FONT_DIRECTORY / "NotoSansHebrew-Regular.ttf",
    FONT_DIRECTORY / "NotoSansThai-Regular.ttf",
    FONT_DIRECTORY / "NotoSansSC-Regular.ttf",
    FONT_DIRECTORY / "NanumGothic-Regular.ttf",
]
REPLACEMENT_CHARACTER = "\ufffd"


@dataclass(frozen=True)
class TextStyle:
    font: Path
    size: float
    color: str


@cache
def read_code_points(font: Path) -> frozenset[int]:
    with TTFont(font, lazy=True) as parsed_font:
        return frozenset(parsed_font.getBestCmap())


def find_font(character: str, fonts: list[Path]) -> Path | None:
    return next((font for font in fonts if ord(character) in read_code_points(font)), None)


class TextDocument(FPDF):
    """A US Letter document, measured in points, that loads each font at its first use."""

    def __init__(self) -> None:
        super().__init__(unit="pt", format="letter")
        self.set_auto_page_break(False)
        # Otherwise fpdf2 replaces "{nb}" in a name with the page count.
        self.alias_nb_pages("")
        self.c_margin = 0
        self._loaded_fonts: set[Path] = set()

    def draw_text(
        self,
        text: str,
        style: TextStyle,
        *,
        x: float,
        y: float,
        width: float,
        align: Align = Align.L,
    ) -> None:
        """Draw one line with its top at `y`. Text wider than `width` ends in an ellipsis."""
        text = self._prepare_text(text, style.font)
        self.set_font(style.font.stem, size=style.size)
        self.set_text_color(style.color)
        # Shaping joins Arabic letters and orders right-to-left runs. It is slow, and Latin text
        # does not need it.
        needs_shaping = not read_code_points(style.font).issuperset(map(ord, text))
        self.set_text_shaping(needs_shaping, direction="ltr")
        self.set_xy(x, y)
        self.cell(width, style.size, self._truncate_text(text, width), align=align)

    def _prepare_text(self, text: str, main_font: Path) -> str:
        """Load the fonts for `text`, and replace the characters that no font has."""
        fonts = [main_font, *FALLBACK_FONTS]
        text = "".join(
            character if find_font(character, fonts) else REPLACEMENT_CHARACTER
            for character in unicodedata.normalize("NFC", " ".join(text.split()))
        )
        required_fonts = {main_font, *(find_font(character, fonts) for character in text)}
        for font in fonts:
            if font in required_fonts and font not in self._loaded_fonts:
                self._load_font(font)
        return text

    def _load_font(self, font: Path) -> None:
        self.add_font(fname=font)
        self._loaded_fonts.add(font)
        self.set_fallback_fonts(
            [path.stem for path in FALLBACK_FONTS if path in self._loaded_fonts]
        )

    def _truncate_text(self, text: str, width: float) -> str:
        if self.get_string_width(text) <= width:
            return text
        candidates = [text[:length].rstrip() + "…" for length in range(len(text))]
        return candidates[bisect_right(candidates, width, key=self.get_string_width) - 1]

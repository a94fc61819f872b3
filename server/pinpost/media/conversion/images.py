"""Photos, drawings, GIFs and thumbnails."""

import shutil
from contextlib import suppress
from pathlib import Path
from typing import Any

from PIL import Image, ImageOps

from pinpost.media.conversion.properties import MediaProperties, check_pixel_count, fit_size
from pinpost.media.errors import MediaTooManyPixelsError
from pinpost.media.models import MediaKind

ACCEPTED_FORMATS = {
    MediaKind.PHOTO: ["JPEG", "PNG"],
    MediaKind.DRAWING: ["PNG"],
    MediaKind.GIF: ["GIF"],
}
# The only metadata that affects how an upright image is displayed.
RETAINED_METADATA_KEYS = ("icc_profile", "transparency")
JPEG_QUALITY = 90

THUMBNAIL_CONTENT_TYPE = "image/webp"
THUMBNAIL_MAX_SIDE_PIXELS = 640


def convert_image(
    kind: MediaKind, source_path: Path, output_path: Path, thumbnail_path: Path
) -> MediaProperties:
    try:
        image = Image.open(source_path, formats=ACCEPTED_FORMATS[kind])
    except Image.DecompressionBombError:
        raise MediaTooManyPixelsError(kind) from None
    with image:
        check_pixel_count(kind, *image.size)
        # Pillow reports a JPEG that embeds a depth or gain map as MPO.
        output_format = "JPEG" if image.format == "MPO" else str(image.format)
        if kind is MediaKind.GIF:
            shutil.copyfile(source_path, output_path)
        else:
            metadata = _strip_metadata(image)
            image.save(output_path, output_format, quality=JPEG_QUALITY, **metadata)
        save_thumbnail(image, thumbnail_path)
        return MediaProperties(Image.MIME[output_format], image.width, image.height)


def save_thumbnail(image: Image.Image, path: Path) -> None:
    if image.mode == "I;16":
        # Conversion to 8 bits clips values instead of scaling them.
        image = image.point(lambda value: value / 256)
    is_rgb = image.mode in ("RGB", "RGBA")
    size = fit_size(*image.size, THUMBNAIL_MAX_SIDE_PIXELS)
    thumbnail = (image if is_rgb else image.convert("RGBA")).resize(size, reducing_gap=2)
    thumbnail.save(path, "WEBP", icc_profile=image.info.get("icc_profile") if is_rgb else None)


def _strip_metadata(image: Image.Image) -> dict[str, Any]:
    """Apply the orientation to the pixels, then keep and return only the retained metadata."""
    image.load()
    # getexif caches the tags. With them out of `info`, exif_transpose does not serialize them
    # again, which would fail on any malformed tag.
    image.getexif()
    metadata = {key: image.info[key] for key in RETAINED_METADATA_KEYS if key in image.info}
    image.info = dict(metadata.items())
    # Pillow raises IndexError for an orientation tag without a value.
    with suppress(IndexError):
        ImageOps.exif_transpose(image, in_place=True)
    return metadata

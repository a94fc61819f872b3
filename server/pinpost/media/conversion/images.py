"""Photos, drawings, GIFs and thumbnails."""

import shutil
from pathlib import Path

from PIL import Image, ImageOps

from pinpost.media.conversion.properties import MediaProperties, check_pixel_count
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
THUMBNAIL_MAX_SIZE = (640, 640)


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
            ImageOps.exif_transpose(image, in_place=True)
            _save_without_metadata(image, output_path, output_format)
        properties = MediaProperties(Image.MIME[output_format], image.width, image.height)
        save_thumbnail(image, thumbnail_path)
    return properties


def save_thumbnail(image: Image.Image, path: Path) -> None:
    """Save a reduced copy of `image`, which may be resized in place."""
    is_rgb = image.mode in ("RGB", "RGBA")
    icc_profile = image.info.get("icc_profile") if is_rgb else None
    thumbnail = image if is_rgb else image.convert("RGBA")
    thumbnail.thumbnail(THUMBNAIL_MAX_SIZE)
    thumbnail.save(path, "WEBP", icc_profile=icc_profile)


def _save_without_metadata(image: Image.Image, path: Path, image_format: str) -> None:
    metadata = {key: image.info[key] for key in RETAINED_METADATA_KEYS if key in image.info}
    # Encoders fall back to `info` for some fields, such as a JPEG's comment.
    image.info = {**metadata}
    image.save(path, image_format, quality=JPEG_QUALITY, **metadata)

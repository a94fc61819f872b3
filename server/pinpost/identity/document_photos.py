"""Validation of an uploaded document photo."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from pinpost.errors import PayloadTooLargeError
from pinpost.identity.errors import InvalidDocumentPhotoError
from pinpost.media.limits import MAX_BYTES, MAX_PIXELS
from pinpost.media.models import MediaKind

MAX_PHOTO_BYTES = MAX_BYTES[MediaKind.PHOTO]
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIZE_PIXELS = (2400, 2400)


def convert_document_photo(photo_file: BinaryIO) -> bytes:
    """Return an upright JPEG of the pixels alone, so staff never open the uploaded file."""
    try:
        return _encode_upright_jpeg(photo_file)
    except Image.DecompressionBombError:
        raise PayloadTooLargeError(f"documentPhoto exceeds {MAX_PIXELS} pixels") from None
    except Exception as error:
        # For a corrupt file Pillow raises many types, such as IndexError and struct.error.
        raise InvalidDocumentPhotoError(
            "documentPhoto is not a complete JPEG, PNG or WebP image"
        ) from error


def _encode_upright_jpeg(photo_file: BinaryIO) -> bytes:
    with Image.open(photo_file, formats=PHOTO_FORMATS) as photo:
        if photo.width * photo.height > MAX_PIXELS:
            raise Image.DecompressionBombError
        photo.thumbnail(STORED_SIZE_PIXELS)
        upright_photo = ImageOps.exif_transpose(photo).convert("RGB")
    upright_photo.info.clear()
    jpeg_file = BytesIO()
    upright_photo.save(jpeg_file, "JPEG", quality=85)
    return jpeg_file.getvalue()

from collections.abc import Callable

from pinpost.errors import ApiError, ConflictError, InvalidRequestError, PayloadTooLargeError
from pinpost.media.limits import MAX_DURATION_SECONDS, MAX_PIXELS
from pinpost.media.models import MediaKind


class UploadOffsetMismatchError(ConflictError):
    code = "upload_offset_mismatch"


class UploadInProgressError(ConflictError):
    code = "upload_in_progress"


class MediaNotReadyError(ConflictError):
    code = "media_not_ready"


class UploadInterruptedError(ApiError):
    status_code = 408
    code = "upload_interrupted"


class MediaTooLargeError(PayloadTooLargeError):
    code = "media_too_large"


class MediaQuotaExceededError(PayloadTooLargeError):
    code = "media_quota_exceeded"


class ContentRejectedError(InvalidRequestError):
    """The uploaded bytes are unacceptable, so uploading them again cannot succeed."""


class MediaTooLongError(ContentRejectedError):
    code = "media_too_long"

    def __init__(self, kind: MediaKind) -> None:
        max_seconds = MAX_DURATION_SECONDS[kind]
        super().__init__(f"kind={kind} allows at most {max_seconds} s", max_seconds=max_seconds)


class MediaTooManyPixelsError(ContentRejectedError):
    code = "media_too_many_pixels"

    def __init__(self, kind: MediaKind) -> None:
        super().__init__(f"kind={kind} allows at most {MAX_PIXELS} pixels", max_pixels=MAX_PIXELS)


class MediaUnsupportedError(ContentRejectedError):
    code = "media_unsupported"

    def __init__(self, kind: MediaKind) -> None:
        super().__init__(f"content is corrupt or not in a supported format for kind={kind}")


CONTENT_ERRORS_BY_CODE: dict[str, Callable[[MediaKind], ContentRejectedError]] = {
    MediaTooLongError.code: MediaTooLongError,
    MediaTooManyPixelsError.code: MediaTooManyPixelsError,
    MediaUnsupportedError.code: MediaUnsupportedError,
}

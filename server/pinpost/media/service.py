from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from pinpost.errors import InvalidRequestError, NotFoundError
from pinpost.media.errors import MediaNotReadyError
from pinpost.media.models import Media, MediaKind, UploadState
from pinpost.runtime import Context


async def get_owned_media(
    context: Context, owner_id: UUID, references: Collection[tuple[UUID, MediaKind]]
) -> list[Media]:
    """Return the media in `references`, share-locked so that it outlives the transaction."""
    statement = (
        select(Media)
        .where(Media.owner_id == owner_id, Media.id.in_([media_id for media_id, _ in references]))
        .with_for_update(read=True, key_share=True)
    )
    media_by_id = {media.id: media for media in await context.session.scalars(statement)}
    for media_id, expected_kind in references:
        if media_id not in media_by_id:
            raise NotFoundError(f"media_id={media_id} does not exist")
        if media_by_id[media_id].kind is not expected_kind:
            raise InvalidRequestError(f"media_id={media_id} does not have kind={expected_kind}")
    return list(media_by_id.values())


def require_finished_upload(media: Media) -> None:
    if media.upload_state is not UploadState.DONE:
        raise MediaNotReadyError(f"media_id={media.id} has upload_state={media.upload_state}")

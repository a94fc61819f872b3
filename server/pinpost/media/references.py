"""SQL filters on what references a Media row."""

from sqlalchemy import ColumnElement, exists

from pinpost.drops.models import Drop, drop_media
from pinpost.media.models import Media
from pinpost.replies.models import Reply


def build_reference_filter(*drop_filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match media in a page or a reply of any Drop that matches `drop_filters`."""
    in_page = exists().where(
        drop_media.c.media_id == Media.id, drop_media.c.drop_id == Drop.id, *drop_filters
    )
    in_reply = exists().where(Reply.media_id == Media.id, Reply.drop_id == Drop.id, *drop_filters)
    return in_page | in_reply

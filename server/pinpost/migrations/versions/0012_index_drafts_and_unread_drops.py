"""Index drafts and unread Drops."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        op.f("ix_drops_sender_id_status_updated_at_id"),
        "drops",
        ["sender_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_drops_unread_by_recipient",
        "drops",
        ["recipient_user_id"],
        unique=False,
        postgresql_where=sa.text("(recipient_unread_count > 0 OR status = 'sent')"),
    )
    op.create_index(
        "ix_drops_unread_by_sender",
        "drops",
        ["sender_id"],
        unique=False,
        postgresql_where=sa.text("sender_unread_count > 0"),
    )

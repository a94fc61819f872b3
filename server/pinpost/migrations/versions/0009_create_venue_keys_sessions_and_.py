"""Create venue keys, sessions and redemptions."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "venue_keys",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_venue_keys_place_id")),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_venue_keys")),
        sa.UniqueConstraint("place_id", name=op.f("uq_venue_keys_place_id")),
    )
    op.create_table(
        "venue_redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("drop_id", sa.Uuid(), nullable=False),
        sa.Column("gift_cents", sa.Integer(), nullable=False),
        sa.Column("bill_cents", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["drop_id"], ["drops.id"], name=op.f("fk_venue_redemptions_drop_id")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_venue_redemptions_place_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_redemptions")),
        sa.UniqueConstraint("drop_id", name=op.f("uq_venue_redemptions_drop_id")),
    )
    op.create_index(
        op.f("ix_venue_redemptions_place_id_created_at_id"),
        "venue_redemptions",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "venue_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["key_hash"],
            ["venue_keys.key_hash"],
            name=op.f("fk_venue_sessions_key_hash"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_venue_sessions")),
    )
    op.create_index(
        op.f("ix_venue_sessions_key_hash"), "venue_sessions", ["key_hash"], unique=False
    )

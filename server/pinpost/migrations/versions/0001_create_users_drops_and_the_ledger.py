"""Create users, Drops and the ledger."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash_expires_at"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "kyc_status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="kycstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kyc_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "video",
                "audio",
                "drawing",
                "gif",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("bytes", sa.Integer(), nullable=False),
        sa.Column(
            "upload_state",
            sa.Enum(
                "local",
                "uploading",
                "done",
                "failed",
                name="uploadstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("waveform", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "activity",
                "charity",
                name="placecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("coordinate_error_meters", sa.Integer(), nullable=False),
        sa.Column("is_partner", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_places_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_table(
        "drops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "scheduled",
                "sent",
                "opened",
                "redeemed",
                "expired",
                "cancelled",
                name="dropstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_user_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_phone", sa.Text(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("moved_place_id", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("redeem_code", sa.Text(), nullable=True),
        sa.Column("template_id", sa.Text(), nullable=True),
        sa.Column("sender_unread_count", sa.Integer(), nullable=False),
        sa.Column("recipient_unread_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deliver_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deliver_time_zone", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(recipient_phone, recipient_email) <= 1", name=op.f("ck_drops_one_address")
        ),
        sa.ForeignKeyConstraint(
            ["moved_place_id"], ["places.id"], name=op.f("fk_drops_moved_place_id")
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_drops_place_id")),
        sa.ForeignKeyConstraint(
            ["recipient_user_id"], ["users.id"], name=op.f("fk_drops_recipient_user_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_drops_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drops")),
        sa.UniqueConstraint("redeem_code", name=op.f("uq_drops_redeem_code")),
    )
    op.create_index(
        op.f("ix_drops_deliver_at"),
        "drops",
        ["deliver_at"],
        unique=False,
        postgresql_where="status = 'scheduled'",
    )
    op.create_index(
        op.f("ix_drops_expires_at"),
        "drops",
        ["expires_at"],
        unique=False,
        postgresql_where="status IN ('sent', 'opened')",
    )
    op.create_index(
        op.f("ix_drops_recipient_email"),
        "drops",
        ["recipient_email"],
        unique=False,
        postgresql_where="recipient_user_id IS NULL",
    )
    op.create_index(
        op.f("ix_drops_recipient_phone"),
        "drops",
        ["recipient_phone"],
        unique=False,
        postgresql_where="recipient_user_id IS NULL",
    )
    op.create_index(
        op.f("ix_drops_recipient_user_id_updated_at_id"),
        "drops",
        ["recipient_user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_drops_sender_id_updated_at_id"),
        "drops",
        ["sender_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "drop_media",
        sa.Column("drop_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["drop_id"], ["drops.id"], name=op.f("fk_drop_media_drop_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_drop_media_media_id")),
        sa.PrimaryKeyConstraint("drop_id", "media_id", name=op.f("pk_drop_media")),
    )
    op.create_index(op.f("ix_drop_media_media_id"), "drop_media", ["media_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "received",
                "opened",
                "reply",
                "expiring",
                "refunded",
                name="notificationevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "sent", "failed", name="messagestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["drop_id"], ["drops.id"], name=op.f("fk_outbox_messages_drop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_drop_id"), "outbox_messages", ["drop_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_table(
        "pages",
        sa.Column("drop_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "paper_color",
            sa.Enum(
                "white",
                "yellow",
                "orange",
                "green",
                "blue",
                "indigo",
                "violet",
                name="papercolor",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("artwork_id", sa.Text(), nullable=True),
        sa.Column("blocks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["drop_id"], ["drops.id"], name=op.f("fk_pages_drop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("drop_id", "index", name=op.f("pk_pages")),
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("drop_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "gift_hold",
                "gift_refund",
                "redemption_payout",
                "withdrawal",
                "reversal",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "settled",
                "failed",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'settled') = (settled_at IS NOT NULL)",
            name=op.f("ck_wallet_transactions_settled_at"),
        ),
        sa.CheckConstraint(
            "CASE WHEN type IN ('gift_hold', 'withdrawal') THEN amount_cents < 0 WHEN type = 'reversal' THEN amount_cents <> 0 ELSE amount_cents > 0 END",
            name=op.f("ck_wallet_transactions_amount_sign"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(user_id, place_id) = 1", name=op.f("ck_wallet_transactions_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["drop_id"], ["drops.id"], name=op.f("fk_wallet_transactions_drop_id")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_wallet_transactions_place_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wallet_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
    )
    op.create_index(
        op.f("ix_wallet_transactions_place_id"), "wallet_transactions", ["place_id"], unique=False
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"),
        "wallet_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_wallet_transactions_place_entry_per_drop",
        "wallet_transactions",
        ["drop_id", "type"],
        unique=True,
        postgresql_where=sa.text("place_id IS NOT NULL"),
    )
    op.create_index(
        "uq_wallet_transactions_user_entry_per_drop",
        "wallet_transactions",
        ["drop_id", "type"],
        unique=True,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )

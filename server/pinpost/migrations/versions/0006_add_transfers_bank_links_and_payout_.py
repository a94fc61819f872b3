"""Add transfers, bank links and payout accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "provider_events",
        sa.Column("id", sa.Numeric(precision=20, scale=0), autoincrement=False, nullable=False),
        sa.Column("provider_transfer_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "pending",
                "completed",
                "failed",
                "adjustment",
                "informational",
                name="transfereventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "insufficient_funds",
                "account_unavailable",
                "relink_required",
                "disputed",
                "abandoned",
                "cancelled",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_events")),
    )
    op.create_index(
        op.f("ix_provider_events_provider_transfer_id"),
        "provider_events",
        ["provider_transfer_id"],
        unique=False,
        postgresql_where="processed_at IS NULL",
    )
    op.create_table(
        "bank_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "revoked", name="banklinkstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("institution_name", sa.Text(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("mask", sa.Text(), nullable=True),
        sa.Column("provider_item_id", sa.Text(), nullable=True),
        sa.Column("provider_account_id", sa.Text(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("next_revocation_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bank_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_links")),
        sa.UniqueConstraint("provider_item_id", name=op.f("uq_bank_links_provider_item_id")),
    )
    op.create_index(
        op.f("ix_bank_links_next_revocation_at"),
        "bank_links",
        ["next_revocation_at"],
        unique=False,
        postgresql_where="next_revocation_at IS NOT NULL",
    )
    op.create_index(op.f("ix_bank_links_user_id"), "bank_links", ["user_id"], unique=False)
    op.create_table(
        "bank_link_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_link_token", sa.Text(), nullable=False),
        sa.Column("bank_link_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["bank_link_id"], ["bank_links.id"], name=op.f("fk_bank_link_sessions_bank_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bank_link_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_link_sessions")),
    )
    op.create_table(
        "payout_accounts",
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("bank_link_id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column(
            "suspension_reason",
            sa.Enum(
                "declined",
                "insufficient_funds",
                "account_unavailable",
                "relink_required",
                "disputed",
                "abandoned",
                "cancelled",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["bank_link_id"], ["bank_links.id"], name=op.f("fk_payout_accounts_bank_link_id")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_payout_accounts_place_id")
        ),
        sa.PrimaryKeyConstraint("place_id", name=op.f("pk_payout_accounts")),
        sa.UniqueConstraint("bank_link_id", name=op.f("uq_payout_accounts_bank_link_id")),
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "topup",
                "withdrawal",
                "place_payout",
                name="transferkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum("bank", "card", "manual", name="transfermethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "pending",
                "completed",
                "failed",
                "returned",
                name="transferstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "insufficient_funds",
                "account_unavailable",
                "relink_required",
                "disputed",
                "abandoned",
                "cancelled",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("bank_link_id", sa.Uuid(), nullable=True),
        sa.Column("legal_name", sa.Text(), nullable=True),
        sa.Column("consent_text", sa.Text(), nullable=True),
        sa.Column("consent_client_address", sa.Text(), nullable=True),
        sa.Column("hosted_url", sa.Text(), nullable=True),
        sa.Column("manual_reference", sa.Text(), nullable=True),
        sa.Column("provider_authorization_id", sa.Text(), nullable=True),
        sa.Column("provider_transfer_id", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'topup' AND method = 'bank') = (consent_text IS NOT NULL)",
            name=op.f("ck_transfers_consent"),
        ),
        sa.CheckConstraint(
            "method <> 'bank' OR num_nulls(bank_link_id, legal_name) = 0",
            name=op.f("ck_transfers_bank_fields"),
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_transfers_positive_amount")),
        sa.CheckConstraint(
            "num_nonnulls(user_id, place_id) = 1", name=op.f("ck_transfers_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["bank_link_id"], ["bank_links.id"], name=op.f("fk_transfers_bank_link_id")
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_transfers_place_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transfers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint("manual_reference", name=op.f("uq_transfers_manual_reference")),
        sa.UniqueConstraint("provider_transfer_id", name=op.f("uq_transfers_provider_transfer_id")),
    )
    op.create_index(
        op.f("ix_transfers_next_attempt_at"),
        "transfers",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transfers_place_id_created_at_id"),
        "transfers",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_user_id"),
        "transfers",
        ["user_id"],
        unique=False,
        postgresql_where="status IN ('awaiting_payment', 'pending')",
    )
    op.create_index(
        op.f("ix_transfers_user_id_created_at"),
        "transfers",
        ["user_id", "created_at"],
        unique=False,
    )
    op.add_column(
        "wallet_transactions",
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
    )
    op.add_column("wallet_transactions", sa.Column("transfer_id", sa.Uuid(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_wallet_transactions_transfer_id_type"),
        "wallet_transactions",
        ["transfer_id", "type"],
    )
    op.create_foreign_key(
        op.f("fk_wallet_transactions_transfer_id"),
        "wallet_transactions",
        "transfers",
        ["transfer_id"],
        ["id"],
    )
    op.execute("""
        CREATE FUNCTION reject_settled_transaction_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation
                USING MESSAGE = 'a settled wallet transaction cannot be updated or deleted';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER protect_settled_transactions BEFORE UPDATE OR DELETE ON wallet_transactions
        FOR EACH ROW WHEN (OLD.status = 'settled')
        EXECUTE FUNCTION reject_settled_transaction_change()
    """)
    op.execute("""
        CREATE TRIGGER prevent_ledger_truncation BEFORE TRUNCATE ON wallet_transactions
        EXECUTE FUNCTION reject_settled_transaction_change()
    """)

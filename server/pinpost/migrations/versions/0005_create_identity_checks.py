"""Create identity checks."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "identity_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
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
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("document_jpeg", sa.LargeBinary(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (document_jpeg IS NOT NULL)",
            name=op.f("ck_identity_checks_document_while_pending"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identity_checks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_checks")),
    )
    op.create_index(
        op.f("ix_identity_checks_user_id_submitted_at"),
        "identity_checks",
        ["user_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        "uq_identity_checks_pending_per_user",
        "identity_checks",
        ["user_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )

"""Create statement files."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "statement_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("transaction_count", sa.Integer(), nullable=False),
        sa.Column("pdf", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_statement_files_user_id")),
        sa.PrimaryKeyConstraint(
            "user_id", "month", "transaction_count", name=op.f("pk_statement_files")
        ),
    )

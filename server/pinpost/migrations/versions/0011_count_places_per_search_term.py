"""Count places per search term."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column(
        "search_terms",
        sa.Column("place_count", sa.BigInteger(), server_default="1", nullable=False),
    )

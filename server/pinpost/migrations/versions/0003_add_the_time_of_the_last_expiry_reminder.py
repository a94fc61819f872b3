"""Add the time of the last expiry reminder."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("drops", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True))

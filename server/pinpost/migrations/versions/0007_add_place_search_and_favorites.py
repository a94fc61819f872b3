"""Add place search and favorites."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "search_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_search_terms")),
    )
    op.create_table(
        "favorites",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_favorites_owner_id")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_favorites_place_id")),
        sa.PrimaryKeyConstraint("owner_id", "place_id", name=op.f("pk_favorites")),
    )
    op.add_column(
        "places", sa.Column("alternate_names", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "places",
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
    )
    op.add_column(
        "places",
        sa.Column(
            "grid_cells", postgresql.ARRAY(sa.BigInteger()), server_default="{}", nullable=False
        ),
    )
    op.create_index(
        op.f("ix_places_owner_id"),
        "places",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("owner_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_places_search_terms_grid_cells"),
        "places",
        ["search_terms", "grid_cells"],
        unique=False,
        postgresql_using="gin",
    )

"""Alembic environment. The address comes from the caller or from DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import pinpost.cli.main  # noqa: F401  (imports every model)
from pinpost.database import Base, build_psycopg_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_psycopg_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

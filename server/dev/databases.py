"""Creation and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server in `database_url`."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set"
            " DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/pinpost."
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"Cannot create database {name}: run ALTER ROLE {connection.info.user} CREATEDB."
            ) from None


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of an empty database on the server in `server_url`, then drop it."""
    name = f"pinpost_test_{uuid4().hex}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))

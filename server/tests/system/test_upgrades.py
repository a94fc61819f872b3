"""The sample's rows are copied into the schema of each revision, which is then upgraded."""

import pytest
import sqlalchemy
from alembic import command
from alembic.script import ScriptDirectory

from pinpost.database import build_psycopg_url, create_alembic_config, migrate_database
from tests.support.database_snapshot import read_all_rows

SCHEMA_NAME = "upgraded"
SCRIPTS = ScriptDirectory.from_config(create_alembic_config(database_url=""))
REVISIONS = sorted(script.revision for script in SCRIPTS.walk_revisions() if not script.is_head)
# A value for each column that a migration removes, and that the sample therefore lacks.
REMOVED_COLUMN_VALUES = {"outbox_messages.text": "You have a gift"}


@pytest.fixture
def schema_url(database_url, cleanup_connection):
    """The address of an empty schema in the test database."""
    cleanup_connection.execute(f"CREATE SCHEMA {SCHEMA_NAME}")
    options = {"options": f"-csearch_path={SCHEMA_NAME}"}
    yield build_psycopg_url(database_url).update_query_dict(options)
    cleanup_connection.execute(f"DROP SCHEMA {SCHEMA_NAME} CASCADE")


def copy_sample_rows(connection, table):
    values = [
        sqlalchemy.literal(REMOVED_COLUMN_VALUES[str(column)])
        if str(column) in REMOVED_COLUMN_VALUES
        else sqlalchemy.column(column.name)
        for column in table.columns
    ]
    rows = sqlalchemy.select(*values).select_from(sqlalchemy.table(table.name, schema="public"))
    connection.execute(table.insert().from_select(table.columns.keys(), rows))


def read_retained_values(connection, table):
    columns = [column for column in table.columns if str(column) not in REMOVED_COLUMN_VALUES]
    return connection.execute(sqlalchemy.select(*columns).order_by(*table.primary_key)).all()


async def test_sample_has_a_row_in_every_table(runtime, sample):
    assert [name for name, rows in (await read_all_rows(runtime)).items() if not rows] == []


@pytest.mark.parametrize("revision", REVISIONS)
def test_upgrade_keeps_every_row(sample, schema_url, revision):
    command.upgrade(create_alembic_config(schema_url), revision)
    engine = sqlalchemy.create_engine(
        schema_url, poolclass=sqlalchemy.NullPool, isolation_level="AUTOCOMMIT"
    )
    with engine.connect() as connection:
        metadata = sqlalchemy.MetaData()
        metadata.reflect(connection)
        tables = metadata.sorted_tables
        tables.remove(metadata.tables["alembic_version"])
        for table in tables:
            copy_sample_rows(connection, table)
        expected_values = [read_retained_values(connection, table) for table in tables]

        migrate_database(schema_url)

        assert [read_retained_values(connection, table) for table in tables] == expected_values
        assert connection.scalar(metadata.tables["alembic_version"].select()) in SCRIPTS.get_heads()

import psycopg

from pinpost.database import Base


def delete_all_rows(database_url):
    with psycopg.connect(database_url) as connection:
        tables = reversed(Base.metadata.sorted_tables)
        connection.execute("ALTER TABLE wallet_transactions DISABLE TRIGGER USER")
        connection.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
        connection.execute("ALTER TABLE wallet_transactions ENABLE TRIGGER USER")

from pinpost.database import Base


def delete_all_rows(connection):
    statements = [
        "ALTER TABLE wallet_transactions DISABLE TRIGGER USER",
        *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
        "ALTER TABLE wallet_transactions ENABLE TRIGGER USER",
    ]
    connection.execute(";".join(statements))

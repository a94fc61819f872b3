from sqlalchemy import select

from pinpost.database import Base


async def read_all_rows(runtime):
    """Return the rows of every table, by table name."""
    async with runtime.begin_transaction() as context:
        return {
            table.name: (
                await context.session.execute(select(table).order_by(*table.primary_key))
            ).all()
            for table in Base.metadata.sorted_tables
        }

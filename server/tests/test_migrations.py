import io

from alembic import command

from pinpost.database import create_alembic_config


def test_models_match_migrations(database_url):
    config = create_alembic_config(database_url)
    config.stdout = output = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from aglow.models import metadata


def test_migrations_from_empty_match_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, metadata) == []

"""Runs migrations against DATABASE_URL, or the `database_url` attribute of the configuration."""

import os

from alembic import context

from aglow.core.database import create_sync_engine
from aglow.models import metadata

engine = create_sync_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()

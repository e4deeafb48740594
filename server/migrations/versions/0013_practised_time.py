"""Add the practised time to exercise logs"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("exercise_logs", sa.Column("practised_seconds", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("exercise_logs", "practised_seconds")

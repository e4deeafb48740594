"""Add the day start and the care profile to users"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("day_start", sa.Text(), nullable=False, server_default="04:00")
    )
    op.add_column("users", sa.Column("concern", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("has_sensitive_skin", sa.Boolean(), nullable=True))
    op.add_column("users", sa.Column("is_pregnant", sa.Boolean(), nullable=True))
    op.add_column("users", sa.Column("uses_prescription", sa.Boolean(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "uses_prescription")
    op.drop_column("users", "is_pregnant")
    op.drop_column("users", "has_sensitive_skin")
    op.drop_column("users", "concern")
    op.drop_column("users", "day_start")

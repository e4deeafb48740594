"""Add the retry times of mails and deletions, and each user's daily row count"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("email_codes", sa.Column("next_attempt_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE email_codes SET next_attempt_at = created_at WHERE code_hash IS NULL")
    op.add_column("deletion_requests", sa.Column("next_attempt_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE deletion_requests SET next_attempt_at = requested_at")
    op.alter_column("deletion_requests", "next_attempt_at", nullable=False)
    op.add_column("users", sa.Column("row_count_date", sa.Date()))
    op.add_column(
        "users", sa.Column("daily_row_count", sa.Integer(), nullable=False, server_default="0")
    )


def downgrade() -> None:
    op.drop_column("users", "daily_row_count")
    op.drop_column("users", "row_count_date")
    op.drop_column("deletion_requests", "next_attempt_at")
    op.drop_column("email_codes", "next_attempt_at")

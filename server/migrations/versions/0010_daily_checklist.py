"""Add the daily checklist, a tick's UTC offset and a plan's evening start"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "plans",
        sa.Column("started_in_evening", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("tasks", sa.Column("utc_offset_minutes", sa.Integer()))
    op.create_table(
        "checklist_tasks",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("slot", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True)),
        sa.Column("changed_at", sa.DateTime(timezone=True)),
        sa.Column("utc_offset_minutes", sa.Integer()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_checklist_tasks_user_id_updated_at", "checklist_tasks", ["user_id", "updated_at"]
    )


def downgrade() -> None:
    op.drop_table("checklist_tasks")
    op.drop_column("tasks", "utc_offset_minutes")
    op.drop_column("plans", "started_in_evening")

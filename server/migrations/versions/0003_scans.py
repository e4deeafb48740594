"""Track analysis starts and photo deletions"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("scans", "photo_path", nullable=True)
    op.add_column(
        "scans", sa.Column("analysis_start_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_index(
        op.f("ix_scans_updated_at"),
        "scans",
        ["updated_at"],
        postgresql_where="status IN ('pending', 'analysing')",
    )
    op.create_table(
        "photo_deletions",
        sa.Column("photo_path", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("photo_path", name=op.f("pk_photo_deletions")),
    )
    op.create_index(op.f("ix_photo_deletions_due_at"), "photo_deletions", ["due_at"])


def downgrade() -> None:
    op.drop_table("photo_deletions")
    op.drop_index(op.f("ix_scans_updated_at"), table_name="scans")
    op.drop_column("scans", "analysis_start_count")
    op.execute("DELETE FROM scans WHERE photo_path IS NULL")
    op.alter_column("scans", "photo_path", nullable=False)

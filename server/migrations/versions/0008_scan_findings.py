"""Store a scan's findings, landmarks, conditions and face proportions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

JSON_COLUMNS = ("face_proportions", "findings", "landmarks", "conditions")


def replace_user_index(included_columns: list[str]) -> None:
    name = op.f("ix_scans_user_id_created_at_id")
    op.drop_index(name, table_name="scans")
    op.create_index(
        name, "scans", ["user_id", "created_at", "id"], postgresql_include=included_columns
    )


def upgrade() -> None:
    op.add_column("scans", sa.Column("second_face_shape", sa.Text()))
    op.add_column(
        "scans", sa.Column("attempted_version", sa.Integer(), server_default="1", nullable=False)
    )
    for name in JSON_COLUMNS:
        op.add_column("scans", sa.Column(name, JSONB(none_as_null=True)))
    op.create_index(
        op.f("ix_scans_attempted_version_created_at"),
        "scans",
        ["attempted_version", "created_at"],
        postgresql_where="status = 'done'",
    )
    replace_user_index(["status", "analysis_version"])


def downgrade() -> None:
    replace_user_index(["status"])
    for name in ("second_face_shape", "attempted_version", *JSON_COLUMNS):
        op.drop_column("scans", name)
    op.execute(
        "UPDATE scans SET error_reason = 'no_face' "
        "WHERE error_reason IN ('upside_down', 'face_covered')"
    )

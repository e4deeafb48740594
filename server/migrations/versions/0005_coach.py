"""Create the coach tables"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category", sa.Text()),
        sa.Column("topic_id", sa.Text()),
        sa.Column("exercise_id", sa.Text()),
        sa.Column("suggestions", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("report_reason", sa.Text()),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_chat_messages_user_id_created_at_id", "chat_messages", ["user_id", "created_at", "id"]
    )


def downgrade() -> None:
    op.drop_table("chat_messages")

"""Add a reply's alternatives, actions and stated facts"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

COLUMN_NAMES = ("alternatives", "actions", "stated_facts")


def upgrade() -> None:
    for name in COLUMN_NAMES:
        column = sa.Column(name, sa.ARRAY(sa.Text()), nullable=False, server_default="{}")
        op.add_column("chat_messages", column)


def downgrade() -> None:
    op.execute("UPDATE chat_messages SET category = 'unknown' WHERE category = 'possible_distress'")
    for name in COLUMN_NAMES:
        op.drop_column("chat_messages", name)

"""Record each code's recipient, wrong ownership proofs and a refund of premium"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("email_codes", sa.Column("recipient", sa.Text(), nullable=True))
    op.execute("UPDATE email_codes SET recipient = email FROM users WHERE users.id = user_id")
    op.execute("DELETE FROM email_codes WHERE recipient IS NULL")
    op.alter_column("email_codes", "recipient", nullable=False)
    op.add_column(
        "users", sa.Column("failed_proof_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "users",
        sa.Column("is_premium_refunded", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute(
        """UPDATE users SET is_premium_refunded = true WHERE (
            SELECT is_revoked FROM purchases WHERE user_id = users.id
            ORDER BY expires_at DESC NULLS LAST LIMIT 1
        )"""
    )


def downgrade() -> None:
    op.drop_column("users", "is_premium_refunded")
    op.drop_column("users", "failed_proof_count")
    op.execute("DELETE FROM email_codes WHERE purpose = 'confirm_email'")
    op.drop_column("email_codes", "recipient")

"""Make plans adjustable, and hold back retinol until the care profile is answered"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"

# The habits of revision 0004's catalogue that are a product: (role, productType, stepId).
PRODUCT_HABITS = """
    (VALUES
        ('gentle-cleanser', 'basic', 'cleanser', 'cleanse'),
        ('gel-cleanser', 'basic', 'cleanser', 'cleanse'),
        ('cream-cleanser', 'basic', 'cleanser', 'cleanse'),
        ('water-rinse', 'basic', NULL, 'cleanse'),
        ('moisturiser', 'basic', 'moisturiser', 'moisturise'),
        ('rich-moisturiser', 'basic', 'moisturiser', 'moisturise'),
        ('gel-moisturiser', 'basic', 'moisturiser', 'moisturise'),
        ('light-moisturiser', 'basic', 'moisturiser', 'moisturise'),
        ('sunscreen', 'basic', 'sunscreen', 'protect'),
        ('salicylic-acid', 'active', 'exfoliant', 'salicylic-acid'),
        ('lactic-acid', 'active', 'exfoliant', 'lactic-acid'),
        ('retinol', 'active', 'serum', 'retinol'),
        ('niacinamide', 'active', 'serum', 'niacinamide'),
        ('vitamin-c', 'active', 'serum', 'vitamin-c'),
        ('caffeine-eye-gel', 'active', 'eye_cream', 'caffeine-eye-gel')
    ) AS product (habit_id, role, product_type, step_id)
"""

SET_STEP_IDS = f"""
    UPDATE tasks SET step_id = coalesce(
        (SELECT step_id FROM {PRODUCT_HABITS} WHERE product.habit_id = tasks.habit_id),
        replace(habit_id, 'patch-test-', ''),
        'yoga'
    )
"""

HOLD_BACK_RETINOL = """
    UPDATE tasks SET is_removed = true
    FROM plans JOIN users ON users.id = plans.user_id
    WHERE plans.id = tasks.plan_id AND plans.closed_at IS NULL AND tasks.step_id = 'retinol'
        AND plans.start_date + tasks.day - 1 >= (now() AT TIME ZONE users.time_zone)::date
"""

DESCRIBE_HABITS = f"""
    UPDATE plans SET habits = coalesce((
        SELECT jsonb_agg(habit || jsonb_build_object(
            'title', task.title,
            'kind', task.kind,
            'stepId', task.step_id,
            'productType', product.product_type,
            'role', CASE
                WHEN task.habit_id LIKE 'patch-test-%' THEN 'patch_test'
                ELSE coalesce(product.role, 'extra')
            END
        ) ORDER BY index)
        FROM jsonb_array_elements(habits) WITH ORDINALITY AS item (habit, index)
        CROSS JOIN LATERAL (
            SELECT * FROM tasks WHERE plan_id = plans.id AND habit_id = habit ->> 'id' LIMIT 1
        ) AS task
        LEFT JOIN {PRODUCT_HABITS} ON product.habit_id = task.habit_id
    ), '[]')
"""

ADD_MILESTONES = """
    UPDATE plans SET weeks = coalesce((
        SELECT jsonb_agg(week || jsonb_build_object('milestones', (
            SELECT coalesce(jsonb_agg(jsonb_build_object(
                'kind', CASE WHEN week -> 'skincareActions' ? action
                    THEN 'skincare' ELSE 'lifestyle' END,
                'icon', 'habit',
                'title', action,
                'when', CASE WHEN action ILIKE '%retinol%' THEN 'On hold' ELSE '' END
            ) ORDER BY action_index), '[]')
            FROM jsonb_array_elements_text(week -> 'actions')
                WITH ORDINALITY AS item (action, action_index)
        )) ORDER BY week_index)
        FROM jsonb_array_elements(weeks) WITH ORDINALITY AS item (week, week_index)
    ), '[]')
"""

# Day 29 has no weekly habit. A later `updated_at` makes every phone download the plan again.
ADD_CHECKLISTS = """
    UPDATE plans SET updated_at = greatest(now(), updated_at + interval '1 microsecond'),
        overview = jsonb_build_object('checklist', (
            SELECT coalesce(jsonb_agg(jsonb_build_object(
                'slot', slot, 'stepId', step_id, 'kind', kind, 'title', title, 'habitId', habit_id,
                'exerciseId', exercise_id, 'firstDay', 31, 'intervalDays', 1
            ) ORDER BY position), '[]')
            FROM tasks
            WHERE plan_id = plans.id AND day = 29
                AND NOT habits @> jsonb_build_array(
                    jsonb_build_object('id', habit_id, 'role', 'active'))
        ))
"""

RENUMBER_POSITIONS = """
    UPDATE tasks SET position = numbered.position
    FROM (
        SELECT id, row_number() OVER (PARTITION BY plan_id ORDER BY day, position) - 1 AS position
        FROM tasks
    ) AS numbered
    WHERE tasks.id = numbered.id
"""


def upgrade() -> None:
    for name in ("overview", "baseline"):
        op.add_column(
            "plans", sa.Column(name, postgresql.JSONB(), nullable=False, server_default="{}")
        )
    op.add_column("plans", sa.Column("profile_digest", sa.Text()))
    op.add_column("plans", sa.Column("adjusted_on", sa.Date()))
    op.add_column("tasks", sa.Column("step_id", sa.Text()))
    op.add_column(
        "tasks", sa.Column("is_removed", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    for statement in (
        SET_STEP_IDS,
        HOLD_BACK_RETINOL,
        DESCRIBE_HABITS,
        ADD_MILESTONES,
        ADD_CHECKLISTS,
    ):
        op.execute(statement)
    op.alter_column("tasks", "step_id", nullable=False)
    op.drop_constraint("uq_tasks_plan_id_position", "tasks")
    op.create_unique_constraint(
        "uq_tasks_plan_id_day_slot_step_id", "tasks", ["plan_id", "day", "slot", "step_id"]
    )
    op.create_table(
        "plan_changes",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("plan_changes")
    op.execute("DELETE FROM tasks WHERE is_removed AND NOT done")
    op.execute(RENUMBER_POSITIONS)
    op.drop_constraint("uq_tasks_plan_id_day_slot_step_id", "tasks")
    op.create_unique_constraint("uq_tasks_plan_id_position", "tasks", ["plan_id", "position"])
    for name in ("is_removed", "step_id"):
        op.drop_column("tasks", name)
    for name in ("adjusted_on", "profile_digest", "baseline", "overview"):
        op.drop_column("plans", name)

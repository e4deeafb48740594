"""Drives the pure planner through a month, without a database."""

from dataclasses import dataclass, field, replace
from datetime import UTC, date, datetime
from uuid import uuid4

from aglow.core.profile_types import SkinType
from aglow.ingredients.actives import Active
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.shelf import ShelfItem
from aglow.plans.change_log import CHANGES_ADAPTER
from aglow.plans.inputs import PlanInputs
from aglow.plans.planner import generate_plan
from aglow.plans.preferences import Preferences
from aglow.plans.profile import Baseline, PlanProfile
from aglow.plans.schedule import get_day_date

START_DATE = date(2027, 3, 1)
ADULT = PlanProfile(
    skin_type=SkinType.COMBINATION,
    goals=frozenset(),
    concern=None,
    is_minor=False,
    has_sensitive_skin=False,
    is_pregnant=False,
    uses_prescription=False,
    is_premium=False,
    sleeps_by_day=False,
    shelf=(),
)


def create_product(name, product_type, *actives, slots=("morning", "night")):
    return ShelfItem(
        uuid4(), name, ProductType(product_type), frozenset(slots), frozenset(map(Active, actives))
    )


@dataclass
class Month:
    profile: PlanProfile
    baseline: Baseline = field(default_factory=Baseline)
    preferences: Preferences = field(default_factory=Preferences)
    day: int = 1
    history: tuple = ()

    @property
    def inputs(self):
        return PlanInputs(
            self.profile, START_DATE, self.baseline, self.preferences, self.day, self.history
        )

    def generate(self):
        return generate_plan(self.inputs)

    def apply_change(self, change_type, **fields):
        common = {"id": uuid4(), "date": get_day_date(START_DATE, self.day)}
        change = common | {"changed_at": datetime.now(UTC), "type": change_type} | fields
        self.preferences.apply_change(CHANGES_ADAPTER.validate_python([change])[0])

    def pass_patch_tests(self):
        for patch_test in self.generate().overview.patch_tests:
            self.apply_change("answer_patch_test", step_id=patch_test.step_id, is_calm=True)

    def advance_to(self, day, *, is_ticking=True):
        """Plan each day on its own morning, as the server does."""
        while self.day < day:
            tasks = [task for task in self.generate().tasks if task.day == self.day]
            self.history += tuple(replace(task, done=is_ticking) for task in tasks)
            self.day += 1

    def list_days(self, habit_id):
        """Return the past and planned days of a habit."""
        tasks = (*self.history, *self.generate().tasks)
        return [task.day for task in tasks if task.habit_id == habit_id]

    def list_titles(self, slot, day=None):
        tasks = self.generate().tasks
        return [t.title for t in tasks if t.slot == slot and t.day == (day or self.day)]


def start_month(concern, baseline=None, **profile_fields):
    return Month(replace(ADULT, concern=concern, **profile_fields), baseline or Baseline())

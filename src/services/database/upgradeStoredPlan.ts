import type { Habit, Plan, Schemas, Task } from '../../types/api';
import { PLAN_DAY_COUNT } from '../../utils/planProgress';

type Product = Pick<Habit, 'role' | 'productType'> & { stepId?: string };

const CLEANSER: Product = { role: 'basic', productType: 'cleanser', stepId: 'cleanse' };
const MOISTURISER: Product = { role: 'basic', productType: 'moisturiser', stepId: 'moisturise' };

/** The habits of version 1.0.0 that are a product. Alembic's migration has the same table. */
const PRODUCTS_BY_HABIT_ID: Record<string, Product> = {
  'gentle-cleanser': CLEANSER,
  'gel-cleanser': CLEANSER,
  'cream-cleanser': CLEANSER,
  'water-rinse': { ...CLEANSER, productType: null },
  moisturiser: MOISTURISER,
  'rich-moisturiser': MOISTURISER,
  'gel-moisturiser': MOISTURISER,
  'light-moisturiser': MOISTURISER,
  sunscreen: { role: 'basic', productType: 'sunscreen', stepId: 'protect' },
  'salicylic-acid': { role: 'active', productType: 'exfoliant' },
  'lactic-acid': { role: 'active', productType: 'exfoliant' },
  retinol: { role: 'active', productType: 'serum' },
  niacinamide: { role: 'active', productType: 'serum' },
  'vitamin-c': { role: 'active', productType: 'serum' },
  'caffeine-eye-gel': { role: 'active', productType: 'eye_cream' },
};
const PATCH_TEST_PREFIX = 'patch-test-';
/** The last day that has no weekly habit. */
const CHECKLIST_SOURCE_DAY = 29;

function getStepId(habitId: string | null): string {
  if (habitId === null) {
    return 'yoga';
  }
  return PRODUCTS_BY_HABIT_ID[habitId]?.stepId ?? habitId.replace(PATCH_TEST_PREFIX, '');
}

function upgradeHabit(habit: Habit, tasks: Task[]): Habit {
  const task = tasks.find(({ habitId }) => habitId === habit.id);
  const product = PRODUCTS_BY_HABIT_ID[habit.id];
  return {
    ...habit,
    title: task?.title ?? '',
    kind: task?.kind ?? 'skincare',
    role: product?.role ?? (habit.id.startsWith(PATCH_TEST_PREFIX) ? 'patch_test' : 'extra'),
    productType: product?.productType ?? null,
    productId: null,
    seconds: 30,
    timerSeconds: null,
    stepId: getStepId(habit.id),
    order: 0,
    offeredSlots: [],
  };
}

function upgradeWeek(week: Schemas['WeekResponse']): Schemas['WeekResponse'] {
  const milestones = week.actions.map((title): Schemas['Milestone'] => {
    const kind = week.skincareActions.includes(title) ? 'skincare' : 'lifestyle';
    return { kind, icon: 'habit', title, when: '', isReached: false };
  });
  return { ...week, summary: '', milestones };
}

/** Fills in what a plan stored by version 1.0.0 lacks, so that it opens before the next sync. */
export function upgradeStoredPlan(plan: Plan): Plan {
  if (plan.checklist !== undefined) {
    return plan;
  }
  const tasks = plan.tasks.map((task) => ({
    ...task,
    stepId: getStepId(task.habitId),
    utcOffsetMinutes: null,
  }));
  return {
    ...plan,
    startedInEvening: false,
    concern: null,
    title: 'Your 30-day plan',
    shortTitle: 'Your plan',
    month: 1,
    phase: 'settle',
    timeToResults: 'Skin renews slowly, so give any routine six to twelve weeks.',
    canBuy: true,
    needs: [],
    patchTests: [],
    checkIns: [],
    lightDates: [],
    nextMonth: null,
    checklist: tasks
      .filter(({ day }) => day === CHECKLIST_SOURCE_DAY)
      .filter(({ stepId }) => PRODUCTS_BY_HABIT_ID[stepId]?.role !== 'active')
      .map((task) => ({ ...task, firstDay: PLAN_DAY_COUNT + 1, intervalDays: 1 })),
    tasks,
    weeks: plan.weeks.map(upgradeWeek),
    habits: plan.habits.map((habit) => upgradeHabit(habit, tasks)),
  };
}

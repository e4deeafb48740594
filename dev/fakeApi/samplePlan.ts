/** The canned plan of the fake API and of tests. */
import { v4 as createUuid } from 'uuid';

import type { Habit, Plan, Schemas, Task } from '../../src/types/api';
import type { CalendarDate } from '../../src/utils/calendar';
import { getDateOfPlanDay, PLAN_DAY_COUNT, PLAN_DAYS } from '../../src/utils/planProgress';

type Step = Pick<Task, 'slot' | 'stepId' | 'kind' | 'title' | 'habitId' | 'exerciseId'>;

export function createHabit(id: string, title: string, overrides: Partial<Habit> = {}): Habit {
  return {
    id,
    title,
    hint: null,
    how: 'Take a minute for it.',
    why: 'Small steps add up.',
    kind: 'skincare',
    role: 'basic',
    productType: null,
    productId: null,
    seconds: 30,
    timerSeconds: null,
    stepId: id,
    order: 0,
    offeredSlots: ['morning', 'night'],
    ...overrides,
  };
}

const CLEANSER = createHabit('cleanse', 'Gentle cleanser', {
  productType: 'cleanser',
  timerSeconds: 30,
  order: 1,
});
const MOISTURISER = createHabit('moisturise', 'Moisturise', {
  productType: 'moisturiser',
  order: 4,
});
const SUNSCREEN = createHabit('protect', 'Sunscreen', {
  productType: 'sunscreen',
  order: 6,
  offeredSlots: ['morning'],
});
const LIFESTYLE = { kind: 'lifestyle', role: 'extra', order: 8 } as const;
const SCREENS_OFF = createHabit('screens-off', 'Screens off', LIFESTYLE);
const SLOW_BREATHS = createHabit('slow-breaths', 'Slow breaths', LIFESTYLE);

function createStep(slot: Task['slot'], { id, stepId, kind, title }: Habit): Step {
  return { slot, stepId, kind, title, habitId: id, exerciseId: null };
}

const DAILY_STEPS: Step[] = [
  createStep('morning', CLEANSER),
  createStep('morning', SUNSCREEN),
  createStep('night', MOISTURISER),
  createStep('night', SCREENS_OFF),
  {
    slot: 'anytime',
    stepId: 'yoga',
    kind: 'yoga',
    title: 'Jawline sweep',
    habitId: null,
    exerciseId: 'jawline-sweep',
  },
];

function createWeek(focus: string, index: number): Schemas['WeekResponse'] {
  const skincare = 'Cleanse gently, morning and night';
  const lifestyle = 'Keep one bedtime, weekends too';
  return {
    index: index + 1,
    focus,
    summary: 'Small steps, done on most days.',
    milestones: [
      { kind: 'skincare', icon: 'habit', title: skincare, when: 'Daily', isReached: false },
      { kind: 'lifestyle', icon: 'habit', title: lifestyle, when: 'Daily', isReached: false },
    ],
    actions: [skincare, lifestyle],
    skincareActions: [skincare],
    lifestyleActions: [lifestyle],
  };
}

/** Every day has the same five tasks, of which `doneDayCount` days are ticked. */
export function createPlan(startDate: CalendarDate, doneDayCount = 0): Plan {
  const planId = createUuid();
  return {
    id: planId,
    scanId: null,
    startDate,
    endDate: getDateOfPlanDay(startDate, PLAN_DAY_COUNT),
    startedInEvening: false,
    status: 'active',
    createdAt: `${startDate}T00:00:00Z`,
    updatedAt: new Date().toISOString(),
    concern: 'upkeep',
    title: 'Keep skin healthy',
    shortTitle: 'Upkeep',
    month: 1,
    phase: 'settle',
    timeToResults: 'Skin often feels more comfortable within two weeks.',
    canBuy: true,
    needs: [{ title: 'Sunscreen', note: 'SPF 30 or more', productType: 'sunscreen', firstDay: 1 }],
    patchTests: [],
    checkIns: [],
    lightDates: [],
    checklist: DAILY_STEPS.map((step) => ({ ...step, firstDay: 31, intervalDays: 1 })),
    nextMonth: {
      month: 2,
      phase: 'build',
      summary: 'Keeps what suits your skin, and builds on it.',
      kept: ['Your daily basics'],
      outcomes: ['Keep your rhythm', 'Cover the gaps', 'Sleep well', 'Take stock'],
    },
    weeks: ['Build the basics', 'Calm and hydrate', 'Tone and de-puff', 'Make it stick'].map(
      createWeek,
    ),
    tasks: PLAN_DAYS.flatMap((day) =>
      DAILY_STEPS.map((step) => ({
        ...step,
        id: createUuid(),
        planId,
        day,
        done: day <= doneDayCount,
        doneAt: null,
        changedAt: null,
        utcOffsetMinutes: null,
      })),
    ),
    habits: [CLEANSER, MOISTURISER, SUNSCREEN, SCREENS_OFF, SLOW_BREATHS],
  };
}

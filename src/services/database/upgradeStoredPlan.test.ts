import releasedPlan from '../../../server/tests/plans/released_plan.json';
import { upgradeStoredPlan } from './upgradeStoredPlan';

/** The plan as version 1.0.0 stored it on the phone. */
const STORED_PLAN = {
  ...releasedPlan,
  tasks: releasedPlan.tasks.map(([day, slot, kind, title, habitId, exerciseId], index) => ({
    id: `task-${index}`,
    day,
    slot,
    kind,
    title,
    habitId,
    exerciseId,
    done: index < 20,
  })),
};

test('a plan of version 1.0.0 keeps all that it held', () => {
  expect(upgradeStoredPlan(STORED_PLAN)).toMatchObject(STORED_PLAN);
});

test('its checklist leaves out the actives', () => {
  const stepIds = upgradeStoredPlan(STORED_PLAN).checklist.map((step) => step.stepId);

  expect(stepIds).toContain('protect');
  expect(stepIds).not.toContain('retinol');
});

import { createHabit, createPlan } from '../../dev/fakeApi/samplePlan';
import { applyPlanChanges } from './planChanges';

const CHANGE_ID = '3f6c1c1e-5b0a-4c57-9d55-0d2f6f1f7a10';
const RETINOL = createHabit('retinol', 'Retinol', { role: 'active', order: 2 });
const WATER = createHabit('water', 'Rinse', { stepId: 'cleanse', order: 1 });

/** Each night is a cleanser, retinol, a moisturiser and a lifestyle habit. */
function createPlanWithRetinol() {
  const plan = createPlan('2027-03-01');
  const tasks = plan.tasks.flatMap((task) =>
    task.stepId === 'moisturise'
      ? [plan.habits[0], RETINOL, plan.habits[1]].map(({ id, stepId, title }) => ({
          ...task,
          id: `${task.day}/${stepId}`,
          habitId: id,
          stepId,
          title,
        }))
      : task,
  );
  return { ...plan, tasks, habits: [...plan.habits, RETINOL, WATER] };
}

function applyOnDay5(changes, doneIds = []) {
  const dated = changes.map((change) => ({ id: CHANGE_ID, date: '2027-03-05', ...change }));
  return applyPlanChanges(createPlanWithRetinol(), dated, (id) => doneIds.includes(id));
}

function listNight(plan, day) {
  return plan.tasks
    .filter((task) => task.day === day && task.slot === 'night')
    .map((task) => task.title);
}

const removeStep = (stepId) => ({ type: 'remove_step', slot: 'night', stepId });
const addCustomStep = (title, id = CHANGE_ID) => ({
  type: 'add_custom_step',
  slot: 'night',
  title,
  id,
});

test('a change leaves the days before it', () => {
  const plan = applyOnDay5([removeStep('retinol')]);

  expect(listNight(plan, 4)).toContain('Retinol');
  expect(listNight(plan, 5)).not.toContain('Retinol');
  expect(listNight(plan, 30)).not.toContain('Retinol');
});

test('a ticked task stays when its step is removed', () => {
  expect(listNight(applyOnDay5([removeStep('retinol')], ['5/retinol']), 5)).toContain('Retinol');
});

test('a routine keeps two steps besides its active', () => {
  const plan = applyOnDay5([removeStep('cleanse'), removeStep('moisturise')]);

  expect(listNight(plan, 5)).toEqual(['Retinol', 'Moisturise', 'Screens off']);
});

test("a swap keeps the task's id", () => {
  const plan = applyOnDay5([
    { type: 'swap_step', slot: 'night', stepId: 'cleanse', habitId: 'water' },
  ]);

  expect(plan.tasks.find(({ id }) => id === '5/cleanse').title).toBe('Rinse');
});

test('a step added to a full routine displaces its optional habit', () => {
  const plan = applyOnDay5([addCustomStep('Floss'), addCustomStep('Read', 'second')]);

  expect(listNight(plan, 5)).toEqual(['Gentle cleanser', 'Retinol', 'Moisturise', 'Floss', 'Read']);
});

test('an added step has the id that the server derives', () => {
  const plan = createPlan('2027-03-01');
  plan.tasks.forEach((task) => (task.planId = '00000000-0000-4000-8000-000000000002'));
  const change = { ...addCustomStep('Floss'), date: '2027-03-05' };

  const { tasks } = applyPlanChanges(plan, [change], () => false);

  // Python: uuid5(plan_id, f"5/night/{change_id}")
  expect(tasks.find(({ title }) => title === 'Floss').id).toBe(
    '80a285ba-0a18-5599-ab69-5ea17212d68c',
  );
});

test('a change that the plan already holds adds nothing', () => {
  expect(listNight(applyOnDay5([addCustomStep('Floss'), addCustomStep('Floss')]), 5)).toHaveLength(
    5,
  );
});

test('stinging leaves the basics for three days', () => {
  const plan = applyOnDay5([{ type: 'record_check_in', feeling: 'stinging' }]);

  expect([5, 6, 7, 8].map((day) => listNight(plan, day).length)).toEqual([2, 2, 2, 4]);
});

test('a light day leaves the basics for one day', () => {
  const plan = applyOnDay5([{ type: 'take_light_day' }]);

  expect([5, 6].map((day) => listNight(plan, day).length)).toEqual([2, 4]);
});

test('a reaction removes the active', () => {
  const plan = applyOnDay5([{ type: 'answer_patch_test', stepId: 'retinol', isCalm: false }]);

  expect(listNight(plan, 5)).not.toContain('Retinol');
});

test('a reaction also leaves the daily checklist', () => {
  const plan = applyOnDay5([{ type: 'answer_patch_test', stepId: 'protect', isCalm: false }]);

  expect(plan.checklist.map((step) => step.stepId)).not.toContain('protect');
});

test('a swapped exercise is replaced on every remaining day', () => {
  const { tasks } = applyOnDay5([
    { type: 'swap_exercise', exerciseId: 'jawline-sweep', replacementId: 'cheek-lift' },
  ]);

  expect(tasks.filter((task) => task.exerciseId === 'cheek-lift')).toHaveLength(26);
});

import { waitFor } from '@testing-library/react-native';

import { createPlan } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { getLocalDate } from '../../utils/calendar';
import { selectIsTaskDone, selectPlan } from '../plans/selectors';
import { setTaskDone } from '../plans/tickThunks';

test('a tick reaches the server', async () => {
  const plan = createPlan(getLocalDate(Date.now(), 'UTC'));
  const store = await launchStore(await createSignedInEnvironment({ plans: [plan] }));
  await waitFor(() => expect(selectPlan(store.getState())).not.toBeNull());

  await store.dispatch(setTaskDone(plan.tasks[0], true));

  expect(selectIsTaskDone(store.getState(), plan.tasks[0].id)).toBe(true);
  await waitFor(() => expect(plan.tasks[0].done).toBe(true));
});

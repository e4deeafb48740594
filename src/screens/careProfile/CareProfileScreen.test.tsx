import { screen } from '@testing-library/react-native';

import { createScan, createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

async function openCareStep(user = createUser()) {
  const environment = await createSignedInEnvironment({ user, scans: [createScan()] });
  await renderApp(environment);
  await pressControl('Build my 30-day plan');
  return environment;
}

test('skipping builds the plan and leaves the questions unanswered', async () => {
  const { api } = await openCareStep();

  await pressControl('Skip for now');

  expect(api.state.plans).toHaveLength(1);
  expect(api.state.user).toMatchObject({ isPregnant: null, usesPrescription: null });
});

test('a minor is not asked about pregnancy', async () => {
  const { api } = await openCareStep(createUser({ isMinor: true }));
  expect(screen.queryByRole('switch', { name: /^Pregnant/ })).toBeNull();

  await pressControl('Continue');

  expect(api.state.user).toMatchObject({ isPregnant: null, usesPrescription: false });
});

test('a failed save builds no plan and keeps the answers', async () => {
  const { api } = await openCareStep();
  await pressControl(/^Pregnant/, 'switch');
  api.setFault('500', 'PATCH /me');

  await pressControl('Continue');

  expect(api.state.plans).toEqual([]);
  expect(screen.getByRole('switch', { name: /^Pregnant/ })).toBeChecked();
});

import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

async function openEditProfile() {
  const environment = await createSignedInEnvironment();
  await renderApp(environment);
  await pressControl('Settings');
  await pressControl('Edit profile');
  return environment;
}

test('Settings shows the saved name', async () => {
  await openEditProfile();
  await fillField('Name', 'Maya');

  await pressControl('Save changes');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a new name leaves what another phone changed', async () => {
  const { api } = await openEditProfile();
  Object.assign(api.state.user, { skinType: 'dry', goals: ['habits'] });
  await fillField('Name', 'Maya');

  await pressControl('Save changes');

  expect(api.state.user).toMatchObject({ displayName: 'Maya', skinType: 'dry', goals: ['habits'] });
});

test('a goal can be removed', async () => {
  const { api } = await openEditProfile();
  await pressControl('Habits', 'checkbox');
  await pressControl('Skin', 'checkbox');

  await pressControl('Save changes');

  expect(api.state.user.goals).toEqual(['habits']);
});

test('going back without changes asks nothing', async () => {
  await openEditProfile();

  await pressControl('Back');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('going back with changes can be cancelled', async () => {
  await openEditProfile();
  await fillField('Name', 'Maya');
  await pressControl('Back');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
});

test('discarding returns to the unchanged profile', async () => {
  await openEditProfile();
  await fillField('Name', 'Maya');
  await pressControl('Back');

  await pressControl('Discard');

  expect(await screen.findByText('Member')).toBeOnTheScreen();
});

test('a failed save keeps the changes', async () => {
  const { api } = await openEditProfile();
  api.setFault('500', 'PATCH /me');
  await fillField('Name', 'Maya');

  await pressControl('Save changes');

  expect(await screen.findByText(/trouble on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
});

import { screen } from '@testing-library/react-native';

import { createSignedInEnvironment, renderApp } from '../../../dev/testing/launch';

test('opens on the Today tab', async () => {
  await renderApp(await createSignedInEnvironment());

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

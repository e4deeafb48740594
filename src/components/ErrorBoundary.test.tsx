import { fireEvent, screen } from '@testing-library/react-native';

import { createSignedInEnvironment } from '../../dev/testing/launch';
import { renderApp } from '../../dev/testing/renderApp';
import * as homeTitleModule from '../screens/home/HomeTitle';

afterEach(() => jest.restoreAllMocks());

test('after a render error, "Try again" returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderTitle = jest.spyOn(homeTitleModule, 'HomeTitle').mockImplementation(() => {
    throw new Error('render failure');
  });
  await renderApp(await createSignedInEnvironment());
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  renderTitle.mockRestore();

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Take your first scan' })).toBeOnTheScreen();
});

test('a database that cannot be opened offers a retry', async () => {
  const environment = await createSignedInEnvironment();
  jest
    .spyOn(environment.phone.device.database, 'query')
    .mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(environment);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Take your first scan' })).toBeOnTheScreen();
});

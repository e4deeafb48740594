import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/forms';
import { createEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

async function acceptDisclaimer() {
  await pressControl(/not medical advice/, 'checkbox');
  await pressControl('Get started');
}

test('the page indicator shows the next slide', async () => {
  await renderApp(await createEnvironment());

  await pressControl(/Slide 1 of 3/);

  expect(screen.getByRole('heading', { name: /Small habits/ })).toBeOnTheScreen();
});

test('asks for the disclaimer before going on', async () => {
  await renderApp(await createEnvironment());

  await pressControl('Get started');

  expect(screen.getByText('Tick the box below to continue.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).toBeNull();
});

test('accepting the disclaimer leads to sign-up', async () => {
  await renderApp(await createEnvironment());

  await acceptDisclaimer();

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
});

test('a guest who has accepted starts on Sign-in next time', async () => {
  const environment = await createEnvironment();
  await renderApp(environment);
  await acceptDisclaimer();
  screen.unmount();

  await renderApp(environment);

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('a member can go straight to Sign-in', async () => {
  await renderApp(await createEnvironment());

  await pressControl('Sign in');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { createScan, createUsage, createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';
import type { User } from '../../types/api';
import { METRIC_EXPLANATIONS } from './metricExplanations';

async function openResult(user: Partial<User> = {}) {
  const environment = await createSignedInEnvironment({
    user: createUser(user),
    scans: [createScan()],
    usage: createUsage({ scansLeft: 0, nextScanAt: '2099-01-05T00:00:00Z' }),
  });
  await renderApp(environment);
  await pressControl('See my results');
  // The highest score ends the count-up.
  await screen.findByText(user.hideScores ? 'Where to focus' : '88');
  return environment;
}

test('counts up to each score', async () => {
  await openResult();

  for (const score of ['81', '72', '76', '88']) {
    expect(await screen.findByText(score)).toBeOnTheScreen();
  }
});

test('carries the disclaimer', async () => {
  await openResult();

  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('a score opens what was measured and what can change it', async () => {
  await openResult();

  await pressControl(/^Skin clarity, 72/);

  expect(screen.getByRole('img', { name: /Cheek on the left, 70/ })).toBeOnTheScreen();
  expect(screen.getByText(METRIC_EXPLANATIONS.skinClarity.canChange)).toBeOnTheScreen();
});

test('each score has its margin', async () => {
  await openResult();

  expect(screen.getByRole('button', { name: /^Symmetry, 88.*give or take 8/ })).toBeOnTheScreen();
});

test('Potential explains its added 15', async () => {
  await openResult();

  await pressControl(/^Potential/);

  expect(screen.getByText(/35% of skin \(72\).*plus 15/)).toBeOnTheScreen();
});

test.each([
  [{}, 'Marks'],
  [{ isMinor: true }, 'Photo'],
  [{ hideScores: true }, 'Photo'],
])('for a member with %j, the photo starts on the layer %s', async (user, layerName) => {
  await openResult(user);

  expect(screen.getByRole('radio', { name: layerName })).toBeChecked();
});

test('a scan deleted on another phone closes', async () => {
  const { api, phone } = await openResult();
  api.state.scans = [];

  await act(async () => phone.setOnline(false));
  await act(async () => phone.setOnline(true));

  expect(await screen.findByText('This scan is no longer here')).toBeOnTheScreen();
});

test('the face shape opens the style guide', async () => {
  await openResult();

  await pressControl('Oval face');

  expect(await screen.findByText(/Your face is oval/)).toBeOnTheScreen();
});

test.each([true, false])('the note on growing faces follows isMinor = %s', async (isMinor) => {
  await openResult({ isMinor });

  expect(screen.queryByText(/still growing/) !== null).toBe(isMinor);
});

test('hidden scores appear in no text and no label', async () => {
  await openResult({ hideScores: true });

  await pressControl('Skin clarity');

  expect(screen.queryAllByText(/\b(81|72|76|88|70|74)\b|points/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\d\d(?!-day)/)).toEqual([]);
});

test('deleting the scan removes it from the server and the phone', async () => {
  const { api } = await openResult();

  await pressControl('Delete this scan');
  await pressControl('Delete scan');

  expect(await screen.findByRole('button', { name: /^Next scan in/ })).toBeOnTheScreen();
  expect(api.state.scans).toEqual([]);
});

test('a failed deletion says why and stays open', async () => {
  const { api } = await openResult();
  api.setFault('offline');

  await pressControl('Delete this scan');
  await pressControl('Delete scan');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete scan' })).toBeEnabled();
});

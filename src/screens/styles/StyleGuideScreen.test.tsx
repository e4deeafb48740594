import { screen } from '@testing-library/react-native';

import { createScan, createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

async function openGuide({ scan = {}, user = {} } = {}) {
  const environment = await createSignedInEnvironment({
    user: createUser(user),
    scans: [createScan({ faceShape: 'round', ...scan })],
  });
  await renderApp(environment);
  await pressControl('Progress', 'tab');
  await pressControl('Round face');
  await screen.findByText('Try frames on your photo');
}

test('says when a face sits between two shapes', async () => {
  await openGuide({ scan: { secondFaceShape: 'oval' } });

  expect(screen.getByText(/Your face is round, close to oval/)).toBeOnTheScreen();
});

test('a length hides the haircuts of other lengths', async () => {
  await openGuide();

  await pressControl('Long', 'radio');

  expect(screen.getByText('Long layers')).toBeOnTheScreen();
  expect(screen.queryByText('Quiff')).toBeNull();
});

test('a minor sees beard advice only after asking', async () => {
  await openGuide({ user: { isMinor: true } });
  expect(screen.queryByText('Goatee')).toBeNull();

  await pressControl('Show facial hair styles');

  expect(screen.getByText('Goatee')).toBeOnTheScreen();
});

test('a version 1 scan can try on frames', async () => {
  await openGuide({ scan: { analysisVersion: 1, landmarks: null, findings: null } });

  await pressControl('Round frames', 'radio');

  expect(screen.getByLabelText('Round frames on your photo')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

async function openLibrary(state: Partial<FakeState> = {}) {
  await renderApp(await createSignedInEnvironment(state));
  fireEvent.press(await screen.findByRole('tab', { name: 'Yoga' }));
}

test('a filter shows only the exercises of its target', async () => {
  await openLibrary();

  fireEvent.press(screen.getByRole('radio', { name: 'Lift' }));

  expect(screen.getAllByLabelText(/, \d min/)).toEqual(
    screen.getAllByLabelText(/^Lift routine|, Lift, \d min/),
  );
});

test('a free member sees a lock on a premium exercise', async () => {
  await openLibrary();

  expect(screen.getByLabelText('Brow smoother, Lift, 2 min, locked')).toBeOnTheScreen();
});

test('a premium member opens a premium exercise', async () => {
  await openLibrary({ user: createUser({ isPremium: true }) });

  fireEvent.press(screen.getByLabelText('Brow smoother, Lift, 2 min'));

  expect(await screen.findByLabelText('Start')).toBeOnTheScreen();
});

test("only today's exercises are marked as done", async () => {
  await openLibrary({
    exerciseLogs: [
      { id: 'log-2', exerciseId: 'cheek-lift', completedAt: new Date().toISOString() },
      {
        id: 'log-1',
        exerciseId: 'jawline-sweep',
        completedAt: new Date(Date.now() - 86_400_000).toISOString(),
      },
    ],
  });

  expect(await screen.findByLabelText(/done today/)).toHaveAccessibleName(/^Cheek lift/);
});

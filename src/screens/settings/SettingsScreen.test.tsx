import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RefreshControl } from 'react-native';
import { FAKE_CODE } from '../../../dev/fakeApi/routes/accounts';
import { createPlan, createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { fillField } from '../../../dev/testing/forms';
import {
  createSignedInEnvironment,
  launchStore,
  type TestEnvironment,
} from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';
import { writeUnsentMessage } from '../../services/database/chat';
import { readDocument } from '../../services/database/documents';
import { queueChange } from '../../store/outbox/queueThunks';

const SUBSCRIBER = createUser({ isPremium: true, premiumUntil: '2099-03-04T12:00:00Z' });

async function pressButton(name: string) {
  // A dialog's button comes after the row with the same name.
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

async function openSettings(state: Partial<FakeState> = {}) {
  const environment = await createSignedInEnvironment(state);
  await renderApp(environment);
  await pressButton('Settings');
  return environment;
}

async function typeConfirmation(text: string) {
  await pressButton('Delete my data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function expectWipedPhone({ phone }: TestEnvironment) {
  await waitFor(async () => expect(await readDocument(phone.device.database, 'user')).toBeNull());
  expect(await phone.device.database.query('SELECT * FROM plans')).toEqual([]);
  await waitFor(() => expect(phone.secret).toBeNull());
  expect(phone.storedItems.size).toBe(0);
}

test('a subscriber sees the end date and can open the store', async () => {
  const { phone } = await openSettings({ user: SUBSCRIBER });

  await act(async () => fireEvent.press(screen.getByText('Premium until 4 Mar 2099')));

  expect(phone.billing.openSettingsCount).toBe(1);
});

test('hide scores is saved on the server', async () => {
  const { api } = await openSettings();

  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Hide scores' })));

  await waitFor(() => expect(api.state.user.hideScores).toBe(true));
});

test('hide scores reverts and explains when saving fails', async () => {
  const { api } = await openSettings();
  api.setFault('offline', 'PATCH /me');

  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Hide scores' })));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hide scores' })).not.toBeChecked();
});

test('the export is downloaded with a renewed token', async () => {
  const { phone, api } = await openSettings();
  api.state.accessToken = 'expired on the phone';

  await pressButton('Export my data');

  expect(phone.device.fileSharing.shareDownload).toHaveBeenCalledWith(
    '/me/export',
    { Authorization: `Bearer ${api.state.accessToken}` },
    expect.stringMatching(/^aglow-export-[\d-]{10}\.zip$/),
  );
});

test.each([
  [429, /this hour's limit for exports/],
  [503, /trouble on our side/],
])('an export that answers %i is explained', async (status, expectedMessage) => {
  const { phone } = await openSettings();
  jest.mocked(phone.device.fileSharing.shareDownload).mockResolvedValue(status);

  await pressButton('Export my data');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the email changes once its code is entered', async () => {
  await openSettings();
  await pressButton('Change email');
  await fillField('Email', 'new@example.com');
  await pressButton('Send code');
  await fillField('Code', FAKE_CODE);

  await pressButton('Confirm email');

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('pulling a tab down syncs', async () => {
  const environment = await createSignedInEnvironment();
  await renderApp(environment);
  await screen.findByRole('button', { name: 'Take your first scan' });
  environment.api.state.user.isEmailConfirmed = false;

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
});

test('signing out warns about an unsent message', async () => {
  const environment = await createSignedInEnvironment();
  const message = { id: '1', text: 'Hello', createdAt: '2027-01-01T08:00:00Z' };
  await writeUnsentMessage(environment.phone.device.database, message);
  environment.phone.setOnline(false);
  await renderApp(environment);

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(screen.getByText(/1 unsent message/)).toBeOnTheScreen();
});

test('signing out wipes the phone', async () => {
  const environment = await openSettings({ plans: [createPlan('2027-01-01')] });

  await pressButton('Sign out');
  await pressButton('Sign out');

  await expectWipedPhone(environment);
});

test('signing out warns about unsynced ticks', async () => {
  const environment = await createSignedInEnvironment();
  environment.phone.setOnline(false);
  const store = await launchStore(environment);
  const tick = { changeId: '1', taskId: '1', done: true, changedAt: '' };
  await store.dispatch(queueChange('ticksByTaskId', tick.taskId, tick));
  store.stop();
  await renderApp(environment);

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(screen.getByText(/loses 1 change/)).toBeOnTheScreen();
});

test.each(['', 'delete', 'DELET'])('deletion stays disabled after typing "%s"', async (text) => {
  await openSettings();

  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('deletion tells a subscriber that the store keeps billing', async () => {
  await openSettings({ user: SUBSCRIBER });

  await pressButton('Delete my data');

  expect(screen.getByText(/store keeps billing/)).toBeOnTheScreen();
});

test('deletion reaches the server and wipes the phone', async () => {
  const environment = await openSettings({ plans: [createPlan('2027-01-01')] });
  await typeConfirmation('DELETE ');

  await pressButton('Delete everything');

  await expectWipedPhone(environment);
  expect(environment.api.state.plans).toEqual([]);
});

test('a deletion that did not reach the server keeps the session and says why', async () => {
  const { phone, api } = await openSettings();
  api.setFault('offline');
  await typeConfirmation('DELETE');

  await pressButton('Delete everything');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(phone.secret).not.toBeNull();
});

test('a deletion whose response was lost still wipes the phone', async () => {
  const environment = await openSettings({ plans: [createPlan('2027-01-01')] });
  environment.api.setFault('lostResponse', 'DELETE /me');
  await typeConfirmation('DELETE');

  await pressButton('Delete everything');

  await expectWipedPhone(environment);
});

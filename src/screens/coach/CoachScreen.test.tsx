import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CANNED_REPLY, createExchange } from '../../../dev/fakeApi/routes/chat';
import { createUsage, createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { pressControl } from '../../../dev/testing/forms';
import {
  createSignedInEnvironment,
  renderApp,
  type TestEnvironment,
} from '../../../dev/testing/launch';

async function renderCoach(environment: TestEnvironment) {
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: 'Coach' }));
  await screen.findByLabelText('Message');
  return environment;
}

async function openCoach(state: Partial<FakeState> = {}) {
  return renderCoach(await createSignedInEnvironment(state));
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressControl('Send');
}

describe('sending', () => {
  test('shows the reply and lowers the counter', async () => {
    await openCoach();

    await sendText('Hello');

    expect(await screen.findByText(CANNED_REPLY)).toBeOnTheScreen();
    expect(await screen.findByText('9 of 10 left')).toBeOnTheScreen();
  });

  test('shows the typing indicator until the reply arrives', async () => {
    const { api } = await openCoach();
    api.setFault('delay', 'POST /chat');

    await sendText('Hello');

    expect(screen.getByLabelText('Coach is typing')).toBeOnTheScreen();
    await screen.findByText(CANNED_REPLY);
    expect(screen.queryByLabelText('Coach is typing')).toBeNull();
  });

  test('a double tap on a suggestion sends it once', async () => {
    const chatMessages = createExchange('Hello', { suggestions: ['How often?'] }, 0);
    const { api } = await openCoach({ chatMessages });
    const suggestion = await screen.findByRole('button', { name: 'How often?' });

    await act(async () => {
      fireEvent.press(suggestion);
      fireEvent.press(suggestion);
    });

    await screen.findByText('9 of 10 left');
    expect(api.state.chatMessages).toHaveLength(4);
  });

  test.each([
    ['blank', ' \n'],
    ['over-long', 'a'.repeat(1001)],
  ])('%s text cannot be sent', async (_name, text) => {
    await openCoach();

    fireEvent.changeText(screen.getByLabelText('Message'), text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('offline, a message fails and says why', async () => {
    const { phone } = await openCoach();
    act(() => phone.setOnline(false));

    await sendText('Hello');

    expect(await screen.findByText("Not sent. You're offline.")).toBeOnTheScreen();
  });

  test('a retry after a lost response is charged once', async () => {
    const { api } = await openCoach();
    api.setFault('lostResponse', 'POST /chat');
    await sendText('Hello');
    api.setFault(null, 'POST /chat');

    await pressControl('Retry');

    await screen.findByText(CANNED_REPLY);
    expect(api.state.usage.chatMessagesLeft).toBe(9);
  });
});

describe('at the daily limit', () => {
  const usage = () => createUsage({ chatMessagesLeft: 0 });

  test('a free member has a blocked input and the offer', async () => {
    await openCoach({ usage: usage() });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  test('a premium member gets no offer', async () => {
    await openCoach({
      user: createUser({ isPremium: true }),
      usage: { ...usage(), chatLimit: 200 },
    });

    expect(await screen.findByText("You've used today's 200 messages.")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();
  });

  test('after a crisis reply the input stays open, with no offer', async () => {
    await openCoach({
      usage: usage(),
      chatMessages: createExchange('Help', { category: 'self_harm' }),
    });

    await screen.findByRole('button', { name: 'Get support' });

    expect(screen.getByLabelText('Message')).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();
  });
});

describe('the support sheet', () => {
  test('calls a line of the region while offline', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { phone } = await openCoach();
    act(() => phone.setOnline(false));
    await pressControl('Need support now?');

    await act(async () => fireEvent.press(screen.getByRole('link', { name: /Childline/ })));

    expect(openUrl).toHaveBeenCalledWith('tel:08001111');
  });

  test('has general advice for a region without lines', async () => {
    const environment = await createSignedInEnvironment();
    environment.phone.region = 'AQ';
    await renderCoach(environment);

    await pressControl('Need support now?');

    expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
  });
});

test('a reported reply is marked', async () => {
  await openCoach({ chatMessages: createExchange('Hello') });
  await pressControl('Report this reply');

  fireEvent.press(screen.getByRole('radio', { name: 'Not correct' }));
  await pressControl('Send report');

  expect(await screen.findByText('You reported this reply.')).toBeOnTheScreen();
});

test('a history that failed to load can be tried again', async () => {
  const environment = await createSignedInEnvironment({ chatMessages: createExchange('Hello') });
  environment.api.setFault('500', 'GET /chat');
  await renderCoach(environment);
  await screen.findByText("We couldn't load your chat");
  environment.api.setFault(null, 'GET /chat');

  await pressControl('Try again');

  expect(await screen.findByText(CANNED_REPLY)).toBeOnTheScreen();
});

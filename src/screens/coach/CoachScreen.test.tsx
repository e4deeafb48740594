import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CANNED_REPLY, createExchange } from '../../../dev/fakeApi/routes/chat';
import { createUsage, createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment, type TestEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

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

  test('offline, a message fails, says why and links to support', async () => {
    const { phone } = await openCoach();
    act(() => phone.setOnline(false));

    await sendText('Hello');

    expect(await screen.findByText("Not sent. You're offline.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Need help now? Get support' })).toBeOnTheScreen();
  });

  test('a failed message can be retried', async () => {
    const { api } = await openCoach();
    api.setFault('500', 'POST /chat');
    await sendText('Hello');
    await screen.findByText('Not sent.');
    api.setFault(null, 'POST /chat');

    await pressControl('Retry');

    expect(await screen.findByText(CANNED_REPLY)).toBeOnTheScreen();
  });

  test('an alternative question is sent with one tap', async () => {
    const alternatives = ['Do I need a toner?'];
    await openCoach({ chatMessages: createExchange('toner', { alternatives }, 0) });

    await pressControl('Did you mean: Do I need a toner?');

    expect(await screen.findByLabelText('You: Do I need a toner?')).toBeOnTheScreen();
  });
});

test('with Hide scores on, an earlier reply shows none', async () => {
  const reply = { text: 'Your jawline is 62.', textWithoutScores: '(Scores hidden)' };
  await openCoach({
    user: createUser({ hideScores: true }),
    chatMessages: createExchange('Scores?', reply),
  });

  expect(await screen.findByText('(Scores hidden)')).toBeOnTheScreen();
  expect(screen.queryByText(/62/)).toBeNull();
});

test('Back to coaching brings the prompts back', async () => {
  await openCoach({ chatMessages: createExchange('Hmm', { category: 'possible_distress' }) });
  await screen.findByRole('button', { name: 'Get support' });
  expect(screen.queryByRole('button', { name: 'Which SPF should I use?' })).toBeNull();

  await pressControl('Back to coaching');

  expect(screen.getByRole('button', { name: 'Which SPF should I use?' })).toBeOnTheScreen();
});

describe('at the daily limit', () => {
  const usage = () => createUsage({ chatMessagesLeft: 0 });

  test('a free member has a blocked input and the offer', async () => {
    await openCoach({ usage: usage() });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  test('an ordinary message sent through "I need to talk" gets the limit card again', async () => {
    await openCoach({ usage: usage() });
    await pressControl('I need to talk');

    await sendText('Which SPF should I use?');

    expect(await screen.findByText('Not sent. No messages left today.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I need to talk' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('a premium member gets no offer', async () => {
    await openCoach({
      user: createUser({ isPremium: true }),
      usage: { ...usage(), chatLimit: 200 },
    });

    expect(await screen.findByText("You've used today's 200 messages")).toBeOnTheScreen();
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

import { waitFor } from '@testing-library/react-native';

import { CANNED_REPLY, createExchange } from '../../../dev/fakeApi/routes/chat';
import { createPlan, createUsage } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import {
  createSignedInEnvironment,
  launchStore,
  type TestEnvironment,
} from '../../../dev/testing/launch';
import { getLocalDate } from '../../utils/calendar';
import { queueChange } from '../outbox/queueThunks';
import type { RootState } from '../types';
import { loadOlderMessages, pullChat } from './historyThunks';
import { selectCanOfferPremium, selectConversation, selectMessagesLeft } from './selectors';
import { discardMessage, sendMessage } from './sendThunks';
import { selectChatMessages, selectOutgoingMessages } from './slice';

/** One exchange a minute from `firstMinute`, newest first. */
function createHistory(exchangeCount: number, firstMinute = 0) {
  return Array.from({ length: exchangeCount }, (_, index) => firstMinute + index)
    .reverse()
    .flatMap((minute) => createExchange(`Question ${minute}`, {}, minute * 60_000));
}

async function launchSynced(state: Partial<FakeState> = {}) {
  const environment = await createSignedInEnvironment(state);
  const store = await launchStore(environment);
  await waitFor(() => expect(store.getState().chat.hasPulled).toBe(true));
  await waitFor(() => expect(store.getState().usage.current).not.toBeNull());
  return { ...environment, store };
}

function restartOffline(environment: TestEnvironment, store: { stop(): void }) {
  store.stop();
  environment.phone.setOnline(false);
  return launchStore(environment);
}

function getTexts(state: RootState) {
  return selectChatMessages(state).map(({ text }) => text);
}

describe('history', () => {
  test('starts with only the newest page', async () => {
    const { store, api } = await launchSynced({ chatMessages: createHistory(40) });

    expect(selectChatMessages(store.getState())).toEqual(api.state.chatMessages.slice(0, 30));
  });

  test('pages back to the first message', async () => {
    const { store, api } = await launchSynced({ chatMessages: createHistory(20) });

    await store.dispatch(loadOlderMessages());

    expect(selectChatMessages(store.getState())).toEqual(api.state.chatMessages);
    expect(store.getState().chat.hasOlder).toBe(false);
  });

  test('pages from the cache after an offline restart', async () => {
    const { store, ...environment } = await launchSynced({ chatMessages: createHistory(20) });
    await store.dispatch(loadOlderMessages());

    const offlineStore = await restartOffline(environment, store);
    expect(getTexts(offlineStore.getState())).toHaveLength(30);
    await offlineStore.dispatch(loadOlderMessages());

    expect(getTexts(offlineStore.getState())).toHaveLength(40);
  });

  test('keeps older pages when nothing is new', async () => {
    const { store } = await launchSynced({ chatMessages: createHistory(40) });
    await store.dispatch(loadOlderMessages());

    await store.dispatch(pullChat());

    expect(getTexts(store.getState())).toHaveLength(60);
  });

  test('shows no gap after many messages from another phone', async () => {
    const { store, api } = await launchSynced({ chatMessages: createHistory(20) });
    api.state.chatMessages.unshift(...createHistory(40, 20));

    await store.dispatch(pullChat());
    await store.dispatch(loadOlderMessages());

    expect(selectChatMessages(store.getState())).toEqual(api.state.chatMessages.slice(0, 60));
  });
});

describe('sending', () => {
  test('sends queued ticks before the message', async () => {
    const plan = createPlan(getLocalDate(Date.now(), 'UTC'));
    const { store, api } = await launchSynced({ plans: [plan] });
    const changedAt = new Date().toISOString();
    const tick = { changeId: 'a', taskId: plan.tasks[0]!.id, done: true, changedAt };
    await store.dispatch(queueChange('ticksByTaskId', tick.taskId, tick));

    await store.dispatch(sendMessage("What's left tonight?"));

    expect(api.requestLog.filter((name) => name.startsWith('POST'))).toEqual([
      'POST /tasks/sync',
      'POST /chat',
    ]);
  });

  test('a message sent offline is failed after a restart', async () => {
    const { store, ...environment } = await launchSynced();
    environment.phone.setOnline(false);
    await expect(store.dispatch(sendMessage('Hello'))).rejects.toThrow();

    const restartedStore = await restartOffline(environment, store);

    expect(selectOutgoingMessages(restartedStore.getState())).toMatchObject([
      { text: 'Hello', status: 'failed' },
    ]);
  });

  test('a discarded message stays gone after a restart', async () => {
    const { store, ...environment } = await launchSynced();
    environment.api.setFault('500', 'POST /chat');
    await expect(store.dispatch(sendMessage('Hello', 'id'))).rejects.toThrow();

    await store.dispatch(discardMessage('id'));

    const restartedStore = await restartOffline(environment, store);
    expect(selectOutgoingMessages(restartedStore.getState())).toEqual([]);
  });

  test('a message whose response was lost gets its stored reply at once', async () => {
    const { store, api } = await launchSynced();
    api.setFault('lostResponse', 'POST /chat');

    await store.dispatch(sendMessage('Hello'));

    expect(selectOutgoingMessages(store.getState())).toEqual([]);
    expect(getTexts(store.getState())).toEqual([CANNED_REPLY, 'Hello']);
  });

  test('a lost response that cannot be checked leaves the message unconfirmed', async () => {
    const { store, api } = await launchSynced();
    api.setFault('lostResponse');

    await expect(store.dispatch(sendMessage('Hello'))).rejects.toThrow();

    expect(selectOutgoingMessages(store.getState())).toMatchObject([{ status: 'unconfirmed' }]);
  });

  test('a failed message stays above the messages that follow it', async () => {
    const { store, api } = await launchSynced({ chatMessages: createHistory(1) });
    api.setFault('500', 'POST /chat');
    await expect(store.dispatch(sendMessage('Failed'))).rejects.toThrow();
    api.setFault(null, 'POST /chat');

    await store.dispatch(sendMessage('Later'));

    expect(selectConversation(store.getState()).map(({ text }) => text)).toEqual([
      CANNED_REPLY,
      'Later',
      'Failed',
      CANNED_REPLY,
      'Question 0',
    ]);
  });

  test('a full disk does not hide the reply', async () => {
    const { store, phone } = await launchSynced();
    jest.spyOn(phone.device.database, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));

    await store.dispatch(sendMessage('Hello'));

    expect(getTexts(store.getState())).toEqual([CANNED_REPLY, 'Hello']);
  });

  test('the counter is full again once the reset time has passed', async () => {
    const chatResetsAt = new Date(Date.now() - 1).toISOString();
    const { store } = await launchSynced({
      usage: createUsage({ chatMessagesLeft: 0, chatResetsAt }),
    });

    expect(selectMessagesLeft(store.getState())).toBe(10);
  });
});

test.each([
  [23, false],
  [25, true],
])('%i hours after a supportive reply, premium may be offered: %s', async (hours, isOffered) => {
  const timestamp = Date.now() - hours * 3_600_000;
  const { store } = await launchSynced({
    chatMessages: [
      ...createExchange('Which SPF?'),
      ...createExchange('I have a rash', { category: 'medical' }, timestamp),
    ],
  });

  expect(selectCanOfferPremium(store.getState())).toBe(isOffered);
});

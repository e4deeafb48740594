import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { checkNotifications } from 'react-native-permissions';

import { describeOn } from '../../dev/testing/platformTests';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const native = jest.mocked(notifee);
const REMINDER = { id: 'morning', title: 'Title', body: 'Body', timestamp: Date.UTC(2100, 0) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'granted', settings: {} });
  native.getInitialNotification.mockResolvedValue(null);
});

function subscribeToPress() {
  const listener = jest.fn();
  return { listener, unsubscribe: createNotifications().subscribeToPress(listener) };
}

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  return native[source].mock.calls[0]?.[0]({ type, detail: {} });
}

test('a reminder is an inexact one-off trigger', async () => {
  await createNotifications().replaceAll([REMINDER]);
  expect(native.createTriggerNotification.mock.calls[0]?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a reminder has a created channel, our icon and a press action', async () => {
  await createNotifications().replaceAll([REMINDER]);
  expect(native.createTriggerNotification.mock.calls[0]?.[0].android).toMatchObject({
    channelId: native.createChannel.mock.calls[0]?.[0].id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test('an empty list cancels the scheduled reminders', async () => {
  await createNotifications().replaceAll([]);
  expect(native.cancelTriggerNotifications).toHaveBeenCalledWith();
});

test('a time that has passed is skipped', async () => {
  await createNotifications().replaceAll([{ ...REMINDER, timestamp: Date.now() }]);
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test('nothing is scheduled without the permission', async () => {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'blocked', settings: {} });
  await createNotifications().replaceAll([REMINDER]);
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  '%s reports a press',
  async (source) => {
    const { listener } = subscribeToPress();
    await emitEvent(source, EventType.PRESS);
    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('a dismissal is no press', async () => {
  const { listener } = subscribeToPress();
  await emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const { listener, unsubscribe } = subscribeToPress();
  unsubscribe();
  await emitEvent('onForegroundEvent', EventType.PRESS);
  expect(listener).not.toHaveBeenCalled();
});

describeOn('android', () => {
  test('the press that launched the app is reported', async () => {
    native.getInitialNotification.mockResolvedValue({
      notification: {},
      pressAction: { id: 'default' },
    });
    const { listener } = subscribeToPress();
    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });
});

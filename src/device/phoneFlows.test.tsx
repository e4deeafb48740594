/** The main flows through App, with the real adapters and only the native modules faked. */
import '../../dev/testing/nativeModules';

import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { useFrameOutput } from 'react-native-vision-camera';

import { App } from '../../App';
import { FakeApi } from '../../dev/fakeApi';
import { issueSession } from '../../dev/fakeApi/routes/session';
import { createPlan, createUser } from '../../dev/fakeApi/samples';
import { files } from '../../dev/testing/fakeFileSystem';
import { pressControl } from '../../dev/testing/forms';
import { describeOn } from '../../dev/testing/platformTests';
import { createServices } from '../services';
import { openLocalSession, saveLocalSession } from '../services/localSession';
import { createDevice } from '.';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-10T09:00:00Z'),
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  return AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

/** Each launch has new adapters, as a new process has. */
async function launchApp(api) {
  render(<App device={createDevice()} connection={api.connection} />);
  await screen.findByRole('tab', { name: 'Today' });
}

async function launchSignedIn(state = {}) {
  const api = new FakeApi();
  Object.assign(api.state, state);
  const services = createServices(createDevice(), api.connection);
  await openLocalSession(services);
  await saveLocalSession(services, issueSession(api.state));
  await launchApp(api);
  return api;
}

async function openCamera() {
  const api = await launchSignedIn();
  await pressControl('Take your first scan');
  await screen.findByTestId('camera');
  return api;
}

async function deliverFrame() {
  const pixels = Uint8Array.of(200);
  const plane = { width: 1, height: 1, bytesPerRow: 1, getPixelBuffer: () => pixels.buffer };
  const { onFrame } = useFrameOutput.mock.lastCall[0];
  await act(async () => onFrame({ getPlanes: () => [plane], dispose: jest.fn() }));
}

test('a HEIC pick gives a result, and only its resized JPEG stays on the phone', async () => {
  const api = await openCamera();
  files.set('/cache/IMG_0001.HEIC', 'a HEIC');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/IMG_0001.HEIC' }] });

  await pressControl('Choose from gallery');

  expect(await screen.findByText('Where to focus')).toBeOnTheScreen();
  expect(Object.fromEntries(files)).toEqual({
    [`/documents/photos/${api.state.scans[0].id}.jpg`]: '1024 px JPEG of a HEIC',
  });
});

test('a capture gives a result from the sharpest photo of its burst', async () => {
  await openCamera();
  const [, photoOutput] = screen.getByTestId('camera').props.outputs;
  for (const contents of ['blur', 'a sharp photo', 'shake']) {
    photoOutput.capturePhotoToFile.mockImplementationOnce(async () => {
      const filePath = `/cache/${files.size}.jpg`;
      files.set(filePath, contents);
      return { filePath };
    });
  }
  await deliverFrame();

  await pressControl('Take photo');

  expect(await screen.findByText('Where to focus')).toBeOnTheScreen();
  expect([...files.values()]).toEqual(['1024 px JPEG of a sharp photo']);
});

test("a reminder's tap opens Today from another screen", async () => {
  const user = createUser({ nightReminder: '21:30' });
  await launchSignedIn({ user, plans: [createPlan('2027-01-10')] });
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalled());
  await pressControl('Settings');

  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await act(() => handleEvent({ type: EventType.PRESS }));

  expect(await screen.findByRole('checkbox', { name: 'Sunscreen' })).toBeOnTheScreen();
});

test('a tick made offline reaches the server after the app is killed', async () => {
  const plan = createPlan('2027-01-10');
  const api = await launchSignedIn({ plans: [plan] });
  await screen.findByRole('checkbox', { name: 'Sunscreen' });
  api.setFault('offline');
  await pressControl('Sunscreen', 'checkbox');
  screen.unmount();
  api.setFault(null);

  await launchApp(api);

  expect(screen.getByRole('checkbox', { name: 'Sunscreen' })).toBeChecked();
  await waitFor(() => expect(plan.tasks.filter((task) => task.done)).toHaveLength(1));
});

describeOn('android', () => {
  test('Back closes the camera', async () => {
    await openCamera();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });
});

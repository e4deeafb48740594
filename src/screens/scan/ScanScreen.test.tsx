import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPlan, createScan, createUsage, createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { createCameraFace, createCameraReading } from '../../../dev/testing/cameraReadings';
import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment, type TestEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';
import { getLocalDate } from '../../utils/calendar';
import { REJECTION_MESSAGES } from '../../utils/rejectionMessages';

const DAY_MS = 86_400_000;

async function openScan(environment: TestEnvironment) {
  await renderApp(environment);
  await pressControl(/^(Take your first scan|Next scan)/);
  return environment;
}

async function openScanWith(state: Partial<FakeState> = {}) {
  return openScan(await createSignedInEnvironment(state));
}

async function showFaces(faceCount: number, width = 0.45) {
  const largestFace = faceCount > 0 ? createCameraFace({ width }) : null;
  const reading = createCameraReading({ faceCount, largestFace });
  fireEvent(await screen.findByTestId('camera'), 'reading', reading);
}

async function takePhoto() {
  await showFaces(1);
  await pressControl('Take photo');
}

function findSymmetryScore() {
  return screen.findByText('88');
}

function getShutter() {
  return screen.getByRole('button', { name: 'Take photo' });
}

describe('before the camera', () => {
  test('consent comes before the permission prompt', async () => {
    const { api, phone } = await openScanWith({ user: createUser({ photoConsent: false }) });
    expect(phone.cameraPermission.status).toBe('denied');

    await pressControl('Agree and continue');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    expect(api.state.user.photoConsent).toBe(true);
  });

  test('a minor chooses whether to see scores before the first scan', async () => {
    await openScanWith({ user: createUser({ isMinor: true }) });

    await pressControl('Tips only');
    await takePhoto();

    expect(await screen.findByText('Where to focus')).toBeOnTheScreen();
    expect(screen.queryByText(/give or take/)).toBeNull();
  });

  test('a free member at the limit sees the wait and a premium link', async () => {
    const nextScanAt = new Date(Date.now() + 7 * DAY_MS).toISOString();

    await openScanWith({ usage: createUsage({ scansLeft: 0, nextScanAt }) });

    expect(await screen.findByText('Your next scan is available in 7 days')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan more with Premium' })).toBeOnTheScreen();
  });

  test('a premium member at the limit sees no premium link', async () => {
    const nextScanAt = new Date(Date.now() + DAY_MS).toISOString();
    const usage = createUsage({ scansLeft: 0, nextScanAt });

    await openScanWith({ user: createUser({ isPremium: true }), usage });

    expect(await screen.findByText('Your next scan is available tomorrow')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Premium/ })).toBeNull();
  });

  test('offline, a message replaces the camera', async () => {
    const { phone } = await openScanWith();

    await act(async () => phone.setOnline(false));

    expect(screen.getByText(/A scan needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('a permission granted in the settings opens the camera on return', async () => {
    const environment = await createSignedInEnvironment();
    const { phone } = environment;
    phone.cameraPermission.statusAfterRequest = 'denied';
    await openScan(environment);
    await pressControl('Open settings');

    await act(async () => phone.setAppState('background'));
    phone.cameraPermission.status = 'granted';
    await act(async () => phone.setAppState('active'));

    expect(phone.cameraPermission.openSettingsCount).toBe(1);
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});

describe('the viewfinder', () => {
  test.each([
    [0, 'No face in view'],
    [2, 'One face only'],
  ])('%i faces disable capture', async (faceCount, hint) => {
    await openScanWith();

    await showFaces(faceCount);

    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
  });

  test('distance is a hint and does not disable capture', async () => {
    await openScanWith();

    await showFaces(1, 0.1);

    expect(screen.getByText('Move closer')).toBeOnTheScreen();
    expect(getShutter()).toBeEnabled();
  });

  test('the camera stops in the background', async () => {
    const { phone } = await openScanWith();
    await showFaces(1);

    await act(async () => phone.setAppState('background'));

    expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
    expect(getShutter()).toBeDisabled();
  });

  test('the camera can be started again after an error', async () => {
    await openScanWith();
    fireEvent(await screen.findByTestId('camera'), 'error', new Error('The camera is in use'));

    await pressControl('Try again');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('the last photo can be laid over the camera', async () => {
    const scans = [createScan({ createdAt: '2020-01-01T00:00:00Z' })];
    const plans = [{ ...createPlan(getLocalDate(Date.now(), 'UTC')), scanId: scans[0].id }];
    await renderApp(await createSignedInEnvironment({ scans, plans }));
    await pressControl('Your next scan is open');

    await userEvent.press(await screen.findByRole('switch', { name: /my last photo/ }));

    expect(screen.getByRole('switch', { name: /my last photo/ })).toBeChecked();
  });

  test('a gallery photo without a face is not uploaded', async () => {
    const { api, phone } = await openScanWith();
    jest.mocked(phone.device.photoTools.detectFaceWidths).mockResolvedValue([]);

    await pressControl('Choose from gallery');

    expect(await screen.findByText("We couldn't find a face")).toBeOnTheScreen();
    expect(api.requestLog).not.toContain('POST /scans');
  });

  test('"Try another photo" opens the gallery', async () => {
    const { phone } = await openScanWith();
    jest.mocked(phone.device.photoTools.detectFaceWidths).mockResolvedValueOnce([]);
    await pressControl('Choose from gallery');

    await pressControl('Try another photo');

    expect(await findSymmetryScore()).toBeOnTheScreen();
  });

  test('a broken face detector does not blame the photo', async () => {
    const { phone } = await openScanWith();
    jest.mocked(phone.device.photoTools.detectFaceWidths).mockRejectedValue(new Error('no model'));

    await pressControl('Choose from gallery');

    expect(await screen.findByText(/not your photo/)).toBeOnTheScreen();
  });

  test('a small face in the background of a gallery photo is ignored', async () => {
    const { phone } = await openScanWith();
    jest.mocked(phone.device.photoTools.detectFaceWidths).mockResolvedValue([0.5, 0.06]);

    await pressControl('Choose from gallery');

    expect(await findSymmetryScore()).toBeOnTheScreen();
  });
});

describe('after the photo', () => {
  test('a rejection shows its reason and its tip', async () => {
    await openScanWith({ scanOutcome: { status: 'rejected', errorReason: 'too_dark' } });

    await takePhoto();

    expect(await screen.findByText(REJECTION_MESSAGES.too_dark.title)).toBeOnTheScreen();
    expect(screen.getByText(REJECTION_MESSAGES.too_dark.tip)).toBeOnTheScreen();
  });

  test('Today shows a running scan, then its rejection', async () => {
    const { api } = await openScanWith({ scanOutcome: { status: 'analysing' } });
    await takePhoto();
    await screen.findByText('Uploaded securely');
    await pressControl('Close');
    await screen.findByText('Your scan is running');

    Object.assign(api.state.scans[0], { status: 'rejected', errorReason: 'too_dark' });

    expect(await screen.findByText(REJECTION_MESSAGES.too_dark.title)).toBeOnTheScreen();
  });

  test('a failed upload can be retried', async () => {
    const { api } = await openScanWith();
    api.setFault('500', 'POST /scans');
    await takePhoto();
    await screen.findByText("We couldn't finish your scan");
    api.setFault(null, 'POST /scans');

    await pressControl('Try again');

    expect(await findSymmetryScore()).toBeOnTheScreen();
  });

  test('a failed photo is offered again after a restart', async () => {
    const environment = await openScanWith({ scanOutcome: { status: 'failed' } });
    await takePhoto();
    await screen.findByText("We couldn't finish your scan");
    screen.unmount();
    environment.api.state.scanOutcome = {};

    await renderApp(environment);
    await pressControl('Continue my scan');
    await pressControl('Finish this scan');

    expect(await findSymmetryScore()).toBeOnTheScreen();
  });

  test('a limit reached on another phone gives the next date and offers premium', async () => {
    const { api } = await openScanWith();
    await showFaces(1);
    api.state.usage = createUsage({ scansLeft: 0, nextScanAt: '2099-01-05T00:00:00Z' });

    await takePhoto();

    expect(await screen.findByText('Your next scan opens on Monday 5 January')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan more with Premium' })).toBeOnTheScreen();
  });
});

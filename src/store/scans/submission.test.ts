import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import type { Scan } from '../../types/api';
import { syncRequested } from '../sync/slice';
import { selectDoneScans, selectSubmission } from './slice';
import { discardSubmission, retrySubmission, submitPhoto } from './submissionThunks';

afterEach(() => jest.useRealTimers());

async function launchScanStore(scanOutcome: Partial<Scan> = {}) {
  const { api, phone } = await createSignedInEnvironment({ scanOutcome });
  const store = await launchStore({ api, phone });
  jest.useFakeTimers();
  return {
    api,
    phone,
    store,
    async submit() {
      await store.dispatch(submitPhoto('file:///photo.jpg'));
      await jest.advanceTimersByTimeAsync(0);
    },
    getSubmission: () => selectSubmission(store.getState()),
    countDoneScans: () => selectDoneScans(store.getState()).length,
    countUploads: () => api.requestLog.filter((name) => name === 'POST /scans').length,
    countPhotos: () => phone.photoFiles.urisByFileName.size,
  };
}

test('an event brings the result without waiting for the poll', async () => {
  const { api, submit, countDoneScans } = await launchScanStore({ status: 'analysing' });
  await submit();
  api.state.scans[0].status = 'done';

  api.socket?.emitEvent();
  await jest.advanceTimersByTimeAsync(0);

  expect(countDoneScans()).toBe(1);
});

test('without an event, the 2 s poll brings the result', async () => {
  const { api, submit, countDoneScans } = await launchScanStore({ status: 'analysing' });
  await submit();
  api.state.scans[0].status = 'done';

  await jest.advanceTimersByTimeAsync(2000);

  expect(countDoneScans()).toBe(1);
});

test('the socket and the poll stop with the result', async () => {
  const { api, submit } = await launchScanStore();
  await submit();
  api.requestLog.length = 0;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(api.socket?.isClosed).toBe(true);
  expect(api.requestLog).toEqual([]);
});

test('a scan fails after 30 s and keeps its photo', async () => {
  const { submit, getSubmission, countPhotos } = await launchScanStore({ status: 'analysing' });
  await submit();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(getSubmission()?.status).toBe('analysing');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getSubmission()).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  expect(countPhotos()).toBe(1);
});

test('an app suspended past the timeout still gets its result', async () => {
  const { api, submit, countDoneScans } = await launchScanStore({ status: 'analysing' });
  await submit();
  api.state.scans[0].status = 'done';

  jest.setSystemTime(Date.now() + 120_000);
  await jest.advanceTimersByTimeAsync(2000);

  expect(countDoneScans()).toBe(1);
});

test('retry uploads nothing when the server has finished', async () => {
  const { api, store, submit, countDoneScans, countUploads } = await launchScanStore();
  api.setFault('lostResponse', 'POST /scans');
  await submit();

  await store.dispatch(retrySubmission());

  expect(countDoneScans()).toBe(1);
  expect(countUploads()).toBe(1);
});

test('retry uploads a scan that failed on the server under the same id', async () => {
  const { api, store, submit, getSubmission } = await launchScanStore({ status: 'failed' });
  await submit();
  const scanId = getSubmission()?.scanId;
  api.state.scanOutcome = {};

  await store.dispatch(retrySubmission());

  expect(selectDoneScans(store.getState())).toMatchObject([{ id: scanId }]);
});

test('an upload cut off in the background resumes in the foreground', async () => {
  const { api, phone, submit, countDoneScans } = await launchScanStore();
  api.setFault('timeout', 'POST /scans');
  await submit();
  phone.setAppState('background');
  await jest.advanceTimersByTimeAsync(30_000);
  api.setFault(null, 'POST /scans');

  phone.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(countDoneScans()).toBe(1);
});

test('an offline submission resumes on reconnect', async () => {
  const { api, phone, submit, countDoneScans } = await launchScanStore();
  phone.setOnline(false);
  api.setFault('offline');
  await submit();
  api.setFault(null);

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countDoneScans()).toBe(1);
});

test('a server error waits for the member to retry', async () => {
  const { api, phone, submit, countUploads } = await launchScanStore();
  api.setFault('500', 'POST /scans');
  await submit();

  phone.setAppState('background');
  phone.setAppState('active');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(countUploads()).toBe(1);
});

test('a rejected photo is removed from the phone', async () => {
  const { submit, countPhotos } = await launchScanStore({
    status: 'rejected',
    errorReason: 'blurred',
  });

  await submit();

  expect(countPhotos()).toBe(0);
});

test('a discarded photo is removed from the phone', async () => {
  const { store, submit, getSubmission, countPhotos } = await launchScanStore({ status: 'failed' });
  await submit();

  await store.dispatch(discardSubmission());

  expect(getSubmission()).toBeNull();
  expect(countPhotos()).toBe(0);
});

describe('after the timeout', () => {
  async function timeOutScan() {
    const context = await launchScanStore({ status: 'analysing' });
    await context.submit();
    await jest.advanceTimersByTimeAsync(30_000);
    return context;
  }

  test('discarding cancels the scan on the server', async () => {
    const { api, store } = await timeOutScan();

    await store.dispatch(discardSubmission());

    expect(api.state.scans[0].status).toBe('failed');
  });

  test('discarding a scan that finished meanwhile keeps its result and photo', async () => {
    const { api, store, countDoneScans, countPhotos } = await timeOutScan();
    api.state.scans[0].status = 'done';

    await store.dispatch(discardSubmission());

    expect(countDoneScans()).toBe(1);
    expect(countPhotos()).toBe(1);
  });

  test('a scan that cannot be cancelled is kept', async () => {
    const { api, store, getSubmission } = await timeOutScan();
    api.setFault('500');

    await expect(store.dispatch(discardSubmission())).rejects.toThrow();

    expect(getSubmission()?.status).toBe('failed');
  });

  test('a sync brings a late rejection', async () => {
    const { api, store, getSubmission } = await timeOutScan();
    Object.assign(api.state.scans[0], { status: 'rejected', errorReason: 'blurred' });

    store.dispatch(syncRequested());
    await jest.advanceTimersByTimeAsync(0);

    expect(getSubmission()).toMatchObject({ status: 'rejected', errorCode: 'blurred' });
  });
});

test('a rejection survives an offline restart', async () => {
  const { api, phone, store, submit } = await launchScanStore({
    status: 'rejected',
    errorReason: 'blurred',
  });
  await submit();
  store.stop();
  phone.setOnline(false);

  const restartedStore = await launchStore({ api, phone });

  expect(selectSubmission(restartedStore.getState())?.errorCode).toBe('blurred');
});

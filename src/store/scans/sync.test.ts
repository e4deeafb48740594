import { waitFor } from '@testing-library/react-native';

import { createScan } from '../../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { selectHasRestored } from '../sync/slice';
import { selectDoneScans } from './slice';
import { deleteScan, getScanDetails, pullScans, STARTUP_SCAN_COUNT } from './thunks';

const DAY_MS = 86_400_000;

async function launchWithScans(scanCount: number) {
  const scans = Array.from({ length: scanCount }, (_, index) =>
    createScan({ createdAt: new Date(Date.now() - (index + 1) * DAY_MS).toISOString() }),
  );
  const environment = await createSignedInEnvironment({ scans });
  const store = await launchStore(environment);
  await waitFor(() => expect(selectHasRestored(store.getState())).toBe(true));
  environment.api.requestLog.length = 0;
  const getScanIds = () => selectDoneScans(store.getState()).map(({ id }) => id);
  return { ...environment, store, getScanIds, scanIds: scans.map(({ id }) => id) };
}

test('a new phone restores every scan, newest first', async () => {
  const { getScanIds, scanIds } = await launchWithScans(250);

  expect(getScanIds()).toEqual(scanIds);
});

test('an unchanged history costs one request', async () => {
  const { api, store } = await launchWithScans(250);

  await store.dispatch(pullScans());

  expect(api.requestLog).toEqual(['GET /scans/ids']);
});

test('an unchanged history keeps its scans', async () => {
  const { store, getScanIds, scanIds } = await launchWithScans(2);

  await store.dispatch(pullScans());

  expect(getScanIds()).toEqual(scanIds);
});

test('a scan from another phone costs one page', async () => {
  const { api, store, getScanIds } = await launchWithScans(250);
  const scan = createScan();
  api.state.scans.unshift(scan);

  await store.dispatch(pullScans());

  expect(getScanIds()[0]).toBe(scan.id);
  expect(api.requestLog).toEqual(['GET /scans/ids', 'GET /scans']);
});

test('a scan that the server measured again is replaced', async () => {
  const { api, store } = await launchWithScans(2);
  Object.assign(api.state.scans[1], { analysisVersion: 3, skinClarity: 55 });

  await store.dispatch(pullScans());

  expect(selectDoneScans(store.getState())[1].skinClarity).toBe(55);
});

test('a scan deleted on another phone goes, with its photo', async () => {
  const { api, phone, store, getScanIds, scanIds } = await launchWithScans(2);
  await phone.photoFiles.save('file:///photo.jpg', `${scanIds[1]}.jpg`);
  api.state.scans.pop();

  await store.dispatch(pullScans());

  expect(getScanIds()).toEqual([scanIds[0]]);
  expect(phone.photoFiles.urisByFileName.size).toBe(0);
});

test('start waits for the newest scans only, and the rest follow offline', async () => {
  const { api, phone, store } = await launchWithScans(250);
  store.stop();
  phone.setOnline(false);

  const { getState } = await launchStore({ api, phone });

  expect(selectDoneScans(getState())).toHaveLength(STARTUP_SCAN_COUNT);
  await waitFor(() => expect(selectDoneScans(getState())).toHaveLength(250));
});

test("a scan's improvements and geometry are read from the phone", async () => {
  const { api, store, scanIds } = await launchWithScans(1);
  const { improvements, geometry } = api.state.scans[0];

  expect(await store.dispatch(getScanDetails(scanIds[0]))).toMatchObject({
    improvements,
    geometry,
  });
});

test('a deletion whose response was lost succeeds when repeated', async () => {
  const { api, store, getScanIds, scanIds } = await launchWithScans(1);
  api.setFault('lostResponse');
  await expect(store.dispatch(deleteScan(scanIds[0]))).rejects.toMatchObject({
    code: 'unreachable',
  });
  api.setFault(null);

  await store.dispatch(deleteScan(scanIds[0]));

  expect(getScanIds()).toEqual([]);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Provider } from 'react-redux';

import { createScan } from '../../dev/fakeApi/samples';
import { createSignedInEnvironment, launchStore } from '../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../dev/testing/time';
import { ScanPhoto } from './ScanPhoto';

const SCAN_ROUTE = 'GET /scans/{scan_id}';

async function renderPhoto(fault = null) {
  const scan = createScan();
  const environment = await createSignedInEnvironment({ scans: [scan] });
  const store = await launchStore(environment);
  startFakeClock('2027-01-10T09:00:00Z');
  environment.api.setFault(fault, SCAN_ROUTE);
  render(
    <Provider store={store}>
      <ScanPhoto scanId={scan.id} />
    </Provider>,
  );
  await advanceClock(100);
  return environment;
}

async function advancePastRetry() {
  await advanceClock(1000);
  await advanceClock(100);
}

test('a photo appears after the server recovers', async () => {
  const { api } = await renderPhoto('500');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  api.setFault(null, SCAN_ROUTE);

  await advancePastRetry();

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});

test('a photo whose download failed is requested again', async () => {
  await renderPhoto();
  await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'error'));
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await advancePastRetry();

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});

import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { selectSavedStyleIds } from './selectors';
import { selectHairGroup } from './slice';
import { chooseHairGroup, setStyleSaved } from './thunks';

async function launchWithSavedLocs() {
  const environment = await createSignedInEnvironment({ savedStyleIds: ['locs'] });
  startFakeClock('2027-01-10T09:00:00Z');
  const store = await launchStore(environment);
  await advanceClock(1000);
  return { ...environment, environment, store };
}

test('a new phone downloads the saved styles', async () => {
  const { store } = await launchWithSavedLocs();

  expect(selectSavedStyleIds(store.getState())).toEqual(['locs']);
});

test('a style saved offline is still shown after a restart', async () => {
  const { environment, phone, store } = await launchWithSavedLocs();
  phone.setOnline(false);
  await store.dispatch(setStyleSaved('quiff', true));

  store.stop();
  const restartedStore = await launchStore(environment);

  expect(selectSavedStyleIds(restartedStore.getState())).toEqual(['quiff', 'locs']);
});

test('a style removed offline is removed on the server on reconnecting', async () => {
  const { api, phone, store } = await launchWithSavedLocs();
  phone.setOnline(false);
  await store.dispatch(setStyleSaved('locs', false));

  phone.setOnline(true);
  await advanceClock(1000);

  expect(api.state.savedStyleIds).toEqual([]);
});

test('the hair choice survives a restart', async () => {
  const { environment, store } = await launchWithSavedLocs();
  await store.dispatch(chooseHairGroup('coily'));

  store.stop();
  const restartedStore = await launchStore(environment);

  expect(selectHairGroup(restartedStore.getState())).toBe('coily');
});

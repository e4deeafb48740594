import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { selectUnsyncedChangeCount } from '../outbox/slice';
import { selectProducts } from './selectors';
import { changeProduct } from './thunks';

const CREAM = { name: 'Night cream', type: 'moisturiser', label: '', slots: ['night'] };
const STORED_CREAM = { ...CREAM, id: 'cream', isPaused: false };

async function launchWithProducts(products) {
  const environment = await createSignedInEnvironment({ products });
  startFakeClock('2027-01-10T09:00:00Z');
  const store = await launchStore(environment);
  await advanceClock(1000);
  return { ...environment, environment, store };
}

test('a new phone downloads the shelf', async () => {
  const { store } = await launchWithProducts([STORED_CREAM]);

  expect(selectProducts(store.getState())).toEqual([STORED_CREAM]);
});

test('a product added offline is still shown after a restart', async () => {
  const { environment, phone, store } = await launchWithProducts([STORED_CREAM]);
  phone.setOnline(false);
  await store.dispatch(changeProduct('serum', { ...CREAM, name: 'Serum' }));

  store.stop();
  const restartedStore = await launchStore(environment);

  const names = selectProducts(restartedStore.getState()).map(({ name }) => name);
  expect(names).toEqual(['Serum', 'Night cream']);
});

test('a removal made offline is sent on reconnecting', async () => {
  const { api, phone, store } = await launchWithProducts([STORED_CREAM]);
  phone.setOnline(false);
  await store.dispatch(changeProduct('cream', null));

  phone.setOnline(true);
  await advanceClock(1000);

  expect(api.state.products).toEqual([]);
  expect(selectUnsyncedChangeCount(store.getState())).toBe(0);
});

test('more changes than one request holds are all sent', async () => {
  const { api, store } = await launchWithProducts([]);

  for (let index = 0; index < 11; index += 1) {
    void store.dispatch(changeProduct(`product-${index}`, CREAM));
  }
  await advanceClock(1000);

  expect(api.requestLog.filter((name) => name === 'POST /products/sync')).toHaveLength(2);
  expect(api.state.products).toHaveLength(11);
});

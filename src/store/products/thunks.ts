import { v4 as createUuid } from 'uuid';

import LIMITS from '../../config/shelfLimits.generated.json';
import { fetchProducts, postLabelCheck, postProductChanges } from '../../services/api/products';
import { readDocument, writeDocument } from '../../services/database/documents';
import type { LabelCheck, Product, ProductChange, ProductFields, Schemas } from '../../types/api';
import { SHELF_FULL_MESSAGE } from '../../utils/products';
import { queueChange } from '../outbox/queueThunks';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { productsLoaded, productsUpdated } from './slice';

export function loadProducts(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(productsLoaded(await readDocument(device.database, 'products')));
  };
}

function storeProducts(products: Product[]): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await writeDocument(device.database, 'products', products);
    dispatch(productsUpdated(products));
  };
}

export function pullProducts(): AppThunk {
  return (dispatch, _getState, { http, locks }) =>
    locks.planSync(async () => dispatch(storeProducts(await fetchProducts(http))));
}

/** Shows the change at once, and queues it. Null `fields` removes the product. */
export function changeProduct(productId: string, fields: ProductFields | null): AppThunk {
  const change = { changeId: createUuid(), productId, changedAt: new Date().toISOString(), fields };
  return queueChange('productChangesById', productId, change);
}

export function sendProductChanges(changes: ProductChange[]): AppThunk {
  return async (dispatch, _getState, { http }) => {
    // Removals go first, since they make room on a full shelf.
    const unsent = [
      ...changes.filter(({ fields }) => fields === null),
      ...changes.filter(({ fields }) => fields !== null),
    ];
    while (unsent.length > 0) {
      const batch = unsent.splice(0, LIMITS.maxChangeCount);
      const { results, products } = await postProductChanges(http, batch);
      await dispatch(storeProducts(products));
      if (results.some(({ status }) => status === 'shelf_full')) {
        dispatch(toastShown({ message: SHELF_FULL_MESSAGE, tone: 'error' }));
      }
    }
  };
}

export function checkLabel(request: Schemas['LabelCheckRequest']): AppThunk<Promise<LabelCheck>> {
  return (_dispatch, _getState, { http }) => postLabelCheck(http, request);
}

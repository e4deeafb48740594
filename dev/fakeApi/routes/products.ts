import type { LabelCheck, Schemas } from '../../../src/types/api';
import { applyProductChanges } from '../../../src/utils/products';
import { createPage, type FakeRequest, type FakeRoutes } from '../route';

const LABEL_CHECK: LabelCheck = {
  matches: [
    { name: 'Water', groups: ['solvent'] },
    { name: 'Glycerin', groups: ['humectant'] },
    { name: 'Parfum', groups: ['fragrance'] },
  ],
  unknown: ['Moonflower Extract'],
  findings: [
    { level: 'info', title: 'Parfum', text: 'Fragrance bothers some skin.' },
    { level: 'benefit', title: 'Glycerin', text: 'For holding water in.' },
  ],
};

export const productRoutes: FakeRoutes = {
  'GET /products': ({ state }) => createPage(state.products),
  'POST /products/sync': ({
    state,
    body,
  }: FakeRequest<Schemas['ProductSyncRequest']>): Schemas['ProductSyncResponse'] => {
    state.products = applyProductChanges(state.products, body.changes);
    const results = body.changes.map(({ changeId }) => ({ changeId, status: 'applied' as const }));
    return { results, products: state.products };
  },
  'POST /ingredients/check': () => LABEL_CHECK,
};

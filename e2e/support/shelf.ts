import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ProductFields } from '../../src/types/api';
import type { Member } from './Member';
import { pressButton } from './preview';

export const RETINOID_LABEL =
  'Ingredients: Aqua/Water/Eau, Glycerin, Cetearyl Alcohol, Ceramide NP, Moonflower Extract, ' +
  '1,2-Hexanediol, Retinyl Palmitate, Parfum.';

export function addProducts(member: Member, products: Partial<ProductFields>[]) {
  const changes = products.map((fields) => ({
    changeId: randomUUID(),
    productId: randomUUID(),
    changedAt: new Date().toISOString(),
    fields: { label: '', slots: ['morning', 'night'], ...fields },
  }));
  return member.call('POST', '/products/sync', { changes });
}

export async function openShelf(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'My shelf');
}

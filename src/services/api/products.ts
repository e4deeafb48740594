import type { AxiosInstance } from 'axios';

import type { LabelCheck, Product, ProductChange, Schemas } from '../../types/api';

export async function fetchProducts(http: AxiosInstance): Promise<Product[]> {
  return (await http.get<Schemas['Page_ProductResponse_']>('/products')).data.items;
}

export async function postProductChanges(
  http: AxiosInstance,
  changes: ProductChange[],
): Promise<Schemas['ProductSyncResponse']> {
  return (await http.post<Schemas['ProductSyncResponse']>('/products/sync', { changes })).data;
}

export async function postLabelCheck(
  http: AxiosInstance,
  request: Schemas['LabelCheckRequest'],
): Promise<LabelCheck> {
  return (await http.post<LabelCheck>('/ingredients/check', request)).data;
}

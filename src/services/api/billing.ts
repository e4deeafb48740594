import type { AxiosInstance } from 'axios';

import type { StorePurchase } from '../../device/types';
import type { Schemas, User } from '../../types/api';

export async function postPurchase(
  http: AxiosInstance,
  { store, receipt }: StorePurchase,
): Promise<User> {
  const body: Schemas['PurchaseRequest'] = { store, receipt };
  return (await http.post<User>('/billing/purchases', body)).data;
}

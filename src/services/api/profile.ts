import type { AxiosInstance } from 'axios';

import type { Schemas, Usage, User } from '../../types/api';

export async function fetchProfile(http: AxiosInstance): Promise<User> {
  return (await http.get<User>('/me')).data;
}

export async function patchProfile(
  http: AxiosInstance,
  changes: Schemas['ProfileUpdate'],
): Promise<User> {
  return (await http.patch<User>('/me', changes)).data;
}

export async function fetchUsage(http: AxiosInstance): Promise<Usage> {
  return (await http.get<Usage>('/me/usage')).data;
}

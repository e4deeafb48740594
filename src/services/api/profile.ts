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

export async function deleteProfile(http: AxiosInstance): Promise<void> {
  await http.delete('/me');
}

export async function requestEmailCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post('/me/email/code', { email } satisfies Schemas['CodeRequest']);
}

export async function postEmailCode(
  http: AxiosInstance,
  entry: Schemas['CodeEntry'],
): Promise<User> {
  return (await http.post<User>('/me/email', entry)).data;
}

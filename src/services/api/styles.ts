import type { AxiosInstance } from 'axios';

import type { SavedStyleChange, Schemas } from '../../types/api';

type SavedStyles = Schemas['SavedStylesResponse'];

export async function fetchSavedStyleIds(http: AxiosInstance): Promise<string[]> {
  return (await http.get<SavedStyles>('/saved-styles')).data.styleIds;
}

/** Returns the ids of all saved styles after `changes`. */
export async function postStyleChanges(
  http: AxiosInstance,
  changes: SavedStyleChange[],
): Promise<string[]> {
  return (await http.post<SavedStyles>('/saved-styles/sync', { changes })).data.styleIds;
}

import type { AppThunk } from '../types';

const DISMISSED_KEY = 'carePromptDismissed';

export function readCarePromptDismissal(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { device }) =>
    (await device.keyValueStorage.getItem(DISMISSED_KEY)) !== null;
}

export function dismissCarePrompt(): AppThunk {
  return (_dispatch, _getState, { device }) =>
    device.keyValueStorage.setItem(DISMISSED_KEY, 'true');
}

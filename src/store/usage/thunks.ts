import { fetchUsage } from '../../services/api/profile';
import { readDocument, writeDocument } from '../../services/database/documents';
import type { Usage } from '../../types/api';
import type { AppThunk } from '../types';
import { usageUpdated } from './slice';

export function loadUsage(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(usageUpdated(await readDocument(device.database, 'usage')));
  };
}

export function storeUsage(usage: Usage): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await writeDocument(device.database, 'usage', usage);
    dispatch(usageUpdated(usage));
  };
}

export function pullUsage(): AppThunk {
  return async (dispatch, _getState, { http }) => dispatch(storeUsage(await fetchUsage(http)));
}

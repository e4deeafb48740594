import { fetchAllPages } from '../../services/api/pagination';
import { readScans, replaceScans } from '../../services/database/scans';
import type { Scan } from '../../types/api';
import type { AppThunk } from '../types';
import { scansLoaded } from './slice';

export function loadScans(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(scansLoaded(await readScans(device.database)));
  };
}

export function pullScans(): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    const scans = await fetchAllPages<Scan>(http, '/scans');
    await replaceScans(device.database, scans);
    dispatch(scansLoaded(scans));
  };
}

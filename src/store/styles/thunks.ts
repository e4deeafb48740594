import { fetchSavedStyleIds, postStyleChanges } from '../../services/api/styles';
import { readDocument, writeDocument } from '../../services/database/documents';
import type { SavedStyleChange } from '../../types/api';
import type { HairGroup } from '../../utils/styleCatalogue';
import { queueChange } from '../outbox/queueThunks';
import type { AppThunk } from '../types';
import { hairGroupChosen, savedStylesUpdated } from './slice';

export function loadStyles(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(savedStylesUpdated((await readDocument(device.database, 'savedStyleIds')) ?? []));
    const hairGroup = await readDocument(device.database, 'hairGroup');
    if (hairGroup) {
      dispatch(hairGroupChosen(hairGroup));
    }
  };
}

export function chooseHairGroup(hairGroup: HairGroup): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(hairGroupChosen(hairGroup));
    await writeDocument(device.database, 'hairGroup', hairGroup);
  };
}

function storeSavedStyles(styleIds: string[]): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await writeDocument(device.database, 'savedStyleIds', styleIds);
    dispatch(savedStylesUpdated(styleIds));
  };
}

export function pullSavedStyles(): AppThunk {
  return (dispatch, _getState, { http, locks }) =>
    locks.planSync(async () => dispatch(storeSavedStyles(await fetchSavedStyleIds(http))));
}

/** Shows the change at once, and queues it. */
export function setStyleSaved(styleId: string, isSaved: boolean): AppThunk {
  const change = { styleId, isSaved, changedAt: new Date().toISOString() };
  return queueChange('styleChangesById', styleId, change);
}

export function sendStyleChanges(changes: SavedStyleChange[]): AppThunk {
  return async (dispatch, _getState, { http }) =>
    dispatch(storeSavedStyles(await postStyleChanges(http, changes)));
}

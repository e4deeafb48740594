import { addListener } from '@reduxjs/toolkit';

import type { Services } from '../services';
import type { AppDispatch, RootState } from './types';

export const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();

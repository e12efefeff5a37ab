import { createAction } from '@reduxjs/toolkit';
import type { StoredValues } from '../offline/storedFormat';
import type { Snapshot } from '../types/download';

// The actions that more than one slice answers.

export const restored = createAction<
  Partial<Omit<StoredValues, 'pins'>> & { snapshot?: Snapshot }
>('app/restored');

export const downloadSucceeded = createAction<Snapshot>(
  'app/downloadSucceeded',
);

export const dataDeleted = createAction('app/dataDeleted');

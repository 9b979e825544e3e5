import {useDeferredValue} from 'react';

const SCREENFUL = 11;

/** The first `count` rows at once and the rest straight after, so a long list opens without a wait. */
export const useFirstRows = (rows, count = SCREENFUL) =>
  useDeferredValue(true, false) ? rows : rows.slice(0, count);

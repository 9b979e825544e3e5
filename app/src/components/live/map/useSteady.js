import {useMemo} from 'react';

/** The same object for as long as its JSON is the same, so that a new frame need not render the map. */
export const useSteady = value => {
  const json = JSON.stringify(value ?? null);
  return useMemo(() => JSON.parse(json), [json]);
};

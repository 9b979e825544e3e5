import {createContext} from 'react';

/** `setLocked(true)` stops the pager around a view from swiping, while that view needs the finger. */
export const SwipeLock = createContext(() => {});

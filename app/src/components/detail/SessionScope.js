import {createContext, useContext} from 'react';

export const SessionScope = createContext(null);

/** `{event, session, results, entrantOf}` of the SessionPage around the caller. */
export const useSessionScope = () => useContext(SessionScope);

import {createContext, useContext, useState} from 'react';

const ScrubbedX = createContext(null);
const SetScrubbedX = createContext(null);

/** Holds the x value under the finger. Only what reads that value renders again, never a chart. */
export const ScrubProvider = ({children}) => {
  const [x, setX] = useState(null);
  return (
    <SetScrubbedX value={setX}>
      <ScrubbedX value={x}>{children}</ScrubbedX>
    </SetScrubbedX>
  );
};

/** Null while no finger is down. */
export const useScrubbedX = () => useContext(ScrubbedX);
export const useSetScrubbedX = () => useContext(SetScrubbedX);

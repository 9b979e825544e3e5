import {useCallback, useState} from 'react';

/** `[isOn, turnOn, turnOff]`, starting off. The two functions never change. */
export const useSwitch = () => {
  const [isOn, setOn] = useState(false);
  return [isOn, useCallback(() => setOn(true), []), useCallback(() => setOn(false), [])];
};

import {useEffect} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {takeWakeLock} from '../services/wakeLock';

// The phone has one lock, and a screen may ask for it before the one that it covers lets go.
let watchers = 0;
let release;

const watch = () => {
  if (watchers++ === 0) release = takeWakeLock();
  return () => {
    if (--watchers === 0) release();
  };
};

/** Keeps the phone's screen lit while the calling screen is shown and its playback runs. */
export const useStayAwake = ({frame, paused}) => {
  const watching = useIsFocused() && Boolean(frame) && !paused;
  useEffect(() => (watching ? watch() : undefined), [watching]);
};

import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

/** Stops the screen from sleeping. Returns the way to let it sleep again. */
export const takeWakeLock = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};

import {createContext, useContext} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {selectPlayback} from '../store/live';

/** `<Player value={livePlayer}>` names the player whose playhead everything inside it follows. */
export const Player = createContext(null);
export const usePlayer = () => useContext(Player);

const unchanged = () => true;
const withoutMotion = playback => ({...playback, motion: null});

/**
 * What the player has at its playhead (see store/live.js), without the motion, which goes straight
 * to the UI thread. A screen that is covered keeps what it had, and so does not render.
 * `pick(playback)` narrows it to an object of a few values, which renders only when they change.
 */
export const usePlayback = (pick = withoutMotion) => {
  const {source} = usePlayer();
  const select = state => pick(selectPlayback(state, source));
  return useSelector(select, useIsFocused() ? shallowEqual : unchanged);
};

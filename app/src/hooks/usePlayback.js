import {createContext, useContext} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {selectPlayback} from '../store/live';

/** `<Player value={livePlayer}>` names the player whose playhead everything inside it follows. */
export const Player = createContext(null);
export const usePlayer = () => useContext(Player);

const unchanged = () => true;

/**
 * What the player has at its playhead (see store/live.js), without the motion, which goes straight
 * to the UI thread. A screen that is covered keeps what it had, and so does not render.
 */
export const usePlayback = () => {
  const {source} = usePlayer();
  const select = state => ({...selectPlayback(state, source), motion: null});
  return useSelector(select, useIsFocused() ? shallowEqual : unchanged);
};

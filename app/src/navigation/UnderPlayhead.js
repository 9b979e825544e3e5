import {useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {Player} from '../hooks/usePlayback';
import {livePlayer} from '../services/live/livePlayer';
import {watchPlayer} from '../services/live/watchPlayer';

const playerBeneath = ({routes}, route) => {
  const [tabs, ...others] = routes;
  if (route.key === tabs.key || route.name === 'Watch') return null;
  if (others.some(({name}) => name === 'Watch')) return watchPlayer;
  return tabs.state?.routes[tabs.state.index].name === 'LiveTab' ? livePlayer : null;
};

/** A screen that opens over Live or Watch keeps that player going, and follows its playhead. */
export const UnderPlayhead = ({navigation, route, children}) => {
  const [player] = useState(() => playerBeneath(navigation.getState(), route));
  useFocusEffect(useCallback(() => player?.hold(), [player]));
  return <Player value={player}>{children}</Player>;
};

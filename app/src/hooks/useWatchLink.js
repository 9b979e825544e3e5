import {useNavigation} from '@react-navigation/native';
import {livePlayer} from '../services/live/livePlayer';
import {watchPlayer} from '../services/live/watchPlayer';
import {queryClient} from '../services/queryClient';
import {storedTimelineQuery} from './useStoredTimeline';

/** `watch(sessionId)` opens Watch, where the fan left off. One player serves it, so it never stacks. */
export const useWatchLink = () => {
  const navigation = useNavigation();
  return sessionId => {
    // The answers travel while the screen is being built.
    queryClient.prefetchQuery(storedTimelineQuery(sessionId));
    watchPlayer.prepare(sessionId, queryClient.getQueryData(['sessionHeader', sessionId]));
    navigation.navigate('Watch', {sessionId}, {pop: true});
  };
};

/** `follow(sessionId)` opens Live on a running session, also on one that spoiler-free hides. */
export const useFollowLink = () => {
  const navigation = useNavigation();
  return sessionId => {
    livePlayer.join(sessionId);
    navigation.navigate('Tabs', {screen: 'LiveTab'}, {pop: true});
  };
};

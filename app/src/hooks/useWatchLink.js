import {useNavigation} from '@react-navigation/native';

/** `watch(sessionId)` opens Watch, where the fan left off. One player serves it, so it never stacks. */
export const useWatchLink = () => {
  const navigation = useNavigation();
  return sessionId => navigation.navigate('Watch', {sessionId}, {pop: true});
};

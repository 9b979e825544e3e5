import {useEffect, useState} from 'react';
import {stateAt} from '../../../core/horizon';
import {cachedSessions} from '../services/calendar';
import {trueNow} from '../services/clock';
import {PushService} from '../services/push/PushService';

const isOver = sessionId => {
  const session = cachedSessions().find(({id}) => id === sessionId);
  return session && ['finished', 'cancelled'].includes(stateAt(session, trueNow()));
};

const open = (navigation, {channel, sessionId}) => {
  if (!sessionId) return;
  if (channel === 'results' || isOver(sessionId)) navigation.navigate('SessionDetail', {sessionId});
  else navigation.navigate('Tabs', {screen: 'LiveTab'}, {pop: true});
};

/** Opens what a tapped alert is about. Returns the navigation container's `onReady`. */
export const useAlertTaps = navigation => {
  const [ready, setReady] = useState(false);
  useEffect(
    () => (ready ? PushService.onTap(alert => open(navigation, alert)) : undefined),
    [navigation, ready],
  );
  return () => setReady(true);
};

import {usePlayback} from '../../hooks/usePlayback';
import {useSession} from '../../hooks/useSession';
import {sessionTitle} from '../../i18n/names';
import {HiddenGrid} from './HiddenGrid';
import {HiddenSession} from './HiddenSession';

/** What Live shows until the fan agrees to see the session that is on air. */
export const HiddenOnAir = () => {
  const {hiddenId} = usePlayback();
  const {event, session} = useSession(hiddenId);
  if (session?.gridLock) return <HiddenGrid qualifyingId={session.gridLock} />;
  // It is on air, so it is running and has frames, whatever the calendar knows so far.
  return (
    <HiddenSession
      session={{id: hiddenId, state: 'live', recorded: true}}
      message={session && sessionTitle({...session, event})}
    />
  );
};

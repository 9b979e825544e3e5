import {isQualifying} from '../../../core/sessions';
import {DetailTabs} from '../components/detail/DetailTabs';
import {SessionPage} from '../components/detail/SessionPage';
import {DuelButton} from '../components/duel/DuelButton';

const action = session => isQualifying(session.type) && <DuelButton session={session} />;

/** Its params are `{sessionId, tab?, driverId?}`: see DetailTabs for the last two. */
export const SessionDetailScreen = ({route: {params}}) => (
  <SessionPage sessionId={params.sessionId} action={action}>
    <DetailTabs opening={params} />
  </SessionPage>
);

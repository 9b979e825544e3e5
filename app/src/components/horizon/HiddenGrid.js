import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {useWatchLink} from '../../hooks/useWatchLink';
import {sessionTitle} from '../../i18n/names';
import {reveal} from '../../services/live/progress';
import {EmptyState} from '../EmptyState';
import {PillButton} from '../PillButton';

/** Asks before a race is played whose grid would give away the hidden `qualifyingId`. */
export const HiddenGrid = ({qualifyingId}) => {
  const {t} = useTranslation();
  const watch = useWatchLink();
  const {event, session} = useSession(qualifyingId);
  return (
    <EmptyState
      icon="hidden"
      title={t('spoiler.gridTitle')}
      message={t('spoiler.gridHint', {session: sessionTitle({...session, event})})}
    >
      {session.recorded && (
        <PillButton
          compact
          icon="play"
          label={t('spoiler.qualifyingFirst')}
          onPress={() => watch(qualifyingId)}
        />
      )}
      <PillButton
        compact
        kind="secondary"
        label={t('spoiler.showGrid')}
        onPress={() => reveal(qualifyingId)}
      />
    </EmptyState>
  );
};

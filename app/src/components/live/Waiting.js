import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {Spinner} from '../Spinner';

/** What a player shows until its first frame has come. */
export const Waiting = ({status}) => {
  const {t} = useTranslation();
  if (status === 'outdated') {
    return <EmptyState icon="live" title={t('live.outdated')} message={t('live.outdatedHint')} />;
  }
  if (status !== 'reconnecting') return <Spinner />;
  return (
    <EmptyState
      icon="offline"
      title={t('live.reconnecting')}
      message={t('live.reconnectingHint')}
    />
  );
};

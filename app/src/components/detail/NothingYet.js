import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {useSessionScope} from './SessionScope';

/** Says why a session has nothing to show. The props are those of the EmptyState once it has run. */
export const NothingYet = props => {
  const {t} = useTranslation();
  const {session} = useSessionScope();
  const states = {
    scheduled: {icon: 'calendar', title: t('detail.scheduled'), message: t('detail.scheduledHint')},
    live: {icon: 'live', title: t('detail.running'), message: t('detail.runningHint')},
    held: {icon: 'tv', title: t('spoiler.held'), message: t('spoiler.heldHint')},
    cancelled: {icon: 'close', title: t('detail.cancelled'), message: t('detail.cancelledHint')},
    finished: props,
  };
  return <EmptyState {...states[session.state]} />;
};

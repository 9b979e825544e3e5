import {useTranslation} from 'react-i18next';
import {useCalendar} from '../../hooks/useCalendar';
import {sessionTitle} from '../../i18n/names';
import {HeldNotice} from './HeldNotice';

/** Says why the vote on the latest race is missing, while that race is over but held back. */
export const HiddenPoll = () => {
  const {t} = useTranslation();
  const {sessions} = useCalendar();
  const race = sessions.findLast(({type, state}) => type === 'Race' && state === 'held');
  return (
    race && <HeldNotice session={race} text={t('spoiler.poll', {session: sessionTitle(race)})} />
  );
};

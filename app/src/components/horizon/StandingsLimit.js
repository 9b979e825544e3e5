import {useTranslation} from 'react-i18next';
import {useStandingsLimit} from '../../hooks/useStandings';
import {sessionTitle} from '../../i18n/names';
import {HeldNotice} from './HeldNotice';

/** Says which held race a season's standings stop short of, unless that is just `beforeId`. */
export const StandingsLimit = ({year, beforeId, ...rest}) => {
  const {t} = useTranslation();
  const {limit} = useStandingsLimit(year, beforeId);
  if (!limit || limit.id === beforeId) return null;
  const text = t('spoiler.before', {session: sessionTitle(limit)});
  return <HeldNotice session={limit} text={text} {...rest} />;
};

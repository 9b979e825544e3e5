import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../i18n/dates';
import {momentText} from '../utils/moments/text';
import {entryOf} from '../utils/tower/rows';
import {useSession} from './useSession';

/** Gives a moment of this timeline as `{title, details}`. The first detail is its lap or time. */
export const useMomentText = ({sessionId, type, roster}) => {
  const {t} = useTranslation();
  const drivers = useSession(sessionId).season?.drivers;
  return useCallback(
    moment => {
      const nameOf = number => {
        const {driverId, name} = entryOf({roster}, number);
        return drivers?.find(({id}) => id === driverId)?.lastName ?? name;
      };
      const codeOf = number => entryOf({roster}, number).code;
      const {title, details} = momentText(moment, {t, type, nameOf, codeOf});
      const when = moment.lap
        ? t('live.lapNumber', {lap: moment.lap})
        : formatDate(moment.t, 'time');
      return {title, details: [when, ...details]};
    },
    [t, type, roster, drivers],
  );
};

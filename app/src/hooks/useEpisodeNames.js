import {useTranslation} from 'react-i18next';
import {FALLBACK_LOCALE} from '../../../core/locales';
import {seasonOf} from '../../../core/sessions';
import {eventName, sessionName} from '../i18n/names';
import {useSession} from './useSession';

/** An episode's `title` and the name of its `race`, in the app's language. */
export const useEpisodeNames = ({id, title}) => {
  const {i18n} = useTranslation();
  const {event, session} = useSession(id);
  const parts = [
    event && eventName(event),
    session?.type === 'Sprint' && sessionName(session.type),
    seasonOf(id),
  ];
  return {
    title: title[i18n.language] ?? title[FALLBACK_LOCALE],
    race: parts.filter(Boolean).join(' · '),
  };
};

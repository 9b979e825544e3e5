import {nextSessionOf, startOf} from '../utils/calendar';
import {useCalendar} from './useCalendar';
import {useLatestPassed} from './useLatestPassed';

/** The next `session` to start, with its `event`; undefined when the calendar has none. */
export const useNextSession = () => {
  const {sessions, query} = useCalendar();
  const now = useLatestPassed(sessions.map(startOf));
  return {session: nextSessionOf(sessions, now), query};
};

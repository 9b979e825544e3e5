import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../store/settings';
import {entrantFinder} from '../utils/entrants';
import {useResults} from './useResults';
import {useSessionHeader} from './useSessionHeader';

const NONE = [];

/** A session's `results`, empty while it has none, and `entrantOf(driverId)` for its drivers. */
export const useEntrants = ({drivers, teams}, session) => {
  const {favDriverId, favTeamId} = useSelector(selectSettings);
  const {data: results = NONE} = useResults(session.id);
  const {roster} = useSessionHeader(session);
  const entrantOf = useMemo(
    () => entrantFinder({drivers, teams, entries: [...roster, ...results], favDriverId, favTeamId}),
    [drivers, teams, roster, results, favDriverId, favTeamId],
  );
  return {results, entrantOf};
};

import {useMemo} from 'react';
import {describeLaps} from '../../../../../core/pace';
import {usePits} from '../../../hooks/usePits';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {QueryView} from '../../QueryView';
import {useSessionScope} from '../SessionScope';

/** Draws `children(describeLaps(…))` once the session's stints are in. */
export const DescribedLaps = ({laps, children}) => {
  const {session} = useSessionScope();
  const {stints} = usePits(session);
  const {flags} = useSessionHeader(session);
  const described = useMemo(
    () => stints.data && describeLaps(laps, stints.data, flags),
    [laps, stints.data, flags],
  );
  return (
    <QueryView query={stints} ageless>
      {() => children(described)}
    </QueryView>
  );
};

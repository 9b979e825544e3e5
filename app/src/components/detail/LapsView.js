import {useTranslation} from 'react-i18next';
import {useLaps} from '../../hooks/useLaps';
import {QueryView} from '../QueryView';
import {CoverageNotice} from './CoverageNotice';
import {NothingYet} from './NothingYet';
import {useSessionScope} from './SessionScope';
import {SessionScroll} from './SessionScroll';

/** A scrolling body drawn by `children(laps)`. `empty` rewords what it says without any laps. */
export const LapsView = ({empty, children}) => {
  const {t} = useTranslation();
  const {session} = useSessionScope();
  const query = useLaps(session);
  const nothing = (
    <NothingYet icon="stopwatch" title={t('laps.none')} message={t('laps.noneHint')} {...empty} />
  );

  return (
    <SessionScroll>
      {session.recorded ? (
        <QueryView query={query}>
          {laps =>
            laps.length > 0 ? (
              <>
                <CoverageNotice laps={laps} />
                {children(laps)}
              </>
            ) : (
              nothing
            )
          }
        </QueryView>
      ) : (
        nothing
      )}
    </SessionScroll>
  );
};

import {memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sessionKind} from '../../../../../core/sessions';
import {useIsDrawn} from '../../../hooks/useIsDrawn';
import {rankingOf} from '../../../utils/classification';
import {driversIn, favouritesFirst, withDashes} from '../../../utils/entrants';
import {ScrubProvider} from '../../charts/ScrubProvider';
import {LapsView} from '../LapsView';
import {useSessionScope} from '../SessionScope';
import {ViewChoice} from '../ViewChoice';
import {DriverChips} from './DriverChips';
import {GapChart} from './GapChart';
import {LapList} from './LapList';
import {LapTimeChart} from './LapTimeChart';
import {LongRuns} from './LongRuns';
import {Pace} from './Pace';
import {PositionChart} from './PositionChart';

const PICKED_AT_FIRST = 3;
const CHARTS = {positions: PositionChart, gaps: GapChart, pace: Pace, times: LapTimeChart};

const viewsOf = t => ({
  race: {positions: t('pace.positions'), gaps: t('pace.gaps'), pace: t('pace.pace')},
  practice: {times: t('laps.times'), runs: t('pace.longRuns')},
  qualifying: {times: t('laps.times')},
});

/** `firstId` is a driver to lead with, before the favourites. */
export const LapsTab = memo(props => (
  <LapsView>{laps => <Laps laps={laps} {...props} />}</LapsView>
));

/** The drivers who have laps, each with a line's look and whether it is `picked`. */
const useDrivers = (laps, firstId, picks) => {
  const {session, results, entrantOf} = useSessionScope();
  return useMemo(() => {
    const ranked = driversIn(laps, rankingOf(session.type, results, laps)).map(entrantOf);
    const ordered = favouritesFirst(ranked).sort((a, b) => (b.id === firstId) - (a.id === firstId));
    return withDashes(ordered).map((driver, index) => ({
      ...driver,
      picked: picks?.includes(driver.id) ?? index < PICKED_AT_FIRST,
    }));
  }, [laps, session.type, results, entrantOf, firstId, picks]);
};

const Laps = memo(({laps, firstId, onOpenLap}) => {
  const {t} = useTranslation();
  const views = viewsOf(t)[sessionKind(useSessionScope().session.type)];
  const [view, setView] = useState(Object.keys(views)[0]);
  const [picks, setPicks] = useState(null);
  const [listedId, setListedId] = useState(null);
  const drivers = useDrivers(laps, firstId, picks);
  // The list begins near the foot of the screen, so the chart does not wait for it.
  const isChartDrawn = useIsDrawn();

  const toggle = useCallback(
    driverId => {
      const ids = drivers.filter(({id, picked}) => picked !== (id === driverId)).map(({id}) => id);
      setPicks(ids);
      if (ids.includes(driverId)) setListedId(driverId);
    },
    [drivers],
  );
  const showOnly = driverId => {
    setPicks([driverId]);
    setListedId(driverId);
    setView('times');
  };
  const LapChart = CHARTS[view];

  return (
    <>
      <ViewChoice views={views} value={view} onChange={setView} />
      {LapChart ? (
        <>
          <DriverChips drivers={drivers} onToggle={toggle} />
          <ScrubProvider>
            <LapChart laps={laps} drivers={drivers} onPick={toggle} />
          </ScrubProvider>
          {isChartDrawn && (
            <LapList
              laps={laps}
              drivers={drivers}
              driverId={(drivers.find(({id}) => id === listedId) ?? drivers[0]).id}
              onChangeDriver={setListedId}
              onOpenLap={onOpenLap}
            />
          )}
        </>
      ) : (
        <LongRuns laps={laps} onOpen={showOnly} />
      )}
    </>
  );
});

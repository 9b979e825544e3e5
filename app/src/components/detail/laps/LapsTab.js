import {memo, useMemo, useState} from 'react';
import {isRace} from '../../../../../core/sessions';
import {rankingOf} from '../../../utils/classification';
import {driversIn, favouritesFirst, withDashes} from '../../../utils/entrants';
import {ScrubProvider} from '../../charts/ScrubProvider';
import {LapsView} from '../LapsView';
import {useSessionScope} from '../SessionScope';
import {DriverChips} from './DriverChips';
import {LapList} from './LapList';
import {LapTimeChart} from './LapTimeChart';
import {PositionChart} from './PositionChart';

const PICKED_AT_FIRST = 3;

/** `firstId` is a driver to lead with, before the favourites. */
export const LapsTab = memo(props => (
  <LapsView>{laps => <Laps laps={laps} {...props} />}</LapsView>
));

const Laps = memo(({laps, firstId, onOpenLap}) => {
  const {session, results, entrantOf} = useSessionScope();
  const [picks, setPicks] = useState(null);
  const [listedId, setListedId] = useState(null);
  const drivers = useMemo(
    () =>
      withDashes(
        favouritesFirst(
          driversIn(laps, rankingOf(session.type, results, laps)).map(entrantOf),
        ).sort((a, b) => (b.id === firstId) - (a.id === firstId)),
      ).map((driver, index) => ({
        ...driver,
        picked: picks?.includes(driver.id) ?? index < PICKED_AT_FIRST,
      })),
    [laps, session.type, results, entrantOf, firstId, picks],
  );

  const toggle = driverId => {
    const ids = drivers.filter(({id, picked}) => picked !== (id === driverId)).map(({id}) => id);
    setPicks(ids);
    if (ids.includes(driverId)) setListedId(driverId);
  };
  const LapChart = isRace(session.type) ? PositionChart : LapTimeChart;

  return (
    <>
      <DriverChips drivers={drivers} onToggle={toggle} />
      <ScrubProvider>
        <LapChart laps={laps} drivers={drivers} onPick={toggle} />
      </ScrubProvider>
      <LapList
        laps={laps}
        drivers={drivers}
        driverId={(drivers.find(({id}) => id === listedId) ?? drivers[0]).id}
        onChangeDriver={setListedId}
        onOpenLap={onOpenLap}
      />
    </>
  );
});

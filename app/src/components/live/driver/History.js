import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {lapTimeSeries} from '../../../../../core/laps';
import {useLaps} from '../../../hooks/useLaps';
import {usePits} from '../../../hooks/usePits';
import {stopTimeText} from '../../../utils/moments/text';
import {dotted, spoken} from '../../../utils/phrases';
import {raceLapsOf, stintsOf, stopsOf} from '../../../utils/tower/history';
import {entryOf} from '../../../utils/tower/rows';
import {compoundName, StintBar} from '../../detail/pits/StintBar';
import {TowerText} from '../tower/TowerText';
import {RecentLaps} from './RecentLaps';

/** A car's stints and stops in a race. */
export const RaceStrategy = memo(({moments, ...car}) => {
  const {t} = useTranslation();
  if (car.laps === 0) return null;
  return (
    <View style={styles.strategy}>
      <Stints stints={stintsOf(moments, car)} />
      {stopsOf(moments, car.number).map(stop => (
        <TowerText key={stop.t} variant="small" colour="muted">
          {dotted(t('live.lapNumber', {lap: stop.lap}), stopTimeText(stop, t))}
        </TowerText>
      ))}
    </View>
  );
});

/** A car's last laps in a race, beside those of the cars `ahead` and `behind`. All are numbers. */
export const RaceLaps = memo(({timeline, number, ahead, behind}) => {
  const numbers = [ahead, number, behind].filter(each => each !== undefined);
  const columns = raceLapsOf(timeline, numbers).map((laps, index) => ({
    code: entryOf(timeline, numbers[index]).code,
    laps,
  }));
  return <RecentLaps columns={columns} own={columns[numbers.indexOf(number)]} decimals={1} />;
});

/** A driver's runs in practice or qualifying, and the last laps at speed: none has garage time. */
export const RunHistory = memo(({session, driverId, code}) => {
  const {data: stints = []} = usePits(session).stints;
  const {data: laps = []} = useLaps(session);
  const isOwn = each => each.driverId === driverId;
  const own = {code, laps: lapTimeSeries(laps).find(isOwn)?.points ?? []};
  return (
    <>
      {stints.some(isOwn) && <Stints stints={stints.filter(isOwn)} />}
      <RecentLaps columns={[own]} own={own} decimals={3} />
    </>
  );
});

const Stints = ({stints}) => {
  const {t} = useTranslation();
  const names = stints.map(({compound, fromLap, toLap}) =>
    t('pits.stint', {compound: compoundName(compound, t), from: fromLap, to: toLap}),
  );
  return (
    <View accessible role="img" aria-label={spoken(...names)}>
      <StintBar stints={stints} lastLap={stints.at(-1).toLap} />
    </View>
  );
};

const styles = StyleSheet.create({strategy: {gap: 2}});

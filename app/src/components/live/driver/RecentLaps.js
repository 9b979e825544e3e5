import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {lapsOf, lapTimeSeries} from '../../../../../core/laps';
import {formatDuration} from '../../../../../core/times';
import {useLaps} from '../../../hooks/useLaps';
import {fonts} from '../../../theme';
import {NO_VALUE} from '../../../utils/timeText';
import {TowerText} from '../tower/TowerText';

const LAPS_SHOWN = 4;

const isPitLap = lap => lap.pitIn || lap.pitOut;
const driversOf = cars => cars.map(car => car?.driverId).join();

const colourOf = (lap, rivals) => {
  if (!lap?.timeMs) return 'muted';
  if (isPitLap(lap)) return 'warning';
  const times = rivals.flatMap(each => each?.timeMs ?? []);
  return times.length > 1 && lap.timeMs === Math.min(...times) ? 'good' : 'text';
};

/**
 * The last laps of the middle one of three `cars`, newest first. In a race the same laps of the
 * other two stand beside them, and the quickest is green and bold.
 */
export const RecentLaps = memo(
  ({session, race, cars}) => {
    const {t} = useTranslation();
    const {data = []} = useLaps(session);
    const shown = cars.filter(Boolean);
    const columns = shown.map(car => lapsOf(data, car.driverId));
    const {driverId} = cars[1];
    // Outside races only laps at speed count: the others hold time spent in the garage.
    const own = race
      ? lapsOf(data, driverId).filter(lap => lap.timeMs !== null)
      : (lapTimeSeries(data).find(series => series.driverId === driverId)?.points ?? []);
    if (own.length === 0) return null;

    return (
      <View role="group" aria-label={t('followed.recentLaps')}>
        <View style={[styles.line, styles.heads]}>
          <TowerText variant="small" colour="muted" style={styles.corner}>
            {t('live.lap')}
          </TowerText>
          {shown.map(car => (
            <TowerText
              key={car.number}
              variant="small"
              colour={car === cars[1] ? 'text' : 'muted'}
              style={[styles.head, styles.bold]}
            >
              {car.code}
            </TowerText>
          ))}
        </View>
        {own
          .slice(-LAPS_SHOWN)
          .reverse()
          .map(({lap}) => (
            <Line key={lap} {...{lap, columns, race}} />
          ))}
      </View>
    );
  },
  (before, now) => before.session === now.session && driversOf(before.cars) === driversOf(now.cars),
);

const Line = ({lap, columns, race}) => {
  const laps = columns.map(column => column.find(each => each.lap === lap));
  return (
    <View accessible testID={`recent-lap-${lap}`} style={styles.line}>
      <TowerText variant="small" colour="muted" style={styles.number}>
        {lap}
      </TowerText>
      {laps.map((each, index) => {
        const colour = colourOf(each, laps);
        return (
          <TowerText
            key={index}
            colour={colour}
            style={[styles.time, colour === 'good' && styles.bold]}
          >
            {each?.timeMs ? formatDuration(each.timeMs, race ? 1 : 3) : NO_VALUE}
          </TowerText>
        );
      })}
    </View>
  );
};

const NUMBER_WIDTH = 16;

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', paddingVertical: 1},
  number: {width: NUMBER_WIDTH},
  heads: {paddingLeft: NUMBER_WIDTH},
  corner: {position: 'absolute', top: 1, left: 0},
  head: {flex: 1, textAlign: 'right'},
  time: {flex: 1, fontSize: 11, textAlign: 'right'},
  bold: fonts.bold,
});

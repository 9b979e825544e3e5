import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../../../core/times';
import {fonts} from '../../../theme';
import {NO_VALUE} from '../../../utils/timeText';
import {TowerText} from '../tower/TowerText';

const LAPS_SHOWN = 4;
const NUMBER_WIDTH = 16;

const colourOf = (lap, rivals) => {
  if (!lap) return 'muted';
  if (lap.pit) return 'warning';
  const times = rivals.flatMap(each => each?.timeMs ?? []);
  return times.length > 1 && lap.timeMs === Math.min(...times) ? 'good' : 'text';
};

/**
 * The last laps of the `own` column, newest first, with the same laps of the other `columns`, each
 * `{code, laps}`. The quickest of a lap is green and bold, and a lap through the pits is amber.
 */
export const RecentLaps = ({columns, own, decimals}) => {
  const {t} = useTranslation();
  if (own.laps.length === 0) return null;
  return (
    <View role="group" aria-label={t('followed.recentLaps')}>
      <View style={[styles.line, styles.heads]}>
        <TowerText variant="small" colour="muted" style={styles.corner}>
          {t('live.lap')}
        </TowerText>
        {columns.map(column => (
          <TowerText
            key={column.code}
            variant="small"
            colour={column === own ? 'text' : 'muted'}
            style={[styles.head, styles.bold]}
          >
            {column.code}
          </TowerText>
        ))}
      </View>
      {own.laps
        .slice(-LAPS_SHOWN)
        .reverse()
        .map(({lap}) => (
          <Line key={lap} {...{lap, columns, decimals}} />
        ))}
    </View>
  );
};

const Line = ({lap, columns, decimals}) => {
  const laps = columns.map(column => column.laps.find(each => each.lap === lap));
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
            {each ? formatDuration(each.timeMs, decimals) : NO_VALUE}
          </TowerText>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', paddingVertical: 1},
  number: {width: NUMBER_WIDTH},
  heads: {paddingLeft: NUMBER_WIDTH},
  corner: {position: 'absolute', top: 1, left: 0},
  head: {flex: 1, textAlign: 'right'},
  time: {flex: 1, fontSize: 11, textAlign: 'right'},
  bold: fonts.bold,
});

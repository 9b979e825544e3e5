import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SECTOR_FIELDS} from '../../../../../core/laps';
import {palettes, space, TOUCH_SIZE} from '../../../theme';
import {dotted, spoken} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {ColumnHeads} from '../../ColumnHeads';
import {SpokenRow} from '../../SpokenRow';
import {lapName, lapRemarks, lapTimeText, sectorNames} from '../lapText';
import {useSessionScope} from '../SessionScope';
import {TimeCell, timeColumn} from '../TimeCell';

/** A lap and its sectors. `bests` holds the session's under `purple` and the driver's under `green`. */
export const LapRow = memo(({lap, bests, onOpen}) => {
  const {t} = useTranslation();
  const remarks = lapRemarks(lap, useSessionScope().session.type);
  const markWhere = holds => Object.keys(bests).find(mark => !lap.deleted && holds(bests[mark]));
  const lapMark = markWhere(({best}) => best === lap);
  const sectors = SECTOR_FIELDS.map(field => lap[field]);
  const label = spoken(
    lapName(lap),
    lap.timeMs && lapTimeText(lap),
    lapMark && t('result.bestLap'),
    ...remarks,
    ...sectorNames().map((name, index) => sectors[index] && `${name} ${timeText(sectors[index])}`),
  );

  return (
    <SpokenRow label={label} onPress={lap.hasTelemetry && (() => onOpen(lap))} style={styles.row}>
      <View style={styles.name}>
        <AppText variant="row" tabular>
          {lap.lap}
        </AppText>
        <AppText variant="meta" colour={lap.deleted ? 'bad' : 'muted'} style={styles.remarks}>
          {dotted(...remarks)}
        </AppText>
      </View>
      {sectors.map((ms, index) => (
        <TimeCell
          key={index}
          ms={ms}
          colour="muted"
          mark={markWhere(({sectorsMs}) => ms && sectorsMs[index] === ms)}
          struck={lap.deleted}
        />
      ))}
      <TimeCell text={lapTimeText(lap)} mark={lapMark} struck={lap.deleted} style={styles.time} />
    </SpokenRow>
  );
});

export const LapHeads = () => {
  const {t} = useTranslation();
  const columns = [
    [t('laps.lap'), styles.nameHead],
    ...sectorNames().map(name => [name, timeColumn]),
    [t('result.time'), [timeColumn, styles.time]],
  ];
  return <ColumnHeads columns={columns} style={styles.heads} />;
};

const NAME_SHARE = 1.5;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_SIZE,
    paddingLeft: space.gutter,
    paddingRight: space.s,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palettes.dark.border,
  },
  heads: {gap: 2, paddingLeft: space.gutter, paddingRight: space.s},
  nameHead: {flex: NAME_SHARE},
  name: {
    flex: NAME_SHARE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
  remarks: {flex: 1},
  time: {flex: 1.25},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SECTOR_FIELDS} from '../../../../core/laps';
import {spoken} from '../../utils/phrases';
import {deltaText, timeText} from '../../utils/timeText';
import {AppText} from '../AppText';
import {lapTimeText, sectorNames} from './lapText';
import {TimeCell, timeColumn} from './TimeCell';

const SIDES = ['a', 'b'];

const textOf = (lap, field) => (field === 'timeMs' ? lapTimeText(lap) : timeText(lap?.[field]));

/**
 * A `pair` from `compareLaps` side by side, with the faster of each sector in green. `codes` name
 * the sides; with only one, it is that lap alone. `captions` go under the two columns.
 */
export const LapComparison = ({pair, codes, captions, style, testID}) => {
  const {t} = useTranslation();
  const sides = codes.map((code, index) => ({code, side: SIDES[index], lap: pair[SIDES[index]]}));
  const compared = sides.length > 1;
  const rows = [
    ...SECTOR_FIELDS.map((field, index) => ({
      field,
      name: sectorNames()[index],
      ...pair.sectors[index],
    })),
    {field: 'timeMs', name: t('result.time'), deltaMs: pair.gapMs, faster: pair.faster},
  ];

  const labelOf = ({field, name, deltaMs, faster}) =>
    spoken(
      name,
      ...sides.flatMap(({code, side, lap}) => [
        `${code} ${textOf(lap, field)}`,
        lap?.deleted && t('laps.deleted'),
        faster === side && t('result.fastest'),
      ]),
      deltaMs !== null && deltaText(deltaMs),
    );

  return (
    <View testID={testID} style={[styles.table, style]}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {sides.map(({code, side}) => (
          <TimeCell key={side} variant="caps" colour="muted" text={code} />
        ))}
        {compared && <TimeCell variant="caps" colour="muted" text={t('result.gap')} />}
      </View>
      {rows.map(row => (
        <View key={row.field} accessible role="group" aria-label={labelOf(row)} style={styles.row}>
          <TimeCell variant="meta" colour="muted" text={row.name} style={styles.name} />
          {sides.map(({side, lap}) => (
            <TimeCell
              key={side}
              text={textOf(lap, row.field)}
              mark={row.faster === side ? 'green' : null}
              struck={lap?.deleted}
            />
          ))}
          {compared && <TimeCell colour="muted" text={deltaText(row.deltaMs)} />}
        </View>
      ))}
      {captions && (
        <View style={[styles.row, styles.captions]}>
          <View style={styles.name} />
          {[...captions, null].map((caption, index) => (
            <AppText key={index} variant="meta" colour="muted" style={timeColumn}>
              {caption}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center'},
  captions: {alignItems: 'flex-start'},
  name: {flex: 0.75, textAlign: 'left'},
});

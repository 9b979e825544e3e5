import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, space, tint, usePalette} from '../../theme';
import {raceGapText} from '../../utils/tower/text';
import {AppText} from '../AppText';
import {TowerText} from '../live/tower/TowerText';

const COLUMNS = 6;
// Less than this shows as 0.0.
const LEAST_SHOWN_MS = 50;

/** The latest delta in each mini-sector. The newest is outlined, and last lap's have no fill. */
export const MiniSectorTable = ({deltas, count, ahead, chaser}) => {
  const {t} = useTranslation();
  const newest = deltas.at(-1)?.miniSector;
  const length = Math.max(count, ...deltas.map(delta => delta.miniSector + 1));

  return (
    <View style={styles.table}>
      <AppText role="heading" aria-level={2} variant="caps" colour="muted">
        {t('battle.miniSectors')}
      </AppText>
      <View style={styles.cells}>
        {Array.from({length}, (_, index) => (
          <Cell
            key={index}
            number={index + 1}
            deltaMs={deltas.findLast(delta => delta.miniSector === index)?.deltaMs}
            thisLap={index <= newest}
            current={index === newest}
          />
        ))}
      </View>
      <AppText variant="meta" colour="muted">
        {deltas.length > 0 ? t('battle.legend', {ahead, chaser}) : t('battle.noMiniSectors')}
      </AppText>
    </View>
  );
};

const Cell = memo(({number, deltaMs, thisLap, current}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const delta = raceGapText(deltaMs);
  const hue =
    Math.abs(deltaMs) >= LEAST_SHOWN_MS ? palette[deltaMs < 0 ? 'good' : 'bad'] : palette.muted;

  return (
    <View
      accessible
      role="group"
      testID={current ? 'newest-delta' : undefined}
      aria-label={t('battle.miniSector', {number, delta})}
      style={styles.slot}
    >
      <View
        style={[
          styles.cell,
          thisLap && {backgroundColor: tint(hue, 0.14)},
          {borderColor: current ? palette.text : palette.control},
        ]}
      >
        <TowerText variant="caps" colour="muted">
          {number}
        </TowerText>
        <TowerText variant="row" colour={hue}>
          {delta}
        </TowerText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  table: {gap: space.s},
  cells: {flexDirection: 'row', flexWrap: 'wrap', margin: -2},
  slot: {width: `${Math.floor(1000 / COLUMNS) / 10}%`, padding: 2},
  cell: {alignItems: 'center', paddingVertical: 3, borderRadius: radii.row, borderWidth: 1},
});

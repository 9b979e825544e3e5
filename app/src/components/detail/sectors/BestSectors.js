import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colours, palettes, radii, space} from '../../../theme';
import {dotted} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {sectorNames} from '../lapText';
import {useSessionScope} from '../SessionScope';

/** Who holds each sector, and the lap that those add up to beside the best one driven. */
export const BestSectors = ({overall: {best, sectorsMs, idealMs}, rows}) => {
  const {t} = useTranslation();
  const {entrantOf} = useSessionScope();
  const codeOf = holder => holder && entrantOf(holder.driverId).code;
  const holdersOf = index =>
    rows.filter(row => sectorsMs[index] && row.sectorsMs[index] === sectorsMs[index]).map(codeOf);

  return (
    <View style={styles.panel}>
      <View style={styles.tiles}>
        {sectorNames().map((name, index) => (
          <Tile
            key={name}
            label={dotted(name, ...holdersOf(index))}
            ms={sectorsMs[index]}
            colour={colours.sectors.purple}
          />
        ))}
      </View>
      <View style={styles.tiles}>
        <Tile label={dotted(t('result.bestLap'), codeOf(best))} ms={best?.timeMs} />
        <Tile label={t('sectors.idealLap')} ms={idealMs} />
      </View>
      <AppText variant="meta" colour="muted">
        {t('sectors.hint')}
      </AppText>
    </View>
  );
};

const Tile = ({label, ms, colour}) => (
  <View accessible style={styles.tile}>
    <AppText variant="caps" colour="muted">
      {label}
    </AppText>
    <AppText variant="section" colour={colour} tabular numberOfLines={1} adjustsFontSizeToFit>
      {timeText(ms)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  panel: {gap: 6, marginHorizontal: space.gutter, marginVertical: space.xs},
  tiles: {flexDirection: 'row', gap: 6},
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: palettes.dark.surface,
  },
});

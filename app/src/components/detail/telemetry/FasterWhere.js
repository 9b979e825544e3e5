import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {fasterStretches} from '../../../../../core/delta';
import {sum} from '../../../../../core/maths';
import {space} from '../../../theme';
import {AppText} from '../../AppText';
import {LapOutline, useLapCircuit} from './LapOutline';

// As on the traces, the second lap's line is the thinner, so that colour is not all that tells.
const WIDTHS = {a: 6, b: 3};

/** The outline in the colour of whichever of two `runs` is faster there, by their delta `curve`. */
export const FasterWhere = ({runs, curve}) => {
  const {t} = useTranslation();
  const {isPlaced} = useLapCircuit();
  if (!isPlaced || curve.length === 0) return null;

  const lengthM = curve.at(-1).distanceM;
  const all = fasterStretches(curve);
  const strokes = Object.entries(WIDTHS).map(([side, width], index) => ({
    name: runs[index].name,
    colour: runs[index].colour,
    width,
    stretches: all
      .filter(({faster}) => faster === side)
      .map(({fromM, toM}) => ({from: fromM / lengthM, to: toM / lengthM})),
  }));
  const percentOf = stretches => Math.round(100 * sum(stretches.map(({from, to}) => to - from)));

  return (
    <View style={styles.panel}>
      <View accessible style={styles.key}>
        <AppText variant="caps">{t('telemetry.fasterWhere')}</AppText>
        {strokes.map(({name, colour, width, stretches}) => (
          <View key={name} style={styles.entry}>
            <View style={[styles.swatch, {height: width, backgroundColor: colour}]} />
            <AppText variant="meta" colour="muted" tabular style={styles.text}>
              {t('telemetry.shareOfLap', {name, share: percentOf(stretches)})}
            </AppText>
          </View>
        ))}
      </View>
      <LapOutline strokes={strokes} style={styles.outline} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', gap: space.s, marginHorizontal: space.gutter, marginTop: space.xs},
  key: {flex: 1, justifyContent: 'center', gap: 6},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 13},
  text: {flex: 1},
  outline: {flex: 1, height: 120},
});

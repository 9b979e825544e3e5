import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, radii} from '../../../theme';
import {TowerText} from './TowerText';

/** The compound's letter, as on TV, and the laps that the set has done. */
export const TyreCell = memo(({compound, age}) => {
  if (!compound) return null;
  const colour = colours.tyres[compound];
  return (
    <View style={styles.cell}>
      <View style={[styles.tyre, {borderColor: colour}]}>
        <TowerText variant="caps" colour={colour} allowFontScaling={false} style={styles.letter}>
          {compound[0]}
        </TowerText>
      </View>
      <TowerText colour="muted">{age}</TowerText>
    </View>
  );
});

export const GainedCell = memo(({gained}) => {
  if (gained === 0) return null;
  return gained > 0 ? (
    <TowerText variant="caps" colour="good">{`▲${gained}`}</TowerText>
  ) : (
    <TowerText variant="caps" colour="bad">{`▼${-gained}`}</TowerText>
  );
});

/** A fast lap's mini-sectors, from a row's `fastLap`. The better the time, the taller its mark. */
export const FastLapCell = memo(({fastLap}) => (
  <View testID="fast-lap" style={styles.marks}>
    {fastLap.split(',').map((name, index) => (
      <View key={index} style={[styles.mark, styles[name]]} />
    ))}
  </View>
));

const styles = StyleSheet.create({
  cell: {flexDirection: 'row', alignItems: 'center', gap: 3},
  tyre: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  letter: {fontSize: 9, letterSpacing: 0},
  marks: {flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1, height: 11},
  mark: {flex: 1},
  none: {height: 3, backgroundColor: colours.sectors.none},
  yellow: {height: 5, backgroundColor: colours.sectors.yellow},
  green: {height: 8, backgroundColor: colours.sectors.green},
  purple: {height: 11, backgroundColor: colours.sectors.purple},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {COMPOUNDS} from '../../../../../core/schemas/live';
import {colours, palettes, space} from '../../../theme';
import {AppText} from '../../AppText';

// The share of a small phone's bar that a letter needs, and a letter with a count of laps.
const ROOM_FOR_LETTER = 0.05;
const ROOM_FOR_COUNT = 0.15;

const letterOf = compound => compound?.[0].toUpperCase() ?? '?';
export const tyreColour = compound => colours.tyres[compound] ?? palettes.dark.muted;
export const compoundName = (compound, t) => t(`pits.${compound ?? 'unknown'}`);

const Tyre = ({compound, text, style}) => (
  <AppText
    variant="caps"
    colour={colours.ink}
    numberOfLines={1}
    allowFontScaling={false}
    style={[styles.tyre, {backgroundColor: tyreColour(compound)}, style]}
  >
    {text}
  </AppText>
);

/** One driver's stints on a scale of `lastLap` laps, each with its compound's letter and length. */
export const StintBar = ({stints, lastLap}) => (
  <View style={styles.bar}>
    {stints.map(({compound, fromLap, toLap}, index) => {
      const laps = toLap - fromLap + 1;
      const share = laps / lastLap;
      const text = share >= ROOM_FOR_COUNT ? `${letterOf(compound)} ${laps}` : letterOf(compound);
      const place = {left: `${(100 * (fromLap - 1)) / lastLap}%`, width: `${100 * share - 0.6}%`};
      return (
        <Tyre
          key={index}
          compound={compound}
          text={share >= ROOM_FOR_LETTER && text}
          style={[styles.stint, place]}
        />
      );
    })}
  </View>
);

export const TyreLetter = ({compound}) => (
  <Tyre compound={compound} text={letterOf(compound)} style={styles.swatch} />
);

/** Names the compounds that were used. Children are further entries. */
export const TyreKey = ({stints, style, children}) => {
  const {t} = useTranslation();
  const used = [...COMPOUNDS, null].filter(each => stints.some(({compound}) => compound === each));
  return (
    <View aria-hidden style={[styles.key, style]}>
      {used.map(compound => (
        <View key={compound} style={styles.entry}>
          <TyreLetter compound={compound} />
          <AppText variant="meta" colour="muted">
            {compoundName(compound, t)}
          </AppText>
        </View>
      ))}
      {children}
    </View>
  );
};

const HEIGHT = 18;

const styles = StyleSheet.create({
  bar: {height: HEIGHT},
  tyre: {
    height: HEIGHT,
    lineHeight: HEIGHT,
    textAlign: 'center',
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  stint: {position: 'absolute'},
  key: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: space.xs},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: HEIGHT},
});

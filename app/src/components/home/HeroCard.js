import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {useCircuit} from '../../hooks/useCircuit';
import {palettes, radii, space, Tone} from '../../theme';
import {AppText} from '../AppText';
import {PillButton} from '../PillButton';
import {TrackOutline} from '../TrackOutline';

const GLOW = [palettes.dark.highlight, palettes.dark.surface];

/** Home's dark card: an event's circuit over a caption, a title, the children and one action. */
export const HeroCard = ({event, caption, title, action, onPress, children}) => {
  const circuit = useCircuit(event);
  return (
    <Tone value="dark">
      <View style={styles.card}>
        {event && !(circuit.isError && !circuit.data) && (
          <View style={styles.picture}>
            <LinearGradient colors={GLOW} style={StyleSheet.absoluteFill} />
            <TrackOutline outline={circuit.data?.outline} style={styles.outline} />
          </View>
        )}
        <View style={styles.panel}>
          <View style={styles.titles}>
            <AppText variant="value" colour="muted">
              {caption}
            </AppText>
            <AppText role="heading" variant="hero">
              {title}
            </AppText>
          </View>
          {children}
          {action && <PillButton label={action} onPress={onPress} />}
        </View>
      </View>
    </Tone>
  );
};

const styles = StyleSheet.create({
  card: {
    margin: space.s,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: palettes.dark.surface,
  },
  picture: {paddingHorizontal: 32, paddingTop: space.section},
  outline: {height: 172},
  panel: {gap: space.gutter, padding: space.l, paddingVertical: space.section},
  titles: {gap: space.xs},
});

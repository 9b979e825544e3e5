import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space, usePalette} from '../../../theme';
import {AppText} from '../../AppText';
import {useSessionScope} from '../SessionScope';

const SPRINT_TYPES = ['SQ', 'Sprint'];

// In German, "5.281 km" would be five thousand kilometres.
const kilometres = (metres, language) =>
  (metres / 1000).toLocaleString(language, {minimumFractionDigits: 3});

/** The circuit's length and turns, and the laps of the race that the session leads to. */
export const CircuitFacts = () => {
  const {t, i18n} = useTranslation();
  const {border} = usePalette();
  const {event, session} = useSessionScope();
  const {lengthM, turns, laps, sprintLaps} = event;
  const facts = [
    [t('circuit.length'), lengthM && t('circuit.km', {km: kilometres(lengthM, i18n.language)})],
    SPRINT_TYPES.includes(session.type)
      ? [t('circuit.sprintLaps'), sprintLaps]
      : [t('circuit.raceLaps'), laps],
    [t('circuit.turns'), turns],
  ].filter(([, figure]) => figure);
  if (facts.length === 0) return null;

  return (
    <View style={[styles.facts, {borderColor: border}]}>
      {facts.map(([name, figure]) => (
        <View key={name} accessible style={styles.fact}>
          <AppText variant="meta" colour="muted">
            {name}
          </AppText>
          <AppText variant="button" tabular numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    gap: space.s,
    paddingTop: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  fact: {flex: 1, justifyContent: 'space-between'},
});

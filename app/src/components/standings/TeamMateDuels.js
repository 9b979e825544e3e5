import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {sessionName} from '../../i18n/names';
import {radii, space, usePalette} from '../../theme';
import {dotted, spoken} from '../../utils/phrases';
import {AppText} from '../AppText';
import {GhostHeading} from '../GhostHeading';

/** A card for each pair of team-mates, with how often each was ahead. */
export const TeamMateDuels = ({duels, find}) => {
  const {t} = useTranslation();
  if (duels.length === 0) return null;
  return (
    <>
      <GhostHeading text={t('entrant.teamMates')} />
      <View style={styles.cards}>
        {duels.map(duel => (
          <DuelCard key={[duel.teamId, ...duel.driverIds].join()} duel={duel} find={find} />
        ))}
        <AppText variant="meta" colour="muted">
          {t('entrant.duelHint')}
        </AppText>
      </View>
    </>
  );
};

const DuelCard = ({duel, find}) => {
  const {t} = useTranslation();
  const team = find.team(duel.teamId);
  const names = duel.driverIds.map(id => find.driver(id).shortName);
  const scores = [
    [sessionName('Q'), duel.qualifying],
    [sessionName('Race'), duel.race],
    [t('entrant.points'), duel.points],
  ].filter(([, score]) => score);

  return (
    <View style={[styles.card, {backgroundColor: usePalette().surface}]}>
      <AppText variant="caps" colour="muted">
        {dotted(team.name, t('entrant.together', {count: duel.rounds}))}
      </AppText>
      <View aria-hidden style={styles.sides}>
        <AppText variant="button" style={styles.side}>
          {names[0]}
        </AppText>
        <AppText variant="button" style={[styles.side, styles.right]}>
          {names[1]}
        </AppText>
      </View>
      {scores.map(([label, score]) => (
        <Score key={label} label={label} score={score} names={names} />
      ))}
    </View>
  );
};

/** Two figures, each over a bar that grows from the middle with its share. */
const Score = ({label, score, names}) => {
  const palette = usePalette();
  const leads = side => score[side] >= score[1 - side] && score[side] > 0;
  const figure = (side, style) => (
    <AppText
      variant="section"
      tabular
      colour={leads(side) ? 'text' : 'muted'}
      style={[styles.side, style]}
    >
      {score[side]}
    </AppText>
  );
  const total = score[0] + score[1] || 1;

  return (
    <View
      accessible
      role="group"
      aria-label={spoken(label, ...names.map((name, side) => `${name} ${score[side]}`))}
    >
      <View style={styles.sides}>
        {figure(0)}
        <AppText variant="meta" colour="muted">
          {label}
        </AppText>
        {figure(1, styles.right)}
      </View>
      <View style={styles.bars}>
        {[styles.leftward, null].map((direction, side) => (
          <View key={side} style={[styles.track, direction, {backgroundColor: palette.control}]}>
            <View
              testID="duel-bar"
              style={[
                styles.bar,
                {
                  width: `${(100 * score[side]) / total}%`,
                  backgroundColor: leads(side) ? palette.link : palette.ghost,
                },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: {gap: space.s, marginHorizontal: space.gutter},
  card: {gap: space.s, padding: space.gutter, borderRadius: radii.card},
  sides: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  side: {flex: 1},
  right: {textAlign: 'right'},
  bars: {flexDirection: 'row', gap: 3, marginTop: 2},
  track: {flex: 1, borderRadius: radii.pill},
  leftward: {alignItems: 'flex-end'},
  bar: {height: 6, borderRadius: radii.pill},
});

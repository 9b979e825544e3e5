import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, space} from '../../theme';
import {totalsOf} from '../../utils/entrantSeason';
import {dotted, spoken} from '../../utils/phrases';
import {AppText, LARGE_TEXT_GROWTH} from '../AppText';
import {ColourBar} from '../ColourBar';
import {DarkPanel} from '../DarkPanel';

/** Where a driver or team stands after `rounds`. */
export const SeasonTotals = ({kind, rounds, find}) => {
  const {t} = useTranslation();
  const {position, points, wins, podiums, teamId} = totalsOf(rounds);
  const team = find.team(teamId);
  const drivers = rounds.at(-1).cars.map(car => find.driver(car.driverId));
  const figures = [
    [t('entrant.position'), position],
    [t('entrant.points'), points],
    [t('entrant.wins'), wins],
    [t('entrant.podiums'), podiums],
  ];

  return (
    <DarkPanel style={styles.panel}>
      <View style={styles.team}>
        <ColourBar colour={team.colour} style={styles.bar} />
        <AppText variant="button" style={styles.names}>
          {kind === 'driver' ? team.name : dotted(...drivers.map(driver => driver.shortName))}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map(([label, figure]) => (
          <View key={label} accessible role="group" aria-label={spoken(label, String(figure))}>
            <AppText variant="meta" colour="muted" maxFontSizeMultiplier={LARGE_TEXT_GROWTH}>
              {label}
            </AppText>
            <AppText variant="figure" tabular>
              {figure}
            </AppText>
          </View>
        ))}
      </View>
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: space.m,
    marginHorizontal: space.gutter,
    marginTop: space.xs,
    padding: space.gutter,
    borderRadius: radii.card,
  },
  team: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  names: {flex: 1},
  bar: {height: 18},
  figures: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.s},
});

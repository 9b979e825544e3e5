import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useFavouriteChoices} from '../../hooks/useFavouriteChoices';
import {useSeason} from '../../hooks/useSeason';
import {useStandings} from '../../hooks/useStandings';
import {selectSettings, selectWelcomeShown} from '../../store/settings';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {ColourBar} from '../ColourBar';
import {GhostHeading} from '../GhostHeading';
import {StandingsLimit} from '../horizon/StandingsLimit';
import {Icon} from '../Icon';
import {PodiumRow} from './PodiumRow';

/** Where the fan's favourites stand in a season, and who leads it. */
export const ChampionshipSection = ({year}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {favDriverId, favTeamId} = useSelector(selectSettings);
  const welcoming = useSelector(selectWelcomeShown);
  const {drivers, teams} = useFavouriteChoices();
  const {data: season} = useSeason(year);
  const {data: standings = []} = useStandings(year);

  const openStandings = kind => () => navigation.navigate('Standings', {year, kind});
  const leaders = standings.filter(({kind}) => kind === 'driver').slice(0, 3);
  const favourites = [
    {
      kind: 'driver',
      label: t('home.yourDriver'),
      entrant: drivers.find(({id}) => id === favDriverId),
    },
    {kind: 'team', label: t('home.yourTeam'), entrant: teams.find(({id}) => id === favTeamId)},
  ].filter(({entrant}) => entrant);

  return (
    <>
      <GhostHeading text={t('home.standings')} />
      <View style={styles.cards}>
        <StandingsLimit year={year} brief style={styles.limit} />
        {favourites.length === 0 && !welcoming && <PickFavouritesCard />}
        {favourites.map(({kind, label, entrant}) => (
          <FavouriteCard
            key={kind}
            label={label}
            entrant={entrant}
            standing={standings.find(row => row.kind === kind && row.refId === entrant.id)}
            onPress={openStandings(kind)}
          />
        ))}
        {season && leaders.length > 0 && (
          <Card onPress={openStandings('driver')} style={styles.leaders}>
            <AppText variant="caps" colour="link">
              {t('home.championship', {year})}
            </AppText>
            {leaders.map(({refId, teamId, position, points}) => (
              <PodiumRow
                key={refId}
                season={season}
                position={position}
                driverId={refId}
                teamId={teamId}
                figure={t('home.points', {count: points})}
              />
            ))}
          </Card>
        )}
      </View>
    </>
  );
};

const FavouriteCard = ({label, entrant, standing, onPress}) => {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress} style={styles.row}>
      <ColourBar colour={entrant.colour} style={styles.bar} />
      <View style={styles.texts}>
        <AppText variant="caps" colour="muted">
          {label}
        </AppText>
        <AppText variant="section">{entrant.name}</AppText>
        {standing && (
          <AppText variant="value" colour="muted">
            {[
              t('home.points', {count: standing.points}),
              t('home.wins', {count: standing.wins}),
            ].join(' · ')}
          </AppText>
        )}
      </View>
      <AppText variant="figure" tabular>
        {standing ? t('home.position', {position: standing.position}) : '–'}
      </AppText>
    </Card>
  );
};

const PickFavouritesCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Settings')} style={styles.row}>
      <Icon name="star" colour="link" />
      <View style={styles.texts}>
        <AppText variant="button">{t('home.pickFavourites')}</AppText>
        <AppText variant="meta" colour="muted">
          {t('home.pickFavouritesHint')}
        </AppText>
      </View>
      <Icon name="forward" size={18} colour="muted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  cards: {gap: space.s, marginHorizontal: space.gutter},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  bar: {height: 52},
  texts: {flex: 1, gap: 2},
  limit: {marginHorizontal: 0, marginVertical: 0},
  leaders: {gap: space.s},
});

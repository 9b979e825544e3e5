import {useMemo} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../components/EmptyState';
import {GhostHeading} from '../components/GhostHeading';
import {StandingsLimit} from '../components/horizon/StandingsLimit';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {RoundHeads, RoundRow} from '../components/standings/RoundRow';
import {SeasonTotals} from '../components/standings/SeasonTotals';
import {TeamMateDuels} from '../components/standings/TeamMateDuels';
import {useEntrantSeason} from '../hooks/useEntrantSeason';
import {useFirstRows} from '../hooks/useFirstRows';
import {useSeason} from '../hooks/useSeason';
import {selectSettings} from '../store/settings';
import {finderOf} from '../utils/championship';
import {dotted} from '../utils/phrases';

const ROUNDS_IN_VIEW = 2;
const HEADS_STAY = [1];

/** A driver's or team's season. Its params are `{year, kind, refId, after}`. */
export const EntrantSeasonScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {year, kind, refId, after} = params;
  const {data: season} = useSeason(year);
  const query = useEntrantSeason(params);
  const settings = useSelector(selectSettings);
  const find = useMemo(() => season && finderOf(season, settings), [season, settings]);
  const round = season?.events.find(event => event.id === after)?.round;

  return (
    <Page>
      <PageHeader
        back
        title={find?.[kind](refId).name ?? ''}
        subtitle={dotted(year, round && t('standings.after', {round}))}
      />
      <QueryView query={query}>
        {data => <SeasonBody {...data} events={season.events} find={find} isLatest={!after} />}
      </QueryView>
    </Page>
  );
};

const SeasonBody = ({season: year, kind, rounds, duels, events, find, isLatest}) => {
  const {t} = useTranslation();
  const newestFirst = useFirstRows([...rounds].reverse(), ROUNDS_IN_VIEW);
  const held = isLatest && <StandingsLimit year={year} />;
  if (rounds.length === 0) {
    return (
      <PageScroll>
        {held}
        <EmptyState icon="trophy" title={t('standings.none')} message={t('standings.noneHint')} />
      </PageScroll>
    );
  }

  const hasSprints = rounds.some(({cars}) => cars.some(car => car.sprint));
  const eventOf = id => events.find(event => event.id === id);
  return (
    <PageScroll stickyHeaderIndices={HEADS_STAY}>
      <View>
        {held}
        <SeasonTotals kind={kind} rounds={rounds} find={find} />
        <TeamMateDuels duels={duels} find={find} />
        <GhostHeading text={t('entrant.rounds')} />
      </View>
      <RoundHeads hasSprints={hasSprints} />
      {newestFirst
        .filter(({eventId}) => eventOf(eventId))
        .map(round => (
          <RoundRow
            key={round.eventId}
            round={round}
            event={eventOf(round.eventId)}
            kind={kind}
            find={find}
            hasSprints={hasSprints}
          />
        ))}
    </PageScroll>
  );
};

import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {isRunning} from '../../../core/horizon';
import {isRace} from '../../../core/sessions';
import {ChampionshipSection} from '../components/home/ChampionshipSection';
import {NextSessionCard} from '../components/home/NextSessionCard';
import {OffSeasonCard} from '../components/home/OffSeasonCard';
import {OnAirCard} from '../components/home/OnAirCard';
import {ResultsStrip} from '../components/home/ResultsStrip';
import {ContinueWatching} from '../components/horizon/ContinueWatching';
import {Page} from '../components/Page';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {AlertSilence} from '../components/settings/AlertTrouble';
import {WelcomeCard} from '../components/settings/WelcomeCard';
import {StudioCarousel} from '../components/studio/StudioCarousel';
import {VoteBanner} from '../components/vote/VoteBanner';
import {useCalendar} from '../hooks/useCalendar';
import {useNextSession} from '../hooks/useNextSession';
import {selectConnection} from '../store/backend';
import {selectWelcomeShown} from '../store/settings';
import {space} from '../theme';
import {hasRun} from '../utils/agenda';

const LATEST_RESULTS = 5;

export const HomeScreen = () => {
  const {seasons, sessions, query} = useCalendar();
  const welcoming = useSelector(selectWelcomeShown);
  const decided = sessions.filter(session => hasRun(session) && !isRunning(session));
  // Until a new season's first points are scored, last year's standings are the ones to show.
  const year =
    decided.findLast(({type, resultSource}) => isRace(type) && resultSource)?.event.season ??
    seasons.at(-1)?.year;

  return (
    <Page>
      <PageScroll contentContainerStyle={styles.body}>
        {!welcoming && <AlertSilence style={styles.trouble} />}
        <QueryView query={query}>
          {() => (
            <>
              <ContinueWatching />
              <Headline sessions={sessions} lastEvent={decided.at(-1)?.event} />
              {welcoming && <WelcomeCard />}
              <VoteBanner />
              {decided.length > 0 && (
                <ResultsStrip sessions={decided.slice(-LATEST_RESULTS).reverse()} />
              )}
              {year && <ChampionshipSection year={year} />}
              <StudioCarousel />
            </>
          )}
        </QueryView>
      </PageScroll>
    </Page>
  );
};

const Headline = ({sessions, lastEvent}) => {
  const {session: next} = useNextSession();
  const {onAirSessionId, onAirKind} = useSelector(selectConnection);
  const running = sessions.findLast(session => isRunning(session) && session.id !== next?.id);
  const replayed = onAirKind === 'replay' && sessions.find(({id}) => id === onAirSessionId);
  const onAir = running ?? replayed;

  return (
    <>
      {onAir && <OnAirCard session={onAir} replay={!running} />}
      {next && <NextSessionCard session={next} second={Boolean(onAir)} />}
      {!next && !onAir && <OffSeasonCard lastEvent={lastEvent} />}
    </>
  );
};

const styles = StyleSheet.create({body: {flexGrow: 1}, trouble: {margin: space.s}});

import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFocusEffect} from '@react-navigation/native';
import {EmptyState} from '../components/EmptyState';
import {HiddenGrid} from '../components/horizon/HiddenGrid';
import {WatchControls} from '../components/live/playback/WatchControls';
import {SessionView} from '../components/live/SessionView';
import {Waiting} from '../components/live/Waiting';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {Player, usePlayback} from '../hooks/usePlayback';
import {useSession} from '../hooks/useSession';
import {useStayAwake} from '../hooks/useStayAwake';
import {useStoredTimeline} from '../hooks/useStoredTimeline';
import {watchPlayer} from '../services/live/watchPlayer';

export const WatchScreen = ({route}) => {
  const {t} = useTranslation();
  const {sessionId} = route.params;
  const {session} = useSession(sessionId);
  return (
    <Page tone="dark" wide>
      {session?.gridLock ? (
        <>
          <PageHeader back title={t('live.replay')} />
          <PageScroll tabIndex={0} contentContainerStyle={styles.body}>
            <HiddenGrid qualifyingId={session.gridLock} />
          </PageScroll>
        </>
      ) : (
        <Playing key={sessionId} sessionId={sessionId} growing={session?.state === 'live'} />
      )}
    </Page>
  );
};

const Playing = ({sessionId, growing}) => {
  const query = useStoredTimeline(sessionId, growing);
  useFocusEffect(watchPlayer.hold);
  useEffect(() => watchPlayer.close, []);
  useEffect(() => {
    if (query.data) watchPlayer.open(query.data, growing);
  }, [query.data, growing]);

  return (
    <Player value={watchPlayer}>
      <Recording query={query} />
    </Player>
  );
};

const Recording = ({query}) => {
  const {t} = useTranslation();
  const playback = usePlayback();
  useStayAwake(playback);
  const {status, frame} = playback;

  if (frame) {
    return (
      <SessionView playback={playback} back>
        <WatchControls />
      </SessionView>
    );
  }
  return (
    <>
      <PageHeader back title={t('live.replay')} />
      <QueryView query={query}>
        {stored =>
          stored ? (
            <Waiting status={status} />
          ) : (
            <EmptyState
              icon="circuit"
              title={t('watch.nothing')}
              message={t('watch.nothingHint')}
            />
          )
        }
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({body: {flexGrow: 1}});

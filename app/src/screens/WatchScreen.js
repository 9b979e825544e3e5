import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useFocusEffect} from '@react-navigation/native';
import {isRace} from '../../../core/sessions';
import {EmptyState} from '../components/EmptyState';
import {PlaybackBar} from '../components/live/playback/PlaybackBar';
import {Scrubber} from '../components/live/playback/Scrubber';
import {SessionView} from '../components/live/SessionView';
import {SpeedButton} from '../components/live/playback/SpeedButton';
import {Waiting} from '../components/live/Waiting';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {QueryView} from '../components/QueryView';
import {Player, usePlayback} from '../hooks/usePlayback';
import {useStayAwake} from '../hooks/useStayAwake';
import {useStoredTimeline} from '../hooks/useStoredTimeline';
import {watchPlayer} from '../services/live/watchPlayer';

export const WatchScreen = ({route}) => {
  const query = useStoredTimeline(route.params.sessionId);
  useFocusEffect(watchPlayer.hold);
  useEffect(() => watchPlayer.close, []);
  useEffect(() => {
    if (query.data) watchPlayer.open(query.data);
  }, [query.data]);

  return (
    <Page tone="dark" wide>
      <Player value={watchPlayer}>
        <Recording query={query} />
      </Player>
    </Page>
  );
};

const Recording = ({query}) => {
  const {t} = useTranslation();
  const playback = usePlayback();
  useStayAwake(playback);
  const {status, timeline, frame, paused, speed} = playback;

  if (frame) {
    return (
      <SessionView playback={playback} back>
        <Scrubber />
        <PlaybackBar paused={paused} race={isRace(timeline.type)}>
          <SpeedButton speed={speed} />
        </PlaybackBar>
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

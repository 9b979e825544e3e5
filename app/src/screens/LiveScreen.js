import {useFocusEffect} from '@react-navigation/native';
import {OffAir} from '../components/live/OffAir';
import {LiveControls} from '../components/live/playback/LiveControls';
import {SessionView} from '../components/live/SessionView';
import {TvDelaySheet} from '../components/live/playback/TvDelay';
import {Page} from '../components/Page';
import {Player, usePlayback} from '../hooks/usePlayback';
import {useStayAwake} from '../hooks/useStayAwake';
import {useSwitch} from '../hooks/useSwitch';
import {livePlayer} from '../services/live/livePlayer';

export const LiveScreen = () => {
  // The sheet is kept here because a change of delay can begin or end the session under it.
  const [settingDelay, openTvDelay, closeTvDelay] = useSwitch();
  useFocusEffect(livePlayer.hold);

  return (
    <Page tone="dark" wide>
      <Player value={livePlayer}>
        <OnAir onTvDelay={openTvDelay} />
        <TvDelaySheet visible={settingDelay} onClose={closeTvDelay} />
      </Player>
    </Page>
  );
};

const OnAir = ({onTvDelay}) => {
  const playback = usePlayback();
  useStayAwake(playback);
  const {status, timeline, frame} = playback;
  if (!frame) return <OffAir status={status} onTvDelay={onTvDelay} />;

  return (
    <SessionView key={timeline.id} playback={playback}>
      <LiveControls onTvDelay={onTvDelay} />
    </SessionView>
  );
};

import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFocusEffect} from '@react-navigation/native';
import {isRace} from '../../../core/sessions';
import {OffAir} from '../components/live/OffAir';
import {PlaybackBar} from '../components/live/playback/PlaybackBar';
import {SessionView} from '../components/live/SessionView';
import {TvDelayButton, TvDelaySheet} from '../components/live/playback/TvDelay';
import {Page} from '../components/Page';
import {PillButton} from '../components/PillButton';
import {Player, usePlayback} from '../hooks/usePlayback';
import {useStayAwake} from '../hooks/useStayAwake';
import {livePlayer} from '../services/live/livePlayer';

export const LiveScreen = () => {
  // The sheet is kept here because a change of delay can begin or end the session under it.
  const [settingDelay, setSettingDelay] = useState(false);
  const openTvDelay = useCallback(() => setSettingDelay(true), []);
  useFocusEffect(livePlayer.hold);

  return (
    <Page tone="dark" wide>
      <Player value={livePlayer}>
        <OnAir onTvDelay={openTvDelay} />
        <TvDelaySheet visible={settingDelay} onClose={() => setSettingDelay(false)} />
      </Player>
    </Page>
  );
};

const OnAir = ({onTvDelay}) => {
  const {t} = useTranslation();
  const playback = usePlayback();
  useStayAwake(playback);
  const {status, timeline, frame, paused, behind} = playback;
  if (!frame) return <OffAir status={status} onTvDelay={onTvDelay} />;

  return (
    <SessionView key={timeline.id} playback={playback}>
      <PlaybackBar paused={paused} race={isRace(timeline.type)}>
        {behind ? (
          <PillButton compact label={t('live.backToLive')} onPress={livePlayer.backToLive} />
        ) : (
          <TvDelayButton onPress={onTvDelay} />
        )}
      </PlaybackBar>
    </SessionView>
  );
};

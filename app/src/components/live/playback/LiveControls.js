import {useTranslation} from 'react-i18next';
import {isRace} from '../../../../../core/sessions';
import {usePlayback} from '../../../hooks/usePlayback';
import {livePlayer} from '../../../services/live/livePlayer';
import {BarButton} from './BarButton';
import {PlaybackBar} from './PlaybackBar';
import {TvDelayButton} from './TvDelay';

/** The row of controls under Live. */
export const LiveControls = ({onTvDelay}) => {
  const {t} = useTranslation();
  const {timeline, paused, behind} = usePlayback();
  if (!timeline) return null;
  return (
    <PlaybackBar paused={paused} race={isRace(timeline.type)}>
      {behind ? (
        <BarButton main icon="live" label={t('live.backToLive')} onPress={livePlayer.backToLive} />
      ) : (
        <TvDelayButton as={BarButton} onPress={onTvDelay} />
      )}
    </PlaybackBar>
  );
};

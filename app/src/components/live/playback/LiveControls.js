import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isRace} from '../../../../../core/sessions';
import {usePlayback} from '../../../hooks/usePlayback';
import {livePlayer} from '../../../services/live/livePlayer';
import {BarButton} from './BarButton';
import {PlaybackBar} from './PlaybackBar';
import {TvDelayButton} from './TvDelay';

const pick = ({timeline, paused, behind}) => ({type: timeline?.type, paused, behind});

/** The row of controls under Live. */
export const LiveControls = memo(({onTvDelay}) => {
  const {t} = useTranslation();
  const {type, paused, behind} = usePlayback(pick);
  return (
    <PlaybackBar paused={paused} race={isRace(type)}>
      {behind ? (
        <BarButton main icon="live" label={t('live.backToLive')} onPress={livePlayer.backToLive} />
      ) : (
        <TvDelayButton as={BarButton} onPress={onTvDelay} />
      )}
    </PlaybackBar>
  );
});

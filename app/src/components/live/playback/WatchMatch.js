import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isRace} from '../../../../../core/sessions';
import {formatClock} from '../../../../../core/times';
import {SECOND_MS} from '../../../constants/time';
import {usePlayback} from '../../../hooks/usePlayback';
import {hapticTick} from '../../../services/haptics';
import {watchPlayer} from '../../../services/live/watchPlayer';
import {space} from '../../../theme';
import {steadyNow} from '../../../utils/steadyNow';
import {AppText} from '../../AppText';
import {Notice} from '../../Notice';
import {PillButton} from '../../PillButton';
import {LapPicker} from './LapPicker';

const RACE_NUDGES_S = [-10, -1, 1, 10];
const CLOCK_NUDGES_S = [-60, -10, -1, 1, 10, 60];

/** Puts Watch in step with a recording on TV: by the leader's crossing, or else by the clock. */
export const WatchMatch = () => {
  const {t} = useTranslation();
  const {timeline, frame} = usePlayback();
  if (isRace(timeline.type)) return <LineTap />;
  return (
    <View style={styles.match}>
      {frame?.remainingMs != null && (
        <AppText colour="muted" tabular>
          {t('tvDelay.clockHint', {time: formatClock(frame.remainingMs)})}
        </AppText>
      )}
      <Nudges steps={CLOCK_NUDGES_S} />
    </View>
  );
};

const LineTap = () => {
  const {t} = useTranslation();
  const [tappedAt, setTappedAt] = useState(null);
  const [matchedLap, setMatchedLap] = useState(null);
  const tap = () => {
    hapticTick();
    setTappedAt(steadyNow());
  };
  // The TV has run on while the fan looked for the lap.
  const match = (startT, lap) => {
    watchPlayer.playFrom(startT + steadyNow() - tappedAt);
    setTappedAt(null);
    setMatchedLap(lap);
  };

  if (tappedAt !== null) return <LapPicker title={t('tvDelay.whichLap')} onPick={match} />;
  return (
    <View style={styles.match}>
      <AppText colour="muted">{t('watch.matchHint')}</AppText>
      <PillButton icon="flag" label={t('tvDelay.tap')} onPress={tap} />
      {matchedLap && (
        <Notice icon="check" colour="good" text={t('tvDelay.matched', {lap: matchedLap})} />
      )}
      <AppText colour="muted">{t('watch.nudgeHint')}</AppText>
      <Nudges steps={RACE_NUDGES_S} />
    </View>
  );
};

const Nudges = ({steps}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.nudges}>
      {steps.map(step => (
        <PillButton
          key={step}
          compact
          kind="secondary"
          label={`${step < 0 ? '−' : '+'}${Math.abs(step)}`}
          aria-label={t(step < 0 ? 'live.rewind' : 'watch.forward', {seconds: Math.abs(step)})}
          onPress={() => watchPlayer.skip(step * SECOND_MS)}
          style={styles.nudge}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  match: {gap: space.m},
  nudges: {flexDirection: 'row', gap: 3},
  nudge: {flex: 1, paddingHorizontal: 0},
});

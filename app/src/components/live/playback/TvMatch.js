import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {isRace} from '../../../../../core/sessions';
import {formatClock} from '../../../../../core/times';
import {usePlayback} from '../../../hooks/usePlayback';
import {hapticTick} from '../../../services/haptics';
import {livePlayer} from '../../../services/live/livePlayer';
import {space} from '../../../theme';
import {AppText} from '../../AppText';
import {Notice} from '../../Notice';
import {PillButton} from '../../PillButton';
import {SegmentedControl} from '../../SegmentedControl';

/** Helps to find the delay: by the leader's crossing in a race, and otherwise by the clock. */
export const TvMatch = props => {
  const {t} = useTranslation();
  const {timeline, frame} = usePlayback();
  if (!frame) return null;
  if (isRace(timeline.type)) return <LineTap {...props} />;
  return (
    frame.remainingMs !== null && (
      <AppText colour="muted" tabular>
        {t('tvDelay.clockHint', {time: formatClock(frame.remainingMs)})}
      </AppText>
    )
  );
};

const LineTap = ({delayS, onChange}) => {
  const {t} = useTranslation();
  const tap = useMutation({
    mutationFn: livePlayer.delaysToMatchTv,
    onMutate: hapticTick,
    // Of several that fit, the shortest could show what the TV has yet to, so the fan picks first.
    onSuccess: found => found.length === 1 && onChange(found[0].delayS),
  });
  const matches = tap.data ?? [];
  const matched = matches.find(match => match.delayS === delayS);

  return (
    <View style={styles.match}>
      <AppText colour="muted">{t('tvDelay.tapHint')}</AppText>
      <PillButton
        icon="flag"
        label={t('tvDelay.tap')}
        busy={tap.isPending}
        onPress={() => tap.mutate()}
      />
      {tap.isSuccess && matches.length === 0 && <Notice text={t('tvDelay.noMatch')} />}
      {matched && matches.length === 1 && (
        <Notice icon="check" colour="good" text={t('tvDelay.matched', {lap: matched.lap})} />
      )}
      {matches.length > 1 && (
        <>
          <AppText variant="row">{t('tvDelay.whichLap')}</AppText>
          <SegmentedControl
            label={t('tvDelay.whichLap')}
            options={matches.map(({lap, delayS: value}) => ({
              value,
              label: t('live.lapNumber', {lap}),
            }))}
            value={delayS}
            onChange={onChange}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({match: {gap: space.m}});

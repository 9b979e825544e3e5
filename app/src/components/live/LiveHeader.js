import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {isRace} from '../../../../core/sessions';
import {formatClock} from '../../../../core/times';
import {useSession} from '../../hooks/useSession';
import {eventName, sessionName} from '../../i18n/names';
import {space} from '../../theme';
import {isProvisional, partName, statusOf} from '../../utils/liveStatus';
import {dotted, spoken} from '../../utils/phrases';
import {NO_VALUE} from '../../utils/timeText';
import {AppText} from '../AppText';
import {HeaderRow} from '../PageHeader';
import {StatusPill} from '../StatusPill';

// Home's hero, which stays mounted under Live, has the same parts without these.
const TEST_IDS = {progress: 'progress', flag: 'flag'};

/** Which session this is, how far it has got and its flag. */
export const LiveHeader = memo(
  ({timeline, frame, replay, back}) => (
    <HeaderRow back={back} style={styles.header}>
      <View style={styles.texts}>
        <Title {...{timeline, replay}} provisional={isProvisional(timeline, frame)} />
        <Progress {...{timeline, frame}} testIDs={TEST_IDS} />
      </View>
    </HeaderRow>
  ),
  (before, now) => shallowEqual(shownOf(before), shownOf(now)),
);

const shownOf = ({timeline, frame, replay}) => {
  const {phase, flag, lap, totalLaps, part} = frame;
  const remainingMs = isRace(timeline.type) ? null : frame.remainingMs;
  return {timeline, replay, phase, flag, lap, totalLaps, part, remainingMs};
};

/** The lap or the clock, and the flag. */
export const Progress = ({timeline, frame, testIDs}) => (
  <View style={styles.progress}>
    {isRace(timeline.type) ? (
      <LapCounter lap={frame.lap} total={frame.totalLaps} testID={testIDs?.progress} />
    ) : (
      <Clock
        part={partName(timeline, frame)}
        remainingMs={frame.remainingMs}
        testID={testIDs?.progress}
      />
    )}
    <FlagPill {...statusOf(frame)} testID={testIDs?.flag} />
  </View>
);

export const FlagPill = memo(({name, colour, testID}) => {
  const {t} = useTranslation();
  return (
    <StatusPill
      testID={testID}
      aria-live="polite"
      label={t(`liveStatus.${name}`)}
      colour={colour}
    />
  );
});

const Title = memo(({timeline, replay, provisional}) => {
  const {t} = useTranslation();
  const {event} = useSession(timeline.sessionId);
  return (
    <View style={styles.title}>
      {replay && (
        <AppText variant="caps" colour="link">
          {t('live.replay')}
        </AppText>
      )}
      <AppText role="heading" variant="meta" colour="muted" numberOfLines={2} style={styles.texts}>
        {dotted(sessionName(timeline.type), event ? eventName(event) : timeline.eventName)}
      </AppText>
      {provisional && (
        <AppText variant="meta" colour="warning">
          {t('stewards.provisional')}
        </AppText>
      )}
    </View>
  );
});

const LapCounter = memo(({lap, total, testID}) => {
  const {t} = useTranslation();
  const around = {testID, before: t('live.lap'), after: total && `/ ${total}`};
  if (lap === null) {
    const label = total ? t('result.laps', {count: total}) : t('liveStatus.notStarted');
    return <Figure label={label} value={NO_VALUE} {...around} />;
  }
  const shown = Math.min(lap, total ?? Infinity);
  const label = total ? t('live.lapOf', {lap: shown, total}) : t('live.lapNumber', {lap: shown});
  return <Figure label={label} value={shown} {...around} />;
});

const Clock = ({part, remainingMs, testID}) => {
  const {t} = useTranslation();
  const time = remainingMs === null ? NO_VALUE : formatClock(remainingMs);
  return (
    <Figure
      label={spoken(part, t('live.timeLeft', {time}))}
      testID={testID}
      before={part}
      value={time}
    />
  );
};

const Figure = ({label, before, value, after, testID}) => (
  <View testID={testID} accessible role="group" aria-label={label} style={styles.figure}>
    {before && (
      <AppText variant="button" colour="muted">
        {before}
      </AppText>
    )}
    <AppText variant="title" tabular style={styles.value}>
      {value}
    </AppText>
    {after && (
      <AppText variant="button" colour="muted" tabular>
        {after}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {paddingTop: space.xs, paddingBottom: 0, paddingHorizontal: space.s, gap: space.s},
  texts: {flex: 1},
  title: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.s,
  },
  value: {lineHeight: 34},
  figure: {flexDirection: 'row', alignItems: 'baseline', gap: 5},
});

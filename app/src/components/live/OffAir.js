import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useCalendar} from '../../hooks/useCalendar';
import {useCircuit} from '../../hooks/useCircuit';
import {useNextSession} from '../../hooks/useNextSession';
import {useWatchLink} from '../../hooks/useWatchLink';
import {formatDate} from '../../i18n/dates';
import {eventName, sessionName, sessionTitle} from '../../i18n/names';
import {radii, space, usePalette} from '../../theme';
import {startOf} from '../../utils/calendar';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {Countdown} from '../Countdown';
import {EmptyState} from '../EmptyState';
import {HiddenOnAir} from '../horizon/HiddenOnAir';
import {PageHeader} from '../PageHeader';
import {PageScroll} from '../PageScroll';
import {PillButton} from '../PillButton';
import {TrackOutline} from '../TrackOutline';
import {TvDelayButton} from './playback/TvDelay';
import {Waiting} from './Waiting';

/** The Live tab with no frame to show. */
export const OffAir = ({status, onTvDelay}) => {
  const {t} = useTranslation();
  const {session: next, query} = useNextSession();
  const isLast = query.isSuccess && !next;
  const states = {
    idle: (
      <EmptyState
        icon="live"
        title={t('live.noSession')}
        message={isLast && t('home.nothingScheduledHint')}
      >
        <WatchLatest />
      </EmptyState>
    ),
    hidden: <HiddenOnAir />,
    early: <EmptyState icon="tv" title={t('live.early')} message={t('live.earlyHint')} />,
  };

  return (
    <>
      <PageHeader title={t('tabs.live')}>
        <TvDelayButton onPress={onTvDelay} />
      </PageHeader>
      <PageScroll tabIndex={0} contentContainerStyle={styles.body}>
        {states[status] ?? <Waiting status={status} />}
        {next && (status === 'idle' || status === 'reconnecting') && <NextStart session={next} />}
      </PageScroll>
    </>
  );
};

const WatchLatest = () => {
  const {t} = useTranslation();
  const watch = useWatchLink();
  const latest = useCalendar().sessions.findLast(
    ({recorded, state}) => recorded && (state === 'finished' || state === 'held'),
  );
  if (!latest) return null;
  return (
    <>
      <PillButton
        compact
        kind="secondary"
        icon="play"
        label={t('watch.latest')}
        onPress={() => watch(latest.id)}
      />
      <AppText variant="meta" colour="muted">
        {sessionTitle(latest)}
      </AppText>
    </>
  );
};

const NextStart = ({session}) => {
  const {t} = useTranslation();
  const {data: circuit} = useCircuit(session.event);
  return (
    <View style={[styles.card, {backgroundColor: usePalette().surface}]}>
      <View style={styles.top}>
        <View style={styles.names}>
          <AppText variant="caps" colour="link">
            {t('live.nextSession')}
          </AppText>
          <AppText variant="section">{eventName(session.event)}</AppText>
          <AppText variant="value" colour="muted">
            {dotted(sessionName(session.type), formatDate(session.startUtc, 'dateTime'))}
          </AppText>
        </View>
        <TrackOutline outline={circuit?.outline} strokeWidth={2} style={styles.outline} />
      </View>
      <Countdown to={startOf(session)} />
    </View>
  );
};

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  card: {gap: space.gutter, marginHorizontal: space.s, padding: space.l, borderRadius: radii.sheet},
  top: {flexDirection: 'row', gap: space.m},
  names: {flex: 1, gap: space.xs},
  outline: {width: 72, height: 72},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useCircuit} from '../../../hooks/useCircuit';
import {usePlayer} from '../../../hooks/usePlayback';
import {formatDate} from '../../../i18n/dates';
import {radii, space, usePalette} from '../../../theme';
import {startOf} from '../../../utils/calendar';
import {AppText} from '../../AppText';
import {Countdown} from '../../Countdown';
import {WatchButton} from '../../horizon/WatchButton';
import {PillButton} from '../../PillButton';
import {TrackOutline} from '../../TrackOutline';
import {useSessionScope} from '../SessionScope';
import {CircuitFacts} from './CircuitFacts';

/** Where and when a session is run, with its countdown or the way to watch it. */
export const SessionCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {event, session} = useSessionScope();
  const {data: circuit} = useCircuit(event);
  const {state, startUtc, recorded} = session;
  const follow = () => navigation.navigate('Tabs', {screen: 'LiveTab'}, {pop: true});
  const isInWatch = usePlayer()?.source === 'watch';

  return (
    <View style={[styles.card, {backgroundColor: usePalette().surface}]}>
      <View style={styles.columns}>
        <View style={styles.texts}>
          <AppText variant="button">{event.circuitName}</AppText>
          {startUtc && (
            <AppText variant="meta" colour="muted" tabular>
              {formatDate(startUtc, 'dateTime')}
            </AppText>
          )}
          {state === 'live' && (
            <PillButton
              compact
              icon="live"
              label={t('home.openLive')}
              onPress={follow}
              style={styles.action}
            />
          )}
          {(state === 'finished' || state === 'live') && recorded && !isInWatch && (
            <WatchButton
              session={session}
              kind="secondary"
              label={t('detail.watch')}
              style={styles.action}
            />
          )}
        </View>
        <TrackOutline outline={circuit?.outline} strokeWidth={2.5} style={styles.outline} />
      </View>
      {state === 'scheduled' && startUtc && <Countdown to={startOf(session)} />}
      {!session.resultSource && !recorded && <CircuitFacts />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderRadius: radii.card,
  },
  columns: {flexDirection: 'row', gap: space.s},
  texts: {flex: 1, justifyContent: 'center', gap: 2},
  action: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.s},
  outline: {width: '34%', minHeight: 64},
});

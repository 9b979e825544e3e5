import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {formatClock} from '../../../../core/times';
import {useSession} from '../../hooks/useSession';
import {useWatchLink} from '../../hooks/useWatchLink';
import {sessionTitle} from '../../i18n/names';
import {placeForgotten, selectLatestPlaces} from '../../store/watched';
import {colours, radii, shadows, space, usePalette} from '../../theme';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';

const OFFERED = 2;

const selectOffered = state => selectLatestPlaces(state).slice(0, OFFERED);
const unchanged = () => true;

/** Home's way back into the sessions that the fan left part way through. */
export const ContinueWatching = () =>
  useSelector(selectOffered, useIsFocused() ? shallowEqual : unchanged).map(place => (
    <PlaceCard key={place.sessionId} {...place} />
  ));

const PlaceCard = ({sessionId, lap, part, remainingMs}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const watch = useWatchLink();
  const {surface} = usePalette();
  const {event, session} = useSession(sessionId);
  if (!session?.recorded) return null;
  const timeLeft = remainingMs !== null && t('live.timeLeft', {time: formatClock(remainingMs)});
  const where = lap ? t('live.lapNumber', {lap}) : dotted(part && session.type + part, timeLeft);

  return (
    <View testID="continue" style={[styles.card, {backgroundColor: surface}]}>
      <Touchable onPress={() => watch(sessionId)} style={styles.link}>
        <View style={styles.badge}>
          <Icon name="play" size={18} colour={colours.white} filled />
        </View>
        <View style={styles.texts}>
          <AppText variant="caps" colour="link">
            {t('watch.continue')}
          </AppText>
          <AppText variant="row">{sessionTitle({...session, event})}</AppText>
          <AppText variant="meta" colour="muted" tabular>
            {where}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('watch.forget')}
        onPress={() => dispatch(placeForgotten(sessionId))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.s,
    marginTop: space.s,
    padding: space.m,
    borderRadius: radii.sheet,
    ...shadows.resting,
  },
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m},
  badge: {padding: 13, borderRadius: radii.pill, backgroundColor: colours.accent},
  texts: {flex: 1, gap: 2},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {isOpen} from '../../../../core/polls';
import {sessionIdOf} from '../../../../core/sessions';
import {usePolls} from '../../hooks/usePolls';
import {useSession} from '../../hooks/useSession';
import {eventName} from '../../i18n/names';
import {selectVote} from '../../store/votes';
import {colours, radii, space, Tone} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** Home's way into the newest open poll, once the fan may see its race's result. */
export const VoteBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const poll = usePolls().data?.find(isOpen);
  const eventId = poll?.eventId;
  const {event, session} = useSession(eventId && sessionIdOf(eventId, 'Race'));
  const vote = useSelector(selectVote(poll));
  if (!session?.resultSource) return null;

  return (
    <Tone value="dark">
      <Touchable
        testID="vote-banner"
        onPress={() => navigation.navigate('DriverOfTheDay', {eventId})}
        style={styles.banner}
      >
        <View style={styles.badge}>
          <Icon name="trophy" />
        </View>
        <View style={styles.texts}>
          <AppText variant="caps" colour="muted">
            {t('vote.title')}
          </AppText>
          <AppText variant="button">{eventName(event)}</AppText>
          <AppText variant="value" colour="link">
            {vote ? t('vote.seeResults') : t('vote.voteNow')}
          </AppText>
        </View>
        <Icon name="forward" size={18} colour="muted" />
      </Touchable>
    </Tone>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.gutter,
    marginTop: space.gutter,
    padding: space.gutter,
    borderRadius: radii.card,
    backgroundColor: colours.ink,
  },
  badge: {padding: space.m, borderRadius: radii.pill, backgroundColor: colours.accent},
  texts: {flex: 1, gap: 2},
});

import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {eventName, sessionName, sessionTitle} from '../../i18n/names';
import {colours, radii, shadows, space} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {HeroCard} from './HeroCard';

/** The way to a running session: a banner over the countdown or, with none, the hero itself. */
export const OnAirCard = ({session, replay = false, hero = false}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const label = replay ? t('home.replayNow') : t('home.liveNow');
  const open = () => navigation.navigate('LiveTab');

  if (hero) {
    return (
      <HeroCard
        event={session.event}
        caption={`${label} · ${sessionName(session.type)}`}
        title={eventName(session.event)}
        action={t('home.openLive')}
        onPress={open}
      />
    );
  }
  return (
    <Touchable onPress={open} style={styles.banner}>
      <Icon name="live" colour={colours.white} />
      <View style={styles.texts}>
        <AppText variant="caps" colour={colours.white}>
          {label}
        </AppText>
        <AppText variant="row" colour={colours.white}>
          {sessionTitle(session)}
        </AppText>
      </View>
      <Icon name="forward" size={18} colour={colours.white} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.s,
    marginTop: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radii.sheet,
    backgroundColor: colours.accent,
    ...shadows.glow,
  },
  texts: {flex: 1, gap: 2},
});

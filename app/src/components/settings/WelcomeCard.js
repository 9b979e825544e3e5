import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useFavouriteChoices} from '../../hooks/useFavouriteChoices';
import {selectAlertsWanted} from '../../store/alerts';
import {selectSettings, settingsChanged} from '../../store/settings';
import {radii, shadows, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {AlertSilence} from './AlertTrouble';
import {LinkRow, SwitchRow} from './SettingsRows';
import {useAlertSwitch} from './useAlertSwitch';

/** Home's offer of favourites, alerts and spoiler-free to a new fan. */
export const WelcomeCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {favDriverId, favTeamId, spoilerFree} = useSelector(selectSettings);
  const alertsOn = useSelector(selectAlertsWanted);
  const {drivers, teams} = useFavouriteChoices();
  const {turn, alarmSheet} = useAlertSwitch();

  const set = settings => dispatch(settingsChanged(settings));
  const keepingOpen = act => value => {
    set({welcome: 'open'});
    act(value);
  };
  const favourites = [
    drivers.find(({id}) => id === favDriverId)?.name,
    teams.find(({id}) => id === favTeamId)?.name,
  ].filter(Boolean);

  return (
    <View testID="welcome" style={[styles.card, {backgroundColor: usePalette().surface}]}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
          {t('welcome.title')}
        </AppText>
        <IconButton
          icon="close"
          label={t('welcome.dismiss')}
          onPress={() => set({welcome: 'dismissed'})}
        />
      </View>
      <LinkRow
        title={favourites.length > 0 ? t('settings.favourites') : t('home.pickFavourites')}
        detail={favourites.join(' · ') || t('home.pickFavouritesHint')}
        onPress={keepingOpen(() => navigation.navigate('Settings'))}
      />
      <SwitchRow
        title={t('settings.alerts')}
        detail={t('welcome.alertsHint')}
        value={alertsOn}
        onChange={keepingOpen(turn('alertSessions', 'alertResults'))}
      />
      <AlertSilence style={styles.trouble} />
      <SwitchRow
        title={t('spoiler.title')}
        detail={t('spoiler.hint')}
        value={spoilerFree}
        onChange={keepingOpen(on => set({spoilerFree: on}))}
      />
      <AppText variant="meta" colour="muted" style={styles.note}>
        {t('welcome.later', {more: t('tabs.more'), settings: t('more.settings')})}
      </AppText>
      {alarmSheet}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.gutter,
    marginVertical: space.s,
    padding: space.gutter,
    paddingTop: space.m,
    borderRadius: radii.card,
    ...shadows.resting,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  title: {flex: 1},
  trouble: {marginBottom: space.s},
  note: {marginTop: space.s},
});

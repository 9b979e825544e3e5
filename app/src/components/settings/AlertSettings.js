import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {SESSION_TYPES} from '../../../../core/sessions';
import {sessionName} from '../../i18n/names';
import {PushService} from '../../services/push/PushService';
import {alertStatusChanged, selectAlertStatus} from '../../store/alerts';
import {selectSettings, settingsChanged} from '../../store/settings';
import {space} from '../../theme';
import {Chip} from '../Chip';
import {ConfirmSheet} from '../ConfirmSheet';
import {AlertTrouble} from './AlertTrouble';
import {NextAlertCard} from './NextAlertCard';
import {SettingsGroup, SwitchRow} from './SettingsRows';

export const AlertSettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const {sessionsAllowed} = useSelector(selectAlertStatus);
  const [askingForAlarms, setAskingForAlarms] = useState(false);

  const turn = field => async on => {
    if (on) {
      const access = await PushService.askPermission();
      dispatch(alertStatusChanged(access));
      setAskingForAlarms(field === 'alertSessions' && access.sessionsAllowed && !access.exact);
    }
    dispatch(settingsChanged({[field]: on}));
  };

  return (
    <SettingsGroup title={t('settings.alerts')}>
      <SwitchRow
        title={t('alerts.sessions')}
        detail={t('alerts.sessionsHint')}
        value={settings.alertSessions}
        onChange={turn('alertSessions')}
      />
      <AlertTrouble channel="sessions" />
      {settings.alertSessions && sessionsAllowed && (
        <>
          <SessionTypeChips />
          <NextAlertCard />
        </>
      )}

      <SwitchRow
        title={t('alerts.results')}
        detail={t('alerts.resultsHint')}
        value={settings.alertResults}
        onChange={turn('alertResults')}
      />
      <AlertTrouble channel="results" />
      {settings.alertResults && (
        <SwitchRow
          title={t('alerts.winner')}
          detail={t('alerts.winnerHint')}
          value={settings.alertWinner}
          onChange={alertWinner => dispatch(settingsChanged({alertWinner}))}
        />
      )}

      <ConfirmSheet
        visible={askingForAlarms}
        title={t('alerts.onTime')}
        message={t('alerts.mayBeLate')}
        action={t('alerts.allowAlarms')}
        onConfirm={PushService.openAlarmSettings}
        onClose={() => setAskingForAlarms(false)}
      />
    </SettingsGroup>
  );
};

const SessionTypeChips = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {alertTypes} = useSelector(selectSettings);
  const flip = type => {
    const others = alertTypes.filter(each => each !== type);
    dispatch(settingsChanged({alertTypes: alertTypes.includes(type) ? others : [...others, type]}));
  };
  return (
    <View role="group" aria-label={t('alerts.types')} style={styles.chips}>
      {SESSION_TYPES.map(type => (
        <Chip
          key={type}
          label={sessionName(type)}
          selected={alertTypes.includes(type)}
          onPress={() => flip(type)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
});

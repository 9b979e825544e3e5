import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectDeliverable} from '../../store/alerts';
import {selectSettings, settingsChanged} from '../../store/settings';
import {AlertTrouble} from './AlertTrouble';
import {CalendarRow} from './CalendarRow';
import {NextAlertCard} from './NextAlertCard';
import {SessionTypeChips} from './SessionTypeChips';
import {SettingsGroup, SwitchRow} from './SettingsRows';
import {useAlertSwitch} from './useAlertSwitch';

export const AlertSettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const sessionAlertsWork = useSelector(state => selectDeliverable(state).alertSessions);
  const {turn, alarmSheet} = useAlertSwitch();

  return (
    <SettingsGroup title={t('settings.alerts')}>
      <SwitchRow
        title={t('alerts.sessions')}
        detail={t('alerts.sessionsHint')}
        value={settings.alertSessions}
        onChange={turn('alertSessions')}
      />
      <AlertTrouble channel="sessions" />
      {sessionAlertsWork && (
        <>
          <SessionTypeChips
            label={t('alerts.types')}
            types={settings.alertTypes}
            onChange={alertTypes => dispatch(settingsChanged({alertTypes}))}
          />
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

      <CalendarRow />
      {alarmSheet}
    </SettingsGroup>
  );
};

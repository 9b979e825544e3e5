import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {PushService} from '../../services/push/PushService';
import {alertStatusChanged} from '../../store/alerts';
import {selectSettings, settingsChanged} from '../../store/settings';
import {ConfirmSheet} from '../ConfirmSheet';

/**
 * `turn(...fields)` makes the handler of a switch for those alert settings. A yes asks for
 * permission, and may open `alarmSheet`, which the caller draws.
 */
export const useAlertSwitch = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {alertSessions} = useSelector(selectSettings);
  const [askingForAlarms, setAskingForAlarms] = useState(false);

  const turn =
    (...fields) =>
    async on => {
      if (on) {
        const access = await PushService.askPermission();
        dispatch(alertStatusChanged(access));
        const allowed = access.sessionsAllowed || access.resultsAllowed;
        // A fan who has session alerts on has been asked already.
        setAskingForAlarms(allowed && !access.exact && !alertSessions);
      }
      dispatch(settingsChanged(Object.fromEntries(fields.map(field => [field, on]))));
    };

  const alarmSheet = (
    <ConfirmSheet
      visible={askingForAlarms}
      title={t('alerts.onTime')}
      message={t('alerts.mayBeLate')}
      action={t('alerts.allowAlarms')}
      onConfirm={PushService.openAlarmSettings}
      onClose={() => setAskingForAlarms(false)}
    />
  );
  return {turn, alarmSheet};
};

import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {PushService} from '../../services/push/PushService';
import {selectAlertTrouble} from '../../store/alerts';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

/** Says why a channel's alerts will not come as the fan asked, with the way to mend it. */
export const AlertTrouble = ({channel, onlyIfSilent = false, style}) => {
  const {t} = useTranslation();
  const trouble = useSelector(state => selectAlertTrouble(state, channel));
  if (!trouble || (onlyIfSilent && trouble === 'inexact')) return null;

  const [text, action, mend] = {
    blocked: [t('alerts.blocked'), t('alerts.enableInSettings'), PushService.openSettings],
    failed: [t('alerts.failed'), t('common.retry'), PushService.sync],
    inexact: [t('alerts.mayBeLate'), t('alerts.allowAlarms'), PushService.openAlarmSettings],
  }[trouble];

  return (
    <Notice icon="bell" text={text} style={style}>
      <PillButton compact label={action} onPress={() => mend()} />
    </Notice>
  );
};

import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {PushService} from '../../services/push/PushService';
import {selectAlertTrouble, selectSilence} from '../../store/alerts';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';

/** Says why a channel's alerts will not come as the fan asked, with the way to mend it. */
export const AlertTrouble = ({channel}) => (
  <Trouble trouble={useSelector(state => selectAlertTrouble(state, channel))} />
);

/** The same for both channels at once, and only if some alerts will not come at all. */
export const AlertSilence = ({style}) => (
  <Trouble trouble={useSelector(selectSilence)} style={style} />
);

const Trouble = ({trouble, style}) => {
  const {t} = useTranslation();
  if (!trouble) return null;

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

import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {formatDate} from '../../i18n/dates';
import {eventName, sessionName} from '../../i18n/names';
import {startOf} from '../../utils/calendar';
import {Countdown} from '../Countdown';
import {Touchable} from '../Touchable';
import {HeroCard} from './HeroCard';

/** The countdown: Home's hero or, under a running session, a `second` and plainer card. */
export const NextSessionCard = ({session, second}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const feedHasBegun = session.state === 'live';
  const open = () =>
    feedHasBegun
      ? navigation.navigate('LiveTab')
      : navigation.navigate('SessionDetail', {sessionId: session.id});

  return (
    <HeroCard
      event={second ? undefined : session.event}
      caption={`${sessionName(session.type)} · ${formatDate(session.startUtc, 'dateTime')}`}
      title={eventName(session.event)}
      action={!second && (feedHasBegun ? t('home.openLive') : t('home.openSession'))}
      onPress={open}
    >
      <Touchable onPress={open}>
        <Countdown to={startOf(session)} />
      </Touchable>
    </HeroCard>
  );
};

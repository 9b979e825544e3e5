import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useWatchLink} from '../../hooks/useWatchLink';
import {selectPlace} from '../../store/watched';
import {PillButton} from '../PillButton';

/** Opens Watch. `label` is for a session that is over: one that runs says where Watch will begin. */
export const WatchButton = ({session, label, ...rest}) => {
  const {t} = useTranslation();
  const watch = useWatchLink();
  const hasPlace = useSelector(state => Boolean(selectPlace(state, session.id)));
  const whileRunning = hasPlace ? t('watch.continue') : t('watch.fromStart');
  return (
    <PillButton
      compact
      icon="play"
      label={session.state === 'live' ? whileRunning : label}
      onPress={() => watch(session.id)}
      {...rest}
    />
  );
};

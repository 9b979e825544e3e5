import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../EmptyState';
import {HiddenActions} from './HiddenActions';

/** What stands in for a session that spoiler-free hides. `message` can say which it is. */
export const HiddenSession = ({session, message}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="hidden"
      title={session.state === 'live' ? t('spoiler.running') : t('spoiler.hidden')}
      message={message ?? t('spoiler.hiddenHint')}
    >
      <HiddenActions session={session} style={styles.actions} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({actions: {justifyContent: 'center'}});

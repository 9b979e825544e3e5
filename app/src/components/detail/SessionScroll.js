import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectSettings} from '../../store/settings';
import {space} from '../../theme';
import {Notice} from '../Notice';
import {PageScroll} from '../PageScroll';
import {useSessionScope} from './SessionScope';

/** The scrolling body of a session's tab or page. It says when the TV delay holds its data back. */
export const SessionScroll = ({children}) => {
  const {t} = useTranslation();
  const {session} = useSessionScope();
  const {tvDelayS: seconds} = useSelector(selectSettings);
  return (
    <PageScroll tabIndex={0} contentContainerStyle={styles.body}>
      {session.state === 'live' && seconds > 0 && (
        <Notice
          icon="tv"
          colour="link"
          text={t('detail.delayed', {seconds})}
          style={styles.notice}
        />
      )}
      {children}
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  notice: {marginHorizontal: space.gutter, marginVertical: space.xs},
});

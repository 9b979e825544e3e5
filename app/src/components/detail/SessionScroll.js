import {StyleSheet} from 'react-native';
import {HeldNotice} from '../horizon/HeldNotice';
import {PageScroll} from '../PageScroll';
import {useSessionScope} from './SessionScope';

/** The scrolling body of a session's tab or page. It says when its data is held back. */
export const SessionScroll = ({children}) => (
  <PageScroll tabIndex={0} contentContainerStyle={styles.body}>
    <HeldNotice session={useSessionScope().session} />
    {children}
  </PageScroll>
);

const styles = StyleSheet.create({body: {flexGrow: 1}});

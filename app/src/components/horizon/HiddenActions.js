import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFollowLink} from '../../hooks/useWatchLink';
import {reveal} from '../../services/live/progress';
import {space} from '../../theme';
import {PillButton} from '../PillButton';
import {WatchButton} from './WatchButton';

/** The ways into a session that spoiler-free hides: to watch it, or to see how it stands. */
export const HiddenActions = ({session, style}) => {
  const {t} = useTranslation();
  const follow = useFollowLink();
  const running = session.state === 'live';
  return (
    <View style={[styles.actions, style]}>
      {session.recorded && <WatchButton session={session} label={t('spoiler.watch')} />}
      <PillButton
        compact
        kind="secondary"
        label={running ? t('home.openLive') : t('spoiler.show')}
        onPress={() => (running ? follow : reveal)(session.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s}});

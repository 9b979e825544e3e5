import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useWatchLink} from '../../hooks/useWatchLink';
import {livePlayer} from '../../services/live/livePlayer';
import {reveal} from '../../services/live/progress';
import {selectPlace} from '../../store/watched';
import {space} from '../../theme';
import {PillButton} from '../PillButton';

/** The ways into a session that spoiler-free hides: to watch it, or to see how it stands. */
export const HiddenActions = ({session, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const watch = useWatchLink();
  const hasPlace = Boolean(useSelector(state => selectPlace(state, session.id)));
  const running = session.state === 'live';
  const firstWatch = running ? t('watch.fromStart') : t('spoiler.watch');
  const follow = () => {
    livePlayer.join(session.id);
    navigation.navigate('Tabs', {screen: 'LiveTab'}, {pop: true});
  };

  return (
    <View style={[styles.actions, style]}>
      {session.recorded && (
        <PillButton
          compact
          icon="play"
          label={hasPlace ? t('watch.continue') : firstWatch}
          onPress={() => watch(session.id)}
        />
      )}
      <PillButton
        compact
        kind="secondary"
        label={running ? t('home.openLive') : t('spoiler.show')}
        onPress={running ? follow : () => reveal(session.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s}});

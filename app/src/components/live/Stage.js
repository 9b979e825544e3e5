import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {IconButton} from '../IconButton';
import {TrackMap} from './map/TrackMap';
import {TowerText} from './tower/TowerText';

/** The map, with what must be said about it and the switch for following the chosen car. */
export const Stage = ({track, frame, chosen, following, onChoose, onFollow, ...map}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.stage}>
      {(!track || frame.estimated) && (
        <TowerText variant={track ? 'small' : 'meta'} colour="muted" style={styles.caption}>
          {track ? t('live.estimated') : t('live.noTrack')}
        </TowerText>
      )}
      {track && <TrackMap {...{track, frame, chosen, following}} {...map} onTap={onChoose} />}
      {track && onFollow && chosen !== null && (
        <IconButton
          icon="follow"
          label={following ? t('followed.pause') : t('followed.resume')}
          active={following}
          onPress={() => onFollow(!following)}
          style={styles.follow}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1},
  caption: {paddingHorizontal: space.s, textAlign: 'center'},
  follow: {position: 'absolute', top: space.gutter, right: 6},
});

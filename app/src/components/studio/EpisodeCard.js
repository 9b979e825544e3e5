import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useEpisodeNames} from '../../hooks/useEpisodeNames';
import {addressOf} from '../../services/api';
import {colours, radii, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

export const EpisodeCard = ({episode}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const {title, race} = useEpisodeNames(episode);
  return (
    <Touchable
      testID="episode-card"
      aria-label={t('studio.card', {title, race})}
      onPress={() => navigation.navigate('Episode', {episodeId: episode.id})}
      style={[styles.card, {backgroundColor: palette.surface}]}
    >
      <Image aria-hidden source={{uri: addressOf(episode.posterUrl)}} style={styles.poster} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="meta" colour="muted">
            {race}
          </AppText>
        </View>
        <View style={styles.play}>
          <Icon name="play" size={18} colour={colours.white} filled />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {width: 272, borderRadius: radii.card, overflow: 'hidden'},
  poster: {width: '100%', aspectRatio: 16 / 9, backgroundColor: colours.ink},
  caption: {flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m},
  texts: {flex: 1, gap: 2},
  play: {padding: 9, borderRadius: radii.pill, backgroundColor: colours.accent},
});

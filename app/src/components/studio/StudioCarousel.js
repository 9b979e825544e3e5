import {FlatList, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useEpisodes} from '../../hooks/useEpisodes';
import {useSession} from '../../hooks/useSession';
import {space} from '../../theme';
import {GhostHeading} from '../GhostHeading';
import {EpisodeCard} from './EpisodeCard';

const renderCard = ({item}) => <EpisodeCard episode={item} />;

/** Home's row of episodes. That of a race which the TV delay still holds back waits for its end. */
export const StudioCarousel = () => {
  const {t} = useTranslation();
  const {data: all = []} = useEpisodes();
  const {session: newest} = useSession(all[0]?.id);
  const episodes = newest?.state === 'live' ? all.slice(1) : all;
  if (episodes.length === 0) return null;

  return (
    <>
      <GhostHeading text={t('studio.title')} />
      <FlatList
        horizontal
        data={episodes}
        renderItem={renderCard}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  cards: {gap: space.s, paddingHorizontal: space.gutter},
});

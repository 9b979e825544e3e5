import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {FALLBACK_LOCALE, LANGUAGE_NAMES} from '../../../core/locales';
import {formatClock} from '../../../core/times';
import {AppText} from '../components/AppText';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {PillButton} from '../components/PillButton';
import {QueryView} from '../components/QueryView';
import {EpisodePlayer} from '../components/studio/EpisodePlayer';
import {SECOND_MS} from '../constants/time';
import {useEpisodeNames} from '../hooks/useEpisodeNames';
import {useEpisodes} from '../hooks/useEpisodes';
import {space} from '../theme';

export const EpisodeScreen = ({route}) => {
  const {t} = useTranslation();
  const query = useEpisodes();
  const episode = query.data?.find(({id}) => id === route.params.episodeId);
  return (
    <Page tone="dark">
      <PageHeader back title={t('studio.episode')} />
      <QueryView query={query}>
        {() =>
          episode ? (
            <EpisodeBody episode={episode} />
          ) : (
            <EmptyState icon="tv" title={t('studio.goneTitle')} message={t('studio.goneMessage')} />
          )
        }
      </QueryView>
    </Page>
  );
};

const EpisodeBody = ({episode}) => {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {title, race} = useEpisodeNames(episode);
  const language = episode.subtitleUrls[i18n.language] ? i18n.language : FALLBACK_LOCALE;
  return (
    <PageScroll refreshable={false}>
      <EpisodePlayer episode={episode} title={title} language={language} />
      <View style={styles.details}>
        <AppText variant="caps" colour="link">
          {race}
        </AppText>
        <AppText role="heading" variant="hero">
          {title}
        </AppText>
        <View style={styles.facts}>
          <AppText variant="value" colour="muted" tabular>
            {t('studio.length', {time: formatClock(episode.durationS * SECOND_MS)})}
          </AppText>
          <AppText variant="value" colour="muted">
            {episode.subtitleUrls[language]
              ? t('studio.subtitles', {language: LANGUAGE_NAMES[language]})
              : t('studio.noSubtitles')}
          </AppText>
        </View>
        <PillButton
          kind="secondary"
          icon="flag"
          label={t('studio.results')}
          onPress={() => navigation.navigate('SessionDetail', {sessionId: episode.id})}
        />
      </View>
    </PageScroll>
  );
};

const styles = StyleSheet.create({
  details: {gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.l},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.gutter,
    marginBottom: space.m,
  },
});

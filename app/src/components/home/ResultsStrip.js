import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {formatDelta, formatDuration} from '../../../../core/times';
import {useResults} from '../../hooks/useResults';
import {useSeason} from '../../hooks/useSeason';
import {eventName, sessionName} from '../../i18n/names';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {GhostHeading} from '../GhostHeading';
import {HiddenResultCard} from '../horizon/HiddenResultCard';
import {PodiumRow} from './PodiumRow';

/** The top three of each of `sessions`, side by side. */
export const ResultsStrip = ({sessions}) => {
  const {t} = useTranslation();
  return (
    <>
      <GhostHeading text={t('home.results')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {sessions.map(session =>
          session.state === 'held' ? (
            <HiddenResultCard key={session.id} session={session} style={styles.card} />
          ) : (
            <ResultCard key={session.id} session={session} />
          ),
        )}
      </ScrollView>
    </>
  );
};

const figureOf = ({time, gapMs}) => {
  if (gapMs !== null) return formatDelta(gapMs);
  return time === null ? '' : formatDuration(time);
};

const ResultCard = ({session}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: season} = useSeason(session.event.season);
  const {data: results = []} = useResults(session.id);
  const captions = [sessionName(session.type)];
  if (session.resultSource === 'provisional') captions.push(t('home.provisional'));

  return (
    <Card
      onPress={() => navigation.navigate('SessionDetail', {sessionId: session.id})}
      style={styles.card}
    >
      <View style={styles.titles}>
        <AppText variant="caps" colour="link">
          {captions.join(' · ')}
        </AppText>
        <AppText variant="button">{eventName(session.event)}</AppText>
      </View>
      {results.slice(0, 3).map(result => (
        <PodiumRow
          key={result.driverId}
          season={season}
          position={result.position}
          driverId={result.driverId}
          teamId={result.teamId}
          figure={figureOf(result)}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: {gap: space.s, paddingHorizontal: space.gutter, paddingBottom: space.s},
  card: {width: 264, minHeight: 160, gap: space.s},
  titles: {flexGrow: 1, gap: 2, marginBottom: space.xs},
});

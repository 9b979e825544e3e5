import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useEntrants} from '../../hooks/useEntrants';
import {selectVote} from '../../store/votes';
import {radii, space, usePalette} from '../../theme';
import {dotted, spoken} from '../../utils/phrases';
import {percentageText, sourceText} from '../../utils/voteHistory';
import {AppText} from '../AppText';
import {StatusPill} from '../StatusPill';

/** How a race's votes fell, under a line that says whose they are. */
export const VoteShares = ({season, race, poll, verdict, style}) => {
  const {t} = useTranslation();
  const {entrantOf} = useEntrants(season, race);
  const vote = useSelector(selectVote(poll));
  const ours = verdict?.source === 'poll';
  const votedFor = ours && vote && !vote.repeated && vote.driverId;
  const final = ours && poll.state === 'published';

  return (
    <View testID="vote-shares" style={[styles.list, style]}>
      <AppText variant="caps" colour="muted">
        {dotted(final && t('vote.final'), sourceText({race, poll, verdict}))}
      </AppText>
      {verdict?.shares.map(({driverId, percentage}) => (
        <ShareRow
          key={driverId}
          entrant={entrantOf(driverId)}
          percentage={percentage}
          yours={driverId === votedFor}
        />
      ))}
    </View>
  );
};

const ShareRow = ({entrant: {name, colour}, percentage, yours}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const share = percentageText(percentage);
  const fill = {width: `${percentage}%`, backgroundColor: colour ?? palette.ghost};
  return (
    <View accessible role="group" aria-label={spoken(name, share, yours && t('vote.yours'))}>
      <View style={styles.line}>
        <View style={styles.names}>
          <AppText variant="row">{name}</AppText>
          {yours && <StatusPill label={t('vote.yours')} colour="link" />}
        </View>
        <AppText variant="section" tabular>
          {share}
        </AppText>
      </View>
      {percentage !== null && (
        <View style={[styles.bar, {backgroundColor: palette.control}]}>
          <View style={[styles.bar, fill]} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.gutter},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s, marginBottom: 6},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  bar: {height: 8, minWidth: 8, borderRadius: radii.pill},
});

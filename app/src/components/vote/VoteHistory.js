import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../core/polls';
import {useCalendar} from '../../hooks/useCalendar';
import {useFanVotes} from '../../hooks/useFanVotes';
import {useSeason} from '../../hooks/useSeason';
import {useSeasons} from '../../hooks/useSeasons';
import {eventName} from '../../i18n/names';
import {space} from '../../theme';
import {historyOf, isFinishedRace} from '../../utils/voteHistory';
import {EmptyState} from '../EmptyState';
import {GhostHeading} from '../GhostHeading';
import {PickerButton} from '../PickerButton';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';
import {VoteShares} from './VoteShares';
import {WinnerRow} from './WinnerRow';

/** Every finished race of a season. `onOpenPoll(eventId)` is for one that can still be voted on. */
export const VoteHistory = ({polls, onOpenPoll}) => {
  const {t} = useTranslation();
  const seasons = useSeasons();
  const {sessions} = useCalendar();
  const [chosenYear, setChosenYear] = useState(null);
  if (!seasons.data) return <QueryView query={seasons} />;

  const years = seasons.data.map(season => season.year);
  const year = chosenYear ?? sessions.findLast(isFinishedRace)?.event.season ?? years[0];
  if (!year) return <NoWinners />;

  return (
    <>
      <View style={styles.head}>
        <GhostHeading text={t('vote.history')} style={styles.heading} />
        {years.length > 1 && (
          <PickerButton
            title={t('vote.season')}
            options={years.map(value => ({value, label: String(value)}))}
            value={year}
            onChange={setChosenYear}
            style={styles.picker}
          />
        )}
      </View>
      <Winners year={year} polls={polls} onOpenPoll={onOpenPoll} />
    </>
  );
};

const NoWinners = () => {
  const {t} = useTranslation();
  return <EmptyState icon="trophy" title={t('vote.emptyTitle')} message={t('vote.emptyMessage')} />;
};

const Winners = ({year, polls, onOpenPoll}) => {
  const queries = [useSeason(year), useFanVotes(year)];
  const [shownId, setShownId] = useState(null);
  // Without the official figures, "Vote figures not available" could be untrue.
  const missing = queries.find(query => !query.data);
  if (missing) return <QueryView query={missing} />;

  const [season, fanVotes] = queries.map(query => query.data);
  const history = historyOf(season, polls, fanVotes);
  const shown = history.find(({race}) => race.eventId === shownId);
  if (history.length === 0) return <NoWinners />;

  return (
    <View style={styles.list}>
      {history.map(entry => (
        <WinnerRow
          key={entry.race.id}
          season={season}
          {...entry}
          onPress={() => (isOpen(entry.poll) ? onOpenPoll : setShownId)(entry.race.eventId)}
        />
      ))}
      {shown && (
        <Sheet visible title={eventName(shown.race.event)} onClose={() => setShownId(null)}>
          <VoteShares season={season} {...shown} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1},
  picker: {marginTop: space.gutter, marginRight: space.gutter},
  list: {gap: space.s, paddingHorizontal: space.gutter},
});

import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isOpen, verdictOf} from '../../../../core/polls';
import {sessionIdOf} from '../../../../core/sessions';
import {useSession} from '../../hooks/useSession';
import {formatDate} from '../../i18n/dates';
import {eventName} from '../../i18n/names';
import {selectVote} from '../../store/votes';
import {space} from '../../theme';
import {driverName} from '../../utils/voteHistory';
import {AppText} from '../AppText';
import {DarkPanel} from '../DarkPanel';
import {StatusPill} from '../StatusPill';
import {Ballot} from './Ballot';
import {VoteShares} from './VoteShares';

/** A poll's ballot or, once the fan has voted or it has closed, its percentages. */
export const FeaturedPoll = ({poll}) => {
  const {t} = useTranslation();
  const {season, event, session: race} = useSession(sessionIdOf(poll.eventId, 'Race'));
  const vote = useSelector(selectVote(poll));
  // On TV delay, the poll would give away that the race is over.
  if (!race?.resultSource) return null;

  const open = isOpen(poll);
  const receipt = () =>
    vote.repeated
      ? t('vote.already')
      : t('vote.counted', {name: driverName(season, vote.driverId)});

  return (
    <>
      <DarkPanel style={styles.panel}>
        <StatusPill
          label={open ? t('vote.open') : t('vote.closed')}
          colour={open ? 'good' : 'muted'}
        />
        <AppText role="heading" aria-level={2} variant="hero">
          {eventName(event)}
        </AppText>
        {(open || vote) && (
          <AppText role="status" aria-live="polite">
            {vote ? receipt() : t('vote.pick')}
          </AppText>
        )}
        {open && (
          <AppText variant="meta" colour="muted" tabular>
            {t('vote.closes', {time: formatDate(poll.closesAt, 'dateTime')})}
          </AppText>
        )}
      </DarkPanel>
      {open && !vote ? (
        <Ballot poll={poll} season={season} race={race} />
      ) : (
        <VoteShares
          season={season}
          race={race}
          poll={poll}
          verdict={verdictOf(poll, [])}
          style={styles.shares}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {alignItems: 'flex-start', margin: space.s},
  shares: {paddingHorizontal: space.l, paddingTop: space.m},
});

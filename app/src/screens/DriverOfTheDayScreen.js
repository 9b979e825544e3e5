import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {isOpen} from '../../../core/polls';
import {HiddenPoll} from '../components/horizon/HiddenPoll';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {FeaturedPoll} from '../components/vote/FeaturedPoll';
import {VoteHistory} from '../components/vote/VoteHistory';
import {usePolls} from '../hooks/usePolls';
import {selectVote} from '../store/votes';

const TALLIES_EVERY_MS = 10_000;
const TOP = {y: 0, animated: false};

// Votes do not move the backend's revision, so running tallies have to be asked for.
const whileAnyIsOpen = query => query.state.data?.some(isOpen) && TALLIES_EVERY_MS;

export const DriverOfTheDayScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const scroll = useRef(null);
  const focused = useIsFocused();
  const query = usePolls({staleTime: 0, refetchInterval: focused && whileAnyIsOpen});
  const polls = query.data ?? [];
  const asked = polls.find(({eventId}) => eventId === route.params?.eventId);
  const poll = asked ?? polls.find(isOpen) ?? polls[0];
  const vote = useSelector(selectVote(poll));
  const mayVote = isOpen(poll) && !vote;

  // The fan may be far down the ballot when it gives way to the results.
  useEffect(() => {
    scroll.current.scrollTo(TOP);
  }, [mayVote]);

  const feature = eventId => {
    navigation.setParams({eventId});
    scroll.current.scrollTo(TOP);
  };

  return (
    <Page>
      <PageHeader back title={t('vote.title')} />
      <PageScroll ref={scroll} contentContainerStyle={styles.body}>
        <QueryView query={query}>
          {() => (
            <>
              <HiddenPoll />
              {poll && <FeaturedPoll key={poll.eventId} poll={poll} />}
              <VoteHistory polls={polls} onOpenPoll={feature} />
            </>
          )}
        </QueryView>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({body: {flexGrow: 1}});

import {useCallback} from 'react';
import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {pollAt} from '../../../core/polls';
import {DotdPoll} from '../../../core/schemas/content';
import {sessionIdOf} from '../../../core/sessions';
import {requestJson} from '../services/api';
import {useLatestPassed} from './useLatestPassed';
import {useSeenItems} from './useSeenItems';

const Polls = z.array(DotdPoll);

export const pollsQuery = {queryKey: ['polls'], queryFn: () => requestJson('/polls', Polls)};

export const raceOfVote = ({eventId}) => sessionIdOf(eventId, 'Race');

/**
 * The polls of the races that the fan has seen, newest first. One closes by the clock, offline too.
 * Takes query options.
 */
export const usePolls = options => {
  const {data: polls = []} = useQuery(pollsQuery);
  const now = useLatestPassed(polls.map(poll => Date.parse(poll.closesAt)));
  const select = useCallback(all => all.map(poll => pollAt(poll, now)), [now]);
  return useSeenItems({...pollsQuery, ...options, select}, raceOfVote);
};

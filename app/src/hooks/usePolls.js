import {useCallback} from 'react';
import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {pollAt} from '../../../core/polls';
import {DotdPoll} from '../../../core/schemas/content';
import {requestJson} from '../services/api';
import {useLatestPassed} from './useLatestPassed';

const Polls = z.array(DotdPoll);

export const pollsQuery = {queryKey: ['polls'], queryFn: () => requestJson('/polls', Polls)};

/** Every poll, newest race first. One closes by the clock, offline too. Takes query options. */
export const usePolls = options => {
  const {data: polls = []} = useQuery(pollsQuery);
  const now = useLatestPassed(polls.map(poll => Date.parse(poll.closesAt)));
  const select = useCallback(all => all.map(poll => pollAt(poll, now)), [now]);
  return useQuery({...pollsQuery, ...options, select});
};

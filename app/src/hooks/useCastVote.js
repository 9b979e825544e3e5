import {useDispatch, useSelector} from 'react-redux';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {DotdPoll} from '../../../core/schemas/content';
import {requestJson} from '../services/api';
import {trueNow} from '../services/clock';
import {selectSettings} from '../store/settings';
import {voteAcknowledged} from '../store/votes';
import {pollsQuery} from './usePolls';

const CLOSED = 403;
const ALREADY_VOTED = 409;
const POLLS = {queryKey: pollsQuery.queryKey, exact: true};

/** The mutation that votes for a driver's id. The phone keeps the vote only once the backend has. */
export const useCastVote = poll => {
  const {eventId, opensAt: pollOpensAt} = poll;
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const {installId} = useSelector(selectSettings);

  const keepVote = (driverId, repeated) => {
    const votedAt = new Date(trueNow()).toISOString();
    dispatch(voteAcknowledged({eventId, driverId, votedAt, pollOpensAt, repeated}));
  };
  const showPoll = async newer => {
    // An answer still on its way is older than this one.
    await queryClient.cancelQueries(POLLS);
    queryClient.setQueryData(POLLS.queryKey, polls =>
      polls?.map(each => (each.eventId === eventId ? newer : each)),
    );
  };

  return useMutation({
    mutationFn: driverId =>
      requestJson('/votes', DotdPoll, {method: 'POST', body: {eventId, driverId, installId}}),
    onSuccess: async (counted, driverId) => {
      await showPoll(counted);
      keepVote(driverId, false);
    },
    onError: async ({status}, driverId) => {
      if (status === CLOSED) await showPoll({...poll, state: 'closed'});
      if (status !== ALREADY_VOTED) return;
      keepVote(driverId, true);
      queryClient.invalidateQueries(POLLS);
    },
  });
};

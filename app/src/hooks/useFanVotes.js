import {z} from 'zod';
import {FanVote} from '../../../core/schemas/content';
import {requestJson} from '../services/api';
import {raceOfVote} from './usePolls';
import {useSeenItems} from './useSeenItems';

const FanVotes = z.array(FanVote);

/** A season's official Driver of the Day figures, each race's winner first. */
export const useFanVotes = year =>
  useSeenItems(
    {
      queryKey: ['polls', 'official', year],
      queryFn: () => requestJson(`/fan-votes?season=${year}`, FanVotes),
    },
    raceOfVote,
  );

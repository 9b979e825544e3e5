import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {FanVote} from '../../../core/schemas/content';
import {requestJson} from '../services/api';

const FanVotes = z.array(FanVote);

/** A season's official Driver of the Day figures, each race's winner first. */
export const useFanVotes = year =>
  useQuery({
    queryKey: ['polls', 'official', year],
    queryFn: () => requestJson(`/fan-votes?season=${year}`, FanVotes),
  });

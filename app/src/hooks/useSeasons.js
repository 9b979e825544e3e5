import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {Season} from '../../../core/schemas/season';
import {requestJson} from '../services/api';

const NewestFirst = z.array(Season).transform(seasons => seasons.sort((a, b) => b.year - a.year));

export const seasonsQuery = {
  queryKey: ['seasons'],
  queryFn: () => requestJson('/seasons', NewestFirst),
};

/** The backend's seasons, newest first. */
export const useSeasons = () => useQuery(seasonsQuery);

import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {Episode} from '../../../core/schemas/content';
import {requestJson} from '../services/api';

const Episodes = z.array(Episode);

/** The studio's episodes, newest race first. */
export const useEpisodes = () =>
  useQuery({queryKey: ['episodes'], queryFn: () => requestJson('/episodes', Episodes)});

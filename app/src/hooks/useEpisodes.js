import {z} from 'zod';
import {Episode} from '../../../core/schemas/content';
import {requestJson} from '../services/api';
import {useSeenItems} from './useSeenItems';

const Episodes = z.array(Episode);
const episodesQuery = {queryKey: ['episodes'], queryFn: () => requestJson('/episodes', Episodes)};

const sessionOfEpisode = episode => episode.id;
// An episode opens on the grid.
const givesAway = session => session.heldBy || session.gridLock;

/** The studio's episodes, newest race first, without any that would give something away. */
export const useEpisodes = () => useSeenItems(episodesQuery, sessionOfEpisode, givesAway);

import {z} from 'zod';
import {createSavedSlice} from './saved';

export const votesSlice = createSavedSlice({name: 'votes', schema: z.object({}), reducers: {}});

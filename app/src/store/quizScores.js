import {z} from 'zod';
import {createSavedSlice} from './saved';

export const quizScoresSlice = createSavedSlice({
  name: 'quizScores',
  schema: z.object({}),
  reducers: {},
});

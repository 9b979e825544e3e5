import {z} from 'zod';
import {ROUND_CATEGORIES} from '../../../core/quiz';
import {Instant} from '../../../core/schemas/common';
import {createSavedSlice} from './saved';

const Category = z.enum(ROUND_CATEGORIES);
const QuizScore = z.object({category: Category, score: z.int(), total: z.int(), playedAt: Instant});
const ScoresByCategory = z.partialRecord(Category, QuizScore).catch(() => ({}));

export const quizScoresSlice = createSavedSlice({
  name: 'quizScores',
  schema: z.object({latest: ScoresByCategory, best: ScoresByCategory}),
  reducers: {
    roundFinished: ({latest, best}, {payload}) => {
      const {category, score} = payload;
      latest[category] = payload;
      if (!best[category] || score > best[category].score) best[category] = payload;
    },
  },
});

export const {roundFinished} = quizScoresSlice.actions;
export const selectQuizScores = state => state.quizScores;

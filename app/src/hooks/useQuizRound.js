import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {drawRound, marksOf, scoreOf} from '../../../core/quiz';
import {trueNow} from '../services/clock';
import {roundFinished, selectQuizScores} from '../store/quizScores';

/**
 * A round in play. Its score is saved with the last answer, and `question` is undefined once the
 * fan has moved on from there.
 */
export const useQuizRound = (pack, category) => {
  const dispatch = useDispatch();
  const best = useSelector(selectQuizScores).best[category];
  const deal = () => ({
    questions: drawRound(pack.questions, {category, locale: pack.locale}),
    scoreToBeat: best?.score ?? 0,
    answers: [],
    index: 0,
  });
  const [round, setRound] = useState(deal);
  const {questions, scoreToBeat, answers, index} = round;
  const question = questions[index];
  const total = questions.length;

  const answer = option => {
    if (answers.length > index) return;
    const given = [...answers, option];
    setRound({...round, answers: given});
    if (given.length < total) return;
    const score = scoreOf(marksOf(questions, given));
    dispatch(roundFinished({category, score, total, playedAt: new Date(trueNow()).toISOString()}));
  };

  return {
    question,
    given: answers[index],
    marks: marksOf(questions, answers),
    index,
    total,
    scoreToBeat,
    answer,
    next: () => setRound({...round, index: answers.length}),
    restart: () => setRound(deal()),
  };
};
